import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  hasChanges: boolean;
  /** Resolves to whether the form was valid and saved. The sheet stays open if not. */
  onSave: () => Promise<boolean>;
  onClose: () => void;
  isSaveDisabled?: boolean;
  children: ReactNode;
}

/** A sheet with a Save button. */
export function FormSheet({
  title,
  hasChanges,
  onSave,
  onClose,
  isSaveDisabled,
  children,
}: FormSheetProps): ReactElement {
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
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSaving}
          isDisabled={isSaveDisabled}
          onPress={saveAndClose}
        />
      }
    >
      {children}
    </Sheet>
  );
}
