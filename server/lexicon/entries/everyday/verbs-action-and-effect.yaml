funcionar:
  senses:
    operar:
      class: v.i.
      text: Fazer direito o trabalho para o qual foi feito.
      example: O controle só funciona se a gente der uma batidinha.
      synonyms: [operar, trabalhar]
      antonyms: [pifar, enguiçar]
    dar-certo:
      class: v.i.
      text: Dar o resultado que se esperava.
      example: O truque do vinagre funcionou e a mancha saiu.
      synonyms: [dar certo, surtir efeito]
      antonyms: [falhar, fracassar]
    abrir:
      class: v.i.
      text: Estar aberto para atender o público.
      example: A biblioteca funciona até as nove.
      synonyms: [abrir, atender]
  family: [função, funcionamento, funcional, funcionário]
  associated: [máquina, motor, aparelho, ligar, defeito, consertar, expediente]
causar:
  senses:
    provocar:
      class: v.t.
      text: Fazer com que algo aconteça.
      example: A chuva causou estragos em vários bairros.
      synonyms: [provocar, gerar, ocasionar, acarretar, produzir, originar]
      antonyms: [evitar, impedir]
    chamar-atencao:
      class: v.i.
      labels: [slang, brazil]
      text: Chamar muita atenção ou criar confusão.
      example: Ela chegou de vestido dourado, pronta para causar.
  family: [causa, causador, causal, causalidade]
  associated: [efeito, consequência, motivo, resultado, dano, impacto]
  expression: [causar boa impressão, causar espanto]
atirar:
  senses:
    lancar:
      class: v.t.
      text: Jogar algo com força, para longe ou contra um alvo.
      example: Os meninos atiravam pedrinhas no lago.
      synonyms: [lançar, jogar, arremessar, tacar]
    disparar:
      class: v.t./i.
      text: Disparar uma arma.
      example: O arqueiro respirou fundo antes de atirar.
      synonyms: [disparar]
    jogar-se:
      class: v.pron.
      text: Lançar o próprio corpo com ímpeto sobre algo.
      example: Chegou do trabalho e se atirou no sofá.
      synonyms: [jogar-se, lançar-se]
  family: [tiro, atirador, atiradeira, atirado]
  associated: [alvo, mirar, pontaria, pedra, flecha, arma]
  expression: [atirar a primeira pedra, atirar para todos os lados]
preparar:
  senses:
    aprontar:
      class: v.t.
      text: Deixar algo pronto para ser usado ou para acontecer.
      example: Preparamos o quarto para a chegada do bebê.
      synonyms: [aprontar, arrumar, organizar]
    comida:
      class: v.t.
      text: Fazer uma comida ou uma bebida.
      example: Vou preparar um chá para você.
      synonyms: [fazer]
    treinar:
      class: v.pron.
      text: Fazer o necessário para estar em condições de enfrentar algo.
      example: Ela se preparou o ano inteiro para a maratona.
      synonyms: [treinar, aprontar-se, capacitar-se]
  family: [preparo, preparação, preparativo, preparado, preparatório, despreparado]
  associated: [planejar, ensaiar, pronto, receita, antecedência]
  expression: [preparar o terreno]
destruir:
  senses:
    arrasar:
      class: v.t.
      text: Estragar algo por completo, até não sobrar nada que sirva.
      example: A onda destruiu nosso castelo de areia.
      synonyms: [arrasar, devastar, destroçar, aniquilar]
      antonyms: [construir, criar, preservar]
    acabar:
      class: v.t.
      labels: [figurative]
      text: Pôr fim a um sentimento, a um plano ou a uma reputação.
      example: Uma mentira pode destruir anos de confiança.
      synonyms: [arruinar, desfazer, liquidar]
  family: [destruição, destruidor, destrutivo, indestrutível]
  narrower: [demolir, implodir, incendiar, despedaçar]
  associated: [ruína, escombros, guerra, terremoto]
entregar:
  senses:
    dar:
      class: v.t.
      text: Passar algo às mãos de quem deve recebê-lo.
      example: O carteiro entregou a encomenda à vizinha.
      synonyms: [dar, passar, levar]
      antonyms: [receber, reter]
    denunciar:
      class: v.t.
      text: Revelar quem fez algo ou aquilo que se queria esconder.
      example: O bigode de chocolate entregou o culpado.
      synonyms: [denunciar, delatar, dedurar]
    render-se:
      class: v.pron.
      text: Parar de lutar ou de fugir.
      example: Cercado, o assaltante se entregou.
      synonyms: [render-se]
      antonyms: [resistir]
    dedicar-se:
      class: v.pron.
      text: Pôr todo o seu tempo e sentimento em algo.
      example: Depois de aposentada, entregou-se à pintura.
      synonyms: [dedicar-se, devotar-se]
  family: [entrega, entregador, entregue]
  narrower: [devolver, distribuir]
  associated: [encomenda, pacote, correio, destinatário, prazo]
  expression: [entregar os pontos, entregar de bandeja]
atacar:
  senses:
    agredir:
      class: v.t./i.
      text: Ir com violência contra alguém ou contra um lugar.
      example: As abelhas só atacam quando se sentem ameaçadas.
      synonyms: [agredir, investir, acometer]
      antonyms: [defender, proteger]
    criticar:
      class: v.t.
      text: Criticar com dureza.
      example: Em vez de mostrar propostas, só atacou o adversário.
      synonyms: [criticar]
      antonyms: [elogiar, defender]
    esporte:
      class: v.i.
      labels: [sport]
      text: Avançar para tentar marcar um gol ou um ponto.
      example: O time atacou o jogo inteiro e não marcou.
    doenca:
      class: v.t./i.
      text: Aparecer com força e causar dano, como fazem as doenças e as pragas.
      example: É só mudar o tempo que a minha rinite ataca.
  family: [ataque, atacante, contra-atacar, inatacável]
  narrower: [bombardear, invadir, assaltar, emboscar]
  associated: [inimigo, arma, alvo, bote]
  expression: [atacar a geladeira]
desaparecer:
  senses:
    sumir:
      class: v.i.
      text: Deixar de ser visto ou não ser mais encontrado.
      example: O mágico fez a moeda desaparecer.
      synonyms: [sumir, evaporar]
      antonyms: [aparecer, surgir]
    acabar:
      class: v.i.
      text: Deixar de existir.
      example: Muitas línguas correm o risco de desaparecer.
      synonyms: [acabar, extinguir-se]
      antonyms: [permanecer]
  family: [desaparecimento, desaparecido, reaparecer]
  associated: [sumiço, perder, procurar, esconder, invisível, mistério, paradeiro]
  expression: [desaparecer do mapa]
escapar:
  senses:
    fugir:
      class: v.t./i.
      text: Conseguir sair de onde se estava preso.
      example: O periquito escapou da gaiola.
      synonyms: [fugir, escapulir, evadir-se]
    livrar-se:
      class: v.t./i.
      text: Ficar livre de um perigo ou de algo desagradável.
      example: Hoje você não escapa de lavar a louça.
      synonyms: [livrar-se, safar-se, salvar-se]
    sem-querer:
      class: v.i.
      text: Sair ou soltar-se sem que a pessoa queira.
      example: Desculpa, era segredo, mas escapou.
    despercebido:
      class: v.t.
      text: Passar sem ser notado ou lembrado.
      example: Nenhum erro escapa a essa revisora.
  family: [escape, escapada, escapatória, escapamento, inescapável]
  associated: [fuga, saída, liberdade, perigo]
  expression: [escapar por um triz, deixar escapar, escapar ileso]
desligar:
  senses:
    aparelho:
      class: v.t.
      text: Fazer um aparelho parar de funcionar, cortando a energia.
      example: Desligue o ferro antes de sair.
      synonyms: [apagar, desativar, desconectar]
      antonyms: [ligar, acender, acionar]
    telefone:
      class: v.t./i.
      text: Encerrar uma conversa por telefone.
      example: Preciso desligar, o ônibus chegou.
      antonyms: [atender]
    distrair-se:
      class: v.pron.
      text: Parar de pensar em algo ou de prestar atenção.
      example: No sítio eu me desligo dos problemas.
      synonyms: [alhear-se, abstrair-se]
    sair:
      class: v.pron.
      text: Deixar de fazer parte de uma empresa ou de um grupo.
      example: Ela se desligou da firma em março.
      synonyms: [sair, afastar-se, desvincular-se]
  family: [desligado, desligamento, religar, ligação]
  associated: [botão, interruptor, tomada, energia, televisão, telefone]
  expression: [desligar na cara]
mover:
  senses:
    deslocar:
      class: v.t.
      text: Fazer algo mudar de lugar ou de posição.
      example: Foram precisos quatro homens para mover o piano.
      synonyms: [deslocar, mexer, movimentar]
      antonyms: [imobilizar, parar]
    mexer-se:
      class: v.pron.
      text: Sair do lugar ou da posição em que estava.
      example: A preguiça se move bem devagar.
      synonyms: [mexer-se, deslocar-se]
    motivar:
      class: v.t.
      labels: [figurative]
      text: Dar a alguém a razão ou o ânimo para agir.
      example: É a curiosidade que move os cientistas.
      synonyms: [motivar, impulsionar, estimular]
  family: [movimento, móvel, imóvel, movediço, remover, locomover-se]
  narrower: [empurrar, puxar, arrastar, girar]
  expression: [mover montanhas, não mover uma palha, mover uma ação]
juntar:
  senses:
    unir:
      class: v.t.
      text: Pôr coisas ou pessoas perto umas das outras ou num mesmo conjunto.
      example: Vamos juntar as mesas para caber todo mundo.
      synonyms: [unir, reunir, agrupar]
      antonyms: [separar, espalhar]
    acumular:
      class: v.t.
      text: Guardar aos poucos, até ter bastante.
      example: Juntei dinheiro dois anos para essa viagem.
      synonyms: [acumular, poupar, guardar]
      antonyms: [gastar]
    acrescentar:
      class: v.t.
      text: Pôr mais uma coisa no que já havia.
      example: Junte o leite e mexa bem.
      synonyms: [acrescentar, adicionar]
    aderir:
      class: v.pron.
      text: Passar a fazer parte de um grupo.
      example: Mais vizinhos se juntaram ao mutirão.
      synonyms: [unir-se, aderir, associar-se]
  family: [junto, junção, junta, conjunto, ajuntamento]
  narrower: [colar, amarrar, emendar, amontoar]
  expression: [juntar forças, juntar os cacos, juntar os trapos]
largar:
  senses:
    soltar:
      class: v.t.
      text: Deixar de segurar.
      example: Larga esse celular e vem jantar.
      synonyms: [soltar]
      antonyms: [segurar, agarrar, pegar]
    deixar:
      class: v.t.
      text: Deixar algo em qualquer lugar, sem cuidado.
      example: Ele larga a toalha molhada em cima da cama.
      synonyms: [deixar]
    abandonar:
      class: v.t.
      text: Deixar de vez uma atividade, um hábito ou uma pessoa.
      example: Largou o emprego e abriu uma padaria.
      synonyms: [abandonar, deixar]
    corrida:
      class: v.i.
      labels: [sport]
      text: Partir no começo de uma corrida.
      example: O piloto largou em último e chegou em terceiro.
      synonyms: [partir, sair]
      antonyms: [chegar]
  family: [largada, largado]
  associated: [cair, mão, desistir, desapego, vício, corrida]
  expression: [largar mão de, largar do pé, não largar o osso]
estragar:
  senses:
    danificar:
      class: v.t.
      text: Deixar algo em mau estado ou sem funcionar.
      example: A maresia estragou a bicicleta.
      synonyms: [danificar, avariar, deteriorar]
      antonyms: [consertar, conservar]
    apodrecer:
      class: v.i.
      text: Ficar ruim para comer ou beber.
      example: O leite estragou fora da geladeira.
      synonyms: [apodrecer, azedar, deteriorar-se]
    arruinar:
      class: v.t.
      text: Tirar a graça ou o sucesso de algo.
      example: Fala baixo, senão você estraga a surpresa.
      synonyms: [arruinar, frustrar, melar]
  family: [estrago, estragado, estraga-prazeres]
  narrower: [quebrar, rasgar, manchar, amassar]
  associated: [defeito, mofo, ferrugem, validade, prejuízo]
separar:
  senses:
    afastar:
      class: v.t.
      text: Pôr longe ou em grupos diferentes o que estava junto.
      example: Aqui em casa a gente separa o lixo.
      synonyms: [dividir, apartar, desunir]
      antonyms: [juntar, unir, misturar]
    reservar:
      class: v.t.
      text: Deixar algo de lado, guardado para alguém ou para depois.
      example: Separei um pedaço de bolo para você.
      synonyms: [reservar, guardar]
    casal:
      class: v.pron.
      text: Deixar de viver como casal.
      example: Meus pais se separaram, mas continuam amigos.
      synonyms: [divorciar-se, romper]
      antonyms: [casar-se]
  family: [separação, separado, separadamente, inseparável]
  narrower: [peneirar, filtrar, isolar, desgrudar]
  associated: [divisória, fronteira, divórcio]
  expression: [separar o joio do trigo]
devolver:
  senses:
    restituir:
      class: v.t.
      text: Dar ou mandar algo de volta ao dono ou ao lugar de onde veio.
      example: Tenho que devolver este livro até sexta.
      synonyms: [restituir]
      antonyms: [reter, tomar]
    retribuir:
      class: v.t.
      text: Responder a um gesto com outro igual.
      example: Ela sorriu, e eu devolvi o sorriso.
      synonyms: [retribuir]
  family: [devolução, devolutiva]
  broader: [entregar]
  narrower: [reembolsar, estornar]
  associated: [emprestar, empréstimo, troco, troca, dono]
  expression: [devolver na mesma moeda]
formar:
  senses:
    compor:
      class: v.t.
      text: Fazer surgir um conjunto ou uma figura pela reunião de partes.
      example: As crianças formaram uma roda no pátio.
      synonyms: [compor, constituir, criar, montar]
      antonyms: [desfazer, desmanchar]
    diplomar-se:
      class: v.pron.
      text: Terminar um curso e receber o diploma.
      example: Minha irmã se forma em dezembro.
      synonyms: [graduar-se, diplomar-se]
    educar:
      class: v.t.
      text: Dar a alguém ensino e preparo para a vida ou para uma profissão.
      example: Essa escola já formou grandes músicos.
      synonyms: [educar, instruir, capacitar]
  family: [forma, formação, formatura, formando, formador, reformar, transformar]
  associated: [grupo, conjunto, diploma, faculdade]
  expression: [formar opinião]
transformar:
  senses:
    mudar:
      class: v.t.
      text: Fazer algo ou alguém ficar muito diferente ou virar outra coisa.
      example: Transformamos a garagem num ateliê.
      synonyms: [converter, mudar, modificar, transfigurar]
      antonyms: [manter, conservar]
    virar:
      class: v.pron.
      text: Passar a ser outra coisa.
      example: A lagarta se transforma em borboleta.
      synonyms: [virar, tornar-se, converter-se]
  family: [transformação, transformador, forma, formar]
  narrower: [reciclar, reformar, adaptar]
  associated: [metamorfose, mudança, evolução, magia]
melhorar:
  senses:
    aprimorar:
      class: v.t./i.
      text: Deixar ou ficar em situação mais favorável ou com mais qualidade do que antes.
      example: Faço caligrafia para melhorar a letra.
      synonyms: [aprimorar, aperfeiçoar, progredir, evoluir]
      antonyms: [piorar]
    sarar:
      class: v.i.
      text: Ir recuperando a saúde.
      example: E aí, melhorou da gripe?
      synonyms: [recuperar-se, sarar, restabelecer-se]
      antonyms: [piorar, adoecer]
  family: [melhor, melhora, melhoria, melhoramento]
  broader: [mudar]
  associated: [progresso, avanço, treino, qualidade, corrigir]
  expression: [melhorar de vida, se melhorar estraga]
recuperar:
  senses:
    reaver:
      class: v.t.
      text: Voltar a ter o que se tinha perdido.
      example: Consegui recuperar as fotos apagadas.
      synonyms: [reaver, recobrar, resgatar, retomar]
      antonyms: [perder]
    sarar:
      class: v.pron.
      text: Voltar a ficar bem depois de uma doença, de um susto ou de um prejuízo.
      example: Ele ainda está se recuperando da cirurgia.
      synonyms: [restabelecer-se, refazer-se, convalescer]
    restaurar:
      class: v.t.
      text: Pôr de novo em bom estado.
      example: A prefeitura vai recuperar o velho coreto.
      synonyms: [restaurar, reformar, revitalizar]
  family: [recuperação, recuperável, irrecuperável]
  associated: [perda, resgate, cura, repouso, fisioterapia]
  expression: [recuperar o fôlego, recuperar o tempo perdido]
consertar:
  senses:
    reparar:
      class: v.t.
      text: Fazer voltar a funcionar ou a servir o que estava quebrado.
      example: Chamei um técnico para consertar a geladeira.
      synonyms: [reparar, arrumar, restaurar]
      antonyms: [quebrar, estragar, danificar]
    corrigir:
      class: v.t.
      labels: [figurative]
      text: Desfazer o mau efeito de um erro.
      example: Tentou consertar a gafe e piorou tudo.
      synonyms: [corrigir, remediar, emendar]
  family: [conserto]
  narrower: [remendar, cerzir, soldar]
  associated: [defeito, ferramenta, oficina, mecânico, técnico, peça, gambiarra]
cobrir:
  senses:
    tapar:
      class: v.t.
      text: Pôr algo por cima, ou estar por cima, protegendo ou escondendo.
      example: Cubra a massa com um pano e deixe crescer.
      synonyms: [tapar, tampar, revestir]
      antonyms: [descobrir, destapar]
    pagar:
      class: v.t.
      text: Ser suficiente para pagar uma despesa, ou assumir esse pagamento.
      example: O seguro não cobre danos de enchente.
      synonyms: [pagar, custear, bancar]
    noticiar:
      class: v.t.
      text: Acompanhar um acontecimento como jornalista, para dar notícia dele.
      example: A repórter viajou para cobrir as eleições.
    substituir:
      class: v.t.
      text: Trabalhar no lugar de quem está ausente.
      example: Vou cobrir as férias de uma colega.
  family: [coberta, cobertor, cobertura, coberto, encobrir, recobrir]
  narrower: [forrar, agasalhar]
  associated: [tampa, lona, telhado]
  expression: [cobrir de beijos, cobrir a oferta]
marcar:
  senses:
    sinalizar:
      class: v.t.
      text: Pôr ou deixar um sinal em algo.
      example: Marque com um xis a resposta certa.
      synonyms: [assinalar, sinalizar]
    agendar:
      class: v.t.
      text: Combinar o dia e a hora de um compromisso.
      example: Marquei dentista para quinta de manhã.
      synonyms: [agendar, combinar, fixar]
      antonyms: [desmarcar, cancelar]
    impressionar:
      class: v.t.
      text: Ficar para sempre na lembrança de alguém.
      example: Esse livro marcou a minha infância.
    indicar:
      class: v.t.
      text: Mostrar uma medida, como fazem o relógio e a balança.
      example: O termômetro marcava quarenta graus.
      synonyms: [indicar, registrar]
    pontuar:
      class: v.t./i.
      labels: [sport]
      text: Fazer um gol ou um ponto.
      example: A camisa nove marcou duas vezes.
  family: [marca, marcação, marcador, marcante, remarcar, demarcar]
  narrower: [sublinhar, grifar, carimbar]
  associated: [agenda, horário, gol]
  expression: [marcar presença, marcar época, marcar bobeira]
afastar:
  senses:
    distanciar:
      class: v.t.
      text: Pôr ou manter mais longe.
      example: Afastamos o sofá para dançar na sala.
      synonyms: [distanciar, arredar, apartar]
      antonyms: [aproximar]
    perder-contato:
      class: v.pron.
      text: Ir para longe ou deixar de conviver com alguém.
      example: Depois da formatura, a turma foi se afastando.
      synonyms: [distanciar-se]
      antonyms: [aproximar-se]
    cargo:
      class: v.t.
      text: Tirar alguém de um cargo ou de uma atividade, em geral por algum tempo.
      example: A lesão afastou o goleiro por três meses.
      antonyms: [reintegrar]
  family: [afastamento, afastado]
  broader: [mover]
  narrower: [afugentar, repelir, enxotar]
  associated: [longe, distância, recuar, separar, licença]
apertar:
  senses:
    pressionar:
      class: v.t.
      text: Fazer força sobre algo ou em volta dele.
      example: Aperte o botão do quinto andar, por favor.
      synonyms: [pressionar, comprimir, premir]
      antonyms: [soltar]
    ajustar:
      class: v.t.
      text: Deixar mais firme ou mais justo.
      example: Falta apertar os parafusos da cadeira.
      synonyms: [ajustar, arrochar]
      antonyms: [afrouxar, alargar]
    incomodar:
      class: v.t./i.
      text: Incomodar por estar justo demais.
      example: Este sapato aperta no dedinho.
    intensificar:
      class: v.i.
      text: Ficar mais forte ou mais difícil de aguentar.
      example: Quando a saudade aperta, eu ligo para casa.
      synonyms: [aumentar, intensificar-se]
      antonyms: [diminuir, abrandar]
  family: [aperto, apertado, apertão, desapertar]
  narrower: [espremer, beliscar]
  associated: [botão, parafuso, nó, abraço]
  expression: [apertar a mão, apertar o cinto, apertar o passo]
aproximar:
  senses:
    chegar-perto:
      class: v.pron.
      text: Chegar mais perto, no espaço ou no tempo.
      example: O gato se aproximou sem fazer barulho.
      synonyms: [achegar-se, acercar-se, avizinhar-se]
      antonyms: [afastar-se, distanciar-se]
    trazer-perto:
      class: v.t.
      text: Pôr uma coisa mais perto de outra.
      example: Aproxime o cartão da máquina.
      synonyms: [achegar]
      antonyms: [afastar, distanciar]
    unir:
      class: v.t.
      text: Tornar pessoas mais amigas ou mais íntimas.
      example: A viagem aproximou os dois irmãos.
      synonyms: [unir]
      antonyms: [afastar, separar]
  family: [próximo, aproximação, aproximado, aproximadamente, proximidade, reaproximar]
  associated: [perto, chegar, encostar, distância, contato]
