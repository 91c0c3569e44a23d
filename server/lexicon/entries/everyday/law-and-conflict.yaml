polícia:
  senses:
    instituicao:
      class: s.f.
      text: Órgão do governo que protege as pessoas, mantém a ordem e investiga crimes.
      example: Os vizinhos ouviram o alarme e chamaram a polícia.
    agente:
      class: s.2g.
      labels: [portugal]
      text: Pessoa que trabalha mantendo a ordem nas ruas e combatendo o crime.
      example: Perguntei o caminho a um polícia.
      synonyms: [policial, guarda, agente]
  family: [policiar, policiamento]
  broader: [instituição]
  narrower: [polícia militar, polícia civil, polícia federal]
  associated: [delegacia, delegado, viatura, sirene, farda, algema, crime, investigação, segurança, prender]
  expression: [caso de polícia, polícia e ladrão]
arma:
  senses:
    instrumento:
      class: s.f.
      text: Objeto feito ou usado para atacar ou para se defender.
      example: O museu expõe armas e escudos da Idade Média.
    recurso:
      class: s.f.
      labels: [figurative]
      text: Recurso com que se vence uma disputa ou uma dificuldade.
      example: A vacina é a melhor arma contra o sarampo.
      synonyms: [recurso, trunfo, instrumento]
  family: [armar, armado, armamento, armadura, desarmar]
  narrower: [espada, lança, punhal, revólver, espingarda, canhão]
  collective: [arsenal]
  associated: [munição, tiro, guerra, escudo]
  expression: [arma de fogo, arma branca, arma secreta]
segurança:
  senses:
    protecao:
      class: s.f.
      text: Situação de quem ou do que está livre de perigo.
      example: Para sua segurança, use o corrimão.
      synonyms: [proteção]
      antonyms: [perigo, risco, insegurança]
    confianca:
      class: s.f.
      text: Firmeza de quem confia em si e no que sabe.
      example: Ela respondeu a todas as perguntas com segurança.
      synonyms: [confiança, firmeza, convicção, certeza]
      antonyms: [insegurança, hesitação]
    vigia:
      class: s.2g.
      text: Pessoa paga para proteger alguém ou vigiar um lugar.
      example: O segurança pediu para ver os ingressos.
      synonyms: [vigilante, vigia, guarda-costas]
  family: [seguro, segurar, assegurar, inseguro]
  associated: [proteger, prevenção, alarme, cadeado, capacete, senha, polícia, abrigo]
  expression: [cinto de segurança, segurança pública, em segurança]
pena:
  senses:
    compaixao:
      class: s.f.
      text: Tristeza que se sente pelo sofrimento de alguém ou por algo que não deu certo.
      example: Fiquei com pena do cachorro na chuva e o levei para casa.
      synonyms: [dó, piedade, compaixão, lástima, pesar]
    ave:
      class: s.f.
      text: Cada uma das peças leves e macias que cobrem o corpo das aves.
      example: Achei uma pena azul de arara na trilha.
      synonyms: [pluma]
    castigo:
      class: s.f.
      labels: [law]
      text: Castigo que a justiça dá a quem comete um crime.
      example: O réu vai cumprir pena de oito anos.
      synonyms: [punição, castigo, penalidade, sanção]
  family: [penar, penoso, penalizar, penal, penugem, depenar]
  associated: [tristeza, coitado, lamentar, ave, asa, plumagem, sentença, prisão]
  expression: [valer a pena, que pena, a duras penas, sob pena de]
vítima:
  senses:
    atingido:
      class: s.f.
      text: Pessoa ferida, morta ou prejudicada por um crime, um acidente ou um desastre.
      example: A escola recolheu roupas para as vítimas da enchente.
    alvo:
      class: s.f.
      text: Quem sofre os efeitos de uma injustiça, de um engano ou de uma brincadeira.
      example: Fui a primeira vítima das pegadinhas do meu primo.
      synonyms: [alvo]
  family: [vitimar, vitimizar, vitimização]
  narrower: [ferido, refém, desabrigado, náufrago]
  associated: [acidente, crime, tragédia, socorro, resgate, sobrevivente, testemunha]
  expression: [vítima fatal, fazer-se de vítima]
ataque:
  senses:
    agressao:
      class: s.m.
      text: Ação violenta contra alguém ou contra um lugar, para ferir, destruir ou dominar.
      example: As muralhas protegiam a vila dos ataques de piratas.
      synonyms: [investida, ofensiva, assalto, agressão]
      antonyms: [defesa]
    crise:
      class: s.m.
      text: Manifestação forte e repentina de uma doença ou de uma emoção.
      example: Tive um ataque de riso no meio da reunião.
      synonyms: [acesso, crise, surto]
    critica:
      class: s.m.
      text: Crítica dura, feita para atingir alguém.
      example: Os candidatos trocaram ataques durante o debate.
      synonyms: [acusação]
    esporte:
      class: s.m.
      labels: [sport]
      text: Grupo de jogadores que tem a tarefa de marcar gols ou pontos.
      example: Nosso ataque fez doze gols em quatro jogos.
      antonyms: [defesa]
  family: [atacar, atacante, contra-ataque]
  narrower: [bombardeio, emboscada, invasão, atentado, bote]
  associated: [guerra, inimigo, arma, alvo, surpresa]
  expression: [ataque cardíaco, ataque de nervos, partir para o ataque]
acidente:
  senses:
    desastre:
      class: s.m.
      text: Acontecimento inesperado que causa estrago ou machuca alguém.
      example: Um acidente com dois caminhões fechou a estrada.
      synonyms: [desastre, sinistro]
    acaso:
      class: s.m.
      text: Fato que acontece sem que ninguém tenha planejado.
      example: Descobri essa receita por acidente.
      synonyms: [acaso, casualidade, imprevisto]
    relevo:
      class: s.m.
      labels: [geography]
      text: Cada forma que se destaca num terreno ou numa costa, como um morro ou uma baía.
      example: O mapa mostra os principais acidentes do litoral.
  family: [acidental, acidentado, acidentar, acidentalmente]
  narrower: [batida, colisão, atropelamento, queda, naufrágio]
  associated: [vítima, ambulância, socorro, trânsito, descuido, seguro]
  expression: [acidente de trabalho, acidente de percurso]
inimigo:
  senses:
    pessoa:
      class: s.m.
      text: Quem odeia alguém e quer o seu mal.
      example: Ele é tão boa gente que não tem um único inimigo.
      synonyms: [desafeto, adversário, rival, antagonista]
      antonyms: [amigo, aliado]
    guerra:
      class: adj.
      text: Que pertence ao lado contra o qual se luta.
      example: As tropas inimigas recuaram durante a noite.
      synonyms: [adversário, hostil, contrário]
      antonyms: [aliado, amigo]
    prejuizo:
      class: s.m.
      labels: [figurative]
      text: Aquilo que prejudica ou estraga alguma coisa.
      example: O mofo é o maior inimigo dos livros.
      antonyms: [aliado]
  family: [inimizade, inimizar, arqui-inimigo]
  associated: [ódio, guerra, briga, vingança, rivalidade, vilão, combater, trégua]
  expression: [inimigo mortal, inimigo público, a pressa é inimiga da perfeição]
exército:
  senses:
    forca-militar:
      class: s.m.
      text: Conjunto dos militares de um país preparados para lutar em terra.
      example: Meu irmão serviu no exército aos dezoito anos.
      synonyms: [tropa]
    multidao:
      class: s.m.
      labels: [figurative]
      text: Grande quantidade de pessoas ou de bichos em ação.
      example: Um exército de voluntários limpou a praia.
      synonyms: [legião, multidão]
  whole: [forças armadas]
  part: [soldado, batalhão, pelotão, infantaria, cavalaria, artilharia]
  associated: [general, coronel, sargento, quartel, farda, guerra, marinha, aeronáutica, alistamento]
bomba:
  senses:
    explosivo:
      class: s.f.
      text: Objeto feito para explodir, causando estrondo ou destruição.
      example: No filme, a heroína desarma a bomba no último segundo.
      synonyms: [explosivo, petardo]
    maquina:
      class: s.f.
      text: Aparelho que puxa ou empurra um líquido ou o ar.
      example: Me empresta a bomba para eu encher o pneu?
    noticia:
      class: s.f.
      labels: [informal]
      text: Notícia inesperada, que deixa todos espantados.
      example: No meio do almoço, ela soltou a bomba de que ia morar fora.
    doce:
      class: s.f.
      labels: [cooking, brazil]
      text: Doce comprido de massa leve, recheado de creme e com cobertura.
      example: Pedi uma bomba de chocolate e um café.
    chimarrao:
      class: s.f.
      labels: [south]
      text: Canudo de metal com filtro na ponta, usado para tomar chimarrão.
      example: Não mexe na bomba, que entope o mate.
      synonyms: [bombilha]
  family: [bombardear, bombardeio, bombear, bombástico, bomba-relógio]
  broader: [arma]
  narrower: [granada, bomba atômica]
  part: [pavio, detonador]
  associated: [explodir, explosão, pólvora, dinamite, estrondo]
  expression: [levar bomba, cair como uma bomba]
perigo:
  senses:
    risco:
      class: s.m.
      text: Situação em que algo ruim pode acontecer a alguém ou a alguma coisa.
      example: A bandeira vermelha na praia indica perigo.
      synonyms: [risco, ameaça]
      antonyms: [segurança]
    causa:
      class: s.m.
      text: Pessoa ou coisa capaz de causar dano.
      example: Essa escada molhada é um perigo.
      synonyms: [ameaça]
  family: [perigoso, perigar, perigosamente, periculosidade]
  associated: [medo, cuidado, alerta, alarme, acidente, socorro, armadilha, fugir]
  expression: [correr perigo, fora de perigo, estar a perigo]
guarda:
  senses:
    vigia:
      class: s.2g.
      text: Pessoa que tem o trabalho de vigiar um lugar ou de manter a ordem.
      example: O guarda apitou e os carros pararam.
      synonyms: [vigia, vigilante, sentinela, policial]
    cuidado:
      class: s.f.
      text: Responsabilidade de cuidar de alguém ou de algo.
      example: Os pais dividem a guarda das crianças.
      synonyms: [custódia, tutela, proteção]
    tropa:
      class: s.f.
      text: Grupo de pessoas fardadas que protege uma autoridade ou um lugar.
      example: Os turistas param para ver a troca da guarda.
      synonyms: [escolta]
    luta:
      class: s.f.
      labels: [sport]
      text: Posição do corpo com que um lutador se protege dos golpes.
      example: Mantenha a guarda alta e o queixo baixo.
  family: [guardar, guardião, guarda-costas, guarda-noturno, resguardar, retaguarda]
  associated: [vigiar, ronda, guarita, apito, farda, trânsito]
  expression: [baixar a guarda, anjo da guarda, cão de guarda, velha guarda]
tiro:
  senses:
    disparo:
      class: s.m.
      text: Disparo feito com uma arma, ou o barulho que ele produz.
      example: Um tiro de canhão anunciava a chegada dos navios.
      synonyms: [disparo]
    corrida:
      class: s.m.
      labels: [sport]
      text: Trecho curto que se corre ou se nada com toda a velocidade num treino.
      example: Hoje o treino tem dez tiros de cem metros.
      synonyms: [pique]
  family: [atirar, atirador, tiroteio]
  associated: [arma, bala, alvo, mira, gatilho, pontaria, estampido]
  expression: [tiro ao alvo, tiro de meta, tiro e queda, tiro no escuro, tiro no pé, sair o tiro pela culatra]
risco:
  senses:
    perigo:
      class: s.m.
      text: Possibilidade de que algo ruim aconteça.
      example: Saindo agora, não corremos o risco de perder o voo.
      synonyms: [perigo, ameaça]
      antonyms: [segurança]
    traco:
      class: s.m.
      text: Marca fina e comprida deixada numa superfície por um lápis ou por algo pontudo.
      example: Apareceu um risco na porta do carro.
      synonyms: [traço, risca, linha, arranhão]
  family: [arriscar, arriscado, riscar, riscado]
  associated: [probabilidade, incerteza, aposta, cautela, prevenção, seguro, aventura]
  expression: [correr risco, risco de vida, por sua conta e risco, área de risco]
testemunha:
  senses:
    observador:
      class: s.f.
      text: Pessoa que viu ou ouviu um fato e pode contar como foi, inclusive à justiça.
      example: Uma testemunha anotou a placa do carro.
    documento:
      class: s.f.
      text: Pessoa chamada para assistir a um ato oficial e confirmá-lo com sua assinatura.
      example: Fui testemunha no casamento da minha prima.
  family: [testemunhar, testemunho, testemunhal]
  associated: [presenciar, depor, depoimento, tribunal, juiz, réu, vítima, prova, juramento]
  expression: [testemunha ocular, testemunha de defesa, testemunha de acusação]
tribunal:
  senses:
    orgao:
      class: s.m.
      text: Órgão formado por juízes, que julga crimes e resolve disputas de acordo com a lei.
      example: O tribunal deu razão aos moradores.
      synonyms: [corte, juízo]
    lugar:
      class: s.m.
      text: Prédio ou sala onde acontecem os julgamentos.
      example: Os jornalistas esperavam na porta do tribunal.
      synonyms: [fórum]
  broader: [órgão]
  whole: [judiciário]
  associated: [juiz, desembargador, advogado, promotor, réu, testemunha, júri, julgamento, sentença, processo, justiça]
  expression: [tribunal do júri, tribunal de contas]
batalha:
  senses:
    combate:
      class: s.f.
      text: Cada um dos grandes combates entre forças inimigas numa guerra.
      example: A batalha durou três dias e decidiu a guerra.
      synonyms: [combate, confronto, peleja]
    esforco:
      class: s.f.
      labels: [figurative]
      text: Esforço longo e duro para conseguir algo.
      example: Foi uma batalha terminar a faculdade trabalhando à noite.
      synonyms: [luta]
    disputa:
      class: s.f.
      text: Disputa em que artistas se enfrentam improvisando rimas ou passos de dança.
      example: Toda sexta tem batalha de rima na praça.
      synonyms: [duelo, desafio]
  family: [batalhar, batalhador, batalhão]
  broader: [conflito]
  whole: [guerra]
  associated: [exército, soldado, inimigo, vitória, derrota, estratégia, trincheira]
  expression: [campo de batalha, batalha naval, cavalo de batalha]
bala:
  senses:
    doce:
      class: s.f.
      labels: [brazil]
      text: Doce pequeno, feito de açúcar, para chupar ou mastigar.
      example: Vovó sempre tem bala de hortelã na bolsa.
      synonyms: [rebuçado, confeito]
    projetil:
      class: s.f.
      text: Peça de metal que uma arma de fogo dispara.
      example: O muro do forte ainda tem marcas de bala.
      synonyms: [projétil]
  family: [baleiro, balear, balaço]
  broader: [doce, guloseima]
  narrower: [jujuba, caramelo, pastilha]
  associated: [pirulito, chiclete, açúcar, chupar, munição, tiro]
  expression: [mandar bala, bala perdida, ter bala na agulha]
defesa:
  vowel: closed
  senses:
    protecao:
      class: s.f.
      text: Aquilo que se faz ou se usa para proteger alguém ou algo de um ataque ou de um dano.
      example: Os espinhos são a defesa do ouriço.
      synonyms: [proteção, resguardo, salvaguarda]
      antonyms: [ataque]
    argumento:
      class: s.f.
      text: Conjunto de razões apresentadas a favor de uma pessoa ou de uma ideia.
      example: Em minha defesa, ninguém avisou que o bolo era para a festa.
      synonyms: [justificativa]
      antonyms: [acusação]
    jogadores:
      class: s.f.
      labels: [sport]
      text: Grupo de jogadores que tenta impedir os gols ou os pontos do adversário.
      example: A defesa cochilou e o atacante ficou livre.
      synonyms: [zaga, retaguarda]
      antonyms: [ataque]
    goleiro:
      class: s.f.
      labels: [sport]
      text: Lance em que o goleiro impede a bola de entrar.
      example: A goleira fez uma defesa linda no último minuto.
  family: [defender, defensor, defensivo, defensiva, indefeso, autodefesa]
  associated: [escudo, muralha, armadura, resistir, advogado, goleiro]
  expression: [legítima defesa, defesa pessoal, defesa civil]
ladrão:
  senses:
    criminoso:
      class: s.m.
      text: Pessoa que pega para si o que é dos outros, às escondidas ou à força.
      example: O ladrão entrou pela janela e levou a televisão.
      synonyms: [gatuno, larápio, assaltante]
    cano:
      class: s.m.
      text: Cano ou abertura por onde escoa a água que sobra num reservatório.
      example: A boia quebrou e a água está saindo pelo ladrão.
  family: [ladra, ladroagem, ladroeira]
  broader: [criminoso, bandido]
  narrower: [batedor de carteira, salteador, pirata]
  collective: [quadrilha, bando]
  associated: [roubar, furto, assalto, polícia]
  expression: [sair pelo ladrão, a ocasião faz o ladrão]
cadeia:
  senses:
    prisao:
      class: s.f.
      text: Lugar onde ficam trancadas as pessoas acusadas ou condenadas por um crime.
      example: O golpista passou cinco anos na cadeia.
      synonyms: [prisão, presídio, cárcere, penitenciária, xadrez]
    sequencia:
      class: s.f.
      text: Série de coisas ou de fatos ligados uns aos outros, como os elos de uma corrente.
      example: Uma cadeia de montanhas separa os dois países.
      synonyms: [série, sequência, sucessão, corrente]
    rede:
      class: s.f.
      text: Conjunto de lojas, hotéis ou emissoras que funcionam sob o mesmo comando.
      example: A lanchonete da esquina virou uma cadeia com trinta lojas.
      synonyms: [rede]
  family: [cadeado, encadear, desencadear, encadeamento]
  part: [cela, grade, pátio]
  associated: [preso, carcereiro, pena, crime, elo]
  expression: [cadeia alimentar, reação em cadeia, cadeia produtiva]
droga:
  vowel: open
  senses:
    entorpecente:
      class: s.f.
      text: Substância que altera o funcionamento da mente e pode causar dependência.
      example: A escola promoveu uma conversa sobre álcool e outras drogas.
      synonyms: [entorpecente, tóxico, narcótico]
    remedio:
      class: s.f.
      labels: [medicine]
      text: Substância usada para tratar ou prevenir doenças.
      example: Os cientistas testam uma nova droga contra a malária.
      synonyms: [medicamento, remédio, fármaco]
    coisa-ruim:
      class: s.f.
      labels: [informal]
      text: Coisa muito ruim ou malfeita.
      example: O livro é ótimo, mas o filme é uma droga.
      synonyms: [porcaria, lixo]
    irritacao:
      class: interj.
      labels: [informal]
      text: Mostra raiva ou frustração quando algo dá errado.
      example: Droga, esqueci a chave lá dentro!
  family: [drogaria, drogar, antidrogas]
  broader: [substância]
  narrower: [álcool, nicotina, maconha, cocaína]
  associated: [vício, dependência, abstinência, tráfico, tratamento, dose]
  expression: [droga lícita, droga ilícita]
alvo:
  senses:
    mira:
      class: s.m.
      text: Ponto ou objeto que se tenta acertar com um tiro, uma flecha ou um arremesso.
      example: O dardo parou bem no centro do alvo.
    objetivo:
      class: s.m.
      labels: [figurative]
      text: Aquilo que se quer alcançar.
      example: Nosso alvo é vacinar todas as crianças até junho.
      synonyms: [objetivo, meta, propósito]
    foco:
      class: s.m.
      labels: [figurative]
      text: Pessoa ou coisa a que se dirigem críticas, elogios ou atenções.
      example: O novo uniforme virou alvo de piadas.
      synonyms: [objeto, foco]
    branco:
      class: adj.
      labels: [literary]
      text: De cor muito branca.
      example: Os lençóis alvos secavam ao sol.
      synonyms: [branco, cândido, níveo]
  family: [alvejar, alvura, público-alvo]
  part: [mosca]
  associated: [mira, mirar, pontaria, acertar, errar, flecha, dardo, arqueiro]
  expression: [tiro ao alvo, acertar no alvo, alvo fácil]
voto:
  vowel: open
  senses:
    escolha:
      class: s.m.
      text: Escolha que cada pessoa declara numa eleição ou numa decisão em grupo.
      example: Ela foi eleita síndica por dois votos de diferença.
      synonyms: [sufrágio]
    desejo:
      class: s.m.
      text: Desejo de que algo bom aconteça a alguém, em geral dito no plural.
      example: Receba nossos votos de um feliz ano novo.
      synonyms: [desejo]
    promessa:
      class: s.m.
      text: Promessa solene, como a que fazem os religiosos e os noivos.
      example: Os monges fizeram voto de silêncio.
      synonyms: [promessa, juramento]
  family: [votar, votação, votante]
  associated: [eleição, urna, eleitor, candidato, democracia, apuração, cédula]
  expression: [voto em branco, voto nulo, voto de confiança, voto de Minerva]
