import { removeAccents } from "../../contract/text";
import {
  IRREGULAR_ADJECTIVE_FEMININES,
  IRREGULAR_FEMININES,
  IRREGULAR_NOUN_FEMININES,
} from "./feminine-rules";
import { IRREGULAR_PLURALS } from "./plural-rules";
import { parseWordMap } from "./word-list";

/** All text here is accent-free. */
export type SuffixRules = {
  /** Whole forms and their bases. */
  exceptions: Map<string, string[]>;
  /** Suffixes and their replacements, the likeliest first. Every matching rule applies. */
  suffixes: [suffix: RegExp, replacements: string[]][];
};

function invertForms(formsByLemma: Iterable<[string, string[]]>): Map<string, string[]> {
  return new Map(
    [...formsByLemma].flatMap(([lemma, forms]) =>
      forms.map((form): [string, string[]] => [removeAccents(form), [removeAccents(lemma)]]),
    ),
  );
}

export const PLURAL: SuffixRules = {
  exceptions: invertForms(IRREGULAR_PLURALS),
  suffixes: [
    [/[oa]es$/, ["ao"]],
    [/ns$/, ["m"]],
    [/(?<=[aeou])is$/, ["l"]],
    [/(?<!s)s$/, [""]],
    [/(?<=[aeiou][rszn])es$/, [""]],
    [/(?:e|(?<![aeo]))is$/, ["il"]],
  ],
};

export const FEMININE: SuffixRules = {
  exceptions: invertForms([
    ...IRREGULAR_FEMININES,
    ...IRREGULAR_ADJECTIVE_FEMININES,
    ...IRREGULAR_NOUN_FEMININES,
  ]),
  suffixes: [
    [/(?<=..(?:or|es))a$/, [""]],
    [/(?<=..)ona$/, ["ao"]],
    [/(?<=...)eia$/, ["eu"]],
    [/(?<=..)a$/, ["o"]],
  ],
};

/** A diminutive keeps its gender, so casinha leads to casa and never to caso. */
export const DIMINUTIVE: SuffixRules = {
  exceptions: parseWordMap("fotinha:foto motinha:moto tribinha:tribo"),
  suffixes: [
    [/[oa]ezinh[oa]$/, ["ao"]],
    [/nzinh[oa]$/, ["m"]],
    [/(?<=..)z(?:inh|it)[oa]$/, [""]],
    [/(?<=[aeou])izinh[oa]$/, ["l"]],
    [/(?<=[rz])ezinh[oa]$/, [""]],
    [/quinh([oa])$/, ["c$1"]],
    [/guinh([oa])$/, ["g$1"]],
    [/(?<=..)inh([oa])$/, ["$1", "e", "i$1"]],
    [/(?<=.[aeiou][rszl])inh[oa]$/, [""]],
  ],
};

export const AUGMENTATIVE: SuffixRules = {
  exceptions: parseWordMap(`
    bocarra:boca cabecorra:cabeca canzarrao:cao casarao:casa copazio:copo corpanzil:corpo
    fogareu:fogo homenzarrao:homem manzorra:mao narigao:nariz povareu:povo rapagao:rapaz
    pobretao:pobre sabichao:sabio vozeirao:voz
  `),
  suffixes: [
    [/nz(?:ao|ona)$/, ["m"]],
    [/(?<=..)z(?:ao|ona)$/, [""]],
    [/(?<=...)alh(?:ao|ona)$/, ["o", "e", "a"]],
    // A word in -são is a noun of its own, or a misspelling: excessão is no large excesso.
    [/(?<=...)(?:(?<!s)ao|aco)$/, ["o", "e", "a"]],
    [/(?<=...)(?:ona|aca)$/, ["a", "e"]],
    [/(?<=.[aeiou][rzl])(?:ao|ona|ac[oa])$/, [""]],
  ],
};

export const SUPERLATIVE: SuffixRules = {
  exceptions: parseWordMap(`
    acerrimo:acre amarissimo:amargo amicissimo:amigo antiquissimo:antigo asperrimo:aspero
    bonissimo:bom celeberrimo:celebre chiquerrimo:chique cristianissimo:cristao crudelissimo:cruel
    dulcissimo:doce fidelissimo:fiel frigidissimo:frio generalissimo:geral humilimo:humilde
    infidelissimo:infiel inimicissimo:inimigo integerrimo:integro liberrimo:livre macerrimo:magro
    malissimo:mau maximo:grande minimo:pequeno miserrimo:misero nigerrimo:negro nobilissimo:nobre
    otimo:bom pauperrimo:pobre personalissimo:pessoal pessimo:mau sacratissimo:sagrado
    saluberrimo:salubre sanissimo:sao sapientissimo:sabio simplicissimo:simples simplissimo:simples
    vanissimo:vao
  `),
  suffixes: [
    [/bilissimo$/, ["vel"]],
    [/quissimo$/, ["co"]],
    [/guissimo$/, ["go"]],
    [/(?<=[aio])cissimo$/, ["z"]],
    [/(?<=[eiu])nissimo$/, ["m"]],
    [/(?<=[aeiou][lrs])issimo$/, [""]],
    [/(?<=..)(?:issimo|errimo|esimo)$/, ["o", "e", "io"]],
    [/(?<=..)ilimo$/, ["il"]],
  ],
};

export const ADVERB: SuffixRules = {
  exceptions: parseWordMap("boamente:bom cristamente:cristao cruamente:cru vamente:vao"),
  suffixes: [
    [/(?<=..(?:or|es))amente$/, [""]],
    [/(?<=..)amente$/, ["o"]],
    [/(?<=..)mente$/, [""]],
  ],
};
