import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { MascotMessage } from '../../../components/MascotMessage';
import { Screen } from '../../../components/Screen';

export function MessageScreen({ text, actionIcon, actionLabel, onAction }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('coloring.title')}
      footer={
        <Button
          variant="yellow"
          icon={actionIcon}
          label={actionLabel}
          onPress={onAction}
        />
      }
    >
      <MascotMessage pose="curious" text={text} />
    </Screen>
  );
}
