import { createServerRecordStore } from './persistence/create-server-store';

/** Whether the widgets show each server. */
export const {
  useStore: useWidgetSelectionStore,
  useValue: useIsOnWidgets,
  getValue: isOnWidgets,
  setValue: setIsOnWidgets,
} = createServerRecordStore('is-on-widgets', true);
