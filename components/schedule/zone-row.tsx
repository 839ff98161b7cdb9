import { uniqBy } from 'es-toolkit';
import { useState } from 'react';

import { ChoiceRow } from '@/components/ui/choice-row';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { postToast } from '@/store/toast-store';
import { getPhoneZone } from '@/utils/cron/wall-time';
import { isZoneSupported } from '@/utils/cron/zone-offsets';
import { searchZones, type ZoneOption } from '@/utils/schedule/zone-search';

interface ZoneRowProps {
  zone: string;
  onChange: (zone: string) => void;
}

function listSuggestedZones(selectedZone: string): ZoneOption[] {
  const options = [
    { name: getPhoneZone(), description: 'This phone' },
    { name: 'UTC', description: 'The scheduler’s default' },
    { name: selectedZone, description: 'Selected' },
  ];
  return uniqBy(options, (option) => option.name);
}

function ZoneSearch({ zone, onChange }: ZoneRowProps) {
  const [query, setQuery] = useState('');
  const options = query.trim() === '' ? listSuggestedZones(zone) : searchZones(query);

  function selectZone(name: string): void {
    if (isZoneSupported(name)) onChange(name);
    else postToast(`This phone does not know ${name}. Pick a city with the same time.`, 'info');
  }

  return (
    <>
      <SearchField isInSheet label="City, country or zone" value={query} onChangeText={setQuery} />
      {options.length === 0 && <Text color="muted">No match. Try a large city nearby.</Text>}
      <RowGroup>
        {options.map(({ name, description }) => (
          <ChoiceRow
            key={name}
            role="radio"
            title={name}
            subtitle={description}
            isSelected={name === zone}
            onPress={() => selectZone(name)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ZoneRow({ zone, onChange }: ZoneRowProps) {
  const [isOpen, setIsOpen] = useState(false);

  function changeZone(name: string): void {
    setIsOpen(false);
    onChange(name);
  }

  return (
    <>
      <ListRow
        icon="globe-outline"
        title="Time zone"
        value={zone}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Time zone" onClose={() => setIsOpen(false)}>
        <ZoneSearch zone={zone} onChange={changeZone} />
      </Sheet>
    </>
  );
}
