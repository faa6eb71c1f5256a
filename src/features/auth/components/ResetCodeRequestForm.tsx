import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { FormError } from '../../../shared/components/FormError';
import { EmailField } from '../../../shared/credentials/CredentialFields';
import { validateEmail } from '../../../shared/credentials/validators';
import { useRequestForm } from '../../../shared/hooks/useRequestForm';
import { useSessionManager } from '../../../shared/hooks/useSession';

export function ResetCodeRequestForm({
  initialEmail,
  onSent,
}: {
  initialEmail: string;
  onSent: (email: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const form = useRequestForm({
    initialValues: { email: initialEmail },
    validators: { email: validateEmail },
    async request({ email }) {
      await sessionManager.requestPasswordReset(email.trim());
      onSent(email.trim());
    },
  });
  return (
    <>
      <AppText>{t('auth.resetIntro')}</AppText>
      <EmailField {...form.getFieldProps('email')} enterKeyHint="send" onSubmitEditing={form.submit} />
      <FormError message={form.formError} />
      <Button label={t('auth.sendCode')} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
