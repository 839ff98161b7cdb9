import { View } from 'react-native';

import { getAlertAppearance } from '@/components/alerts/alert-appearances';
import { AlertMetadata } from '@/components/alerts/alert-metadata';
import { openAlert } from '@/components/alerts/open-alert';
import { GateActions } from '@/components/gates/gate-actions';
import { Text } from '@/components/ui/text';
import { useServer } from '@/store/servers-store';
import { useWorkflowOverview } from '@/store/workflow-overviews-store';
import type { Alert } from '@/types/alert';
import { getGateId } from '@/utils/workflows/gates';

import { AttentionRow } from './attention-row';

export function WaitingGateRow({ alert }: { alert: Extract<Alert, { type: 'gate_pending' }> }) {
  const server = useServer(alert.serverId);
  const { pendingGates } = useWorkflowOverview(alert.serverId);
  if (!server) return null;
  const prompt = pendingGates.find((gate) => getGateId(gate) === getGateId(alert))?.prompt;

  return (
    <View>
      <AttentionRow
        appearance={getAlertAppearance(alert)}
        title={alert.title}
        onPress={() => openAlert(alert)}
      >
        <Text variant="detail" color="muted" numberOfLines={3}>
          {prompt || alert.body}
        </Text>
        <AlertMetadata alert={alert} />
      </AttentionRow>
      <View className="px-3 pb-3">
        <GateActions server={server} gate={alert} />
      </View>
    </View>
  );
}
