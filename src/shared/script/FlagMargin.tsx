import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Standby } from '../../domain/cues/standbys';
import { CueFlag } from './CueFlag';
import { MarginButton } from './MarginButton';
import type { MarginItem } from './openScript';
import type { RowMargins } from './pageRows';
import type { ScriptColumns } from './scriptColumns';
import { getCueName, listCueWarnings } from './scriptText';
import { StandbyFlags } from './StandbyFlags';

interface FlagMarginProps {
  margins: RowMargins;
  columns: ScriptColumns;
  onPressItem?: (item: MarginItem) => void;
  onDropStandby?: (standby: Standby, rowY: number) => void;
}

/** The standbys and cues of one page, placed in its left margin. */
export const FlagMargin = memo(function FlagMargin({
  margins,
  columns,
  onPressItem,
  onDropStandby,
}: FlagMarginProps): ReactElement {
  const { t } = useTranslation();
  const { flagWidth, gutterWidth, flagSize } = columns;
  return (
    <>
      {margins.standbys.map((box) => (
        <StandbyFlags
          key={box.item.id}
          box={box}
          columns={columns}
          isCollapsed={margins.areStandbysCollapsed}
          onPressItem={onPressItem}
          onDrop={onDropStandby}
        />
      ))}
      {margins.cues.map(({ item: cue, top, height }) => {
        const warnings = listCueWarnings(t, cue);
        return (
          <MarginButton
            key={cue.id}
            item={{ kind: 'cue', cue }}
            label={[getCueName(t, cue), ...warnings].join(', ')}
            hasWarning={warnings.length > 0}
            onPressItem={onPressItem}
            style={[styles.flag, { top, height, paddingRight: gutterWidth }]}
          >
            <CueFlag cue={cue} size={flagSize} maxWidth={flagWidth - 1} />
          </MarginButton>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  flag: { position: 'absolute', left: 0, right: 0, alignItems: 'flex-end', justifyContent: 'center' },
});
