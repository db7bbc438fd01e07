// The times, tag and reference of a charge.

import { getChargeTime, MINUTE_MS, type Charge } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { formatTagNumber, getTagLabel } from '../../helpers/tagDisplay';
import { useFormatters } from '../../hooks/useFormatters';
import { useTags } from '../../hooks/useTags';
import ListRow from '../ListRow';
import Section from '../Section';

interface ChargeDetailsProps {
  charge: Charge;
}

export default function ChargeDetails({ charge }: ChargeDetailsProps) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const tag = useTags().data?.find(({ id }) => id === charge.tagId);
  const formatInstant = (time: string) =>
    `${formatDate(time)} · ${formatTime(time)}`;
  const chargeTime = formatInstant(getChargeTime(charge));

  return (
    <Section title={t(`billing.charge.kind.${charge.kind}`)}>
      {charge.kind === 'toll' ? (
        <>
          <ListRow title={t('billing.charge.date')} value={chargeTime} />
          <ListRow
            title={t('billing.charge.vehicleClass')}
            value={String(charge.vehicleClass)}
          />
        </>
      ) : (
        <>
          <ListRow
            title={t('billing.charge.entry')}
            value={formatInstant(charge.startedAt)}
          />
          <ListRow title={t('billing.charge.exit')} value={chargeTime} />
          <ListRow
            title={t('billing.charge.duration')}
            value={formatDuration(
              Math.ceil(
                (Date.parse(charge.endedAt) - Date.parse(charge.startedAt)) /
                  MINUTE_MS
              )
            )}
          />
        </>
      )}
      {tag && (
        <ListRow
          title={t('billing.charge.tag')}
          subtitle={formatTagNumber(tag.number)}
          value={getTagLabel(tag)}
        />
      )}
      <ListRow title={t('billing.charge.reference')} value={charge.id} />
    </Section>
  );
}
