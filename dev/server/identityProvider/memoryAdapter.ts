import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one oidc-provider model. The library's own in-memory adapter prints a warning at start. */
export function createMemoryAdapter(): Adapter {
  const payloadById = new Map<string, AdapterPayload>();
  const listPayloads = () => [...payloadById.values()];
  return {
    upsert: async (id, payload) => void payloadById.set(id, payload),
    find: async (id) => payloadById.get(id),
    findByUid: async (uid) => listPayloads().find((payload) => payload.uid === uid),
    findByUserCode: async (code) => listPayloads().find((payload) => payload.userCode === code),
    consume: async (id) => void payloadById.set(id, { ...payloadById.get(id), consumed: true }),
    destroy: async (id) => void payloadById.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloadById) {
        if (payload.grantId === grantId) payloadById.delete(id);
      }
    },
  };
}
