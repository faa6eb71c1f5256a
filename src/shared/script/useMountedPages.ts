import { useDeferredValue, useState } from 'react';
import { findPageAtY, type PageRow } from './pageRows';

type PageRange = [first: number, last: number];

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

export function useMountedPages(rows: PageRow[], viewHeight: number, initialScrollY: number): MountedPages {
  const getRange = (scrollY: number, overscan: number): PageRange => [
    findPageAtY(rows, scrollY - viewHeight * overscan),
    findPageAtY(rows, scrollY + viewHeight * (1 + overscan)),
  ];
  const [jumpRange, setJumpRange] = useState(() => getRange(initialScrollY, 0));
  const [range, setRange] = useState(() => getRange(initialScrollY, OVERSCAN));
  const deferredRange = useDeferredValue(range, jumpRange);

  function mountPagesAround(scrollY: number): void {
    const [first, last] = getRange(scrollY, OVERSCAN);
    setRange((current) => (current[0] === first && current[1] === last ? current : [first, last]));
  }

  const jumpPages = listPages(jumpRange).filter((page) => page >= range[0] && page <= range[1]);
  return {
    pages: [...new Set([...listPages(deferredRange), ...jumpPages])].sort((first, second) => first - second),
    mountPagesAround,
    mountPagesNow: (scrollY) => {
      setJumpRange(getRange(scrollY, 0));
      mountPagesAround(scrollY);
    },
  };
}
