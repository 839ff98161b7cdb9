import { pickBy } from 'es-toolkit';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { getServer, getServers, useServersStore } from '../servers-store';
import { registerHydrator } from './records';
import { getServerRecord, setServerRecord } from './server-records';

/** One value for each server. Values disappear with their server. */
export interface ServerStore<Value> {
  /** The zustand store, keyed by server ID. A server that was never written has no key. */
  useStore: UseBoundStore<StoreApi<Partial<Record<string, Value>>>>;
  useValue(serverId: string): Value;
  getValue(serverId: string): Value;
  /** Does nothing if the server was deleted, or if `value` is the current value. */
  setValue(serverId: string, value: Value): void;
}

interface ValuePersistence<Value> {
  loadValue(serverId: string): Value | undefined;
  saveValue(serverId: string, value: Value, previousValue: Value): void;
}

export function createServerStore<Value>(
  initialValue: Value,
  persistence: ValuePersistence<Value>,
): ServerStore<Value> {
  const useStore = create<Partial<Record<string, Value>>>(() => ({}));

  registerHydrator(() => {
    const entries = getServers().map(({ id }) => [id, persistence.loadValue(id)] as const);
    useStore.setState(Object.fromEntries(entries), true);
  });
  useServersStore.subscribe(() => {
    useStore.setState((values) => pickBy(values, (_, id) => getServer(id) !== undefined), true);
  });

  function getValue(serverId: string): Value {
    return useStore.getState()[serverId] ?? initialValue;
  }

  function useValue(serverId: string): Value {
    return useStore((values) => values[serverId] ?? initialValue);
  }

  function setValue(serverId: string, value: Value): void {
    const previousValue = getValue(serverId);
    if (value === previousValue || !getServer(serverId)) return;
    persistence.saveValue(serverId, value, previousValue);
    useStore.setState({ [serverId]: value });
  }

  return { useStore, useValue, getValue, setValue };
}

/** Creates a store that persists one JSON-serializable record for each server. */
export function createServerRecordStore<Value>(recordName: string, initialValue: Value) {
  return createServerStore<Value>(initialValue, {
    loadValue: (serverId) => getServerRecord(serverId, recordName) as Value | undefined,
    saveValue: (serverId, value) => setServerRecord(serverId, recordName, value),
  });
}
