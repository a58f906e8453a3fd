import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PIN_LENGTH } from '../config/limits';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import { useTypography } from '../hooks/useTypography';
import { createStylesHook, radii, spacing, touchTargets } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

function PinDots({ digitCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('pin.digitsEntered', { digitCount })}
      style={styles.dots}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < digitCount && styles.filledDot]}
        />
      ))}
    </View>
  );
}

export function PinPad({ prompt, hint, errorText, isDisabled, onComplete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort, isLandscapePhone } = useLayout();
  const typography = useTypography();
  const [pin, setPin] = useState('');
  const areKeysDisabled = isDisabled || pin.length === PIN_LENGTH;
  const keyStyle = [
    styles.key,
    isShort && styles.shortKey,
    isDisabled && styles.disabledKey,
  ];
  useAnnouncement(errorText ?? prompt);

  async function appendDigit(digit) {
    const newPin = pin + digit;
    setPin(newPin);
    if (newPin.length === PIN_LENGTH) {
      await onComplete(newPin);
      setPin('');
    }
  }

  return (
    <View style={[styles.pad, isLandscapePhone && styles.row]}>
      <View style={[styles.section, styles.prompt]}>
        <AppText variant="heading" isCentered>
          {prompt}
        </AppText>
        <AppText
          color={errorText ? 'danger' : 'textSecondary'}
          isCentered
          // Reserves two lines, so that an error does not move the keys.
          style={{ minHeight: 2 * typography.body.lineHeight }}
        >
          {errorText ?? hint}
        </AppText>
        <PinDots digitCount={pin.length} />
      </View>
      <View
        style={[
          styles.section,
          styles.keys,
          isLandscapePhone && styles.compactKeys,
        ]}
      >
        {DIGITS.map(digit => (
          <Touchable
            key={digit}
            label={digit}
            isDisabled={areKeysDisabled}
            onPress={() => appendDigit(digit)}
            style={[keyStyle, styles.digitKey]}
          >
            <AppText variant="title">{digit}</AppText>
          </Touchable>
        ))}
        <Touchable
          label={t('pin.deleteDigit')}
          isDisabled={areKeysDisabled}
          onPress={() => setPin(pin.slice(0, -1))}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={30} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  pad: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', gap: spacing.lg },
  section: { flexShrink: 1, width: '100%', maxWidth: 360 },
  prompt: { gap: spacing.xs },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.xl,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 2,
    borderColor: colors.violet,
    borderRadius: radii.pill,
  },
  filledDot: { backgroundColor: colors.violet },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: spacing.md,
  },
  compactKeys: { rowGap: spacing.xs },
  key: {
    width: '29.3%',
    marginHorizontal: '2%',
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  shortKey: { minHeight: touchTargets.parent },
  digitKey: {
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabledKey: { opacity: 0.35 },
}));
