import * as z from 'zod';
import { nearbyCafeSchema } from './cafe';
import { criteriaParams, numberParam, pointParams } from './query';

export const nearbyQuerySchema = z.object({
  ...pointParams,
  limit: numberParam(z.int().min(1).max(100)).default(20),
  cursor: z.string().max(600).optional().describe('`nextCursor` of the previous page, whose centre it keeps'),
  ...criteriaParams,
});

export const nearbyPageSchema = z.object({
  cafes: z.array(nearbyCafeSchema),
  nextCursor: z.string().nullable(),
});

export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;
export type NearbyPage = z.infer<typeof nearbyPageSchema>;
