export const reminder = {
  title: "Lembrete",
  dailyWord: "Palavra do dia",
  time: "Horário",
  description: "Uma notificação por dia, com a palavra e o que ela significa.",
  phoneOnly: "Os lembretes ficam no aplicativo para celular.",
  permissionHint:
    "As notificações do Verbete estão bloqueadas. Permita-as nos ajustes do aparelho e ligue o lembrete de novo.",
  openSystemSettings: "Abrir os ajustes do aparelho",
  updateFailed: "Não deu para atualizar o lembrete. Tente de novo.",
  notificationTitle: "Palavra do dia: {{lemma}}",
};
