// A tag's status as a dot and a word.

import type { TagStatus } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import StatusLabel, { type StatusTone } from '../StatusLabel';

const TONE_BY_STATUS: Record<TagStatus, StatusTone> = {
  active: 'success',
  blocked_pending: 'warning',
  blocked: 'error',
  returned: 'secondary',
};

interface TagStatusLabelProps {
  status: TagStatus;
}

export default function TagStatusLabel({ status }: TagStatusLabelProps) {
  const { t } = useTranslation();
  return (
    <StatusLabel
      label={t(`accounts.tag.statuses.${status}`)}
      tone={TONE_BY_STATUS[status]}
    />
  );
}
