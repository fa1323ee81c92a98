import type {Theme} from '../../themes/Theme';

interface FocusColors {
  fill: string;
  text: string;
  secondaryText: string;
}

/** A control is translucent at rest, and white with dark text when it has the focus. */
export function getFocusColors(
  {colors}: Theme,
  isFocused: boolean,
): FocusColors {
  return isFocused
    ? colors.focus
    : {
        fill: colors.tones.neutral.fill,
        text: colors.text.primary,
        secondaryText: colors.text.secondary,
      };
}
