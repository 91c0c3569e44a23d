import { applyFirstRule, type ReplacementRule } from "../replacement-rules";
import { parseWordMap } from "../word-list";
import type { Cell, VerbForm } from "./paradigm";

/** Families with no regular participle. */
const IRREGULAR_PARTICIPLES: ReplacementRule[] = [
  [/screver$/, "scrito"],
  [/(?<!^des)abrir$/, "aberto"],
  [/cobrir$/, "coberto"],
];

/** Double participles whose short form is the usual one in Brazil, even after "ter". */
const PREFERRED_SHORT_PARTICIPLES = parseWordMap(`
  aceitar:aceito eleger:eleito entregar:entregue ganhar:ganho gastar:gasto pagar:pago pegar:pego
  reeleger:reeleito
`);

/** Double participles whose short form goes with "ser" and "estar". */
const SECONDARY_SHORT_PARTICIPLES = parseWordMap(`
  acender:aceso anexar:anexo aspergir:asperso assentar:assente benzer:bento benquerer:benquisto
  cegar:cego completar:completo descalçar:descalço despertar:desperto dispersar:disperso
  emergir:emerso envolver:envolto enxugar:enxuto erigir:ereto exaurir:exausto expelir:expulso
  expressar:expresso exprimir:expresso expulsar:expulso extinguir:extinto fartar:farto findar:findo
  fixar:fixo frigir:frito fritar:frito imergir:imerso imprimir:impresso incluir:incluso
  incorrer:incurso inserir:inserto isentar:isento juntar:junto libertar:liberto limpar:limpo
  malquerer:malquisto manifestar:manifesto matar:morto morrer:morto murchar:murcho ocultar:oculto
  omitir:omisso prender:preso reacender:reaceso reimprimir:reimpresso revolver:revolto romper:roto
  salvar:salvo secar:seco segurar:seguro sepultar:sepulto soltar:solto submergir:submerso
  sujeitar:sujeito suspender:suspenso tingir:tinto vagar:vago
`);

function splitParticiple(participle: string): VerbForm {
  return { stem: participle.slice(0, -1), ending: participle.slice(-1) };
}

/** Lists the participles of `infinitive`, the preferred first; `defaultCell` has its model's. */
export function listParticiples(infinitive: string, defaultCell: Cell): Cell {
  const irregularParticiple = applyFirstRule(infinitive, IRREGULAR_PARTICIPLES);
  if (irregularParticiple) {
    return [splitParticiple(irregularParticiple)];
  }
  return [
    ...(PREFERRED_SHORT_PARTICIPLES.get(infinitive) ?? []).map(splitParticiple),
    ...defaultCell,
    ...(SECONDARY_SHORT_PARTICIPLES.get(infinitive) ?? []).map(splitParticiple),
  ];
}
