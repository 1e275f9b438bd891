import { z } from 'zod';

export const MAX_TRIP_COUNT = 50;

export const savedTripSchema = z.object({
  id: z.string(),
  name: z.string().min(1),
  originLabel: z.string(),
  originLat: z.number(),
  originLng: z.number(),
  destLabel: z.string(),
  destLat: z.number(),
  destLng: z.number(),
  createdAt: z.iso.datetime(),
});

export type SavedTrip = z.infer<typeof savedTripSchema>;
