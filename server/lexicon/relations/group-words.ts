import { parseWordList } from "../../portuguese/word-list";

/** Each of `names` goes with the other names and with `topics`. */
type GroupCluster = { names: string[]; topics: string[] };

function createCluster(names: string, topics: string): GroupCluster {
  return { names: parseWordList(names), topics: parseWordList(topics) };
}

/** Words that name groups of people, with their vetted links. Our own entries vet further links. */
export const GROUP_CLUSTERS = [
  createCluster(
    "mulher homem feminino masculino feminilidade masculinidade",
    "gênero identidade igualdade adulto humano",
  ),
  createCluster(
    "menina menino garota garoto moça moço rapaz",
    "criança jovem adolescente juventude infância adolescência mocidade",
  ),
  createCluster(
    "senhora senhorita dama madame donzela",
    "senhor cavalheiro dona tratamento cortesia respeito",
  ),
  createCluster(
    "fêmea macho",
    "animal filhote cria casal reprodução acasalamento acasalar procriar ninhada",
  ),
  createCluster(
    "feminista feminismo",
    "igualdade gênero sororidade ativista ativismo emancipação sufrágio direito militante",
  ),
  createCluster(
    "negro negra pardo afrodescendente afro-brasileiro mestiço",
    "etnia identidade ancestralidade diversidade ascendência",
  ),
  createCluster(
    "indígena índio aborígene ameríndio",
    "etnia aldeia povo cacique pajé demarcação ancestralidade território",
  ),
  createCluster(
    "judeu judia judaico hebreu hebraico israelita semita",
    "judaísmo sinagoga rabino religião diáspora iídiche",
  ),
  createCluster(
    "muçulmano islâmico xiita sunita",
    "islamismo mesquita religião ramadã imã profeta minarete peregrinação",
  ),
  createCluster(
    "cristão católico evangélico protestante crente mórmon",
    "cristianismo igreja religião fé batismo evangelho",
  ),
  createCluster(
    "budista hindu",
    "budismo hinduísmo religião templo meditação carma nirvana mantra reencarnação",
  ),
  createCluster(
    "umbandista candomblecista umbanda candomblé",
    "orixá terreiro axé atabaque religião oferenda babalorixá",
  ),
  createCluster("espírita espiritismo", "médium reencarnação espírito religião psicografia"),
  createCluster(
    "ateu agnóstico",
    "ateísmo agnosticismo religião crença ceticismo cético laico secular filosofia",
  ),
  createCluster(
    "pagão paganismo",
    "politeísmo politeísta mitologia divindade culto rito religião templo panteão",
  ),
  createCluster(
    "homossexual gay lésbica bissexual heterossexual hétero assexual homossexualidade",
    "sexualidade diversidade identidade afeto",
  ),
  createCluster(
    "travesti transexual transgênero trans cisgênero intersexo queer",
    "gênero identidade diversidade transição",
  ),
  createCluster(
    "idoso idosa ancião",
    "velhice envelhecer idade longevidade aposentadoria avô avó experiência geriatria",
  ),
  createCluster(
    "imigrante refugiado estrangeiro",
    "imigração fronteira passaporte visto nacionalidade país exterior consulado",
  ),
  createCluster(
    "deficiente cadeirante paraplégico tetraplégico paralítico",
    "deficiência acessibilidade inclusão mobilidade reabilitação autonomia prótese",
  ),
  createCluster(
    "cego",
    "cegueira cegar visão braile bengala olho tato acessibilidade deficiência inclusão",
  ),
  createCluster(
    "surdo",
    "surdez ensurdecer audição ouvido auditivo sinal intérprete acessibilidade deficiência inclusão",
  ),
  createCluster(
    "escravo escravizado",
    "escravidão escravizar abolição alforria quilombo senzala cativeiro liberdade resistência",
  ),
  createCluster(
    "caipira sertanejo roceiro",
    "roça interior sertão campo viola sítio fazenda rural sotaque",
  ),
  createCluster(
    "autista autismo",
    "neurodivergente neurodiversidade inclusão diagnóstico espectro desenvolvimento comunicação",
  ),
  createCluster("anão", "nanismo estatura crescimento"),
  createCluster("obeso", "obesidade peso sobrepeso metabolismo nutrição"),
  createCluster(
    "loiro loira loura moreno morena ruivo albino",
    "cabelo castanho grisalho pele tonalidade melanina",
  ),
  createCluster(
    "português espanhol francês italiano inglês alemão grego russo holandês britânico europeu irlandês escocês sueco polonês suíço romano",
    "nacionalidade país idioma",
  ),
  createCluster(
    "brasileiro argentino mexicano americano chileno colombiano cubano canadense latino hispânico",
    "nacionalidade país sotaque",
  ),
  createCluster(
    "chinês japonês coreano indiano vietnamita tailandês filipino asiático australiano",
    "nacionalidade país idioma",
  ),
  createCluster(
    "árabe egípcio turco palestino israelense libanês sírio iraniano iraquiano marroquino",
    "nacionalidade país idioma",
  ),
  createCluster(
    "baiano carioca paulista gaúcho pernambucano cearense paraibano capixaba goiano nordestino",
    "sotaque naturalidade",
  ),
];

/** The words of each set are synonyms of each other. */
export const GROUP_SYNONYM_SETS = [
  "garota menina moça",
  "garoto menino rapaz moço",
  "senhora dama madame",
  "senhorita donzela moça",
  "índio indígena ameríndio",
  "judaico hebraico israelita",
  "islâmico muçulmano",
  "heterossexual hétero",
  "ancião idoso",
  "loira loura",
  "caipira roceiro sertanejo",
  "escravo escravizado cativo",
].map(parseWordList);

/** Names without a cluster: their own entries link them, or they are dated or used as insults. */
const UNLINKED_GROUP_NAMES = parseWordList(`
  branco preto preta mulato mulata caboclo cafuzo mameluco cafre negroide nego nega neguinho negão quilombola
  cigano cigana zíngaro gitano bugre esquimó pigmeu africano mouro sarraceno marrano gentio
  galego paraíba gringo ianque japa portuga carcamano favelado macumba macumbeiro rapariga
  bicha maricas pederasta pederastia sodomita sodomia efeminado afeminado lésbico hermafrodita
  homossexualismo lesbianismo aleijado surdo-mudo leproso aidético silvícola prostituta
`);

export const GROUP_NAMES = new Set([
  ...GROUP_CLUSTERS.flatMap(({ names }) => names),
  ...UNLINKED_GROUP_NAMES,
]);
