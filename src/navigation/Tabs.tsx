import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountScreen } from '../features/account/screens/AccountScreen';
import { ProductionsScreen } from '../features/productions/screens/ProductionsScreen';
import { Icon } from '../shared/components/Icon';
import { colors, textStyles } from '../shared/constants/theme';
import type { TabParams } from '../shared/navigation/routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.textSecondary,
        // The bar has a fixed height, which a scaled label overflows.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: textStyles.caption,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen
        name="Productions"
        component={ProductionsScreen}
        options={{
          title: t('productions.title'),
          tabBarIcon: ({ color, focused }) => (
            <Icon name={focused ? 'albums' : 'albums-outline'} size={24} color={color} />
          ),
        }}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={{
          title: t('account.title'),
          tabBarIcon: ({ color, focused }) => (
            <Icon name={focused ? 'person-circle' : 'person-circle-outline'} size={24} color={color} />
          ),
        }}
      />
    </Tab.Navigator>
  );
}
