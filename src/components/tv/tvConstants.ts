/** The overscan margins of the 960 × 540 dp screen. */
export const SCREEN_MARGIN_X_DP = 48;
export const SCREEN_MARGIN_Y_DP = 27;

export const LOGO_SIZE_DP = 28;
export const PRODUCT_NAME = 'Afterstay';
