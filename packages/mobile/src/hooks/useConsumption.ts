import { useMutation } from '@tanstack/react-query';
import {
  buildConsumption,
  mergeCharges,
  type Charge,
  type Consumption,
} from '@voiela/shared';
import { useMemo } from 'react';
import { getChartLastMonth } from '../helpers/billingMonths';
import {
  fetchConsumption,
  fetchMonthlyTotals,
  saveBusinessFlag,
} from '../services/billing';
import { buildUserQueryKey, queryClient } from '../services/queryClient';
import { selectUserId, useSessionStore } from '../stores/sessionStore';
import { invalidateUserQueries, useUserQuery } from './useUserQuery';

export const CONSUMPTION_KEY = 'consumption';

/** Refetches every month and chart on screen. */
export function refreshConsumption(): Promise<void> {
  return invalidateUserQueries([CONSUMPTION_KEY]);
}

export function useConsumption(month: string) {
  return useUserQuery({
    queryKey: [CONSUMPTION_KEY, month],
    queryFn: () => fetchConsumption(month),
    staleTime: 0,
  });
}

/** Filters on the phone, so that a loaded month works offline for every tag. */
export function useMonthCharges(month: string, tagId: string | undefined) {
  const query = useConsumption(month);
  const filtered = useMemo(() => {
    if (!query.data) return { charges: [], totalCents: undefined };
    const charges = mergeCharges(query.data).filter(
      charge => !tagId || charge.tagId === tagId
    );
    return { charges, totalCents: buildConsumption(month, charges).totalCents };
  }, [query.data, month, tagId]);
  return { query, ...filtered };
}

/** Returns the totals of the 12-month chart page that contains `month`. */
export function useMonthlyTotals(month: string, tagId: string | undefined) {
  const params = { month: getChartLastMonth(month), tagId };
  return useUserQuery({
    queryKey: [CONSUMPTION_KEY, 'history', params],
    queryFn: () => fetchMonthlyTotals(params),
    staleTime: 0,
  });
}

function replaceCharge(
  consumption: Consumption,
  savedCharge: Charge
): Consumption {
  const charges = mergeCharges(consumption).map(charge =>
    charge.id === savedCharge.id ? savedCharge : charge
  );
  return buildConsumption(consumption.month, charges);
}

export function useSaveBusinessFlag(month: string, chargeId: string) {
  const userId = useSessionStore(selectUserId);
  const queryKey = buildUserQueryKey(userId, [CONSUMPTION_KEY, month]);
  return useMutation({
    mutationFn: (isBusiness: boolean) => saveBusinessFlag(chargeId, isBusiness),
    // Quick successive toggles reach the server in order.
    scope: { id: `business:${chargeId}` },
    async onSuccess(charge) {
      // A fetch that started before the save would restore the old value.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Consumption>(
        queryKey,
        consumption => consumption && replaceCharge(consumption, charge)
      );
    },
  });
}
