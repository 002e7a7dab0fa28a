import GorhomBottomSheet from '@gorhom/bottom-sheet';
import { renderComponent } from '@test/renderComponent';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Formik } from 'formik';
import { BackHandler } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';
import { TextField } from './TextField';

function FormWithSheet() {
  const sheet = useDisclosure();

  return (
    <Formik initialValues={{ days: '' }} onSubmit={jest.fn()}>
      {({ values }) => (
        <>
          <Text>{`Days: ${values.days}`}</Text>
          <Button label="Open" onPress={sheet.open} />
          <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title="Cookie window">
            <TextField name="days" label="Day count" />
          </BottomSheet>
        </>
      )}
    </Formik>
  );
}

async function renderOpenSheet() {
  await renderComponent(<FormWithSheet />);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
}

test('an open sheet is reachable by screen readers and the screen behind it is not', async () => {
  await renderOpenSheet();

  expect(screen.getByRole('heading', { name: 'Cookie window' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('Close returns to the screen', async () => {
  await renderOpenSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Cookie window')).toBeNull();
  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});

test('Android Back closes the sheet and does not reach the navigator', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderOpenSheet();
  const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Cookie window')).toBeNull();
});

test('a text field in a sheet edits the form outside it', async () => {
  await renderOpenSheet();

  await userEvent.type(screen.getByLabelText('Day count'), '45');
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Days: 45')).toBeOnTheScreen();
});

test('a swipe closes a sheet in which nothing was typed', async () => {
  await renderOpenSheet();

  expect(screen.UNSAFE_getByType(GorhomBottomSheet).props.enablePanDownToClose).toBe(true);
});

test('a swipe does not discard typed text', async () => {
  await renderOpenSheet();

  await userEvent.type(screen.getByLabelText('Day count'), '45');

  expect(screen.UNSAFE_getByType(GorhomBottomSheet).props.enablePanDownToClose).toBe(false);
});
