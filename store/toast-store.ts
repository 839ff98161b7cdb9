import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'danger' | 'info';
}

export const useToastMessageStore = create<{ message: ToastMessage | null }>(() => ({
  message: null,
}));

export function postToast(text: string, tone: ToastMessage['tone'] = 'success'): void {
  useToastMessageStore.setState({ message: { text, tone } });
}

export function clearToast(): void {
  useToastMessageStore.setState({ message: null });
}
