export const account = {
  title: "Conta",
  invitation: {
    heading: "O dicionário também é seu",
    message: "Entre para votar, escrever definições e sincronizar suas favoritas.",
  },
  name: {
    title: "Mudar o nome",
    choose: "Escolher meu nome",
    label: "Nome público",
    length: "O nome precisa ter de {{min}} a {{max}} caracteres.",
    save: "Salvar o nome",
  },
  signOut: {
    title: "Sair da conta",
    message: "Suas favoritas e definições ficam guardadas na conta e voltam quando você entrar.",
    unsentFavourites_one:
      "{{count}} mudança nas favoritas ainda não chegou à sua conta. Se você sair agora, ela se perde.",
    unsentFavourites_other:
      "{{count}} mudanças nas favoritas ainda não chegaram à sua conta. Se você sair agora, elas se perdem.",
    confirm: "Sair",
    confirmWithUnsent: "Sair mesmo assim",
    done: "Você saiu da conta.",
  },
  deletion: {
    title: "Excluir a conta",
    message:
      "Seu e-mail, seus votos, denúncias, favoritas e definições não publicadas serão apagados. Não dá para desfazer.",
    keepsPublished: "Suas definições publicadas continuam no dicionário, assinadas “ex-membro”.",
    deletesPublished: "Suas definições publicadas também saem do dicionário, com os votos delas.",
    deletePublished: "Excluir também as publicadas",
    confirm: "Excluir minha conta",
    done: "Sua conta foi excluída.",
  },
  access: {
    signInRequired: "Entre na sua conta para ver esta página.",
    moderatorsOnly: "Esta página é só para quem modera o Verbete.",
  },
};
