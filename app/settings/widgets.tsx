import { Screen } from '@/components/ui/screen';
import { WidgetSettings } from '@/components/widget-settings/widget-settings';

export default function WidgetsRoute() {
  return (
    <Screen title="Widgets" parentRoute="/settings">
      <WidgetSettings />
    </Screen>
  );
}
