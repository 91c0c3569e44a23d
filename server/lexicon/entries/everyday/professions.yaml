professor:
  senses:
    ensino:
      class: s.m.
      text: Pessoa que tem como trabalho ensinar, em uma escola, em uma universidade ou em aulas particulares.
      example: Tive um professor que me fez gostar de matemática.
      synonyms: [mestre, docente, educador]
    tecnico:
      class: s.m.
      labels: [football, informal]
      text: Modo como os jogadores chamam o técnico do time.
      example: O professor pediu para a gente marcar mais em cima.
      synonyms: [técnico, treinador]
  family: [professoral]
  broader: [profissional]
  narrower: [catedrático, alfabetizador]
  collective: [corpo docente, professorado]
  associated: [professora, aluno, escola, aula, ensinar, lousa, giz, prova, magistério, educação]
  expression: [professor particular, professor substituto]
médico:
  senses:
    profissional:
      class: s.m.
      text: Profissional formado para descobrir, tratar e prevenir as doenças das pessoas.
      example: Se a febre não baixar, vamos ao médico.
      synonyms: [doutor, clínico]
    relativo:
      class: adj.
      text: Que tem a ver com o cuidado da saúde e o tratamento de doenças.
      example: O ferido recebeu atendimento médico no local.
  family: [medicina, medicar, medicamento, medicinal]
  broader: [profissional]
  narrower: [pediatra, cirurgião, cardiologista, psiquiatra, ortopedista]
  collective: [junta]
  associated: [médica, paciente, hospital, consulta, receita, estetoscópio, jaleco, enfermeiro]
  expression: [médico de família, atestado médico]
enfermeiro:
  senses:
    profissional:
      class: s.m.
      text: Profissional de saúde que cuida dos pacientes de perto, dá os remédios e acompanha a recuperação deles.
      example: O enfermeiro passou de madrugada para medir a minha pressão.
  family: [enfermagem, enfermaria, enfermo, enfermidade]
  broader: [profissional]
  associated: [enfermeira, hospital, paciente, médico, plantão, curativo, injeção, vacina, soro, cuidar, posto de saúde]
dentista:
  senses:
    profissional:
      class: s.2g.
      text: Profissional que cuida da saúde da boca, trata cáries e corrige o sorriso.
      example: A dentista sempre puxa conversa quando estou de boca aberta.
      synonyms: [odontologista, odontólogo, cirurgião-dentista]
  family: [dente, dental, dentário, dentadura]
  broader: [profissional]
  narrower: [ortodontista]
  associated: [cárie, obturação, aparelho, gengiva, broca, anestesia, canal, consultório, odontologia, fio dental]
advogado:
  senses:
    profissional:
      class: s.m.
      text: Profissional formado em direito que orienta os clientes e defende os interesses deles na Justiça.
      example: Não assine nada antes de falar com um advogado.
      synonyms: [causídico]
    defensor:
      class: s.m.
      labels: [figurative]
      text: Pessoa que toma a defesa de alguém ou de uma ideia.
      example: Lá em casa o avô é o advogado das crianças.
      synonyms: [defensor, protetor]
  family: [advogar, advocacia, advocatício]
  broader: [profissional]
  narrower: [criminalista, tributarista]
  associated: [advogada, direito, lei, processo, juiz, tribunal, cliente, réu, promotor, honorários]
  expression: [advogado do diabo, advogado de defesa]
juiz:
  senses:
    justica:
      class: s.m.
      text: Autoridade que ouve os dois lados de um processo e decide de acordo com a lei.
      example: O juiz marcou a audiência para março.
      synonyms: [magistrado, julgador]
    esporte:
      class: s.m.
      text: Pessoa que faz cumprir as regras em uma partida ou competição.
      example: O juiz apitou pênalti no último minuto.
      synonyms: [árbitro]
  family: [juízo, juizado, judicial, julgar]
  broader: [autoridade]
  narrower: [desembargador]
  collective: [magistratura]
  associated: [juíza, tribunal, sentença, justiça, lei, réu, advogado, toga, júri]
  expression: [juiz de paz, juiz de direito]
engenheiro:
  senses:
    profissional:
      class: s.m.
      text: Profissional que usa a matemática e a ciência para projetar e construir obras, máquinas e sistemas.
      example: O engenheiro garantiu que a ponte aguenta o peso.
  family: [engenharia, engenho, engenhoso]
  broader: [profissional]
  associated: [engenheira, obra, projeto, cálculo, construção, estrutura, máquina, arquiteto, capacete, tecnologia]
  expression: [engenheiro civil, engenheiro agrônomo, engenheiro de obra pronta]
arquiteto:
  vowel: open
  senses:
    profissional:
      class: s.m.
      text: Profissional que imagina e desenha casas, prédios e outros espaços, pensando no uso e na beleza deles.
      example: O arquiteto sugeriu derrubar a parede da cozinha.
    idealizador:
      class: s.m.
      labels: [figurative]
      text: Pessoa que planeja em detalhes algo difícil de realizar.
      example: O embaixador foi o arquiteto do acordo de paz.
      synonyms: [idealizador, mentor, artífice]
  family: [arquitetura, arquitetar, arquitetônico]
  broader: [profissional]
  associated: [arquiteta, projeto, planta, maquete, fachada, prédio, casa, reforma, engenheiro, urbanista, paisagista, prancheta]
policial:
  senses:
    agente:
      class: s.2g.
      text: Agente público que tem o dever de proteger as pessoas, evitar crimes e investigá-los.
      example: Uma policial nos ajudou a achar o menino perdido.
      synonyms: [guarda, tira]
    relativo:
      class: adj.
      text: Que tem a ver com crimes e com o trabalho de quem os investiga.
      example: Adoro romance policial, mas nunca acerto o culpado.
  family: [polícia, policiar, policiamento]
  broader: [agente, servidor público]
  narrower: [delegado, investigador]
  collective: [patrulha]
  associated: [delegacia, viatura, farda, distintivo, algema, segurança, ronda, lei]
  expression: [policial militar, policial civil]
bombeiro:
  senses:
    resgate:
      class: s.m.
      text: Profissional treinado para apagar incêndios e salvar pessoas em perigo.
      example: Os bombeiros controlaram o fogo antes do amanhecer.
    encanador:
      class: s.m.
      labels: [rio-de-janeiro, minas-gerais]
      text: Profissional que instala e conserta canos e torneiras.
      example: Chamei um bombeiro para ver o vazamento da pia.
      synonyms: [encanador]
  family: [bomba, bombear]
  broader: [profissional]
  collective: [corpo de bombeiros, brigada]
  associated: [bombeira, incêndio, fogo, resgate, mangueira, hidrante, extintor, sirene, escada, salva-vidas, emergência]
soldado:
  senses:
    militar:
      class: s.m.
      text: Militar que serve em um exército ou na polícia, principalmente o do grau mais baixo.
      example: Os soldados marchavam em silêncio debaixo de chuva.
      synonyms: [combatente]
    unido:
      class: adj.
      text: Que foi unido a outra peça com metal derretido.
      example: A grade é soldada no portão e não sai.
  family: [soldo]
  broader: [militar]
  narrower: [recruta, fuzileiro]
  collective: [tropa, pelotão, batalhão, exército]
  associated: [quartel, farda, guerra, sargento, cabo, continência, marchar, trincheira]
  expression: [soldado raso, soldado de chumbo]
motorista:
  senses:
    condutor:
      class: s.2g.
      text: Pessoa que dirige um carro, um ônibus ou um caminhão, por profissão ou não.
      example: Motorista, vou descer no próximo ponto!
      synonyms: [condutor, chofer]
  family: [motor, motorizado]
  narrower: [taxista, caminhoneiro, manobrista]
  associated: [dirigir, carro, ônibus, volante, trânsito, passageiro, habilitação, multa, piloto]
  expression: [carteira de motorista, motorista de aplicativo, motorista da rodada]
piloto:
  vowel: closed
  senses:
    condutor:
      class: s.2g.
      text: Pessoa que conduz um avião, uma embarcação ou um veículo de corrida.
      example: O piloto avisou que íamos passar por uma turbulência.
    teste:
      class: s.m.
      text: Primeira versão de um programa ou de um projeto, feita para testar a ideia.
      example: Gravaram o piloto da série, mas ela nunca foi ao ar.
      synonyms: [teste, protótipo]
  family: [pilotar, pilotagem, copiloto]
  broader: [condutor]
  narrower: [aviador]
  whole: [tripulação]
  associated: [avião, helicóptero, cabine, voo, comandante, brevê, corrida, autódromo, capacete]
  expression: [piloto automático, piloto de provas]
cozinheiro:
  senses:
    profissional:
      class: s.m.
      text: Pessoa que prepara a comida, por profissão ou por gosto.
      example: Diga ao cozinheiro que o peixe estava perfeito.
      synonyms: [mestre-cuca]
  family: [cozinha, cozinhar]
  broader: [profissional]
  narrower: [churrasqueiro, chapeiro]
  associated: [cozinheira, restaurante, comida, receita, panela, fogão, tempero, avental, garçom, confeiteiro, gastronomia]
  expression: [cozinheiro de mão cheia]
garçom:
  senses:
    profissional:
      class: s.m.
      text: Pessoa que anota os pedidos e serve as mesas em um restaurante ou bar.
      example: Garçom, traz a conta, por favor.
      synonyms: [empregado de mesa]
    futebol:
      class: s.m.
      labels: [football, informal]
      text: Jogador que dá muitos passes para os companheiros fazerem gol.
      example: Com doze assistências, ele é o garçom do campeonato.
  family: [garçonete]
  broader: [profissional, atendente]
  associated: [restaurante, bar, bandeja, cardápio, pedido, gorjeta, conta, comanda, mesa, servir, freguês, cozinheiro, bufê]
padeiro:
  senses:
    profissional:
      class: s.m.
      text: Pessoa que tem como trabalho fazer ou vender pão.
      example: O padeiro acorda às três para preparar a primeira fornada.
      synonyms: [panificador]
  family: [padaria, pão]
  broader: [profissional]
  associated: [padeira, farinha, fermento, massa, forno, fornada, sovar, assar, trigo, madrugada, confeiteiro, avental, broa, rosca]
pedreiro:
  senses:
    profissional:
      class: s.m.
      text: Profissional que levanta paredes e faz outras partes de uma construção com tijolo e cimento.
      example: O pedreiro prometeu terminar o muro até sexta.
  family: [pedra, pedreira]
  broader: [operário, profissional]
  associated: [obra, tijolo, cimento, argamassa, reboco, andaime, prumo, servente, mestre de obras, reforma, alvenaria]
  expression: [colher de pedreiro]
mecânico:
  senses:
    profissional:
      class: s.m.
      text: Profissional que conserta carros, motores e outras máquinas.
      example: O mecânico descobriu o defeito só pelo barulho.
    maquina:
      class: adj.
      text: Que tem a ver com máquinas ou funciona por meio de peças que se movem.
      example: Uma falha mecânica atrasou o voo.
    automatico:
      class: adj.
      labels: [figurative]
      text: Que se faz sem pensar, por puro hábito.
      example: Respondeu com um bom-dia mecânico, sem tirar os olhos da tela.
      synonyms: [automático, maquinal]
      antonyms: [consciente, pensado]
  family: [mecânica, mecanismo, mecanizar]
  broader: [profissional]
  associated: [oficina, carro, motor, conserto, graxa, ferramenta, peça, revisão, óleo, borracheiro, funileiro]
  expression: [touro mecânico]
agricultor:
  senses:
    profissional:
      class: s.m.
      text: Pessoa que vive de cultivar a terra, plantando e colhendo.
      example: Os agricultores esperam a primeira chuva para plantar o milho.
      synonyms: [lavrador, cultivador, plantador]
  family: [agricultura, agrícola]
  broader: [produtor rural]
  narrower: [cafeicultor, horticultor]
  associated: [agricultora, lavoura, roça, terra, plantar, colheita, safra, semente, enxada, trator, fazendeiro]
  expression: [agricultor familiar]
pescador:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa que tira peixes do mar ou dos rios, para viver disso ou por lazer.
      example: Os pescadores saem de jangada antes de o dia clarear.
  family: [pescar, pesca, pescaria, pescado, pesqueiro]
  narrower: [jangadeiro]
  associated: [pescadora, peixe, rede, anzol, isca, vara, tarrafa, barco, mar, rio]
  expression: [história de pescador]
vendedor:
  senses:
    profissional:
      class: s.m.
      text: Pessoa que oferece produtos ou serviços e atende quem quer comprá-los.
      example: O vendedor era tão bom que saí com dois pares de sapatos.
      antonyms: [comprador]
  family: [vender, venda, revendedor]
  broader: [profissional]
  narrower: [balconista, camelô, feirante, mascate]
  associated: [vendedora, loja, cliente, comércio, comissão, desconto, mercadoria, comerciante]
  expression: [vendedor ambulante]
carteiro:
  senses:
    profissional:
      class: s.m.
      text: Funcionário do correio que entrega a correspondência e as encomendas de porta em porta.
      example: O cachorro late toda vez que o carteiro passa.
  family: [carta]
  broader: [entregador, profissional]
  associated: [correio, correspondência, encomenda, envelope, selo, endereço, entrega, telegrama, destinatário, remetente, caixa de correio, mensageiro, campainha]
jornalista:
  senses:
    profissional:
      class: s.2g.
      text: Profissional que apura os fatos e os conta ao público em forma de notícia.
      example: A jornalista ouviu vinte pessoas antes de publicar a reportagem.
  family: [jornal, jornalismo, jornalístico]
  broader: [profissional, comunicador]
  narrower: [repórter, correspondente, âncora]
  collective: [imprensa]
  associated: [notícia, reportagem, entrevista, redação, fonte, pauta, furo, manchete]
escritor:
  senses:
    autor:
      class: s.m.
      text: Pessoa que cria livros, como romances, contos e crônicas.
      example: O escritor levou dez anos para terminar o romance.
      synonyms: [autor, literato]
  family: [escrever, escrita, escrito]
  broader: [artista]
  narrower: [romancista, poeta, contista, cronista, dramaturgo]
  associated: [escritora, livro, literatura, leitor, editora, personagem, inspiração, pseudônimo]
ator:
  senses:
    artista:
      class: s.m.
      text: Artista que representa personagens no teatro, no cinema ou na televisão.
      example: O ator esqueceu a fala e improvisou a cena inteira.
      synonyms: [intérprete]
    participante:
      class: s.m.
      labels: [formal]
      text: Pessoa ou grupo que tem parte ativa em um acontecimento.
      example: Os estudantes foram atores importantes daquela mudança.
      synonyms: [agente, participante]
  family: [atuar, atuação, ato]
  broader: [artista]
  narrower: [galã, comediante, figurante, dublador]
  collective: [elenco, trupe]
  associated: [atriz, personagem, papel, teatro, cinema, novela, palco, ensaio]
  expression: [ator coadjuvante]
atriz:
  senses:
    artista:
      class: s.f.
      text: Mulher que representa personagens no teatro, no cinema ou na televisão.
      example: A atriz aprendeu a tocar piano para fazer o papel.
      synonyms: [intérprete]
  family: [atuar, atuação]
  broader: [artista]
  collective: [elenco]
  associated: [ator, personagem, papel, protagonista, estrela, teatro, cinema, novela, palco, camarim, cena]
  expression: [atriz coadjuvante]
cantor:
  senses:
    artista:
      class: s.m.
      text: Artista que faz música com a própria voz.
      example: O cantor virou o microfone e a plateia terminou o refrão.
      synonyms: [intérprete, vocalista]
  family: [cantar, canto, canção, cantoria]
  broader: [músico, artista]
  narrower: [tenor, barítono, seresteiro]
  collective: [coro, coral]
  associated: [cantora, voz, música, microfone, show, banda, palco, fã]
  expression: [cantor de chuveiro]
pintor:
  senses:
    artista:
      class: s.m.
      text: Artista que cria imagens com tinta sobre tela, papel ou outra superfície.
      example: O pintor retratou a mesma ponte em todas as estações do ano.
    paredes:
      class: s.m.
      text: Profissional que passa tinta em paredes, portas e fachadas.
      example: O pintor volta amanhã para dar a segunda demão.
  family: [pintar, pintura, pictórico]
  broader: [artista]
  narrower: [retratista, aquarelista, muralista]
  associated: [pintora, quadro, tela, pincel, tinta, paleta, cavalete, ateliê, cor, escultor]
palhaço:
  senses:
    artista:
      class: s.m.
      text: Artista de rosto pintado, nariz vermelho e roupa engraçada, que faz o público rir.
      example: O palhaço tropeçou no próprio sapato e a criançada veio abaixo.
    brincalhao:
      class: s.m.
      labels: [informal]
      text: Pessoa que vive fazendo graça.
      example: Ele sempre foi o palhaço da turma.
      synonyms: [brincalhão, gaiato, piadista]
    bobo:
      class: s.m.
      labels: [informal, pejorative]
      text: Pessoa que é enganada ou que ninguém leva a sério.
      example: Esperei duas horas e ninguém veio, me fizeram de palhaço.
      synonyms: [bobo, tolo]
  family: [palhaçada]
  broader: [artista, comediante]
  associated: [circo, picadeiro, riso, gargalhada, nariz, peruca, maquiagem, cambalhota, piada, malabarista, bufão, arlequim, mímico]
cientista:
  senses:
    profissional:
      class: s.2g.
      text: Pessoa que investiga como o mundo funciona por meio de observações, cálculos e experimentos.
      example: Cientistas descobriram uma nova espécie de sapo na serra.
      synonyms: [pesquisador]
  family: [ciência, científico]
  broader: [profissional]
  narrower: [físico, químico, biólogo, astrônomo, geólogo]
  associated: [pesquisa, laboratório, experimento, descoberta, teoria, hipótese, microscópio, universidade]
  expression: [cientista político, cientista de dados]
padre:
  senses:
    sacerdote:
      class: s.m.
      text: Homem ordenado pela Igreja católica ou ortodoxa para celebrar missas, batizar e ouvir confissões.
      example: O padre que casou meus pais também me batizou.
      synonyms: [sacerdote, presbítero]
  broader: [religioso, clérigo]
  narrower: [pároco, vigário, capelão]
  collective: [clero]
  associated: [missa, igreja, paróquia, batina, sermão, confissão, seminário, bispo, freira, pastor]
  expression: [ensinar o padre a rezar missa, santo padre]
