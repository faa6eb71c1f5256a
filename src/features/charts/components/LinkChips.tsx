import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../../domain/text';
import { Chip } from '../../../shared/components/Chip';
import { ChipRow } from '../../../shared/components/ChipRow';
import type { ChartEditorData } from '../hooks/useChartEditorData';

interface LinkChipsProps {
  data: ChartEditorData;
  canEdit: boolean;
  onEditDetails: () => void;
}

/** Leads to the chart's pages and bars, and offers the link or title that it lacks. */
export const LinkChips = memo(function LinkChips({
  data,
  canEdit,
  onEditDetails,
}: LinkChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { productionId, links } = data;
  const { chart } = data.chartWindow;
  return (
    <ChipRow>
      {links.scriptLinks.map(({ anchorId, pageLabel, cueNumber }) => (
        <Chip
          key={anchorId}
          icon="link"
          label={joinParts([t('charts.links.page', { page: pageLabel }), cueNumber])}
          onPress={() => navigation.navigate('Script', { productionId, anchorId })}
        />
      ))}
      {canEdit && links.scriptLinks.length === 0 && (
        <Chip
          icon="link"
          label={t('charts.links.linkToScript')}
          onPress={() => navigation.navigate('Script', { productionId, linkChartId: chart.id })}
        />
      )}
      {links.scoreLinks.map(({ id, sectionId, from }) => (
        <Chip
          key={id}
          icon="musical-notes"
          label={t('charts.links.bar', { bar: from.bar.barNumber })}
          onPress={() =>
            navigation.navigate('Score', {
              productionId,
              sectionId,
              barId: from.bar.id,
              count: from.count,
            })
          }
        />
      ))}
      {canEdit && chart.title === '' && (
        <Chip icon="text" label={t('charts.details.chartTitle')} onPress={onEditDetails} />
      )}
    </ChipRow>
  );
});
