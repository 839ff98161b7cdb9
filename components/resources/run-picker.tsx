import { format } from 'date-fns/format';

import { StatusBadge } from '@/components/ui/status-badge';
import { Stepper } from '@/components/ui/stepper';
import type { RunTimes } from '@/utils/runs/resource-runs';

interface RunPickerProps {
  /** Oldest first. */
  runs: RunTimes[];
  /** An element of `runs`. */
  run: RunTimes;
  isCurrent: boolean;
  onChange: (run: RunTimes | undefined) => void;
}

export function RunPicker({ runs, run, isCurrent, onChange }: RunPickerProps) {
  const runIndex = runs.indexOf(run);
  return (
    <Stepper
      testID="run-picker"
      unit="run"
      value={run.startedAt === null ? 'Latest run' : format(run.startedAt, 'd MMM, HH:mm:ss')}
      badge={
        run.endedAt === null && isCurrent && <StatusBadge label="Live" icon="pulse" tone="info" />
      }
      hasPrevious={runIndex > 0}
      hasNext={runIndex < runs.length - 1}
      onStep={(direction) => onChange(runs[runIndex + direction])}
    />
  );
}
