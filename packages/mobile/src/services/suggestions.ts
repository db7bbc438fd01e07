import { v4 as createUuid } from 'uuid';
import { useSupportStore } from '../stores/supportStore';
import { sendRequest } from './http';
import { saveSupportState } from './supportDrafts';

export function saveSuggestionDraft(text: string): Promise<void> {
  return saveSupportState({ suggestionDraft: { id: createUuid(), text } });
}

/** The draft stays, with its id, until the server has stored it. */
export async function sendSuggestionDraft(): Promise<void> {
  const draft = useSupportStore.getState().suggestionDraft;
  await sendRequest({ method: 'POST', url: '/suggestions', data: draft });
  if (useSupportStore.getState().suggestionDraft === draft) {
    await saveSupportState({ suggestionDraft: null });
  }
}
