import { buildSuffixPattern, parseWordList } from "./word-list";

const FOREIGN_SPELLINGS = [
  /[kwy]/,
  /[^clnaeiouáéíóúâêô]h|[aeiou]h./,
  /([bdfgjlmnptvz])\1|cc[^eiéíê]|cq|[tc]z|sch/,
  /q(?![uü])/,
  // Portuguese words start with few consonant clusters.
  /^(?![pbtdcgfv]r|[pbcgft]l|[cln]h|tch|p[snt]|[gmc]n|ct|ft|tm|ts|dj|bd)[bcdfghjlmnpqrstvxz]{2}/,
  /[bcdfgjptv]s?$/,
  /[bcdfghjlmprstvxz][hlmnrsxz]$/,
  // A native word that ends in -n has an accent: hífen, elétron.
  /^[a-z]+n$/,
  /ee$|oo[lm]$|eau|our$|eur$|oir$|ea[lr]er$/,
];

/** Loanwords whose letters look Portuguese but are not read that way. */
const UNADAPTED_LOANWORDS = new Set(
  parseWordList(`
    ace airline baseline beagle blazer blues boom bridge brie cheeseburger close cover
    crossover dance deadline designer diesel drive driver email fondue freelance freelancer
    freezer game gamer google header home house insider jeans laser line
    live lingerie loser lounge love mail manager mouse mousse noise online outdoor
    performance pixel poodle prime rave release selfie server single
    site soul teaser toner trailer trance tuner update upgrade vegan videogame vibe vintage
    voucher influencer hater reel
  `),
);

const NATIVE_EXCEPTIONS = new Set(["sob", "sub", "ab", "ad", "ob", "pan"]);

/** A Portuguese suffix adapts a foreign stem: tankar, shippar, kantiano. */
const ADAPTING_SUFFIX = buildSuffixPattern(`
  ...(?<!st|we)ar ..ad[oa] ador eir[oa] ismo ista ian[oa] ense agem ção ável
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
