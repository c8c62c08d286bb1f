export const DIRECTION_LOOKS = {
  in: { icon: 'arrow-down-bold', tone: 'amber', color: 'amber' },
  out: { icon: 'arrow-up-bold', tone: 'white', color: 'text' }
}
