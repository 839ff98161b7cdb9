import type { Server, TransportKind } from '@/types/server';

const DEMO_POLL_SECONDS = 5;

export const DEMO_URLS = {
  production: 'https://scheduler.example.com',
  analytics: 'http://100.64.0.12:8080',
  homeLab: 'http://nas.home.arpa:8080',
};

function createDemoServer(key: keyof typeof DEMO_URLS, name: string, transport: TransportKind) {
  return {
    id: `demo-${key}`,
    name,
    baseUrl: DEMO_URLS[key],
    transport,
    certFingerprint: null,
    headersRef: null,
    secondaryAddress: null,
    tokenRef: '',
    pushEnabled: true,
    pollSeconds: DEMO_POLL_SECONDS,
    isDemo: true,
  };
}

/** Their addresses are never contacted: `demoTransport` answers for them in process. */
export const DEMO_SERVERS: Server[] = [
  createDemoServer('production', 'Production', 'https'),
  createDemoServer('analytics', 'Analytics', 'mesh'),
  createDemoServer('homeLab', 'Home lab', 'lan'),
];
