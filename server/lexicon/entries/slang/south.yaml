bah:
  syllables: none
  senses:
    espanto:
      class: interj.
      labels: [slang, rio-grande-do-sul]
      text: Mostra espanto, pena, alegria ou desânimo, conforme o tom e a duração.
      example: Bah, que frio que fez esta noite!
      synonyms: [nossa, caramba, barbaridade]
  associated: [tchê, tri, capaz, guri, gaúcho]
tchê:
  senses:
    vocativo:
      class: interj.
      labels: [slang, rio-grande-do-sul]
      text: Serve para chamar a pessoa com quem se fala ou para dar força à frase.
      example: Mas que baita churrasco, tchê!
  associated: [bah, guri, gaúcho, chimarrão, sô]
tri:
  senses:
    titulo:
      class: s.m.
      labels: [informal, brazil, portugal]
      text: Terceiro título conquistado num mesmo campeonato.
      example: A torcida já sonha com o tri.
      synonyms: [tricampeonato]
    muito:
      class: adv.
      labels: [slang, rio-grande-do-sul]
      text: Em alto grau, reforçando a palavra que vem depois.
      example: O pôr do sol estava tri bonito.
      synonyms: [muito, super, mó]
    otimo:
      class: adj.
      labels: [slang, rio-grande-do-sul]
      text: Muito bom ou muito interessante.
      example: Tu passou na prova? Que tri!
      synonyms: [legal, massa, bacana]
  associated: [bah, tchê, baita, campeão]
guri:
  senses:
    menino:
      class: s.m.
      labels: [informal, south]
      text: Menino ou rapaz.
      example: Os guris foram jogar bola no campinho.
      synonyms: [menino, garoto, piá, moleque]
  family: [guria, gurizada]
  broader: [criança]
  associated: [tchê, infância, curumim]
guria:
  senses:
    menina:
      class: s.f.
      labels: [informal, south]
      text: Menina ou moça, e também a amiga de qualquer idade.
      example: Vou tomar um mate com as gurias no parque.
      synonyms: [menina, garota, moça]
  family: [guri, gurizada]
  associated: [prenda, bah, amiga]
piá:
  senses:
    menino:
      class: s.m.
      labels: [informal, south]
      text: Garoto, do pequeno ao adolescente, sobretudo na fala do Paraná.
      example: O piá voltou da escola coberto de barro.
      synonyms: [menino, guri, garoto, moleque]
  family: [piazada]
  broader: [criança]
  associated: [guria]
  expression: [piá de prédio]
bagual:
  senses:
    cavalo:
      class: s.m.
      labels: [south]
      text: Cavalo arisco, que ainda não foi bem domado.
      example: Ninguém parava em cima daquele bagual.
    otimo:
      class: adj.
      labels: [slang, rio-grande-do-sul]
      text: Muito bom, forte ou valente, de um jeito rústico.
      example: Fizeram um churrasco bagual, com fogo de chão.
  broader: [cavalo]
  associated: [xucro, doma, gaudério, pampa, baita]
cusco:
  senses:
    cachorro:
      class: s.m.
      labels: [informal, rio-grande-do-sul]
      text: Cachorro pequeno, sem raça definida.
      example: O cusco dorme encostado no fogão a lenha.
      synonyms: [vira-lata, guaipeca]
    curioso:
      class: adj.
      labels: [slang, portugal]
      text: Que gosta de saber da vida dos outros.
      example: Não sejas cusco, a carta não é para ti.
      synonyms: [bisbilhoteiro, coscuvilheiro, xereta]
  broader: [cachorro]
  associated: [latir, galpão, cuscar]
  expression: [frio de renguear cusco]
bergamota:
  vowel: open
  senses:
    tangerina:
      class: s.f.
      labels: [south]
      text: Fruta cítrica de casca solta e cheirosa, que se abre em gomos com a mão.
      example: No inverno, bom é comer bergamota no sol.
      synonyms: [tangerina, mexerica, mimosa]
  family: [bergamoteira]
  broader: [fruta]
  part: [gomo, casca]
  associated: [lagartear, inverno]
cacetinho:
  senses:
    pao:
      class: s.m.
      labels: [informal, rio-grande-do-sul, bahia]
      text: Pão pequeno de trigo, de casca dourada e crocante, vendido fresco nas padarias.
      example: Me vê cinco cacetinhos bem quentes.
      synonyms: [pão francês, pão de sal]
  broader: [pão]
  associated: [padaria, chimia, manteiga]
pila:
  senses:
    dinheiro:
      class: s.m.
      labels: [slang, south]
      text: Cada real de uma quantia, quase sempre dito no singular.
      example: Me empresta vinte pila até sexta?
      synonyms: [real, conto, mango]
    penis:
      class: s.f.
      labels: [slang, vulgar, portugal]
      text: O órgão sexual masculino.
      example: Alguém desenhou uma pila na porta da casa de banho.
  associated: [grana, dinheiro, troco, merreca]
atucanado:
  senses:
    estressado:
      class: adj.
      labels: [slang, rio-grande-do-sul]
      text: Nervoso por ter muita coisa para resolver ao mesmo tempo.
      example: Ando tão atucanada com a mudança que esqueci de almoçar.
      synonyms: [estressado, preocupado, aperreado]
      antonyms: [tranquilo]
  family: [atucanar, atucanação]
  associated: [correria, pilhado]
lomba:
  senses:
    ladeira:
      class: s.f.
      labels: [informal, rio-grande-do-sul]
      text: Rua ou trecho de caminho muito inclinado.
      example: Subi a lomba empurrando a bicicleta.
      synonyms: [ladeira, subida, aclive]
  family: [lombada]
  associated: [morro, rua, descida]
sinaleira:
  senses:
    semaforo:
      class: s.f.
      labels: [informal, south, bahia]
      text: Poste com luzes coloridas que manda os carros parar ou seguir.
      example: A farmácia fica logo depois da sinaleira.
      synonyms: [semáforo, farol, sinaleiro]
  family: [sinal, sinalizar]
  associated: [trânsito, cruzamento, pechada]
rancho:
  senses:
    casa:
      class: s.m.
      text: Casa simples no campo ou na beira de um rio.
      example: Passamos o feriado pescando no rancho do meu tio.
      synonyms: [cabana, choupana]
    refeicao:
      class: s.m.
      labels: [military]
      text: Comida servida aos soldados, e também o lugar onde eles comem.
      example: A corneta chamou a tropa para o rancho.
    compras:
      class: s.m.
      labels: [informal, south, amazonas]
      text: Compra grande de mantimentos para o mês inteiro.
      example: Sábado é dia de fazer o rancho no supermercado.
  family: [rancheiro]
  associated: [sítio, roça, mantimento, despensa]
gaudério:
  senses:
    campeiro:
      class: s.m.
      labels: [informal, rio-grande-do-sul]
      text: Gaúcho apegado à vida do campo e aos costumes da sua terra.
      example: O velho gaudério não tira a bombacha nem para ir à praia.
  broader: [gaúcho]
  associated: [bombacha, chimarrão, pampa, prenda, bagual]
me caiu os butiá do bolso:
  senses:
    espanto:
      class: loc.
      labels: [slang, humorous, rio-grande-do-sul]
      text: Frase de quem ficou tão surpreso ou decepcionado que nem sabe o que dizer.
      example: Quando vi o preço da erva, me caiu os butiá do bolso.
  associated: [bah, barbaridade, espanto, butiá, boquiaberto]
vina:
  senses:
    salsicha:
      class: s.f.
      labels: [informal, parana]
      text: Salsicha de cachorro-quente, na fala de Curitiba.
      example: Quero o meu com duas vinas e bastante purê.
      synonyms: [salsicha]
  broader: [embutido]
  associated: [cachorro-quente, mostarda, curitibano, piá]
penal:
  senses:
    crime:
      class: adj.
      labels: [law]
      text: Que trata dos crimes e dos castigos previstos na lei.
      example: Ela é professora de direito penal.
      synonyms: [criminal]
    estojo:
      class: s.m.
      labels: [informal, parana, santa-catarina]
      text: Bolsinha ou caixa em que o aluno guarda lápis, canetas e borracha.
      example: Esqueci o penal em cima da carteira.
      synonyms: [estojo]
  family: [pena, penalidade, penalizar]
  associated: [crime, lei, lápis]
  expression: [código penal]
daí:
  senses:
    lugar:
      class: adv.
      text: Desse lugar onde está a pessoa com quem se fala.
      example: Desce daí antes que você caia!
    consequencia:
      class: adv.
      text: Por esse motivo.
      example: Ele dormiu mal, daí o mau humor.
    entao:
      class: adv.
      labels: [informal, brazil]
      text: Liga os fatos de uma história, como “então”, e no Paraná também fecha a frase.
      example: A gente almoça primeiro e vai ao parque depois, daí.
      synonyms: [então, aí]
  associated: [daqui, dali, depois]
  expression: [e daí, daí em diante]
gazear:
  senses:
    faltar:
      class: v.t./i.
      labels: [informal, parana, northeast]
      text: Faltar à aula para passear ou ficar à toa.
      example: A piazada gazeou a última aula para jogar bola.
      synonyms: [matar aula, cabular, gazetear]
  broader: [faltar]
  associated: [escola, piá, baldar-se]
japona:
  senses:
    casaco:
      class: s.f.
      labels: [informal, south]
      text: Casaco grosso, em geral de náilon acolchoado, para os dias de muito frio.
      example: Leva a japona, que vai gear.
      synonyms: [jaqueta]
  broader: [casaco, agasalho]
  associated: [frio, geada, inverno]
manezinho:
  senses:
    nativo:
      class: s.m.
      labels: [informal, affectionate, santa-catarina]
      text: Pessoa nascida em Florianópolis, sobretudo a que guarda o sotaque e os costumes da ilha.
      example: Sou manezinho e aprendi a pescar tainha com meu avô.
      synonyms: [florianopolitano, ilhéu]
  associated: [ilha, tainha, açoriano, catarinense]
istepô:
  senses:
    traste:
      class: s.2g.
      labels: [slang, humorous, santa-catarina]
      text: Pessoa que incomoda ou apronta, numa bronca que muitas vezes é carinhosa.
      example: Ô istepô, sai de cima da minha rede!
      synonyms: [traste, peste]
  associated: [tanso, bronca, travessura, custoso]
tanso:
  senses:
    tolo:
      class: adj.
      labels: [slang, pejorative, santa-catarina, portugal]
      text: Que é lento para entender e fácil de enganar.
      example: Fui tanso e paguei duas vezes a mesma conta.
      synonyms: [tolo, pateta, palerma, leso]
      antonyms: [esperto]
  family: [tansice]
  associated: [istepô, totó, moscar]
mofas com a pomba na balaia:
  senses:
    espera-inutil:
      class: loc.
      labels: [slang, humorous, santa-catarina]
      text: Aviso de que alguém vai cansar de esperar sem conseguir o que quer.
      example: Queres vender a canoa por esse preço? Mofas com a pomba na balaia!
  associated: [tirar o cavalinho da chuva, ficar a ver navios, mofar, manezinho]
chimia:
  senses:
    doce:
      class: s.f.
      labels: [informal, south]
      text: Doce pastoso de fruta, feito para passar no pão.
      example: A vó mandou um vidro de chimia de uva.
  broader: [doce]
  associated: [geleia, cacetinho, cuca, nata, café colonial]
prenda:
  senses:
    presente:
      class: s.f.
      text: Objeto dado de presente ou como prêmio de uma brincadeira.
      example: Ganhei uma prenda na pescaria da festa junina.
      synonyms: [presente, brinde]
    castigo:
      class: s.f.
      text: Tarefa engraçada que deve cumprir quem perde num jogo.
      example: Quem errar a letra paga uma prenda.
    moca:
      class: s.f.
      labels: [informal, rio-grande-do-sul]
      text: Moça gaúcha, sobretudo quando usa o vestido tradicional.
      example: O peão tirou a prenda para dançar.
  family: [prendado]
  associated: [quermesse, peão, guria, gaudério]
  expression: [pagar prenda]
barbaridade:
  senses:
    crueldade:
      class: s.f.
      text: Ação muito cruel.
      example: O livro conta as barbaridades cometidas na guerra.
      synonyms: [atrocidade, crueldade]
    absurdo:
      class: s.f.
      text: Coisa absurda que alguém diz ou faz.
      example: O candidato falou cada barbaridade no debate!
      synonyms: [absurdo, disparate]
    espanto:
      class: interj.
      labels: [slang, rio-grande-do-sul]
      text: Mostra grande espanto, por algo bom ou ruim.
      example: Barbaridade, tchê, como esse guri cresceu!
      synonyms: [bah, caramba]
  family: [bárbaro, barbárie]
  associated: [violência, espanto, tchê]
pechada:
  senses:
    batida:
      class: s.f.
      labels: [slang, rio-grande-do-sul]
      text: Choque entre dois veículos, ou encontrão entre duas pessoas.
      example: Deu uma pechada na esquina e trancou a rua toda.
      synonyms: [batida, colisão, trombada]
  family: [pechar]
  broader: [acidente]
  associated: [trânsito, sinaleira]
esgualepado:
  senses:
    estropiado:
      class: adj.
      labels: [slang, rio-grande-do-sul]
      text: Muito machucado, cansado ou em péssimo estado.
      example: Voltei todo esgualepado do futebol.
      synonyms: [estropiado, arrebentado, moído]
      antonyms: [inteiro]
  associated: [tombo, cansaço, pechada, ficar de molho]
