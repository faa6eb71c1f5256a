import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useStageData } from '../../../shared/stage/stageQueries';
import { PlanWorkspace } from '../components/PlanWorkspace';

export function GroundPlanScreen({ route }: ScreenProps<'GroundPlan'>): ReactElement {
  const { productionId } = route.params;
  const { t } = useTranslation();
  const stage = useStageData(productionId);
  if (!stage) {
    return (
      <Screen>
        <NavigationHeader title={t('groundPlan.title')} />
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Screen>
      <PlanWorkspace productionId={productionId} plan={stage.plan} />
    </Screen>
  );
}
