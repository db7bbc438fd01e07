import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { suggestionFormSchema } from '@voiela/shared';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  saveSuggestionDraft,
  sendSuggestionDraft,
} from '../services/suggestions';
import { useSupportStore } from '../stores/supportStore';
import { showToast } from '../stores/toastStore';
import { useDraftAutosave } from './useDraftAutosave';

/** `onSent` is not called if the screen has closed meanwhile. */
export function useSuggestionForm(onSent: () => void) {
  const { t } = useTranslation();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: yupResolver(suggestionFormSchema),
    defaultValues: {
      text: useSupportStore.getState().suggestionDraft?.text ?? '',
    },
  });
  useDraftAutosave(subscribe, ({ text }) => saveSuggestionDraft(text));
  const { mutate, error, isPending } = useMutation({
    mutationFn: sendSuggestionDraft,
    onSuccess: () => showToast(t('support.suggestion.sent')),
  });

  const sendSuggestion = () => mutate(undefined, { onSuccess: onSent });
  return {
    control,
    error,
    isPending,
    submitForm: () => void handleSubmit(sendSuggestion)(),
  };
}
