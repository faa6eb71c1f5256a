import { getLocales } from 'expo-localization';
import { useSetting, useSettingWriter } from '../hooks/useSetting';
import type { PaperSize } from './sheets';

const SETTING_KEY = 'paperSize';
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'VE', 'PR'];

function getRegionalPaperSize(): PaperSize {
  return LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'letter' : 'a4';
}

/** The paper last chosen for the production on this device, or else that of the device's region. */
export function usePaperSize(productionId: string): [PaperSize, (paperSize: PaperSize) => void] {
  const paperSize = useSetting<PaperSize>(productionId, SETTING_KEY);
  return [paperSize ?? getRegionalPaperSize(), useSettingWriter<PaperSize>(productionId, SETTING_KEY)];
}
