import { type BarcodeScanningResult, CameraView } from 'expo-camera';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PairingPayload, readPairingText } from '@/utils/pairing-text';

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];

interface ViewfinderProps {
  /** Called at most once for each mount, although the camera reports a code on every frame. */
  onPayload: (payload: PairingPayload) => void;
  onInvalidCode: (message: string) => void;
  onCameraError: () => void;
}

export function Viewfinder({ onPayload, onInvalidCode, onCameraError }: ViewfinderProps) {
  const hasPayloadRef = useRef(false);

  function handleScan({ data }: BarcodeScanningResult): void {
    if (hasPayloadRef.current) return;
    const result = readPairingText(data);
    if (!result.ok) return onInvalidCode(result.message);
    hasPayloadRef.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
    onPayload(result);
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Camera viewfinder"
      className="grow items-center justify-center"
    >
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={handleScan}
        onMountError={onCameraError}
      />
      <View className="h-52 w-52">
        {CORNER_CLASSES.map((cornerClass) => (
          <View key={cornerClass} className={`absolute h-10 w-10 border-link ${cornerClass}`} />
        ))}
      </View>
    </View>
  );
}
