import type { Scenario } from './support/scenario';

export default [
  {
    name: 'buyer',
    path: '/settings',
    async run({ t, press, capture }) {
      await capture('list');
      await press(t('settings.language.title'));
      await capture('language');
      await press(t('settings.language.automatic'));
      await press(t('settings.credits.title'));
      await capture('credits');
    },
  },
  {
    name: 'seller',
    path: '/settings',
    seller: 'chez-awa',
    async run({ t, press, capture, scrollDown, setNetwork }) {
      await press(t('settings.alerts.title'));
      await capture('alerts-on');
      await scrollDown(1000);
      await capture('account');
      await press(t('settings.signOut.action'));
      await capture('sign-out');
      await press(t('common.cancel'));

      await press(t('settings.deletion.store.title'));
      await capture('delete-store');
      await press(t('common.back'));
      await press(t('settings.deletion.account.title'));
      await scrollDown(1000);
      await capture('delete-account');

      // Offline, so that the demo account survives.
      await setNetwork('offline');
      await press(t('settings.deletion.account.action'));
      await capture('delete-confirmation');
      await press(t('settings.deletion.confirm'));
      await capture('delete-offline');
    },
  },
  {
    name: 'sign-out-unsent',
    path: '/items',
    seller: 'adjame-phone',
    async run({ t, press, fill, openPath, setNetwork, waitForIdle }) {
      await setNetwork('offline');
      await press(t('items.list.actionsFor', { name: 'Tecno Spark 20 128 Go' }));
      await press(t('items.actions.editStock'));
      await fill(t('items.form.stock'), '5');
      await press(t('common.save'));
      await waitForIdle();
      await openPath('/settings');
      await press(t('settings.signOut.action'));
    },
  },
  { name: 'delete-account-without-store', path: '/settings/delete-account', seller: 'new' },
] satisfies Scenario[];
