import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseMailedCode } from '../../../domain/credentials';
import { addEmailBreakPoints } from '../../../domain/text';
import { Button } from '../../../shared/components/Button';
import { FormError } from '../../../shared/components/FormError';
import { Notice } from '../../../shared/components/Notice';
import { MailedCodeField, SecureTextField } from '../../../shared/credentials/CredentialFields';
import { validateMailedCode, validateNewPassword } from '../../../shared/credentials/validators';
import { useRequest } from '../../../shared/hooks/useRequest';
import { useRequestForm } from '../../../shared/hooks/useRequestForm';
import { useSessionManager } from '../../../shared/hooks/useSession';
import { showToast } from '../../../shared/utils/toasts';

export function NewPasswordForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { runRequest, isRunning } = useRequest();
  const form = useRequestForm({
    initialValues: { code: '', password: '' },
    validators: { code: validateMailedCode, password: validateNewPassword },
    errorFields: { invalid_code: 'code' },
    request: ({ code, password }) =>
      sessionManager.confirmPasswordReset({ email, code: parseMailedCode(code)!, password }),
  });

  async function sendNewCode(): Promise<void> {
    await sessionManager.requestPasswordReset(email);
    showToast({ message: t('auth.codeSent') });
  }

  return (
    <>
      <Notice
        icon="mail"
        tone="accent"
        message={t('auth.resetCodeSent', { email: addEmailBreakPoints(email) })}
      />
      <MailedCodeField autoFocus {...form.getFieldProps('code')} />
      <SecureTextField
        isNew
        label={t('auth.newPassword')}
        {...form.getFieldProps('password')}
        onSubmitEditing={form.submit}
      />
      <FormError message={form.formError} />
      <Button label={t('auth.saveNewPassword')} isBusy={form.isSubmitting} onPress={form.submit} />
      <View>
        <Button
          variant="plain"
          label={t('auth.sendNewCode')}
          isBusy={isRunning}
          onPress={() => runRequest(sendNewCode)}
        />
        <Button variant="plain" label={t('auth.useOtherEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
