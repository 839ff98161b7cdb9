import { router } from 'expo-router';
import { useState } from 'react';

import { WorkflowTriggerCard } from '@/components/triggers/workflow-trigger-card';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Server } from '@/types/server';
import type { Workflow, WorkflowRun } from '@/types/workflow';
import { getWorkflowRunRoute } from '@/utils/routes';

import { StartRunSheet } from './start-run-sheet';

interface RunDetailsProps {
  server: Server;
  run: WorkflowRun;
  /** Undefined if the configuration no longer has the workflow. */
  workflow: Workflow | undefined;
}

export function RunDetails({ server, run, workflow }: RunDetailsProps) {
  const { workflowName, runKey, kind } = run.summary;
  const { sourceRunKey } = run;
  const parameters = Object.entries(run.parameterValues);
  const [isStarting, setIsStarting] = useState(false);

  return (
    <>
      {parameters.length > 0 && (
        <Section title="Parameters">
          <RowGroup>
            {parameters.map(([name, value]) => (
              <ListRow key={name} title={name} subtitle={String(value)} />
            ))}
          </RowGroup>
        </Section>
      )}
      <WorkflowTriggerCard
        server={server}
        workflowName={workflowName}
        runKey={runKey}
        kind={kind}
        cron={workflow?.cron ?? null}
      />
      {sourceRunKey !== null && (
        <RowGroup>
          <ListRow
            icon="return-up-back"
            title="Open the original run"
            onPress={() => router.push(getWorkflowRunRoute(server.id, workflowName, sourceRunKey))}
          />
        </RowGroup>
      )}
      {workflow && (
        <>
          <Button
            label="Start a new run"
            icon="play"
            variant="secondary"
            onPress={() => setIsStarting(true)}
          />
          <StartRunSheet
            server={server}
            workflow={workflow}
            isOpen={isStarting}
            onClose={() => setIsStarting(false)}
          />
        </>
      )}
      <Text selectable variant="footnote" color="muted" className="text-center">
        {`Run ${runKey}`}
      </Text>
    </>
  );
}
