const ACCENTED = 'àáâãäåāąçćčèéêëēėęģìíîïīįķļñńņòóôõöōŕřśšşùúûüūųýÿźżžё';
const LOOK_ALIKES = ["'’‘ʼ", '"“”„«»', '-‐‑–—'];

const escape = (characters: string): string => characters.replace(/[\\\]^[-]/g, '\\$&');

/** A plain letter finds its accented forms too; an accented one finds only itself, apart from ё. */
function alternatives(character: string): string {
  const base = character === 'ё' ? 'е' : character;
  const accented = Array.from(ACCENTED).filter((letter) => letter.normalize('NFD').startsWith(base));
  return LOOK_ALIKES.find((group) => group.includes(character)) ?? base + accented.join('');
}

/** Matches the words of a query in any case, across line breaks and soft hyphens. */
export function searchPattern(query: string): RegExp | null {
  const words = query.normalize().toLowerCase().split(/\s+/).filter(Boolean);
  const spell = (word: string): string =>
    Array.from(word, (character) => `[${escape(alternatives(character))}]`).join('[\\u00AD\\u2060\\u0301]?');
  return words.length > 0 ? new RegExp(words.map(spell).join('\\s+'), 'giu') : null;
}
