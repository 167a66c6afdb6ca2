import { screen } from '@testing-library/react-native';

/** Returns the accessible name of each card, in the order of the list. */
export function listCardLabels(): string[] {
  return screen.queryAllByRole('button', { name: /, seen / }).map((card) => card.props.accessibilityLabel);
}

export function listCardTentNames(): string[] {
  return listCardLabels().map((label) => label.split(',')[0]);
}
