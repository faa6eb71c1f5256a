import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../api/types';
import { addEmailBreakPoints } from '../../../domain/text';
import { Badge } from '../../../shared/components/Badge';
import { ListRow } from '../../../shared/components/ListRow';
import { InitialsAvatar } from '../../../shared/components/InitialsAvatar';
import { useUser } from '../../../shared/hooks/useSession';

export function MemberRow({ member, onPress }: { member: Member; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useUser().id === member.userId;
  const { displayName, role } = member;
  const email = addEmailBreakPoints(member.email);
  const badge = <Badge label={t(`common.roles.${role}`)} tone={role === 'viewer' ? 'neutral' : 'accent'} />;
  if (displayName === null)
    return <ListRow icon="mail" tone="neutral" title={email} badge={badge} onPress={onPress} />;
  return (
    <ListRow
      leading={<InitialsAvatar name={displayName} />}
      title={isCurrentUser ? t('collaborators.you', { name: displayName }) : displayName}
      subtitle={email}
      badge={badge}
      onPress={onPress}
    />
  );
}
