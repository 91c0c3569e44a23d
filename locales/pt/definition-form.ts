export const definitionForm = {
  create: {
    title: "Nova definição",
    submit: "Enviar",
    done: "Definição enviada! Ela aparece para todos depois da moderação.",
  },
  edit: { title: "Editar definição", submit: "Salvar", done: "Mudanças salvas." },
  text: { label: "Definição", placeholder: "O que significa, com as suas palavras" },
  example: { label: "Exemplo (opcional)", placeholder: "Uma frase que alguém diria" },
  class: "Classe",
  isSlang: "É gíria",
  preview: { title: "Como vai ficar", placeholder: "Sua definição aparece aqui." },
  reviewNote: "A moderação lê cada definição antes de publicar.",
  errors: {
    text: "A definição precisa ter de {{min}} a {{max}} caracteres.",
    example: "O exemplo pode ter até {{max}} caracteres.",
    class: "Escolha a classe da palavra.",
    invalidCharacter: "O texto tem um caractere invisível que não dá para salvar.",
  },
  discard: {
    title: "Descartar o texto?",
    message: "O que você escreveu ainda não foi enviado.",
    confirm: "Descartar",
    cancel: "Continuar escrevendo",
  },
  notEditable: "Esta definição já foi avaliada ou excluída. Só dá para editar as pendentes.",
};
