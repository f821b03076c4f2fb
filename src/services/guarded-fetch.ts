import { CALL_TIMEOUT_MS } from '@/core/api/call-failure';

const SESSION_CHECKS =
  /(identitytoolkit\.googleapis\.com\/v1\/accounts:lookup|securetoken\.googleapis\.com\/v1\/token)/;
const DEAD_SESSION = /USER_DISABLED|USER_NOT_FOUND|TOKEN_EXPIRED|INVALID_REFRESH_TOKEN|INVALID_ID_TOKEN/;

// Firebase's libraries take no fetch of ours, so this stands in for the global one.
export function guardedFetch(plainFetch: typeof fetch): typeof fetch {
  return async (address, options) => {
    // They never abort a request. Android allows five to a host, so abandoned ones would block their own retries.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), CALL_TIMEOUT_MS);
    try {
      const response = await plainFetch(address, { ...options, signal: options?.signal ?? deadline.signal });
      if (options?.signal) return response;
      const text = await response.text();
      // At launch Auth forgets its user on any error but a lost connection, even on one 503.
      if (!response.ok && SESSION_CHECKS.test(String(address)) && !DEAD_SESSION.test(text)) {
        throw new TypeError(`Auth answered ${response.status}`);
      }
      return new Response(text || null, response);
    } finally {
      clearTimeout(timer);
    }
  };
}
