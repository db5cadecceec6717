import { resolveCustomerId } from '../ledger/customerIdentity';
import type { Ledger } from '../ledger/ledger';
import { compareNames, type NameComparison, type NameRelation } from '../names/compareNames';
import { getCustomerDirectory, getCustomerName } from './customerDirectory';
import { listPayerAliases } from './linePayer';
import type { Payer } from './payer/payerReader';
import type { PayerReason } from './reasons';

/** A customer whom the payer's full name, alias or phone number points to. */
export interface Identification {
  customerId: string;
  reason: PayerReason;
  /** The spec's name similarity, from 0 to 1. */
  similarity: number;
  /** True if the payer could as well be someone else. */
  isAmbiguous: boolean;
}

/** 60 × 0.73 + 30 + 10 rounds to 84, so a payer who is not certain never reaches the 85 that confirm. */
const UNCERTAIN_SIMILARITY = 0.73;
/** Low enough to rank below a name that agrees in full, and high enough to reach 60 with an equal amount. */
const SIMILAR_NAME_SIMILARITY = 0.6;

export const REASONS_BY_RELATION: Record<NameRelation, PayerReason> = {
  same: 'same_name',
  sound: 'latin_spelling',
  similar: 'similar_name',
  given: 'same_given_name',
  namesake: 'same_given_name',
  kunya: 'same_family',
  closeRelative: 'same_family',
  family: 'same_family',
  similarFamily: 'same_family',
  none: 'different_name',
};

const SIMILARITIES: Partial<Record<PayerReason, number>> = {
  known_payer: 1,
  same_phone: 1,
  same_name: 1,
  latin_spelling: UNCERTAIN_SIMILARITY,
  similar_name: SIMILAR_NAME_SIMILARITY,
};

export function comparePayerName(ledger: Ledger, payer: Payer, customerId: string): NameComparison {
  return compareNames(payer.name?.words ?? [], getCustomerName(ledger, customerId));
}

function findByName(ledger: Ledger, payer: Payer): Map<string, PayerReason> {
  const reasons = new Map<string, PayerReason>();
  for (const id of getCustomerDirectory(ledger).nameIndex.findIds(payer.name?.words ?? [])) {
    const reason = REASONS_BY_RELATION[comparePayerName(ledger, payer, id).relation];
    const customerId = resolveCustomerId(ledger, id);
    const bestSimilarity = SIMILARITIES[reasons.get(customerId) ?? 'different_name'] ?? 0;
    if ((SIMILARITIES[reason] ?? 0) > bestSimilarity) reasons.set(customerId, reason);
  }
  return reasons;
}

function findByPhoneOrAlias(ledger: Ledger, payer: Payer): Map<string, PayerReason> {
  const reasons = new Map<string, PayerReason>();
  const { idsByNationalNumber } = getCustomerDirectory(ledger);
  for (const phoneNumber of payer.phoneNumbers) {
    for (const id of idsByNationalNumber.get(phoneNumber) ?? []) reasons.set(id, 'same_phone');
  }
  for (const alias of listPayerAliases(ledger, payer)) {
    reasons.set(resolveCustomerId(ledger, alias.customerId), 'known_payer');
  }
  return reasons;
}

/** False if the description holds a second name, or a single word that other customers' names also hold. */
function isNameDecisive(ledger: Ledger, { name }: Payer): boolean {
  const [firstWord, secondWord] = name?.words ?? [];
  if (!firstWord || name?.hasAlternative) return false;
  return secondWord !== undefined || getCustomerDirectory(ledger).nameIndex.countNames(firstWord) === 1;
}

/** Lowers the similarity so far that the formula can only suggest. */
export function removeCertainty(identification: Identification): Identification {
  return { ...identification, similarity: Math.min(identification.similarity, UNCERTAIN_SIMILARITY) };
}

export function markAmbiguous(identification: Identification): Identification {
  return { ...removeCertainty(identification), isAmbiguous: true };
}

/** Every customer who fits the payer. The payer is certain only if there is exactly one. */
export function identifyPayer(
  ledger: Ledger,
  payer: Payer,
  learnedCustomerIds: readonly string[] = [],
): Identification[] {
  const byName = findByName(ledger, payer);
  const direct = findByPhoneOrAlias(ledger, payer);
  for (const id of learnedCustomerIds) direct.set(id, 'known_payer');
  // An alias or a phone number chooses among namesakes, but does not overrule a name that it contradicts.
  const choosesNamesake = [...direct.keys()].some((id) => byName.has(id));
  const reasons = choosesNamesake ? direct : new Map([...byName, ...direct]);

  return [...reasons].map(([customerId, reason]) => {
    const isAmbiguous = reasons.size > 1 || (!direct.has(customerId) && !isNameDecisive(ledger, payer));
    const identification = { customerId, reason, similarity: SIMILARITIES[reason] ?? 0, isAmbiguous: false };
    return isAmbiguous ? markAmbiguous(identification) : identification;
  });
}
