@import url(../blasts/roll.css);

.stale { position: sticky; z-index: 1; top: 8px; padding: 14px var(--inset); border-radius: var(--corner); background: var(--amber); color: var(--on-amber) }
.stale a:hover { color: inherit }
.stale strong { font: 700 1.5rem var(--condensed); letter-spacing: .04em; text-transform: uppercase }
.stale:not([hidden]) + #record { outline: 3px dashed var(--amber); outline-offset: 8px }
.as-at { display: flex; flex-wrap: wrap; gap: 0 24px; color: var(--quiet); font-size: .875rem }
.as-at strong { color: var(--text) }

.overview { display: grid; grid-template-columns: repeat(auto-fill, minmax(150px, 1fr)); gap: 0 24px; padding: 8px var(--inset); border-top: 1px solid var(--line) }
.overview a { display: flex; align-items: center; gap: 10px; padding: 6px 0; line-height: 1.25; text-decoration: none; overflow-wrap: anywhere }
.overview b { flex: none; min-width: 2ch; font: 700 1.75rem var(--condensed) }
.panel[id] { scroll-margin-top: 72px }

.tunnel-state { position: relative; display: grid; gap: 2px; padding: 12px var(--inset) 12px 44px; border: 1px solid var(--amber); border-radius: var(--corner); background: var(--panel); text-decoration: none }
.tunnel-state strong { font: 700 1.375rem/1.2 var(--condensed) }
.tunnel-state::before { content: ""; position: absolute; inset: 0 auto 0 0; width: 24px; print-color-adjust: exact }
.tunnel-state.running::before { background: repeating-linear-gradient(135deg, var(--amber) 0 10px, var(--ground) 10px 20px) }
.tunnel-state.closed { border-color: var(--red) }
.tunnel-state.closed::before { background: var(--red) }

.site-head { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 2px 16px; margin-top: 12px; break-after: avoid }
.site-head h2 { font-size: 1.75rem }
.panel > header:last-child { border: 0; break-after: auto }
.panel.danger .button { border-color: var(--text) }
.counts { display: flex; flex-wrap: wrap; align-items: baseline; gap: 4px 20px }
.counts b { font: 700 1.5rem var(--condensed) }
.roll thead .number { width: 9.5em }
.stay { font: 700 1.125rem var(--condensed) }
.stay small { font-family: Roboto, sans-serif }

@media screen and (width < 900px) {
  .stale { top: 72px }
}

@media screen and (width < 640px) {
  .roll tr:has(.stay) { display: grid; grid-template-columns: minmax(0, 1fr) auto; column-gap: 12px }
  .roll tr:has(.stay) > td:not(.stay) { grid-column: 1 / -1 }
  .roll tr:has(.stay) > td:not(.stay) small { display: inline }
  .roll tr > td.stay { grid-area: 1 / 2; text-align: right }
}

@media print {
  #record { display: block }
  #record > * { margin-bottom: 10px }
  .stale { position: static; border: 4px solid; background: none; color: var(--text) }
  .stale:not([hidden]) + #record { outline: 0 }
  .roll thead .number { width: auto }
  .roll small { display: inline }
  .roll td:nth-child(3) { white-space: nowrap }
}
