import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScriptCue } from '../../../domain/cues/callingOrder';
import type { ScriptFile } from '../../../domain/entities';
import { Button } from '../../../shared/components/Button';
import { RowGroup } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Sheet } from '../../../shared/components/Sheet';
import { useCueListFile } from '../hooks/useCueListFile';
import { ImportPreview } from './ImportPreview';

interface ImportSheetProps {
  productionId: string;
  scriptFile: ScriptFile | null;
  existingCues: ScriptCue[];
  onImported: () => void;
  onClose: () => void;
}

/** One sheet for the whole import, because iOS cannot present a modal while the file picker closes. */
export function ImportSheet({ onClose, ...previewProps }: ImportSheetProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'cueList.import' });
  const { state, pickFile } = useCueListFile(previewProps.productionId);

  if (state.status === 'parsed') {
    return (
      <Sheet title={t('title')} onClose={onClose} hasOwnScrolling>
        <ImportPreview {...previewProps} fileName={state.fileName} file={state.file} onPickFile={pickFile} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        <Button
          icon="folder-open"
          label={t(state.status === 'failed' ? 'chooseAnotherFile' : 'chooseFile')}
          isBusy={state.status === 'reading'}
          onPress={pickFile}
        />
      }
    >
      {state.status === 'failed' && (
        <Notice icon="alert-circle" tone="danger" message={t('failed', { cause: state.message })} />
      )}
      <RowGroup>
        <ListRow icon="grid" title={t('spreadsheetTitle')} subtitle={t('spreadsheetHint')} />
        <ListRow icon="bulb" title={t('eosTitle')} subtitle={t('eosHint')} />
        <ListRow icon="git-compare" title={t('updateTitle')} subtitle={t('updateHint')} />
      </RowGroup>
    </Sheet>
  );
}
