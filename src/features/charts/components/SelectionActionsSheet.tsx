import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FORMATIONS } from '../../../domain/stage/formations';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { Sheet } from '../../../shared/components/Sheet';
import { spacing } from '../../../shared/constants/theme';
import { getPresence, listOnstagePlacements } from '../utils/placementActions';
import type { ChartEditor } from '../hooks/useChartEditor';
import { ActionTile, FormationIcon } from './ActionTile';
import { ApplyOptions } from './ApplyOptions';
import { MoveArrowsButton } from './MoveArrowsButton';

const TIDY_ACTIONS = [
  { name: 'alignAcross', icon: 'ellipsis-horizontal', minCount: 2 },
  { name: 'alignDeep', icon: 'ellipsis-vertical', minCount: 2 },
  { name: 'spaceEvenly', icon: 'code-working', minCount: 3 },
] as const;

const EXITS = [
  { presence: 'offstageRight', icon: 'arrow-back-circle-outline' },
  { presence: 'offstageLeft', icon: 'arrow-forward-circle-outline' },
  { presence: 'absent', icon: 'remove-circle-outline' },
] as const;

function TileGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="overline">
        {title}
      </AppText>
      <View style={styles.tiles}>{children}</View>
    </View>
  );
}

export function SelectionActionsSheet({
  editor,
  onClose,
}: {
  editor: ChartEditor;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isApplying, setIsApplying] = useState(false);
  const { actions, selection, data } = editor;
  const { selected } = selection;
  const onstageCount = listOnstagePlacements(selected).length;
  const title =
    selected.length === 1
      ? selected[0]!.subject.name
      : t('charts.selection.count', { count: selected.length });
  const closeAfter = (action: () => void) => () => {
    action();
    onClose();
  };

  if (isApplying) {
    return (
      <Sheet title={t('charts.apply.title')} onClose={onClose}>
        <ApplyOptions data={data} entries={selected} onDone={onClose} />
      </Sheet>
    );
  }
  const mirrorTile = (
    <ActionTile
      label={t('charts.arrange.mirror')}
      icon={<Icon name="git-compare-outline" size={24} />}
      isDisabled={onstageCount === 0}
      onPress={closeAfter(actions.mirror)}
    />
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {onstageCount > 1 && (
        <>
          <TileGroup title={t('charts.arrange.formationHeading')}>
            {FORMATIONS.map((formation) => (
              <ActionTile
                key={formation}
                label={t(`charts.arrange.${formation}`)}
                icon={<FormationIcon formation={formation} />}
                onPress={closeAfter(() => actions.arrange(formation))}
              />
            ))}
          </TileGroup>
          <TileGroup title={t('charts.arrange.tidyHeading')}>
            {TIDY_ACTIONS.map(({ name, icon, minCount }) => (
              <ActionTile
                key={name}
                label={t(`charts.arrange.${name}`)}
                icon={<Icon name={icon} size={24} />}
                isDisabled={onstageCount < minCount}
                onPress={closeAfter(() => actions.arrange(name))}
              />
            ))}
            {mirrorTile}
            <ActionTile
              label={t('charts.arrange.swap')}
              icon={<Icon name="swap-horizontal" size={24} />}
              isDisabled={onstageCount !== 2}
              onPress={closeAfter(() => actions.arrange('swap'))}
            />
          </TileGroup>
        </>
      )}
      <TileGroup title={t('charts.arrange.presenceHeading')}>
        {onstageCount < selected.length && (
          <ActionTile
            label={t('charts.arrange.enter')}
            icon={<Icon name="enter-outline" size={24} />}
            onPress={closeAfter(() => actions.enter(selected))}
          />
        )}
        {EXITS.map(({ presence, icon }) => (
          <ActionTile
            key={presence}
            label={t(`charts.arrange.${presence}`)}
            icon={<Icon name={icon} size={24} />}
            isDisabled={selected.every((entry) => getPresence(entry) === presence)}
            onPress={closeAfter(() => {
              actions.exit(selected, presence);
              selection.clear();
            })}
          />
        ))}
        {onstageCount === 1 && mirrorTile}
      </TileGroup>
      <MoveArrowsButton editor={editor} onDone={onClose} />
      <Button
        variant="secondary"
        icon="play-forward-outline"
        label={t('charts.apply.title')}
        isDisabled={data.chartWindow.nextCharts.length === 0}
        onPress={() => setIsApplying(true)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm }, tiles: { flexDirection: 'row', gap: 6 } });
