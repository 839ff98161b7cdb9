// The relay with a clock that the parent process can set. It follows real time until then.
import { runRelay } from '../../../relay/src/run-relay';

let fixedTime: number | null = null;

process.on('message', (time: number) => {
  fixedTime = time;
  process.send('time-set');
});
process.on('disconnect', () => process.exit(1));

void runRelay({ environment: process.env, getTime: () => fixedTime ?? Date.now() });
