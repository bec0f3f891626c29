import { html } from 'hono/html';
import type pg from 'pg';

import type { StandIns } from '../stand-ins/registry';
import type { Faults } from '../stand-ins/start';

export type Html = ReturnType<typeof html>;

export interface PanelContext {
  /** The owner's pool. Editor actions write rows, as a back office does. */
  db: pg.Pool;
  standIns: StandIns;
  faults: Faults;
}

/** One card of the page. It is drawn again every few seconds, so `render` must be quick. */
export interface Card {
  /** The number of the acceptance check that it walks through. Other cards follow those. */
  check?: number;
  title: string;
  steps?: (string | Html)[];
  render?: (context: PanelContext) => Html | Promise<Html>;
}

/** Does what a button asks, and says in a sentence what it did. What it throws is shown too. */
export type Action = (context: PanelContext, form: Record<string, string>) => string | Promise<string>;

export interface Panel {
  cards: Card[];
  actions?: Record<string, Action>;
}

/** A button that runs the action of that name with `values`, and with whatever `inputs` ask for. */
export function button(
  action: string,
  label: string,
  values: Record<string, string | number> = {},
  inputs?: Html,
): Html {
  const hidden = Object.entries(values).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form method="post" action="/sandbox/actions/${action}">
    ${hidden}${inputs}<button>${label}</button>
  </form>`;
}

/** Opens a screen in the phone beside the cards. */
export function appLink(path: string, label: string): Html {
  return html`<a href="${path}" target="app">${label}</a>`;
}

/** Text that a click copies. */
export function copyable(text: string): Html {
  return html`<button type="button" class="copy" title="Copy" data-copy="${text}">${text}</button>`;
}

export function rows(items: (string | Html)[], whenEmpty: string): Html {
  if (items.length === 0) return html`<p class="muted">${whenEmpty}</p>`;
  return html`<ul class="rows">
    ${items.map((item) => html`<li>${item}</li>`)}
  </ul>`;
}
