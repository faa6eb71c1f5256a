import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing } from '../../../shared/constants/theme';
import type { StoredFile } from '../../../shared/hooks/useStoredFile';
import { describeImageStatus } from '../../../shared/images/imageStatus';

/**
 * Floats over the canvas, so that a transfer that ends during a drag does not resize it. A refusal
 * gets a notice instead, and a wait for another device's upload shows on the floor.
 */
export function BackdropTransferBadge({ file }: { file: StoredFile }): ReactElement | null {
  const status = describeImageStatus(file);
  if (!status || file.status === 'refused' || file.status === 'waitingForUpload') return null;
  return (
    <View style={styles.badge}>
      <Icon name={status.icon} size={13} color={colors.text} />
      <AppText variant="caption" color={colors.text} isTabular maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {status.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.raised,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
});
