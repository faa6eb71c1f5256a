import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollaboratorRole } from '../../../api/types';
import { AppText } from '../../../shared/components/AppText';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { RequestFormSheet } from '../../../shared/components/RequestFormSheet';
import { EmailField } from '../../../shared/credentials/CredentialFields';
import { validateEmail } from '../../../shared/credentials/validators';
import { useRequestForm } from '../../../shared/hooks/useRequestForm';
import { useSession } from '../../../shared/hooks/useSession';
import { showInvitationResult } from '../hooks/useMemberActions';

const ROLES = ['editor', 'viewer'] as const;

export function InviteSheet({
  productionId,
  onClose,
}: {
  productionId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { api, syncEngine } = useSession();
  const [role, setRole] = useState<CollaboratorRole>('editor');
  const form = useRequestForm({
    initialValues: { email: '' },
    validators: { email: validateEmail },
    errorFields: { already_member: 'email', already_invited: 'email' },
    async request(values) {
      const email = values.email.trim();
      // A production that was created offline must reach the server first.
      await syncEngine.syncNow();
      const result = await api.inviteMember(productionId, { email, role });
      syncEngine.requestSync();
      onClose();
      showInvitationResult(email, result);
    },
  });

  return (
    <RequestFormSheet
      title={t('collaborators.invite')}
      hasUnsavedChanges={form.values.email !== ''}
      onClose={onClose}
      form={form}
      submitButton={{ icon: 'paper-plane', label: t('collaborators.sendInvitation') }}
    >
      <EmailField
        autoFocus
        autoComplete="off"
        textContentType="emailAddress"
        hint={t('collaborators.inviteHint')}
        {...form.getFieldProps('email')}
      />
      <SegmentedControl
        label={t('collaborators.role')}
        options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      <AppText variant="secondary">{t(`collaborators.roleDescriptions.${role}`)}</AppText>
    </RequestFormSheet>
  );
}
