import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StagePlan } from '../../../domain/stage/stageData';
import { Notice } from '../../../shared/components/Notice';
import { useBackHandler } from '../../../shared/hooks/useBackHandler';
import { useCanEdit } from '../../../shared/hooks/useCanEdit';
import { useIsTablet } from '../../../shared/hooks/useIsTablet';
import { useStoredFile } from '../../../shared/hooks/useStoredFile';
import { ImageImportProgress } from '../../../shared/images/ImageImportProgress';
import { ImageStatusNotice } from '../../../shared/images/ImageStatusNotice';
import { MeasuredArea } from '../../../shared/stage/MeasuredArea';
import { useBackdropImport } from '../hooks/useBackdropImport';
import { usePlanEditor } from '../hooks/usePlanEditor';
import { styles } from '../styles/planWorkspaceStyles';
import { BackdropTransferBadge } from './BackdropTransferBadge';
import { PlanCanvas, type PlanCanvasHandle } from './PlanCanvas';
import { PlanHeader } from './PlanHeader';
import { PlanSettingChips } from './PlanSettingChips';
import { PlanSheets } from './PlanSheets';
import { PlanToolbar } from './PlanToolbar';
import { ShapeList } from './ShapeList';
import { ToolPanel } from './ToolPanel';

const ZOOM_STEP = 1.5;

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
  const canvasRef = useRef<PlanCanvasHandle>(null);
  const { backdropFileKey } = plan.groundPlan;
  const backdropFile = useStoredFile(productionId, backdropFileKey);
  useBackHandler(editor.scaleMarks !== null, () => editor.setScaleMarks(null));
  const hasShapeList = isTablet && isLandscape && editor.canEdit && plan.shapes.length > 0;

  return (
    <>
      <PlanHeader editor={editor} onZoomIn={() => canvasRef.current?.zoomBy(ZOOM_STEP)} />
      {!isLandscape && <PlanSettingChips editor={editor} />}
      <View style={[styles.workspace, isLandscape && styles.landscapeWorkspace]}>
        <View style={[styles.canvasPane, isLandscape && { paddingBottom: insets.bottom }]}>
          <MeasuredArea>{(size) => <PlanCanvas ref={canvasRef} editor={editor} size={size} />}</MeasuredArea>
          <BackdropTransferBadge file={backdropFile} />
        </View>
        <View style={isLandscape ? styles.sidePane : styles.bottomPane}>
          {isLandscape && <PlanSettingChips editor={editor} />}
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panels}>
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
