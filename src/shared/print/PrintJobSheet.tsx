import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { BottomBar } from '../components/BottomBar';
import { Button } from '../components/Button';
import { IconTile } from '../components/IconTile';
import { ProgressBar } from '../components/ProgressBar';
import { ScrollContent } from '../components/ScrollContent';
import { SheetFrame } from '../components/SheetFrame';
import { spacing } from '../constants/theme';
import type { PrintJob, PrintJobState } from './usePrintJob';

const STATUS_TILES = {
  printing: { icon: 'print', tone: 'accent' },
  finished: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'alert', tone: 'danger' },
} as const;

function PrintProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  // The system suspends the WebView when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <ProgressBar label={t('pdfExport.job.printing.title')} fraction={fraction} />;
}

function StatusSummary({ state }: { state: Exclude<PrintJobState, { status: 'preparing' }> }): ReactElement {
  const { t } = useTranslation();
  const message =
    state.status === 'finished'
      ? `${state.fileName}\n${t('pdfExport.sheetCount', { count: state.sheetCount })}`
      : t(`pdfExport.job.${state.status}.message`);
  return (
    <View style={styles.summary}>
      <IconTile {...STATUS_TILES[state.status]} size={48} />
      <View aria-live="polite" style={styles.texts}>
        <AppText role="heading" variant="header">
          {t(`pdfExport.job.${state.status}.title`)}
        </AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
    </View>
  );
}

/** It stays open under the share sheet, which iOS cannot present while a modal is being dismissed. */
export function PrintJobSheet({ job: { state, close } }: { job: PrintJob }): ReactElement | null {
  const { t } = useTranslation();
  if (!state || state.status === 'preparing') return null;
  return (
    <SheetFrame label={t('pdfExport.title')} onRequestClose={close}>
      <ScrollContent contentContainerStyle={styles.content}>
        <StatusSummary state={state} />
        {state.status === 'printing' && <PrintProgress fraction={state.fraction} />}
      </ScrollContent>
      <BottomBar>
        {state.status === 'finished' && (
          <Button label={t('pdfExport.job.share')} icon="share-outline" onPress={state.share} />
        )}
        {state.status === 'failed' && <Button label={t('common.retry')} onPress={state.retry} />}
        <Button
          variant="secondary"
          label={t(state.status === 'finished' ? 'common.done' : 'common.cancel')}
          onPress={close}
        />
      </BottomBar>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xl },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
