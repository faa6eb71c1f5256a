import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRow } from '../../../database/visibleRows';
import { useAdapters } from '../../../shared/hooks/useAdapters';
import { useSession } from '../../../shared/hooks/useSession';
import { getExportFileName } from '../../../shared/print/fileNames';
import { showToast } from '../../../shared/utils/toasts';

export function useCsvExport(productionId: string): {
  isSharing: boolean;
  shareCsv: (csv: string) => Promise<void>;
} {
  const { t } = useTranslation();
  const { fileStorage, shareSheet } = useAdapters();
  const { store, files } = useSession();
  const [isSharing, setIsSharing] = useState(false);

  async function shareCsv(csv: string): Promise<void> {
    setIsSharing(true);
    try {
      const production = await getRow(store, 'production', productionId, productionId);
      const titles = { productionTitle: production?.title ?? '', title: t('cueList.title') };
      const fileName = getExportFileName(titles, 'csv', new Date());
      // The next print job empties this directory.
      const path = `${files.getCacheDirectory(productionId)}/exports/${fileName}`;
      await fileStorage.write(path, csv);
      await shareSheet.share({ uri: await fileStorage.getUri(path), fileName, mimeType: 'text/csv' });
    } catch (error) {
      console.error('sharing the cue list failed', error);
      showToast({ message: t('cueList.export.failed'), tone: 'danger' });
    } finally {
      setIsSharing(false);
    }
  }

  return { isSharing, shareCsv };
}
