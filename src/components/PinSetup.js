import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from './PinPad';

/** Calls onComplete(pin) after the same PIN was entered twice. */
export function PinSetup({ onComplete }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function handlePin(pin) {
    if (firstPin === null) {
      setFirstPin(pin);
      setHasMismatch(false);
      return;
    }
    if (pin === firstPin) {
      await onComplete(pin);
    }
    setHasMismatch(pin !== firstPin);
    setFirstPin(null);
  }

  return (
    <PinPad
      prompt={firstPin === null ? t('pin.choose') : t('pin.repeat')}
      hint={t('pin.setupHint')}
      errorText={hasMismatch ? t('pin.mismatch') : null}
      onComplete={handlePin}
    />
  );
}
