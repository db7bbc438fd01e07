import type { Plan, Subscription } from '@voiela/shared';
import type { Database } from '../../db/database';

function selectPlans(db: Database) {
  return db
    .selectFrom('plans')
    .select(['code', 'name', 'description', 'feeCents', 'feeKind']);
}

export function listOfferedPlans(db: Database): Promise<Plan[]> {
  return selectPlans(db)
    .where('displayOrder', 'is not', null)
    .orderBy('displayOrder')
    .execute();
}

export async function getSubscription(
  db: Database,
  userId: string
): Promise<Subscription> {
  const { planCode, ...subscription } = await db
    .selectFrom('subscriptions')
    .select(['id', 'userId', 'planCode', 'startDate', 'status', 'paymentLast4'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const plan = await selectPlans(db)
    .where('code', '=', planCode)
    .executeTakeFirstOrThrow();
  return { ...subscription, planName: plan.name.fr, plan };
}
