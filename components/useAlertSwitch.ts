import * as Linking from 'expo-linking';

import { usePriceAlertState } from '@/hooks/useBuyer';
import { useServices } from '@/hooks/useServices';
import { areAlertsEnabled } from '@/services/buyer/priceAlerts';

import { useSaveFeedback } from './useSaveFeedback';

/** Price-drop pushes as one switch. Turning it on opens the phone's settings when they block it. */
export function useAlertSwitch() {
  const { priceAlerts } = useServices().buyerSession;
  const showSaveFeedback = useSaveFeedback();
  const alertState = usePriceAlertState();
  const isBlocked = alertState.permission === 'blocked';

  function setIsOn(isOn: boolean) {
    showSaveFeedback(priceAlerts.saveChoice(isOn ? 'on' : 'off'));
    if (isOn && isBlocked) void Linking.openSettings();
  }

  return { isOn: areAlertsEnabled(alertState), isBlocked, setIsOn };
}
