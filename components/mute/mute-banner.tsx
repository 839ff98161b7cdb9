// TODO(oncall): implement.

export function MuteBanner() {
  return null;
}
