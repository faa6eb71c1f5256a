import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';
import { TONES } from '../../../shared/constants/tones';
import { useSession } from '../../../shared/hooks/useSession';
import { describeSyncState } from '../describeSyncState';
import { useSyncState } from '../hooks/useSyncState';

/** A tap opens whatever needs the user, and otherwise syncs now. */
export function SyncBanner({ productionId }: { productionId: string }): ReactElement {
  const navigation = useNavigation();
  const { syncEngine } = useSession();
  const state = useSyncState(productionId);
  if (!state) return <View style={styles.banner} />;
  const { icon, tone, label, detail } = describeSyncState(state);
  const { hasUnseenRejection, isAuthenticationExpired } = state;

  function handlePress(): void {
    if (hasUnseenRejection) navigation.navigate('RejectedChanges', { productionId });
    else if (isAuthenticationExpired) navigation.navigate('SignIn');
    else syncEngine.resume();
  }

  return (
    <Touchable
      testID="sync-banner"
      onPress={handlePress}
      style={[styles.banner, { backgroundColor: TONES[tone].tintColor }]}
    >
      <Icon name={icon} size={18} color={TONES[tone].iconColor} />
      <View style={styles.texts}>
        <AppText variant="secondaryStrong" style={styles.label}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="secondary" style={styles.detail}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {(hasUnseenRejection || isAuthenticationExpired) && (
        <Icon name="chevron-forward" size={16} color={colors.textSecondary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1 },
});
