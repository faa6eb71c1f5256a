import { DarkTheme, NavigationContainer, type InitialState, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PasswordResetScreen } from '../features/auth/screens/PasswordResetScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { SignUpScreen } from '../features/auth/screens/SignUpScreen';
import { colors, fonts } from '../shared/constants/theme';
import { useSessionSelector } from '../shared/hooks/useSession';
import type { RootStackParams } from '../shared/navigation/routes';
import { PRODUCTION_SCREEN_LOADERS } from './productionScreens';
import { ProductionGuard } from './ProductionGuard';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  },
  fonts: { ...DarkTheme.fonts, medium: { fontFamily: fonts.medium, fontWeight: 'normal' } },
};

/** A drag on these screens must not start iOS's swipe-back gesture, which from iOS 26 starts anywhere. */
const DRAG_SCREENS = new Set([
  'AnchorReview',
  'CallingScript',
  'ChartEditor',
  'GroundPlan',
  'Score',
  'Script',
  'ShowMode',
]);

function renderProductionLayout({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactElement;
}): ReactElement {
  const { productionId } = route.params as RootStackParams['ProductionHome'];
  return (
    <ScreenErrorBoundary>
      <ProductionGuard productionId={productionId}>{children}</ProductionGuard>
    </ScreenErrorBoundary>
  );
}

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const isSignedIn = useSessionSelector((state) => state.status === 'signedIn');
  const isAuthenticationExpired = useSessionSelector((state) => state.isAuthenticationExpired);
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {isSignedIn && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {Object.entries(PRODUCTION_SCREEN_LOADERS).map(([name, loadScreen]) => (
              <Stack.Screen
                key={name}
                name={name as keyof RootStackParams}
                getComponent={loadScreen}
                layout={renderProductionLayout}
                options={{ gestureEnabled: !DRAG_SCREENS.has(name) }}
              />
            ))}
          </>
        )}
        {(!isSignedIn || isAuthenticationExpired) && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ResetPassword" component={PasswordResetScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
