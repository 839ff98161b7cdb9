import { findExecutable } from './find-executable';

export function getChromiumOptions(extraArguments: string[] = []) {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome'),
    args: ['--disable-gpu', '--disable-quic', ...extraArguments],
  };
}
