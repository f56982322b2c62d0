import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

/** Presses `element`, without waiting for a dialog that its handler opens. */
export function pressElement(element, event = undefined) {
  return act(async () => void fireEvent.press(element, event));
}

/** Waits until the button called `name` is enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  await pressElement(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressText(text: string) {
  await pressElement(await screen.findByText(text));
}

/** Presses an action of the open `ActionSheet`. On iOS it runs once the modal reports its dismissal. */
export async function selectSheetAction(label: string) {
  const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
  await pressText(label);
  await act(async () => modal.props.onDismiss());
}
