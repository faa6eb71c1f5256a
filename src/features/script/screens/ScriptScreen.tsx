import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../shared/hooks/useSetting';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ScriptPlaceholder } from '../../../shared/script/ScriptPlaceholder';
import { useAnnotationPrefetch } from '../../../shared/script/useNearbyAnnotations';
import { useOpenScript } from '../../../shared/script/useOpenScript';
import {
  getSelectionPosition,
  READING_POSITION_KEY,
  START_POSITION,
} from '../../../shared/script/useScriptNavigation';
import type { ScrollPosition } from '../../../shared/script/useScriptScroll';
import { ScriptViewer } from '../components/ScriptViewer';
import { useScriptRequest } from '../hooks/useScriptRequest';

export function ScriptScreen({ route: { params } }: ScreenProps<'Script'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = params;
  const { draft, script, retry } = useOpenScript(productionId);
  const request = useScriptRequest(params, draft?.scriptFile.id);
  const storedPosition = useSetting<ScrollPosition>(productionId, READING_POSITION_KEY);
  const readingPosition = storedPosition === null ? START_POSITION : storedPosition;
  const initialPosition = request?.location ? getSelectionPosition(request.location) : readingPosition;
  useAnnotationPrefetch(productionId, draft?.scriptFile, request && initialPosition?.scriptOffset);

  if (!script || !request || !initialPosition)
    return (
      <ScriptPlaceholder productionId={productionId} title={t('script.title')} draft={draft} retry={retry} />
    );
  return (
    <ScriptViewer
      key={script.scriptFile.id}
      script={script}
      params={params}
      editedCue={request.editedCue}
      initialPosition={initialPosition}
    />
  );
}
