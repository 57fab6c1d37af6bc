/** `bright` is for dots and bars, `fill` lies under white text, and `edge` is text on `tint`. */
export const hues = {
  blue: { bright: '#22AEF5', fill: '#0A72CC', edge: '#0859A0', tint: '#E2F3FE' },
  green: { bright: '#5BCB14', fill: '#27830F', edge: '#1D660A', tint: '#E9F8DF' },
  red: { bright: '#FF5252', fill: '#D62B31', edge: '#AB1E24', tint: '#FFEBEB' },
  orange: { bright: '#FF9A14', fill: '#B55400', edge: '#8F4200', tint: '#FFF1DE' },
  purple: { bright: '#C784FF', fill: '#8643D6', edge: '#6A31AF', tint: '#F5EBFF' },
  teal: { bright: '#2BD0BC', fill: '#0A7D72', edge: '#07625A', tint: '#DFF8F4' },
  pink: { bright: '#FF85CC', fill: '#C42A85', edge: '#9C1F69', tint: '#FFEAF6' },
  yellow: { bright: '#FFC91F', fill: '#8A6500', edge: '#6E5000', tint: '#FFF6D6' },
  grey: { bright: '#B4BCCC', fill: '#5F687A', edge: '#565F70', tint: '#EDF0F7' },
} as const;

export type Hue = keyof typeof hues;

export const colors = {
  page: '#F5F7FB',
  surface: '#FFFFFF',
  well: '#EDF0F7',
  border: '#E8EBF2',
  borderStrong: '#D5DAE6',
  /** The outline of a control that is off: 3 to 1 against white. */
  control: '#848DA0',
  text: '#2B3140',
  muted: '#5F687A',
  inverse: '#FFFFFF',
  mainEdge: '#46A10B',
  mainText: '#123D04',
  scrim: 'rgba(43, 49, 64, 0.5)',
  glow: 'rgba(255, 255, 255, 0.14)',
} as const;

/** The lead view's, which is read from the floor of a dim studio. */
export const darkColors = {
  page: '#161A25',
  surface: '#292D39',
  control: '#363B48',
  muted: '#B4BCCC',
} as const;

export const gradients = {
  brand: {
    colors: ['#0A66C2', hues.blue.fill, '#1AAFD8', hues.green.bright],
    locations: [0, 0.42, 0.68, 1],
    start: { x: 0.2, y: 0 },
    end: { x: 0.8, y: 1 },
  },
  avatar: {
    colors: [hues.blue.fill, hues.purple.fill],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 1 },
  },
} as const;

// Red is left out, since it means "needs coach" or danger.
const hueOrder: Hue[] = ['teal', 'blue', 'orange', 'purple', 'pink', 'green', 'yellow'];

/** The colour of a plan's block, by its position. */
export function blockHue(index: number): Hue {
  return hueOrder[index % hueOrder.length] ?? 'blue';
}

/** A person keeps one colour on every screen and device. */
export function personHue(id: string): Hue {
  return blockHue([...id].reduce((sum, character) => sum + character.charCodeAt(0), 0));
}
