import { existsSync } from 'node:fs';
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { ApiError, notFound } from './errors.js';

const APP_LINK = /^(|search|watchlist|settings|complex\/[^/]+)\/?$/;
const API_OR_ASSET = /^(auth|watch|assets|_expo)(\/|$)|\.\w+$/;
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const SELF = "'self'";
const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    // The defaults upgrade every request to https, which breaks plain http on a LAN address.
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF],
      styleSrc: [SELF, "'unsafe-inline'"], // react-native-web writes its styles into the page.
      imgSrc: [SELF, 'data:', 'blob:'],
      fontSrc: [SELF, 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  xFrameOptions: { action: 'deny' },
  strictTransportSecurity: { includeSubDomains: false },
};

const isPage = (file, accept = '') =>
  APP_LINK.test(file) || (accept.includes('text/html') && !API_OR_ASSET.test(file));

export async function webRoutes(app, { root }) {
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(fastifyStatic, {
    root,
    serve: false,
    index: false,
    preCompressed: true,
    suppressWarning: true,
    // These go by size and file time, which two builds can share.
    etag: false,
    lastModified: false,
    setHeaders(reply, file) {
      const isHashed = HASHED_NAME.test(path.basename(file));
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.get('/*', ({ params: { '*': file }, headers }, reply) => {
    if (!isPage(file, headers.accept)) {
      if (!path.extname(file)) throw notFound();
      return reply.sendFile(file);
    }
    if (!existsSync(path.join(root, 'index.html'))) {
      throw new ApiError(503, 'web_app_missing', 'The web app is not built. Run `npm start`.');
    }
    return reply.sendFile('index.html');
  });
}
