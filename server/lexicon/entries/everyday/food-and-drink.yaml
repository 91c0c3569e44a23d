comida:
  senses:
    alimento:
      class: s.f.
      text: Aquilo que se mastiga e engole para matar a fome, em especial o que é preparado para as refeições.
      example: Venham logo, que a comida está esfriando!
      synonyms: [alimento, rango, boia, refeição]
    culinaria:
      class: s.f.
      text: Conjunto dos pratos típicos de um lugar ou de um povo.
      example: Sou louco por comida mineira.
      synonyms: [culinária, cozinha, gastronomia]
  family: [comer, comilão, comilança, comestível]
  narrower: [arroz, feijão, carne, macarrão, sopa, salada, pizza]
  part: [ingrediente]
  associated: [fome, bebida, prato, cozinhar, almoço, jantar, restaurante, sabor, tempero, panela]
  expression: [comida caseira, comida de rua, comida a quilo]
alimento:
  senses:
    comida:
      class: s.m.
      text: Tudo o que um ser vivo come ou bebe para crescer e ter energia.
      example: A escola está arrecadando alimentos para as vítimas da enchente.
      synonyms: [comida, sustento, mantimento]
    estimulo:
      class: s.m.
      labels: [figurative]
      text: Aquilo que mantém vivo um sentimento, uma ideia ou o ânimo de alguém.
      example: Para ela, a música é o alimento da alma.
      synonyms: [combustível, estímulo]
  family: [alimentar, alimentação, alimentício]
  narrower: [fruta, verdura, carne, cereal, pão, leite, ovo]
  part: [nutriente, proteína, carboidrato, vitamina]
  associated: [nutrição, fome, dieta, caloria, digestão]
  expression: [alimento não perecível, alimento orgânico]
arroz:
  vowel: closed
  senses:
    cereal:
      class: s.m.
      text: Cereal de grãos pequenos e geralmente brancos, que se cozinha em água e acompanha o feijão no prato do dia a dia.
      example: O arroz da minha mãe fica sempre soltinho.
  family: [arrozal, arroz-doce, arrozeiro, rizicultura]
  broader: [cereal, grão, alimento]
  narrower: [arroz integral, arroz parboilizado]
  part: [casca]
  associated: [feijão, risoto, panela, almoço, sushi, galinhada, baião de dois]
  expression: [feijão com arroz, arroz de festa, arroz de carreteiro]
feijão:
  senses:
    grao:
      class: s.m.
      text: Grão preto, marrom ou branco que nasce em vagens e se come cozido em caldo grosso, quase sempre com arroz.
      example: Deixei o feijão de molho desde ontem.
  family: [feijoada, feijoeiro]
  broader: [grão, leguminosa, alimento]
  narrower: [feijão-preto, feijão-carioca, feijão-fradinho, feijão-de-corda]
  whole: [vagem]
  associated: [arroz, caldo, tutu, panela de pressão, lentilha, farinha, louro]
  expression: [feijão com arroz, feijão-tropeiro, botar água no feijão]
pão:
  senses:
    alimento:
      class: s.m.
      text: Alimento feito de massa de farinha, água e fermento, assado no forno.
      example: Desci à padaria e trouxe pão quentinho.
    sustento:
      class: s.m.
      labels: [figurative]
      text: O necessário para viver, que se consegue com o trabalho.
      example: Ele ganha o pão dirigindo um táxi.
      synonyms: [sustento, subsistência]
  family: [padaria, padeiro, panificação, pão-duro, ganha-pão]
  broader: [alimento]
  narrower: [pão francês, baguete, broa, bisnaga, pão de forma]
  part: [miolo, casca]
  collective: [fornada]
  associated: [manteiga, trigo, fermento, forno, torrada, sanduíche, migalha]
  expression: [pão de queijo, comer o pão que o diabo amassou, pão e circo, a pão e água]
carne:
  senses:
    alimento:
      class: s.f.
      text: Parte macia do corpo dos animais, em especial do boi, usada como alimento.
      example: Você prefere a carne ao ponto ou bem-passada?
    tecido:
      class: s.f.
      text: Parte mole do corpo que fica entre a pele e os ossos.
      example: O espinho entrou fundo na carne.
    desejo:
      class: s.f.
      labels: [figurative]
      text: O corpo e os seus desejos, em oposição à alma.
      example: Prometi resistir, mas a carne é fraca.
      antonyms: [espírito, alma]
  family: [carnívoro, carnudo, carnal, carniça, encarnar]
  broader: [alimento]
  narrower: [picanha, alcatra, filé, costela, carne-seca]
  associated: [churrasco, açougue, bife, boi, proteína, gordura, osso]
  expression: [carne moída, em carne e osso, unha e carne, em carne viva, carne de pescoço]
frango:
  senses:
    ave:
      class: s.m.
      text: Galo ainda novo, criado para o abate, ou a sua carne branca servida como comida.
      example: Domingo é dia de frango assado.
    falha:
      class: s.m.
      labels: [informal, football]
      text: Gol que o goleiro leva numa bola fácil de defender.
      example: A bola passou por entre as pernas dele, foi um frango histórico.
    fracote:
      class: s.m.
      labels: [slang, humorous, brazil]
      text: Pessoa de poucos músculos, principalmente na academia.
      example: Treino há um ano e continuo um frango.
      synonyms: [fracote, magrelo]
  family: [frangote, frangueiro]
  broader: [ave, carne]
  narrower: [galeto, frango caipira]
  part: [coxa, sobrecoxa, peito, asa]
  associated: [galinha, galo, granja, coxinha, canja, assar]
  expression: [frango a passarinho, engolir um frango]
ovo:
  vowel: closed
  senses:
    alimento:
      class: s.m.
      text: Alimento arredondado que a galinha põe, com clara e gema dentro de uma casca fina.
      example: A receita leva três ovos e uma xícara de leite.
    cria:
      class: s.m.
      text: Corpo arredondado posto pela fêmea de aves, répteis, peixes e insetos, dentro do qual se forma o filhote.
      example: A tartaruga enterra os ovos na areia.
  family: [oval, óvulo, ovário, ovíparo, desovar]
  broader: [alimento]
  part: [gema, clara, casca]
  associated: [galinha, omelete, ninho, chocar, dúzia, pintinho, fritar]
  expression: [pisar em ovos, procurar pelo em ovo, no frigir dos ovos, ovo mexido]
queijo:
  senses:
    alimento:
      class: s.m.
      text: Alimento feito de leite coalhado, macio ou duro, que se come em fatias, ralado ou derretido.
      example: Trouxe da viagem um queijo e um pote de doce de leite.
  family: [queijaria, queijeiro, queijadinha, requeijão]
  broader: [laticínio, alimento]
  narrower: [muçarela, parmesão, provolone, gorgonzola, queijo coalho, queijo prato]
  associated: [leite, presunto, goiabada, pizza, rato, ralar, vinho]
  expression: [pão de queijo, estar com a faca e o queijo na mão]
manteiga:
  senses:
    gordura:
      class: s.f.
      text: Gordura amarelada e macia que se obtém batendo a nata do leite e se passa no pão.
      example: A manteiga derreteu no pão quente.
  family: [manteigueira, amanteigado]
  broader: [laticínio, gordura, alimento]
  narrower: [manteiga de garrafa]
  associated: [pão, margarina, leite, nata, torrada, derreter, untar, café da manhã]
  expression: [manteiga derretida, manteiga de cacau]
sal:
  senses:
    tempero:
      class: s.m.
      text: Tempero branco, em pequenos cristais, tirado da água do mar ou de minas, que realça o gosto da comida.
      example: Prova o feijão e vê se está bom de sal.
      synonyms: [cloreto de sódio]
    graca:
      class: s.m.
      labels: [figurative]
      text: Aquilo que torna uma pessoa ou uma coisa interessante.
      example: O filme é bem-feito, mas falta sal.
      synonyms: [graça, tempero, charme]
    composto:
      class: s.m.
      labels: [chemistry]
      text: Substância que se forma quando um ácido reage com uma base.
      example: Esta água é rica em sais de cálcio.
  family: [salgado, salgar, saleiro, salina, salmoura]
  broader: [condimento, mineral]
  narrower: [sal grosso, sal marinho]
  associated: [açúcar, pimenta, mar, pitada, insosso, sódio]
  expression: [sem sal, sal da terra, sal de frutas]
açúcar:
  senses:
    po:
      class: s.m.
      text: Substância doce, em pó ou em cristais, tirada da cana ou da beterraba e usada em bebidas e sobremesas.
      example: Tomo café sem açúcar.
      synonyms: [sacarose]
    sangue:
      class: s.m.
      text: Substância que circula no sangue e dá energia ao corpo.
      example: O exame mostrou que meu açúcar está alto.
      synonyms: [glicose]
  family: [açucareiro, açucarado, açucarar, cana-de-açúcar]
  broader: [carboidrato, ingrediente]
  narrower: [açúcar mascavo, açúcar cristal, açúcar refinado, demerara]
  associated: [doce, adoçar, sal, caramelo, mel, adoçante, engenho, diabetes]
  expression: [água com açúcar, mamão com açúcar]
farinha:
  senses:
    po:
      class: s.f.
      text: Pó que se obtém moendo trigo, milho, mandioca ou outros grãos e raízes, usado em pães, bolos e farofas.
      example: Vá juntando farinha até a massa desgrudar das mãos.
  family: [farinheira, farinhento, enfarinhar, farináceo]
  broader: [ingrediente, alimento, pó]
  narrower: [farinha de trigo, farinha de mandioca, fubá, farinha de rosca]
  associated: [massa, pão, bolo, farofa, pirão, moinho, peneira]
  expression: [farinha do mesmo saco, casa de farinha]
óleo:
  senses:
    cozinha:
      class: s.m.
      text: Líquido gorduroso, tirado de sementes ou frutos, que não se mistura com a água e serve para fritar e cozinhar.
      example: Espere o óleo esquentar antes de pôr as batatas.
    motor:
      class: s.m.
      text: Líquido grosso, geralmente derivado do petróleo, usado para lubrificar máquinas ou como combustível.
      example: Já passou da hora de trocar o óleo do carro.
  family: [oleoso, oleosidade, oleaginosa, oleoduto]
  broader: [gordura, líquido]
  narrower: [azeite, óleo de soja, óleo de girassol, óleo de coco]
  associated: [fritar, fritura, frigideira, untar, banha, lubrificante]
  expression: [alho e óleo, pintura a óleo, óleo de peroba]
azeite:
  senses:
    oleo:
      class: s.m.
      text: Óleo tirado do fruto da oliveira, usado para temperar saladas e para cozinhar.
      example: Regue o bacalhau com bastante azeite.
      synonyms: [óleo de oliva]
  family: [azeitona, azeitar, azeiteira]
  broader: [óleo, gordura, tempero]
  narrower: [azeite extravirgem]
  associated: [oliveira, salada, vinagre, bacalhau, galheteiro, regar]
  expression: [azeite de oliva, azeite de dendê, fio de azeite]
mel:
  vowel: open
  senses:
    abelha:
      class: s.m.
      text: Líquido grosso, dourado e muito doce que as abelhas fazem com o néctar das flores.
      example: Para a garganta, minha avó receitava chá de limão com mel.
  family: [melado, melaço, meloso, melar, melífero]
  broader: [alimento]
  associated: [abelha, favo, colmeia, néctar, doce, própolis, apicultor, urso]
  expression: [lua de mel, pão de mel, cair a sopa no mel]
molho:
  senses:
    caldo:
      class: s.m.
      vowel: closed
      text: Caldo ou creme temperado que acompanha uma comida para lhe dar mais sabor.
      example: Limpei o molho do prato com um pedaço de pão.
    imersao:
      class: s.m.
      vowel: closed
      text: Água em que se deixa algo mergulhado por um tempo, para amolecer, limpar ou perder o sal.
      example: Tire a camisa do molho e esfregue a gola.
    feixe:
      class: s.m.
      vowel: open
      text: Conjunto de coisas pequenas presas juntas, como chaves ou ramos de verdura.
      example: O zelador anda com um molho de chaves na cintura.
      synonyms: [feixe, maço, penca]
  family: [molheira, molhar]
  broader: [acompanhamento, condimento]
  narrower: [molho de tomate, molho branco, maionese, vinagrete, bechamel, molho inglês]
  associated: [macarrão, salada, tempero, caldo, pimenta, engrossar]
  expression: [ficar de molho, deixar de molho, pôr as barbas de molho]
tempero:
  vowel: closed
  senses:
    ingrediente:
      class: s.m.
      text: Ingrediente que se põe na comida em pequena quantidade para dar gosto e cheiro, como o sal, o alho e as ervas.
      example: O segredo desse frango está no tempero.
      synonyms: [condimento]
    graca:
      class: s.m.
      labels: [figurative]
      text: Detalhe que deixa algo mais interessante ou animado.
      example: A velha rivalidade deu um tempero especial à final.
      synonyms: [sabor, graça]
  family: [temperar, temperado]
  broader: [ingrediente]
  narrower: [sal, alho, pimenta, orégano, coentro, cominho, salsa, louro, colorau]
  associated: [especiaria, erva, pitada, cozinha, aroma, marinar]
  expression: [tempero verde]
massa:
  senses:
    mistura:
      class: s.f.
      text: Mistura de farinha com água, leite ou ovos, com que se fazem pães, bolos e tortas.
      example: Deixe a massa descansar até dobrar de tamanho.
    macarrao:
      class: s.f.
      text: Prato como o macarrão, a lasanha ou o nhoque.
      example: Hoje estou com vontade de comer uma massa.
    multidao:
      class: s.f.
      text: Grande quantidade de pessoas vistas como um todo.
      example: O cantor sabe levantar a massa.
      synonyms: [multidão, povo, galera]
    legal:
      class: adj.
      labels: [slang, brazil]
      text: Muito bom, bonito ou divertido.
      example: Que massa que você conseguiu a vaga!
      synonyms: [legal, bacana, maneiro, da hora]
    materia:
      class: s.f.
      labels: [physics]
      text: Quantidade de matéria de um corpo, medida em quilos.
      example: Na Lua o seu peso muda, mas a sua massa é a mesma.
  family: [amassar, massudo, masseira]
  broader: [mistura]
  narrower: [massa folhada, massa podre]
  associated: [farinha, fermento, sovar, rolo, pão, bolo, pizza, macarrão, lasanha]
  expression: [pôr a mão na massa, em massa, massa cinzenta, massa corrida, massa de manobra]
macarrão:
  senses:
    massa:
      class: s.m.
      text: Massa de farinha de trigo em forma de fios, tubos ou parafusos, que se cozinha em água e se serve com molho.
      example: Quando a preguiça bate, faço um macarrão com atum.
  family: [macarronada]
  broader: [massa, comida]
  narrower: [espaguete, talharim, parafuso, aletria, macarrão instantâneo]
  associated: [molho, queijo, lasanha, nhoque, almôndega, escorredor, trigo]
  expression: [macarrão à bolonhesa]
sopa:
  vowel: closed
  senses:
    prato:
      class: s.f.
      text: Comida líquida, geralmente quente, feita com legumes, carne ou massa cozidos em água, que se toma de colher.
      example: Noite fria pede um prato de sopa.
      synonyms: [caldo]
    facil:
      class: s.f.
      labels: [informal, brazil]
      text: Coisa muito fácil de fazer.
      example: Criar três filhos sozinha não é sopa.
      synonyms: [moleza, barbada, mamão com açúcar]
      antonyms: [dureza, pedreira]
  family: [sopeira, ensopado, ensopar]
  broader: [comida, prato]
  narrower: [canja, caldo verde, minestrone, creme]
  associated: [colher, concha, legume, inverno, jantar, quente]
  expression: [dar sopa, sopa de letrinhas, colher de sopa, cair a sopa no mel]
salada:
  senses:
    prato:
      class: s.f.
      text: Prato frio de verduras e legumes, geralmente temperado com sal, azeite e vinagre.
      example: No almoço, comi só um peixe grelhado com salada.
    mistura:
      class: s.f.
      labels: [figurative, informal]
      text: Mistura confusa de coisas diferentes.
      example: Ele fez uma salada com as datas e perdeu o voo.
      synonyms: [confusão, mixórdia, miscelânea, bagunça]
  family: [saladeira]
  broader: [prato, comida]
  narrower: [salpicão, tabule, salada verde, salada russa]
  associated: [alface, tomate, pepino, azeite, vinagre, verdura, dieta, entrada]
  expression: [salada de frutas, salada mista]
pizza:
  syllables: none
  senses:
    prato:
      class: s.f.
      text: Disco de massa coberto com molho de tomate, queijo e outros ingredientes, assado no forno e cortado em fatias.
      example: Vamos pedir uma pizza meia calabresa, meia muçarela?
  family: [pizzaria, pizzaiolo]
  broader: [comida, prato]
  part: [massa, borda, cobertura, fatia]
  associated: [muçarela, calabresa, orégano, queijo, forno, rodízio, azeitona, calzone]
  expression: [acabar em pizza, gráfico de pizza]
churrasco:
  senses:
    carne:
      class: s.m.
      text: Carne assada na brasa, em espeto ou grelha.
      example: Gaúcho tempera o churrasco só com sal grosso.
    festa:
      class: s.m.
      text: Reunião de amigos ou parentes em que se assa e se come carne.
      example: Sábado tem churrasco na casa do meu cunhado.
      synonyms: [churrascada, churras]
  family: [churrasqueira, churrascaria, churrasqueiro, churrasquear]
  broader: [assado, comida]
  associated: [carne, picanha, linguiça, costela, carvão, brasa, espeto, grelha, farofa, vinagrete, cerveja, pão de alho]
  expression: [churrasco grego]
feijoada:
  senses:
    prato:
      class: s.f.
      text: Prato de feijão-preto cozido com carnes de porco e linguiça, servido com arroz, couve, farofa e laranja.
      example: Depois da feijoada de sábado, só uma soneca.
  family: [feijão]
  broader: [prato, comida, cozido]
  part: [feijão-preto, paio, linguiça, carne-seca, costelinha]
  associated: [couve, farofa, laranja, torresmo, arroz, caipirinha, sábado, samba]
  expression: [feijoada completa]
farofa:
  vowel: open
  senses:
    prato:
      class: s.f.
      text: Farinha de mandioca ou de milho tostada na gordura, muitas vezes com cebola, ovo ou linguiça.
      example: A farofa de banana acabou antes do peru.
    bagunca:
      class: s.f.
      labels: [informal, brazil]
      text: Passeio ou festa sem cerimônia, com muita gente, comida e barulho.
      example: Levamos frango, isopor e caixa de som e fizemos a maior farofa na praia.
      synonyms: [farofada]
  family: [farofento]
  broader: [acompanhamento, comida]
  narrower: [farofa de ovo, farofa de dendê]
  associated: [farinha, mandioca, churrasco, feijoada, feijão, manteiga, toucinho, vinagrete, crocante, pirão, peru]
pastel:
  vowel: open
  senses:
    salgado:
      class: s.m.
      text: Salgado de massa fina, dobrada sobre um recheio e frita até ficar crocante.
      example: Ir à feira e não comer um pastel é viagem perdida.
    cor:
      class: adj.
      text: De tom claro e suave, quando se fala de cores.
      example: O quarto do bebê foi pintado em tons pastel.
      antonyms: [berrante, vivo]
    giz:
      class: s.m.
      labels: [arts]
      text: Bastão de cor, macio como giz, usado para desenhar e pintar.
      example: Ela fez o retrato da avó com pastel.
  family: [pastelaria, pasteleiro, pastelão]
  broader: [salgado, fritura, lanche]
  part: [massa, recheio]
  associated: [feira, caldo de cana, queijo, carne, palmito, coxinha, fritar]
  expression: [pastel de vento, pastel de nata]
coxinha:
  senses:
    salgado:
      class: s.f.
      text: Salgado em forma de gota, recheado de frango desfiado, empanado e frito.
      example: Você começa a comer a coxinha pela ponta ou pela base?
    certinho:
      class: s.2g.
      labels: [slang, pejorative, brazil]
      text: Pessoa muito arrumadinha e de ideias conservadoras.
      example: De camisa polo e cabelo de lado, ganhou fama de coxinha.
      synonyms: [careta, mauricinho]
  family: [coxa]
  broader: [salgado, fritura, lanche]
  part: [massa, recheio]
  associated: [frango, requeijão, lanchonete, padaria, festa, pastel, quibe, empada, croquete, empanar]
sanduíche:
  senses:
    lanche:
      class: s.m.
      text: Comida feita de duas fatias de pão com queijo, carne ou outro recheio no meio.
      example: Sem tempo para almoçar, comi um sanduíche no caminho.
      synonyms: [sanduba, lanche, sandes]
  family: [sanduicheira, sanduicheria, ensanduichar]
  broader: [comida]
  narrower: [hambúrguer, misto-quente, cachorro-quente, bauru, beirute]
  part: [pão, recheio]
  associated: [queijo, presunto, maionese, lanchonete, piquenique]
  expression: [sanduíche natural, doutorado sanduíche]
linguiça:
  senses:
    embutido:
      class: s.f.
      text: Tripa recheada de carne picada e temperada, geralmente de porco, que se come frita, cozida ou assada.
      example: A linguiça é sempre a primeira a sair da churrasqueira.
  broader: [embutido, carne, alimento]
  narrower: [calabresa, toscana, paio]
  part: [gomo, tripa]
  associated: [porco, churrasco, salsicha, chouriço, salame, feijoada, defumado]
  expression: [encher linguiça]
bife:
  senses:
    carne:
      class: s.m.
      text: Fatia de carne, geralmente de boi, frita ou grelhada.
      example: O prato do dia é bife com arroz, feijão e fritas.
      synonyms: [filé]
    cuticula:
      class: s.m.
      labels: [informal, brazil]
      text: Pedacinho de pele cortado sem querer ao fazer as unhas.
      example: A manicure se distraiu e me tirou um bife.
  family: [bifana, rosbife]
  broader: [carne, comida]
  associated: [alcatra, contrafilé, frigideira, grelhar, batata frita, malpassado, açougue]
  expression: [bife a cavalo, bife à milanesa, bife acebolado, bife à parmegiana, bife de fígado]
tapioca:
  vowel: open
  senses:
    disco:
      class: s.f.
      text: Disco branco feito com goma de mandioca na frigideira, que se dobra sobre um recheio doce ou salgado.
      example: Pedi uma tapioca de queijo coalho com coco.
      synonyms: [beiju]
    goma:
      class: s.f.
      text: Amido branco tirado da mandioca, em pó ou em bolinhas, usado em bolos e mingaus.
      example: Deixe a tapioca de molho no leite antes de fazer o pudim.
      synonyms: [goma]
  family: [tapioqueiro, tapiocaria]
  broader: [comida, lanche]
  part: [recheio]
  associated: [mandioca, polvilho, coco, queijo coalho, frigideira, cuscuz, café da manhã, manteiga, peneira]
  expression: [dadinho de tapioca, bolo de tapioca]
cuscuz:
  senses:
    milho:
      class: s.m.
      text: Comida de flocos de milho umedecidos e cozidos no vapor, típica do café da manhã no Nordeste.
      example: Cuscuz com ovo e manteiga sustenta até o almoço.
    semola:
      class: s.m.
      text: Prato do norte da África feito de grãozinhos de sêmola de trigo, servido com carne e legumes.
      example: O cordeiro veio acompanhado de cuscuz marroquino.
  family: [cuscuzeira, cuscuzeiro]
  broader: [comida, prato]
  narrower: [cuscuz nordestino, cuscuz paulista]
  associated: [milho, fubá, manteiga, ovo, queijo coalho, carne de sol, tapioca, vapor, café da manhã, leite de coco]
presunto:
  senses:
    carne:
      class: s.m.
      text: Carne da perna do porco, salgada e cozida ou curada, que se come em fatias finas.
      example: Me vê duzentos gramas de presunto, por favor.
    cadaver:
      class: s.m.
      labels: [slang, brazil]
      text: Corpo de uma pessoa assassinada.
      example: No filme, o detetive acha um presunto no porta-malas.
      synonyms: [cadáver, defunto]
  family: [apresuntado]
  broader: [frios, carne, alimento]
  narrower: [presunto cru, presunto cozido]
  associated: [queijo, porco, pernil, misto-quente, sanduíche, mortadela, salame, fatia, defumado, fiambre]
bolo:
  vowel: closed
  senses:
    doce:
      class: s.m.
      text: Doce fofo feito de farinha, ovos e açúcar, assado numa forma e servido em fatias.
      example: Para quem vai o primeiro pedaço do bolo?
    falta:
      class: s.m.
      labels: [informal, brazil]
      text: Falta a um encontro marcado, sem aviso.
      example: Esperei uma hora no cinema e levei um bolo.
      synonyms: [cano, furo]
    amontoado:
      class: s.m.
      labels: [informal]
      text: Monte de coisas ou de pessoas juntas e sem ordem.
      example: Tinha um bolo de gente na porta da loja.
      synonyms: [amontoado, monte, aglomeração]
  family: [boleira, boleiro]
  broader: [doce, sobremesa]
  narrower: [pão de ló, rocambole, bolo de fubá, bolo de rolo]
  part: [massa, recheio, cobertura, fatia]
  associated: [aniversário, vela, festa, forno, chocolate, confeitaria, torta]
  expression: [dar o bolo, a cereja do bolo, receita de bolo]
doce:
  vowel: closed
  senses:
    sabor:
      class: adj.
      text: Que tem gosto parecido com o do açúcar ou do mel.
      example: Essa melancia está bem doce.
      synonyms: [açucarado, adocicado]
      antonyms: [amargo, azedo, salgado]
    guloseima:
      class: s.m.
      text: Comida feita com bastante açúcar, como o brigadeiro, o pudim e a goiabada.
      example: Depois do almoço sempre me dá vontade de um doce.
      synonyms: [guloseima]
    meigo:
      class: adj.
      labels: [figurative]
      text: Que agrada por ser suave, calmo e carinhoso.
      example: A professora tinha uma voz doce.
      synonyms: [meigo, terno, suave, amável]
      antonyms: [áspero, ríspido]
  family: [doçura, adoçar, adoçante, doceiro, doceria]
  broader: [sabor]
  associated: [açúcar, mel, brigadeiro, chocolate, bala, pudim, sobremesa, paladar]
  expression: [doce de leite, fazer doce, água doce, tirar doce de criança]
chocolate:
  senses:
    doce:
      class: s.m.
      text: Doce geralmente marrom, feito de cacau e açúcar, vendido em barras, em bombons ou em pó.
      example: O chocolate derreteu dentro da bolsa.
    bebida:
      class: s.m.
      text: Bebida de leite com cacau e açúcar.
      example: Tomamos um chocolate bem quente perto da lareira.
  family: [achocolatado, chocólatra, chocolateria, chocolateiro]
  broader: [doce, guloseima]
  narrower: [chocolate ao leite, chocolate amargo, chocolate branco]
  associated: [cacau, bombom, brigadeiro, barra, trufa, páscoa, bolo, derreter]
  expression: [chocolate quente, dar um chocolate]
sorvete:
  vowel: closed
  senses:
    doce:
      class: s.m.
      text: Doce congelado e cremoso, feito de leite ou de frutas, servido em bolas na casquinha ou no pote.
      example: Quero um sorvete de duas bolas, flocos e morango.
      synonyms: [gelado]
  family: [sorveteria, sorveteiro, sorveteira]
  broader: [doce, sobremesa]
  narrower: [picolé, napolitano, sorvete de massa]
  associated: [casquinha, bola, cobertura, calda, verão, calor, derreter, lamber, baunilha, chocolate]
biscoito:
  senses:
    alimento:
      class: s.m.
      text: Pedaço pequeno de massa assada, seco e crocante, que pode ser doce ou salgado.
      example: Abri um pacote de biscoito para tomar com o café.
      synonyms: [bolacha]
    elogio:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Elogio ou atenção que alguém procura ao se exibir nas redes sociais.
      example: Postou foto na academia só para ganhar biscoito.
      synonyms: [confete]
  family: [biscoiteiro, biscoitar, biscoiteira]
  broader: [alimento, lanche]
  narrower: [sequilho, rosquinha, biscoito de polvilho, biscoito recheado]
  associated: [pacote, crocante, farelo, recheio, leite, café, forno]
  expression: [biscoito da sorte, pedir biscoito, biscoito fino]
brigadeiro:
  senses:
    doce:
      class: s.m.
      text: Docinho de leite condensado com chocolate, enrolado em bolinhas e coberto de granulado.
      example: Ninguém mexe nos brigadeiros antes dos parabéns!
    oficial:
      class: s.m.
      labels: [military]
      text: Oficial de alto posto da Aeronáutica, que corresponde ao general do Exército.
      example: O brigadeiro assumiu o comando da base aérea.
  broader: [doce, guloseima]
  narrower: [brigadeiro de colher, brigadeiro de panela]
  associated: [leite condensado, chocolate, granulado, beijinho, cajuzinho, aniversário, festa, forminha, enrolar, manteiga, bolo]
  expression: [céu de brigadeiro]
pudim:
  senses:
    doce:
      class: s.m.
      text: Doce macio de leite e ovos, assado em banho-maria e coberto de calda de caramelo.
      example: Lá em casa a briga é se o pudim deve ter furinhos ou não.
  family: [pudinzeira]
  broader: [doce, sobremesa]
  narrower: [pudim de leite, pudim de pão, pudim de claras]
  part: [calda]
  associated: [leite condensado, caramelo, banho-maria, ovo, desenformar, manjar, quindim, musse, cremoso]
pipoca:
  vowel: open
  senses:
    milho:
      class: s.f.
      text: Grão de milho que estoura com o calor e vira um floco branco e leve, comido com sal ou açúcar.
      example: A pipoca acabou antes de o filme começar.
    foliao:
      class: s.f.
      labels: [informal, bahia]
      text: Multidão que segue o trio elétrico de graça, fora das cordas dos blocos.
      example: Este ano não comprei abadá, vou na pipoca.
  family: [pipoqueiro, pipoqueira, pipocar]
  broader: [petisco, lanche]
  narrower: [pipoca doce, pipoca de micro-ondas]
  associated: [milho, cinema, estourar, manteiga, sal, piruá, filme, panela, festa junina]
sobremesa:
  vowel: closed
  senses:
    doce:
      class: s.f.
      text: Doce ou fruta que se come no fim do almoço ou do jantar.
      example: Estou cheio, mas para a sobremesa sempre sobra espaço.
  family: [mesa]
  broader: [prato]
  narrower: [pudim, sorvete, musse, pavê, torta, gelatina, salada de frutas]
  whole: [refeição]
  associated: [doce, almoço, jantar, entrada, cafezinho, cardápio]
  expression: [colher de sobremesa]
almoço:
  vowel: closed
  senses:
    refeicao:
      class: s.m.
      text: Refeição que se faz no meio do dia.
      example: O almoço de domingo reúne a família inteira.
  family: [almoçar, pequeno-almoço]
  broader: [refeição]
  part: [entrada, prato principal, sobremesa]
  associated: [jantar, meio-dia, marmita, restaurante, arroz, feijão, prato feito, sesta]
  expression: [hora do almoço, não existe almoço grátis, vender o almoço para comprar a janta]
lanche:
  senses:
    refeicao:
      class: s.m.
      text: Refeição leve e rápida, feita entre as principais.
      example: Ela dividiu o lanche com a colega no recreio.
      synonyms: [merenda, boquinha]
    sanduiche:
      class: s.m.
      labels: [sao-paulo]
      text: Pão com hambúrguer ou outro recheio.
      example: O lanche vem com batata frita e refrigerante.
      synonyms: [sanduíche, sanduba]
  family: [lanchar, lanchonete, lancheira, lancheria]
  broader: [refeição]
  associated: [recreio, cantina, salgado, biscoito, suco, bolo, café, intervalo, piquenique]
  expression: [lanche da tarde, hora do lanche]
bebida:
  senses:
    liquido:
      class: s.f.
      text: Qualquer líquido que se toma para matar a sede ou por prazer.
      example: Eu levo a carne e vocês levam as bebidas.
    alcool:
      class: s.f.
      text: Líquido com álcool, ou o hábito de tomá-lo.
      example: Faz dez anos que ele largou a bebida.
      synonyms: [álcool, birita, goró]
  family: [beber, bêbado, bebedeira, bebedouro]
  broader: [líquido]
  narrower: [água, suco, refrigerante, café, chá, cerveja, vinho, cachaça]
  associated: [copo, garrafa, gole, sede, comida, brinde, bar]
  expression: [bebida alcoólica]
água:
  senses:
    liquido:
      class: s.f.
      text: Líquido sem cor, cheiro nem gosto que forma os rios, os mares e a chuva e que bebemos para viver.
      example: Você me arruma um copo de água gelada?
    telhado:
      class: s.f.
      labels: [architecture]
      text: Cada um dos lados inclinados de um telhado.
      example: É uma casinha simples, com telhado de duas águas.
  family: [aguado, aguar, aguaceiro, enxaguar, desaguar, aquático]
  broader: [líquido, bebida]
  narrower: [água mineral, água doce, água salgada]
  part: [hidrogênio, oxigênio]
  associated: [sede, beber, rio, mar, chuva, gelo, gota, torneira, molhar]
  expression: [dar água na boca, ir por água abaixo, a gota d'água, águas passadas, mudar da água para o vinho]
leite:
  senses:
    liquido:
      class: s.m.
      text: Líquido branco que as fêmeas dos mamíferos produzem para alimentar os filhotes, em especial o da vaca, que bebemos.
      example: Foi só eu virar as costas e o leite ferveu.
    vegetal:
      class: s.m.
      text: Líquido branco tirado de certas plantas, frutos ou grãos.
      example: A moqueca leva leite de coco e dendê.
  family: [leiteiro, leiteira, leitoso, lácteo, laticínio, lactose]
  broader: [bebida, alimento]
  narrower: [leite materno, leite desnatado]
  part: [nata, soro]
  associated: [vaca, queijo, manteiga, iogurte, mamar, mamadeira, ordenhar]
  expression: [café com leite, leite condensado, chorar o leite derramado, tirar leite de pedra, dente de leite]
café:
  senses:
    bebida:
      class: s.m.
      text: Bebida escura e amarga, feita com grãos torrados e moídos, que se toma quente e tira o sono.
      example: Senta aí, que eu vou passar um café.
    grao:
      class: s.m.
      text: Grão de um arbusto tropical, que se torra e se mói para fazer uma bebida escura e estimulante.
      example: A família planta café no sul de Minas.
    refeicao:
      class: s.m.
      labels: [brazil]
      text: A primeira refeição do dia.
      example: O hotel serve o café até as dez.
      synonyms: [café da manhã, desjejum, pequeno-almoço]
    lugar:
      class: s.m.
      text: Lugar com mesas onde se servem bebidas quentes, doces e lanches.
      example: Marcamos de conversar num café perto do metrô.
      synonyms: [cafeteria]
  family: [cafeteira, cafezal, cafeína, cafeeiro, cafeicultor]
  broader: [bebida]
  narrower: [expresso, pingado, descafeinado]
  associated: [xícara, coador, bule, açúcar, leite, borra, manhã, chá]
  expression: [café com leite, café pequeno, passar um café]
chá:
  senses:
    bebida:
      class: s.m.
      text: Bebida que se prepara deixando folhas, flores ou cascas em água bem quente.
      example: Tomo um chá de camomila antes de dormir.
      synonyms: [infusão]
    reuniao:
      class: s.m.
      text: Reunião em que os amigos levam presentes para quem vai se casar, ter um bebê ou mudar de casa.
      example: Ganhamos fraldas para um ano no chá do nosso filho.
  family: [chaleira]
  broader: [bebida]
  narrower: [chá-mate, chá-preto, chá-verde]
  associated: [xícara, bule, camomila, erva-doce, hortelã, boldo, sachê, café]
  expression: [chá de cadeira, chá de sumiço, colher de chá, chá de bebê, chá de panela]
suco:
  senses:
    bebida:
      class: s.m.
      text: Bebida que se faz espremendo ou batendo frutas.
      example: Um suco de laranja sem gelo, por favor.
      synonyms: [sumo]
    digestao:
      class: s.m.
      labels: [biology]
      text: Líquido que certos órgãos produzem para digerir a comida.
      example: O suco gástrico é muito ácido.
    essencia:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Exemplo perfeito do que algo tem de mais típico.
      example: Cachorro caramelo invadindo o jogo é o puro suco de Brasil.
      synonyms: [essência, retrato]
  family: [suculento, suculência]
  broader: [bebida, líquido]
  narrower: [limonada, laranjada, suco verde, suco natural]
  associated: [fruta, laranja, polpa, refresco, vitamina, espremer, liquidificador, jarra, canudo]
refrigerante:
  senses:
    bebida:
      class: s.m.
      text: Bebida doce, com gás e sem álcool, vendida em lata ou garrafa.
      example: Esqueceram a garrafa aberta e o refrigerante ficou sem gás.
      synonyms: [refri, gasosa]
  family: [refrigerar, refrigerador]
  broader: [bebida]
  narrower: [guaraná, soda, tubaína, água tônica]
  associated: [gás, lata, garrafa, gelo, canudo, açúcar, bolha, suco, lanche, arroto]
cerveja:
  vowel: closed
  senses:
    bebida:
      class: s.f.
      text: Bebida alcoólica meio amarga e com espuma, feita de cevada e lúpulo, que se costuma tomar gelada.
      example: Vamos tomar uma cerveja depois do trabalho?
      synonyms: [breja, cerva, gelada]
  family: [cervejaria, cervejeiro, cervejada]
  broader: [bebida, bebida alcoólica]
  narrower: [chope, cerveja preta, cerveja artesanal]
  part: [espuma, colarinho]
  associated: [cevada, malte, lúpulo, bar, boteco, lata, churrasco, brinde, ressaca]
vinho:
  senses:
    bebida:
      class: s.m.
      text: Bebida alcoólica feita com o suco fermentado da uva.
      example: Abrimos uma garrafa de vinho para comemorar.
    cor:
      class: adj.
      text: De um vermelho bem escuro, puxado para o roxo.
      example: Ela foi à formatura com um vestido vinho.
      synonyms: [bordô, grená]
  family: [vinhedo, vinícola, vinha, vinagre]
  broader: [bebida, bebida alcoólica]
  narrower: [vinho tinto, vinho branco, espumante, champanhe]
  associated: [uva, taça, rolha, adega, safra, barril, queijo, enólogo]
  expression: [mudar da água para o vinho]
cachaça:
  senses:
    bebida:
      class: s.f.
      text: Bebida alcoólica forte, típica do Brasil, destilada do caldo da cana-de-açúcar.
      example: Ele guarda uma cachaça mineira para as visitas.
      synonyms: [pinga, caninha, branquinha, cana, birita]
    paixao:
      class: s.f.
      labels: [informal, figurative, brazil]
      text: Atividade de que alguém gosta tanto que não consegue largar.
      example: O teatro é a minha cachaça.
      synonyms: [vício, paixão, mania]
  family: [cachaçaria, cachaçada]
  broader: [aguardente, destilado, bebida]
  associated: [caipirinha, alambique, cana-de-açúcar, dose, boteco, limão, engenho, quentão, rum, ressaca, barril]
