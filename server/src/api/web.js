import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import { ApiError, notFound, refusalFor } from './errors.js';
import { previewOf, withPreview } from './linkPreview.js';

const APP_LINK = /^(|search|watchlist|settings|complex\/[^/]+)\/?$/;
const COMPLEX_LINK = /^complex\/([^/]+)\/?$/;
const API_OR_ASSET = /^(auth|watch|assets)(\/|$)|\.\w+$/;
const HASHED_NAME = /[.-][0-9a-f]{16,32}[.@]/;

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

export async function webRoutes(app, { root, content, clock }) {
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

  const page = path.join(root, 'index.html');
  app.get('/*', async ({ params: { '*': file }, query, headers }, reply) => {
    if (!isPage(file, headers.accept)) {
      if (!path.extname(file)) throw notFound();
      return reply.sendFile(file);
    }
    if (!existsSync(page)) {
      throw new ApiError(503, 'web_app_missing', 'The web app is not built. Run `npm start`.');
    }
    const id = file.match(COMPLEX_LINK)?.[1];
    const readPage = () => {
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
      return readFile(page, 'utf8');
    };
    try {
      const preview = id && (await previewOf(content, id, { language: query.lang, now: clock() }));
      return preview ? withPreview(await readPage(), preview) : reply.sendFile('index.html');
    } catch (error) {
      const refusal = refusalFor(error);
      if (!refusal) throw error;
      // A browser still opens the app, while a messenger asks again instead of keeping no preview.
      reply.code(refusal.statusCode).headers(refusal.headers);
      return readPage();
    }
  });
}
