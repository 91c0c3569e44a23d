import memoize from "lodash/memoize";

import { type Label, labelSchema } from "../../../../contract/labels";
import type { Tagged } from "./types";

const IBERIAN_PROVINCE =
  /^(gal[ií][cz]i?a|trás-os-montes|minho|alentejo|algarve|(as )?beiras?( .+)?|barroso|douro|açores|(arquipélago da )?madeira|bairrada|bragança|vila real|ribatejo|estremadura|aveiro|turquel|astúrias|norte de portugal|provincian\w+)$/;

/** Each pattern matches a lowercase tag, English or Portuguese. */
const TAG_PATTERNS: Record<Label, RegExp> = {
  slang: /^(gíria|slang|calão atenuado)/,
  informal: /^(informal|popular|colloquial|coloquial(ismo)?|familiar)$/,
  formal: /^(formal|erudito)$/,
  literary: /^(poetic|poético|literary|literário)$/,
  figurative: /figura(tive|do|tivo|damente)|metáfora/,
  pejorative: /^(pejorativ[eo]|derogatory|depreciativo)$/,
  offensive: /^(offensive|ofensivo|insulto|racismo|racista|sexismo|preconceituoso|homofobia)$/,
  vulgar: /^(vulgar|obscen\w+|chulo|calão|tabuísmo|palavrão)$/,
  humorous: /^(humor\w*|jocoso|burlesco)$/,
  ironic: /^(ironic|ir[ôó]nico|ironia|sarcasmo)$/,
  affectionate: /^(afetivo|carinhoso|endearing)$/,
  childish: /^(infantil|childish)$/,
  dated:
    /^(archaic|obsolet[eo]|dated|datado|arcaísmo|arcaico|antigo|antiquado|desusado|arqueologia verbal)$/,
  rare: /^(rar[eo]|uncommon|pouco us(ado|ual))$/,
  internet: /^internet/,
  brazil: /^(bra[sz]il|brasileirismo)$/,
  north: /^(north-brazil|norte do brasil|amazônia|acre|rondônia|tocantins)$/,
  northeast: /^(northeast-brazil|nordeste.*|alagoas|paraíba|piauí|rio grande do norte|sergipe)$/,
  "central-west": /^(central-west-brazil|centro-oeste.*|mato grosso.*)$/,
  southeast: /^(southeast-brazil|sudeste do brasil)$/,
  south: /^(southern-brazil|sul do brasil)$/,
  amazonas: /^amazonas$/,
  para: /^pará$/,
  maranhao: /^maranhão$/,
  ceara: /^ceará$/,
  pernambuco: /^pernambuco$/,
  bahia: /^bahia$/,
  "minas-gerais": /^minas gerais$/,
  "espirito-santo": /^espírito santo$/,
  "rio-de-janeiro": /^rio de janeiro$/,
  "sao-paulo": /^((estado|cidade) de )?são paulo/,
  parana: /^paraná$/,
  "santa-catarina": /^(santa catarina|florianópolis)$/,
  "rio-grande-do-sul": /^rio grande do sul$/,
  goias: /^goi[aá]s$/,
  portugal: /^(portugal|em portugal|lisboa|porto|lusitanismo)$/,
  angola: /^angola$/,
  mozambique: /^(mo[çz]ambique)$/,
  regional: new RegExp(
    `^(regional(ismo)?|dialectal|caipira|cabo verde|são tomé|guiné-bissau|timor.*|macau)$|${IBERIAN_PROVINCE.source}`,
  ),
  sport:
    /^(sports|d?esport[eo]|pugilismo|automobilismo|bas(ket|quet).*|tennis|vôlei|artes marciais)$/,
  football: /^(futebol|football|soccer)$/,
  games: /^(jogos?( .+)?|video-games|ludology|xadrez|baralho|carteado|dominó)$/,
  technology:
    /^(informática|comput(ação|ing)|tecnologia|interface gráfica|eletrônica|telefonia|telecomunicações)$/,
  economics: /^(econom(ia|ics)|comércio|finanças?|contabilidade)$/,
  politics: /^(política|politics|diplomacia)$/,
  law: /^(law|direito|jurídico)$/,
  medicine:
    /^(medicin[ea]|pathology|pharmacology|farmácia|cirurgia|psiquiatria|odontologia|veterinary|sintomatologia)$/,
  psychology: /^(psicologia|psychology|psicanálise)$/,
  music: /^(música|music|instrumento musical)$/,
  arts: /^(arte?s?|teatro|cinema|dança|pintura|escultura|literatura)$/,
  cooking: /^(culinária|food|cooking|gastronomia)$/,
  grammar: /^(gramática|grammar|linguistics|fonética)$/,
  botany: /^(botany|botânica|árvore|angiospermas)$/,
  zoology: /^(zoolog(y|ia)|ornithology|ichthyology|entomology|artrópodes|mastozoologia)$/,
  anatomy: /^anatom(y|ia)/,
  biology: /^(biolog(y|ia)|fisiologia|ecologia|bioquímica|genética|citologia|paleontologia)$/,
  astronomy: /^(astronom(y|ia)|constelação|corpo celeste)$/,
  geography: /^(geography|geografia|geologia|meteorology)$/,
  mathematics: /^(matemática|mathematics|geometria|arithmetic|álgebra|estatística)$/,
  physics: /^(física|physics|eletricidade|óptica)$/,
  chemistry: /^(chemistry|química|elemento químico)$/,
  philosophy: /^(filosofia|philosophy|lógica)$/,
  religion:
    /^(religi(on|ão)|christianity|(catolic|cristian|espirit|islam|bud)ismo|(juda|hindu)ísmo|candomblé|umbanda|teologia)$/,
  nautical: /^(nautical|náutica|(termo de )?marinha)$/,
  military: /^militar/,
  architecture: /^(architecture|arquitetura)$/,
};

const mapTag = memoize((tag: string) =>
  labelSchema.options.filter((label) => TAG_PATTERNS[label].test(tag)),
);

/** Splits a compound tag, such as "Regionalismo: Brasil, Bahia", into lowercase tags. */
export function splitTag(tag: string): string[] {
  return tag.toLowerCase().split(/\s*[,;:]\s*/);
}

export function listTags({ tags = [], raw_tags = [], topics = [] }: Tagged): string[] {
  return [...tags, ...raw_tags, ...topics].flatMap(splitTag);
}

/** Maps `tags` to the app's labels: register first, then region, then topic. */
export function mapLabels(tags: string[]): Label[] {
  const labels = new Set(tags.flatMap((tag) => mapTag(tag)));
  return labels.size === 0 ? [] : labelSchema.options.filter((label) => labels.has(label));
}

export function isProvincial(tags: string[]): boolean {
  return tags.some((tag) => IBERIAN_PROVINCE.test(tag)) && !tags.includes("brazil");
}
