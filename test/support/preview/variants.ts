import type { Language } from '../createTranslator';

export interface Variant {
  /** `<language>-<theme>-<width>`, such as `vi-light-390`. */
  name: string;
  language: Language;
  theme: 'light' | 'dark';
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
}

const LARGE_PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 640 },
  safeAreaInsets: { top: 24, bottom: 16 },
};

export const VARIANTS: Variant[] = (['vi', 'ja'] as const).flatMap((language) =>
  (['light', 'dark'] as const).flatMap((theme) =>
    [LARGE_PHONE, SMALL_PHONE].map((phone) => ({
      name: `${language}-${theme}-${phone.viewport.width}`,
      language,
      theme,
      ...phone,
    })),
  ),
);

export function getVariant(name: string): Variant {
  const variant = VARIANTS.find((candidate) => candidate.name === name);
  if (variant) return variant;
  const validNames = VARIANTS.map((candidate) => candidate.name).join(', ');
  throw new Error(`Unknown variant "${name}"; the variants are ${validNames}`);
}
