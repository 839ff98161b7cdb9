import { xor } from 'es-toolkit';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FilterChip } from '@/components/ui/filter-chip';
import { Section } from '@/components/ui/section';
import { JOB_STATUS_APPEARANCES } from '@/components/ui/status-appearances';
import { formatCount } from '@/utils/format';
import {
  type BoardEntry,
  type FilterOption,
  type JobFilters,
  listStatusOptions,
  listTagOptions,
  NO_FILTERS,
} from '@/utils/jobs/board';

const MAX_TAG_OPTIONS = 40;

interface FilterChipsProps<Value> {
  options: FilterOption<Value>[];
  selected: Value[];
  getLabel: (value: Value) => string;
  onChange: (selected: Value[]) => void;
}

function FilterChips<Value extends string>({
  options,
  selected,
  getLabel,
  onChange,
}: FilterChipsProps<Value>) {
  if (options.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {options.map(({ value, jobCount }) => (
        <FilterChip
          key={value}
          label={`${getLabel(value)} · ${jobCount}`}
          isSelected={selected.includes(value)}
          onPress={() => onChange(xor(selected, [value]))}
        />
      ))}
    </View>
  );
}

function getTagFooter(tagCount: number): string | undefined {
  if (tagCount === 0) return 'No tags yet. Open a job to add some.';
  return tagCount > MAX_TAG_OPTIONS
    ? 'These are the most used tags. Search for any other.'
    : undefined;
}

interface JobFilterFormProps {
  entries: BoardEntry[];
  filters: JobFilters;
  matchCount: number;
  onChange: (filters: JobFilters) => void;
  onDone: () => void;
}

export function JobFilterForm({
  entries,
  filters,
  matchCount,
  onChange,
  onDone,
}: JobFilterFormProps) {
  const tagOptions = listTagOptions(entries, filters.tags);
  return (
    <>
      <Section title="Status">
        <FilterChips
          options={listStatusOptions(entries, filters.statuses)}
          selected={filters.statuses}
          getLabel={(status) => JOB_STATUS_APPEARANCES[status].label}
          onChange={(statuses) => onChange({ ...filters, statuses })}
        />
      </Section>
      <Section title="Tags" footer={getTagFooter(tagOptions.length)}>
        <FilterChips
          options={tagOptions.filter(
            ({ value }, index) => index < MAX_TAG_OPTIONS || filters.tags.includes(value),
          )}
          selected={filters.tags}
          getLabel={(tag) => `#${tag}`}
          onChange={(tags) => onChange({ ...filters, tags })}
        />
      </Section>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Reset" variant="secondary" onPress={() => onChange(NO_FILTERS)} />
        <Button
          label={`Show ${formatCount(matchCount, 'job')}`}
          className="grow"
          onPress={onDone}
        />
      </View>
    </>
  );
}
