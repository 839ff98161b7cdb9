// TODO(oncall): implement.

export function NeedsAttention() {
  return null;
}
