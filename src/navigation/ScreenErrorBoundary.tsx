import { useNavigation } from '@react-navigation/native';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../shared/components/ErrorBoundary';
import { ErrorState } from '../shared/components/ErrorState';
import { Screen } from '../shared/components/Screen';
import { NavigationHeader } from '../shared/components/NavigationHeader';

/** Confines a failure to its screen, so that the rest of the book stays reachable. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const queryErrors = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      renderFallback={(retry) => (
        <Screen>
          {navigation.canGoBack() && <NavigationHeader title="" />}
          <ErrorState
            onRetry={() => {
              queryErrors.reset();
              retry();
            }}
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
