animal:
  senses:
    ser-vivo:
      class: s.m.
      text: Ser vivo que sente, se alimenta de outros seres e quase sempre se move sozinho, como o cão, o peixe e a formiga.
      example: A baleia-azul é o maior animal do planeta.
      synonyms: [bicho]
    bruto:
      class: s.m.
      labels: [figurative, pejorative]
      text: Pessoa grosseira ou violenta.
      example: Só um animal trataria o garçom daquele jeito.
      synonyms: [bruto, selvagem, troglodita]
    origem:
      class: adj.
      text: Que vem dos bichos ou é próprio deles.
      example: Ela não come nada de origem animal.
    otimo:
      class: adj.
      labels: [slang, brazil]
      text: Tão bom que impressiona.
      example: O show de ontem foi animal!
      synonyms: [incrível, sensacional, irado]
  family: [animalesco, animalidade, animalizar]
  broader: [ser vivo, organismo]
  narrower: [mamífero, ave, peixe, réptil, anfíbio, inseto, cachorro, gato, cavalo, leão]
  part: [pata, cauda, focinho]
  collective: [fauna]
  associated: [zoológico, veterinário, filhote, fera, espécie, instinto, natureza]
  expression: [animal de estimação, reino animal]
bicho:
  senses:
    animal:
      class: s.m.
      text: Qualquer animal que não seja o ser humano.
      example: No sítio da minha avó tem todo tipo de bicho.
      synonyms: [animal]
    larva:
      class: s.m.
      text: Larva ou inseto pequeno que aparece em frutas, grãos ou madeira.
      example: Não come essa goiaba, que está com bicho.
    amigo:
      class: s.m.
      labels: [slang, brazil]
      text: Modo de chamar um amigo ou a pessoa com quem se fala.
      example: Bicho, você não vai acreditar no que aconteceu.
      synonyms: [cara, mano, velho]
  family: [bichano, bichado, bicho-papão, bicho-preguiça, bicho-da-seda, bicho-de-pé]
  broader: [ser vivo]
  narrower: [fera, inseto, verme]
  collective: [bicharada]
  associated: [mato, toca, pata, rabo, zoológico]
  expression: [bicho de sete cabeças, bicho do mato, bicho de pelúcia, o bicho vai pegar, virar bicho, jogo do bicho]
cachorro:
  vowel: closed
  senses:
    animal:
      class: s.m.
      text: Animal doméstico de quatro patas que late, tem ótimo faro e é criado para fazer companhia ou guardar a casa.
      example: Meu cachorro abana o rabo assim que ouve a chave na porta.
      synonyms: [cão]
    canalha:
      class: s.m.
      labels: [informal, pejorative]
      text: Pessoa sem caráter, que engana ou trai os outros.
      example: Aquele cachorro sumiu com o meu dinheiro.
      synonyms: [canalha, cafajeste, safado, patife]
  family: [cachorrada, cachorro-quente, cachorro-do-mato]
  broader: [animal, mamífero, animal de estimação]
  narrower: [vira-lata, labrador, pastor-alemão, buldogue, dálmata]
  part: [focinho, pata, rabo, pelo]
  collective: [matilha]
  associated: [latir, cadela, gato, osso, coleira, ração, canil, morder, filhote]
  expression: [soltar os cachorros, matar cachorro a grito, pra cachorro]
cão:
  senses:
    animal:
      class: s.m.
      text: Mamífero doméstico parente do lobo, que late e é conhecido pela fidelidade ao dono.
      example: Os bombeiros usaram cães para encontrar os desaparecidos.
      synonyms: [cachorro]
    diabo:
      class: s.m.
      labels: [informal, brazil]
      text: O diabo, na fala popular.
      example: Minha avó dizia que baralho era coisa do cão.
      synonyms: [diabo, capeta, demônio, tinhoso]
  family: [canino, canil, cão-guia, canídeo]
  broader: [animal, mamífero, animal de estimação]
  narrower: [vira-lata, perdigueiro, galgo, labrador]
  part: [focinho, pata, cauda]
  collective: [matilha]
  associated: [cadela, latir, ladrar, faro, coleira, lobo, fiel]
  expression: [cão de guarda, vida de cão, cão que ladra não morde, quem não tem cão caça com gato]
gato:
  senses:
    animal:
      class: s.m.
      text: Pequeno felino doméstico, de pelo macio e unhas afiadas, que mia, ronrona e caça ratos.
      example: O gato passou a tarde dormindo no sol da janela.
      synonyms: [bichano]
    bonito:
      class: s.m.
      labels: [informal, brazil]
      text: Homem muito bonito e atraente.
      example: O irmão dela é um gato.
      synonyms: [bonitão, galã]
    ligacao:
      class: s.m.
      labels: [informal, brazil]
      text: Ligação clandestina feita para usar luz, água ou TV a cabo sem pagar.
      example: Os técnicos descobriram um gato no poste da esquina.
  family: [gataria, gatil, gato-do-mato, engatinhar]
  broader: [felino, animal, mamífero, animal de estimação]
  narrower: [siamês, angorá, persa]
  part: [bigode, garra, pata, rabo, pelo]
  associated: [miar, ronronar, arranhar, cachorro, rato, telhado, ração]
  expression: [comprar gato por lebre, fazer de gato e sapato, balaio de gatos, pulo do gato, banho de gato]
cavalo:
  senses:
    animal:
      class: s.m.
      text: Animal grande e veloz, com crina e cascos, usado para montar e para puxar carroças.
      example: Aprendi a andar a cavalo na fazenda do meu tio.
      synonyms: [corcel]
    grosseiro:
      class: s.m.
      labels: [informal, pejorative]
      text: Pessoa bruta, que trata mal os outros.
      example: Ele foi um cavalo com a recepcionista.
      synonyms: [grosso, bruto, estúpido]
    xadrez:
      class: s.m.
      labels: [games]
      text: Peça do xadrez que anda em L e pode saltar sobre as outras.
      example: Perdi o cavalo logo na quinta jogada.
  family: [cavaleiro, cavalgar, cavalaria, cavalgada, cavalo-marinho, equestre]
  broader: [animal, mamífero, equino]
  narrower: [pônei, alazão, garanhão, pangaré]
  part: [crina, casco, garupa]
  collective: [tropa, manada]
  associated: [égua, potro, relinchar, galope, sela, ferradura, hipismo]
  expression: [cair do cavalo, cavalo de batalha]
vaca:
  senses:
    animal:
      class: s.f.
      text: Fêmea do boi, animal grande de fazenda que come capim, muge e dá leite.
      example: Meu avô acorda às cinco para tirar leite das vacas.
  family: [vaqueiro, vaquejada, vacaria]
  broader: [animal, mamífero, bovino, ruminante]
  part: [úbere, chifre, casco]
  collective: [rebanho, gado, manada]
  associated: [leite, boi, touro, bezerro, mugir, ordenhar, pasto, curral, fazenda]
  expression: [a vaca foi para o brejo, nem que a vaca tussa, mão de vaca, vacas magras]
boi:
  senses:
    animal:
      class: s.m.
      text: Macho da vaca, geralmente castrado, criado para dar carne ou para puxar carro e arado.
      example: Dois bois puxavam o carro pela estrada de terra.
  family: [boiadeiro, boi-bumbá, peixe-boi]
  broader: [animal, mamífero, bovino, ruminante]
  narrower: [zebu, nelore, novilho]
  part: [chifre, casco, couro]
  collective: [boiada, gado, manada]
  associated: [vaca, touro, bezerro, carne, pasto, mugir, berrante]
  expression: [conversa para boi dormir, dar nome aos bois, boi de piranha, pôr o carro na frente dos bois]
touro:
  senses:
    animal:
      class: s.m.
      text: Boi adulto não castrado, forte e muitas vezes bravo, criado para reprodução.
      example: O peão aguentou oito segundos em cima do touro.
    forte:
      class: s.m.
      labels: [figurative]
      text: Pessoa de muita força e resistência.
      example: Aos setenta anos, meu pai ainda é um touro.
      synonyms: [fortão]
    signo:
      class: s.m.
      text: Segundo signo do zodíaco, de quem nasce mais ou menos entre 21 de abril e 20 de maio.
      example: Sou de Touro, faço aniversário no começo de maio.
  family: [tourada, toureiro, tourear, taurino]
  broader: [animal, mamífero, bovino]
  part: [chifre, casco]
  collective: [manada]
  associated: [vaca, boi, bezerro, rodeio, arena, chifrada, bravo, força]
  expression: [pegar o touro pelos chifres, forte como um touro, touro mecânico]
porco:
  vowel: closed
  senses:
    animal:
      class: s.m.
      text: Animal de fazenda de corpo gordo, focinho achatado e rabo enrolado, criado pela carne.
      example: Os porcos se refrescavam na lama do chiqueiro.
      synonyms: [suíno]
    sujo:
      class: adj.
      labels: [informal, pejorative]
      text: Que não tem higiene ou deixa tudo sujo.
      example: Deixa de ser porco e vai lavar essa mão.
      synonyms: [sujo, imundo, nojento]
      antonyms: [limpo, asseado]
    malfeito:
      class: adj.
      labels: [informal]
      text: Feito sem nenhum cuidado.
      example: O pintor fez um serviço porco na sala.
      synonyms: [malfeito, desleixado]
      antonyms: [caprichado]
  family: [porcaria, emporcalhar, porco-espinho, porco-do-mato]
  broader: [animal, mamífero]
  part: [focinho, pernil, lombo, toucinho]
  collective: [vara]
  associated: [leitão, chiqueiro, lama, grunhir, javali, linguiça, torresmo, banha]
  expression: [espírito de porco, jogar pérolas aos porcos]
ovelha:
  vowel: closed
  senses:
    animal:
      class: s.f.
      text: Fêmea do carneiro, animal manso que vive em rebanho e tem o corpo coberto de lã.
      example: As ovelhas são tosquiadas antes do verão.
    fiel:
      class: s.f.
      labels: [figurative, religion]
      text: Cristão que está sob os cuidados de um padre ou de um pastor.
      example: O padre conhecia cada uma de suas ovelhas pelo nome.
      synonyms: [fiel]
  family: [ovelheiro]
  broader: [animal, mamífero, ovino, ruminante]
  part: [lã, casco]
  collective: [rebanho]
  associated: [carneiro, cordeiro, pastor, balir, tosquiar, pasto, cabra, lobo]
  expression: [ovelha desgarrada, ovelha negra]
cabra:
  senses:
    animal:
      class: s.f.
      text: Fêmea do bode, animal ágil, de chifres curvos, criado pelo leite e pela carne.
      example: A cabra subiu nas pedras para alcançar as folhas.
    homem:
      class: s.m.
      labels: [informal, northeast]
      text: Homem de quem se fala ou com quem se fala.
      example: Pense num cabra trabalhador!
      synonyms: [sujeito, cara, homem]
  family: [cabrito, cabra-cega, caprinocultura]
  broader: [animal, mamífero, caprino, ruminante]
  part: [chifre, casco]
  collective: [rebanho]
  associated: [bode, leite, queijo, berrar, ovelha, sertão, pastor]
  expression: [cabra da peste, pé de cabra]
bode:
  vowel: open
  senses:
    animal:
      class: s.m.
      text: Macho da cabra, de chifres grandes, barbicha e cheiro forte.
      example: O bode pulou a cerca e comeu a horta inteira.
    desanimo:
      class: s.m.
      labels: [slang, brazil]
      text: Estado de desânimo ou de mau humor.
      example: Domingo à noite sempre me dá um bode.
      synonyms: [desânimo, baixo-astral, fossa]
    confusao:
      class: s.m.
      labels: [informal, brazil]
      text: Situação que acaba em problema ou briga.
      example: Pegar o carro sem avisar vai dar bode.
      synonyms: [confusão, encrenca, rolo]
  broader: [animal, mamífero, caprino, ruminante]
  part: [chifre, barbicha, casco]
  collective: [rebanho]
  associated: [cabra, cabrito, berrar, sertão, buchada, carneiro]
  expression: [bode expiatório, dar bode, estar de bode, amarrar o bode]
burro:
  senses:
    animal:
      class: s.m.
      text: Animal parecido com o cavalo, porém menor e de orelhas compridas, usado para levar carga.
      example: O burro empacou no meio da ladeira.
      synonyms: [jumento, asno, jegue, jerico]
    tolo:
      class: adj.
      labels: [informal, pejorative]
      text: Que mostra pouca inteligência.
      example: Vender a casa com pressa foi uma decisão burra.
      synonyms: [estúpido, tolo, tapado, bronco]
      antonyms: [inteligente, esperto]
  family: [burrice, burrada, emburrecer]
  broader: [animal, mamífero]
  part: [orelha, casco, lombo]
  collective: [tropa]
  associated: [mula, cavalo, zurrar, coice, carroça, empacar, teimoso]
  expression: [burro de carga, dar com os burros n'água, pra burro, cor de burro quando foge]
coelho:
  vowel: closed
  senses:
    animal:
      class: s.m.
      text: Pequeno animal peludo, de orelhas compridas e dentes grandes, que anda aos saltos e vive em tocas.
      example: O coelho roeu a cenoura em dois minutos.
  family: [coelheira, cunicultura]
  broader: [animal, mamífero, herbívoro]
  part: [orelha, pelo, focinho, pata]
  associated: [cenoura, lebre, toca, páscoa, pular, roer, cartola, ninhada]
  expression: [matar dois coelhos com uma cajadada só, tirar um coelho da cartola, nesse mato tem coelho, pé de coelho]
rato:
  senses:
    animal:
      class: s.m.
      text: Pequeno roedor de focinho pontudo e rabo comprido, comum em esgotos, porões e depósitos.
      example: Um rato roeu o saco de arroz na despensa.
    frequentador:
      class: s.m.
      labels: [informal]
      text: Pessoa que vive frequentando certo lugar.
      example: Depois dos trinta, virei rato de academia.
      synonyms: [frequentador]
    computador:
      class: s.m.
      labels: [portugal, technology]
      text: Aparelho que se move com a mão para guiar a seta na tela do computador.
      example: Clique no botão direito do rato.
      synonyms: [mouse]
  family: [ratoeira, raticida, rataria]
  broader: [roedor, animal, mamífero]
  narrower: [camundongo, ratazana]
  part: [rabo, focinho, bigode]
  associated: [queijo, gato, roer, esgoto, toca, praga, leptospirose]
  expression: [rato de biblioteca, rato de praia, ninho de rato, brincar de gato e rato]
leão:
  senses:
    animal:
      class: s.m.
      text: Grande felino das savanas da África, chamado de rei dos animais, cujo macho tem uma juba em volta da cabeça.
      example: O rugido do leão se ouve a quilômetros de distância.
    imposto:
      class: s.m.
      labels: [informal, brazil]
      text: O órgão do governo que cobra o imposto de renda.
      example: Todo ano o leão leva um pedaço do meu salário.
      synonyms: [fisco]
    signo:
      class: s.m.
      text: Quinto signo do zodíaco, de quem nasce mais ou menos entre 23 de julho e 22 de agosto.
      example: Vaidoso desse jeito, só podia ser de Leão.
  family: [leoa, leonino, leão-marinho, mico-leão]
  broader: [felino, animal, mamífero, fera]
  part: [juba, garra, presa]
  collective: [bando]
  associated: [rugir, savana, rei, tigre, selva, coragem, zoológico]
  expression: [matar um leão por dia, a parte do leão, leão de chácara]
tigre:
  senses:
    animal:
      class: s.m.
      text: Grande felino selvagem da Ásia, de pelo alaranjado com listras pretas.
      example: O tigre avançou sem ruído pelo capim alto.
  family: [tigresa, tigrado]
  broader: [felino, animal, mamífero, fera, predador]
  narrower: [tigre-de-bengala, tigre-siberiano]
  part: [listra, garra, presa]
  associated: [leão, onça, leopardo, selva, rugir, feroz]
  expression: [tigre de papel, tigres asiáticos]
onça:
  senses:
    animal:
      class: s.f.
      text: Maior felino das Américas, de pelo amarelado com manchas pretas, que vive nas matas e nada muito bem.
      example: Do barco, vimos uma onça bebendo água na beira do rio.
      synonyms: [jaguar, onça-pintada]
    medida:
      class: s.f.
      text: Medida inglesa de peso que vale cerca de 28 gramas, ou 31 no caso do ouro e da prata.
      example: A receita americana pede oito onças de chocolate.
  family: [onça-parda, onça-preta]
  broader: [felino, animal, mamífero, fera, predador]
  part: [garra, pinta, presa]
  associated: [pantanal, mata, jaguatirica, leopardo, tigre, esturro]
  expression: [amigo da onça, cutucar a onça com vara curta, hora de a onça beber água, virar uma onça, bafo de onça]
lobo:
  senses:
    animal:
      class: s.m.
      vowel: closed
      text: Animal selvagem parecido com um cão grande, que uiva e caça em grupo.
      example: Os lobos uivaram a noite toda na montanha.
    orgao:
      class: s.m.
      vowel: open
      labels: [anatomy]
      text: Cada uma das partes arredondadas em que se divide um órgão como o cérebro ou o pulmão.
      example: O lobo frontal participa das nossas decisões.
  family: [lobisomem, lobo-guará, lobo-marinho, lupino]
  broader: [animal, mamífero, canídeo, predador]
  part: [presa, focinho]
  collective: [alcateia]
  associated: [uivar, lua, cão, raposa, ovelha, floresta]
  expression: [lobo em pele de cordeiro, lobo mau, lobo solitário, lobo do mar]
raposa:
  vowel: closed
  senses:
    animal:
      class: s.f.
      text: Animal selvagem da família do cão, de focinho fino, orelhas em pé e cauda peluda, famoso pela esperteza.
      example: Uma raposa entrou no galinheiro de madrugada.
    astuto:
      class: s.f.
      labels: [figurative]
      text: Pessoa esperta e experiente, difícil de enganar.
      example: O senador é uma velha raposa da política.
      synonyms: [espertalhão, macaco velho]
  family: [raposice, raposa-do-campo, vulpino]
  broader: [animal, mamífero, canídeo]
  part: [cauda, focinho, pelo]
  associated: [astúcia, esperteza, lobo, toca, galinha, fábula, uva]
  expression: [raposa velha, pôr a raposa para cuidar do galinheiro]
urso:
  senses:
    animal:
      class: s.m.
      text: Mamífero grande, pesado e peludo, de garras fortes, que nas regiões frias costuma passar o inverno dormindo.
      example: O urso pescava salmões na beira da corredeira.
  family: [ursa, ursada, ursino]
  broader: [animal, mamífero, fera]
  narrower: [urso-polar, urso-pardo, panda]
  part: [garra, pata, pelo]
  associated: [hibernar, mel, caverna, salmão, floresta, neve]
  expression: [abraço de urso, urso de pelúcia]
elefante:
  senses:
    animal:
      class: s.m.
      text: Maior animal terrestre, de pele cinzenta, orelhas enormes e uma tromba comprida.
      example: O elefante jogava água nas costas com a tromba.
  family: [elefanta, elefantino, elefante-marinho]
  broader: [animal, mamífero, paquiderme, herbívoro]
  part: [tromba, presa, orelha]
  collective: [manada]
  associated: [marfim, savana, mamute, rinoceronte, hipopótamo, pesado, zoológico]
  expression: [memória de elefante, elefante branco, elefante na sala]
girafa:
  senses:
    animal:
      class: s.f.
      text: Animal africano de pescoço muito comprido e pelo manchado, o mais alto do mundo.
      example: A girafa come as folhas do alto das árvores.
  broader: [animal, mamífero, ruminante, herbívoro]
  part: [pescoço, mancha, casco]
  collective: [manada]
  associated: [savana, alto, zebra, elefante, leão, acácia, zoológico, safári, pescoçudo]
zebra:
  vowel: closed
  senses:
    animal:
      class: s.f.
      text: Animal africano parecido com o cavalo, de pelo listrado de preto e branco.
      example: Não existem duas zebras com as mesmas listras.
    surpresa:
      class: s.f.
      labels: [informal, brazil]
      text: Resultado que ninguém esperava, como a vitória do time mais fraco.
      example: A queda do campeão foi a maior zebra do torneio.
      synonyms: [surpresa]
  family: [zebrado, zebrar]
  broader: [animal, mamífero, herbívoro]
  part: [listra, crina, casco]
  collective: [manada]
  associated: [savana, cavalo, leão, girafa, safári, zoológico, azarão]
  expression: [dar zebra]
macaco:
  senses:
    animal:
      class: s.m.
      text: Animal peludo e esperto, de mãos parecidas com as nossas, que costuma viver em bando nas árvores.
      example: Um macaco desceu do galho e levou a nossa banana.
      synonyms: [símio, mono]
    ferramenta:
      class: s.m.
      text: Ferramenta que levanta o carro para a troca de um pneu.
      example: O macaco fica no porta-malas, junto do estepe.
  family: [macaquice, macaquear]
  broader: [primata, animal, mamífero]
  narrower: [mico, sagui, chimpanzé, gorila, orangotango, bugio, macaco-prego]
  part: [rabo, pelo]
  collective: [bando]
  associated: [banana, galho, cipó, floresta, imitar]
  expression: [cada macaco no seu galho, macaco velho, vá pentear macaco, macacos me mordam]
mico:
  senses:
    animal:
      class: s.m.
      text: Macaco pequeno, de rabo comprido, comum nas matas brasileiras.
      example: Os micos atravessam a rua pelos fios do poste.
      synonyms: [sagui]
    vexame:
      class: s.m.
      labels: [informal, brazil]
      text: Situação ridícula, que faz a pessoa passar vergonha.
      example: Que mico, acenei para um desconhecido achando que era meu primo!
      synonyms: [vexame, gafe, papelão, vergonha]
  family: [mico-leão]
  broader: [macaco, primata, animal, mamífero]
  narrower: [mico-leão-dourado, mico-estrela]
  part: [rabo, pelo]
  collective: [bando]
  associated: [mata, galho, árvore, banana, guinchar]
  expression: [pagar mico, ficar com o mico]
capivara:
  senses:
    animal:
      class: s.f.
      text: Maior roedor do mundo, de pelo marrom e jeito tranquilo, que vive em grupos à beira de rios e lagos.
      example: Uma família de capivaras tomava sol no gramado do parque.
    ficha:
      class: s.f.
      labels: [slang, brazil]
      text: Lista das passagens de alguém pela polícia.
      example: O delegado mandou puxar a capivara do suspeito.
      synonyms: [ficha criminal, antecedentes]
  broader: [roedor, animal, mamífero, herbívoro]
  part: [focinho, pelo]
  collective: [bando]
  associated: [rio, lagoa, capim, nadar, paca, cutia, preá, carrapato, pantanal]
  expression: [puxar a capivara]
tatu:
  senses:
    animal:
      class: s.m.
      text: Mamífero coberto por uma carapaça dura, que cava buracos na terra com as unhas fortes.
      example: O tatu se enfiou na toca quando ouviu os cachorros.
  family: [tatuzinho-de-jardim]
  broader: [animal, mamífero]
  narrower: [tatu-bola, tatu-canastra, tatupeba, tatu-galinha]
  part: [carapaça, garra, focinho]
  associated: [toca, buraco, cavar, cerrado, caatinga, tamanduá, cupim]
tamanduá:
  senses:
    animal:
      class: s.m.
      text: Mamífero sem dentes, de focinho comprido e língua grudenta, que come formigas e cupins.
      example: O tamanduá abriu o cupinzeiro com as garras.
      synonyms: [papa-formigas]
  broader: [animal, mamífero]
  narrower: [tamanduá-bandeira, tamanduá-mirim, tamanduaí]
  part: [focinho, língua, garra, cauda]
  associated: [formiga, cupim, formigueiro, cerrado, tatu, bicho-preguiça]
  expression: [abraço de tamanduá]
anta:
  senses:
    animal:
      class: s.f.
      text: Maior mamífero terrestre nativo do Brasil, de corpo pesado e tromba curta, que vive perto da água.
      example: A anta espalha pela mata as sementes dos frutos que come.
      synonyms: [tapir]
    tolo:
      class: s.f.
      labels: [informal, pejorative, brazil]
      text: Pessoa que faz bobagens ou demora a entender as coisas.
      example: Sou uma anta, tranquei a chave dentro do carro.
      synonyms: [tonto, tapado, toupeira]
  broader: [animal, mamífero, herbívoro]
  part: [tromba, casco, crina, couro]
  associated: [mata, rio, pantanal, cerrado, capivara, onça, semente, nadar, fauna]
morcego:
  vowel: closed
  senses:
    animal:
      class: s.m.
      text: Mamífero que voa à noite, dorme de cabeça para baixo e se guia pelo eco dos próprios sons.
      example: Ao anoitecer, centenas de morcegos saem da gruta.
      synonyms: [quiróptero]
  family: [morcegar]
  broader: [animal, mamífero]
  narrower: [morcego-vampiro, raposa-voadora]
  part: [asa, orelha]
  collective: [colônia]
  associated: [caverna, noite, vampiro, voar, escuro, eco, sangue, fruta, coruja]
baleia:
  senses:
    animal:
      class: s.f.
      text: Mamífero enorme que vive no mar e sobe à superfície para respirar, soltando um jato pelo alto da cabeça.
      example: No inverno, as baleias vêm ter filhotes no litoral da Bahia.
  family: [baleeiro, baleote]
  broader: [animal, mamífero, cetáceo]
  narrower: [jubarte, baleia-azul, baleia-franca, cachalote]
  part: [nadadeira, cauda, barbatana]
  associated: [mar, oceano, golfinho, orca, encalhar, arpão, plâncton]
golfinho:
  senses:
    animal:
      class: s.m.
      text: Mamífero marinho inteligente e brincalhão, de focinho em forma de bico, que nada em grupo e salta fora da água.
      example: Três golfinhos acompanharam o barco até a ilha.
      synonyms: [delfim]
  broader: [animal, mamífero, cetáceo]
  narrower: [golfinho-rotador, orca]
  part: [nadadeira, cauda, bico]
  associated: [mar, boto, baleia, nadar, saltar, oceano, inteligente, acrobacia, toninha]
camelo:
  vowel: closed
  senses:
    animal:
      class: s.m.
      text: Animal do deserto, com duas corcovas nas costas, que leva cargas e aguenta muitos dias sem beber água.
      example: Os mercadores cruzavam o deserto montados em camelos.
    bicicleta:
      class: s.m.
      labels: [slang, brazil]
      text: Bicicleta, na fala de Brasília e do Rio de Janeiro.
      example: Fui de camelo até o parque.
      synonyms: [bicicleta, magrela]
  family: [cameleiro, camelídeo]
  broader: [animal, mamífero, herbívoro]
  part: [corcova, pelo]
  collective: [cáfila]
  associated: [deserto, dromedário, caravana, oásis, areia, duna, beduíno, lhama, sede]
gambá:
  senses:
    animal:
      class: s.m.
      text: Mamífero noturno de rabo pelado, que carrega os filhotes numa bolsa e solta mau cheiro quando se sente ameaçado.
      example: Tem um gambá morando no forro da casa.
      synonyms: [saruê, mucura, timbu, sariguê]
  broader: [animal, mamífero, marsupial]
  part: [marsúpio, rabo, focinho]
  associated: [fedor, cheiro, noite, quintal, forro, galinheiro, cangambá, cuíca, canguru]
  expression: [bêbado como um gambá]
mamífero:
  senses:
    animal:
      class: s.m.
      text: Animal de sangue quente, geralmente com pelos, que se alimenta do leite da mãe quando é filhote.
      example: A baleia vive no mar, mas é um mamífero.
  family: [mama, mamar, amamentar, mamário]
  broader: [animal, vertebrado]
  narrower: [cachorro, gato, vaca, cavalo, baleia, morcego, primata, roedor, felino, marsupial]
  associated: [leite, pelo, filhote, placenta, gestação]
filhote:
  vowel: open
  senses:
    cria:
      class: s.m.
      text: Animal que nasceu há pouco tempo e ainda não cresceu.
      example: A cadela do vizinho teve seis filhotes.
      synonyms: [cria]
    filho:
      class: s.m.
      labels: [informal, affectionate]
      text: Modo carinhoso de os pais chamarem o seu menino, mesmo depois de grande.
      example: Filhote, leva um casaco que vai esfriar.
      synonyms: [filho, rebento, pimpolho]
  family: [filharada]
  broader: [animal]
  narrower: [bezerro, potro, pintinho, leitão, cordeiro, cabrito]
  collective: [ninhada]
  associated: [mãe, ninho, mamar, nascer, desmamar, adotar, fofo, bebê]
