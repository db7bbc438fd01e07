// A form field's error, or else its hint.

import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

interface FieldMessageProps {
  hint?: string;
  errorMessage?: string;
}

export default function FieldMessage({
  hint,
  errorMessage,
}: FieldMessageProps) {
  useAnnouncement(errorMessage);

  if (errorMessage) {
    return (
      <AppText role="alert" variant="caption" color="error">
        {errorMessage}
      </AppText>
    );
  }
  return (
    !!hint && (
      <AppText variant="caption" color="secondary">
        {hint}
      </AppText>
    )
  );
}
