import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createAppPhone } from '@/tests/support/appPhone';
import { seedListedItem, seedStore } from '@/tests/support/fixtures';
import { press, waitForAbsence } from '@/tests/support/userActions';

const SITE_ORIGIN = 'https://etala.example';

let city;
let paths;

beforeAll(async () => {
  const seeded = await seedStore({ description: 'Couture sur mesure' });
  const item = await seedListedItem(seeded.store, { description: 'Coton, tailles M à XL' });
  city = seeded.city;
  paths = { store: `/s/${seeded.store.slug}`, item: `/i/${item.id}` };
});

async function launchFromLink(url, options = {}) {
  const phone = await createAppPhone(options);
  // expo-router reads the launch URL from expo-linking on iOS, and from React Native on Android.
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  await phone.launch(null);
  return phone;
}

describe.each([
  ['store', 'Couture sur mesure'],
  ['item', 'Coton, tailles M à XL'],
])('a %s link', (kind, description) => {
  test.each([SITE_ORIGIN, 'etala:/'])(
    'under %s opens from a cold start before a city is chosen',
    async (origin) => {
      await launchFromLink(`${origin}${paths[kind]}?fbclid=abc`);

      expect(await screen.findByText(description)).toBeOnTheScreen();
    },
  );

  test('leads Back to Home', async () => {
    await launchFromLink(SITE_ORIGIN + paths[kind], { city });
    await screen.findByText(description);

    await press('Back');

    await waitForAbsence(description);
    expect(await screen.findByText(`Search in ${city.name}`)).toBeOnTheScreen();
  });

  test("leads the system's back button to Home", async () => {
    const phone = await launchFromLink(SITE_ORIGIN + paths[kind], { city });
    await screen.findByText(description);

    phone.pressBackButton();

    await waitForAbsence(description);
    expect(await screen.findByText(`Search in ${city.name}`)).toBeOnTheScreen();
  });

  test('leads Back to the city picker when no city is chosen', async () => {
    await launchFromLink(SITE_ORIGIN + paths[kind]);
    await screen.findByText(description);

    await press('Back');

    await waitForAbsence(description);
    expect(await screen.findByText('Where do you shop?')).toBeOnTheScreen();
  });

  test('opens while the app is running', async () => {
    const phone = await createAppPhone({ city });
    await phone.launch();
    await screen.findByText(`Search in ${city.name}`);

    phone.openLink(SITE_ORIGIN + paths[kind]);

    expect(await screen.findByText(description)).toBeOnTheScreen();
  });
});
