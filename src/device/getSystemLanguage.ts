/** Returns the language subtag of the runtime's default locale: `ja` for `ja-JP`. */
export function getSystemLanguage(): string {
  return Intl.DateTimeFormat().resolvedOptions().locale.replace(/-.*/, '').toLowerCase();
}
