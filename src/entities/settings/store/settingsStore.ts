import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { Persistence } from '../../../shared/storage/persistence';
import { createStoredDocument } from '../../../shared/storage/storedDocument';
import { createStoreContext } from '../../../shared/utils/requiredContext';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../model/settings';

export interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  loadSettings: () => Promise<void>;
  /** Takes effect at once, even if it cannot be stored. Resolves to whether it was stored. */
  updateSettings: (change: Partial<Settings>) => Promise<boolean>;
  resetSettings: () => Promise<boolean>;
}

export function createSettingsStore({
  storage,
  attemptWrite,
}: Persistence): StoreApi<SettingsState> {
  const storedDocument = createStoredDocument({
    storage,
    key: 'mynah.settings',
    schema: z.object({ version: z.literal(1), settings: settingsSchema }),
    emptyDocument: { version: 1, settings: DEFAULT_SETTINGS },
  });

  return createStore((set, get) => ({
    settings: DEFAULT_SETTINGS,
    isLoaded: false,

    async loadSettings() {
      // The app must open for Detect even when storage cannot be read.
      const document = await storedDocument.read().catch(() => null);
      set({ settings: document?.settings ?? DEFAULT_SETTINGS, isLoaded: true });
    },

    updateSettings(change) {
      set({ settings: { ...get().settings, ...change } });
      return attemptWrite(() =>
        storedDocument.update(({ version, settings }) => ({
          version,
          settings: { ...settings, ...change },
        })),
      );
    },

    resetSettings: () =>
      get().updateSettings({ ...DEFAULT_SETTINGS, hasCompletedFirstLaunch: true }),
  }));
}

export const [SettingsStoreContext, useSettingsStore] =
  createStoreContext<SettingsState>('SettingsStoreContext');
