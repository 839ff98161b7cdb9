import { ConfigSnippet } from '@/components/ui/config-snippet';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRelayUrl } from '@/hooks/use-push-state';
import { formatPushConfig } from '@/utils/push/daemon-config';

import { RelayForm } from './relay-form';

export function RelayScreen() {
  const relayUrl = useRelayUrl();
  return (
    <Screen title="Relay" parentRoute="/settings">
      <ScrollBody>
        <Text color="muted">
          The relay carries encrypted alerts from your servers to this phone, and cannot read them.
          If you run your own, enter its address.
        </Text>
        <RelayForm relayUrl={relayUrl} />
        {relayUrl !== null && (
          <Section
            title="Config for each server"
            footer="Push also needs a “state” section in the config, where the server keeps its list of phones."
          >
            <ConfigSnippet text={formatPushConfig(relayUrl)} />
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
