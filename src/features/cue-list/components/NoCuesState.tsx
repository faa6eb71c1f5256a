import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';

export function NoCuesState({
  productionId,
  onImport,
}: {
  productionId: string;
  onImport: () => void;
}): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'cueList' });
  const navigation = useNavigation();
  const canEdit = useCanEdit(productionId);
  return (
    <EmptyState
      icon="list"
      title={t('empty.title')}
      message={t(canEdit ? 'empty.message' : 'empty.viewerMessage')}
    >
      {canEdit && (
        <>
          <Button icon="download-outline" label={t('import.open')} onPress={onImport} />
          <Button
            variant="secondary"
            label={t('empty.openScript')}
            onPress={() => navigation.navigate('Script', { productionId })}
          />
        </>
      )}
    </EmptyState>
  );
}
