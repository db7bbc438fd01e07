import { fetchInvoices } from '../services/billing';
import { useUserQuery } from './useUserQuery';

export function useInvoices() {
  return useUserQuery({
    queryKey: ['invoices'],
    queryFn: fetchInvoices,
    staleTime: 0,
  });
}
