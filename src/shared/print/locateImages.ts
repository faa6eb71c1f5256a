import { getFileRecord } from '../../database/fileRecords';
import type { StageData } from '../../domain/stage/stageData';
import { i18n } from '../../i18n';
import type { Session } from '../../sync/Session';
import type { ImagePaths } from './sceneStamps';

export type PrintSession = Pick<Session, 'store' | 'files'>;

export interface StageImages {
  imagePaths: ImagePaths;
  /** The images that are not on this device, as the user would name them. */
  missingImageNames: string[];
}

export async function locateImages(
  { store, files }: PrintSession,
  productionId: string,
  { plan, setItems }: StageData,
): Promise<StageImages> {
  const images = [
    { fileKey: plan.groundPlan.backdropFileKey, name: i18n.t('pdfExport.missingImages.groundPlan') },
    ...setItems.map(({ imageKey, name }) => ({
      fileKey: imageKey,
      name: i18n.t('pdfExport.missingImages.setItem', { name }),
    })),
  ];
  const imagePaths = new Map<string, string>();
  const missingImageNames: string[] = [];
  for (const { fileKey, name } of images) {
    if (fileKey === null) continue;
    const { isLocal } = await getFileRecord(store, { productionId, fileKey });
    if (isLocal) imagePaths.set(fileKey, files.getPath(productionId, fileKey));
    else missingImageNames.push(name);
  }
  return { imagePaths, missingImageNames };
}
