export const common = {
  back: "Voltar",
  cancel: "Cancelar",
  clearText: "Apagar o texto",
  close: "Fechar",
  loadFailed: "Não deu para carregar",
  loading: "Carregando",
  offline: "Offline",
  retry: "Tentar de novo",
  seeMore: "Ver mais",
  tabs: { index: "Início", search: "Buscar", favourites: "Favoritas", settings: "Ajustes" },
  errors: {
    blockedOffline: "Você está offline. Tente de novo quando a conexão voltar.",
    timeout: "A resposta está demorando. Confira a conexão e tente de novo.",
    unexpected: "Algo deu errado. Tente de novo.",
    unreachable: "Sem conexão. Confira a internet e tente de novo.",
  },
  notFound: {
    title: "Página não encontrada",
    message: "Este link não leva a nenhuma página do Verbete.",
    goHome: "Ir para o início",
  },
};
