import {
  DATA_EXPORT_FILE_NAME,
  type AccountDeletionRequest,
  type EmailChangeRequest,
  type ListResponse,
  type OperatorContacts,
  type PasswordChangeRequest,
  type Plan,
  type Profile,
  type Subscription,
  type User,
} from '@voiela/shared';
import { getDevice, type StoredFile } from '../context/deviceServices';
import { useSessionStore } from '../stores/sessionStore';
import { downloadFile } from './downloads';
import { sendRequest } from './http';

/** The email changes outside the app, and Sign in is prefilled with it. */
async function updateSessionEmail({ id, email }: User): Promise<void> {
  const { user } = useSessionStore.getState();
  if (user?.id !== id || user.email === email) return;
  await useSessionStore.saveState({ user: { id, email } });
}

export async function fetchProfile(): Promise<User> {
  const user = await sendRequest<User>({ url: '/me' });
  await updateSessionEmail(user).catch(getDevice().reportError);
  return user;
}

export function saveProfile(data: Profile): Promise<User> {
  return sendRequest({ method: 'PUT', url: '/me', data });
}

export function changePassword(data: PasswordChangeRequest): Promise<void> {
  return sendRequest({ method: 'POST', url: '/me/password', data });
}

export function requestEmailChange(data: EmailChangeRequest): Promise<void> {
  return sendRequest({ method: 'POST', url: '/me/email', data });
}

export function deleteAccount(data: AccountDeletionRequest): Promise<void> {
  return sendRequest({ method: 'POST', url: '/me/deletion', data });
}

export function downloadDataExport(): Promise<StoredFile> {
  return downloadFile({
    url: '/me/export',
    path: DATA_EXPORT_FILE_NAME,
    mimeType: 'application/json',
  });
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
