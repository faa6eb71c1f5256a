import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { IconOnlyButton } from './IconOnlyButton';

/** The header of a stacked screen. */
export function NavigationHeader(props: Omit<HeaderBarProps, 'left'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar
      {...props}
      left={
        <IconOnlyButton icon="chevron-back" size={26} label={t('common.back')} onPress={navigation.goBack} />
      }
    />
  );
}
