// TODO(oncall): implement.

export function NotificationNavigator() {
  return null;
}
