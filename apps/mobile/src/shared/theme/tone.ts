import type { ColorRole } from './palette';

/** What a message means, as a fill and the ink that is legible on it. */
export const tones = {
  neutral: { fill: 'muted', ink: 'text' },
  info: { fill: 'selected', ink: 'link' },
  success: { fill: 'successFill', ink: 'successText' },
  warning: { fill: 'warningFill', ink: 'warningText' },
  danger: { fill: 'dangerFill', ink: 'dangerText' },
} as const satisfies Record<string, { fill: ColorRole; ink: ColorRole }>;

export type Tone = keyof typeof tones;
