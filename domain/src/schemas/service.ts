import * as z from 'zod';

export const failureSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().optional() }),
});

export const healthSchema = z.object({
  status: z.literal('ok'),
  catalogue: z.object({ kind: z.enum(['real', 'sample']), cafes: z.int() }),
});

export type Failure = z.infer<typeof failureSchema>;
export type Health = z.infer<typeof healthSchema>;
