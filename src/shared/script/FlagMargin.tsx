import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Standby } from '../../domain/cues/standbys';
import { CueFlag } from './CueFlag';
import { MarginButton } from './MarginButton';
import type { MarginItem } from './openScript';
import type { RowMargins } from './pageRows';
import type { ScriptColumns } from './scriptColumns';
import { listCueWarnings } from './scriptText';
import { StandbyFlags } from './StandbyFlags';

interface FlagMarginProps {
  margins: RowMargins;
  columns: ScriptColumns;
  onPressItem?: (item: MarginItem) => void;
  onDropStandby?: (standby: Standby, rowY: number) => void;
}

/** The left margin of one page. */
export function FlagMargin({ margins, columns, onPressItem, onDropStandby }: FlagMarginProps): ReactElement {
  const { t } = useTranslation();
  const { flagWidth, gutterWidth, flagSize } = columns;
  return (
    <View style={{ width: flagWidth, marginRight: gutterWidth }}>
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
      {margins.cues.map(({ item: cue, top }) => {
        const warnings = listCueWarnings(t, cue);
        const name = t('script.margin.cueLabel', {
          type: t(`common.cueTypes.${cue.type}`),
          number: cue.number,
        });
        return (
          <MarginButton
            key={cue.id}
            item={{ kind: 'cue', cue }}
            label={[name, ...warnings].join(', ')}
            hasWarning={warnings.length > 0}
            onPressItem={onPressItem}
            style={[styles.flag, { top }]}
          >
            <CueFlag cue={cue} size={flagSize} maxWidth={flagWidth - 1} />
          </MarginButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { position: 'absolute', left: 0, right: 0, alignItems: 'flex-end' },
});
