import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Sheet } from '../../../shared/components/Sheet';

interface FormSheetProps {
  title: string;
  hasChanges: boolean;
  /** Resolves to whether the form was valid and saved. The sheet stays open if not. */
  onSave: () => Promise<boolean>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({ title, hasChanges, onSave, onClose, children }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isSaving, setIsSaving] = useState(false);

  async function saveAndClose(): Promise<void> {
    setIsSaving(true);
    const isSaved = await onSave();
    setIsSaving(false);
    if (isSaved) onClose();
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={hasChanges}
      onClose={onClose}
      footer={<Button label={t('common.save')} isBusy={isSaving} onPress={saveAndClose} />}
    >
      {children}
    </Sheet>
  );
}
