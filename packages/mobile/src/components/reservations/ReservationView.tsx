// One reservation with its screen frame: the access code, the terms and the actions.

import { useNavigation } from '@react-navigation/native';
import { isReservationUpcoming } from '@voiela/shared';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openNavigation } from '../../helpers/openNavigation';
import { useCancelReservation } from '../../hooks/useCancelReservation';
import {
  useHideReservation,
  useReservationSync,
} from '../../hooks/useReservations';
import type { ReservationEntry } from '../../stores/reservationsStore';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Screen from '../Screen';
import AccessCodeCard from './AccessCodeCard';
import ReservationNotice from './ReservationNotice';
import ReservationStatusLabel from './ReservationStatusLabel';
import ReservationTermRows from './ReservationTermRows';
import ReserveButton from './ReserveButton';
import SignInBanner from './SignInBanner';

interface ReservationViewProps {
  entry: ReservationEntry;
}

export default function ReservationView({ entry }: ReservationViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hideReservation = useHideReservation(entry.reservation.id);
  const { refetch } = useReservationSync();
  const cancellation = useCancelReservation(entry);
  const { reservation } = entry;
  const { placeId, place, accessCode } = reservation;
  const isUpcoming = isReservationUpcoming(reservation);
  const destination = { label: place.name, lat: place.lat, lng: place.lng };

  function hideAndGoBack(): void {
    hideReservation();
    navigation.goBack();
  }

  const footer = (
    <>
      {!!cancellation.errorMessage && (
        <Banner tone="error" message={cancellation.errorMessage} />
      )}
      {isUpcoming ? (
        <Button
          icon={Navigation}
          label={t('places.navigate')}
          onPress={() => openNavigation({ destination })}
        />
      ) : (
        <ReserveButton
          label={t('reservations.reserveAgain')}
          placeId={placeId}
          place={place}
        />
      )}
    </>
  );

  return (
    <Screen title={place.name} footer={footer} onRefresh={refetch}>
      <View style={styles.header}>
        <AppText selectable color="secondary">
          {place.address}
        </AppText>
        <ReservationStatusLabel reservation={reservation} />
      </View>
      {isUpcoming && !!accessCode && <AccessCodeCard accessCode={accessCode} />}
      <ReservationNotice entry={entry} />
      <ReservationTermRows reservation={reservation} />
      {isUpcoming && cancellation.isSignInRequired && (
        <SignInBanner message={t('reservations.expiredDetail')} />
      )}
      {cancellation.canCancel && (
        <Button
          variant="destructive"
          label={t('reservations.cancel')}
          isLoading={cancellation.isCancelling}
          onPress={cancellation.requestCancellation}
        />
      )}
      {!isUpcoming && (
        <Button
          variant="destructive"
          label={t('reservations.hide')}
          onPress={hideAndGoBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.s, marginTop: -spacing.m },
});
