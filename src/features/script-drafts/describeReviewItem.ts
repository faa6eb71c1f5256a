import type { ReviewItem } from '../../database/repositories/anchorReview';

/** The words that the anchor was on. Empty for an anchor on a scan. */
export function getOriginalQuote({ source, location }: ReviewItem): string {
  return (source?.location ?? location)?.quoteText ?? '';
}

/** What the user wrote on the anchor, on one line. */
export function getAttachmentText({ cues, notes, chartLinks }: ReviewItem): string {
  const texts = [...cues, ...notes].map((row) => row.text);
  return [...texts, ...chartLinks.map((link) => link.chartTitle)].filter(Boolean).join(' · ');
}
