import uniqueId from "lodash/uniqueId";
import { create } from "zustand";

export type Toast = {
  id: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast["action"]): void {
  useToastStore.setState({ toast: { id: uniqueId(), message, action } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
