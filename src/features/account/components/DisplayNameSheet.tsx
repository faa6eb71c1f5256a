import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { FormError } from '../../../shared/components/FormError';
import { Sheet } from '../../../shared/components/Sheet';
import { DisplayNameField } from '../../../shared/credentials/CredentialFields';
import { validateDisplayName } from '../../../shared/credentials/validators';
import { useRequestForm } from '../../../shared/hooks/useRequestForm';
import { useSessionManager, useUser } from '../../../shared/hooks/useSession';

export function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { displayName } = useUser();
  const form = useRequestForm({
    initialValues: { displayName },
    validators: { displayName: validateDisplayName },
    request: (values) => sessionManager.updateDisplayName(values.displayName.trim()).then(onClose),
  });
  return (
    <Sheet
      title={t('account.name')}
      hasUnsavedChanges={form.values.displayName !== displayName}
      onClose={onClose}
      footer={<Button label={t('common.save')} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <DisplayNameField autoFocus {...form.getFieldProps('displayName')} onSubmitEditing={form.submit} />
      <FormError message={form.formError} />
    </Sheet>
  );
}
