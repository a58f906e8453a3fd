import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { CardBody } from '../../components/CardBody';
import { CardLayout } from '../../components/CardLayout';
import { Dialog } from '../../components/Dialog';
import { ListGroup } from '../../components/ListGroup';
import { InfoRow } from '../../components/ListRows';
import { useDispatchWithToast } from '../../hooks/useDispatchWithToast';
import { selectCardById } from '../../state/cards/cardsSlice';
import { reportCard } from '../../state/questions/historyThunks';

const REPORT_REASONS = ['wrong', 'unsuitable'];

export function CardReviewScreen({ route }) {
  const { t } = useTranslation();
  const dispatchWithToast = useDispatchWithToast();
  const card = useSelector(state => selectCardById(state, route.params.cardId));
  const [isReporting, setIsReporting] = useState(false);
  const reportActions = REPORT_REASONS.map(reason => ({
    label: t(`report.reasons.${reason}`),
    variant: 'outlined',
    onPress: () =>
      dispatchWithToast(reportCard(card.id, reason), t('report.sent')),
  }));

  return (
    <CardLayout
      card={card}
      footer={
        <Button
          variant="outlined"
          icon="flag-outline"
          label={t('report.title')}
          onPress={() => setIsReporting(true)}
        />
      }
    >
      <CardBody card={card} variant="body" />
      {card.terms.length > 0 && (
        <ListGroup title={t('history.terms')}>
          {card.terms.map(({ term, definition }, index) => (
            <InfoRow key={index} label={term} detail={definition} />
          ))}
        </ListGroup>
      )}
      <ListGroup title={t('quiz.title')}>
        {card.quiz.map(({ prompt, options, correctIndex }, index) => (
          <InfoRow key={index} label={prompt} detail={options[correctIndex]} />
        ))}
      </ListGroup>
      {isReporting && (
        <Dialog
          title={t('report.title')}
          message={t('report.message')}
          actions={reportActions}
          onClose={() => setIsReporting(false)}
        />
      )}
    </CardLayout>
  );
}
