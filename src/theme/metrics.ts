export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { field: 4, card: 8, pill: 999 } as const;
export const ICON_SIZE = { sm: 15, md: 18, lg: 22 } as const;
export const BORDER_WIDTH = { thin: 1, medium: 1.5, thick: 2 } as const;
export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;

export const TOUCH_TARGET_SIZE = 44;
/** The height of a menu item, a property row and a toast. */
export const CONTROL_ROW_HEIGHT = 48;

/** In milliseconds. */
export const DURATION = { fast: 150, overlayEnter: 200, longPress: 350 } as const;
/** The control points of the cubic ease-out curve. */
export const EASE_OUT_CURVE = [0.33, 1, 0.68, 1] as const;
