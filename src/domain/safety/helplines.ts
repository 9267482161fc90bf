export const HELPLINE_NUMBERS = {
  emergency: '112',
  ambulance: '108',
  mentalHealth: '14416',
  women: '181',
} as const;

export type Helpline = keyof typeof HELPLINE_NUMBERS;
