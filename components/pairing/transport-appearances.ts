import type { IconName } from '@/components/ui/icon';
import type { StatusTone } from '@/constants/theme';
import type { TransportKind } from '@/types/server';

interface TransportAppearance {
  title: string;
  subtitle: string;
  icon: IconName;
  iconColor: StatusTone;
}

export const TRANSPORT_APPEARANCES: Record<TransportKind, TransportAppearance> = {
  lan: {
    title: 'Local network (LAN)',
    subtitle: 'Plain HTTP can be read by others on that network, including your token and logs.',
    icon: 'lock-open',
    iconColor: 'warning',
  },
  mesh: {
    title: 'Mesh VPN',
    subtitle: 'Plain HTTP, encrypted only by your VPN. It can be read if the VPN is off.',
    icon: 'git-network',
    iconColor: 'info',
  },
  https: {
    title: 'HTTPS',
    subtitle: 'Encrypted between this phone and the server.',
    icon: 'lock-closed',
    iconColor: 'success',
  },
};
