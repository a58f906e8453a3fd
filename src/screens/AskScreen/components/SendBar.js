import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme';

export function SendBar({ canSend, hasTopicsButton, onSend, onShowTopics }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {hasTopicsButton && (
        <IconButton
          icon="grid"
          label={t('ask.allTopics')}
          color="onPrimary"
          backgroundColor="violet"
          onPress={onShowTopics}
        />
      )}
      <Button
        variant="yellow"
        icon="paper-plane"
        label={t('ask.send')}
        isDisabled={!canSend}
        onPress={onSend}
        style={styles.sendButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sendButton: { flex: 1 },
});
