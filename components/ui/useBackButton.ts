import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onPress` instead of navigating when Android's back button is pressed on this screen. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const isScreenFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || !isScreenFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isScreenFocused]);
}
