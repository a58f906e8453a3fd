import { Button } from './Button';
import { ErrorNotice } from './Notice';

/** Submits a useValidatedForm form, and shows why the last attempt failed. */
export function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <ErrorNotice errorCode={form.errorCode} />
      <Button
        onPress={form.submitForm}
        isBusy={form.isSubmitting}
        {...buttonProps}
      />
    </>
  );
}
