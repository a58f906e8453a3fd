export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { sm: 12, md: 18, lg: 24, pill: 999 };

export const touchTargets = { child: 56, parent: 48 };

export const contentWidths = { form: 520, list: 680, reading: 860, wide: 1180 };
