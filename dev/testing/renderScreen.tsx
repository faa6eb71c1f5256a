import { act, render, type RenderResult } from '@testing-library/react-native';
import type { Adapters } from '../../src/adapters/types';
import type { Credentials } from '../../src/api/types';
import { AppProviders } from '../../src/AppProviders';
import { createId } from '../../src/domain/ids';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import type { RootStackParams } from '../../src/shared/navigation/routes';
import type { Session } from '../../src/sync/Session';
import { SessionManager } from '../../src/sync/SessionManager';
import { createNodeAdapters } from '../node/createNodeAdapters';
import { FakePdfHost } from './FakePdfHost';
import { createTemporaryDirectory } from './temporaryDirectories';

/** Nothing listens on the discard port, so every request fails as it does offline. */
const UNREACHABLE_SERVER_URL = 'http://127.0.0.1:9';

export interface TestApp {
  /** Seed `session.store` before rendering. The sync engine is not started. */
  session: Session;
  sessionManager: SessionManager;
  /** Renders the real navigator, opened at the route `name`. */
  renderScreen<Name extends keyof RootStackParams>(
    name: Name,
    params: RootStackParams[Name],
  ): Promise<RenderResult>;
}

function createTestAdapters(): Adapters {
  const user = {
    id: createId(),
    email: 'user@example.com',
    displayName: 'Stage Manager',
    emailVerifiedAt: 1,
  };
  const credentials: Credentials = { accessToken: 'access', refreshToken: 'refresh', user };
  return {
    ...createNodeAdapters(createTemporaryDirectory()),
    dialogs: { confirm: jest.fn(async () => true) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    imagePicker: { pickImage: jest.fn(async () => null) },
    imageProcessor: { transcodeImage: jest.fn() },
    pdfHost: FakePdfHost,
    printer: { printToFile: jest.fn() },
    secureStorage: { get: async () => JSON.stringify(credentials), set: jest.fn(), delete: jest.fn() },
    shareSheet: { share: jest.fn() },
    viewCapture: { capturePng: jest.fn() },
  };
}

/** Opens a signed-in app on real SQLite, with no server. */
export async function openTestApp(adapterOverrides: Partial<Adapters> = {}): Promise<TestApp> {
  const adapters = { ...createTestAdapters(), ...adapterOverrides };
  const sessionManager = new SessionManager({ adapters, serverUrl: UNREACHABLE_SERVER_URL });
  await sessionManager.restore();
  return {
    session: sessionManager.state.getState().session!,
    sessionManager,
    async renderScreen(name, params) {
      const result = render(
        <AppProviders adapters={adapters} sessionManager={sessionManager}>
          <RootNavigator initialState={{ routes: [{ name, params }] }} />
        </AppProviders>,
      );
      await act(async () => undefined);
      return result;
    },
  };
}
