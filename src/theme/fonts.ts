import Ionicons from '@expo/vector-icons/Ionicons';
import { Cinzel_600SemiBold } from '@expo-google-fonts/cinzel/600SemiBold';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';

import { fontFamilies } from './tokens';

export const fontAssets = {
  [fontFamilies.display]: Cinzel_600SemiBold,
  [fontFamilies.headline]: PlayfairDisplay_600SemiBold,
  ...Ionicons.font,
};
