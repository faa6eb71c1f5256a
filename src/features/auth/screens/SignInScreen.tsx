import { Image } from 'expo-image';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { FormError } from '../../../shared/components/FormError';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { BAR_MAX_FONT_SCALE, colors } from '../../../shared/constants/theme';
import { EmailField, SecureTextField } from '../../../shared/credentials/CredentialFields';
import { validateCurrentPassword, validateEmail } from '../../../shared/credentials/validators';
import { useRequestForm } from '../../../shared/hooks/useRequestForm';
import { useSessionManager, useSessionSelector } from '../../../shared/hooks/useSession';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { authStyles as styles } from '../styles/authStyles';

/** Also shown above the tabs when a sign-in has expired. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const expiredUser = useSessionSelector((state) => state.user);
  const passwordInput = useRef<TextInput>(null);
  const form = useRequestForm({
    initialValues: { email: expiredUser?.email ?? '', password: '' },
    validators: { email: validateEmail, password: validateCurrentPassword },
    errorFields: { invalid_credentials: 'password' },
    request: ({ email, password }) => sessionManager.signIn({ email: email.trim(), password }),
  });

  return (
    <Screen>
      {expiredUser && <NavigationHeader title={t('auth.expiredTitle')} />}
      <ScrollContent contentContainerStyle={[styles.form, styles.centeredForm]}>
        <View style={styles.brand}>
          <Image
            source={require('../../../../assets/splash-icon.png')}
            accessibilityLabel=""
            style={styles.logo}
          />
          <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
            {t('common.appName')}
          </AppText>
          <AppText color={colors.textSecondary} isCentered>
            {t(expiredUser ? 'auth.expiredPrompt' : 'auth.tagline')}
          </AppText>
        </View>
        <EmailField
          {...form.getFieldProps('email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <SecureTextField
          ref={passwordInput}
          {...form.getFieldProps('password')}
          onSubmitEditing={form.submit}
        />
        <FormError message={form.formError} />
        <Button label={t('auth.signIn')} isBusy={form.isSubmitting} onPress={form.submit} />
        <View>
          <Button
            variant="plain"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ResetPassword', { email: form.values.email })}
          />
          <View style={styles.signUpPrompt}>
            <AppText color={colors.textSecondary}>{t('auth.newHere')}</AppText>
            <Button
              variant="plain"
              label={t('auth.createAccount')}
              onPress={() => navigation.navigate('SignUp')}
            />
          </View>
        </View>
      </ScrollContent>
    </Screen>
  );
}
