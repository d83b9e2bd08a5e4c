import type { ColorRole } from '../theme/tokens';

/** Pairs of a subtle background and the content colour that is readable on it. */
export const TONES = {
  neutral: { background: 'bg-muted', content: 'secondary' },
  brand: { background: 'bg-brand-subtle', content: 'brand' },
  saved: { background: 'bg-saved-subtle', content: 'saved' },
  danger: { background: 'bg-danger-subtle', content: 'danger' },
  warning: { background: 'bg-warning-subtle', content: 'warning' },
  info: { background: 'bg-info-subtle', content: 'info' },
} satisfies Record<string, { background: string; content: ColorRole }>;

export type Tone = keyof typeof TONES;
