/** The Ritulaya mark: stroked petal outlines in a 100 x 100 view box. */
export const LOTUS_PATHS = [
  'M50 82C33 66 33 38 50 16C67 38 67 66 50 82Z',
  'M39 39C33 33 26 30 19 29C16 54 28 76 50 82',
  'M61 39C67 33 74 30 81 29C84 54 72 76 50 82',
  'M21 53.7C16 52 10 52 4 53C10 73 28 85 50 82',
  'M79 53.7C84 52 90 52 96 53C90 73 72 85 50 82',
] as const;
