import type {
  ListResponse,
  OperatorContacts,
  Plan,
  Subscription,
  User,
} from '@voiela/shared';
import { sendRequest } from './http';

export function fetchProfile(): Promise<User> {
  return sendRequest({ url: '/me' });
}

export function fetchSubscription(): Promise<Subscription> {
  return sendRequest({ url: '/subscription' });
}

export async function fetchPlans(): Promise<Plan[]> {
  return (await sendRequest<ListResponse<Plan>>({ url: '/plans' })).items;
}

export function fetchOperatorContacts(): Promise<OperatorContacts> {
  return sendRequest({ url: '/operator' });
}
