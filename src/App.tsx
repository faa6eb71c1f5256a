import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Adapters } from './adapters/types';
import { AppProviders } from './AppProviders';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorState } from './shared/components/ErrorState';
import { useSyncLifecycle } from './shared/session/useSyncLifecycle';
import { SessionManager } from './sync/SessionManager';

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

export function App({ adapters, serverUrl }: { adapters: Adapters; serverUrl: string }): ReactElement {
  const [sessionManager] = useState(() => new SessionManager({ adapters, serverUrl }));
  const { status, session } = useStore(sessionManager.state);
  const [hasRestoreFailed, setHasRestoreFailed] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // System fonts are better than no app.
  const isReady = (areFontsLoaded || fontError !== null) && (status !== 'loading' || hasRestoreFailed);

  const restoreSession = useCallback(() => {
    sessionManager.restore().catch((error: unknown) => {
      console.error('opening the local database failed', error);
      setHasRestoreFailed(true);
    });
  }, [sessionManager]);

  useEffect(restoreSession, [restoreSession]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  useSyncLifecycle(session);

  return (
    <AppProviders adapters={adapters} sessionManager={sessionManager}>
      <StatusBar style="light" />
      {isReady &&
        (status === 'loading' ? (
          <ErrorState message={i18n.t('common.openFailed')} onRetry={restoreSession} />
        ) : (
          <RootNavigator />
        ))}
    </AppProviders>
  );
}
