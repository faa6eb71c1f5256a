import { z } from 'zod';
import { emailSchema } from './accounts.js';
import { idSchema, timestampSchema } from './primitives.js';

export const roleSchema = z.enum(['owner', 'editor', 'viewer']).meta({ id: 'Role' });

const collaboratorRoleSchema = z.enum(['editor', 'viewer']).meta({ id: 'CollaboratorRole' });

export const memberSchema = z
  .object({
    id: idSchema.meta({ description: 'The membership id.' }),
    userId: idSchema.nullable().meta({ description: 'null until the invitation is accepted.' }),
    email: z.string(),
    displayName: z.string().nullable(),
    role: roleSchema,
    status: z.enum(['invited', 'active']),
  })
  .meta({ id: 'Member' });

export const memberListSchema = z.object({ members: z.array(memberSchema) }).meta({ id: 'MemberList' });

export const invitationResultSchema = z
  .object({
    members: z.array(memberSchema),
    isMailSent: z.boolean().meta({ description: 'false when SMTP failed; the invitation still exists.' }),
  })
  .meta({ id: 'InvitationResult' });

const invitationSchema = z
  .object({
    id: idSchema.meta({ description: 'The membership id.' }),
    productionId: idSchema,
    productionTitle: z.string(),
    ownerDisplayName: z.string(),
    role: roleSchema,
    invitedAt: timestampSchema,
  })
  .meta({ id: 'Invitation' });

export const invitationListSchema = z
  .object({ invitations: z.array(invitationSchema) })
  .meta({ id: 'InvitationList' });

export const invitationRequestSchema = z
  .object({ email: emailSchema, role: collaboratorRoleSchema })
  .meta({ id: 'InvitationRequest' });

export const roleChangeRequestSchema = z
  .object({ role: collaboratorRoleSchema })
  .meta({ id: 'RoleChangeRequest' });

export const ownershipTransferRequestSchema = z
  .object({ membershipId: idSchema })
  .meta({ id: 'OwnershipTransferRequest' });

export type Role = z.infer<typeof roleSchema>;
export type CollaboratorRole = z.infer<typeof collaboratorRoleSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;
export type InvitationResult = z.infer<typeof invitationResultSchema>;
