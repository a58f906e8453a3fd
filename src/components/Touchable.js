import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Ignores presses while the promise from the previous onPress is pending. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const isHandlingPressRef = useRef(false);

  async function handlePress() {
    if (isHandlingPressRef.current) {
      return;
    }
    isHandlingPressRef.current = true;
    try {
      await onPress();
    } finally {
      isHandlingPressRef.current = false;
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
});
