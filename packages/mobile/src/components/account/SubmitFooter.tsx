// A form's submit button, under the failure that no field shows.

import type { FormSubmission } from '../../hooks/useFormSubmission';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import FooterNotices from '../FooterNotices';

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
      {!!submission.error && (
        <FooterNotices>
          <ErrorBanner error={submission.error} />
        </FooterNotices>
      )}
      <Button
        label={label}
        variant={variant}
        isLoading={submission.isPending}
        onPress={submission.submitForm}
      />
    </>
  );
}
