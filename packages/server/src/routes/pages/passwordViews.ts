import {
  MIN_PASSWORD_LENGTH,
  type ErrorCode,
  type Language,
} from '@voiela/shared';
import { html } from '../../services/html/html';
import { renderAlert, type Page } from './layout';

const TEXT = {
  fr: {
    forgotTitle: 'Mot de passe oublié',
    forgotIntro:
      'Indiquez l’adresse e-mail de votre abonnement. Vous recevrez un lien pour choisir un mot de passe, même si c’est votre première connexion.',
    email: 'Adresse e-mail',
    sendLink: 'Recevoir le lien',
    sentTitle: 'Consultez vos e-mails',
    sentIntro:
      'Si un compte existe pour cette adresse, un lien valable une heure vient de lui être envoyé.',
    setTitle: 'Choisissez votre mot de passe',
    password: `Nouveau mot de passe (${MIN_PASSWORD_LENGTH} caractères au moins)`,
    save: 'Enregistrer',
    savedTitle: 'Mot de passe enregistré',
    savedIntro: 'Retournez dans l’application Voielà pour vous connecter.',
    expiredTitle: 'Ce lien n’est plus valable',
    requestAgain: 'Demander un nouveau lien',
    invalidEmail: 'Cette adresse e-mail n’est pas valide.',
    invalidPassword: `Choisissez entre ${MIN_PASSWORD_LENGTH} et 256 caractères.`,
    rateLimited: 'Trop de demandes. Réessayez dans une heure.',
    unavailable:
      'L’envoi d’e-mails est indisponible. Contactez le service client.',
  },
  en: {
    forgotTitle: 'Forgot password',
    forgotIntro:
      'Enter the email address of your subscription. You will get a link to choose a password, even if this is your first sign-in.',
    email: 'Email address',
    sendLink: 'Send me the link',
    sentTitle: 'Check your email',
    sentIntro:
      'If an account exists for this address, a link valid for one hour is on its way.',
    setTitle: 'Choose your password',
    password: `New password (at least ${MIN_PASSWORD_LENGTH} characters)`,
    save: 'Save',
    savedTitle: 'Password saved',
    savedIntro: 'Go back to the Voielà app to sign in.',
    expiredTitle: 'This link is no longer valid',
    requestAgain: 'Ask for a new link',
    invalidEmail: 'This email address is not valid.',
    invalidPassword: `Use ${MIN_PASSWORD_LENGTH} to 256 characters.`,
    rateLimited: 'Too many requests. Try again in an hour.',
    unavailable: 'Email is unavailable. Please contact customer service.',
  },
};

export function renderForgotPage(
  language: Language,
  errorCode?: ErrorCode
): Page {
  const text = TEXT[language];
  const messages: Partial<Record<ErrorCode, string>> = {
    invalid_request: text.invalidEmail,
    rate_limited: text.rateLimited,
  };
  return {
    language,
    title: text.forgotTitle,
    content: html`<p>${text.forgotIntro}</p>
      <form method="post">
        <label
          >${text.email}<input
            name="email"
            type="email"
            autocomplete="email"
            required
        /></label>
        ${renderAlert(errorCode && (messages[errorCode] ?? text.unavailable))}
        <button>${text.sendLink}</button>
      </form>`,
  };
}

export function renderLinkSentPage(language: Language): Page {
  const text = TEXT[language];
  return {
    language,
    title: text.sentTitle,
    content: html`<p>${text.sentIntro}</p>`,
  };
}

/** The form posts to its own URL, which carries the token. */
export function renderSetPasswordPage(
  language: Language,
  hasError = false
): Page {
  const text = TEXT[language];
  return {
    language,
    title: text.setTitle,
    content: html`<form method="post">
      <label
        >${text.password}<input
          name="password"
          type="password"
          autocomplete="new-password"
          minlength="${MIN_PASSWORD_LENGTH}"
          required
      /></label>
      ${renderAlert(hasError ? text.invalidPassword : undefined)}
      <button>${text.save}</button>
    </form>`,
  };
}

export function renderPasswordSavedPage(language: Language): Page {
  const text = TEXT[language];
  return {
    language,
    title: text.savedTitle,
    content: html`<p>${text.savedIntro}</p>`,
  };
}

export function renderExpiredLinkPage(language: Language): Page {
  const text = TEXT[language];
  return {
    language,
    title: text.expiredTitle,
    content: html`<p>
      <a href="forgot?lang=${language}">${text.requestAgain}</a>
    </p>`,
  };
}
