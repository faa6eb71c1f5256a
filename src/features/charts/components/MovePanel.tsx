import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';
import { Sheet } from '../../../shared/components/Sheet';
import { getPresence } from '../utils/placementActions';
import type { ChartEditor } from '../hooks/useChartEditor';
import { panelStyles as styles } from '../styles/panelStyles';
import { AdjustRow } from './AdjustRow';
import { HintCard } from './HintCard';
import { SelectionActionsSheet } from './SelectionActionsSheet';
import { SelectionCard } from './SelectionCard';
import { SubjectList } from './SubjectList';
import type { TrayHandlers } from './TrayItem';
import { UnplacedTray, WingTrays } from './Trays';

export function MovePanel({
  editor,
  trayHandlers,
}: {
  editor: ChartEditor;
  trayHandlers: TrayHandlers;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'list' | 'actions' | null>(null);
  const { selection, canEdit, data } = editor;
  const openList = useCallback(() => setSheet('list'), []);
  const closeSheet = (): void => setSheet(null);

  function renderCard(): ReactElement {
    if (selection.selected.length > 0 || selection.isMultiple) {
      return (
        <SelectionCard editor={editor} onOpenList={openList} onOpenActions={() => setSheet('actions')} />
      );
    }
    if (selection.subjects.length === 0) {
      const openCast = (): void => navigation.navigate('Cast', { productionId: data.productionId });
      return (
        <HintCard hint={t('charts.trays.noCast')}>
          {canEdit && <Button variant="plain" label={t('charts.trays.addCast')} onPress={openCast} />}
        </HintCard>
      );
    }
    const unplaced = selection.subjects.filter((entry) => getPresence(entry) === 'absent');
    if (canEdit && unplaced.length > 0)
      return <UnplacedTray editor={editor} handlers={trayHandlers} entries={unplaced} />;
    return (
      <HintCard hint={t(canEdit ? 'charts.trays.hint' : 'charts.trays.viewerHint')}>
        <IconOnlyButton icon="list" size={22} label={t('charts.selection.open')} onPress={openList} />
      </HintCard>
    );
  }

  return (
    <View style={styles.panel}>
      {editor.isAdjusting ? (
        <AdjustRow editor={editor} />
      ) : (
        <WingTrays editor={editor} handlers={trayHandlers} />
      )}
      {renderCard()}
      {sheet === 'list' && (
        <Sheet title={t('charts.selection.title')} onClose={closeSheet} hasOwnScrolling>
          <SubjectList selection={selection} plan={data.stage.plan} />
        </Sheet>
      )}
      {sheet === 'actions' && <SelectionActionsSheet editor={editor} onClose={closeSheet} />}
    </View>
  );
}
