export const signIn = {
  title: "Entrar",
  blockedOffline: "Sem conexão não dá para entrar. Espere a internet voltar.",
  signedInAs: "Você entrou como {{name}}.",
  email: {
    heading: "Entrar no Verbete",
    message:
      "Vote nas melhores definições, escreva as suas e leve as favoritas para qualquer aparelho.",
    label: "E-mail",
    placeholder: "nome@exemplo.com",
    invalid: "Digite um e-mail como nome@exemplo.com.",
    submit: "Enviar código",
    terms:
      "Não precisa de senha, e seu e-mail não aparece para ninguém. Ao entrar, você aceita as regras da comunidade.",
  },
  code: {
    heading: "Confira seu e-mail",
    message: "Enviamos um código e um link, válidos por {{minutes}} minutos, para",
    label: "Código",
    invalid: "O código tem {{length}} dígitos.",
    submit: "Confirmar",
    useAnotherEmail: "Usar outro e-mail",
    resend: "Reenviar o código",
    resent: "Enviamos outro código. Olhe também a caixa de spam.",
  },
  link: {
    heading: "Falta só confirmar",
    message: "Você vai entrar no Verbete como",
    submit: "Confirmar e entrar",
    requestNewCode: "Pedir outro código",
    openApp: "Continuar no aplicativo",
  },
  otherAccount: {
    heading: "Você já está em outra conta",
    message: "Saia de {{email}} para entrar como",
  },
  name: {
    heading: "Escolha seu nome",
    message: "Ele aparece ao lado das suas definições. Por enquanto, você é",
    skip: "Agora não",
  },
};
