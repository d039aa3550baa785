/** Tinted colour pairs. `color` is a palette token, for icons. */
export const TONES = {
  accent: { background: 'bg-accentTint', text: 'text-accent', color: 'accent' },
  error: { background: 'bg-errorTint', text: 'text-error', color: 'error' },
  warning: {
    background: 'bg-warningTint',
    text: 'text-warning',
    color: 'warning',
  },
  neutral: {
    background: 'bg-surfaceVariant',
    text: 'text-mutedForeground',
    color: 'mutedForeground',
  },
};
