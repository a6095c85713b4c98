import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { onTestFinished } from 'vitest';
import { LOOPBACK } from '../../../dev/addresses';
import { post } from './accounts';

/**
 * Serves a function from the test's own process, many requests at once as a deployed instance
 * does. The emulator starts a process for each, so a crowd times out and hardly overlaps.
 */
export async function startInstance(handle: RequestHandler) {
  const server = express().use(express.json()).use(handle).listen(0, LOOPBACK);
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return (body: unknown, headers = {}) =>
    post(`http://${LOOPBACK}:${port}`, body, headers);
}
