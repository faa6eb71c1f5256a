import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPerformer, type Subject } from '../../domain/stage/stageData';
import { truncateText } from '../../domain/text';
import { AppText } from '../components/AppText';
import { Avatar } from '../components/Avatar';
import { colors, radii } from '../constants/theme';

/** A disc for a performer, and a square with the start of its name for a set item. Decorative. */
export function SubjectAvatar({ subject, size }: { subject: Subject; size: number }): ReactElement {
  if (isPerformer(subject)) return <Avatar label={subject.label} color={subject.color} size={size} />;
  const color = subject.kind === 'prop' ? colors.warning : colors.textSecondary;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderColor: color }]}>
      <AppText variant="caption" color={colors.text} numberOfLines={1} allowFontScaling={false}>
        {truncateText(subject.name, 3)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderRadius: radii.sm,
  },
});
