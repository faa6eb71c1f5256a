import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { resetStandby } from '../../../database/repositories/cues';
import { deleteScriptChartLink } from '../../../database/repositories/scriptChartLinks';
import type { ScriptSelection } from '../../../domain/anchors/anchorLocations';
import type { PageAnnotations, PlacedChartLink } from '../../../domain/cues/scriptAnnotations';
import type { Standby } from '../../../domain/cues/standbys';
import type { MenuItem } from '../../../shared/components/MenuSheet';
import { CUE_ICONS, CUE_TYPES } from '../../../shared/constants/cueTypes';
import type { OpenScript } from '../../../shared/script/openScript';
import { ZOOM_STEP } from '../../../shared/script/scriptColumns';
import { describeCueTiming, describeStandby, getLinkCaption } from '../../../shared/script/scriptText';
import type { ScriptEditor } from './useScriptEditor';
import { useScriptEdits } from './useScriptEdits';

interface ScriptMenus {
  listMainItems: (hasPageItems: boolean, zoomBy: (factor: number) => void) => MenuItem[];
  listAddItems: (selection: ScriptSelection) => MenuItem[];
  listStandbyItems: (standby: Standby) => MenuItem[];
  /** Full-size rows for a page's margins, whose flags are close together on a crowded page. */
  listPageItems: (annotations: PageAnnotations) => MenuItem[];
  listChartLinkItems: (link: PlacedChartLink) => MenuItem[];
}

export function useScriptMenus(
  script: OpenScript,
  { canEdit, setSheet, startPlacement, handlePressItem }: ScriptEditor,
): ScriptMenus {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveWithUndo } = useScriptEdits(script);
  const { productionId } = script;

  return {
    listMainItems: (hasPageItems, zoomBy) => {
      const pageItem: MenuItem = {
        icon: 'flag-outline',
        label: t('script.menu.pageItems'),
        description: t('script.menu.pageItemsDescription'),
        onPress: () => setSheet({ kind: 'pageItems' }),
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
        ...(hasPageItems ? [pageItem] : []),
        { icon: 'add-circle-outline', label: t('script.zoom.larger'), onPress: () => zoomBy(ZOOM_STEP) },
        {
          icon: 'remove-circle-outline',
          label: t('script.zoom.smaller'),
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

    listPageItems: ({ cues, standbys, notes, chartLinks }) => [
      ...cues.map((cue): MenuItem => ({
        icon: CUE_ICONS[cue.type],
        label: cue.number,
        description: cue.text || describeCueTiming(t, cue),
        onPress: () => setSheet({ kind: 'cue', cue }),
      })),
      ...standbys.map((standby): MenuItem => ({
        icon: 'hourglass-outline',
        label: describeStandby(t, standby),
        onPress: () => setSheet({ kind: 'standby', standby }),
      })),
      ...notes.map((note): MenuItem => ({
        icon: 'create-outline',
        label: t('script.noteNamed', { number: note.number }),
        description: note.text,
        onPress: () => setSheet({ kind: 'note', note }),
      })),
      ...chartLinks.map((link): MenuItem => ({
        icon: 'apps-outline',
        label: getLinkCaption(t, link),
        description: link.location.quoteText,
        onPress: () => (canEdit ? setSheet : handlePressItem)({ kind: 'chartLink', link }),
      })),
    ],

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
