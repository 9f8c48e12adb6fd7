// The foreground and tinted background of each meaning that a colour carries.

export const TONE_COLORS = {
  neutral: { background: 'fill', foreground: 'text' },
  primary: { background: 'primaryTint', foreground: 'primary' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const;

export type Tone = keyof typeof TONE_COLORS;
