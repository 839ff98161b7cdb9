import { Button } from '@/components/ui/button';
import { DenialNote } from '@/components/ui/denial-note';
import { useServices } from '@/contexts/services-context';
import { useDemoDenial } from '@/hooks/use-action-denial';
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
  const denial = useDemoDenial();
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
              isDisabled={denial !== null}
              isLoading={removeAll.isPending}
              onPress={removeAll.run}
            />
          </CalendarProgress>
          <DenialNote denial={denial} />
        </>
      )}
    </CalendarSheetRow>
  );
}
