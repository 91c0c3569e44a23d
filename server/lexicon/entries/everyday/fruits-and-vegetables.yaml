fruta:
  senses:
    alimento:
      class: s.f.
      text: Parte da planta que nasce da flor e se come, geralmente doce e suculenta, como a banana e a laranja.
      example: Passei na feira e comprei fruta para a semana toda.
      synonyms: [fruto]
  family: [fruteira, frutífero, frutaria, frutose, frutado]
  broader: [alimento]
  narrower: [banana, maçã, laranja, uva, manga, morango, abacaxi, melancia, mamão]
  part: [casca, polpa, caroço, semente]
  associated: [suco, pomar, feira, maduro, vitamina]
  expression: [salada de frutas, fruta da estação, frutas vermelhas]
maçã:
  senses:
    fruta:
      class: s.f.
      text: Fruta redonda, de casca fina vermelha ou verde e polpa clara e crocante.
      example: Levo sempre uma maçã na mochila para o lanche.
  family: [macieira, banana-maçã]
  broader: [fruta, alimento]
  narrower: [maçã verde]
  part: [casca, polpa, semente]
  associated: [pera, vermelho, torta, sidra, vinagre, pomar, morder, pecado]
  expression: [maçã do amor, maçã do rosto, maçã podre]
banana:
  senses:
    fruta:
      class: s.f.
      text: Fruta comprida e curva, de casca amarela e polpa macia e doce, que dá em cachos.
      example: De manhã como banana amassada com aveia.
    molenga:
      class: s.2g.
      labels: [informal, pejorative]
      text: Pessoa sem firmeza, que deixa os outros mandarem nela.
      example: Fui um banana e aceitei tudo calado.
      synonyms: [frouxo, molenga, pamonha, palerma]
    gesto:
      class: s.f.
      labels: [informal, brazil]
      text: Gesto de desprezo feito dobrando um braço de punho fechado e batendo nele com a outra mão.
      example: O jogador deu uma banana para a torcida e foi expulso.
  family: [bananeira, bananal, bananada]
  broader: [fruta, alimento]
  narrower: [banana-prata, banana-nanica, banana-da-terra, banana-maçã]
  part: [casca, polpa]
  collective: [cacho, penca]
  associated: [macaco, amarelo, vitamina, aveia, potássio, descascar]
  expression: [a preço de banana, casca de banana, banana de dinamite]
laranja:
  senses:
    fruta:
      class: s.f.
      text: Fruta redonda e cheia de caldo, dividida em gomos, de sabor entre o doce e o ácido, muito usada em sucos.
      example: Espremi seis laranjas para o café da manhã.
    cor:
      class: adj.
      text: Da cor que resulta da mistura do vermelho com o amarelo.
      example: Os garis usam uniforme laranja.
      synonyms: [alaranjado]
    intermediario:
      class: s.2g.
      labels: [informal, brazil]
      text: Pessoa cujo nome é usado para esconder o verdadeiro dono de um bem ou de um negócio ilegal.
      example: A fazenda estava registrada em nome de um laranja.
      synonyms: [testa de ferro]
  family: [laranjeira, laranjal, laranjada]
  broader: [fruta, cítrico]
  narrower: [laranja-lima, laranja-pera, laranja-da-baía]
  part: [gomo, casca, bagaço, semente]
  associated: [suco, limão, tangerina, espremer, descascar, pomar]
  expression: [metade da laranja, cor de laranja]
limão:
  senses:
    fruta:
      class: s.m.
      text: Fruta pequena, de casca verde ou amarela e caldo muito azedo, usada em bebidas, doces e temperos.
      example: Esprema um limão por cima do peixe.
  family: [limoeiro, limonada, capim-limão]
  broader: [fruta, cítrico]
  narrower: [limão-taiti, limão-siciliano, limão-galego, limão-cravo]
  part: [casca, gomo, sumo]
  associated: [azedo, ácido, espremer, caipirinha, laranja, lima, raspa]
  expression: [fazer do limão uma limonada, torta de limão]
abacaxi:
  senses:
    fruta:
      class: s.m.
      text: Fruta tropical grande, de casca áspera, coroa de folhas duras e polpa amarela, doce e ácida.
      example: Pedi um suco de abacaxi com hortelã.
      synonyms: [ananás]
    problema:
      class: s.m.
      labels: [informal, brazil]
      text: Problema chato e difícil de resolver.
      example: O chefe saiu de férias e deixou esse abacaxi para mim.
      synonyms: [pepino, problema, encrenca, rolo]
  family: [abacaxizeiro, abacaxizal]
  broader: [fruta, alimento]
  part: [coroa, casca, polpa, miolo]
  associated: [suco, hortelã, rodela, tropical, ácido, espinho, bromélia, calda]
  expression: [descascar um abacaxi]
manga:
  senses:
    fruta:
      class: s.f.
      text: Fruta tropical de polpa amarela, doce e às vezes cheia de fiapos, com um caroço grande e achatado.
      example: A gente chupava manga no pé e voltava todo lambuzado.
    roupa:
      class: s.f.
      text: Parte da roupa que cobre o braço.
      example: Leve uma blusa de manga comprida.
  family: [mangueira, mangueiral]
  broader: [fruta, alimento]
  narrower: [manga-rosa, manga-espada]
  part: [caroço, casca, polpa, fiapo]
  associated: [suco, chupar, quintal, tropical, maduro]
  expression: [arregaçar as mangas, dar pano para manga, carta na manga, o cão chupando manga]
uva:
  senses:
    fruta:
      class: s.f.
      text: Fruta pequena e redonda, roxa ou verde, que cresce em cachos e com a qual se faz vinho.
      example: Comi um cacho de uva inteiro vendo televisão.
  broader: [fruta, alimento]
  narrower: [uva-passa, moscatel]
  part: [casca, semente, polpa]
  collective: [cacho]
  associated: [vinho, videira, parreira, suco, vinhedo, vindima, bago, roxo, vinagre]
morango:
  senses:
    fruta:
      class: s.m.
      text: Fruta pequena e vermelha, em forma de coração, coberta de pontinhos, que dá numa planta rasteira.
      example: Ela quer bolo de morango no aniversário.
  family: [morangueiro, morangal]
  broader: [fruta, frutas vermelhas]
  narrower: [morango silvestre]
  part: [polpa]
  associated: [vermelho, chantili, geleia, torta, sorvete, iogurte, chocolate, framboesa, amora, cereja]
melancia:
  senses:
    fruta:
      class: s.f.
      text: Fruta muito grande, de casca verde e polpa vermelha cheia de água, com sementes pretas.
      example: Nada melhor que uma fatia de melancia gelada neste calor.
  family: [melancieira, melancial]
  broader: [fruta, alimento]
  part: [casca, polpa, semente]
  associated: [melão, fatia, verão, suco, refrescante, suculento, feira, vermelho]
  expression: [pendurar uma melancia no pescoço]
mamão:
  senses:
    fruta:
      class: s.m.
      text: Fruta tropical de polpa alaranjada, macia e doce, com muitas sementes pretas no meio.
      example: Meu pai come meio mamão todo dia de manhã.
  family: [mamoeiro]
  broader: [fruta, alimento]
  narrower: [papaia, mamão formosa]
  part: [semente, polpa, casca]
  associated: [vitamina, café da manhã, aveia, digestão, melão, tropical, maduro]
  expression: [mamão com açúcar, doce de mamão]
coco:
  vowel: closed
  senses:
    fruto:
      class: s.m.
      text: Fruto grande de uma palmeira, de casca muito dura, com polpa branca e água adocicada por dentro.
      example: O vendedor abriu o coco com três golpes de facão.
    cabeca:
      class: s.m.
      labels: [informal]
      text: A cabeça de uma pessoa.
      example: Põe um boné, que esse sol vai fritar seu coco.
      synonyms: [cabeça, cuca, cachola]
    danca:
      class: s.m.
      labels: [music]
      text: Dança de roda do Nordeste, cantada e marcada com palmas e batidas dos pés.
      example: A roda de coco foi até de madrugada.
  family: [coqueiro, coqueiral, cocada]
  broader: [fruto, fruta]
  part: [casca, polpa, fibra]
  collective: [cacho]
  associated: [praia, palmeira, quindim, beijinho, tapioca, canudo]
  expression: [água de coco, leite de coco, coco ralado, sabão de coco]
abacate:
  senses:
    fruta:
      class: s.m.
      text: Fruta de casca verde, polpa cremosa e gordurosa e um único caroço grande e redondo.
      example: Lá em casa se come abacate com açúcar e limão.
  family: [abacateiro, abacatada, verde-abacate]
  broader: [fruta, alimento]
  narrower: [avocado]
  part: [caroço, polpa, casca]
  associated: [vitamina, guacamole, creme, verde, maduro, limão, gordura]
goiaba:
  senses:
    fruta:
      class: s.f.
      text: Fruta tropical perfumada, de casca verde ou amarela e polpa rosada ou branca cheia de sementinhas duras.
      example: Subi no muro para pegar goiaba no quintal do vizinho.
  family: [goiabeira, goiabada, goiabal]
  broader: [fruta, alimento]
  narrower: [goiaba-branca, goiaba-vermelha]
  part: [semente, polpa, casca]
  associated: [suco, geleia, compota, araçá, quintal, maduro]
  expression: [bicho da goiaba]
maracujá:
  senses:
    fruta:
      class: s.m.
      text: Fruta de casca amarela que enruga ao amadurecer, com polpa azeda cheia de sementes e fama de acalmar.
      example: Toma um suco de maracujá e tenta dormir.
  family: [maracujazeiro]
  broader: [fruta, alimento]
  narrower: [maracujá-doce]
  part: [polpa, semente, casca]
  associated: [suco, musse, calmante, azedo, sono, trepadeira, passiflora, enrugado]
  expression: [maracujá de gaveta]
caju:
  senses:
    fruta:
      class: s.m.
      text: Fruta amarela ou vermelha, suculenta e que amarra a boca, com uma castanha presa do lado de fora.
      example: Cuidado, que caldo de caju mancha a roupa.
  family: [cajueiro, cajuína, cajuada, cajual]
  broader: [fruta, pseudofruto]
  part: [castanha, polpa, pedúnculo]
  associated: [suco, doce, travo, nódoa, cajá, acerola, tropical]
  expression: [castanha de caju]
açaí:
  senses:
    fruto:
      class: s.m.
      text: Fruto pequeno, redondo e roxo-escuro, que dá em cachos numa palmeira da Amazônia.
      example: Os barcos chegam de madrugada carregados de açaí.
    creme:
      class: s.m.
      text: Creme roxo feito com a polpa do fruto de uma palmeira da Amazônia, tomado gelado e doce ou, no Norte, com farinha e peixe.
      example: Depois do treino, tomei um açaí com granola.
  family: [açaizeiro, açaizal]
  broader: [fruta, fruto]
  part: [polpa, caroço]
  collective: [cacho]
  associated: [granola, banana, guaraná, cupuaçu, palmeira, palmito, roxo, farinha]
  expression: [açaí na tigela]
pera:
  vowel: closed
  senses:
    fruta:
      class: s.f.
      text: Fruta larga embaixo e estreita em cima, de casca fina e polpa branca, doce e suculenta.
      example: A pera estava tão madura que o caldo escorreu pelo queixo.
  family: [pereira, pereiral, laranja-pera]
  broader: [fruta, alimento]
  narrower: [pera-rocha]
  part: [casca, polpa, semente]
  associated: [maçã, pêssego, marmelo, pomar, compota, calda, suculento, maduro]
jabuticaba:
  senses:
    fruta:
      class: s.f.
      text: Fruta brasileira pequena e redonda, de casca quase preta e polpa branca e doce, que nasce grudada no tronco.
      example: O pé está carregado de jabuticaba.
    brasileirice:
      class: s.f.
      labels: [figurative, ironic, brazil]
      text: Regra ou costume esquisito que só existe no Brasil.
      example: Esse imposto é mais uma jabuticaba que nenhum estrangeiro entende.
  family: [jabuticabeira, jabuticabal]
  broader: [fruta, alimento]
  part: [casca, polpa, caroço]
  associated: [tronco, quintal, geleia, licor, pitanga, amora, chupar, pomar]
  expression: [olhos de jabuticaba]
tangerina:
  senses:
    fruta:
      class: s.f.
      text: Fruta parecida com a laranja, de cheiro forte, com casca que sai fácil com a mão e gomos que se soltam.
      example: Alguém descascou uma tangerina e perfumou o ônibus inteiro.
      synonyms: [mexerica, bergamota, mimosa, laranja-cravo, mandarina]
  family: [tangerineira]
  broader: [fruta, cítrico]
  narrower: [poncã, murcote, clementina]
  part: [gomo, casca, semente, bagaço]
  associated: [laranja, limão, suco, descascar, cheiro, pomar]
legume:
  senses:
    hortalica:
      class: s.m.
      text: Fruto ou raiz da horta que se come em pratos salgados, como a cenoura, o chuchu e a abobrinha.
      example: No jantar fiz uma sopa de legumes.
  family: [leguminosa]
  broader: [hortaliça, vegetal, alimento]
  narrower: [cenoura, abobrinha, chuchu, berinjela, beterraba, abóbora, vagem, quiabo, pimentão]
  associated: [verdura, horta, feira, sopa, salada, refogar, vegetariano]
  expression: [seleta de legumes, caldo de legumes]
verdura:
  senses:
    hortalica:
      class: s.f.
      text: Planta da horta de que se comem as folhas, os talos ou as flores, como a alface e a couve.
      example: O médico me mandou comer mais verdura.
      synonyms: [folhosa]
    vegetacao:
      class: s.f.
      labels: [literary]
      text: A cor viva das plantas e dos campos.
      example: Da janela do trem, admirava a verdura dos vales.
      synonyms: [verdor]
  family: [verde, verdureiro]
  broader: [hortaliça, vegetal, alimento]
  narrower: [alface, couve, espinafre, rúcula, agrião, repolho, brócolis]
  part: [folha, talo]
  collective: [maço]
  associated: [legume, salada, horta, feira, quitanda]
tomate:
  senses:
    fruto:
      class: s.m.
      text: Fruto vermelho, redondo e suculento, usado em saladas e molhos.
      example: Escolha os tomates mais maduros para o molho.
  family: [tomateiro, tomatada]
  broader: [fruto, hortaliça]
  narrower: [tomate-cereja, tomate italiano]
  part: [pele, polpa, semente]
  associated: [molho, salada, alface, cebola, vermelho, manjericão, horta]
  expression: [extrato de tomate, tomate seco, vermelho como um tomate, pisar no tomate]
batata:
  senses:
    tuberculo:
      class: s.f.
      text: Alimento arredondado, de casca fina e miolo claro, que cresce debaixo da terra e se come frito, cozido ou assado.
      example: Descasque um quilo de batata para o purê.
      synonyms: [batata-inglesa]
    certeza:
      class: interj.
      labels: [informal, brazil]
      text: Diz que algo acontece sem falha, exatamente como se previa.
      example: Foi só lavar o carro e, batata, choveu!
      synonyms: [dito e feito]
  family: [batata-doce, batata-baroa, batatal, batatada]
  broader: [tubérculo, legume, alimento]
  part: [casca]
  associated: [purê, nhoque, fritar, descascar, amido, mandioca, maionese]
  expression: [batata frita, batata quente, batata da perna, batata palha, vá plantar batatas]
cebola:
  vowel: closed
  senses:
    bulbo:
      class: s.f.
      text: Hortaliça redonda, feita de camadas, de cheiro forte, que serve de tempero e faz chorar quem a corta.
      example: Doure a cebola antes de pôr o arroz.
  family: [acebolado, cebolada]
  broader: [tempero, hortaliça, bulbo]
  narrower: [cebola roxa, chalota]
  part: [casca, camada]
  collective: [réstia]
  associated: [alho, chorar, refogar, picar, vinagrete, rodela, tomate]
  expression: [anel de cebola, sopa de cebola]
alho:
  senses:
    tempero:
      class: s.m.
      text: Tempero de cheiro e sabor fortes, que vem numa cabeça branca dividida em dentes.
      example: O cheiro de alho fritando chegou até a sala.
  family: [alho-poró, alhada, alheira]
  broader: [tempero, hortaliça, bulbo]
  part: [dente, casca]
  collective: [réstia]
  associated: [cebola, refogar, amassar, sal, hálito, vampiro]
  expression: [alho e óleo, pão de alho, cabeça de alho, confundir alhos com bugalhos]
cenoura:
  senses:
    raiz:
      class: s.f.
      text: Raiz comprida e alaranjada, crocante e adocicada, que se come crua ou cozida.
      example: Rale uma cenoura para pôr na salada.
  broader: [legume, raiz, hortaliça]
  part: [rama, casca]
  associated: [coelho, salada, sopa, ralar, horta, beterraba, batata, nabo, alaranjado, caroteno]
  expression: [bolo de cenoura]
alface:
  senses:
    verdura:
      class: s.f.
      text: Verdura de folhas largas, macias e de sabor suave, que se come crua na salada.
      example: Lave bem a alface, folha por folha.
  broader: [verdura, hortaliça, planta]
  narrower: [alface-americana, alface-crespa, alface-romana]
  part: [folha, talo]
  associated: [salada, tomate, rúcula, agrião, horta, sanduíche, dieta, verde]
  expression: [pé de alface]
mandioca:
  vowel: open
  senses:
    raiz:
      class: s.f.
      text: Raiz grossa, de casca marrom e miolo branco, que se come cozida ou frita e da qual se faz farinha.
      example: Essa mandioca cozinhou tão bem que está derretendo.
      synonyms: [aipim, macaxeira]
  family: [mandiocal]
  broader: [raiz, alimento, planta]
  narrower: [mandioca-brava, mandioca-mansa]
  part: [casca, maniva]
  associated: [farinha, tapioca, polvilho, farofa, tucupi, beiju, pirão, roça, inhame]
  expression: [farinha de mandioca]
milho:
  senses:
    cereal:
      class: s.m.
      text: Cereal de grãos amarelos que crescem enfileirados numa espiga e alimentam pessoas e animais.
      example: Na festa junina, comi milho cozido com manteiga.
  family: [milharal]
  broader: [cereal, grão, planta, alimento]
  part: [espiga, sabugo, palha]
  associated: [pipoca, pamonha, fubá, canjica, curau, cuscuz, polenta, galinha, espantalho, festa junina]
  expression: [milho verde, catar milho, amido de milho]
abóbora:
  senses:
    fruto:
      class: s.f.
      text: Fruto grande de uma planta rasteira, de casca dura e polpa alaranjada, usado em sopas, refogados e doces.
      example: Com esse frio, vai bem um creme de abóbora.
      synonyms: [jerimum]
  family: [aboboreira, aboboral]
  broader: [legume, fruto, hortaliça]
  narrower: [moranga, cabotiá, abóbora-menina]
  part: [semente, casca, polpa]
  associated: [sopa, purê, quibebe, carne-seca, horta, carruagem]
  expression: [doce de abóbora, virar abóbora]
pepino:
  senses:
    fruto:
      class: s.m.
      text: Fruto comprido, de casca verde e polpa clara e aguada, que se come em saladas ou em conserva.
      example: Corte o pepino em rodelas bem finas.
    problema:
      class: s.m.
      labels: [informal, brazil]
      text: Situação complicada que sobra para alguém resolver.
      example: Passei o dia resolvendo pepino no escritório.
      synonyms: [abacaxi, problema, encrenca, bucha]
  family: [pepineiro, pepino-do-mar]
  broader: [legume, hortaliça, fruto]
  narrower: [pepino japonês]
  part: [casca, semente]
  associated: [salada, picles, conserva, rodela, tomate, abobrinha, maxixe]
  expression: [é de pequenino que se torce o pepino]
pimenta:
  senses:
    tempero:
      class: s.f.
      text: Fruto pequeno ou grão de sabor ardido, usado para temperar a comida.
      example: Pus tanta pimenta no acarajé que saiu lágrima.
    travesso:
      class: s.f.
      labels: [informal, figurative]
      text: Criança muito agitada e travessa.
      example: A caçula é uma pimenta, não para um minuto.
      synonyms: [espoleta, pestinha]
  family: [pimenteira, pimentão, apimentado, apimentar]
  broader: [tempero, condimento, especiaria]
  narrower: [malagueta, pimenta-do-reino, dedo-de-moça, pimenta-de-cheiro]
  associated: [picante, ardido, arder, molho, sal, acarajé]
  expression: [pimenta nos olhos dos outros é refresco]
couve:
  senses:
    verdura:
      class: s.f.
      text: Verdura de folhas grandes, firmes e verde-escuras, que se costuma cortar em tiras finas e refogar.
      example: Feijoada sem couve não é a mesma coisa.
  family: [couve-flor, couve-de-bruxelas]
  broader: [verdura, hortaliça]
  narrower: [couve-manteiga, couve-galega]
  part: [folha, talo]
  collective: [maço]
  associated: [feijoada, refogar, caldo verde, repolho, brócolis, alho, horta]
  expression: [couve à mineira]
amendoim:
  senses:
    semente:
      class: s.m.
      text: Semente oleosa que cresce numa vagem debaixo da terra e se come torrada ou em doces como a paçoca.
      example: O garçom trouxe um pratinho de amendoim com a cerveja.
      synonyms: [mendubi]
  broader: [semente, leguminosa, oleaginosa]
  part: [casca, pele]
  associated: [paçoca, pé de moleque, castanha, torrado, petisco, óleo, alergia, festa junina, cerveja]
  expression: [pasta de amendoim, amendoim japonês]
