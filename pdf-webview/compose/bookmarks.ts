import { PDFHexString, PDFName, type PDFContext, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';
import type { Bookmark } from '../../src/pdf/compositionTypes';

export interface PageBookmark extends Bookmark {
  pageRef: PDFRef;
}

interface OutlineItem extends PageBookmark {
  children: OutlineItem[];
}

/** Registers `items` as siblings, and returns the entries with which their parent refers to them. */
function registerItems(
  context: PDFContext,
  items: OutlineItem[],
  parentRef: PDFRef,
): { First?: PDFRef; Last?: PDFRef } {
  const refs = items.map(() => context.nextRef());
  items.forEach(({ title, pageRef, children }, index) => {
    const dictionary = context.obj({
      Title: PDFHexString.fromText(title),
      Parent: parentRef,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      Dest: [pageRef, 'Fit'],
      // A negative count shows the item collapsed.
      Count: children.length > 0 ? -children.length : undefined,
      ...registerItems(context, children, refs[index]!),
    });
    context.assign(refs[index]!, dictionary);
  });
  return { First: refs[0], Last: refs.at(-1) };
}

export function addBookmarks({ context, catalog }: PDFDocument, bookmarks: readonly PageBookmark[]): void {
  const items: OutlineItem[] = [];
  for (const bookmark of bookmarks) {
    const siblings = (bookmark.isNested && items.at(-1)?.children) || items;
    siblings.push({ ...bookmark, children: [] });
  }
  const rootRef = context.nextRef();
  context.assign(
    rootRef,
    context.obj({ Type: 'Outlines', Count: items.length, ...registerItems(context, items, rootRef) }),
  );
  catalog.set(PDFName.of('Outlines'), rootRef);
}
