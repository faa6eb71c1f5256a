import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Chip } from '../../../shared/components/Chip';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { CUE_COLORS, CUE_ICONS, CUE_TYPES } from '../../../shared/constants/cueTypes';
import { colors, spacing } from '../../../shared/constants/theme';
import { PaperSizeField } from '../../../shared/print/PaperSizeField';
import type { ExportForm } from '../hooks/useExportOptions';

const CHARTS_PER_SHEET = [1, 2, 4, 6] as const;
const SCRIPT_LAYOUTS = ['landscape', 'facing'] as const;

type OptionFieldsProps = Pick<ExportForm, 'options' | 'updateOptions'>;

function ScriptFields({ options, updateOptions }: OptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { scriptLayout, cueTypes, includesNotes } = options;
  return (
    <>
      <View style={styles.field}>
        <SegmentedControl
          label={t('pdfExport.layout.label')}
          options={SCRIPT_LAYOUTS.map((value) => ({ value, label: t(`pdfExport.layout.${value}`) }))}
          value={scriptLayout}
          onChange={(value) => updateOptions({ scriptLayout: value })}
        />
        <AppText variant="secondary">{t(`pdfExport.layout.${scriptLayout}Hint`)}</AppText>
      </View>
      <View>
        <AppText variant="overline">{t('pdfExport.include.label')}</AppText>
        <View style={styles.chips}>
          {CUE_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`common.cueTypes.${type}`)}
              icon={CUE_ICONS[type]}
              iconColor={CUE_COLORS[type]}
              isSelected={cueTypes.includes(type)}
              onPress={() =>
                updateOptions({
                  cueTypes: CUE_TYPES.filter((other) => cueTypes.includes(other) !== (other === type)),
                })
              }
            />
          ))}
          <Chip
            label={t('pdfExport.include.notes')}
            icon="create"
            iconColor={colors.accent}
            isSelected={includesNotes}
            onPress={() => updateOptions({ includesNotes: !includesNotes })}
          />
        </View>
      </View>
    </>
  );
}

/** The choices that apply to the selected content. */
export function OptionFields({ options, updateOptions }: OptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {options.content === 'script' && <ScriptFields options={options} updateOptions={updateOptions} />}
      {options.content === 'charts' && (
        <SegmentedControl
          label={t('pdfExport.chartsPerSheet')}
          options={CHARTS_PER_SHEET.map((value) => ({ value, label: String(value) }))}
          value={options.chartsPerSheet}
          onChange={(chartsPerSheet) => updateOptions({ chartsPerSheet })}
        />
      )}
      <PaperSizeField value={options.paperSize} onChange={(paperSize) => updateOptions({ paperSize })} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
