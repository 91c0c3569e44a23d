alfarrabista:
  senses:
    livreiro:
      class: s.2g.
      text: Pessoa que compra e vende livros antigos ou usados.
      example: O alfarrabista escondia os melhores livros, com medo de que alguém os comprasse.
      synonyms: [sebista]
  family: [alfarrábio]
  broader: [livreiro]
  associated: [sebo, bibliófilo, antiquário, garimpar, calhamaço, lombada, raridade]
ourives:
  senses:
    artesao:
      class: s.2g.
      text: Artesão que faz e conserta joias e outras peças de metal precioso.
      example: A ourives transformou o brinco sem par da avó em duas alianças.
  family: [ouro, ourivesaria]
  broader: [artesão]
  associated: [joalheiro, filigrana, burilar, quilate, cadinho, engaste, meticuloso]
luthier:
  syllables: none
  senses:
    artesao:
      class: s.2g.
      text: Artesão que constrói e conserta instrumentos de corda, como violões e violinos.
      example: O luthier bate na tábua e já escuta o violão que mora nela.
  family: [luteria]
  broader: [artesão]
  associated: [violino, rabeca, alaúde, cravelha, verniz, timbre, diapasão, dedilhar]
oleiro:
  senses:
    artesao:
      class: s.m.
      text: Artesão que faz potes, telhas e outras peças de barro.
      example: Entre as mãos do oleiro, o barro subiu girando e lembrou que era jarro.
      synonyms: [ceramista]
  family: [olaria]
  broader: [artesão]
  associated: [argila, torno, forno, moringa, terracota, cântaro, joão-de-barro]
tanoeiro:
  senses:
    artesao:
      class: s.m.
      text: Artesão que faz e conserta barris e tonéis de madeira.
      example: O tanoeiro junta as tábuas sem cola, e nem uma gota escapa.
      synonyms: [toneleiro]
  family: [tanoaria]
  broader: [artesão]
  associated: [barril, tonel, aduela, carvalho, adega, alambique, vindima]
calceteiro:
  senses:
    trabalhador:
      class: s.m.
      text: Trabalhador que cobre ruas e passeios com pedras, assentadas uma a uma.
      example: De joelhos, o calceteiro ia desenhando ondas para a cidade pisar.
  family: [calcetar, calçada, calçamento]
  broader: [operário]
  associated: [paralelepípedo, pedra portuguesa, mosaico, martelo, basalto]
mascate:
  senses:
    vendedor:
      class: s.m.
      text: Vendedor que viaja de porta em porta, oferecendo tecidos e miudezas.
      example: Quando o mascate abria a mala, a vila ficava sabendo como ia o mundo.
      synonyms: [ambulante, bufarinheiro]
  family: [mascatear]
  broader: [vendedor]
  associated: [caixeiro-viajante, quinquilharia, armarinho, pregão, pechincha, lábia, tropeiro]
tropeiro:
  senses:
    condutor:
      class: s.m.
      text: Viajante que conduzia mulas carregadas de mercadorias pelos caminhos do interior.
      example: Onde os tropeiros paravam para coar café, hoje há uma cidade.
      synonyms: [almocreve, arrieiro]
  family: [tropa, tropeirismo, feijão-tropeiro]
  associated: [mula, bruaca, cangalha, pouso, vereda, mascate]
faroleiro:
  senses:
    guarda:
      class: s.m.
      text: Pessoa que cuida da torre de luz que orienta os navios à noite.
      example: O faroleiro nunca viajou, mas ajudou meio mundo a chegar.
    gabola:
      class: adj.
      labels: [informal, brazil]
      text: Que gosta de contar vantagem para impressionar os outros.
      example: O primo faroleiro jura que já pescou um dourado com as mãos.
      synonyms: [gabola, fanfarrão]
  family: [farol]
  associated: [ilha, rochedo, bruma, vigília, promontório, navegante, marulho, falésia]
saltimbanco:
  senses:
    artista:
      class: s.m.
      text: Artista que vai de cidade em cidade, apresentando-se em praças e feiras.
      example: Os saltimbancos partiram cedo e deixaram metade das crianças andando com as mãos.
  broader: [artista]
  collective: [trupe]
  associated: [mambembe, malabarista, acrobata, funâmbulo, picadeiro, cambalhota, realejo]
funâmbulo:
  senses:
    equilibrista:
      class: s.m.
      text: Artista que anda sobre uma corda ou um arame esticado no alto.
      example: A praça só voltou a respirar quando o funâmbulo chegou à outra torre.
      synonyms: [aramista]
  family: [funambulismo, funambulesco]
  broader: [equilibrista]
  associated: [corda bamba, circo, trapezista, vertigem, saltimbanco, intrépido]
ventríloquo:
  senses:
    artista:
      class: s.m.
      text: Artista que fala sem mexer os lábios, fazendo a voz parecer vir de um boneco.
      example: O ventríloquo era tão tímido que foi o boneco quem fez o pedido de casamento.
  family: [ventriloquia, ventre]
  broader: [artista]
  associated: [boneco, fantoche, marionete, mamulengo, voz, prestidigitador]
prestidigitador:
  senses:
    magico:
      class: s.m.
      text: Mágico que faz objetos sumirem e aparecerem usando só a rapidez das mãos.
      example: Meu tio, prestidigitador de almoço de domingo, tirava moedas das nossas orelhas.
      synonyms: [ilusionista, mágico]
  family: [prestidigitação]
  broader: [artista]
  associated: [truque, cartola, baralho, destreza, escamotear, abracadabra, átimo]
repentista:
  senses:
    poeta:
      class: s.2g.
      text: Poeta popular que canta versos inventados na hora, quase sempre em duelo com outro.
      example: Espirrei na plateia, e o repentista me pôs na rima seguinte.
      synonyms: [cantador]
  family: [repente]
  broader: [poeta]
  associated: [viola, improviso, mote, sextilha, embolada, cordel, verve]
cartógrafo:
  senses:
    profissional:
      class: s.m.
      text: Pessoa que tem por ofício desenhar mapas.
      example: Onde não sabia o que havia, o cartógrafo desenhava uma baleia.
  family: [cartografia, cartográfico, carta]
  associated: [mapa, atlas, rosa dos ventos, meridiano, astrolábio, arquipélago, istmo]
apicultor:
  senses:
    criador:
      class: s.m.
      text: Pessoa que cria abelhas para colher mel, cera e própolis.
      example: Pelo gosto do mel, o apicultor sabe por onde as abelhas andaram.
      synonyms: [abelheiro]
  family: [apicultura, apiário, apícola]
  associated: [abelha, colmeia, favo, enxame, florada, néctar, melífluo]
filatelia:
  senses:
    selos:
      class: s.f.
      text: Estudo e coleção de selos de correio.
      example: Graças à filatelia, conheceu cento e doze países com uma pinça e uma lupa.
  family: [filatelista, filatélico]
  broader: [colecionismo]
  associated: [selo, carimbo, álbum, envelope, missiva, numismática]
numismática:
  senses:
    moedas:
      class: s.f.
      text: Estudo e coleção de moedas, cédulas e medalhas.
      example: Sua paixão pela numismática começou com um vintém achado no quintal.
  family: [numismata]
  broader: [colecionismo]
  associated: [moeda, efígie, anverso, cunhar, pataca, vintém, filatelia]
xilogravura:
  senses:
    arte:
      class: s.f.
      text: Arte de entalhar um desenho na madeira e imprimi-lo no papel, como um carimbo.
      example: Na xilogravura, o artista escava ao contrário para o sol nascer do lado certo.
      synonyms: [xilografia]
  family: [xilogravador, gravar]
  broader: [gravura]
  associated: [cordel, goiva, matriz, entalhe, umburana, burilar, repentista]
filigrana:
  senses:
    joia:
      class: s.f.
      text: Trabalho de fios finíssimos de ouro ou prata, entrelaçados como uma renda.
      example: Da aldeia em Portugal, a bisavó trouxe só um coração de filigrana.
    detalhe:
      class: s.f.
      labels: [figurative]
      text: Detalhe tão pequeno que quase não faz diferença.
      example: Discutiram as filigranas do regulamento e esqueceram de jogar.
      synonyms: [minúcia, pormenor, sutileza]
  family: [filigranar, filigranado]
  associated: [ourives, joia, arabesco, renda, burilar, marchetaria, meticuloso]
marchetaria:
  senses:
    arte:
      class: s.f.
      text: Arte de formar desenhos encaixando pedacinhos de madeira de cores diferentes.
      example: Na tampa de marchetaria, sete árvores se juntaram para formar um tucano.
  family: [marchetar, marchetado]
  broader: [artesanato]
  associated: [marcenaria, mosaico, incrustar, madrepérola, jacarandá, filigrana]
bilro:
  senses:
    peca:
      class: s.m.
      text: Pequena peça de madeira em que se enrola a linha para tecer renda sobre uma almofada.
      example: A rendeira olha o mar enquanto os bilros conversam entre os seus dedos.
  associated: [rendeira, almofada, alfinete, fuso, linha, urdidura, dedal, crochê]
  expression: [renda de bilro]
urdidura:
  senses:
    fios:
      class: s.f.
      text: Conjunto de fios esticados no tear, por entre os quais passa a trama.
      example: A tecelã armou a urdidura branca e foi buscar todas as outras cores.
      synonyms: [urdume]
    enredo:
      class: s.f.
      labels: [figurative]
      text: Modo como se amarram as partes de uma história ou de um plano.
      example: Na urdidura do romance, nem o papagaio está ali por acaso.
      synonyms: [enredo, trama, tessitura]
  family: [urdir]
  whole: [tecido]
  associated: [tear, tecelão, lançadeira, novelo, tapeçaria, bilro, alinhavar]
aquarela:
  vowel: open
  senses:
    pintura:
      class: s.f.
      text: Pintura feita com tinta diluída em água, de cores leves e transparentes.
      example: Caiu um pingo de chuva na aquarela, e foi a melhor nuvem do quadro.
      synonyms: [aguarela]
  family: [aquarelista, aquarelar, água]
  broader: [pintura]
  associated: [pincel, guache, paleta, matiz, diáfano, pitoresco]
iluminura:
  senses:
    pintura:
      class: s.f.
      text: Pintura pequena, de cores vivas e ouro, que enfeita as páginas de antigos livros feitos à mão.
      example: Num canto da iluminura, o monge pintou o gato que lhe fazia companhia.
  family: [iluminar, iluminador]
  broader: [ilustração]
  associated: [pergaminho, códice, copista, capitular, arabesco, palimpsesto, alfarrábio]
mamulengo:
  senses:
    teatro:
      class: s.m.
      labels: [northeast]
      text: Teatro popular de bonecos do Nordeste, cheio de música, graça e improviso.
      example: No mamulengo, a plateia dá palpite e o boneco responde na lata.
  family: [mamulengueiro]
  broader: [teatro]
  associated: [fantoche, marionete, títere, folguedo, ventríloquo, cordel, trupe]
carranca:
  senses:
    cara-fechada:
      class: s.f.
      text: Cara fechada de quem está de mau humor.
      example: A carranca do avô não resiste a dois minutos de neta.
      synonyms: [cara feia, tromba]
    escultura:
      class: s.f.
      text: Cabeça de madeira de ar feroz, posta na proa dos barcos para espantar os maus espíritos.
      example: A carranca desceu o São Francisco mostrando os dentes a cada curva.
  family: [carrancudo]
  associated: [mau humor, escultura, proa, barqueiro, entalhe, amuleto, gárgula, artesanato, muiraquitã]
panapaná:
  senses:
    borboletas:
      class: s.f.
      text: Bando de borboletas que voam juntas, formando uma nuvem.
      example: A canoa encostou, e a margem levantou voo numa panapaná amarela.
      synonyms: [panapanã]
  broader: [bando]
  part: [borboleta]
  associated: [revoada, enxame, adejar, esvoaçar, crisálida, migração, miríade]
cáfila:
  senses:
    camelos:
      class: s.f.
      text: Grupo de camelos que viajam em fila, levando carga pelo deserto.
      example: Ao entardecer, a sombra da cáfila chegava ao oásis antes dela.
      synonyms: [caravana]
  part: [camelo, dromedário]
  associated: [deserto, duna, oásis, miragem, especiaria, alcateia, panapaná]
alcateia:
  vowel: open
  senses:
    lobos:
      class: s.f.
      text: Grupo de lobos que vivem e andam juntos.
      example: A alcateia uivou, e o filhote entrou atrasado, com voz de apito.
  broader: [bando]
  part: [lobo]
  associated: [uivo, matilha, covil, plenilúnio, manada, cáfila, lupino]
revoada:
  senses:
    aves:
      class: s.f.
      text: Bando de aves que levantam voo ou cruzam o céu ao mesmo tempo.
      example: Uma revoada de guarás pôs fogo no fim da tarde.
  family: [revoar, voar, voo]
  broader: [bando]
  part: [ave]
  associated: [passarada, andorinha, arribação, panapaná, adejar, alarido]
plêiade:
  senses:
    grupo:
      class: s.f.
      labels: [formal]
      text: Grupo de pessoas de grande talento, como poetas, artistas ou sábios.
      example: Daquele quintal de subúrbio saiu uma plêiade de sambistas.
      synonyms: [constelação]
  broader: [grupo]
  associated: [luminar, ilustre, escol, geração, tertúlia, antologia, polímata, panteão]
miríade:
  senses:
    quantidade:
      class: s.f.
      text: Quantidade tão grande que não dá para contar.
      example: Faltou luz no bairro, e apareceu uma miríade de estrelas.
      synonyms: [infinidade, sem-número, imensidade, profusão]
      antonyms: [punhado]
  associated: [incontável, multidão, constelação, enxame, cornucópia, pulular, panapaná, firmamento]
constelação:
  senses:
    estrelas:
      class: s.f.
      text: Grupo de estrelas que, ligadas pela imaginação, formam um desenho no céu.
      example: O pai mostrou a constelação de Escorpião, mas a filha só via um anzol.
  family: [constelar, constelado, estelar]
  part: [estrela]
  associated: [firmamento, zodíaco, nebulosa, galáxia, planetário, astrolábio, plêiade]
arquipélago:
  senses:
    ilhas:
      class: s.m.
      text: Conjunto de ilhas próximas umas das outras.
      example: Visto do avião, o arquipélago parecia migalhas numa toalha azul.
  part: [ilha, ilhota]
  associated: [atol, recife, insular, oceano, enseada, istmo, cartógrafo]
ramalhete:
  vowel: closed
  senses:
    flores:
      class: s.m.
      text: Pequeno conjunto de flores colhidas e amarradas juntas.
      example: Ofereceu à vizinha um ramalhete colhido no jardim dela.
      synonyms: [buquê, ramo]
  family: [ramagem]
  part: [flor]
  associated: [florista, guirlanda, braçada, miosótis, amor-perfeito, sempre-viva, singelo]
pinacoteca:
  vowel: open
  senses:
    quadros:
      class: s.f.
      text: Museu ou coleção de pinturas.
      example: A porta da geladeira é a pinacoteca oficial da família.
  broader: [museu, coleção]
  part: [quadro]
  associated: [galeria, acervo, curador, moldura, aquarela, hemeroteca]
hemeroteca:
  vowel: open
  senses:
    jornais:
      class: s.f.
      text: Coleção de jornais e revistas guardados para consulta.
      example: Na hemeroteca, descobriu que fez sol no dia em que nasceu.
  broader: [coleção]
  part: [jornal, revista]
  associated: [biblioteca, arquivo, periódico, microfilme, efeméride, pinacoteca]
antologia:
  senses:
    coletanea:
      class: s.f.
      text: Livro que reúne os melhores textos de um autor, de uma época ou de um tema.
      example: Abria a antologia ao acaso e tomava um poema em jejum.
      synonyms: [coletânea, seleta, florilégio]
  family: [antológico, antologista]
  broader: [coleção]
  associated: [poema, conto, crônica, cancioneiro, miscelânea, plêiade]
resma:
  vowel: closed
  senses:
    papel:
      class: s.f.
      text: Pacote de quinhentas folhas de papel.
      example: De uma resma saem um romance ou quinhentos aviõezinhos.
  broader: [pacote]
  part: [folha]
  associated: [papel, papelaria, maço, calhamaço, almaço, grosa, tipografia]
trupe:
  senses:
    artistas:
      class: s.f.
      text: Grupo de artistas de teatro ou de circo que trabalham e viajam juntos.
      example: A trupe inteira cabia numa perua, contando o dragão.
      synonyms: [companhia]
    amigos:
      class: s.f.
      labels: [informal]
      text: Grupo de pessoas que andam sempre juntas.
      example: Lá vem a avó com a sua trupe da hidroginástica.
      synonyms: [turma, patota, galera]
  broader: [grupo]
  associated: [saltimbanco, mambembe, elenco, picadeiro, turnê, funâmbulo, mamulengo, ribalta]
miscelânea:
  senses:
    mistura:
      class: s.f.
      text: Reunião de coisas variadas, que pouco têm a ver umas com as outras.
      example: O caderno era uma miscelânea de sonetos, telefones e receitas de pudim.
      synonyms: [mistura, mescla, mixórdia, salada]
  associated: [variedade, eclético, almanaque, mosaico, antologia, quinquilharia, caleidoscópio, colcha de retalhos]
cornucópia:
  senses:
    simbolo:
      class: s.f.
      text: Vaso em forma de chifre, transbordando de frutas e flores, que simboliza a fartura.
      example: No teto do teatro, um anjo despeja há cem anos a mesma cornucópia.
    fartura:
      class: s.f.
      labels: [figurative]
      text: Fonte de coisas boas que parece nunca se esgotar.
      example: A bolsa da minha tia é uma cornucópia de balas e curativos.
      synonyms: [manancial, mina]
  broader: [símbolo]
  associated: [abundância, fartura, colheita, prosperidade, opíparo, miríade, profusão]
origami:
  syllables: o.ri.GA.mi
  senses:
    dobradura:
      class: s.m.
      text: Arte japonesa de criar bichos, flores e outras figuras só dobrando papel, sem cortar nem colar.
      example: Enquanto esperava o almoço, fez do guardanapo uma garça de origami.
      synonyms: [dobradura]
  broader: [arte, artesanato]
  associated: [papel, dobrar, vinco, garça, quadrado, paciência, geometria]
vitral:
  senses:
    janela:
      class: s.m.
      text: Janela feita de pedaços de vidro colorido, que formam desenhos e tingem a luz que passa.
      example: À tarde, o vitral espalha manchas azuis e vermelhas pelo chão da capela.
  family: [vidro, vítreo, vitralista]
  broader: [vidraça]
  narrower: [rosácea]
  associated: [catedral, mosaico, luz, caleidoscópio, claraboia]
