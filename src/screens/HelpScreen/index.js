import { useTranslation } from 'react-i18next';
import { Mascot } from '../../components/Mascot';
import { Screen } from '../../components/Screen';
import { SpokenMessage } from '../../components/SpokenMessage';
import { HELPLINE_BY_REGION } from '../../config/helplines';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { Helpline } from './components/Helpline';

export function HelpScreen() {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { height, isShort, isNarrow } = useLayout();
  const helpline = HELPLINE_BY_REGION[locale.getRegionCode()];

  return (
    <Screen title={t('help.title')} isCentered>
      {!isShort && !isNarrow && <Mascot pose="caring" size={height * 0.15} />}
      <SpokenMessage
        text={t('help.emergency')}
        variant="reading"
        backgroundColor="highlight"
        isAnnounced
      />
      <SpokenMessage
        text={t('help.advice')}
        variant="reading"
        backgroundColor="surface"
      />
      {helpline && <Helpline {...helpline} />}
    </Screen>
  );
}
