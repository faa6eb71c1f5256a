import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { useSessionSelector, useUser } from '../hooks/useSession';
import { EmailConfirmationSheet } from './EmailConfirmationSheet';

/** Asks for what the account needs: a new sign-in, or the confirmation of its address. */
export function AccountNotices(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmailConfirmed = useUser().emailVerifiedAt !== null;
  const isAuthenticationExpired = useSessionSelector((state) => state.isAuthenticationExpired);
  const [isConfirming, setIsConfirming] = useState(false);

  if (isAuthenticationExpired) {
    return (
      <Notice
        icon="lock-closed"
        tone="warning"
        message={t('auth.expiredPrompt')}
        action={{ label: t('auth.signIn'), onPress: () => navigation.navigate('SignIn') }}
      />
    );
  }
  if (isEmailConfirmed) return null;
  return (
    <>
      <Notice
        icon="mail"
        tone="accent"
        message={t('auth.confirmPrompt')}
        action={{ label: t('auth.enterCode'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && <EmailConfirmationSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
