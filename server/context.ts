import type { Connection, Database } from "./db/connection";
import type { FileStore } from "./gateways/file-store";
import type { PushGateways } from "./gateways/push";
import type { SmsGateway } from "./gateways/sms";
import type { Queue } from "./jobs/queue";
import type { Keyring } from "./services/auth/keyring";
import type { PasswordThrottle } from "./services/auth/throttle";

/** All that the services reach outside themselves. */
export type Context = {
  db: Database;
  connection: Connection;
  keyring: Keyring;
  throttle: PasswordThrottle;
  files: FileStore;
  queue: Queue;
  sms: SmsGateway | undefined;
  push: PushGateways;
  isDemo: boolean;
};
