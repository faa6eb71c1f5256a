import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { SETTING_KEYS } from '../../../shared/constants/settingKeys';
import { useSettingWriter } from '../../../shared/hooks/useSetting';

/** A write renders the screens underneath, which would slow down paging through charts. */
const WRITE_DELAY_MS = 1500;

/** Remembers `chartId` once the user has stayed on it, or leaves the editor from it. */
export function useLastChartSetting(productionId: string, chartId: string | undefined): void {
  const navigation = useNavigation();
  const writeSetting = useSettingWriter<string>(productionId, SETTING_KEYS.lastChartId);
  useEffect(() => {
    if (!chartId) return;
    const timer = setTimeout(() => writeSetting(chartId), WRITE_DELAY_MS);
    const unsubscribe = navigation.addListener('beforeRemove', () => writeSetting(chartId));
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [navigation, chartId, writeSetting]);
}
