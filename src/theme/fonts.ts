import Feather from '@expo/vector-icons/Feather';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';

import { FONT_FAMILIES } from '@/theme/font-families';

// Imported weight by weight, because a package's index would ship all eighteen.
export const FONT_FILES = {
  [FONT_FAMILIES.regular]: Geist_400Regular,
  [FONT_FAMILIES.medium]: Geist_500Medium,
  [FONT_FAMILIES.semibold]: Geist_600SemiBold,
  [FONT_FAMILIES.mono]: GeistMono_400Regular,
  [FONT_FAMILIES.figure]: GeistMono_500Medium,
  ...Feather.font,
};
