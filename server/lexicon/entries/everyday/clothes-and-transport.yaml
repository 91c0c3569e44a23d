roupa:
  senses:
    vestuario:
      class: s.f.
      text: Peça ou conjunto de peças de tecido que se usa para cobrir o corpo.
      example: Ainda não sei com que roupa eu vou ao casamento.
      synonyms: [vestimenta, traje, vestuário, veste, indumentária]
  family: [guarda-roupa, roupão, roupeiro, roupagem]
  narrower: [camisa, calça, vestido, saia, blusa, casaco, bermuda, pijama, uniforme]
  collective: [enxoval, trouxa]
  associated: [vestir, moda, tecido, cabide, varal, costureira, lavar]
  expression: [lavar roupa suja, roupa de cama, roupa de baixo, com a roupa do corpo]
camisa:
  senses:
    roupa:
      class: s.f.
      text: Roupa que cobre o tronco, em geral com gola, mangas e botões na frente.
      example: Passei uma camisa branca para a entrevista.
    uniforme:
      class: s.f.
      text: Parte de cima do uniforme de um time, com as cores dele e o número do jogador.
      example: No fim do jogo os capitães trocaram as camisas.
  family: [camiseta, camisola, camisaria, descamisado]
  broader: [roupa]
  part: [manga, colarinho, gola, botão, punho, bolso]
  associated: [calça, gravata, blusa, terno, vestir, abotoar, algodão]
  expression: [vestir a camisa, suar a camisa, camisa de força, camisa social]
camiseta:
  vowel: closed
  senses:
    roupa:
      class: s.f.
      text: Roupa leve de malha, sem botões e geralmente de manga curta, que se veste pela cabeça.
      example: No fim de semana eu vivo de bermuda e camiseta.
  family: [camisa, camisola]
  broader: [roupa]
  narrower: [regata, abadá]
  part: [manga, gola, estampa, etiqueta]
  associated: [malha, algodão, blusa, bermuda, tênis, uniforme, verão, vestir]
blusa:
  senses:
    roupa:
      class: s.f.
      text: Roupa de tecido leve que cobre o corpo dos ombros até a cintura.
      example: Essa blusa florida combina com a sua saia.
    agasalho:
      class: s.f.
      labels: [brazil]
      text: Agasalho de mangas compridas, de lã ou de moletom.
      example: Leva uma blusa, que de noite esfria.
      synonyms: [agasalho, suéter, casaco]
  family: [blusão, miniblusa]
  broader: [roupa]
  narrower: [bata, regata]
  part: [manga, gola, decote, alça]
  associated: [camisa, camiseta, saia, calça, seda, lã, vestir]
  expression: [blusa de frio]
calça:
  senses:
    roupa:
      class: s.f.
      text: Roupa que vai da cintura aos tornozelos e cobre cada perna separadamente.
      example: A calça serviu, só falta fazer a barra.
  family: [calção, calcinha]
  broader: [roupa]
  narrower: [jeans, pantalona, bombacha]
  part: [bolso, zíper, cós, barra, braguilha, perna]
  whole: [terno]
  associated: [cinto, camisa, bermuda, saia, cintura, vestir]
  expression: [pegar de calça curta, com as calças na mão]
vestido:
  senses:
    roupa:
      class: s.m.
      text: Roupa de uma peça só, que cobre o tronco e desce em forma de saia.
      example: Ela foi à formatura com um vestido longo azul.
    trajado:
      class: adj.
      text: Que está com o corpo coberto de roupa.
      example: O menino apareceu vestido de pirata.
      synonyms: [trajado]
      antonyms: [nu, despido, pelado]
  family: [vestir, veste, vestuário, vestimenta]
  broader: [roupa]
  narrower: [longo, tubinho]
  part: [decote, alça, saia, cauda, barra]
  associated: [festa, baile, costureira, renda, seda, moda]
  expression: [vestido de noiva]
saia:
  senses:
    roupa:
      class: s.f.
      text: Roupa que se prende na cintura e desce em volta das pernas, sem separar uma da outra.
      example: As dançarinas giravam e as saias se abriam como flores.
  family: [minissaia, saiote]
  broader: [roupa]
  part: [cós, barra, prega, babado, fenda]
  whole: [vestido]
  associated: [blusa, calça, cintura, anágua, rodado, plissado]
  expression: [saia justa, na barra da saia]
casaco:
  senses:
    agasalho:
      class: s.m.
      text: Roupa de mangas compridas, aberta na frente, que se usa por cima das outras contra o frio.
      example: Minha mãe avisou para levar o casaco, e eu não levei.
      synonyms: [agasalho]
  family: [casaca, encasacar]
  broader: [roupa]
  narrower: [jaqueta, sobretudo, paletó, cardigã, japona]
  part: [capuz, manga, zíper, forro, bolso]
  associated: [frio, inverno, lã, couro, cachecol, luva, agasalhar]
terno:
  vowel: open
  senses:
    traje:
      class: s.m.
      text: Traje formal composto de paletó e calça do mesmo tecido, às vezes com colete.
      example: Só uso terno em casamento e formatura.
      synonyms: [costume]
    carinhoso:
      class: adj.
      text: Que mostra carinho de um jeito suave.
      example: A avó lançou um olhar terno para o bebê.
      synonyms: [carinhoso, meigo, afetuoso, doce]
      antonyms: [ríspido, frio, rude]
  broader: [traje, roupa]
  part: [paletó, calça, colete, lapela]
  associated: [gravata, camisa, alfaiate, sapato, executivo, advogado, noivo, elegante, formal]
  expression: [de terno e gravata]
gravata:
  senses:
    acessorio:
      class: s.f.
      text: Tira de tecido que se amarra com um nó em volta do colarinho da camisa.
      example: Afrouxou a gravata assim que saiu da reunião.
    golpe:
      class: s.f.
      text: Golpe em que se prende o pescoço de alguém com o braço.
      example: O lutador escapou da gravata no último segundo.
  family: [engravatado, engravatar, gravata-borboleta]
  broader: [acessório]
  part: [nó]
  associated: [terno, camisa, colarinho, paletó, pescoço, seda, executivo, formal, noivo, laço]
  expression: [de terno e gravata]
pijama:
  senses:
    roupa:
      class: s.m.
      text: Roupa folgada e confortável, em geral de duas peças, que se usa para dormir.
      example: Passei o domingo inteiro de pijama.
  broader: [roupa]
  part: [calça, blusa]
  associated: [dormir, cama, noite, camisola, pantufa, roupão, sono, flanela, algodão, conforto, preguiça, travesseiro]
  expression: [festa do pijama]
sapato:
  senses:
    calcado:
      class: s.m.
      text: Calçado de sola firme que cobre o pé até perto do tornozelo.
      example: O sapato novo me fez uma bolha no calcanhar.
  family: [sapateiro, sapataria, sapatilha, sapateado, sapateira]
  broader: [calçado]
  narrower: [mocassim, escarpim]
  part: [sola, salto, cadarço, palmilha, bico]
  associated: [pé, meia, calçar, couro, par, tênis, bota, graxa]
  expression: [pedra no sapato, saber onde o sapato aperta]
chinelo:
  vowel: open
  senses:
    calcado:
      class: s.m.
      text: Calçado leve e aberto, que deixa o calcanhar solto, usado em casa ou na praia.
      example: A tira do meu chinelo arrebentou no meio da rua.
      synonyms: [chinela]
  family: [chinelada]
  broader: [calçado]
  narrower: [pantufa]
  part: [tira, sola]
  associated: [pé, sandália, praia, borracha, verão, descalço, calçar, tamanco, conforto]
  expression: [chinelo de dedo, botar no chinelo]
bota:
  vowel: open
  senses:
    calcado:
      class: s.f.
      text: Calçado fechado que cobre o pé e sobe pela perna, às vezes até o joelho.
      example: Voltou do curral com as botas cheias de lama.
  family: [botina, botim]
  broader: [calçado]
  narrower: [galocha, coturno]
  part: [cano, sola, salto]
  associated: [couro, sapato, lama, inverno, vaqueiro, espora, trilha, calçar]
  expression: [bater as botas, onde Judas perdeu as botas]
tênis:
  senses:
    calcado:
      class: s.m.
      text: Calçado macio com sola de borracha, usado no esporte e no dia a dia.
      example: Vá de tênis, porque a gente vai andar muito.
    esporte:
      class: s.m.
      text: Esporte em que dois ou quatro jogadores rebatem uma bola com raquetes por cima de uma rede.
      example: A partida de tênis durou quase cinco horas.
  family: [tenista]
  broader: [calçado]
  part: [cadarço, sola, palmilha, lingueta]
  associated: [meia, corrida, sapato, academia, caminhada, chuteira, pé, raquete, quadra, saque]
  expression: [tênis de mesa]
meia:
  senses:
    roupa:
      class: s.f.
      text: Peça de malha que cobre o pé e parte da perna, usada por dentro do calçado.
      example: A máquina de lavar sumiu com mais um pé de meia.
    seis:
      class: num.
      labels: [brazil]
      text: O número seis, quando se ditam algarismos um por um.
      example: O final do meu telefone é três, meia, nove, dois.
      synonyms: [seis]
    jogador:
      class: s.2g.
      labels: [football]
      text: Atleta que joga entre a defesa e o ataque e cria as jogadas.
      example: O meia deixou o atacante na cara do gol.
      synonyms: [meio-campista, armador]
  family: [meia-calça, pé-de-meia]
  broader: [roupa]
  narrower: [meião, soquete]
  part: [cano, calcanhar]
  associated: [pé, sapato, tênis, par, lã, algodão, chulé, calçar, frio]
  expression: [bola de meia]
chapéu:
  senses:
    acessorio:
      class: s.m.
      text: Peça com copa e aba em volta, que se usa na cabeça como proteção ou enfeite.
      example: O vento levou o chapéu de palha do pescador.
    drible:
      class: s.m.
      labels: [football]
      text: Drible em que se joga a bola por cima do adversário para pegá-la do outro lado.
      example: Deu um chapéu no zagueiro e chutou de primeira.
      synonyms: [lençol, balão]
  family: [chapeleiro, chapelaria]
  broader: [acessório]
  narrower: [cartola, sombreiro, panamá, chapéu-coco]
  part: [aba, copa]
  associated: [cabeça, boné, sol, palha, feltro, boina, vaqueiro]
  expression: [de tirar o chapéu, passar o chapéu, fazer cortesia com chapéu alheio]
boné:
  senses:
    acessorio:
      class: s.m.
      text: Peça de pano que se ajusta à cabeça e tem uma aba só na frente, para fazer sombra nos olhos.
      example: Ele só anda de boné virado para trás.
  broader: [acessório]
  narrower: [quepe]
  part: [aba, pala, fecho]
  associated: [cabeça, chapéu, sol, gorro, boina, viseira, touca, camiseta, cabelo, sombra]
  expression: [pedir o boné]
luva:
  senses:
    mao:
      class: s.f.
      text: Peça que se veste na mão para protegê-la do frio, da sujeira ou de machucados.
      example: Use luvas para mexer com água sanitária.
    bonus:
      class: s.f.pl.
      text: Dinheiro extra pago na assinatura de um contrato.
      example: O atacante recebeu um milhão de reais em luvas para trocar de clube.
  family: [porta-luvas, enluvado]
  broader: [acessório]
  part: [dedo, punho]
  associated: [mão, frio, goleiro, boxe, borracha, lã, couro, cirurgião, par, cachecol]
  expression: [cair como uma luva, tapa com luva de pelica]
cinto:
  senses:
    acessorio:
      class: s.m.
      text: Tira de couro ou de tecido, com fivela, que se usa para segurar a calça.
      example: Depois da feijoada, tive que afrouxar o cinto.
    seguranca:
      class: s.m.
      text: Faixa que prende o passageiro ao assento de um carro ou de um avião.
      example: Só dou a partida quando todo mundo puser o cinto.
  family: [cintura, cinturão, cinta]
  broader: [acessório]
  part: [fivela, furo]
  associated: [calça, couro, suspensório, correia, faixa, afivelar, apertar, passante]
  expression: [cinto de segurança, apertar o cinto]
botão:
  senses:
    roupa:
      class: s.m.
      text: Pequena peça, quase sempre redonda, que se prega na roupa e entra em uma casa para fechá-la.
      example: Caiu um botão da minha camisa.
    comando:
      class: s.m.
      text: Peça ou área da tela que se aperta para fazer um aparelho ou um programa funcionar.
      example: Deixa que eu aperto o botão do elevador!
      synonyms: [tecla]
    flor:
      class: s.m.
      text: Flor que ainda não se abriu.
      example: A roseira amanheceu cheia de botões.
  family: [abotoar, desabotoar, abotoadura]
  broader: [aviamento, fecho]
  whole: [camisa, casaco]
  associated: [casa, linha, agulha, zíper, pregar, costura, colchete, apertar]
  expression: [falar com os seus botões, futebol de botão, botão de rosa]
bolso:
  vowel: closed
  senses:
    roupa:
      class: s.m.
      text: Saquinho costurado na roupa para levar objetos pequenos.
      example: Achei vinte reais no bolso do casaco.
    dinheiro:
      class: s.m.
      labels: [figurative]
      text: Dinheiro que uma pessoa tem para gastar.
      example: A alta do arroz pesou no bolso das famílias.
      synonyms: [orçamento, finanças]
  family: [bolsa, embolsar, desembolsar, reembolso]
  whole: [calça, camisa, casaco, mochila]
  associated: [carteira, dinheiro, moeda, chave, celular, lenço, algibeira]
  expression: [pôr a mão no bolso, livro de bolso, do próprio bolso, caber no bolso]
bolsa:
  vowel: closed
  senses:
    acessorio:
      class: s.f.
      text: Espécie de saco de couro ou de tecido, com alça, em que se levam objetos pessoais.
      example: Na bolsa da minha mãe tem de tudo, até chave de fenda.
    auxilio:
      class: s.f.
      text: Dinheiro ou desconto que alguém recebe para estudar, pesquisar ou se sustentar.
      example: Ela ganhou uma bolsa integral para cursar medicina.
      synonyms: [auxílio]
    mercado:
      class: s.f.
      labels: [economics]
      text: Mercado onde se compram e se vendem ações de empresas.
      example: A bolsa fechou em queda e o dólar subiu.
  family: [bolso, bolsista, embolsar]
  broader: [acessório]
  narrower: [pochete, bornal]
  part: [alça, zíper, fecho]
  associated: [carteira, mochila, sacola, mala, couro, ombro, tiracolo]
  expression: [bolsa de estudos, bolsa de valores, bolsa de água quente]
mala:
  senses:
    viagem:
      class: s.f.
      text: Espécie de caixa com alça, muitas vezes com rodinhas, em que se levam as roupas numa viagem.
      example: Tive que sentar em cima da mala para conseguir fechar.
    chato:
      class: s.2g.
      labels: [slang, pejorative, brazil]
      text: Pessoa chata, difícil de aguentar.
      example: Lá vem aquele mala contar a mesma piada.
      synonyms: [chato, inconveniente]
  family: [maleta, malote, maleiro, porta-malas]
  narrower: [valise]
  part: [alça, rodinha, zíper]
  collective: [bagagem]
  associated: [viagem, aeroporto, roupa, mochila, férias, despachar, cadeado]
  expression: [fazer as malas, de mala e cuia, mala sem alça, mala de mão]
mochila:
  senses:
    bolsa:
      class: s.f.
      text: Bolsa com duas alças que se carrega nas costas.
      example: Chegou da escola e largou a mochila no meio da sala.
  family: [mochileiro, mochilão]
  broader: [bolsa]
  part: [alça, zíper, bolso]
  whole: [bagagem]
  associated: [escola, costas, caderno, estojo, estudante, viagem, trilha, acampamento, mala, lancheira]
óculos:
  senses:
    lentes:
      class: s.m.pl.
      text: Par de lentes em uma armação apoiada no nariz, usado para enxergar melhor ou proteger a vista.
      example: Procurou os óculos pela casa toda, e eles estavam na testa.
  family: [ocular, oculista, binóculo, monóculo]
  broader: [acessório]
  part: [lente, armação, haste, aro]
  associated: [olho, enxergar, visão, miopia, oftalmologista, ótica, leitura, lente de contato]
  expression: [óculos escuros, óculos de sol, óculos de grau]
anel:
  vowel: open
  senses:
    joia:
      class: s.m.
      text: Pequeno aro, geralmente de metal, que se usa no dedo como enfeite ou sinal de compromisso.
      example: Este anel de prata foi da minha bisavó.
    circulo:
      class: s.m.
      text: Qualquer coisa em forma de círculo vazio no meio.
      example: Pelo telescópio dá para ver os anéis de Saturno.
      synonyms: [aro, argola]
  family: [anelar, anelado]
  broader: [joia, acessório]
  narrower: [aliança, solitário]
  part: [pedra]
  associated: [dedo, ouro, prata, diamante, casamento, brinco, colar, pulseira, ourives]
  expression: [anel de noivado, anel viário, vão-se os anéis e ficam os dedos]
carro:
  senses:
    automovel:
      class: s.m.
      text: Veículo de quatro rodas, movido a motor, que leva poucas pessoas.
      example: De carro a gente chega lá em vinte minutos.
      synonyms: [automóvel, carango]
  family: [carroça, carreta, carruagem, carroceria, carreata, carro-chefe]
  broader: [veículo, meio de transporte]
  narrower: [táxi, jipe, conversível, limusine]
  part: [motor, roda, volante, pneu, freio, porta-malas]
  collective: [frota]
  associated: [dirigir, motorista, gasolina, trânsito, garagem]
  expression: [pôr o carro na frente dos bois, carro alegórico, carro de boi]
ônibus:
  senses:
    coletivo:
      class: s.m.
      text: Veículo grande que leva muitos passageiros por um trajeto fixo, dentro da cidade ou entre cidades.
      example: Pego dois ônibus para chegar ao trabalho.
      synonyms: [coletivo, busão, autocarro]
  broader: [veículo, transporte público]
  narrower: [micro-ônibus, trólebus, circular]
  part: [catraca, assento, corredor]
  collective: [frota]
  associated: [motorista, cobrador, passageiro, passagem, rodoviária, linha, terminal, lotado, metrô]
  expression: [ponto de ônibus, ônibus escolar, ônibus espacial]
caminhão:
  senses:
    veiculo:
      class: s.m.
      text: Veículo grande e forte, feito para transportar cargas pesadas.
      example: O caminhão da mudança chega às oito.
      synonyms: [camião]
    quantidade:
      class: s.m.
      labels: [informal, figurative]
      text: Quantidade enorme de alguma coisa.
      example: Gastaram um caminhão de dinheiro na reforma.
      synonyms: [monte, montanha]
  family: [caminhoneiro, caminhonete]
  broader: [veículo]
  narrower: [carreta, caminhão-pipa, guincho, basculante]
  part: [boleia, carroceria, caçamba, eixo]
  collective: [frota, comboio]
  associated: [carga, estrada, frete, diesel, mudança, transportadora]
moto:
  vowel: open
  senses:
    veiculo:
      class: s.f.
      text: Veículo veloz de duas rodas, a gasolina ou elétrico, em que se anda montado.
      example: O entregador encostou a moto e tirou o capacete.
      synonyms: [motocicleta, motoca, mota]
  family: [motoqueiro, motociclista, motoboy, mototáxi, motociclismo]
  broader: [veículo]
  narrower: [lambreta, motoneta]
  part: [guidão, garupa, motor, roda, escapamento]
  associated: [capacete, pilotar, bicicleta, entregador, trânsito, velocidade]
bicicleta:
  vowel: open
  senses:
    veiculo:
      class: s.f.
      text: Veículo de duas rodas, uma atrás da outra, que anda com a força das pernas nos pedais.
      example: Aprendi a andar de bicicleta na rua da minha avó.
      synonyms: [bike, magrela]
    chute:
      class: s.f.
      labels: [football]
      text: Chute dado no ar, de costas, mandando a bola por cima da própria cabeça.
      example: O gol de bicicleta levantou o estádio.
  family: [bicicletário, bicicletaria, ciclista, ciclismo, ciclovia]
  broader: [veículo, meio de transporte]
  part: [pedal, roda, guidão, selim, corrente, quadro, freio]
  associated: [pedalar, capacete, passeio, equilíbrio, triciclo, patinete, moto]
  expression: [bicicleta ergométrica]
trem:
  senses:
    ferrovia:
      class: s.m.
      text: Fila de vagões que corre sobre trilhos, levando passageiros ou carga.
      example: O trem apitou na curva antes de entrar na estação.
      synonyms: [comboio, composição]
    coisa:
      class: s.m.
      labels: [informal, minas-gerais, goias]
      text: Qualquer coisa, objeto ou assunto, quando não se quer ou não se sabe dizer o nome.
      example: Pão de queijo quentinho é um trem bom demais.
      synonyms: [coisa, negócio, troço, treco]
  family: [trem-fantasma]
  broader: [meio de transporte]
  narrower: [maria-fumaça, trem-bala, metrô]
  part: [vagão, locomotiva]
  associated: [trilho, estação, ferrovia, maquinista, apito, plataforma, passageiro, túnel, descarrilar]
  expression: [trem de pouso, trem da alegria]
metrô:
  senses:
    transporte:
      class: s.m.
      text: Trem elétrico das grandes cidades, que anda quase sempre por baixo da terra.
      example: De metrô você foge do trânsito e chega na metade do tempo.
      synonyms: [metropolitano]
  family: [metroviário, metrópole]
  broader: [trem, transporte público]
  part: [vagão, estação, linha, plataforma, trilho]
  associated: [subterrâneo, túnel, catraca, bilhete, baldeação, escada rolante, passageiro, ônibus, lotado]
avião:
  senses:
    aeronave:
      class: s.m.
      text: Veículo com asas e motor, que voa levando pessoas ou cargas.
      example: Da janela do avião, a cidade parecia de brinquedo.
      synonyms: [aeroplano]
  family: [aviação, aviador, porta-aviões]
  broader: [aeronave, meio de transporte]
  narrower: [jato, caça, teco-teco, hidroavião]
  part: [asa, turbina, cabine, hélice, trem de pouso]
  collective: [esquadrilha]
  associated: [voar, aeroporto, piloto, voo, decolar, pousar, viagem, turbulência, helicóptero]
  expression: [modo avião, avião de papel]
helicóptero:
  senses:
    aeronave:
      class: s.m.
      text: Aeronave com grandes pás que giram no alto, capaz de subir na vertical e de ficar parada no ar.
      example: Os alpinistas foram resgatados de helicóptero.
  family: [heliporto, heliponto]
  broader: [aeronave, meio de transporte]
  part: [hélice, rotor, cabine, cauda]
  associated: [voar, piloto, avião, resgate, sobrevoar, pairar, pousar, drone]
navio:
  senses:
    embarcacao:
      class: s.m.
      text: Embarcação de grande porte, feita para longas viagens pelo mar com passageiros ou carga.
      example: Meus bisavós passaram quarenta dias no navio até chegar ao Brasil.
      synonyms: [nau]
  family: [naval, navegar, navegação, nave]
  broader: [embarcação]
  narrower: [transatlântico, cargueiro, petroleiro, caravela, porta-aviões]
  part: [proa, popa, convés, casco, âncora, leme]
  collective: [frota, esquadra]
  associated: [mar, porto, marinheiro, capitão, cruzeiro, barco, naufrágio]
  expression: [ficar a ver navios]
barco:
  senses:
    embarcacao:
      class: s.m.
      text: Veículo que flutua e anda sobre a água, movido a remo, a vela ou a motor.
      example: Só dá para chegar àquela praia de barco.
      synonyms: [embarcação]
  family: [barca, barqueiro, embarcar, desembarcar]
  broader: [meio de transporte]
  narrower: [canoa, lancha, veleiro, jangada, iate, bote]
  part: [casco, proa, popa, leme, vela]
  associated: [rio, mar, remo, navegar, pescador, navio, cais]
  expression: [estar no mesmo barco, tocar o barco, abandonar o barco, deixar o barco correr]
táxi:
  senses:
    carro:
      class: s.m.
      text: Carro com motorista que leva o passageiro aonde ele pedir e cobra pela corrida.
      example: Estava chovendo tanto que resolvi pegar um táxi.
      synonyms: [carro de praça]
  family: [taxista, taxímetro, mototáxi]
  broader: [carro, meio de transporte]
  collective: [frota]
  associated: [corrida, motorista, passageiro, bandeirada, tarifa, aeroporto, aplicativo, trânsito]
  expression: [ponto de táxi, táxi aéreo]
ambulância:
  senses:
    veiculo:
      class: s.f.
      text: Veículo com sirene e equipamento médico, que leva doentes e feridos ao hospital.
      example: Os carros abriram caminho para a ambulância passar.
  broader: [veículo, viatura]
  part: [sirene, maca]
  associated: [hospital, emergência, socorro, socorrista, acidente, pronto-socorro, resgate, paciente, ferido, médico, enfermeiro, urgência]
roda:
  vowel: open
  senses:
    peca:
      class: s.f.
      text: Peça em forma de círculo que gira em torno de um eixo e faz um veículo ou uma máquina se mover.
      example: A roda do carrinho travou no meio do supermercado.
    circulo:
      class: s.f.
      text: Grupo de pessoas em círculo, para cantar, brincar ou conversar.
      example: As crianças deram as mãos e fizeram uma roda.
      synonyms: [círculo]
    amigos:
      class: s.f.
      text: Conjunto de pessoas com quem alguém convive.
      example: Na minha roda de amigos ninguém fuma.
      synonyms: [turma, grupo]
  family: [rodar, rodada, rodovia, rodízio, rodela, roda-gigante]
  part: [aro, pneu, raio, calota]
  whole: [carro, bicicleta, carroça]
  associated: [girar, eixo, redondo, engrenagem, ciranda]
  expression: [roda de samba, mão na roda, reinventar a roda, cadeira de rodas, cantiga de roda]
pneu:
  vowel: closed
  senses:
    borracha:
      class: s.m.
      text: Aro grosso de borracha, cheio de ar, que envolve a roda de um veículo.
      example: O pneu furou justo no trecho mais deserto da estrada.
      synonyms: [pneumático]
    gordura:
      class: s.m.
      labels: [informal, humorous]
      text: Dobra de gordura em volta da cintura.
      example: Voltei das férias com uns pneus a mais e nenhum arrependimento.
      synonyms: [pneuzinho]
  narrower: [estepe]
  part: [câmara de ar, válvula, sulco]
  whole: [roda, carro, bicicleta]
  associated: [borracha, borracheiro, furar, calibrar, macaco, asfalto, derrapar]
  expression: [pneu careca, cantar pneu]
motor:
  senses:
    maquina:
      class: s.m.
      text: Máquina que usa combustível ou eletricidade para fazer um veículo ou um aparelho funcionar.
      example: O motor engasgou duas vezes e morreu na ladeira.
    impulso:
      class: s.m.
      labels: [figurative]
      text: Aquilo que faz algo avançar ou crescer.
      example: O turismo é o motor da economia da ilha.
      synonyms: [propulsor, mola]
    corpo:
      class: adj.
      text: Que tem a ver com os movimentos do corpo.
      example: Desenhar ajuda na coordenação motora.
  family: [motorista, motorizado, motocicleta, motriz, bimotor]
  broader: [máquina]
  narrower: [turbina]
  part: [pistão, cilindro, vela, válvula]
  whole: [carro, moto, avião]
  associated: [combustível, gasolina, óleo, potência, ronco, mecânico]
  expression: [motor de arranque, motor de busca, aquecer os motores]
estrada:
  senses:
    via:
      class: s.f.
      text: Caminho largo, de asfalto ou de terra, por onde os veículos vão de uma cidade ou região a outra.
      example: A estrada para o litoral fica lotada no feriado.
      synonyms: [rodovia]
    experiencia:
      class: s.f.
      labels: [figurative]
      text: Experiência acumulada ao longo de uma carreira.
      example: A banda já tem trinta anos de estrada.
      synonyms: [carreira, trajetória, experiência]
  family: [estradeiro]
  broader: [via, caminho]
  narrower: [autoestrada]
  part: [pista, acostamento, curva, faixa]
  associated: [viagem, carro, caminhão, asfalto, pedágio, placa, quilômetro, rua, carona]
  expression: [pôr o pé na estrada, pegar a estrada, estrada de ferro, estrada de chão]
aeroporto:
  vowel: closed
  senses:
    avioes:
      class: s.m.
      text: Lugar com pistas e terminais onde os aviões pousam e decolam e os passageiros embarcam.
      example: O voo foi cancelado e dormimos no aeroporto.
  family: [aeroportuário, porto, aéreo]
  broader: [aeródromo]
  part: [pista, terminal, torre de controle, sala de embarque, hangar]
  associated: [avião, voo, viagem, mala, passaporte, embarque, alfândega, passageiro, escala, rodoviária]
porto:
  vowel: closed
  senses:
    navios:
      class: s.m.
      text: Lugar na beira do mar ou de um rio onde os navios param para carregar e descarregar.
      example: A soja segue de caminhão até o porto.
      synonyms: [ancoradouro]
    refugio:
      class: s.m.
      labels: [figurative]
      text: Lugar ou pessoa em que se encontra proteção e descanso.
      example: A casa dos meus pais sempre foi o meu porto.
      synonyms: [refúgio, abrigo]
  family: [portuário, aportar, aeroporto]
  part: [cais, doca, píer, armazém]
  associated: [navio, mar, barco, contêiner, guindaste, estivador, atracar, farol, exportação, alfândega]
  expression: [porto seguro, chegar a bom porto]
