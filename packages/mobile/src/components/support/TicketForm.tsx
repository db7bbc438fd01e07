// The form that writes a ticket, with its screen frame. Sending opens the ticket.

import { StackActions, useNavigation } from '@react-navigation/native';
import type { DisputedCharge } from '@voiela/shared';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, buildNextKeyProps } from '../../helpers/inputProps';
import { useTicketForm } from '../../hooks/useTicketForm';
import Button from '../Button';
import FormField from '../FormField';
import Screen from '../Screen';
import AttachmentField from './AttachmentField';
import CallSupportCard from './CallSupportCard';
import DisputedChargeCard from './DisputedChargeCard';

interface TicketFormProps {
  title: string;
  charge?: DisputedCharge;
}

export default function TicketForm({ title, charge }: TicketFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useTicketForm(charge ?? null, ticketId =>
    navigation.dispatch(StackActions.replace('Ticket', { ticketId }))
  );

  return (
    <Screen
      title={title}
      footer={<Button label={t('support.send')} onPress={form.submitForm} />}
    >
      {charge ? <DisputedChargeCard charge={charge} /> : <CallSupportCard />}
      {form.isEmailRequired && (
        <FormField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('support.contact.email')}
          {...buildNextKeyProps(() => form.setFocus('subject'))}
        />
      )}
      <FormField
        control={form.control}
        name="subject"
        label={t('support.contact.subject')}
        {...buildNextKeyProps(() => form.setFocus('message'))}
      />
      <FormField
        multiline
        control={form.control}
        name="message"
        label={t('support.contact.message')}
        placeholder={t(
          charge ? 'support.dispute.placeholder' : 'support.contact.placeholder'
        )}
      />
      <AttachmentField
        attachment={form.attachment}
        onChange={form.setAttachment}
      />
    </Screen>
  );
}
