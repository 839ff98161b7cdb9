import type { LogScript } from '../simulation/scripts';

const PROGRESS_BAR_WIDTH = 16;

const INFO = '\u001b[36mINFO\u001b[0m';
const WARN = '\u001b[33mWARN\u001b[0m';
const DONE = '\u001b[1;32mDONE\u001b[0m';
const OK = '\u001b[32mok\u001b[0m';

function formatProgressBar(progress: number): string {
  const bar = '#'.repeat(Math.round(progress * PROGRESS_BAR_WIDTH));
  const percent = String(Math.round(progress * 100)).padStart(3);
  return `[${bar.padEnd(PROGRESS_BAR_WIDTH, '.')}] ${percent}%`;
}

export function createBatchLog(itemName: string, source: string): LogScript {
  return {
    intro: [`${INFO} connecting to ${source}`, `${INFO} loading ${itemName}`],
    formatStep: ({ number, noise }) =>
      `${INFO} batch ${number}: ${20 + Math.round(noise * 180)} ${itemName} ${OK}`,
    warning: `${WARN} slow response from ${source}, backing off`,
    outro: [`${DONE} all ${itemName} processed`],
  };
}

/** Each line redraws its bar with a carriage return, as a terminal program does. */
export function createProgressLog(heading: string, result: string): LogScript {
  return {
    intro: [`\u001b[1m${heading}\u001b[0m`],
    formatStep: ({ progress, noise }) =>
      `${formatProgressBar(progress * 0.99)}\r${formatProgressBar(progress)} ${(30 + noise * 25).toFixed(1)} MB/s`,
    outro: [`${DONE} ${result}`],
  };
}

export function createChecklistLog(heading: string, items: string[]): LogScript {
  return {
    intro: [heading],
    formatStep: ({ number, noise }) =>
      `  ${OK} ${items[(number - 1) % items.length]} \u001b[2m(${Math.round(40 + noise * 800)} ms)\u001b[0m`,
    outro: [DONE],
  };
}

export const UPLOAD_WORKER_LOG: LogScript = {
  intro: [`${INFO} worker ready, queue=uploads`],
  formatStep: ({ noise }) =>
    `${INFO} resized img-${1000 + Math.floor(noise * 9000)}.jpg in ${120 + (Math.floor(noise * 1e6) % 700)} ms ${OK}`,
  warning: `${WARN} no colour profile, assuming sRGB`,
  outro: [`${DONE} time limit reached, handing over`],
};
