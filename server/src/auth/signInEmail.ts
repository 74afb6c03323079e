import { SIGN_IN_CODE_LIFETIME_MINUTES, type Language } from '@shortroll/contract';

import { html } from '../html/html';
import { FONT_FAMILY, LIGHT_COLORS as COLORS } from '../html/theme';
import { createTranslator } from '../i18n/translator';
import type { MailContent } from '../mail/mailer';

// Mail clients drop style sheets and most layout properties, hence tables and inline styles.
const STYLES = {
  body: `margin:0;padding:40px 20px;background:${COLORS.background}`,
  table: `width:100%;max-width:480px;margin:0 auto;font-family:${FONT_FAMILY};color:${COLORS.text};word-break:keep-all`,
  brand: 'padding:0 4px 20px;font-size:22px;font-weight:700;letter-spacing:-0.5px',
  brandDot: `color:${COLORS.accent}`,
  card: `padding:32px 28px;border:1px solid ${COLORS.border};border-radius:24px;background:${COLORS.surface}`,
  heading: 'margin:0 0 8px;font-size:24px;line-height:30px;letter-spacing:-0.4px',
  text: `margin:0;font-size:16px;line-height:24px;color:${COLORS.secondaryText}`,
  code: `margin:24px 0 16px;padding:20px 0 20px 8px;border-radius:16px;background:${COLORS.accentFill};color:${COLORS.accentText};font-size:36px;font-weight:700;letter-spacing:8px;text-align:center`,
  lifetime: `margin:0;font-size:14px;line-height:20px;color:${COLORS.secondaryText};text-align:center`,
  footer: `padding:20px 4px 0;font-size:13px;line-height:20px;color:${COLORS.secondaryText}`,
};

export function renderSignInEmail(code: string, language: Language): MailContent {
  const translateText = createTranslator(language);
  const subject = translateText('emailSubject', { code });
  const heading = translateText('emailHeading');
  const instruction = translateText('emailInstruction');
  const lifetime = translateText('emailLifetime', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES });
  const footer = translateText('emailFooter');

  const document = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${subject}</title>
      </head>
      <body style="${STYLES.body}">
        <table role="presentation" cellspacing="0" style="${STYLES.table}">
          <tr>
            <td style="${STYLES.brand}">Shortroll<span style="${STYLES.brandDot}">.</span></td>
          </tr>
          <tr>
            <td style="${STYLES.card}">
              <h1 style="${STYLES.heading}">${heading}</h1>
              <p style="${STYLES.text}">${instruction}</p>
              <p style="${STYLES.code}">${code}</p>
              <p style="${STYLES.lifetime}">${lifetime}</p>
            </td>
          </tr>
          <tr>
            <td style="${STYLES.footer}">${footer}</td>
          </tr>
        </table>
      </body>
    </html>`;

  return {
    subject,
    text: [heading, instruction, code, lifetime, footer].join('\n\n'),
    html: document.markup,
  };
}
