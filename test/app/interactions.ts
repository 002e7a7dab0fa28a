import { act, fireEvent, screen } from '@testing-library/react-native';

// Each function waits for its element, and then for the promises that the event started.

async function pressElement(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

/** Presses a chip, or an option of an open sheet. */
export function selectOption(name: string | RegExp) {
  return pressElement('radio', name);
}

/** Replaces the text of the field labelled `label`. */
export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

export async function setSwitch(label: string, value: boolean) {
  const control = await screen.findByLabelText(label);
  await act(async () => void fireEvent(control, 'valueChange', value));
}
