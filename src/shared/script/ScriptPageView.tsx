import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PageFrame } from '../../domain/anchors/pageCrop';
import type { PageSelection } from '../../domain/anchors/wordSelection';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { colors, spacing } from '../constants/theme';
import { usePdfClient } from '../pdf/usePdfClient';
import { getPageWordsOptions, usePageImage } from '../pdf/usePdfQueries';
import { PageHighlight, type Highlight } from './PageHighlight';
import { createPageGesture, type SelectionListener } from './selectionGestures';
import { SelectionHandle } from './SelectionHandle';

/** The colour of a page rendered with the `dark` variant. */
export const DARK_PAGE_COLOR = '#000000';

interface ScriptPageViewProps {
  path: string;
  page: number;
  pageLabel: string;
  /** From `getPageFrame`. */
  frame: PageFrame;
  /** Defaults to the page's height. */
  height?: number;
  isDark?: boolean;
  highlights: Highlight[];
  selection?: PageSelection | null;
  /** Makes the page selectable. Must keep its identity during a drag. */
  onSelect?: SelectionListener;
  /** Set while the page is in a view that scrolls sideways. */
  isScrollingSideways?: boolean;
  onDoubleTap?: (scriptOffset: number) => void;
}

export function getPageWidthPixels(frame: PageFrame): number {
  return PixelRatio.getPixelSizeForLayoutSize(frame.pageWidth);
}

/** One page of a script with highlights, on which words or a rectangle can be selected. */
export function ScriptPageView({
  path,
  page,
  pageLabel,
  frame,
  height = frame.pageHeight,
  isDark,
  highlights,
  selection,
  onSelect,
  isScrollingSideways,
  onDoubleTap,
}: ScriptPageViewProps): ReactElement {
  const { t } = useTranslation();
  const pdf = usePdfClient();
  const queryClient = useQueryClient();
  const image = usePageImage({
    path,
    page,
    widthPixels: getPageWidthPixels(frame),
    variant: isDark ? 'dark' : 'paper',
  });

  const { viewWidth, pageLeft, pageWidth, pageHeight } = frame;
  const [touchStart] = useState({ x: 0, y: 0 });
  const gesture = useMemo(
    () =>
      createPageGesture({
        page,
        frame: { viewWidth, pageLeft, pageWidth, pageHeight },
        touchStart,
        loadWords: () => queryClient.fetchQuery(getPageWordsOptions(pdf, path, page)),
        canDragSideways: !isScrollingSideways,
        onSelect,
        onDoubleTap,
      }),
    [
      pdf,
      queryClient,
      path,
      page,
      viewWidth,
      pageLeft,
      pageWidth,
      pageHeight,
      touchStart,
      isScrollingSideways,
      onSelect,
      onDoubleTap,
    ],
  );

  const placeholderColor = isDark ? colors.textSecondary : colors.raised;
  return (
    <View style={{ width: viewWidth, height }}>
      <GestureDetector
        gesture={gesture}
        touchAction={onSelect && !isScrollingSideways ? 'pan-y' : 'manipulation'}
      >
        <View collapsable={false} style={styles.fill}>
          <View
            accessible
            role="img"
            aria-label={t('script.pageNamed', { label: pageLabel })}
            aria-busy={image.isPending}
            testID={`script-page-${page}`}
            style={[styles.paper, isDark && styles.darkPaper]}
          >
            {image.data && (
              <Image
                source={{ uri: image.data.uri }}
                contentFit="fill"
                cachePolicy="none"
                accessibilityLabel=""
                testID={`script-page-image-${page}`}
                style={[styles.image, { left: pageLeft, width: pageWidth, height: pageHeight }]}
              />
            )}
            {highlights.map((highlight) => (
              <PageHighlight key={highlight.id} {...highlight} {...frame} />
            ))}
            {selection && (
              <PageHighlight id="selection" rect={selection.rect} color={colors.accentFill} {...frame} />
            )}
          </View>
          {/* Inside the detector, so that a tap on a handle reaches the word under it. */}
          {selection &&
            onSelect &&
            (['start', 'end'] as const).map((edge) => (
              <SelectionHandle
                key={edge}
                edge={edge}
                selection={selection}
                path={path}
                frame={frame}
                onSelect={onSelect}
              />
            ))}
        </View>
      </GestureDetector>
      {isDark && <View style={styles.darkOutline} />}
      {!image.data && (
        <View style={styles.placeholder}>
          <AppText
            variant="secondary"
            color={placeholderColor}
            isCentered
            aria-hidden={!image.isError}
            style={styles.placeholderText}
          >
            {t(image.isError ? 'script.pageFailed' : 'script.pageNamed', { label: pageLabel })}
          </AppText>
          {image.isError && <Button variant="secondary" label={t('common.retry')} onPress={image.refetch} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  paper: { flex: 1, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.paper },
  darkPaper: { backgroundColor: DARK_PAGE_COLOR },
  darkOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 4,
    pointerEvents: 'none',
  },
  image: { position: 'absolute', top: 0, pointerEvents: 'none' },
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  placeholderText: { pointerEvents: 'none' },
});
