import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ChoiceRow } from '../../../components/ListRows';

export function PlanPicker({ plans, selectedPlan, onSelect }) {
  const { t } = useTranslation();
  return (
    <ListGroup role="radiogroup" title={t('subscription.choosePlan')}>
      {plans.map(({ plan, price }) => (
        <ChoiceRow
          key={plan}
          role="radio"
          label={t(`subscription.plans.${plan}.name`)}
          detail={t(`subscription.plans.${plan}.price`, { price })}
          isChecked={plan === selectedPlan}
          onPress={() => onSelect(plan)}
        />
      ))}
    </ListGroup>
  );
}
