import { z } from 'zod';

import { createDigitCodeSchema } from '../../../../input/digitCodes.ts';

export const secondFactorInputSchema = z.object({ code: createDigitCodeSchema(6) });

export const secondFactorChallengeSchema = z
  .object({
    isCodeRequired: z.boolean(),
    enrollment: z
      .object({ secret: z.string(), uri: z.string() })
      .nullable()
      .meta({ description: 'A new TOTP key and its otpauth URI, until the first code is accepted.' }),
  })
  .meta({ id: 'SecondFactorChallenge' });

export type SecondFactorChallenge = z.infer<typeof secondFactorChallengeSchema>;
