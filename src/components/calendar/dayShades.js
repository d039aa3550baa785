/** Indexed by tap count: none, one, two or more. */
const DAY_SHADES = [
  { background: 'bg-transparent', text: 'text-foreground' },
  { background: 'border border-accent bg-accentTint', text: 'text-accent' },
  { background: 'bg-accent', text: 'text-onAccent' },
];

export function getDayShade(tapCount) {
  return DAY_SHADES[Math.min(tapCount, DAY_SHADES.length - 1)];
}
