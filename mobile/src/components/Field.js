import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/index.js';
import { IconButton } from './IconButton.js';
import { Input } from './Input.js';
import { Text } from './Text.js';

export function FieldError({ children }) {
  return children ? (
    <Text role="alert" variant="caption" tone="error">
      {children}
    </Text>
  ) : null;
}

/** A framed input with its label inside and its error below. `secret` hides the text behind a toggle. */
export function Field({ label, error, secret, onBlur, style, ...props }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <View style={[styles.frame, focused && styles.focused, error && styles.invalid]}>
        <View style={styles.entry}>
          <Text variant="meta" tone="secondary" aria-hidden style={styles.label}>
            {label}
          </Text>
          <Input
            aria-label={label}
            {...(secret && { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false })}
            {...props}
            onFocus={() => setFocused(true)}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, props.multiline ? styles.multiline : styles.underLabel]}
          />
        </View>
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            tone="secondary"
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <FieldError>{error}</FieldError>
    </View>
  );
}

/** A Field of a react-hook-form form. `invalid` is what to say when its schema refuses the value. */
export function FormField({ control, name, invalid, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error && invalid}
      {...props}
    />
  );
}

const LABEL_HEIGHT = 23;

const useStyles = makeStyles(({ colors, radius }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  entry: { flex: 1 },
  label: { paddingHorizontal: 14, paddingTop: 7 },
  input: { paddingHorizontal: 14, paddingBottom: 9 },
  // The input reaches up over its label, so that the whole frame takes a tap.
  underLabel: { marginTop: -LABEL_HEIGHT, paddingTop: LABEL_HEIGHT, minHeight: 53 },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
