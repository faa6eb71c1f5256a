/** Consecutive charts in which a subject is on stage, by 1-based number, both ends included. */
export interface Appearance {
  firstChartNumber: number;
  lastChartNumber: number;
}

export function listAppearances(onstageChartNumbers: readonly number[]): Appearance[] {
  const appearances: Appearance[] = [];
  for (const chartNumber of [...onstageChartNumbers].sort((first, second) => first - second)) {
    const lastAppearance = appearances.at(-1);
    if (lastAppearance?.lastChartNumber === chartNumber - 1) lastAppearance.lastChartNumber = chartNumber;
    else appearances.push({ firstChartNumber: chartNumber, lastChartNumber: chartNumber });
  }
  return appearances;
}

export function countCharts({ firstChartNumber, lastChartNumber }: Appearance): number {
  return lastChartNumber - firstChartNumber + 1;
}
