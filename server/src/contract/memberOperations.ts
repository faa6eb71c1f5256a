import { z } from 'zod';
import type { ErrorCode } from '../schemas/errors.js';
import {
  invitationListSchema,
  invitationRequestSchema,
  invitationResultSchema,
  memberListSchema,
  ownershipTransferRequestSchema,
  roleChangeRequestSchema,
} from '../schemas/members.js';
import { idSchema } from '../schemas/primitives.js';
import type { Operation } from './operation.js';

const idParams = z.object({ id: idSchema });
const memberParams = z.object({ id: idSchema, membershipId: idSchema });
const accessErrors: ErrorCode[] = ['production_not_found', 'membership_removed', 'production_deleted'];
const ownerErrors: ErrorCode[] = [...accessErrors, 'owner_required'];

export const memberOperations = {
  deleteProduction: {
    method: 'delete',
    path: '/productions/:id',
    summary: 'Delete a production with its content and files',
    params: idParams,
    status: 204,
    errors: ownerErrors,
  },
  listMembers: {
    method: 'get',
    path: '/productions/:id/members',
    summary: 'List members and open invitations',
    params: idParams,
    status: 200,
    response: memberListSchema,
    errors: accessErrors,
  },
  inviteMember: {
    method: 'post',
    path: '/productions/:id/members',
    summary: 'Invite an address, with or without an account',
    params: idParams,
    body: invitationRequestSchema,
    status: 201,
    response: invitationResultSchema,
    errors: [...ownerErrors, 'already_member', 'already_invited', 'rate_limited'],
  },
  resendInvitation: {
    method: 'post',
    path: '/productions/:id/members/:membershipId/resend',
    summary: 'Mail an open invitation again',
    params: memberParams,
    status: 200,
    response: invitationResultSchema,
    errors: [...ownerErrors, 'invitation_not_found', 'rate_limited'],
  },
  changeMemberRole: {
    method: 'patch',
    path: '/productions/:id/members/:membershipId',
    summary: 'Change the role of a member or an invitation',
    params: memberParams,
    body: roleChangeRequestSchema,
    status: 200,
    response: memberListSchema,
    errors: [...ownerErrors, 'member_not_found', 'ownership_transfer_required'],
  },
  removeMember: {
    method: 'delete',
    path: '/productions/:id/members/:membershipId',
    summary: 'Remove a member or revoke an invitation',
    params: memberParams,
    status: 200,
    response: memberListSchema,
    errors: [...ownerErrors, 'member_not_found', 'ownership_transfer_required'],
  },
  leaveProduction: {
    method: 'post',
    path: '/productions/:id/leave',
    summary: 'Leave a production',
    params: idParams,
    status: 204,
    errors: [...accessErrors, 'ownership_transfer_required'],
  },
  transferOwnership: {
    method: 'post',
    path: '/productions/:id/transfer-ownership',
    summary: 'Make an active member the owner, and the owner an editor',
    params: idParams,
    body: ownershipTransferRequestSchema,
    status: 200,
    response: memberListSchema,
    errors: [...ownerErrors, 'member_not_found'],
  },
  listInvitations: {
    method: 'get',
    path: '/invitations',
    summary: "List the open invitations of the user's confirmed address",
    status: 200,
    response: invitationListSchema,
    errors: ['email_not_verified'],
  },
  acceptInvitation: {
    method: 'post',
    path: '/invitations/:id/accept',
    summary: 'Accept an invitation',
    params: idParams,
    status: 204,
    errors: ['email_not_verified', 'invitation_not_found'],
  },
  declineInvitation: {
    method: 'post',
    path: '/invitations/:id/decline',
    summary: 'Decline an invitation',
    params: idParams,
    status: 204,
    errors: ['email_not_verified', 'invitation_not_found'],
  },
} satisfies Record<string, Operation>;
