import {createContext, useContext, useMemo} from 'react';
import type {Theme} from './Theme';
import {darkTheme} from './themes';

const ThemeContext = createContext<Theme>(darkTheme);

export const ThemeProvider = ThemeContext.Provider;

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** `createStyles` must be a module-level function, or the styles are rebuilt at each render. */
export function useStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
