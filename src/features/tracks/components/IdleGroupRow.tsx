import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TrackStep } from '../../../domain/tracks/subjectTrack';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';

interface IdleGroupRowProps {
  steps: TrackStep[];
  isExpanded: boolean;
  onToggle: () => void;
}

/** Stands for consecutive charts in which the subject does nothing. */
export function IdleGroupRow({ steps, isExpanded, onToggle }: IdleGroupRowProps): ReactElement {
  const { t } = useTranslation();
  const location = steps[0]?.placement?.stagePresence === 'onstage' ? 'onstage' : 'offstage';
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
      <AppText variant="secondary" style={styles.label}>
        {t(`tracks.idle.${location}`, { count: steps.length })}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  label: { flex: 1 },
});
