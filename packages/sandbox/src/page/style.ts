export const style = `
:root {
  color-scheme: light dark;
  --ground: light-dark(#faf6ef, #171412); --surface: light-dark(#fff, #221e1b); --line: light-dark(#e6ded1, #37312b);
  --text: light-dark(#1f1b16, #f2ebe1); --muted: light-dark(#6b6258, #aba195);
  --accent: light-dark(#9e2a36, #f0919a); --soft: light-dark(#f6e4e1, #3a2124);
}
* { box-sizing: border-box; }
body {
  display: grid; grid-template-columns: minmax(0, 760px) 390px; gap: 40px; justify-content: center; align-items: start;
  margin: 0; padding: 0 20px; background: var(--ground); color: var(--text); font: 15px/1.5 system-ui, sans-serif;
}
main { padding: 24px 0 80px; }
h1, h2 { margin: 0; font-family: Literata, Georgia, serif; line-height: 1.25; }
h2 { display: flex; gap: 12px; align-items: center; font-size: 19px; }
a { color: var(--accent); }
section { margin-top: 16px; padding: 20px; border: 1px solid var(--line); border-radius: 12px; background: var(--surface); }
section svg, section img { max-width: 100%; }
figure { margin: 12px 0; }
figure svg { display: block; width: 240px; }
ol { margin: 12px 0; padding-left: 22px; }
pre { margin: 4px 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
mark, .number { padding: 5px 12px; border-radius: 8px; background: var(--soft); color: var(--accent); font: 600 14px/1.5 system-ui, sans-serif; }
mark { border: 1px solid var(--accent); background: var(--accent); color: var(--surface); font-size: 15px; padding: 4px 12px; }
.muted { color: var(--muted); }
.grow { flex: 1; }
.rows { max-height: 480px; margin: 12px 0 0; padding: 0; overflow: auto; list-style: none; }
.rows > li, .controls { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; padding: 8px 0; }
.rows > li { border-top: 1px solid var(--line); }
form { display: inline-flex; flex-wrap: wrap; gap: 8px; align-items: center; margin: 2px 0; }
button, input, select { padding: 4px 12px; border: 1px solid var(--line); border-radius: 8px; background: var(--ground); color: inherit; font: inherit; }
button { color: var(--accent); font-weight: 600; cursor: pointer; }
button:hover { background: var(--soft); }
.copy { padding: 0 6px; color: inherit; font: 14px/1.6 ui-monospace, monospace; }
aside { position: sticky; top: 0; display: flex; flex-direction: column; height: 100vh; max-height: 920px; padding: 8px 0 20px; }
.controls { justify-content: space-between; }
iframe { flex: 1; width: 100%; border: 0; border-radius: 24px; box-shadow: 0 0 0 1px var(--line), 0 12px 32px #0002; }
output:not(:empty) { position: fixed; bottom: 20px; left: 20px; padding: 12px 16px; border-radius: 12px; background: var(--text); color: var(--ground); }
@media (max-width: 860px) { body { grid-template-columns: minmax(0, 1fr); } aside { position: static; order: -1; } }
`;
