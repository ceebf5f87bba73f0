export { tones, type ColorRole, type Colors, type Tone } from './palette';
export { createStyles, useTheme, type Theme } from './theme';
