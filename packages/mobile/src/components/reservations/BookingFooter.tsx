// The button that books, under whatever the user must read before pressing it.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReservationBooking } from '../../hooks/useReservationBooking';
import Banner from '../Banner';
import Button from '../Button';
import ErrorBanner from '../ErrorBanner';
import FooterNotices from '../FooterNotices';

interface BookingFooterProps {
  booking: ReservationBooking;
  onConfirm: () => void;
}

export default function BookingFooter({
  booking,
  onConfirm,
}: BookingFooterProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { quote, attemptedPriceCents, isOnline } = booking;
  const hasPriceChanged =
    quote &&
    attemptedPriceCents !== undefined &&
    attemptedPriceCents !== quote.priceCents;

  return (
    <>
      <FooterNotices>
        {isOnline ? (
          <ErrorBanner error={booking.bookingError} />
        ) : (
          <Banner
            tone="warning"
            icon={WifiOff}
            message={t('reservations.offlineBooking')}
          />
        )}
        {hasPriceChanged && (
          <Banner
            tone="warning"
            message={t('reservations.priceChanged', {
              oldPrice: formatMoney(attemptedPriceCents),
              newPrice: formatMoney(quote.priceCents),
            })}
          />
        )}
      </FooterNotices>
      <Button
        label={
          quote
            ? t('reservations.confirmPrice', {
                price: formatMoney(quote.priceCents),
              })
            : t('reservations.confirm')
        }
        isDisabled={!quote || !isOnline}
        isLoading={booking.isBooking}
        onPress={onConfirm}
      />
    </>
  );
}
