jeans:
  syllables: none
  senses:
    tecido:
      class: s.m.
      text: Tecido grosso de algodão, quase sempre azul, ou a calça feita com ele.
      example: Pode ir de jeans e camiseta, a festa é simples.
  broader: [tecido]
  associated: [calça, jaqueta, brim, algodão, índigo, zíper, desbotado]
  expression: [calça jeans]
poção:
  senses:
    magica:
      class: s.f.
      text: Bebida que, nas histórias, tem o poder de curar, enfeitiçar ou transformar quem a toma.
      example: Um gole da poção e o príncipe virou sapo.
      synonyms: [elixir, beberagem]
  broader: [bebida]
  associated: [bruxa, caldeirão, feitiço, mago, frasco, antídoto]
  expression: [poção mágica, poção do amor]
bracelete:
  vowel: closed
  senses:
    joia:
      class: s.m.
      text: Enfeite em forma de aro, em geral largo e rígido, usado no pulso ou acima dele.
      example: A rainha foi enterrada com braceletes de ouro.
      synonyms: [pulseira]
  family: [braço]
  broader: [joia, acessório]
  associated: [pulso, ouro, prata, colar, anel]
furgão:
  senses:
    veiculo:
      class: s.m.
      text: Veículo com a parte de trás fechada, usado para levar cargas leves.
      example: O furgão da padaria passa às seis.
  broader: [veículo, utilitário]
  associated: [van, carga, entrega, caminhonete, baú, frete]
bagunçado:
  senses:
    desarrumado:
      class: adj.
      text: Com tudo fora do lugar ou fora de ordem.
      example: Não repara, a casa está meio bagunçada.
      synonyms: [desarrumado, desorganizado, revirado, caótico]
      antonyms: [arrumado, organizado]
  family: [bagunça, bagunçar, bagunceiro]
  associated: [desordem, quarto, gaveta, tralha, faxina]
resort:
  syllables: none
  senses:
    hotel:
      class: s.m.
      text: Grande hotel de férias, com piscinas, restaurantes e diversão no mesmo lugar.
      example: Passaram a lua de mel num resort à beira-mar.
  broader: [hotel]
  associated: [férias, piscina, praia, hóspede, turismo, diária, lazer]
varinha:
  senses:
    magica:
      class: s.f.
      text: Vareta ou bastão fino, como aquele com que fadas, bruxos e mágicos fazem seus encantos.
      example: Com um toque da varinha, a abóbora virou carruagem.
  family: [vara]
  associated: [fada, mágico, bruxo, feitiço, cartola]
  expression: [varinha de condão, varinha mágica]
scooter:
  syllables: none
  senses:
    moto:
      class: s.f.
      text: Moto leve, de rodas pequenas, em que se anda sentado com os pés apoiados num piso.
      example: Ela vai trabalhar de scooter elétrica.
      synonyms: [motoneta, lambreta]
  broader: [moto, veículo]
  part: [guidão]
  associated: [capacete, garupa, trânsito, patinete, pilotar]
equipado:
  senses:
    aparelhado:
      class: adj.
      text: Que tem os aparelhos e os objetos necessários para uma atividade.
      example: O chalé tem cozinha equipada.
      synonyms: [aparelhado, munido, provido]
      antonyms: [desprovido]
  family: [equipar, equipamento]
  associated: [ferramenta, acessório, aparelho, completo, mobiliado, preparado]
rasgado:
  senses:
    roto:
      class: adj.
      text: Diz-se do pano ou do papel que se abriu ou se partiu ao ser puxado.
      example: Voltou do futebol com a camisa rasgada.
      synonyms: [roto, esfarrapado]
      antonyms: [inteiro, intacto]
    franco:
      class: adj.
      labels: [figurative]
      text: Feito com entusiasmo e sem nenhuma reserva.
      example: O livro recebeu elogios rasgados.
      synonyms: [efusivo, caloroso]
      antonyms: [contido]
  family: [rasgar, rasgo, rasgão]
  associated: [remendo, costurar, tecido, farrapo]
  expression: [elogio rasgado]
moletom:
  senses:
    agasalho:
      class: s.m.
      text: Blusa ou calça de malha grossa e macia, usada no frio, e também o tecido de que é feita.
      example: Passei o domingo de moletom, vendo série.
  broader: [agasalho, roupa]
  part: [capuz, manga]
  associated: [frio, algodão, malha, conforto]
risoto:
  vowel: closed
  senses:
    prato:
      class: s.m.
      text: Prato de arroz cremoso, cozido aos poucos em caldo e terminado com manteiga e queijo.
      example: Vou fazer um risoto de camarão para o jantar.
  broader: [prato]
  part: [arroz]
  associated: [caldo, parmesão, manteiga, cogumelo, cremoso, italiano]
secadora:
  vowel: closed
  senses:
    maquina:
      class: s.f.
      text: Máquina que tira a umidade da roupa lavada usando ar quente.
      example: A blusa de lã encolheu na secadora.
  family: [secar, seco, secagem, secador]
  broader: [eletrodoméstico]
  associated: [lavadora, roupa, lavanderia, varal]
reabastecer:
  senses:
    repor:
      class: v.t./i.
      text: Encher de novo com combustível, comida ou mercadorias.
      example: O avião pousou em Recife só para reabastecer.
  family: [abastecer, abastecimento, reabastecimento]
  associated: [combustível, tanque, posto, estoque, repor]
facão:
  senses:
    ferramenta:
      class: s.m.
      text: Ferramenta de lâmina longa e larga, usada para cortar mato, cana ou coco.
      example: O guia ia na frente, abrindo a trilha com o facão.
      synonyms: [terçado]
  family: [faca]
  broader: [ferramenta]
  part: [lâmina, cabo]
  associated: [bainha, mato, cana, foice, roçar]
atolado:
  senses:
    lama:
      class: adj.
      text: Preso na lama ou na areia, sem conseguir sair.
      example: Foi preciso um trator para puxar o carro atolado.
    sobrecarregado:
      class: adj.
      labels: [informal, figurative]
      text: Com mais trabalho ou dívidas do que consegue dar conta.
      example: Não posso sair hoje, estou atolada de serviço.
      synonyms: [sobrecarregado, assoberbado]
  family: [atolar, atoleiro, desatolar]
  associated: [lama, barro, areia, guincho]
  expression: [atolado até o pescoço]
triturador:
  senses:
    aparelho:
      class: s.m.
      text: Aparelho que reduz alimentos, papéis ou galhos a pedaços bem pequenos.
      example: Passe os documentos velhos no triturador antes de jogar fora.
      synonyms: [moedor]
  family: [triturar, trituração]
  broader: [aparelho]
  part: [lâmina, motor]
  associated: [moer, resíduo, liquidificador]
revirar:
  senses:
    remexer:
      class: v.t.
      text: Mexer em tudo, tirando as coisas do lugar, em geral à procura de algo.
      example: Revirei a casa e a chave estava no bolso.
      synonyms: [remexer, vasculhar, revolver]
    na-cama:
      class: v.pron.
      text: Mudar de posição muitas vezes, sem achar sossego.
      example: Passou a noite se revirando na cama.
      synonyms: [remexer-se]
  family: [virar, reviravolta, revirado]
  associated: [procurar, gaveta, bagunça]
  expression: [revirar os olhos, revirar o estômago]
sufocante:
  senses:
    abafado:
      class: adj.
      text: Que torna difícil respirar.
      example: Fazia um calor sufocante dentro do ônibus.
      synonyms: [asfixiante, abafado]
      antonyms: [arejado, fresco]
    opressivo:
      class: adj.
      labels: [figurative]
      text: Que tira a liberdade e não deixa espaço para a pessoa.
      example: O ciúme dele tornou o namoro sufocante.
      synonyms: [opressivo]
      antonyms: [libertador]
  family: [sufocar, sufoco, sufocado]
  associated: [calor, fumaça, mormaço, falta de ar, aperto]
bandana:
  senses:
    lenco:
      class: s.f.
      text: Lenço colorido que se amarra na cabeça ou no pescoço.
      example: O cachorro voltou do banho de bandana vermelha.
  broader: [lenço, acessório]
  associated: [testa, cabelo, faixa, estampa, pirata, amarrar]
alvejante:
  senses:
    produto:
      class: s.m.
      text: Produto usado para clarear roupas e tirar manchas.
      example: Deixe os panos de prato de molho no alvejante.
      synonyms: [branqueador]
  family: [alvejar, alvo]
  broader: [produto de limpeza]
  narrower: [água sanitária]
  associated: [cloro, mancha, roupa, lavanderia]
escapada:
  senses:
    saida:
      class: s.f.
      text: Saída rápida para fugir por um tempo da rotina ou de uma obrigação.
      example: Demos uma escapada até a praia no meio da semana.
      synonyms: [fugida, escapulida]
  family: [escapar, escape, escapatória]
  associated: [passeio, folga, viagem, rotina]
  expression: [dar uma escapada]
escaldante:
  senses:
    quente:
      class: adj.
      text: Tão quente que parece queimar a pele.
      example: Atravessamos a areia escaldante aos pulos.
      synonyms: [abrasador, tórrido, ardente, causticante]
      antonyms: [gelado, congelante]
  family: [escaldar, escaldado]
  associated: [calor, verão, deserto, suor, insolação]
  expression: [sol escaldante]
fondue:
  syllables: none
  senses:
    prato:
      class: s.2g.
      text: Prato em que cada um mergulha pedaços de comida numa panela de queijo, chocolate ou óleo quente.
      example: Basta esfriar um pouco e ela já quer fazer fondue.
  broader: [prato]
  associated: [queijo, chocolate, pão, morango, inverno, vinho, suíço]
hidromassagem:
  senses:
    jatos:
      class: s.f.
      text: Banho com jatos de água que relaxam os músculos, ou a banheira que os produz.
      example: O quarto do hotel tinha até hidromassagem.
      synonyms: [hidro]
  broader: [massagem]
  associated: [jato, espuma, relaxar, spa, sauna, ofurô]
  expression: [banheira de hidromassagem]
desgastado:
  senses:
    gasto:
      class: adj.
      text: Estragado aos poucos pelo uso ou pelo atrito.
      example: Pneu desgastado derrapa na chuva.
      synonyms: [gasto, puído, surrado]
      antonyms: [novo, conservado]
    enfraquecido:
      class: adj.
      labels: [figurative]
      text: Que perdeu a força ou o prestígio depois de muitos problemas.
      example: O ministro saiu desgastado da crise.
      synonyms: [enfraquecido, abalado]
      antonyms: [fortalecido]
  family: [desgaste, desgastar, desgastante]
  associated: [atrito, uso, velho, sola, erosão]
desnatado:
  senses:
    sem-gordura:
      class: adj.
      text: Diz-se do leite ou do iogurte de que se tirou quase toda a gordura.
      example: A nutricionista sugeriu trocar o leite integral pelo desnatado.
      synonyms: [magro]
      antonyms: [integral]
  family: [nata, desnatar, semidesnatado]
  associated: [leite, iogurte, gordura, dieta, caloria]
barbeador:
  senses:
    aparelho:
      class: s.m.
      text: Aparelho, elétrico ou de lâmina, para raspar os pelos do rosto.
      example: Esqueci o barbeador e voltei da viagem de bigode.
      synonyms: [aparelho de barbear]
  family: [barba, barbear, barbeiro]
  part: [lâmina]
  associated: [espuma, navalha, gilete, espelho]
termostato:
  senses:
    dispositivo:
      class: s.m.
      text: Peça que liga e desliga um aparelho para manter a temperatura escolhida.
      example: O termostato quebrou e a geladeira congelou a alface.
  family: [térmico, termômetro]
  broader: [dispositivo]
  whole: [geladeira, ar-condicionado, aquecedor, forno]
  associated: [temperatura, sensor]
triciclo:
  senses:
    veiculo:
      class: s.m.
      text: Veículo de três rodas, movido a pedal ou a motor.
      example: A menina dava voltas de triciclo no quintal.
      synonyms: [velocípede]
  broader: [veículo]
  part: [roda, pedal, guidão, selim]
  associated: [bicicleta, criança, brinquedo, pedalar]
provador:
  senses:
    cabine:
      class: s.m.
      text: Cabine de loja onde o cliente experimenta as roupas.
      example: Pode levar até seis peças para o provador.
    degustador:
      class: s.m.
      text: Profissional que avalia o sabor de bebidas ou de alimentos.
      example: O provador de café reconhece a região do grão pelo gosto.
      synonyms: [degustador]
  family: [provar, prova]
  broader: [cabine]
  whole: [loja]
  associated: [espelho, cortina, cabide, roupa, experimentar]
lanchar:
  senses:
    comer:
      class: v.t./i.
      text: Comer algo leve entre as refeições principais ou no lugar de uma delas.
      example: As crianças lancham às três e meia.
      synonyms: [merendar]
  family: [lanche, lanchonete, lancheira]
  broader: [comer]
  associated: [sanduíche, suco, recreio, cantina]
emaranhado:
  senses:
    confusao:
      class: s.m.
      text: Monte de fios ou de coisas tão misturadas que é difícil separá-las.
      example: Atrás da televisão há um emaranhado de cabos.
      synonyms: [maçaroca, teia]
    embaracado:
      class: adj.
      text: Cheio de nós e de voltas.
      example: Saiu do mar com o cabelo todo emaranhado.
      synonyms: [embaraçado, enredado, embolado]
      antonyms: [desembaraçado]
  family: [emaranhar, desemaranhar]
  associated: [nó, fio, novelo, cipó, labirinto, confusão]
chiado:
  senses:
    ruido:
      class: s.m.
      text: Som contínuo e áspero, como o de fritura ou o de rádio fora da estação.
      example: Tem um chiado na ligação, não estou te ouvindo.
      synonyms: [chiadeira, chio]
  family: [chiar]
  broader: [ruído, som]
  associated: [rádio, interferência, panela de pressão, asma]
  expression: [chiado no peito]
calçadão:
  senses:
    passeio:
      class: s.m.
      text: Caminho largo só para pedestres, à beira da praia ou numa rua de comércio.
      example: Todo fim de tarde eles caminham no calçadão.
  family: [calçada, calçamento]
  associated: [orla, praia, pedestre, quiosque, caminhada, ciclovia]
check-in:
  syllables: none
  senses:
    registro:
      class: s.m.
      text: Registro que o viajante faz para confirmar o embarque num voo ou a entrada num hotel.
      example: Fiz o check-in pelo celular e fui direto para o portão.
      antonyms: [check-out]
  associated: [aeroporto, embarque, bagagem, hotel, recepção, reserva, passagem, balcão]
fast-food:
  syllables: none
  senses:
    comida:
      class: s.m.
      text: Comida padronizada e servida em poucos minutos, ou a lanchonete que a vende.
      example: Na correria, acabei almoçando fast-food a semana toda.
      synonyms: [comida rápida]
  associated: [hambúrguer, batata frita, refrigerante, lanchonete, sanduíche, franquia, bandeja, praça de alimentação]
corretivo:
  senses:
    escrita:
      class: s.m.
      text: Líquido ou fita branca que cobre o que se escreveu errado à caneta.
      example: Não é permitido usar corretivo na prova.
      synonyms: [branquinho]
    maquiagem:
      class: s.m.
      text: Creme da cor da pele que disfarça olheiras e manchas.
      example: Nem o corretivo escondeu a noite maldormida.
    que-corrige:
      class: adj.
      text: Que serve para consertar um erro ou um defeito.
      example: A fábrica adotou medidas corretivas depois da vistoria.
  family: [corrigir, correção, correto]
  associated: [caneta, rasura, estojo, borracha, maquiagem, olheira]
gastronômico:
  senses:
    culinario:
      class: adj.
      text: Que tem a ver com a arte de cozinhar e de comer bem.
      example: O festival gastronômico lota as pousadas da cidade.
      synonyms: [culinário]
  family: [gastronomia, gastrônomo]
  associated: [restaurante, cozinheiro, prato, sabor, degustação, cardápio]
reutilizável:
  senses:
    reaproveitavel:
      class: adj.
      text: Que pode ser usado muitas vezes, em vez de ir para o lixo.
      example: Levo sempre uma sacola reutilizável para a feira.
      synonyms: [reaproveitável]
      antonyms: [descartável]
  family: [reutilizar, reutilização, utilizar]
  associated: [reciclável, retornável, sustentabilidade, embalagem, sacola]
