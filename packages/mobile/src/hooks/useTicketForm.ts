import { yupResolver } from '@hookform/resolvers/yup';
import {
  ticketFormSchema,
  visitorTicketFormSchema,
  type DisputedCharge,
  type TicketFormValues,
} from '@voiela/shared';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { PickedFile } from '../context/deviceServices';
import {
  getDraftKey,
  getTicketDraft,
  replaceDraftAttachment,
  updateTicketDraft,
} from '../services/supportDrafts';
import { submitTicket } from '../services/ticketOutbox';
import { useSupportStore } from '../stores/supportStore';
import { useDraftAutosave } from './useDraftAutosave';
import { useSessionStatus } from './useSession';

/** The contact form, or with `charge` the form that disputes it. */
export function useTicketForm(
  charge: DisputedCharge | null,
  onSubmitted: (ticketId: string) => void
) {
  const { t } = useTranslation();
  // An expired session writes as a visitor, so a locked-out user can reach support.
  const isEmailRequired = useSessionStatus() !== 'signed_in';
  const draftKey = getDraftKey(charge);
  const attachment = useSupportStore(
    ({ drafts }) =>
      drafts.find(({ key }) => key === draftKey)?.attachment ?? null
  );
  const isSubmittedRef = useRef(false);

  const { email, subject, message } = getTicketDraft(draftKey);
  const defaultSubject = charge
    ? t(`support.dispute.subject.${charge.kind}`)
    : '';
  const { control, handleSubmit, setFocus, subscribe } = useForm({
    resolver: yupResolver(
      isEmailRequired ? visitorTicketFormSchema : ticketFormSchema
    ),
    defaultValues: { email, subject: subject || defaultSubject, message },
  });
  useDraftAutosave(subscribe, values => updateTicketDraft(draftKey, values));

  // The ref keeps a double tap from creating two tickets.
  function submitOnce(values: TicketFormValues): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    const ticketId = createUuid();
    void submitTicket(ticketId, values, charge);
    onSubmitted(ticketId);
  }

  return {
    control,
    setFocus,
    isEmailRequired,
    attachment,
    setAttachment: (file: PickedFile | null) =>
      void replaceDraftAttachment(draftKey, file),
    submitForm: () => void handleSubmit(submitOnce)(),
  };
}
