import path from 'node:path';

import { mapValues } from 'es-toolkit';
import type { Config } from 'tailwindcss';

import { COLOURS } from './src/theme/colours';
import { FONT_FAMILIES } from './src/theme/font-families';
import { SIZES } from './src/theme/sizes';

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships without types
  presets: [require('nativewind/preset')],
  // The scheme is set by SchemeScope, not by a media query.
  darkMode: 'class',
  // Leaves font-medium and font-semibold to name families.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...mapValues(COLOURS.light, (_value, name) => `var(--${name})`) },
    fontSize: { display: '30px', title: '20px', body: '16px', small: '14px', caption: '12px' },
    lineHeight: { display: '36px', title: '26px', body: '23px', small: '20px', caption: '16px' },
    extend: {
      fontFamily: FONT_FAMILIES,
      letterSpacing: { tight: '-0.4px' },
      spacing: mapValues(SIZES, (points) => `${points}px`),
      borderRadius: { input: '10px', button: '12px', card: '16px', sheet: '26px' },
    },
  },
} satisfies Config;
