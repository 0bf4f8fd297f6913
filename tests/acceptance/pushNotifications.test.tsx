import { act, screen } from '@testing-library/react-native';

import { formatAmount } from '@/domain/money';
import { createAppPhone } from '@/tests/support/appPhone';
import {
  changeSeededPrice,
  matchPriceDrop,
  saveItemOnNewPhone,
  seedStoreWithItem,
} from '@/tests/support/buyerActions';
import { listDeviceDocuments, waitForDeviceDocuments } from '@/tests/support/buyerFixtures';
import { readPushMessages } from '@/tests/support/fixtures';
import { press, waitForAbsence } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

const PROMPT_REASON = /We notify you when an item that you saved gets cheaper/;

const waitForPush = (phone) =>
  waitUntil(async () => (await readPushMessages(phone.push.token))[0] ?? null);

const waitForReadNotice = (phone) =>
  waitUntil(
    async () => (await listDeviceDocuments(phone, 'notices')).find(({ read }) => read) ?? null,
  );

describe('the permission request', () => {
  let city;
  let item;

  beforeAll(async () => {
    ({ city, item } = await seedStoreWithItem());
  });

  async function saveFirstItem(permission = 'requestable') {
    const phone = await createAppPhone({ city });
    phone.push.permission = permission;
    await phone.launch();
    await screen.findByText(item.name);
    expect(screen.queryByText(PROMPT_REASON)).toBeNull();
    await press('Save Robe wax');
    return phone;
  }

  test('gives its reason at the first save, before the OS dialog', async () => {
    const phone = await saveFirstItem();

    expect(await screen.findByText(PROMPT_REASON)).toBeOnTheScreen();
    expect(phone.push.permissionRequestCount).toBe(0);
  });

  test('registers the token once it is granted', async () => {
    const phone = await saveFirstItem();

    await press('Notify me');

    expect(await waitForDeviceDocuments(phone, 'devices')).toEqual([
      { push_token: phone.push.token, language: 'en' },
    ]);
  });

  test('is not repeated after "Not now"', async () => {
    const phone = await saveFirstItem();
    await press('Not now');
    await waitForAbsence(PROMPT_REASON);

    await phone.launch();
    await press('Remove Robe wax from favourites');
    await press('Save Robe wax');

    await screen.findByRole('button', { name: 'Remove Robe wax from favourites' });
    expect(screen.queryByText(PROMPT_REASON)).toBeNull();
  });

  test("leads to the phone's settings from Notifications when the OS blocks it", async () => {
    const phone = await saveFirstItem('blocked');

    await press('Notifications');
    await press('Turn on');

    expect(phone.device.settingsOpenCount).toBe(1);
  });
});

test("the channel is created at start, named in the phone's language", async () => {
  const phone = await createAppPhone({ language: 'fr' });

  await phone.launch();

  expect(await waitUntil(() => phone.push.channelName)).toBe('Baisses de prix');
});

test('the unread count and the list show a drop when the push permission is denied', async () => {
  const { city, item } = await seedStoreWithItem();
  const phone = await createAppPhone({ city });
  phone.push.permission = 'blocked';
  await phone.launch();
  await press('Save Robe wax');
  await waitForDeviceDocuments(phone, 'favourites');
  await changeSeededPrice(item, 8000);
  await waitForDeviceDocuments(phone, 'notices');

  await phone.launch();
  await press('Notifications, 1 new');

  expect(await screen.findByRole('button', { name: matchPriceDrop(10_000, 8000) })).toBeTruthy();
});

describe('after a drop is pushed', () => {
  let phone;
  let pushMessage;

  beforeEach(async () => {
    const { city, item } = await seedStoreWithItem();
    phone = await saveItemOnNewPhone(city, item);
    await changeSeededPrice(item, 8000);
    pushMessage = await waitForPush(phone);
  });

  async function expectItemDetail() {
    await screen.findByRole('button', { name: 'Message on WhatsApp' });
    expect(await screen.findByText(formatAmount(8000, 'XOF'))).toBeOnTheScreen();
  }

  test('a push in the foreground updates the bell', async () => {
    act(() => phone.push.receivePush());

    expect(await screen.findByRole('button', { name: 'Notifications, 1 new' })).toBeOnTheScreen();
  });

  test('tapping the push opens the item at its new price', async () => {
    act(() => phone.push.tapPush(pushMessage.data));

    await expectItemDetail();
  });

  test('tapping the push marks its notice as read', async () => {
    act(() => phone.push.tapPush(pushMessage.data));

    expect(await waitForReadNotice(phone)).toMatchObject({ new_minor: 8000 });
  });

  test('tapping the push opens the item from a cold start, above Home', async () => {
    screen.unmount();
    phone.push.tapPush(pushMessage.data);

    await phone.launch();

    await expectItemDetail();
    await press('Back');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('tapping the notice opens the item', async () => {
    await phone.launch('/notifications');

    await press(matchPriceDrop(10_000, 8000));

    await expectItemDetail();
  });

  test('leaving Notifications clears the badge', async () => {
    await phone.launch();
    await press('Notifications, 1 new');
    await screen.findByText('New');

    await press('Back');

    await waitForReadNotice(phone);
    expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});
