import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { Surface } from '../../../components/Surface';
import { spacing } from '../../../theme';

export function Helpline({ name, phoneNumber }) {
  const { t } = useTranslation();
  const text = t('help.helpline', { name });
  // A voice reads "116 111" as one large number, which a child cannot dial.
  const spokenDigits = phoneNumber.match(/\d/g).join(', ');

  return (
    <Surface>
      <View style={styles.row}>
        <AppText variant="reading" style={styles.text}>
          {text}
        </AppText>
        <SpeakerButton text={`${text} ${spokenDigits}`} />
      </View>
      <AppText variant="display" color="violet" isCentered>
        {phoneNumber}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
