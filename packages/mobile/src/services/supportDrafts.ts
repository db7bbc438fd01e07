import type { DisputedCharge } from '@voiela/shared';
import { t } from 'i18next';
import { getDevice, type PickedFile } from '../context/deviceServices';
import { useSessionStore } from '../stores/sessionStore';
import {
  useSupportStore,
  type SupportState,
  type TicketDraft,
} from '../stores/supportStore';
import { showToast } from '../stores/toastStore';

/** A failed write is shown and does not reject: the state in memory can still be sent. */
export function saveSupportState(
  changes: Partial<SupportState>
): Promise<void> {
  return useSupportStore
    .saveState(changes)
    .catch(() => showToast(t('common.saveFailed')));
}

export async function deleteAttachment(
  attachment: PickedFile | null
): Promise<void> {
  const { files, reportError } = getDevice();
  if (attachment) await files.deleteFile(attachment.path).catch(reportError);
}

export function getDraftKey(charge: DisputedCharge | null): string {
  return charge ? `${charge.kind}:${charge.id}` : 'contact';
}

export function getTicketDraft(key: string): TicketDraft {
  const email = useSessionStore.getState().user?.email ?? '';
  const emptyDraft = { key, email, subject: '', message: '', attachment: null };
  const { drafts } = useSupportStore.getState();
  return drafts.find(draft => draft.key === key) ?? emptyDraft;
}

export function listOtherDrafts(key: string): TicketDraft[] {
  return useSupportStore.getState().drafts.filter(draft => draft.key !== key);
}

export function updateTicketDraft(
  key: string,
  changes: Partial<TicketDraft>
): Promise<void> {
  return saveSupportState({
    drafts: [...listOtherDrafts(key), { ...getTicketDraft(key), ...changes }],
  });
}

export async function replaceDraftAttachment(
  key: string,
  attachment: PickedFile | null
): Promise<void> {
  const previousAttachment = getTicketDraft(key).attachment;
  await updateTicketDraft(key, { attachment });
  await deleteAttachment(previousAttachment);
}
