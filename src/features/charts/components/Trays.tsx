import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Wing } from '../../../domain/stage/placementEdits';
import { isPerformer } from '../../../domain/stage/stageData';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { BAR_MAX_FONT_SCALE, colors } from '../../../shared/constants/theme';
import { getPresence } from '../utils/placementActions';
import type { ChartEditor } from '../hooks/useChartEditor';
import { useEditorPreferences } from '../hooks/useEditorPreferences';
import type { ChartSubject } from '../hooks/useSelection';
import { panelStyles as styles } from '../styles/panelStyles';
import { TrayItem, type TrayHandlers } from './TrayItem';

interface TrayProps {
  editor: ChartEditor;
  handlers: TrayHandlers;
}

function TrayItems({ editor, handlers, entries }: TrayProps & { entries: ChartSubject[] }): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.trayItems}>
      {entries.map(({ subject }) => (
        <TrayItem
          key={subject.id}
          subject={subject}
          isSelected={editor.selection.selectedIds.includes(subject.id)}
          canDrag={editor.canEdit}
          dragState={editor.dragState}
          {...handlers}
        />
      ))}
    </ScrollView>
  );
}

function WingTray({
  editor,
  handlers,
  wing,
  isTrailing,
}: TrayProps & { wing: Wing; isTrailing: boolean }): ReactElement {
  const { t } = useTranslation();
  const { hoveredWing, trayRefs } = editor.dragState;
  const entries = editor.selection.subjects.filter((entry) => getPresence(entry) === wing);
  const hoverStyle = useAnimatedStyle(() => ({
    borderColor: hoveredWing.get() === wing ? colors.accent : colors.borderStrong,
    backgroundColor: hoveredWing.get() === wing ? colors.accentTint : colors.surface,
  }));
  const label = t(`charts.trays.${wing}`);
  return (
    <Animated.View
      ref={trayRefs[wing]}
      role="group"
      aria-label={label}
      style={[styles.wingTray, isTrailing && styles.trailingWingTray, hoverStyle]}
    >
      <View style={styles.trayLabel}>
        <AppText variant="caption" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {label}
        </AppText>
        {entries.length > 2 && (
          <AppText
            variant="caption"
            color={colors.text}
            isTabular
            isCentered
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {entries.length}
          </AppText>
        )}
      </View>
      {entries.length > 0 && <TrayItems editor={editor} handlers={handlers} entries={entries} />}
    </Animated.View>
  );
}

/** Each tray is under its own side of the stage. */
export function WingTrays(props: TrayProps): ReactElement {
  const isPerformerView = useEditorPreferences((preferences) => preferences.isPerformerView);
  const { hasTrays } = props.editor.dragState;
  useEffect(() => {
    hasTrays.set(true);
    return () => hasTrays.set(false);
  }, [hasTrays]);
  const wings: Wing[] = isPerformerView
    ? ['offstageLeft', 'offstageRight']
    : ['offstageRight', 'offstageLeft'];
  return (
    <View style={styles.row}>
      {wings.map((wing, index) => (
        <WingTray key={wing} {...props} wing={wing} isTrailing={index === 1} />
      ))}
    </View>
  );
}

export function UnplacedTray({
  editor,
  handlers,
  entries,
}: TrayProps & { entries: ChartSubject[] }): ReactElement {
  const { t } = useTranslation();
  const performers = entries.filter(({ subject }) => isPerformer(subject));
  return (
    <View role="group" aria-label={t('charts.trays.absent')} style={styles.card}>
      <View>
        <AppText variant="caption" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('charts.trays.absent')}
        </AppText>
        <AppText variant="secondaryStrong" isTabular maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {entries.length}
        </AppText>
      </View>
      <View style={styles.fill}>
        <TrayItems editor={editor} handlers={handlers} entries={entries} />
      </View>
      {performers.length > 0 && (
        <Button
          variant="plain"
          label={t('charts.trays.placeAll')}
          onPress={() => editor.actions.enter(performers)}
        />
      )}
    </View>
  );
}
