import { useDeferredValue, useState } from 'react';
import { isPageInRange, type PageRange } from '../../domain/pdfPages';
import { findPageAtY, type PageRow } from './pageRows';

/** In view heights, above and below the view. */
const OVERSCAN = 1;

interface MountedPages {
  /** In ascending order. */
  pages: number[];
  /** For a scroll: the pages render in the background, before they come into view. */
  mountPagesAround: (scrollY: number) => void;
  /** For a jump: the pages in view render with the next frame, and their neighbours in the background. */
  mountPagesNow: (scrollY: number) => void;
}

function listPages([first, last]: PageRange): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** A state update that keeps an equal range, so that nothing renders. */
function updateRange(next: PageRange): (current: PageRange) => PageRange {
  return (current) => (current[0] === next[0] && current[1] === next[1] ? current : next);
}

export function useMountedPages(rows: PageRow[], viewHeight: number, initialScrollY: number): MountedPages {
  // A selection's bar makes the view shorter, which must not unmount a page and then mount it again.
  const [initialHeight] = useState(viewHeight);
  const height = Math.max(viewHeight, initialHeight);
  const getRange = (scrollY: number, overscan: number): PageRange => [
    findPageAtY(rows, scrollY - height * overscan),
    findPageAtY(rows, scrollY + height * (1 + overscan)),
  ];
  const [jumpRange, setJumpRange] = useState(() => getRange(initialScrollY, 0));
  const [range, setRange] = useState(() => getRange(initialScrollY, OVERSCAN));
  const deferredRange = useDeferredValue(range, jumpRange);

  function mountPagesAround(scrollY: number): void {
    setRange(updateRange(getRange(scrollY, OVERSCAN)));
  }

  const jumpPages = listPages(jumpRange).filter((page) => isPageInRange(page, range));
  return {
    pages: [...new Set([...listPages(deferredRange), ...jumpPages])].sort((first, second) => first - second),
    mountPagesAround,
    mountPagesNow: (scrollY) => {
      setJumpRange(updateRange(getRange(scrollY, 0)));
      mountPagesAround(scrollY);
    },
  };
}
