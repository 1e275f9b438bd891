import { createStore, type StoreApi } from 'zustand';
import { createStoreContext } from '../utils/requiredContext';

/** The outcome of an action that has no other place on screen, such as a failed write. */
export interface Notice {
  text: string;
  tone: 'success' | 'warning';
}

export interface NoticeState {
  notice: Notice | null;
  showNotice: (notice: Notice) => void;
  dismissNotice: () => void;
}

export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore((set) => ({
    notice: null,
    showNotice: (notice) => set({ notice }),
    dismissNotice: () => set({ notice: null }),
  }));
}

export const [NoticeStoreContext, useNoticeStore] =
  createStoreContext<NoticeState>('NoticeStoreContext');
