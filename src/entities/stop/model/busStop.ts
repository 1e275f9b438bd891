import type { Coordinates } from '../../../shared/utils/geo';

export interface BusStop extends Coordinates {
  code: string;
  description: string;
  roadName: string;
}

export function isStopCode(text: string): boolean {
  return /^\d{5}$/.test(text);
}
