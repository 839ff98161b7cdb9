import { runRelay } from './run-relay';

void runRelay({ environment: process.env, getTime: Date.now });
