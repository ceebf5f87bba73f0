export const lightColors = {
  accent: '#007aff',
  accentHalo: '#007aff2e',
  selected: '#f0f8ff',
  button: '#0066cc',
  dangerButton: '#c4231a',
  onButton: '#ffffff',
  link: '#0066cc',
  text: '#1c1c1e',
  textSecondary: '#6b7280',
  page: '#f8f9fa',
  card: '#ffffff',
  border: '#e1e5e9',
  muted: '#eff2f6',
  scrim: '#00000073',
  success: '#34c759',
  successText: '#1a7a35',
  successFill: '#e8f8ec',
  warning: '#ff9500',
  warningText: '#a35200',
  warningFill: '#fff4e5',
  danger: '#ff3b30',
  dangerText: '#c4231a',
  dangerFill: '#ffeceb',
  mapLand: '#ebeef0',
  mapWater: '#c5dff6',
  mapRoad: '#ffffff',
  mapLabel: '#5f6673',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

export const darkColors: Colors = {
  accent: '#0a84ff',
  accentHalo: '#0a84ff47',
  selected: '#10263f',
  button: '#0a6fd6',
  dangerButton: '#c4231a',
  onButton: '#ffffff',
  link: '#64b0ff',
  text: '#f2f2f7',
  textSecondary: '#a1a7b3',
  page: '#111113',
  card: '#1c1c1e',
  border: '#38383c',
  muted: '#2a2a2e',
  scrim: '#000000a6',
  success: '#30d158',
  successText: '#5fdd82',
  successFill: '#14301c',
  warning: '#ff9f0a',
  warningText: '#ffb84d',
  warningFill: '#38280f',
  danger: '#ff453a',
  dangerText: '#ff8078',
  dangerFill: '#3d1916',
  mapLand: '#24262b',
  mapWater: '#17375a',
  mapRoad: '#3d4048',
  mapLabel: '#b4b9c4',
};

/** What a message means: its fill, the ink that is legible on it, and its mark. */
export const tones = {
  neutral: { fill: 'muted', ink: 'text', icon: 'information-circle' },
  info: { fill: 'selected', ink: 'link', icon: 'information-circle' },
  success: {
    fill: 'successFill',
    ink: 'successText',
    icon: 'checkmark-circle',
  },
  warning: { fill: 'warningFill', ink: 'warningText', icon: 'alert-circle' },
  danger: { fill: 'dangerFill', ink: 'dangerText', icon: 'alert-circle' },
} as const;

export type Tone = keyof typeof tones;
