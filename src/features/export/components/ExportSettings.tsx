import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { useHasSidePane } from '../../../shared/hooks/useHasSidePane';
import type { DisplayedScript } from '../../../shared/pdf/useDisplayedScript';
import { getOrientation } from '../document/exportOptions';
import type { LabelledPages } from '../document/pageRanges';
import { useExportDocument } from '../hooks/useExportDocument';
import type { ExportForm } from '../hooks/useExportOptions';
import { useExportRequest } from '../hooks/useExportRequest';
import { usePreviewFile } from '../hooks/usePreviewFile';
import { styles } from '../styles/exportStyles';
import { ContentPicker } from './ContentPicker';
import { ExportButton } from './ExportButton';
import { ExportPreview } from './ExportPreview';
import { OptionFields } from './OptionFields';
import { RangeField } from './RangeField';

interface ExportSettingsProps {
  productionId: string;
  form: ExportForm;
  script: DisplayedScript | null;
  /** The pages, charts or sections that the range chooses from. There is at least one. */
  labelledPages: LabelledPages;
}

/** The options with their preview: beneath it on an upright phone, and otherwise beside it. */
export function ExportSettings({
  productionId,
  form,
  script,
  labelledPages,
}: ExportSettingsProps): ReactElement {
  const { t } = useTranslation();
  const hasSidePane = useHasSidePane();
  const { options, updateOptions, rangeText, setRangeText } = form;
  const { request, rangeError, blockingMessage } = useExportRequest(
    productionId,
    form,
    script,
    labelledPages,
  );
  const document = useExportDocument(productionId, request);
  // The previous layout stays until the next is ready, but is not worth printing.
  const isCurrent = JSON.stringify(document?.options) === JSON.stringify(options);
  const previewFile = usePreviewFile(productionId, isCurrent ? document : null);

  const { content } = options;
  const summary =
    document &&
    t('pdfExport.summary', {
      sheets: t('pdfExport.sheetCount', { count: document.sheetCount }),
      paper: t(`pdfExport.paper.${document.options.paperSize}`),
      orientation: t(`pdfExport.orientations.${getOrientation(document.options)}`),
    });
  const preview = (
    <ExportPreview
      document={document}
      file={previewFile}
      options={document?.options ?? options}
      message={blockingMessage}
      style={hasSidePane ? styles.sidePreview : styles.inlinePreview}
    />
  );

  return (
    <>
      <NavigationHeader title={t('pdfExport.title')} subtitle={summary ?? undefined} />
      <View style={styles.panes}>
        <View style={hasSidePane ? styles.sideOptions : styles.mainPane}>
          <ScrollContent contentContainerStyle={styles.fields}>
            <ContentPicker value={content} onChange={(value) => updateOptions({ content: value })} />
            {document?.warnings?.map((warning) => (
              <Notice key={warning} icon="cloud-upload" tone="warning" message={warning} />
            ))}
            {!hasSidePane && preview}
            <RangeField
              content={content}
              labelledPages={labelledPages}
              text={rangeText}
              error={rangeError}
              onChangeText={setRangeText}
            />
            <OptionFields options={options} updateOptions={updateOptions} />
            {content !== 'charts' && document?.unlinkedChartCount ? (
              <Notice
                icon="link"
                message={t(`pdfExport.unlinkedCharts.${content}`, { count: document.unlinkedChartCount })}
              />
            ) : null}
          </ScrollContent>
          <ExportButton productionId={productionId} request={request} />
        </View>
        {hasSidePane && preview}
      </View>
    </>
  );
}
