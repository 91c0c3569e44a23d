export const contributions = {
  title: "Minhas contribuições",
  empty: {
    title: "Nenhuma definição ainda",
    message:
      "Abra uma palavra e toque em “Adicionar definição”. Dá até para propor uma palavra nova.",
    action: "Buscar uma palavra",
  },
  statuses: {
    pending: "pendente",
    published: "publicada",
    rejected: "rejeitada",
    hidden: "oculta",
  },
  statusNotes: {
    pending: "aguarda a moderação",
    rejected: "não passou pela moderação",
    hidden: "fora do ar, por denúncias ou pela moderação",
  },
  score_zero: "{{count}} pontos",
  score_one: "{{count}} ponto",
  score_other: "{{count}} pontos",
  age: {
    now: "agora",
    minutes: "há {{count}} min",
    hours: "há {{count}} h",
    days_one: "há {{count}} dia",
    days_other: "há {{count}} dias",
  },
  edit: "Editar",
  delete: "Excluir",
  deletion: {
    title: "Excluir a definição?",
    message: "Sua definição de “{{lemma}}” será apagada. Não dá para desfazer.",
    confirm: "Excluir a definição",
    done: "Definição excluída.",
  },
};
