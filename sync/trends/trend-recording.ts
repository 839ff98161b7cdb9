// TODO(insights): implement.
import type { AppServices } from '@/services/app-services';

export function startTrendRecording(_services: AppServices): void {}
