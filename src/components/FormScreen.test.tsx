import { renderComponent } from '@test/renderComponent';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { Button } from './Button';
import { FormScreen } from './FormScreen';
import { Input } from './Input';

function renderForm() {
  return renderComponent(
    <FormScreen footer={<Button label="Save" onPress={jest.fn()} />}>
      <Input label="Amount" inputMode="decimal" />
    </FormScreen>,
  );
}

test('the submit button moves up with the keyboard', async () => {
  await renderForm();

  const footer = within(screen.UNSAFE_getByType(KeyboardStickyView));

  expect(footer.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('the focused field is scrolled clear of the footer', async () => {
  await renderForm();

  fireEvent(screen.getByText('Save'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 120 } },
  });

  expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBeGreaterThan(120);
});

test('a keypad gets a Done button', async () => {
  await renderForm();

  expect(screen.getByLabelText('Amount')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
});
