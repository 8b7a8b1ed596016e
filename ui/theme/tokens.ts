export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { field: 4, chip: 8, card: 12, hero: 16, pill: 24 } as const;

/** Large enough for a gloved thumb. */
export const TOUCH_TARGET = 48;

export const CONTENT_WIDTH = 960;

export const WIDE_SCREEN = 768;

export const FONT = { regular: 'Nunito_400Regular', bold: 'Nunito_700Bold' } as const;
