// A ticket that is being sent or has failed, with Retry and its screen frame.

import { useNavigation } from '@react-navigation/native';
import { isErrorCode, type ErrorCode } from '@voiela/shared';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import {
  useUnsentTicketActions,
  type UnsentTicket,
} from '../../hooks/useTickets';
import Banner from '../Banner';
import Button from '../Button';
import IconButton from '../IconButton';
import Screen from '../Screen';
import AttachmentCard from './AttachmentCard';
import AttachmentField from './AttachmentField';
import TicketContent from './TicketContent';

const ATTACHMENT_ERROR_CODES: ErrorCode[] = [
  'attachment_too_large',
  'payload_too_large',
  'unsupported_attachment',
];

interface UnsentTicketViewProps {
  ticket: UnsentTicket;
}

export default function UnsentTicketView({ ticket }: UnsentTicketViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmDiscard, retrySending, setAttachment } =
    useUnsentTicketActions(ticket);
  const isSending = ticket.state === 'sending';
  // After any other failure, the server may have stored the ticket as it is.
  const canReplaceAttachment =
    !isSending &&
    ATTACHMENT_ERROR_CODES.some(code => code === ticket.errorCode);
  const reason = isErrorCode(ticket.errorCode)
    ? t(`errors.${ticket.errorCode}`)
    : t('common.networkError');

  return (
    <Screen
      title={t(`support.ticket.titles.${ticket.state}`)}
      barActions={
        <IconButton
          icon={Trash2}
          color="error"
          label={t('common.delete')}
          isDisabled={isSending}
          onPress={() => void confirmDiscard(() => navigation.goBack())}
        />
      }
      footer={
        <Button
          label={t(
            isSending ? 'support.ticket.states.sending' : 'common.retry'
          )}
          isLoading={isSending}
          onPress={retrySending}
        />
      }
    >
      {isSending ? (
        <Banner message={t('support.ticket.sendingNotice')} />
      ) : (
        <Banner
          tone="error"
          message={t('support.ticket.failedNotice', { reason })}
        />
      )}
      <TicketContent ticket={ticket} />
      {canReplaceAttachment ? (
        <AttachmentField
          attachment={ticket.attachment}
          onChange={setAttachment}
        />
      ) : (
        ticket.attachment && <AttachmentCard file={ticket.attachment} />
      )}
    </Screen>
  );
}
