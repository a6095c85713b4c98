import { concurrently } from 'concurrently';

/** Runs a shell command to its end, in this terminal. */
export async function run(command: string, cwd = '.'): Promise<void> {
  const { result } = concurrently([command], { raw: true, cwd });
  const [outcome] = await result.catch(() => {
    throw new Error(`Failed: ${command}`);
  });
  // concurrently counts a command that Ctrl-C ended as a success.
  if (outcome?.killed) throw new Error('Stopped.');
}

/** Ends a script with the reason alone, which says more to a newcomer than a stack does. */
export function exitWithReason(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
