// A browser has no splash screen. In its place the page shows Home as the last visit drew it, until the app has.
// This file imports nothing, since `before-app.ts` runs it ahead of the app's own script.

const ID = 'splash';

interface Picture {
  conditions: string;
  until: number;
  html: string;
}

/** What would make the app draw Home differently. The script's name tells the build. */
function conditions(): string {
  const script = document.querySelector<HTMLScriptElement>('script[src]');
  const isDark = matchMedia('(prefers-color-scheme: dark)').matches;
  return [script?.src, innerWidth, isDark, navigator.languages].join();
}

/** Leaves out what is covered or out of sight, which would only take time to lay out. */
function copyInSight(node: Node): Node {
  const copy = node.cloneNode();
  for (const child of node.childNodes) {
    if (child instanceof HTMLElement) {
      const { top, left } = child.getBoundingClientRect();
      if (top > innerHeight || left > innerWidth || child.style.contentVisibility === 'hidden') continue;
    }
    copy.appendChild(copyInSight(child));
  }
  return copy;
}

/** The fonts, and the rules that the copy uses, confined to it so that they never restyle the app. */
function stylesOf(copy: Element): string {
  const classes = new Set([...copy.querySelectorAll('[class]')].flatMap(({ classList }) => [...classList]));
  return [...document.styleSheets]
    .flatMap(({ cssRules }) => [...cssRules])
    .map(({ cssText }) => {
      if (cssText.startsWith('@font-face')) return cssText;
      return classes.has(/^\.([\w-]+)/.exec(cssText)?.[1] ?? '') ? `#${ID} ${cssText}` : '';
    })
    .join('');
}

/** Keeps what is on screen for the next start, if that comes before `until`. */
export function keepAsSplash(until: number): void {
  const app = document.querySelector('#root > *');
  if (!app) return;
  const frame = document.createElement('div');
  frame.append(copyInSight(app));
  const html = `<style>${stylesOf(frame)}</style>${frame.innerHTML}`;
  try {
    localStorage.setItem(ID, JSON.stringify({ conditions: conditions(), until, html } satisfies Picture));
  } catch {
    // The disk is full, and the older picture is out of date.
    forgetSplash();
  }
}

export function forgetSplash(): void {
  localStorage.removeItem(ID);
}

function keptPicture(): Picture | null {
  try {
    return JSON.parse(localStorage.getItem(ID) ?? 'null') as Picture | null;
  } catch {
    // Home replaces a damaged one.
    return null;
  }
}

export function showSplash(): void {
  const picture = keptPicture();
  if (location.pathname !== '/' || picture?.conditions !== conditions() || picture.until <= Date.now())
    return;
  document.body.insertAdjacentHTML(
    'beforeend',
    `<div id="${ID}" inert aria-hidden="true" style="position:fixed;inset:0;display:flex">${picture.html}</div>`,
  );
}

export const holdSplash: () => void = () => undefined;

export function hideSplash(): void {
  document.getElementById(ID)?.remove();
}
