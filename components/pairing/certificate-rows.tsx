import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator, View } from 'react-native';

import { FingerprintText } from '@/components/connection/fingerprint-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { COLORS } from '@/constants/theme';
import { useServices } from '@/contexts/services-context';
import { inspectCertificate } from '@/services/transport/inspect-certificate';
import { getConnectionProblem } from '@/services/transport/request-error';
import { describeProblem } from '@/utils/network/diagnosis';

const TRUST_NOTES = {
  payload: 'From the pairing code. Nightjar accepts only this certificate.',
  system: 'This phone trusts the certificate, so a renewal needs no re-pairing.',
  pinned: 'Nightjar accepts only this certificate.',
  untrusted:
    'This phone does not trust the certificate. Compare the fingerprint with your server’s.',
  changed: 'This is not the certificate that you trusted before. Compare it with your server’s.',
};

type TrustState = keyof typeof TRUST_NOTES;

interface FingerprintRowProps {
  fingerprint: string;
  previousFingerprint?: string | null;
  trustState: TrustState;
}

export function FingerprintRow({
  fingerprint,
  previousFingerprint,
  trustState,
}: FingerprintRowProps) {
  const needsDecision = trustState === 'untrusted' || trustState === 'changed';
  return (
    <View className="gap-2 border-t border-line px-4 py-3">
      <FingerprintText label="Certificate fingerprint (SHA-256)" fingerprint={fingerprint} />
      {trustState === 'changed' && previousFingerprint && (
        <FingerprintText label="Previous fingerprint" fingerprint={previousFingerprint} />
      )}
      <Text variant="detail" color={needsDecision ? 'warning' : 'muted'}>
        {TRUST_NOTES[trustState]}
      </Text>
    </View>
  );
}

interface CertificateRowsProps {
  baseUrl: string;
  pinnedFingerprint: string | null;
  onPinChange: (fingerprint: string | null) => void;
}

/** Shows the certificate at `baseUrl`, and asks the user to confirm one that needs a pin. */
export function CertificateRows({ baseUrl, pinnedFingerprint, onPinChange }: CertificateRowsProps) {
  const { transport } = useServices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['certificate', baseUrl],
    queryFn: () => inspectCertificate(transport, `${baseUrl}/whoami`),
    gcTime: 0,
  });

  if (data === undefined && isFetching) {
    const spinner = <ActivityIndicator aria-hidden color={COLORS.link} />;
    return <ListRow icon="ribbon-outline" title="Reading the certificate…" trailing={spinner} />;
  }
  if (data === undefined) {
    return (
      <ListRow
        icon="ribbon-outline"
        title="Read the certificate again"
        subtitle={describeProblem(getConnectionProblem(error)).title}
        trailing={<Icon name="refresh" color="link" />}
        onPress={() => void refetch()}
      />
    );
  }

  const { fingerprint, isSystemTrusted } = data;
  const unpinnedState = isSystemTrusted ? 'system' : 'untrusted';
  const pinnedState = pinnedFingerprint === fingerprint ? 'pinned' : 'changed';
  const trustState = pinnedFingerprint === null ? unpinnedState : pinnedState;
  return (
    <>
      <FingerprintRow
        fingerprint={fingerprint}
        previousFingerprint={pinnedFingerprint}
        trustState={trustState}
      />
      {trustState !== 'system' && (
        <SwitchRow
          title="Trust this certificate"
          isOn={trustState === 'pinned'}
          onChange={(isOn) => onPinChange(isOn && !isSystemTrusted ? fingerprint : null)}
        />
      )}
    </>
  );
}
