import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseMailedCode } from '../../domain/credentials';
import { addEmailBreakPoints } from '../../domain/text';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { RequestFormSheet } from '../components/RequestFormSheet';
import { useRequest } from '../hooks/useRequest';
import { useRequestForm } from '../hooks/useRequestForm';
import { useSessionManager, useUser } from '../hooks/useSession';
import { showToast } from '../utils/toasts';
import { MailedCodeField } from './CredentialFields';
import { validateMailedCode } from './validators';

export function EmailConfirmationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { email } = useUser();
  const { runRequest, isRunning } = useRequest();
  const form = useRequestForm({
    initialValues: { code: '' },
    validators: { code: validateMailedCode },
    errorFields: { invalid_code: 'code' },
    async request({ code }) {
      await sessionManager.confirmEmail(parseMailedCode(code)!);
      onClose();
      showToast({ message: t('auth.confirmed') });
    },
  });

  async function sendNewCode(): Promise<void> {
    await sessionManager.requestEmailConfirmation();
    showToast({ message: t('auth.codeSent') });
  }

  return (
    <RequestFormSheet
      title={t('auth.confirmTitle')}
      onClose={onClose}
      form={form}
      submitButton={{ label: t('auth.confirm') }}
    >
      <AppText>{t('auth.confirmIntro', { email: addEmailBreakPoints(email) })}</AppText>
      <MailedCodeField autoFocus {...form.getFieldProps('code')} onSubmitEditing={form.submit} />
      <Button
        variant="plain"
        label={t('auth.sendNewCode')}
        isBusy={isRunning}
        onPress={() => runRequest(sendNewCode)}
      />
    </RequestFormSheet>
  );
}
