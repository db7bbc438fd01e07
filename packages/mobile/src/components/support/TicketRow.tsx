// A ticket in the list, with its state. It opens the ticket.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { TicketItem } from '../../hooks/useTickets';
import ListRow from '../ListRow';
import StatusLabel from '../StatusLabel';

const TONE_BY_STATE = {
  sent: 'success',
  sending: 'action',
  failed: 'error',
} as const;

interface TicketRowProps {
  ticket: TicketItem;
}

export default function TicketRow({ ticket }: TicketRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useFormatters().formatDate(ticket.createdAt);
  return (
    <ListRow
      title={ticket.subject}
      subtitle={
        ticket.state === 'sent' ? `${date} · ${ticket.reference}` : date
      }
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    >
      <StatusLabel
        tone={TONE_BY_STATE[ticket.state]}
        label={t(`support.ticket.states.${ticket.state}`)}
      />
    </ListRow>
  );
}
