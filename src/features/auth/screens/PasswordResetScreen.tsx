import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { NewPasswordForm } from '../components/NewPasswordForm';
import { ResetCodeRequestForm } from '../components/ResetCodeRequestForm';
import { authStyles as styles } from '../styles/authStyles';

export function PasswordResetScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  return (
    <Screen>
      <NavigationHeader title={t('auth.resetTitle')} />
      <ScrollContent contentContainerStyle={styles.form}>
        {codeRecipient === null ? (
          <ResetCodeRequestForm initialEmail={route.params.email} onSent={setCodeRecipient} />
        ) : (
          <NewPasswordForm email={codeRecipient} onChangeEmail={() => setCodeRecipient(null)} />
        )}
      </ScrollContent>
    </Screen>
  );
}
