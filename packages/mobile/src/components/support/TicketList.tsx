// The rows of tickets, or the message that there is none.

import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TicketItem } from '../../hooks/useTickets';
import EmptyState from '../EmptyState';
import TicketRow from './TicketRow';

interface TicketListProps {
  tickets: TicketItem[];
}

export default function TicketList({ tickets }: TicketListProps) {
  const { t } = useTranslation();
  if (tickets.length === 0) {
    return (
      <EmptyState
        icon={Inbox}
        title={t('support.tickets.emptyTitle')}
        message={t('support.tickets.emptyMessage')}
      />
    );
  }
  return (
    <View>
      {tickets.map(ticket => (
        <TicketRow key={ticket.id} ticket={ticket} />
      ))}
    </View>
  );
}
