import type { RelayContext } from '../context';
import type { Listener } from '../database/listener';
import type { SessionRegistry } from '../delivery/session-registry';
import type { AlertIntake } from '../intake/alert-intake';

export interface RouteContext extends RelayContext {
  intake: AlertIntake;
  sessions: SessionRegistry;
  listener: Listener;
}
