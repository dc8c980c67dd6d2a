import palettes from './palettes.json';

export { palettes };

/** Values for the `boxShadow` style. Indigo separates cards by surface color alone. */
export const SHADOWS = {
  light: {
    card: '0 2px 8px rgba(20, 28, 46, 0.05)',
    floating: '0 8px 24px rgba(20, 28, 46, 0.18)',
  },
  indigo: {
    card: undefined,
    floating: '0 8px 24px rgba(0, 0, 0, 0.45)',
  },
};

export const AVATAR_GRADIENTS = [
  ['#F29472', '#D8407F'],
  ['#3DB4C4', '#2563EB'],
  ['#9E86F0', '#5F45D8'],
  ['#EDA63E', '#E0602A'],
  ['#4DBF88', '#128674'],
  ['#E77BC0', '#8E3FCB'],
];

export const SCREEN_MARGIN = 16;

export const MOTION_DURATION_MS = 200;
