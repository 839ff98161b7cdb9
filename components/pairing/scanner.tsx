import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useState } from 'react';
import { Linking, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCameraAccess } from '@/hooks/use-camera-access';
import { openPairConfirm } from '@/hooks/use-pairing';
import type { Server } from '@/types/server';

import { ManualEntryForm } from './manual-entry-form';
import { PasteLinkButton } from './paste-link-button';
import { Viewfinder } from './viewfinder';

function CameraDeniedBanner() {
  const openSettings = useAsyncAction(() => Linking.openSettings(), 'Could not open Settings.');
  return (
    <Banner
      tone="muted"
      icon="videocam-off"
      title="Camera access is off"
      message="Allow it to scan the pairing QR code instead."
      action={{ label: 'Open Settings', onPress: openSettings.run }}
    />
  );
}

export function Scanner({ repairedServer }: { repairedServer: Server | undefined }) {
  const cameraAccess = useCameraAccess();
  const isFocused = useIsFocused();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [scanError, setScanError] = useState<string | null>(null);

  if (cameraAccess === 'pending') return <LoadingState label="Asking for the camera…" />;
  if (cameraAccess === 'denied' || hasCameraFailed) {
    return (
      <ScrollBody>
        <ManualEntryForm repairedServer={repairedServer} />
        {hasCameraFailed ? (
          <Banner tone="muted" icon="videocam-off" title="The camera did not start" />
        ) : (
          <CameraDeniedBanner />
        )}
      </ScrollBody>
    );
  }

  return (
    <ScrollBody>
      <View className="min-h-56 grow overflow-hidden rounded-3xl bg-card">
        {isFocused && (
          <Viewfinder
            onPayload={(payload) => {
              setScanError(null);
              openPairConfirm(payload, repairedServer);
            }}
            onInvalidCode={setScanError}
            onCameraError={() => setHasCameraFailed(true)}
          />
        )}
      </View>
      {scanError === null ? (
        <Text color="muted" className="text-center">
          Scan the QR code under “Pair a device” on the scheduler’s dashboard.
        </Text>
      ) : (
        <Banner tone="danger" title="This QR code cannot be used" message={scanError} />
      )}
      <View className="gap-1">
        <Button
          label="Enter details instead"
          variant="secondary"
          icon="keypad"
          onPress={() => router.push(`/pair/manual?serverId=${repairedServer?.id ?? ''}`)}
        />
        <PasteLinkButton repairedServer={repairedServer} />
      </View>
    </ScrollBody>
  );
}
