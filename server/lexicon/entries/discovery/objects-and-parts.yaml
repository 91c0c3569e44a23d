ampulheta:
  vowel: closed
  senses:
    relogio:
      class: s.f.
      text: Objeto que mede o tempo pela areia que escorre de um vaso de vidro para outro.
      example: Deitou a ampulheta de lado, na esperança de que as férias não acabassem.
      synonyms: [relógio de areia]
  broader: [relógio]
  associated: [areia, clepsidra, tempo, efêmero, átimo, pêndulo, escoar]
caleidoscópio:
  senses:
    brinquedo:
      class: s.m.
      text: Tubo com espelhos e caquinhos coloridos que formam um desenho novo a cada giro.
      example: Chamou a irmã para ver, mas o caleidoscópio já tinha mudado de ideia.
      synonyms: [calidoscópio]
    variedade:
      class: s.m.
      labels: [figurative]
      text: Conjunto de cores, imagens ou sensações que não param de mudar.
      example: A feira de sábado é um caleidoscópio de frutas e sotaques.
  family: [caleidoscópico]
  broader: [brinquedo]
  associated: [espelho, simetria, mosaico, vitral, prisma, iridescente, mandala]
astrolábio:
  senses:
    instrumento:
      class: s.m.
      text: Antigo disco de metal com que os navegantes mediam a altura dos astros para se orientar.
      example: Com um astrolábio e uma estrela, o piloto sabia a que altura do mundo estava.
  broader: [instrumento]
  associated: [sextante, bússola, caravela, latitude, zênite, cartógrafo, firmamento, quadrante]
sextante:
  senses:
    instrumento:
      class: s.m.
      labels: [nautical]
      text: Instrumento com luneta e espelhos que mede o ângulo entre um astro e o horizonte.
      example: A velejadora leva um sextante, porque estrela não fica sem bateria.
  broader: [instrumento]
  part: [luneta, espelho]
  associated: [astrolábio, bússola, latitude, horizonte, singrar, cartógrafo]
clepsidra:
  senses:
    relogio:
      class: s.f.
      text: Relógio antigo que marca o tempo pela água que pinga de um vaso.
      example: Na Grécia antiga, o orador falava enquanto houvesse água na clepsidra.
      synonyms: [relógio de água]
  broader: [relógio]
  associated: [ampulheta, gota, gotejar, escoar, tempo, relógio de sol, ânfora, antiguidade]
cata-vento:
  senses:
    brinquedo:
      class: s.m.
      text: Brinquedo com pás de papel ou plástico, presas a uma vareta, que giram com o ar.
      example: Como não ventava, o menino saiu correndo para ajudar o cata-vento.
    indicador:
      class: s.m.
      text: Peça que gira no alto de torres e telhados para mostrar de que lado o ar sopra.
      example: O galo do cata-vento amanheceu olhando para o sul.
      synonyms: [grimpa, veleta]
  family: [vento, catar]
  broader: [brinquedo]
  associated: [biruta, moinho, pipa, aragem, rodopiar, lufada]
biruta:
  senses:
    amalucado:
      class: adj.
      labels: [informal, brazil]
      text: Que tem ideias ou modos meio malucos.
      example: Foi dele a ideia biruta de fazer piquenique no telhado.
      synonyms: [amalucado, maluco, doido]
      antonyms: [sensato]
    indicador:
      class: s.f.
      text: Cone de pano preso a um mastro, que mostra a direção do vento nos aeroportos.
      example: No campo de pouso, só a biruta e duas vacas esperavam o avião.
  associated: [vento, cata-vento, aeródromo, anemômetro, mastro, lufada, decolagem, parapente]
aldrava:
  senses:
    argola:
      class: s.f.
      text: Argola ou peça de metal presa à porta, com que se bate para chamar quem está dentro.
      example: A aldrava era um leão feroz, mas quem abriu a porta foi uma velhinha de pantufas.
      synonyms: [aldraba]
  whole: [porta]
  associated: [campainha, ferrolho, tramela, soleira, umbral, postigo, casarão, bronze]
claraboia:
  vowel: open
  senses:
    abertura:
      class: s.f.
      text: Abertura coberta de vidro no teto, feita para deixar entrar a luz do dia.
      example: Pôs a cama debaixo da claraboia para ter a lua de abajur.
  broader: [abertura]
  whole: [telhado]
  associated: [água-furtada, sótão, réstia, vitral, cúpula, escotilha, claridade]
alpendre:
  senses:
    varanda:
      class: s.m.
      text: Espaço coberto e aberto na frente ou ao lado da casa, com o teto apoiado em colunas.
      example: Do alpendre, o avô fiscalizava a chuva.
      synonyms: [varanda]
  family: [alpendrado]
  whole: [casa]
  associated: [rede, beiral, soleira, terreiro, caramanchão, cadeira de balanço, aragem]
soleira:
  senses:
    porta:
      class: s.f.
      text: Faixa de pedra ou de madeira que fica no chão, no vão de uma porta.
      example: A visita se despediu às oito e conversou na soleira até as dez.
      synonyms: [limiar]
  whole: [porta]
  associated: [umbral, batente, capacho, degrau, aldrava, alpendre, peitoril, vestíbulo]
beiral:
  senses:
    telhado:
      class: s.m.
      text: Parte do telhado que avança para fora da parede.
      example: As andorinhas alugam o nosso beiral todo verão e pagam em música.
      synonyms: [beirado]
  family: [beira, beirada]
  whole: [telhado]
  associated: [calha, telha, cumeeira, gárgula, andorinha, alpendre]
cumeeira:
  senses:
    telhado:
      class: s.f.
      text: Linha mais alta do telhado, onde os dois lados inclinados se encontram.
      example: O gato desfilava pela cumeeira, recortado contra a lua.
  family: [cume, cumeada]
  whole: [telhado]
  associated: [beiral, viga, caibro, telha, água-furtada, mutirão]
  expression: [festa da cumeeira]
cobogó:
  senses:
    bloco:
      class: s.m.
      labels: [brazil, architecture]
      text: Bloco vazado com que se fazem paredes que deixam passar o vento e a luz.
      example: Às quatro da tarde, o cobogó estende uma renda de sol no chão da cozinha.
      synonyms: [combogó, elemento vazado]
  broader: [bloco]
  associated: [gelosia, muxarabi, treliça, ventilação, réstia, azulejo, fachada, modernismo]
gelosia:
  senses:
    grade:
      class: s.f.
      text: Grade de ripas cruzadas numa janela, por onde se vê a rua sem ser visto.
      example: Atrás da gelosia, alguém ouvia a serenata e fingia dormir.
      synonyms: [rótula]
  broader: [treliça]
  whole: [janela]
  associated: [veneziana, muxarabi, cobogó, postigo, sobrado, bisbilhotar, penumbra]
gárgula:
  senses:
    escultura:
      class: s.f.
      text: Bica de pedra em forma de criatura fantástica, que joga a água do telhado longe da parede.
      example: Na seca, um pardal fez ninho na boca da gárgula mais temível da catedral.
  broader: [escultura]
  associated: [catedral, gótico, calha, beiral, carranca, quimera, campanário, chafariz]
caramanchão:
  senses:
    abrigo:
      class: s.m.
      text: Armação coberta de trepadeiras que forma um abrigo de sombra no jardim.
      example: Almoçamos sob o caramanchão, com a sobremesa pendurada em cachos sobre nós.
      synonyms: [caramanchel, pérgula, latada]
  whole: [jardim]
  associated: [trepadeira, buganvília, parreira, gavinha, treliça, alpendre, coreto, idílio]
coreto:
  vowel: closed
  senses:
    palco:
      class: s.m.
      text: Pequeno palco coberto, no meio de uma praça, onde as bandas tocam.
      example: Meus avós se conheceram dando voltas no coreto, cada um num sentido.
  family: [coro]
  broader: [pavilhão]
  whole: [praça]
  associated: [retreta, fanfarra, quermesse, chafariz, realejo, pacato]
  expression: [bagunçar o coreto]
água-furtada:
  senses:
    comodo:
      class: s.f.
      text: Cômodo logo abaixo do telhado, com janela que se abre sobre as telhas.
      example: Na água-furtada cabiam uma cama, uma mesa e a cidade inteira pela janela.
      synonyms: [mansarda, trapeira]
  broader: [cômodo]
  associated: [sótão, claraboia, cumeeira, telhado, sobrado, mirante, desvão, ateliê]
mirante:
  senses:
    lugar:
      class: s.m.
      text: Lugar alto de onde se aprecia uma vista ampla.
      example: Reclamou dos trezentos degraus até chegar ao mirante e ficar sem assunto.
      synonyms: [miradouro, belvedere]
  family: [mirar]
  associated: [panorama, horizonte, píncaro, luneta, paisagem, descortinar, pitoresco, falésia]
moringa:
  senses:
    vaso:
      class: s.f.
      text: Vaso de barro, bojudo e de gargalo estreito, que mantém a água fresca.
      example: Água de moringa tem gosto de casa de avó.
      synonyms: [bilha, quartinha, moringue]
  broader: [vasilha]
  part: [gargalo, bojo]
  associated: [barro, oleiro, talha, cântaro, cacimba, gorgolejar]
candeeiro:
  senses:
    luminaria:
      class: s.m.
      text: Utensílio que ilumina queimando óleo ou querosene, muitas vezes com um vidro em volta da chama.
      example: O forró só acabou quando o querosene do candeeiro se rendeu.
      synonyms: [lampião]
    abajur:
      class: s.m.
      labels: [portugal]
      text: Aparelho de luz elétrica, de mesa, de teto ou de rua.
      example: Adormeceu com o livro aberto e o candeeiro aceso.
      synonyms: [luminária]
  family: [candeia]
  part: [pavio, manga]
  associated: [lamparina, querosene, castiçal, bruxulear, penumbra, serão]
lamparina:
  senses:
    luz:
      class: s.f.
      text: Pequeno recipiente com óleo ou querosene e um pavio, que dá uma luz fraca.
      example: Aprendeu a ler à luz de lamparina, soletrando folhetos de cordel.
      synonyms: [candeia]
  family: [lâmpada, lampião]
  part: [pavio]
  associated: [candeeiro, querosene, chama, bruxulear, fuligem, penumbra]
bibelô:
  senses:
    enfeite:
      class: s.m.
      text: Pequeno objeto delicado que enfeita móveis e prateleiras.
      example: O gato passou entre quarenta bibelôs e derrubou só o que queria.
  broader: [enfeite]
  associated: [porcelana, cristaleira, estatueta, miniatura, suvenir, badulaque, quinquilharia, penteadeira]
badulaque:
  senses:
    penduricalho:
      class: s.m.
      text: Enfeite de pendurar ou coisinha de pouco valor que se gosta de guardar.
      example: O chaveiro tinha onze badulaques e uma única chave.
      synonyms: [penduricalho, berloque, bugiganga, quinquilharia]
  associated: [balangandã, pingente, bibelô, miçanga, cacareco, emperiquitar, tilintar, bijuteria]
cacareco:
  vowel: open
  senses:
    traste:
      class: s.m.
      labels: [informal]
      text: Objeto velho e gasto, que já não vale quase nada.
      example: Foi jogar fora os cacarecos e voltou com todos, cada um com sua história.
      synonyms: [traste, tareco, tralha, velharia, bugiganga]
  associated: [sótão, baú, quinquilharia, badulaque, escarafunchar, brechó, relíquia, geringonça]
geringonça:
  senses:
    aparelho:
      class: s.f.
      labels: [informal]
      text: Máquina ou armação esquisita e malfeita, que parece prestes a desmontar.
      example: A geringonça tremia, apitava e soltava fumaça, mas o café saía ótimo.
      synonyms: [engenhoca, traquitana, caranguejola]
  associated: [gambiarra, trambolho, calhambeque, parafernália, manivela, improviso, estapafúrdio, cacareco]
engenhoca:
  vowel: open
  senses:
    invento:
      class: s.f.
      text: Aparelho simples e criativo, inventado com o que se tem à mão.
      example: Com um despertador e um funil, montou uma engenhoca que rega as violetas.
      synonyms: [geringonça, traquitana]
  family: [engenho, engenhoso, engenhosidade]
  broader: [invento]
  associated: [gambiarra, engrenagem, roldana, inventor, mirabolante]
quinquilharia:
  senses:
    miudeza:
      class: s.f.
      text: Objeto miúdo e barato, ou um monte deles.
      example: No bolso do menino havia um tesouro que os adultos chamavam de quinquilharia.
      synonyms: [bugiganga, miudeza, badulaque, bagatela]
      antonyms: [preciosidade]
  family: [quinquilheiro]
  associated: [bazar, mascate, armarinho, cacareco, bibelô, miscelânea, garimpar]
dedal:
  senses:
    protetor:
      class: s.m.
      text: Capinha dura que protege a ponta do dedo de quem empurra a agulha ao costurar.
      example: Na casa de bonecas, o dedal da avó virou balde.
  family: [dedo, dedeira]
  associated: [agulha, costureira, alinhavar, retrós, carretel, cerzir, alfineteira]
ilhós:
  senses:
    aro:
      class: s.m.
      text: Furinho com aro de metal por onde passa um cadarço ou um cordão.
      example: De língua de fora, acertou o cadarço no último ilhós e pediu aplausos.
      synonyms: [ilhó]
  broader: [aviamento]
  associated: [cadarço, cordão, tênis, rebite, colchete, presilha, lona, armarinho]
algibeira:
  senses:
    bolso:
      class: s.f.
      text: Bolso costurado por dentro da roupa, ou saquinho que se levava preso à cintura.
      example: O bisavô tirava da algibeira o relógio e, com sorte, uma bala de hortelã.
      synonyms: [bolso]
  associated: [colete, vintém, tostão, alforje, bornal, monóculo]
  expression: [relógio de algibeira, pergunta de algibeira]
monóculo:
  senses:
    lente:
      class: s.m.
      text: Lente redonda que se usa encaixada diante de um olho só.
      example: O espanto do barão foi tanto que o monóculo caiu na sopa.
    visor:
      class: s.m.
      labels: [brazil]
      text: Pequeno visor de plástico com uma fotografia dentro, que se olha contra a luz.
      example: Dentro do monóculo azul, minha mãe tem seis anos para sempre.
  family: [óculos, binóculo, monocular]
  broader: [lente]
  associated: [pincenê, lupa, cartola, bengala, algibeira]
badalo:
  senses:
    sino:
      class: s.m.
      text: Peça pendurada dentro do sino, que bate nele e o faz soar.
      example: Enrolaram uma meia no badalo, e a vila inteira perdeu a hora.
  family: [badalar, badalada]
  whole: [sino, sineta]
  associated: [repicar, carrilhão, campanário, sineiro, bronze]
gargalo:
  senses:
    garrafa:
      class: s.m.
      text: Parte estreita e comprida da garrafa, logo abaixo da boca.
      example: Até hoje ninguém sabe como o navio passou pelo gargalo.
    obstaculo:
      class: s.m.
      labels: [figurative]
      text: Ponto em que um fluxo se aperta e atrasa todo o resto.
      example: O gargalo das nossas manhãs é ter um banheiro só.
      synonyms: [entrave, obstáculo]
  whole: [garrafa, moringa, frasco]
  associated: [rolha, bojo, funil, saca-rolhas, gorgolejar, gole]
lombada:
  senses:
    rua:
      class: s.f.
      labels: [brazil]
      text: Elevação construída de um lado a outro da rua para os carros irem mais devagar.
      example: Passou pela lombada bem devagar, com o bolo no colo.
      synonyms: [quebra-molas]
    livro:
      class: s.f.
      text: Lado do livro em que as folhas se prendem e que fica à vista na estante.
      example: Em casa alheia, entorta logo o pescoço para ler as lombadas.
      synonyms: [dorso, lombo]
  associated: [rua, trânsito, livro, capa, encadernação, estante, orelha, colofão, calhamaço, alfarrábio]
lúnula:
  senses:
    unha:
      class: s.f.
      labels: [anatomy]
      text: Mancha clara em forma de meia-lua que fica na base da unha.
      example: Ao saber o que era a lúnula, a menina anunciou que tinha dez luas nas mãos.
      synonyms: [meia-lua]
  family: [lua, lunar]
  whole: [unha]
  associated: [cutícula, sabugo, polegar, falange, glabela, hálux]
glabela:
  vowel: open
  senses:
    testa:
      class: s.f.
      labels: [anatomy]
      text: Pedacinho da testa que fica entre as duas sobrancelhas.
      example: No terceiro dia de praia, a ruga da glabela também tirou férias.
  whole: [testa, rosto]
  associated: [sobrancelha, cenho, franzir, têmpora, semblante, lúnula, cocuruto]
hálux:
  senses:
    dedo:
      class: s.m.
      labels: [anatomy]
      text: O dedo grande do pé.
      example: Mandou o hálux na frente para saber se a piscina estava fria.
      synonyms: [dedão]
  broader: [dedo]
  whole: [pé]
  part: [falange, unha]
  associated: [artelho, polegar, mindinho, topada, lúnula]
cocuruto:
  senses:
    cabeca:
      class: s.m.
      labels: [informal]
      text: O ponto mais alto da cabeça.
      example: Ganhou um beijo no cocuruto e foi para a escola blindado.
      synonyms: [coruto]
    topo:
      class: s.m.
      text: A parte de cima de um morro, de uma árvore ou de outra coisa alta.
      example: Há uma capelinha branca no cocuruto do morro.
      synonyms: [topo, cume, cimo]
  whole: [cabeça]
  associated: [moleira, cachola, redemoinho, cafuné, cangote, topete, píncaro]
úvula:
  senses:
    garganta:
      class: s.f.
      labels: [anatomy]
      text: Pequena ponta em forma de gota que fica pendurada no fundo da boca.
      example: Da primeira fila, dava para ver a úvula do tenor vibrando.
      synonyms: [campainha]
  family: [uvular]
  whole: [palato, boca]
  associated: [garganta, amígdala, gargarejo, bocejo, goela, otorrinolaringologista]
escotilha:
  senses:
    abertura:
      class: s.f.
      text: Abertura com tampa que dá passagem num navio, num submarino ou numa nave.
      example: A astronauta abriu a escotilha, e lá estava a Terra inteira.
  broader: [abertura]
  whole: [navio, submarino]
  associated: [convés, vigia, alçapão, porão, periscópio, claraboia]
ábaco:
  senses:
    calculadora:
      class: s.m.
      text: Moldura com bolinhas que deslizam em varetas, usada para fazer contas.
      example: O dono da mercearia conferia no ábaco o resultado da calculadora.
  broader: [instrumento]
  part: [vareta, moldura]
  associated: [aritmética, cálculo, calculadora, algarismo, tabuada, dezena]
relicário:
  senses:
    lembranca:
      class: s.m.
      text: Caixinha ou medalhão em que se guarda algo sagrado ou uma lembrança muito querida.
      example: No relicário da avó cabiam um retrato e um cacho de cabelo.
  family: [relíquia]
  associated: [medalhão, pingente, retrato, lembrança, saudade, oratório, tesouro, reminiscência]
berloque:
  vowel: open
  senses:
    enfeite:
      class: s.m.
      text: Enfeite miúdo que balança pendurado numa pulseira ou numa corrente.
      example: A cada viagem, ela acrescenta um berloque à pulseira.
      synonyms: [pingente, penduricalho]
  broader: [enfeite]
  associated: [pulseira, corrente, colar, balangandã, amuleto, figa, miçanga, tilintar]
