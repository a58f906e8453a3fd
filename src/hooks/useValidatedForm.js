import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { getErrorCode } from '../utils/appError';

/** onSubmit gets the schema's output. Its rejection becomes `errorCode`. */
export function useValidatedForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: valibotResolver(schema), defaultValues });
  const { isSubmitting, isDirty, errors } = form.formState;
  const { clearErrors } = form;

  // The errors of one schema do not apply to the next.
  useEffect(() => clearErrors(), [clearErrors, schema]);

  async function submitValues(values) {
    // The keyboard would cover the error notice and, on Android, a toast.
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: getErrorCode(error) });
    }
  }

  async function submitForm() {
    if (!isSubmitting) {
      await form.handleSubmit(submitValues)();
    }
  }

  return {
    control: form.control,
    submitForm,
    resetForm: form.reset,
    focusField: form.setFocus,
    getValues: form.getValues,
    isSubmitting,
    isDirty,
    errorCode: errors.root?.message,
  };
}
