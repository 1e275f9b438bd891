import { z } from 'zod';

const loadSchema = z.enum(['SEA', 'SDA', 'LSD']);
const busTypeSchema = z.enum(['SD', 'DD', 'BD']);

/** Seats available, standing available, limited standing. */
export type Load = z.infer<typeof loadSchema>;
/** Single deck, double deck, bendy. */
export type BusType = z.infer<typeof busTypeSchema>;

/** One expected bus. Null means that LTA did not say. */
export interface Estimate {
  arrivalMs: number;
  /** True when the time comes from the timetable, not from the bus's position. */
  isScheduled: boolean;
  load: Load | null;
  isWheelchairAccessible: boolean;
  busType: BusType | null;
  originCode: string | null;
  destinationCode: string | null;
  isSecondVisit: boolean;
}

/** One entry of a reply. A service has two when it calls at the stop in both directions. */
export interface ServiceArrivals {
  serviceNo: string;
  /** Soonest first. */
  estimates: Estimate[];
}

export interface StopArrivals {
  services: ServiceArrivals[];
  fetchedAtMs: number;
}

/** Turns a missing, blank or unrecognised value into null. */
function allowUnknown<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().catch(null);
}

const optionalTextSchema = allowUnknown(z.string().min(1));

const estimateSchema = z
  .object({
    EstimatedArrival: z.iso.datetime({ offset: true }),
    Monitored: allowUnknown(z.number()),
    Load: allowUnknown(loadSchema),
    Feature: optionalTextSchema,
    Type: allowUnknown(busTypeSchema),
    OriginCode: optionalTextSchema,
    DestinationCode: optionalTextSchema,
    VisitNumber: optionalTextSchema,
  })
  .transform((bus): Estimate => {
    const isScheduled = bus.Monitored === 0;
    return {
      arrivalMs: Date.parse(bus.EstimatedArrival),
      isScheduled,
      // LTA reports seats for every scheduled bus, without knowing its load.
      load: isScheduled ? null : bus.Load,
      isWheelchairAccessible: bus.Feature === 'WAB',
      busType: bus.Type,
      originCode: bus.OriginCode,
      destinationCode: bus.DestinationCode,
      isSecondVisit: bus.VisitNumber === '2',
    };
  });

const slotSchema = allowUnknown(estimateSchema);

const serviceSchema = z
  .object({
    ServiceNo: z.string().trim().min(1),
    NextBus: slotSchema,
    NextBus2: slotSchema,
    NextBus3: slotSchema,
  })
  .transform((service): ServiceArrivals => ({
    serviceNo: service.ServiceNo,
    estimates: [service.NextBus, service.NextBus2, service.NextBus3]
      .filter((estimate) => estimate !== null)
      .sort((first, second) => first.arrivalMs - second.arrivalMs),
  }));

/** A `v3/BusArrival` reply. Out of hours its body may be empty. A malformed entry is skipped. */
export const arrivalReplySchema: z.ZodType<ServiceArrivals[]> = z.union([
  z
    .object({ Services: z.array(allowUnknown(serviceSchema)) })
    .transform((reply) => reply.Services.filter((service) => service !== null)),
  z.union([z.literal(['', null]), z.strictObject({})]).transform(() => []),
]);

export function hasEstimates(services: readonly ServiceArrivals[]): boolean {
  return services.some((service) => service.estimates.length > 0);
}
