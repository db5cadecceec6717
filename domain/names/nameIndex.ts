import { addToTotal, appendToGroup, memoize, sumBy } from '../collections';
import type { CustomerName } from './compareNames';
import { isSameWord } from './compareWords';
import type { NameWord } from './nameWord';

/** A short customer list says little about how common a name is, so shares assume this many more people. */
const UNSEEN_PERSON_COUNT = 60;

/** Finds customers by their words, in either script, and measures how common each word is. */
export class NameIndex {
  private nameCount = 0;
  private readonly wordsBySoundKey = new Map<string, NameWord[]>();
  private readonly countsByStem = new Map<string, number>();
  private readonly idsByStemPair = new Map<string, string[]>();
  private readonly indexedWords = new Set<NameWord>();

  /** Add every name before the first lookup, since lookups are cached. */
  add(id: string, { given, rest }: CustomerName): void {
    this.nameCount += 1;
    for (const word of given ? [given, ...rest] : rest) {
      addToTotal(this.countsByStem, word.stem, 1);
      if (!this.indexedWords.has(word)) appendToGroup(this.wordsBySoundKey, word.soundKey, word);
      this.indexedWords.add(word);
    }
    if (!given) return;
    for (const word of rest.length > 0 ? rest : [given]) {
      appendToGroup(this.idsByStemPair, `${given.stem} ${word.stem}`, id);
    }
  }

  /** The stems under which customers' names hold `word`. Empty if no customer has that name. */
  readonly listStems = memoize((word: NameWord): readonly string[] => {
    const stems = new Set<string>();
    for (const other of this.wordsBySoundKey.get(word.soundKey) ?? []) {
      if (isSameWord(word, other)) stems.add(other.stem);
    }
    return [...stems].sort();
  });

  isKnownWord(word: NameWord): boolean {
    return this.listStems(word).length > 0;
  }

  /** How many names hold `word`, in either script. */
  countNames(word: NameWord): number {
    return sumBy(this.listStems(word), (stem) => this.countsByStem.get(stem) ?? 0);
  }

  /** The estimated share of people whose name holds `word`. */
  getShare(word: NameWord): number {
    return this.countNames(word) / (this.nameCount + UNSEEN_PERSON_COUNT);
  }

  /** The ids of the names that start with the first of `words` and hold the last. */
  findIds(words: readonly NameWord[]): Set<string> {
    const ids = new Set<string>();
    const [given] = words;
    const family = words.at(-1);
    if (!given || !family) return ids;
    for (const givenStem of this.listStems(given)) {
      for (const familyStem of this.listStems(family)) {
        for (const id of this.idsByStemPair.get(`${givenStem} ${familyStem}`) ?? []) ids.add(id);
      }
    }
    return ids;
  }
}
