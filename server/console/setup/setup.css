.steps { max-width: 860px; padding: 0; list-style: none }
.steps li { display: grid; grid-template-columns: 36px minmax(0, 1fr) auto; gap: 0 16px; align-items: center; padding: 14px var(--inset) }
.steps li + li { border-top: 1px solid var(--raised) }
.steps .plate { border: 1px solid var(--edge); border-radius: var(--corner); font: 700 1.25rem/34px var(--condensed); text-align: center }
.steps h2 { font-size: 1.25rem }
.steps .stack { grid-column: 2 / -1; gap: 12px; justify-items: start; color: var(--quiet) }
.steps strong { color: var(--text) }
.steps [aria-current] { padding-block: 20px; background: var(--raised) }
.steps [aria-current] .plate { border-color: var(--amber); background: var(--amber); color: var(--on-amber) }
