ser:
  senses:
    identidade:
      class: v.lig.
      text: Ter certa identidade, qualidade ou função, em geral de modo duradouro.
      example: Minha mãe é enfermeira e sempre foi muito calma.
    origem:
      class: v.lig.
      text: Ter origem em certo lugar.
      example: Pelo sotaque, você é de Recife.
      synonyms: [provir, vir, proceder]
    pertencer:
      class: v.lig.
      text: Ter alguém como dono ou autor.
      example: De quem é este casaco?
      synonyms: [pertencer]
    acontecer:
      class: v.i.
      text: Acontecer em certo momento ou lugar.
      example: A festa vai ser no sábado, lá em casa.
      synonyms: [acontecer, ocorrer]
    hora:
      class: v.lig.
      text: Indica a hora, a data ou a distância.
      example: Já são onze horas e ninguém chegou.
    passiva:
      class: v.aux.
      text: Junto de outro verbo, indica que o sujeito recebe a ação em vez de praticá-la.
      example: A ponte foi construída em dois anos.
    criatura:
      class: s.m.
      text: Tudo aquilo que existe, principalmente o que tem vida.
      example: Nenhum ser vivo passa sem água.
      synonyms: [criatura, ente, indivíduo]
  associated: [estar, existir, essência, identidade, existência, parecer, tornar]
  expression: [ser humano, ser vivo, ou seja, era uma vez, já era, a não ser que, seja como for, pois é]
estar:
  senses:
    estado:
      class: v.lig.
      text: Ter certa condição ou aparência num dado momento, que pode mudar depois.
      example: Cuidado, a sopa está quente.
      synonyms: [andar]
    lugar:
      class: v.i.
      text: Encontrar-se num lugar em certo momento.
      example: As chaves estavam no bolso da mochila.
    andamento:
      class: v.aux.
      text: Junto de outro verbo, indica que a ação já começou e ainda não acabou.
      example: Fala baixo, que o bebê está dormindo.
    sentir:
      class: v.lig.
      text: Sentir ou ter algo naquele momento.
      example: Estou com fome desde as dez da manhã.
      synonyms: [ter, sentir]
    preco:
      class: v.lig.
      labels: [informal]
      text: Ter certo preço no momento.
      example: Quanto está o quilo do tomate?
      synonyms: [custar]
  family: [estado, estada, estadia, bem-estar, mal-estar]
  associated: [ser, ficar, permanecer, presença, momento, situação]
  expression: [sala de estar, estar por dentro, estar a fim, não estar nem aí, estar na cara, estar frito]
ter:
  senses:
    possuir:
      class: v.t.
      text: Ser dono de algo ou poder contar com alguma coisa ou alguém.
      example: Meus avós têm um sítio perto da serra.
      synonyms: [possuir, dispor, deter]
      antonyms: [carecer]
    caracteristica:
      class: v.t.
      text: Apresentar certa idade, medida, parte ou qualidade.
      example: O prédio tem doze andares.
      synonyms: [apresentar, conter]
    sentir:
      class: v.t.
      text: Passar por uma sensação, um sentimento ou uma doença.
      example: Quando criança, eu tinha medo do escuro.
      synonyms: [sentir, experimentar, sofrer]
    obrigacao:
      class: v.aux.
      text: Seguido de “que” ou “de”, indica obrigação ou necessidade.
      example: Tenho que acordar cedo amanhã.
      synonyms: [precisar, dever, necessitar]
    existir:
      class: v.t.
      labels: [informal, brazil]
      text: Existir ou acontecer em algum lugar.
      example: Tem um gato em cima do telhado.
      synonyms: [haver, existir]
    tempo-composto:
      class: v.aux.
      text: Junto de outro verbo, indica ação que se repete até hoje ou que aconteceu antes de outra.
      example: Quando cheguei, o ônibus já tinha saído.
      synonyms: [haver]
    parir:
      class: v.t.
      text: Dar à luz um filho ou uma cria.
      example: A gata teve cinco filhotes de madrugada.
      synonyms: [parir, gerar]
  family: [manter, obter, reter]
  associated: [posse, dono, propriedade, bens, pertencer, ganhar, perder]
  expression: [ter a ver, ter razão, ter em mente, ter jeito, não tem de quê]
haver:
  senses:
    existir:
      class: v.t.
      text: Existir ou estar presente em algum lugar.
      example: Há muitos peixes neste rio.
      synonyms: [existir, ter]
      antonyms: [faltar]
    tempo:
      class: v.t.
      text: Indica quanto tempo já se passou desde alguma coisa.
      example: Moro nesta rua há dez anos.
      synonyms: [fazer]
    acontecer:
      class: v.t.
      text: Acontecer, falando de um fato ou de um evento.
      example: Houve um acidente na estrada e o trânsito parou.
      synonyms: [acontecer, ocorrer, suceder]
    tempo-composto:
      class: v.aux.
      labels: [formal]
      text: Junto de outro verbo, indica ação que aconteceu antes de outra.
      example: Ninguém havia notado o erro no contrato.
      synonyms: [ter]
    certeza:
      class: v.aux.
      text: Seguido de “de”, indica certeza ou forte desejo de que algo aconteça.
      example: Um dia ainda hei de conhecer o mar.
  family: [reaver, haveres]
  associated: [existência, presença, ocorrência, impessoal, auxiliar]
  expression: [haja o que houver, haja vista, não há de quê, haver por bem, haja paciência]
ir:
  senses:
    deslocar:
      class: v.t./i.
      text: Sair de onde se está em direção a outro lugar.
      example: Vou para a escola de bicicleta.
      synonyms: [seguir, rumar]
      antonyms: [vir, voltar]
    futuro:
      class: v.aux.
      text: Junto de outro verbo, indica algo que ainda está para acontecer.
      example: Acho que vai chover à tarde.
    partir:
      class: v.i.
      text: Deixar o lugar onde se está.
      example: Já está tarde, preciso ir.
      synonyms: [partir, sair]
      antonyms: [ficar, chegar]
    passar:
      class: v.i.
      text: Estar bem ou mal de saúde, de vida ou numa atividade.
      example: Como vai a sua mãe?
      synonyms: [passar, andar, estar]
    alcancar:
      class: v.t.
      text: Estender-se ou durar até certo ponto.
      example: As inscrições vão até sexta-feira.
      synonyms: [durar, chegar]
    morrer:
      class: v.pron.
      labels: [figurative]
      text: Morrer, dito de maneira delicada.
      example: Meu avô se foi numa manhã de inverno.
      synonyms: [falecer, morrer, partir]
  family: [ida, vaivém]
  narrower: [caminhar, correr, viajar, voar]
  associated: [destino, caminho, rumo, direção]
  expression: [ir embora, ir por água abaixo, ir com a cara, ir longe, ir levando, ir de mal a pior, ou vai ou racha]
vir:
  senses:
    aproximar:
      class: v.t./i.
      text: Mover-se em direção ao lugar onde está quem fala.
      example: Vem aqui ver o que eu achei!
      synonyms: [chegar, comparecer]
      antonyms: [ir, partir]
    origem:
      class: v.t.
      text: Ter origem ou causa em algo.
      example: Esse cheiro bom vem da padaria.
      synonyms: [provir, proceder, derivar, resultar]
    surgir:
      class: v.t./i.
      text: Aparecer ou acontecer em certo momento.
      example: A ideia me veio no meio do banho.
      synonyms: [surgir, ocorrer, aparecer]
    continuidade:
      class: v.aux.
      text: Junto de outro verbo, indica que algo acontece aos poucos, desde algum tempo até agora.
      example: O time vem melhorando a cada jogo.
      synonyms: [andar]
  family: [vinda, vindouro, bem-vindo, porvir, vaivém, advir]
  associated: [chegada, origem, visita, trazer, voltar]
  expression: [vir à tona, vir a calhar, vir ao mundo, vir ao caso, vir abaixo, nem vem que não tem]
fazer:
  senses:
    produzir:
      class: v.t.
      text: Dar existência a algo com trabalho, arte ou ingredientes.
      example: Minha avó fez um bolo de fubá.
      synonyms: [produzir, criar, fabricar, preparar, construir, elaborar]
      antonyms: [desfazer, destruir]
    realizar:
      class: v.t.
      text: Pôr em prática uma ação, uma tarefa ou uma atividade.
      example: Você já fez a lição de casa?
      synonyms: [realizar, executar, efetuar, praticar, cumprir]
    causar:
      class: v.t.
      text: Ser a causa de um efeito ou de uma reação.
      example: Esse filme sempre me faz chorar.
      synonyms: [causar, provocar]
    tempo:
      class: v.t.
      text: Indica o tempo que já passou ou a idade que se completa.
      example: Faz três anos que a gente não se vê.
      synonyms: [haver, completar]
    clima:
      class: v.t.
      text: Indica como está o tempo, se quente, frio ou ensolarado.
      example: Fez muito frio na serra ontem.
    fingir:
      class: v.pron.
      text: Agir como se fosse o que não é.
      example: Não se faça de desentendido.
      synonyms: [fingir, bancar]
  family: [feito, refazer, afazeres, feitio, feitura, benfeitor, malfeito, faz-tudo]
  associated: [ação, obra, tarefa, agir]
  expression: [fazer de conta, fazer as pazes, fazer questão, tanto faz, fazer hora, fazer vista grossa]
pôr:
  senses:
    colocar:
      class: v.t.
      text: Levar algo a um lugar e deixá-lo ali.
      example: Põe o leite na geladeira, por favor.
      synonyms: [colocar, botar, depositar, meter]
      antonyms: [tirar, retirar]
    vestir:
      class: v.t.
      text: Passar a usar no corpo uma roupa, um calçado ou um acessório.
      example: Ela pôs o casaco e saiu.
      synonyms: [vestir, calçar, colocar, botar]
      antonyms: [tirar, despir]
    acrescentar:
      class: v.t.
      text: Juntar uma coisa a outra.
      example: Acho que pus sal demais no feijão.
      synonyms: [acrescentar, adicionar, juntar]
    estado:
      class: v.t.
      text: Levar alguém ou algo a certo estado ou atividade.
      example: O forró pôs todo mundo para dançar.
      synonyms: [botar, colocar]
    ovos:
      class: v.t./i.
      text: Soltar ovos do corpo, como fazem as aves e as tartarugas.
      example: A galinha pôs um ovo atrás do tanque.
      synonyms: [botar]
    astro:
      class: v.pron.
      text: Sumir no horizonte, falando do Sol ou de outro astro.
      example: No verão o sol se põe mais tarde.
      antonyms: [nascer, raiar]
  family: [posto, posição, postura, poente, repor, dispor, sobrepor, poedeira]
  narrower: [pendurar, encaixar, empilhar, enfiar]
  expression: [pôr do sol, pôr a mesa, pôr a mão na massa, pôr os pingos nos is, sem tirar nem pôr, pôr em prática]
dar:
  senses:
    presentear:
      class: v.t.
      text: Passar algo para outra pessoa sem pedir nada em troca.
      example: Meu padrinho me deu uma bicicleta.
      synonyms: [doar, presentear, oferecer, ceder, conceder]
      antonyms: [receber, tirar, tomar]
    entregar:
      class: v.t.
      text: Fazer chegar a alguém um objeto, uma notícia ou uma ordem.
      example: Pode deixar que eu dou o recado.
      synonyms: [entregar, passar, transmitir]
    acao:
      class: v.t.
      text: Realizar o gesto ou a ação que a palavra seguinte indica.
      example: Ela deu um pulo quando viu a barata.
    possivel:
      class: v.t./i.
      text: Ser possível ou ser suficiente.
      example: Será que esse arroz dá para todo mundo?
      synonyms: [bastar, chegar]
    produzir:
      class: v.t.
      text: Ter algo como fruto, efeito ou resultado.
      example: A goiabeira deu tanta fruta que fizemos doce.
      synonyms: [produzir, render, gerar, causar, resultar]
    conviver:
      class: v.pron.
      text: Ter boa ou má relação com alguém.
      example: Eu me dou muito bem com a minha sogra.
      synonyms: [conviver]
    desembocar:
      class: v.t.
      text: Ter saída ou vista para um lugar.
      example: A janela do quarto dá para o mar.
  family: [dado, dádiva, dadivoso]
  associated: [presente, doação, generosidade, oferta, esmola]
  expression: [dar certo, dar um jeito, dar à luz, dar conta, dar bola, dar o braço a torcer, dar com a língua nos dentes, dar ruim, dar no pé]
ficar:
  senses:
    permanecer:
      class: v.i.
      text: Continuar num lugar, sem ir embora.
      example: Com essa chuva, prefiro ficar em casa.
      synonyms: [permanecer, continuar]
      antonyms: [sair, partir, ir]
    tornar-se:
      class: v.lig.
      text: Passar a ter um novo estado, humor ou aspecto.
      example: Ele ficou vermelho de vergonha.
    localizar:
      class: v.i.
      text: Estar situado em certo ponto.
      example: A farmácia fica do outro lado da praça.
      synonyms: [estar]
    guardar:
      class: v.t.
      text: Guardar algo para si ou tomar conta dele.
      example: Pode ficar com o troco.
      synonyms: [guardar, conservar, reter]
      antonyms: [devolver]
    beijar:
      class: v.t./i.
      labels: [informal, brazil]
      text: Trocar beijos e carinhos com alguém, sem compromisso de namoro.
      example: Os dois ficaram na festa junina.
      synonyms: [pegar]
    sobrar:
      class: v.i.
      text: Continuar existindo depois que o resto se foi.
      example: Do bolo só ficaram as migalhas.
      synonyms: [sobrar, restar]
    combinar:
      class: v.t.
      text: Seguido de “de”, assumir o compromisso de fazer algo.
      example: O técnico ficou de voltar na terça.
      synonyms: [prometer, combinar]
  family: [ficante, ficada]
  associated: [permanência, estadia, parar, esperar, demorar, morar]
  expression: [ficar de olho, ficar de fora, ficar na mão, ficar a ver navios, ficar de bem, ficar de mal, ficar na sua]
poder:
  senses:
    capacidade:
      class: v.t.
      text: Ter força, meios ou condições para fazer algo.
      example: Não pude ir à aula porque estava com febre.
      synonyms: [conseguir]
    permissao:
      class: v.t.
      text: Ter licença ou direito de fazer algo.
      example: Mãe, posso dormir na casa da vovó?
    possibilidade:
      class: v.aux.
      text: Junto de outro verbo, indica que há chance de algo acontecer.
      example: Leva um casaco, que pode esfriar.
    autoridade:
      class: s.m.
      text: Direito ou força de mandar e de decidir pelos outros.
      example: O partido ficou oito anos no poder.
      synonyms: [autoridade, comando, domínio, mando, governo]
    dom:
      class: s.m.
      text: Capacidade de produzir um efeito ou de fazer algo fora do comum.
      example: A música tem o poder de mudar o meu dia.
      synonyms: [capacidade, força, dom, faculdade]
      antonyms: [impotência, incapacidade]
  family: [poderoso, poderio, superpoder, empoderar, apoderar-se]
  associated: [possível, possibilidade, permissão, capaz, potência, influência]
  expression: [pode ser, pode crer, querer é poder, poder aquisitivo, salve-se quem puder, até não poder mais]
querer:
  senses:
    desejar:
      class: v.t.
      text: Ter vontade de possuir ou de fazer algo.
      example: Quero um sorvete de manga.
      synonyms: [desejar, pretender, almejar, ansiar, ambicionar]
      antonyms: [recusar, rejeitar]
    exigir:
      class: v.t.
      text: Pedir algo com firmeza, como ordem ou como preço.
      example: A professora quer o trabalho pronto na segunda.
      synonyms: [exigir, pedir, requerer]
    estimar:
      class: v.t.
      text: Sentir carinho por alguém.
      example: Quero muito bem aos meus vizinhos.
      synonyms: [estimar, amar, gostar, prezar]
      antonyms: [odiar, detestar]
  family: [querido, bem-querer, benquisto, malquisto, querência, bem-me-quer]
  associated: [vontade, desejo, intenção, sonho, preferir]
  expression: [sem querer, quer dizer, querer é poder, queira ou não queira, como quem não quer nada]
dever:
  senses:
    obrigacao:
      class: v.aux.
      text: Junto de outro verbo, indica o que é obrigatório ou aconselhável fazer.
      example: Todos os passageiros devem usar o cinto.
      synonyms: [precisar, ter]
    probabilidade:
      class: v.aux.
      text: Junto de outro verbo, indica que algo é provável.
      example: A essa hora ela já deve estar em casa.
    divida:
      class: v.t./i.
      text: Ter de pagar ou retribuir algo a alguém.
      example: Ainda devo vinte reais ao meu irmão.
    gratidao:
      class: v.t.
      text: Ter conseguido algo graças a alguém ou a alguma coisa.
      example: Devo à minha avó o gosto pela leitura.
    responsabilidade:
      class: s.m.
      text: Aquilo que a lei ou a consciência manda fazer.
      example: Cuidar da praça é dever de todos.
      synonyms: [obrigação, responsabilidade, compromisso, encargo]
      antonyms: [direito]
    licao:
      class: s.m.
      text: Exercício que o professor passa para o aluno fazer em casa.
      example: Só vai brincar depois de terminar o dever.
      synonyms: [lição, tarefa]
  family: [devedor, devido, devidamente, indevido, dívida]
  associated: [pagar, credor, empréstimo, cumprir, cobrar, débito]
  expression: [dever de casa, dever cumprido, ficar devendo, quem não deve não teme]
saber:
  senses:
    conhecer:
      class: v.t./i.
      text: Ter na cabeça uma informação ou estar a par de um fato.
      example: Você sabe que horas o mercado fecha?
      synonyms: [conhecer]
      antonyms: [ignorar, desconhecer]
    habilidade:
      class: v.t.
      text: Ser capaz de fazer algo por ter aprendido.
      example: Com cinco anos ela já sabia nadar.
      synonyms: [conseguir, dominar]
    noticia:
      class: v.t.
      text: Receber a notícia de algo.
      example: Só soube do casamento ontem.
      synonyms: [descobrir]
    conhecimento:
      class: s.m.
      text: Conjunto do que se aprendeu com o estudo ou com a vida.
      example: O saber das parteiras passa de mãe para filha.
      synonyms: [conhecimento, sabedoria, ciência, erudição]
      antonyms: [ignorância]
    sabor:
      class: v.t.
      labels: [portugal]
      text: Ter o gosto de alguma coisa.
      example: Este bolo sabe a laranja.
  family: [sábio, sabido, sabichão, sabe-tudo, sabidamente]
  associated: [aprender, estudar, entender, informação, certeza]
  expression: [saber de cor, sei lá, quem sabe, vai saber, ficar sabendo, saber na ponta da língua]
ver:
  senses:
    enxergar:
      class: v.t./i.
      text: Perceber com os olhos as formas e as cores das coisas.
      example: Daqui de cima dá para ver a cidade inteira.
      synonyms: [enxergar, avistar, divisar]
    assistir:
      class: v.t.
      text: Acompanhar um filme, um jogo ou um espetáculo.
      example: Ontem vimos três episódios seguidos.
      synonyms: [assistir, acompanhar]
    encontrar:
      class: v.t.
      text: Estar com alguém, por visita ou por acaso.
      example: Domingo vou ver meus pais.
      synonyms: [visitar, encontrar]
    entender:
      class: v.t.
      text: Dar-se conta de algo ou chegar a uma conclusão.
      example: Logo vi que aquilo não ia dar certo.
      synonyms: [perceber, notar, entender, compreender]
    conferir:
      class: v.t.
      text: Procurar saber como algo está.
      example: Vê se o arroz já secou.
      synonyms: [verificar, conferir, checar, examinar]
  family: [visão, vista, visível, visual, rever, prever, vidente]
  narrower: [vislumbrar, entrever, presenciar]
  associated: [olho, olhar, óculos, imagem]
  expression: [ver para crer, nada a ver, ver estrelas, a meu ver]
dizer:
  senses:
    falar:
      class: v.t.
      text: Pôr em palavras uma ideia ou informação para que alguém a conheça.
      example: Ela disse que chega às oito.
      synonyms: [falar, declarar, afirmar, contar, comunicar, expressar]
      antonyms: [calar, omitir]
    indicar:
      class: v.t.
      text: Dar a entender algo, mesmo sem palavras.
      example: A cara dele já dizia tudo.
      synonyms: [indicar, revelar, mostrar, exprimir]
    aconselhar:
      class: v.t.
      text: Dar uma ordem ou um conselho.
      example: O médico disse para eu beber mais água.
      synonyms: [mandar, recomendar, aconselhar]
  family: [dito, ditado, dizeres, desdizer, contradizer, indizível]
  narrower: [sussurrar, confessar, anunciar, repetir]
  associated: [palavra, frase, voz]
  expression: [quer dizer, dizer respeito, por assim dizer, dito e feito, não me diga]
deixar:
  senses:
    largar:
      class: v.t.
      text: Pôr algo ou alguém num lugar e seguir sem levá-lo junto.
      example: Deixei a chave com o porteiro.
      synonyms: [largar, pôr]
      antonyms: [levar, pegar]
    permitir:
      class: v.t.
      text: Dar licença ou não impedir que algo aconteça.
      example: Meu pai não me deixa voltar tarde.
      synonyms: [permitir, autorizar, consentir]
      antonyms: [proibir, impedir]
    abandonar:
      class: v.t.
      text: Ir embora de um lugar ou afastar-se de uma pessoa ou de um cargo.
      example: Ele deixou a cidade natal aos dezoito anos.
      synonyms: [abandonar, largar, sair]
    tornar:
      class: v.t.
      text: Fazer alguém ou algo ficar de certo jeito.
      example: A notícia deixou todo mundo animado.
      synonyms: [tornar]
    parar:
      class: v.aux.
      text: Seguido de “de”, indica que algo não se faz mais ou não foi feito.
      example: Minha tia deixou de fumar.
      synonyms: [parar, cessar]
      antonyms: [continuar]
    adiar:
      class: v.t.
      text: Passar uma tarefa ou um plano para mais tarde.
      example: Vamos deixar a faxina para amanhã?
      synonyms: [adiar, postergar, protelar]
  family: [deixa]
  associated: [permissão, abandono, despedida, herança, esquecer]
  expression: [deixar para lá, deixar na mão, deixar a desejar, deixar de lado, deixar em paz, deixa comigo, deixar no vácuo]
passar:
  senses:
    atravessar:
      class: v.t./i.
      text: Ir de um lado a outro, ou seguir por um lugar sem se demorar nele.
      example: Esse ônibus passa pelo centro?
      synonyms: [atravessar, cruzar, percorrer, transitar]
    tempo:
      class: v.t.
      text: Ocupar um período de tempo em certo lugar ou de certo modo.
      example: Passamos as férias na casa da minha tia.
      synonyms: [viver, gastar]
    acabar:
      class: v.i.
      text: Ficar para trás ou chegar ao fim, como as horas, a chuva ou uma dor.
      example: Toma um chá, que o enjoo passa.
      synonyms: [acabar, cessar, terminar]
      antonyms: [continuar, persistir]
    entregar:
      class: v.t.
      text: Fazer algo chegar a outra pessoa.
      example: Me passa o sal, por favor?
      synonyms: [dar, entregar, transmitir, transferir]
    aprovacao:
      class: v.t./i.
      text: Ser aprovado numa prova, num concurso ou no ano escolar.
      example: Minha prima passou no vestibular.
      antonyms: [reprovar, repetir]
    roupa:
      class: v.t.
      text: Alisar a roupa com ferro quente.
      example: Ele passou a camisa antes da entrevista.
      synonyms: [desamassar, engomar]
    espalhar:
      class: v.t.
      text: Espalhar ou deslizar algo sobre uma superfície.
      example: Não esquece de passar protetor no rosto.
      synonyms: [aplicar, espalhar]
  family: [passagem, passageiro, passado, passe, passatempo, passarela, repassar, ultrapassar]
  associated: [caminho, tempo]
  expression: [passar mal, passar a limpo, passar a perna, passar pano, passar dos limites, passar batido, passar de ano]
levar:
  senses:
    transportar:
      class: v.t.
      text: Ir para outro lugar carregando algo ou acompanhando alguém.
      example: Todo dia levo as crianças à escola.
      synonyms: [transportar, carregar, conduzir]
      antonyms: [trazer, deixar]
    demorar:
      class: v.t.
      text: Precisar de certo tempo para acontecer ou ficar pronto.
      example: A viagem leva umas três horas.
      synonyms: [demorar, durar, tomar]
    sofrer:
      class: v.t.
      text: Ser atingido por algo ruim, como um susto, uma bronca ou um golpe.
      example: Levei um tombo na frente de todo mundo.
      synonyms: [tomar, sofrer, receber]
    causar:
      class: v.t.
      text: Ser o motivo de uma atitude ou de um resultado.
      example: O que levou você a mudar de profissão?
      synonyms: [induzir, motivar, impelir]
    ingrediente:
      class: v.t.
      text: Ter como ingrediente.
      example: Essa receita leva três ovos.
      synonyms: [conter, incluir]
  family: [leva, levada, levadiço]
  associated: [buscar, entregar, carona, bagagem, transporte]
  expression: [levar a sério, levar a mal, levar jeito, levar em conta, levar a melhor, levar um fora, levar um bolo]
trazer:
  senses:
    transportar:
      class: v.t.
      text: Vir com algo ou alguém para o lugar onde está quem fala.
      example: Trouxe pão quentinho para o café.
      synonyms: [transportar, conduzir]
      antonyms: [levar]
    causar:
      class: v.t.
      text: Ter algo como consequência.
      example: Dizem que trevo de quatro folhas traz sorte.
      synonyms: [causar, atrair, provocar, acarretar, gerar]
      antonyms: [afastar]
    conter:
      class: v.t.
      text: Ter em si ou junto de si.
      example: O jornal de hoje traz uma entrevista com a prefeita.
      synonyms: [conter, apresentar, portar]
  associated: [buscar, vir, entregar, encomenda, presente, lembrança, sacola]
  expression: [trazer à tona, trazer de volta, trazer à luz, trazer ao mundo]
tomar:
  senses:
    ingerir:
      class: v.t.
      text: Engolir uma bebida, uma sopa, um sorvete ou um remédio.
      example: Vamos tomar um café?
      synonyms: [beber, ingerir]
    tirar:
      class: v.t.
      text: Tirar algo de alguém ou ocupar um lugar à força.
      example: O menino tomou o brinquedo da irmã.
      synonyms: [tirar, arrancar, arrebatar, conquistar]
      antonyms: [devolver, dar]
    receber:
      class: v.t.
      text: Receber sobre si o efeito de algo, como sol, chuva ou um susto.
      example: Tomei chuva na volta e fiquei ensopado.
      synonyms: [pegar, levar, apanhar]
    adotar:
      class: v.t.
      text: Assumir uma atitude ou pôr em prática uma medida.
      example: Chegou a hora de tomar uma decisão.
      synonyms: [adotar, assumir]
    transporte:
      class: v.t.
      text: Entrar num meio de transporte ou seguir por um caminho.
      example: Tomamos o primeiro trem da manhã.
      synonyms: [pegar, apanhar]
    ocupar:
      class: v.t.
      text: Ocupar tempo ou espaço.
      example: A mudança tomou o sábado inteiro.
      synonyms: [ocupar, consumir]
  family: [tomada, retomar, retomada, tomador]
  associated: [gole, copo, remédio, suco, engolir]
  expression: [tomar banho, tomar conta, tomar cuidado, tomar jeito, tomar partido, tomar as dores, toma lá dá cá]
pegar:
  senses:
    segurar:
      class: v.t.
      text: Alcançar algo com a mão e ficar com ele.
      example: Pega aquela caneta para mim?
      synonyms: [apanhar, agarrar, segurar, catar]
      antonyms: [largar, soltar]
    transporte:
      class: v.t.
      text: Embarcar num veículo ou entrar por um caminho.
      example: Pego dois ônibus para chegar ao trabalho.
      synonyms: [tomar, apanhar]
      antonyms: [perder]
    doenca:
      class: v.t.
      text: Ficar com uma doença ou uma mania vinda de outros.
      example: A turma inteira pegou catapora.
      synonyms: [contrair, adquirir, apanhar]
    flagrar:
      class: v.t.
      text: Alcançar quem foge ou surpreender quem faz algo escondido.
      example: Peguei o cachorro comendo meu chinelo.
      synonyms: [flagrar, surpreender, capturar]
    vingar:
      class: v.i.
      text: Começar a funcionar ou firmar-se, como um motor, uma muda de planta ou uma moda.
      example: O apelido pegou e ninguém mais lembra o nome dele.
      synonyms: [vingar, emplacar]
    entender:
      class: v.t.
      labels: [informal]
      text: Entender ou aprender algo.
      example: Ela pega a matéria muito rápido.
      synonyms: [entender, captar, sacar]
    beijar:
      class: v.t.
      labels: [slang, brazil]
      text: Beijar alguém ou ter um caso rápido, sem compromisso.
      example: Ele jura que não pegou ninguém no carnaval.
      synonyms: [ficar]
  family: [pegada, pegador, pega-pega, pegadinha, pegajoso, apegar-se]
  associated: [mão, alcançar, buscar]
  expression: [pegar no sono, pegar fogo, pegar no pé, pegar leve, pegar mal, pegar o jeito, pegar ou largar]
tirar:
  senses:
    retirar:
      class: v.t.
      text: Fazer algo ou alguém sair de onde está.
      example: Tira o bolo do forno antes que queime.
      synonyms: [retirar, remover, extrair, sacar]
      antonyms: [pôr, colocar, botar]
    despir:
      class: v.t.
      text: Livrar o corpo de uma roupa, de um calçado ou de um acessório.
      example: Aqui em casa a gente tira o sapato na porta.
      synonyms: [despir, descalçar]
      antonyms: [vestir, calçar]
    obter:
      class: v.t.
      text: Conseguir uma nota, um documento ou um prêmio.
      example: Tirei nove em matemática!
      synonyms: [obter, conseguir, alcançar]
    privar:
      class: v.t.
      text: Deixar alguém sem algo que tinha.
      example: Essa dívida está me tirando o sono.
      synonyms: [tomar, roubar, privar]
      antonyms: [dar, devolver]
    imagem:
      class: v.t.
      text: Produzir uma foto ou uma cópia.
      example: Você pode tirar uma foto da gente?
      synonyms: [bater, fazer]
    subtrair:
      class: v.t.
      text: Descontar um número de outro.
      example: Se tirar três de dez, sobram sete.
      synonyms: [subtrair, descontar]
      antonyms: [somar]
    zombar:
      class: v.t./i.
      labels: [slang, brazil]
      text: Fazer alguém de bobo ou tratá-lo sem respeito.
      example: Trinta reais por um pastel? Você está me tirando!
      synonyms: [zoar, zombar, debochar]
  family: [tirada, tiragem, retirada, tira-gosto, tira-teima]
  narrower: [arrancar, raspar, descascar, desenterrar]
  expression: [tirar sarro, tirar de letra, tirar onda, tirar do sério, tirar a limpo, tirar o chapéu, tirar o cavalinho da chuva]
parecer:
  senses:
    aparentar:
      class: v.lig.
      text: Dar a impressão de ser ou de estar de certo jeito.
      example: Você parece cansada hoje.
      synonyms: [aparentar]
    semelhanca:
      class: v.pron.
      text: Ter traços ou modos quase iguais aos de outro.
      example: O caçula se parece muito com o avô.
      synonyms: [lembrar, assemelhar-se, puxar]
      antonyms: [diferir]
    provavel:
      class: v.i.
      text: Ser provável, pelo que se vê ou se ouve dizer.
      example: Parece que amanhã não vai ter aula.
    opiniao:
      class: s.m.
      text: Opinião de um especialista sobre um caso, em geral dada por escrito.
      example: A obra só começa depois do parecer da engenheira.
      synonyms: [opinião, avaliação, laudo, juízo]
  family: [parecido, parecença, parecerista, transparecer]
  associated: [aparência, impressão, semelhança, aspecto, sósia, ilusão]
  expression: [ao que parece, até parece, parece mentira]
precisar:
  senses:
    necessitar:
      class: v.t.
      text: Não poder passar sem alguma coisa ou alguém.
      example: As plantas precisam de luz e de água.
      synonyms: [necessitar, carecer, requerer]
      antonyms: [dispensar, prescindir]
    obrigacao:
      class: v.aux.
      text: Junto de outro verbo, indica que algo tem de ser feito.
      example: Preciso sair antes das seis.
      synonyms: [ter, dever]
    especificar:
      class: v.t.
      labels: [formal]
      text: Indicar algo com exatidão.
      example: A testemunha não soube precisar o horário.
      synonyms: [especificar, determinar, definir]
  family: [preciso, precisão, precisado, precisamente, impreciso]
  associated: [necessidade, falta, urgência, ajuda, depender, essencial, carência]
conseguir:
  senses:
    capaz:
      class: v.t.
      text: Ser capaz de fazer algo, apesar da dificuldade.
      example: Não consigo abrir este pote.
      synonyms: [poder, lograr]
      antonyms: [fracassar, falhar]
    obter:
      class: v.t.
      text: Passar a ter aquilo que se buscava.
      example: Ela conseguiu uma bolsa de estudos.
      synonyms: [obter, alcançar, conquistar, arranjar, arrumar, descolar]
      antonyms: [perder]
  associated: [tentar, esforço, sucesso, conquista, objetivo, meta, vitória, êxito, persistência, vencer, resultado]
tentar:
  senses:
    esforcar:
      class: v.t./i.
      text: Fazer esforço para conseguir algo, sem saber se vai dar certo.
      example: Tentei ligar três vezes, mas ninguém atendeu.
      synonyms: [procurar, buscar, experimentar, arriscar]
      antonyms: [desistir]
    seduzir:
      class: v.t.
      text: Despertar em alguém a vontade de fazer o que talvez não devesse.
      example: Não me tenta com esse pudim!
      synonyms: [seduzir, atrair, provocar, atiçar]
  family: [tentativa, tentação, tentador]
  associated: [conseguir, insistir, esforço, chance, errar, persistir, risco]
  expression: [tentar a sorte, não custa tentar, tentar a vida]
usar:
  senses:
    utilizar:
      class: v.t.
      text: Servir-se de alguma coisa para um fim.
      example: Posso usar o seu carregador?
      synonyms: [utilizar, empregar, aplicar]
    vestir:
      class: v.t.
      text: Trazer no corpo uma roupa, um acessório ou um tipo de penteado.
      example: Uso óculos desde os sete anos.
      synonyms: [vestir, trajar, portar]
    explorar:
      class: v.t.
      text: Tirar proveito de uma pessoa sem se importar com ela.
      example: Ele usou o amigo para se aproximar do chefe.
      synonyms: [explorar, manipular]
  family: [uso, usado, usuário, usual, desuso, abusar, reusar]
  associated: [ferramenta, utensílio, útil, utilidade, manusear, gastar]
  expression: [usar a cabeça, usar e abusar, modo de usar]
tornar:
  senses:
    virar:
      class: v.pron.
      text: Passar a ser algo que não era antes.
      example: A vila se tornou uma cidade grande.
      synonyms: [virar, ficar]
      antonyms: [permanecer]
    transformar:
      class: v.t.
      text: Fazer algo ou alguém ganhar uma nova qualidade.
      example: A música torna a viagem mais curta.
      synonyms: [deixar, fazer, transformar, converter]
    repetir:
      class: v.aux.
      text: Seguido de “a”, indica que a ação acontece de novo.
      example: O telefone parou e logo tornou a tocar.
      synonyms: [voltar]
  family: [retornar, retorno]
  associated: [mudar, mudança, transformação, metamorfose, evoluir, ser, crescer]
  expression: [tornar público, tornar realidade]
existir:
  senses:
    real:
      class: v.i.
      text: Fazer parte da realidade, e não só da imaginação.
      example: Será que existe vida em outros planetas?
      synonyms: [haver, ser]
      antonyms: [inexistir]
    durar:
      class: v.i.
      text: Continuar vivo ou em atividade.
      example: Essa padaria existe há oitenta anos.
      synonyms: [viver, durar, subsistir, perdurar]
      antonyms: [desaparecer, acabar]
  family: [existência, existente, existencial, inexistente, coexistir, preexistir, existencialismo]
  associated: [realidade, vida, real, mundo, presença]
