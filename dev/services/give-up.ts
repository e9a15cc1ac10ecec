/** Ends with one line of advice, where a thrown error would bury it in a stack trace. */
export function giveUp(advice: string): never {
  console.error(advice);
  process.exit(1);
}
