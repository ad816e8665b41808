export const spacing = { gutter: 20, card: 16, betweenCards: 12, betweenSections: 24 };

export const radii = { button: 13, input: 16, card: 22, panel: 28, pill: 999 };

export const sizes = { touchTarget: 44, button: 56, tabletBreakpoint: 768, maxContentWidth: 920, maxDialogWidth: 520 };
