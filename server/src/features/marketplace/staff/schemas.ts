import { z } from 'zod';

import { emailSchema } from '../../../input/emails.ts';
import { timestampSchema } from '../../../input/timestamps.ts';
import { storeSchema } from '../stores/schemas.ts';

const staffRoleSchema = z.enum(['manager', 'cashier']).meta({ id: 'StaffRole' });

export const roleInputSchema = z.object({ role: staffRoleSchema });

export const invitationInputSchema = z.object({ email: emailSchema, role: staffRoleSchema });

export const staffInvitationSchema = z
  .object({
    id: z.uuid(),
    storeId: z.uuid(),
    email: z.string(),
    role: staffRoleSchema,
    status: z.enum(['pending', 'expired', 'declined']),
    sentAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'StaffInvitation' });

const staffMemberSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    email: z.string(),
    role: staffRoleSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'StaffMember' });

export const staffSchema = z
  .object({ members: z.array(staffMemberSchema), invitations: z.array(staffInvitationSchema) })
  .meta({ id: 'Staff' });

const staffStoreSchema = z.object({
  ...storeSchema.pick({
    id: true,
    name: true,
    category: true,
    address: true,
    status: true,
    thumbnailUrl: true,
    allowedActions: true,
  }).shape,
});

export const receivedInvitationSchema = z
  .object({ ...staffInvitationSchema.shape, store: staffStoreSchema })
  .meta({ id: 'ReceivedStaffInvitation' });

export const invitationDetailsSchema = z
  .object({
    ...receivedInvitationSchema.shape,
    hasRatings: z.boolean().meta({ description: 'Accepting would delete ratings of the store or of its items.' }),
  })
  .meta({ id: 'StaffInvitationDetails' });

export const membershipSchema = z
  .object({
    id: z.uuid().meta({ description: 'The id of the staff member, and of the invitation that they accepted.' }),
    role: staffRoleSchema,
    store: staffStoreSchema,
  })
  .meta({ id: 'StaffMembership' });

export type InvitationInput = z.infer<typeof invitationInputSchema>;
export type StaffInvitation = z.infer<typeof staffInvitationSchema>;
export type Staff = z.infer<typeof staffSchema>;
export type StaffStore = z.infer<typeof staffStoreSchema>;
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;
export type InvitationDetails = z.infer<typeof invitationDetailsSchema>;
export type Membership = z.infer<typeof membershipSchema>;
