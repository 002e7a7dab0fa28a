import { renderComponent } from '@test/renderComponent';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ScrollScreen } from './ScrollScreen';
import { Text } from './Text';

/** A Dynamic Island above and Android's three-button bar below. */
const INSETS = { top: 59, bottom: 48, left: 0, right: 0 };

function renderScreen() {
  return renderComponent(
    <SafeAreaInsetsContext value={INSETS}>
      <ScrollScreen title="Title" onBack={jest.fn()} footer={<Text>Footer</Text>}>
        <Text>Content</Text>
      </ScrollScreen>
    </SafeAreaInsetsContext>,
  );
}

/** Sums `property` over the native views that contain `element`. */
function sumPadding(element, property: 'paddingTop' | 'paddingBottom'): number {
  if (!element) return 0;
  const style = typeof element.type === 'string' && StyleSheet.flatten(element.props.style);
  return (style?.[property] ?? 0) + sumPadding(element.parent, property);
}

test('the title is clear of the status bar', async () => {
  await renderScreen();

  expect(sumPadding(screen.getByText('Title'), 'paddingTop')).toBeGreaterThan(INSETS.top);
});

test('the footer is clear of the system navigation bar', async () => {
  await renderScreen();

  expect(sumPadding(screen.getByText('Footer'), 'paddingBottom')).toBeGreaterThan(INSETS.bottom);
});
