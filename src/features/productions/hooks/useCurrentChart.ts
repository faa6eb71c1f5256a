import { getChartSummary, type ChartSummary } from '../../../database/repositories/chartSummaries';
import { getSettingTopic, readSetting } from '../../../database/settings';
import { SETTING_KEYS } from '../../../shared/constants/settingKeys';
import { useLocalQuery } from '../../../shared/hooks/useLocalQuery';

/** The chart that was last open on this device, or else the first. Null if there are no charts. */
export function useCurrentChart(productionId: string): ChartSummary | null | undefined {
  return useLocalQuery({
    key: ['currentChart'],
    productionId,
    topics: ['chart', getSettingTopic(SETTING_KEYS.lastChartId)],
    read: async (store) =>
      getChartSummary(
        store,
        productionId,
        await readSetting<string>(store, productionId, SETTING_KEYS.lastChartId),
      ),
  });
}
