import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';

function helmetHeaders(): OutgoingHttpHeaders {
  // The console loads only from its own origin, and Safari would upgrade even localhost to HTTPS.
  const directives = { upgradeInsecureRequests: null };
  const blank = new ServerResponse(new IncomingMessage(new Socket()));
  helmet({ contentSecurityPolicy: { directives } })(blank.req, blank, () => undefined);
  return blank.getHeaders();
}

/** Worked out once. Fastify's plugin for Helmet builds the whole policy again for each request. */
export const SECURITY_HEADERS = helmetHeaders();
