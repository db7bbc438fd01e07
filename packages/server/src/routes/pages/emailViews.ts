import type { Language } from '@voiela/shared';
import { html } from '../../services/html/html';
import type { Page } from './layout';

const TEXT = {
  fr: {
    confirmTitle: 'Confirmez votre adresse',
    confirmIntro: 'Vous vous connecterez désormais à Voielà avec :',
    confirm: 'Confirmer cette adresse',
    changedTitle: 'Adresse modifiée',
    changedIntro: 'Vous pouvez retourner dans l’application Voielà.',
    expiredTitle: 'Ce lien n’est plus valable',
    expiredIntro:
      'Il a déjà servi ou il a expiré. Vérifiez votre adresse dans l’onglet Compte de l’application, et demandez-y un nouveau lien au besoin.',
  },
  en: {
    confirmTitle: 'Confirm your address',
    confirmIntro: 'From now on, you will sign in to Voielà with:',
    confirm: 'Confirm this address',
    changedTitle: 'Address changed',
    changedIntro: 'You can go back to the Voielà app.',
    expiredTitle: 'This link is no longer valid',
    expiredIntro:
      'It has been used or has expired. Check your address in the app’s Account tab, and ask for a new link there if needed.',
  },
};

/** The form posts to its own URL, which carries the token. */
export function renderConfirmEmailPage(
  language: Language,
  newEmail: string
): Page {
  const text = TEXT[language];
  return {
    language,
    title: text.confirmTitle,
    content: html`<p>${text.confirmIntro}</p>
      <strong>${newEmail}</strong>
      <form method="post"><button>${text.confirm}</button></form>`,
  };
}

export function renderEmailChangedPage(language: Language): Page {
  const { changedTitle: title, changedIntro } = TEXT[language];
  return { language, title, content: html`<p>${changedIntro}</p>` };
}

export function renderExpiredEmailLinkPage(language: Language): Page {
  const { expiredTitle: title, expiredIntro } = TEXT[language];
  return { language, title, content: html`<p>${expiredIntro}</p>` };
}
