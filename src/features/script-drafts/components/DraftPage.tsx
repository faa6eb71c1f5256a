import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import {
  fitCropToContent,
  getPageFrame,
  getScriptCrop,
  WHOLE_PAGE_CROP,
} from '../../../domain/anchors/pageCrop';
import { getPageLabel } from '../../../domain/anchors/pageLabels';
import type { PageSelection } from '../../../domain/anchors/wordSelection';
import type { ScriptFile } from '../../../domain/entities';
import { Notice } from '../../../shared/components/Notice';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useStoredFile } from '../../../shared/hooks/useStoredFile';
import { useContentBounds, usePdfInfo } from '../../../shared/pdf/usePdfQueries';
import type { Highlight } from '../../../shared/script/PageHighlight';
import { ScriptPageView } from '../../../shared/script/ScriptPageView';
import type { SelectionListener } from '../../../shared/script/selectionGestures';

interface DraftPageProps {
  productionId: string;
  scriptFile: ScriptFile;
  page: number;
  /** The height to open at, as a fraction of the page. */
  focusY: number;
  /** True while it is not yet known which page to show. */
  isLoading?: boolean;
  highlights: Highlight[];
  selection?: PageSelection | null;
  onSelect?: SelectionListener;
}

/** One page of a draft without its side margins, in a pane that scrolls. */
export function DraftPage({
  productionId,
  scriptFile,
  page,
  focusY,
  isLoading,
  ...pageProps
}: DraftPageProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [paneSize, setPaneSize] = useState({ width: 0, height: 0 });
  const { status, path } = useStoredFile(productionId, scriptFile.fileKey);
  const info = usePdfInfo(path);
  const bounds = useContentBounds(path, page);
  const pageSize = info.data?.pageSizes[page - 1];

  function renderContent(): ReactElement {
    if (status === 'downloading' || status === 'waitingForUpload') {
      return <Notice icon="hourglass-outline" message={t(`scriptDrafts.transfers.${status}`)} />;
    }
    if (info.isError) {
      const action = { label: t('common.retry'), onPress: info.refetch };
      return <Notice icon="alert-circle" tone="danger" message={t('common.errorMessage')} action={action} />;
    }
    if (isLoading || path === null || !pageSize || bounds.isPending || paneSize.width === 0) {
      return (
        <ActivityIndicator
          color={colors.textSecondary}
          aria-label={t('common.loading')}
          style={styles.spinner}
        />
      );
    }
    const crop = bounds.data ? fitCropToContent(getScriptCrop([bounds.data]), bounds.data) : WHOLE_PAGE_CROP;
    const frame = getPageFrame(paneSize.width, pageSize, crop);
    const focusOffset = Math.max(0, focusY * frame.pageHeight - paneSize.height / 2);
    return (
      <ScrollView
        key={`${page}:${focusY}`}
        ref={scrollRef}
        onContentSizeChange={() => scrollRef.current?.scrollTo({ y: focusOffset, animated: false })}
      >
        <ScriptPageView
          path={path}
          page={page}
          pageLabel={getPageLabel(scriptFile, page)}
          frame={frame}
          {...pageProps}
        />
      </ScrollView>
    );
  }

  return (
    <View style={styles.pane} onLayout={({ nativeEvent }) => setPaneSize(nativeEvent.layout)}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
  },
  spinner: { padding: spacing.lg },
});
