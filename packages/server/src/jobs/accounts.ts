import { deleteExpiredCredentials } from '../services/auth/deleteExpiredCredentials';
import {
  PASSWORD_MAIL_JOB,
  sendPasswordMail,
} from '../services/auth/passwordMail';
import { isMailConfigured } from '../services/mail/mailer';
import type { Job } from './job';

export const ACCOUNTS_JOBS: Job[] = [
  {
    name: PASSWORD_MAIL_JOB,
    isEnabled: isMailConfigured,
    run: sendPasswordMail,
  },
  {
    name: 'delete_expired_credentials',
    schedule: '17 * * * *',
    run: deleteExpiredCredentials,
  },
];
