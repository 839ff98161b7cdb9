// TODO(push): implement.

export function PushSettingsSection() {
  return null;
}
