import { html } from 'ghtml';
import type { Operator } from '../config.js';
import type { Language } from '../schemas/common.schemas.js';
import { PAGE_TITLES, renderLayout } from './layout.js';
import type { LegalSection } from './legal-text.js';
import { PRIVACY_TEXT } from './privacy-text.js';
import { TERMS_TEXT } from './terms-text.js';

const TEXTS = { privacy: PRIVACY_TEXT, terms: TERMS_TEXT };

const UPDATED_LABELS: Record<Language, string> = {
  en: 'Last updated:',
  ja: '最終更新日:',
};

function renderSection({
  heading,
  paragraphs,
  links = [],
}: LegalSection): string {
  const anchors = links.map(
    ({ label, url }) => html`<a href="${url}">${label}</a>`,
  );
  return html`
    <h2>${heading}</h2>
    !${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
    <div class="links">!${anchors}</div>
  `;
}

export function renderLegalPage(
  pageName: keyof typeof TEXTS,
  language: Language,
  operator: Operator,
): string {
  const { updatedOn, translations } = TEXTS[pageName];
  const { summary, sections } = translations[language](operator);
  const date = new Date(updatedOn).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const contentHtml = html`
    <h1>${PAGE_TITLES[language][pageName]}</h1>
    <p class="secondary">${UPDATED_LABELS[language]} ${date}</p>
    <p class="card">${summary}</p>
    !${sections.map(renderSection)}
  `;
  return renderLayout(pageName, language, contentHtml);
}
