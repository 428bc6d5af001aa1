/** Runs `command` with the command-line arguments. A failure prints its message and exits with 1. */
export function runCommand(command: (args: string[]) => Promise<void>): void {
  command(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
    console.error(
      error.code === 'ECONNREFUSED'
        ? `The stand-in upstream is not running (${error.message}). Start it with \`npm run dev\`.`
        : error.message,
    );
    process.exit(1);
  });
}
