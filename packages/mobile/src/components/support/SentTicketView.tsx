// A ticket that the server has stored, with its reference and screen frame.

import { useNavigation } from '@react-navigation/native';
import type { Ticket } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import Banner from '../Banner';
import Button from '../Button';
import ListRow from '../ListRow';
import Screen from '../Screen';
import AttachmentCard from './AttachmentCard';
import TicketContent from './TicketContent';

interface SentTicketViewProps {
  ticket: Ticket;
}

export default function SentTicketView({ ticket }: SentTicketViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('support.ticket.titles.sent')}
      footer={
        <Button label={t('common.close')} onPress={() => navigation.goBack()} />
      }
    >
      <Banner
        tone="success"
        message={t('support.ticket.replyNotice', { email: ticket.email })}
      />
      <TicketContent ticket={ticket} />
      {ticket.attachmentMimeType !== null && (
        <AttachmentCard file={{ mimeType: ticket.attachmentMimeType }} />
      )}
      <ListRow title={t('support.ticket.reference')} value={ticket.reference} />
    </Screen>
  );
}
