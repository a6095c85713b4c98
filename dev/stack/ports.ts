import { detectPort } from 'detect-port';
import { PORTS } from '../addresses';

const USES = [
  [PORTS.auth, 'the Auth emulator'],
  [PORTS.firestore, 'the Firestore emulator'],
  [PORTS.functions, 'the Functions emulator'],
  [PORTS.foodDatabases, 'the stand-in food databases'],
  [PORTS.app, 'the app'],
] as const;

export async function requireFreePorts(hostname: string): Promise<void> {
  for (const [port, use] of USES) {
    if ((await detectPort({ port, hostname })) !== port) {
      throw new Error(
        `Port ${port} is needed for ${use}, but it is busy. Stop what is using it and try again.`,
      );
    }
  }
}
