morfina:
  senses:
    remedio:
      class: s.f.
      text: Remédio muito forte, tirado do ópio, que alivia dores intensas e pode causar dependência.
      example: Depois da cirurgia, a dor só passou com morfina.
  broader: [analgésico, opioide, medicamento]
  associated: [dor, ópio, papoula, dose, hospital]
enjoado:
  senses:
    nauseado:
      class: adj.
      text: Com o estômago embrulhado e vontade de vomitar.
      example: Fico enjoada se leio no carro.
      synonyms: [nauseado, mareado]
    farto:
      class: adj.
      text: Cansado de algo que se repete demais.
      example: Já estou enjoado de comer frango todo dia.
      synonyms: [farto, cansado, saturado]
    exigente:
      class: adj.
      labels: [informal, brazil]
      text: Que é difícil de agradar e reclama de tudo.
      example: Meu gato é enjoado e só bebe água da torneira.
      synonyms: [exigente, chato]
  family: [enjoo, enjoar, enjoativo]
  associated: [náusea, tontura, estômago, gravidez, barco]
internado:
  senses:
    hospitalizado:
      class: adj.
      text: Que precisa ficar dia e noite num hospital ou numa clínica para se tratar.
      example: Meu tio passou uma semana internado com pneumonia.
      synonyms: [hospitalizado]
  family: [internar, internação, interno]
  associated: [hospital, paciente, leito, enfermaria, alta, acompanhante]
nascença:
  senses:
    nascimento:
      class: s.f.
      text: Momento em que alguém vem ao mundo, lembrado ao falar do que a pessoa tem desde então.
      example: Essa pinta no ombro é de nascença.
      synonyms: [nascimento]
  family: [nascer, nascido]
  associated: [congênito, inato, parto, berço]
  expression: [de nascença, marca de nascença]
enfermagem:
  senses:
    profissao:
      class: s.f.
      text: Profissão de quem cuida de doentes, dá os remédios, faz curativos e acompanha a recuperação.
      example: Ele trabalha de dia e estuda enfermagem à noite.
  family: [enfermeiro, enfermaria, enfermo]
  broader: [profissão]
  associated: [hospital, paciente, plantão, curativo]
  expression: [técnico de enfermagem]
cervical:
  senses:
    pescoco:
      class: adj.
      labels: [anatomy]
      text: Que fica no pescoço ou tem a ver com ele.
      example: Olhar o celular de cabeça baixa força a coluna cervical.
    utero:
      class: adj.
      labels: [medicine]
      text: Que tem a ver com o colo do útero.
      example: O exame preventivo ajuda a evitar o câncer cervical.
  family: [cerviz]
  associated: [pescoço, nuca, vértebra, torcicolo, lombar]
  expression: [coluna cervical, colar cervical]
indolor:
  senses:
    sem-dor:
      class: adj.
      text: Que não dói.
      example: Fique tranquilo, o exame é rápido e indolor.
      antonyms: [doloroso]
  family: [dor]
  associated: [anestesia, exame, procedimento, injeção, suave, analgésico, alívio]
retina:
  senses:
    olho:
      class: s.f.
      labels: [anatomy]
      text: Camada no fundo do olho que capta a luz e envia as imagens ao cérebro.
      example: Olhar direto para o eclipse pode queimar a retina.
  family: [retiniano]
  broader: [membrana]
  whole: [olho]
  associated: [visão, córnea, pupila, nervo óptico, oftalmologista]
  expression: [descolamento de retina]
digestão:
  senses:
    processo:
      class: s.f.
      text: Processo em que o corpo desmancha os alimentos para aproveitar os nutrientes.
      example: Vamos dar uma volta para ajudar na digestão.
  family: [digerir, digestivo, indigestão, indigesto]
  associated: [estômago, intestino, mastigar, enzima, azia]
  expression: [fazer a digestão]
colírio:
  senses:
    remedio:
      class: s.m.
      text: Remédio líquido que se pinga nos olhos.
      example: Pingue uma gota do colírio a cada seis horas.
    beleza:
      class: s.m.
      labels: [informal, figurative]
      text: Pessoa ou coisa muito bonita de se ver.
      example: O novo galã da novela é um colírio.
  broader: [remédio]
  associated: [olho, gota, pingar, conjuntivite, oftalmologista, lágrima]
  expression: [colírio para os olhos]
desidratado:
  senses:
    corpo:
      class: adj.
      text: Que perdeu tanta água que o corpo já não funciona bem.
      example: O corredor chegou desidratado e tomou soro.
      antonyms: [hidratado]
    alimento:
      class: adj.
      text: Diz-se do alimento de que se tirou a água para que dure mais.
      example: Levei maçã desidratada para a trilha.
      synonyms: [seco]
      antonyms: [fresco]
  family: [desidratar, desidratação, hidratar]
  associated: [água, sede, soro, calor, suor]
catapora:
  vowel: open
  senses:
    doenca:
      class: s.f.
      text: Doença contagiosa, comum em crianças, que dá febre e enche a pele de bolhinhas que coçam.
      example: Metade da turma pegou catapora no mesmo mês.
      synonyms: [varicela]
  broader: [doença, virose]
  associated: [coceira, bolha, febre, vacina, sarampo, caxumba]
bronzeamento:
  senses:
    pele:
      class: s.m.
      text: Escurecimento da pele causado pelo sol ou por produtos e aparelhos.
      example: Ela fez bronzeamento a jato para o casamento.
  family: [bronze, bronzear, bronzeado, bronzeador]
  associated: [sol, praia, melanina, protetor solar]
  expression: [bronzeamento artificial]
dermatologista:
  senses:
    medico:
      class: s.2g.
      text: Médico que cuida da pele, dos cabelos e das unhas.
      example: Mostre essa pinta a um dermatologista.
  family: [dermatologia, dermatológico, dermatite]
  broader: [médico, especialista]
  associated: [pele, acne, mancha, protetor solar]
dormência:
  senses:
    formigamento:
      class: s.f.
      text: Perda, em geral passageira, da sensibilidade numa parte do corpo.
      example: A dormência na boca passa duas horas depois da anestesia.
      synonyms: [entorpecimento, adormecimento]
    semente:
      class: s.f.
      labels: [botany]
      text: Estado de repouso em que uma semente ou uma planta espera a hora de brotar.
      example: Algumas sementes do cerrado só saem da dormência com o calor do fogo.
      synonyms: [latência]
  family: [dormente, dormir]
  broader: [sintoma]
  associated: [formigamento, anestesia, nervo, circulação, tato]
gagueira:
  senses:
    fala:
      class: s.f.
      text: Condição em que a fala sai com repetições de sons e pausas que a pessoa não controla.
      example: A gagueira nunca o impediu de dar aulas.
      synonyms: [gaguez, disfemia]
  family: [gaguejar, gago]
  associated: [fala, fluência, fonoaudiólogo, sílaba, repetição, pausa]
patógeno:
  senses:
    agente:
      class: s.m.
      labels: [biology]
      text: Vírus, bactéria ou outro agente capaz de causar doença.
      example: Ferver a água elimina a maioria dos patógenos.
      synonyms: [agente infeccioso, germe]
  family: [patogênico, patologia]
  associated: [vírus, bactéria, fungo, infecção, contágio, anticorpo]
radioterapia:
  senses:
    tratamento:
      class: s.f.
      labels: [medicine]
      text: Tratamento que usa raios de alta energia para destruir tumores.
      example: Ela comemorou a última sessão de radioterapia.
  family: [radiação, terapia, radioterapeuta]
  broader: [tratamento]
  associated: [câncer, tumor, quimioterapia, oncologista, sessão]
musculatura:
  senses:
    musculos:
      class: s.f.
      text: Conjunto dos músculos do corpo ou de uma parte dele.
      example: Nadar fortalece a musculatura das costas.
  family: [muscular, musculoso, musculação]
  part: [músculo]
  whole: [corpo]
  associated: [força, alongamento, exercício, tendão]
sedação:
  senses:
    procedimento:
      class: s.f.
      labels: [medicine]
      text: Uso de remédios para deixar o paciente calmo ou adormecido durante um exame ou tratamento.
      example: A endoscopia é feita com sedação, você nem vai lembrar.
  family: [sedar, sedativo, sedado]
  associated: [anestesia, calmante, sono, cirurgia, endoscopia]
neurociência:
  senses:
    estudo:
      class: s.f.
      text: Estudo do cérebro e dos nervos, e de como eles produzem pensamentos, emoções e movimentos.
      example: A neurociência mostra que dormir bem ajuda a aprender.
  family: [neurocientista, neurônio, neurologia]
  broader: [ciência]
  associated: [cérebro, sistema nervoso, memória, sinapse]
imunizante:
  senses:
    vacina:
      class: s.m.
      text: Produto que prepara o corpo para se defender de uma doença.
      example: O posto recebeu mil doses do imunizante contra a gripe.
      synonyms: [vacina]
  family: [imune, imunizar, imunização, imunidade]
  associated: [dose, anticorpo, seringa, vacinação]
ultraprocessado:
  senses:
    alimento:
      class: s.m.
      text: Produto de comer ou beber feito em fábrica, com muitos aditivos e quase nada do alimento natural.
      example: A cantina trocou os ultraprocessados por frutas.
  family: [processado, processar]
  narrower: [refrigerante, salsicha, macarrão instantâneo]
  associated: [conservante, corante, rótulo, industrializado]
tratável:
  senses:
    doenca:
      class: adj.
      text: Diz-se da doença que pode ser controlada ou curada com cuidados médicos.
      example: Descoberto cedo, o problema é perfeitamente tratável.
      synonyms: [controlável]
      antonyms: [intratável]
    pessoa:
      class: adj.
      text: Com quem é fácil conversar e conviver.
      example: Depois do café ele fica mais tratável.
      synonyms: [afável, sociável]
      antonyms: [intratável]
  family: [tratar, tratamento, trato]
  associated: [doença, remédio, cura, diagnóstico, terapia]
disfuncional:
  senses:
    desajustado:
      class: adj.
      text: Que não cumpre bem o seu papel e por isso causa problemas ou sofrimento.
      example: A série acompanha uma família rica e disfuncional.
      synonyms: [desajustado, problemático]
      antonyms: [funcional, saudável]
  family: [disfunção, função, funcionar]
  associated: [conflito, desequilíbrio, relacionamento, terapia, tóxico]
pós-operatório:
  senses:
    recuperacao:
      class: s.m.
      text: Período de recuperação e de cuidados que vem depois de uma cirurgia.
      example: No pós-operatório, só pude tomar sopa fria e sorvete.
      antonyms: [pré-operatório]
  family: [operação, operar]
  associated: [cirurgia, repouso, curativo, cicatrização, alta, convalescença]
letalidade:
  senses:
    mortes:
      class: s.f.
      text: Capacidade de matar, medida pela proporção de mortes entre os atingidos.
      example: A vacina reduziu muito a letalidade da doença.
  family: [letal]
  associated: [mortalidade, óbito, epidemia, gravidade, risco, estatística]
  expression: [taxa de letalidade]
