import { router } from 'expo-router';

import { CHECK_APPEARANCES } from '@/components/readiness/check-appearances';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRelayUrl } from '@/hooks/use-push-state';
import { usePushRegistration } from '@/store/push-registrations-store';
import { updateServer } from '@/store/servers-store';
import type { Server } from '@/types/server';
import { checkRegistration } from '@/utils/readiness/registration-check';

import { PushSwitchRow } from './push-switch-row';

/** Rows for a `RowGroup`: the push switch, the registration and the key's fingerprint. */
export function ServerPushRow({ server }: { server: Server }) {
  const registration = usePushRegistration(server.id);
  const { status, title } = checkRegistration(server, registration, useRelayUrl());
  const setPushEnabled = useAsyncAction(
    (pushEnabled: boolean) => updateServer(server.id, { pushEnabled }),
    'The setting could not be saved. Try again.',
  );
  const { device } = registration;

  return (
    <>
      <PushSwitchRow isOn={server.pushEnabled} onChange={setPushEnabled.run} />
      {server.pushEnabled && (
        <ListRow
          icon={CHECK_APPEARANCES[status].icon}
          iconColor={CHECK_APPEARANCES[status].tone}
          title={title}
          onPress={() => router.push('/settings/readiness')}
        />
      )}
      {server.pushEnabled && device && (
        <ListRow
          icon="key-outline"
          title="Key fingerprint"
          subtitle={device.suite === 'xwing' ? 'Post-quantum' : 'X25519'}
          trailing={
            <Text selectable variant="code">
              {device.fingerprint}
            </Text>
          }
        />
      )}
    </>
  );
}
