import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listPendingPlacements } from '../../../domain/cueLists/pendingPlacement';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import { BottomBar } from '../../../shared/components/BottomBar';
import { Button } from '../../../shared/components/Button';
import { IconOnlyButton } from '../../../shared/components/IconOnlyButton';

interface CueListBarProps {
  productionId: string;
  /** Those that the search and filters leave. */
  cues: ScriptCue[];
  onImport: () => void;
}

/** An editor's main action: placing the waiting cues if there are any, and else importing. */
export function CueListBar({ productionId, cues, onImport }: CueListBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const placeCueIds = listPendingPlacements(cues).map((cue) => cue.id);
  if (placeCueIds.length === 0) {
    return (
      <BottomBar>
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('cueList.import.open')}
          onPress={onImport}
        />
      </BottomBar>
    );
  }
  return (
    <BottomBar style={styles.bar}>
      <IconOnlyButton icon="download-outline" label={t('cueList.import.open')} onPress={onImport} />
      <Button
        icon="locate"
        label={t('cueList.placeNext', { count: placeCueIds.length })}
        onPress={() => navigation.navigate('Script', { productionId, placeCueIds })}
        style={styles.placeButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  placeButton: { flex: 1 },
});
