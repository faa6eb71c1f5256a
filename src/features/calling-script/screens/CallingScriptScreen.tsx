import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../shared/hooks/useSetting';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ScriptLoader } from '../../../shared/script/ScriptLoader';
import { READING_POSITION_KEY, START_POSITION } from '../../../shared/script/useScriptNavigation';
import type { ScrollPosition } from '../../../shared/script/useScriptScroll';
import { CallingScript } from '../components/CallingScript';

export function CallingScriptScreen({ route }: ScreenProps<'CallingScript'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const storedPosition = useSetting<ScrollPosition>(productionId, READING_POSITION_KEY);
  return (
    <ScriptLoader
      productionId={productionId}
      title={t('callingScript.title')}
      isWaiting={storedPosition === undefined}
    >
      {(script, annotations) => (
        <CallingScript
          script={script}
          annotations={annotations}
          initialPosition={storedPosition ?? START_POSITION}
        />
      )}
    </ScriptLoader>
  );
}
