// TODO(oncall): implement.

export default function AlertsRoute() {
  return null;
}
