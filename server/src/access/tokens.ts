import { hash, randomBytes } from 'node:crypto';

export type TokenKind = 'customer' | 'staff' | 'partner';

export const randomSecret = (): string => randomBytes(32).toString('base64url');

export const hashOf = (secret: string): Buffer => hash('sha256', secret, 'buffer');

/** A token starts with its kind, so that checking it takes one look-up. Only its hash is stored. */
export function createToken(kind: TokenKind): { token: string; tokenHash: Buffer } {
  const token = `${kind}_${randomSecret()}`;
  return { token, tokenHash: hashOf(token) };
}
