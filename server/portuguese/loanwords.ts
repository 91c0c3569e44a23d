import { buildSuffixPattern, parseWordList } from "./word-list";

const FOREIGN_SPELLINGS = [
  /[kwy]/,
  /[^clnaeiouáéíóúâêô]h|[aeiou]h./,
  /([bdfgjlmnptvz])\1|cc[^eiéíê]|cq|sch/,
  /q(?![uü])/,
  // Portuguese words start with few consonant clusters.
  /^(?![pbtdcgfv]r|[pbcgft]l|[cln]h|tch|p[snt]|[gmc]n|ct|ft|tm|ts|dj|bd)[bcdfghjlmnpqrstvxz]{2}/,
  // A native word with such a final consonant has an accent: hífen, déficit, bíceps.
  /^[a-z]+(?:[bcdfgjnptv]|[bcdfghjlmprstvxz][hlmnrsxz])$/,
  /ee$|(?<!lc)oo[lm]$|eau|our$|eur$|oir$|ea[dl]er$/,
];

/** Loanwords whose letters look Portuguese but are not read that way. */
const UNADAPTED_LOANWORDS = new Set(
  parseWordList(`
    ace airline baseline beagle blazer blues boom bridge brie cheeseburger close cover crossover
    dance deadline designer diesel drive driver email fondue freelance freelancer freezer game gamer
    google home house insider jeans laser line live lingerie loser lounge love mail manager mouse
    mousse noise online outdoor performance pixel poodle prime rave release selfie server single
    site soul teaser toner trailer trance tuner update upgrade vegan videogame vibe vintage voucher
    influencer hater reel
  `),
);

const NATIVE_EXCEPTIONS = new Set(["sob", "sub", "ab", "ad", "ob", "pan", "habitat"]);

/** A Portuguese suffix adapts a foreign stem: tankar, shippar, kantiano. */
const ADAPTING_SUFFIX = buildSuffixPattern(`
  ...(?<!st|we)ar ..ad[oa] ador eir[oa] ismo ista ian[oa] ense agem aria ção ável
`);

/** Tells whether the spelling rules would misread `word`, a lower-case word without hyphens. */
export function isUnadaptedLoanword(word: string): boolean {
  if (UNADAPTED_LOANWORDS.has(word)) {
    return true;
  }
  if (NATIVE_EXCEPTIONS.has(word) || ADAPTING_SUFFIX.test(word)) {
    return false;
  }
  return FOREIGN_SPELLINGS.some((pattern) => pattern.test(word));
}
