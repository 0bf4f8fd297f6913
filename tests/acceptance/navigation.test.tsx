import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createAppPhone } from '@/tests/support/appPhone';
import { seedStoreWithItem } from '@/tests/support/buyerActions';
import { press, waitForAbsence } from '@/tests/support/userActions';

const DESCRIPTION = 'Coton, tailles M à XL';
const CONTACT_SHEET_TITLE = 'WhatsApp is not on this phone';

let city;
let store;

beforeAll(async () => {
  ({ city, store } = await seedStoreWithItem({ name: 'Robe wax', description: DESCRIPTION }));
});

async function launchAtHome() {
  const phone = await createAppPhone({ city });
  phone.device.isWhatsAppInstalled = false;
  await phone.launch();
  return phone;
}

async function launchAtItem() {
  const phone = await launchAtHome();
  await press(/^Robe wax,/);
  await screen.findByText(DESCRIPTION);
  return phone;
}

/** Delivers both taps to the same control, as a phone does that has not drawn the next screen. */
async function pressTwice(name) {
  const control = await screen.findByRole('button', { name });
  let pressable = control;
  while (!pressable.props.onPress) pressable = pressable.parent;
  const { onPress } = pressable.props;
  fireEvent.press(control);
  await new Promise((resolve) => setImmediate(resolve));
  onPress();
}

describe('a double tap', () => {
  test('on a card opens one screen', async () => {
    await launchAtHome();
    await pressTwice(/^Robe wax,/);
    await screen.findByText(DESCRIPTION);

    await press('Back');

    expect(await screen.findByText(`Search in ${city.name}`)).toBeOnTheScreen();
  });

  test('on Back leaves one screen', async () => {
    await launchAtItem();
    await press(new RegExp(`^${store.name},`));
    await waitForAbsence(DESCRIPTION);

    await pressTwice('Back');
    await new Promise((resolve) => setImmediate(resolve));

    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
  });
});

describe('a link opened while the app is running', () => {
  const includeHidden = { includeHiddenElements: true };

  test('is not covered by a sheet', async () => {
    const phone = await launchAtItem();
    await press('Message on WhatsApp');
    await screen.findByText(CONTACT_SHEET_TITLE);

    phone.openLink(`https://etala.example/s/${store.slug}`);
    await screen.findByRole('heading', { name: store.name });

    expect(screen.queryByText(CONTACT_SHEET_TITLE, includeHidden)).toBeNull();
  });

  test('is not covered by a modal', async () => {
    const phone = await launchAtItem();
    await press(/photo 1/i);
    await screen.findByLabelText('Close');

    phone.openLink(`https://etala.example/s/${store.slug}`);
    await screen.findByRole('heading', { name: store.name });

    expect(screen.queryByLabelText('Close', includeHidden)).toBeNull();
  });
});

describe('a sheet', () => {
  test('dismisses the keyboard that would cover it', async () => {
    await launchAtItem();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await press('Message on WhatsApp');
    await screen.findByText(CONTACT_SHEET_TITLE);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('hides the screen behind it from screen readers until it closes', async () => {
    const phone = await launchAtItem();
    await press('Message on WhatsApp');
    await screen.findByText(CONTACT_SHEET_TITLE);

    fireEvent(screen.UNSAFE_getByType(BottomSheetModal), 'change', 0);
    await waitForAbsence(DESCRIPTION);
    phone.pressBackButton();

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  });

  test("closes on the system's back button, and the screen stays", async () => {
    const phone = await launchAtItem();
    await press('Message on WhatsApp');
    await screen.findByText(CONTACT_SHEET_TITLE);

    phone.pressBackButton();

    await waitForAbsence(CONTACT_SHEET_TITLE);
    expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
  });
});
