import mapValues from "lodash/mapValues";

import { type BaseParadigm, parseCells } from "./paradigm";

const AR_ENDINGS: BaseParadigm = {
  present: parseCells("o as a amos ais am"),
  imperfect: parseCells("ava avas ava ávamos áveis avam"),
  preterite: parseCells("ei aste ou amos astes aram"),
  pluperfect: parseCells("ara aras ara áramos áreis aram"),
  future: parseCells("arei arás ará aremos areis arão"),
  conditional: parseCells("aria arias aria aríamos aríeis ariam"),
  presentSubjunctive: parseCells("e es e emos eis em"),
  imperfectSubjunctive: parseCells("asse asses asse ássemos ásseis assem"),
  futureSubjunctive: parseCells("ar ares ar armos ardes arem"),
  personalInfinitive: parseCells("ar ares ar armos ardes arem"),
  infinitive: parseCells("ar"),
  gerund: parseCells("ando"),
  participle: parseCells("ado"),
};

const ER_ENDINGS: BaseParadigm = {
  present: parseCells("o es e emos eis em"),
  imperfect: parseCells("ia ias ia íamos íeis iam"),
  preterite: parseCells("i este eu emos estes eram"),
  pluperfect: parseCells("era eras era êramos êreis eram"),
  future: parseCells("erei erás erá eremos ereis erão"),
  conditional: parseCells("eria erias eria eríamos eríeis eriam"),
  presentSubjunctive: parseCells("a as a amos ais am"),
  imperfectSubjunctive: parseCells("esse esses esse êssemos êsseis essem"),
  futureSubjunctive: parseCells("er eres er ermos erdes erem"),
  personalInfinitive: parseCells("er eres er ermos erdes erem"),
  infinitive: parseCells("er"),
  gerund: parseCells("endo"),
  participle: parseCells("ido"),
};

const IR_ENDINGS: BaseParadigm = {
  present: parseCells("o es e imos is em"),
  imperfect: parseCells("ia ias ia íamos íeis iam"),
  preterite: parseCells("i iste iu imos istes iram"),
  pluperfect: parseCells("ira iras ira íramos íreis iram"),
  future: parseCells("irei irás irá iremos ireis irão"),
  conditional: parseCells("iria irias iria iríamos iríeis iriam"),
  presentSubjunctive: parseCells("a as a amos ais am"),
  imperfectSubjunctive: parseCells("isse isses isse íssemos ísseis issem"),
  futureSubjunctive: parseCells("ir ires ir irmos irdes irem"),
  personalInfinitive: parseCells("ir ires ir irmos irdes irem"),
  infinitive: parseCells("ir"),
  gerund: parseCells("indo"),
  participle: parseCells("ido"),
};

/** After a vowel, a stressed i takes an accent: moía, saímos, possuído. */
const HIATUS_ER_ENDINGS: BaseParadigm = {
  ...ER_ENDINGS,
  imperfect: parseCells("ía ías ía íamos íeis íam"),
  preterite: parseCells("í este eu emos estes eram"),
  participle: parseCells("ído"),
};

const HIATUS_IR_ENDINGS: BaseParadigm = {
  ...IR_ENDINGS,
  present: parseCells("o is i ímos ís em"),
  imperfect: parseCells("ía ías ía íamos íeis íam"),
  preterite: parseCells("í íste iu ímos ístes íram"),
  pluperfect: parseCells("íra íras íra íramos íreis íram"),
  imperfectSubjunctive: parseCells("ísse ísses ísse íssemos ísseis íssem"),
  futureSubjunctive: parseCells("ir íres ir irmos irdes írem"),
  personalInfinitive: parseCells("ir íres ir irmos irdes írem"),
  participle: parseCells("ído"),
};

/** The first match wins. The rest are -er verbs and pôr, which was once "poer". */
const CONJUGATIONS: [infinitive: RegExp, endings: BaseParadigm][] = [
  [/ar$/, AR_ENDINGS],
  [/[ao]er$/, HIATUS_ER_ENDINGS],
  [/(?:[ao]|[^gq]u)ir$/, HIATUS_IR_ENDINGS],
  [/ir$/, IR_ENDINGS],
];

/** Respellings that keep the stem's last sound where the next vowel changes: fiquei, venço. */
const STEM_RESPELLINGS: [infinitiveSuffix: RegExp, stemSuffix: string, beforeVowels: string][] = [
  [/car$/, "qu", "e"],
  [/gar$/, "gu", "e"],
  [/çar$/, "c", "e"],
  [/c[ei]r$/, "ç", "ao"],
  [/g[ei]r$/, "j", "ao"],
  [/(?<!ar)gu[ei]r$/, "g", "ao"],
  [/qu[ei]r$/, "c", "ao"],
];

/** Conjugates `infinitive` as a regular verb, with its spelling adjustments. */
export function buildRegularParadigm(infinitive: string): BaseParadigm {
  const endings = CONJUGATIONS.find(([pattern]) => pattern.test(infinitive))?.[1] ?? ER_ENDINGS;
  const stem = infinitive.slice(0, -2);
  const respelling = STEM_RESPELLINGS.find(([pattern]) => pattern.test(infinitive));

  function getStem(ending: string): string {
    if (!respelling) {
      return stem;
    }
    const [pattern, stemSuffix, beforeVowels] = respelling;
    return beforeVowels.includes(ending.charAt(0)) ? infinitive.replace(pattern, stemSuffix) : stem;
  }

  return mapValues(endings, (cells) =>
    cells.map((cell) => cell.map(({ ending }) => ({ stem: getStem(ending), ending }))),
  );
}
