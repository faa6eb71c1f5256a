import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestFormSheet } from '../../../shared/components/RequestFormSheet';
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
    <RequestFormSheet
      title={t('account.name')}
      hasUnsavedChanges={form.values.displayName !== displayName}
      onClose={onClose}
      form={form}
      submitButton={{ label: t('common.save') }}
    >
      <DisplayNameField autoFocus {...form.getFieldProps('displayName')} onSubmitEditing={form.submit} />
    </RequestFormSheet>
  );
}
