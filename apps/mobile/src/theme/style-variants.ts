import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

type Choice = string | number | boolean | undefined;

/**
 * For a style that depends on a few choices. Each variant is built once, so a phone has nothing to compare
 * and a browser gets a class name. Variants are kept for ever: a choice must have few possible values.
 */
export function styleVariants<Choices extends Choice[], Style extends ViewStyle | TextStyle>(
  build: (...choices: Choices) => Style,
): (...choices: Choices) => Style {
  const built: Record<string, Style> = {};
  return (...choices) => (built[choices.join()] ??= StyleSheet.create({ style: build(...choices) }).style);
}
