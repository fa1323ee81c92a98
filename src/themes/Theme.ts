export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';
export type FontWeight =
  'regular' | 'medium' | 'semiBold' | 'bold' | 'extraBold';

export interface ToneColors {
  /** For text and icons; at least 4.5:1 on `fill` and on every background. */
  text: string;
  fill: string;
  border: string;
}

export interface ThemeColors {
  background: {
    primary: string;
    gradient: readonly string[];
    glow: string;
    glowOpacity: number;
  };
  surface: {
    card: string;
    /** A button, a pressed row or a selected card. */
    raised: string;
    /** Opaque: dialogs, sheets and toasts. */
    overlay: string;
    navigation: string;
    scrim: string;
  };
  text: {
    primary: string;
    secondary: string;
    placeholder: string;
    onAccent: string;
  };
  ui: {border: string; divider: string};
  accent: {primary: string; secondary: string; button: string};
  /** The TV's focused element. */
  focus: {fill: string; text: string; secondaryText: string};
  tones: Record<Tone, ToneColors>;
}

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  fonts: Record<FontWeight, string>;
  fontSizes: Record<
    | 'caption'
    | 'small'
    | 'body'
    | 'subtitle'
    | 'title'
    | 'heading'
    | 'display'
    | 'hero',
    number
  >;
  spacing: Record<'xs' | 'sm' | 'md' | 'lg' | 'xl' | 'xxl' | 'xxxl', number>;
  radii: Record<'sm' | 'md' | 'lg' | 'card' | 'full', number>;
}
