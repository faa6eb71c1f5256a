import type { AxiosRequestConfig } from 'axios';
import type { operations } from '../domain/apiTypes';
import type { Authenticator } from './Authenticator';
import type { SendRequest } from './httpClient';
import type { Account, ApiSchemas, CollaboratorRole, User } from './types';

type MemberList = ApiSchemas['MemberList'];
type InvitationResult = ApiSchemas['InvitationResult'];
type PullQuery = operations['pullChanges']['parameters']['query'];

/** The JSON routes of a signed-in user. Each method is named after its operation in `openapi.json`. */
export class Api {
  constructor(
    private readonly sendRequest: SendRequest,
    private readonly authenticator: Authenticator,
  ) {}

  requestEmailConfirmation(): Promise<void> {
    return this.send({ method: 'post', url: '/auth/email-confirmation/request' });
  }

  confirmEmail(code: string): Promise<User> {
    return this.send({ method: 'post', url: '/auth/email-confirmation/confirm', data: { code } });
  }

  getAccount(): Promise<Account> {
    return this.send({ method: 'get', url: '/account' });
  }

  updateAccount(displayName: string): Promise<User> {
    return this.send({ method: 'patch', url: '/account', data: { displayName } });
  }

  deleteAccount(password: string): Promise<void> {
    return this.send({ method: 'delete', url: '/account', data: { password } });
  }

  deleteProduction(productionId: string): Promise<void> {
    return this.send({ method: 'delete', url: `/productions/${productionId}` });
  }

  listMembers(productionId: string): Promise<MemberList> {
    return this.send({ method: 'get', url: `/productions/${productionId}/members` });
  }

  inviteMember(productionId: string, data: ApiSchemas['InvitationRequest']): Promise<InvitationResult> {
    return this.send({ method: 'post', url: `/productions/${productionId}/members`, data });
  }

  resendInvitation(productionId: string, membershipId: string): Promise<InvitationResult> {
    return this.send({ method: 'post', url: `/productions/${productionId}/members/${membershipId}/resend` });
  }

  changeMemberRole(productionId: string, membershipId: string, role: CollaboratorRole): Promise<MemberList> {
    const url = `/productions/${productionId}/members/${membershipId}`;
    return this.send({ method: 'patch', url, data: { role } });
  }

  /** Also revokes an invitation. */
  removeMember(productionId: string, membershipId: string): Promise<MemberList> {
    return this.send({ method: 'delete', url: `/productions/${productionId}/members/${membershipId}` });
  }

  leaveProduction(productionId: string): Promise<void> {
    return this.send({ method: 'post', url: `/productions/${productionId}/leave` });
  }

  transferOwnership(productionId: string, membershipId: string): Promise<MemberList> {
    const url = `/productions/${productionId}/transfer-ownership`;
    return this.send({ method: 'post', url, data: { membershipId } });
  }

  listInvitations(): Promise<ApiSchemas['InvitationList']> {
    return this.send({ method: 'get', url: '/invitations' });
  }

  acceptInvitation(membershipId: string): Promise<void> {
    return this.send({ method: 'post', url: `/invitations/${membershipId}/accept` });
  }

  declineInvitation(membershipId: string): Promise<void> {
    return this.send({ method: 'post', url: `/invitations/${membershipId}/decline` });
  }

  pullChanges(params: PullQuery, signal?: AbortSignal): Promise<ApiSchemas['PullResponse']> {
    return this.send({ method: 'get', url: '/sync', params, signal });
  }

  pushChanges(data: ApiSchemas['PushRequest'], signal?: AbortSignal): Promise<ApiSchemas['PushResponse']> {
    return this.send({ method: 'post', url: '/sync/push', data, signal });
  }

  private send<Body = void>(config: AxiosRequestConfig): Promise<Body> {
    return this.authenticator.sendAuthorized((headers) => this.sendRequest<Body>({ ...config, headers }));
  }
}
