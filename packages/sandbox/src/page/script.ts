/** Runs in the browser. The app is not told about this page: it gets the events that a phone would send. */
export const script = `
const phone = document.querySelector('iframe');
const offline = document.querySelector('#offline');
const notice = document.querySelector('output');
const drawn = new Map();

function say(text) {
  notice.textContent = text;
  clearTimeout(say.timer);
  say.timer = setTimeout(() => (notice.textContent = ''), 5000);
}

async function redraw() {
  const cards = await fetch('/sandbox/cards').then((reply) => reply.json()).catch(() => []);
  cards.forEach((markup, index) => {
    const body = document.querySelector('#body-' + index);
    const isTyping = body.contains(document.activeElement) && document.activeElement.matches('input, select, textarea');
    if (drawn.get(index) === markup || isTyping) return;
    drawn.set(index, markup);
    body.innerHTML = markup;
  });
}

document.addEventListener('submit', async (event) => {
  event.preventDefault();
  const body = new URLSearchParams(new FormData(event.target));
  const reply = await fetch(event.target.getAttribute('action'), { method: 'POST', body }).catch(() => null);
  say(reply ? await reply.text() : 'The shop is not running.');
  document.activeElement.blur();
  await redraw();
});

document.addEventListener('click', async ({ target }) => {
  if (!target.dataset.copy) return;
  await navigator.clipboard.writeText(target.dataset.copy);
  say('Copied.');
});

document.querySelector('#shake').addEventListener('click', () => {
  const app = phone.contentWindow;
  const move = (x) => {
    const motion = new app.Event('devicemotion');
    app.dispatchEvent(Object.assign(motion, { accelerationIncludingGravity: { x, y: 0, z: 9.8 } }));
  };
  const shaking = setInterval(() => move(35), 20);
  setTimeout(() => (clearInterval(shaking), move(0)), 700);
});

function tellApp() {
  const app = phone.contentWindow;
  Object.defineProperty(app.navigator, 'onLine', { value: !offline.checked, configurable: true });
  app.dispatchEvent(new app.Event(offline.checked ? 'offline' : 'online'));
}
function setOffline(isOffline) {
  document.cookie = offline.value + '; path=/; samesite=strict' + (isOffline ? '' : '; max-age=0');
}
offline.addEventListener('change', () => (setOffline(offline.checked), tellApp()));
phone.addEventListener('load', () => offline.checked && tellApp());
// Without its switch in sight, an offline shop would look broken.
addEventListener('pagehide', () => setOffline(false));
setOffline(false);

redraw();
setInterval(() => document.hidden || redraw(), 2000);
`;
