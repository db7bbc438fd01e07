import { isMailConfigured } from '../services/mail/mailer';
import {
  requeueTicketMail,
  sendTicketMail,
  TICKET_MAIL_JOB,
} from '../services/support/ticketMail';
import type { Job } from './job';

export const SUPPORT_JOBS: Job[] = [
  {
    name: TICKET_MAIL_JOB,
    group: 'mail',
    isEnabled: isMailConfigured,
    run: sendTicketMail,
  },
  {
    name: 'requeue_ticket_mail',
    schedule: '41 * * * *',
    group: 'mail',
    isEnabled: isMailConfigured,
    run: requeueTicketMail,
  },
];
