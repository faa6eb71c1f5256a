import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { removeBackdrop } from '../../../database/repositories/groundPlan';
import type { BackdropTransform } from '../../../domain/entities';
import { fitBackdrop } from '../../../domain/ground-plan/backdrop';
import { MenuSheet } from '../../../shared/components/MenuSheet';
import { useSave } from '../../../shared/hooks/useSave';
import type { ImageImport } from '../../../shared/images/useImageImport';
import type { PlanEditor } from '../hooks/usePlanEditor';

interface BackdropMenuProps {
  editor: PlanEditor;
  transform: BackdropTransform;
  imageImport: ImageImport;
  onClose: () => void;
}

export function BackdropMenu({ editor, transform, imageImport, onClose }: BackdropMenuProps): ReactElement {
  const { t } = useTranslation();
  const save = useSave();
  return (
    <MenuSheet
      title={t('groundPlan.tools.backdrop')}
      onClose={onClose}
      items={[
        {
          icon: 'create-outline',
          label: t('groundPlan.backdrop.position'),
          onPress: () => editor.setSheet({ type: 'backdropPosition', transform }),
        },
        {
          icon: 'scan-outline',
          label: t('groundPlan.backdrop.fit'),
          onPress: () => editor.transformBackdrop(fitBackdrop(transform, transform.rotation, editor.plan)),
        },
        {
          icon: 'images-outline',
          label: t('groundPlan.backdrop.replaceWithPhoto'),
          onPress: () => imageImport.start('photos'),
        },
        {
          icon: 'document-outline',
          label: t('groundPlan.backdrop.replaceWithFile'),
          description: t('images.fileTypes'),
          onPress: () => imageImport.start('files'),
        },
        {
          icon: 'trash-outline',
          label: t('groundPlan.backdrop.remove'),
          isDestructive: true,
          onPress: () => save((store) => removeBackdrop(store, editor.productionId)),
        },
      ]}
    />
  );
}
