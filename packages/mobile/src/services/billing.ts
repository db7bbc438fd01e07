import type {
  Charge,
  Consumption,
  ConsumptionQuery,
  InvoiceList,
  ListResponse,
  MonthlyTotal,
} from '@voiela/shared';
import { sendRequest } from './http';

export function fetchConsumption(month: string): Promise<Consumption> {
  return sendRequest({ url: '/consumption', params: { month } });
}

export async function fetchMonthlyTotals(
  params: ConsumptionQuery
): Promise<MonthlyTotal[]> {
  const url = '/consumption/history';
  return (await sendRequest<ListResponse<MonthlyTotal>>({ url, params })).items;
}

export function fetchInvoices(): Promise<InvoiceList> {
  return sendRequest({ url: '/invoices' });
}

export function saveBusinessFlag(
  chargeId: string,
  isBusiness: boolean
): Promise<Charge> {
  return sendRequest({
    method: 'PUT',
    url: `/charges/${encodeURIComponent(chargeId)}/business`,
    data: { isBusiness },
  });
}
