// A place's opening hours: always open, a weekly timetable or the publisher's text.

import {
  isOpenAllDay,
  type OpeningHours,
  type OpeningRule,
} from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow';
import Section from '../Section';

interface OpeningHoursSectionProps {
  openingHours: OpeningHours;
}

export default function OpeningHoursSection({
  openingHours,
}: OpeningHoursSectionProps) {
  const { t } = useTranslation();

  function formatDays({ firstDay, lastDay }: OpeningRule): string {
    if (firstDay === 1 && lastDay === 7) return t('places.hours.everyDay');
    const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
    return days.map(day => t(`places.hours.weekdays.${day}`)).join(' – ');
  }

  function formatPeriods({ periods }: OpeningRule): string {
    if (periods.length === 0) return t('places.hours.closed');
    if (isOpenAllDay(periods)) return t('places.hours.allDay');
    return periods
      .map(({ opens, closes }) => `${opens} – ${closes}`)
      .join('\n');
  }

  return (
    <Section title={t('places.hours.title')}>
      {openingHours.type === 'always' && (
        <ListRow title={t('places.hours.always')} />
      )}
      {openingHours.type === 'text' && <ListRow title={openingHours.text} />}
      {openingHours.type === 'weekly' &&
        openingHours.rules.map(rule => (
          <ListRow
            key={rule.firstDay}
            title={formatDays(rule)}
            value={formatPeriods(rule)}
          />
        ))}
    </Section>
  );
}
