import { getDemoItemId } from '../demo/demoIds';
import type { Scenario } from './support/scenario';

export default [
  { name: 'city-picker', city: null },
  { name: 'home' },
  { name: 'home-empty', city: 'korhogo' },
  { name: 'home-loading', network: 'stalled' },
  { name: 'home-failed', network: 'offline' },
  {
    name: 'home-saved',
    city: 'lagos',
    async run({ setNetwork, openPath }) {
      await setNetwork('offline');
      await openPath('/');
    },
  },
  { name: 'item', path: `/i/${getDemoItemId('chez-awa', 'Robe wax manches courtes')}` },
  { name: 'store', path: '/s/chez-awa' },
] satisfies Scenario[];
