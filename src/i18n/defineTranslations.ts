/**
 * The Japanese text must have the keys of the Vietnamese text. A feature's `errorCodes` holds the
 * messages of its request and field error codes. Keys carry no plural suffix, since Hermes lacks
 * Intl.PluralRules.
 */
export function defineTranslations<Texts extends object>(translations: {
  vi: Texts;
  ja: NoInfer<Texts>;
}) {
  return translations;
}
