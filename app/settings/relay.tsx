import { RelayScreen } from '@/components/push/relay-screen';

export default function RelayRoute() {
  return <RelayScreen />;
}
