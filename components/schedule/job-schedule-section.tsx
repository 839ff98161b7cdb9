import { upperFirst } from 'es-toolkit';
import { router } from 'expo-router';
import { View } from 'react-native';

import { CalendarExportRow } from '@/components/calendar/calendar-export-row';
import { MissedRunRow } from '@/components/triggers/missed-run-row';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Job } from '@/types/job';
import type { Server } from '@/types/server';
import { readCron } from '@/utils/cron';
import { describeSchedule } from '@/utils/cron/describe';
import { getSandboxRoute } from '@/utils/schedule/sandbox-route';

import { JobNextTimes } from './job-next-times';
import { MaxRuntimeRow } from './max-runtime-row';

export function JobScheduleSection({ server, job }: { server: Server; job: Job }) {
  const result = readCron(job.resolvedCron);
  const sandboxInput = { expression: job.cron, zone: job.timezone ?? '', jobName: job.name };

  return (
    <Section title="Schedule">
      <Card testID="job-schedule" className="gap-3">
        <View className="gap-1">
          <Text selectable variant="code" color="link">
            {job.cron === job.resolvedCron ? job.cron : `${job.cron} → ${job.resolvedCron}`}
          </Text>
          {result.ok && <Text variant="label">{describeSchedule(result.schedule)}</Text>}
        </View>
        <JobNextTimes serverId={server.id} job={job} />
      </Card>
      {job.scheduleFindings.map(({ level, message }) => (
        <Banner
          key={message}
          tone={level === 'note' ? 'info' : 'warning'}
          title={level === 'note' ? 'Note from the scheduler' : 'Warning from the scheduler'}
          message={upperFirst(message)}
        />
      ))}
      <RowGroup>
        {job.cron !== '@reboot' && <MissedRunRow server={server} job={job} />}
        <MaxRuntimeRow server={server} job={job} />
        <CalendarExportRow server={server} jobName={job.name} />
        <ListRow
          icon="flask-outline"
          title="Open in the sandbox"
          onPress={() => router.push(getSandboxRoute(sandboxInput))}
        />
      </RowGroup>
    </Section>
  );
}
