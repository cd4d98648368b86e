import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each token. One made ahead is worked out once, and an inline one at every render. */
export function styleEach<Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<Name, Style>);
}
