// How often each thing goes wrong. These are assumptions, and meant to be worse than any real mine.

export const RATES = {
  // For each miner in a shift
  arrivesDuringCallOut: 0.05,
  takesABreak: 0.35,
  leavesEarly: 0.15,
  missesTheSiren: 0.15,
  goesBackIn: 0.1,

  // For each time that someone passes the portal
  goesInUnrecorded: 0.005,
  comesOutUnrecorded: 0.05,
  faceNotRecognised: 0.08,
  directionLeftOnOut: 0.1,

  // For each time that Clock offers it, or refuses an Out
  ignoresOffer: 0.3,
  triesOutAgainLater: 0.2,

  // For each handset in a shift
  losesSignal: 0.5,
  hasNoSignalAtTheBlast: 0.3,
  hasPoorSignal: 0.3,
  gpsFails: 0.4,
  appIsKilled: 0.5,
  clockStartsWrong: 0.2,
  clockJumps: 0.25,

  // For each clock that jumps
  clockIsPutRight: 0.5,
  clockChangesWhileAppIsClosed: 0.5,

  // For each request
  requestLostOnPoorSignal: 0.25,
  answerLostOnPoorSignal: 0.25,
  appIsKilledDuringUpload: 0.01,

  // For each shift
  hasVisitor: 0.3,
  blastIsPostponed: 0.15,
  movesToSpare: 0.2,

  // At the roll
  misTap: 0.03,
  missingNameIsAdded: 0.3,
  silentHandsetIsScanned: 0.5
}
