/** Device settings of a production that more than one feature reads. */
export const SETTING_KEYS = {
  /** The id of the chart that was last open. */
  lastChartId: 'lastChartId',
} as const;
