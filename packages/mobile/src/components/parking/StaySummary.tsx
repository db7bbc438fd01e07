// A closed stay's amount, duration and times.

import { StackActions, useNavigation } from '@react-navigation/native';
import { MINUTE_MS, type ParkingSession } from '@voiela/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTagNumber } from '../../helpers/tagDisplay';
import { toDisplayCase } from '../../helpers/toDisplayCase';
import { useFormatters } from '../../hooks/useFormatters';
import { useStayMeter } from '../../hooks/useParkingSessions';
import { spacing } from '../../theme/theme';
import AppText from '../AppText';
import Button from '../Button';
import HeroCard from '../HeroCard';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Screen from '../Screen';
import IntercomButton from './IntercomButton';

interface StaySummaryProps {
  session: ParkingSession;
}

export default function StaySummary({ session }: StaySummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDuration, formatDateTime } = useFormatters();
  const { durationMs, costCents } = useStayMeter(session);

  return (
    <Screen
      title={toDisplayCase(session.carPark.name)}
      footer={
        <Button
          label={t('parking.done')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }))
          }
        />
      }
    >
      <HeroCard>
        <AppText variant="label" color="onHeroSecondary">
          {t('parking.phases.closed')}
        </AppText>
        <AppText variant="hero" color="onHero" isNumeric>
          {formatMoney(costCents)}
        </AppText>
        <View style={styles.billingNote}>
          <Icon icon={CircleCheck} color="heroAction" size={18} />
          <AppText variant="label" color="onHero" style={styles.billingText}>
            {t(costCents > 0 ? 'parking.addedToBill' : 'parking.notBilled')}
          </AppText>
        </View>
      </HeroCard>
      <View>
        {/* Rounded up like the price, so "1 h" is never billed as two. */}
        <ListRow
          title={t('parking.duration')}
          amount={formatDuration(Math.ceil(durationMs / MINUTE_MS))}
        />
        <ListRow
          title={t('parking.enteredAt')}
          value={formatDateTime(session.startedAt)}
        />
        {!!session.endedAt && (
          <ListRow
            title={t('parking.exitedAt')}
            value={formatDateTime(session.endedAt)}
          />
        )}
        <ListRow title={t('parking.vehicle')} value={session.plate} />
        <ListRow
          title={t('parking.tag')}
          value={formatTagNumber(session.tagNumber)}
        />
      </View>
      <IntercomButton phone={session.carPark.intercomPhone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  billingNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  billingText: { flex: 1 },
});
