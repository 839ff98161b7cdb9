import { Banner } from '@/components/ui/banner';
import { flushRecords } from '@/store/persistence/records';
import { useStorageStatusStore } from '@/store/storage-status-store';

export function StorageBanner() {
  if (!useStorageStatusStore((state) => state.hasWriteError)) return null;
  return (
    <Banner
      tone="danger"
      title="Nightjar cannot save to this phone"
      message="Free some storage. Until then, new alerts and settings last only while the app is open."
      action={{ label: 'Try again', onPress: () => void flushRecords() }}
    />
  );
}
