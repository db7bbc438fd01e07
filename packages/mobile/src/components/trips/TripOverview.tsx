// The sheet of Plan a trip: an invitation at first, then the routes and their costs.

import { useTranslation } from 'react-i18next';
import type { TripPlanner } from '../../hooks/useTripPlanner';
import type { TripLegs } from '../../stores/savedTripsStore';
import AppText from '../AppText';
import Button from '../Button';
import QueryView from '../QueryView';
import CostBreakdown from './CostBreakdown';
import DestinationParkingSection from './DestinationParkingSection';
import RouteChoices from './RouteChoices';
import SheetScrollView from './SheetScrollView';
import StopsSection from './StopsSection';
import TripActions from './TripActions';
import TripOptionChips from './TripOptionChips';

interface TripOverviewProps {
  planner: TripPlanner;
  onPriceEdit: () => void;
}

export default function TripOverview({
  planner,
  onPriceEdit,
}: TripOverviewProps) {
  const { t } = useTranslation();
  const { origin, destination, editEndpoint } = planner.endpoints;

  if (!origin || !destination) {
    const missingName = destination ? 'origin' : 'destination';
    return (
      <SheetScrollView>
        <AppText role="heading" variant="title">
          {t('trips.plan.title')}
        </AppText>
        <AppText color="secondary">{t('trips.plan.intro')}</AppText>
        <Button
          label={t(`trips.plan.choose.${missingName}`)}
          onPress={() => editEndpoint(missingName)}
        />
        <TripOptionChips planner={planner} />
      </SheetScrollView>
    );
  }

  function renderResults(fastestLegs: TripLegs) {
    const legs = planner.legs ?? fastestLegs;
    return (
      <>
        <RouteChoices planner={planner} fastestLegs={fastestLegs} />
        <TripActions planner={planner} legs={legs} />
        <CostBreakdown legs={legs} onPriceEdit={onPriceEdit} />
        <StopsSection
          query={planner.stopsQuery}
          isElectric={legs[0].vehicle.fuel === 'electric'}
        />
        <DestinationParkingSection destination={legs[0].destination} />
        <AppText variant="caption" color="secondary">
          {t('trips.plan.credits')}
        </AppText>
      </>
    );
  }

  return (
    <SheetScrollView>
      <TripOptionChips planner={planner} />
      <QueryView query={planner.fastestQuery}>{renderResults}</QueryView>
    </SheetScrollView>
  );
}
