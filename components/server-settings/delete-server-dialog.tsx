import { ConfirmationModal } from '@/components/ui/confirmation-modal';
import type { ServerDeletion } from '@/hooks/use-server-deletion';

export function DeleteServerDialog({ deletion }: { deletion: ServerDeletion }) {
  return (
    <ConfirmationModal
      isOpen={deletion.isConfirming}
      title={`Delete ${deletion.serverName}?`}
      message="Its token, history, tags and alerts are removed from this phone, and it stops alerting you. Its jobs keep running."
      actionLabel="Delete"
      isDestructive
      onAccept={deletion.confirmDeletion}
      onDismiss={deletion.closeDialog}
    />
  );
}
