import mapValues from "lodash/mapValues";

import { buildWordPattern } from "../word-list";
import { type Cell, type Paradigm, parseCells, prefixCells } from "./paradigm";
import {
  attachEndings,
  buildFutureTenses,
  buildPerfectTenses,
  buildPresentTenses,
} from "./tense-builders";

type IrregularVerb = {
  base: string;
  /** Matches what may precede `base`; without it, any prefix forms a derived verb. */
  prefixes?: RegExp;
  /** The tenses that differ from the regular paradigm. */
  tenses: Partial<Paradigm>;
};

const NO_PREFIX = /^$/;

const SER_AND_IR_PERFECT: Partial<Paradigm> = {
  preterite: parseCells("fu|i fo|ste fo|i fo|mos fo|stes fo|ram"),
  pluperfect: parseCells("fo|ra fo|ras fo|ra fô|ramos fô|reis fo|ram"),
  imperfectSubjunctive: parseCells("fo|sse fo|sses fo|sse fô|ssemos fô|sseis fo|ssem"),
  futureSubjunctive: attachEndings("fo", "r res r rmos rdes rem"),
};

const TER: Partial<Paradigm> = {
  ...buildPresentTenses("tenh|o t|ens t|em t|emos t|endes t|êm", "tenh"),
  ...buildPerfectTenses("tiv", "tiv|e", "tev|e"),
  imperfect: parseCells("tinh|a tinh|as tinh|a tính|amos tính|eis tinh|am"),
};

const VIR: Partial<Paradigm> = {
  ...buildPresentTenses("venh|o v|ens v|em v|imos v|indes v|êm", "venh"),
  ...buildPerfectTenses("vi", "v|im", "v|eio"),
  imperfect: parseCells("vinh|a vinh|as vinh|a vính|amos vính|eis vinh|am"),
  participle: parseCells("v|indo"),
};

const POR: Partial<Paradigm> = {
  ...buildPresentTenses("ponh|o p|ões p|õe p|omos p|ondes p|õem", "ponh"),
  ...buildPerfectTenses("pus", "pus|", "pôs|"),
  ...buildFutureTenses("po"),
  imperfect: parseCells("punh|a punh|as punh|a púnh|amos púnh|eis punh|am"),
  personalInfinitive: attachEndings("p", "or ores or ormos ordes orem"),
  infinitive: parseCells("p|or"),
  gerund: parseCells("p|ondo"),
  participle: parseCells("post|o"),
};

const VER_PRESENT = buildPresentTenses("vej|o v|ês v|ê v|emos v|edes v|eem", "vej");
const PRAZER_PRESENT = parseCells("praz|o praz|es praz| praz|emos praz|eis praz|em");

/** The first match wins, so a derived verb that leaves its model comes before the model. */
const IRREGULAR_VERBS: IrregularVerb[] = [
  {
    base: "ser",
    prefixes: NO_PREFIX,
    tenses: {
      ...buildPresentTenses("s|ou és| é| s|omos s|ois s|ão", "sej"),
      ...SER_AND_IR_PERFECT,
      imperfect: parseCells("er|a er|as er|a ér|amos ér|eis er|am"),
      affirmativeImperative: [[], ...parseCells("s|ê sej|a sej|amos s|ede sej|am")],
    },
  },
  {
    base: "ir",
    prefixes: NO_PREFIX,
    tenses: {
      ...SER_AND_IR_PERFECT,
      present: parseCells("v|ou v|ais v|ai v|amos i|des v|ão"),
      presentSubjunctive: attachEndings("v", "á ás á amos ades ão"),
    },
  },
  {
    base: "estar",
    prefixes: /^(?:sobr|sobre|sob)?$/,
    tenses: {
      ...buildPresentTenses("est|ou est|ás est|á est|amos est|ais est|ão", "estej"),
      ...buildPerfectTenses("estiv", "estiv|e", "estev|e"),
    },
  },
  {
    base: "dar",
    prefixes: /^(?:ante|des)?$/,
    tenses: {
      ...buildPerfectTenses("d", "d|ei", "d|eu"),
      present: attachEndings("d", "ou ás á amos ais ão"),
      presentSubjunctive: attachEndings("d", "ê ês ê emos eis eem"),
    },
  },
  { base: "ter", prefixes: NO_PREFIX, tenses: TER },
  {
    base: "ter",
    prefixes: /^(?:re|des|auto)?(?:a|abs|con|de|entre|man|ob|re|sus)$/,
    tenses: { ...TER, present: parseCells("tenh|o t|éns t|ém t|emos t|endes t|êm") },
  },
  { base: "vir", prefixes: NO_PREFIX, tenses: VIR },
  {
    base: "vir",
    prefixes: /^(?:re|des)?(?:a|ad|con|contra|de|entre|inter|pro|re|sobre|sub)$/,
    tenses: { ...VIR, present: parseCells("venh|o v|éns v|ém v|imos v|indes v|êm") },
  },
  {
    base: "pôr",
    tenses: {
      ...POR,
      personalInfinitive: attachEndings("p", "ôr ores ôr ormos ordes orem"),
      infinitive: parseCells("p|ôr"),
    },
  },
  {
    base: "por",
    prefixes: buildWordPattern(`
      (?:des)?a ante .*com contra circum (?:re)?de .*dis entre .*ex .*im inter justa o pos pre .*pro
      re sobre sob soto sub (?:pres)?su super trans tras tres
    `),
    tenses: POR,
  },
  { base: "ver", prefixes: /^(?:des|re)?pro$/, tenses: VER_PRESENT },
  {
    base: "ver",
    prefixes: /^(?:ante|circun|des|entre|inter|pre|re|tele|trans|tres)?$/,
    tenses: {
      ...VER_PRESENT,
      preterite: attachEndings("v", "i iste iu imos istes iram"),
      pluperfect: attachEndings("v", "ira iras ira íramos íreis iram"),
      imperfectSubjunctive: attachEndings("v", "isse isses isse íssemos ísseis issem"),
      futureSubjunctive: attachEndings("v", "ir ires ir irmos irdes irem"),
      participle: parseCells("vist|o"),
    },
  },
  {
    base: "haver",
    prefixes: NO_PREFIX,
    tenses: {
      ...buildPresentTenses("h|ei h|ás h|á hav|emos/h|emos hav|eis h|ão", "haj"),
      ...buildPerfectTenses("houv", "houv|e", "houv|e"),
    },
  },
  { base: "reaver", tenses: buildPerfectTenses("reouv", "reouv|e", "reouv|e") },
  {
    base: "fazer",
    tenses: {
      ...buildPresentTenses("faç|o faz|es faz| faz|emos faz|eis faz|em", "faç"),
      ...buildPerfectTenses("fiz", "fiz|", "fez|"),
      ...buildFutureTenses("fa"),
      participle: parseCells("feit|o"),
    },
  },
  {
    base: "dizer",
    tenses: {
      ...buildPresentTenses("dig|o diz|es diz| diz|emos diz|eis diz|em", "dig"),
      ...buildPerfectTenses("diss", "diss|e", "diss|e"),
      ...buildFutureTenses("di"),
      participle: parseCells("dit|o"),
    },
  },
  {
    base: "trazer",
    tenses: {
      ...buildPresentTenses("trag|o traz|es traz| traz|emos traz|eis traz|em", "trag"),
      ...buildPerfectTenses("troux", "troux|e", "troux|e"),
      ...buildFutureTenses("tra"),
    },
  },
  {
    base: "poder",
    tenses: {
      ...buildPresentTenses("poss|o pod|es pod|e pod|emos pod|eis pod|em", "poss"),
      ...buildPerfectTenses("pud", "pud|e", "pôd|e"),
    },
  },
  {
    base: "querer",
    prefixes: /^re$/,
    tenses: buildPresentTenses("queir|o quer|es quer| quer|emos quer|eis quer|em", "queir"),
  },
  {
    base: "querer",
    tenses: {
      ...buildPresentTenses("quer|o quer|es quer| quer|emos quer|eis quer|em", "queir"),
      ...buildPerfectTenses("quis", "quis|", "quis|"),
    },
  },
  {
    base: "saber",
    tenses: {
      ...buildPresentTenses("s|ei sab|es sab|e sab|emos sab|eis sab|em", "saib"),
      ...buildPerfectTenses("soub", "soub|e", "soub|e"),
    },
  },
  {
    base: "caber",
    tenses: {
      ...buildPresentTenses("caib|o cab|es cab|e cab|emos cab|eis cab|em", "caib"),
      ...buildPerfectTenses("coub", "coub|e", "coub|e"),
    },
  },
  {
    base: "prazer",
    tenses: { ...buildPerfectTenses("prouv", "prouv|e", "prouv|e"), present: PRAZER_PRESENT },
  },
  { base: "jazer", tenses: { present: parseCells("jaz|o jaz|es jaz| jaz|emos jaz|eis jaz|em") } },
  {
    base: "ler",
    prefixes: /^(?:des|entre|re|tre|tres)?$/,
    tenses: buildPresentTenses("lei|o l|ês l|ê l|emos l|edes l|eem", "lei"),
  },
  { base: "crer", tenses: buildPresentTenses("crei|o cr|ês cr|ê cr|emos cr|edes cr|eem", "crei") },
  {
    base: "rir",
    prefixes: /^(?:.*sor)?$/,
    tenses: buildPresentTenses("ri|o r|is r|i r|imos r|ides ri|em", "ri"),
  },
  {
    base: "struir",
    prefixes: /(?:con|de)$/,
    tenses: {
      present: parseCells("stru|o stró|is/stru|is stró|i/stru|i stru|ímos stru|ís stro|em/stru|em"),
    },
  },
  {
    base: "arguir",
    tenses: {
      present: attachEndings("argu", "o is i imos ís em"),
      preterite: attachEndings("argu", "í iste iu imos istes iram"),
    },
  },
  { base: "uzir", tenses: { present: parseCells("uz|o uz|es uz| uz|imos uz|is uz|em") } },
  { base: "oer", tenses: { present: parseCells("o|o ó|is ó|i o|emos o|eis o|em") } },
];

/** Returns the irregular tenses of `infinitive`, or null if it follows no irregular model. */
export function findIrregularTenses(infinitive: string): Partial<Paradigm> | null {
  const verb = IRREGULAR_VERBS.find(
    ({ base, prefixes }) =>
      infinitive.endsWith(base) && (prefixes?.test(infinitive.slice(0, -base.length)) ?? true),
  );
  if (!verb) {
    return null;
  }
  const prefix = infinitive.slice(0, -verb.base.length);
  return mapValues(verb.tenses, (cells: Cell[]) => prefixCells(prefix, cells));
}
