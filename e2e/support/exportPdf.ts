import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { chooseOptions } from './chooseOptions';
import { readPdf, type PrintedPdf } from './readPdf';

export interface SharedPdf extends PrintedPdf {
  fileName: string;
  path: string;
}

/** Reads the PDF that `startJob` sends to the share sheet, and closes the job's sheet. */
export async function receivePdf(device: PreviewDevice, startJob: () => Promise<void>): Promise<SharedPdf> {
  const file = await device.receiveSharedFile(startJob);
  await device.tapButton('Done');
  return { ...file, ...(await readPdf(file.path)) };
}

/** On the Export screen: chooses the options with these labels, and exports. */
export async function exportPdf(device: PreviewDevice, ...optionLabels: string[]): Promise<SharedPdf> {
  await chooseOptions(device, ...optionLabels);
  return receivePdf(device, () => device.tapButton('Export PDF'));
}
