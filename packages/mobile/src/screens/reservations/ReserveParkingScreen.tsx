// Reserve parking: the period, its price, the vehicle and Confirm.

import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReservedPlace } from '@voiela/shared';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import BookingFooter from '../../components/reservations/BookingFooter';
import DriverFields from '../../components/reservations/DriverFields';
import PeriodFields from '../../components/reservations/PeriodFields';
import QuoteCard from '../../components/reservations/QuoteCard';
import SignInBanner from '../../components/reservations/SignInBanner';
import Screen from '../../components/Screen';
import { formatHeight } from '../../helpers/placeFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { useReservationBooking } from '../../hooks/useReservationBooking';
import { useReservationForm } from '../../hooks/useReservationForm';

type ReserveParkingScreenProps = StaticScreenProps<{
  placeId: string;
  place: ReservedPlace;
}>;

export default function ReserveParkingScreen({
  route,
}: ReserveParkingScreenProps) {
  const { placeId, place } = route.params;
  const { t } = useTranslation();
  const { language } = useFormatters();
  const navigation = useNavigation();
  const booking = useReservationBooking(placeId);
  const form = useReservationForm(booking);

  const { reservationId, overlappingReservationId } = booking;
  useEffect(() => {
    if (!reservationId) return;
    navigation.dispatch(StackActions.replace('Reservation', { reservationId }));
  }, [navigation, reservationId]);

  return (
    <Screen
      title={t('reservations.formTitle')}
      footer={<BookingFooter booking={booking} onConfirm={form.submitForm} />}
    >
      <View>
        <AppText variant="strong">{place.name}</AppText>
        <AppText color="secondary">{place.address}</AppText>
        {place.maxHeightCm !== null && (
          <AppText color="secondary">
            {t('reservations.heightLimit', {
              height: formatHeight(place.maxHeightCm, language),
            })}
          </AppText>
        )}
      </View>
      <PeriodFields booking={booking} />
      {!!overlappingReservationId && (
        <Banner
          tone="warning"
          message={t('reservations.overlapping')}
          action={{
            label: t('reservations.view'),
            onPress: () =>
              navigation.navigate('Reservation', {
                reservationId: overlappingReservationId,
              }),
          }}
        />
      )}
      <QuoteCard booking={booking} />
      {form.isSessionExpired && (
        <SignInBanner message={t('reservations.expiredBooking')} />
      )}
      <DriverFields form={form} />
      <AppText variant="caption" color="secondary">
        {t('reservations.terms')}
      </AppText>
    </Screen>
  );
}
