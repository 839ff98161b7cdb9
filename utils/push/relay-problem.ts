import type { ConnectionProblem } from '@/types/connection';

import { describeProblem } from '../network/diagnosis';

/** The cause and the next step. `describeProblem` words several causes for a scheduler. */
export function describeRelayProblem(problem: ConnectionProblem): string {
  const { title, nextStep } = describeProblem(problem);
  switch (problem.kind) {
    case 'offline':
    case 'dns_failure':
    case 'timeout':
    case 'tls_failure':
      return `${title}. ${nextStep}`;
    case 'connection_refused':
    case 'connection_lost':
      return `${title}. Check that the relay is running at this address.`;
    case 'certificate_untrusted':
    case 'certificate_changed':
      return `${title}. A relay needs a certificate that this phone trusts.`;
    case 'http_error':
      return problem.status === 429
        ? 'The relay is refusing requests from this network for now. Try again later.'
        : `The relay answered with error ${problem.status}. Check its log, and any proxy in front of it.`;
    default:
      return 'Something other than a Nightjar relay answers at this address.';
  }
}
