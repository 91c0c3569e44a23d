fixe:
  senses:
    bom:
      class: adj.
      labels: [slang, portugal, angola]
      text: Que agrada por ser bom, divertido ou simpático.
      example: O concerto de ontem foi mesmo fixe.
      synonyms: [porreiro, bacano, legal, bacana]
      antonyms: [chato, foleiro]
  associated: [bué, giro, brutal, altamente]
  expression: [bué da fixe]
giro:
  senses:
    volta:
      class: s.m.
      text: Volta completa em torno de um ponto ou de si mesmo.
      example: A bailarina deu três giros sem sair do lugar.
      synonyms: [volta, rotação, rodopio]
    passeio:
      class: s.m.
      labels: [informal, brazil, portugal]
      text: Passeio curto, sem destino certo.
      example: Vamos dar um giro pela cidade.
      synonyms: [volta, rolê]
    bonito:
      class: adj.
      labels: [slang, portugal]
      text: Bonito de ver, ou interessante e divertido.
      example: Que camisola tão gira, onde a compraste?
      synonyms: [bonito, engraçado, catita]
      antonyms: [feio]
  family: [girar, giratório]
  associated: [pião, roda, fixe]
  expression: [capital de giro]
bué:
  senses:
    muito:
      class: adv.
      labels: [slang, portugal, angola]
      text: Em grande quantidade ou com muita intensidade.
      example: Ontem deitei-me tarde e hoje estou bué cansado.
      synonyms: [muito, imenso, maningue, tótil]
      antonyms: [pouco]
  associated: [fixe, ya, mó]
  expression: [bué da fixe]
gajo:
  senses:
    homem:
      class: s.m.
      labels: [slang, portugal]
      text: Homem qualquer, de quem se fala sem cerimônia.
      example: Conheço um gajo que arranja bicicletas.
      synonyms: [tipo, sujeito, cara, fulano]
  associated: [pá, malta, chavalo, bacano]
pá:
  senses:
    ferramenta:
      class: s.f.
      text: Ferramenta de cabo com uma chapa larga na ponta, usada para cavar ou recolher terra, areia e lixo.
      example: Encheu o carrinho de areia com a pá.
    helice:
      class: s.f.
      text: Cada lâmina de uma hélice, ou a parte chata de um remo.
      example: As pás do ventilador estão empoeiradas.
    vocativo:
      class: interj.
      labels: [slang, portugal]
      text: Serve para chamar a pessoa com quem se fala ou para dar ênfase à frase.
      example: Ó pá, despacha-te, que perdemos o comboio!
      synonyms: [cara, meu]
  family: [pazada]
  broader: [ferramenta]
  part: [cabo]
  associated: [cavar, enxada, areia, gajo]
  expression: [pá de cal, da pá virada]
malta:
  senses:
    turma:
      class: s.f.
      labels: [slang, portugal]
      text: Grupo de amigos, ou as pessoas em geral.
      example: A malta vai toda jantar a minha casa.
      synonyms: [pessoal, turma, galera]
    bando:
      class: s.f.
      labels: [pejorative]
      text: Grupo de desordeiros ou de malfeitores.
      example: Uma malta de ladrões assustava os viajantes.
      synonyms: [bando, corja, súcia]
  broader: [grupo]
  associated: [amigo, gajo, pá, convívio]
porreiro:
  senses:
    bom:
      class: adj.
      labels: [slang, portugal]
      text: Diz-se de pessoa simpática e prestativa, ou de coisa que vem a calhar.
      example: O senhorio é um tipo porreiro e não subiu a renda.
      synonyms: [fixe, bacano, legal, bacana]
      antonyms: [chato, bera]
  family: [porreirismo]
  associated: [pá, gajo, sangue bom]
tuga:
  senses:
    portugues:
      class: s.2g.
      labels: [slang, portugal, angola]
      text: Pessoa de Portugal, como os próprios portugueses dizem em tom de brincadeira.
      example: Em qualquer canto do mundo há um tuga com saudades de bacalhau.
      synonyms: [português, luso, lusitano]
  associated: [alfacinha, tripeiro, desenrascanço, mwangolé]
cota:
  vowel: open
  senses:
    parte:
      class: s.f.
      text: Parte que cabe a cada um pagar ou receber numa divisão.
      example: Já paguei a minha cota do churrasco.
      synonyms: [parcela, quinhão, quota]
    vagas:
      class: s.f.
      text: Parte das vagas reservada a um grupo para reduzir desigualdades.
      example: A universidade tem cotas para alunos de escola pública.
    velho:
      class: s.2g.
      labels: [slang, portugal]
      text: Pessoa mais velha, e também o pai ou a mãe, na fala dos jovens.
      example: Os meus cotas não me deixam sair hoje.
      synonyms: [coroa, kota]
  family: [cotista, cotizar]
  associated: [divisão, vaga, vaquinha]
chavalo:
  senses:
    rapaz:
      class: s.m.
      labels: [slang, portugal]
      text: Rapaz novo, ainda com pouca experiência da vida.
      example: Eu era um chavalo quando comecei a trabalhar.
      synonyms: [rapaz, miúdo, garoto, moleque]
      antonyms: [cota]
  associated: [gajo, malta, adolescente, juventude]
miúdo:
  senses:
    pequeno:
      class: adj.
      text: De tamanho muito pequeno.
      example: Não enxergo essa letra miúda.
      synonyms: [pequeno, diminuto, minúsculo]
      antonyms: [graúdo]
    crianca:
      class: s.m.
      labels: [informal, portugal, angola, mozambique]
      text: Criança ou adolescente.
      example: Vou buscar os miúdos à escola.
      synonyms: [criança, garoto, menino, guri]
  family: [miudeza, esmiuçar, miudagem]
  associated: [chavalo, kandengue]
  expression: [trocar em miúdos]
bitaite:
  senses:
    palpite:
      class: s.m.
      labels: [slang, portugal]
      text: Opinião atirada por quem pouco sabe do assunto.
      example: Nunca jogou à bola, mas passa o jogo a mandar bitaites.
      synonyms: [palpite, pitaco]
  broader: [opinião]
  associated: [meter o bedelho, treinador de bancada]
  expression: [mandar bitaites]
marrão:
  senses:
    estudioso:
      class: s.m.
      labels: [slang, pejorative, portugal]
      text: Aluno que passa a vida estudando e decorando a matéria.
      example: O marrão da turma já leu o manual inteiro.
      synonyms: [cdf, caxias]
      antonyms: [cábula]
  family: [marrar]
  associated: [exame, decorar, nerd]
caloiro:
  senses:
    novato:
      class: s.m.
      labels: [portugal]
      text: Estudante que acaba de entrar na universidade.
      example: Os caloiros andam perdidos à procura da cantina.
      synonyms: [calouro, novato]
      antonyms: [veterano, finalista]
  broader: [estudante]
  associated: [praxe, universidade, trote]
piroso:
  senses:
    cafona:
      class: adj.
      labels: [slang, pejorative, portugal]
      text: De mau gosto, por ter enfeite ou sentimento a mais.
      example: Ofereceu-me um postal piroso, cheio de corações brilhantes.
      synonyms: [foleiro, cafona, brega, parolo]
      antonyms: [elegante]
  family: [pirosice]
  associated: [lamechas, pimba, azeiteiro]
foleiro:
  senses:
    ordinario:
      class: adj.
      labels: [slang, pejorative, portugal]
      text: De má qualidade ou de mau gosto.
      example: O hotel era tão foleiro que nem toalhas tinha.
      synonyms: [chunga, piroso, fuleiro, reles]
      antonyms: [fixe]
  family: [foleirice, foleirada]
  associated: [bera, mixuruca]
totó:
  senses:
    cachorro:
      class: s.m.
      labels: [informal, affectionate, brazil]
      text: Cachorro pequeno, de estimação.
      example: A senhora passeava com o totó no colo.
    jogo:
      class: s.m.
      labels: [informal, brazil]
      text: Futebol de mesa com bonecos presos a varetas.
      example: Jogamos totó até o bar fechar.
      synonyms: [pebolim, matraquilhos]
    bobo:
      class: s.2g.
      labels: [slang, pejorative, portugal]
      text: Pessoa ingênua e desajeitada.
      example: Senti-me um totó a empurrar a porta que era de puxar.
      synonyms: [palerma, tanso, mané]
  associated: [cachorro, futebol, nabo, parvo]
parvo:
  senses:
    tolo:
      class: adj.
      labels: [informal, pejorative, portugal]
      text: Que diz ou faz tolices.
      example: Não sejas parvo, ninguém está zangado contigo.
      synonyms: [tolo, palerma, bobo, pateta]
      antonyms: [esperto]
    espantado:
      class: adj.
      labels: [informal, portugal]
      text: Sem reação, de tão espantado.
      example: Fiquei parva com o preço das casas.
      synonyms: [pasmo, boquiaberto]
  family: [parvoíce, aparvalhado]
  associated: [totó, disparate, morcão]
aldrabão:
  senses:
    mentiroso:
      class: s.m.
      labels: [informal, pejorative, portugal]
      text: Pessoa que mente e engana os outros por hábito.
      example: O aldrabão vendeu-me um carro sem travões.
      synonyms: [trapaceiro, vigarista, intrujão, picareta]
  family: [aldrabar, aldrabice]
  associated: [peta, chico-esperto, burla]
lamechas:
  senses:
    sentimental:
      class: adj.
      labels: [informal, portugal]
      text: Sentimental em excesso, dado a lágrimas e a palavras doces.
      example: Fico sempre lamechas nos casamentos.
      synonyms: [piegas, meloso, sentimental]
      antonyms: [frio]
  vowel: open
  family: [lamechice]
  associated: [piroso, romântico, emocionado]
brutal:
  senses:
    violento:
      class: adj.
      text: De uma violência ou de uma intensidade que choca.
      example: O impacto da batida foi brutal.
      synonyms: [violento, cruel, feroz]
      antonyms: [suave]
    incrivel:
      class: adj.
      labels: [slang, portugal]
      text: Tão bom que deixa qualquer um impressionado.
      example: A vista do miradouro é brutal.
      synonyms: [espetacular, altamente, irado]
  family: [bruto, brutalidade]
  associated: [violência, fixe, bué]
altamente:
  senses:
    muito:
      class: adv.
      text: Em grau muito elevado.
      example: Este produto é altamente inflamável.
      synonyms: [extremamente, muito]
    otimo:
      class: adj.
      labels: [slang, portugal]
      text: Muito bom ou muito divertido.
      example: As férias com a malta foram altamente.
      synonyms: [fixe, brutal, porreiro]
  family: [alto, altura]
  associated: [bué, top]
ya:
  syllables: none
  senses:
    sim:
      class: interj.
      labels: [slang, portugal, angola, mozambique]
      text: Serve para dizer que sim ou mostrar que se acompanha a conversa.
      example: Ya, também achei o teste difícil.
      synonyms: [sim, pois]
      antonyms: [népia]
  associated: [bué, fixe, tá-se bem, concordar]
bolas:
  vowel: open
  senses:
    contrariedade:
      class: interj.
      labels: [informal, portugal]
      text: Mostra aborrecimento quando algo corre mal.
      example: Bolas, perdi outra vez o autocarro!
      synonyms: [droga, poxa, fogo, caraças]
  associated: [chatice, putz, irritação]
  expression: [ora bolas]
caraças:
  senses:
    espanto:
      class: interj.
      labels: [slang, portugal]
      text: Mostra espanto ou irritação, no lugar de um palavrão.
      example: Caraças, a água está gelada!
      synonyms: [caramba, caraca, bolas]
  associated: [pá, espanto, irritação]
  expression: [do caraças]
bacano:
  senses:
    simpatico:
      class: adj.
      labels: [slang, portugal]
      text: Simpático, descontraído e bom de se ter por perto.
      example: O teu primo é muito bacano.
      synonyms: [porreiro, fixe, bacana]
      antonyms: [antipático]
  associated: [gajo, malta, sangue bom, tá-se bem]
beto:
  vowel: open
  senses:
    rico:
      class: s.m.
      labels: [slang, pejorative, portugal]
      text: Jovem de família rica, de roupa clássica e fala afetada.
      example: A esplanada estava cheia de betos de sapatos de vela.
      synonyms: [betinho, queque, mauricinho]
  associated: [patricinha, esnobe, colégio, grife]
azeiteiro:
  senses:
    vendedor:
      class: s.m.
      text: Pessoa que produz ou vende óleo de oliva.
      example: O azeiteiro percorria as aldeias com a sua carroça.
    exibido:
      class: s.m.
      labels: [slang, pejorative, portugal]
      text: Homem exibido, de modos grosseiros e gosto espalhafatoso.
      example: Passou um azeiteiro com a música do carro no máximo.
      synonyms: [parolo]
  family: [azeite]
  associated: [lagar, piroso, foleiro]
chunga:
  senses:
    reles:
      class: adj.
      labels: [slang, pejorative, portugal]
      text: De mau aspecto ou de péssima qualidade.
      example: Fomos parar a um bar muito chunga.
      synonyms: [foleiro, reles, rasca, fuleiro]
      antonyms: [chique]
  family: [chungaria]
  associated: [bera, espelunca, azeiteiro]
bera:
  vowel: open
  senses:
    mau:
      class: adj.
      labels: [slang, portugal]
      text: Que é ruim, seja pela qualidade, seja pelo mau gênio.
      example: O tempo está bera, é melhor ficarmos em casa.
      synonyms: [mau, ruim]
      antonyms: [porreiro, fixe]
  associated: [foleiro, chunga, chatice, estar com os azeites]
nabo:
  senses:
    raiz:
      class: s.m.
      text: Raiz branca, redonda ou comprida, de sabor levemente picante, usada em sopas e saladas.
      example: A sopa leva batata, cenoura e nabo.
    desajeitado:
      class: s.m.
      labels: [slang, pejorative, portugal]
      text: Pessoa sem jeito nenhum para uma tarefa.
      example: Sou um nabo a estacionar.
      synonyms: [azelha, desajeitado]
      antonyms: [craque]
  family: [nabiça, nabice]
  broader: [legume]
  associated: [rabanete, sopa, horta, totó]
morcão:
  senses:
    palerma:
      class: s.m.
      labels: [slang, pejorative, portugal]
      text: Pessoa mole e pouco esperta, na fala do Porto.
      example: Anda lá, morcão, o sinal já está verde!
      synonyms: [palerma, lorpa, tanso]
  associated: [totó, nabo, parvo, moscar]
cromo:
  senses:
    metal:
      class: s.m.
      text: Metal duro e brilhante, usado para proteger outros metais da ferrugem.
      example: O aço inoxidável leva cromo.
    figurinha:
      class: s.m.
      text: Pequena estampa colorida que se coleciona e se cola num álbum.
      example: Só faltam dois cromos para eu completar o álbum.
      synonyms: [figurinha]
    esquisito:
      class: s.m.
      labels: [slang, humorous, portugal]
      text: Pessoa esquisita ou cômica, às vezes obcecada por um assunto.
      example: O teu vizinho é um cromo, sabe de cor os horários dos comboios.
      synonyms: [figura]
  family: [cromado, cromar]
  associated: [aço, álbum, nerd, totó]
népia:
  senses:
    nada:
      class: pron.
      labels: [slang, portugal]
      text: Coisa nenhuma, usado também como resposta para dizer que não.
      example: Li o contrato duas vezes e não percebi népia.
      synonyms: [nada, patavina, nicles, bulhufas]
      antonyms: [tudo]
  associated: [ya, não, zero, negação]
chico-esperto:
  vowel: open
  senses:
    espertalhao:
      class: s.m.
      labels: [slang, pejorative, portugal]
      text: Pessoa que dribla as regras para levar vantagem e se acha mais inteligente que as outras.
      example: Há sempre um chico-esperto a passar à frente na fila.
      synonyms: [espertalhão, malandro, espertinho]
  family: [chico-espertice]
  associated: [aldrabão, jeitinho, ter lata]
cena:
  senses:
    trecho:
      class: s.f.
      text: Trecho de um filme, de uma peça ou de uma novela que se passa num só lugar e momento.
      example: Chorei na cena da despedida.
    acontecimento:
      class: s.f.
      text: Acontecimento que chama a atenção de quem o vê.
      example: O cachorro de capa de chuva foi a cena mais fofa do dia.
    coisa:
      class: s.f.
      labels: [slang, portugal]
      text: Qualquer objeto, assunto ou situação.
      example: Passa-me aí essa cena de abrir garrafas.
      synonyms: [coisa, parada, bagulho, mambo]
  family: [cenário, encenar, cênico, contracenar]
  whole: [filme, peça]
  associated: [ator]
  expression: [roubar a cena, fazer cena]
tótil:
  senses:
    muito:
      class: adv.
      labels: [slang, portugal]
      text: Muito ou em grande quantidade, na fala dos jovens do Porto.
      example: Gostei tótil daquela francesinha.
      synonyms: [bué, muito, imenso]
  associated: [fixe, altamente, tri, mó]
bófia:
  senses:
    policia:
      class: s.f.
      labels: [slang, pejorative, portugal]
      text: A polícia, na linguagem da rua.
      example: Os vizinhos chamaram a bófia por causa do barulho.
      synonyms: [polícia]
  associated: [esquadra, multa, gamar, dar de frosques]
catita:
  senses:
    bonito:
      class: adj.
      labels: [informal, portugal]
      text: Bonito e bem-arranjado, de um jeito simpático.
      example: Estás todo catita com esse chapéu.
      synonyms: [giro, janota, jeitoso, elegante]
      antonyms: [desleixado]
  associated: [fixe, charme, capricho, banga]
pendura:
  senses:
    passageiro:
      class: s.2g.
      labels: [informal, portugal]
      text: Pessoa que viaja ao lado do motorista ou na garupa de uma moto.
      example: Tu conduzes e eu vou de pendura.
      synonyms: [carona]
    aproveitador:
      class: s.2g.
      labels: [slang, pejorative, portugal]
      text: Pessoa que se junta aos outros sem convite ou se diverte à custa deles.
      example: O pendura apareceu outra vez à hora do jantar.
  family: [pendurar]
  associated: [boleia, à pala, folgado]
tá-se bem:
  senses:
    tranquilo:
      class: loc.
      labels: [slang, portugal]
      text: Resposta descontraída para dizer que está tudo certo e não há problema.
      example: Só podes vir às nove? Tá-se bem.
      synonyms: [na boa, de boa, beleza]
  associated: [ya, fixe, porreiro, tranquilo]
