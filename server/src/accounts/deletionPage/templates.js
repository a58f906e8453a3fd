import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import { TRANSLATIONS } from './translations.js';

const STYLESHEET = readFileSync(new URL('./page.css', import.meta.url), 'utf8');

function renderLanguageLinks(currentLanguage) {
  return Object.entries(TRANSLATIONS)
    .map(
      ([language, { languageName }]) =>
        `<a href="?language=${language}" lang="${language}" aria-current="${language === currentLanguage}">${languageName}</a>`,
    )
    .join('');
}

function renderPage(language, title, content) {
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header>Wonderpip</header>
    <main>
      <h1>${title}</h1>
      ${content}
    </main>
    <nav aria-label="${TRANSLATIONS[language].languageMenu}">${renderLanguageLinks(language)}</nav>
  </body>
</html>`;
}

export function renderFormPage(language, { email = '', errorCode } = {}) {
  const text = TRANSLATIONS[language];
  const alert = errorCode
    ? `<p role="alert">${text.errors[errorCode] ?? text.errors.other}</p>`
    : '';
  return renderPage(
    language,
    text.title,
    `${alert}
      <ul>${text.consequences.map(item => `<li>${item}</li>`).join('')}</ul>
      <form method="post" action="?language=${language}">
        <label class="field">${text.email}
          <input name="email" value="${escapeHtml(email)}" inputmode="email" autocomplete="username" autocapitalize="none" spellcheck="false" required>
        </label>
        <label class="field">${text.password}
          <input name="password" type="password" autocomplete="current-password" required>
        </label>
        <label class="confirmation">
          <input name="confirmation" type="checkbox" required>${text.confirmation}
        </label>
        <button>${text.submit}</button>
      </form>
      <p class="hint">${text.forgotPassword}</p>`,
  );
}

export function renderDeletedPage(language) {
  const text = TRANSLATIONS[language];
  return renderPage(language, text.deletedTitle, `<p>${text.deletedText}</p>`);
}
