import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import { Banner } from '@/components/ui/banner';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useServices } from '@/contexts/services-context';
import { useStartWorkflowRun } from '@/hooks/use-start-workflow-run';
import { useWorkflowSnapshot } from '@/store/workflows-store';
import { triggerWorkflow } from '@/sync/workflows/start-run';
import type { Server } from '@/types/server';
import type { Workflow } from '@/types/workflow';
import { formatCount } from '@/utils/format';
import { formatNameList } from '@/utils/workflows/names';
import { createParameterFormSchema, getDefaultTexts } from '@/utils/workflows/parameters';
import { isRunFinished } from '@/utils/workflows/runs';

import { ParameterField } from './parameter-field';
import { StartRunButton } from './start-run-button';

interface StartRunSheetProps {
  server: Server;
  workflow: Workflow;
  isOpen: boolean;
  onClose: () => void;
}

function describeStart({ name, tasks }: Workflow, serverName: string): string {
  const gateIds = tasks.filter(({ kind }) => kind === 'gate').map(({ id }) => id);
  const start = `This starts ${name} on ${serverName} now.`;
  return gateIds.length > 0
    ? `${start} It stops for approval at ${formatNameList(gateIds)}.`
    : start;
}

/** The form's state is outside the sheet's content, so closing the sheet keeps what was typed. */
export function StartRunSheet({ server, workflow, isOpen, onClose }: StartRunSheetProps) {
  const { name, parameters } = workflow;
  const services = useServices();
  const runs = useWorkflowSnapshot(server.id, name)?.runs ?? [];
  const { startRun, isPending, failure } = useStartWorkflowRun(server.id, name, onClose);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createParameterFormSchema(parameters)),
    values: { texts: getDefaultTexts(parameters) },
  });
  const submitForm = handleSubmit((values) =>
    startRun(() => triggerWorkflow(services, server, name, values)),
  );
  const unfinishedCount = runs.filter((run) => !isRunFinished(run)).length;

  return (
    <Sheet isOpen={isOpen} title="Start a run" onClose={onClose}>
      <Text color="muted">{describeStart(workflow, server.name)}</Text>
      {unfinishedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unfinishedCount, 'run is', 'runs are')} still going`}
          message="A new run goes ahead at the same time."
        />
      )}
      {!workflow.isEnabled && (
        <Banner tone="warning" title="Its schedule is turned off" message="It runs this once." />
      )}
      {parameters.map((parameter, index) => (
        <Controller
          key={parameter.name}
          control={control}
          name={`texts.${index}`}
          render={({ field, fieldState }) => (
            <ParameterField
              parameter={parameter}
              text={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
            />
          )}
        />
      ))}
      <StartRunButton
        server={server}
        label="Start run"
        isPending={isPending || !isOpen}
        failure={failure}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
