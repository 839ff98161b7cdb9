import { NotFoundScreen } from '@/components/ui/not-found-screen';

export default function NotFoundRoute() {
  return <NotFoundScreen icon="compass-outline" title="This link leads nowhere" />;
}
