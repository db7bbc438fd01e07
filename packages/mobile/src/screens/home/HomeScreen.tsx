// The first tab: this month's spending or the offer, then the main entry points.

import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ExpiredSessionCard from '../../components/home/ExpiredSessionCard';
import ShortcutCard from '../../components/home/ShortcutCard';
import SubscriberSummary from '../../components/home/SubscriberSummary';
import VisitorOffer from '../../components/home/VisitorOffer';
import WordMark from '../../components/home/WordMark';
import ListRow from '../../components/ListRow';
import LiveParkingCards from '../../components/parking/LiveParkingCards';
import Screen from '../../components/Screen';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSessionStatus } from '../../hooks/useSession';
import { invalidateUserQueries } from '../../hooks/useUserQuery';
import { spacing } from '../../theme/theme';

export default function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionStatus = useSessionStatus();
  const isLargeText = useIsLargeText();
  const isSignedIn = sessionStatus === 'signed_in';
  const openTab = (screen: 'Map' | 'Account') =>
    navigation.navigate('Tabs', { screen });

  return (
    <Screen
      title={<WordMark />}
      onRefresh={isSignedIn ? () => invalidateUserQueries([]) : undefined}
    >
      <LiveParkingCards />
      {isSignedIn && <SubscriberSummary />}
      {sessionStatus === 'visitor' && <VisitorOffer />}
      {sessionStatus === 'expired' && <ExpiredSessionCard />}
      <View style={[styles.shortcuts, !isLargeText && styles.row]}>
        <ShortcutCard
          icon={MapPin}
          title={t('home.map')}
          subtitle={t('home.mapHint')}
          onPress={() => openTab('Map')}
        />
        <ShortcutCard
          icon={Route}
          title={t('home.planTrip')}
          subtitle={t('home.planTripHint')}
          onPress={() => navigation.navigate('PlanTrip')}
        />
      </View>
      <View>
        <ListRow
          icon={ReceiptText}
          title={t('billing.invoices.title')}
          onPress={() => navigation.navigate('Invoices')}
        />
        {isSignedIn && (
          <ListRow
            icon={UserRound}
            title={t('home.account')}
            onPress={() => openTab('Account')}
          />
        )}
        <ListRow
          icon={CircleQuestionMark}
          title={t('home.help')}
          onPress={() => navigation.navigate('Help')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: spacing.m },
  row: { flexDirection: 'row' },
});
