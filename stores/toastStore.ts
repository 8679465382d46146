// The short message that ToastHost shows over every screen.
import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
