import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShowPosition } from '../../../domain/cues/calls';
import { useSetting } from '../../../shared/hooks/useSetting';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ScriptLoader } from '../../../shared/script/ScriptLoader';
import { setToastsSuspended } from '../../../shared/utils/toasts';
import { SHOW_BRIGHTNESS_KEY, ShowMode } from '../components/ShowMode';
import { SHOW_POSITION_KEY } from '../hooks/useShowRun';

export function ShowModeScreen({ route }: ScreenProps<'ShowMode'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const position = useSetting<ShowPosition>(productionId, SHOW_POSITION_KEY);
  const brightness = useSetting<number>(productionId, SHOW_BRIGHTNESS_KEY);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    setToastsSuspended(true);
    return () => setToastsSuspended(false);
  }, []);

  return (
    <ScriptLoader
      productionId={productionId}
      title={t('callingScript.show.title')}
      isPinned
      isWaiting={position === undefined || brightness === undefined}
    >
      {(script, annotations) => (
        <ShowMode
          script={script}
          annotations={annotations}
          initialPosition={position ?? null}
          initialBrightness={brightness ?? 1}
        />
      )}
    </ScriptLoader>
  );
}
