/* A site's tunnels and crews show when they apply, and whenever one of them is ticked. */

.site-rights { margin-top: 8px }
.site-rights fieldset { margin: 12px 0 16px 20px; padding-left: 16px; border-left: 1px solid var(--line) }
.site-rights legend { float: left; width: 100% }
.site-rights .choices { clear: left }
.site-rights:not(:has(> .choice :checked)) fieldset:not(:has(:checked)),
form:has([value=gate]:checked, [value=employee]:checked) .site-rights fieldset:not(:has(:checked)),
form:has([value=supervisor]:checked) .site-rights fieldset:has([name=tunnelIds]):not(:has(:checked)) { display: none }
