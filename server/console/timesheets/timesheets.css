.tabs { border-bottom: 1px solid var(--line) }
.tabs a { display: inline-flex; vertical-align: top; align-items: center; gap: 8px; min-height: 56px; padding: 0 var(--inset); color: var(--quiet); font: 700 1.25rem var(--condensed); text-decoration: none }
.tabs a[aria-current] { box-shadow: inset 0 -4px var(--amber); color: var(--text) }
.figures { display: flex; flex-wrap: wrap }
.figures > div { flex: auto }
.figures .waiting { color: var(--amber) }
.tag.problem { display: flex }

@media print {
  tbody th small { display: inline }
}
