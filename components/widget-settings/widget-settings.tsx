import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/list-row';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useWidgetPreview } from '@/hooks/use-widget-preview';
import { useIsDemo, useServers } from '@/store/servers-store';
import { setIsOnWidgets, useIsOnWidgets } from '@/store/widget-selection-store';
import type { Server } from '@/types/server';
import { formatDuration } from '@/utils/format';
import { WIDGET_MAX_AGE_MS } from '@/utils/widgets/widget-content';

import { WidgetPreview } from './widget-preview';

function ServerChoice({ server }: { server: Server }) {
  const isSelected = useIsOnWidgets(server.id);
  return (
    <ChoiceRow
      role="checkbox"
      title={server.name}
      isSelected={isSelected}
      onPress={() => setIsOnWidgets(server.id, !isSelected)}
    />
  );
}

export function WidgetSettings() {
  const servers = useServers();
  const snapshot = useWidgetPreview();
  const previewFooter = useIsDemo()
    ? 'The demo appears only in this preview, never on your home screen.'
    : `A widget turns grey when Nightjar has not checked for ${formatDuration(WIDGET_MAX_AGE_MS)}.`;

  return (
    <ScrollBody>
      <Section title="Preview" footer={previewFooter}>
        <WidgetPreview snapshot={snapshot} />
      </Section>
      {servers.length > 0 && (
        <Section
          title="Servers to show"
          footer="Widgets show the names of jobs, never their commands or logs."
        >
          <RowGroup>
            {servers.map((server) => (
              <ServerChoice key={server.id} server={server} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Add a widget">
        <Text>Touch and hold your home screen, open its list of widgets, and choose Nightjar.</Text>
      </Section>
    </ScrollBody>
  );
}
