import type { WordClass } from "../../contract/grammar";
import { buildSuffixPattern, buildWordPattern, parseWordList } from "./word-list";

export type VowelQuality = "open" | "closed";

/** A rule matches when all of its conditions do. */
type VowelQualityRule = {
  quality: VowelQuality;
  /** Tests the written tail from the stressed vowel. */
  ending?: RegExp;
  /** Tests the whole word, or the last element of a compound. */
  word?: RegExp;
  wordClass?: WordClass;
};

/** Common words that contradict the rule for their suffix. */
const EXCEPTION_RULES: VowelQualityRule[] = [
  {
    quality: "open",
    word: buildWordPattern(`
      .*quer mulher talher chanceler chofer mister cateter ureter
      (?:mai|melh|pi|.*men|maj|m|red|arred|su)or(?:es)? dez credo cego ego prego superego inveja
      brejo velh[oa] evangelho grelha groselha reza leso obeso ileso coeso servo ferro berro merda
      quaresma .*moeda .*quedas? pesca fezes diabetes molde folga .*volta escolta polca floco
      .*cleta .*atleta dieta meta reta seta poeta profeta pateta beta coleta .*direta esteta asceta
      (?:bis|tri|tatara)?net[oa] .*(?:di|cor|sec|disc)reto .*pleto .*quieto feto teto veto reto
      afeto desafeto inseto alfabeto analfabeto arquiteto decreto concreto dialeto .*jeto exceto
      modo copo remorso nosso vosso foto moto voto devoto remoto .*[ae]moto .*solo .*colo polo dolo
      bloco .*foco cofre precoce .*doxo destroços
    `),
  },
  {
    quality: "closed",
    word: buildWordPattern(`
      (?:[dn]?(?:ele|esse|este|aquele)|àquele)s? sobre sob controle .*interesse .*governo cera pera
      zebra letras? .*violeta potro caboclo arroba loba boba fofa cores flores dores alcachofra
      estrela cabelo gelo degelo selo zelo pelos? pelas? apelo .*modelo pesadelo tornozelo cotovelo
      camelo novelo cerebelo atropelo desmazelo desvelo tapete sec[oa] beco enxaqueca bochecha
      cabeça cerca cerco esterco cest[oa] besta gesso avesso espesso travesso arremesso condessa
      abadessa soberb[oa] bezerra greg[oa] negra acerto aperto conserto concerto enxerto desespero
      exagero tempero esmero cabresto preto obsoleto gol arroz algoz cebola ampola rola boca
      tod[oa]s? bodas? sopa popa chope gord[oa] acordo desacordo esposa raposa mariposa mosca rosca
      lagosta crosta ostra gota garota escova alcova anchova .*moça poça força forca torre choro
      coro soro namoro decoro desaforo
    `),
  },
];

/** The first match wins, and a vowel that matches none is open. */
const SUFFIX_RULES: VowelQualityRule[] = [
  { quality: "open", ending: buildWordPattern("oias? oides? oic[oa] eic[oa]") },
  {
    // Learned words that were written -éia until 1990, and the feminines of -eu.
    quality: "open",
    word: buildSuffixPattern(`
      (?:id|bl|gel|at|str|(?<!co)rr|p|pn|lm|qu|ac|br|ur|or|eb|f|gm|il|ss|fal)eia
    `),
  },
  {
    quality: "closed",
    ending: buildWordPattern("[eo][iu].* o[aeo]s? [eo]r(?:-se)? ol[^aeiouhp].+ olpa"),
  },
  { quality: "closed", ending: buildWordPattern("e(?:lh|j)[aeo]s? echo") },
  // A stressed stem is open in a verb and closed in its noun: eu jogo, o jogo.
  { quality: "open", wordClass: "verbo" },
  { quality: "open", wordClass: "adjetivo", ending: buildWordPattern("et[oae]") },
  { quality: "closed", wordClass: "adjetivo", word: /[^n]ora$/ },
  { quality: "closed", word: buildSuffixPattern("..[dts]oras? ..ores") },
  // Unlike the native diminutive of sabonete, the French -ete is open.
  {
    quality: "open",
    word: /(?:^s|ss|fr|[bc]l|el|[^b]on|tin|asqu|[oa]qu|agu|igu|ch|[fpt]|iv|arr)ete$/,
  },
  {
    quality: "closed",
    ending: buildWordPattern(`
      ebo ed[aeo]s? ego egro ep[ao] erd[aeo] erga ermo erro ervo erç[ao] es[ao]s? es[cdgmp][aeo]
      et[aeo]s? evo ext[ao] ez ez[aeo]s? eço obo obro oce ocho oco odo odre ofo ofre ogo ogro oje
      ojo olh[ao] olhas olo opo opro or[bcgmnpstvç]o orr[ao] orze osco oso osso osto oto ovo ox[ao]
      oz[eo] oço
    `),
  },
];

export const VOWEL_QUALITY_RULES = [...EXCEPTION_RULES, ...SUFFIX_RULES];

/** Lemmas with two common words behind one spelling, one with an open vowel and one with a closed. */
export const HETEROPHONES = new Set(parseWordList("colher corte forma molho sede"));
