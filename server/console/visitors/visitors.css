.visits tbody :is(th, td) { vertical-align: middle }

/* The pad's ink is dark and has no background of its own. */
.signature { display: block; width: 120px; height: 56px; border-radius: var(--corner); background: #F5F3EE; color-scheme: light; object-fit: contain }

@media print {
  .visits :is(th, td) { padding-inline: 6px }
  .signature { width: 84px; height: 40px }
}
