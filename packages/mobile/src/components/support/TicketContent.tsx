// A ticket's disputed charge, subject, date and message.

import type { TicketItem } from '../../hooks/useTickets';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';
import Card from '../Card';
import DisputedChargeCard from './DisputedChargeCard';

interface TicketContentProps {
  ticket: TicketItem;
}

export default function TicketContent({ ticket }: TicketContentProps) {
  const { formatDate, formatTime } = useFormatters();
  return (
    <>
      {ticket.charge && <DisputedChargeCard charge={ticket.charge} />}
      <Card>
        <AppText variant="caption" color="secondary">
          {formatDate(ticket.createdAt)} · {formatTime(ticket.createdAt)}
        </AppText>
        <AppText role="heading" variant="heading">
          {ticket.subject}
        </AppText>
        <AppText selectable>{ticket.message}</AppText>
      </Card>
    </>
  );
}
