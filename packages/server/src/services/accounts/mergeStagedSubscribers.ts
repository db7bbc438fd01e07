// Upserts the staged rows, keeping what subscribers changed in the app.
// ON CONFLICT locks a row even if it updates nothing, which would stall every
// sign-in until the commit. Each query therefore leaves out the unchanged rows
// first, and names its source `excluded` so that one condition serves both steps.

import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { countAffectedRows } from '../../db/countAffectedRows';
import type { Counts } from '../imports/reporter';

const mergedUserValues = sql`(
  case when 'email' = any (users.edited_fields)
    then users.email else excluded.email end,
  case when 'name' = any (users.edited_fields)
    then users.first_name else excluded.first_name end,
  case when 'name' = any (users.edited_fields)
    then users.last_name else excluded.last_name end,
  case when 'phone' = any (users.edited_fields)
    then users.phone else excluded.phone end,
  case when 'address' = any (users.edited_fields)
    then users.address else excluded.address end
)`;

const isUserChanged = sql`(
  users.deleted_at is null and ${mergedUserValues}
    <> (users.email, users.first_name, users.last_name, users.phone, users.address)
)`;

// The old address may have been a stranger's, so its sessions end, and the new
// one can be invited. Runs before the upsert, while the two still differ.
const resetChangedEmailsQuery = sql`
  with changed_users as (
    update users set invited_at = null from staged_subscribers staged
    where staged.customer_ref = users.customer_ref and staged.email <> users.email
      and 'email' <> all (edited_fields)
    returning users.id
  ), revoked_links as (
    delete from email_changes where user_id in (table changed_users)
  )
  delete from auth_sessions where user_id in (table changed_users)`;

const upsertUsersQuery = sql`
  insert into users (customer_ref, email, first_name, last_name, phone, address)
  select excluded.* from (
    select distinct on (customer_ref)
      customer_ref, email, first_name, last_name, phone, address
    from staged_subscribers order by customer_ref, line
  ) excluded
  left join users using (customer_ref)
  where users.id is null or ${isUserChanged}
  on conflict (customer_ref) do update
  set (email, first_name, last_name, phone, address) = ${mergedUserValues}
  where ${isUserChanged}`;

const isSubscriptionChanged = sql`(
  excluded.start_date < stored.start_date
    or excluded.plan_code <> stored.plan_code
    or excluded.payment_last4 <> stored.payment_last4
)`;

const upsertSubscriptionsQuery = sql`
  insert into subscriptions as stored (user_id, plan_code, start_date, payment_last4)
  select excluded.* from (
    select users.id as user_id, plan_code, min(start_date) as start_date, payment_last4
    from staged_subscribers join users using (customer_ref)
    group by users.id, plan_code, payment_last4
  ) excluded
  left join subscriptions stored using (user_id)
  where stored.id is null or ${isSubscriptionChanged}
  on conflict (user_id) do update
  set plan_code = excluded.plan_code,
    payment_last4 = excluded.payment_last4,
    start_date = least(stored.start_date, excluded.start_date)
  where ${isSubscriptionChanged}`;

const isTagChanged = sql`(
  (not tags.is_plate_edited and tags.plate <> excluded.plate)
    or tags.vehicle_class <> excluded.vehicle_class
    or tags.start_date <> excluded.start_date
)`;

const upsertTagsQuery = sql`
  insert into tags (user_id, number, plate, vehicle_class, start_date)
  select excluded.* from (
    select distinct users.id, tag_number as number, plate, vehicle_class, start_date
    from staged_subscribers join users using (customer_ref)
  ) excluded
  left join tags using (number)
  where tags.id is null or ${isTagChanged}
  on conflict (number) do update
  set plate = case when tags.is_plate_edited then tags.plate else excluded.plate end,
    vehicle_class = excluded.vehicle_class,
    start_date = excluded.start_date
  where ${isTagChanged}`;

export async function mergeStagedSubscribers(db: Database): Promise<Counts> {
  await resetChangedEmailsQuery.execute(db);
  const counts = {
    'customers written': await countAffectedRows(db, upsertUsersQuery),
    'subscriptions written': await countAffectedRows(
      db,
      upsertSubscriptionsQuery
    ),
    'tags written': await countAffectedRows(db, upsertTagsQuery),
  };
  await sql`analyze users, subscriptions, tags`.execute(db);
  return counts;
}
