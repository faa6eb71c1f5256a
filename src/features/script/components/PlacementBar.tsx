import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { BAR_MAX_FONT_SCALE, colors, spacing, TOUCH_TARGET } from '../../../shared/constants/theme';
import { CueFlag } from '../../../shared/script/CueFlag';
import { CUE_ROW_FLAG_WIDTH } from '../../../shared/script/CueRow';
import type { CueQueue } from '../hooks/useCueQueue';
import type { PlacementRequest } from '../types';

interface PromptProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  action: ReactNode;
}

function Prompt({ leading, title, subtitle, action }: PromptProps): ReactElement {
  return (
    <View style={[styles.row, styles.prompt]}>
      {leading}
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action}
    </View>
  );
}

/** Says what the next tap positions. */
export function PlacementBar({
  request,
  scrubber,
  onCancel,
}: {
  request: PlacementRequest;
  scrubber: ReactNode;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const title =
    request.kind === 'cue'
      ? t('script.placement.cue', { number: request.cue.number })
      : t(`script.placement.${request.kind === 'newChartLink' ? 'chartLink' : request.kind}`);
  return (
    <BottomBar style={styles.bar}>
      <Prompt
        leading={<Icon name="locate" />}
        title={title}
        action={<Button variant="plain" label={t('common.cancel')} onPress={onCancel} />}
      />
      <View style={styles.row}>{scrubber}</View>
    </BottomBar>
  );
}

/** Shows the cue that the next tap places. */
export function CueQueueBar({
  queue,
  scrubber,
  onDone,
}: {
  queue: CueQueue;
  scrubber: ReactNode;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { currentCue, cueCount, placedCount, skippedCount } = queue;
  const stepCount = placedCount + skippedCount;
  return (
    <BottomBar style={styles.bar}>
      {currentCue ? (
        <Prompt
          leading={<CueFlag cue={currentCue} maxWidth={CUE_ROW_FLAG_WIDTH} style={styles.flag} />}
          title={currentCue.text || t('script.details.noText')}
          subtitle={t('script.placement.progress', { position: stepCount + 1, total: cueCount })}
          action={<Button variant="plain" label={t('script.placement.skip')} onPress={queue.skip} />}
        />
      ) : (
        <Prompt
          leading={<Icon name="checkmark-circle" size={24} color={colors.success} />}
          title={t('script.placement.finished', { count: placedCount })}
          subtitle={skippedCount > 0 ? t('script.placement.skipped', { count: skippedCount }) : undefined}
          action={null}
        />
      )}
      <View style={styles.row}>
        <IconOnlyButton
          icon="arrow-undo-outline"
          size={22}
          label={t('common.undo')}
          isDisabled={stepCount === 0}
          onPress={queue.undo}
        />
        {scrubber}
        <Button
          variant={currentCue ? 'plain' : 'primary'}
          label={t('common.done')}
          onPress={onDone}
          style={styles.doneButton}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  prompt: { minHeight: TOUCH_TARGET, gap: spacing.md, paddingLeft: spacing.md },
  texts: { flex: 1 },
  flag: { flexShrink: 0 },
  doneButton: { minHeight: TOUCH_TARGET },
});
