.roll { table-layout: fixed }
.handsets { padding: 0; list-style: none }
.handsets li + li { margin-top: 4px }
.facts + .figures { border-top: 1px solid var(--line) }

/* One line a person, so that a roll takes few sheets. */
@media print {
  .roll { table-layout: auto }
  .roll th small { display: inline }
}
