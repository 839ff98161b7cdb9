import type { ConnectionProblem } from '@/types/connection';

export interface Diagnosis {
  title: string;
  nextStep: string;
}

const DIAGNOSES: Record<Exclude<ConnectionProblem['kind'], 'http_error'>, Diagnosis> = {
  offline: {
    title: 'No network connection',
    nextStep: 'Turn on Wi-Fi or mobile data, and let Nightjar use them in the phone’s settings.',
  },
  dns_failure: {
    title: 'Server name not found',
    nextStep: 'Check the address. A private name works only on its own network or VPN.',
  },
  connection_refused: {
    title: 'Connection refused',
    nextStep: 'Check that the scheduler is running, and that it listens on this address and port.',
  },
  connection_lost: {
    title: 'The connection was cut off',
    nextStep: 'The scheduler may be restarting. If this goes on, check its log and any proxy.',
  },
  timeout: {
    title: 'The connection timed out',
    nextStep: 'Is the VPN on? Check that this phone is on a network that can reach the server.',
  },
  tls_failure: {
    title: 'No secure connection could be made',
    nextStep: 'Check that this port serves HTTPS, and that it asks for no client certificate.',
  },
  certificate_untrusted: {
    title: 'The certificate is not trusted',
    nextStep:
      'It is self-signed, expired or made for another name. If its fingerprint is your server’s, re-pair to trust it.',
  },
  certificate_changed: {
    title: 'The certificate has changed',
    nextStep:
      'Nightjar blocked the connection and sent nothing. Re-pair only if you know that the certificate was replaced.',
  },
  proxy_login: {
    title: 'A proxy asked for a login',
    nextStep:
      'A login page or a redirect answered in place of the scheduler. Add your gateway’s access headers, check the address, or sign in to this Wi-Fi.',
  },
  not_a_daemon: {
    title: 'This is not a scheduler',
    nextStep:
      'Something else answers at this address. Check the port and any sub-path, and that you are on the right network.',
  },
  invalid_response: {
    title: 'The reply could not be read',
    nextStep: 'Check that the server runs cronstable 1.2.45 or later, and that no proxy alters it.',
  },
  response_too_large: {
    title: 'The reply is too large',
    nextStep: 'Nightjar stopped reading it. Check that this address leads to the scheduler.',
  },
  token_rejected: {
    title: 'The access token was refused',
    nextStep: 'It was revoked or changed on the server. Re-pair with a current one.',
  },
  scope_missing: {
    title: 'The access token lacks a permission',
    nextStep: 'Re-pair with a token that has the “view”, “control” and “approve” scopes you need.',
  },
};

function describeHttpError(status: number, detail: string | null): Diagnosis {
  // The daemon's own errors always have a detail.
  if (status >= 502 && detail === null) {
    return {
      title: `The proxy cannot reach the scheduler (${status})`,
      nextStep: 'Check that the scheduler is running, and that the proxy points at it.',
    };
  }
  if (status >= 500) {
    return {
      title: `The scheduler reported an error (${status})`,
      nextStep: 'Check the scheduler’s own log on the server.',
    };
  }
  return {
    title: `The server refused the request (${status})`,
    nextStep: detail ?? 'Check the address, and any proxy in front of the scheduler.',
  };
}

export function describeProblem(problem: ConnectionProblem): Diagnosis {
  return problem.kind === 'http_error'
    ? describeHttpError(problem.status, problem.detail)
    : DIAGNOSES[problem.kind];
}
