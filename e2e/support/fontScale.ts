import type { Page } from '@playwright/test';

interface TextProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

/**
 * Scales the text on screen as a phone's text size setting does, until the returned function is called.
 *
 * react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier` before they reach the DOM, so they are
 * read from React's tree. Text that mounts later is not scaled, and `useWindowDimensions().fontScale` stays 1.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<() => Promise<void>> {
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
  return () => styleSheet.evaluate((element) => element.remove());
}
