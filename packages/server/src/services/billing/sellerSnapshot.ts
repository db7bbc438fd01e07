import type { Database } from '../../db/database';
import type { SellerSnapshot } from '../../db/tables/billing';
import { getOperator } from '../accounts/operator';

export async function getSellerSnapshot(db: Database): Promise<SellerSnapshot> {
  const { seller, supportEmail, supportPhone } = await getOperator(db);
  return { ...seller, supportEmail, supportPhone };
}
