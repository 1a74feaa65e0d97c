import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { promisify } from "node:util";
import { SECOND_MS } from "@shared/limits";
import { buildApp, serverFor } from "./app";
import { failureCode } from "./config/log";
import { StartError, type Settings } from "./config/settings";
import type { Context } from "./context";
import type { Connection } from "./db/connection";
import { openFileStore } from "./gateways/file-store";
import { openPushGateways } from "./gateways/push";
import { kannelGateway } from "./gateways/sms";
import { openQueue } from "./jobs/queue";
import { openKeyring } from "./services/auth/keyring";
import { passwordThrottle } from "./services/auth/throttle";

const DRAIN_MS = 25 * SECOND_MS;

export async function openContext(settings: Settings, connection: Connection): Promise<Context> {
  const { SECRET_KEY, OPERATOR_KEY } = settings;
  if (!SECRET_KEY || !OPERATOR_KEY) throw new StartError("SECRET_KEY and OPERATOR_KEY are required");
  return {
    connection,
    db: connection.db,
    keyring: await openKeyring(SECRET_KEY, OPERATOR_KEY),
    throttle: passwordThrottle(connection),
    files: await openFileStore(settings.DATA_DIR),
    sms: kannelGateway(settings),
    push: await openPushGateways(settings),
    queue: await openQueue(connection),
    isDemo: false,
  };
}

export async function closeContext(ctx: Context): Promise<void> {
  for (const gateway of Object.values(ctx.push)) await gateway?.close?.();
  await ctx.queue.close();
  await ctx.connection.close();
}

export async function listen(
  ctx: Context,
  settings: Settings,
): Promise<{ url: string; close(): Promise<void> }> {
  const { HOST, PORT } = settings;
  const server = serverFor(buildApp(ctx, settings)).listen(PORT, HOST);
  // Longer than a proxy's usual 60 s, so that it never reuses a connection that is being closed.
  server.keepAliveTimeout = 65 * SECOND_MS;
  await once(server, "listening").catch((error: unknown) => {
    throw new StartError(
      `Cannot listen on ${HOST}:${PORT} (${failureCode(error)}). Set HOST or PORT to another.`,
    );
  });
  return {
    url: `http://${HOST.includes(":") ? `[${HOST}]` : HOST}:${(server.address() as AddressInfo).port}`,
    /** Lets the requests in flight finish, and closes each connection as it falls idle. */
    async close() {
      const closingIdle = setInterval(() => server.closeIdleConnections(), 50);
      const givingUp = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await promisify(server.close.bind(server))();
      clearInterval(closingIdle);
      clearTimeout(givingUp);
    },
  };
}
