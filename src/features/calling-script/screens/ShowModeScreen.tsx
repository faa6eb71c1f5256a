import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../../shared/hooks/useSetting';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ScriptPlaceholder } from '../../../shared/script/ScriptPlaceholder';
import { useOpenScript } from '../../../shared/script/useOpenScript';
import { setToastsSuspended } from '../../../shared/utils/toasts';
import { SHOW_BRIGHTNESS_KEY, ShowMode } from '../components/ShowMode';
import { useInitialShowState } from '../hooks/useInitialShowState';

export function ShowModeScreen({ route }: ScreenProps<'ShowMode'>): ReactElement {
  const { t } = useTranslation();
  const { productionId } = route.params;
  const { draft, script, retry } = useOpenScript(productionId, { isPinned: true });
  const initialState = useInitialShowState(productionId, draft?.scriptFile.id);
  const brightness = useSetting<number>(productionId, SHOW_BRIGHTNESS_KEY);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    setToastsSuspended(true);
    return () => setToastsSuspended(false);
  }, []);

  if (!script || !initialState || brightness === undefined)
    return (
      <ScriptPlaceholder
        productionId={productionId}
        title={t('callingScript.show.title')}
        draft={draft}
        retry={retry}
      />
    );
  return (
    <ShowMode
      key={script.scriptFile.id}
      script={script}
      initialState={initialState}
      initialBrightness={brightness ?? 1}
    />
  );
}
