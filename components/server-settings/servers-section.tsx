// TODO(network): implement.

export function ServersSection() {
  return null;
}
