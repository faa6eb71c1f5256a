import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UsedAnchor } from '../../../database/repositories/anchorReview';
import { Badge } from '../../../shared/components/Badge';
import { spacing } from '../../../shared/constants/theme';
import { CueFlag } from '../../../shared/script/CueFlag';

/** A flag or badge for each thing on an anchor. */
export function AnchorAttachments({ anchor }: { anchor: UsedAnchor }): ReactElement {
  const { t } = useTranslation();
  const { cues, standbyCues, notes, chartLinks } = anchor;
  return (
    <View style={styles.attachments}>
      {cues.map((cue) => (
        <CueFlag key={cue.id} cue={cue} />
      ))}
      {standbyCues.length > 0 && <Badge tone="neutral" label={t('scriptDrafts.review.standby')} />}
      {standbyCues.map((cue) => (
        <CueFlag key={cue.id} cue={cue} isStandby />
      ))}
      {notes.length > 0 && <Badge label={t('scriptDrafts.review.noteCount', { count: notes.length })} />}
      {chartLinks.length > 0 && (
        <Badge label={t('scriptDrafts.review.chartCount', { count: chartLinks.length })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
