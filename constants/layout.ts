export const SCREEN_PADDING = 12;
export const GAP = { small: 8, medium: 12, large: 16, section: 20 } as const;
export const RADIUS = { list: 8, card: 12 } as const;
export const ICON_SIZE = 24;
export const MIN_TARGET = 44;
export const DRIVING_TARGET = 56;
/** Content is centred at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
