import { getBearerToken, type Authenticator } from '../../lib/authentication';
import { verifyControllerKey, type ControllerCaller } from '../../lib/controllerKeys';
import { hashSecret } from '../../lib/secrets';

/** By key hash, each controller as it was when a telemetry request last verified it. */
const cachedSenders = new Map<string, ControllerCaller>();

export function cacheSender(sender: ControllerCaller): void {
  cachedSenders.set(sender.keyHash.toString('hex'), sender);
}

/**
 * The caller may come from the cache, so the handler must verify it before it stores anything.
 * An entry serves one request, which limits a revoked key to having one more body read.
 */
export const identifySender: Authenticator = async (request, { pool }) => {
  const keyHash = hashSecret(getBearerToken(request));
  const cacheKey = keyHash.toString('hex');
  const cachedSender = cachedSenders.get(cacheKey);
  cachedSenders.delete(cacheKey);
  return { caller: cachedSender ?? (await verifyControllerKey(pool, keyHash)) };
};
