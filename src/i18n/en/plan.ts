export const plan = {
  names: { reversal42: 'Reversal Plan', enhancement21: 'Enhancement Plan' },
  disclaimer: 'This plan is a set of daily habits, not a treatment.',
};
