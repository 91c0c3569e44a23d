import fc from "fast-check";

import { classifyVerb, conjugateVerb, listBareForms } from "../conjugation/conjugate";

/** Joins the forms of `tenseName`, such as "indicative/present", with spaces. */
function formatTense(lemma: string, tenseName: string): string {
  return conjugateVerb(lemma)
    .filter(({ mood, tense }) => `${mood}/${tense}` === tenseName)
    .map(({ form }) => form)
    .join(" ");
}

describe("conjugateVerb", () => {
  it.each([
    ["tankar", "tanko tankas tanka tankamos tankais tankam"],
    ["voar", "voo voas voa voamos voais voam"],
    ["ver", "vejo vês vê vemos vedes veem"],
    ["compor", "componho compões compõe compomos compondes compõem"],
    ["intervir", "intervenho intervéns intervém intervimos intervindes intervêm"],
    ["bater", "bato bates bate batemos bateis batem"],
    ["odiar", "odeio odeias odeia odiamos odiais odeiam"],
    ["parodiar", "parodio parodias parodia parodiamos parodiais parodiam"],
    ["frear", "freio freias freia freamos freais freiam"],
    ["saudar", "saúdo saúdas saúda saudamos saudais saúdam"],
    ["proibir", "proíbo proíbes proíbe proibimos proibis proíbem"],
    ["aguar", "águo aguo águas aguas água agua aguamos aguais águam aguam"],
    ["sair", "saio sais sai saímos saís saem"],
    ["moer", "moo móis mói moemos moeis moem"],
    ["possuir", "possuo possuis possui possuímos possuís possuem"],
    ["seguir", "sigo segues segue seguimos seguis seguem"],
    ["fugir", "fujo foges foge fugimos fugis fogem"],
    ["agredir", "agrido agrides agride agredimos agredis agridem"],
    ["abolir", "aboles abole abolimos abolis abolem"],
    ["falir", "falimos falis"],
    ["reaver", "reavemos reaveis"],
    ["ater-se", "me atenho te aténs se atém nos atemos vos atendes se atêm"],
  ])("gives the present of %s", (lemma, expected) => {
    expect(formatTense(lemma, "indicative/present")).toBe(expected);
  });

  it.each([
    ["ir", "fui foste foi fomos fostes foram"],
    ["pôr", "pus puseste pôs pusemos pusestes puseram"],
    ["requerer", "requeri requereste requereu requeremos requerestes requereram"],
    ["prover", "provi proveste proveu provemos provestes proveram"],
    ["prever", "previ previste previu previmos previstes previram"],
    ["reaver", "reouve reouveste reouve reouvemos reouvestes reouveram"],
  ])("gives the preterite of %s", (lemma, expected) => {
    expect(formatTense(lemma, "indicative/preterite")).toBe(expected);
  });

  it.each([
    ["caçar", "cace caces cace cacemos caceis cacem"],
    ["erguer", "erga ergas erga ergamos ergais ergam"],
    ["dormir", "durma durmas durma durmamos durmais durmam"],
    ["medir", "meça meças meça meçamos meçais meçam"],
  ])("gives the present subjunctive of %s", (lemma, expected) => {
    expect(formatTense(lemma, "subjunctive/present")).toBe(expected);
  });

  it.each([
    ["dar", "der deres der dermos derdes derem"],
    ["ver", "vir vires vir virmos virdes virem"],
    ["vir", "vier vieres vier viermos vierdes vierem"],
  ])("gives the future subjunctive of %s", (lemma, expected) => {
    expect(formatTense(lemma, "subjunctive/future")).toBe(expected);
  });

  it.each([
    ["ser", "sê seja sejamos sede sejam"],
    ["dizer", "diz dize diga digamos dizei digam"],
    ["falir", "fali"],
    ["queixar-se", "queixa-te queixe-se queixemo-nos queixai-vos queixem-se"],
  ])("gives the affirmative imperative of %s", (lemma, expected) => {
    expect(formatTense(lemma, "imperative/affirmative")).toBe(expected);
  });

  it.each([
    ["cantar", "cantes cante cantemos canteis cantem"],
    ["ir", "vás vá vamos vades vão"],
  ])("gives the negative imperative of %s", (lemma, expected) => {
    expect(formatTense(lemma, "imperative/negative")).toBe(expected);
  });

  it.each([
    ["pagar", "pago pagado"],
    ["apagar", "apagado"],
    ["imprimir", "imprimido impresso"],
    ["descrever", "descrito"],
    ["reabrir", "reaberto"],
    ["vir", "vindo"],
    ["arrepender-se", "arrependido"],
  ])("gives the participles of %s", (lemma, expected) => {
    expect(formatTense(lemma, "participle/past")).toBe(expected);
  });

  it.each([
    ["ficar", "fiquei", false],
    ["reunir", "reúno", false],
    ["fazer", "faço", true],
    ["fazer", "fazemos", false],
    ["pôr", "pôr", false],
  ])("for %s marks %s as irregular: %s", (lemma, form, expected) => {
    expect(conjugateVerb(lemma).find((row) => row.form === form)?.isIrregular).toBe(expected);
  });

  it.each([
    ["cantar", "cant", "amos"],
    ["queixar-se", "nos queix", "amos"],
    ["contra-atacar", "contra-ataqu", "ei"],
  ])("for %s splits the stem %j from the ending %j", (lemma, stem, ending) => {
    expect(conjugateVerb(lemma).find(({ form }) => form === stem + ending)?.endingStart).toBe(
      stem.length,
    );
  });

  it.each(["", "casa", "mar", "por", "vapor", "açúcar", "pagar mico", "-ar"])(
    "returns no forms for %j",
    (lemma) => {
      expect(conjugateVerb(lemma)).toEqual([]);
    },
  );

  it("gives any new -ar verb as many forms as cantar", () => {
    const property = fc.property(fc.stringMatching(/^z[aeiou][bcfgkmpt]ar$/), (lemma) => {
      expect(conjugateVerb(lemma)).toHaveLength(conjugateVerb("cantar").length);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("listBareForms", () => {
  it("omits the pronouns", () => {
    expect(listBareForms("arrepender-se")).toEqual(conjugateVerb("arrepender"));
  });
});

describe("classifyVerb", () => {
  it.each([
    ["ficar", "regular"],
    ["pagar", "regular"],
    ["pôr", "irregular"],
    ["sentir", "irregular"],
    ["falir", "defective"],
    ["precaver-se", "defective"],
    ["casa", null],
  ])("classifies %s as %s", (lemma, expected) => {
    expect(classifyVerb(lemma)).toBe(expected);
  });
});
