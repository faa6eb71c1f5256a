import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Performer } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { RecyclingList } from '../../../shared/components/RecyclingList';
import { Sheet } from '../../../shared/components/Sheet';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, spacing } from '../../../shared/constants/theme';

interface CheckRowProps {
  label: string;
  leading: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

function CheckRow({ label, leading, isChecked, onPress }: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <AppText numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isChecked ? colors.accent : colors.textSecondary}
      />
    </Touchable>
  );
}

interface PerformerPickerSheetProps {
  title: string;
  performers: Performer[];
  initialIds: string[];
  getConfirmLabel: (performerCount: number) => string;
  /** Receives the ids in display order. The sheet stays open if it resolves to false. */
  onConfirm: (performerIds: string[]) => void | Promise<boolean>;
  onClose: () => void;
}

export function PerformerPickerSheet({
  title,
  performers,
  initialIds,
  getConfirmLabel,
  onConfirm,
  onClose,
}: PerformerPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [checkedIds, setCheckedIds] = useState(initialIds);
  const allIds = performers.map(({ id }) => id);
  const chosenIds = allIds.filter((id) => checkedIds.includes(id));
  const isEveryoneChosen = chosenIds.length === allIds.length;

  function togglePerformer(id: string): void {
    setCheckedIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  }

  async function confirmChoice(): Promise<void> {
    if ((await onConfirm(chosenIds)) !== false) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasOwnScrolling
      footer={
        <Button
          label={getConfirmLabel(chosenIds.length)}
          isDisabled={chosenIds.length === 0}
          onPress={confirmChoice}
        />
      }
    >
      <RecyclingList
        data={performers}
        extraData={checkedIds}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="always"
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <CheckRow
            label={t('score.everyone')}
            leading={<IconTile icon="people" />}
            isChecked={isEveryoneChosen}
            onPress={() => setCheckedIds(isEveryoneChosen ? [] : allIds)}
          />
        }
        renderItem={({ item: { id, name, label, color } }) => (
          <CheckRow
            label={name}
            leading={<Avatar label={label} color={color} />}
            isChecked={checkedIds.includes(id)}
            onPress={() => togglePerformer(id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  label: { flex: 1 },
});
