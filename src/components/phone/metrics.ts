export const TOUCH_TARGET_DP = 48;
export const CONTROL_HEIGHT_DP = 52;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH_DP = 640;
