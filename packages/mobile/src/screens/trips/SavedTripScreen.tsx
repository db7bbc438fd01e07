// A saved trip. It needs no network.

import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapSheet from '../../components/map/MapSheet';
import EndpointsBar, {
  ENDPOINTS_BAR_HEIGHT,
} from '../../components/trips/EndpointsBar';
import SavedTripDetails from '../../components/trips/SavedTripDetails';
import TripMap from '../../components/trips/TripMap';
import { useMapSheet } from '../../hooks/useMapSheet';
import { useSavedTrip, useSavedTrips } from '../../hooks/useSavedTrips';

type SavedTripScreenProps = StaticScreenProps<{ tripId: string }>;

export default function SavedTripScreen({ route }: SavedTripScreenProps) {
  const navigation = useNavigation();
  const sheet = useMapSheet(ENDPOINTS_BAR_HEIGHT);
  const { deleteTripWithUndo } = useSavedTrips();
  // Held in state, so that a deleted trip stays drawn while the screen closes.
  const [trip] = useState(useSavedTrip(route.params.tripId));
  if (!trip) return null;

  const updateTrip = () =>
    navigation.dispatch(
      StackActions.replace('PlanTrip', { savedTripId: trip.id })
    );

  const deleteTrip = () => {
    navigation.goBack();
    deleteTripWithUndo(trip);
  };

  const [outboundLeg] = trip.legs;
  return (
    <View onLayout={sheet.onLayout} style={styles.screen}>
      <TripMap
        endpoints={outboundLeg}
        polyline={outboundLeg.polyline}
        padding={sheet.mapPadding}
      />
      <EndpointsBar endpoints={outboundLeg} />
      <MapSheet
        snapPoints={sheet.snapPoints}
        snapPoint={sheet.snapPoint}
        onSnapPointChange={sheet.setSnapPoint}
      >
        <SavedTripDetails
          trip={trip}
          onUpdate={updateTrip}
          onDelete={deleteTrip}
        />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
