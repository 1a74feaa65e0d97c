export * from "./accounts";
export * from "./hours";
export * from "./orders";
export * from "./records";
