import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fonts, spacing } from '../constants/theme';
import type { Tone } from '../constants/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the trailing edge, or under the title if both do not fit on one line. */
  value?: string;
  /** Placed like `value`. */
  badge?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  badge,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = true,
  isDestructive,
  isDisabled,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? 'danger' : tone} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText color={isDestructive ? colors.dangerText : colors.text} style={styles.title}>
            {title}
          </AppText>
          {value ? (
            <AppText variant="secondary" style={styles.value}>
              {value}
            </AppText>
          ) : null}
          {badge}
        </View>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {trailing}
      {onPress && hasChevron ? (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
        </View>
      ) : null}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, fontFamily: fonts.medium, fontSize: 16 },
  chevron: { marginLeft: -spacing.sm, marginRight: -2 },
  value: { flexShrink: 1 },
});
