import {StyleSheet, type TextStyle} from 'react-native';
import {themedStyles} from './useTheme';

/** One style for each token. Styles made once are much cheaper to merge than inline ones. */
export function stylesFrom<Name extends string, Token>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => TextStyle,
) {
  return StyleSheet.create(
    Object.fromEntries(
      Object.entries<Token>(tokens).map(([name, token]) => [
        name,
        styleOf(token),
      ]),
    ),
  ) as Record<Name, TextStyle>;
}

export const useInks = themedStyles(({colors, tints}) => ({
  ...stylesFrom(colors, color => ({color})),
  ...stylesFrom(tints, ({text}) => ({color: text})),
}));

export const useFills = themedStyles(({tints}) =>
  stylesFrom(tints, ({fill}) => ({backgroundColor: fill})),
);
