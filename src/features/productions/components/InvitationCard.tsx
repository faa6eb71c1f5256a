import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Invitation } from '../../../api/types';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useRequest } from '../../../shared/hooks/useRequest';
import { useSession } from '../../../shared/hooks/useSession';
import { INVITATIONS_QUERY_KEY } from '../hooks/useInvitations';
import { cardStyles as styles } from '../styles/cardStyles';

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const { api, syncEngine } = useSession();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const { runRequest, isRunning } = useRequest();
  const { id, productionTitle, ownerDisplayName, role } = invitation;

  function sendAnswer(request: () => Promise<void>): void {
    runRequest(async () => {
      try {
        await request();
        syncEngine.requestSync();
      } finally {
        await queryClient.invalidateQueries({ queryKey: INVITATIONS_QUERY_KEY });
      }
    });
  }

  async function declineInvitation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('productions.invitation.declineTitle', { title: productionTitle }),
      message: t('productions.invitation.declineMessage'),
      confirmLabel: t('productions.invitation.decline'),
      isDestructive: true,
    });
    if (isConfirmed) sendAnswer(() => api.declineInvitation(id));
  }

  return (
    <Card style={styles.invitation}>
      <View style={styles.invitationRow}>
        <IconTile icon="mail-unread" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{productionTitle}</AppText>
          <AppText variant="secondary">
            {t(`productions.invitation.${role === 'viewer' ? 'viewer' : 'editor'}`, {
              name: ownerDisplayName,
            })}
          </AppText>
        </View>
      </View>
      <View style={styles.invitationRow}>
        <Button
          variant="secondary"
          label={t('productions.invitation.decline')}
          isDisabled={isRunning}
          onPress={declineInvitation}
          style={styles.invitationButton}
        />
        <Button
          label={t('productions.invitation.accept')}
          isDisabled={isRunning}
          onPress={() => sendAnswer(() => api.acceptInvitation(id))}
          style={styles.invitationButton}
        />
      </View>
    </Card>
  );
}
