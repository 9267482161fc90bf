/** The colours of one surface. `shade` also fills a limb on the far side of the body. */
export interface Material {
  base: string;
  shade: string;
  contour: string;
}

export interface Backdrop {
  wall: string;
  disc: string;
  floor: string;
  /** Breath paths and other marks on the disc. */
  accent: string;
}

export const COLORS = {
  hair: '#2A1B18',
  hairHighlight: '#4D352E',
  lips: '#A8453F',
  mouth: '#5E2220',
  tongue: '#EE8F8E',
  blush: '#D9705A',
  bindi: '#A6202A',
  white: '#FFFDF7',
  gold: '#F7C65B',
  brass: '#E3A93C',
  brassShade: '#BF8524',
  saffron: '#F0992E',
  terracotta: '#C4573A',
  flame: '#E0622D',
  rose: '#E58AA0',
  roseShade: '#CC5F80',
  roseLight: '#F5BCC8',
  wood: '#8C5A3A',
  woodShade: '#6E432A',
  water: '#5FA8C4',
  waterLight: '#A6D3E0',
  mat: '#9CC7B5',
  matShade: '#84B5A1',
  leaf: '#4E9B79',
  leafLight: '#B5D3BA',
  leafPale: '#CFE0C9',
} as const;

export const SKIN: Material = {
  base: '#CE9063',
  shade: '#B7784E',
  contour: '#9C5F3C',
};

/** Separates a hand from the face behind it. */
export const LIGHT_SKIN: Material = {
  base: '#DBA276',
  shade: SKIN.base,
  contour: '#8F5433',
};

export const LEGGINGS: Material = {
  base: COLORS.saffron,
  shade: '#DB8420',
  contour: '#C57216',
};

export const KURTAS = {
  green: { base: '#0D614E', shade: '#0A5141', contour: '#063A2E' },
  indigo: { base: '#41529B', shade: '#364585', contour: '#28346A' },
  plum: { base: '#7B3F78', shade: '#683366', contour: '#4F244E' },
  rose: { base: '#B23A5E', shade: '#9A2F50', contour: '#7A223E' },
  rust: { base: '#B5452A', shade: '#9C3921', contour: '#7C2A17' },
  teal: { base: '#17738A', shade: '#126175', contour: '#0C4959' },
  cream: { base: '#FBF4E4', shade: '#EADDC2', contour: '#CDBB98' },
} satisfies Record<string, Material>;

export const BACKDROPS = {
  sand: {
    wall: '#FDF6EA',
    disc: '#F9E5C3',
    floor: '#F3EBDA',
    accent: '#1F8A70',
  },
  mint: {
    wall: '#F2F8F0',
    disc: '#D7EBDB',
    floor: '#E8EFE0',
    accent: '#1F8A70',
  },
  peach: {
    wall: '#FEF3EA',
    disc: '#FBD9C0',
    floor: '#F5E7D9',
    accent: '#D1642E',
  },
  rose: {
    wall: '#FDF3F1',
    disc: '#F8DBDB',
    floor: '#F4E7E1',
    accent: '#C25577',
  },
  sky: {
    wall: '#F0F7F9',
    disc: '#D2E8F0',
    floor: '#E4EDEC',
    accent: '#3486AD',
  },
  lavender: {
    wall: '#F6F4FB',
    disc: '#E1DEF4',
    floor: '#EBE7EF',
    accent: '#6A6CC0',
  },
  sunrise: {
    wall: '#FFF5DC',
    disc: '#FCE09B',
    floor: '#F6E9CA',
    accent: '#D9730D',
  },
  night: {
    wall: '#E9EBF8',
    disc: '#5263A8',
    floor: '#D9DCF0',
    accent: '#DCE6FF',
  },
} satisfies Record<string, Backdrop>;
