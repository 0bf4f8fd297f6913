import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface TouchableProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Added while pressed. A control without visible content needs it for feedback. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a required label and press feedback. */
export function Touchable({ role = 'button', style, pressedStyle, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      {...props}
      role={role}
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
