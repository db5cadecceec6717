import { groupBy } from '../../collections';
import { FULL_NAME_LENGTH } from '../../names/compareNames';
import type { NameIndex } from '../../names/nameIndex';
import type { NameWord } from '../../names/nameWord';
import type { Phrase } from './description';

/**
 * - `plain`: wording that holds no name.
 * - `rare`: the same, but its last word may be a name that no customer has, so a short phrase keeps it.
 * - `name`: a name that is not the payer's. A relative's name may end alike, so a short phrase keeps it.
 * - `frequentName`: the same, but so often seen beside a payer that a short phrase loses it too.
 */
type SequenceKind = 'none' | 'plain' | 'rare' | 'name' | 'frequentName';

/** Word sequences that a statement repeats around different payers, as a tree read from one end of a phrase. */
interface SequenceTree {
  /** The kind of the sequence that ends here. */
  kind: SequenceKind;
  children: Map<NameWord, SequenceTree>;
}

interface WordingLayer {
  leading: SequenceTree;
  trailing: SequenceTree;
}

/** Each layer applies to what the previous ones leave. */
export type Wording = readonly WordingLayer[];

interface SampleDescription {
  phrases: Phrase[];
  phoneNumbers: string[];
}

/** A phrase of one description, read from one end. */
interface Occurrence {
  words: NameWord[];
  phrase: Phrase;
  /** What tells payers apart: the description's phone numbers, and the sounds of its words that are names. */
  payerMarks: string[];
}

/** Two payers can share a given name that no customer has. Three rarely do. */
const MINIMUM_PAYER_COUNT = 3;
/** Two payers suffice for text that half of the descriptions have, as in a statement of a few lines. */
const SHORT_STATEMENT_SHARE = 0.5;
/** In a long statement even rare names recur, so wording must reach a share of the descriptions. */
const MINIMUM_SHARE = 0.01;
/** The same for names, such as the merchant's own. Cousins share two names by chance. */
const MINIMUM_NAME_SHARE = 0.05;
/** The same for words that could be part of the payer's name. No name that customers lack is this common. */
const MINIMUM_INNER_SHARE = 0.2;
/** Banks print the given and family names, or all four. */
const NAME_LENGTHS = [2, FULL_NAME_LENGTH];
/** A name is wording only where it occurs this many times as often as among the customers. */
const MINIMUM_EXCESS = 4;
/** A word that follows this share of its sequence is fixed text, however common it is as a name. */
const FIXED_WORD_SHARE = 0.8;

/** An occurrence counts as another payer if it brings `newMarkCount` marks that the others lack. */
function hasPayers(
  occurrences: Occurrence[],
  sequence: NameWord[],
  count: number,
  newMarkCount: number,
): boolean {
  const seenMarks = new Set(sequence.map((word) => word.soundKey));
  let payerCount = 0;
  for (const { payerMarks } of occurrences) {
    const newMarks = payerMarks.filter((mark) => !seenMarks.has(mark));
    if (newMarks.length < newMarkCount) continue;
    for (const mark of newMarks) seenMarks.add(mark);
    payerCount += 1;
    if (payerCount === count) return true;
  }
  return false;
}

/** True if a payer's name can be left when `length` words, some of them names, are taken from `words`. */
function leavesName(words: readonly NameWord[], length: number): boolean {
  return length === 1 ? words.length === FULL_NAME_LENGTH + 1 : words.length - length >= 2;
}

class LayerLearner {
  constructor(
    private readonly nameIndex: NameIndex,
    private readonly descriptionCount: number,
    /** Whether this layer takes sequences that hold names, or only those that hold none. */
    private readonly takesNames: boolean,
  ) {}

  /** All of `occurrences` start with `sequence`. `parentCount` occurrences start with all but its last word. */
  buildTree(occurrences: Occurrence[], sequence: NameWord[], parentCount: number): SequenceTree {
    const groups = groupBy(occurrences, ({ words }) => words[sequence.length]);
    const children = new Map<NameWord, SequenceTree>();
    const count = sequence.length === 0 ? this.descriptionCount : occurrences.length;
    groups.forEach((group, word) => {
      if (!word || group.length < Math.max(2, MINIMUM_SHARE * this.descriptionCount)) return;
      if (!this.takesNames && this.nameIndex.isKnownWord(word)) return;
      children.set(word, this.buildTree(group, [...sequence, word], count));
    });
    if (sequence.length === 0) return { kind: 'none', children };

    const whole = groups.get(undefined) ?? [];
    const partial = this.listVariedContinuations(occurrences, sequence.length);
    const share = occurrences.length / parentCount;
    const kind = this.takesNames
      ? this.classifyNames(whole, partial, sequence, share)
      : this.classifyPlainWords([...whole, ...partial], sequence, share);
    return { kind, children };
  }

  /**
   * What follows wording varies. Where most occurrences continue alike, they belong to a longer
   * sequence or to one payer, and count once. Many payers may share the name that follows plain words.
   */
  private listVariedContinuations(occurrences: Occurrence[], length: number): Occurrence[] {
    const groups = groupBy(
      occurrences.filter(({ words }) => words.length > length),
      ({ words }) => `${words[length]?.text} ${this.takesNames ? '' : words[length + 1]?.text}`,
    );
    return [...groups.values()].flatMap((group) =>
      group.length > occurrences.length / 2 ? group.slice(0, 1) : group,
    );
  }

  private classifyPlainWords(occurrences: Occurrence[], sequence: NameWord[], share: number): SequenceKind {
    // One word of a phrase that has the usual length of a name may be a name that no customer has.
    const outsideNames = occurrences.filter(
      ({ words }) => sequence.length > 1 || !NAME_LENGTHS.includes(words.length),
    );
    const isWording =
      this.isShared(outsideNames, sequence, MINIMUM_SHARE) ||
      this.isShared(occurrences, sequence, MINIMUM_INNER_SHARE);
    if (!isWording) return 'none';
    return share >= MINIMUM_INNER_SHARE ? 'plain' : 'rare';
  }

  private classifyNames(
    whole: Occurrence[],
    partial: Occurrence[],
    sequence: NameWord[],
    share: number,
  ): SequenceKind {
    if (!this.isFixedSequence(sequence, share)) return 'none';
    const removable = partial.filter(({ words }) => leavesName(words, sequence.length));
    if (this.isShared(removable, sequence, MINIMUM_INNER_SHARE)) return 'frequentName';
    const long = removable.filter(({ words }) => words.length > FULL_NAME_LENGTH);
    const isWording =
      this.isShared(whole, sequence, MINIMUM_SHARE) ||
      this.isShared([...whole, ...long], sequence, MINIMUM_NAME_SHARE);
    return isWording ? 'name' : 'none';
  }

  /** True if the last word continues the sequence, in `share` of its occurrences, too often for chance. */
  private isFixedSequence(sequence: NameWord[], share: number): boolean {
    const lastWord = sequence.at(-1);
    if (!lastWord) return true;
    const nameShare = this.nameIndex.getShare(lastWord);
    // After two names, a third that is not fixed text belongs to the payer.
    const chanceLimit = sequence.length > 2 && nameShare > 0 ? 1 : MINIMUM_EXCESS * nameShare;
    return share >= Math.min(chanceLimit, FIXED_WORD_SHARE);
  }

  private isShared(occurrences: Occurrence[], sequence: NameWord[], minimumShare: number): boolean {
    const share = occurrences.length / this.descriptionCount;
    // What follows «من» is most likely a name, and taking a son's given name away would leave his father's.
    const isShortStatement =
      share >= SHORT_STATEMENT_SHARE && occurrences.some(({ phrase }) => phrase.introduction !== 'origin');
    const payerCount = isShortStatement ? 2 : MINIMUM_PAYER_COUNT;
    // A frequent payer's name also repeats beside different memos, and a memo may sound like one name.
    return share >= minimumShare && hasPayers(occurrences, sequence, payerCount, this.takesNames ? 2 : 1);
  }
}

function learnLayer(
  descriptions: SampleDescription[],
  nameIndex: NameIndex,
  takesNames: boolean,
): WordingLayer {
  const forward: Occurrence[] = [];
  const backward: Occurrence[] = [];
  for (const { phrases, phoneNumbers } of descriptions) {
    const payerMarks = [...phoneNumbers];
    for (const phrase of phrases) {
      const { words } = phrase;
      for (const word of words) if (nameIndex.isKnownWord(word)) payerMarks.push(word.soundKey);
      forward.push({ words, phrase, payerMarks });
      backward.push({ words: words.slice().reverse(), phrase, payerMarks });
    }
  }
  const learner = new LayerLearner(nameIndex, descriptions.length, takesNames);
  return { leading: learner.buildTree(forward, [], 0), trailing: learner.buildTree(backward, [], 0) };
}

/** `otherLength` words are wording at the other end. */
function isRemovable(
  kind: SequenceKind,
  words: readonly NameWord[],
  length: number,
  otherLength: number,
): boolean {
  if (kind === 'none' || kind === 'plain') return kind === 'plain';
  if (length === words.length) return true;
  // Without her given name, a daughter's name is her father's.
  if (kind === 'rare') return words.length - length - otherLength >= FULL_NAME_LENGTH;
  return leavesName(words, length) && (kind === 'frequentName' || words.length > FULL_NAME_LENGTH);
}

/** The number of words at the start, or at the end, of `words` that are wording. */
function measureWording(
  tree: SequenceTree,
  words: readonly NameWord[],
  isFromEnd: boolean,
  otherLength: number,
): number {
  let wordingLength = 0;
  let node: SequenceTree | undefined = tree;
  for (let length = 1; length <= words.length; length += 1) {
    const word = words[isFromEnd ? words.length - length : length - 1];
    node = word && node.children.get(word);
    if (!node) break;
    if (isRemovable(node.kind, words, length, otherLength)) wordingLength = length;
  }
  return wordingLength;
}

function removeLayer(phrases: Phrase[], { leading, trailing }: WordingLayer): Phrase[] {
  const remainingPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    const { words } = phrase;
    const trailingLength = measureWording(trailing, words, true, measureWording(leading, words, false, 0));
    const start = measureWording(leading, words, false, trailingLength);
    const end = words.length - trailingLength;
    if (end - start === phrase.words.length) remainingPhrases.push(phrase);
    else if (start < end) {
      remainingPhrases.push({
        ...phrase,
        start: phrase.start + start,
        words: phrase.words.slice(start, end),
      });
    }
  }
  return remainingPhrases;
}

/**
 * Learns a bank's wording from distinct descriptions: text that repeats around different payers
 * is not a payer's name. Words that are no one's name go first, then repeated names
 * such as the merchant's own, then the words that joined those to the payer.
 */
export function learnWording(descriptions: SampleDescription[], nameIndex: NameIndex): Wording {
  let remainingDescriptions = descriptions;
  return [false, true, false].map((takesNames) => {
    const layer = learnLayer(remainingDescriptions, nameIndex, takesNames);
    remainingDescriptions = remainingDescriptions.map(({ phrases, phoneNumbers }) => ({
      phrases: removeLayer(phrases, layer),
      phoneNumbers,
    }));
    return layer;
  });
}

/** What is left of a description's phrases without the wording. */
export function removeWording(phrases: Phrase[], wording: Wording): Phrase[] {
  return wording.reduce(removeLayer, phrases);
}
