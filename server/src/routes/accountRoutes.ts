import { accountOperations as operations } from '../contract/accountOperations.js';
import type { RateLimiters } from '../middleware/rateLimits.js';
import { deleteAccount, getAccount, renameUser } from '../services/account.js';
import {
  confirmEmail,
  confirmPasswordReset,
  logIn,
  requestEmailConfirmation,
  requestPasswordReset,
  signUp,
} from '../services/auth.js';
import type { ServiceContext } from '../services/context.js';
import { refreshSession, signOut } from '../services/sessions.js';
import type { AddRoute } from './routeRegistrar.js';

export function addAccountRoutes(addRoute: AddRoute, context: ServiceContext, limits: RateLimiters): void {
  addRoute(operations.signUp, [limits.ip], ({ body }) => signUp(context, body));
  addRoute(operations.logIn, [limits.ip, limits.passwordFailures], ({ body }) => logIn(context, body));
  addRoute(operations.refreshSession, [], ({ body }) => refreshSession(context, body.refreshToken));
  addRoute(operations.signOut, [], ({ body }) => signOut(context, body.refreshToken));
  addRoute(operations.requestPasswordReset, [limits.ip, limits.codeMails], ({ body }) =>
    requestPasswordReset(context, body.email),
  );
  addRoute(operations.confirmPasswordReset, [limits.ip, limits.codeFailures], ({ body }) =>
    confirmPasswordReset(context, body),
  );
  addRoute(operations.requestEmailConfirmation, [limits.codeMails], ({ user }) =>
    requestEmailConfirmation(context, user),
  );
  addRoute(operations.confirmEmail, [limits.codeFailures], ({ user, body }) =>
    confirmEmail(context, user.id, body.code),
  );
  addRoute(operations.getAccount, [], ({ user }) => getAccount(context, user));
  addRoute(operations.updateAccount, [], ({ user, body }) => renameUser(context, user.id, body.displayName));
  addRoute(operations.deleteAccount, [limits.passwordFailures], ({ user, body }) =>
    deleteAccount(context, user.id, body.password),
  );
}
