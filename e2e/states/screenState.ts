import type { AppDriver } from '../support/AppDriver';

/** By name, the steps that launch the app and bring one state on screen. */
export type ScreenStates = Record<string, (app: AppDriver) => Promise<unknown>>;
