chutar o balde:
  senses:
    desistir:
      class: loc.
      labels: [informal, brazil]
      text: Perder a paciência e largar tudo, sem ligar para as consequências.
      example: Chutou o balde, pediu demissão e foi morar na praia.
      synonyms: [chutar o pau da barraca, jogar tudo para o alto]
  associated: [desistir, de saco cheio, meter o louco, enfiar o pé na jaca]
pisar na bola:
  senses:
    falhar:
      class: loc.
      labels: [informal, brazil]
      text: Cometer um erro que decepciona alguém.
      example: Sei que pisei na bola e vim pedir desculpas.
      synonyms: [vacilar, dar mancada, falhar]
  associated: [mancada, vacilo, decepção, desculpa]
segurar vela:
  senses:
    acompanhar:
      class: loc.
      labels: [informal, humorous, brazil]
      text: Ficar sobrando, sem par, na companhia de um casal de namorados.
      example: Não vou ao cinema com vocês para segurar vela.
  associated: [casal, namoro, solteiro, sobrar, date]
bater as botas:
  senses:
    morrer:
      class: loc.
      labels: [informal, humorous, brazil, portugal]
      text: Morrer, dito sem nenhuma solenidade.
      example: O vilão bate as botas no último capítulo.
      synonyms: [morrer, esticar as canelas, abotoar o paletó, ir de base]
  associated: [morte, defunto, velório, herança]
dar com a língua nos dentes:
  senses:
    revelar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Contar o que devia ficar em segredo.
      example: A viagem era surpresa, mas o caçula deu com a língua nos dentes.
      synonyms: [abrir o bico]
      antonyms: [guardar segredo]
  associated: [segredo, linguarudo, dedo-duro, fofoca, boca de siri]
lavar roupa suja:
  senses:
    discutir:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Discutir mágoas e problemas íntimos, muitas vezes na frente dos outros.
      example: Os irmãos resolveram lavar roupa suja em plena ceia.
  broader: [discutir]
  associated: [barraco, treta, mágoa, climão]
pendurar as chuteiras:
  senses:
    aposentar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Encerrar a carreira, no esporte ou em qualquer profissão.
      example: Depois de quarenta anos de sala de aula, ela pendurou as chuteiras.
      synonyms: [aposentar-se]
  associated: [aposentadoria, carreira, despedida, veterano]
rodar a baiana:
  senses:
    protestar:
      class: loc.
      labels: [informal, brazil]
      text: Reagir a um desaforo reclamando alto e com toda a energia.
      example: Se cobrarem de novo essa taxa, eu vou rodar a baiana.
      synonyms: [armar um barraco, descer do salto, pistolar]
  associated: [escândalo, barraqueiro, piti, indignação]
armar um barraco:
  senses:
    escandalo:
      class: loc.
      labels: [slang, brazil]
      text: Começar uma briga escandalosa em público.
      example: O passageiro armou um barraco por causa do assento da janela.
      synonyms: [rodar a baiana, fazer escândalo]
  associated: [barraco, barraqueiro, treta, gritaria]
cair a ficha:
  senses:
    entender:
      class: loc.
      labels: [informal, brazil]
      text: Chegar, com atraso, o momento em que se entende ou se aceita algo.
      example: Só caiu a ficha de que eu era pai quando ouvi o choro.
  associated: [entender, perceber, sacar, estalo]
dar bolo:
  senses:
    faltar:
      class: loc.
      labels: [informal, brazil]
      text: Faltar a um encontro e deixar o outro esperando.
      example: Reservei a mesa, me arrumei todo e ela me deu bolo.
      synonyms: [furar, dar o cano]
      antonyms: [comparecer]
  associated: [encontro, date, mancada, ficar a ver navios]
levar um fora:
  senses:
    rejeicao:
      class: loc.
      labels: [informal, brazil]
      text: Ser rejeitado por quem se queria conquistar ou namorar.
      example: Criou coragem, pediu para dançar e levou um fora.
      synonyms: [levar um toco]
  associated: [rejeição, pé na bunda, friendzone, dor de cotovelo]
dar em cima:
  senses:
    paquerar:
      class: loc.
      labels: [informal, brazil]
      text: Mostrar claramente interesse amoroso por alguém.
      example: Ele estava dando em cima de você, não percebeu?
      synonyms: [paquerar, xavecar, flertar, cantar]
  associated: [cantada, crush, dar mole, paquera]
fazer vista grossa:
  senses:
    ignorar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Fingir que não viu algo errado para não ter de agir.
      example: O porteiro faz vista grossa para o cachorro no elevador.
      synonyms: [fechar os olhos, deixar passar]
  associated: [passar pano, tolerar, omissão, cúmplice]
botar a boca no trombone:
  senses:
    denunciar:
      class: loc.
      labels: [informal, brazil]
      text: Denunciar ou reclamar de algo para que todos fiquem sabendo.
      example: Sem água há uma semana, os moradores botaram a boca no trombone.
      synonyms: [denunciar, protestar]
      antonyms: [calar-se]
  associated: [denúncia, exposed, reclamação, rodar a baiana]
pôr a mão na massa:
  senses:
    trabalhar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Começar a fazer o trabalho pessoalmente, em vez de só planejar.
      example: Chega de reunião, vamos pôr a mão na massa.
      synonyms: [arregaçar as mangas]
      antonyms: [cruzar os braços]
  associated: [trabalhar, prática, mutirão, trampar]
bater papo:
  senses:
    conversar:
      class: loc.
      labels: [informal, brazil]
      text: Conversar sem pressa e sem assunto certo.
      example: As vizinhas batem papo no portão até escurecer.
      synonyms: [conversar, papear, prosear, jogar conversa fora]
  family: [bate-papo]
  associated: [papo, resenha, fofoca, boteco]
bater perna:
  senses:
    passear:
      class: loc.
      labels: [informal, brazil]
      text: Andar muito e sem rumo, em geral olhando lojas.
      example: Batemos perna no centro a tarde toda e não compramos nada.
      synonyms: [perambular, passear, zanzar]
  broader: [andar]
  associated: [vitrine, rolê, compras]
com a corda toda:
  senses:
    animado:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Com muita energia e sem dar sinal de que vai parar.
      example: Onze da noite e as crianças ainda estão com a corda toda.
      synonyms: [a todo vapor, elétrico, pilhado]
      antonyms: [borocoxô]
  associated: [energia, animação, entusiasmo, agitação]
custar os olhos da cara:
  senses:
    caro:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Ter um preço alto demais.
      example: Um café no aeroporto custa os olhos da cara.
      synonyms: [custar uma fortuna]
  associated: [caro, facada, grana, a preço de banana]
dar uma mão:
  senses:
    ajudar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Ajudar alguém numa tarefa.
      example: Você me dá uma mão com essas caixas?
      synonyms: [ajudar, dar uma força, auxiliar]
      antonyms: [atrapalhar]
  associated: [favor, ajuda, quebrar o galho, mão na roda]
dar no pé:
  senses:
    fugir:
      class: loc.
      labels: [informal, brazil]
      text: Ir embora às pressas, em geral para escapar de algo.
      example: Tocaram a campainha e deram no pé.
      synonyms: [fugir, vazar, cair fora, meter o pé]
  associated: [fuga, correr, sair de fininho, chá de sumiço]
dar o braço a torcer:
  senses:
    ceder:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Admitir, depois de resistir, que o outro tinha razão.
      example: Ele sabe que errou o caminho, mas não dá o braço a torcer.
      synonyms: [ceder, dar a mão à palmatória]
      antonyms: [teimar]
  associated: [orgulho, teimosia, admitir, baixar a bola]
dar pano pra manga:
  senses:
    render:
      class: loc.
      labels: [informal, brazil]
      text: Render muita conversa, discussão ou trabalho.
      example: A divisão dessa herança ainda vai dar pano pra manga.
      synonyms: [dar o que falar]
  associated: [polêmica, bafafá, treta, assunto]
de mão beijada:
  senses:
    gratis:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Sem que seja preciso pagar nem se esforçar.
      example: Recebeu a empresa do pai de mão beijada.
      synonyms: [de graça, de bandeja]
      antonyms: [a duras penas]
  associated: [privilégio, mamata, presente, moleza]
dor de cotovelo:
  senses:
    amor:
      class: loc.
      labels: [informal, brazil]
      text: Sofrimento de quem sente ciúme ou foi deixado por um amor.
      example: Curou a dor de cotovelo ouvindo samba antigo.
      synonyms: [sofrência, fossa]
    inveja:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Incômodo de quem queria para si o sucesso de outra pessoa.
      example: Falam mal da casa nova dela por pura dor de cotovelo.
      synonyms: [inveja, despeito]
  associated: [ciúme, pé na bunda, levar um fora, mágoa]
dormir no ponto:
  senses:
    descuidar:
      class: loc.
      labels: [informal, brazil]
      text: Perder uma oportunidade por distração ou demora.
      example: Dormi no ponto e os ingressos acabaram.
      synonyms: [bobear, moscar, comer bola, dar mole]
  associated: [descuido, vacilo, oportunidade, ficar a ver navios]
encher o saco:
  senses:
    irritar:
      class: loc.
      labels: [slang, brazil]
      text: Incomodar alguém até acabar com a sua paciência.
      example: Para de encher o saco da sua irmã!
      synonyms: [amolar, aporrinhar, importunar, pentelhar]
      antonyms: [deixar em paz]
  associated: [de saco cheio, pegar no pé, chato]
encher a cara:
  senses:
    embebedar:
      class: loc.
      labels: [slang, brazil]
      text: Tomar bebida alcoólica até ficar bêbado.
      example: Encheu a cara na festa da firma e abraçou o diretor.
      synonyms: [embebedar-se, embriagar-se, tomar todas]
  broader: [beber]
  associated: [porre, ressaca, birita, dar pt]
entrar pelo cano:
  senses:
    dar-se-mal:
      class: loc.
      labels: [informal, brazil]
      text: Sair prejudicado de um negócio ou de uma tentativa.
      example: Assinou sem ler e entrou pelo cano.
      synonyms: [dar-se mal, quebrar a cara]
      antonyms: [dar-se bem]
  associated: [roubada, furada, prejuízo, deu ruim]
falar pelos cotovelos:
  senses:
    tagarelar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Emendar um assunto no outro sem dar descanso a quem ouve.
      example: O taxista falava pelos cotovelos e me contou a vida inteira.
      synonyms: [tagarelar, matraquear]
      antonyms: [calar-se]
  associated: [tagarela, matraca, bater papo, loquaz]
ficar a ver navios:
  senses:
    frustrar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Acabar sem aquilo que se esperava receber.
      example: A agência faliu e os turistas ficaram a ver navios.
      synonyms: [ficar na mão, ficar chupando o dedo]
  associated: [decepção, espera, dar bolo, calote]
forçar a barra:
  senses:
    insistir:
      class: loc.
      labels: [informal, brazil]
      text: Insistir ou exagerar além do que é razoável.
      example: Ela já disse que não quer ir, não força a barra.
      synonyms: [passar dos limites, exagerar]
      antonyms: [pegar leve]
  associated: [insistência, pressão, sem noção, folgado]
matar aula:
  senses:
    faltar:
      class: loc.
      labels: [informal, brazil]
      text: Faltar à escola de propósito, sem motivo justo.
      example: Matou aula para ir à praia e encontrou a diretora.
      synonyms: [cabular, gazear, gazetear]
  broader: [faltar]
  associated: [escola, chamada, migué, baldar-se]
meter o bedelho:
  senses:
    intrometer:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Entrar num assunto dos outros sem ter sido chamado.
      example: A conversa é entre nós dois, não meta o bedelho.
      synonyms: [intrometer-se, meter o nariz, meter a colher]
  associated: [pitaco, enxerido, intrometido, bitaite]
molhar a mão:
  senses:
    subornar:
      class: loc.
      labels: [informal, brazil]
      text: Dar dinheiro às escondidas a alguém em troca de um favor indevido.
      example: Tentou molhar a mão do fiscal e acabou preso.
      synonyms: [subornar, corromper]
  associated: [propina, suborno, corrupção, maracutaia]
onde judas perdeu as botas:
  senses:
    longe:
      class: loc.
      labels: [informal, humorous, brazil, portugal]
      text: Num lugar muito distante, aonde é difícil chegar.
      example: O sítio fica lá onde Judas perdeu as botas.
      synonyms: [no fim do mundo, nos cafundós, longe]
      antonyms: [perto]
  associated: [distância, lonjura, cafundó, remoto]
pé na bunda:
  senses:
    dispensa:
      class: loc.
      labels: [slang, brazil]
      text: Fim de um namoro ou de um emprego decidido pela outra parte.
      example: Levou um pé na bunda na véspera do aniversário.
      synonyms: [fora, dispensa]
  associated: [término, demissão, dor de cotovelo, sofrência]
pegar no pé:
  senses:
    implicar:
      class: loc.
      labels: [informal, brazil]
      text: Cobrar ou criticar alguém o tempo todo.
      example: A treinadora pega no pé de quem chega atrasado.
      synonyms: [implicar, importunar]
      antonyms: [largar do pé]
  associated: [cobrança, implicância, encher o saco, bronca]
pegar leve:
  senses:
    moderar:
      class: loc.
      labels: [slang, brazil]
      text: Agir com moderação, sem exagero nem dureza.
      example: Pega leve na pimenta, que as crianças vão comer.
      synonyms: [maneirar, moderar]
      antonyms: [pegar pesado, forçar a barra]
  associated: [calma, moderação, de boa, baixar a bola]
puxar o tapete:
  senses:
    trair:
      class: loc.
      labels: [informal, brazil]
      text: Agir pelas costas para tirar de alguém o cargo ou a oportunidade.
      example: Puxou o tapete da colega e ficou com a promoção.
      synonyms: [passar a perna, dar uma rasteira]
  associated: [traição, sabotagem, amigo da onça, inveja]
quebrar a cara:
  senses:
    decepcionar:
      class: loc.
      labels: [informal, brazil]
      text: Sofrer uma decepção por ter confiado ou esperado demais.
      example: Achei que a prova seria fácil e quebrei a cara.
      synonyms: [dar-se mal, cair do cavalo, decepcionar-se]
  associated: [desilusão, fracasso, lição, trouxa]
queimar o filme:
  senses:
    reputacao:
      class: loc.
      labels: [slang, brazil]
      text: Estragar a boa imagem de alguém, ou a própria.
      example: Chegar atrasado no primeiro dia queima o filme de qualquer um.
      synonyms: [desmoralizar]
  associated: [reputação, vexame, pagar mico, cancelado]
sair de fininho:
  senses:
    escapulir:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Ir embora sem fazer barulho, para que ninguém note.
      example: Saí de fininho antes que começassem os discursos.
      synonyms: [sair à francesa, escapulir, esgueirar-se]
  associated: [vazar, dar no pé, discrição, disfarçar]
segurar as pontas:
  senses:
    aguentar:
      class: loc.
      labels: [informal, brazil]
      text: Aguentar uma fase difícil e manter as coisas funcionando.
      example: Minha irmã segurou as pontas enquanto eu procurava emprego.
      synonyms: [segurar a barra, aguentar firme]
  associated: [perrengue, apoio, resistir, dar uma mão]
sem pé nem cabeça:
  senses:
    absurdo:
      class: loc.
      labels: [informal, brazil]
      text: Diz-se do que não tem lógica nem faz sentido.
      example: Tive um sonho sem pé nem cabeça com um pinguim dentista.
      synonyms: [absurdo, sem nexo, disparatado]
      antonyms: [coerente, lógico]
  associated: [viajar na maionese, disparate, confuso, rolê aleatório]
tirar de letra:
  senses:
    facilidade:
      class: loc.
      labels: [informal, brazil]
      text: Resolver com facilidade algo que parecia difícil.
      example: Estava nervosa com a entrevista, mas tirou de letra.
      antonyms: [penar]
  associated: [moleza, mamão com açúcar, habilidade, arrasar]
tirar sarro:
  senses:
    zombar:
      class: loc.
      labels: [informal, brazil]
      text: Divertir-se fazendo piada de alguém.
      example: Os primos tiram sarro do meu corte de cabelo.
      synonyms: [zoar, caçoar, zombar, mangar]
  associated: [zoeira, deboche, piada, apelido]
tirar onda:
  senses:
    exibir:
      class: loc.
      labels: [slang, brazil]
      text: Exibir o que se tem ou o que se sabe para impressionar os outros.
      example: Deu três voltas na praça para tirar onda com a moto nova.
      synonyms: [exibir-se, ostentar, gabar-se]
  associated: [marra, amostrado, farmar aura, vaidade]
trocar as bolas:
  senses:
    confundir:
      class: loc.
      labels: [informal, brazil]
      text: Tomar uma coisa ou uma pessoa por outra.
      example: Troquei as bolas e fui ao dentista no dia do oculista.
      synonyms: [confundir-se, enganar-se, atrapalhar-se]
  associated: [engano, confusão, gafe, bugar]
virar a casaca:
  senses:
    mudar-lado:
      class: loc.
      labels: [informal, pejorative, brazil, portugal]
      text: Mudar de time, de partido ou de opinião por conveniência.
      example: Foi só o time cair que ele virou a casaca.
      synonyms: [bandear-se, mudar de lado]
  family: [vira-casaca]
  associated: [traição, oportunismo, torcedor]
maria vai com as outras:
  senses:
    influenciavel:
      class: loc.
      labels: [informal, pejorative, brazil, portugal]
      text: Pessoa sem opinião própria, que faz tudo o que o grupo faz.
      example: Ele é maria vai com as outras e raspou a cabeça porque os amigos rasparam.
  associated: [influenciável, imitar, modinha, npc]
mão na roda:
  senses:
    ajuda:
      class: loc.
      labels: [informal, brazil]
      text: Ajuda ou recurso que facilita muito a vida.
      example: Ter farmácia embaixo do prédio é uma mão na roda.
      antonyms: [pedra no sapato, estorvo]
  associated: [útil, prático, quebrar o galho, dar uma mão]
pedra no sapato:
  senses:
    incomodo:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Pessoa ou problema que incomoda sempre e do qual é difícil se livrar.
      example: A matemática sempre foi a minha pedra no sapato.
      synonyms: [estorvo, empecilho, incômodo]
  associated: [obstáculo, rival, problema, encher o saco]
saia justa:
  senses:
    embaraco:
      class: loc.
      labels: [informal, brazil]
      text: Situação embaraçosa, em que qualquer resposta pode pegar mal.
      example: A pergunta da criança deixou os pais numa saia justa.
      synonyms: [embaraço, constrangimento]
  associated: [climão, gafe, pisar em ovos, jogo de cintura]
abrir o jogo:
  senses:
    revelar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Contar com franqueza o que se vinha escondendo.
      example: Resolvi abrir o jogo e dizer que não queria ser advogado.
      synonyms: [pôr as cartas na mesa, confessar]
      antonyms: [esconder o jogo]
  associated: [verdade, sinceridade, papo reto, segredo]
baixar a bola:
  senses:
    moderar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Deixar de lado a arrogância ou a exaltação.
      example: Baixa a bola, que você ainda não ganhou nada.
      synonyms: [baixar a crista]
  associated: [humildade, calma, marra, pegar leve]
dar branco:
  senses:
    esquecer:
      class: loc.
      labels: [informal, brazil]
      text: Sumir da memória, de repente, algo que se sabia bem.
      example: Decorei a fala inteira, mas no palco deu branco.
  associated: [esquecer, memória, lapso, nervosismo, bugar]
dar mole:
  senses:
    descuidar:
      class: loc.
      labels: [slang, brazil]
      text: Descuidar-se e deixar que algo ruim aconteça.
      example: Dei mole com o pastel e o cachorro levou.
      synonyms: [bobear, vacilar, moscar]
    interesse:
      class: loc.
      labels: [slang, brazil]
      text: Dar sinais de que se aceita a paquera de alguém.
      example: O rapaz da mesa ao lado está te dando mole.
      synonyms: [dar bola]
  associated: [descuido, vacilo, paquera, dar em cima]
de saco cheio:
  senses:
    farto:
      class: loc.
      labels: [slang, brazil]
      text: Sem mais nenhuma paciência para algo ou alguém.
      example: Estou de saco cheio dessa obra no vizinho.
      synonyms: [farto, cansado, saturado]
  associated: [encher o saco, chutar o balde, irritação, ranço]
pular a cerca:
  senses:
    trair:
      class: loc.
      labels: [informal, brazil]
      text: Ter um caso fora do casamento ou do namoro.
      example: A cidade inteira sabia que o prefeito pulava a cerca.
      synonyms: [trair]
  associated: [infidelidade, amante, adultério, gaia]
do nada:
  senses:
    de-repente:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Sem aviso e sem motivo aparente.
      example: Do nada, o gato saiu correndo pela casa.
      synonyms: [de repente, subitamente, sem mais nem menos]
  associated: [surpresa, susto, inesperado, plot twist]
