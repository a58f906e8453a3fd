import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SpokenMessage } from '../../../components/SpokenMessage';
import { Tile } from '../../../components/Tile';
import { useIsSubscriptionActive } from '../../../hooks/useIsSubscriptionActive';
import { useLayout } from '../../../hooks/useLayout';
import { spacing } from '../../../theme';

const ACTIVITIES = [
  {
    route: 'Coloring',
    labelKey: 'card.color',
    icon: 'color-palette',
    backgroundColor: 'highlight',
  },
  {
    route: 'Quiz',
    labelKey: 'quiz.title',
    icon: 'bulb',
    backgroundColor: 'primarySoft',
  },
  {
    route: 'Flashcards',
    labelKey: 'flashcards.title',
    icon: 'copy',
    backgroundColor: 'successSoft',
  },
];

export function Activities({ cardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const isLocked = !useIsSubscriptionActive();
  const [hasPressedLocked, setHasPressedLocked] = useState(false);

  function openActivity(route) {
    if (isLocked) {
      setHasPressedLocked(true);
    } else {
      navigation.navigate(route, { cardId });
    }
  }

  return (
    <View style={styles.list}>
      {isLocked && (
        <SpokenMessage
          icon="lock-closed"
          text={t('card.locked')}
          variant="reading"
          backgroundColor={hasPressedLocked ? 'highlight' : 'violetSoft'}
          isAnnounced={hasPressedLocked}
        />
      )}
      <View style={[styles.list, !isNarrow && styles.row]}>
        {ACTIVITIES.map(({ route, labelKey, icon, backgroundColor }) => (
          <Tile
            key={route}
            label={t(labelKey)}
            backgroundColor={isLocked ? 'surface' : backgroundColor}
            accessibilityHint={isLocked ? t('card.locked') : undefined}
            onPress={() => openActivity(route)}
            style={[styles.tile, isNarrow ? styles.row : styles.columnTile]}
          >
            <Icon
              name={icon}
              size={34}
              color={isLocked ? 'inputBorder' : 'violet'}
            />
            <AppText variant={isNarrow ? 'heading' : 'label'}>
              {t(labelKey)}
            </AppText>
            {isLocked && (
              <View style={styles.lock}>
                <Icon name="lock-closed" size={16} color="textSecondary" />
              </View>
            )}
          </Tile>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  columnTile: { flex: 1, paddingHorizontal: spacing.xs },
  lock: { position: 'absolute', top: spacing.sm, right: spacing.md },
});
