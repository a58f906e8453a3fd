import { useTranslation } from 'react-i18next';
import { ListGroup } from './ListGroup';
import { InfoRow } from './ListRows';

/** Each key of `icons` names a `{ title, text }` under translationKey. */
export function FactList({ title, translationKey, icons, children }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={title}>
      {Object.entries(icons).map(([factKey, icon]) => (
        <InfoRow
          key={factKey}
          icon={icon}
          label={t(`${translationKey}.${factKey}.title`)}
          detail={t(`${translationKey}.${factKey}.text`)}
        />
      ))}
      {children}
    </ListGroup>
  );
}
