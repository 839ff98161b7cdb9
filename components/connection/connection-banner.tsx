import { router } from 'expo-router';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { RelativeTime, ToggleableTime } from '@/components/ui/relative-time';
import { Text } from '@/components/ui/text';
import { TINT_CLASSES } from '@/components/ui/tone-classes';
import { UNREACHABLE_FAILURE_COUNT } from '@/constants/limits';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsInContact } from '@/hooks/use-is-in-contact';
import { useConnection } from '@/store/connections-store';
import { resetDaemonRoutes } from '@/sync/daemon-clients';
import { pollServer } from '@/sync/polling/poll-server';
import type { ConnectionProblem } from '@/types/connection';
import type { Server } from '@/types/server';
import { needsRepairing } from '@/utils/health';
import { getAddressRoute } from '@/utils/network/address-slot';
import { describeProblem, type Diagnosis } from '@/utils/network/diagnosis';
import { getRepairingRoute } from '@/utils/routes';

import { ProblemFingerprints } from './fingerprint-text';

const LAST_UPDATED_PREFIX = 'Last updated ';
const OLD_DATA_DIAGNOSIS: Diagnosis = {
  title: 'Showing saved data',
  nextStep: 'It may be out of date. Nightjar is asking the server for the latest.',
};

function RepairButton({ server, problem }: { server: Server; problem: ConnectionProblem }) {
  // Re-pairing starts from the first address, which does not help if only the second has changed.
  const isSecondaryPin =
    problem.kind === 'certificate_changed' && problem.pinnedFingerprint !== server.certFingerprint;
  const route = isSecondaryPin
    ? getAddressRoute(server.id, 'secondary')
    : getRepairingRoute(server.id);
  return <Button isInBar label="Re-pair" onPress={() => router.push(route)} />;
}

function RetryButton({ serverId }: { serverId: string }) {
  const services = useServices();
  const retry = useAsyncAction(() => {
    resetDaemonRoutes(services);
    return pollServer(services, serverId);
  });
  return (
    <Button
      isInBar
      label="Retry"
      variant="secondary"
      isLoading={retry.isPending}
      onPress={retry.run}
    />
  );
}

interface ConnectionBannerProps {
  server: Server;
  /** One row without the advice, for a screen that does not scroll. */
  isCompact?: boolean;
}

/** Says why a server's data is not current, and what to do. Renders nothing while it is current. */
export function ConnectionBanner({ server, isCompact = false }: ConnectionBannerProps) {
  const { problem, lastSeenAt, failureCount } = useConnection(server.id);
  const isInContact = useIsInContact(server);
  if (problem === null && (isInContact || lastSeenAt === null)) return null;

  const { title, nextStep } = problem ? describeProblem(problem) : OLD_DATA_DIAGNOSIS;
  const isBlocked = needsRepairing(problem);
  const tone = isBlocked || failureCount >= UNREACHABLE_FAILURE_COUNT ? 'danger' : 'warning';
  const icon = isBlocked ? 'lock-closed' : 'cloud-offline';
  const button =
    problem && isBlocked ? (
      <RepairButton server={server} problem={problem} />
    ) : (
      <RetryButton serverId={server.id} />
    );

  if (isCompact) {
    return (
      <View
        testID="connection-banner"
        className={`flex-row items-center gap-2 rounded-xl py-1.5 pl-3 pr-1.5 ${TINT_CLASSES[tone]}`}
      >
        <Icon name={icon} color={tone} />
        <View className="flex-1">
          <Text
            aria-live="polite"
            variant="detailStrong"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
          {lastSeenAt !== null && (
            <RelativeTime
              variant="footnote"
              color="foreground"
              prefix={LAST_UPDATED_PREFIX}
              timestamp={lastSeenAt}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            />
          )}
        </View>
        {button}
      </View>
    );
  }
  return (
    <View testID="connection-banner">
      <Banner tone={tone} icon={icon} title={title} message={nextStep}>
        {problem && <ProblemFingerprints problem={problem} />}
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
          {lastSeenAt !== null && (
            <ToggleableTime
              prefix={LAST_UPDATED_PREFIX}
              color="foreground"
              timestamp={lastSeenAt}
            />
          )}
          {button}
        </View>
      </Banner>
    </View>
  );
}
