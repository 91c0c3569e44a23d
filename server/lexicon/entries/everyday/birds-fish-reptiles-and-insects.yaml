ave:
  senses:
    animal:
      class: s.f.
      text: Animal que tem penas, bico e duas asas, e que nasce de um ovo.
      example: A ema é uma ave que corre muito, mas não voa.
  family: [aviário, avicultura, avícola]
  broader: [animal, vertebrado]
  narrower: [pássaro, galinha, pato, águia, coruja, papagaio, avestruz, pinguim, garça]
  part: [asa, pena, bico, papo]
  collective: [bando, revoada]
  associated: [voar, ninho, ovo, chocar, migração]
  expression: [ave de rapina, ave rara, ave de mau agouro]
pássaro:
  senses:
    ave:
      class: s.m.
      text: Ave pequena que voa, pousa nos galhos e geralmente canta.
      example: Acordei com os pássaros cantando no quintal.
      synonyms: [passarinho]
  family: [passarinhar, passarinheiro]
  broader: [ave, animal]
  narrower: [sabiá, canário, pardal, bem-te-vi, andorinha, joão-de-barro, rouxinol]
  part: [asa, bico, pena]
  collective: [bando, passarada, revoada]
  associated: [voar, cantar, ninho, gaiola, piar, alpiste, árvore]
  expression: [mais vale um pássaro na mão do que dois voando]
galinha:
  senses:
    ave:
      class: s.f.
      text: Ave doméstica que cisca e cacareja, criada pelos ovos e pela carne.
      example: A galinha botou um ovo atrás do tanque.
    namorador:
      class: s.2g.
      labels: [informal, pejorative, brazil]
      text: Pessoa que vive paquerando e não é fiel a ninguém.
      example: Não se iluda, ele é o maior galinha da faculdade.
      synonyms: [namorador, paquerador]
  family: [galo, galinheiro, galinhada, galináceo, galinha-d'angola]
  broader: [ave, animal]
  part: [pena, bico, asa, moela]
  associated: [ovo, pintinho, frango, cacarejar, ciscar, chocar, milho, granja, canja]
  expression: [galinha dos ovos de ouro, dormir com as galinhas, pé de galinha, de grão em grão a galinha enche o papo]
galo:
  senses:
    ave:
      class: s.m.
      text: Ave doméstica macho, de crista vermelha e esporões, que canta ao amanhecer.
      example: Na roça, a gente levanta quando o galo canta.
    inchaco:
      class: s.m.
      labels: [informal]
      text: Inchaço que aparece na cabeça depois de uma pancada.
      example: Bati a testa no armário e fiquei com um galo.
      synonyms: [calombo]
  family: [galinha, galeto, galináceo]
  broader: [ave, animal]
  narrower: [garnisé]
  part: [crista, esporão, bico, pena]
  associated: [cantar, amanhecer, frango, terreiro, poleiro, galinheiro]
  expression: [cantar de galo, galo de briga, missa do galo, cozinhar o galo]
pato:
  senses:
    ave:
      class: s.m.
      text: Ave de bico largo e achatado, com os dedos unidos por uma pele, que nada bem e anda balançando.
      example: As crianças foram ver os patos no lago.
    ingenuo:
      class: s.m.
      labels: [informal, pejorative]
      text: Pessoa fácil de enganar ou de vencer no jogo.
      example: Só me chamam para o truco porque sou o pato da turma.
      synonyms: [trouxa, otário, bobo]
  family: [pato-mergulhão, pato-do-mato]
  broader: [ave, animal]
  part: [bico, pena, asa]
  collective: [bando]
  associated: [lagoa, nadar, grasnar, ganso, marreco, cisne, ovo]
  expression: [pagar o pato, pé de pato, pato no tucupi]
peru:
  senses:
    ave:
      class: s.m.
      text: Ave grande, de pele vermelha pendurada no pescoço e cauda que abre em leque, muito servida assada no Natal.
      example: O peru ficou quatro horas no forno.
  family: [perua]
  broader: [ave, animal, galináceo]
  part: [papo, pena, cauda, coxa]
  associated: [ceia, assado, farofa, recheio, grugulejar, galinha, pavão]
  expression: [peito de peru, quem morre de véspera é peru]
papagaio:
  senses:
    ave:
      class: s.m.
      text: Ave de penas verdes e bico curvo, capaz de imitar a fala das pessoas.
      example: O papagaio aprendeu a chamar todo mundo da casa pelo nome.
      synonyms: [louro]
    repetidor:
      class: s.m.
      labels: [figurative]
      text: Pessoa que repete o que ouve sem pensar nem entender.
      example: Ele não tem opinião, é só um papagaio do chefe.
    brinquedo:
      class: s.m.
      text: Brinquedo de papel e varetas que sobe com o vento, preso por uma linha.
      example: Passamos as férias empinando papagaio.
      synonyms: [pipa, pandorga, arraia]
  family: [papagaiada, papaguear]
  broader: [ave, animal]
  part: [bico, pena, asa]
  collective: [bando]
  associated: [falar, imitar, repetir, arara, periquito, maritaca, poleiro, verde]
  expression: [papagaio de pirata, falar como um papagaio]
arara:
  senses:
    ave:
      class: s.f.
      text: Ave grande e barulhenta, parente do papagaio, de cauda longa e penas de cores vivas.
      example: Um casal de araras cruzou o céu gritando.
    cabideiro:
      class: s.f.
      labels: [brazil]
      text: Armação com uma barra onde se penduram roupas em cabides.
      example: Os vestidos em promoção estão naquela arara.
  broader: [ave, animal]
  narrower: [arara-azul, arara-vermelha, arara-canindé]
  part: [bico, pena, cauda]
  collective: [bando]
  associated: [papagaio, tucano, periquito, floresta, pantanal, colorido, buriti]
  expression: [ficar uma arara]
tucano:
  senses:
    ave:
      class: s.m.
      text: Ave das matas tropicais, de corpo preto e bico enorme e colorido, que come principalmente frutas.
      example: Um tucano pousou no mamoeiro do quintal.
  broader: [ave, animal]
  narrower: [tucanuçu, tucano-de-bico-verde]
  part: [bico, pena, papo, asa]
  collective: [bando]
  associated: [arara, araçari, papagaio, floresta, cerrado, fruta, tropical, colorido]
coruja:
  senses:
    ave:
      class: s.f.
      text: Ave de olhos grandes e cara redonda, que caça à noite e consegue virar a cabeça para trás.
      example: Uma coruja nos olhava do alto da cerca.
    orgulhoso:
      class: adj.
      labels: [informal]
      text: Que tem tanto orgulho dos filhos ou netos que só vê qualidades neles.
      example: Pai coruja, mostra as fotos da filha para todo mundo.
      synonyms: [babão]
  family: [corujice, corujar, corujão]
  broader: [ave, ave de rapina, animal]
  narrower: [coruja-buraqueira, suindara, mocho, caburé]
  part: [bico, garra, pena]
  associated: [noite, piar, sabedoria, noturno, morcego]
  expression: [mãe coruja, pai coruja]
águia:
  senses:
    ave:
      class: s.f.
      text: Grande ave caçadora, de bico curvo, garras fortes e visão excelente, que voa muito alto.
      example: A águia mergulhou e saiu da água com um peixe.
    perspicaz:
      class: s.f.
      labels: [figurative]
      text: Pessoa muito esperta, que percebe tudo antes dos outros.
      example: Nos negócios, minha tia é uma águia.
  family: [aquilino]
  broader: [ave, ave de rapina, animal, predador]
  narrower: [harpia, águia-real, águia-pescadora]
  part: [garra, bico, asa]
  associated: [gavião, falcão, condor, voar, montanha, visão, ninho]
  expression: [olhos de águia]
urubu:
  senses:
    ave:
      class: s.m.
      text: Ave preta, de cabeça sem penas, que voa em círculos e se alimenta de animais mortos.
      example: Os urubus rondavam alguma coisa no meio do pasto.
    aproveitador:
      class: s.m.
      labels: [figurative, pejorative]
      text: Pessoa que fica à espera da desgraça alheia para tirar proveito.
      example: Mal a loja faliu, apareceram os urubus querendo o ponto.
      synonyms: [abutre, aproveitador, oportunista]
  family: [urubuzar]
  broader: [ave, animal]
  narrower: [urubu-rei, urubu-de-cabeça-preta]
  part: [asa, bico, pena]
  collective: [bando]
  associated: [carniça, carcaça, lixão, planar, condor, corvo, carcará, agouro]
pombo:
  senses:
    ave:
      class: s.m.
      text: Ave de peito estufado, geralmente cinzenta, que vive em bandos nas praças e nos telhados das cidades.
      example: Os pombos disputavam as migalhas em frente à igreja.
  family: [pomba, pombal]
  broader: [ave, animal]
  narrower: [pombo-correio]
  part: [asa, bico, pena, papo]
  collective: [bando, revoada]
  associated: [praça, arrulhar, milho, migalha, rolinha, paz, telhado]
  expression: [pombo sem asa, peito de pombo]
beija-flor:
  senses:
    ave:
      class: s.m.
      text: Ave minúscula, de bico fino e comprido, que bate as asas tão depressa que para no ar enquanto suga o néctar.
      example: Todo dia um beija-flor visita o bebedouro da varanda.
      synonyms: [colibri, cuitelo]
  family: [beijar, flor]
  broader: [ave, animal]
  narrower: [beija-flor-tesoura]
  part: [bico, asa, pena]
  associated: [néctar, jardim, pólen, polinizar, pairar, voar, bebedouro, passarinho, borboleta]
pinguim:
  senses:
    ave:
      class: s.m.
      text: Ave marinha preta e branca, dos mares frios do sul, que não voa, anda em pé e nada muito bem.
      example: Todo inverno aparecem pinguins perdidos nas praias do Sul.
  broader: [ave, animal]
  narrower: [pinguim-imperador, pinguim-de-magalhães, pinguim-rei]
  part: [bico, nadadeira, pena]
  collective: [colônia]
  associated: [gelo, frio, neve, foca, peixe, mergulhar, fraque]
  expression: [pinguim de geladeira]
peixe:
  senses:
    animal:
      class: s.m.
      text: Animal que vive na água, respira por guelras, tem nadadeiras e costuma ser coberto de escamas.
      example: A água era tão clara que dava para ver os peixes.
    carne:
      class: s.m.
      text: Carne de animais como a sardinha, o salmão e a tilápia, usada como alimento.
      example: Sexta-feira é dia de peixe frito lá em casa.
      synonyms: [pescado]
  family: [peixaria, peixeiro, peixada, piscicultura]
  broader: [animal, vertebrado]
  narrower: [sardinha, tubarão, salmão, atum, bacalhau, tilápia, piranha]
  part: [escama, nadadeira, guelra, espinha]
  collective: [cardume]
  associated: [pescar, nadar, mar, rio, aquário, anzol]
  expression: [peixe fora d'água, vender o seu peixe, peixe grande, filho de peixe peixinho é]
tubarão:
  senses:
    peixe:
      class: s.m.
      text: Grande peixe caçador do mar, com várias fileiras de dentes afiados e uma barbatana em triângulo nas costas.
      example: A placa avisa que há tubarões nesta praia.
      synonyms: [cação]
    poderoso:
      class: s.m.
      labels: [figurative, informal]
      text: Empresário poderoso e ganancioso, que passa por cima dos menores.
      example: A lojinha não resistiu aos tubarões do varejo.
      synonyms: [magnata]
  broader: [peixe, animal, predador]
  narrower: [tubarão-branco, tubarão-martelo, tubarão-baleia, tubarão-tigre]
  part: [barbatana, dente, mandíbula, cartilagem]
  associated: [mar, oceano, ataque, mordida, arraia, baleia, mergulhador]
sardinha:
  senses:
    peixe:
      class: s.f.
      text: Peixe pequeno e prateado do mar, que nada em grandes cardumes e é muito vendido em lata.
      example: Fiz uma torta com duas latas de sardinha.
  family: [sardinhada, sardinheiro]
  broader: [peixe, pescado, animal]
  part: [escama, espinha]
  collective: [cardume]
  associated: [lata, atum, conserva, óleo, mar, rede, anchova]
  expression: [como sardinha em lata, puxar a brasa para a sua sardinha]
polvo:
  vowel: closed
  senses:
    animal:
      class: s.m.
      text: Animal marinho de corpo mole, com oito braços cheios de ventosas, que solta tinta para fugir.
      example: O polvo mudou de cor e sumiu entre as pedras.
  broader: [molusco, animal, cefalópode, invertebrado, frutos do mar]
  part: [tentáculo, ventosa, bico]
  associated: [lula, tinta, mar, camuflagem, oito, recife, marisco, toca]
  expression: [arroz de polvo]
camarão:
  senses:
    animal:
      class: s.m.
      text: Pequeno animal aquático de casca fina, corpo curvado e antenas longas, que fica rosado ao cozinhar.
      example: Pedimos uma porção de camarão na beira da praia.
    queimado:
      class: s.m.
      labels: [informal, humorous]
      text: Pessoa que ficou muito vermelha de tanto tomar sol.
      example: Esqueci o protetor e voltei um camarão.
  family: [camaroeiro]
  broader: [crustáceo, animal, frutos do mar]
  narrower: [pitu, camarão-rosa, sete-barbas]
  part: [casca, antena, cauda]
  associated: [lagosta, caranguejo, mar, moqueca, bobó, acarajé, alergia]
  expression: [camarão que dorme a onda leva]
caranguejo:
  vowel: closed
  senses:
    animal:
      class: s.m.
      text: Animal de carapaça dura e dez patas, duas delas em forma de pinça, que anda de lado e vive em mangues e praias.
      example: Na maré baixa, os caranguejos saem das tocas.
  family: [caranguejada, caranguejeira]
  broader: [crustáceo, animal, frutos do mar]
  narrower: [guaiamum, uçá, aratu, maria-farinha]
  part: [pinça, carapaça, pata]
  associated: [mangue, siri, lama, maré, praia, lagosta, camarão]
cobra:
  vowel: open
  senses:
    animal:
      class: s.f.
      text: Réptil de corpo comprido e sem patas, que rasteja e pode ser venenoso.
      example: Use botas na trilha, porque ali tem cobra.
      synonyms: [serpente, ofídio]
    traicoeiro:
      class: s.f.
      labels: [figurative, pejorative]
      text: Pessoa falsa e maldosa.
      example: Parecia meu amigo, mas era uma cobra.
      synonyms: [víbora, traíra]
    perito:
      class: s.2g.
      labels: [informal, brazil]
      text: Pessoa muito boa naquilo que faz.
      example: Pergunte ao meu irmão, que é cobra em matemática.
      synonyms: [craque, fera, ás]
  family: [cobreiro, cobra-cega]
  broader: [réptil, animal]
  narrower: [jiboia, cascavel, jararaca, sucuri, naja, cobra-coral]
  part: [escama, presa]
  associated: [veneno, picada, bote, rastejar, soro, peçonhento, sibilar]
  expression: [cobra criada, ninho de cobras, dizer cobras e lagartos, a cobra vai fumar]
jacaré:
  senses:
    animal:
      class: s.m.
      text: Réptil grande de rios e lagoas, de couro grosso, focinho largo e boca cheia de dentes.
      example: Só os olhos do jacaré apareciam fora da água.
    onda:
      class: s.m.
      labels: [informal, brazil]
      text: Brincadeira de deslizar de peito numa onda até a areia.
      example: Passamos a manhã pegando jacaré na praia.
  broader: [réptil, animal, predador]
  narrower: [jacaré-açu, jacaré-de-papo-amarelo, jacaretinga]
  part: [couro, cauda, mandíbula, escama]
  associated: [crocodilo, pantanal, rio, lagoa, pântano, piranha]
  expression: [pegar jacaré, em rio que tem piranha jacaré nada de costas]
tartaruga:
  senses:
    animal:
      class: s.f.
      text: Réptil de vida longa, com o corpo protegido por um casco duro, que anda muito devagar em terra.
      example: As tartarugas voltam à praia onde nasceram para pôr ovos.
    lento:
      class: s.f.
      labels: [informal, figurative]
      text: Pessoa ou coisa muito lenta.
      example: A internet hoje está uma tartaruga.
      synonyms: [lesma]
  broader: [réptil, animal, quelônio]
  narrower: [tartaruga-marinha, tartaruga-verde, tartaruga-de-couro, tartaruga-de-pente]
  part: [casco, carapaça, nadadeira]
  associated: [jabuti, cágado, lento, desova, ovo, mar, lebre, longevidade]
  expression: [a passo de tartaruga, operação tartaruga]
lagarto:
  senses:
    animal:
      class: s.m.
      text: Réptil de quatro patas curtas, rabo comprido e pele com escamas, que gosta de se esquentar ao sol.
      example: Um lagarto atravessou a trilha e se escondeu na moita.
    carne:
      class: s.m.
      labels: [brazil, cooking]
      text: Corte de carne magro e roliço, tirado da coxa do boi.
      example: No domingo teve lagarto recheado com cenoura.
  family: [lagartear]
  broader: [réptil, animal]
  narrower: [lagartixa, calango, teiú, iguana, camaleão]
  part: [rabo, escama, pata]
  associated: [sol, pedra, cobra, rastejar, caatinga]
  expression: [dizer cobras e lagartos]
sapo:
  senses:
    animal:
      class: s.m.
      text: Anfíbio de pele enrugada e olhos saltados, que anda aos pulos e pega insetos com a língua.
      example: Depois da chuva, os sapos começaram a coaxar no brejo.
  family: [saparia, sapo-boi]
  broader: [anfíbio, animal]
  narrower: [sapo-cururu]
  part: [papo, língua]
  associated: [rã, perereca, girino, coaxar, brejo, lagoa, pular, mosca, príncipe]
  expression: [engolir sapo, sapo de fora não chia]
inseto:
  vowel: open
  senses:
    animal:
      class: s.m.
      text: Animal pequeno e sem ossos, com seis patas, duas antenas e, muitas vezes, asas.
      example: A luz da varanda atrai todo tipo de inseto.
  family: [inseticida, insetívoro]
  broader: [animal, invertebrado, artrópode]
  narrower: [formiga, abelha, mosca, mosquito, barata, borboleta, besouro, grilo, joaninha, gafanhoto]
  part: [antena, asa, ferrão]
  collective: [enxame, nuvem]
  associated: [larva, picada, repelente, praga, zumbir, entomologia]
abelha:
  vowel: closed
  senses:
    inseto:
      class: s.f.
      text: Inseto voador que vive em colmeias, visita as flores e produz mel e cera.
      example: Uma abelha entrou no meu copo de refrigerante.
  family: [abelhudo, abelhão, apicultura]
  broader: [inseto, animal]
  narrower: [abelha-rainha, operária, jataí, mamangava]
  part: [ferrão, asa, antena]
  collective: [enxame]
  associated: [mel, colmeia, zangão, flor, pólen, néctar, cera, favo, picada, zumbir, vespa]
formiga:
  senses:
    inseto:
      class: s.f.
      text: Inseto pequeno que vive em grandes colônias, anda em fila e carrega comida para o ninho.
      example: Deixei o açúcar aberto e encheu de formiga.
    doces:
      class: s.f.
      labels: [informal, humorous]
      text: Pessoa que adora comer doces.
      example: Esconde o pudim, que seu pai é uma formiga.
  family: [formigar, formigamento, formicida]
  broader: [inseto, animal]
  narrower: [saúva, tanajura, lava-pés]
  part: [antena, mandíbula, ferrão]
  collective: [colônia, correição]
  associated: [formigueiro, açúcar, folha, tamanduá, cigarra, cupim, rainha]
  expression: [trabalho de formiga]
borboleta:
  vowel: closed
  senses:
    inseto:
      class: s.f.
      text: Inseto de asas grandes e coloridas, que começa a vida como lagarta e voa de flor em flor.
      example: Uma borboleta azul pousou no meu ombro.
    nado:
      class: s.m.
      labels: [sport]
      text: Estilo de natação em que os dois braços saem juntos da água e o corpo ondula.
      example: Ela venceu os cem metros borboleta.
      synonyms: [golfinho]
  family: [borboletear, borboletário, gravata-borboleta]
  broader: [inseto, animal]
  narrower: [borboleta-monarca]
  part: [asa, antena]
  collective: [panapaná]
  associated: [lagarta, casulo, crisálida, metamorfose, mariposa, flor, jardim, voar]
  expression: [borboletas no estômago, efeito borboleta, nado borboleta]
mosca:
  vowel: closed
  senses:
    inseto:
      class: s.f.
      text: Inseto escuro de duas asas, que voa zumbindo e pousa na comida e no lixo.
      example: Cubra o bolo por causa das moscas.
    alvo:
      class: s.f.
      text: Ponto que marca o centro de um alvo.
      example: O último dardo foi direto na mosca.
  family: [mosquito, mata-moscas, moscar]
  broader: [inseto, animal]
  narrower: [varejeira, mutuca, drosófila]
  part: [asa]
  associated: [zumbir, lixo, larva, pousar, sapo, teia]
  expression: [acertar na mosca, comer mosca, às moscas, em boca fechada não entra mosca, não fazer mal a uma mosca]
mosquito:
  senses:
    inseto:
      class: s.m.
      text: Inseto voador miúdo, de pernas finas, cuja fêmea pica para sugar sangue e pode transmitir doenças.
      example: Um mosquito zumbiu no meu ouvido a noite inteira.
      synonyms: [pernilongo, muriçoca, carapanã, melga]
  family: [mosca, mosquiteiro]
  broader: [inseto, animal]
  narrower: [borrachudo, maruim, mosquito-palha]
  part: [asa]
  collective: [nuvem]
  associated: [picada, dengue, repelente, coceira, zumbido, malária, sangue, larva, inseticida]
  expression: [mosquito da dengue]
barata:
  senses:
    inseto:
      class: s.f.
      text: Inseto marrom e achatado, de antenas longas, que vive em esgotos e sai à noite atrás de comida.
      example: Todo mundo é corajoso até a barata voar.
  family: [barata-d'água]
  broader: [inseto, animal, praga]
  part: [antena, asa]
  associated: [esgoto, ralo, nojo, chinelo, inseticida, dedetização, lixo]
  expression: [barata tonta, sangue de barata, entregue às baratas]
aranha:
  senses:
    animal:
      class: s.f.
      text: Pequeno animal de oito patas que produz fios de seda e costuma tecer teias para apanhar insetos.
      example: Uma aranha fez a teia no canto do teto.
  family: [macaco-aranha, aracnofobia]
  broader: [aracnídeo, animal, artrópode]
  narrower: [caranguejeira, tarântula, viúva-negra, armadeira, aranha-marrom]
  part: [pata, quelícera]
  associated: [teia, tecer, fio, veneno, picada, escorpião, mosca]
  expression: [teia de aranha, em palpos de aranha]
pulga:
  senses:
    inseto:
      class: s.f.
      text: Inseto minúsculo e sem asas, que dá grandes saltos e suga o sangue de cães, gatos e pessoas.
      example: O cachorro não para de se coçar, deve estar com pulga.
  family: [pulguento, pulgueiro, pulgão]
  broader: [inseto, parasita, animal]
  narrower: [bicho-de-pé]
  associated: [cachorro, gato, coceira, picada, pular, carrapato, piolho, sangue]
  expression: [com a pulga atrás da orelha, mercado de pulgas]
grilo:
  senses:
    inseto:
      class: s.m.
      text: Inseto saltador de antenas longas, cujo macho canta à noite esfregando as asas.
      example: No silêncio do sítio só se ouviam os grilos.
    preocupacao:
      class: s.m.
      labels: [slang, brazil]
      text: Preocupação ou desconfiança que não sai da cabeça.
      example: Pode chegar mais tarde, não tem grilo.
      synonyms: [preocupação, cisma, encanação, neura]
  family: [grilado, grilar]
  broader: [inseto, animal]
  part: [antena, asa, pata]
  associated: [cricrilar, gafanhoto, cigarra, vaga-lume, noite, saltar, cantar, mato]
  expression: [sem grilo, grilo falante]
minhoca:
  vowel: open
  senses:
    animal:
      class: s.f.
      text: Verme comprido e mole que vive cavando a terra úmida e é usado como isca de pesca.
      example: Terra com muita minhoca é boa para plantar.
    cisma:
      class: s.f.
      labels: [informal, figurative]
      text: Ideia boba ou preocupação sem motivo.
      example: Tira essas minhocas da cabeça, ninguém está bravo com você.
      synonyms: [caraminhola, cisma]
  family: [minhocário, minhocar, minhocão]
  broader: [verme, anelídeo, invertebrado, animal]
  narrower: [minhocuçu]
  associated: [terra, isca, anzol, húmus, adubo, compostagem, horta, pescaria]
  expression: [ter minhoca na cabeça]
