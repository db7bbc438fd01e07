import { isMailConfigured } from '../services/mail/mailer';
import { releaseBooking } from '../services/reservations/cancelReservation';
import { deleteExpiredReservationData } from '../services/reservations/deleteExpiredReservationData';
import { importPartner } from '../services/reservations/importPartner';
import { isPartnerConfigured } from '../services/reservations/partnerClient';
import {
  RELEASE_BOOKING_JOB,
  RESERVATION_MAIL_JOB,
  SETTLE_RESERVATION_JOB,
} from '../services/reservations/reservationJobs';
import { sendReservationMail } from '../services/reservations/reservationMail';
import { settleReservation } from '../services/reservations/settleReservation';
import type { Job } from './job';
import { runLoggedImport } from './runLoggedImport';

const REFRESH_PARTNER_JOB = 'refresh_partner';

export const RESERVATIONS_JOBS: Job[] = [
  {
    name: SETTLE_RESERVATION_JOB,
    isEnabled: isPartnerConfigured,
    run: settleReservation,
  },
  {
    name: RELEASE_BOOKING_JOB,
    isEnabled: isPartnerConfigured,
    run: releaseBooking,
  },
  {
    name: RESERVATION_MAIL_JOB,
    group: 'mail',
    isEnabled: isMailConfigured,
    run: sendReservationMail,
  },
  {
    name: REFRESH_PARTNER_JOB,
    group: 'feeds',
    schedule: '55 3 * * *',
    isEnabled: isPartnerConfigured,
    run: context =>
      runLoggedImport(context, REFRESH_PARTNER_JOB, reporter =>
        importPartner(context, reporter)
      ),
  },
  {
    name: 'delete_expired_reservation_data',
    schedule: '47 * * * *',
    run: deleteExpiredReservationData,
  },
];
