import { useTranslation } from 'react-i18next';
import type { ApiSchemas, Member } from '../../../api/types';
import { i18n } from '../../../i18n';
import type { MenuItem } from '../../../shared/components/MenuSheet';
import { useConfirm } from '../../../shared/hooks/useConfirm';
import { useRequest } from '../../../shared/hooks/useRequest';
import { useSession } from '../../../shared/hooks/useSession';
import { showToast } from '../../../shared/utils/toasts';

export function showInvitationResult(email: string, { isMailSent }: ApiSchemas['InvitationResult']): void {
  showToast(
    isMailSent
      ? { message: i18n.t('collaborators.invitationSent', { email }) }
      : { message: i18n.t('collaborators.mailFailed'), tone: 'warning' },
  );
}

/** Returns a function that lists what the owner can do with a member. */
export function useMemberActions(productionId: string): (member: Member) => MenuItem[] {
  const { t } = useTranslation(undefined, { keyPrefix: 'collaborators' });
  const { api, syncEngine } = useSession();
  const confirm = useConfirm();
  const { runRequest } = useRequest();

  /** The member list is local, so a pull follows each change. */
  function changeMembers(request: () => Promise<unknown>): void {
    runRequest(() => request().finally(() => syncEngine.requestSync()));
  }

  return ({ id, email, displayName, role, status }) => {
    const name = displayName ?? email;
    const otherRole = role === 'viewer' ? 'editor' : 'viewer';
    const removeMember = (): void => changeMembers(() => api.removeMember(productionId, id));

    async function confirmTransfer(): Promise<void> {
      const isConfirmed = await confirm({
        title: t('transferTitle', { name }),
        message: t('transferMessage'),
        confirmLabel: t('transfer'),
        isDestructive: true,
      });
      if (isConfirmed) changeMembers(() => api.transferOwnership(productionId, id));
    }

    async function confirmRemoval(): Promise<void> {
      const isConfirmed = await confirm({
        title: t('removeTitle', { name }),
        message: t('removeMessage'),
        confirmLabel: t('remove'),
        isDestructive: true,
      });
      if (isConfirmed) removeMember();
    }

    const roleItem: MenuItem = {
      icon: otherRole === 'editor' ? 'create' : 'eye',
      label: t(`makeRole.${otherRole}`),
      description: t(`roleDescriptions.${otherRole}`),
      onPress: () => changeMembers(() => api.changeMemberRole(productionId, id, otherRole)),
    };
    if (status === 'invited') {
      const resendInvitation = async (): Promise<void> =>
        showInvitationResult(email, await api.resendInvitation(productionId, id));
      return [
        roleItem,
        { icon: 'mail', label: t('resend'), onPress: () => changeMembers(resendInvitation) },
        { icon: 'close-circle', label: t('revoke'), isDestructive: true, onPress: removeMember },
      ];
    }
    return [
      roleItem,
      { icon: 'key', label: t('transfer'), onPress: confirmTransfer },
      { icon: 'person-remove', label: t('remove'), isDestructive: true, onPress: confirmRemoval },
    ];
  };
}
