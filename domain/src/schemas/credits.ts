import * as z from 'zod';

const creditSchema = z.object({
  id: z.string().describe("What a fact's `sourceId` names"),
  credit: z.string().describe('The line to show, such as © OpenStreetMap contributors'),
  licence: z.string(),
  url: z.string().nullable(),
  publishers: z.array(z.object({ name: z.string(), licence: z.string() })),
});

export const creditListSchema = z.object({ credits: z.array(creditSchema) });

export type Credit = z.infer<typeof creditSchema>;
export type CreditList = z.infer<typeof creditListSchema>;
