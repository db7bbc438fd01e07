import { useQuery } from '@tanstack/react-query';
import {
  fetchOperatorContacts,
  fetchPlans,
  fetchProfile,
  fetchSubscription,
} from '../services/accounts';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryPersistence';
import { useUserQuery } from './useUserQuery';

export const PROFILE_QUERY_KEY = ['profile'];

export function useProfile() {
  return useUserQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: fetchProfile });
}

export function useSubscription() {
  return useUserQuery({
    queryKey: ['subscription'],
    queryFn: fetchSubscription,
  });
}

export function usePlans() {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['plans'],
    queryFn: fetchPlans,
  });
}

export function useOperatorContacts() {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['operator'],
    queryFn: fetchOperatorContacts,
  });
}
