import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { useReadiness } from '@/hooks/use-readiness';
import { useServers } from '@/store/servers-store';
import type { ReadinessCheck } from '@/utils/readiness/check';

const DETAILS_ACTION = {
  label: 'See what to do',
  onPress: () => router.push('/settings/readiness'),
};

function isFailed(check: ReadinessCheck): boolean {
  return check.status === 'failed';
}

function BrokenLinkBanner() {
  const readiness = useReadiness();
  if (!readiness) return null;

  const { phoneChecks, servers } = readiness;
  const [problem] = [
    ...phoneChecks.filter((check) => check.id === 'quota' && isFailed(check)),
    ...phoneChecks.filter(isFailed),
    ...servers.flatMap(({ server, checks }) =>
      checks.filter(isFailed).map((check) => ({
        title: `Push from ${server.name} is not working`,
        detail: `${check.title}. Polling carries on.`,
      })),
    ),
  ];
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={problem.title}
      message={problem.detail}
      action={DETAILS_ACTION}
    />
  );
}

/** Shows an exhausted quota, or else the first broken link, to a user who relies on push. */
export function PushBanners() {
  const usesPush = useServers().some((server) => server.pushEnabled && !server.isDemo);
  return usesPush ? <BrokenLinkBanner /> : null;
}
