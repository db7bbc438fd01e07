import * as yup from 'yup';
import { plateSchema } from '../accounts';
import {
  emailSchema,
  isValidDate,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
  visitorSecretSchema,
} from '../core';
import {
  CANCELLATION_REASONS,
  RESERVATION_STATES,
  type Reservation,
} from './types';

const instantSchema = yup
  .string()
  .required()
  .datetime({ allowOffset: true, message: 'invalid_date' })
  .test(
    'instant',
    'invalid_date',
    value =>
      !value ||
      (isValidDate(value.slice(0, 10)) && !Number.isNaN(Date.parse(value)))
  );

export const quoteRequestSchema = yup.object({
  placeId: uuidSchema,
  from: instantSchema,
  to: instantSchema,
});

export const reservationFormSchema = yup.object({
  plate: plateSchema,
  // Ignored: a subscriber's confirmation goes to the address of their account.
  email: yup.string().default(''),
});

export const visitorReservationFormSchema = reservationFormSchema.shape({
  email: emailSchema,
});

export const reservationRequestSchema = reservationFormSchema.shape({
  id: uuidSchema,
  quoteId: uuidSchema,
  language: languageSchema,
  secret: visitorSecretSchema,
});

export const visitorReservationRequestSchema = reservationRequestSchema.shape({
  email: emailSchema,
  secret: visitorSecretSchema.required(),
});

const centsSchema = yup.number().integer().min(0).required();

export const reservationSchema: yup.ObjectSchema<Reservation> = yup.object({
  id: uuidSchema,
  placeId: uuidSchema,
  place: yup
    .object({
      name: yup.string().required(),
      address: yup.string().defined(),
      lat: latitudeSchema,
      lng: longitudeSchema,
      maxHeightCm: yup.number().nullable().defined(),
    })
    .required(),
  from: instantSchema,
  to: instantSchema,
  priceCents: centsSchema,
  publicPriceCents: centsSchema,
  plate: yup.string().required(),
  email: yup.string().defined(),
  state: yup.string().oneOf(RESERVATION_STATES).required(),
  accessCode: yup.string().nullable().defined(),
  isCancellable: yup.boolean().required(),
  cancellationReason: yup
    .string()
    .oneOf(CANCELLATION_REASONS)
    .nullable()
    .defined(),
  refusalMessage: yup.string().nullable().defined(),
});

export type QuoteRequest = yup.InferType<typeof quoteRequestSchema>;
export type ReservationFormValues = yup.InferType<typeof reservationFormSchema>;
export type ReservationRequest = yup.InferType<typeof reservationRequestSchema>;
