// Plan a trip: the routes on a full-bleed map, under the sheet with their costs.

import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapSheet from '../../components/map/MapSheet';
import EndpointPicker from '../../components/trips/EndpointPicker';
import EndpointsBar, {
  ENDPOINTS_BAR_HEIGHT,
} from '../../components/trips/EndpointsBar';
import TripMap from '../../components/trips/TripMap';
import TripOverview from '../../components/trips/TripOverview';
import UnitPriceForm from '../../components/trips/UnitPriceForm';
import { useMapSheet, type SnapPointName } from '../../hooks/useMapSheet';
import { useSavedTrip } from '../../hooks/useSavedTrips';
import { useTripPlanner } from '../../hooks/useTripPlanner';

type PlanTripScreenProps = StaticScreenProps<
  { savedTripId: string } | undefined
>;

export default function PlanTripScreen({ route }: PlanTripScreenProps) {
  const planner = useTripPlanner(useSavedTrip(route.params?.savedTripId));
  const { endpoints, legs } = planner;
  const sheet = useMapSheet(ENDPOINTS_BAR_HEIGHT);
  const [isEditingPrice, setIsEditingPrice] = useState(false);

  function changeSnapPoint(snapPoint: SnapPointName): void {
    endpoints.editEndpoint(undefined);
    setIsEditingPrice(false);
    sheet.setSnapPoint(snapPoint);
  }

  function editPrice(): void {
    setIsEditingPrice(true);
    sheet.setSnapPoint('expanded');
  }

  function applyPrice(priceMilliEuro: number | undefined): void {
    planner.setOwnPrice(priceMilliEuro);
    setIsEditingPrice(false);
  }

  function renderSheetContent() {
    if (endpoints.editedName) {
      return (
        <EndpointPicker name={endpoints.editedName} endpoints={endpoints} />
      );
    }
    if (isEditingPrice && legs) {
      return (
        <UnitPriceForm
          leg={legs[0]}
          onSubmit={applyPrice}
          onCancel={() => setIsEditingPrice(false)}
        />
      );
    }
    return <TripOverview planner={planner} onPriceEdit={editPrice} />;
  }

  return (
    <View onLayout={sheet.onLayout} style={styles.screen}>
      <TripMap
        endpoints={endpoints}
        polyline={legs?.[0].polyline}
        alternativePolyline={planner.alternativeLegs?.[0].polyline}
        stops={planner.stopsQuery.data?.items}
        padding={sheet.mapPadding}
      />
      <EndpointsBar
        endpoints={endpoints}
        onEdit={endpoints.editEndpoint}
        onSwap={endpoints.swapEndpoints}
      />
      <MapSheet
        snapPoints={sheet.snapPoints}
        snapPoint={endpoints.editedName ? 'expanded' : sheet.snapPoint}
        onSnapPointChange={changeSnapPoint}
      >
        {renderSheetContent()}
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
