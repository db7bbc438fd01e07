// Mails a settled reservation's outcome, in the language that it was booked in.

import {
  formatCents,
  LOCALE_BY_LANGUAGE,
  PARIS_TIME_ZONE,
} from '@voiela/shared';
import type { ServerContext } from '../../context';
import { sendMail } from '../mail/mailer';
import type { ReservationJobPayload } from './reservationJobs';
import { selectReservation, type ReservationRow } from './reservations';

const MAIL_TEXT = {
  fr: {
    confirmedSubject: 'Réservation confirmée :',
    failedSubject: 'Réservation non confirmée :',
    accessCode: 'Votre place est réservée. Code d’accès :',
    from: 'Arrivée :',
    to: 'Départ :',
    plate: 'Véhicule :',
    price: 'À régler au parking :',
    cancellation:
      'Vous pouvez annuler jusqu’à l’heure d’arrivée, dans l’onglet Trajets de l’application.',
    refused: 'Le partenaire a refusé votre réservation.',
    price_changed: 'Le prix a changé avant la confirmation.',
    no_response: 'Le partenaire n’a pas répondu avant l’heure d’arrivée.',
    nothingDue: 'Aucune place n’est réservée et vous n’avez rien à payer.',
  },
  en: {
    confirmedSubject: 'Reservation confirmed:',
    failedSubject: 'Reservation not confirmed:',
    accessCode: 'Your space is reserved. Access code:',
    from: 'Arrival:',
    to: 'Departure:',
    plate: 'Vehicle:',
    price: 'To pay at the car park:',
    cancellation:
      'You can cancel until the arrival time, in the Trips tab of the app.',
    refused: 'The partner refused your reservation.',
    price_changed: 'The price changed before the confirmation.',
    no_response: 'The partner did not answer before the arrival time.',
    nothingDue: 'No space is reserved and you have nothing to pay.',
  },
};

function formatTerms({
  language,
  place,
  startsAt,
  endsAt,
  plate,
}: ReservationRow): string[] {
  const text = MAIL_TEXT[language];
  const timeFormat = new Intl.DateTimeFormat(LOCALE_BY_LANGUAGE[language], {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone: PARIS_TIME_ZONE,
  });
  return [
    `${place.name}\n${place.address}`,
    [
      `${text.from} ${timeFormat.format(startsAt)}`,
      `${text.to} ${timeFormat.format(endsAt)}`,
      `${text.plate} ${plate}`,
    ].join('\n'),
  ];
}

export async function sendReservationMail(
  { config, db, getCurrentTime }: ServerContext,
  { reservationId }: ReservationJobPayload
): Promise<void> {
  const row = await selectReservation(db, reservationId)
    .where('endsAt', '>', getCurrentTime())
    .executeTakeFirst();
  if (!row || row.cancellationReason === 'user') return;

  const text = MAIL_TEXT[row.language];
  const subject = row.cancellationReason
    ? text.failedSubject
    : text.confirmedSubject;
  const paragraphs = row.cancellationReason
    ? [
        row.refusalMessage ?? text[row.cancellationReason],
        text.nothingDue,
        ...formatTerms(row),
      ]
    : [
        `${text.accessCode} ${row.accessCode}`,
        ...formatTerms(row),
        `${text.price} ${formatCents(row.priceCents, row.language)}`,
        text.cancellation,
      ];
  await sendMail(config, {
    to: row.email,
    subject: `${subject} ${row.place.name}`,
    paragraphs,
  });
}
