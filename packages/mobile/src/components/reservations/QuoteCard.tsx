// The quoted price beside the public rate, or why there is no price.

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { translateError } from '../../helpers/errors';
import { useFormatters } from '../../hooks/useFormatters';
import type { ReservationBooking } from '../../hooks/useReservationBooking';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import SavingLabel from './SavingLabel';

interface QuoteCardProps {
  booking: ReservationBooking;
}

export default function QuoteCard({
  booking: { quote, quoteError, isOnline, retryQuote },
}: QuoteCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();

  if (!quote && !isOnline) return null;
  if (quoteError) {
    return (
      <Banner
        tone="error"
        message={translateError(t, quoteError)}
        action={{ label: t('common.retry'), onPress: retryQuote }}
      />
    );
  }
  if (!quote) {
    return (
      <Card style={[styles.card, styles.loading]}>
        <ActivityIndicator color={colors.secondary} />
        <AppText variant="caption" color="secondary">
          {t('reservations.loadingPrice')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="secondary">
        {t('reservations.payAtCarPark')}
      </AppText>
      <View style={styles.prices}>
        <AppText variant="title">{formatMoney(quote.priceCents)}</AppText>
        <AppText variant="caption" color="secondary">
          {t('reservations.publicPrice', {
            price: formatMoney(quote.publicPriceCents),
          })}
        </AppText>
      </View>
      <SavingLabel prices={quote} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of a loaded card, so that the fields below it do not move.
  card: { minHeight: 118, gap: spacing.xs, justifyContent: 'center' },
  loading: { alignItems: 'center' },
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.m,
  },
});
