import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Subject } from '../../../domain/stage/stageData';
import { Button } from '../../../shared/components/Button';
import { useSubjectDeletion } from '../hooks/useSubjectDeletion';

interface DeleteSubjectButtonProps {
  productionId: string;
  subject: Subject;
  onDeleted: () => void;
}

export function DeleteSubjectButton({
  productionId,
  subject,
  onDeleted,
}: DeleteSubjectButtonProps): ReactElement {
  const { t } = useTranslation();
  const deleteSubject = useSubjectDeletion(productionId, onDeleted);
  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={t('common.delete')}
      onPress={() => deleteSubject(subject)}
    />
  );
}
