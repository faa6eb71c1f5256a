import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Production } from '../../../domain/entities';
import { formatDimensions } from '../../../domain/stage/lengths';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { spacing } from '../../../shared/constants/theme';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import type { ProductionOverview } from '../hooks/useProductionOverview';

export const ProductionSections = memo(function ProductionSections({
  production,
  overview,
}: {
  production: Production;
  overview: ProductionOverview;
}): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'productions.home' });
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { id: productionId, stageWidth, stageDepth, unit } = production;
  const { scriptFile, cueCount, chartCount, sectionCount, performerCount, setItemCount, memberCount } =
    overview;
  const params = { productionId };
  const columnStyle = [styles.column, isTablet && styles.tabletColumn];

  return (
    <View style={[styles.column, isTablet && styles.columns]}>
      <View style={columnStyle}>
        <RowGroup title={t('book')}>
          <ListRow
            icon="document-text"
            title={t('script')}
            value={
              scriptFile
                ? `${t('pageCount', { count: scriptFile.pageCount })} · ${t('cueCount', { count: cueCount })}`
                : t('noScript')
            }
            onPress={() => navigation.navigate('Script', params)}
          />
          <ListRow
            icon="apps"
            title={t('charts')}
            value={String(chartCount)}
            onPress={() => navigation.navigate('Charts', params)}
          />
          <ListRow
            icon="musical-notes"
            title={t('score')}
            value={t('sectionCount', { count: sectionCount })}
            onPress={() => navigation.navigate('ScoreSections', params)}
          />
        </RowGroup>
        <RowGroup title={t('stage')}>
          <ListRow
            icon="map"
            title={t('groundPlan')}
            value={formatDimensions(stageWidth, stageDepth, unit)}
            onPress={() => navigation.navigate('GroundPlan', params)}
          />
          <ListRow
            icon="body"
            title={t('cast')}
            value={`${t('castCount', { count: performerCount })} · ${t('objectCount', { count: setItemCount })}`}
            onPress={() => navigation.navigate('Cast', params)}
          />
        </RowGroup>
      </View>
      <View style={columnStyle}>
        <RowGroup title={t('paperwork')}>
          <ListRow
            icon="footsteps"
            title={t('tracks')}
            onPress={() => navigation.navigate('Tracks', params)}
          />
          <ListRow icon="list" title={t('cueList')} onPress={() => navigation.navigate('CueList', params)} />
          <ListRow
            icon="shield-checkmark"
            title={t('validation')}
            onPress={() => navigation.navigate('ProductionValidation', params)}
          />
        </RowGroup>
        <RowGroup title={t('share')}>
          <ListRow
            icon="people"
            title={t('collaborators')}
            value={String(memberCount)}
            onPress={() => navigation.navigate('Collaborators', params)}
          />
          <ListRow icon="print" title={t('export')} onPress={() => navigation.navigate('Export', params)} />
        </RowGroup>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  tabletColumn: { flex: 1 },
});
