import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SpokenMessage } from '../../../components/SpokenMessage';
import { Surface } from '../../../components/Surface';
import { spacing } from '../../../theme';

export function Helpline({ name, phoneNumber }) {
  const { t } = useTranslation();
  const text = t('help.helpline', { name });
  // A voice reads "116 111" as one large number, which a child cannot dial.
  const spokenDigits = phoneNumber.match(/\d/g).join(', ');

  return (
    <Surface style={styles.helpline}>
      <SpokenMessage
        text={text}
        spokenText={`${text} ${spokenDigits}`}
        variant="reading"
        backgroundColor="surface"
      />
      <AppText variant="display" color="violet" isCentered>
        {phoneNumber}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  helpline: { gap: 0, padding: 0, paddingBottom: spacing.lg },
});
