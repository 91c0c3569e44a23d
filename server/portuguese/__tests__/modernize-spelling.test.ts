import { removeAccents } from "../../../contract/text";
import { applyBrazilianAccents } from "../brazilian-accents";
import { modernizeSpelling } from "../modernize-spelling";

const KNOWN_SPELLINGS = new Map(
  ["produto", "máquina", "seco", "pacto", "pato"].map((word) => [removeAccents(word), [word]]),
);

test.each([
  ["económico", "econômico"],
  ["idéia", "ideia"],
  ["heróico", "heroico"],
  ["agüentar", "aguentar"],
  ["vôo", "voo"],
  ["herói", "herói"],
  ["papéis", "papéis"],
  ["também", "também"],
])("applyBrazilianAccents turns %s into %s", (word, expected) => {
  expect(applyBrazilianAccents(word)).toBe(expected);
});

test.each([
  ["pharmácia", "farmácia"],
  ["sýllaba", "sílaba"],
  ["animaes", "animais"],
  ["producto", "produto"],
  ["máchina", "máquina"],
  ["sêco", "seco"],
  ["pacto", "pacto"],
  ["chuvinha", "chuvinha"],
])("modernizeSpelling turns %s into %s", (word, expected) => {
  expect(modernizeSpelling(word, (key) => KNOWN_SPELLINGS.get(key))).toBe(expected);
});
