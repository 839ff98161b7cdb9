import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { LoadingState } from '@/components/ui/loading-state';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/contexts/services-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { CALENDAR_QUERY_KEY } from '@/hooks/use-calendar-action';
import { DEMO_CALENDARS } from '@/services/demo/demo-calendars';
import type { DeviceCalendar } from '@/services/device/calendar';
import { useIsDemo } from '@/store/servers-store';

interface CalendarAccessProps {
  children: (calendars: DeviceCalendar[]) => ReactNode;
}

/** The query repeats when the app returns to the foreground, so it notices a grant in Settings. */
function CalendarAccess({ children }: CalendarAccessProps) {
  const { calendar } = useServices();
  const openSettings = useAsyncAction(() => calendar.openSystemSettings());
  const {
    data: calendars,
    isError,
    refetch,
  } = useQuery({
    queryKey: [CALENDAR_QUERY_KEY, 'calendars'],
    queryFn: async () =>
      (await calendar.hasPermission()) ? calendar.listWritableCalendars() : null,
    gcTime: 0,
  });

  if (isError || calendars?.length === 0) {
    return (
      <Banner
        tone="warning"
        title="No calendar to write to"
        message="Add or show a calendar in your calendar app, then try again."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (calendars === undefined) return <LoadingState label="Loading calendars…" />;
  if (calendars !== null) return children(calendars);
  return (
    <Banner
      tone="warning"
      title="Calendar access is off"
      message="Allow full calendar access in Settings, so that Nightjar can add its events and find them again."
      action={{ label: 'Open Settings', onPress: () => openSettings.run() }}
    />
  );
}

type CalendarSheetRowProps = CalendarAccessProps &
  Pick<ListRowProps, 'title' | 'subtitle' | 'value'>;

/** A row that asks for the calendar permission, and then opens `children` in a sheet. */
export function CalendarSheetRow({ children, ...rowProps }: CalendarSheetRowProps) {
  const { calendar } = useServices();
  const isDemo = useIsDemo();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useAsyncAction(async () => {
    if (!isDemo) await calendar.requestPermission();
    setIsOpen(true);
  });

  return (
    <>
      <ListRow icon="calendar-outline" {...rowProps} onPress={() => openSheet.run()} />
      <Sheet isOpen={isOpen} title={rowProps.title} onClose={() => setIsOpen(false)}>
        {isDemo ? children(DEMO_CALENDARS) : <CalendarAccess>{children}</CalendarAccess>}
      </Sheet>
    </>
  );
}
