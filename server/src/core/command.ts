/** Runs a command-line entry point. A failure is one line, not a stack trace. */
export function runCommand(name: string, command: () => Promise<void>): void {
  command().catch(({ message, code }: NodeJS.ErrnoException) => {
    process.stderr.write(`${name}: ${message || code}\n`);
    process.exit(1);
  });
}
