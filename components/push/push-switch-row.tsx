import { SwitchRow } from '@/components/ui/switch-row';
import { BACKGROUND_INTERVAL_MINUTES } from '@/constants/limits';
import { useServices } from '@/contexts/services-context';
import { useRelayUrl } from '@/hooks/use-push-state';

const PLATFORM_NOTES = {
  ios: `Nothing can wake Nightjar while it is closed, so alerts then wait for iOS: ${BACKGROUND_INTERVAL_MINUTES} minutes or more.`,
  android: 'Nightjar stays running, with a quiet notification, to receive them at once.',
};

export function PushSwitchRow(props: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  const { platform } = useServices().keepAlive;
  const relayNote =
    useRelayUrl() === null ? 'Needs a relay: set one in Settings.' : 'End-to-end encrypted.';
  return (
    <SwitchRow
      icon="notifications-outline"
      title="Push alerts"
      subtitle={`${relayNote} ${PLATFORM_NOTES[platform]}`}
      {...props}
    />
  );
}
