import { common } from "./common";
import { customer } from "./customer";
import { entry } from "./entry";
import { errors } from "./errors";
import { hours } from "./hours";
import { settings } from "./settings";
import { worker } from "./worker";

/** Every text as [English, Danish], so that neither can be left out. Both are model-written. */
export const TEXTS = {
  ...common,
  ...errors,
  ...entry,
  ...hours,
  ...worker,
  ...customer,
  ...settings,
} satisfies Record<string, readonly [english: string, danish: string]>;
