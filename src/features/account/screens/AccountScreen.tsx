import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BYTES_PER_MEGABYTE } from '../../../domain/limits';
import { addEmailBreakPoints } from '../../../domain/text';
import { AppText } from '../../../shared/components/AppText';
import { Card, RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { TabHeader } from '../../../shared/components/TabHeader';
import { InitialsAvatar } from '../../../shared/components/InitialsAvatar';
import { colors } from '../../../shared/constants/theme';
import { AccountNotices } from '../../../shared/credentials/AccountNotices';
import { useUser } from '../../../shared/hooks/useSession';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { DisplayNameSheet } from '../components/DisplayNameSheet';
import { useAccount } from '../hooks/useAccount';
import { useSignOut } from '../hooks/useSignOut';
import { accountScreenStyles as styles } from '../styles/accountScreenStyles';

function formatMegabytes(byteCount: number): string {
  return Math.ceil(byteCount / BYTES_PER_MEGABYTE).toLocaleString();
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, emailVerifiedAt } = useUser();
  const account = useAccount().data;
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'name' | 'delete' | null>(null);

  return (
    <Screen>
      <TabHeader title={t('account.title')} />
      <ScrollContent>
        <AccountNotices />
        <Card style={styles.profile}>
          <InitialsAvatar name={displayName} size={72} />
          <AppText variant="title" isCentered style={styles.name}>
            {displayName}
          </AppText>
          <AppText color={colors.textSecondary} isCentered style={styles.email}>
            {addEmailBreakPoints(email)}
          </AppText>
        </Card>
        <RowGroup title={t('account.profile')}>
          <ListRow
            icon="person"
            title={t('account.name')}
            value={displayName}
            onPress={() => setOpenSheet('name')}
          />
          <ListRow
            icon="mail"
            title={t('auth.email')}
            value={t(emailVerifiedAt === null ? 'account.notConfirmed' : 'account.confirmed')}
          />
          {account && (
            <ListRow
              icon="server"
              title={t('account.storage')}
              value={t('account.storageUsed', {
                used: formatMegabytes(account.storageUsedBytes),
                quota: formatMegabytes(account.storageQuotaBytes),
              })}
            />
          )}
        </RowGroup>
        <RowGroup>
          <ListRow icon="log-out" title={t('account.signOut')} hasChevron={false} onPress={signOut} />
          <ListRow
            icon="trash"
            title={t('account.deleteAccount')}
            isDestructive
            onPress={() => setOpenSheet('delete')}
          />
        </RowGroup>
        <AppText variant="secondary" isCentered>
          {t('account.version', { version: Constants.expoConfig?.version ?? '' })}
        </AppText>
      </ScrollContent>
      {openSheet === 'name' && <DisplayNameSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
