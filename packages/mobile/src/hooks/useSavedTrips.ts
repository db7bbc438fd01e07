import { useTranslation } from 'react-i18next';
import {
  deleteTrip,
  saveTrip,
  useSavedTripsStore,
  type SavedTrip,
} from '../stores/savedTripsStore';
import { showToast } from '../stores/toastStore';

export function useSavedTrips() {
  const { t } = useTranslation();
  const trips = useSavedTripsStore(state => state.trips);
  const showSaveFailure = () => showToast(t('common.saveFailed'));

  function deleteTripWithUndo(trip: SavedTrip): void {
    const undoAction = {
      label: t('trips.saved.undo'),
      onPress: () => void saveTrip(trip).catch(showSaveFailure),
    };
    deleteTrip(trip.id).then(
      () => showToast(t('trips.saved.deleted'), undoAction),
      showSaveFailure
    );
  }

  return { trips, deleteTripWithUndo };
}

export function useSavedTrip(
  tripId: string | undefined
): SavedTrip | undefined {
  return useSavedTripsStore(({ trips }) =>
    trips.find(({ id }) => id === tripId)
  );
}
