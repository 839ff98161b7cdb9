// TODO(insights): implement.

export function WidgetSettingsRow() {
  return null;
}
