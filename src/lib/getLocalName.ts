import type { Language } from './language';

interface Named {
  nameVi: string;
  nameJa: string;
}

/** The name of a city, province or prefecture. */
export function getLocalName({ nameVi, nameJa }: Named, language: Language): string {
  return language === 'ja' ? nameJa : nameVi;
}
