import { type Cell, type Paradigm, parseCells, prefixCells } from "./paradigm";

export function attachEndings(stem: string, endings: string): Cell[] {
  return prefixCells(stem, parseCells(endings));
}

export function buildPresentTenses(indicative: string, subjunctiveStem: string): Partial<Paradigm> {
  return {
    present: parseCells(indicative),
    presentSubjunctive: attachEndings(subjunctiveStem, "a as a amos ais am"),
  };
}

/** The four tenses that share a strong preterite stem: tivemos, tivera, tivesse, tiver. */
export function buildPerfectTenses(stem: string, first: string, third: string): Partial<Paradigm> {
  return {
    preterite: parseCells(`${first} ${stem}|este ${third} ${stem}|emos ${stem}|estes ${stem}|eram`),
    pluperfect: attachEndings(stem, "era eras era éramos éreis eram"),
    imperfectSubjunctive: attachEndings(stem, "esse esses esse éssemos ésseis essem"),
    futureSubjunctive: attachEndings(stem, "er eres er ermos erdes erem"),
  };
}

export function buildFutureTenses(stem: string): Partial<Paradigm> {
  return {
    future: attachEndings(stem, "rei rás rá remos reis rão"),
    conditional: attachEndings(stem, "ria rias ria ríamos ríeis riam"),
  };
}
