import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { useServers } from '@/store/servers-store';
import { isOnWidgets, useWidgetSelectionStore } from '@/store/widget-selection-store';
import { formatCount } from '@/utils/format';

export function WidgetSettingsRow() {
  const servers = useServers();
  const selectedCount = useWidgetSelectionStore(
    () => servers.filter(({ id }) => isOnWidgets(id)).length,
  );
  return (
    <ListRow
      icon="grid-outline"
      title="Widgets"
      value={formatCount(selectedCount, 'server')}
      onPress={() => router.push('/settings/widgets')}
    />
  );
}
