import type { ReactElement } from 'react';
import { isPerformer, type Subject } from '../../domain/stage/stageData';
import { Avatar } from '../components/Avatar';
import { SetItemThumbnail } from './SetItemThumbnail';

interface SubjectIconProps {
  subject: Subject;
  size: number;
  /** A set item's image, which replaces the icon of its kind. */
  imageUri?: string | null;
}

export function SubjectIcon({ subject, size, imageUri = null }: SubjectIconProps): ReactElement {
  if (isPerformer(subject)) return <Avatar label={subject.label} color={subject.color} size={size} />;
  return <SetItemThumbnail kind={subject.kind} uri={imageUri} size={size} />;
}
