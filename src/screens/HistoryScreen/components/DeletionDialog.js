import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Dialog } from '../../../components/Dialog';
import { useDispatchWithToast } from '../../../hooks/useDispatchWithToast';
import { selectIsGuest } from '../../../state/account/accountSlice';
import { deleteQuestions } from '../../../state/questions/historyThunks';

export function DeletionDialog({ questions, onClose }) {
  const { t } = useTranslation();
  const dispatchWithToast = useDispatchWithToast();
  const isGuest = useSelector(selectIsGuest);
  const consequence = isGuest
    ? t('history.guestDeletion')
    : t('history.accountDeletion');
  const quotation = t('common.quotation', { text: questions[0].text });

  function confirmDeletion() {
    dispatchWithToast(deleteQuestions(questions.map(question => question.id)));
  }

  return (
    <Dialog
      title={t('history.deletionTitle', { count: questions.length })}
      message={
        questions.length === 1 ? `${quotation}\n\n${consequence}` : consequence
      }
      actions={[
        {
          label: t('history.delete'),
          variant: 'danger',
          onPress: confirmDeletion,
        },
      ]}
      onClose={onClose}
    />
  );
}
