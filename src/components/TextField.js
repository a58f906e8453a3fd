import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTypography } from '../hooks/useTypography';
import {
  createStylesHook,
  radii,
  spacing,
  touchTargets,
  useColors,
} from '../theme';
import { AppText } from './AppText';

export function FieldError({ text }) {
  useAnnouncement(text);
  return text ? (
    <AppText variant="caption" color="danger">
      {text}
    </AppText>
  ) : null;
}

export function TextField({
  label,
  errorText,
  accessory,
  variant = 'reading',
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const { fontFamily, fontSize } = useTypography()[variant];
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            { fontFamily, fontSize },
            accessory && styles.inputWithAccessory,
            isFocused && styles.focused,
            errorText && styles.invalid,
            style,
          ]}
          {...inputProps}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <FieldError text={errorText} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: touchTargets.child,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  inputWithAccessory: { paddingRight: touchTargets.child },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  accessory: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
  },
}));
