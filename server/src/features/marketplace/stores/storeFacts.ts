import { z } from 'zod';

export const halalStatusSchema = z.enum(['all', 'partial', 'no']).meta({ id: 'HalalStatus' });

export const storeAttributeSchema = z
  .enum([
    'no_alcohol',
    'arabic_spoken',
    'female_staff',
    'delivery',
    'takeaway',
    'prayer_space',
    'family_seating',
    'wheelchair_access',
    'card_payment',
  ])
  .meta({ id: 'StoreAttribute' });

export type StoreAttribute = z.infer<typeof storeAttributeSchema>;
