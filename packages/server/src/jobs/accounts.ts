import {
  DELETION_MAIL_JOB,
  LOST_TAG_MAIL_JOB,
  sendDeletionMail,
  sendLostTagMail,
} from '../services/accounts/customerServiceMail';
import { deleteExpiredCredentials } from '../services/auth/deleteExpiredCredentials';
import {
  EMAIL_CHANGE_MAIL_JOB,
  sendEmailChangeMail,
} from '../services/auth/emailChangeMail';
import {
  PASSWORD_MAIL_JOB,
  sendPasswordMail,
} from '../services/auth/passwordMail';
import {
  SECURITY_NOTICE_JOB,
  sendSecurityNotice,
} from '../services/auth/securityNotices';
import { isMailConfigured } from '../services/mail/mailer';
import type { Job } from './job';

const MAIL_JOBS: Job[] = [
  { name: PASSWORD_MAIL_JOB, run: sendPasswordMail },
  { name: EMAIL_CHANGE_MAIL_JOB, run: sendEmailChangeMail },
  { name: SECURITY_NOTICE_JOB, run: sendSecurityNotice },
  { name: LOST_TAG_MAIL_JOB, run: sendLostTagMail },
  { name: DELETION_MAIL_JOB, run: sendDeletionMail },
];

export const ACCOUNTS_JOBS: Job[] = [
  ...MAIL_JOBS.map(job => ({
    ...job,
    group: 'mail' as const,
    isEnabled: isMailConfigured,
  })),
  {
    name: 'delete_expired_credentials',
    schedule: '17 * * * *',
    run: deleteExpiredCredentials,
  },
];
