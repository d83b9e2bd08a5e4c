import type { Language } from '../createTranslator';

export interface Variant {
  /** `<language>-<theme>-<width>`, such as `vi-light-390`, with `-large` for 130% text. */
  name: string;
  language: Language;
  theme: 'light' | 'dark';
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
  fontScale: number;
}

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 640 },
  safeAreaInsets: { top: 24, bottom: 16 },
};

const LARGE_FONT_SCALE = 1.3;

export const DEFAULT_VARIANTS: Variant[] = (['vi', 'ja'] as const).flatMap((language) =>
  (['light', 'dark'] as const).flatMap((theme) =>
    [LARGE_PHONE, SMALL_PHONE].map((phone) => ({
      name: `${language}-${theme}-${phone.viewport.width}`,
      language,
      theme,
      fontScale: 1,
      ...phone,
    })),
  ),
);

const VARIANTS = DEFAULT_VARIANTS.flatMap((variant) => [
  variant,
  { ...variant, name: `${variant.name}-large`, fontScale: LARGE_FONT_SCALE },
]);

export function getVariant(name: string): Variant {
  const variant = VARIANTS.find((candidate) => candidate.name === name);
  if (variant) return variant;
  const validNames = VARIANTS.map((candidate) => candidate.name).join(', ');
  throw new Error(`Unknown variant "${name}"; the variants are ${validNames}`);
}
