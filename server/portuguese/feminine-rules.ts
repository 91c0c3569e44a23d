import type { ReplacementRule } from "./replacement-rules";
import { buildWordPattern, parseWordMap } from "./word-list";

/** Pairs that hold for both the noun and the adjective. */
export const IRREGULAR_FEMININES = parseWordMap(`
  afegão:afegã alazão:alazã aldeão:aldeã alemão:alemã anão:anã ancião:anciã andaluz:andaluza
  anfitrião:anfitriã anticristão:anticristã artesão:artesã ateu:ateia beirão:beiroa bom:boa
  bretão:bretã castelão:castelã coirmão:coirmã concidadão:concidadã espião:espiã folgazão:folgazã
  loução:louçã parmesão:parmesã catalão:catalã charlatão:charlatã cidadão:cidadã cortesão:cortesã
  cristão:cristã espanhol:espanhola europeu:europeia guardião:guardiã hebreu:hebreia ilhéu:ilhoa
  irmão:irmã judeu:judia ladrão:ladra letão:letã malsão:malsã mau:má pagão:pagã pigmeu:pigmeia
  plebeu:plebeia órfão:órfã réu:ré sandeu:sandia saxão:saxã tabaréu:tabaroa temporão:temporã
  vilão:vilã
`);

export const IRREGULAR_ADJECTIVE_FEMININES = parseWordMap("chão:chã cru:crua nu:nua são:sã vão:vã");

export const IRREGULAR_NOUN_FEMININES = parseWordMap(`
  abade:abadessa ator:atriz avô:avó barão:baronesa bisavô:bisavó capitão:capitã cirurgião:cirurgiã
  conde:condessa cônsul:consulesa czar:czarina deus:deusa diácono:diaconisa duque:duquesa
  embaixador:embaixadora,embaixatriz escrivão:escrivã folião:foliona galo:galinha garçom:garçonete
  guri:guria herói:heroína imperador:imperatriz juiz:juíza leão:leoa leitão:leitoa maestro:maestrina
  mestre:mestra monge:monja patrão:patroa pavão:pavoa peru:perua poeta:poetisa príncipe:princesa
  profeta:profetisa rei:rainha sacerdote:sacerdotisa solteirão:solteirona sultão:sultana
  tabelião:tabeliã tecelão:tecelã visconde:viscondessa vovô:vovó
`);

/** Feminines with another root, which are words of their own and not forms of the masculine. */
export const SUPPLETIVE_NOUN_FEMININES = parseWordMap(`
  bode:cabra boi:vaca cão:cadela carneiro:ovelha cavalheiro:dama cavalo:égua compadre:comadre
  genro:nora homem:mulher padrasto:madrasta padrinho:madrinha pai:mãe
`);

/** Nouns that follow FEMININE_RULES. Most suffixes are unsafe: computador, dinheiro, porto. */
export const REGULAR_GENDERED_NOUN = buildWordPattern(`
  .+(?<!mon|pr|^ap)ólogo .*cultor .*campeão advogado aluno amigo arquiteto autor bailarino
  brasileiro cachorro camponês candidato cantor coelho companheiro cozinheiro cunhado deputado
  diretor dono doutor editor eleitor empresário enfermeiro engenheiro escritor esposo filho filósofo
  fotógrafo freguês funcionário garoto gato governador jogador leitor lobo marquês médico menino
  ministro moço morador namorado neto noivo pastor pato pesquisador pintor pombo porco prefeito
  primo professor secretário senador senhor sobrinho sogro tio trabalhador tradutor urso vendedor
  vereador viúvo vizinho
`);

export const INVARIABLE_ADJECTIVE = buildWordPattern(`
  .*erior maior melhor menor pior júnior sênior mor .*color .*-cor (?:des)?cortês montês pedrês
  sem-.* .*-d[eao]-.* azul-marinho
`);

/** The first match wins, and a word that matches none has one form for both genders. */
export const FEMININE_RULES: ReplacementRule[] = [
  [/campeão$/, "campeã"],
  [/ão$/, "ona"],
  [/o$/, "a"],
  [/ês$/, "esa"],
  [/or$/, "ora"],
  [/eu$/, "eia"],
];
