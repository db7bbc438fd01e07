import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export async function assertPortFree(
  port: number,
  settingName: string
): Promise<void> {
  try {
    await probePort(port);
  } catch (error) {
    throw new Error(
      `Port ${port} is in use. Stop what uses it, or set ${settingName} to another port.`,
      { cause: error }
    );
  }
}
