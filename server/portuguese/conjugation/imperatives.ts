import { type Person, PERSONS } from "../../../contract/grammar";
import type { BaseParadigm, Cell, Paradigm, VerbForm } from "./paradigm";

/** A third person that lost its final e may restore it in the imperative: diz or dize. */
function listSingularForms(form: VerbForm): VerbForm[] {
  return form.ending === "" ? [form, { stem: form.stem, ending: "e" }] : [form];
}

function getCell(cells: Cell[], person: Person): Cell {
  return cells[PERSONS.indexOf(person)] ?? [];
}

function getNegativeCell(paradigm: BaseParadigm, person: Person): Cell {
  return person === "1s" ? [] : getCell(paradigm.presentSubjunctive, person);
}

function getAffirmativeCell(paradigm: BaseParadigm, person: Person): Cell {
  if (person === "2s") {
    return getCell(paradigm.present, "3s").flatMap(listSingularForms);
  }
  if (person === "2p") {
    return getCell(paradigm.present, "2p").map(({ stem, ending }) => ({
      stem,
      ending: ending.replace(/s$/, ""),
    }));
  }
  return getNegativeCell(paradigm, person);
}

export function deriveImperatives(paradigm: BaseParadigm): Omit<Paradigm, keyof BaseParadigm> {
  return {
    affirmativeImperative: PERSONS.map((person) => getAffirmativeCell(paradigm, person)),
    negativeImperative: PERSONS.map((person) => getNegativeCell(paradigm, person)),
  };
}
