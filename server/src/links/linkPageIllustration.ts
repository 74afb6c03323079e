import { html, type Html } from '../html/html';
import type { LinkState } from './linkService';

/** A check mark, a padlock and an exclamation mark, each centred on the origin. */
const BADGE_PATH_BY_STATUS = {
  open: 'M-8 0l6 6 10-12',
  closed: 'M-7-1h14v9h-14zM-4-1v-4a4 4 0 0 1 8 0v4',
  unknown: 'M0-9v10M0 8v.5',
};

/** Three fanned photo cards with a status badge. The page's style sheet supplies the colours. */
export function renderIllustration(status: LinkState['status']): Html {
  return html`<svg class="${status}" viewBox="0 0 240 168" aria-hidden="true">
    <g class="frames">
      <rect x="26" y="30" width="92" height="116" rx="16" transform="rotate(-13 72 88)" />
      <rect x="122" y="30" width="92" height="116" rx="16" transform="rotate(13 168 88)" />
      <rect class="front" x="64" y="8" width="112" height="144" rx="20" />
    </g>
    <rect class="sky" x="71" y="15" width="98" height="130" rx="14" />
    <circle class="sun" cx="142" cy="50" r="13" />
    <path class="hill" d="M71 104l26-30q5-5 10 0l58 67q-4 4-10 4h-70q-14 0-14-14z" />
    <path class="hill" d="M169 116l-19-19q-5-5-10 0l-48 48h63q14 0 14-14z" />
    <g class="badge" transform="translate(172 140)">
      <circle r="23" />
      <path d="${BADGE_PATH_BY_STATUS[status]}" />
    </g>
  </svg>`;
}
