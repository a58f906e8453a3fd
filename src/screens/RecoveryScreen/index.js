import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MascotMessage } from '../../components/MascotMessage';
import { Screen } from '../../components/Screen';

/** Needs neither the store nor a navigator. */
export function RecoveryScreen({ cause, onRetry }) {
  const { t } = useTranslation();
  const isStorageFailure = cause === 'storage';
  return (
    <Screen title="Wonderpip" hasBackButton={false}>
      <MascotMessage pose="caring" text={t(`recovery.${cause}`)}>
        <Button
          variant="yellow"
          icon={isStorageFailure ? 'refresh' : 'home'}
          label={isStorageFailure ? t('common.retry') : t('recovery.goHome')}
          onPress={onRetry}
        />
      </MascotMessage>
    </Screen>
  );
}
