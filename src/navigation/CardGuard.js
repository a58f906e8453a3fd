import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { selectCardById } from '../state/cards/cardsSlice';

function CardGuard({ cardId, children }) {
  const navigation = useNavigation();
  const hasCard = useSelector(state => Boolean(selectCardById(state, cardId)));
  return hasCard ? (
    children
  ) : (
    <RecoveryScreen cause="deletedCard" onRetry={() => navigation.popToTop()} />
  );
}

/** A screen layout: sync can delete a card while one of its screens is open. */
export function renderCardGuard({ route, children }) {
  return <CardGuard cardId={route.params.cardId}>{children}</CardGuard>;
}
