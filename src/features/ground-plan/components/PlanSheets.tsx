import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../shared/components/Sheet';
import type { ImageImport } from '../../../shared/images/useImageImport';
import type { PlanEditor } from '../hooks/usePlanEditor';
import { BackdropMenu } from './BackdropMenu';
import { BackdropPositionSheet } from './BackdropPositionSheet';
import { BackdropScaleSheet } from './BackdropScaleSheet';
import { NumberLineSheet } from './NumberLineSheet';
import { ShapeList } from './ShapeList';
import { ShapeSheet } from './ShapeSheet';
import { StageSizeSheet } from './StageSizeSheet';

/** Renders the editor's open sheet, if any. */
export function PlanSheets({
  editor,
  imageImport,
}: {
  editor: PlanEditor;
  imageImport: ImageImport;
}): ReactElement | null {
  const { t } = useTranslation();
  const { productionId, plan, sheet } = editor;
  const closeSheet = (): void => editor.setSheet(null);
  switch (sheet?.type) {
    case undefined:
      return null;
    case 'stageSize':
      return <StageSizeSheet productionId={productionId} stage={plan} onClose={closeSheet} />;
    case 'numberLine':
      return <NumberLineSheet productionId={productionId} plan={plan} onClose={closeSheet} />;
    case 'shapeList':
      return (
        <Sheet title={t('groundPlan.shape.list')} onClose={closeSheet}>
          <ShapeList editor={editor} />
        </Sheet>
      );
    case 'shape':
      return <ShapeSheet editor={editor} shape={sheet.shape} shapeId={sheet.shapeId} onClose={closeSheet} />;
    case 'backdropMenu':
      return (
        <BackdropMenu
          editor={editor}
          transform={sheet.transform}
          imageImport={imageImport}
          onClose={closeSheet}
        />
      );
    case 'backdropPosition':
      return <BackdropPositionSheet editor={editor} transform={sheet.transform} onClose={closeSheet} />;
    case 'backdropScale':
      return (
        <BackdropScaleSheet
          editor={editor}
          transform={sheet.transform}
          marks={sheet.marks}
          onClose={closeSheet}
        />
      );
  }
}
