// The partner's messages. docs/reservations.md describes the protocol.

import type { ReservationPeriod } from '@voiela/shared';
import * as yup from 'yup';

const MAX_PRICE_CENTS = 1_000_000;
const ACCESS_CODE_PATTERN = /^[A-Za-z0-9#*][A-Za-z0-9#* -]{2,15}$/;

const centsSchema = yup
  .number()
  .integer()
  .min(0)
  .max(MAX_PRICE_CENTS)
  .required();
const textSchema = yup
  .string()
  .max(200)
  .matches(/[\p{L}\p{N}]/u);

export const partnerCarParkSchema = yup
  .object({
    id: textSchema.required(),
    name: textSchema.required(),
    address: textSchema.required(),
    lat: yup.number().required(),
    lng: yup.number().required(),
    brand: textSchema.nullable(),
    capacity: yup.number().integer().min(0).nullable(),
    maxHeightCm: yup.number().integer().min(100).max(1000).nullable(),
    maxSavingPercent: yup.number().integer().min(0).max(100).nullable(),
  })
  .strict();

export const partnerQuoteSchema = yup
  .object({ priceCents: centsSchema, publicPriceCents: centsSchema })
  .strict();

export const partnerBookingSchema = yup
  .object({
    id: yup.string().required(),
    status: yup.string().oneOf(['confirmed', 'cancelled']).required(),
  })
  .strict();

export const partnerConfirmationSchema = yup
  .object({
    accessCode: yup.string().required().matches(ACCESS_CODE_PATTERN),
    priceCents: centsSchema,
  })
  .strict();

export const partnerRefusalSchema = yup
  .object({
    code: yup.string().nullable(),
    message: yup.string().required().max(2000).matches(/\S/),
  })
  .strict();

export type PartnerCarPark = yup.InferType<typeof partnerCarParkSchema>;
type PartnerRefusal = yup.InferType<typeof partnerRefusalSchema>;

export interface PartnerQuoteRequest extends ReservationPeriod {
  carParkId: string;
}

export interface PartnerBookingRequest extends PartnerQuoteRequest {
  plate: string;
  priceCents: number;
}

export type RefusalResult = PartnerRefusal & { status: 'refused' };

/** The partner's decision on one booking id. */
export type BookingResult =
  | { status: 'confirmed'; accessCode: string; priceCents: number }
  | { status: 'cancelled' }
  | RefusalResult;
