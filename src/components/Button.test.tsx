import { renderComponent } from '@test/renderComponent';
import { screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('a press calls onPress without the event', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a disabled button shows its reason', async () => {
  await renderComponent(
    <Button label="Save" isDisabled disabledReason="Nothing changed" onPress={jest.fn()} />,
  );

  expect(screen.getByText('Nothing changed')).toBeOnTheScreen();
});

test('a write action is disabled offline and says why', async () => {
  await renderComponent(<Button label="Save" requiresConnection onPress={jest.fn()} />, {
    isOnline: false,
  });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
});

test('other actions stay enabled offline', async () => {
  await renderComponent(<Button label="Copy" onPress={jest.fn()} />, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Copy' })).toBeEnabled();
});
