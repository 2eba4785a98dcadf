import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {themes, type Theme} from './themes';

export const ThemeContext = createContext(themes.light);

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook that gives these styles, built once per theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const built: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (built[theme.scheme] ??= StyleSheet.create<Styles>(build(theme)));
  };
}
