// The frame and form parts of the hosted pages. They need no JavaScript.

import { LANGUAGES, type Language } from '@voiela/shared';
import express, { type Request, type Response } from 'express';
import { html, type Html } from '../../services/html/html';

const STYLE_ELEMENT = html`<style>
  :root {
    color-scheme: light dark;
    --page: #fcfcfc;
    --inset: #f2f2f7;
    --text: #000;
    --secondary: #636366;
    --action: #0761e0;
    --on-action: #fff;
    --error: #c9251b;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #1c1c1e;
      --inset: #2c2c2e;
      --text: #fff;
      --secondary: #aeaeb2;
      --action: #6cb4ff;
      --on-action: #000;
      --error: #ff8a80;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    max-width: 440px;
    margin: 0 auto;
    padding: 32px 24px;
    background: var(--page);
    color: var(--text);
    font:
      17px/1.45 Inter,
      system-ui,
      sans-serif;
  }
  header {
    font-size: 22px;
    font-weight: 700;
  }
  header span,
  a {
    color: var(--action);
  }
  h1 {
    margin: 32px 0 8px;
    font-size: 32px;
    line-height: 1.15;
  }
  p {
    color: var(--secondary);
  }
  p[role='alert'] {
    color: var(--error);
  }
  label {
    display: block;
    margin-top: 24px;
    font-size: 15px;
    font-weight: 600;
  }
  input,
  button {
    width: 100%;
    min-height: 52px;
    padding: 0 16px;
    border: 0;
    font:
      17px Inter,
      system-ui,
      sans-serif;
  }
  input {
    margin-top: 8px;
    border-radius: 12px;
    background: var(--inset);
  }
  button {
    margin-top: 24px;
    border-radius: 14px;
    background: var(--action);
    color: var(--on-action);
    font-weight: 600;
  }
  strong {
    overflow-wrap: anywhere;
  }
  .destructive {
    background: var(--error);
  }
  .consent {
    display: flex;
    align-items: center;
    gap: 12px;
    font-weight: 400;
  }
  .consent input {
    flex: 0 0 24px;
    margin: 0;
  }
</style>`;

export interface Page {
  language: Language;
  title: string;
  content: Html;
}

export const parseFormBody = express.urlencoded({ limit: '8kb' });

/** Returns the `lang` parameter, else the browser's language, else French. */
export function getPageLanguage(request: Request): Language {
  const requested =
    request.query.lang ?? request.acceptsLanguages(...LANGUAGES);
  return requested === 'en' ? 'en' : 'fr';
}

export function getLinkToken(request: Request): string {
  const { token } = request.query;
  return typeof token === 'string' ? token : '';
}

export function renderAlert(message: string | undefined): Html {
  return message ? html`<p role="alert">${message}</p>` : html``;
}

export function sendPage(
  response: Response,
  { language, title, content }: Page
): void {
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Voielà</title>
        ${STYLE_ELEMENT}
      </head>
      <body>
        <header>Voie<span>là</span></header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  response.type('html').send(page.markup);
}
