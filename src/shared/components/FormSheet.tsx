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
  /** Defaults to "Save". */
  saveLabel?: string;
  isSaveDisabled?: boolean;
  /** A function receives the Save button's action, for a field's return key. */
  children: ReactNode | ((submit: () => void) => ReactNode);
}

/** A sheet with a Save button. */
export function FormSheet({
  title,
  hasChanges,
  onSave,
  onClose,
  saveLabel,
  isSaveDisabled,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isSaving, setIsSaving] = useState(false);

  async function saveAndClose(): Promise<void> {
    if (isSaving) return;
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
          label={saveLabel ?? t('common.save')}
          isBusy={isSaving}
          isDisabled={isSaveDisabled}
          onPress={saveAndClose}
        />
      }
    >
      {typeof children === 'function' ? children(saveAndClose) : children}
    </Sheet>
  );
}
