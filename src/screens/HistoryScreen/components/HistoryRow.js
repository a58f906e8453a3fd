import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Surface } from '../../../components/Surface';
import { spacing } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';

const STATUS_ICONS = {
  done: { name: 'checkmark-circle', color: 'success' },
  pending: { name: 'hourglass', color: 'textSecondary' },
  rejected: { name: 'remove-circle', color: 'textSecondary' },
  failed: { name: 'cloud-offline', color: 'textSecondary' },
  deleted: { name: 'trash', color: 'textSecondary' },
};

export function HistoryRow({ question, onDelete }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { status, text, askedAt, cardId } = question;
  const statusIcon = STATUS_ICONS[status];

  return (
    <Surface style={styles.row}>
      <View style={styles.details}>
        {status !== 'deleted' && <AppText variant="bodyBold">{text}</AppText>}
        <View style={styles.status}>
          <Icon size={16} {...statusIcon} />
          <AppText variant="caption" color={statusIcon.color}>
            {t(`history.status.${status}`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDateTime(askedAt, i18n.language)}
          </AppText>
        </View>
        {status === 'done' && (
          <Button
            variant="link"
            icon="reader-outline"
            label={t('history.viewCard')}
            onPress={() => navigation.navigate('CardReview', { cardId })}
            style={styles.cardLink}
          />
        )}
      </View>
      {status !== 'deleted' && (
        <IconButton
          icon="trash-outline"
          label={t('history.deleteQuestion', { text })}
          color="textSecondary"
          backgroundColor={null}
          onPress={onDelete}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingRight: spacing.xs,
  },
  details: { flex: 1, gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  cardLink: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    marginBottom: -spacing.md,
  },
});
