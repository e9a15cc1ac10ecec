/** Runs a command-line entry point. A failure is one line, not a stack trace. */
export function runCommand(name: string, command: () => Promise<void>): void {
  command().catch(({ message, code }: NodeJS.ErrnoException) => {
    const line = `${name}: ${message || code}`.replace(/\s+/g, ' ');
    process.stderr.write(`${line}\n`);
    process.exit(1);
  });
}
