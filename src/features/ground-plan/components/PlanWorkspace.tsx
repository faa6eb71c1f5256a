import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StagePlan } from '../../../domain/stage/stageData';
import { Notice } from '../../../shared/components/Notice';
import { useBackHandler } from '../../../shared/hooks/useBackHandler';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { useStoredFile } from '../../../shared/hooks/useStoredFile';
import { useToastClearance } from '../../../shared/hooks/useToastClearance';
import { ImageImportProgress } from '../../../shared/images/ImageImportProgress';
import { ImageStatusNotice } from '../../../shared/images/ImageStatusNotice';
import { MeasuredArea } from '../../../shared/stage/MeasuredArea';
import { useBackdropImport } from '../hooks/useBackdropImport';
import { usePlanEditor } from '../hooks/usePlanEditor';
import { styles } from '../styles/planWorkspaceStyles';
import { BackdropTransferBadge } from './BackdropTransferBadge';
import { PlanCanvas } from './PlanCanvas';
import { PlanHeader } from './PlanHeader';
import { PlanSettingChips } from './PlanSettingChips';
import { PlanSheets } from './PlanSheets';
import { PlanToolbar } from './PlanToolbar';
import { ShapeList } from './ShapeList';
import { ToolPanel } from './ToolPanel';

/** The canvas with its controls: under it in portrait, and beside it in landscape. */
export function PlanWorkspace({
  productionId,
  plan,
}: {
  productionId: string;
  plan: StagePlan;
}): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  const editor = usePlanEditor(productionId, plan, useCanEdit(productionId));
  const imageImport = useBackdropImport(editor);
  const [hasZoomButtons, setHasZoomButtons] = useState(false);
  const reportPanelHeight = useToastClearance();
  const { backdropFileKey } = plan.groundPlan;
  const backdropFile = useStoredFile(productionId, backdropFileKey);
  useBackHandler(editor.scaleMarks !== null, () => editor.setScaleMarks(null));
  const hasShapeList = isTablet && isLandscape && editor.canEdit && plan.shapes.length > 0;

  return (
    <>
      <PlanHeader
        editor={editor}
        hasZoomButtons={hasZoomButtons}
        onToggleZoomButtons={() => setHasZoomButtons(!hasZoomButtons)}
      />
      {!isLandscape && <PlanSettingChips editor={editor} />}
      <View style={[styles.workspace, isLandscape && styles.landscapeWorkspace]}>
        <View style={[styles.canvasPane, isLandscape && { paddingBottom: insets.bottom }]}>
          <MeasuredArea>
            {(size) => <PlanCanvas editor={editor} size={size} hasZoomButtons={hasZoomButtons} />}
          </MeasuredArea>
          <BackdropTransferBadge file={backdropFile} />
        </View>
        <View style={isLandscape ? styles.sidePane : styles.bottomPane}>
          {isLandscape && <PlanSettingChips editor={editor} />}
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.panels}
            onLayout={isLandscape ? undefined : reportPanelHeight}
          >
            <ImageImportProgress imageImport={imageImport} />
            {backdropFileKey && backdropFile.status === 'refused' && (
              <ImageStatusNotice productionId={productionId} fileKey={backdropFileKey} />
            )}
            {editor.canEdit ? (
              <ToolPanel editor={editor} imageImport={imageImport} />
            ) : (
              <Notice icon="eye-outline" message={t('groundPlan.readOnly')} />
            )}
            {hasShapeList && <ShapeList editor={editor} />}
          </ScrollView>
          <PlanToolbar editor={editor} />
        </View>
      </View>
      <PlanSheets editor={editor} imageImport={imageImport} />
    </>
  );
}
