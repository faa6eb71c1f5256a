import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { RequestFormSheet } from '../../../shared/components/RequestFormSheet';
import { Sheet } from '../../../shared/components/Sheet';
import { SecureTextField } from '../../../shared/credentials/CredentialFields';
import { validateCurrentPassword } from '../../../shared/credentials/validators';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useRequestForm } from '../../../shared/hooks/useRequestForm';
import { useSessionManager } from '../../../shared/hooks/useSession';
import { useAccount } from '../hooks/useAccount';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionManager = useSessionManager();
  const confirm = useConfirm();
  const sharedProductions = useAccount().data?.sharedOwnedProductions ?? [];
  const form = useRequestForm({
    initialValues: { password: '' },
    validators: { password: validateCurrentPassword },
    errorFields: { wrong_password: 'password' },
    async request({ password }) {
      const isConfirmed = await confirm({
        title: t('account.deleteTitle'),
        message: t('account.deleteConfirmMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await sessionManager.deleteAccount(password);
    },
  });

  function openCollaborators(productionId: string): void {
    onClose();
    navigation.navigate('ProductionHome', { productionId });
    navigation.navigate('Collaborators', { productionId });
  }

  if (sharedProductions.length > 0) {
    return (
      <Sheet title={t('account.deleteAccount')} onClose={onClose}>
        <Notice icon="people" tone="warning" message={t('account.deleteBlocked')} />
        <RowGroup>
          {sharedProductions.map(({ id, title }) => (
            <ListRow key={id} icon="albums" title={title} onPress={() => openCollaborators(id)} />
          ))}
        </RowGroup>
      </Sheet>
    );
  }
  return (
    <RequestFormSheet
      title={t('account.deleteAccount')}
      onClose={onClose}
      form={form}
      submitButton={{ variant: 'danger', label: t('account.deleteMyAccount') }}
    >
      <AppText>{t('account.deleteMessage')}</AppText>
      <SecureTextField {...form.getFieldProps('password')} onSubmitEditing={form.submit} />
    </RequestFormSheet>
  );
}
