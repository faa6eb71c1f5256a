import type { SendRequest } from './httpClient';
import type { ApiSchemas, Credentials } from './types';

/** The routes that take no access token. */
export class AuthApi {
  constructor(private readonly send: SendRequest) {}

  signUp(data: ApiSchemas['SignUpRequest']): Promise<Credentials> {
    return this.send({ method: 'post', url: '/auth/sign-up', data });
  }

  logIn(data: ApiSchemas['LoginRequest']): Promise<Credentials> {
    return this.send({ method: 'post', url: '/auth/login', data });
  }

  refreshSession(refreshToken: string): Promise<Credentials> {
    return this.send({ method: 'post', url: '/auth/refresh', data: { refreshToken } });
  }

  signOut(refreshToken: string): Promise<void> {
    return this.send({ method: 'post', url: '/auth/sign-out', data: { refreshToken } });
  }

  requestPasswordReset(email: string): Promise<void> {
    return this.send({ method: 'post', url: '/auth/password-reset/request', data: { email } });
  }

  confirmPasswordReset(data: ApiSchemas['PasswordResetRequest']): Promise<Credentials> {
    return this.send({ method: 'post', url: '/auth/password-reset/confirm', data });
  }
}
