.actions { display: flex; flex-wrap: wrap; align-items: center; gap: 10px }
.actions:empty { display: none }
.button, ::file-selector-button {
  display: inline-flex; align-items: center; justify-content: center; min-height: var(--control); padding: 4px 18px;
  border: 1px solid var(--edge); border-radius: var(--corner); background: none; color: var(--text);
  font: 700 1.0625rem/1.2 var(--condensed); letter-spacing: .02em; text-decoration: none; cursor: pointer
}
.button:hover { border-color: var(--text); background: var(--raised); color: var(--text) }
.button:active { translate: 0 1px }
.button.primary { border-color: var(--amber); background: var(--amber); color: var(--on-amber) }
.button.danger { border-color: var(--red-fill); background: var(--red-fill) }
.button:is(.primary, .danger):hover { filter: brightness(1.12) }
.button.small { min-height: 36px; padding-inline: 12px; font-size: .9375rem }

.form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 20px; max-width: 680px }
main:has(> .form) > .notice { max-width: 680px }
.field { min-width: 0; margin: 0; padding: 0; border: 0 }
.field > label, legend { display: block; margin-bottom: 6px; padding: 0; font-weight: 500 }
.hint { margin: -4px 0 8px; font-size: .875rem }
.error { margin-top: 6px; color: var(--red); font-weight: 500 }
input, select, textarea { width: 100%; min-height: var(--control); padding: 8px 12px; border: 1px solid var(--edge); border-radius: var(--corner); background: var(--ground); color: inherit; font: inherit }
:is(input, select, textarea):focus-visible { outline-offset: -1px }
.secret { font-family: var(--monospace) }
select {
  padding-right: 36px; appearance: none; text-overflow: ellipsis;
  background: var(--ground) no-repeat right 14px center / 12px
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 8'%3E%3Cpath d='m1 1 5 5 5-5' fill='none' stroke='%23BFC4C9' stroke-width='2'/%3E%3C/svg%3E")
}
textarea { display: block; min-height: 96px; resize: vertical }
[aria-invalid] { border-color: var(--red); box-shadow: inset 4px 0 var(--red) }
[type=file] { padding: 6px }
::file-selector-button { min-height: 36px; margin-right: 12px }
[type=checkbox], [type=radio] { flex: none; width: 20px; height: 20px; min-height: 0; margin: 1px 0 0; accent-color: var(--amber) }

.choices { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 240px), 1fr)); gap: 8px }
.choice { display: flex; gap: 12px; padding: 11px 12px; border: 1px solid var(--line); border-radius: var(--corner); cursor: pointer; overflow-wrap: anywhere }
.choice:hover { background: var(--raised) }
.choice:has(:checked) { border-color: var(--amber) }
.choice :focus-visible { outline-offset: 2px }

.filters { display: flex; flex-wrap: wrap; align-items: end; gap: 12px }
.filters .field { flex: 1 1 140px }
.filters .field:has([type=search]) { flex: 4 1 200px }
.filters .field > label { margin-bottom: 4px; color: var(--quiet); font-size: .875rem; font-weight: 400 }
.filters:has(.error) { align-items: start }
.filters:has(.error) .button { margin-top: 24px }
