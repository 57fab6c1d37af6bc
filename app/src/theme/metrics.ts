/** `list` is the gap between cards, and between an icon and its text. */
export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  list: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export type Space = keyof typeof spacing;

export const radii = { xs: 6, sm: 12, md: 16, lg: 20, xl: 24, round: 999 } as const;

export const sizes = {
  hairline: 1,
  outline: 2,
  /** The lower edge of a button. */
  edge: 3,
  dot: 6,
  bar: 12,
  badge: 18,
  pill: 24,
  chip: 40,
  touch: 44,
  field: 50,
  button: 52,
  fab: 58,
  header: 60,
  thumbnail: 240,
  qrCode: 208,
  leadControl: { skip: 68, play: 92 },
  toggle: { width: 48, height: 28, thumb: 22 },
  icon: { xs: 14, sm: 16, md: 20, lg: 24, xl: 36 },
  circle: { xs: 24, sm: 32, md: 38, lg: 58, xl: 80 },
} as const;

export type Scale = keyof typeof sizes.icon;

export const layout = {
  narrowBelow: 360,
  wideFrom: 1000,
  column: 720,
  twoColumns: 960,
  dialog: 480,
  table: { allColumnsFrom: 1280, search: { min: 200, max: 300 } },
  rail: 216,
  sidePane: 340,
  board: {
    roomyColumnsFrom: 1360,
    oneRowHeaderFrom: 1440,
    fullHeaderFrom: 1540,
    weekName: 160,
    filters: 376,
  },
} as const;

export const shadows = {
  card: { boxShadow: '0 3px 12px rgba(137, 147, 164, 0.12)' },
  raised: { boxShadow: '0 6px 20px rgba(43, 49, 64, 0.22)' },
} as const;
