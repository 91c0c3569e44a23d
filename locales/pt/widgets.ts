export const widgets = {
  title: "Widgets",
  day: { title: "Palavra do dia", description: "Uma palavra nova para descobrir todo dia." },
  random: { title: "Palavra aleatória", description: "Uma palavra ao acaso a cada 6 horas." },
  empty: "Abra o app para carregar as palavras.",
  randomSection: "Palavra aleatória · a cada 6 horas",
  howToAdd: "Como adicionar",
  steps: {
    hold: "Toque e segure a tela inicial.",
    find: "Abra os widgets e procure Verbete.",
    findOnIos: "Toque em Editar ou em +, abra os widgets e procure Verbete.",
    drag: "Escolha um e arraste para a tela.",
  },
  sizes: "Os dois vêm nos tamanhos pequeno e médio. Um toque abre a palavra.",
  phoneOnly: "Os widgets ficam no aplicativo para celular.",
  pin: "Adicionar à tela inicial",
  pinUnsupported: "Este aparelho não adiciona widgets por aqui. Siga os passos abaixo.",
};
