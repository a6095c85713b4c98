const light = {
  canvas: '#FFFFFF',
  raised: '#FFFFFF',
  soft: '#F2F2EF',
  divider: '#E4E4E0',
  outline: '#8A8A85',
  ink: '#121212',
  muted: '#666662',
  scrim: '#00000066',
  white: '#FFFFFF',
  black: '#121212',

  pass: '#2C7A4B',
  doubt: '#8A5A00',
  doubtSoft: '#FDF2D6',
  conflict: '#B3261E',
  conflictSoft: '#FBE3E0',
  alert: '#C1121F',

  certifiedFrom: '#0E5A3C',
  certifiedTo: '#17774F',
  likelyFrom: '#DDF0DF',
  likelyTo: '#BFE3C8',
  likelyInk: '#10381F',
  concernsFrom: '#9E1F18',
  concernsTo: '#C4372C',
  insufficientFrom: '#FCEBC2',
  insufficientTo: '#F6D68C',
  insufficientInk: '#3A2700',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  canvas: '#121212',
  raised: '#1C1C1B',
  soft: '#292927',
  divider: '#353532',
  outline: '#7C7C77',
  ink: '#F5F5F2',
  muted: '#ABABA5',
  scrim: '#000000A6',

  pass: '#7CCB9A',
  doubt: '#F0C368',
  doubtSoft: '#3D3012',
  conflict: '#FF9A90',
  conflictSoft: '#47201C',

  likelyFrom: '#1D3526',
  likelyTo: '#274733',
  likelyInk: '#DDF0DF',
  insufficientFrom: '#43330F',
  insufficientTo: '#5A4412',
  insufficientInk: '#FCEBC2',
};

export const PALETTES = { light, dark };

export const FONTS = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export const TYPE_SCALE = {
  title: { size: 32, line: 37 },
  verdict: { size: 26, line: 30 },
  heading: { size: 22, line: 28 },
  lead: { size: 18, line: 24 },
  body: { size: 16, line: 24 },
  label: { size: 14, line: 20 },
  caption: { size: 12, line: 16 },
};

export const SPACE_UNIT = 4;
export const RADII = { control: 14, notice: 20, banner: 28 };
export const CONTENT_WIDTH = 480;
