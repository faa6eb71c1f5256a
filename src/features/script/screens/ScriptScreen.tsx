import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnchorLocation } from '../../../domain/anchors/anchorLocations';
import type { ScriptAnnotations } from '../../../domain/cues/scriptAnnotations';
import { useSetting } from '../../../shared/hooks/useSetting';
import type { RootStackParams, ScreenProps } from '../../../shared/navigation/routes';
import { ScriptLoader } from '../../../shared/script/ScriptLoader';
import {
  getSelectionPosition,
  READING_POSITION_KEY,
  START_POSITION,
} from '../../../shared/script/useScriptNavigation';
import type { ScrollPosition } from '../../../shared/script/useScriptScroll';
import { ScriptViewer } from '../components/ScriptViewer';

/** Returns the location that the route's parameters point at, if it is in this draft. */
function findRequestedLocation(
  { cues, pages }: ScriptAnnotations,
  { anchorId, editCueId, placeCueIds }: RootStackParams['Script'],
): AnchorLocation | null {
  if (anchorId) {
    const items = Object.values(pages).flatMap((page) => [
      ...page.cues,
      ...page.standbys,
      ...page.notes,
      ...page.chartLinks,
    ]);
    return items.find(({ location }) => location?.anchorId === anchorId)?.location ?? null;
  }
  const cueId = editCueId ?? placeCueIds?.[0];
  return cues.find((cue) => cue.id === cueId)?.location ?? null;
}

export function ScriptScreen({ route: { params } }: ScreenProps<'Script'>): ReactElement {
  const { t } = useTranslation();
  const storedPosition = useSetting<ScrollPosition>(params.productionId, READING_POSITION_KEY);
  return (
    <ScriptLoader
      productionId={params.productionId}
      title={t('script.title')}
      isWaiting={storedPosition === undefined}
    >
      {(script, annotations) => {
        const location = findRequestedLocation(annotations, params);
        const initialPosition = location
          ? getSelectionPosition(location)
          : (storedPosition ?? START_POSITION);
        return (
          <ScriptViewer
            script={script}
            annotations={annotations}
            params={params}
            initialPosition={initialPosition}
          />
        );
      }}
    </ScriptLoader>
  );
}
