import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { MAX_AGE, MIN_AGE } from '../config/limits';
import { createStylesHook, radii, spacing, touchTargets } from '../theme';
import { translateError } from '../translations';
import { AppText } from './AppText';
import { FormField } from './FormFields';
import { FieldError } from './TextField';
import { Touchable } from './Touchable';

const AGES = Array.from(
  { length: MAX_AGE - MIN_AGE + 1 },
  (_, index) => MIN_AGE + index,
);

function AgeField({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'age',
  });

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('profile.age')}</AppText>
      <View role="radiogroup" aria-label={t('profile.age')} style={styles.ages}>
        {AGES.map(age => (
          <Touchable
            key={age}
            role="radio"
            label={t('profile.ageInYears', { age })}
            aria-checked={age === field.value}
            onPress={() => field.onChange(age)}
            style={[styles.age, age === field.value && styles.selectedAge]}
          >
            <AppText
              variant="heading"
              color={age === field.value ? 'onPrimary' : 'text'}
            >
              {age}
            </AppText>
          </Touchable>
        ))}
      </View>
      <FieldError
        text={fieldState.error && translateError(fieldState.error.message)}
      />
      <AppText variant="caption" color="textSecondary">
        {t('profile.ageHint')}
      </AppText>
    </View>
  );
}

export function ChildProfileFields({ form }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View style={styles.field}>
        <FormField
          form={form}
          name="childName"
          label={t('profile.name')}
          autoCapitalize="words"
          autoComplete="off"
          // The age comes next, so Enter does not submit the form.
          onSubmitEditing={Keyboard.dismiss}
        />
        <AppText variant="caption" color="textSecondary">
          {t('profile.nameHint')}
        </AppText>
      </View>
      <AgeField form={form} />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  field: { gap: spacing.xs },
  ages: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  age: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: touchTargets.child,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selectedAge: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
