import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { ConnectionProblem } from '@/types/connection';
import { isCertificateProblem } from '@/utils/network/connection-problem';
import { formatFingerprint } from '@/utils/network/fingerprint';

export function FingerprintText({ label, fingerprint }: { label: string; fingerprint: string }) {
  return (
    <View className="gap-0.5">
      <Text variant="footnoteStrong" color="muted">
        {label}
      </Text>
      <Text selectable variant="code">
        {formatFingerprint(fingerprint)}
      </Text>
    </View>
  );
}

/** Renders nothing unless `problem` concerns a certificate. */
export function ProblemFingerprints({ problem }: { problem: ConnectionProblem }) {
  if (!isCertificateProblem(problem)) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-x-6 gap-y-2">
      {problem.kind === 'certificate_changed' && (
        <FingerprintText label="Expected fingerprint" fingerprint={problem.pinnedFingerprint} />
      )}
      <FingerprintText label="Presented fingerprint" fingerprint={problem.presentedFingerprint} />
    </View>
  );
}
