import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';

interface NoTracksStateProps {
  productionId: string;
  cause: 'noSubjects' | 'noCharts';
}

export function NoTracksState({ productionId, cause }: NoTracksStateProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'tracks.empty' });
  const navigation = useNavigation();
  const canEdit = useCanEdit(productionId);
  return (
    <EmptyState
      icon="footsteps"
      title={t(`${cause}Title`)}
      message={t(canEdit ? `${cause}Message` : 'viewerMessage')}
    >
      {canEdit && (
        <Button
          label={t(`${cause}Action`)}
          onPress={() => navigation.navigate(cause === 'noSubjects' ? 'Cast' : 'Charts', { productionId })}
        />
      )}
    </EmptyState>
  );
}
