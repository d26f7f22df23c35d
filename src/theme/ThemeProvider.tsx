import {createContext, type ReactNode, useContext} from 'react';
import type {ColorScheme} from './colors';
import {type Theme, themes} from './theme';

const ThemeContext = createContext<Theme>(themes.dark);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Providers nest: a camera screen wraps its controls in `scheme="dark"`. */
export function ThemeProvider({scheme, children}: ThemeProviderProps) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
