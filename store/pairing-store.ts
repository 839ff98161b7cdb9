import { create } from 'zustand';

import { type PairingPayload, readPairingText } from '@/utils/pairing-text';

export interface PairingDraft extends PairingPayload {
  /** The saved server whose address and token this pairing replaces. */
  repairedServerId: string | null;
  /** The token received for `code`. It is kept because a code works only once. */
  issuedToken: string | null;
}

interface PairingState {
  /** Changes with each new draft, so that its form starts afresh. */
  draftId: number;
  draft: PairingDraft | null;
  /** Why the latest link gave no draft. */
  linkError: string | null;
}

/** Holds secrets, so it is never persisted, and no route parameter repeats it. */
export const usePairingStore = create<PairingState>(() => ({
  draftId: 0,
  draft: null,
  linkError: null,
}));

export function startPairingDraft(payload: PairingPayload, repairedServerId: string | null): void {
  usePairingStore.setState(({ draftId, draft }) => {
    const isSameCode = draft?.code === payload.code && draft.url === payload.url;
    const issuedToken = isSameCode ? draft.issuedToken : null;
    return {
      draftId: draftId + 1,
      draft: { ...payload, repairedServerId, issuedToken },
      linkError: null,
    };
  });
}

export function startPairingFromLink(link: string): void {
  const result = readPairingText(link);
  if (result.ok) startPairingDraft(result, null);
  else usePairingStore.setState({ linkError: result.message });
}

export function setIssuedToken(code: string, issuedToken: string): void {
  const { draft } = usePairingStore.getState();
  if (draft?.code === code) usePairingStore.setState({ draft: { ...draft, issuedToken } });
}

export function clearPairingDraft(): void {
  usePairingStore.setState({ draft: null, linkError: null });
}
