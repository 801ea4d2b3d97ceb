/**
 * Runs in the page. Scales text as a phone's system setting does, which react-native-web does not.
 * That library also drops `maxFontSizeMultiplier`, so it is read from React's tree.
 */
export function scaleText(fontScale: number): void {
  interface Fiber {
    return: Fiber | null;
    memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
  }

  function getScale(element: Element): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
    for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, fontScale);
    }
    return fontScale;
  }

  document.getElementById("scaled-text")?.remove();
  const textElements = document.querySelectorAll<HTMLElement>(
    "[dir=auto], [dir=auto] span, input, textarea",
  );
  const rules = [...textElements].map((element, index) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getScale(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const style = document.createElement("style");
  style.id = "scaled-text";
  style.textContent = rules.join("\n");
  document.head.append(style);
}
