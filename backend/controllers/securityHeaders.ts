import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

const OPENED_IN_A_BROWSER = /^\/(admin|docs)\b/;

// TLS is the proxy's job; upgrading requests here would break an admin reached over plain http.
const forPages = helmet({
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

// JSON may load nothing and be framed nowhere. That leaves no work for the headers that govern a
// page's windows and links, which would be most of a daily sync's bytes.
const forData = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

/** Calls helmet itself, because @fastify/helmet builds it anew for every request. */
export const setSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  const setHeaders = OPENED_IN_A_BROWSER.test(request.url) ? forPages : forData;
  setHeaders(request.raw, reply.raw, () => done());
};
