import type { TextProps } from 'react-native';

const STYLE_ID = 'text-scale';
export const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';
const WEB_PAGE_SELECTOR = 'body:not(:has(#root)) *';
const MIN_FITTED_FONT_SIZE = 4;
const FIT_STEP = 0.96;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web drops the props that only a phone applies, so they are read from React's tree. */
function getTextProps(element: HTMLElement): TextProps {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  // Context providers, which have no style, stand between the element and its Text component.
  while (fiber && !fiber.memoizedProps?.style) fiber = fiber.return;
  return fiber?.memoizedProps ?? {};
}

function getMultiplier(props: TextProps, textScale: number): number {
  if (props.allowFontScaling === false) return 1;
  return Math.min(textScale, props.maxFontSizeMultiplier || textScale);
}

function shrinkToFit(element: HTMLElement, style: CSSStyleDeclaration): void {
  let fontSize = parseFloat(style.fontSize);
  while (element.scrollWidth > element.clientWidth && fontSize > MIN_FITTED_FONT_SIZE) {
    fontSize *= FIT_STEP;
    style.setProperty('font-size', `${fontSize}px`, 'important');
  }
}

export function resetTextScale(): void {
  document.getElementById(STYLE_ID)?.remove();
}

/**
 * Imitates what a phone does and a browser lacks: the system's text size, `allowFontScaling`,
 * `maxFontSizeMultiplier`, `adjustsFontSizeToFit`, and text that shrinks below its longest word.
 */
export function applyTextScale(textScale: number): void {
  resetTextScale();
  const texts = [
    ...document.querySelectorAll<HTMLElement>(`${TEXT_SELECTOR}, ${WEB_PAGE_SELECTOR}`),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const props = getTextProps(element);
    const multiplier = getMultiplier(props, textScale);
    return {
      element,
      props,
      fontSize: parseFloat(fontSize) * multiplier,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * multiplier}px`,
    };
  });

  const styleElement = document.createElement('style');
  styleElement.id = STYLE_ID;
  styleElement.textContent = texts
    .map(({ element, fontSize, lineHeight }, index) => {
      element.dataset.textIndex = String(index);
      return `[data-text-index="${index}"] { font-size: ${fontSize}px !important; line-height: ${lineHeight} !important; min-width: 0 }`;
    })
    .join('\n');
  document.head.append(styleElement);

  const rules = [...(styleElement.sheet?.cssRules ?? [])] as CSSStyleRule[];
  texts.forEach(({ element, props }, index) => {
    const rule = rules[index];
    if (rule && props.adjustsFontSizeToFit) shrinkToFit(element, rule.style);
  });
}
