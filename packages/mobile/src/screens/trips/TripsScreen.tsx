// The Trips tab.

import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import PastReservationsSection from '../../components/reservations/PastReservationsSection';
import UpcomingReservationsSection from '../../components/reservations/UpcomingReservationsSection';
import Screen from '../../components/Screen';
import SavedTripsSection from '../../components/trips/SavedTripsSection';
import VehiclesSection from '../../components/vehicles/VehiclesSection';

export default function TripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('tabs.Trips')}>
      <Button
        icon={Route}
        label={t('trips.plan.title')}
        onPress={() => navigation.navigate('PlanTrip')}
      />
      <UpcomingReservationsSection />
      <SavedTripsSection />
      <VehiclesSection />
      <PastReservationsSection />
    </Screen>
  );
}
