pirilampo:
  senses:
    inseto:
      class: s.m.
      text: Pequeno besouro que acende e apaga uma luz própria enquanto voa à noite.
      example: Apagamos a lanterna para não atrapalhar a conversa dos pirilampos.
      synonyms: [vaga-lume]
  broader: [besouro, inseto]
  associated: [bioluminescência, lusco-fusco, tremeluzir, cintilar, lampejo, notívago, brejo]
libélula:
  senses:
    inseto:
      class: s.f.
      text: Inseto de corpo fino e quatro asas transparentes, que voa rente à água e para no ar.
      example: A única que se interessou pela minha vara de pescar foi uma libélula.
      synonyms: [libelinha, lavadeira]
  broader: [inseto]
  part: [asa]
  associated: [lagoa, junco, pairar, adejar, iridescente, ziguezaguear, remanso]
crisálida:
  senses:
    fase:
      class: s.f.
      text: A lagarta na fase em que fica imóvel, dentro de uma casca, virando borboleta.
      example: Ninguém fechou aquela janela enquanto a crisálida morou na dobradiça.
  broader: [pupa]
  associated: [casulo, lagarta, borboleta, metamorfose, eclodir, desabrochar, panapaná, latente]
colibri:
  senses:
    ave:
      class: s.m.
      text: Ave minúscula de bico longo, que bate as asas tão depressa que fica parada no ar.
      example: Um colibri veio conferir as flores do meu vestido.
      synonyms: [beija-flor, cuitelo]
  broader: [ave]
  associated: [néctar, pairar, adejar, iridescente, furta-cor, corola, polinização, átimo]
louva-a-deus:
  senses:
    inseto:
      class: s.m.
      text: Inseto comprido, quase sempre verde, que junta as patas da frente como se rezasse.
      example: Uma das folhas do manjericão virou a cabeça, e era um louva-a-deus.
  family: [louvar]
  broader: [inseto]
  associated: [bicho-pau, gafanhoto, esperança, camuflagem, mimetismo, libélula, sorrateiro]
bem-te-vi:
  senses:
    ave:
      class: s.m.
      text: Pássaro de peito amarelo e máscara preta, cujo canto parece dizer o seu nome.
      example: Ia pegar uma goiaba do vizinho quando o bem-te-vi me denunciou.
  broader: [pássaro]
  associated: [sabiá, joão-de-barro, quero-quero, tico-tico, onomatopeia, alvorada, quintal, gorjeio]
joão-de-barro:
  senses:
    ave:
      class: s.m.
      text: Pássaro cor de ferrugem que constrói com lama um ninho em forma de forno.
      example: O joão-de-barro começou a obra depois da nossa e já se mudou.
      synonyms: [forneiro]
  family: [barro]
  broader: [pássaro]
  associated: [ninho, forno, oleiro, mourão, bem-te-vi, taipa]
ornitorrinco:
  senses:
    animal:
      class: s.m.
      text: Mamífero da Austrália que tem bico de pato e cauda achatada, e que bota ovos.
      example: O ornitorrinco parece ter sido montado sem o manual de instruções.
  broader: [mamífero, monotremado]
  part: [bico, esporão]
  associated: [equidna, castor, lontra, axolote, insólito]
axolote:
  vowel: open
  senses:
    animal:
      class: s.m.
      text: Salamandra aquática do México, que parece sorrir e consegue refazer partes do corpo.
      example: Do fundo do aquário, o axolote sorria como quem sabe de uma boa notícia.
  broader: [salamandra, anfíbio]
  part: [brânquia]
  associated: [regeneração, neotenia, girino, metamorfose, ornitorrinco, tardígrado]
tardígrado:
  senses:
    animal:
      class: s.m.
      labels: [zoology]
      text: Bichinho microscópico de oito patas, que resiste ao gelo, à seca e até ao vácuo do espaço.
      example: Para um tardígrado, o musgo do muro é uma floresta sem fim.
      synonyms: [urso-d'água]
  broader: [invertebrado]
  associated: [microscópio, musgo, líquen, resistência, dormência, resiliência, axolote]
náutilo:
  senses:
    animal:
      class: s.m.
      text: Molusco do mar, parente do polvo, que vive numa concha em espiral dividida em câmaras.
      example: O náutilo cresce construindo quartos maiores, sem nunca mudar de casa.
  broader: [molusco, cefalópode]
  part: [concha, tentáculo]
  associated: [espiral, madrepérola, polvo, amonite, búzio]
madrepérola:
  senses:
    material:
      class: s.f.
      text: Camada lisa e de brilho colorido que forra o interior de certas conchas.
      example: Do vestido de noiva, guardou apenas os botões de madrepérola.
      synonyms: [nácar]
  family: [pérola, perolado]
  whole: [concha]
  associated: [ostra, iridescente, furta-cor, náutilo, marchetaria, camafeu]
âmbar:
  senses:
    resina:
      class: s.m.
      text: Resina cor de mel que escorreu de árvores há milhões de anos e endureceu como pedra.
      example: Dentro do âmbar, uma bolha guarda o ar de uma tarde pré-histórica.
    cor:
      class: s.m.
      text: Cor entre o amarelo e o castanho, como a do mel contra a luz.
      example: Às cinco horas, a sala inteira se tinge de âmbar.
  family: [ambarino]
  broader: [resina]
  associated: [fóssil, pinheiro, translúcido, pingente, madrepérola, bálsamo, paleontologia]
dente-de-leão:
  senses:
    planta:
      class: s.m.
      text: Planta de flor amarela que vira uma bola de plumas, desfeita com um sopro.
      example: Soprou o dente-de-leão e plantou, sem saber, o jardim de três vizinhos.
      synonyms: [taráxaco]
  broader: [planta, erva]
  associated: [semente, sopro, pluma, zéfiro, relva, esvoaçar, efêmero]
amor-perfeito:
  senses:
    flor:
      class: s.m.
      text: Flor de jardim de pétalas aveludadas, com manchas que lembram um rostinho.
      example: Amor-perfeito existe, dizia a florista, mas precisa de água todo dia.
  broader: [flor]
  associated: [violeta, canteiro, jardineira, miosótis, sempre-viva, corola, ramalhete, aveludado]
sempre-viva:
  senses:
    flor:
      class: s.f.
      text: Flor miúda do campo que conserva a forma e a cor por anos depois de colhida.
      example: As sempre-vivas da lua de mel enfeitaram também as bodas de prata.
  broader: [flor]
  associated: [cerrado, capim-dourado, perpétua, ramalhete, perene, artesanato, amor-perfeito, chapada]
vitória-régia:
  senses:
    planta:
      class: s.f.
      text: Planta da Amazônia cujas folhas enormes e redondas boiam na água como bandejas.
      example: A jaçanã atravessou o lago a pé, de vitória-régia em vitória-régia.
      synonyms: [uapé, irupé]
  broader: [planta]
  associated: [ninfeia, lótus, aguapé, igapó, remanso, jaçanã, lenda, plenilúnio]
miosótis:
  senses:
    flor:
      class: s.m.
      text: Plantinha de flores azuis muito pequenas, com o miolo amarelo.
      example: Em vez de assinar a carta, colou nela um miosótis.
      synonyms: [não-me-esqueças]
  broader: [planta, flor]
  associated: [azul, canteiro, amor-perfeito, ramalhete, singelo, reminiscência, corola]
alfazema:
  senses:
    planta:
      class: s.f.
      text: Planta de flores lilases em espiga, com um perfume fresco usado em colônias e sabonetes.
      example: Os lençóis da avó saíam da gaveta cheirando a alfazema.
      synonyms: [lavanda]
  broader: [planta]
  associated: [água-de-colônia, sachê, lilás, alecrim, fragrância, bálsamo, essência, patchuli]
mandacaru:
  senses:
    cacto:
      class: s.m.
      text: Cacto alto do sertão, de braços erguidos, cuja flor branca só se abre à noite.
      example: O mandacaru floriu, e o sertanejo foi logo separar as sementes.
  broader: [cacto]
  part: [espinho]
  associated: [caatinga, xiquexique, facheiro, sertão, estiagem, juazeiro, cacimba]
sumaúma:
  senses:
    arvore:
      class: s.f.
      text: Árvore gigante da Amazônia, com raízes altas e achatadas como paredes.
      example: Foi preciso a turma inteira, e mais a professora, para abraçar a sumaúma.
      synonyms: [samaúma, sumaumeira]
  broader: [árvore]
  part: [sapopema, copa]
  associated: [paina, várzea, frondoso, jequitibá, baobá, curupira]
pitanga:
  senses:
    fruta:
      class: s.f.
      text: Frutinha vermelha e agridoce, com gomos que lembram uma abóbora em miniatura.
      example: Das pitangas que colheu para a geleia, três chegaram à cozinha.
  family: [pitangueira]
  broader: [fruta]
  associated: [jabuticaba, acerola, araçá, grumixama, quintal, agridoce, sabiá]
  expression: [chorar as pitangas]
buriti:
  senses:
    palmeira:
      class: s.m.
      text: Palmeira alta, de folhas em leque e frutos com escamas, que cresce com o pé na água.
      example: No cerrado, quem avista uma fileira de buritis já pode preparar a caneca.
      synonyms: [miriti, buritizeiro]
  broader: [palmeira]
  collective: [buritizal]
  associated: [vereda, cerrado, arara, brejo, carnaúba, babaçu, manancial]
gavinha:
  senses:
    fio:
      class: s.f.
      labels: [botany]
      text: Fiozinho enrolado como mola, com que as trepadeiras se agarram para subir.
      example: Esqueci a bicicleta na cerca, e o maracujá a prendeu com três gavinhas.
  whole: [trepadeira, videira]
  associated: [espiral, maracujá, chuchu, treliça, caramanchão, enroscar, broto]
corola:
  vowel: open
  senses:
    petalas:
      class: s.f.
      labels: [botany]
      text: Conjunto das pétalas de uma flor.
      example: A abelha sumiu na corola e saiu de lá com as calças amarelas de pólen.
  part: [pétala]
  whole: [flor]
  associated: [cálice, sépala, estame, pistilo, néctar, desabrochar, colibri]
frondoso:
  senses:
    copado:
      class: adj.
      text: Que tem muitos galhos e folhas e dá sombra farta.
      example: A sala de visitas da casa era uma mangueira frondosa.
      synonyms: [copado, folhudo, ramalhudo]
      antonyms: [desfolhado]
  family: [fronde, frondosidade]
  associated: [copa, folhagem, sombra, arvoredo, sumaúma, farfalhar, viço]
viço:
  senses:
    vigor:
      class: s.m.
      text: Força e frescor que se veem numa planta ou numa pessoa cheia de vida.
      example: Um copo de água e um pouco de conversa devolveram o viço à samambaia.
      synonyms: [vigor, frescor, exuberância, vitalidade]
  family: [viçoso, vicejar, vicejante]
  associated: [seiva, verdejante, frondoso, desabrochar, broto, orvalho]
relva:
  vowel: open
  senses:
    erva:
      class: s.f.
      text: Camada de erva baixa e macia que cobre o chão.
      example: Tiramos os sapatos, porque aquela relva não merecia menos.
      synonyms: [grama, gramado]
  family: [relvado, relvoso]
  broader: [vegetação]
  associated: [prado, campina, orvalho, trevo, piquenique, bucólico, clareira]
clareira:
  senses:
    espaco:
      class: s.f.
      text: Espaço sem árvores no meio da mata, onde o sol chega até o chão.
      example: A trilha deu numa clareira, e todos baixaram a voz sem saber por quê.
  family: [claro, clarear, claridade]
  whole: [floresta, bosque]
  associated: [vereda, relva, réstia, picada, acampamento]
vereda:
  vowel: closed
  senses:
    caminho:
      class: s.f.
      text: Caminho estreito pelo meio do campo ou do mato.
      example: De tanto se visitarem, abriram uma vereda entre as duas casas.
      synonyms: [trilha, senda, picada, carreiro]
    brejo:
      class: s.f.
      labels: [brazil]
      text: Baixada úmida do cerrado, com nascentes e fileiras de buritis.
      example: No fim do dia, as araras voltam aos pares para a vereda.
  broader: [caminho]
  associated: [atalho, buriti, sertão, clareira, andarilho, serpentear, encruzilhada]
  family: [enveredar]
remanso:
  senses:
    rio:
      class: s.m.
      text: Trecho do rio em que a correnteza descansa e a água fica quase parada.
      example: No remanso, o céu e os lambaris dividem a mesma água.
      antonyms: [corredeira]
    sossego:
      class: s.m.
      labels: [figurative]
      text: Lugar ou momento de paz, longe da agitação.
      example: A biblioteca é um remanso no meio da avenida.
      synonyms: [sossego, refúgio, retiro, quietude]
  family: [remansoso]
  whole: [rio]
  associated: [meandro, regato, enseada, plácido, libélula, bonança, margem]
regato:
  senses:
    riacho:
      class: s.m.
      text: Pequena corrente de água, estreita e rasa.
      example: O regato era tão modesto que a ponte era uma pedra.
      synonyms: [riacho, córrego, arroio, ribeiro]
  broader: [curso de água]
  associated: [nascente, seixo, murmúrio, serpentear, remanso, igarapé, bucólico, manancial]
manancial:
  senses:
    nascente:
      class: s.m.
      text: Lugar de onde a água brota sem parar, ou de onde ela é tirada para abastecer uma cidade.
      example: Replantaram a mata, e o manancial voltou a cantar.
      synonyms: [nascente, fonte, olho-d'água, mina]
    fonte:
      class: s.m.
      labels: [figurative]
      text: Pessoa ou coisa que fornece algo em grande quantidade.
      example: O barbeiro é um manancial de histórias sobre o bairro.
      synonyms: [fonte, mina]
  family: [manar]
  associated: [cabeceira, aquífero, regato, cacimba, jorrar, perene, cristalino]
meandro:
  senses:
    curva:
      class: s.m.
      text: Cada uma das curvas largas que um rio faz ao correr por terreno plano.
      example: Eram tantos os meandros que acenamos três vezes para a mesma lavadeira.
      synonyms: [volta, sinuosidade]
    complicacao:
      class: s.m.pl.
      labels: [figurative]
      text: Detalhes e caminhos complicados de um assunto.
      example: Só a tia-avó conhece os meandros do nosso parentesco.
      synonyms: [complexidade, labirinto]
  family: [meândrico]
  broader: [curva]
  whole: [rio]
  associated: [serpentear, sinuoso, remanso, planície, várzea, igarapé]
enseada:
  senses:
    baia:
      class: s.f.
      text: Pequena curva da costa onde o mar entra e fica calmo.
      example: Os barcos dormem na enseada, todos virados para o mesmo vento.
      synonyms: [angra]
  broader: [baía]
  whole: [litoral]
  associated: [ancoradouro, marulho, restinga, falésia, bonança, saveiro, remanso]
falésia:
  senses:
    paredao:
      class: s.f.
      text: Paredão alto de rocha ou de barro à beira-mar, escavado pelas ondas.
      example: Ao nascer do sol, as falésias passam por todos os tons de goiabada.
      synonyms: [arriba]
  broader: [escarpa]
  whole: [litoral]
  associated: [penhasco, erosão, promontório, mirante, enseada, maresia, arrebentação]
restinga:
  senses:
    faixa:
      class: s.f.
      text: Faixa de areia ao longo do mar, coberta de plantas que aguentam sal e vento.
      example: Para chegar à praia, atravessa-se a restinga comendo pitanga.
  whole: [litoral]
  associated: [duna, laguna, manguezal, bromélia, pitanga, maresia, enseada, istmo]
istmo:
  senses:
    faixa:
      class: s.m.
      labels: [geography]
      text: Faixa estreita de terra, com água dos dois lados, que liga duas porções maiores.
      example: Quem mora no istmo vê o sol nascer num mar e se pôr no outro.
  family: [ístmico]
  associated: [península, estreito, canal, continente, arquipélago, restinga, cartógrafo, promontório]
estalactite:
  senses:
    formacao:
      class: s.f.
      text: Ponta de pedra que pende do teto das cavernas, formada gota a gota.
      example: Faltam dois dedos e alguns séculos para a estalactite tocar o chão.
  broader: [espeleotema]
  whole: [caverna, gruta]
  associated: [estalagmite, calcário, gotejar, espeleologia, coluna]
maresia:
  senses:
    cheiro:
      class: s.f.
      text: Cheiro forte e ar úmido e salgado que vêm do mar.
      example: Ainda na estrada, abrimos os vidros para ver quem sentia primeiro a maresia.
  family: [mar, maré, marinho]
  associated: [marulho, salitre, brisa, sargaço, ferrugem, orla, petricor]
píncaro:
  senses:
    cume:
      class: s.m.
      text: O ponto mais alto e agudo de uma montanha.
      example: O vale ainda dormia, e os píncaros já estavam dourados.
      synonyms: [cume, pico, cimo, pináculo]
      antonyms: [sopé, base]
    auge:
      class: s.m.
      labels: [figurative]
      text: O grau máximo que se pode alcançar.
      example: Um gol de canela o levou aos píncaros da glória.
      synonyms: [auge, apogeu, ápice, zênite]
  whole: [montanha]
  associated: [cordilheira, altitude, alpinista, condor, mirante, vertigem, cocuruto]
sopé:
  senses:
    base:
      class: s.m.
      text: Parte de baixo de um morro ou de uma montanha, onde começa a subida.
      example: A expedição achou uma pastelaria no sopé da serra e por ali ficou.
      synonyms: [base, falda, pé]
      antonyms: [cume, píncaro, topo]
  whole: [montanha, morro]
  associated: [encosta, vertente, vale, ladeira, vereda, regato, escalada]
recôndito:
  senses:
    escondido:
      class: adj.
      labels: [literary]
      text: Que fica tão escondido que quase ninguém conhece.
      example: Os pescadores sabem de uma praia recôndita e fazem bem em não contar.
      synonyms: [oculto, escondido, secreto, retirado]
      antonyms: [exposto, visível]
    intimo:
      class: s.m.
      labels: [literary]
      text: A parte mais funda e guardada de um lugar ou de alguém.
      example: No recôndito da memória, ainda sabia a cantiga inteira.
      synonyms: [âmago, íntimo, recesso]
  associated: [recanto, esconderijo, refúgio, cafundó, ermo, clareira, escaninho, segredo]
nenúfar:
  senses:
    planta:
      class: s.m.
      text: Planta de águas calmas, com folhas redondas que boiam e flores que se abrem na superfície.
      example: Uma rã tomava sol sobre a folha do nenúfar.
      synonyms: [ninfeia]
  broader: [planta]
  associated: [lago, vitória-régia, lótus, aguapé, rã, libélula, remanso, flutuar]
atol:
  vowel: open
  senses:
    ilha:
      class: s.m.
      text: Ilha de coral em forma de anel, com uma lagoa no meio e o mar aberto em volta.
      example: Visto do avião, o atol parecia uma aliança esquecida no oceano.
  broader: [ilha]
  part: [recife, laguna]
  associated: [coral, oceano, arquipélago, tartaruga, mergulho, arrebentação]
seixo:
  senses:
    pedra:
      class: s.m.
      text: Pedrinha que ficou lisa e arredondada de tanto rolar nas águas de um rio ou do mar.
      example: O seixo quicou cinco vezes na água antes de afundar.
      synonyms: [calhau]
  broader: [pedra]
  associated: [rio, cascalho, regato, leito, correnteza, erosão, liso]
  expression: [seixo rolado]
