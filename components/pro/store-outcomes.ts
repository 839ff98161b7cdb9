import type { ToastMessage } from '@/store/toast-store';
import type { PurchaseOutcome, RestoreOutcome } from '@/sync/entitlement';

export const STORE_OUTCOME_MESSAGES: Record<PurchaseOutcome | RestoreOutcome, ToastMessage> = {
  purchased: { tone: 'success', text: 'Pro is on. Thank you.' },
  restored: { tone: 'success', text: 'Pro is restored.' },
  cancelled: { tone: 'info', text: 'Purchase cancelled. You were not charged.' },
  pending: { tone: 'info', text: 'Purchase pending. Pro turns on once the store approves it.' },
  not_found: { tone: 'info', text: 'No Pro purchase was found for this store account.' },
  failed: { tone: 'danger', text: 'The store did not complete the request. Try again later.' },
};
