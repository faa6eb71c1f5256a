import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Notice } from '../components/Notice';
import { Sheet } from '../components/Sheet';
import { CUE_COLORS } from '../constants/cueTypes';
import { colors, spacing } from '../constants/theme';
import { CueFlag } from './CueFlag';
import { CUE_ROW_FLAG_WIDTH } from './CueRow';
import type { MarginItem, OpenScript } from './openScript';
import { QuoteCard } from './QuoteCard';
import { describeCueTiming, getCueName } from './scriptText';

export type DetailedItem = Exclude<MarginItem, { kind: 'chartLink' }>;

interface ItemDetailsSheetProps {
  script: OpenScript;
  item: DetailedItem;
  onClose: () => void;
}

function LabelledText({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View style={styles.labelledText}>
      <AppText variant="overline">{label}</AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

/** A cue, standby or note in full, read-only. */
export function ItemDetailsSheet({ script, item, onClose }: ItemDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const reviewNotice = (
    <Notice icon="alert-circle" tone="warning" message={t('script.details.needsReview')} />
  );

  if (item.kind === 'note') {
    const { number, location, text } = item.note;
    return (
      <Sheet title={t('script.noteNamed', { number })} onClose={onClose}>
        <QuoteCard script={script} selection={location} color={colors.accent} />
        {location.needsReview && reviewNotice}
        <AppText selectable>{text}</AppText>
      </Sheet>
    );
  }

  if (item.kind === 'standby') {
    return (
      <Sheet title={t('script.details.standby')} onClose={onClose}>
        {item.standby.cues.map((cue) => (
          <View key={cue.id} style={styles.standbyRow}>
            <View style={styles.flag}>
              <CueFlag cue={cue} isStandby maxWidth={CUE_ROW_FLAG_WIDTH} />
            </View>
            <View style={styles.standbyTexts}>
              <AppText>{cue.standbyText || cue.text || t('script.details.noText')}</AppText>
              <AppText variant="secondary">{describeCueTiming(t, cue)}</AppText>
            </View>
          </View>
        ))}
      </Sheet>
    );
  }

  const { cue } = item;
  return (
    <Sheet title={getCueName(t, cue)} onClose={onClose}>
      <QuoteCard script={script} selection={cue.location} color={CUE_COLORS[cue.type]} />
      {cue.location.needsReview && reviewNotice}
      {cue.isDuplicate && (
        <Notice icon="copy-outline" tone="warning" message={t('script.details.duplicate')} />
      )}
      {cue.isAutoFollow && <Notice icon="play-forward" message={t('script.details.autoFollow')} />}
      <LabelledText label={t('script.details.go')} text={cue.text || t('script.details.noText')} />
      {cue.standbyText !== '' && !cue.isAutoFollow && (
        <LabelledText label={t('script.details.standby')} text={cue.standbyText} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  labelledText: { gap: spacing.xs },
  standbyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flag: { width: CUE_ROW_FLAG_WIDTH, flexDirection: 'row' },
  standbyTexts: { flex: 1 },
});
