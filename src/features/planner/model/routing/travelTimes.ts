import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';

export const TRANSFER_MINUTES = 5;

const WALK_SPEED_KMH = 4;
const BUS_SPEED_KMH = 18;
const BUS_SECONDS_PER_STOP = 30;
const MRT_SPEED_KMH = 60;
const MRT_SECONDS_PER_STATION = 60;

/** The pace of a ride without its stops. */
export const MIN_BUS_MINUTES_PER_KM = minutesInHour / BUS_SPEED_KMH;
export const MIN_MRT_MINUTES_PER_KM = minutesInHour / MRT_SPEED_KMH;

function getTravelSeconds(distanceKm: number, speedKmh: number): number {
  return Math.round((distanceKm / speedKmh) * secondsInHour);
}

export function getWalkSeconds(distanceKm: number): number {
  return getTravelSeconds(distanceKm, WALK_SPEED_KMH);
}

export function getBusSeconds(distanceKm: number, stopCount: number): number {
  return getTravelSeconds(distanceKm, BUS_SPEED_KMH) + stopCount * BUS_SECONDS_PER_STOP;
}

/** The time from one station to the next, `distanceKm` away in a straight line. */
export function getMrtSegmentSeconds(distanceKm: number): number {
  return getTravelSeconds(distanceKm, MRT_SPEED_KMH) + MRT_SECONDS_PER_STATION;
}

/** The search adds up rounded legs, so it minimizes the same total that the rider is shown. */
export function roundToLegMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / secondsInMinute));
}
