import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const CONTROL_ROLE = /^(button|link|tab|radio|checkbox|switch|menuitem)$/;

/** Presses the enabled control named `name`, once it appears. Of several, the last is on top. */
export async function press(name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(CONTROL_ROLE, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

/** Replaces the text of the field labelled `label`, once it appears. */
export async function fill(label: string | RegExp, text: string): Promise<void> {
  const field = await waitFor(() => {
    const input = screen.getAllByLabelText(label).findLast(({ type }) => type === 'TextInput');
    if (!input) throw new Error(`no text input is labelled ${label}`);
    return input;
  });
  fireEvent.changeText(field, text);
}

export async function scanBarcode(data: string): Promise<void> {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data, type: 'ean13' });
}

/** Waits until no element has `text`. Unlike waitForElementToBeRemoved, it may be gone already. */
export async function waitForAbsence(text: string | RegExp): Promise<void> {
  await waitFor(() => {
    if (screen.queryAllByText(text).length > 0) throw new Error(`${text} is still on the screen`);
  });
}

/** Replaces the sign-in code, whose input is hidden from screen readers behind one button. */
export async function fillSignInCode(code: string): Promise<void> {
  const input = await screen.findByTestId('otp-input-hidden', { includeHiddenElements: true });
  fireEvent.changeText(input, code);
}
