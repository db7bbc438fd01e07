import { create } from 'zustand';

interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({
  toast: null,
}));

export function showToast(
  message: string,
  action?: ToastMessage['action']
): void {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
