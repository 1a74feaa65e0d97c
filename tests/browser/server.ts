import { startServerProcess } from "../support/server-process";

/** The built server as the demo, whose one agency the tests add their own people to. */
export async function connectBrowserServer(dataDir) {
  const server = await startServerProcess({ DATA_DIR: dataDir });
  return { ...server, agency: { companyCode: "DEMO1", officeKey: /office_\S+/.exec(server.output())[0] } };
}
