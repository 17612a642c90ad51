import { z } from 'zod';

export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string() });

/** The body of an action that needs no input. */
export const noInput = z.object({}).nullish();
