import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { FormError } from '../../../shared/components/FormError';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { DisplayNameField, EmailField, SecureTextField } from '../../../shared/credentials/CredentialFields';
import {
  validateDisplayName,
  validateEmail,
  validateNewPassword,
} from '../../../shared/credentials/validators';
import { useRequestForm } from '../../../shared/hooks/useRequestForm';
import { useSessionManager } from '../../../shared/hooks/useSession';
import { authStyles as styles } from '../styles/authStyles';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const emailInput = useRef<TextInput>(null);
  const passwordInput = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { displayName: '', email: '', password: '' },
    validators: { displayName: validateDisplayName, email: validateEmail, password: validateNewPassword },
    errorFields: { email_taken: 'email' },
    request: ({ displayName, email, password }) =>
      sessionManager.signUp({ displayName: displayName.trim(), email: email.trim(), password }),
  });

  return (
    <Screen>
      <NavigationHeader title={t('auth.createAccount')} />
      <ScrollContent contentContainerStyle={styles.form}>
        <DisplayNameField
          {...form.getFieldProps('displayName')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailInput.current?.focus()}
        />
        <EmailField
          ref={emailInput}
          {...form.getFieldProps('email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <SecureTextField
          isNew
          ref={passwordInput}
          {...form.getFieldProps('password')}
          onSubmitEditing={form.submit}
        />
        <FormError message={form.formError} />
        <Button label={t('auth.createAccount')} isBusy={form.isSubmitting} onPress={form.submit} />
      </ScrollContent>
    </Screen>
  );
}
