@import '../look.css';

body { margin: 0; color: var(--text); font: 14px/20px Roboto-Regular; }
h1, h2, p, dl, dd, ol { margin: 0; padding: 0; }
h1 { font: 24px/28px RobotoCondensed-Bold; }
h2 { color: var(--quiet); font: 13px/16px RobotoCondensed-Bold; letter-spacing: 1px; text-transform: uppercase; }
a { color: var(--amber); text-underline-offset: 3px; }
:focus-visible, label:has(:focus-visible) { outline: 2px solid var(--amber); outline-offset: 2px; }

main {
  display: grid;
  grid-template-columns: minmax(220px, 272px) 432px minmax(280px, 524px);
  gap: 32px;
  justify-content: safe center;
  align-items: start;
  padding: 20px 24px;
}

/* In a narrow window, as for two handsets side by side, the logins go under the controls. */
@media (width < 1060px) {
  main { grid-template-columns: auto minmax(280px, 524px); }
  main > div:first-of-type { order: 1; }
  .phone { grid-row: span 2; }
}

header { display: flex; gap: 12px; align-items: center; padding-bottom: 16px; }
header img { width: 48px; border: 1px solid var(--line); border-radius: 10px; }

section { display: grid; gap: 6px; padding: 14px 0; border-top: 1px solid var(--line); }
section > button { justify-self: start; }
section:first-child { padding-top: 0; border-top: 0; }

dl div { display: flex; gap: 12px; padding: 3px 0; }
dt { font-family: Roboto-Bold; }
dd, .note, .row > span { color: var(--quiet); }

.note { font-size: 12px; line-height: 18px; }
.problem { color: #FF8577; }

button, ::file-selector-button, .options label {
  padding: 5px 8px;
  border: 1px solid var(--line);
  border-radius: 4px;
  background: var(--panel);
  color: var(--text);
  font: 13px/18px Roboto-Medium;
  cursor: pointer;
}
button:hover, .options label:hover { border-color: var(--quiet); }

.copyable { display: flex; justify-content: space-between; align-items: center; }
.copyable code { font: 16px Roboto-Medium; user-select: all; }

.row { display: grid; grid-template-columns: 96px minmax(0, 1fr); align-items: baseline; }
.row > div { display: grid; gap: 4px; }
.row [type=file] { width: 100%; color: var(--quiet); font: inherit; }

.options { display: flex; flex-wrap: wrap; gap: 4px; }
.options label { position: relative; }
.options label:has(:checked) { border-color: var(--text); background: var(--text); color: var(--ground); }
.options input { position: absolute; inset: 0; width: 100%; height: 100%; margin: 0; opacity: 0; cursor: inherit; }

.signals, .signals ol { display: flex; gap: 8px; color: var(--quiet); list-style: none; }
.signals output { width: 140px; }
.signals .on, .signals li:last-child { color: var(--amber); }
.signals li { animation: buzz 60ms 6 alternate; }
.signals li:nth-last-child(n + 4) { display: none; }
@keyframes buzz { to { translate: 3px; } }

.phone {
  position: sticky;
  top: 20px;
  justify-self: center;
  padding: 24px 10px;
  border-radius: 30px;
  background: black;
  box-shadow: 0 0 0 2px var(--line);
  /* Drawn smaller in a short window. The app inside still measures the whole screen. */
  scale: clamp(0.6, (100vh - 40px) / (var(--height) + 48px), 1);
  transform-origin: top;
}
.phone iframe { display: block; border: 0; }

.elsewhere {
  position: absolute;
  inset: 24px 10px;
  display: grid;
  gap: 16px;
  place-content: center;
  justify-items: center;
  padding: 32px;
  background: var(--panel);
  font-size: 16px;
  text-align: center;
}
