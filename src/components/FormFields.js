import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { translateError } from '../translations';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

/**
 * `form` is the result of useValidatedForm. The Enter key focuses the field
 * nextFieldName or, without one, submits the form.
 */
export function FormField({ form, name, nextFieldName, ...textFieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      enterKeyHint={nextFieldName ? 'next' : 'done'}
      submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={
        nextFieldName ? () => form.focusField(nextFieldName) : form.submitForm
      }
      autoCorrect={false}
      errorText={fieldState.error && translateError(fieldState.error.message)}
      {...textFieldProps}
    />
  );
}

function getAutofillProps(autoComplete, hasAutofill) {
  return hasAutofill
    ? { autoComplete }
    : {
        autoComplete: 'off',
        importantForAutofill: 'no',
        // iOS offers saved passwords for a secure field of type `none`.
        textContentType: 'oneTimeCode',
      };
}

export function EmailField({ form, nextFieldName, hasAutofill = true }) {
  const { t } = useTranslation();
  return (
    <FormField
      form={form}
      name="email"
      nextFieldName={nextFieldName}
      label={t('account.email')}
      inputMode="email"
      autoCapitalize="none"
      {...getAutofillProps('username', hasAutofill)}
    />
  );
}

export function PasswordField({ form, isNew = false, hasAutofill = true }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const autoComplete = isNew ? 'new-password' : 'current-password';
  return (
    <FormField
      form={form}
      name="password"
      label={isNew ? t('account.newPassword') : t('account.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      {...getAutofillProps(autoComplete, hasAutofill)}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('account.hideText') : t('account.showText')}
          color="textSecondary"
          backgroundColor={null}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
