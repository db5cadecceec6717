/** The length of a UUID's first three groups. */
const UUID_HEAD_LENGTH = 18;

/** Formats the first 128 bits of a hex digest as a UUID. */
export function deriveIdFromHash(hash: string): string {
  return `${hash.slice(0, 8)}-${hash.slice(8, 12)}-${hash.slice(12, 16)}-${hash.slice(16, 20)}-${hash.slice(20, 32)}`;
}

/** A pair has the same id on every phone. Each half carries at least 60 random bits. */
export function deriveMatchId(saleId: string, bankLineId: string): string {
  return saleId.slice(0, UUID_HEAD_LENGTH) + bankLineId.slice(UUID_HEAD_LENGTH);
}
