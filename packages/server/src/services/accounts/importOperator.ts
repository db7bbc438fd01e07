import {
  createTextSchema,
  emailSchema,
  FEE_KINDS,
  normalizePhone,
  parseInput,
  postalAddressSchema,
} from '@voiela/shared';
import * as yup from 'yup';
import type { ServerContext } from '../../context';
import {
  recordFeeChanges,
  type PlanChangeOptions,
} from '../billing/planHistory';
import { readJson } from '../imports/readText';
import type { Counts } from '../imports/reporter';

const MAX_FILE_LENGTH = 1_000_000;

const urlSchema = createTextSchema(500).matches(/^https?:\/\/\S+$/);
const centsSchema = yup.number().integer().min(0).required();
const localizedTextSchema = yup.object({
  fr: createTextSchema(500),
  en: createTextSchema(500),
});

const planSchema = yup.object({
  code: createTextSchema(50).lowercase(),
  name: localizedTextSchema,
  description: localizedTextSchema,
  feeCents: centsSchema.max(100_000),
  feeKind: yup.string().oneOf(FEE_KINDS).required(),
});

const operatorFileSchema = yup.object({
  seller: yup.object({
    name: createTextSchema(100),
    address: postalAddressSchema,
    siren: createTextSchema(20),
    vatNumber: createTextSchema(20),
    registry: createTextSchema(100),
    capitalCents: centsSchema.max(Number.MAX_SAFE_INTEGER),
  }),
  supportEmail: emailSchema,
  supportPhone: createTextSchema(40)
    .transform((text?: string) => text && (normalizePhone(text, 'FR') ?? text))
    .matches(/^\+\d{6,15}$/, 'invalid_phone'),
  signUpUrl: urlSchema,
  terminationUrl: urlSchema,
  privacyUrl: urlSchema,
  plans: yup
    .array(planSchema)
    .required()
    .min(1)
    .test(
      'unique',
      'duplicate code',
      (plans = []) =>
        new Set(plans.map(plan => plan.code)).size === plans.length
    ),
});

/** A plan missing from the file keeps its subscribers but is no longer offered. */
export async function importOperator(
  { db, getCurrentTime }: ServerContext,
  source: string,
  options: PlanChangeOptions
): Promise<Counts> {
  const { plans, ...operator } = parseInput(
    operatorFileSchema,
    await readJson(source, MAX_FILE_LENGTH)
  );
  return db.transaction().execute(async trx => {
    await trx
      .insertInto('operator')
      .values(operator)
      .onConflict(conflict =>
        conflict.column('isSingleton').doUpdateSet(operator)
      )
      .execute();
    await trx.updateTable('plans').set({ displayOrder: null }).execute();
    for (const [displayOrder, plan] of plans.entries()) {
      const row = { ...plan, displayOrder };
      await trx
        .insertInto('plans')
        .values(row)
        .onConflict(conflict => conflict.column('code').doUpdateSet(row))
        .execute();
    }
    return {
      plans: plans.length,
      'fees set or changed': await recordFeeChanges(
        trx,
        options,
        getCurrentTime()
      ),
    };
  });
}
