import { useQuery } from '@tanstack/react-query';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DenialNote } from '@/components/ui/denial-note';
import { Text } from '@/components/ui/text';
import { MINUTE_MS } from '@/constants/time';
import { useServices } from '@/contexts/services-context';
import { useDemoDenial } from '@/hooks/use-action-denial';
import { CALENDAR_QUERY_KEY, useCalendarAction } from '@/hooks/use-calendar-action';
import { useNow } from '@/hooks/use-now';
import { useScheduledJobs } from '@/hooks/use-scheduled-jobs';
import type { DeviceCalendar } from '@/services/device/calendar';
import { useCalendarTargetStore } from '@/store/calendar-store';
import {
  addToCalendar,
  type CalendarSubject,
  listOwnEvents,
  planSubjectEvents,
  removeFromCalendar,
} from '@/sync/calendar/calendar-events';
import type { Job } from '@/types/job';
import { MAX_CALENDAR_EVENTS } from '@/utils/calendar/event-drafts';
import { formatCount } from '@/utils/format';
import { describeUnpredictability } from '@/utils/schedule/prediction';

import { CalendarChoices } from './calendar-choices';
import { CalendarProgress } from './calendar-progress';
import { CalendarSheetRow } from './calendar-sheet-row';

function OmittedJobsBanner({ jobs }: { jobs: Job[] }) {
  const [firstJob] = jobs;
  if (!firstJob) return null;
  return jobs.length === 1 ? (
    <Banner
      tone="muted"
      title={`${firstJob.name} is left out`}
      message={describeUnpredictability(firstJob)}
    />
  ) : (
    <Banner
      tone="muted"
      title={`${formatCount(jobs.length, 'job')} are left out`}
      message="Their times cannot be predicted."
    />
  );
}

function CalendarExport({ subject, target }: { subject: CalendarSubject; target: DeviceCalendar }) {
  const { server, jobName } = subject;
  const services = useServices();
  const jobs = useScheduledJobs()[server.id];
  const now = useNow(MINUTE_MS, server.id);
  const denial = useDemoDenial();
  const { data: hasEvents = false } = useQuery({
    queryKey: [CALENDAR_QUERY_KEY, 'has-events', server.id, jobName],
    queryFn: async () => (await listOwnEvents(services, subject)).length > 0,
    enabled: !server.isDemo,
    gcTime: 0,
  });
  const add = useCalendarAction(
    () => addToCalendar(services, subject, target.id),
    (writeCount) => `${target.title} is ${writeCount === 0 ? 'already ' : ''}up to date`,
  );
  const remove = useCalendarAction(
    () => removeFromCalendar(services, subject),
    (writeCount) => `Removed ${formatCount(writeCount, 'event')}`,
  );
  const { eventCount, unpredictableJobs } = planSubjectEvents(subject, jobs ?? [], now);
  const isTooLarge = eventCount > MAX_CALENDAR_EVENTS;

  return (
    <>
      {isTooLarge ? (
        <Banner
          tone="warning"
          title="Too many events"
          message={`This would add more than ${formatCount(MAX_CALENDAR_EVENTS, 'event')}. Add the jobs you need from their own screens.`}
        />
      ) : (
        <Text color="muted">
          {eventCount === 0
            ? 'There is nothing to add in the next 30 days.'
            : `The next 30 days go into ${target.title}. A job that runs more than 24 times a day becomes one all-day event.`}
        </Text>
      )}
      <OmittedJobsBanner jobs={unpredictableJobs} />
      <CalendarProgress>
        {eventCount > 0 && !isTooLarge && (
          <Button
            label={`${hasEvents ? 'Update' : 'Add'} ${formatCount(eventCount, 'event')}`}
            isDisabled={denial !== null}
            isLoading={add.isPending}
            onPress={add.run}
          />
        )}
        {hasEvents && (
          <Button
            variant="destructive"
            label="Remove from calendar"
            isLoading={remove.isPending}
            onPress={remove.run}
          />
        )}
      </CalendarProgress>
      <DenialNote denial={denial} />
    </>
  );
}

export function CalendarExportRow(subject: CalendarSubject) {
  const targetId = useCalendarTargetStore((state) => state.calendar?.id);
  return (
    <CalendarSheetRow
      title="Add to calendar"
      subtitle={subject.jobName === undefined ? 'Every job’s next 30 days' : undefined}
    >
      {(calendars) => {
        const target = calendars.find(({ id }) => id === targetId);
        if (target) return <CalendarExport subject={subject} target={target} />;
        return <CalendarChoices calendars={calendars} footer="You can change this in Settings." />;
      }}
    </CalendarSheetRow>
  );
}
