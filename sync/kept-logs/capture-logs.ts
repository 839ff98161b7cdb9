// TODO(jobs): implement.
import type { AppServices } from '@/services/app-services';

export function startLogCapture(_services: AppServices): void {}

export async function captureFailureLogs(_services: AppServices): Promise<void> {}
