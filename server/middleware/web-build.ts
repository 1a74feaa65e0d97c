import expressStaticGzip from "express-static-gzip";
import helmet from "helmet";
import { WEB_DIR } from "../config/paths";
import type { Settings } from "../config/settings";

export const securityHeaders = ({ SENTRY_DSN }: Settings) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        // Files are fetched with the bearer token, and then shown from memory.
        imgSrc: ["'self'", "data:", "blob:"],
        frameSrc: ["blob:"],
        objectSrc: ["blob:"],
        connectSrc: ["'self'", "data:", "blob:", ...(SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [])],
        // The demo is plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
  });

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

export const webBuild = () =>
  expressStaticGzip(WEB_DIR, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      setHeaders: (response, path) =>
        response.setHeader(
          "Cache-Control",
          HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    },
  });
