import type { ErrorCode, Language } from '@voiela/shared';
import { html } from '../../services/html/html';
import { renderAlert, type Page } from './layout';

const TEXT = {
  fr: {
    title: 'Supprimer mon compte',
    erased:
      'La suppression est définitive. Votre abonnement prend fin, vos badges seront bloqués et vos réservations à venir sont annulées. Votre adresse e-mail, votre téléphone et vos messages sont effacés.',
    kept: 'Vos factures et leur détail sont conservés avec votre nom et votre adresse postale, comme la loi l’exige. Les sommes dues, même pas encore facturées, restent à régler.',
    email: 'Adresse e-mail',
    password: 'Mot de passe',
    consent: 'Je comprends que la suppression est définitive.',
    submit: 'Supprimer définitivement',
    forgotPassword: 'Mot de passe oublié ?',
    deletedTitle: 'Compte supprimé',
    invalidCredentials: 'Adresse e-mail ou mot de passe incorrect.',
    tooManyAttempts: 'Trop d’essais. Réessayez dans 15 minutes.',
    stayInProgress:
      'Un stationnement est en cours. Sortez du parking avant de supprimer votre compte.',
  },
  en: {
    title: 'Delete my account',
    erased:
      'Deletion is permanent. Your subscription ends, your tags will be blocked and your upcoming reservations are cancelled. Your email address, phone number and messages are erased.',
    kept: 'Your invoices and their details are kept with your name and postal address, as the law requires. What you owe remains payable, even if it is not invoiced yet.',
    email: 'Email address',
    password: 'Password',
    consent: 'I understand that deletion is permanent.',
    submit: 'Delete permanently',
    forgotPassword: 'Forgot password?',
    deletedTitle: 'Account deleted',
    invalidCredentials: 'Incorrect email address or password.',
    tooManyAttempts: 'Too many attempts. Try again in 15 minutes.',
    stayInProgress:
      'A parking session is running. Leave the car park before deleting your account.',
  },
};

export function renderDeletionPage(
  language: Language,
  errorCode?: ErrorCode
): Page {
  const text = TEXT[language];
  const messages: Partial<Record<ErrorCode, string>> = {
    account_locked: text.tooManyAttempts,
    rate_limited: text.tooManyAttempts,
    stay_in_progress: text.stayInProgress,
  };
  const alert = errorCode && (messages[errorCode] ?? text.invalidCredentials);
  return {
    language,
    title: text.title,
    content: html`${renderAlert(alert)}
      <p>${text.erased}</p>
      <p>${text.kept}</p>
      <form method="post">
        <label
          >${text.email}<input
            name="email"
            type="email"
            autocomplete="username"
            required
        /></label>
        <label
          >${text.password}<input
            name="password"
            type="password"
            autocomplete="current-password"
            required
        /></label>
        <label class="consent"
          ><input type="checkbox" required />${text.consent}</label
        >
        <button class="destructive">${text.submit}</button>
      </form>
      <p>
        <a href="../password/forgot?lang=${language}">${text.forgotPassword}</a>
      </p>`,
  };
}

export function renderDeletedPage(language: Language): Page {
  const { deletedTitle: title, kept } = TEXT[language];
  return { language, title, content: html`<p>${kept}</p>` };
}
