import type { ReplacementRule } from "./replacement-rules";
import { buildSuffixPattern, buildWordPattern, parseWordList, parseWordMap } from "./word-list";

export const IRREGULAR_PLURALS = parseWordMap(`
  álcool:álcoois ás:ases aval:avais,avales cais:cais cal:cales,cais cânon:cânones caráter:caracteres
  cônsul:cônsules cós:cós,coses fel:féis,feles gel:géis,geles gol:gols júnior:juniores mal:males
  mel:méis,meles mol:mols qualquer:quaisquer raiz:raízes sênior:seniores xis:xis arco-íris:arco-íris
  ave-maria:ave-marias bem-te-vi:bem-te-vis guarda-civil:guardas-civis
  guarda-florestal:guardas-florestais guarda-marinha:guardas-marinhas,guardas-marinha
  guarda-mor:guardas-mores guarda-noturno:guardas-noturnos louva-a-deus:louva-a-deus
  pai-nosso:pai-nossos,pais-nossos pingue-pongue:pingue-pongues tique-taque:tique-taques
  azul-marinho:azul-marinho azul-celeste:azul-celeste cor-de-rosa:cor-de-rosa
  pôr:pores campus:campi corpus:corpora fax:faxes,fax rés:rés alto-mar:altos-mares
  alto-relevo:altos-relevos ano-luz:anos-luz dia-a-dia:dia-a-dia pau-brasil:paus-brasil,paus-brasis
  social-democrata:social-democratas joão-ninguém:joões-ninguém
`);

/** The plural endings of words in -ão that do not simply take -ões. */
export const AO_PLURAL_ENDINGS = parseWordMap(`
  afegão:ãos,ães alazão:ães,ões alcorão:ões,ães aldeão:ões,ãos,ães alemão:ães anão:ões,ãos
  ancião:ãos,ões,ães artesão:ãos bastião:ões,ães cão:ães capelão:ães capitão:ães castelão:ãos,ões
  catalão:ães chão:ãos charlatão:ães,ões cidadão:ãos cirurgião:ões,ães coirmão:ãos concidadão:ãos
  contramão:ãos corrimão:ãos,ões cortesão:ãos,ões cristão:ãos anticristão:ãos deão:ãos,ães,ões
  demão:ãos desvão:ãos ermitão:ões,ãos,ães escrivão:ães faisão:ões,ães grão:ãos guardião:ões,ães
  hortelão:ãos,ões irmão:ãos loução:ãos malsão:ãos mão:ãos maçapão:ães não:ãos pagão:ãos
  parmesão:ãos pão:ães refrão:ãos,ães rufião:ões,ães sacristão:ães,ãos são:ãos sultão:ões,ãos,ães
  tabelião:ães temporão:ãos truão:ões,ães vão:ãos verão:ões,ãos vilão:ões,ãos,ães vulcão:ões,ãos
  zangão:ões,ãos
`);

/** The first match wins, and a word that matches none has no known plural. */
export const PLURAL_RULES: ReplacementRule[] = [
  [/(?<=[áéíóúâêô].*)ão$/, "ãos"],
  [/ão$/, "ões"],
  [/[aeiouáéíóúâêôãn]$/, "$&s"],
  [/m$/, "ns"],
  [/(?<=[ao]|[^gq]u)iz$/, "ízes"],
  [/[rz]$/, "$&es"],
  [/(?<=[áéíóúâêô].*)[ei]l$/, "eis"],
  [/(?<=[áéíóúâêô].*)ol$/, "ois"],
  [/el$/, "éis"],
  [/ol$/, "óis"],
  [/il$/, "is"],
  [/(?<=[au])l$/, "is"],
  [/ás$/, "ases"],
  [/[éê]s$/, "eses"],
  [/[óô]s$/, "oses"],
  [/ís$/, "íses"],
  // A final -s is invariable unless its syllable is stressed: lápis, pires, but deuses.
  [/^[a-zç]*(?:[^aeou]i|u)s$/, "$&es"],
  [/[sx]$/, "$&"],
];

export const COMPOUND_PREPOSITION = buildWordPattern(
  "d[eao]s? d'.+ em n[ao]s? sem com a à ao para",
);

/** Verbs, adverbs and prefixes, which stay singular at the start of a compound. */
export const INVARIABLE_HEADS = new Set(
  parseWordList(`
    abaixo abre além alto ante anti apanha aquém arqui arranca arranha arrasta auto bate beija bel
    bem bota busca caça cata chupa circum co come conta contra corta cobre desmancha entre espanta
    estraga ex extra faz fura ganha gira grã grão guarda hiper infra inter intra lança lava leva
    limpa macro mal marca mata mega micro mini multi não neo pan papa para pára passa pega pica
    pinga pisa porta pós pré pró proto pseudo puxa quase quebra rapa recém saca salva semi sempre
    sobre sota sub super supra tapa tele tira toca troca ultra vice vira
  `),
);

/** Nouns and adjectives that look like verbs or combining forms, but inflect in a compound. */
export const VARIABLE_HEADS = new Set(
  parseWordList(`
    abelha água alta ano arara baixa baixo banana batata bicho boa boia bóia cabeça cachorro caixa
    cara carne carro carta cidade cobra couve curta curto decreto dedo erva estado febre força gato
    lobo longa livre má mãe matéria meia meio mesa mestre mico navio novo obra palavra pedra peixe
    peso pombo ponto porco primeira primeiro pronto puro quarta quinta sala salário segunda segundo
    secretário sexta sócio surdo tenente terça tia tio vitória
  `),
);

/** A head with one of these endings is neither a verb nor a combining form. */
export const NOMINAL_HEAD = buildSuffixPattern("ão [lrzmiuáéêóã]");

/** Compound adjectives inflect only their last element: norte-americanos, azul-claros. */
export const COMPOUND_ADJECTIVE = buildSuffixPattern(`
  ense (?<!hum|urb|-)ano o-.{2,}(?:ico|ino) o-(?:brasileiro|social|cultural) -claro -escuro
`);
