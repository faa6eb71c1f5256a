import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useHasSidePane } from '../../../shared/hooks/useHasSidePane';
import { useRowCount } from '../../../shared/hooks/useRows';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useDisplayedScript, type DisplayedScript } from '../../../shared/pdf/useDisplayedScript';
import { ContentPicker } from '../components/ContentPicker';
import { EmptyContent } from '../components/EmptyContent';
import { ExportSettings } from '../components/ExportSettings';
import type { ExportContent } from '../document/exportOptions';
import type { LabelledPages } from '../document/pageRanges';
import { useExportOptions } from '../hooks/useExportOptions';
import { styles } from '../styles/exportStyles';

/** In the order in which the screen prefers to open on them. */
const CONTENTS = ['script', 'charts', 'score'] as const;

interface ExportChoicesProps {
  productionId: string;
  script: DisplayedScript | null;
  pagesByContent: Record<ExportContent, LabelledPages>;
}

function ExportChoices({ productionId, script, pagesByContent }: ExportChoicesProps): ReactElement {
  const { t } = useTranslation();
  const hasSidePane = useHasSidePane();
  const form = useExportOptions(
    productionId,
    CONTENTS.find((content) => pagesByContent[content].pageCount > 0) ?? 'script',
  );
  const { content } = form.options;
  if (pagesByContent[content].pageCount > 0) {
    return (
      <ExportSettings
        productionId={productionId}
        form={form}
        script={script}
        labelledPages={pagesByContent[content]}
      />
    );
  }
  return (
    <>
      <NavigationHeader title={t('pdfExport.title')} />
      <View style={hasSidePane ? styles.panes : styles.mainPane}>
        <View style={[styles.emptyPicker, hasSidePane && styles.sideOptions]}>
          <ContentPicker value={content} onChange={(value) => form.updateOptions({ content: value })} />
        </View>
        <View style={styles.mainPane}>
          <EmptyContent productionId={productionId} content={content} />
        </View>
      </View>
    </>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { productionId } = route.params;
  const { t } = useTranslation();
  const script = useDisplayedScript(productionId);
  const chartCount = useRowCount('chart', productionId);
  const sectionCount = useRowCount('scoreSection', productionId);

  if (script === undefined || chartCount === undefined || sectionCount === undefined) {
    return (
      <Screen>
        <NavigationHeader title={t('pdfExport.title')} />
        <LoadingState />
      </Screen>
    );
  }
  const pagesByContent = {
    script: script?.scriptFile ?? { pageCount: 0, pageLabels: null },
    charts: { pageCount: chartCount, pageLabels: null },
    score: { pageCount: sectionCount, pageLabels: null },
  };
  return (
    <Screen>
      <ExportChoices productionId={productionId} script={script} pagesByContent={pagesByContent} />
    </Screen>
  );
}
