import type { Language } from '@shortroll/contract';

import { html, type Html } from '../html/html';
import { createTranslator } from '../i18n/translator';
import type { Settings } from '../settings';
import { DAY_MS, HOUR_MS } from '../time';
import { renderIllustration } from './linkPageIllustration';
import { LINK_PAGE_STYLES } from './linkPageStyles';
import type { LinkState, OpenLink } from './linkService';

type StoreUrls = Pick<Settings, 'APP_STORE_URL' | 'PLAY_STORE_URL'>;

interface PageContent {
  title: string;
  description: string;
  body: Html;
}

function formatRemainingTime(remainingMs: number, language: Language): string {
  const formatter = new Intl.RelativeTimeFormat(language);
  return remainingMs < DAY_MS
    ? formatter.format(Math.ceil(remainingMs / HOUR_MS), 'hour')
    : formatter.format(Math.round(remainingMs / DAY_MS), 'day');
}

function renderStoreLink(name: string, url: string | undefined): Html | null {
  return url ? html`<a class="button secondary" href="${url}">${name}</a>` : null;
}

function renderStoreLinks(heading: string, storeUrls: StoreUrls): Html | null {
  const appStoreLink = renderStoreLink('App Store', storeUrls.APP_STORE_URL);
  const playStoreLink = renderStoreLink('Google Play', storeUrls.PLAY_STORE_URL);
  if (!appStoreLink && !playStoreLink) {
    return null;
  }
  return html`<section class="stores">
    <p class="caption">${heading}</p>
    <div>${appStoreLink}${playStoreLink}</div>
  </section>`;
}

function renderInvitation(link: OpenLink, language: Language, storeUrls: StoreUrls): PageContent {
  const translateText = createTranslator(language);
  const description = translateText('invitation');
  const photoCount = translateText('photoCount', { count: link.photoCount });
  const relativeTime = formatRemainingTime(link.remainingMs, language);
  const body = html`
    <p class="invitation">${description}</p>
    <h1 dir="auto">${link.title}</h1>
    <p>${photoCount} · ${translateText('closingTime', { relativeTime })}</p>
    <a class="button primary" href="${link.appLink}">${translateText('openApp')}</a>
    <section class="card">
      <p class="caption">${translateText('codeInstruction')}</p>
      <p class="code" translate="no">${link.code}</p>
    </section>
    ${renderStoreLinks(translateText('installApp'), storeUrls)}
    <p class="caption privacy">${translateText('privacy')}</p>
  `;
  return { title: link.title, description, body };
}

function renderNotice(status: 'closed' | 'unknown', language: Language): PageContent {
  const translateText = createTranslator(language);
  const title = translateText(`${status}Heading`);
  const description = translateText(`${status}Text`);
  const body = html`
    <h1>${title}</h1>
    <p>${description}</p>
  `;
  return { title, description, body };
}

/** The page has no script, no photo and no external resource. */
export function renderLinkPage(link: LinkState, language: Language, storeUrls: StoreUrls): string {
  const { title, description, body } =
    link.status === 'open'
      ? renderInvitation(link, language, storeUrls)
      : renderNotice(link.status, language);

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta property="og:site_name" content="Shortroll" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <title>${title} · Shortroll</title>
        ${LINK_PAGE_STYLES}
      </head>
      <body>
        <header>Shortroll<span>.</span></header>
        <main>${renderIllustration(link.status)} ${body}</main>
      </body>
    </html>`.markup;
}
