import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../api/types';
import { AppText } from '../../../shared/components/AppText';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { LoadingState } from '../../../shared/components/LoadingState';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { NavigationHeader } from '../../../shared/components/NavigationHeader';
import { ScrollContent } from '../../../shared/components/ScrollContent';
import { useMembers, useRole } from '../../../shared/hooks/useRole';
import { useUser } from '../../../shared/hooks/useSession';
import { useSyncStatus } from '../../../shared/hooks/useSyncStatus';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { InviteSheet } from '../components/InviteSheet';
import { LeaveButton } from '../components/LeaveButton';
import { MemberRow } from '../components/MemberRow';
import { useMemberActions } from '../hooks/useMemberActions';

export function CollaboratorsScreen({ route }: ScreenProps<'Collaborators'>): ReactElement {
  const { productionId } = route.params;
  const { t } = useTranslation(undefined, { keyPrefix: 'collaborators' });
  const user = useUser();
  const isOwner = useRole(productionId) === 'owner';
  const isOnline = useSyncStatus((status) => status.isOnline);
  const syncedMembers = useMembers(productionId);
  const listMemberActions = useMemberActions(productionId);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [isInviting, setIsInviting] = useState(false);

  // A production that has not reached the server has only its creator.
  const members: Member[] = syncedMembers?.length
    ? syncedMembers
    : [{ ...user, userId: user.id, role: 'owner', status: 'active' }];
  const invitedMembers = members.filter((member) => member.status === 'invited');

  function renderMember(member: Member): ReactElement {
    const canManage = isOwner && isOnline && member.role !== 'owner';
    return (
      <MemberRow
        key={member.id}
        member={member}
        onPress={canManage ? () => setSelectedMember(member) : undefined}
      />
    );
  }

  return (
    <Screen>
      <NavigationHeader title={t('title')} />
      {syncedMembers ? (
        <ScrollContent>
          {!isOnline && <Notice icon="cloud-offline" message={t('offline')} />}
          <RowGroup title={t('members')}>
            {members.filter((member) => member.status === 'active').map(renderMember)}
          </RowGroup>
          {invitedMembers.length > 0 && (
            <RowGroup title={t('invited')}>{invitedMembers.map(renderMember)}</RowGroup>
          )}
          {members.length === 1 && <AppText variant="secondary">{t('aloneMessage')}</AppText>}
          {!isOwner && <AppText variant="secondary">{t('ownerOnly')}</AppText>}
        </ScrollContent>
      ) : (
        <LoadingState />
      )}
      <BottomBar>
        {isOwner ? (
          <Button
            icon="person-add"
            label={t('invite')}
            isDisabled={!isOnline}
            onPress={() => setIsInviting(true)}
          />
        ) : (
          <LeaveButton productionId={productionId} isDisabled={!isOnline} />
        )}
      </BottomBar>
      {isInviting && <InviteSheet productionId={productionId} onClose={() => setIsInviting(false)} />}
      {selectedMember && (
        <MenuSheet
          title={selectedMember.displayName ?? selectedMember.email}
          items={listMemberActions(selectedMember)}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}
