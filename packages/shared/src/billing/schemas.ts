import * as yup from 'yup';
import { dateSchema, monthSchema, uuidSchema } from '../core';

export const REPORT_FORMATS = ['pdf', 'csv'] as const;

/** A passage_id or a parking session's UUID. */
export const chargeIdSchema = yup
  .string()
  .required()
  .matches(/^[\w./:-]{1,64}$/);

/** `month` defaults to the current one. */
export const consumptionQuerySchema = yup.object({
  month: monthSchema.optional(),
  tagId: uuidSchema.optional(),
});

export const reportQuerySchema = yup.object({
  from: dateSchema,
  to: dateSchema.test('order', 'too_small', (to, { parent }) => {
    const { from } = parent as { from?: string };
    return !from || !to || from <= to;
  }),
  tagId: uuidSchema.optional(),
  businessOnly: yup.boolean().default(false),
  format: yup.string().oneOf(REPORT_FORMATS).default('pdf'),
});

export const businessFlagSchema = yup.object({
  isBusiness: yup.boolean().required(),
});

export type ConsumptionQuery = yup.InferType<typeof consumptionQuerySchema>;
export type ReportQuery = yup.InferType<typeof reportQuerySchema>;

export function buildReportFileName({ from, to, format }: ReportQuery): string {
  return `releve-${from}-au-${to}.${format}`;
}
