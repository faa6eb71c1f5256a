import type { Page } from '@playwright/test';

interface TextProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  child: Fiber | null;
  sibling: Fiber | null;
  memoizedProps: TextProps | null;
  memoizedState: Hook | null;
}

interface Hook {
  next?: Hook | null;
  memoizedState?: { fontScale?: number } | null;
  queue?: { dispatch?: (state: object) => void } | null;
}

/** Sets the state of each mounted `useWindowDimensions`, whose `fontScale` react-native-web fixes at 1. */
async function setWindowFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(async (scale) => {
    const root = document.getElementById('root')!;
    const containerKey = Object.keys(root).find((key) => key.startsWith('__reactContainer$'))!;
    const fibers: Fiber[] = [Reflect.get(root, containerKey).stateNode.current];
    for (const { child, sibling, memoizedState } of fibers) {
      fibers.push(...[child, sibling].filter((fiber) => fiber !== null));
      for (let hook: Hook['next'] = memoizedState; hook; hook = hook.next) {
        if (hook.memoizedState?.fontScale)
          hook.queue?.dispatch?.({ ...hook.memoizedState, fontScale: scale });
      }
    }
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, fontScale);
}

/**
 * Scales the text on screen as a phone's text size setting does, until the returned function is called.
 *
 * react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier` before they reach the DOM, so they are
 * read from React's tree. What mounts later is not scaled.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<() => Promise<void>> {
  await setWindowFontScale(page, fontScale);
  const styleSheet = await page.evaluateHandle((scale) => {
    const rules: string[] = [];
    for (const [index, element] of document
      .querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')
      .entries()) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      const hostFiber = Reflect.get(element, fiberKey ?? '') as Fiber | undefined;
      let props: TextProps = {};
      for (let fiber = hostFiber?.return; fiber && !fiber.stateNode; fiber = fiber.return)
        props = { ...fiber.memoizedProps, ...props };
      if (props.allowFontScaling === false) continue;

      const multiplier = Math.min(scale, props.maxFontSizeMultiplier ?? scale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.setAttribute('data-text-index', String(index));
      rules.push(`[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: calc(${lineHeight} * ${multiplier}) !important;
      }`);
    }
    return document.head.appendChild(
      Object.assign(document.createElement('style'), { textContent: rules.join('\n') }),
    );
  }, fontScale);
  return async () => {
    await styleSheet.evaluate((element) => element.remove());
    await setWindowFontScale(page, 1);
  };
}
