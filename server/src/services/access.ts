import type { MembershipRecord, ProductionRecord } from '../database/productionTypes.js';
import type { Repositories } from '../database/types.js';
import type { Role } from '../schemas/members.js';
import { ServiceError } from '../serviceError.js';

export interface Access {
  production: ProductionRecord;
  membership: MembershipRecord;
}

type RemovalCode = 'membership_removed' | 'production_deleted';

/** A stranger gets the same answer for another company's production as for none. */
type AccessDenial = RemovalCode | 'production_not_found';

export function getRemovalCode(production: ProductionRecord): RemovalCode {
  return production.isDeleted ? 'production_deleted' : 'membership_removed';
}

function findRoleDenial(role: Role, minimumRole: Role): 'owner_required' | 'role_read_only' | null {
  if (minimumRole === 'owner' && role !== 'owner') return 'owner_required';
  if (minimumRole === 'editor' && role === 'viewer') return 'role_read_only';
  return null;
}

function getAccess(
  production: ProductionRecord | null,
  membership: MembershipRecord | null,
): Access | AccessDenial {
  if (!production || !membership) return 'production_not_found';
  return membership.status === 'active' ? { production, membership } : getRemovalCode(production);
}

/** Takes the production's lock first, so that the role cannot change before the transaction ends. */
export async function findLockedAccess(
  repositories: Repositories,
  productionId: string,
  userId: string,
): Promise<Access | AccessDenial> {
  const [production, membership] = await Promise.all([
    repositories.productions.lock(productionId),
    repositories.memberships.findByUser(productionId, userId),
  ]);
  return getAccess(production, membership);
}

function assertAccess(access: Access | AccessDenial, productionId: string, minimumRole: Role): Access {
  if (typeof access === 'string') throw new ServiceError(access, `No access to production ${productionId}`);
  const { role } = access.membership;
  const denial = findRoleDenial(role, minimumRole);
  if (denial) throw new ServiceError(denial, `The role must be at least ${minimumRole}, and is ${role}`);
  return access;
}

export async function requireAccess(
  repositories: Repositories,
  productionId: string,
  userId: string,
  minimumRole: Role,
): Promise<Access> {
  const production = await repositories.productions.find(productionId);
  const membership = await repositories.memberships.findByUser(productionId, userId);
  return assertAccess(getAccess(production, membership), productionId, minimumRole);
}

export async function requireLockedAccess(
  repositories: Repositories,
  productionId: string,
  userId: string,
  minimumRole: Role,
): Promise<Access> {
  return assertAccess(await findLockedAccess(repositories, productionId, userId), productionId, minimumRole);
}
