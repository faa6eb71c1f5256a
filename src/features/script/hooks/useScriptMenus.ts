import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { resetStandby } from '../../../database/repositories/cues';
import { deleteScriptChartLink } from '../../../database/repositories/scriptChartLinks';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import type { PlacedChartLink } from '../../../domain/cues/scriptAnnotations';
import type { Standby } from '../../../domain/cues/standbys';
import type { MenuItem } from '../../../shared/components/MenuSheet';
import { CUE_ICONS, CUE_TYPES } from '../../../shared/constants/cueTypes';
import type { OpenScript } from '../../../shared/script/openScript';
import { getLinkCaption } from '../../../shared/script/scriptText';
import type { ScriptEditor } from './useScriptEditor';
import { useScriptEdits } from './useScriptEdits';

const ZOOM_STEP = 1.3;

interface ScriptMenus {
  listMainItems: (hasPageCharts: boolean, zoomBy: (factor: number) => void) => MenuItem[];
  listAddItems: (selection: ScriptSelection) => MenuItem[];
  listStandbyItems: (standby: Standby) => MenuItem[];
  listPageChartItems: (links: PlacedChartLink[]) => MenuItem[];
  listChartLinkItems: (link: PlacedChartLink) => MenuItem[];
}

export function useScriptMenus(
  script: OpenScript,
  { canEdit, setSheet, startPlacement }: ScriptEditor,
): ScriptMenus {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveWithUndo } = useScriptEdits(script);
  const { productionId } = script;

  return {
    listMainItems: (hasPageCharts, zoomBy) => {
      const pageChartsItem: MenuItem = {
        icon: 'apps-outline',
        label: t('script.menu.pageCharts'),
        onPress: () => setSheet({ kind: 'pageCharts' }),
      };
      return [
        {
          icon: 'headset-outline',
          label: t('script.menu.callingScript'),
          onPress: () => navigation.navigate('CallingScript', { productionId }),
        },
        {
          icon: 'list',
          label: t('script.cueList'),
          onPress: () => navigation.navigate('CueList', { productionId }),
        },
        ...(canEdit && hasPageCharts ? [pageChartsItem] : []),
        { icon: 'add-circle-outline', label: t('script.menu.largerText'), onPress: () => zoomBy(ZOOM_STEP) },
        {
          icon: 'remove-circle-outline',
          label: t('script.menu.smallerText'),
          onPress: () => zoomBy(1 / ZOOM_STEP),
        },
        {
          icon: 'documents-outline',
          label: t('script.menu.drafts'),
          description: canEdit ? t('script.menu.draftsDescription') : undefined,
          onPress: () => navigation.navigate('ScriptDrafts', { productionId }),
        },
      ];
    },

    listAddItems: (selection) => [
      ...CUE_TYPES.map((type) => ({
        icon: CUE_ICONS[type],
        label: t('script.selection.addCue', { type: t(`common.cueTypes.${type}`) }),
        onPress: () => setSheet({ kind: 'newCue', selection, type }),
      })),
      {
        icon: 'create-outline',
        label: t('script.selection.addNote'),
        onPress: () => setSheet({ kind: 'newNote', selection }),
      },
      {
        icon: 'link',
        label: t('script.selection.linkChart'),
        onPress: () => setSheet({ kind: 'newChartLink', selection }),
      },
    ],

    listStandbyItems: ({ cues, location }) => {
      const cueIds = cues.map((cue) => cue.id);
      const resetItem: MenuItem = {
        icon: 'refresh',
        label: t('script.standby.reset'),
        description: t('script.standby.resetDescription'),
        onPress: () =>
          saveWithUndo(t('script.standby.moved'), (store) => resetStandby(store, productionId, cueIds)),
      };
      const singleCueItems = cues.map((cue) => ({
        icon: CUE_ICONS[cue.type],
        label: t('script.standby.moveOne', { number: cue.number }),
        onPress: () => startPlacement({ kind: 'standby', cues: [cue] }),
      }));
      return [
        {
          icon: 'locate',
          label: t('script.standby.move'),
          description: t('script.standby.moveDescription'),
          onPress: () => startPlacement({ kind: 'standby', cues }),
        },
        ...(location ? [resetItem] : []),
        ...(cues.length > 1 ? singleCueItems : []),
      ];
    },

    listPageChartItems: (links) =>
      links.map((link) => ({
        icon: 'apps-outline',
        label: getLinkCaption(t, link),
        description: link.location.quoteText,
        onPress: () => setSheet({ kind: 'chartLink', link }),
      })),

    listChartLinkItems: ({ id, chartId }) => [
      {
        icon: 'open-outline',
        label: t('script.chartLink.open'),
        onPress: () => navigation.navigate('ChartEditor', { productionId, chartId }),
      },
      {
        icon: 'locate',
        label: t('script.chartLink.move'),
        onPress: () => startPlacement({ kind: 'chartLink', linkId: id }),
      },
      {
        icon: 'unlink',
        label: t('script.chartLink.unlink'),
        description: t('script.chartLink.unlinkDescription'),
        isDestructive: true,
        onPress: () =>
          saveWithUndo(t('script.chartLink.unlinked'), (store) =>
            deleteScriptChartLink(store, productionId, id),
          ),
      },
    ],
  };
}
