import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { EmptyState } from '../../../../shared/components/EmptyState';
import { useOpenScore } from '../../state/scoreContext';

/** Fills the grid from `top`, below the lyrics row. */
export function NoPerformersState({ top }: { top: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { productionId, canEdit } = useOpenScore();
  return (
    <View style={[StyleSheet.absoluteFill, { top }]}>
      <EmptyState
        icon="people"
        title={t('score.grid.noPerformersTitle')}
        message={t(canEdit ? 'score.grid.noPerformersMessage' : 'score.grid.noPerformersViewerMessage')}
      >
        {canEdit && (
          <Button
            icon="person-add"
            label={t('score.grid.openCast')}
            onPress={() => navigation.navigate('Cast', { productionId })}
          />
        )}
      </EmptyState>
    </View>
  );
}
