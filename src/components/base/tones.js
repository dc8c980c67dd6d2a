/** The background class and the Text or Icon tone of each tinted element. */
export const TINTS = {
  accent: { className: 'bg-tint', contentTone: 'accent' },
  neutral: { className: 'bg-background', contentTone: 'secondary' },
  success: { className: 'bg-success-tint', contentTone: 'success' },
  warning: { className: 'bg-warning-tint', contentTone: 'warning' },
  danger: { className: 'bg-danger-tint', contentTone: 'danger' },
};
