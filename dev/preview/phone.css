@import './look.css';

html, body, #root { height: 100%; overflow: hidden; }
#root { display: flex; }

/* A phone's scroll bars take no room, and its text fields get no ring. */
* { scrollbar-width: none; }
input, textarea { outline: none; }

.picker {
  width: 240px;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--panel);
  color: var(--text);
  font: 18px Roboto-Medium;
  pointer-events: auto;

  &::backdrop { background: #000A; }
  & input, & button { box-sizing: border-box; height: 56px; background: none; font: inherit; }
  & input { width: 100%; margin: 16px 0 8px; padding: 0 12px; border: 1px solid var(--quiet); border-radius: 4px; }
  & button { width: 50%; border: 0; color: var(--amber); cursor: pointer; }
}
