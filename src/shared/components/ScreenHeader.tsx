import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { IconButton } from './IconButton';

/** The header of a stacked screen. */
export function ScreenHeader(props: Omit<HeaderBarProps, 'left'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar
      {...props}
      left={<IconButton icon="chevron-back" size={26} label={t('common.back')} onPress={navigation.goBack} />}
    />
  );
}
