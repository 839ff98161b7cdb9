// TODO(oncall): implement.

export function AlertSettingsRows() {
  return null;
}
