import { useTranslation } from 'react-i18next';
import { useColoringPage } from '../hooks/useColoringPage';
import { MessageScreen } from './MessageScreen';
import { PageEditor } from './PageEditor';

export function PageLoader({ card }) {
  const { t } = useTranslation();
  const { page, hasFailed, retryOpening } = useColoringPage(card.id);

  if (hasFailed) {
    return (
      <MessageScreen
        text={t('coloring.openFailed')}
        actionIcon="refresh"
        actionLabel={t('common.retry')}
        onAction={retryOpening}
      />
    );
  }
  return <PageEditor card={card} page={page} />;
}
