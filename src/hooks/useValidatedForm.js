import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { getErrorCode } from '../utils/appError';

/** onSubmit gets the schema's output. Its rejection becomes `errorCode`. */
export function useValidatedForm({ schema, defaultValues, onSubmit }) {
  const { control, formState, handleSubmit, setError, getValues, reset } =
    useForm({ resolver: valibotResolver(schema), defaultValues });
  const { isSubmitting, isDirty, errors } = formState;

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      setError('root', { message: getErrorCode(error) });
    }
  }

  async function submitForm() {
    if (!isSubmitting) {
      await handleSubmit(submitValues)();
    }
  }

  return {
    control,
    submitForm,
    resetForm: reset,
    getValues,
    isSubmitting,
    isDirty,
    errorCode: errors.root?.message,
  };
}
