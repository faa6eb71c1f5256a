import type { ReactElement } from 'react';
import { isPerformer, type Subject } from '../../../domain/stage/stageData';
import { Avatar } from '../../../shared/components/Avatar';
import { SetItemThumbnail } from '../../../shared/stage/SetItemThumbnail';

export function SubjectIcon({ subject, size }: { subject: Subject; size: number }): ReactElement {
  if (isPerformer(subject)) return <Avatar label={subject.label} color={subject.color} size={size} />;
  return <SetItemThumbnail kind={subject.kind} uri={null} size={size} />;
}
