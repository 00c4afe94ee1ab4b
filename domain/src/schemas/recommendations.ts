import * as z from 'zod';
import { FACTS } from '../facts';
import { LIST_IDS, MOODS, REASONS, SECTION_IDS } from '../recommendations';
import { nearbyCafeSchema } from './cafe';
import { atParam, numberParam, pointParams } from './query';

const outingParams = {
  ...pointParams,
  at: atParam,
  mood: z.enum(MOODS).optional(),
  heading: numberParam(z.number().min(0).max(360))
    .optional()
    .describe('Degrees clockwise from north, for driving'),
};

export const recommendationsQuerySchema = z.object({
  ...outingParams,
  seed: numberParam(z.int().min(0)).default(0).describe("0 gives the day's pick; add 1 for another one"),
});

export const sectionParamsSchema = z.object({ section: z.enum(LIST_IDS) });

export const sectionQuerySchema = z.object({
  ...outingParams,
  limit: numberParam(z.int().min(1).max(100)).default(20),
  cursor: numberParam(z.int().min(0))
    .default(0)
    .describe('`nextCursor` of the previous page, with the same query'),
});

const recommendedCafeSchema = nearbyCafeSchema.extend({
  reasons: z.array(z.enum(REASONS)).describe('Why it is here, from known facts only'),
  unknown: z
    .array(z.enum(FACTS))
    .optional()
    .describe('What an unconfirmed cafe would need to have confirmed'),
  stop: z
    .object({ travelMin: z.int(), arriveAt: z.iso.datetime() })
    .optional()
    .describe('On a walk: the minutes from the stop before, or from the centre'),
});

const sectionSchema = z.object({
  id: z.enum(SECTION_IDS),
  radiusM: z.int().describe('How far this section looked'),
  cafes: z.array(recommendedCafeSchema),
});

export const recommendationsSchema = z.object({
  mood: z.enum(MOODS).nullable(),
  moodRadiusM: z.int().nullable().describe('How far it looked for cafes confirmed to suit the mood'),
  radiusM: z.int().describe('How far the page looked'),
  sections: z.array(sectionSchema),
  pick: recommendedCafeSchema.nullable(),
  pickChoices: z
    .enum(['none', 'shownAbove', 'one', 'several'])
    .describe("What lies within 5 km to pick from. `shownAbove`: the mood's own sections hold it all"),
});

export const sectionPageSchema = sectionSchema.extend({ nextCursor: z.string().nullable() });

export type RecommendationsQuery = z.infer<typeof recommendationsQuerySchema>;
export type SectionQuery = z.infer<typeof sectionQuerySchema>;
export type RecommendedCafe = z.infer<typeof recommendedCafeSchema>;
export type RecommendedSection = z.infer<typeof sectionSchema>;
export type Recommendations = z.infer<typeof recommendationsSchema>;
export type SectionPage = z.infer<typeof sectionPageSchema>;
