import { sizes } from '@/constants/theme';

import { TEXT_SELECTOR } from './textScale';

export interface LayoutDefect {
  kind:
    | 'small target'
    | 'no label'
    | 'no role'
    | 'truncated'
    | 'clipped amount'
    | 'split word'
    | 'small text'
    | 'off screen';
  text: string;
}

// The code field's digit boxes are not controls: one labelled button contains them.
const CONTROL_SELECTOR =
  ':is([tabindex="0"], button, input, textarea):not([data-testid="otp-input"])';
// Icons, covered screens, and the poster's preview and off-screen copy.
const UNCHECKED_TEXT_SELECTOR = '[role="img"], [aria-hidden="true"]';
const MIN_LEGIBLE_FONT_SIZE = 10;

function isInHorizontalScroller(element: HTMLElement | null): boolean {
  if (!element) return false;
  return (
    getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement)
  );
}

function findControlDefects(control: HTMLElement): LayoutDefect[] {
  const label = control.ariaLabel ?? '';
  const text = label || control.innerText;
  const { offsetWidth, offsetHeight } = control;
  const defects: LayoutDefect[] = [];
  if (!label) defects.push({ kind: 'no label', text });
  if (control.tagName === 'DIV' && !control.role) defects.push({ kind: 'no role', text });
  if (Math.min(offsetWidth, offsetHeight) < sizes.touchTarget) {
    defects.push({ kind: 'small target', text: `${text} (${offsetWidth} × ${offsetHeight})` });
  }
  if (control.inputMode === 'decimal' && control.scrollWidth > control.clientWidth) {
    defects.push({ kind: 'clipped amount', text });
  }
  return defects;
}

/** Returns the words that wrap between two letters. U+00A0 does not end a word. */
function findSplitWords(element: HTMLElement): string[] {
  const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
  return textNodes.flatMap((node) =>
    [...node.data.matchAll(/[^ \n/–—-]+/g)]
      .filter((match) => {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      })
      .map(([word]) => word),
  );
}

function findTextDefects(element: HTMLElement): LayoutDefect[] {
  const text = element.innerText;
  const { fontSize, overflowX } = getComputedStyle(element);
  const { left, right } = element.getBoundingClientRect();
  const isClipped =
    overflowX !== 'visible' &&
    (element.scrollWidth > element.clientWidth ||
      element.scrollHeight > element.clientHeight + parseFloat(fontSize));

  const defects = findSplitWords(element).map<LayoutDefect>((word) => ({
    kind: 'split word',
    text: word,
  }));
  if (isClipped) defects.push({ kind: 'truncated', text });
  if (parseFloat(fontSize) < MIN_LEGIBLE_FONT_SIZE) defects.push({ kind: 'small text', text });
  if ((left < -1 || right > window.innerWidth + 1) && !isInHorizontalScroller(element)) {
    defects.push({ kind: 'off screen', text });
  }
  return defects;
}

/** Includes what is scrolled out of view. */
function findRenderedElements(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    (element) => element.offsetWidth > 1 && element.offsetHeight > 1,
  );
}

export function findLayoutDefects(): LayoutDefect[] {
  return [
    ...findRenderedElements(CONTROL_SELECTOR).flatMap(findControlDefects),
    ...findRenderedElements(TEXT_SELECTOR)
      .filter((element) => element.innerText !== '' && !element.closest(UNCHECKED_TEXT_SELECTOR))
      .flatMap(findTextDefects),
  ];
}
