import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { DeviceCalendar } from '@/services/device/calendar';
import { useCalendarTargetStore } from '@/store/calendar-store';

export function CalendarChoices({
  calendars,
  footer,
}: {
  calendars: DeviceCalendar[];
  footer: string;
}) {
  const targetId = useCalendarTargetStore((state) => state.calendar?.id);
  return (
    <Section title="Calendar for schedules" footer={footer}>
      <RowGroup>
        {calendars.map((calendar) => (
          <ChoiceRow
            key={calendar.id}
            role="radio"
            title={calendar.title}
            subtitle={calendar.accountName}
            isSelected={calendar.id === targetId}
            onPress={() => useCalendarTargetStore.setState({ calendar })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
