import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Production } from '../../../domain/entities';
import { Button } from '../../../shared/components/Button';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Notice } from '../../../shared/components/Notice';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useSyncSummary } from '../../../shared/hooks/useSyncStatus';
import { useProductionOverview } from '../hooks/useProductionOverview';
import { productionHomeScreenStyles as styles } from '../styles/productionHomeScreenStyles';
import { ContinueCard } from './ContinueCard';
import { ProductionSections } from './ProductionSections';
import { SyncBanner } from './SyncBanner';

export function ProductionHomeContent({ production }: { production: Production }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const productionId = production.id;
  const canEdit = useCanEdit(productionId);
  const overview = useProductionOverview(production);
  const syncSummary = useSyncSummary(productionId);
  if (!overview || !syncSummary) return <LoadingState />;

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <SyncBanner productionId={productionId} />
      {!canEdit && <Notice icon="eye" message={t('productions.home.readOnly')} />}
      {syncSummary.hasAllRows ? (
        <ContinueCard productionId={productionId} overview={overview} />
      ) : (
        <Notice icon="hourglass-outline" message={t('productions.home.incomplete')} />
      )}
      <Button
        icon="headset"
        label={t('productions.home.callingScript')}
        onPress={() => navigation.navigate('CallingScript', { productionId })}
      />
      <ProductionSections production={production} overview={overview} />
    </ScrollContent>
  );
}
