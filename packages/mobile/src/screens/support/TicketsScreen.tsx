// The user's tickets. A visitor sees those written on this phone.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import SignInForm from '../../components/account/SignInForm';
import Button from '../../components/Button';
import LastUpdatedBanner from '../../components/LastUpdatedBanner';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import TicketList from '../../components/support/TicketList';
import { useSessionStatus } from '../../hooks/useSession';
import { useTickets } from '../../hooks/useTickets';

export default function TicketsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sessionStatus = useSessionStatus();
  const { tickets, query } = useTickets();
  const isSignedIn = sessionStatus === 'signed_in';

  // A user who cannot sign in again must still reach the Retry of a visitor ticket.
  const hasUnsentTicket = tickets.some(({ state }) => state !== 'sent');
  if (sessionStatus === 'expired' && !hasUnsentTicket) return <SignInForm />;

  const list = <TicketList tickets={tickets} />;
  return (
    <Screen
      title={t('support.tickets.title')}
      onRefresh={isSignedIn ? query.refetch : undefined}
      footer={
        <Button
          label={t('support.tickets.create')}
          onPress={() => navigation.navigate('Contact')}
        />
      }
    >
      <LastUpdatedBanner query={query} />
      {isSignedIn && tickets.length === 0 ? (
        <QueryView query={query}>{() => list}</QueryView>
      ) : (
        list
      )}
    </Screen>
  );
}
