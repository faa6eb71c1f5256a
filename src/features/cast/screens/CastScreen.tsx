import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadingState } from '../../../shared/components/LoadingState';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CastPane } from '../components/CastPane';
import { useCastData } from '../hooks/useCastData';
import { styles } from '../styles/castScreenStyles';

export function CastScreen({ route }: ScreenProps<'Cast'>): ReactElement {
  const { productionId } = route.params;
  const { t } = useTranslation();
  const cast = useCastData(productionId);
  const canEdit = useCanEdit(productionId);
  const isTablet = useIsTablet();

  const summary =
    cast &&
    [
      t('cast.performerCount', { count: cast.performers.length }),
      canEdit ? t('cast.objectCount', { count: cast.setItems.length }) : t('common.viewOnly'),
    ].join(' · ');

  return (
    <Screen>
      <NavigationHeader title={t('cast.title')} subtitle={summary} />
      {cast ? (
        <View style={styles.panes}>
          <CastPane
            cast={cast}
            kinds={isTablet ? ['performer'] : ['performer', 'scenery', 'prop']}
            canEdit={canEdit}
          />
          {isTablet && <View style={styles.divider} />}
          {isTablet && <CastPane cast={cast} kinds={['scenery', 'prop']} canEdit={canEdit} />}
        </View>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
