import { html } from '../html/html';

export interface MailBody {
  /** Plain text. It is escaped in the HTML part. */
  paragraphs: string[];
  action?: { label: string; url: string };
}

const CONTAINER_STYLE =
  'max-width:520px;margin:0 auto;padding:24px;font:16px/1.5 system-ui,sans-serif';
const BUTTON_STYLE =
  'display:inline-block;padding:14px 24px;border-radius:14px;background:#0761E0;color:#fff;font-weight:600;text-decoration:none';

export function renderMailText({ paragraphs, action }: MailBody): string {
  const actionLines = action ? [`${action.label}\n${action.url}`] : [];
  return [...paragraphs, ...actionLines, 'Voielà'].join('\n\n');
}

export function renderMailHtml({ paragraphs, action }: MailBody): string {
  const button = action
    ? html`<a href="${action.url}" style="${BUTTON_STYLE}">${action.label}</a>`
    : '';
  return html`<div style="${CONTAINER_STYLE}">
    <p style="font-size:24px;font-weight:700">
      Voie<span style="color:#0761E0">là</span>
    </p>
    ${paragraphs.map(text => html`<p style="white-space:pre-line">${text}</p>`)}
    ${button}
  </div>`.markup;
}
