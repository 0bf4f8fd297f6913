import serifFont from '@/assets/fonts/CormorantGaramond-SemiBold.ttf';
import boldFont from '@/assets/fonts/Inter-Bold.ttf';
import mediumFont from '@/assets/fonts/Inter-Medium.ttf';
import regularFont from '@/assets/fonts/Inter-Regular.ttf';
import iconFont from '@/assets/fonts/Ionicons.ttf';

import { fonts } from './theme';

export const FONT_ASSETS = {
  [fonts.serif]: serifFont,
  [fonts.regular]: regularFont,
  [fonts.medium]: mediumFont,
  [fonts.bold]: boldFont,
  [fonts.icons]: iconFont,
};
