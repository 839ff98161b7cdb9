// TODO(schedule): implement.

export function CalendarSettingsRow() {
  return null;
}
