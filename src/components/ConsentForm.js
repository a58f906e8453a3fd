import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { FactList } from './FactList';
import { ListGroup } from './ListGroup';
import { ChoiceRow, LinkRow } from './ListRows';

const FACT_ICONS = {
  sent: 'paper-plane',
  ai: 'sparkles',
  private: 'lock-closed',
};

export function ConsentFacts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FactList translationKey="consent.facts" icons={FACT_ICONS}>
      <LinkRow
        icon="document-text"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </FactList>
  );
}

export function ConsentForm({ onConsent }) {
  const { t } = useTranslation();
  const [isParent, setIsParent] = useState(false);
  const [hasAgreed, setHasAgreed] = useState(false);

  return (
    <>
      <ListGroup>
        <ChoiceRow
          role="checkbox"
          label={t('consent.isParent')}
          detail={t('consent.isParentDetail')}
          isChecked={isParent}
          onPress={() => setIsParent(!isParent)}
        />
        <ChoiceRow
          role="checkbox"
          label={t('consent.agreement')}
          detail={t('consent.agreementDetail')}
          isChecked={hasAgreed}
          onPress={() => setHasAgreed(!hasAgreed)}
        />
      </ListGroup>
      <Button
        label={t('consent.give')}
        isDisabled={!isParent || !hasAgreed}
        onPress={onConsent}
      />
    </>
  );
}
