céu:
  senses:
    espaco:
      class: s.m.
      text: Espaço que se vê lá no alto, azul de dia e escuro à noite, onde aparecem as nuvens, o sol e as estrelas.
      example: Hoje não tem uma nuvem no céu.
      synonyms: [firmamento]
    paraiso:
      class: s.m.
      text: Em várias religiões, lugar de felicidade onde está Deus e para onde vão as almas dos bons.
      example: Disseram ao menino que o avô tinha ido para o céu.
      synonyms: [paraíso]
      antonyms: [inferno]
  family: [celeste, celestial, arranha-céu]
  associated: [azul, nuvem, sol, lua, estrela, horizonte, atmosfera, terra, voar, anjo]
  expression: [cair do céu, a céu aberto, céu da boca, mover céus e terras, o céu é o limite, céu de brigadeiro]
sol:
  vowel: open
  senses:
    astro:
      class: s.m.
      text: Estrela em torno da qual a Terra gira e que nos dá a luz e o calor do dia.
      example: Acordamos cedo para ver o sol nascer.
      synonyms: [astro-rei]
    luz:
      class: s.m.
      text: A luz e o calor que vêm do céu nos dias sem nuvens.
      example: Estenda a toalha no sol para secar.
      antonyms: [sombra]
    nota:
      class: s.m.
      labels: [music]
      text: Quinta nota da escala musical, entre o fá e o lá.
      example: A música começa com um acorde de sol.
  family: [solar, ensolarado, insolação, girassol, guarda-sol]
  broader: [estrela, astro]
  whole: [sistema solar]
  associated: [lua, luz, calor, dia, verão, praia, céu, amanhecer, eclipse]
  expression: [pôr do sol, de sol a sol, tapar o sol com a peneira, um lugar ao sol, ver o sol nascer quadrado]
lua:
  senses:
    astro:
      class: s.f.
      text: Astro que gira em volta da Terra e brilha à noite, parecendo mudar de forma ao longo do mês.
      example: A lua estava tão clara que nem acendemos a lanterna.
    satelite:
      class: s.f.
      labels: [astronomy]
      text: Astro que gira em volta de qualquer planeta.
      example: Marte tem duas luas pequenas.
      synonyms: [satélite]
  family: [luar, lunar, enluarado, lunático, meia-lua]
  broader: [astro, corpo celeste]
  part: [cratera]
  associated: [noite, sol, estrela, fase, crescente, minguante, eclipse, maré, astronauta]
  expression: [lua cheia, lua nova, lua de mel, no mundo da lua, ser de lua]
estrela:
  vowel: closed
  senses:
    astro:
      class: s.f.
      text: Astro que tem luz própria e que vemos à noite como um pontinho brilhante no céu.
      example: Longe da cidade dá para ver muito mais estrelas.
    famoso:
      class: s.f.
      labels: [figurative]
      text: Artista ou atleta muito famoso, ou quem mais se destaca num grupo.
      example: A estrela do time ficou no banco.
      synonyms: [celebridade, ídolo, destaque]
    figura:
      class: s.f.
      text: Figura de cinco ou mais pontas, usada como enfeite, símbolo ou nota de qualidade.
      example: Dei cinco estrelas para o motorista.
  family: [estrelado, estelar, estrelar, estrelato, estrela-do-mar]
  broader: [astro, corpo celeste]
  narrower: [sol, supernova, anã branca]
  whole: [galáxia]
  collective: [constelação]
  associated: [céu, noite, lua, brilhar, planeta, telescópio]
  expression: [estrela cadente, ver estrelas, cinco estrelas]
planeta:
  vowel: closed
  senses:
    astro:
      class: s.m.
      text: Astro grande e redondo, sem luz própria, que gira em torno de uma estrela.
      example: Júpiter é o maior planeta do sistema solar.
    mundo:
      class: s.m.
      text: O mundo em que vivemos.
      example: A final foi vista por gente do planeta inteiro.
      synonyms: [mundo, terra, globo]
  family: [planetário, interplanetário]
  broader: [astro, corpo celeste]
  narrower: [exoplaneta, gigante gasoso]
  part: [núcleo, atmosfera]
  whole: [sistema solar]
  associated: [órbita, sol, estrela, satélite, espaço, gravidade, astronomia]
  expression: [de outro planeta, planeta vermelho, planeta anão]
universo:
  vowel: open
  senses:
    cosmo:
      class: s.m.
      text: Tudo o que existe, o espaço inteiro com as suas galáxias, estrelas e planetas.
      example: Será que estamos sozinhos no universo?
      synonyms: [cosmo]
    meio:
      class: s.m.
      labels: [figurative]
      text: Conjunto de pessoas, coisas e ideias ligadas a uma atividade ou a uma história.
      example: Foi o tio quem a apresentou ao universo dos quadrinhos.
      synonyms: [mundo, meio, ambiente, esfera]
  family: [universal, universalidade, multiverso]
  part: [galáxia, estrela, planeta, nebulosa, buraco negro]
  associated: [espaço, infinito, astronomia, cosmologia, matéria, ano-luz]
  expression: [universo paralelo, centro do universo]
cometa:
  vowel: closed
  senses:
    astro:
      class: s.m.
      text: Astro de gelo e poeira que ganha uma longa cauda brilhante quando passa perto do Sol.
      example: Esse cometa só volta a aparecer daqui a setenta anos.
  family: [cometário]
  broader: [astro, corpo celeste]
  part: [cauda, núcleo, cabeleira]
  whole: [sistema solar]
  associated: [asteroide, meteoro, órbita, estrela cadente, céu, espaço, telescópio, gelo, astronomia]
nuvem:
  senses:
    ceu:
      class: s.f.
      text: Massa branca ou cinzenta que flutua no céu, feita de gotinhas de água, de onde cai a chuva.
      example: Aquela nuvem parece um coelho.
    massa:
      class: s.f.
      text: Grande quantidade de pó, fumaça ou insetos no ar.
      example: O caminhão passou e levantou uma nuvem de poeira.
    internet:
      class: s.f.
      labels: [technology]
      text: Serviço que guarda arquivos na internet, para serem abertos de qualquer aparelho.
      example: Perdi o celular, mas as fotos estavam na nuvem.
  family: [nublado, nublar, anuviar, nebuloso]
  narrower: [cúmulo, cirro, estrato, nimbo]
  associated: [céu, chuva, vapor, tempestade, neblina, vento, algodão]
  expression: [estar nas nuvens, passar em brancas nuvens, com a cabeça nas nuvens]
chuva:
  senses:
    agua:
      class: s.f.
      text: Água que se junta nas nuvens e cai do céu em forma de gotas.
      example: Tira a roupa do varal, que lá vem chuva!
      antonyms: [seca, estiagem]
    abundancia:
      class: s.f.
      labels: [figurative]
      text: Monte de coisas que caem ou aparecem de uma vez só.
      example: Os noivos saíram da igreja debaixo de uma chuva de arroz.
      synonyms: [enxurrada, avalanche, saraivada]
  family: [chover, chuvoso, chuveiro, chuvisco, chuvarada, guarda-chuva, pluvial]
  broader: [precipitação]
  narrower: [garoa, temporal, aguaceiro, toró, pé-d'água, dilúvio]
  part: [gota, pingo]
  associated: [nuvem, água, trovão, tempestade, enchente, arco-íris, poça, molhar]
  expression: [tirar o cavalinho da chuva, chuva de verão, faça chuva ou faça sol, quem está na chuva é para se molhar]
vento:
  senses:
    ar:
      class: s.m.
      text: Ar em movimento, que balança as árvores e empurra as nuvens.
      example: O vento levou o meu chapéu.
      antonyms: [calmaria]
  family: [ventar, ventania, ventilador, ventilar, cata-vento, eólico]
  narrower: [brisa, vendaval, rajada, aragem, minuano]
  associated: [ar, soprar, furacão, tempestade, pipa, vela, moinho]
  expression: [de vento em popa, aos quatro ventos, cabeça de vento, quem semeia vento colhe tempestade]
tempestade:
  senses:
    temporal:
      class: s.f.
      text: Chuva muito forte, com ventania e quase sempre com raios e trovões.
      example: A tempestade derrubou árvores e deixou o bairro sem luz.
      synonyms: [temporal, tormenta, borrasca, procela]
      antonyms: [bonança, calmaria]
    agitacao:
      class: s.f.
      labels: [figurative]
      text: Período de grande agitação ou de muitos problemas.
      example: A declaração do ministro provocou uma tempestade política.
      synonyms: [crise, turbulência, tumulto]
  family: [tempestuoso, tempo]
  narrower: [furacão, nevasca, trovoada]
  associated: [chuva, raio, trovão, relâmpago, vento, granizo, enchente]
  expression: [tempestade em copo d'água, depois da tempestade vem a bonança, tempestade de areia, tempestade perfeita]
trovão:
  senses:
    estrondo:
      class: s.m.
      text: Estrondo que se ouve no céu logo depois de um raio.
      example: A cada trovão, o cachorro se enfiava mais debaixo da cama.
  family: [trovejar, trovejante, trovoar]
  broader: [estrondo, som, barulho]
  collective: [trovoada]
  associated: [raio, relâmpago, tempestade, chuva, nuvem, ribombar, susto, temporal]
  expression: [voz de trovão]
raio:
  senses:
    descarga:
      class: s.m.
      text: Descarga elétrica muito forte que risca o céu nas tempestades, muitas vezes da nuvem até o chão.
      example: Um raio partiu a árvore ao meio.
      synonyms: [corisco]
    luz:
      class: s.m.
      text: Linha de luz que sai de algo que brilha.
      example: Um raio de sol entrava pela fresta da cortina.
      synonyms: [feixe, facho, réstia]
    circulo:
      class: s.m.
      text: Distância do centro de um círculo até a borda, ou de um ponto até o limite da área à sua volta.
      example: Entregamos num raio de cinco quilômetros.
    roda:
      class: s.m.
      text: Cada uma das varetas que ligam o centro de uma roda ao aro.
      example: O cadarço enroscou nos raios da bicicleta.
  family: [para-raios, raiar, radiante, irradiar]
  broader: [descarga elétrica]
  associated: [trovão, relâmpago, tempestade, nuvem, eletricidade, clarão, faísca]
  expression: [rápido como um raio, raio de ação, raios o partam, um raio não cai duas vezes no mesmo lugar]
neve:
  vowel: open
  senses:
    flocos:
      class: s.f.
      text: Água congelada que cai das nuvens em flocos brancos e leves quando faz muito frio.
      example: Subimos a serra na esperança de ver neve.
  family: [nevar, nevasca, nevado, níveo]
  broader: [precipitação]
  part: [floco]
  associated: [frio, gelo, inverno, branco, geada, esqui, trenó, avalanche]
  expression: [bola de neve, boneco de neve, claras em neve]
gelo:
  vowel: closed
  senses:
    agua:
      class: s.m.
      text: Água que ficou dura por causa do frio.
      example: Quer o suco com gelo ou sem?
    indiferenca:
      class: s.m.
      labels: [figurative, informal]
      text: Tratamento frio de quem ignora alguém de propósito.
      example: Depois da briga, ela me deu um gelo de duas semanas.
      synonyms: [indiferença, frieza, desprezo]
  family: [gelado, gelar, geladeira, geleira, congelar, degelo, glacial]
  associated: [água, frio, neve, cubo, derreter, granizo, patinação]
  expression: [quebrar o gelo, dar um gelo, enxugar gelo, gelo seco]
neblina:
  senses:
    nevoa:
      class: s.f.
      text: Nuvem baixa, rente ao chão, que deixa o ar esbranquiçado e impede de ver longe.
      example: Desça a serra devagar, que tem muita neblina.
      synonyms: [névoa, nevoeiro, cerração, bruma]
  family: [neblinar, nebuloso]
  broader: [nuvem]
  associated: [serra, umidade, frio, madrugada, orvalho, garoa, sereno, visibilidade, vapor, embaçado, inverno, estrada]
  expression: [farol de neblina]
arco-íris:
  senses:
    cores:
      class: s.m.
      text: Faixa curva de sete cores que aparece no céu quando a luz do sol atravessa as gotas de chuva.
      example: A chuva parou e surgiu um arco-íris atrás do morro.
      synonyms: [arco-da-velha, arco-celeste]
  family: [arco, íris, iridescente]
  part: [vermelho, laranja, amarelo, verde, azul, anil, violeta]
  associated: [chuva, sol, cor, céu, prisma, colorido, pote de ouro, diversidade]
clima:
  senses:
    tempo:
      class: s.m.
      text: O tempo que costuma fazer numa região ao longo dos anos, com o seu calor, frio, chuva e vento.
      example: Mudaram para a serra por causa do clima mais fresco.
    ambiente:
      class: s.m.
      labels: [figurative]
      text: Sensação boa ou ruim que se percebe entre as pessoas de um lugar.
      example: O clima no escritório ficou pesado depois das demissões.
      synonyms: [ambiente, atmosfera, astral]
    atracao:
      class: s.m.
      labels: [informal]
      text: Atração que começa a surgir entre duas pessoas.
      example: Rolou um clima entre os dois na festa.
      synonyms: [química]
  family: [climático, climatizar, aclimatar, climatologia, climão]
  narrower: [clima tropical, clima temperado, semiárido]
  associated: [tempo, temperatura, chuva, umidade, estação, meteorologia, aquecimento global]
  expression: [entrar no clima, pintar um clima, quebrar o clima]
calor:
  senses:
    temperatura:
      class: s.m.
      text: Temperatura alta, ou a sensação que ela provoca no corpo.
      example: Com esse calor, ninguém dorme sem ventilador.
      synonyms: [quentura]
      antonyms: [frio]
    afeto:
      class: s.m.
      labels: [figurative]
      text: Carinho e entusiasmo com que se trata alguém.
      example: A cantora se emocionou com o calor do público.
      synonyms: [afeto, carinho, entusiasmo]
      antonyms: [frieza, indiferença]
    auge:
      class: s.m.
      labels: [figurative]
      text: Momento mais intenso e agitado de algo.
      example: No calor da discussão, falei o que não devia.
      synonyms: [auge, ardor]
  family: [caloroso, calorento, acalorado, caloria, térmico]
  broader: [sensação, energia]
  narrower: [mormaço, canícula]
  associated: [quente, sol, verão, fogo, suor, temperatura, ventilador, abafado]
  expression: [calor humano, onda de calor, no calor do momento]
frio:
  senses:
    temperatura:
      class: adj.
      text: Que tem temperatura baixa ou perdeu o calor.
      example: Você demorou tanto que o café ficou frio.
      synonyms: [gelado, gélido]
      antonyms: [quente]
    sensacao:
      class: s.m.
      text: Temperatura baixa, ou a sensação que ela provoca no corpo.
      example: Saí sem casaco e passei frio a noite inteira.
      synonyms: [friagem, friaca]
      antonyms: [calor]
    insensivel:
      class: adj.
      labels: [figurative]
      text: Que não mostra emoção nem carinho.
      example: Ele me cumprimentou de um jeito frio.
      synonyms: [indiferente, distante, seco, insensível]
      antonyms: [caloroso, afetuoso]
    falso:
      class: adj.
      labels: [informal, brazil]
      text: Que foi forjado e não tem valor legal.
      example: A empresa emitia notas frias.
      synonyms: [falso, fraudulento]
  family: [esfriar, frieza, friorento, resfriado, calafrio, frigorífico]
  associated: [inverno, gelo, neve, casaco, cobertor, tremer, geada]
  expression: [frio na barriga, balde de água fria, entrar numa fria, suar frio, frente fria]
verão:
  senses:
    estacao:
      class: s.m.
      text: Estação mais quente do ano, de dias longos, que no hemisfério sul vai de dezembro a março.
      example: Todo verão a gente aluga uma casa na praia.
      synonyms: [estio]
      antonyms: [inverno]
  family: [veraneio, veranear, veranista, veranico]
  broader: [estação]
  whole: [ano]
  associated: [calor, sol, praia, férias, sorvete, piscina, primavera, outono]
  expression: [chuva de verão, horário de verão, amor de verão, uma andorinha só não faz verão]
inverno:
  vowel: open
  senses:
    estacao:
      class: s.m.
      text: Estação mais fria do ano, de noites longas, que no hemisfério sul vai de junho a setembro.
      example: No inverno é um sacrifício sair da cama.
      antonyms: [verão]
    chuvas:
      class: s.m.
      labels: [north, northeast]
      text: Época do ano em que mais chove.
      example: Se o inverno for bom, vai ter fartura de milho e feijão.
  family: [invernal, invernada, invernar, hibernar]
  broader: [estação]
  whole: [ano]
  associated: [frio, neve, geada, casaco, cobertor, lareira, sopa, outono, primavera]
  expression: [jardim de inverno]
primavera:
  vowel: open
  senses:
    estacao:
      class: s.f.
      text: Estação do ano entre o inverno e o verão, em que muitas plantas dão flor.
      example: A praça fica toda colorida na primavera.
    idade:
      class: s.f.
      labels: [figurative]
      text: Cada ano de vida de uma pessoa.
      example: Vovó completa hoje oitenta primaveras.
    planta:
      class: s.f.
      labels: [brazil]
      text: Trepadeira com espinhos que se cobre de cachos de cor viva, comum em muros e portões.
      example: Uma primavera roxa cobre a entrada da casa.
      synonyms: [buganvília, três-marias]
  family: [primaveril]
  broader: [estação]
  whole: [ano]
  associated: [flor, florescer, desabrochar, jardim, setembro, borboleta, pólen, andorinha, equinócio, verão, outono, inverno]
  expression: [primavera da vida]
outono:
  senses:
    estacao:
      class: s.m.
      text: Estação do ano entre o verão e o inverno, em que o tempo refresca e muitas árvores perdem as folhas.
      example: Gosto da luz das tardes de outono.
    maturidade:
      class: s.m.
      labels: [figurative, literary]
      text: Fase da vida em que a velhice se aproxima.
      example: Encontrou um grande amor já no outono da vida.
  family: [outonal]
  broader: [estação]
  whole: [ano]
  associated: [folha, desfolhar, vento, colheita, fruto, abril, maio, equinócio, ameno, inverno, verão, primavera]
  expression: [outono da vida]
ar:
  senses:
    gas:
      class: s.m.
      text: Mistura invisível de gases que envolve a Terra e que respiramos.
      example: Abre a janela para entrar um pouco de ar.
    aparencia:
      class: s.m.
      text: Impressão que o rosto ou o jeito de alguém transmite.
      example: Ela chegou com um ar de quem sabia de tudo.
      synonyms: [aparência, aspecto, jeito, cara]
    aparelho:
      class: s.m.
      labels: [informal]
      text: Aparelho que esfria um cômodo ou um carro.
      example: Pode desligar o ar? Estou congelando.
      synonyms: [ar-condicionado]
  family: [aéreo, arejar, arejado, aerado]
  broader: [gás]
  part: [oxigênio, nitrogênio]
  whole: [atmosfera]
  associated: [respirar, vento, pulmão, fôlego, sopro, poluição]
  expression: [ao ar livre, falta de ar, ir ao ar, fora do ar, ir pelos ares, dar o ar da graça, mudar de ares]
fogo:
  vowel: closed
  senses:
    chama:
      class: s.m.
      text: Calor e luz em forma de chamas, que saem de algo que está queimando.
      example: Abaixe o fogo e tampe a panela.
      synonyms: [chama, lume, labareda]
    incendio:
      class: s.m.
      text: Queima sem controle que destrói casas ou matas.
      example: Os bombeiros levaram horas para controlar o fogo.
      synonyms: [incêndio]
    tiros:
      class: s.m.
      text: Disparos de armas.
      example: Os soldados avançaram sob o fogo inimigo.
    dificil:
      class: adj.
      labels: [informal, brazil]
      text: Difícil de aguentar ou de controlar.
      example: Esse menino é fogo, não para quieto.
      synonyms: [dose, osso, terrível]
  family: [fogueira, fogão, foguete, fogareiro, fogoso, ígneo]
  associated: [queimar, fumaça, brasa, cinza, calor, faísca, fósforo, lenha, bombeiro]
  expression: [pegar fogo, brincar com fogo, fogo de palha, pôr a mão no fogo, fogos de artifício, prova de fogo]
sombra:
  senses:
    abrigo:
      class: s.f.
      text: Lugar mais escuro e fresco onde a luz não bate, porque algo está na frente.
      example: Vamos esperar o ônibus ali na sombra.
      antonyms: [sol, luz, claridade]
    silhueta:
      class: s.f.
      text: Forma escura que um corpo desenha no chão ou na parede ao tapar a luz.
      example: O bebê tentava pisar na própria sombra.
    vestigio:
      class: s.f.
      labels: [figurative]
      text: Sinal muito leve de alguma coisa.
      example: Não havia sombra de arrependimento na voz dele.
      synonyms: [vestígio, traço, sinal]
    maquiagem:
      class: s.f.
      text: Maquiagem colorida que se passa nas pálpebras.
      example: Ela usou uma sombra dourada no casamento.
  family: [sombrio, sombrear, sombreado, sombreiro]
  narrower: [penumbra]
  associated: [árvore, escuro, fresco, guarda-sol, silhueta, vulto, toldo]
  expression: [sombra e água fresca, sem sombra de dúvida, nem por sombra, viver à sombra de, ter medo da própria sombra]
fumaça:
  senses:
    queima:
      class: s.f.
      text: Nuvem cinzenta, branca ou preta que sobe de algo que está queimando.
      example: Minha roupa ficou com cheiro de fumaça.
      synonyms: [fumo]
  family: [fumar, fumaceira, esfumaçado, fumegar, defumar, fumacê]
  associated: [fogo, chaminé, cigarro, incêndio, fuligem, queimada, poluição]
  expression: [cortina de fumaça, sinal de fumaça, onde há fumaça há fogo, virar fumaça]
terra:
  vowel: open
  senses:
    solo:
      class: s.f.
      text: Camada solta e geralmente marrom que cobre o chão e onde as plantas crescem.
      example: Que cheiro bom de terra molhada!
      synonyms: [solo, chão]
    planeta:
      class: s.f.
      text: O planeta em que vivemos, cujo nome se escreve com inicial maiúscula.
      example: A Terra leva um ano para dar a volta no Sol.
      synonyms: [mundo, globo]
    origem:
      class: s.f.
      text: Lugar onde alguém nasceu ou vive.
      example: Na minha terra, isso se chama macaxeira.
      synonyms: [pátria, torrão, berço]
    propriedade:
      class: s.f.
      text: Área no campo que pertence a alguém.
      example: O avô deixou umas terras para os netos.
      synonyms: [terreno, propriedade, gleba]
    firme:
      class: s.f.
      text: Parte sólida do mundo, em oposição ao mar.
      example: Depois de um mês no barco, avistaram terra.
      antonyms: [mar]
  family: [terrestre, terreiro, território, terremoto, enterrar, aterrissar, térreo]
  narrower: [barro, argila, massapê]
  associated: [lama, poeira, areia, plantar, minhoca, enxada, céu]
  expression: [terra natal, terra firme, cair por terra, terra de ninguém, terra à vista]
mar:
  senses:
    agua:
      class: s.m.
      text: Imensa extensão de água salgada que cobre a maior parte do planeta.
      example: Ela viu o mar pela primeira vez aos sessenta anos.
      synonyms: [oceano]
    quantidade:
      class: s.m.
      labels: [figurative]
      text: Quantidade tão grande que se perde de vista.
      example: Um mar de gente tomou a avenida.
      synonyms: [imensidão, infinidade, mundo]
  family: [maré, marinho, marítimo, marinheiro, maresia, maremoto, beira-mar, alto-mar]
  part: [onda, baía, golfo]
  associated: [praia, sal, peixe, navio, ilha, areia, litoral, navegar]
  expression: [mar de rosas, frutos do mar, o mar não está para peixe, nem tanto ao mar nem tanto à terra]
oceano:
  senses:
    agua:
      class: s.m.
      text: Cada uma das enormes extensões de água salgada que separam os continentes.
      example: Eles cruzaram o oceano num veleiro.
      synonyms: [mar]
    imensidao:
      class: s.m.
      labels: [figurative]
      text: Quantidade ou distância que parece não ter fim.
      example: É fácil se perder nesse oceano de informações.
      synonyms: [imensidão, infinidade]
  family: [oceânico, oceanografia, oceanógrafo, oceanário, transoceânico]
  whole: [hidrosfera]
  associated: [continente, onda, ilha, baleia, navio, corrente, profundeza, atlântico, maré]
  expression: [uma gota no oceano]
rio:
  senses:
    curso:
      class: s.m.
      text: Corrente natural de água doce que segue por um leito até o mar, um lago ou outra corrente.
      example: Aprendi a nadar no rio que passa atrás do sítio.
      synonyms: [curso d'água]
    quantidade:
      class: s.m.
      labels: [figurative]
      text: Grande quantidade de algo que corre ou se gasta.
      example: Gastaram rios de dinheiro na reforma.
      synonyms: [monte, torrente]
  family: [riacho, fluvial]
  narrower: [afluente, ribeirão, igarapé, córrego]
  part: [nascente, foz, margem, leito]
  associated: [água, correnteza, ponte, peixe, canoa, cachoeira, lago, mar, ribeirinho]
  expression: [rio abaixo, rio acima, rios de dinheiro]
lago:
  senses:
    agua:
      class: s.m.
      text: Grande porção de água parada, geralmente doce, cercada de terra por todos os lados.
      example: Demos uma volta de pedalinho no lago do parque.
  family: [lagoa, laguna, alagar, lacustre]
  narrower: [açude, represa]
  part: [margem, fundo]
  associated: [água, rio, pato, cisne, peixe, barco, pedalinho, pescar]
praia:
  senses:
    areia:
      class: s.f.
      text: Faixa de areia à beira do mar ou de um rio.
      example: Se amanhã fizer sol, a gente vai à praia.
    especialidade:
      class: s.f.
      labels: [informal, figurative]
      text: Assunto ou atividade de que alguém gosta e entende.
      example: Matemática nunca foi a minha praia.
      synonyms: [forte, especialidade, área]
  family: [praiano, praieiro, espraiar]
  part: [areia]
  whole: [litoral, costa, orla]
  associated: [mar, sol, onda, verão, guarda-sol, biquíni, concha, coqueiro, surfe]
  expression: [morrer na praia, pegar uma praia, não ser a minha praia, rato de praia]
onda:
  senses:
    mar:
      class: s.f.
      text: Porção de água que se levanta no mar, avança e quebra na praia.
      example: Uma onda desmanchou o nosso castelo de areia.
      synonyms: [vaga]
    serie:
      class: s.f.
      labels: [figurative]
      text: Algo que chega com força e se espalha durante um tempo.
      example: O bairro enfrenta uma onda de assaltos.
      synonyms: [surto, leva, série]
    moda:
      class: s.f.
      labels: [informal]
      text: Aquilo que está na moda.
      example: A onda agora é correr de madrugada.
      synonyms: [moda, febre, tendência]
    vibracao:
      class: s.f.
      labels: [physics]
      text: Vibração que se espalha levando energia, como a do som, da luz ou do rádio.
      example: As ondas sonoras não se propagam no vácuo.
  family: [ondular, ondulado, ondulação, micro-ondas]
  narrower: [marola, vagalhão, tsunami, pororoca]
  part: [crista, espuma]
  whole: [mar]
  associated: [praia, surfe, maré, ressaca, arrebentação]
  expression: [tirar onda, ir na onda, pegar onda, na crista da onda, onda de calor]
ilha:
  senses:
    terra:
      class: s.f.
      text: Pedaço de terra cercado de água por todos os lados.
      example: Só se chega à ilha de barco.
    isolado:
      class: s.f.
      labels: [figurative]
      text: Lugar muito diferente de tudo o que está em volta.
      example: A biblioteca é uma ilha de silêncio no centro da cidade.
      synonyms: [oásis, refúgio]
    bancada:
      class: s.f.
      text: Bancada solta no meio de uma cozinha ou de uma loja.
      example: Meu sonho é ter uma cozinha com ilha.
  family: [ilhéu, ilhado, ilhar, insular]
  narrower: [atol]
  collective: [arquipélago]
  associated: [mar, oceano, praia, náufrago, barco, farol, península, continente]
  expression: [ilha deserta, ilha de calor, ilha de edição]
montanha:
  senses:
    relevo:
      class: s.f.
      text: Elevação natural do terreno, muito alta e de encostas íngremes.
      example: Levamos seis horas para chegar ao topo da montanha.
      synonyms: [monte]
    pilha:
      class: s.f.
      labels: [figurative]
      text: Grande quantidade de coisas amontoadas.
      example: Tem uma montanha de roupa para passar.
      synonyms: [pilha, montão, amontoado]
  family: [montanhoso, montanhismo, montanhista, montanhês, montanha-russa]
  broader: [elevação, relevo]
  part: [pico, cume, encosta, sopé]
  collective: [serra, cordilheira]
  associated: [morro, vale, escalar, altitude, neve, alpinista]
  expression: [a fé move montanhas, a montanha pariu um rato]
morro:
  vowel: closed
  senses:
    elevacao:
      class: s.m.
      text: Elevação do terreno, arredondada e mais baixa que uma montanha.
      example: Do alto do morro dá para ver a cidade toda.
      synonyms: [colina, monte, outeiro, cerro]
    comunidade:
      class: s.m.
      labels: [brazil]
      text: Bairro popular construído numa encosta.
      example: O samba desceu o morro e ganhou a cidade.
      synonyms: [comunidade, favela]
  family: [morrote]
  broader: [elevação, relevo]
  part: [topo, encosta, sopé]
  associated: [montanha, ladeira, serra, vale, subida, barranco, mirante, deslizamento]
  expression: [morro abaixo, morro acima]
vale:
  senses:
    relevo:
      class: s.m.
      text: Terreno baixo e comprido entre montanhas, por onde geralmente corre um rio.
      example: De manhã, a neblina cobre todo o vale.
    cupom:
      class: s.m.
      text: Papel ou cartão que se troca por um produto ou um serviço.
      example: A loja não devolveu o dinheiro, só me deu um vale.
      synonyms: [cupom, tíquete]
    adiantamento:
      class: s.m.
      labels: [brazil]
      text: Parte do salário paga antes do dia do pagamento.
      example: O vale cai na conta no dia vinte.
      synonyms: [adiantamento]
  broader: [depressão, relevo]
  narrower: [cânion, desfiladeiro, grota]
  part: [encosta, várzea]
  associated: [montanha, rio, serra, morro, planície, baixada, paisagem, eco]
  expression: [vale de lágrimas]
cachoeira:
  senses:
    queda:
      class: s.f.
      text: Lugar onde a água de um rio despenca do alto das pedras.
      example: A trilha termina numa cachoeira de água gelada.
      synonyms: [queda-d'água, cascata, catarata, salto]
  family: [encachoeirado, cachão]
  whole: [rio]
  associated: [água, pedra, poço, trilha, corredeira, correnteza, espuma, serra, mata, mergulho, rapel, nascente]
  expression: [banho de cachoeira]
deserto:
  vowel: open
  senses:
    regiao:
      class: s.m.
      text: Região muito seca, coberta de areia ou pedras, onde quase não chove e pouca coisa cresce.
      example: No deserto faz calor de dia e muito frio à noite.
    vazio:
      class: adj.
      text: Onde não há ninguém.
      example: No feriado, as ruas do centro ficam desertas.
      synonyms: [vazio, ermo, desabitado, despovoado]
      antonyms: [movimentado, lotado, povoado]
  family: [desértico, desertificação, desertificar]
  broader: [bioma, região]
  part: [duna, oásis]
  associated: [areia, camelo, cacto, miragem, sede, calor, árido, caravana]
  expression: [pregar no deserto, ilha deserta]
vulcão:
  senses:
    montanha:
      class: s.m.
      text: Montanha com uma abertura por onde saem lava, cinzas e gases do interior da Terra.
      example: O vulcão entrou em erupção depois de cem anos quieto.
    intenso:
      class: s.m.
      labels: [figurative]
      text: Pessoa de emoções fortes, sempre a ponto de explodir.
      example: Parece calma, mas por dentro é um vulcão.
  family: [vulcânico, vulcanismo, vulcanologia]
  broader: [montanha]
  narrower: [vulcão ativo, vulcão extinto]
  part: [cratera, chaminé]
  associated: [lava, erupção, magma, cinza, fumaça, terremoto, enxofre, gêiser]
caverna:
  vowel: open
  senses:
    gruta:
      class: s.f.
      text: Grande buraco natural, fundo e escuro, dentro de uma rocha ou debaixo da terra.
      example: Entramos na caverna de capacete e lanterna.
      synonyms: [gruta, furna, lapa]
  family: [cavernoso, cavernícola]
  broader: [cavidade]
  part: [estalactite, estalagmite, galeria]
  associated: [morcego, escuridão, eco, rocha, toca, pintura rupestre, espeleologia, subterrâneo]
  expression: [homem das cavernas, mito da caverna]
campo:
  senses:
    rural:
      class: s.m.
      text: Região fora das cidades, onde ficam as plantações e os pastos.
      example: Eles trocaram o apartamento por uma vida no campo.
      synonyms: [roça, zona rural, interior]
      antonyms: [cidade]
    terreno:
      class: s.m.
      text: Terreno amplo e aberto, com capim ou plantações e poucas árvores.
      example: A estrada corta campos de trigo a perder de vista.
      synonyms: [campina, prado]
    esporte:
      class: s.m.
      text: Área marcada, geralmente de grama, onde se joga futebol ou outro esporte.
      example: Os times já estão entrando em campo.
      synonyms: [gramado, cancha]
    area:
      class: s.m.
      text: Área de estudo ou de atividade.
      example: Ela é referência no campo da genética.
      synonyms: [área, ramo, domínio, âmbito]
    formulario:
      class: s.m.
      text: Espaço de um formulário onde se escreve uma informação.
      example: Faltou preencher o campo do telefone.
  family: [camponês, campestre, acampar, descampado, campeiro]
  associated: [fazenda, sítio, pasto, lavoura, gado, agricultura, natureza, futebol]
  expression: [casa de campo, campo minado, pesquisa de campo, tirar o time de campo, campo de batalha]
