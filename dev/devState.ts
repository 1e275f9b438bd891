import { create } from 'zustand';
import { LTA_FAULTS } from './lta/mockConfig';

const PERMISSIONS = ['undetermined', 'granted', 'denied'] as const;

/** The conditions that the dev controls can set. Each starts at its first option. */
export const CONDITION_OPTIONS = {
  scene: [
    'traffic',
    'emptyRoad',
    'yourBus',
    'wrongBus',
    'twoBuses',
    'flickeringSign',
    'stopPole',
    'typedSign',
  ],
  cameraPermission: PERMISSIONS,
  camera: ['working', 'frozen', 'error', 'missing'],
  locationPermission: PERMISSIONS,
  location: ['victoriaStreet', 'shentonWay', 'atSea', 'approximate', 'noSignal', 'servicesOff'],
  network: ['online', 'offline'],
  ltaFault: LTA_FAULTS,
  screenReader: ['on', 'off'],
  storage: ['available', 'full'],
  map: ['available', 'unavailable'],
} as const;

export type ConditionName = keyof typeof CONDITION_OPTIONS;
export type Conditions = { [Name in ConditionName]: (typeof CONDITION_OPTIONS)[Name][number] };

interface OutputEntry {
  channel: 'Speech' | 'Screen reader' | 'Vibration' | 'System';
  text: string;
}

interface DevState extends Conditions {
  signText: string;
  /** What the rider would have heard or felt, newest first. */
  outputLog: readonly OutputEntry[];
}

const MAX_LOG_LENGTH = 50;

const initialConditions = Object.fromEntries(
  Object.entries(CONDITION_OPTIONS).map(([name, options]) => [name, options[0]]),
) as Conditions;

export const useDevState = create<DevState>(() => ({
  ...initialConditions,
  signText: '61M',
  outputLog: [],
}));

export function logOutput(channel: OutputEntry['channel'], text: string): void {
  useDevState.setState(({ outputLog }) => ({
    outputLog: [{ channel, text }, ...outputLog].slice(0, MAX_LOG_LENGTH),
  }));
}
