export const colors = {
  ground: '#0B0C0D',
  panel: '#17191B',
  raised: '#26292D',
  line: '#3A3F44',
  outline: '#7C838A',
  text: '#F5F3EE',
  quiet: '#BFC4C9',
  amber: '#FFB81C',
  amberWash: '#2A2008',
  red: '#FF8577',
  redFill: '#9E1B12',
  pressed: 'rgba(140, 140, 140, 0.35)',
  scrim: 'rgba(0, 0, 0, 0.8)'
}
