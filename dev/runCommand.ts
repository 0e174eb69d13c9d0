/** Runs a dev command. If it fails, it stops with the message and without a stack. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: NodeJS.ErrnoException) => {
    const advice = error.code === 'EADDRINUSE' ? '\nStop what uses that port, or set PORT.' : '';
    console.error(error.message + advice);
    process.exit(1);
  });
}
