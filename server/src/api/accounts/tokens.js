import { DAY } from '#core';
import jwt from '@fastify/jwt';
import { ApiError } from '../errors.js';

const TOKEN_LIFE = 180 * DAY;

export const notSignedIn = () =>
  new ApiError(401, 'not_signed_in', 'The token is missing or no longer valid. Sign in again.', {
    'www-authenticate': 'Bearer',
  });

export async function openTokens(app, { secret, clock }) {
  await app.register(jwt, {
    secret,
    sign: { algorithm: 'HS256', noTimestamp: true },
    // Expiry is checked below, by the server's one clock.
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });

  return {
    issue: (sub) => app.jwt.sign({ sub, exp: Math.floor((clock() + TOKEN_LIFE) / 1000) }),

    async verifyUserId(request) {
      const claims = await request.jwtVerify().catch(() => null);
      if (!(claims?.exp * 1000 > clock())) throw notSignedIn();
      return claims.sub;
    },
  };
}
