import { sortBy } from 'es-toolkit';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { Readiness } from '@/hooks/use-readiness';
import { getWorstStatus } from '@/utils/readiness/check';

import { CheckRow } from './check-row';
import { VerdictCard } from './verdict-card';

const POLLING_NOTE =
  'Late, stale and long runs that Nightjar works out on this phone come by polling only. To have them pushed, set the job’s SLA on the server.';

export function ReadinessReport({ readiness }: { readiness: Readiness }) {
  const { status, phoneChecks, servers, delays } = readiness;
  const groups = [
    { key: 'phone', title: 'This phone', checks: phoneChecks },
    ...servers.map(({ server, checks }) => ({ key: server.id, title: server.name, checks })),
  ];

  return (
    <>
      <VerdictCard status={status} />
      {sortBy(groups, [({ checks }) => getWorstStatus(checks) !== 'failed']).map((group) => (
        <Section key={group.key} title={group.title}>
          <RowGroup>
            {sortBy(group.checks, [(check) => check.status !== 'failed']).map((check) => (
              <CheckRow key={check.id} check={check} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title="Longest delay" footer={POLLING_NOTE}>
        <RowGroup>
          <ListRow
            testID="delay-open"
            title="App open"
            subtitle={delays.whileOpen.detail}
            value={delays.whileOpen.value}
          />
          <ListRow
            testID="delay-closed"
            title="App closed"
            subtitle={delays.whileClosed.detail}
            value={delays.whileClosed.value}
          />
        </RowGroup>
      </Section>
    </>
  );
}
