import { renderComponent } from '@test/renderComponent';
import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';

describe('while the request is in flight', () => {
  function renderLoadingSheet(onClose = jest.fn()) {
    return renderComponent(
      <ConfirmSheet
        isOpen
        isLoading
        title="Withdraw?"
        message="Once a week."
        confirmLabel="Withdraw"
        onClose={onClose}
        onConfirm={jest.fn()}
      />,
    );
  }

  test.each(['Cancel', 'Close', 'Withdraw'])('%s is disabled', async (name) => {
    await renderLoadingSheet();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('Android Back does not close the sheet', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderLoadingSheet(onClose);

    const isHandled = addEventListener.mock.calls.some(([, handleBackPress]) => handleBackPress());

    expect(isHandled).toBe(true);
    expect(onClose).not.toHaveBeenCalled();
  });
});
