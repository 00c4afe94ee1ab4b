import * as z from 'zod';
import { CAFE_KINDS, FACTS, ORIGIN_RANKING, SMOKING_POLICIES } from '../facts';
import { scheduleSchema } from './hours';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const cafeIdSchema = z.string().min(1).max(100);
const yesNoUnknown = z.boolean().nullable();

const originSchema = z.object({
  by: z.enum(ORIGIN_RANKING),
  sourceId: z.string().optional().describe('The `id` of one of the credits'),
  date: z.string().nullable().describe("The source's own date: YYYY, YYYY-MM or YYYY-MM-DD"),
});

/** The optional fields are left out when unknown or false, which keeps replies small. */
export const cafeSchema = z.object({
  id: cafeIdSchema,
  name: z.string().min(1).describe('With its branch'),
  nameKana: z.string(),
  nameEn: z.string().optional().describe('Given by a source, never guessed'),
  branch: z.string().optional(),
  floor: z.string().optional().describe('Such as 2F or B1F'),
  kind: z.enum(CAFE_KINDS),
  chainId: z.string().optional(),
  mayHaveNoSeats: z.boolean().optional(),
  prefectureCode: z.int().min(1).max(47),
  municipality: z.string().optional(),
  address: z.string(),
  addressApproximate: z.boolean().optional().describe('The address is only the nearest town'),
  lat: latitude,
  lng: longitude,
  positionRough: z.boolean().optional().describe("The position is only a neighbourhood's centre"),
  station: z.object({ name: z.string(), nameLatin: z.string().optional(), distanceM: z.int() }).optional(),
  ...scheduleSchema.shape,
  wifi: yesNoUnknown,
  outlets: yesNoUnknown,
  parking: yesNoUnknown,
  sellsBeans: yesNoUnknown,
  ownRoast: yesNoUnknown,
  breakfast: yesNoUnknown,
  smoking: z.enum(SMOKING_POLICIES),
  origins: z.partialRecord(z.enum(FACTS), originSchema).describe('One for each known fact'),
  tags: z.array(z.string()),
  photoUrls: z.array(z.string()),
  source: z.enum(['public', 'user', 'editor']),
  updatedAt: z.iso.datetime().nullable().describe('Null when no source gives a date'),
  status: z.enum(['active', 'closed', 'pending']),
});

export const nearbyCafeSchema = cafeSchema.extend({ distanceM: z.number() });

export type Origin = z.infer<typeof originSchema>;
export type Cafe = z.infer<typeof cafeSchema>;
export type NearbyCafe = z.infer<typeof nearbyCafeSchema>;
