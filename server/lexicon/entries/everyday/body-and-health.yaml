corpo:
  vowel: closed
  senses:
    fisico:
      class: s.m.
      text: Toda a parte física de uma pessoa ou de um animal, da cabeça aos pés.
      example: Acordei com o corpo todo dolorido por causa da trilha.
      synonyms: [organismo, físico]
      antonyms: [alma, espírito]
    cadaver:
      class: s.m.
      text: O que fica de uma pessoa depois que ela morre.
      example: O corpo será velado na capela do bairro.
      synonyms: [cadáver, defunto, restos mortais]
    grupo:
      class: s.m.
      text: Conjunto de pessoas que exercem a mesma função.
      example: Ela entrou para o corpo de baile do teatro.
      synonyms: [equipe, quadro, corporação]
    objeto:
      class: s.m.
      labels: [physics]
      text: Qualquer porção de matéria que ocupa lugar no espaço.
      example: No vácuo, todos os corpos caem com a mesma aceleração.
      synonyms: [objeto]
  family: [corporal, corpóreo, corpulento, encorpado, incorporar]
  part: [cabeça, tronco, braço, perna, pele, osso, músculo, órgão, sangue]
  associated: [anatomia, saúde, mente, esqueleto]
  expression: [de corpo e alma, fazer corpo mole, tirar o corpo fora, corpo a corpo, ganhar corpo]
cabeça:
  vowel: closed
  senses:
    corpo:
      class: s.f.
      text: Parte do corpo acima do pescoço, onde ficam o cérebro, os olhos, o nariz e a boca.
      example: Cuidado para não bater a cabeça na porta do armário.
      synonyms: [cuca, cachola, coco]
    mente:
      class: s.f.
      labels: [figurative]
      text: Capacidade de pensar, de lembrar e de agir com juízo.
      example: Hoje estou sem cabeça para fazer contas.
      synonyms: [mente, juízo, raciocínio]
    lider:
      class: s.2g.
      text: Pessoa que comanda um grupo.
      example: A polícia prendeu o cabeça da quadrilha.
      synonyms: [líder, chefe, mentor]
    ponta:
      class: s.f.
      text: Ponta mais larga ou arredondada de um objeto.
      example: Mire o martelo na cabeça do prego.
  family: [cabeçada, cabecear, cabeceira, cabeçudo, cabeçalho, quebra-cabeça]
  part: [rosto, crânio, cérebro, testa, nuca, cabelo]
  whole: [corpo]
  associated: [pescoço, chapéu, pensar, capacete, travesseiro]
  expression: [dor de cabeça, perder a cabeça, quebrar a cabeça, de cabeça para baixo, sem pé nem cabeça, esfriar a cabeça]
cabelo:
  vowel: closed
  senses:
    fios:
      class: s.m.
      text: Conjunto dos fios que crescem na cabeça das pessoas, ou cada um deles.
      example: Cortei o cabelo e ninguém reparou.
      synonyms: [cabeleira, madeixas, juba]
  family: [cabeleireiro, cabeludo, descabelado, capilar]
  broader: [pelo]
  part: [fio, mecha, franja, cacho, raiz]
  whole: [cabeça]
  associated: [pente, xampu, penteado, trança, liso, crespo, careca]
  expression: [de cabelo em pé, arrancar os cabelos]
rosto:
  vowel: closed
  senses:
    face:
      class: s.m.
      text: Parte da frente da cabeça, que vai da testa ao queixo.
      example: Lembro do rosto dela, mas não do nome.
      synonyms: [face, cara, semblante, fisionomia]
  part: [olho, nariz, boca, testa, bochecha, queixo, sobrancelha]
  whole: [cabeça]
  associated: [expressão, sorriso, careta, ruga, maquiagem, espelho, máscara, facial]
  expression: [maçã do rosto, de rosto colado, folha de rosto]
olho:
  vowel: closed
  senses:
    orgao:
      class: s.m.
      text: Cada um dos dois órgãos do rosto com que enxergamos.
      example: Feche os olhos e faça um pedido.
      synonyms: [vista]
    percepcao:
      class: s.m.
      labels: [figurative]
      text: Capacidade de notar depressa o que os outros não notam.
      example: Aquele técnico tem olho para descobrir talentos.
      synonyms: [faro, tino, perspicácia]
  family: [olhar, olheira, olhada, ocular]
  broader: [órgão]
  part: [pupila, íris, retina, córnea]
  whole: [rosto]
  associated: [ver, visão, pálpebra, cílio, lágrima, óculos, piscar, oftalmologista]
  expression: [ficar de olho, olho gordo, custar os olhos da cara, a olho nu, num piscar de olhos, olho por olho]
nariz:
  senses:
    orgao:
      class: s.m.
      text: Parte saliente no meio do rosto, por onde respiramos e sentimos os cheiros.
      example: Estou com o nariz entupido desde ontem.
      synonyms: [napa]
    aviao:
      class: s.m.
      text: Ponta da frente de um avião ou de um foguete.
      example: O piloto levantou o nariz do avião e decolou.
      synonyms: [bico]
  family: [narigudo, nasal]
  broader: [órgão]
  part: [narina, septo]
  whole: [rosto]
  associated: [cheiro, olfato, respirar, espirro, assoar, coriza, focinho]
  expression: [torcer o nariz, meter o nariz, nariz empinado, dono do próprio nariz, dar com o nariz na porta]
boca:
  vowel: closed
  senses:
    rosto:
      class: s.f.
      text: Abertura do rosto por onde comemos e falamos.
      example: Não fale de boca cheia.
    abertura:
      class: s.f.
      text: Entrada ou abertura de um objeto ou de um lugar.
      example: O trânsito parou bem na boca do túnel.
      synonyms: [entrada, abertura]
    fogao:
      class: s.f.
      text: Cada um dos pontos do fogão por onde sai a chama.
      example: Compramos um fogão de cinco bocas.
      synonyms: [queimador]
    dependente:
      class: s.f.
      labels: [figurative]
      text: Pessoa que alguém precisa alimentar.
      example: Com um salário só, ela sustenta cinco bocas.
  family: [bucal, bocado, bocal, abocanhar, boquiaberto, desbocado]
  part: [lábio, dente, língua, gengiva, céu da boca]
  whole: [rosto]
  associated: [falar, comer, beijo, saliva, sorriso]
  expression: [calar a boca, bater boca, boca a boca, da boca para fora, botar a boca no trombone, com a boca na botija]
orelha:
  vowel: closed
  senses:
    corpo:
      class: s.f.
      text: Cada uma das duas partes em forma de concha, dos lados da cabeça, que captam os sons.
      example: O marceneiro anda com um lápis atrás da orelha.
    livro:
      class: s.f.
      text: Parte da capa de um livro que fica dobrada para dentro.
      example: Li a orelha do romance e resolvi levar.
      synonyms: [aba, badana]
  family: [orelhudo, orelhão, orelhada, auricular]
  part: [lóbulo, cartilagem]
  whole: [cabeça]
  associated: [ouvido, ouvir, brinco, audição, coelho]
  expression: [puxão de orelha, de orelha em pé, com a pulga atrás da orelha, de orelha a orelha]
ouvido:
  senses:
    orgao:
      class: s.m.
      text: Órgão dentro da cabeça que percebe os sons e ajuda a manter o equilíbrio.
      example: Entrou água no meu ouvido.
    musical:
      class: s.m.
      text: Facilidade para reconhecer e guardar sons e melodias.
      example: A menina tem ouvido, aprende qualquer música sozinha.
  family: [ouvir, ouvinte, auditivo]
  broader: [órgão]
  part: [tímpano, labirinto, cóclea]
  whole: [cabeça]
  associated: [orelha, audição, som, escutar, cera, otite]
  expression: [dar ouvidos, ser todo ouvidos, ao pé do ouvido, tocar de ouvido, fone de ouvido, as paredes têm ouvidos]
dente:
  senses:
    boca:
      class: s.m.
      text: Cada uma das peças duras e brancas da boca que servem para morder e mastigar.
      example: Já escovou os dentes?
    ponta:
      class: s.m.
      text: Cada uma das pontas de um pente, um garfo, uma serra ou uma engrenagem.
      example: Este garfo está com um dente torto.
    alho:
      class: s.m.
      text: Cada um dos gomos de uma cabeça de alho.
      example: Amasse dois dentes de alho com sal.
  family: [dentista, dentadura, dental, dentada, desdentado]
  narrower: [siso, molar, canino, incisivo]
  part: [esmalte, raiz, coroa]
  whole: [boca]
  collective: [dentição]
  associated: [morder, mastigar, cárie, escova, gengiva, sorriso]
  expression: [dente de leite, com unhas e dentes, dar com a língua nos dentes]
língua:
  senses:
    orgao:
      class: s.f.
      text: Órgão mole e móvel dentro da boca, que sente os sabores e ajuda a engolir e a falar.
      example: Queimei a língua com o café.
    idioma:
      class: s.f.
      text: Conjunto de palavras e regras que um povo usa para se comunicar.
      example: Minha avó falava quatro línguas.
      synonyms: [idioma]
  family: [linguagem, linguarudo, linguística, bilíngue, trava-língua]
  broader: [órgão]
  part: [papila]
  whole: [boca]
  associated: [paladar, lamber, saliva, sabor, falar, gramática]
  expression: [na ponta da língua, língua afiada, língua materna, dobrar a língua, dar com a língua nos dentes, as más línguas]
lábio:
  senses:
    boca:
      class: s.m.
      text: Cada uma das duas bordas macias e carnudas que contornam a boca.
      example: No frio, meus lábios ficam rachados.
      synonyms: [beiço]
  family: [labial, bilabial, lábia]
  narrower: [lábio superior, lábio inferior]
  whole: [boca, rosto]
  associated: [beijo, batom, sorriso, assobiar, carnudo, buço]
  expression: [ler os lábios, morder os lábios, lábios de mel]
barba:
  senses:
    pelos:
      class: s.f.
      text: Conjunto dos pelos que crescem no queixo e nas bochechas.
      example: Ele tirou a barba e ficou dez anos mais novo.
  family: [barbeiro, barbear, barbearia, barbudo, barbeador, imberbe]
  broader: [pelo]
  narrower: [cavanhaque]
  whole: [rosto]
  associated: [bigode, costeleta, queixo, navalha, lâmina, aparar]
  expression: [fazer a barba, pôr as barbas de molho, nas barbas de]
pescoço:
  vowel: closed
  senses:
    corpo:
      class: s.m.
      text: Parte do corpo que liga a cabeça ao tronco.
      example: Dormi de mau jeito e não consigo virar o pescoço.
  family: [pescoçudo, pescoção, cervical]
  part: [nuca, garganta, gogó, cangote]
  whole: [corpo]
  associated: [cabeça, ombro, colar, gravata, cachecol, torcicolo, girafa]
  expression: [com a corda no pescoço, até o pescoço, carne de pescoço]
garganta:
  senses:
    corpo:
      class: s.f.
      text: Passagem no fundo da boca, por dentro do pescoço, por onde descem a comida e o ar.
      example: Gritei tanto no jogo que fiquei com a garganta ardendo.
      synonyms: [goela]
    passagem:
      class: s.f.
      labels: [geography]
      text: Passagem estreita e funda entre montanhas.
      example: O rio corre no fundo de uma garganta de pedra.
      synonyms: [desfiladeiro, cânion]
  family: [gargantilha, gargantear]
  part: [faringe, laringe, amígdala]
  whole: [pescoço]
  associated: [engolir, voz, tosse, rouco, pigarro, gargarejo, engasgar]
  expression: [nó na garganta, dor de garganta, atravessado na garganta, molhar a garganta]
ombro:
  senses:
    corpo:
      class: s.m.
      text: Parte do corpo, de cada lado do pescoço, onde o braço se junta ao tronco.
      example: O menino viu o desfile sentado nos ombros do pai.
      synonyms: [espádua]
  family: [ombreira, ombrear, ombrada]
  broader: [articulação]
  part: [clavícula, escápula]
  whole: [corpo]
  associated: [braço, pescoço, axila, costas, alça, bursite]
  expression: [ombro amigo, dar de ombros, ombro a ombro, tirar um peso dos ombros]
braço:
  senses:
    membro:
      class: s.m.
      text: Cada um dos dois membros do corpo que vão do ombro até a mão.
      example: Quem souber a resposta levante o braço.
    objeto:
      class: s.m.
      text: Parte comprida de um objeto, que serve de apoio ou por onde se segura.
      example: O controle está no braço do sofá.
    ramo:
      class: s.m.
      text: Parte que se separa de um rio, do mar ou de uma organização maior.
      example: A canoa entrou por um braço estreito do rio.
      synonyms: [ramificação, ramo]
  family: [abraço, abraçar, braçada, braçal, bracelete, braçadeira]
  broader: [membro]
  part: [cotovelo, antebraço, pulso, bíceps]
  whole: [corpo]
  associated: [mão, ombro, perna, manga, força]
  expression: [braço direito, de braços abertos, dar o braço a torcer, cruzar os braços, queda de braço]
cotovelo:
  vowel: closed
  senses:
    articulacao:
      class: s.m.
      text: Junta no meio do braço, que forma uma ponta quando ele se dobra.
      example: Tire os cotovelos da mesa.
    curva:
      class: s.m.
      text: Curva fechada de um cano, de uma estrada ou de um rio.
      example: O vazamento é no cotovelo embaixo da pia.
  family: [cotovelada, cotoveleira, acotovelar]
  broader: [articulação, junta]
  whole: [braço, corpo]
  associated: [joelho, antebraço, ombro, pulso, dobrar, apoiar, tendinite]
  expression: [dor de cotovelo, falar pelos cotovelos]
mão:
  senses:
    corpo:
      class: s.f.
      text: Parte do corpo na ponta do braço, com cinco dedos, que serve para pegar e tocar as coisas.
      example: Lave as mãos antes de comer.
    ajuda:
      class: s.f.
      labels: [informal]
      text: Ajuda que se dá a alguém numa tarefa.
      example: Você me dá uma mão com essas caixas?
      synonyms: [ajuda, força, auxílio]
    transito:
      class: s.f.
      text: Sentido em que os veículos podem andar numa rua.
      example: Essa avenida mudou de mão no mês passado.
      synonyms: [sentido]
      antonyms: [contramão]
    tinta:
      class: s.f.
      text: Cada camada de tinta passada numa superfície.
      example: A parede ainda precisa de mais uma mão.
      synonyms: [demão, camada]
  family: [manual, manusear, manuscrito, corrimão]
  part: [dedo, palma, polegar, dorso, unha]
  whole: [corpo]
  associated: [braço, pulso, pé, luva, pegar, aplaudir, acenar, tato]
  expression: [abrir mão, mão de obra, de mãos dadas, mão na roda, de segunda mão, pôr a mão no fogo, mão de vaca]
dedo:
  vowel: closed
  senses:
    corpo:
      class: s.m.
      text: Cada uma das cinco partes compridas e móveis em que terminam as mãos e os pés.
      example: Prendi o dedo na porta do carro.
    medida:
      class: s.m.
      labels: [informal]
      text: Pequena medida, de mais ou menos dois centímetros.
      example: Corte só dois dedos do cabelo.
  family: [dedal, dedilhar, dedada, dedo-duro, digital]
  narrower: [polegar, indicador, anular, mindinho, dedão]
  part: [unha, falange]
  whole: [mão, pé]
  associated: [anel, apontar, estalar]
  expression: [escolher a dedo, cheio de dedos, pôr o dedo na ferida, dedo podre, dois dedos de prosa]
unha:
  senses:
    dedo:
      class: s.f.
      text: Placa dura e fina que cresce na ponta de cada dedo.
      example: Ele rói as unhas quando fica nervoso.
  family: [unhada, unhar, unheiro]
  narrower: [garra]
  whole: [dedo]
  associated: [esmalte, manicure, cutícula, lixa, roer, arranhar, queratina]
  expression: [unha e carne, com unhas e dentes, unha de fome, unha encravada, fazer as unhas]
peito:
  senses:
    torax:
      class: s.m.
      text: Parte da frente do corpo, entre o pescoço e a barriga, onde ficam o coração e os pulmões.
      example: Encha o peito de ar e solte devagar.
      synonyms: [tórax]
    seio:
      class: s.m.
      text: Cada uma das duas partes do corpo da mulher que produzem leite para o bebê.
      example: O caçula mamou no peito até os dois anos.
      synonyms: [seio, mama]
    coragem:
      class: s.m.
      labels: [informal, figurative]
      text: Coragem para enfrentar uma situação difícil.
      example: Tem que ter peito para dizer isso ao diretor.
      synonyms: [coragem, ousadia, audácia]
  family: [peitoral, peitar, peitoril, parapeito]
  part: [costela, esterno, mamilo]
  whole: [tronco, corpo]
  associated: [coração, pulmão, costas, respirar]
  expression: [amigo do peito, de peito aberto, matar no peito, no peito e na raça, peito do pé]
costas:
  vowel: open
  senses:
    corpo:
      class: s.f.pl.
      text: Parte de trás do corpo, dos ombros até a cintura.
      example: Passa protetor nas minhas costas?
      synonyms: [dorso, lombo]
    verso:
      class: s.f.pl.
      text: Lado de trás de um objeto.
      example: Anotei o telefone nas costas do recibo.
      synonyms: [verso]
      antonyms: [frente]
  family: [encostar, encosto, costado, costela]
  part: [coluna, lombar, escápula]
  whole: [tronco, corpo]
  associated: [ombro, mochila, postura, massagem]
  expression: [dar as costas, ter costas quentes, falar pelas costas, carregar nas costas, nado de costas]
barriga:
  senses:
    ventre:
      class: s.f.
      text: Parte da frente do corpo, abaixo do peito, onde ficam o estômago e os intestinos.
      example: Ri tanto que a barriga doeu.
      synonyms: [abdômen, ventre, pança, bucho]
    saliencia:
      class: s.f.
      text: Parte estufada de uma superfície que deveria ser reta.
      example: Com a infiltração, o forro criou uma barriga.
      synonyms: [bojo, saliência]
  family: [barrigudo, barrigada]
  part: [umbigo]
  whole: [tronco, corpo]
  associated: [estômago, intestino, cintura, fome, gravidez, cólica]
  expression: [dor de barriga, frio na barriga, empurrar com a barriga, chorar de barriga cheia, ter o rei na barriga, barriga da perna]
umbigo:
  senses:
    marca:
      class: s.m.
      text: Marca redonda no meio da barriga, no lugar do cordão que ligava o bebê à mãe.
      example: A água da piscina batia no meu umbigo.
    interesse:
      class: s.m.
      labels: [figurative]
      text: Os próprios interesses, quando são a única coisa com que alguém se importa.
      example: Nessa reunião, cada um só pensa no seu umbigo.
  family: [umbilical, umbigada]
  broader: [cicatriz]
  whole: [barriga, abdômen]
  associated: [cordão umbilical, bebê, nascimento, parto, placenta, cintura, centro, egoísmo]
  expression: [olhar para o próprio umbigo, umbigo do mundo, laranja-de-umbigo]
perna:
  vowel: open
  senses:
    membro:
      class: s.f.
      text: Cada um dos membros que sustentam o corpo e servem para andar, correr e pular.
      example: Minhas pernas tremiam no fim da escadaria.
    apoio:
      class: s.f.
      text: Cada uma das peças compridas que mantêm um móvel de pé.
      example: A mesa balança porque tem uma perna mais curta.
      synonyms: [pé]
  family: [pernada, espernear, pernil, pernilongo, perneira]
  broader: [membro]
  part: [coxa, joelho, canela, panturrilha, tornozelo]
  whole: [corpo]
  associated: [andar, correr, calça, braço]
  expression: [passar a perna, bater perna, de pernas para o ar, perna de pau, mal das pernas]
joelho:
  vowel: closed
  senses:
    articulacao:
      class: s.m.
      text: Junta no meio da perna, entre a coxa e a canela, que permite dobrá-la.
      example: Caí da bicicleta e ralei o joelho.
    salgado:
      class: s.m.
      labels: [rio-de-janeiro]
      text: Salgado assado de massa de pão enrolada com queijo e presunto.
      example: Lanchei um joelho com refresco na padaria.
      synonyms: [italiano, enroladinho]
  family: [ajoelhar, joelhada, joelheira]
  broader: [articulação, junta]
  part: [patela, menisco, ligamento]
  whole: [perna]
  associated: [cotovelo, coxa, canela, dobrar, agachar]
  expression: [de joelhos, pedir de joelhos]
pé:
  senses:
    corpo:
      class: s.m.
      text: Parte do corpo na ponta da perna, que se apoia no chão quando andamos.
      example: Tirei os sapatos e enfiei os pés na areia.
    base:
      class: s.m.
      text: Parte de baixo de alguma coisa, sobre a qual ela se apoia.
      example: A vila fica no pé da serra.
      synonyms: [base, sopé]
      antonyms: [topo]
    planta:
      class: s.m.
      text: Cada planta de certa espécie, em especial das que dão frutas ou verduras.
      example: No quintal tem um pé de limão e dois de manga.
  family: [pedestre, pedal, pontapé, rodapé, pé-frio]
  part: [dedo, calcanhar, sola, dedão]
  whole: [corpo]
  associated: [perna, tornozelo, sapato, meia, pisar, chutar, pegada, chulé]
  expression: [a pé, em pé, ao pé da letra, pegar no pé, com o pé atrás, com o pé direito, enfiar o pé na jaca, dar no pé]
pele:
  vowel: open
  senses:
    corpo:
      class: s.f.
      text: Camada que cobre e protege o corpo por fora e pela qual sentimos o toque, o frio e o calor.
      example: Minha pele fica seca no inverno.
      synonyms: [cútis, tez]
    animal:
      class: s.f.
      text: Couro de um animal, geralmente com os pelos, usado em roupas e tapetes.
      example: Ela se recusa a usar casaco de pele.
    casca:
      class: s.f.
      text: Casca bem fina de certos frutos e sementes.
      example: Tire a pele dos tomates antes de bater.
      synonyms: [película, casca]
  family: [pelanca, peleteria, cutâneo]
  broader: [órgão]
  part: [epiderme, derme, poro]
  whole: [corpo]
  associated: [tato, ruga, pinta, suor, bronzeado, tatuagem, dermatologista]
  expression: [sentir na pele, à flor da pele, pele e osso, salvar a pele]
osso:
  vowel: closed
  senses:
    esqueleto:
      class: s.m.
      text: Cada uma das peças duras e claras que formam o esqueleto e sustentam o corpo.
      example: A radiografia mostrou que nenhum osso quebrou.
    dificil:
      class: adj.
      labels: [slang, brazil]
      text: Difícil de fazer ou de aguentar.
      example: Pegar três ônibus todo dia é osso.
      synonyms: [duro, dureza, puxado, dose]
      antonyms: [fácil, moleza]
  family: [ósseo, ossudo, ossatura, desossar]
  narrower: [fêmur, costela, vértebra, tíbia, clavícula]
  part: [medula, tutano]
  whole: [esqueleto]
  collective: [ossada]
  associated: [fratura, cálcio, gesso, cachorro, ortopedista]
  expression: [osso duro de roer, ossos do ofício, em carne e osso, largar o osso]
músculo:
  senses:
    corpo:
      class: s.m.
      text: Parte carnuda do corpo que se contrai e relaxa para produzir os movimentos.
      example: O atacante sentiu o músculo da coxa e pediu para sair.
    carne:
      class: s.m.
      labels: [cooking, brazil]
      text: Corte de carne da perna do boi, que fica macio depois de cozinhar bastante.
      example: Comprei meio quilo de músculo para a sopa.
  family: [muscular, musculoso, musculação]
  narrower: [bíceps, tríceps, quadríceps, diafragma, glúteo]
  part: [fibra]
  whole: [corpo]
  collective: [musculatura]
  associated: [força, tendão, academia, cãibra, contração, alongamento, muque]
sangue:
  senses:
    liquido:
      class: s.m.
      text: Líquido vermelho que o coração bombeia pelas artérias e veias, levando oxigênio a todo o corpo.
      example: Ela doa sangue duas vezes por ano.
    familia:
      class: s.m.
      labels: [figurative]
      text: Origem que uma pessoa recebe dos pais e dos avós.
      example: A gente briga, mas é do mesmo sangue.
      synonyms: [família, linhagem, ascendência]
  family: [sangrar, sangramento, sangrento, sanguíneo, sanguessuga, sangue-frio]
  broader: [líquido]
  part: [plasma, hemácia, plaqueta, leucócito]
  associated: [veia, artéria, coração, vermelho, hemorragia, transfusão, vampiro]
  expression: [dar o sangue, sangue de barata, sangue bom, sangue azul, sangue nos olhos]
coração:
  senses:
    orgao:
      class: s.m.
      text: Órgão que bate dentro do peito e bombeia o sangue para o corpo inteiro.
      example: Subi a ladeira correndo e o coração disparou.
    sentimento:
      class: s.m.
      labels: [figurative]
      text: O lado de uma pessoa que ama, sofre e se comove.
      example: A razão dizia para ir embora, mas o coração queria ficar.
      synonyms: [alma, sentimento, íntimo]
      antonyms: [razão]
    centro:
      class: s.m.
      labels: [figurative]
      text: Parte central ou mais importante de um lugar.
      example: O hotel fica no coração da cidade.
      synonyms: [centro, núcleo, âmago]
  family: [cardíaco, cordial]
  broader: [órgão, músculo]
  part: [ventrículo, átrio, válvula]
  whole: [sistema circulatório]
  associated: [amor, sangue, peito, bater, pulsar, artéria, infarto, cardiologista]
  expression: [de coração, coração partido, coração mole, coração de pedra, com o coração na mão, fazer das tripas coração]
cérebro:
  senses:
    orgao:
      class: s.m.
      text: Órgão dentro do crânio que comanda o corpo e com o qual pensamos, sentimos e lembramos.
      example: O cérebro continua trabalhando enquanto a gente dorme.
      synonyms: [miolos, massa cinzenta]
    mentor:
      class: s.m.
      labels: [figurative]
      text: Pessoa que tem as ideias e faz os planos de um grupo.
      example: A irmã mais nova é o cérebro da empresa.
      synonyms: [mentor, cabeça]
  family: [cerebral, cerebelo]
  broader: [órgão]
  part: [neurônio, córtex, hemisfério, hipocampo]
  whole: [encéfalo, sistema nervoso]
  associated: [mente, pensar, memória, inteligência, crânio, neurologista]
  expression: [fuga de cérebros, cérebro eletrônico]
pulmão:
  senses:
    orgao:
      class: s.m.
      text: Cada um dos dois órgãos do peito que se enchem de ar quando respiramos.
      example: Anos de cigarro estragaram os pulmões dele.
    area-verde:
      class: s.m.
      labels: [figurative]
      text: Grande área de árvores que melhora o ar de uma região.
      example: Esse parque é o pulmão da cidade.
  family: [pulmonar]
  broader: [órgão]
  part: [alvéolo, brônquio]
  whole: [sistema respiratório, tórax]
  associated: [respirar, ar, oxigênio, fôlego, tosse, pneumonia, asma, traqueia, diafragma]
  expression: [a plenos pulmões]
estômago:
  senses:
    orgao:
      class: s.m.
      text: Órgão em forma de bolsa, no alto da barriga, que recebe a comida engolida e ajuda a digeri-la.
      example: Meu estômago roncou no meio da reunião.
      synonyms: [bucho]
    tolerancia:
      class: s.m.
      labels: [figurative]
      text: Capacidade de aguentar coisas nojentas ou revoltantes.
      example: Não tenho estômago para filme de terror.
  family: [estomacal, gástrico]
  broader: [órgão]
  whole: [sistema digestório, abdômen]
  associated: [digestão, fome, barriga, azia, gastrite, enjoo, esôfago, intestino]
  expression: [embrulhar o estômago, forrar o estômago, boca do estômago, soco no estômago]
fígado:
  senses:
    orgao:
      class: s.m.
      text: Órgão grande, do lado direito da barriga, que produz a bile e limpa o sangue de substâncias nocivas.
      example: Beber demais faz mal ao fígado.
    comida:
      class: s.m.
      text: Víscera escura do boi ou da galinha, de sabor forte, servida como comida.
      example: Fígado acebolado, ou a gente ama ou detesta.
  family: [figadal, hepático]
  broader: [órgão, glândula, víscera]
  whole: [sistema digestório, abdômen]
  associated: [bile, vesícula, hepatite, cirrose, álcool, pâncreas, transplante]
  expression: [desopilar o fígado, agir com o fígado]
veia:
  senses:
    vaso:
      class: s.f.
      text: Cada um dos tubos finos por onde o sangue volta ao coração.
      example: A enfermeira achou a veia de primeira.
    talento:
      class: s.f.
      labels: [figurative]
      text: Jeito natural para alguma atividade.
      example: Ele herdou do avô a veia cômica.
      synonyms: [vocação, talento, dom, pendor]
  family: [venoso, intravenoso]
  broader: [vaso sanguíneo]
  narrower: [jugular, safena, veia cava]
  whole: [sistema circulatório]
  associated: [sangue, artéria, coração, circulação, variz, agulha, soro]
  expression: [correr nas veias, na veia]
lágrima:
  senses:
    gota:
      class: s.f.
      text: Gota salgada que sai dos olhos quando choramos ou quando algo os irrita.
      example: Uma lágrima escorreu quando ela leu a carta.
  family: [lacrimejar, lacrimal, lacrimoso, lacrimogêneo]
  broader: [gota, secreção]
  associated: [chorar, choro, pranto, olho, tristeza, emoção, lenço, soluço]
  expression: [lágrimas de crocodilo, vale de lágrimas, debulhar-se em lágrimas]
suor:
  vowel: open
  senses:
    liquido:
      class: s.m.
      text: Líquido salgado que sai pela pele quando sentimos calor, fazemos esforço ou ficamos nervosos.
      example: Cheguei com a camisa ensopada de suor.
      synonyms: [transpiração]
    esforco:
      class: s.m.
      labels: [figurative]
      text: Trabalho duro feito para conseguir algo.
      example: Esta casa foi construída com muito suor.
      synonyms: [esforço, sacrifício, labuta]
  family: [suar, suado, suadouro, suadeira, sudorese]
  broader: [secreção, líquido]
  associated: [calor, poro, pele, axila, exercício, desodorante, sauna]
  expression: [suor frio, com o suor do rosto]
saúde:
  senses:
    estado:
      class: s.f.
      text: Estado de quem está bem de corpo e de mente, sem doenças.
      example: Aos noventa anos, ela ainda tem saúde para cuidar da horta.
      synonyms: [bem-estar, vigor, sanidade]
      antonyms: [doença, enfermidade]
    servico:
      class: s.f.
      text: Conjunto dos hospitais, postos e profissionais que atendem a população.
      example: A prefeita prometeu investir mais em saúde.
    voto:
      class: interj.
      text: Diz-se ao fazer um brinde ou quando alguém espirra.
      example: Saúde! Que venha um ano melhor!
  family: [saudável, salutar, sanitário]
  narrower: [saúde mental, saúde bucal]
  associated: [médico, hospital, remédio, vacina, exercício, alimentação, higiene, prevenção]
  expression: [saúde de ferro, plano de saúde, posto de saúde, saúde pública, vender saúde]
doença:
  senses:
    mal:
      class: s.f.
      text: Problema que faz o corpo ou a mente deixar de funcionar bem.
      example: Descoberta cedo, a doença tem cura.
      synonyms: [enfermidade, moléstia, mal, patologia]
      antonyms: [saúde]
    mania:
      class: s.f.
      labels: [figurative, informal]
      text: Gosto ou hábito tão exagerado que passa dos limites.
      example: Essa paixão dele pelo time já virou doença.
      synonyms: [obsessão, mania, vício]
  family: [doente, adoecer, doentio, adoentado]
  narrower: [gripe, dengue, câncer, diabetes, pneumonia, sarampo]
  associated: [sintoma, cura, remédio, médico, vírus, febre, diagnóstico, contágio, epidemia]
  expression: [doença crônica]
dor:
  senses:
    fisica:
      class: s.f.
      text: Sensação ruim numa parte do corpo, causada por machucado ou doença.
      example: A dor no dente não me deixou dormir.
      antonyms: [alívio]
    tristeza:
      class: s.f.
      text: Tristeza profunda causada por uma perda ou uma decepção.
      example: Só o tempo acalmou a dor da separação.
      synonyms: [sofrimento, mágoa, pesar, aflição]
      antonyms: [alegria, prazer]
  family: [doer, dolorido, doloroso, indolor, dodói]
  broader: [sensação, sintoma]
  narrower: [cólica, enxaqueca, pontada, fisgada]
  associated: [analgésico, anestesia, ferida, gemer, latejar, machucar]
  expression: [dor de cabeça, dor de cotovelo, dor de barriga, tomar as dores]
febre:
  vowel: open
  senses:
    temperatura:
      class: s.f.
      text: Aumento da temperatura do corpo acima do normal, geralmente por causa de uma infecção.
      example: O bebê passou a noite com trinta e nove graus de febre.
      synonyms: [pirexia]
    moda:
      class: s.f.
      labels: [figurative]
      text: Coisa que de repente todo mundo quer ter ou fazer.
      example: O álbum de figurinhas virou febre na escola.
      synonyms: [mania, moda, onda, coqueluche]
  family: [febril, febrícula, antifebril]
  broader: [sintoma]
  associated: [termômetro, temperatura, calafrio, gripe, infecção, antitérmico, suor, delírio]
  expression: [febre amarela, arder em febre, febre do ouro, virar febre]
gripe:
  senses:
    doenca:
      class: s.f.
      text: Doença contagiosa, causada por um vírus, que dá febre, tosse, nariz entupido e dor no corpo.
      example: Peguei uma gripe que me deixou três dias de cama.
      synonyms: [influenza]
  family: [gripado, gripar, gripal, antigripal]
  broader: [doença, virose, infecção]
  narrower: [gripe aviária, gripe suína]
  associated: [resfriado, febre, tosse, espirro, coriza, vírus, vacina, inverno, canja]
tosse:
  vowel: open
  senses:
    sintoma:
      class: s.f.
      text: Saída brusca e barulhenta de ar pela boca, quando algo irrita a garganta ou os pulmões.
      example: A gripe passou, mas a tosse continua.
  family: [tossir, tossida]
  broader: [sintoma, reflexo]
  narrower: [tosse seca]
  associated: [xarope, gripe, garganta, catarro, pigarro, espirro, bronquite, pulmão]
  expression: [acesso de tosse, tosse de cachorro, tosse comprida]
ferida:
  senses:
    machucado:
      class: s.f.
      text: Lugar do corpo onde a pele se abriu por corte, queda, queimadura ou doença.
      example: Lave a ferida com água e sabão.
      synonyms: [ferimento, machucado, lesão, chaga]
    magoa:
      class: s.f.
      labels: [figurative]
      text: Mágoa que continua a doer com o passar do tempo.
      example: A conversa reabriu uma ferida antiga entre os irmãos.
      synonyms: [mágoa, trauma]
  family: [ferir, ferido]
  narrower: [corte, arranhão, úlcera, escara]
  associated: [sangue, curativo, cicatriz, casca, pus, sarar, infecção, dor]
  expression: [pôr o dedo na ferida, lamber as feridas, ferida aberta]
remédio:
  senses:
    medicamento:
      class: s.m.
      text: Substância que se toma ou se passa no corpo para curar uma doença ou aliviar uma dor.
      example: Tome o remédio de oito em oito horas.
      synonyms: [medicamento, medicação, fármaco, droga]
    solucao:
      class: s.m.
      labels: [figurative]
      text: Jeito de resolver uma situação ruim.
      example: Perdemos o último ônibus e o remédio foi voltar a pé.
      synonyms: [solução, saída, jeito]
  family: [remediar, irremediável]
  narrower: [analgésico, antibiótico, xarope, pomada, colírio, calmante]
  associated: [comprimido, farmácia, receita, bula, dose, médico, cura, doença]
  expression: [santo remédio, remédio caseiro, rir é o melhor remédio]
vacina:
  senses:
    protecao:
      class: s.f.
      text: Substância, dada em injeção ou em gotas, que ensina o corpo a se defender de uma doença.
      example: Levei meu filho ao posto para tomar a vacina contra o sarampo.
      synonyms: [imunizante]
  family: [vacinar, vacinação, vacinado, vacinal]
  broader: [medicamento]
  associated: [injeção, agulha, seringa, dose, reforço, anticorpo, imunidade, vírus, prevenção, posto de saúde]
  expression: [carteira de vacina]
vírus:
  senses:
    microbio:
      class: s.m.
      text: Agente minúsculo, menor que uma bactéria, que se multiplica dentro das células e causa doenças como a gripe.
      example: O vírus da dengue é transmitido por um mosquito.
    programa:
      class: s.m.
      labels: [technology]
      text: Programa que se instala escondido num computador ou celular para causar danos ou roubar dados.
      example: Não abra esse anexo, pode ser vírus.
  family: [viral, virose, viralizar, antivírus, virologia]
  broader: [micróbio, germe, patógeno]
  narrower: [coronavírus, rotavírus, retrovírus]
  associated: [bactéria, gripe, vacina, contágio, infecção, pandemia, máscara]
alergia:
  senses:
    reacao:
      class: s.f.
      text: Reação exagerada do corpo a algo inofensivo para a maioria, como poeira ou camarão, com espirros, coceira ou inchaço.
      example: Adoro gatos, mas tenho alergia.
      synonyms: [hipersensibilidade]
    aversao:
      class: s.f.
      labels: [figurative, humorous]
      text: Forte antipatia por alguma coisa.
      example: Meu irmão tem alergia a lavar louça.
      synonyms: [aversão, ojeriza, horror]
  family: [alérgico, alergista, antialérgico, alérgeno]
  broader: [reação]
  narrower: [alergia alimentar, rinite alérgica]
  associated: [espirro, coceira, urticária, poeira, pólen, ácaro, asma, inchaço, camarão]
cicatriz:
  senses:
    pele:
      class: s.f.
      text: Marca que fica na pele depois que um corte ou uma queimadura sara.
      example: Esta cicatriz no queixo é de um tombo de infância.
    lembranca:
      class: s.f.
      labels: [figurative]
      text: Efeito duradouro que um sofrimento deixa em alguém.
      example: A guerra deixou cicatrizes em toda uma geração.
      synonyms: [sequela, trauma]
  family: [cicatrizar, cicatrização, cicatrizante]
  broader: [marca, sinal]
  narrower: [queloide]
  associated: [ferida, corte, pele, ponto, cirurgia, queimadura, sarar, acidente, sutura, tatuagem]
queixo:
  senses:
    rosto:
      class: s.m.
      text: Ponta de baixo do rosto, logo abaixo da boca.
      example: Ela ouvia a história com o queixo apoiado na mão.
      synonyms: [mento]
  family: [queixada, queixudo]
  whole: [rosto, mandíbula]
  associated: [boca, barba, cavanhaque, papada, covinha, pescoço, bochecha, testa]
  expression: [de queixo caído, bater o queixo, de cair o queixo, de queixo erguido]
testa:
  vowel: open
  senses:
    rosto:
      class: s.f.
      text: Parte do rosto entre as sobrancelhas e o começo do cabelo.
      example: A mãe pôs a mão na testa dele para ver se tinha febre.
      synonyms: [fronte]
  family: [testudo, testada, testeira]
  whole: [rosto, cabeça]
  associated: [sobrancelha, franja, ruga, têmpora, suor, galo, queixo]
  expression: [franzir a testa, testa de ferro, estar escrito na testa, à testa de]
nervo:
  vowel: closed
  senses:
    fibra:
      class: s.m.
      text: Cada um dos fios que levam as sensações do corpo ao cérebro e as ordens do cérebro aos músculos.
      example: A cárie chegou ao nervo, por isso dói tanto.
    calma:
      class: s.m.pl.
      labels: [figurative]
      text: Estado emocional de uma pessoa diante da tensão.
      example: Esse barulho de obra acaba com os meus nervos.
    carne:
      class: s.m.
      labels: [informal]
      text: Parte dura e esbranquiçada da carne, difícil de mastigar.
      example: O bife veio cheio de nervo.
  family: [nervoso, nervosismo, enervar, nervura, neural]
  narrower: [ciático, nervo óptico, trigêmeo]
  whole: [sistema nervoso]
  associated: [neurônio, cérebro, medula, reflexo, dor]
  expression: [dar nos nervos, nervos de aço, pilha de nervos, nervos à flor da pele]
