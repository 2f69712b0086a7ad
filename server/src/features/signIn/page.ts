import {
  SIGN_IN_PAGE_PATH,
  type Language,
  type SignInPageQuery,
} from '@watthall/core/accounts/schemas';
import escapeHtml from 'escape-html';

import { SIGN_IN_TEXTS, type SignInProblem } from './texts';

const STYLES = `
  :root { color-scheme: light dark; --page: #f7f7f7; --card: #fff; --text: #1c1c1e; --muted: #63636a;
    --field: #f1f1f1; --link: #1b7a37; --error: #b22921; }
  @media (prefers-color-scheme: dark) { :root { --page: #0e1013; --card: #1a1d22; --text: #f2f3f5;
    --muted: #a4a8b0; --field: #282c33; --link: #5fd582; --error: #ff8a80; } }
  * { box-sizing: border-box; }
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; padding: 16px;
    background: var(--page); color: var(--text); font: 16px/1.45 Inter, system-ui, sans-serif; }
  main { width: 100%; max-width: 420px; padding: 32px 28px; border-radius: 24px; background: var(--card);
    box-shadow: 0 6px 20px #0000000d; overflow-wrap: anywhere; }
  h1 { margin: 16px 0 4px; font-size: 24px; letter-spacing: -0.4px; }
  p { margin: 0 0 20px; color: var(--muted); }
  label { display: block; margin-bottom: 6px; font-size: 14px; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; padding: 0 16px; border: 0; border-radius: 14px; font: inherit; }
  input { background: var(--field); color: inherit; }
  button { margin-top: 16px; background: #1b7a37; color: #fff; font-weight: 600; cursor: pointer; }
  button:active { opacity: 0.8; }
  :focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
  a { display: block; margin-top: 8px; padding: 12px 0; color: var(--link); font-size: 14px; text-align: center; }
  [role='alert'] { margin: 8px 0 0; color: var(--error); font-size: 14px; }`;

const LOGO = `<svg width="56" height="56" viewBox="0 0 56 56" aria-hidden="true">
  <rect width="56" height="56" rx="16" fill="#1b7a37"/>
  <path d="M28 10 44 22v22H12V22z" fill="#fff"/>
  <path d="m30 19-8 12h5l-1 9 8-12h-5z" fill="#1b7a37"/></svg>`;

function renderDocument(language: Language, title: string, content: string): string {
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${STYLES}</style>
</head>
<body><main>${LOGO}<h1>${title}</h1>${content}</main></body>
</html>`;
}

function renderProblem(language: Language, problem?: SignInProblem): string {
  return problem ? `<p role="alert">${SIGN_IN_TEXTS[language].problems[problem]}</p>` : '';
}

export function renderInvalidLinkPage(language: Language): string {
  return renderDocument(
    language,
    SIGN_IN_TEXTS[language].title,
    renderProblem(language, 'invalidLink'),
  );
}

export function renderEmailPage(
  { language }: SignInPageQuery,
  email = '',
  problem?: SignInProblem,
): string {
  const texts = SIGN_IN_TEXTS[language];
  return renderDocument(
    language,
    texts.title,
    `<p>${texts.emailIntro}</p>
    <form method="post">
      <label for="email">${texts.emailLabel}</label>
      <input id="email" name="email" type="email" autocomplete="email" required autofocus value="${escapeHtml(email)}">
      ${renderProblem(language, problem)}
      <button>${texts.sendCode}</button>
    </form>`,
  );
}

export function renderCodePage(
  query: SignInPageQuery,
  email: string,
  problem?: SignInProblem,
): string {
  const texts = SIGN_IN_TEXTS[query.language];
  const startUrl = `${SIGN_IN_PAGE_PATH}?${new URLSearchParams(query)}`;
  return renderDocument(
    query.language,
    texts.codeTitle,
    `<p>${escapeHtml(texts.formatCodeIntro(email))}</p>
    <form method="post">
      <input name="email" type="hidden" value="${escapeHtml(email)}">
      <label for="code">${texts.codeLabel}</label>
      <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
      ${renderProblem(query.language, problem)}
      <button>${texts.signIn}</button>
    </form>
    <a href="${escapeHtml(startUrl)}">${texts.startOver}</a>`,
  );
}
