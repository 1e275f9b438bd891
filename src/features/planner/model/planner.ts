import type { RailLineId } from '../../../entities/rail/model/railLines';
import type { BusRoute } from '../../../entities/route/model/busRoute';
import type { Coordinates } from '../../../shared/utils/geo';

export interface Place extends Coordinates {
  name: string;
}

export interface PlanRequest {
  origin: Place;
  destination: Place;
  departureMs: number;
}

interface BaseLeg {
  fromName: string;
  toName: string;
  /** Whole minutes, at least 1. */
  minutes: number;
}

export interface WalkLeg extends BaseLeg {
  mode: 'walk';
  /** Whole metres in a straight line, at least 1. */
  distanceMetres: number;
}

interface BaseRideLeg extends BaseLeg {
  /** The transfer time before this ride: 0 on an itinerary's first ride. */
  waitMinutes: number;
  /**
   * The direction to ask for: the terminus, the turning point of a loop bus that has yet to reach
   * it, or the next station on the Circle Line's loop.
   */
  towardsName: string;
  /** Each stop after boarding, ending with the alighting stop. */
  stopNames: string[];
}

export interface BusLeg extends BaseRideLeg {
  mode: 'bus';
  serviceOrLine: string;
  fromStopCode: string;
  direction: BusRoute['direction'];
}

export interface MrtLeg extends BaseRideLeg {
  mode: 'mrt';
  serviceOrLine: RailLineId;
}

export type RideLeg = BusLeg | MrtLeg;
export type Leg = WalkLeg | RideLeg;

export interface Itinerary {
  legs: Leg[];
  /** The sum of every leg's `minutes` and `waitMinutes`. */
  totalMin: number;
}

export type PlanResult =
  | {
      status: 'found';
      /** One to three itineraries, sorted by `totalMin`. */
      itineraries: Itinerary[];
      /** True when nothing runs at the departure time, so the plans are for the next 07:00. */
      isNextMorning: boolean;
    }
  | { status: 'noRoute' | 'samePlace' | 'noStopNearOrigin' | 'noStopNearDestination' };

export interface Planner {
  planTrip: (request: PlanRequest) => Promise<PlanResult>;
}
