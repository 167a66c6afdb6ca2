const LIGHT_COLORS = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  separator: '#E6E3DB',
  text: '#11203A',
  secondaryText: '#566176',
  disabledText: '#A9AEB8',
  header: '#0B4A8F',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#DCE8F7',
  /** The fill of a control that lies on the header. */
  headerControl: 'rgba(255, 255, 255, 0.14)',
  action: '#0B5CAD',
  actionTint: '#E3EEFA',
  onAction: '#FFFFFF',
  instant: '#0B6234',
  instantTint: '#DDF3E4',
  request: '#7A4A00',
  requestTint: '#FDEFCB',
  neutralTint: '#E7E8EC',
  destructive: '#B3261E',
  destructiveText: '#B3261E',
  destructiveTint: '#FBE7E5',
  onDestructive: '#FFFFFF',
  switchTrack: '#8A93A5',
  toast: '#11203A',
  onToast: '#F2F4F8',
  toastAction: '#7DB8FF',
  scrim: 'rgba(6, 14, 30, 0.55)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0C1424',
  surface: '#16213A',
  separator: '#26334F',
  text: '#F2F4F8',
  secondaryText: '#9AA7BD',
  disabledText: '#4D5A75',
  header: '#10305C',
  action: '#7DB8FF',
  actionTint: '#1B3257',
  onAction: '#0C1424',
  instant: '#6FDB9B',
  instantTint: '#10351F',
  request: '#FFC95C',
  requestTint: '#3A2A08',
  neutralTint: '#2A3550',
  destructiveText: '#FFA399',
  destructiveTint: '#43191C',
  switchTrack: '#62708C',
  toast: '#F2F4F8',
  onToast: '#11203A',
  toastAction: '#0B5CAD',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** Green and amber mean booking type and nothing else. */
export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { chip: 8, control: 12, button: 14, group: 16, sheet: 24, full: 999 };

export const MIN_TOUCH_SIZE = 44;

export const MOTION_DURATION_MS = 200;
