.outline { display: block; width: 100%; max-height: 420px; border-bottom: 1px solid var(--line); background: var(--ground) }
.outline polygon { fill: var(--amber); fill-opacity: .12; stroke: var(--amber); stroke-width: 2; stroke-linejoin: round }
.outline circle { fill: var(--amber) }
.outline path { fill: none; stroke: var(--quiet); stroke-width: 1.5 }
.outline :is(polygon, path) { vector-effect: non-scaling-stroke }
.outline text { fill: var(--quiet); font: 700 12px var(--condensed); text-anchor: middle; dominant-baseline: central }
.outline text { stroke: var(--ground); stroke-width: 4; stroke-linejoin: round; paint-order: stroke }
.outline-facts { grid-template-columns: repeat(auto-fit, minmax(190px, 1fr)) }
.corners { max-height: 320px; padding: 14px var(--inset) 14px 3.75em; overflow-y: auto; font-variant-numeric: tabular-nums; line-height: 1.8 }
.corners li { padding-left: 12px }
.corners ::marker { color: var(--quiet) }

.points { display: grid; gap: 8px; padding-left: calc(var(--inset) + 18px); overflow-wrap: anywhere }
.listing { table-layout: fixed; overflow-wrap: anywhere }
.listing .narrow { width: 10em }
.listing .name { width: 32% }
.listing td.lines { white-space: pre-line }
.crews { grid-template-columns: repeat(auto-fill, minmax(min(100%, 260px), 1fr)); column-gap: 28px; max-height: 320px; overflow-y: auto }
.guide th { white-space: nowrap }

@media print {
  .corners, .crews { max-height: none }
}
