// TODO(push): implement.

export function PushBanners() {
  return null;
}
