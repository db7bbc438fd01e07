// A form's submit button, under the failure that no field shows.

import type { FormSubmission } from '../../hooks/useFormSubmission';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';

interface SubmitFooterProps {
  label: string;
  submission: FormSubmission;
  variant?: 'primary' | 'destructive';
}

export default function SubmitFooter({
  label,
  submission,
  variant,
}: SubmitFooterProps) {
  return (
    <>
      <ErrorBanner error={submission.error} />
      <Button
        label={label}
        variant={variant}
        isLoading={submission.isPending}
        onPress={submission.submitForm}
      />
    </>
  );
}
