import { NavigationContext } from 'expo-router/react-navigation';
import { use } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { GestureResponderEvent, PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Added while pressed. A control without visible content needs it for feedback. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a required label and press feedback. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle,
  onPress,
  ...props
}: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const navigation = use(NavigationContext);

  // A slow phone still shows a screen after leaving it, so a second tap would navigate again.
  function handlePress(event: GestureResponderEvent) {
    if (!navigation || navigation.isFocused()) onPress?.(event);
  }

  return (
    <Pressable
      {...props}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && [styles.dimmed, pressedStyle],
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
});
