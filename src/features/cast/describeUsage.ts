import type { SubjectUsage } from '../../database/repositories/subjectUsage';
import { i18n } from '../../i18n';
import { truncateText } from '../../domain/text';

/** These keep the text within a system dialog on a small phone. */
const MAX_LISTED_COUNT = 4;
const MAX_TITLE_LENGTH = 32;

function shortenTitle(title: string): string {
  const truncatedTitle = truncateText(title, MAX_TITLE_LENGTH);
  return truncatedTitle === title ? title : `${truncatedTitle}…`;
}

function formatList(names: string[]): string {
  const list = names.slice(0, MAX_LISTED_COUNT).join(', ');
  const count = names.length - MAX_LISTED_COUNT;
  return count > 0 ? i18n.t('cast.deletion.more', { list, count }) : list;
}

/** Returns one sentence for the charts and one for the score, each only if the subject is used there. */
export function describeUsage({ charts, scoreSectionTitles }: SubjectUsage): string[] {
  const sentences: string[] = [];
  if (charts.length > 0) {
    const names = charts.map(({ number, title }) =>
      title
        ? i18n.t('cast.deletion.titledChart', { number, title: shortenTitle(title) })
        : i18n.t('cast.deletion.chart', { number }),
    );
    sentences.push(i18n.t('cast.deletion.charts', { count: charts.length, list: formatList(names) }));
  }
  if (scoreSectionTitles.length > 0) {
    sentences.push(i18n.t('cast.deletion.score', { list: formatList(scoreSectionTitles.map(shortenTitle)) }));
  }
  return sentences;
}
