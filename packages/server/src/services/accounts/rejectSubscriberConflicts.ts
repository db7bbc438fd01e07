// Removes the staged rows that contradict the database or an earlier row.

import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { rejectStagedRows } from '../imports/rejectStagedRows';
import type { Reporter } from '../imports/reporter';

// Conflicts with stored data come first, so that an invalid earlier row cannot
// displace a valid later one.
const buildConflictQueries = (overwriteEdits: boolean) => [
  sql`
    select line, format('tag_number "%s" belongs to customer %s',
      tag_number, users.customer_ref) as reason
    from staged_subscribers staged
    join tags on tags.number = staged.tag_number
    join users on users.id = tags.user_id
    where users.customer_ref <> staged.customer_ref`,
  sql`
    select line, format('email belongs to customer %s',
      other_user.customer_ref) as reason
    from staged_subscribers staged
    join users other_user using (email)
    where other_user.customer_ref <> staged.customer_ref
      and not exists (
        select from users
        where users.customer_ref = staged.customer_ref
          and 'email' = any (users.edited_fields) and not ${sql.lit(overwriteEdits)}
      )`,
  sql`
    select line, format('tag_number "%s" is on line %s with different values',
      tag_number, first_line) as reason
    from (
      select line, tag_number, first_value(line) over same_tag as first_line,
        (customer_ref, plate, vehicle_class, start_date)::text <> first_value(
          (customer_ref, plate, vehicle_class, start_date)::text
        ) over same_tag as is_different
      from staged_subscribers
      window same_tag as (partition by tag_number order by line)
    ) compared where is_different`,
  sql`
    select line, format('customer_ref "%s" is on line %s with different details',
      customer_ref, first_line) as reason
    from (
      select line, customer_ref,
        first_value(line) over same_customer as first_line,
        details <> first_value(details) over same_customer as is_different
      from staged_subscribers, lower((email, first_name, last_name, phone,
        address, plan_code, payment_last4)::text) as details
      window same_customer as (partition by customer_ref order by line)
    ) compared where is_different`,
  sql`
    select line, format('email belongs to customer %s', first_ref) as reason
    from (
      select line, customer_ref, first_value(customer_ref)
        over (partition by email order by line) as first_ref
      from staged_subscribers
    ) compared where customer_ref <> first_ref`,
];

export async function rejectSubscriberConflicts(
  db: Database,
  overwriteEdits: boolean,
  reporter: Reporter
): Promise<void> {
  for (const query of buildConflictQueries(overwriteEdits)) {
    await rejectStagedRows(db, 'staged_subscribers', query, reporter);
  }
}
