import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { spacing } from '../../../shared/constants/theme';

interface AnchorActionsProps {
  moveLabel: string;
  /** Moving saves the form first, so it needs a valid one. */
  canMove: boolean;
  onMove: () => void;
  onDelete: () => void;
}

/** Move and Delete, at the end of a cue's or note's form. */
export function AnchorActions({ moveLabel, canMove, onMove, onDelete }: AnchorActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="locate"
        label={moveLabel}
        isDisabled={!canMove}
        onPress={onMove}
        style={styles.button}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={onDelete}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, button: { flex: 1 } });
