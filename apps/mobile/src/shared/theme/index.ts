export { createStyles } from './create-styles';
export type { ColorRole, Colors } from './palette';
export { useTheme, type Theme } from './theme';
export { tones, type Tone } from './tone';
