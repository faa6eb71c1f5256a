import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { updateChart } from '../../../database/repositories/charts';
import type { Chart } from '../../../domain/entities';
import { pickChangedFields } from '../../../domain/fields';
import { TEXT_LIMITS } from '../../../domain/limits';
import { parseCountRange } from '../../../domain/stage/chartDetails';
import { InlineError } from '../../../shared/components/InlineError';
import { FormSheet } from '../../../shared/components/FormSheet';
import { FieldPair } from '../../../shared/components/LengthField';
import { Notice } from '../../../shared/components/Notice';
import { TextField } from '../../../shared/components/TextField';
import { spacing } from '../../../shared/constants/theme';
import { useSave } from '../../../shared/hooks/useSave';
import { useScoreLinks } from '../../../shared/score/useScoreLinks';

interface ChartDetailsSheetProps {
  productionId: string;
  chart: Chart;
  onClose: () => void;
}

export function ChartDetailsSheet({ productionId, chart, onClose }: ChartDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  const [scoreLink] = useScoreLinks(productionId, { chartId: chart.id }) ?? [];
  const initialTexts = {
    title: chart.title,
    sceneTitle: chart.sceneTitle,
    countStart: String(chart.countStart ?? ''),
    countEnd: String(chart.countEnd ?? ''),
  };
  const [texts, setTexts] = useState(initialTexts);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const counts = parseCountRange(texts.countStart, texts.countEnd);
  const getFieldProps = (
    name: keyof typeof texts,
  ): { value: string; onChangeText: (text: string) => void } => ({
    value: texts[name],
    onChangeText: (text) => setTexts({ ...texts, [name]: text }),
  });

  async function saveDetails(): Promise<boolean> {
    setHasSubmitted(true);
    if ('error' in counts) return false;
    const fields = pickChangedFields(chart, {
      title: texts.title.trim(),
      sceneTitle: texts.sceneTitle.trim(),
    });
    const hasNewCounts = Object.keys(pickChangedFields(chart, counts.range)).length > 0;
    const changes = hasNewCounts ? { ...fields, ...counts.range } : fields;
    return save((store) => updateChart(store, productionId, chart.id, changes));
  }

  return (
    <FormSheet
      title={t('charts.details.title')}
      onClose={onClose}
      hasChanges={Object.keys(pickChangedFields(initialTexts, texts)).length > 0}
      onSave={saveDetails}
    >
      <TextField
        label={t('charts.details.chartTitle')}
        placeholder={t('charts.details.titlePlaceholder')}
        maxCodePoints={TEXT_LIMITS.chart.title}
        autoFocus={chart.title === ''}
        {...getFieldProps('title')}
      />
      <TextField
        label={t('charts.details.scene')}
        placeholder={t('charts.details.scenePlaceholder')}
        hint={t('charts.details.sceneHint')}
        maxCodePoints={TEXT_LIMITS.chart.sceneTitle}
        {...getFieldProps('sceneTitle')}
      />
      {scoreLink ? (
        <Notice
          icon="musical-notes"
          tone="accent"
          message={t('charts.details.linkedCounts', { section: scoreLink.sectionTitle })}
        />
      ) : (
        <View style={styles.counts}>
          <FieldPair>
            <TextField
              label={t('charts.details.countStart')}
              keyboardType="number-pad"
              {...getFieldProps('countStart')}
            />
            <TextField
              label={t('charts.details.countEnd')}
              keyboardType="number-pad"
              {...getFieldProps('countEnd')}
            />
          </FieldPair>
          {hasSubmitted && 'error' in counts && <InlineError message={t(`charts.details.${counts.error}`)} />}
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ counts: { gap: spacing.sm } });
