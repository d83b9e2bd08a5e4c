import type { Config } from 'tailwindcss';
import nativewindPreset from 'nativewind/preset';
import { colorSchemes, radii } from './src/theme/tokens';

const colors = Object.keys(colorSchemes.light).map((role) => [role, `var(--color-${role})`]);
const borderRadii = Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  darkMode: 'class',
  // Type comes from the variants of the Text component.
  corePlugins: { fontSize: false, fontFamily: false, fontWeight: false, lineHeight: false },
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colors) },
    borderRadius: { none: '0px', ...Object.fromEntries(borderRadii) },
  },
} satisfies Config;
