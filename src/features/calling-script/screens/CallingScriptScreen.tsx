import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../shared/hooks/useSetting';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ScriptPlaceholder } from '../../../shared/script/ScriptPlaceholder';
import { useAnnotationPrefetch } from '../../../shared/script/useNearbyAnnotations';
import { useOpenScript } from '../../../shared/script/useOpenScript';
import { READING_POSITION_KEY, START_POSITION } from '../../../shared/script/useScriptNavigation';
import type { ScrollPosition } from '../../../shared/script/useScriptScroll';
import { CallingScript } from '../components/CallingScript';

export function CallingScriptScreen({ route }: ScreenProps<'CallingScript'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const storedPosition = useSetting<ScrollPosition>(productionId, READING_POSITION_KEY);
  const { draft, script, retry } = useOpenScript(productionId);
  const initialPosition = storedPosition === null ? START_POSITION : storedPosition;
  useAnnotationPrefetch(productionId, draft?.scriptFile, initialPosition?.scriptOffset);

  if (!script || !initialPosition)
    return (
      <ScriptPlaceholder
        productionId={productionId}
        title={t('callingScript.title')}
        draft={draft}
        retry={retry}
      />
    );
  return <CallingScript key={script.scriptFile.id} script={script} initialPosition={initialPosition} />;
}
