import { xor } from 'es-toolkit';
import { ScrollView, View } from 'react-native';

import { FilterChip } from '@/components/ui/filter-chip';
import type { NotificationKind } from '@/types/notification';
import type { InboxFilter } from '@/utils/incidents/inbox';

const KIND_OPTIONS: { kind: NotificationKind; label: string }[] = [
  { kind: 'run_failed', label: 'Failed runs' },
  { kind: 'gate_pending', label: 'Gates' },
  { kind: 'sla_breach', label: 'SLA' },
  { kind: 'workflow_failed', label: 'Workflows' },
  { kind: 'server_notice', label: 'Servers' },
];

interface InboxFilterBarProps {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilterBar({ filter, onChange }: InboxFilterBarProps) {
  return (
    <View role="group" aria-label="Filter alerts">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4"
      >
        <FilterChip
          label="Unread"
          isSelected={filter.isUnreadOnly}
          onPress={() => onChange({ ...filter, isUnreadOnly: !filter.isUnreadOnly })}
        />
        {KIND_OPTIONS.map(({ kind, label }) => (
          <FilterChip
            key={kind}
            label={label}
            isSelected={filter.kinds.includes(kind)}
            onPress={() => onChange({ ...filter, kinds: xor(filter.kinds, [kind]) })}
          />
        ))}
      </ScrollView>
    </View>
  );
}
