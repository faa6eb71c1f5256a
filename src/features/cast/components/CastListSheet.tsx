import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createPerformers } from '../../../database/repositories/subjects';
import { buildNewPerformers, MAX_CAST_LIST_LENGTH, parseCastList } from '../../../domain/cast/castList';
import type { Performer } from '../../../domain/entities';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { FormSheet } from '../../../shared/components/FormSheet';
import { Notice } from '../../../shared/components/Notice';
import { TextField } from '../../../shared/components/TextField';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useSave } from '../../../shared/hooks/useSave';
import { showToast } from '../../../shared/utils/toasts';

interface CastListSheetProps {
  productionId: string;
  cast: Performer[];
  onClose: () => void;
}

/** Turns pasted text into performers, and shows them before they are added. */
export function CastListSheet({ productionId, cast, onClose }: CastListSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const [text, setText] = useState('');
  const names = useMemo(() => parseCastList(text), [text]);
  const isTooLong = names.length > MAX_CAST_LIST_LENGTH;
  const performers = useMemo(
    () => (isTooLong ? [] : buildNewPerformers(names, cast)),
    [isTooLong, names, cast],
  );
  const skippedCount = isTooLong ? 0 : names.length - performers.length;

  async function addPerformers(): Promise<boolean> {
    const isSaved = await save((store) => createPerformers(store, productionId, performers));
    if (isSaved) showToast({ message: t('cast.paste.added', { count: performers.length }) });
    return isSaved;
  }

  return (
    <FormSheet
      title={t('cast.paste.title')}
      saveLabel={t('cast.paste.add', { count: performers.length })}
      isSaveDisabled={performers.length === 0}
      hasChanges={text.trim() !== ''}
      onSave={addPerformers}
      onClose={onClose}
    >
      <TextField
        label={t('cast.paste.names')}
        value={text}
        onChangeText={setText}
        placeholder={t('cast.paste.placeholder')}
        hint={t('cast.paste.hint')}
        error={isTooLong ? t('cast.paste.tooMany', { maximum: MAX_CAST_LIST_LENGTH }) : null}
        multiline
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        style={styles.input}
      />
      {skippedCount > 0 && (
        <Notice
          icon="information-circle-outline"
          message={t('cast.paste.skipped', { count: skippedCount })}
        />
      )}
      {performers.length > 0 && (
        <View style={styles.preview}>
          {performers.map(({ name, label, color }, index) => (
            <View key={index} style={styles.performer}>
              <Avatar label={label} color={color} size={26} />
              <AppText variant="secondaryStrong" numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 132 },
  preview: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  performer: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    backgroundColor: colors.raised,
    borderRadius: radii.round,
  },
  name: { flexShrink: 1 },
});
