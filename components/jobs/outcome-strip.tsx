import Svg, { Path } from 'react-native-svg';

import { getDisplayTone, useIsDataCached } from '@/components/ui/cached-data';
import { RUN_STATE_APPEARANCES } from '@/components/ui/status-appearances';
import { COLORS, type StatusTone } from '@/constants/theme';
import type { RunSummary } from '@/types/run';

export const STRIP_RUN_COUNT = 14;

const BAR_WIDTH = 3;
const BAR_PITCH = 5;
const STRIP_HEIGHT = 14;

/** Height repeats what color says, for people who cannot tell red from green. */
const BAR_HEIGHTS: Record<StatusTone, number> = {
  danger: STRIP_HEIGHT,
  warning: 11,
  success: 7,
  info: 7,
  muted: 3,
};

/** Draws the latest outcomes, newest on the right, with one path for each color. */
export function OutcomeStrip({ runs }: { runs: RunSummary[] }) {
  const isCached = useIsDataCached();
  const paths = new Map<StatusTone, string>();
  const latestRuns = runs.slice(-STRIP_RUN_COUNT);
  for (const [index, run] of latestRuns.entries()) {
    const { tone } = RUN_STATE_APPEARANCES[run.state];
    const left = (STRIP_RUN_COUNT - latestRuns.length + index) * BAR_PITCH;
    const bar = `M${left} ${STRIP_HEIGHT}v-${BAR_HEIGHTS[tone]}h${BAR_WIDTH}V${STRIP_HEIGHT}z`;
    paths.set(tone, (paths.get(tone) ?? '') + bar);
  }

  return (
    <Svg
      aria-hidden
      testID="outcome-strip"
      width={(STRIP_RUN_COUNT - 1) * BAR_PITCH + BAR_WIDTH}
      height={STRIP_HEIGHT}
    >
      {Array.from(paths, ([tone, path]) => (
        <Path key={tone} d={path} fill={COLORS[getDisplayTone(tone, isCached)]} />
      ))}
    </Svg>
  );
}
