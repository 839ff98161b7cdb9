import { partition } from 'es-toolkit';
import { router } from 'expo-router';

import { ExpandableList } from '@/components/ui/expandable-list';
import { ListRow, type ListRowProps, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { RerunResult } from '@/sync/incidents/rerun-jobs';
import { formatCount } from '@/utils/format';
import { getJobRoute } from '@/utils/routes';

const OUTCOME_ICONS: Record<RerunResult['outcome'], Pick<ListRowProps, 'icon' | 'iconColor'>> = {
  started: { icon: 'play-circle', iconColor: 'info' },
  queued: { icon: 'ellipse-outline', iconColor: 'info' },
  not_started: { icon: 'warning', iconColor: 'warning' },
  failed: { icon: 'alert-circle', iconColor: 'danger' },
};

/** The result of "Run all again" for each job. Jobs that did not start come first. */
export function RerunReport({ serverId, results }: { serverId: string; results: RerunResult[] }) {
  const [startedResults, otherResults] = partition(results, ({ outcome }) => outcome === 'started');
  const rows = [...otherResults, ...startedResults].map(({ jobName, outcome, message }) => (
    <ListRow
      key={jobName}
      testID="rerun-result"
      title={jobName}
      subtitle={outcome === 'started' ? 'Started' : message}
      onPress={() => router.push(getJobRoute(serverId, jobName))}
      {...OUTCOME_ICONS[outcome]}
    />
  ));
  return (
    <Section title={`Started ${startedResults.length} of ${formatCount(results.length, 'job')}`}>
      <RowGroup>
        <ExpandableList rows={rows} collapsedCount={5} subject="results" />
      </RowGroup>
    </Section>
  );
}
