export const about = {
  title: "Sobre",
  version: "Versão",
  attribution:
    "Feito com o Wikcionário, o Tatoeba e outras fontes abertas, com verbetes escritos por IA e com as definições da comunidade.",
  sources: {
    title: "Fontes e licenças",
    introduction: "Cada definição do Verbete diz de onde veio.",
    sections: [
      {
        heading: "Nossos verbetes",
        body: "As definições e os exemplos marcados “Verbete · escrita por IA” foram escritos por um modelo de inteligência artificial, sem revisão de lexicógrafos. Podem ter erros: se encontrar um, denuncie a definição.",
      },
      {
        heading: "Definições da comunidade",
        body: "Levam o nome de quem escreveu e passam pela moderação antes de aparecer.",
      },
    ],
    dictionaryLicence: "Licença do dicionário",
    openSources: "Fontes abertas",
    adaptationNote: "Selecionamos, limpamos e reorganizamos o material dessas fontes.",
    licenceLabel: "Licença de {{title}}: {{licence}}",
    uses: {
      wikcionario: "Definições, exemplos, origem e relações",
      dicionarioAberto: "Definições de palavras ainda sem verbete",
      tatoeba: "Frases de exemplo",
      ptlkb: "Sinônimos, antônimos e palavras relacionadas",
      morphynet: "Famílias de palavras",
      morphobr: "Formas flexionadas",
      frequency: "Frequência de uso",
      wikipron: "Pronúncia, para as rimas",
      languagetool: "Lista de palavras ofensivas",
      negativas: "Lista de palavras impróprias para destaque",
    },
  },
  privacy: {
    title: "Privacidade",
    introduction: "O Verbete não tem anúncios nem rastreadores, e funciona sem conta.",
    sections: [
      {
        heading: "No seu aparelho",
        body: "Ficam os ajustes, as favoritas, as palavras vistas há pouco e, se você entrar, a sua sessão. Sair da conta apaga do aparelho os dados dela.",
      },
      {
        heading: "Quando você consulta",
        body: "Não guardamos quem buscou o quê, e os registros do servidor não têm palavras nem endereços IP. Para apontar a palavra mais vista, cada palavra aberta conta uma vez por dia, com um código embaralhado feito da sua conta ou do seu endereço IP. Ele muda a cada palavra e é apagado depois da meia-noite de Brasília.",
      },
      {
        heading: "Quando você entra",
        body: "Seu e-mail serve para entrar, e só passa pelo serviço que entrega o código. Contra abusos, guardamos por cerca de uma hora códigos embaralhados feitos do e-mail e do endereço IP. A sessão dura até 90 dias.",
      },
      {
        heading: "Na sua conta",
        body: "Guardamos o e-mail, o nome público, a data de criação, o idioma, o lembrete e o identificador de notificações do aparelho, se houver. Também suas definições e as decisões da moderação sobre elas, seus votos, denúncias e favoritas, inclusive as removidas, para sincronizar seus aparelhos.",
      },
      {
        heading: "O que os outros veem",
        body: "Seu nome público e suas definições publicadas. A moderação vê também as que aguardam avaliação e quantas já foram publicadas ou rejeitadas. Ninguém vê no aplicativo seu e-mail, suas favoritas, nem quem votou ou denunciou.",
      },
      {
        heading: "Para apagar seus dados",
        body: "Em Ajustes, toque em “Excluir a conta”. Tudo o que é seu é apagado na hora, menos as definições publicadas, que ficam como de “ex-membro” se você não pedir para excluí-las também. As decisões da moderação ficam registradas, sem ligação com você.",
      },
    ],
  },
  rules: {
    title: "Regras da comunidade",
    introduction: "Escreva para quem nunca ouviu a palavra e quer sair usando.",
    sections: [
      {
        heading: "Defina o que se usa",
        body: "Gíria, regionalismo e palavra nova são bem-vindos, desde que existam fora do seu grupo de amigos. Um sentido por definição, de preferência com um exemplo.",
      },
      {
        heading: "Use as suas palavras",
        body: "Não copie de outros dicionários nem repita uma definição que já está no verbete: vote nela. O que for publicado entra no dicionário sob a licença {{licence}}.",
      },
      {
        heading: "Explique, não ofenda",
        body: "Um palavrão pode ser definido, com neutralidade. Não aceitamos ataques a pessoas ou grupos, dados pessoais, propaganda nem links.",
      },
      {
        heading: "Vote e denuncie com honestidade",
        body: "Use uma conta só. Denuncie o que for ofensivo, errado, repetido ou spam. Com {{flagCount}} denúncias, a definição fica oculta até ser revista.",
      },
      {
        heading: "A moderação lê tudo",
        body: "Você pode enviar até {{dailyLimit}} definições por dia, editar as pendentes e excluir as suas quando quiser, em Minhas contribuições.",
      },
    ],
  },
};
