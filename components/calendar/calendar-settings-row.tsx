import { Button } from '@/components/ui/button';
import { useServices } from '@/contexts/services-context';
import { useCalendarAction } from '@/hooks/use-calendar-action';
import { useCalendarTargetStore } from '@/store/calendar-store';
import { removeFromCalendar } from '@/sync/calendar/calendar-events';
import { formatCount } from '@/utils/format';

import { CalendarChoices } from './calendar-choices';
import { CalendarProgress } from './calendar-progress';
import { CalendarSheetRow } from './calendar-sheet-row';

export function CalendarSettingsRow() {
  const services = useServices();
  const targetTitle = useCalendarTargetStore((state) => state.calendar?.title);
  const removeAll = useCalendarAction(
    () => removeFromCalendar(services, null),
    (writeCount) => `Removed ${formatCount(writeCount, 'event')}`,
  );

  return (
    <CalendarSheetRow title="Calendar" value={targetTitle ?? 'Not chosen'}>
      {(calendars) => (
        <>
          <CalendarChoices
            calendars={calendars}
            footer="Events in another calendar move here when you add their schedule again."
          />
          <CalendarProgress>
            <Button
              variant="destructive"
              label="Remove all Nightjar events"
              isLoading={removeAll.isPending}
              onPress={removeAll.run}
            />
          </CalendarProgress>
        </>
      )}
    </CalendarSheetRow>
  );
}
