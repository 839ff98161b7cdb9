import { CalendarSettingsRow } from '@/components/calendar/calendar-settings-row';
import { AlertSettingsRows } from '@/components/mute/alert-settings-rows';
import { ProSection } from '@/components/pro/pro-section';
import { PushSettingsSection } from '@/components/push/push-settings-section';
import { SandboxRow } from '@/components/sandbox/sandbox-row';
import { ServersSection } from '@/components/server-settings/servers-section';
import { AboutSection } from '@/components/settings/about-section';
import { StorageBanner } from '@/components/shell/storage-banner';
import { RowGroup } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Section } from '@/components/ui/section';
import { WidgetSettingsRow } from '@/components/widget-settings/widget-settings-row';

export default function SettingsRoute() {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <StorageBanner />
        <ServersSection />
        <PushSettingsSection />
        <Section title="On this phone">
          <RowGroup>
            <AlertSettingsRows />
            <WidgetSettingsRow />
            <CalendarSettingsRow />
            <SandboxRow />
          </RowGroup>
        </Section>
        <ProSection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
