import { Pressable, StyleSheet } from 'react-native';

/** Anything that takes a tap. It is a button unless given another role, and dims while pressed. */
export function Touchable({ label, disabled, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
