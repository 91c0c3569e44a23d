rodada:
  senses:
    campeonato:
      class: s.f.
      text: Cada uma das etapas de um campeonato, de um jogo ou de uma negociação.
      example: O título só foi decidido na última rodada.
      synonyms: [etapa]
    bebida:
      class: s.f.
      text: Bebida servida de uma vez a todos os que estão numa mesa.
      example: A próxima rodada é por minha conta.
  family: [rodar, roda]
  whole: [campeonato, turno]
  associated: [partida, tabela, classificação, placar, time]
elenco:
  senses:
    atores:
      class: s.m.
      text: Conjunto dos atores de um filme, de uma novela ou de uma peça.
      example: O elenco voltou ao palco para receber os aplausos.
    jogadores:
      class: s.m.
      labels: [sport]
      text: Conjunto dos jogadores com que um time pode contar.
      example: O clube reforçou o elenco com dois zagueiros.
      synonyms: [plantel, grupo]
  family: [elencar]
  part: [ator, atriz, protagonista, coadjuvante]
  associated: [filme, novela, teatro, diretor, escalar]
vestiário:
  senses:
    sala:
      class: s.m.
      text: Lugar de um clube, estádio ou empresa onde as pessoas trocam de roupa e tomam banho.
      example: No intervalo, o técnico deu uma bronca no vestiário.
  family: [vestir]
  part: [armário, chuveiro]
  whole: [estádio, academia, ginásio]
  associated: [uniforme, toalha, atleta, intervalo]
perdedor:
  senses:
    derrotado:
      class: s.m.
      text: Pessoa ou equipe que é vencida num jogo ou numa disputa.
      example: Ficou combinado que o perdedor paga o sorvete.
      synonyms: [derrotado, vencido]
      antonyms: [vencedor, ganhador, campeão]
  family: [perder, perda]
  associated: [derrota, revanche, aposta, adversário, eliminação]
  expression: [mau perdedor]
round:
  syllables: none
  senses:
    luta:
      class: s.m.
      labels: [sport]
      text: Cada um dos períodos de poucos minutos em que se divide uma luta.
      example: O nocaute veio no terceiro round.
      synonyms: [assalto]
  whole: [luta]
  associated: [boxe, ringue, gongo, nocaute, lutador, árbitro, intervalo]
defensiva:
  senses:
    postura:
      class: s.f.
      text: Atitude de quem só procura se proteger de ataques ou de críticas.
      example: Foi só uma pergunta, não precisa ficar na defensiva.
      antonyms: [ofensiva, ataque]
  family: [defender, defesa, defensivo]
  associated: [retranca, recuar, cautela, desconfiança]
  expression: [ficar na defensiva]
dianteira:
  senses:
    lideranca:
      class: s.f.
      text: Posição de quem está à frente dos outros numa corrida ou numa disputa.
      example: A queniana tomou a dianteira no último quilômetro.
      synonyms: [liderança, ponta, frente]
      antonyms: [lanterna, rabeira]
    frente:
      class: s.f.
      text: Parte da frente de um veículo ou de outra coisa.
      example: A batida amassou a dianteira do ônibus.
      synonyms: [frente]
      antonyms: [traseira]
  family: [diante, dianteiro, adiantar]
  associated: [vantagem, corrida, líder, ultrapassar]
  expression: [tomar a dianteira]
pilates:
  senses:
    exercicio:
      class: s.m.
      text: Método de exercícios lentos e controlados, no chão ou em aparelhos, que fortalece e alonga o corpo.
      example: Depois que comecei o pilates, a dor nas costas sumiu.
  broader: [exercício, ginástica]
  associated: [alongamento, postura, respiração, flexibilidade, equilíbrio, fisioterapia, ioga]
semifinal:
  senses:
    fase:
      class: s.f.
      text: Disputa que aponta quem vai à decisão de um torneio.
      example: Caímos na semifinal, nos pênaltis.
  family: [final, semifinalista]
  broader: [eliminatória]
  whole: [torneio, campeonato]
  associated: [mata-mata, quartas de final, vaga, classificação]
semifinalista:
  senses:
    competidor:
      class: s.2g.
      text: Atleta, equipe ou concorrente que chegou à penúltima fase de uma competição.
      example: Hoje conheceremos os quatro semifinalistas da copa.
  family: [semifinal, finalista]
  broader: [competidor]
  associated: [torneio, vaga, mata-mata, classificação, favorito]
imbatível:
  senses:
    invencivel:
      class: adj.
      text: Que ninguém consegue vencer ou superar.
      example: No truco, minha tia é imbatível.
      synonyms: [invencível, insuperável]
  family: [bater]
  associated: [invicto, campeão, recorde, vitória, favorito, hegemonia]
  expression: [preço imbatível]
insuperável:
  senses:
    melhor:
      class: adj.
      text: Tão bom que nada nem ninguém consegue ser melhor.
      example: O pão de queijo da minha avó é insuperável.
      synonyms: [imbatível, inigualável, incomparável]
    obstaculo:
      class: adj.
      text: Diz-se da dificuldade que não se consegue vencer.
      example: Os sócios tinham diferenças insuperáveis.
      synonyms: [intransponível]
      antonyms: [superável]
  family: [superar, superação]
  associated: [excelência, perfeição, recorde, campeão, mestre, obstáculo]
arremessador:
  senses:
    atleta:
      class: s.m.
      labels: [sport]
      text: Atleta que lança a bola, no beisebol ou no basquete, ou o peso, no atletismo.
      example: O arremessador mandou uma bola curva e enganou o rebatedor.
      synonyms: [lançador]
  family: [arremessar, arremesso]
  broader: [atleta]
  associated: [beisebol, basquete, rebatedor, bola, pontaria]
rebatida:
  senses:
    golpe:
      class: s.f.
      labels: [sport]
      text: Golpe que manda de volta ou para longe a bola que vinha chegando.
      example: Com uma rebatida forte, ele mandou a bola para fora do estádio.
  family: [rebater, rebatedor, batida]
  broader: [jogada]
  associated: [beisebol, taco, raquete, arremesso, rebote]
azarão:
  senses:
    competidor:
      class: s.m.
      text: Competidor em cuja vitória quase ninguém acredita.
      example: O time entrou como azarão e saiu com a taça.
      antonyms: [favorito]
  family: [azar]
  broader: [competidor]
  associated: [zebra, aposta, surpresa, turfe, páreo, palpite]
motocross:
  syllables: none
  senses:
    esporte:
      class: s.m.
      text: Corrida de motocicletas em pista de terra, cheia de curvas, rampas e saltos.
      example: Ele voltou do treino de motocross coberto de lama.
  family: [moto]
  broader: [motociclismo, esporte]
  associated: [piloto, capacete, pista, lama, salto, trilha]
fitness:
  syllables: none
  senses:
    saudavel:
      class: adj.
      text: Ligado à prática de exercícios e à alimentação saudável.
      example: Ela abriu uma loja de moda fitness.
    pratica:
      class: s.m.
      text: Conjunto de atividades para manter o corpo em boa forma.
      example: O hotel tem piscina e sala de fitness.
      synonyms: [ginástica]
  associated: [academia, treino, musculação, dieta, malhar, saúde, condicionamento, esteira]
replay:
  syllables: none
  senses:
    repeticao:
      class: s.m.
      text: Repetição de uma cena ou de um lance que acabou de ser mostrado.
      example: No replay dá para ver que a bola entrou.
      synonyms: [repetição]
  whole: [transmissão]
  associated: [lance, câmera lenta, gol, vídeo, ângulo, rever, reprise]
escalação:
  senses:
    time:
      class: s.f.
      labels: [sport]
      text: Lista dos jogadores escolhidos para começar uma partida.
      example: O técnico só divulgou a escalação uma hora antes do jogo.
      synonyms: [formação]
    atores:
      class: s.f.
      text: Escolha das pessoas para os papéis de uma obra ou para uma tarefa.
      example: A escalação de uma estreante para o papel principal surpreendeu.
  family: [escalar, escala]
  associated: [titular, reserva, técnico, elenco, convocação, desfalque, tática]
medalhista:
  senses:
    premiado:
      class: s.2g.
      text: Quem conquistou ouro, prata ou bronze numa competição.
      example: A medalhista olímpica desfilou em carro de bombeiros.
  family: [medalha]
  associated: [pódio, ouro, prata, bronze, olimpíada, atleta, campeão]
acirrado:
  senses:
    disputado:
      class: adj.
      text: Diz-se da disputa intensa, em que nenhum dos lados cede.
      example: Foi a eleição mais acirrada da história do clube.
      synonyms: [renhido, disputado, ferrenho]
      antonyms: [morno]
  family: [acirrar, acirramento]
  associated: [disputa, concorrência, debate, rivalidade, equilíbrio]
  expression: [ânimos acirrados]
bolão:
  senses:
    aposta:
      class: s.m.
      labels: [brazil]
      text: Aposta em grupo, em que todos dividem o custo e o prêmio ou em que leva tudo quem acerta o palpite.
      example: O pessoal do escritório fez um bolão para o sorteio de fim de ano.
  family: [bolo]
  broader: [aposta]
  associated: [loteria, palpite, prêmio, cota, placar, sorteio]
repescagem:
  senses:
    segunda-chance:
      class: s.f.
      text: Fase extra que dá uma nova chance a quem não se classificou de primeira.
      example: A judoca venceu a repescagem e vai lutar pelo bronze.
  family: [repescar]
  broader: [fase]
  whole: [torneio]
  associated: [vaga, classificação, eliminatória, chance, eliminação]
cabeceio:
  senses:
    lance:
      class: s.m.
      labels: [football]
      text: Toque dado na bola com a testa ou com outra parte da cabeça.
      example: O goleiro espalmou o cabeceio do zagueiro.
      synonyms: [cabeçada, testada]
  family: [cabeça, cabecear]
  broader: [jogada]
  associated: [cruzamento, escanteio, gol, impulsão, centroavante]
pré-temporada:
  senses:
    preparacao:
      class: s.f.
      labels: [sport]
      text: Período de treinos e amistosos antes do início das competições do ano.
      example: O time vai fazer a pré-temporada na serra.
  family: [temporada]
  broader: [período]
  associated: [treino, amistoso, preparador, condicionamento, elenco, reforço]
preparador:
  senses:
    profissional:
      class: s.m.
      text: Profissional que treina o corpo de atletas, ou a voz e a atuação de artistas.
      example: O preparador físico mandou todo mundo dar mais cinco voltas.
      synonyms: [treinador]
  family: [preparar, preparo, preparação]
  whole: [comissão técnica]
  associated: [treino, aquecimento, atleta]
  expression: [preparador físico, preparador de goleiros]
meio-campo:
  senses:
    setor:
      class: s.m.
      labels: [football]
      text: Faixa central do gramado e o setor do time que joga ali, entre a defesa e o ataque.
      example: Quem dominar o meio-campo ganha esse jogo.
      synonyms: [meia-cancha]
  family: [meio-campista, campo]
  associated: [volante, meia, armador, passe, zaga, ataque]
  expression: [embolar o meio-campo]
meio-campista:
  senses:
    jogador:
      class: s.2g.
      labels: [football]
      text: Quem joga na faixa central do gramado, ligando a defesa ao ataque.
      example: A meio-campista deu o passe para os dois gols.
      synonyms: [meia]
  family: [meio-campo]
  broader: [jogador]
  narrower: [volante, armador]
  associated: [passe, lançamento, marcação, atacante, zagueiro]
goleador:
  senses:
    jogador:
      class: s.m.
      labels: [football]
      text: Jogador que costuma marcar muitos gols.
      example: O time cria muitas chances, mas falta um goleador.
      synonyms: [artilheiro, matador]
  family: [gol, golear, goleada]
  broader: [jogador]
  associated: [centroavante, atacante, artilharia, finalização]
vice-líder:
  senses:
    segundo:
      class: s.2g.
      text: Quem ocupa o segundo lugar numa classificação.
      example: O vice-líder pode assumir a ponta se vencer hoje.
      synonyms: [segundo colocado]
    parlamentar:
      class: s.2g.
      labels: [politics]
      text: Parlamentar que ajuda e substitui quem comanda uma bancada.
      example: A vice-líder do governo negociou a votação.
  family: [líder, vice-liderança]
  associated: [tabela, classificação, campeonato, pontuação, vice-campeão, bancada]
antidoping:
  syllables: none
  senses:
    controle:
      class: adj.
      text: Que serve para descobrir ou impedir o uso de substâncias proibidas por atletas.
      example: O nadador foi sorteado para o exame antidoping.
      synonyms: [antidopagem]
  family: [doping, dopar]
  associated: [atleta, anabolizante, amostra, contraprova, suspensão]
  expression: [exame antidoping]
entrosamento:
  senses:
    sintonia:
      class: s.m.
      text: Bom entendimento entre pessoas que jogam, trabalham ou convivem juntas.
      example: Os jogadores são bons, mas ainda falta entrosamento.
      synonyms: [sintonia, integração, harmonia]
      antonyms: [desentrosamento]
  family: [entrosar, entrosado]
  associated: [equipe, treino, parceria, convivência, dupla, cooperação]
lesionado:
  senses:
    machucado:
      class: adj.
      text: Que sofreu dano num músculo, num osso ou em outra parte do corpo.
      example: Lesionada, a capitã assistiu à final da arquibancada.
      synonyms: [machucado, contundido]
      antonyms: [ileso]
  family: [lesão, lesionar]
  associated: [desfalque, contusão, fisioterapia, distensão, recuperação, atleta]
disparado:
  senses:
    de-longe:
      class: adv.
      labels: [informal]
      text: Com enorme vantagem sobre todos os outros.
      example: Esse é, disparado, o melhor pastel da feira.
      synonyms: [de longe]
    veloz:
      class: adj.
      text: Que vai ou bate em grande velocidade.
      example: Acordei com o coração disparado.
      synonyms: [acelerado, desabalado]
  family: [disparar, disparada]
  associated: [vantagem, líder, favorito, folga, melhor, velocidade]
disparada:
  senses:
    corrida:
      class: s.f.
      text: Corrida repentina e muito veloz.
      example: O cavalo se assustou e saiu em disparada.
      synonyms: [carreira, arrancada]
    alta:
      class: s.f.
      text: Aumento rápido e forte de um preço ou de um número.
      example: A disparada do dólar encareceu as viagens.
      synonyms: [escalada, salto, alta]
      antonyms: [queda, tombo]
  family: [disparar, disparado]
  associated: [velocidade, galope, fuga, pressa, inflação]
  expression: [em disparada]
trunfo:
  senses:
    vantagem:
      class: s.m.
      text: Vantagem que alguém tem e pode usar na hora certa para vencer.
      example: Falar três línguas foi o trunfo dela na entrevista.
      synonyms: [vantagem, carta na manga, arma]
    baralho:
      class: s.m.
      labels: [games]
      text: Naipe que vale mais que os outros em certos jogos de cartas.
      example: Nesta mão, o trunfo é copas.
  associated: [cartada, estratégia, baralho, naipe, curinga, diferencial, negociação]
  expression: [ter um trunfo na manga]
cartada:
  senses:
    tentativa:
      class: s.f.
      text: Ação ousada com que alguém tenta decidir uma situação a seu favor.
      example: Baixar os preços foi a última cartada da loja.
      synonyms: [jogada, lance, tacada]
  family: [carta, carteado]
  associated: [trunfo, aposta, risco, blefe, estratégia]
  expression: [última cartada, cartada final]
desistente:
  senses:
    pessoa:
      class: s.2g.
      text: Quem abandona uma prova, um curso ou uma vaga antes do fim.
      example: As vagas dos desistentes vão para a lista de espera.
  family: [desistir, desistência]
  associated: [abandono, vaga, candidato, evasão, renúncia, suplente]
