import { router } from 'expo-router';
import { useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { QueryContent } from '@/components/ui/query-content';
import { Sheet } from '@/components/ui/sheet';
import { MINUTE_MS } from '@/constants/time';
import { useMissedRun } from '@/hooks/use-missed-run';
import { getDaemonTime } from '@/store/connections-store';
import type { Job } from '@/types/job';
import type { Run } from '@/types/run';
import type { Server } from '@/types/server';
import type { ScheduleMatch } from '@/types/trigger';
import { findPreviousFire } from '@/utils/cron/fires';
import { formatZonedTime, getPhoneZone, toWallTime } from '@/utils/cron/wall-time';
import { getRunRoute } from '@/utils/runs/run-route';
import { getPrediction, type Prediction } from '@/utils/schedule/prediction';
import { findAdjacentFires } from '@/utils/triggers/missed-run';

import { WallTimeForm } from './wall-time-form';

const TITLE = 'Why didn’t it run?';

function toWallMinute(time: number, zone: string): number {
  return toWallTime(time - (time % MINUTE_MS), zone);
}

interface AdjacentFireRowsProps {
  prediction: Prediction;
  match: ScheduleMatch;
  onSelect: (wallTime: number) => void;
}

function AdjacentFireRows({ prediction, match, onSelect }: AdjacentFireRowsProps) {
  const { before, after } = findAdjacentFires(prediction, match.time);
  const rows = [
    { title: 'Scheduled before that', fire: before },
    { title: 'Scheduled after that', fire: after },
  ];
  return (
    <RowGroup>
      {rows.map(
        ({ title, fire }) =>
          fire !== null && (
            <ListRow
              key={title}
              title={title}
              subtitle={formatZonedTime(fire, prediction.zone)}
              onPress={() => onSelect(toWallMinute(fire, prediction.zone))}
            />
          ),
      )}
    </RowGroup>
  );
}

export function MissedRunRow({ server, job }: { server: Server; job: Job }) {
  const [isOpen, setIsOpen] = useState(false);
  const [wallTime, setWallTime] = useState(0);
  const prediction = getPrediction(job);
  const { explanation, matchQuery } = useMissedRun(server, job, isOpen ? wallTime : null);
  const run = explanation?.answer.run;

  function openAtLatestFire(): void {
    const now = getDaemonTime(server.id);
    const fire = prediction && findPreviousFire(prediction.schedule, prediction.zone, now);
    setWallTime(toWallMinute(fire ?? now, prediction?.zone ?? getPhoneZone()));
    setIsOpen(true);
  }

  function openRun(selectedRun: Run): void {
    setIsOpen(false);
    router.push(getRunRoute(server.id, job.name, selectedRun));
  }

  return (
    <>
      <ListRow icon="help-circle-outline" title={TITLE} onPress={openAtLatestFire} />
      <Sheet isOpen={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <WallTimeForm
          wallTime={wallTime}
          timeLabel={job.timezone ? `Time in ${job.timezone}` : 'Time on the server’s clock'}
          onSubmit={setWallTime}
        />
        {explanation ? (
          <Banner
            {...explanation.answer}
            action={run && { label: 'Open the run', onPress: () => openRun(run) }}
          />
        ) : (
          isOpen && (
            <QueryContent query={matchQuery} subject="the answer">
              {() => null}
            </QueryContent>
          )
        )}
        {explanation && prediction && (
          <AdjacentFireRows
            prediction={prediction}
            match={explanation.match}
            onSelect={setWallTime}
          />
        )}
      </Sheet>
    </>
  );
}
