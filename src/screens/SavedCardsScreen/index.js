import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { MascotMessage } from '../../components/MascotMessage';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../hooks/useLayout';
import { useOpenAskScreen } from '../../hooks/useOpenAskScreen';
import { selectCardsNewestFirst } from '../../state/cards/cardsSlice';
import { spacing } from '../../theme';
import { CardTile } from './components/CardTile';

const PHONE_COLUMN_WIDTH = 160;
const TABLET_COLUMN_WIDTH = 270;

function renderCard({ item: card }) {
  return <CardTile card={card} />;
}

export function SavedCardsScreen() {
  const { t } = useTranslation();
  const cards = useSelector(selectCardsNewestFirst);
  const openAskScreen = useOpenAskScreen();
  const { width, isTablet, isVeryNarrow } = useLayout();
  const columnWidth = isTablet ? TABLET_COLUMN_WIDTH : PHONE_COLUMN_WIDTH;

  if (cards.length === 0) {
    return (
      <Screen title={t('savedCards.title')}>
        <MascotMessage pose="curious" text={t('savedCards.empty')}>
          <Button
            variant="yellow"
            icon="help-circle"
            label={t('ask.title')}
            onPress={openAskScreen}
          />
        </MascotMessage>
      </Screen>
    );
  }
  return (
    <Screen title={t('savedCards.title')} isScrollable={false}>
      <FlashList
        data={cards}
        keyExtractor={card => card.id}
        renderItem={renderCard}
        numColumns={isVeryNarrow ? 1 : Math.floor(width / columnWidth)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.sm },
});
