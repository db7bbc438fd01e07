// The sheet of a saved trip: its costs as they were saved, and its actions.

import { sumTripLegs } from '@voiela/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { openNavigation } from '../../helpers/openNavigation';
import { useTripFormatters } from '../../hooks/useTripFormatters';
import type { SavedTrip } from '../../stores/savedTripsStore';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import SplitRow from '../SplitRow';
import CostBreakdown from './CostBreakdown';
import SheetScrollView from './SheetScrollView';
import TotalAmount from './TotalAmount';

interface SavedTripDetailsProps {
  trip: SavedTrip;
  onUpdate: () => void;
  onDelete: () => void;
}

export default function SavedTripDetails({
  trip,
  onUpdate,
  onDelete,
}: SavedTripDetailsProps) {
  const { t } = useTranslation();
  const { formatLength, formatVehicle, formatDate } = useTripFormatters();
  const [outboundLeg] = trip.legs;
  const { destination, avoidTolls } = outboundLeg;
  const totals = sumTripLegs(trip.legs);

  return (
    <SheetScrollView>
      <SplitRow trailing={<TotalAmount totals={totals} />}>
        <AppText role="heading" variant="heading">
          {formatLength(totals)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {outboundLeg.isEstimate
            ? t('trips.plan.estimateNotice')
            : formatVehicle(outboundLeg.vehicle)}
        </AppText>
      </SplitRow>
      <Button
        icon={Navigation}
        label={t('trips.plan.navigate')}
        onPress={() => openNavigation({ destination, avoidTolls })}
      />
      <Banner
        message={t('trips.saved.savedOn', { date: formatDate(trip.savedAt) })}
        action={{ label: t('trips.saved.update'), onPress: onUpdate }}
      />
      <CostBreakdown legs={trip.legs} />
      <Button
        variant="destructive"
        label={t('trips.saved.delete')}
        onPress={onDelete}
      />
    </SheetScrollView>
  );
}
