moleque:
  vowel: open
  senses:
    menino:
      class: s.m.
      labels: [informal, brazil]
      text: Menino ou rapaz novo, muitas vezes cheio de travessura.
      example: Quando eu era moleque, vivia em cima da goiabeira.
      synonyms: [menino, garoto, guri, piá]
    irresponsavel:
      class: s.m.
      labels: [informal, pejorative, brazil]
      text: Adulto que não tem palavra nem responsabilidade.
      example: Sumir sem pagar é atitude de moleque.
  family: [molecada, molecagem]
  associated: [travessura, infância, pirralho, pelada]
  expression: [pé de moleque]
coroa:
  vowel: closed
  senses:
    rei:
      class: s.f.
      text: Enfeite em forma de aro que reis e rainhas usam na cabeça como sinal de poder.
      example: A coroa da rainha era coberta de diamantes.
      synonyms: [diadema]
    moeda:
      class: s.f.
      text: Lado da moeda oposto ao que traz o rosto.
      example: Se der coroa, você lava a louça.
      antonyms: [cara]
    pessoa:
      class: s.2g.
      labels: [slang, brazil]
      text: Pessoa de meia-idade ou mais velha, e também o pai ou a mãe de quem fala.
      example: Domingo eu almoço com a minha coroa.
      synonyms: [cota, kota]
  family: [coroar, coroação]
  associated: [rei, rainha, trono, cetro, tiozão]
  expression: [cara ou coroa]
pirralho:
  senses:
    crianca:
      class: s.m.
      labels: [informal, pejorative, brazil, portugal]
      text: Criança, sobretudo a que incomoda ou quer se passar por grande.
      example: Perdi no xadrez para um pirralho de oito anos.
      synonyms: [fedelho]
  family: [pirralhada]
  associated: [moleque, birra, travessura]
pentelho:
  vowel: closed
  senses:
    chato:
      class: s.m.
      labels: [slang, pejorative, brazil]
      text: Pessoa que amola os outros sem parar.
      example: O pentelho do meu irmão não sai do meu quarto.
      synonyms: [chato, mala, importuno]
    pelo:
      class: s.m.
      labels: [slang, vulgar, brazil, portugal]
      text: Cada um dos pelos que nascem na região genital.
      example: Reclamou que havia um pentelho no sabonete.
  family: [pentelhar, pentelhação]
  associated: [encher o saco, pegar no pé]
folgado:
  senses:
    largo:
      class: adj.
      text: Que não aperta e deixa espaço de sobra.
      example: Gosto de viajar com roupa folgada.
      synonyms: [largo, frouxo]
      antonyms: [apertado, justo]
    abusado:
      class: adj.
      labels: [slang, pejorative, brazil]
      text: Que abusa da boa vontade dos outros sem sentir vergonha.
      example: O cunhado folgado veio passar dois dias e ficou um mês.
      synonyms: [abusado, espaçoso, atrevido]
  family: [folga, folgar]
  associated: [roupa, cara de pau, sem noção, pendura]
mané:
  senses:
    bobo:
      class: s.m.
      labels: [slang, pejorative, brazil]
      text: Pessoa boba, sem esperteza, que faz tudo errado.
      example: Fiquei feito um mané esperando na porta errada.
      synonyms: [bobo, otário, trouxa, paspalho]
      antonyms: [malandro, esperto]
  associated: [vacilão, dar mole, totó, abestado]
otário:
  senses:
    ingenuo:
      class: s.m.
      labels: [slang, pejorative, brazil, portugal]
      text: Pessoa que se deixa enganar com facilidade.
      example: O vendedor achou que eu era um otário e dobrou o preço.
      synonyms: [trouxa, mané, pato, tolo]
      antonyms: [malandro, esperto]
  associated: [golpe, trambique, picareta, ingenuidade]
trouxa:
  senses:
    embrulho:
      class: s.f.
      text: Embrulho de roupas feito com um pano amarrado pelas pontas.
      example: Desceu para o rio com a trouxa na cabeça.
      synonyms: [fardo]
    bobo:
      class: s.2g.
      labels: [slang, pejorative, brazil]
      text: Pessoa de quem os outros se aproveitam por ser boa ou ingênua demais.
      example: Acreditei de novo e fiz papel de trouxa.
      synonyms: [otário, bobo, mané]
      antonyms: [esperto]
  associated: [roupa, lençol, iludido, ingenuidade]
  expression: [fazer papel de trouxa]
vacilão:
  senses:
    falho:
      class: s.m.
      labels: [slang, pejorative, brazil]
      text: Pessoa que vive errando com os amigos e em quem não dá para confiar.
      example: O vacilão contou o meu segredo para a sala toda.
      antonyms: [sangue bom]
  family: [vacilar, vacilo]
  associated: [mancada, pisar na bola, mané]
puxa-saco:
  senses:
    bajulador:
      class: s.2g.
      labels: [slang, pejorative, brazil]
      text: Pessoa que elogia e agrada quem manda, de olho em alguma vantagem.
      example: O puxa-saco ri antes de o chefe terminar a piada.
      synonyms: [bajulador, adulador, baba-ovo, graxista]
  family: [puxa-saquismo]
  associated: [bajular, dar graxa, elogio, interesse]
dedo-duro:
  senses:
    delator:
      class: s.2g.
      labels: [slang, pejorative, brazil]
      text: Pessoa que conta a quem manda o que os outros fizeram de errado.
      example: Algum dedo-duro avisou à diretora que pulamos o muro.
      synonyms: [delator, alcaguete, cagueta]
  family: [dedurar]
  associated: [denunciar, segredo, dar com a língua nos dentes, traíra]
fura-olho:
  vowel: closed
  senses:
    traidor:
      class: s.2g.
      labels: [slang, pejorative, brazil]
      text: Pessoa que toma para si o par amoroso ou a oportunidade de um amigo.
      example: Contei que gostava dela e o fura-olho a chamou para sair.
      synonyms: [talarico]
  associated: [traição, amigo da onça, puxar o tapete, dar em cima]
cara de pau:
  senses:
    pessoa:
      class: loc.
      labels: [informal, pejorative, brazil]
      text: Pessoa que mente ou abusa dos outros sem mostrar a menor vergonha.
      example: O cara de pau comeu meu lanche e ainda reclamou do tempero.
      synonyms: [descarado, sem-vergonha, cínico]
    atrevimento:
      class: loc.
      labels: [informal, brazil]
      text: Falta de vergonha para fazer ou pedir o que outros não ousariam.
      example: Teve a cara de pau de pedir mais dinheiro emprestado.
      synonyms: [descaramento, atrevimento, lata]
  associated: [folgado, meter o louco, sem noção, óleo de peroba]
sem noção:
  senses:
    inconveniente:
      class: loc.
      labels: [slang, pejorative, brazil]
      text: Diz-se de quem não percebe que está sendo inconveniente ou absurdo.
      example: Um vizinho sem noção ligou a furadeira às seis da manhã.
      synonyms: [inconveniente, insensato]
      antonyms: [sensato]
  associated: [folgado, gafe, vergonha alheia, desconfiômetro]
nerd:
  syllables: none
  senses:
    aficionado:
      class: s.2g.
      labels: [slang, brazil, portugal]
      text: Pessoa apaixonada por estudo, tecnologia ou ficção, que sabe tudo sobre os assuntos de que gosta.
      example: Sou nerd de astronomia desde criança.
      synonyms: [geek, cdf]
  associated: [quadrinhos, videogame, computador, otaku, manjar]
cdf:
  syllables: none
  senses:
    estudioso:
      class: s.2g.
      labels: [slang, brazil]
      text: Aluno que estuda muito e tira sempre as melhores notas.
      example: Todo mundo quer fazer trabalho com a cdf da turma.
      synonyms: [estudioso, caxias, nerd, marrão]
  associated: [prova, nota, escola, gabaritar]
patricinha:
  senses:
    moca-rica:
      class: s.f.
      labels: [slang, pejorative, brazil]
      text: Moça rica ou mimada, muito preocupada com roupas de marca e aparência.
      example: A patricinha foi acampar de salto alto.
  associated: [mauricinho, grife, mimado, perua, beto]
mauricinho:
  senses:
    rapaz-rico:
      class: s.m.
      labels: [slang, pejorative, brazil]
      text: Rapaz de família rica, sempre arrumado e vestido com roupas caras.
      example: Chegou um mauricinho de suéter amarrado no ombro.
      synonyms: [playboy, almofadinha, beto]
  associated: [patricinha, grife, faria limer, mesada]
perua:
  senses:
    ave:
      class: s.f.
      text: Fêmea do peru, ave grande que se costuma assar no Natal.
      example: A perua chocou dez ovos.
    veiculo:
      class: s.f.
      labels: [brazil]
      text: Carro comprido ou furgão, usado para levar passageiros e carga.
      example: A perua escolar passa às seis e meia.
      synonyms: [van]
    espalhafatosa:
      class: s.f.
      labels: [slang, pejorative, brazil]
      text: Mulher que se enfeita com exagero para parecer chique.
      example: Na novela ela faz uma perua coberta de joias.
  family: [peru, perueiro]
  broader: [ave]
  associated: [quintal, patricinha, espalhafatoso]
careta:
  vowel: closed
  senses:
    rosto:
      class: s.f.
      text: Expressão em que se torce o rosto, por dor, nojo ou brincadeira.
      example: O bebê fez careta ao provar o limão.
      synonyms: [esgar, trejeito]
    conservador:
      class: adj.
      labels: [slang, pejorative, brazil]
      text: Preso a costumes antigos e avesso a qualquer ousadia.
      example: Meu pai é careta e implica com o meu brinco.
      synonyms: [quadrado, antiquado, conservador]
      antonyms: [moderno, descolado]
  family: [cara, caretice]
  associated: [nojo, língua, boomer]
  expression: [fazer careta]
brega:
  vowel: open
  senses:
    mau-gosto:
      class: adj.
      labels: [slang, pejorative, brazil]
      text: De gosto duvidoso, por ser exagerado ou sentimental demais.
      example: Sei que declaração em carro de som é brega, mas eu adorei.
      synonyms: [cafona, piroso, foleiro]
      antonyms: [chique, elegante]
    musica:
      class: s.m.
      labels: [brazil, music]
      text: Estilo de música popular romântica e dançante, muito forte no Norte e no Nordeste.
      example: Dançamos brega até o dia clarear.
  family: [breguice, tecnobrega]
  associated: [cringe, sofrência, exagero]
cafona:
  senses:
    deselegante:
      class: adj.
      labels: [slang, pejorative, brazil]
      text: Que quer parecer elegante, mas mostra mau gosto ou está fora de moda.
      example: Achei cafona aquela torneira dourada em forma de cisne.
      synonyms: [brega, deselegante, piroso]
      antonyms: [chique, elegante]
  family: [cafonice]
  associated: [cringe, uó, moda, ostentação]
pé-frio:
  senses:
    azarado:
      class: s.m.
      labels: [informal, brazil]
      text: Pessoa que parece levar azar aonde vai.
      example: Não leva esse pé-frio ao estádio, que o time perde.
      synonyms: [azarado, azarento]
      antonyms: [pé-quente, sortudo]
  associated: [azar, urucubaca, superstição, torcida]
pé-quente:
  senses:
    sortudo:
      class: s.m.
      labels: [informal, brazil]
      text: Pessoa que tem sorte e parece passá-la a quem está perto.
      example: Chama a vovó para ver a final, que ela é pé-quente.
      synonyms: [sortudo]
      antonyms: [pé-frio, azarado]
  associated: [sorte, amuleto, superstição, deu bom]
perna de pau:
  senses:
    andas:
      class: loc.
      text: Cada uma das varas com apoio para os pés sobre as quais se anda bem acima do chão.
      example: O palhaço atravessou a praça de perna de pau.
    mau-jogador:
      class: loc.
      labels: [slang, pejorative, brazil, football]
      text: Jogador sem nenhuma habilidade com a bola.
      example: O perna de pau errou o gol sem goleiro.
      synonyms: [pereba, grosso]
      antonyms: [craque]
  associated: [circo, pelada, futebol, noob]
fominha:
  senses:
    egoista:
      class: s.2g.
      labels: [slang, brazil]
      text: Pessoa que quer tudo para si, como o jogador que nunca passa a bola.
      example: Toca essa bola, fominha!
      synonyms: [individualista, egoísta]
  family: [fome]
  associated: [pelada, drible, passe, ganância]
barraco:
  senses:
    moradia:
      class: s.m.
      text: Moradia pequena e improvisada, feita de tábuas ou de sobras de material.
      example: O vento arrancou o telhado do barraco.
      synonyms: [casebre]
    escandalo:
      class: s.m.
      labels: [slang, brazil]
      text: Briga aos gritos na frente de todo mundo.
      example: A reunião de condomínio terminou em barraco.
      synonyms: [escândalo, bate-boca, baixaria, quebra-pau]
  family: [barraca, barracão, barraqueiro]
  associated: [tábua, treta, bafafá]
  expression: [armar um barraco]
barraqueiro:
  senses:
    vendedor:
      class: s.m.
      text: Pessoa que vende numa tenda de feira ou de praia.
      example: O barraqueiro trouxe duas cadeiras e um guarda-sol.
    briguento:
      class: adj.
      labels: [slang, pejorative, brazil]
      text: Que faz escândalo em público por qualquer motivo.
      example: Não sou barraqueira, mas furaram a fila bem na minha frente.
      synonyms: [escandaloso, encrenqueiro, briguento]
      antonyms: [discreto]
  family: [barraca, barraco]
  associated: [feira, praia, rodar a baiana, treta]
bafafá:
  senses:
    confusao:
      class: s.m.
      labels: [informal, brazil]
      text: Confusão com muita gente falando e discutindo ao mesmo tempo.
      example: O gol anulado causou o maior bafafá.
      synonyms: [rebuliço, tumulto, auê, fuzuê]
  associated: [barraco, treta, falatório, polêmica]
auê:
  senses:
    alvoroco:
      class: s.m.
      labels: [slang, brazil]
      text: Agitação barulhenta, muitas vezes maior do que o motivo.
      example: Fizeram um auê por causa de uma lagartixa.
      synonyms: [alvoroço, estardalhaço, bafafá, fuzuê]
      antonyms: [sossego]
  associated: [muvuca, chilique, gritaria, exagero]
chilique:
  senses:
    ataque:
      class: s.m.
      labels: [informal, brazil]
      text: Ataque de nervos exagerado, com gritos e reclamações.
      example: O cliente deu um chilique porque o suco veio com gelo.
      synonyms: [piti, faniquito, ataque]
  family: [chiliquento]
  associated: [birra, barraco, piripaque, mimimi]
piti:
  senses:
    escandalo:
      class: s.m.
      labels: [slang, pejorative, brazil]
      text: Cena de descontrole de quem foi contrariado e quer atenção.
      example: O ator deu piti ao ver o tamanho do camarim.
      synonyms: [chilique, faniquito, escândalo]
  associated: [birra, drama, rodar a baiana]
  expression: [dar piti]
climão:
  senses:
    constrangimento:
      class: s.m.
      labels: [slang, brazil]
      text: Mal-estar que toma conta de um grupo depois de uma briga ou de uma frase infeliz.
      example: Chamou a namorada pelo nome da ex e ficou aquele climão.
      synonyms: [constrangimento, mal-estar, saia justa]
  family: [clima]
  associated: [gafe, silêncio, mancada, treta]
  expression: [torta de climão]
fofoca:
  vowel: open
  senses:
    mexerico:
      class: s.f.
      labels: [informal, brazil, portugal]
      text: Comentário sobre a vida dos outros, feito pelas costas e passado adiante.
      example: A fofoca chegou ao fim da rua antes de mim.
      synonyms: [mexerico, fuxico, babado, futrica, disse me disse]
  family: [fofocar, fofoqueiro]
  associated: [boato, segredo, cochichar, bafão, cuscar]
pitaco:
  senses:
    palpite:
      class: s.m.
      labels: [informal, brazil]
      text: Opinião dada por quem não foi consultado ou pouco entende do assunto.
      example: Todo mundo quer dar pitaco no nome do bebê.
      synonyms: [palpite, bitaite]
  broader: [opinião]
  associated: [meter o bedelho, intrometido, conselho]
  expression: [dar pitaco]
esculacho:
  senses:
    humilhacao:
      class: s.m.
      labels: [slang, brazil]
      text: Bronca ou tratamento grosseiro que humilha quem recebe.
      example: Levou um esculacho do treinador na frente do time.
      synonyms: [descompostura, esculhambação, humilhação]
      antonyms: [elogio]
  family: [esculachar, esculachado]
  associated: [bronca, sermão, desrespeito, barraco]
sacanear:
  senses:
    zombar:
      class: v.t.
      labels: [slang, brazil]
      text: Fazer piada ou pregar uma peça em alguém.
      example: Os colegas vivem me sacaneando por causa do meu time.
      synonyms: [zoar, trollar, tirar sarro]
    prejudicar:
      class: v.t.
      labels: [slang, brazil]
      text: Prejudicar alguém de propósito, agindo com deslealdade.
      example: O sócio o sacaneou e ficou com a loja.
      synonyms: [passar a perna, prejudicar]
  family: [sacana, sacanagem]
  associated: [zoeira, pegadinha, puxar o tapete]
sacanagem:
  senses:
    deslealdade:
      class: s.f.
      labels: [slang, brazil]
      text: Atitude injusta ou maldosa com quem não merecia.
      example: Marcar prova depois do feriado é sacanagem.
      synonyms: [maldade, sujeira, covardia]
    brincadeira:
      class: s.f.
      labels: [slang, brazil]
      text: Brincadeira feita para provocar alguém.
      example: Escondi o tênis dele só de sacanagem.
      synonyms: [zoeira, gozação]
    sexo:
      class: s.f.
      labels: [slang, vulgar, brazil]
      text: Conversa ou comportamento de teor sexual.
      example: Aquele ali só pensa em sacanagem.
  family: [sacana, sacanear]
  associated: [mancada, injustiça]
  expression: [estar de sacanagem]
cagada:
  senses:
    erro:
      class: s.f.
      labels: [slang, vulgar, brazil, portugal]
      text: Erro grande ou trabalho muito malfeito.
      example: Fiz uma cagada e apaguei a planilha inteira.
      synonyms: [burrada, besteira, asneira]
    sorte:
      class: s.f.
      labels: [slang, vulgar, brazil]
      text: Acerto que só aconteceu por sorte.
      example: Aquele gol do meio de campo foi pura cagada.
  family: [cagar]
  associated: [vacilo, mancada, deu ruim]
porrada:
  senses:
    pancada:
      class: s.f.
      labels: [slang, vulgar, brazil, portugal]
      text: Pancada forte, ou briga com socos e pontapés.
      example: Dei uma porrada com o joelho na quina da mesa.
      synonyms: [pancada, bordoada, paulada]
    quantidade:
      class: s.f.
      labels: [slang, vulgar, brazil, portugal]
      text: Quantidade muito grande de alguma coisa.
      example: Tenho uma porrada de contas para pagar.
      synonyms: [monte, porção]
  family: [porradaria]
  associated: [soco, briga, treta]
  expression: [sair na porrada]
chamego:
  vowel: closed
  senses:
    carinho:
      class: s.m.
      labels: [informal, affectionate, brazil]
      text: Carinho de quem gosta de ficar bem junto, com abraços e afagos.
      example: Os dois passaram a tarde de chamego na rede.
      synonyms: [carinho, dengo, afago, xodó]
  family: [chamegar, chameguento]
  associated: [cafuné, abraço, aconchego, namoro, forró]
bugiganga:
  senses:
    quinquilharia:
      class: s.f.
      labels: [informal, brazil, portugal]
      text: Objeto pequeno, barato e de pouca utilidade.
      example: Voltou da viagem com a mala cheia de bugigangas.
      synonyms: [quinquilharia, cacareco, badulaque, tralha]
  associated: [treco, bagulho, camelô, lembrancinha, gaveta]
pechincha:
  senses:
    barato:
      class: s.f.
      labels: [informal, brazil, portugal]
      text: Coisa comprada por muito menos do que vale.
      example: Esse casaco de brechó foi uma pechincha.
      synonyms: [bagatela, achado]
      antonyms: [facada]
    regateio:
      class: s.f.
      labels: [informal, brazil]
      text: Conversa em que o comprador tenta baixar o preço.
      example: Na base da pechincha, levei a rede pela metade.
      synonyms: [regateio, barganha]
  family: [pechinchar, pechincheiro]
  associated: [desconto, liquidação, a preço de banana, merreca]
borocoxô:
  senses:
    desanimado:
      class: adj.
      labels: [informal, brazil]
      text: Meio triste e sem ânimo para nada.
      example: O cachorro fica borocoxô quando as crianças viajam.
      synonyms: [desanimado, jururu, abatido, cabisbaixo]
      antonyms: [animado, pilhado]
  associated: [bad, tristeza, desânimo, moleza]
