viver:
  senses:
    existir:
      class: v.i.
      text: Estar no mundo respirando e crescendo, como as pessoas, os bichos e as plantas.
      example: Um jabuti pode viver mais de oitenta anos.
      synonyms: [existir, durar]
      antonyms: [morrer]
    morar:
      class: v.t./i.
      text: Ter casa em certo lugar ou na companhia de alguém.
      example: Ela vive em Belém com os dois filhos.
      synonyms: [morar, residir, habitar]
    experiencia:
      class: v.t.
      text: Passar por uma experiência.
      example: Vivemos dias inesquecíveis naquela ilha.
      synonyms: [vivenciar, experimentar, passar]
    sustento:
      class: v.t.
      text: Tirar o sustento de alguma atividade.
      example: A vila inteira vive da pesca.
      synonyms: [sobreviver, subsistir]
    habito:
      class: v.aux.
      text: Junto de outro verbo, indica que algo acontece o tempo todo.
      example: Meu pai vive perdendo os óculos.
  family: [vida, vivo, vivência, vivido, conviver, reviver, vital]
  associated: [nascer, respirar, envelhecer]
  expression: [viver no mundo da lua, viver de brisa, vivendo e aprendendo, quem viver verá]
morrer:
  senses:
    falecer:
      class: v.i.
      text: Chegar ao fim da vida.
      example: A samambaia morreu por falta de água.
      synonyms: [falecer, perecer, expirar, sucumbir]
      antonyms: [nascer, viver, sobreviver]
    intensidade:
      class: v.t.
      labels: [figurative, informal]
      text: Sentir algo com muita força.
      example: Estou morrendo de saudade de vocês.
    acabar:
      class: v.i.
      labels: [figurative]
      text: Perder a força até deixar de existir.
      example: Se ninguém ensinar aos mais novos, essa tradição vai morrer.
      synonyms: [acabar, desaparecer]
      antonyms: [nascer, surgir]
    motor:
      class: v.i.
      labels: [informal]
      text: Parar de funcionar de repente, falando de um motor ou de um aparelho.
      example: O carro morreu no meio da ladeira.
      synonyms: [apagar, pifar]
  family: [morte, morto, mortal, imortal, moribundo]
  associated: [luto, velório, enterro, cemitério]
  expression: [morrer de rir, morrer na praia, morrer de amores, lindo de morrer, o seguro morreu de velho]
nascer:
  senses:
    vida:
      class: v.i.
      text: Sair da barriga da mãe ou de dentro do ovo e vir ao mundo.
      example: Minha sobrinha nasceu numa noite de São João.
      synonyms: [vir ao mundo]
      antonyms: [morrer, falecer]
    brotar:
      class: v.i.
      text: Começar a crescer, como uma planta, um dente ou um fio de cabelo.
      example: Nasceu um pé de tomate na rachadura do muro.
      synonyms: [brotar, germinar, despontar]
    astro:
      class: v.i.
      text: Aparecer no horizonte, falando do Sol ou da Lua.
      example: Subimos o morro para ver o sol nascer.
      synonyms: [raiar, despontar, surgir]
    origem:
      class: v.t./i.
      text: Ter começo ou origem.
      example: A banda nasceu de uma brincadeira entre primos.
      synonyms: [surgir, começar, provir]
      antonyms: [acabar, morrer]
  family: [nascimento, nascente, nascença, renascer, recém-nascido, natal]
  associated: [bebê, parto, maternidade, berço, aniversário]
  expression: [nascer do sol, nascer de novo, nascer em berço de ouro, não ter nascido ontem, nascer virado para a lua]
crescer:
  senses:
    tamanho:
      class: v.i.
      text: Ficar maior ou mais alto com o passar do tempo.
      example: Como esse menino cresceu!
      synonyms: [espichar]
      antonyms: [encolher]
    aumentar:
      class: v.i.
      text: Aumentar em número, força ou importância.
      example: As vendas de sorvete crescem no verão.
      synonyms: [aumentar, subir, prosperar]
      antonyms: [diminuir, cair, decrescer, minguar]
    infancia:
      class: v.i.
      text: Passar a infância em certo lugar ou de certo modo.
      example: Cresci no interior, subindo em árvore.
    amadurecer:
      class: v.i.
      labels: [figurative]
      text: Ganhar juízo ou melhorar como pessoa e na profissão.
      example: Morar sozinha me fez crescer muito.
      synonyms: [amadurecer, evoluir, progredir]
      antonyms: [regredir]
  family: [crescimento, crescente, crescido, acrescer]
  associated: [criança, altura, adolescência, estirão, adulto, planta, fermento]
  expression: [crescer o olho, cresça e apareça]
dormir:
  senses:
    sono:
      class: v.i.
      text: Descansar de olhos fechados, sem perceber o que acontece em volta.
      example: Dormi tão bem que nem ouvi a chuva.
      synonyms: [adormecer, repousar, nanar]
      antonyms: [acordar, despertar]
    pernoitar:
      class: v.i.
      text: Passar a noite em algum lugar.
      example: Ficou tarde e dormimos numa pousada de beira de estrada.
      synonyms: [pernoitar]
    distrair:
      class: v.i.
      labels: [figurative, informal]
      text: Ficar desatento e deixar de agir na hora certa.
      example: A zaga dormiu e o atacante entrou sozinho.
      synonyms: [bobear, vacilar]
  family: [dorminhoco, dormitório, dormente, dormida]
  narrower: [cochilar, hibernar]
  associated: [sono, cama, sonhar, travesseiro, roncar, insônia, pijama]
  expression: [dormir no ponto, dormir como uma pedra, dormir com as galinhas, conversa para boi dormir]
acordar:
  senses:
    despertar:
      class: v.t./i.
      text: Sair do sono ou tirar alguém dele.
      example: O galo do vizinho me acorda às cinco.
      synonyms: [despertar]
      antonyms: [dormir, adormecer]
    perceber:
      class: v.t./i.
      labels: [figurative]
      text: Passar a enxergar uma realidade que não se queria ver.
      example: A cidade só acordou para o problema depois da enchente.
      synonyms: [despertar, cair na real]
    combinar:
      class: v.t.
      labels: [formal]
      text: Decidir algo em conjunto, com a aceitação de todos.
      example: As partes acordaram um novo prazo de entrega.
      synonyms: [combinar, ajustar, pactuar]
  family: [acordado, desacordado]
  narrower: [madrugar]
  associated: [despertador, manhã, levantar, espreguiçar, bocejar, cedo, sono]
  expression: [acordar com as galinhas, acordar para a vida, acordar com o pé esquerdo]
olhar:
  senses:
    fitar:
      class: v.t./i.
      text: Dirigir a vista para algo ou para alguém.
      example: Olha que lua enorme!
      synonyms: [observar, fitar, mirar, ver]
    cuidar:
      class: v.t.
      text: Tomar conta de alguém ou de algo por um tempo.
      example: Você olha a minha mala enquanto vou ao banheiro?
      synonyms: [vigiar, cuidar, tomar conta]
    expressao:
      class: s.m.
      text: Jeito de fixar a vista, que mostra o que a pessoa sente.
      example: Bastou um olhar da mãe para ele ficar quieto.
    perspectiva:
      class: s.m.
      labels: [figurative]
      text: Maneira própria de entender um assunto.
      example: O filme mostra a guerra pelo olhar de uma criança.
      synonyms: [visão, perspectiva, ponto de vista, ótica]
  family: [olho, olhada, olhadela, olheiro, mau-olhado]
  narrower: [espiar, encarar, contemplar, espreitar]
  associated: [enxergar, vista, piscar]
  expression: [olhar torto, olhar de rabo de olho, olhar para o próprio umbigo, olha só, e olhe lá]
ouvir:
  senses:
    som:
      class: v.t./i.
      text: Perceber os sons que chegam às orelhas.
      example: Daqui dá para ouvir o barulho do mar.
      synonyms: [escutar]
    atender:
      class: v.t.
      text: Dar atenção ao que alguém diz ou aconselha.
      example: Eu devia ter ouvido a minha mãe.
      synonyms: [escutar, atender, acatar]
      antonyms: [ignorar]
    bronca:
      class: v.i.
      labels: [informal]
      text: Levar uma bronca.
      example: Quando ele chegar em casa, vai ouvir!
  family: [ouvido, ouvinte, ouvidor, ouvidoria, auditivo]
  associated: [audição, som, orelha, música, voz, fone]
  expression: [ouvir falar, ouvir dizer, ouvir poucas e boas]
escutar:
  senses:
    atencao:
      class: v.t./i.
      text: Prestar atenção a um som ou ao que alguém diz.
      example: Senta aí e escuta a história até o fim.
      synonyms: [ouvir, dar ouvidos]
      antonyms: [ignorar]
    perceber:
      class: v.t./i.
      text: Conseguir perceber um som.
      example: Alô, você está me escutando?
      synonyms: [ouvir]
  family: [escuta]
  narrower: [auscultar]
  associated: [ouvido, som, atenção, música, rádio, conselho, silêncio, audição]
  expression: [escutar atrás da porta]
cheirar:
  senses:
    nariz:
      class: v.t.
      text: Puxar o ar pelo nariz para sentir o odor de algo.
      example: Ela cheirou o leite para ver se tinha azedado.
      synonyms: [farejar]
    exalar:
      class: v.t./i.
      text: Soltar certo odor, bom ou ruim.
      example: A casa inteira cheirava a bolo de laranja.
      synonyms: [recender, exalar]
    suspeita:
      class: v.t.
      labels: [figurative]
      text: Dar sinais de ser alguma coisa, em geral ruim.
      example: Essa promoção está me cheirando a golpe.
      synonyms: [parecer]
  family: [cheiro, cheiroso, cheirada, malcheiroso]
  associated: [nariz, olfato, perfume, aroma, faro, flor, feder]
  expression: [não ser flor que se cheire, não fede nem cheira]
respirar:
  senses:
    ar:
      class: v.t./i.
      text: Puxar o ar para dentro dos pulmões e soltá-lo de novo.
      example: Com o nariz entupido, só consigo respirar pela boca.
      antonyms: [sufocar]
    alivio:
      class: v.i.
      labels: [figurative]
      text: Ter um momento de descanso ou de alívio.
      example: A loja estava tão cheia que nem deu para respirar.
      synonyms: [descansar, relaxar]
    dedicar:
      class: v.t.
      labels: [figurative]
      text: Viver completamente envolvido por um assunto ou um clima.
      example: Em junho, a cidade respira forró.
  family: [respiração, respiratório, respiro, respirador]
  narrower: [inspirar, expirar, ofegar, suspirar]
  associated: [ar, pulmão, oxigênio, nariz, fôlego]
  expression: [respirar fundo, respirar aliviado, respirar por aparelhos]
rir:
  senses:
    alegria:
      class: v.t./i.
      text: Mostrar alegria ou achar graça, abrindo a boca e soltando sons curtos e repetidos.
      example: A gente riu tanto que a barriga doeu.
      synonyms: [dar risada]
      antonyms: [chorar]
    zombar:
      class: v.t.
      text: Fazer pouco de alguém ou de algo.
      example: Riram da ideia dela, e hoje todos a copiam.
      synonyms: [zombar, caçoar, debochar]
  family: [riso, risada, risonho, sorrir, risível]
  narrower: [gargalhar]
  associated: [piada, graça, humor, cócegas, palhaço, comédia]
  expression: [morrer de rir, rir à toa, rir para não chorar, quem ri por último ri melhor]
sorrir:
  senses:
    labios:
      class: v.t./i.
      text: Levantar os cantos da boca, sem fazer som, em sinal de alegria ou simpatia.
      example: O bebê sorriu quando ouviu a voz do pai.
    favorecer:
      class: v.t.
      labels: [figurative]
      text: Mostrar-se favorável a alguém, falando da sorte ou da vida.
      example: Naquele ano a sorte finalmente sorriu para nós.
      synonyms: [favorecer]
  family: [sorriso, sorridente, rir]
  associated: [alegria, simpatia, dente, lábio, covinha, foto]
  expression: [sorrir amarelo, sorrir de orelha a orelha, sorrir com os olhos]
chorar:
  senses:
    lagrimas:
      class: v.t./i.
      text: Derramar lágrimas por tristeza, dor ou emoção.
      example: Meu pai chora em todo casamento.
      synonyms: [prantear]
      antonyms: [rir]
    reclamar:
      class: v.i.
      labels: [informal]
      text: Ficar se queixando de algo.
      example: Perdeu o jogo e agora fica chorando por causa do juiz.
      synonyms: [reclamar, queixar-se, lamuriar]
    pechinchar:
      class: v.t./i.
      labels: [informal, brazil]
      text: Insistir com o vendedor para pagar menos.
      example: Chorei um desconto e levei as duas por cinquenta.
      synonyms: [pechinchar, barganhar, regatear]
  family: [choro, chorão, choradeira, choroso, chororô]
  narrower: [soluçar, choramingar]
  associated: [lágrima, tristeza, pranto, lenço, consolar]
  expression: [chorar de rir, chorar as pitangas, chorar o leite derramado, chorar de barriga cheia, quem não chora não mama]
doer:
  senses:
    corpo:
      class: v.i.
      text: Causar uma sensação ruim no corpo, como a de um corte, uma pancada ou uma doença.
      example: A vacina doeu menos do que eu esperava.
    magoar:
      class: v.t./i.
      labels: [figurative]
      text: Causar tristeza, pena ou mágoa.
      example: Dói ver a casa da infância abandonada.
      synonyms: [magoar, machucar, entristecer, ferir]
  family: [dor, doído, dolorido, doloroso, indolor]
  narrower: [latejar, arder]
  associated: [ferida, pontada, analgésico, gemer]
  expression: [doa a quem doer, doer no bolso, doer na alma, de doer]
machucar:
  senses:
    ferir:
      class: v.t./i.
      text: Causar ferida ou dor no corpo com pancada, corte ou aperto.
      example: Machuquei o joelho jogando bola.
      synonyms: [ferir, contundir, lesionar]
      antonyms: [curar, sarar]
    magoar:
      class: v.t./i.
      labels: [figurative]
      text: Deixar alguém triste com palavras ou atitudes.
      example: O que você disse ontem me machucou.
      synonyms: [magoar, ferir, ofender]
      antonyms: [consolar, confortar]
  family: [machucado, machucadura]
  narrower: [arranhar, ralar, esfolar, torcer]
  associated: [dor, ferida, curativo, tombo, hematoma, sangue]
descansar:
  senses:
    repousar:
      class: v.t./i.
      text: Parar de fazer esforço para recuperar a energia.
      example: Vamos descansar um pouco nessa sombra.
      synonyms: [repousar, relaxar, folgar]
      antonyms: [cansar, trabalhar]
    sossegar:
      class: v.i.
      text: Ficar tranquilo, livre de uma preocupação.
      example: Não descanso enquanto não achar esse documento.
      synonyms: [sossegar]
    massa:
      class: v.i.
      labels: [cooking]
      text: Ficar um tempo sem ser mexido, falando de uma massa ou de uma carne.
      example: Deixe a massa descansar por meia hora.
      synonyms: [repousar]
  family: [descanso, descansado]
  associated: [folga, férias, pausa, rede, sofá, cochilo, dormir, cansaço]
  expression: [descansar em paz, descansar a cabeça]
morder:
  senses:
    dentes:
      class: v.t./i.
      text: Apertar, cortar ou ferir com os dentes.
      example: Pode fazer carinho, ele não morde.
      synonyms: [abocanhar, dentar]
    picar:
      class: v.t./i.
      labels: [informal]
      text: Dar picada, falando de inseto.
      example: Os borrachudos morderam minhas pernas inteiras.
      synonyms: [picar]
    remoer:
      class: v.pron.
      labels: [figurative]
      text: Sofrer por dentro com inveja, ciúme ou curiosidade.
      example: Ele está se mordendo de ciúme.
  family: [mordida, mordedura, mordedor, mordido]
  narrower: [mordiscar, roer]
  associated: [dente, boca, mastigar, cachorro, dentada]
  expression: [morder a língua, morder a isca, morder e assoprar, cão que ladra não morde]
tossir:
  senses:
    garganta:
      class: v.i.
      text: Soltar o ar pela boca de repente e com barulho, por irritação na garganta ou no peito.
      example: A fumaça da fogueira fez todo mundo tossir.
    motor:
      class: v.i.
      labels: [figurative]
      text: Falhar fazendo barulhos secos, falando de um motor.
      example: O trator tossiu duas vezes e pegou.
      synonyms: [engasgar]
  family: [tosse, tossida]
  associated: [gripe, garganta, xarope, pigarro, espirrar, pulmão, resfriado, catarro]
  expression: [nem que a vaca tussa]
espirrar:
  senses:
    nariz:
      class: v.i.
      text: Soltar o ar com força pelo nariz e pela boca, sem querer, depois de uma coceira no nariz.
      example: É só abrir esse armário que eu começo a espirrar.
    liquido:
      class: v.t./i.
      text: Sair ou lançar em gotas ou em jato.
      example: O óleo quente espirrou no fogão todo.
      synonyms: [respingar, esguichar, borrifar, salpicar]
  family: [espirro]
  associated: [atchim, nariz, alergia, resfriado, gripe, poeira, lenço, rinite, tossir, saúde]
comer:
  senses:
    alimentar:
      class: v.t./i.
      text: Pôr um alimento na boca, mastigar e engolir.
      example: Comi dois pastéis na feira.
      synonyms: [ingerir, consumir, papar]
      antonyms: [jejuar]
    consumir:
      class: v.t.
      labels: [figurative]
      text: Gastar ou destruir algo aos poucos.
      example: O aluguel come metade do meu salário.
      synonyms: [consumir, corroer, engolir]
    omitir:
      class: v.t.
      labels: [informal]
      text: Deixar de fora letras ou palavras ao falar ou escrever.
      example: Na pressa, comi uma letra do sobrenome.
      synonyms: [omitir, pular, engolir]
    peca:
      class: v.t.
      labels: [games]
      text: Tirar do tabuleiro uma peça do adversário.
      example: Ela comeu a minha rainha com um peão.
      synonyms: [capturar, tomar]
  family: [comida, comilão, comilança, comestível, comedouro]
  narrower: [almoçar, jantar, lanchar, beliscar, devorar]
  associated: [fome, prato, refeição]
  expression: [comer com os olhos, comer mosca, comer pelas beiradas, comer o pão que o diabo amassou, comer poeira]
beber:
  senses:
    liquido:
      class: v.t./i.
      text: Pôr um líquido na boca e engolir.
      example: Beba bastante água nesse calor.
      synonyms: [tomar, ingerir, sorver]
    alcool:
      class: v.i.
      text: Consumir cerveja, vinho ou outro líquido com álcool.
      example: Hoje não vou beber, estou dirigindo.
    inspirar:
      class: v.t.
      labels: [figurative]
      text: Tirar ideias ou inspiração de alguma fonte.
      example: A bossa nova bebeu do samba.
  family: [bebida, bebedouro, bebedeira, bêbado, beberrão]
  narrower: [bebericar, mamar]
  associated: [água, sede, copo, gole, suco, brindar, canudo]
  expression: [beber na fonte, beber todas, hora de a onça beber água]
cozinhar:
  senses:
    preparar:
      class: v.t./i.
      text: Preparar comida, em geral usando o fogo.
      example: Lá em casa quem cozinha é o meu pai.
    cozer:
      class: v.t./i.
      text: Deixar um alimento em água fervente ou no vapor até ficar macio.
      example: Cozinhe a mandioca por vinte minutos.
      synonyms: [cozer]
    enrolar:
      class: v.t.
      labels: [informal, figurative]
      text: Fazer alguém esperar ou deixar o tempo passar de propósito.
      example: A empresa está me cozinhando há um mês sem dar resposta.
      synonyms: [enrolar, embromar]
  family: [cozinha, cozinheiro, cozido, cozimento]
  narrower: [assar, fritar, refogar, grelhar, ensopar]
  associated: [panela, fogão, receita, comida, temperar, culinária]
  expression: [cozinhar o galo, cozinhar em banho-maria]
assar:
  senses:
    forno:
      class: v.t./i.
      text: Preparar um alimento no calor seco do forno ou da brasa.
      example: O pão de queijo assa em vinte minutos.
    calor:
      class: v.i.
      labels: [informal, figurative]
      text: Sentir muito calor.
      example: Abre o vidro, que eu estou assando aqui atrás.
      synonyms: [torrar, derreter]
    pele:
      class: v.t./i.
      text: Irritar a pele por causa do atrito ou da umidade.
      example: A bermuda molhada assou minhas pernas.
  family: [assado, assadeira, assador, assadura]
  broader: [cozinhar]
  associated: [forno, brasa, churrasco, bolo, pão, espeto, dourar, grelhar]
  expression: [a batata está assando]
fritar:
  senses:
    oleo:
      class: v.t./i.
      text: Preparar um alimento em óleo ou gordura bem quente.
      example: Frita um ovo para mim, com a gema mole?
      synonyms: [frigir]
    cansar:
      class: v.t./i.
      labels: [slang, brazil]
      text: Cansar a cabeça de tanto pensar ou se preocupar.
      example: Passei a noite fritando por causa da entrevista.
    desgastar:
      class: v.t.
      labels: [informal, brazil, politics]
      text: Enfraquecer alguém aos poucos, com críticas e boatos, até que perca o cargo.
      example: Os próprios aliados fritaram o ministro.
      synonyms: [desgastar, queimar]
  family: [frito, fritura, fritada, fritadeira, fritas]
  broader: [cozinhar]
  associated: [óleo, frigideira, pastel, batata, empanar, crocante, escumadeira]
  expression: [fritar os miolos, não saber fritar um ovo]
ferver:
  senses:
    ebulicao:
      class: v.t./i.
      text: Esquentar até formar bolhas e soltar vapor, falando de um líquido.
      example: Foi só eu virar as costas que o leite ferveu.
      synonyms: [ebulir]
    agitar:
      class: v.i.
      labels: [figurative]
      text: Estar cheio de gente, de movimento ou de animação.
      example: O centro ferve na véspera de Natal.
      synonyms: [fervilhar, bombar]
    raiva:
      class: v.i.
      labels: [figurative]
      text: Ficar tomado por uma emoção forte, como a raiva.
      example: Eu fervia de raiva, mas não disse nada.
  family: [fervura, fervente, fervido, fervor, aferventar, efervescente]
  broader: [aquecer]
  associated: [água, chaleira, vapor, bolha, ebulição, borbulhar]
  expression: [ferver o sangue, ferver em pouca água]
cortar:
  senses:
    dividir:
      class: v.t./i.
      text: Separar em partes ou tirar um pedaço usando faca, tesoura ou outra lâmina.
      example: Corte a cebola em rodelas finas.
      synonyms: [partir, talhar, seccionar]
      antonyms: [emendar]
    ferir:
      class: v.t.
      text: Abrir ferida na pele com algo afiado.
      example: Cortei o dedo numa folha de papel.
      synonyms: [ferir]
    eliminar:
      class: v.t.
      text: Tirar ou reduzir algo de uma lista, de um orçamento ou de um hábito.
      example: A médica mandou cortar o açúcar.
      synonyms: [eliminar, suprimir, reduzir, excluir]
      antonyms: [acrescentar, incluir]
    interromper:
      class: v.t.
      text: Fazer parar um serviço ou a fala de alguém.
      example: Cortaram a luz por falta de pagamento.
      synonyms: [interromper, suspender]
      antonyms: [restabelecer]
    atravessar:
      class: v.t.
      text: Passar pelo meio de um lugar.
      example: O rio corta a cidade de norte a sul.
      synonyms: [atravessar, cruzar]
  family: [corte, cortante, cortador, cortada, recortar]
  narrower: [fatiar, picar, aparar, podar, serrar]
  associated: [faca, tesoura, lâmina]
  expression: [cortar caminho, cortar o mal pela raiz, cortar o coração, cortar o barato, cortar as asas]
misturar:
  senses:
    juntar:
      class: v.t.
      text: Juntar coisas diferentes até que fiquem espalhadas umas nas outras.
      example: Misture a farinha com o leite e os ovos.
      synonyms: [mesclar, combinar, juntar, incorporar]
      antonyms: [separar]
    confundir:
      class: v.t.
      text: Tirar da ordem ou tomar uma coisa por outra.
      example: Minha avó mistura os nomes de todos os netos.
      synonyms: [confundir, embaralhar, trocar]
      antonyms: [distinguir]
    enturmar:
      class: v.pron.
      text: Entrar no meio de um grupo de pessoas.
      example: O cantor desceu do palco e se misturou à multidão.
  family: [mistura, misturado, misturador, misto, mistureba]
  associated: [mexer, bater, ingrediente, tigela, liquidificador, dissolver]
  expression: [misturar alhos com bugalhos, misturar as estações, junto e misturado]
temperar:
  senses:
    comida:
      class: v.t.
      text: Pôr sal, ervas ou outros ingredientes na comida para dar mais sabor.
      example: Tempere o peixe com limão e alho.
      synonyms: [condimentar]
    animar:
      class: v.t.
      labels: [figurative]
      text: Acrescentar algo que dá graça ou equilíbrio.
      example: Ele tempera as aulas com boas histórias.
    endurecer:
      class: v.t.
      text: Tornar o aço ou o vidro mais resistente, aquecendo-o e esfriando-o depressa.
      example: O ferreiro temperou a lâmina num balde de óleo.
  family: [tempero, temperado, têmpera, destemperado]
  narrower: [salgar, apimentar, marinar]
  associated: [sal, alho, pimenta, cebola, cheiro-verde, sabor, cozinhar]
  expression: [temperar a gosto]
provar:
  senses:
    demonstrar:
      class: v.t.
      text: Mostrar com fatos ou documentos que algo é verdade.
      example: O recibo prova que eu paguei.
      synonyms: [comprovar, demonstrar, atestar, confirmar]
      antonyms: [refutar, desmentir]
    degustar:
      class: v.t.
      text: Comer ou beber um pouquinho de algo para sentir o gosto.
      example: Prova o molho e vê se falta sal.
      synonyms: [experimentar, degustar]
    roupa:
      class: v.t.
      text: Vestir uma roupa ou calçar um sapato para ver se serve.
      example: Provei cinco vestidos e levei o primeiro.
      synonyms: [experimentar]
  family: [prova, provador, comprovante, comprovação]
  associated: [verdade, evidência, testemunha, argumento, sabor]
  expression: [provar por a mais b, provar do próprio veneno, até que se prove o contrário]
servir:
  senses:
    utilidade:
      class: v.t./i.
      text: Ser útil ou adequado para alguma coisa.
      example: Para que serve este botão?
      synonyms: [prestar, convir]
    comida:
      class: v.t.
      text: Pôr comida ou bebida na mesa, no prato ou no copo de alguém.
      example: Sirva a moqueca bem quente, com arroz.
      synonyms: [oferecer]
    tamanho:
      class: v.t./i.
      text: Ter o tamanho certo para o corpo de alguém.
      example: O uniforme do ano passado não serve mais.
      synonyms: [caber]
    trabalhar:
      class: v.t./i.
      text: Trabalhar para uma pessoa, uma causa ou as forças armadas.
      example: Meu avô serviu na Marinha.
  family: [serviço, servidor, servente, serventia, servo]
  associated: [utilidade, função, garçom, bandeja, porção]
  expression: [servir de exemplo, servir de lição, servir como uma luva]
engolir:
  senses:
    deglutir:
      class: v.t./i.
      text: Fazer algo descer da boca para o estômago.
      example: Engoli o chiclete sem querer.
      synonyms: [deglutir, ingerir, tragar]
      antonyms: [cuspir, vomitar]
    suportar:
      class: v.t.
      labels: [figurative]
      text: Aguentar calado algo que desagrada.
      example: Tive que engolir a bronca na frente de todos.
      synonyms: [aturar, suportar, tolerar, aguentar]
    acreditar:
      class: v.t.
      labels: [informal]
      text: Aceitar como verdade uma história duvidosa.
      example: Ninguém engoliu aquela desculpa.
      synonyms: [acreditar, aceitar, comprar]
    cobrir:
      class: v.t.
      labels: [figurative]
      text: Fazer algo sumir dentro de si.
      example: A maré subiu e engoliu o castelo de areia.
      synonyms: [tragar]
  associated: [garganta, mastigar, gole, engasgar, esôfago, saliva, comprimido]
  expression: [engolir sapo, engolir em seco, engolir o choro, engolir o orgulho]
mastigar:
  senses:
    triturar:
      class: v.t./i.
      text: Amassar a comida com os dentes antes de engolir.
      example: Mastigue devagar e de boca fechada.
      synonyms: [mascar, triturar]
    simplificar:
      class: v.t.
      labels: [figurative, informal]
      text: Explicar algo de modo tão simples que o outro não precisa fazer esforço.
      example: O professor mastiga a matéria para a turma.
      synonyms: [esmiuçar, simplificar]
  family: [mastigação, mastigado, mastigável]
  narrower: [ruminar]
  associated: [dente, boca, mandíbula, morder, engolir, chiclete, comer, digestão]
queimar:
  senses:
    fogo:
      class: v.t./i.
      text: Destruir ou ser destruído pelo fogo.
      example: A lenha queimou a noite toda na lareira.
      synonyms: [arder, incendiar, incinerar]
    pele:
      class: v.t./i.
      text: Ferir ou escurecer a pele com o calor, o sol ou um produto forte.
      example: Queimei a língua com o café.
      synonyms: [escaldar]
    comida:
      class: v.t./i.
      text: Passar do ponto no fogo até ficar preto e amargo.
      example: Fui atender a porta e o arroz queimou.
      synonyms: [esturricar, torrar]
    aparelho:
      class: v.t./i.
      text: Parar de funcionar por defeito elétrico.
      example: O chuveiro queimou no dia mais frio do ano.
      synonyms: [pifar]
    reputacao:
      class: v.t.
      labels: [informal]
      text: Estragar a boa imagem de alguém.
      example: Aquele atraso me queimou com a chefe.
      synonyms: [desmoralizar, desacreditar]
    gastar:
      class: v.t.
      text: Gastar energia, gordura ou dinheiro.
      example: Dançar queima muitas calorias.
      synonyms: [gastar, consumir]
  family: [queimadura, queimada, queimado, queima, queimação]
  narrower: [chamuscar, carbonizar, cremar]
  associated: [fogo, chama, cinza, fumaça]
  expression: [queimar o filme, queimar a largada, queimar as pestanas, queimar a língua, queimar etapas]
almoçar:
  senses:
    refeicao:
      class: v.t./i.
      text: Fazer a refeição do meio do dia.
      example: Aos domingos a gente almoça na casa da minha sogra.
  family: [almoço]
  broader: [comer]
  associated: [meio-dia, jantar, marmita, restaurante, arroz, feijão, prato feito, sobremesa, refeitório, sesta]
descascar:
  senses:
    fruta:
      class: v.t.
      text: Tirar a camada de fora de uma fruta, de um legume ou de um ovo.
      example: Meu avô descasca a laranja numa tira só.
      synonyms: [pelar]
    soltar:
      class: v.i.
      text: Soltar aos pedaços a camada de cima, como a pele ou a tinta.
      example: Tomei sol demais e meu nariz está descascando.
      synonyms: [descamar, despelar]
    criticar:
      class: v.t.
      labels: [informal, brazil]
      text: Criticar alguém com dureza.
      example: O técnico descascou o time no vestiário.
      synonyms: [espinafrar, detonar]
  family: [casca, descascador, descascado]
  associated: [faca, laranja, batata, banana, cebola, picar, ralar]
  expression: [descascar um abacaxi]
