import { useMutation } from '@tanstack/react-query';
import { isStayRunning, type CarParkPlace, type Tag } from '@voiela/shared';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { sendEntry } from '../services/parkingSync';
import { useEntryEligibility } from './useEntryEligibility';
import {
  useCurrentSessions,
  useMarkSummarySeen,
  useTrackedSession,
} from './useParkingSessions';
import { PARKING_QUERY_KEY, useSessionPolling } from './useParkingSync';
import { useTagChoice } from './useTagChoice';
import { invalidateUserQueries } from './useUserQuery';

export type ParkingEntry = ReturnType<typeof useParkingEntry>;

/**
 * A tag with a running stay can still press Enter: only the server knows whether
 * its car has left by the tag lane.
 */
export function useParkingEntry(carPark: CarParkPlace, tags: Tag[]) {
  const { options, selectedTag, selectTag } = useTagChoice(tags);
  const eligibility = useEntryEligibility(carPark, selectedTag);
  const [attemptIds, setAttemptIds] = useState<string[]>([]);
  const lastAttempt = useTrackedSession(attemptIds.at(-1))?.session;
  // Any attempt can become the stay, if the gateway's record shows its entry.
  const enteredSession = useCurrentSessions()
    .map(({ session }) => session)
    .filter(session => isStayRunning(session) || session.state === 'closed')
    .find(({ id }) => attemptIds.includes(id));
  const mutation = useMutation({
    mutationFn: sendEntry,
    onSettled: () => void invalidateUserQueries(PARKING_QUERY_KEY),
  });
  useSessionPolling();
  useMarkSummarySeen(lastAttempt);

  function pressEnter(): void {
    const { position } = eligibility;
    if (!selectedTag || !position) return;
    const id = createUuid();
    selectTag(selectedTag.id);
    setAttemptIds(ids => [...ids, id]);
    mutation.mutate({ id, tag: selectedTag, carPark, position });
  }

  return {
    options,
    selectedTag,
    selectTag,
    eligibility,
    pressEnter,
    isSending: mutation.isPending,
    error: mutation.error,
    isUnconfirmed: lastAttempt?.state === 'starting' && mutation.isSuccess,
    failureReason: lastAttempt?.failureReason,
    enteredSessionId: enteredSession?.id,
  };
}
