import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { splitIntoChunks } from '../../../domain/collections';
import type { Size } from '../../../domain/stage/geometry';
import { joinParts } from '../../../domain/text';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { BAR_MAX_FONT_SCALE, spacing } from '../../../shared/constants/theme';
import { getSheetGeometry } from '../../../shared/print/sheets';
import { MeasuredArea } from '../../../shared/stage/MeasuredArea';
import type { ExportDocument } from '../document/buildExportDocument';
import { getOrientation, type ExportOptions } from '../document/exportOptions';
import { PREVIEW_SHEET_COUNT, type PreviewFile } from '../hooks/usePreviewFile';
import { PreviewMessage } from './PreviewMessage';
import { PreviewSheet } from './PreviewSheet';

const SHEET_GAP = spacing.xs;

interface ExportPreviewProps {
  document: ExportDocument | null | undefined;
  file: PreviewFile;
  options: ExportOptions;
  /** Shown in place of the sheets. */
  message?: string;
  style: StyleProp<ViewStyle>;
}

/** The sheet numbers that are shown together: the title page alone, then the rest in groups. */
function listSpreads(sheetCount: number, sheetsPerSpread: number): number[][] {
  const laterSheetNumbers = Array.from(
    { length: Math.min(sheetCount, PREVIEW_SHEET_COUNT) - 1 },
    (_, index) => index + 2,
  );
  return [[1], ...splitIntoChunks(laterSheetNumbers, sheetsPerSpread)];
}

function fitSheet(sheet: Size, area: Size, sheetsPerSpread: number): Size {
  const width = (area.width + SHEET_GAP) / sheetsPerSpread - SHEET_GAP;
  const scale = Math.min(width / sheet.width, area.height / sheet.height);
  return { width: Math.floor(sheet.width * scale), height: Math.floor(sheet.height * scale) };
}

export function ExportPreview({ document, file, options, message, style }: ExportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);

  const orientation = getOrientation(options);
  const sheetsPerSpread = orientation === 'portrait' ? 2 : 1;
  const spreads = listSpreads(document?.sheetCount ?? PREVIEW_SHEET_COUNT, sheetsPerSpread);
  // Opens past the title page, on a chart if one is in reach, because the choices show best there.
  const chartIndex = spreads.findIndex((spread) => spread.includes(document?.firstChartSheetNumber ?? 0));
  const spreadIndex = Math.min(chosenIndex ?? Math.max(1, chartIndex), spreads.length - 1);
  const spread = spreads[spreadIndex]!;
  const shownMessage = message ?? (file.status === 'failed' ? t('pdfExport.preview.failed') : undefined);
  const position = { first: spread[0]!, last: spread.at(-1)!, sheetCount: document?.sheetCount ?? 0 };

  const isCutShort = spreadIndex === spreads.length - 1 && position.last < position.sheetCount;
  const positionText = joinParts([
    t(spread.length > 1 ? 'pdfExport.preview.sheets' : 'pdfExport.preview.sheet', position),
    isCutShort ? t('pdfExport.preview.end') : null,
  ]);

  if (shownMessage) return <PreviewMessage message={shownMessage} style={style} />;
  return (
    <Card style={[styles.card, style]}>
      <MeasuredArea>
        {(area) => (
          <View style={[styles.spread, area]}>
            {spread.map((sheetNumber) => (
              <PreviewSheet
                key={sheetNumber}
                path={file.path}
                sheetNumber={sheetNumber}
                size={fitSheet(getSheetGeometry(options.paperSize, orientation), area, sheetsPerSpread)}
              />
            ))}
          </View>
        )}
      </MeasuredArea>
      <View style={styles.pager}>
        <IconOnlyButton
          icon="chevron-back"
          label={t('pdfExport.preview.previous')}
          isDisabled={spreadIndex === 0}
          onPress={() => setChosenIndex(spreadIndex - 1)}
        />
        <AppText
          variant="secondary"
          isTabular
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.position}
        >
          {document ? positionText : ''}
        </AppText>
        <IconOnlyButton
          icon="chevron-forward"
          label={t('pdfExport.preview.next')}
          isDisabled={spreadIndex === spreads.length - 1}
          onPress={() => setChosenIndex(spreadIndex + 1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingHorizontal: spacing.md },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SHEET_GAP },
  pager: { flexDirection: 'row', alignItems: 'center' },
  position: { flex: 1, marginVertical: spacing.xs },
});
