export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32, xxxl: 48 } as const;
export type Space = keyof typeof space;

export const radius = { sm: 6, md: 12, lg: 16, xl: 24, pill: 999 } as const;

/** The margin at each side of a screen. */
export const GUTTER = space.xl;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** How wide a screen's content grows on a tablet or a desktop. */
export const maxWidth = { readable: 680, wide: 1080 } as const;
