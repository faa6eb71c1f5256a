import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../shared/components/Sheet';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { setEditorPreferences, useEditorPreferences } from '../hooks/useEditorPreferences';

export function ViewOptionsSheet({
  canEdit,
  onClose,
}: {
  canEdit: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const preferences = useEditorPreferences();
  return (
    <Sheet title={t('charts.view.title')} onClose={onClose}>
      <SwitchRow
        label={t('charts.view.performerView')}
        description={t('charts.view.performerViewHint')}
        value={preferences.isPerformerView}
        onChange={(isPerformerView) => setEditorPreferences({ isPerformerView })}
      />
      <SwitchRow
        label={t('charts.view.outlines')}
        description={t('charts.view.outlinesHint')}
        value={preferences.hasOutlines}
        onChange={(hasOutlines) => setEditorPreferences({ hasOutlines })}
      />
      <SwitchRow
        label={t('charts.zoom.buttons')}
        description={t('charts.zoom.buttonsHint')}
        value={preferences.hasZoomButtons}
        onChange={(hasZoomButtons) => setEditorPreferences({ hasZoomButtons })}
      />
      {canEdit && (
        <SwitchRow
          label={t('charts.view.snap')}
          description={t('charts.view.snapHint')}
          value={preferences.isSnapping}
          onChange={(isSnapping) => setEditorPreferences({ isSnapping })}
        />
      )}
    </Sheet>
  );
}
