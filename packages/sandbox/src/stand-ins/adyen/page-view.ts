import { brand } from '@bookstore/domain/brand';
import { type Locale, locales } from '@bookstore/domain/locales';
import { formatMoney } from '@bookstore/domain/money';
import { html, raw } from 'hono/html';

import type { Session } from './ledger';
import { type PageWording, pageWordings } from './page-wording';
import { TEST_EXPIRY, TEST_SECURITY_CODE, type TestCard, testCards } from './test-cards';

type Markup = ReturnType<typeof html>;

export type PageState = 'open' | 'refused' | 'waiting' | 'paid' | 'closed';

export interface CardForm {
  number?: string;
  expiry?: string;
  code?: string;
  holder?: string;
}

const variables = (colors: object): string =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}:${String(value)}`)
    .join(';');

const STYLE = `
:root { color-scheme: light dark; ${variables(brand.colors.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(brand.colors.dark)} } }
* { box-sizing: border-box }
body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.4 -apple-system, 'Segoe UI', Roboto, Arial, sans-serif }
main { max-width: 440px; margin: auto; padding: 28px 20px; display: grid; gap: 20px }
header { text-align: center }
header p { margin: 0; color: var(--muted) }
h1 { margin: 4px 0; font: 700 40px/1.1 Georgia, serif }
form, .panel { display: grid; gap: 16px; padding: 20px; border: 1px solid var(--line); border-radius: 16px; background: var(--surface) }
form { grid-template-columns: 1fr 1fr }
form > * { grid-column: span 2; min-width: 0 }
form > .half { grid-column: span 1 }
.panel { justify-items: center; text-align: center; padding: 40px 20px }
label { display: grid; gap: 6px; align-content: end; font-size: 14px; font-weight: 600 }
input, button { min-height: 48px; border-radius: 12px; font: inherit; font-size: 16px; color: inherit }
input { width: 100%; padding: 0 14px; border: 1px solid var(--outline); background: none; font-weight: 400 }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 1px }
button { cursor: pointer; padding: 0 14px }
form button { border: 0; background: var(--accent); color: var(--onAccent); font-weight: 600 }
[role=alert] { margin: 0; padding: 12px 14px; border-radius: 12px; background: var(--accentSoft); color: var(--danger) }
h2 { margin: 0 0 8px; font-size: 14px; color: var(--muted) }
.cards { display: grid; grid-template-columns: 1fr 1fr; gap: 8px }
.cards button { border: 1px solid var(--line); background: var(--surface); font-size: 14px }
a { justify-self: center; padding: 12px; color: var(--accent); font-weight: 600; text-decoration: none }
small { color: var(--muted); text-align: center }
.spinner { width: 36px; height: 36px; border: 3px solid var(--line); border-top-color: var(--accent); border-radius: 50%; animation: spin 1s linear infinite }
@keyframes spin { to { rotate: 1turn } }`;

const SCRIPT = `
const { number, expiry, code, holder } = document.forms[0].elements;
const group = (input, pattern, gap) => (input.value = input.value.replace(/\\D/g, '').replace(pattern, '$1' + gap));
number.oninput = () => group(number, /(\\d{4})(?=\\d)/g, ' ');
expiry.oninput = () => group(expiry, /^(\\d\\d)(?=\\d)/, '/');
for (const button of document.querySelectorAll('[data-card]')) {
  button.onclick = () => {
    number.value = button.dataset.card;
    expiry.value = '${TEST_EXPIRY}';
    code.value = '${TEST_SECURITY_CODE}';
    holder.value = 'Mari Maasikas';
  };
}`;

function cardForm(words: PageWording, amount: string, typed: CardForm, isRefused: boolean): Markup {
  const field = (name: keyof CardForm, placeholder: string, pattern: string, className = '') =>
    html`<label class="${className}"
      >${words[name]}
      <input
        name="${name}"
        value="${typed[name]}"
        placeholder="${placeholder}"
        pattern="${pattern}"
        inputmode="numeric"
        required
      />
    </label>`;
  const cards = Object.entries(testCards) as [TestCard, string][];
  return html`<form method="post" autocomplete="off">
      ${isRefused && html`<p role="alert">${words.refused}</p>`}
      ${field('number', '1234 5678 9012 3456', '[0-9 ]{13,23}')}
      ${field('expiry', 'MM/YY', '(0[1-9]|1[0-2])/[0-9]{2}', 'half')}
      ${field('code', '123', '[0-9]{3,4}', 'half')}
      <label>${words.holder}<input name="holder" value="${typed.holder}" /></label>
      <button>${words.pay} ${amount}</button>
    </form>
    <section>
      <h2>${words.testCards}</h2>
      <div class="cards">
        ${cards.map(([card, number]) => html`<button type="button" data-card="${number}">${words[card]}</button>`)}
      </div>
    </section>
    <script>
      ${raw(SCRIPT)};
    </script>`;
}

export function paymentPage(session: Session, state: PageState, typed: CardForm = {}): Markup {
  const locale: Locale = locales.find((known) => session.shopperLocale?.startsWith(known)) ?? 'en';
  const words = pageWordings[locale];
  const amount = formatMoney(session.amount.value, locale);
  const content =
    state === 'open' || state === 'refused'
      ? cardForm(words, amount, typed, state === 'refused')
      : html`<div class="panel" role="status">
          ${state === 'waiting' && html`<div class="spinner"></div>`}${words[state]}
        </div>`;

  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${words.title}</title>
        <style>
          ${raw(STYLE)}
        </style>
      </head>
      <body>
        <main>
          <header>
            <p>${brand.name} · ${words.title}</p>
            <h1>${amount}</h1>
          </header>
          ${content}
          <a href="${session.returnUrl}">${words.back}</a>
          <small>${words.notice}</small>
        </main>
      </body>
    </html>`;
}
