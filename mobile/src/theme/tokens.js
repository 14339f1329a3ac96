export const brand = { paper: '#ffffff', hero: ['#0b3a78', '#1866ce'] };

export const tints = {
  blue: '#1967ce',
  teal: '#007e76',
  orange: '#b75610',
  rose: '#c13859',
  violet: '#614fbd',
  steel: '#336a94',
};

const inBoth = {
  onFill: '#ffffff',
  badge: '#c50f1f',
  scrim: '#00000080',
  deepScrim: '#07101bf0',
  shadow: '#10264024',
  paper: brand.paper,
  onPaper: '#102640',
};

export const palettes = {
  light: {
    ...inBoth,
    page: '#eef3fa',
    card: '#ffffff',
    inset: '#e7eef8',
    text: '#102640',
    secondary: '#506582',
    primary: '#095ec2',
    accent: '#095ec2',
    selected: '#e1efff',
    selectedBorder: '#98c2f5',
    border: '#cedaeb',
    softBorder: '#dce6f2',
    error: '#c50f1f',
    errorTint: '#fbe9ea',
    warning: '#8e562e',
    warningTint: '#f5ede7',
    success: '#107c10',
    toast: '#102640',
    toastAccent: '#80bcff',
    chatBackdrop: '#dfe8f4',
    ownBubble: '#d3e7ff',
    otherBubble: '#ffffff',
  },
  dark: {
    ...inBoth,
    page: '#07101b',
    card: '#111e2e',
    inset: '#192b3f',
    text: '#f1f6fc',
    secondary: '#aabfd5',
    primary: '#1866ce',
    accent: '#80bcff',
    selected: '#19395e',
    selectedBorder: '#375f88',
    border: '#304660',
    softBorder: '#293c50',
    error: '#ff99a4',
    errorTint: '#402433',
    warning: '#ffb900',
    warningTint: '#3d3023',
    success: '#6ccb5f',
    toast: '#19395e',
    toastAccent: '#80bcff',
    chatBackdrop: '#0a111a',
    ownBubble: '#264b70',
    otherBubble: '#14202d',
  },
};

export const HEADING_FONT = 'Manrope-ExtraBold';
const heading = { fontFamily: HEADING_FONT, letterSpacing: -0.45 };

export const type = {
  display: { ...heading, fontSize: 32, lineHeight: 40 },
  title: { ...heading, fontSize: 23, lineHeight: 31 },
  section: { ...heading, fontSize: 18, lineHeight: 25 },
  body: { fontSize: 16, lineHeight: 21 },
  caption: { fontSize: 14, lineHeight: 19 },
  meta: { fontSize: 12, lineHeight: 16 },
  tiny: { fontSize: 10, lineHeight: 13 },
};

export const radius = { card: 21, control: 15, sheet: 24, tabBar: 28, bubble: 14, small: 8, tail: 4, round: 999 };
export const space = { gutter: 10, card: 12, sheet: 16 };
export const size = { touch: 44, row: 52, control: 48, header: 58, tabBar: 58, iconSquare: 40 };
export const motion = { press: 85, tab: 135, expand: 210 };
