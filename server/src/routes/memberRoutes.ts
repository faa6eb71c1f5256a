import { memberOperations as operations } from '../contract/memberOperations.js';
import type { RateLimiters } from '../middleware/rateLimits.js';
import type { ServiceContext } from '../services/context.js';
import {
  acceptInvitation,
  declineInvitation,
  inviteMember,
  listInvitations,
  resendInvitation,
} from '../services/invitations.js';
import {
  changeMemberRole,
  leaveProduction,
  readMembers,
  removeMember,
  transferOwnership,
  type MemberTarget,
} from '../services/members.js';
import { deleteProduction } from '../services/productions.js';
import type { AddRoute } from './routeRegistrar.js';

function toTarget({ id, membershipId }: { id: string; membershipId: string }): MemberTarget {
  return { productionId: id, membershipId };
}

export function addMemberRoutes(addRoute: AddRoute, context: ServiceContext, limits: RateLimiters): void {
  addRoute(operations.deleteProduction, [], ({ user, params }) =>
    deleteProduction(context, user.id, params.id),
  );
  addRoute(operations.listMembers, [], async ({ user, params }) => ({
    members: await readMembers(context, user.id, params.id),
  }));
  addRoute(operations.inviteMember, [limits.invitations], ({ user, params, body }) =>
    inviteMember(context, user, params.id, body),
  );
  addRoute(operations.resendInvitation, [limits.invitations], ({ user, params }) =>
    resendInvitation(context, user, toTarget(params)),
  );
  addRoute(operations.changeMemberRole, [], async ({ user, params, body }) => ({
    members: await changeMemberRole(context, user.id, toTarget(params), body.role),
  }));
  addRoute(operations.removeMember, [], async ({ user, params }) => ({
    members: await removeMember(context, user.id, toTarget(params)),
  }));
  addRoute(operations.leaveProduction, [], ({ user, params }) =>
    leaveProduction(context, user.id, params.id),
  );
  addRoute(operations.transferOwnership, [], async ({ user, params, body }) => ({
    members: await transferOwnership(context, user.id, toTarget({ ...params, ...body })),
  }));
  addRoute(operations.listInvitations, [], async ({ user }) => ({
    invitations: await listInvitations(context, user),
  }));
  addRoute(operations.acceptInvitation, [], ({ user, params }) => acceptInvitation(context, user, params.id));
  addRoute(operations.declineInvitation, [], ({ user, params }) =>
    declineInvitation(context, user, params.id),
  );
}
