import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SECOND_MS } from '@/constants/time';
import { useNow } from '@/hooks/use-now';
import type { Job } from '@/types/job';
import { getPhoneZone } from '@/utils/cron/wall-time';
import {
  describeUnpredictability,
  getAnnouncedFire,
  getPrediction,
  listActiveFires,
  type Prediction,
} from '@/utils/schedule/prediction';

import { FireTimeList } from './fire-time-list';

const FIRE_COUNT = 5;

function describeNextTimes(job: Job, prediction: Prediction | null, hasFires: boolean): string {
  if (!job.isEnabled) return 'It is disabled on the server, so it will not run.';
  if (!prediction) {
    const reason = describeUnpredictability(job);
    return hasFires ? `${reason} Later times cannot be predicted. The next, in your time:` : reason;
  }
  if (hasFires) return `Next times${job.pause ? ' after the pause' : ''}, in ${prediction.zone}`;
  return job.pause ? 'It will not run until it is resumed.' : 'This schedule never runs again.';
}

export function JobNextTimes({ serverId, job }: { serverId: string; job: Job }) {
  const now = useNow(SECOND_MS, serverId);
  const prediction = getPrediction(job);
  const announcedFires = [getAnnouncedFire(job) ?? 0].filter((fire) => fire > now);
  const fires = prediction
    ? listActiveFires(prediction, { after: now, limit: FIRE_COUNT })
    : announcedFires;

  return (
    <View className="gap-2.5 border-t border-line pt-3">
      <Text variant="detail" color="muted">
        {describeNextTimes(job, prediction, fires.length > 0)}
      </Text>
      {fires.length > 0 && (
        <FireTimeList fires={fires} zone={prediction?.zone ?? getPhoneZone()} serverId={serverId} />
      )}
    </View>
  );
}
