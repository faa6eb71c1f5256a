import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DISPLAY_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/credentials';
import { IconOnlyButton } from '../components/IconOnlyButton';
import { TextField, type TextFieldProps } from '../components/TextField';
import { colors } from '../constants/theme';

type FieldProps = Omit<TextFieldProps, 'label'> & { label?: string };

export function EmailField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** `isNew` makes a password manager offer a new password in place of a stored one. */
export function SecureTextField({ isNew, ...props }: FieldProps & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH }) : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconOnlyButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          size={20}
          color={colors.textSecondary}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

export function DisplayNameField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.displayName')}
      hint={t('auth.displayNameHint')}
      autoComplete="name"
      autoCapitalize="words"
      maxCodePoints={MAX_DISPLAY_NAME_LENGTH}
      {...props}
    />
  );
}

export function MailedCodeField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return <TextField label={t('auth.code')} inputMode="numeric" autoComplete="one-time-code" {...props} />;
}
