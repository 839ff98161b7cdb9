import { ServerGuard } from '@/components/server/server-guard';
import { ServerSettings } from '@/components/server-settings/server-settings';

export default function ServerSettingsRoute() {
  return <ServerGuard>{(server) => <ServerSettings server={server} />}</ServerGuard>;
}
