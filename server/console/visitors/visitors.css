.visits tbody :is(th, td) { vertical-align: middle }

/* The pad's ink is dark and has no background of its own. */
.signature { display: block; width: 120px; height: 56px; border-radius: var(--corner); background: #F5F3EE; color-scheme: light; object-fit: contain }
