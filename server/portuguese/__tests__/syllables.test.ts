import fc from "fast-check";

import { parseSyllableNotation, splitSyllables } from "../syllables";
import { parseWordList } from "../word-list";

describe("splitSyllables", () => {
  it.each(
    parseWordList(`
      sa.Ú.de ra.I.nha sa.IR sa.IU ru.IM ju.IZ a.IN.da BAIR.ro CAR.ro PAS.so nas.CER ex.ce.ÇÃO
      psi.CÓ.lo.go his.TÓ.ria a.le.GRI.a Á.gua MÁ.goa pa.ra.GUAI i.DEI.a VO.o ÓR.fão PNEU MÃE
      vi.A.gem tam.BÉM ad.vo.GA.do pers.pec.TI.va a.TLE.ta ci.u.MEN.to pro.i.BIR re.u.NIR
      cui.da.DOR des.tru.i.ÇÃO trai.ÇÃO sub.li.NHAR su.BLI.me ÁL.co.ol HÍ.fen DÉ.fi.cit D'Á.gua
      guar.da-.CHU.va ar.re.pen.DER-.se tan.KAR ship.PAR
    `),
  )("splits %s", (notation) => {
    const lemma = notation.replaceAll(".", "").toLowerCase();
    expect(splitSyllables(lemma)).toEqual(parseSyllableNotation(notation));
  });

  it.each([
    "",
    "pagar mico",
    ...parseWordList("-inho anti- etc. ONU vc mp3 crush shopping show pizza mouse"),
  ])("returns no syllables for %j", (lemma) => {
    expect(splitSyllables(lemma)).toEqual([]);
  });

  const nativeWord = fc.stringMatching(/^([bcdlmrst]?[aeiouáê]){1,5}[rs]?(-[bcd][aeo]l)?$/);

  it("returns texts that join back to the lemma", () => {
    const property = fc.property(nativeWord, (lemma) => {
      const syllables = splitSyllables(lemma);
      fc.pre(syllables.length > 0);
      expect(syllables.map(({ text }) => text).join("")).toBe(lemma);
    });
    fc.assert(property, { seed: 1 });
  });

  it("stresses exactly one syllable", () => {
    const property = fc.property(nativeWord, (lemma) => {
      const syllables = splitSyllables(lemma);
      fc.pre(syllables.length > 0);
      expect(syllables.filter(({ isStressed }) => isStressed)).toHaveLength(1);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("parseSyllableNotation", () => {
  it("reads the stress from capitals", () => {
    expect(parseSyllableNotation("ru.IM")).toEqual([
      { text: "ru", isStressed: false },
      { text: "im", isStressed: true },
    ]);
  });

  it("returns no syllables for none", () => {
    expect(parseSyllableNotation("none")).toEqual([]);
  });
});
