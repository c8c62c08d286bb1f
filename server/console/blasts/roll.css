.roll { table-layout: fixed }
.handsets { padding: 0; list-style: none }
.handsets li + li { margin-top: 4px }
.facts + .figures { border-top: 1px solid var(--line) }

/* One line a person, so that a roll takes few sheets. */
@media print {
  .figures, .facts { grid-template-columns: repeat(5, 1fr); gap: 8px }
  .roll { table-layout: auto }
  .roll :is(th, td) { padding-inline: 6px }
  .roll th small { display: inline }
}
