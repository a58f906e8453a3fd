import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { recordEvent } from '../../state/analytics/analyticsThunks';
import { selectCardById } from '../../state/cards/cardsSlice';
import { isMediaPending } from '../../utils/cardMedia';
import { MessageScreen } from './components/MessageScreen';
import { PageLoader } from './components/PageLoader';

export function ColoringScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const card = useSelector(state => selectCardById(state, route.params.cardId));
  const [canStartWithoutPicture, setCanStartWithoutPicture] = useState(
    card.coloringPage !== null,
  );

  useEffect(() => {
    dispatch(recordEvent('coloring_opened'));
  }, [dispatch]);

  if (isMediaPending(card, 'image') && !canStartWithoutPicture) {
    return (
      <MessageScreen
        text={t('coloring.picturePending')}
        actionIcon="brush"
        actionLabel={t('coloring.blankPage')}
        onAction={() => setCanStartWithoutPicture(true)}
      />
    );
  }
  return <PageLoader card={card} />;
}
