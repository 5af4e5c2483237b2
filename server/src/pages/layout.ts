import { readFileSync } from 'node:fs';
import { html } from 'ghtml';
import { LANGUAGES, type Language } from '../schemas/common.schemas.js';

// `html` escapes every value, except one that follows "!". Links are relative,
// so that the pages also work under a proxy's path prefix.

const PAGE_NAMES = ['privacy', 'terms', 'delete-account'] as const;
type PageName = (typeof PAGE_NAMES)[number];

const readAsset = (name: string) =>
  readFileSync(new URL(name, import.meta.url), 'utf8');
const STYLE_ELEMENT = `<style>${readAsset('styles.css')}</style>`;
const LOGO_ELEMENT = readAsset('logo.svg');

const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
};

export const PAGE_TITLES: Record<Language, Record<PageName, string>> = {
  en: {
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    'delete-account': 'Delete your account',
  },
  ja: {
    privacy: 'プライバシーポリシー',
    terms: '利用規約',
    'delete-account': 'アカウントの削除',
  },
};

export function renderLayout(
  pageName: PageName,
  language: Language,
  contentHtml: string,
): string {
  const titles = PAGE_TITLES[language];
  const languageLinks = LANGUAGES.filter(other => other !== language).map(
    other =>
      html`<a href="${pageName}?language=${other}" lang="${other}">
        ${LANGUAGE_NAMES[other]}
      </a>`,
  );
  const pageLinks = PAGE_NAMES.map(
    name =>
      html`<a
        href="${name}?language=${language}"
        aria-current="${name === pageName && 'page'}"
      >
        ${titles[name]}
      </a>`,
  );
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${titles[pageName]} · Lunchward</title>
        !${STYLE_ELEMENT}
      </head>
      <body>
        <header>
          <div class="brand">!${LOGO_ELEMENT} Lunchward</div>
          !${languageLinks}
        </header>
        <main>!${contentHtml}</main>
        <footer><nav>!${pageLinks}</nav></footer>
      </body>
    </html>`;
}
