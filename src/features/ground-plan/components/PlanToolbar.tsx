import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../../shared/components/BottomBar';
import { ToolButton } from '../../../shared/components/ToolButton';
import { spacing } from '../../../shared/constants/theme';
import type { PlanEditor, PlanTool } from '../hooks/usePlanEditor';
import { TOOL_ICONS } from '../toolIcons';

const TOOLS = Object.keys(TOOL_ICONS) as PlanTool[];

export function PlanToolbar({ editor }: { editor: PlanEditor }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomBar style={styles.bar}>
      <View role="radiogroup" aria-label={t('groundPlan.toolbar')} style={styles.tools}>
        {TOOLS.map((tool) => (
          <ToolButton
            key={tool}
            icon={TOOL_ICONS[tool]}
            label={t(`groundPlan.tools.${tool}`)}
            isSelected={editor.canEdit && tool === editor.tool}
            isDisabled={!editor.canEdit}
            onPress={() => editor.chooseTool(tool)}
          />
        ))}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.sm },
  tools: { flexDirection: 'row' },
});
