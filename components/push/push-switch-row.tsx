// TODO(push): implement.

export function PushSwitchRow(_props: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  return null;
}
