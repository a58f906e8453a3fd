import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { LANGUAGE_NAMES, LANGUAGES } from '../config/languages';
import { languageChanged, selectLanguage } from '../state/profile/profileSlice';
import { ListGroup } from './ListGroup';
import { ChoiceRow } from './ListRows';

export function LanguagePicker() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const currentLanguage = useSelector(selectLanguage);
  return (
    <ListGroup role="radiogroup" title={t('settings.language')}>
      {LANGUAGES.map(language => (
        <ChoiceRow
          key={language}
          role="radio"
          label={LANGUAGE_NAMES[language]}
          isChecked={language === currentLanguage}
          onPress={() => dispatch(languageChanged(language))}
        />
      ))}
    </ListGroup>
  );
}
