import { createSecretKey, type KeyObject } from 'node:crypto';

import type { Member } from '@toshdaftar/domain';
import jwt from 'jsonwebtoken';

import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';

const ALGORITHM = 'HS256';
const TOKEN_LIFETIME = '30d';

export interface TokenClaims extends Pick<Member, 'uid' | 'role'> {
  tokenStamp: string;
}

/** Given a string, jsonwebtoken first tries to parse it as an asymmetric key, which is slow. */
function getSecretKey({ config }: Dependencies): KeyObject {
  return createSecretKey(config.jwtSecret, 'utf8');
}

function getEpochSeconds({ clock }: Dependencies): number {
  return Math.floor(clock.now().getTime() / 1000);
}

export function signToken(dependencies: Dependencies, claims: TokenClaims): string {
  const payload = { ...claims, iat: getEpochSeconds(dependencies) };
  return jwt.sign(payload, getSecretKey(dependencies), { algorithm: ALGORITHM, expiresIn: TOKEN_LIFETIME });
}

/** @throws ApiError `invalid_token` */
export function verifyToken(dependencies: Dependencies, token: string): TokenClaims {
  try {
    return jwt.verify(token, getSecretKey(dependencies), {
      algorithms: [ALGORITHM],
      clockTimestamp: getEpochSeconds(dependencies),
    }) as TokenClaims;
  } catch {
    throw new ApiError('invalid_token', 'bearer token is missing, malformed or expired');
  }
}
