import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Adapters } from './adapters/types';
import { i18n } from './i18n';
import { colors } from './shared/constants/theme';
import { AdaptersContext } from './shared/hooks/useAdapters';
import { SessionManagerContext } from './shared/hooks/useSession';
import { PdfProvider } from './shared/pdf/PdfProvider';
import { SessionScope } from './shared/session/SessionScope';
import type { SessionManager } from './sync/SessionManager';

interface AppProvidersProps {
  adapters: Adapters;
  sessionManager: SessionManager;
  children: ReactNode;
}

export function AppProviders({ adapters, sessionManager, children }: AppProvidersProps): ReactElement {
  const session = useStore(sessionManager.state, (state) => state.session);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AdaptersContext value={adapters}>
            <SessionManagerContext value={sessionManager}>
              <SessionScope key={session?.userId} session={session}>
                <PdfProvider>{children}</PdfProvider>
              </SessionScope>
            </SessionManagerContext>
          </AdaptersContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
