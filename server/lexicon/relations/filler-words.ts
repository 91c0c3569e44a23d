import { parseWordList } from "../../portuguese/word-list";

/** Words too general to lead anywhere. They are offered only as synonyms, antonyms or relatives. */
export const FILLER_WORDS = new Set(
  parseWordList(`
    coisa algo alguém indivíduo fazer dizer ser estar ter haver ficar tornar dar pôr
    não muito mais menos tão bem todo toda tudo outro mesmo algum qualquer cada tal vário vários
    diverso determinado certo próprio ato efeito
  `),
);

/** Words that are offered as related only by a vetted link. */
export const VAGUE_WORDS = new Set([
  ...FILLER_WORDS,
  ...parseWordList(`
    pessoa gente sujeito ação qualidade condição característica característico fato situação caso
    espécie tipo forma modo maneira jeito meio parte conjunto objeto lugar local vez geral principal
    relativo referente pertencente relacionado concernente dotado provido usado utilizado feito
    formado constituído destinado situado dado usar utilizar consistir ir vir deixar passar
    geralmente normalmente especialmente principalmente comumente também ainda já só apenas assim
    sim onde quando como quanto sobre entre para pela sem sua seu esse essa este esta nada através etc
  `),
]);

/** The vocabulary of definitions themselves, which says nothing about the defined word. */
export const DEFINING_WORDS = new Set([
  ...VAGUE_WORDS,
  ...parseWordList(`
    estado caráter propriedade resultado processo relação respeito gênero variedade variante fim
    finalidade objetivo função nome designação denominação termo expressão sentido extensão exemplo
    grupo série quantidade porção elemento uso falta ausência carência formato origem família
    comum grande pequeno maior menor alto baixo melhor bom boa cheio específico semelhante diferente
    composto chamado conhecido servir possuir conter apresentar constituir formar compor
    caracterizar referir pertencer relacionar designar denominar indicar significar destinar
    considerar chamar causar provocar produzir realizar efetuar executar ocorrer resultar permitir
    obter colocar levar poder dever querer costumar encontrar existir tomar receber manter
    frequentemente aqui lá pelo pouco bastante
  `),
]);

/** Heads of a definition that the defined word is not a kind of: "Pedaço de pão", "Falta de ar". */
export const VAGUE_HEADS = new Set([
  ...DEFINING_WORDS,
  ...parseWordList(`
    falta ausência excesso perda pedaço fragmento resto ramo divisão subdivisão membro fêmea macho
    filhote cria filho filha pai mãe irmão peça ponto ponta lado extremidade unidade família ordem
    classe categoria área espaço região zona campo linha base centro corpo sistema estrutura número
    figura título direito capacidade faculdade prática reunião coleção período tempo momento fase
    grau nível símbolo sinal marca representação produto material matéria agente autor dono
    definição vida
  `),
]);
