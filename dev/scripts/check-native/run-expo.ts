import { execFileSync } from 'node:child_process';

export function runExpo(commandArguments: string[], projectDirectory = '.'): void {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
