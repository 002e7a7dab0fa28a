import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

test('text follows the system text size up to 200%', () => {
  render(<Text>Earnings</Text>);

  expect(screen.getByText('Earnings')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('text that shrinks to fit has no fixed line height', () => {
  render(<Text adjustsFontSizeToFit>$25.00</Text>);

  expect(StyleSheet.flatten(screen.getByText('$25.00').props.style).lineHeight).toBeUndefined();
});
