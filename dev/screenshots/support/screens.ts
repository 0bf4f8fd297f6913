export interface ScreenSettings {
  name: string;
  viewport: { width: number; height: number };
  textScale: number;
}

export const DEFAULT_SCREEN: ScreenSettings = {
  name: '360',
  viewport: { width: 360, height: 740 },
  textScale: 1,
};

/** Large text is captured on the narrowest screen, where it is most likely to break a layout. */
export const SCREENS: ScreenSettings[] = [
  { name: '320', viewport: { width: 320, height: 640 }, textScale: 1 },
  { name: '320-large-text', viewport: { width: 320, height: 640 }, textScale: 1.3 },
  DEFAULT_SCREEN,
  { name: '412', viewport: { width: 412, height: 840 }, textScale: 1 },
];
