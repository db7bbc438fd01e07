// One ticket, in whichever state it is.

import type { StaticScreenProps } from '@react-navigation/native';
import SignInForm from '../../components/account/SignInForm';
import ScreenFrame from '../../components/ScreenFrame';
import SentTicketView from '../../components/support/SentTicketView';
import UnsentTicketView from '../../components/support/UnsentTicketView';
import { useSessionStatus } from '../../hooks/useSession';
import { useTickets } from '../../hooks/useTickets';

export default function TicketScreen({
  route,
}: StaticScreenProps<{ ticketId: string }>) {
  const isExpired = useSessionStatus() === 'expired';
  const { tickets } = useTickets();
  const ticket = tickets.find(({ id }) => id === route.params.ticketId);

  // The ticket has just been deleted, or a different user has signed in.
  if (!ticket) return <ScreenFrame>{null}</ScreenFrame>;
  if (ticket.state === 'sent') return <SentTicketView ticket={ticket} />;
  if (isExpired && ticket.authorId !== null) return <SignInForm />;
  return <UnsentTicketView ticket={ticket} />;
}
