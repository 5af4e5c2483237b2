import { html } from 'ghtml';
import type { ErrorResponse, Language } from '../schemas/common.schemas.js';
import { DELETION_TEXTS } from './deletion-text.js';
import { PAGE_TITLES, renderLayout } from './layout.js';

interface FormState {
  step: 'email' | 'code';
  email: string;
  error?: ErrorResponse;
}

interface ResultState {
  step: 'deleted' | 'noAccount';
  email: string;
}

export type DeletionState = FormState | ResultState;

function getErrorMessage(
  { code, field }: ErrorResponse,
  language: Language,
): string {
  const { errors } = DELETION_TEXTS[language];
  switch (code) {
    case 'invalid_request':
    case 'email_rejected':
      return field === 'code' ? errors.code : errors.email;
    case 'code_incorrect':
      return errors.code;
    case 'code_expired':
    case 'code_attempts_exceeded':
      return errors.resend;
    case 'rate_limited':
      return errors.limit;
    default:
      return errors.server;
  }
}

function renderError({ error }: FormState, language: Language): string {
  return error
    ? html`<p id="error" role="alert">${getErrorMessage(error, language)}</p>`
    : '';
}

function renderRestartLink(language: Language): string {
  return html`<a href="delete-account?language=${language}">
    ${DELETION_TEXTS[language].changeEmail}
  </a>`;
}

function renderEmailForm(state: FormState, language: Language): string {
  const text = DELETION_TEXTS[language];
  return html`
    <form
      class="card"
      method="post"
      action="delete-account?language=${language}"
    >
      <p class="secondary">${text.introduction}</p>
      <label for="email">${text.emailLabel}</label>
      <input
        id="email"
        name="email"
        value="${state.email}"
        inputmode="email"
        autocomplete="email"
        autocapitalize="none"
        spellcheck="false"
        aria-invalid="${state.error !== undefined}"
        aria-describedby="error"
        required
      />
      !${renderError(state, language)}
      <button>${text.sendCode}</button>
    </form>
  `;
}

function renderCodeForm(state: FormState, language: Language): string {
  const text = DELETION_TEXTS[language];
  return html`
    <form
      class="card"
      method="post"
      action="confirm-deletion?language=${language}"
    >
      <p class="secondary">${text.describeSentCode(state.email)}</p>
      <input type="hidden" name="email" value="${state.email}" />
      <label for="code">${text.codeLabel}</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        aria-invalid="${state.error !== undefined}"
        aria-describedby="error"
        required
        autofocus
      />
      !${renderError(state, language)}
      <button class="destructive">${text.deleteAccount}</button>
      <button
        class="plain"
        formaction="delete-account?language=${language}"
        formnovalidate
      >
        ${text.resendCode}
      </button>
    </form>
    !${renderRestartLink(language)}
  `;
}

function renderContent(state: DeletionState, language: Language): string {
  const text = DELETION_TEXTS[language];
  switch (state.step) {
    case 'email':
    case 'code': {
      const renderForm =
        state.step === 'email' ? renderEmailForm : renderCodeForm;
      return html`
        <h1>${PAGE_TITLES[language]['delete-account']}</h1>
        <ul>
          !${text.consequences.map(item => html`<li>${item}</li>`)}
        </ul>
        !${renderForm(state, language)}
      `;
    }
    case 'deleted':
    case 'noAccount':
      return html`
        <h1>${text[state.step].title}</h1>
        <p class="card">${text[state.step].describe(state.email)}</p>
        !${state.step === 'noAccount' ? renderRestartLink(language) : ''}
      `;
  }
}

export function renderDeletionPage(
  state: DeletionState,
  language: Language,
): string {
  return renderLayout(
    'delete-account',
    language,
    renderContent(state, language),
  );
}
