natureza:
  senses:
    mundo:
      class: s.f.
      text: Tudo o que existe sem ter sido feito pelas pessoas, como as plantas, os animais, os rios e as montanhas.
      example: Nas férias, quero distância da cidade e contato com a natureza.
    indole:
      class: s.f.
      text: Jeito de ser com que alguém já nasce.
      example: Guardar rancor não é da natureza dela.
      synonyms: [índole, temperamento, essência, feitio]
    tipo:
      class: s.f.
      text: Tipo a que uma coisa pertence.
      example: Ele faltou por motivos de natureza pessoal.
      synonyms: [tipo, ordem, caráter, espécie]
  family: [natural, naturalista, naturalidade, sobrenatural, natureza-morta]
  part: [fauna, flora, floresta, rio, mar, montanha]
  associated: [meio ambiente, ecologia, paisagem, animal, planta, preservação, selvagem]
  expression: [mãe natureza, por natureza, força da natureza, natureza humana]
planta:
  senses:
    vegetal:
      class: s.f.
      text: Ser vivo, geralmente verde e preso à terra por raízes, que produz o próprio alimento com a luz do sol.
      example: A vizinha rega as minhas plantas quando eu viajo.
      synonyms: [vegetal]
    desenho:
      class: s.f.
      text: Desenho que mostra uma construção vista de cima, com os cômodos e as medidas.
      example: Na planta, a cozinha parecia bem maior.
    sola:
      class: s.f.
      text: Parte de baixo do pé, que toca o chão.
      example: A areia quente queimava a planta dos pés.
      synonyms: [sola]
  family: [plantar, plantação, plantio, transplantar]
  broader: [ser vivo]
  narrower: [árvore, arbusto, erva, trepadeira, cacto, samambaia]
  part: [raiz, caule, folha, flor, fruto]
  collective: [flora, vegetação]
  associated: [semente, vaso, jardim, regar, fotossíntese, botânica]
  expression: [planta medicinal, planta baixa, comprar na planta]
árvore:
  senses:
    planta:
      class: s.f.
      text: Planta alta, com um tronco de madeira que se abre em galhos cheios de folhas.
      example: Estacionei na sombra de uma árvore.
    esquema:
      class: s.f.
      text: Esquema em que os itens se ramificam a partir de um ponto, como o das gerações de uma família.
      example: Montei a árvore da família até os meus tataravós.
  family: [arborizar, arbóreo, arborização]
  broader: [planta, vegetal]
  narrower: [ipê, mangueira, pinheiro, eucalipto, pau-brasil, jequitibá]
  part: [tronco, galho, folha, raiz, copa]
  collective: [arvoredo, bosque, floresta]
  associated: [sombra, fruto, madeira, ninho, plantar]
  expression: [árvore genealógica, dinheiro não dá em árvore]
flor:
  senses:
    planta:
      class: s.f.
      text: Parte da planta, geralmente colorida e perfumada, que tem pétalas e dá origem ao fruto.
      example: Ele chegou com flores para pedir desculpas.
    gentil:
      class: s.f.
      labels: [figurative, affectionate]
      text: Pessoa delicada e gentil.
      example: A sua sogra é uma flor, me tratou tão bem!
      synonyms: [amor, doce, anjo]
    melhor:
      class: s.f.
      labels: [figurative]
      text: A melhor parte de alguma coisa.
      example: A roda reunia a flor do samba carioca.
      synonyms: [nata, elite]
  family: [florescer, florido, floricultura, florista, floral]
  narrower: [rosa, margarida, girassol, orquídea, lírio, cravo]
  part: [pétala, pólen, estame]
  whole: [planta]
  collective: [buquê, ramalhete]
  associated: [jardim, primavera, perfume, abelha, desabrochar]
  expression: [na flor da idade, à flor da pele, não ser flor que se cheire, nem tudo são flores]
folha:
  vowel: closed
  senses:
    planta:
      class: s.f.
      text: Cada uma das partes finas, achatadas e geralmente verdes que nascem nos ramos das plantas.
      example: O quintal amanheceu coberto de folhas secas.
    papel:
      class: s.f.
      text: Pedaço retangular de papel, solto ou preso num caderno ou livro.
      example: Arranquei uma folha do caderno e deixei um bilhete.
    salarios:
      class: s.f.
      text: Lista dos empregados de uma empresa e do que cada um recebe.
      example: Metade do que a loja fatura vai para pagar a folha.
  family: [folhear, folheto, folhado, desfolhar, folhoso]
  part: [nervura, pecíolo]
  whole: [planta, árvore, ramo]
  collective: [folhagem]
  associated: [verde, outono, clorofila, galho, papel, página]
  expression: [novo em folha, folha de pagamento, folha em branco, folha de rosto]
raiz:
  senses:
    planta:
      class: s.f.
      text: Parte da planta que cresce para dentro da terra, onde a prende e de onde tira água e nutrientes.
      example: As raízes da figueira levantaram a calçada.
    origem:
      class: s.f.
      labels: [figurative]
      text: Ponto de onde algo ou alguém vem.
      example: A raiz do problema é a falta de conversa.
      synonyms: [origem, causa, fonte]
    base:
      class: s.f.
      text: Parte pela qual um dente, um fio de cabelo ou uma unha se prende ao corpo.
      example: Passe o xampu só na raiz do cabelo.
    autentico:
      class: adj.
      labels: [slang, brazil]
      text: Que é do jeito antigo e simples, sem frescura.
      example: Boteco raiz tem mesa de plástico e ovo colorido.
      synonyms: [autêntico, tradicional]
    numero:
      class: s.f.
      labels: [mathematics]
      text: Número que, multiplicado por si mesmo certa quantidade de vezes, dá outro.
      example: A raiz quadrada de nove é três.
  family: [enraizar, arraigado, radical, radicular]
  narrower: [mandioca, cenoura, beterraba]
  whole: [planta, árvore]
  associated: [terra, solo, caule, tronco, seiva]
  expression: [criar raízes, cortar o mal pela raiz, raiz quadrada, samba de raiz]
tronco:
  senses:
    arvore:
      class: s.m.
      text: Parte grossa e dura da árvore, que vai do chão até os galhos.
      example: Foram necessárias quatro pessoas para abraçar o tronco.
    corpo:
      class: s.m.
      text: O corpo humano sem contar a cabeça, o pescoço, os braços e as pernas.
      example: Incline o tronco para a frente e toque os pés.
      synonyms: [torso]
  family: [troncudo, entroncamento]
  broader: [caule]
  part: [casca, cerne, nó]
  whole: [árvore]
  associated: [galho, raiz, copa, madeira, tora, toco, lenha, seiva, machado]
galho:
  senses:
    ramo:
      class: s.m.
      text: Cada um dos braços que saem do tronco de uma árvore e onde nascem as folhas.
      example: Penduramos o balanço no galho mais grosso da mangueira.
      synonyms: [ramo]
    problema:
      class: s.m.
      labels: [informal, brazil]
      text: Situação complicada que precisa ser resolvida.
      example: Se der algum galho, é só me ligar.
      synonyms: [problema, encrenca, rolo]
  family: [galhada, quebra-galho, desgalhar]
  narrower: [graveto]
  whole: [árvore, copa]
  collective: [ramagem, galharia]
  associated: [tronco, folha, ninho, podar, forquilha]
  expression: [quebrar um galho, cada macaco no seu galho, pular de galho em galho, dar galho]
semente:
  senses:
    grao:
      class: s.f.
      text: Grão que fica dentro do fruto e que, posto na terra, dá origem a uma nova planta.
      example: As sementes de girassol brotaram em uma semana.
    origem:
      class: s.f.
      labels: [figurative]
      text: Pequeno começo de algo que vai crescer.
      example: Aquela conversa foi a semente da nossa empresa.
      synonyms: [germe, embrião, origem]
  family: [semear, sementeira, semeadura, semeador]
  narrower: [caroço, grão, pevide]
  whole: [fruto, fruta]
  associated: [plantar, germinar, brotar, terra, muda, colheita]
  expression: [plantar uma semente, ficar para semente]
fruto:
  senses:
    planta:
      class: s.m.
      text: Parte da planta que se forma a partir da flor e guarda as sementes.
      example: A azeitona é o fruto da oliveira.
    resultado:
      class: s.m.
      labels: [figurative]
      text: Aquilo que se obtém de um esforço ou que nasce de uma situação.
      example: A medalha é fruto de dez anos de treino.
      synonyms: [resultado, produto, consequência, efeito]
      antonyms: [causa]
  family: [fruta, frutífero, frutificar, infrutífero, desfrutar]
  narrower: [baga, vagem]
  part: [casca, polpa, semente]
  whole: [planta, árvore]
  associated: [flor, amadurecer, colheita]
  expression: [dar frutos, colher os frutos, fruto proibido, frutos do mar]
espinho:
  senses:
    planta:
      class: s.m.
      text: Ponta dura e afiada que cresce em certas plantas e no corpo de alguns animais.
      example: Furei o dedo num espinho do limoeiro.
    dificuldade:
      class: s.m.
      labels: [figurative]
      text: Dificuldade que causa sofrimento.
      example: Toda profissão tem os seus espinhos.
      synonyms: [dificuldade, percalço, dissabor]
  family: [espinhoso, espinhento, espinheiro, espinha, porco-espinho]
  whole: [cacto, roseira]
  associated: [rosa, espetar, furar, arranhar, ouriço, farpa, pontudo]
  expression: [coroa de espinhos, não há rosa sem espinhos]
rosa:
  vowel: open
  senses:
    flor:
      class: s.f.
      text: Flor perfumada, de muitas pétalas e haste com espinhos, que se costuma dar como sinal de amor.
      example: Ganhei uma dúzia de rosas vermelhas.
    cor:
      class: adj.
      text: Da cor que resulta da mistura do vermelho com o branco.
      example: Ele foi trabalhar de camisa rosa.
      synonyms: [cor-de-rosa, rosado, róseo]
  family: [roseira, roseiral, roseta]
  broader: [flor]
  part: [pétala, espinho, haste]
  collective: [buquê, ramalhete]
  associated: [botão, perfume, amor, jardim, cravo, vermelho]
  expression: [mar de rosas, rosa dos ventos, não há rosa sem espinhos]
girassol:
  vowel: open
  senses:
    planta:
      class: s.m.
      text: Planta alta, de flor grande e amarela com miolo escuro, que quando jovem acompanha a luz ao longo do dia.
      example: Paramos na estrada para fotografar um campo de girassóis.
  family: [girar, sol]
  broader: [flor, planta]
  part: [pétala, miolo, semente, caule]
  associated: [amarelo, margarida, campo, verão, jardim, abelha]
  expression: [óleo de girassol, semente de girassol]
orquídea:
  senses:
    planta:
      class: s.f.
      text: Planta de flores vistosas e duradouras, de formas curiosas, que muitas vezes vive agarrada ao tronco das árvores.
      example: A orquídea que parecia morta voltou a dar flor.
  family: [orquidário, orquidófilo]
  broader: [flor, planta]
  narrower: [catleia, baunilha, chuva-de-ouro]
  part: [pétala, labelo, haste]
  associated: [vaso, estufa, bromélia, epífita, ornamental, mata, lilás]
grama:
  senses:
    planta:
      class: s.f.
      text: Planta baixa, de folhas finas, que cobre o chão de jardins e campos como um tapete verde.
      example: Adoro cheiro de grama recém-cortada.
      synonyms: [relva]
    peso:
      class: s.m.
      text: Medida de massa que vale a milésima parte de um quilo.
      example: Quero trezentos gramas de queijo.
  family: [gramado, gramínea, gramar]
  broader: [planta, erva]
  narrower: [grama-esmeralda]
  associated: [capim, jardim, verde, campo, aparar, orvalho, piquenique, futebol]
  expression: [grama sintética, a grama do vizinho é sempre mais verde]
mato:
  senses:
    plantas:
      class: s.m.
      text: Conjunto de plantas que crescem sozinhas, sem ninguém plantar nem cuidar.
      example: O mato tomou conta do terreno abandonado.
      synonyms: [matagal, brenha]
    interior:
      class: s.m.
      labels: [informal]
      text: Lugar afastado da cidade.
      example: Quando me aposentar, vou morar no mato.
      synonyms: [roça, campo, interior]
      antonyms: [cidade]
    abundancia:
      class: s.m.
      labels: [informal, brazil]
      text: Coisa que existe em grande quantidade.
      example: Farmácia neste bairro é mato.
  family: [mata, mateiro, desmatar]
  broader: [vegetação]
  associated: [capim, erva daninha, moita, capinar, roçar, enxada, facão, trilha, carrapicho]
  expression: [bicho do mato, no mato sem cachorro, nesse mato tem coelho, quando tudo era mato]
floresta:
  vowel: open
  senses:
    mata:
      class: s.f.
      text: Grande extensão de terra coberta de árvores altas e próximas umas das outras.
      example: Do avião, a floresta parecia não ter fim.
      synonyms: [mata, selva]
  family: [florestal, reflorestar, reflorestamento]
  broader: [vegetação, ecossistema]
  narrower: [floresta tropical, taiga, igapó]
  part: [árvore, clareira, cipó]
  associated: [bosque, desmatamento, queimada, fauna, trilha, biodiversidade, natureza]
  expression: [floresta virgem, floresta amazônica]
jardim:
  senses:
    terreno:
      class: s.m.
      text: Terreno onde se cultivam flores e outras plantas para enfeitar ou para passear.
      example: Minha mãe passa as manhãs cuidando do jardim.
  family: [jardineiro, jardinagem, jardineira, ajardinar]
  part: [canteiro, gramado]
  associated: [flor, planta, grama, quintal, horta, regador, borboleta, praça]
  expression: [jardim botânico, jardim de infância, jardim zoológico, jardim de inverno]
palmeira:
  senses:
    planta:
      class: s.f.
      text: Planta tropical de tronco alto e sem galhos, com um tufo de folhas compridas no topo.
      example: Duas fileiras de palmeiras levam à entrada da fazenda.
  family: [palma, palmito]
  broader: [planta]
  narrower: [coqueiro, açaizeiro, buriti, carnaúba, babaçu, dendezeiro, tamareira, palmeira-imperial]
  collective: [palmeiral, palmar]
  associated: [praia, coco, oásis, tropical, sabiá]
cacto:
  senses:
    planta:
      class: s.m.
      text: Planta de lugares secos, coberta de espinhos, que guarda água no caule grosso.
      example: Consegui matar até o cacto, de tanto regar.
  family: [cactácea]
  broader: [planta, suculenta]
  narrower: [mandacaru, xiquexique, palma, coroa-de-frade]
  part: [espinho, caule]
  associated: [deserto, caatinga, sertão, seca, vaso, espetar, árido]
ipê:
  senses:
    arvore:
      class: s.m.
      text: Árvore brasileira de madeira dura, que perde as folhas na seca e se cobre de flores amarelas, roxas, rosadas ou brancas.
      example: Em agosto, os ipês deixam a avenida toda amarela.
      synonyms: [pau-d'arco]
  broader: [árvore, planta]
  narrower: [ipê-amarelo, ipê-roxo, ipê-rosa, ipê-branco]
  part: [flor, tronco, copa]
  associated: [cerrado, florada, inverno, madeira de lei, jacarandá, pau-brasil, quaresmeira]
cogumelo:
  vowel: open
  senses:
    fungo:
      class: s.m.
      text: Fungo em forma de pequeno guarda-chuva, que nasce em lugares úmidos e pode ser comestível ou venenoso.
      example: Depois de uma semana de chuva, brotaram cogumelos no gramado.
  broader: [fungo, ser vivo]
  narrower: [champignon, orelha-de-pau, amanita]
  part: [chapéu, talo, esporo]
  associated: [umidade, floresta, venenoso, comestível, mofo, musgo, risoto, estrogonofe]
  expression: [cogumelo atômico]
pedra:
  vowel: open
  senses:
    rocha:
      class: s.f.
      text: Material duro e pesado de que são feitas as montanhas, ou um pedaço solto dele.
      example: Atravessamos o riacho pulando de pedra em pedra.
      synonyms: [rocha, calhau]
    joia:
      class: s.f.
      text: Mineral bonito e valioso usado em joias.
      example: O anel tem uma pedra verde no centro.
      synonyms: [gema]
    calculo:
      class: s.f.
      text: Grão duro que se forma nos rins ou na vesícula e pode doer muito.
      example: Ele foi parar no hospital com pedra no rim.
      synonyms: [cálculo]
  family: [pedreiro, pedreira, pedrada, pedregulho, apedrejar, petrificar]
  broader: [material]
  narrower: [granito, mármore, seixo, brita, ardósia, pedra-sabão]
  associated: [duro, cascalho, rochedo, montanha]
  expression: [pedra no sapato, pedra preciosa, atirar a primeira pedra, dormir como uma pedra, tirar leite de pedra, caminho das pedras]
areia:
  senses:
    graos:
      class: s.f.
      text: Conjunto de grãos bem miúdos e soltos de rocha que cobre as praias, os desertos e o fundo dos rios.
      example: Voltei da praia com areia até no cabelo.
  family: [arenoso, areal, arenito, arear]
  broader: [sedimento, material]
  part: [grão]
  associated: [praia, deserto, duna, mar, cimento, ampulheta]
  expression: [castelo de areia, areia movediça, banco de areia, muita areia para o meu caminhão]
barro:
  senses:
    lama:
      class: s.m.
      text: Terra molhada, mole e grudenta.
      example: O carro atolou no barro a caminho do sítio.
      synonyms: [lama]
    argila:
      class: s.m.
      text: Terra que se molda quando úmida e endurece no fogo, usada para fazer potes, telhas e tijolos.
      example: A moqueca chega à mesa numa panela de barro.
      synonyms: [argila]
  family: [barrento, barreiro, joão-de-barro]
  broader: [terra, material]
  associated: [chuva, atolar, poça, cerâmica, oleiro, tijolo, telha, moldar, moringa]
  expression: [filtro de barro, pés de barro, devagar com o andor que o santo é de barro]
madeira:
  senses:
    material:
      class: s.f.
      text: Material duro tirado do tronco das árvores, usado para fazer móveis, casas e barcos.
      example: Esta mesa de madeira foi do meu bisavô.
      synonyms: [pau, lenho]
  family: [madeireira, madeireiro, madeiramento, amadeirado]
  broader: [material, matéria-prima]
  narrower: [mogno, pinho, cedro, peroba, compensado]
  associated: [árvore, tronco, tábua, lenha, marceneiro, carpinteiro, serrote, cupim]
  expression: [madeira de lei, bater na madeira]
metal:
  senses:
    material:
      class: s.m.
      text: Material geralmente duro e brilhante, como o ferro e o ouro, que conduz bem o calor e a eletricidade.
      example: Não ponha nada de metal no micro-ondas.
    rock:
      class: s.m.
      labels: [music]
      text: Estilo de rock pesado, com guitarras distorcidas e bateria forte.
      example: Na adolescência eu só ouvia metal.
    sopro:
      class: s.m.pl.
      labels: [music]
      text: Instrumentos de sopro como o trompete, o trombone e a tuba.
      example: O frevo pega fogo quando entram os metais.
  family: [metálico, metalurgia, metalúrgico, metalizado, metaleiro]
  broader: [material]
  narrower: [ferro, ouro, prata, cobre, alumínio, aço, chumbo, bronze]
  associated: [minério, liga, ferrugem, solda, fundir]
  expression: [metal precioso, vil metal, detector de metais]
ferro:
  vowel: open
  senses:
    metal:
      class: s.m.
      text: Metal cinzento, duro e pesado, que enferruja, é atraído pelo ímã e serve para fazer o aço.
      example: O portão de ferro range toda vez que abre.
    roupa:
      class: s.m.
      text: Aparelho de base lisa e quente usado para desamassar a roupa.
      example: Voltei para ver se tinha desligado o ferro.
    nutriente:
      class: s.m.
      text: Nutriente de que o sangue precisa para levar oxigênio pelo corpo.
      example: Feijão e carne vermelha são ricos em ferro.
  family: [ferreiro, ferrugem, ferradura, ferragem, ferrovia, ferro-velho, férreo]
  broader: [metal, elemento químico]
  narrower: [ferro fundido, ferro-gusa]
  associated: [aço, ímã, minério, bigorna, siderurgia]
  expression: [a ferro e fogo, saúde de ferro, mão de ferro, ninguém é de ferro, testa de ferro]
ouro:
  senses:
    metal:
      class: s.m.
      text: Metal amarelo, brilhante e muito valioso, usado em joias e moedas.
      example: As alianças são de ouro.
    medalha:
      class: s.m.
      labels: [sport]
      text: Medalha de quem fica em primeiro lugar.
      example: A ginasta levou o ouro no solo.
    valor:
      class: s.m.
      labels: [figurative]
      text: Coisa de enorme valor.
      example: Para quem tem bebê em casa, uma hora de sono é ouro.
      synonyms: [tesouro, preciosidade]
  family: [dourado, dourar, ourives, áureo]
  broader: [metal, metal precioso]
  associated: [prata, joia, garimpo, pepita, quilate, riqueza, mina, barra]
  expression: [valer ouro, fechar com chave de ouro, coração de ouro, a peso de ouro, entregar o ouro, nem tudo que reluz é ouro]
prata:
  senses:
    metal:
      class: s.f.
      text: Metal precioso, claro e brilhante, que escurece com o tempo e é usado em joias e talheres.
      example: Ganhei uma correntinha de prata da madrinha.
    medalha:
      class: s.f.
      labels: [sport]
      text: Medalha de quem fica em segundo lugar.
      example: Por um centésimo, o nadador ficou com a prata.
    cor:
      class: adj.
      text: De um tom cinza-claro e brilhante.
      example: O motorista vem num carro prata.
      synonyms: [prateado]
  family: [prataria, pratear, argênteo]
  broader: [metal, metal precioso]
  associated: [ouro, bronze, joia, moeda, talher, bandeja, ourives]
  expression: [prata da casa, bodas de prata, bala de prata, prata de lei]
vidro:
  senses:
    material:
      class: s.m.
      text: Material duro e transparente, feito de areia derretida, que se quebra com facilidade.
      example: Não ande descalço, que tem caco de vidro no chão.
    frasco:
      class: s.m.
      text: Pote ou frasco transparente, para conservas, perfumes ou remédios.
      example: Você consegue abrir este vidro de azeitonas?
      synonyms: [frasco, pote]
    janela:
      class: s.m.
      text: Placa transparente que fecha a janela de uma casa ou de um carro.
      example: Fecha o vidro, que vou ligar o ar.
      synonyms: [vidraça]
  family: [vidraceiro, vidraçaria, envidraçar, vidrado, vitral, vítreo]
  broader: [material]
  narrower: [cristal, vidro temperado]
  associated: [janela, copo, garrafa, espelho, caco, transparente, frágil, quebrar]
  expression: [telhado de vidro, fibra de vidro]
plástico:
  senses:
    material:
      class: s.m.
      text: Material leve e fácil de moldar, geralmente feito de petróleo, usado em sacolas, potes e brinquedos.
      example: Uma garrafa de plástico leva séculos para se desfazer.
    forma:
      class: adj.
      text: Que tem a ver com criar ou corrigir formas, na arte ou no corpo.
      example: Ela largou o banco para ser artista plástica.
  family: [plastificar, plasticidade, microplástico]
  broader: [material, polímero]
  narrower: [acrílico, isopor, polietileno, vinil]
  associated: [sacola, embalagem, garrafa, reciclagem, descartável, petróleo, poluição]
  expression: [plástico-bolha, artes plásticas, cirurgia plástica]
couro:
  senses:
    material:
      class: s.m.
      text: Pele de animal tratada para fazer sapatos, bolsas, cintos e roupas.
      example: Essa jaqueta de couro já tem vinte anos.
    pele:
      class: s.m.
      labels: [informal]
      text: A pele de uma pessoa.
      example: O sol do meio-dia estava de arder o couro.
      synonyms: [pele]
  family: [couraça, encourado, coriáceo]
  broader: [material]
  narrower: [camurça, pelica, napa]
  associated: [curtume, curtir, boi, sapato, cinto, bota, sela, gibão]
  expression: [couro cabeludo, tirar o couro, chapéu de couro]
algodão:
  senses:
    fibra:
      class: s.m.
      text: Fibra branca e fofa que envolve as sementes de um arbusto e é usada em fios e curativos.
      example: Limpe o machucado com um pedaço de algodão.
    tecido:
      class: s.m.
      text: Tecido fresco e macio, de fibra vegetal, comum em camisetas e lençóis.
      example: No calor, só uso camiseta de algodão.
  family: [algodoeiro, algodoal, algodão-doce]
  broader: [fibra, matéria-prima]
  associated: [tecido, fio, chumaço, macio, branco, camiseta, lã, linho, seda, tear, curativo]
borracha:
  senses:
    material:
      class: s.f.
      text: Material elástico que não deixa passar água, feito do látex da seringueira ou de petróleo.
      example: Calce as botas de borracha para lavar o quintal.
    apagar:
      class: s.f.
      text: Pequeno bloco macio que serve para apagar o que se escreveu a lápis.
      example: Errei a conta, me empresta a borracha?
  family: [borracheiro, borracharia, emborrachado, borrachudo]
  broader: [material]
  associated: [látex, seringueira, seringueiro, pneu, elástico, lápis, apagar, estojo, chinelo]
  expression: [passar uma borracha, ciclo da borracha, bala de borracha]
diamante:
  senses:
    pedra:
      class: s.m.
      text: Pedra preciosa transparente e de brilho intenso, o mais duro dos minerais.
      example: O anel de noivado tinha um pequeno diamante.
  family: [diamantino, diamantado, diamantífero]
  broader: [pedra preciosa, mineral, gema]
  narrower: [brilhante]
  associated: [joia, anel, quilate, lapidar, carbono, garimpo, rubi, esmeralda]
  expression: [diamante bruto, bodas de diamante]
