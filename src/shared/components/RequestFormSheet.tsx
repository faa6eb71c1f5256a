import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { RequestFormStatus } from '../hooks/useRequestForm';
import { Button } from './Button';
import { FormError } from './FormError';
import { Sheet } from './Sheet';

interface RequestFormSheetProps {
  title: string;
  form: RequestFormStatus;
  submitButton: Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant'>;
  hasUnsavedChanges?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet for a form that is sent to the server. */
export function RequestFormSheet({
  form,
  submitButton,
  children,
  ...sheetProps
}: RequestFormSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={<Button {...submitButton} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      {children}
      <FormError message={form.formError} />
    </Sheet>
  );
}
