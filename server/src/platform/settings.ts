import type { EncryptionKey } from '../encryption/vault';

export abstract class Settings {
  abstract readonly databaseUrl: string;
  /** Where customers' phones and staff reach this server, with no trailing slash. */
  abstract readonly publicUrl: string;
  /** What a route is appended to in order to open the phone app. */
  abstract readonly appLink: string;
  abstract readonly smtpUrl: string;
  abstract readonly mailFrom: string;
  /** The first key seals; all of them open. */
  abstract readonly encryptionKeys: [EncryptionKey, ...EncryptionKey[]];
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is believed. */
  abstract readonly trustedProxies: string[];
  abstract readonly codeRequestsPerCallerPerHour: number;
  /** How long a client may take to send a request, or leave its connection silent during one. */
  abstract readonly requestTimeoutSeconds: number;
}
