import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { moveAnchor } from '../../../database/repositories/anchors';
import type { AnchorLocation } from '../../../domain/anchors/anchorLocations';
import { Notice } from '../../../shared/components/Notice';
import { useSave } from '../../../shared/hooks/useSave';
import type { OpenScript } from '../../../shared/script/openScript';

/** Shown while `location` is marked for review. "Keep here" clears the mark. */
export function ReviewNotice({
  script,
  location,
}: {
  script: OpenScript;
  location: AnchorLocation | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const save = useSave();
  const [isKept, setIsKept] = useState(false);
  if (!location?.needsReview || isKept) return null;

  const target = { ...location, scriptFileId: script.scriptFile.id, needsReview: false };
  const keepLocation = async (): Promise<void> =>
    setIsKept(await save((store) => moveAnchor(store, script.productionId, location.anchorId, target)));
  return (
    <Notice
      icon="alert-circle"
      tone="warning"
      message={t('script.details.needsReview')}
      action={{ label: t('script.cue.keepHere'), onPress: keepLocation }}
    />
  );
}
