import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { BAR_MAX_FONT_SCALE, colors, radii, spacing } from '../../../shared/constants/theme';
import type { ExportContent } from '../document/exportOptions';

const CONTENTS = [
  { content: 'script', icon: 'document-text' },
  { content: 'charts', icon: 'apps' },
  { content: 'score', icon: 'musical-notes' },
] as const;

interface ContentPickerProps {
  value: ExportContent;
  onChange: (content: ExportContent) => void;
}

export function ContentPicker({ value, onChange }: ContentPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('pdfExport.contents.label')} style={styles.row}>
      {CONTENTS.map(({ content, icon }) => {
        const isSelected = content === value;
        return (
          <Touchable
            key={content}
            role="radio"
            aria-label={t(`pdfExport.contents.${content}`)}
            aria-checked={isSelected}
            onPress={() => onChange(content)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Icon name={icon} size={22} color={isSelected ? colors.accent : colors.textSecondary} />
            <AppText
              variant="secondaryStrong"
              color={isSelected ? colors.text : colors.textSecondary}
              isCentered
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {t(`pdfExport.contents.${content}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
