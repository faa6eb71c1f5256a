import type { Login } from '../stack/HeadlessAccount';

const PASSWORD = 'spikebook';

/** By role in the demo production. */
export const TEST_LOGINS = {
  owner: { displayName: 'Stage Manager', email: 'owner@example.com', password: PASSWORD },
  editor: { displayName: 'Choreographer', email: 'editor@example.com', password: PASSWORD },
  viewer: { displayName: 'Deck Crew', email: 'viewer@example.com', password: PASSWORD },
} satisfies Record<string, Login>;
