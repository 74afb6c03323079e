import type { Html } from '../html/html';
import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from '../html/theme';

function declareVariables(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const LINK_PAGE_STYLES: Html = {
  markup: `<style>
    :root { color-scheme: light dark; ${declareVariables(LIGHT_COLORS)} }
    @media (prefers-color-scheme: dark) { :root { ${declareVariables(DARK_COLORS)} } }
    * { box-sizing: border-box; margin: 0; }
    body {
      display: flex; flex-direction: column; align-items: center; min-height: 100svh;
      padding: 24px 20px 32px; background: var(--background); color: var(--text);
      font: 16px/1.45 ${FONT_FAMILY}; text-align: center;
      word-break: keep-all; overflow-wrap: anywhere;
    }
    header { font-size: 22px; font-weight: 700; letter-spacing: -0.5px; }
    header span { color: var(--accent); }
    main { width: 100%; max-width: 380px; margin: auto; padding: 20px 0; }
    h1 { margin: 4px 0 8px; font-size: clamp(24px, 8vw, 32px); line-height: 1.15; letter-spacing: -0.6px; }
    h1, p { text-wrap: balance; }
    p { color: var(--secondaryText); }
    .invitation { color: var(--accentText); font-size: 15px; font-weight: 600; }
    .caption { font-size: 14px; }
    .privacy, .stores { margin-top: 24px; }
    .button {
      display: grid; place-items: center; padding: 8px 16px; border-radius: 999px;
      font-weight: 600; text-decoration: none;
    }
    .button:active { opacity: 0.8; }
    .button:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }
    .primary { min-height: 56px; margin-top: 28px; background: var(--accent); color: var(--onAccent); font-size: 17px; }
    .secondary { flex: 1; min-height: 48px; background: var(--fill); color: var(--text); }
    .card { margin-top: 12px; padding: 16px; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); }
    .code {
      padding-left: 8px; color: var(--text); font-size: 32px; font-weight: 700; letter-spacing: 8px;
      -webkit-user-select: all; user-select: all;
    }
    .stores div { display: flex; gap: 12px; margin-top: 8px; }

    svg { width: 220px; margin-bottom: 16px; }
    .frames { fill: var(--fill); }
    .front { fill: var(--surface); stroke: var(--border); }
    .sky { fill: ${DARK_COLORS.secondaryText}; }
    .sun { fill: ${LIGHT_COLORS.accentFill}; }
    .hill { fill: var(--onAccent); opacity: 0.3; }
    .badge circle { fill: var(--text); stroke: var(--background); stroke-width: 5; }
    .badge path { fill: none; stroke: var(--background); stroke-width: 3.5; stroke-linecap: round; stroke-linejoin: round; }
    .open .sky { fill: var(--accent); }
    .open .badge circle { fill: var(--keep); }
    .open .badge path { stroke: var(--onKeep); }
  </style>`,
};
