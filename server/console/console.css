@font-face { font-family: Roboto; src: url(fonts/Roboto-Regular.ttf); font-display: swap }
@font-face { font-family: Roboto; src: url(fonts/Roboto-Medium.ttf); font-weight: 500 700; font-display: swap }
@font-face { font-family: "Roboto Condensed"; src: url(fonts/RobotoCondensed-Bold.ttf); font-weight: 700; font-display: swap }

:root {
  color-scheme: dark;
  --ground: #0B0C0D;
  --panel: #17191B;
  --raised: #24272A;
  --line: #3A3F44;
  --edge: #7C848C;
  --text: #F5F3EE;
  --quiet: #BFC4C9;
  --faint: #9BA3AB;
  --amber: #FFB81C;
  --on-amber: #0B0C0D;
  --red: #FF8577;
  --red-fill: #9E1B12;
  --condensed: "Roboto Condensed", sans-serif;
  --monospace: ui-monospace, Menlo, Consolas, monospace;
  --corner: 4px;
  --gutter: 40px;
  --inset: 20px;
  --control: 44px;
}

/* Text */

*, ::before, ::after { box-sizing: border-box }
[hidden] { display: none !important }
body { margin: 0; background: var(--ground); color: var(--text); font: 1rem/1.45 Roboto, sans-serif; overflow-wrap: break-word }
h1, h2, h3, p, ul, ol, dl, dd { margin: 0 }
h1, h2, h3 { font-family: var(--condensed); line-height: 1.15 }
h1 { font-size: 2.25rem }
h2, h3 { font-size: 1.375rem }
small { display: block; color: var(--quiet); font-size: .875rem; font-weight: 400 }
code { font: .9em var(--monospace) }
a, .link { color: inherit; text-decoration: underline 1px var(--edge); text-underline-offset: .22em }
a:hover, .link:hover { color: var(--amber); text-decoration-color: currentColor }
.link { padding: 0; border: 0; background: none; font: inherit; cursor: pointer }
:focus-visible { outline: 2px solid var(--amber); outline-offset: 2px }
.quiet, .lead, .hint { color: var(--quiet); text-wrap-style: pretty }
.aside { margin-left: 6px; color: var(--quiet); font-size: .875rem; font-weight: 400; white-space: nowrap }
.danger-text { color: var(--red) }
.nowrap { white-space: nowrap }
.eyebrow, thead th, dt { color: var(--quiet); font: 700 .8125rem/1.3 var(--condensed); letter-spacing: .07em; text-transform: uppercase }
.unseen, .skip:not(:focus) { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap }
.skip:focus { position: fixed; z-index: 2; top: 8px; left: 8px; padding: 12px; background: var(--amber); color: var(--on-amber) }
.print-only { display: none }

/* The frame */

.brand { display: flex; align-items: center; gap: 6px; font: 700 1.625rem/1 var(--condensed); letter-spacing: .08em; text-decoration: none; text-transform: uppercase }
.brand img { width: 1.6em; height: 1.6em }
.menu { padding: 0; border: 0; background: var(--ground); color: inherit }
.menu .eyebrow { padding: 16px 24px 4px; color: var(--faint) }
.menu ul { padding: 0; list-style: none }
.menu li a { display: flex; align-items: center; justify-content: space-between; min-height: var(--control); padding: 0 20px 0 24px; color: var(--quiet); text-decoration: none }
.menu li a:hover { background: var(--panel); color: var(--text) }
.menu li a[aria-current] { background: var(--panel); box-shadow: inset 4px 0 var(--amber); color: var(--text); font-weight: 500 }
.badge { min-width: 24px; padding: 1px 6px; border-radius: var(--corner); background: var(--amber); color: var(--on-amber); font: 700 .875rem/1.4 var(--condensed); text-align: center }
.whoami { display: flex; flex-wrap: wrap; gap: 2px 16px; margin-top: 16px; padding: 14px 20px 14px 24px; border-top: 1px solid var(--line); color: var(--quiet); font-size: .875rem }
.whoami strong { width: 100%; color: var(--text) }
.strip { display: flex; flex-wrap: wrap; align-items: baseline; gap: 4px 16px; padding: 12px var(--gutter); border-bottom: 1px solid var(--line); background: var(--panel) }
.strip strong { color: var(--amber); font-family: var(--condensed); letter-spacing: .05em; text-transform: uppercase }
.strip > :last-child { margin-left: auto }
.strip.danger, .strip.danger strong { border: 0; background: var(--red-fill); color: var(--text); text-decoration: none }
main, .stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 20px; align-content: start }
main { max-width: 1280px; padding: 32px var(--gutter) 64px }
.page-head { display: flex; flex-wrap: wrap; align-items: end; justify-content: space-between; gap: 16px 24px }
.page-head > :first-child { flex: 1 1 320px; min-width: 0 }
.lead { max-width: 72ch; margin-top: 6px }
.back { display: inline-block; max-width: 100%; margin: -12px 0 -6px; padding: 12px 0; color: var(--quiet); font-size: .875rem; text-decoration: none }
.back::before { content: "‹ " / "" }
.signed-out { max-width: 440px; min-height: 90dvh; margin: auto; padding: 32px 24px; align-content: center }
.signed-out .brand { margin-bottom: 4px; padding-bottom: 20px; border-bottom: 4px solid var(--amber); font-size: 2.75rem }
.signed-out .brand img { margin-left: -.3em }
.signed-out h1 { font-size: 1.75rem }

/* Panels and figures */

.panel { position: relative; overflow-x: auto; border: 1px solid var(--line); border-radius: var(--corner); background: var(--panel) }
.panel > header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px 16px; min-height: 60px; padding: 10px var(--inset); border-bottom: 1px solid var(--line) }
.panel.form, .padded { padding: var(--inset) }
.panel.danger { border-color: var(--red) }
.panel.danger > header { border: 0; background: var(--red-fill) }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr)); gap: 20px; align-items: start }
.figures, .facts { display: grid; grid-template-columns: repeat(auto-fit, minmax(130px, 1fr)); gap: 16px 24px; padding: var(--inset) }
.figures dd { font: 700 2.5rem/1.15 var(--condensed) }
.facts dd { margin-top: 2px }
.deeds { padding: 0; list-style: none }
.deeds li { display: flex; flex-wrap: wrap; align-items: center; gap: 10px 24px; padding: 14px var(--inset) }
.deeds li + li { border-top: 1px solid var(--raised) }
.deeds p { flex: 1 1 260px; min-width: 0 }
.deeds .button { min-width: 140px }
.empty { display: grid; justify-items: center; gap: 8px; padding: 40px var(--inset); text-align: center }
.empty strong { font: 700 1.25rem var(--condensed) }
.empty p { max-width: 52ch; color: var(--quiet); text-wrap: balance }
.empty .button { margin-top: 8px }

/* State is a word and a shape as well as a colour. */

.notice { position: relative; padding: 12px 16px 12px 44px; border: 1px solid var(--line); border-radius: var(--corner); background: var(--panel) }
.notice > * + :is(p, ul) { margin-top: 6px }
.notice::before, .tag::before { content: ""; width: 1em; height: 1em; background: currentColor; clip-path: var(--shape, circle(30%)); print-color-adjust: exact }
.notice::before { position: absolute; top: .95em; left: 16px }
.notice.warning { border-color: var(--amber) }
.notice.warning::before, .notice.done::before, .tag.warning { color: var(--amber) }
.notice.danger { border-color: var(--red); color: var(--red) }
.tag { display: inline-flex; align-items: baseline; gap: 6px; font-size: .9375rem; font-weight: 500 }
.tag::before { flex: none; font-size: .75rem }
.tag.danger { color: var(--red) }
:is(.notice, .tag).done { --shape: polygon(0 56%, 15% 41%, 36% 62%, 85% 12%, 100% 27%, 36% 92%) }
:is(.notice, .tag).warning { --shape: polygon(50% 4%, 100% 96%, 0 96%) }
:is(.notice, .tag).danger { --shape: polygon(18% 2%, 50% 34%, 82% 2%, 98% 18%, 66% 50%, 98% 82%, 82% 98%, 50% 66%, 18% 98%, 2% 82%, 34% 50%, 2% 18%) }

/* Tables */

table { width: 100%; border-collapse: collapse; font-size: .9375rem; font-variant-numeric: tabular-nums }
th, td { padding: 11px 12px; text-align: left; vertical-align: baseline }
tr > :first-child { padding-left: var(--inset) }
tr > :last-child { padding-right: var(--inset) }
thead tr { border-bottom: 1px solid var(--line) }
tbody th { font-weight: 500; overflow-wrap: anywhere }
tbody tr + tr { border-top: 1px solid var(--raised) }
.number, .row-actions { text-align: right; white-space: nowrap }
.number + :where(:not(.number)) { padding-left: 32px }
.row-actions > * + * { margin-left: 16px }
.pager { display: flex; align-items: center; gap: 8px; padding: 10px var(--inset); border-top: 1px solid var(--line); color: var(--quiet); font-size: .875rem }
.pager span { margin-right: auto }

/* A desk: the menu is a rail that is always open. */

@media screen and (width >= 900px) {
  body:has(.rail) { display: grid; grid-template-columns: 232px minmax(0, 1fr) }
  .rail { position: sticky; top: 0; display: flex; flex-direction: column; height: 100dvh }
  .rail .brand { padding: 20px 16px 2px }
  .sheet { border-left: 1px solid var(--line) }
  .menu { --control: 32px; position: static; display: flex; flex: 1; flex-direction: column; justify-content: space-between; width: auto; margin: 0; font-size: .9375rem }
  .menu-button { display: none }
}

@media screen and (width < 900px) {
  :root { --gutter: 16px; --inset: 16px; --control: 48px }
  h1 { font-size: 1.875rem }
  main { padding-top: 20px }
  .rail { position: sticky; z-index: 1; top: 0; display: flex; align-items: center; justify-content: space-between; height: 64px; padding: 0 16px 0 8px; border-bottom: 1px solid var(--line); background: var(--ground) }
  .menu { inset: 64px 0 0; width: auto; height: auto; margin: 0; overscroll-behavior: contain }
  .menu ul { display: grid; grid-template-columns: 1fr 1fr }
  .whoami :is(a, .link) { padding: 12px 0 }
  .button.small { min-height: 44px }
}

/* A phone: each row of a .stacked table is a block, and a cell's data-label stands in for its column's heading. */

@media screen and (width < 640px) {
  .page-head .actions, .page-head .button, .form .button, .filters .button { flex-grow: 1 }
  .figures { grid-template-columns: repeat(auto-fit, minmax(110px, 1fr)) }
  .stacked thead { display: none }
  .stacked, .stacked :is(tbody, tr, th, td) { display: block }
  .stacked tr { padding: 12px var(--inset) }
  .stacked tr > :is(th, td) { padding: 1px 0; text-align: left; white-space: normal }
  .stacked tbody th { font-size: 1.0625rem }
  .stacked :is(th, .row-actions) > a:not(.button), .strip a { display: inline-block; margin-block: -10px; padding-block: 11px }
  .stacked tr > [data-label] { position: relative; min-height: 1.45em; padding-left: 8em }
  .stacked [data-label]::before { content: attr(data-label); position: absolute; left: 0; color: var(--quiet) }
  .stacked tr > .row-actions:has(*) { padding-top: 10px }
}

@media print {
  :root {
    color-scheme: light; font-size: 10pt;
    --ground: #FFF; --panel: #FFF; --red-fill: #FFF; --on-amber: #FFF; --raised: #CCC; --line: #777; --edge: #777;
    --text: #000; --quiet: #000; --amber: #000; --red: #000; --gutter: 0; --inset: 8px
  }
  .rail, .strip, .skip, .back, .actions, .row-actions > *, .button, .filters, .notice.done, .screen-only { display: none }
  .print-only { display: revert }
  main { display: block; max-width: none; padding: 0 }
  main > * { margin-bottom: 12px }
  a { text-decoration: none }
  th, td { padding-block: 3px }
  tr, .notice, .figures { break-inside: avoid }
  .panel { overflow: visible }
  .panel > header { min-height: 0; break-after: avoid }
  .panel.danger, .notice.danger { border-width: 3px }
}
