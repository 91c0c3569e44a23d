trabalhar:
  senses:
    profissao:
      class: v.t./i.
      text: Exercer uma profissão ou fazer um serviço, em geral em troca de dinheiro.
      example: Minha irmã trabalha num hospital.
      synonyms: [labutar, trampar, laborar]
      antonyms: [descansar, folgar, vadiar]
    dedicar:
      class: v.t.
      text: Dedicar esforço a algo para criá-lo ou melhorá-lo.
      example: Preciso trabalhar a minha paciência.
      synonyms: [exercitar, desenvolver, aprimorar]
    funcionar:
      class: v.i.
      text: Estar em funcionamento, falando de uma máquina ou de um órgão do corpo.
      example: O coração trabalha dia e noite.
      synonyms: [funcionar, operar]
      antonyms: [parar]
  family: [trabalho, trabalhador, trabalhoso, trabalhista, trabalheira]
  associated: [emprego, salário, profissão, chefe, escritório, expediente, colega]
  expression: [trabalhar duro, trabalhar por conta própria]
comprar:
  senses:
    adquirir:
      class: v.t./i.
      text: Passar a ser dono de algo dando dinheiro em troca.
      example: Comprei uma dúzia de bananas na feira.
      synonyms: [adquirir]
      antonyms: [vender]
    subornar:
      class: v.t.
      text: Dar dinheiro ou vantagens a alguém para que aja de modo desonesto.
      example: Tentaram comprar o fiscal e foram presos.
      synonyms: [subornar, corromper]
    acreditar:
      class: v.t.
      labels: [informal]
      text: Deixar-se convencer por uma ideia ou por uma história.
      example: A equipe comprou a proposta na hora.
      synonyms: [aceitar, abraçar]
      antonyms: [rejeitar]
  family: [compra, comprador, recomprar]
  narrower: [arrematar, importar]
  associated: [dinheiro, loja, preço, pagar, mercado, cliente, desconto]
  expression: [comprar briga, comprar gato por lebre, comprar fiado, comprar a ideia]
vender:
  senses:
    negociar:
      class: v.t./i.
      text: Entregar algo a alguém em troca de dinheiro.
      example: Ela vende brigadeiro na porta da faculdade.
      synonyms: [comercializar, negociar]
      antonyms: [comprar, adquirir]
    saida:
      class: v.i.
      text: Ter muita procura, falando de um produto.
      example: Guarda-chuva vende bem em janeiro.
      synonyms: [sair]
    corromper:
      class: v.pron.
      text: Abrir mão do que acha certo em troca de dinheiro ou vantagem.
      example: Aquele juiz nunca se vendeu.
  family: [venda, vendedor, revender, revenda, vendável]
  narrower: [leiloar, exportar, liquidar]
  associated: [loja, freguês, lucro, comércio, mercadoria]
  expression: [vender o peixe, vender como água, vender saúde, para dar e vender]
pagar:
  senses:
    dinheiro:
      class: v.t./i.
      text: Dar o dinheiro que se deve por uma compra, um serviço ou uma dívida.
      example: Deixa que hoje eu pago o almoço.
      synonyms: [quitar, saldar, bancar, custear, remunerar]
      antonyms: [receber, dever]
    castigo:
      class: v.t./i.
      text: Sofrer as consequências de um erro.
      example: A turma toda pagou pela bagunça de dois alunos.
      synonyms: [expiar, responder]
    retribuir:
      class: v.t.
      text: Dar algo de volta por aquilo que se recebeu.
      example: Nem sei como pagar tanta gentileza.
      synonyms: [retribuir, recompensar]
    fingir:
      class: v.t.
      labels: [slang, brazil]
      text: Seguido de “de”, querer parecer o que não é.
      example: Ele adora pagar de intelectual.
      synonyms: [bancar, posar]
  family: [pagamento, pagador, pago, pagante, impagável]
  associated: [dinheiro, conta, boleto, cartão, troco]
  expression: [pagar o pato, pagar mico, pagar para ver, pagar caro, pagar na mesma moeda, pagar a língua]
ganhar:
  senses:
    presente:
      class: v.t.
      text: Receber algo de presente ou por sorte.
      example: Ganhei um violão de aniversário.
      synonyms: [receber]
      antonyms: [dar]
    vencer:
      class: v.t./i.
      text: Sair-se melhor que os outros num jogo ou numa disputa.
      example: Nossa escola ganhou a gincana.
      synonyms: [vencer, triunfar, conquistar]
      antonyms: [perder]
    salario:
      class: v.t./i.
      text: Receber dinheiro por um trabalho ou um negócio.
      example: Quanto ganha um piloto de avião?
      synonyms: [receber, faturar, lucrar, embolsar]
      antonyms: [gastar, perder]
    adquirir:
      class: v.t.
      text: Passar a ter mais de alguma coisa.
      example: A bicicleta ganhou velocidade na descida.
      synonyms: [adquirir, pegar]
      antonyms: [perder]
  family: [ganho, ganhador, ganha-pão]
  associated: [prêmio, presente, vitória, salário, medalha, sorteio]
  expression: [ganhar a vida, ganhar tempo, ganhar o dia, ganhar de lavada, ganhar no grito, ganhar terreno]
perder:
  senses:
    extraviar:
      class: v.t.
      text: Ficar sem algo por não saber onde foi parar.
      example: É o terceiro guarda-chuva que eu perco este ano.
      synonyms: [extraviar]
      antonyms: [achar, encontrar, recuperar]
    derrota:
      class: v.t./i.
      text: Ser vencido num jogo ou numa disputa.
      example: Perdemos a final nos pênaltis.
      antonyms: [ganhar, vencer]
    privar:
      class: v.t.
      text: Deixar de ter algo ou alguém que fazia parte da sua vida.
      example: Com as aulas, ela perdeu o medo de água.
      antonyms: [ganhar, manter, conservar]
    ocasiao:
      class: v.t.
      text: Não chegar a tempo para algo ou não o aproveitar.
      example: Acordei tarde e perdi o ônibus.
      antonyms: [pegar, aproveitar]
    caminho:
      class: v.pron.
      text: Ficar sem saber onde está ou por onde seguir.
      example: A gente se perdeu na trilha.
  family: [perda, perdido, perdedor, perdição, imperdível]
  associated: [derrota, prejuízo, procurar, sumir]
  expression: [perder a cabeça, perder tempo, perder a hora, perder de vista, perder o fio da meada, perder as estribeiras, pôr a perder]
gastar:
  senses:
    dinheiro:
      class: v.t./i.
      text: Usar dinheiro para comprar ou pagar algo.
      example: Gastei a mesada toda em figurinhas.
      synonyms: [despender, desembolsar]
      antonyms: [economizar, poupar, guardar]
    consumir:
      class: v.t.
      text: Usar algo que vai diminuindo, como tempo, água ou energia.
      example: Banho demorado gasta muita água.
      synonyms: [consumir, usar]
      antonyms: [economizar, poupar]
    desgastar:
      class: v.t./i.
      text: Estragar aos poucos, de tanto usar.
      example: Gastei a sola do sapato procurando emprego.
      synonyms: [desgastar, puir, corroer]
  family: [gasto, gastador, gastança, desgaste]
  narrower: [esbanjar, desperdiçar, torrar]
  associated: [dinheiro, despesa, orçamento, comprar]
  expression: [gastar saliva, gastar o latim, gastar os tubos]
custar:
  senses:
    preco:
      class: v.t.
      text: Ter certo preço.
      example: Quanto custa a passagem para Salvador?
      synonyms: [valer, sair]
    dificuldade:
      class: v.t./i.
      text: Ser difícil ou levar muito tempo.
      example: Com aquele calor, o sono custou a chegar.
      synonyms: [demorar, tardar]
    consequencia:
      class: v.t.
      text: Causar a perda de algo ou exigir um sacrifício.
      example: Um minuto de distração custou o título ao time.
  family: [custo, custoso, custear, custeio, custo-benefício]
  associated: [preço, caro, barato, etiqueta]
  expression: [custar os olhos da cara, custe o que custar, custar caro, não custa nada]
receber:
  senses:
    obter:
      class: v.t.
      text: Passar a ter aquilo que alguém deu, mandou ou entregou.
      example: Recebi sua mensagem só agora.
      synonyms: [ganhar, obter]
      antonyms: [dar, enviar, mandar]
    salario:
      class: v.t./i.
      text: Ter em mãos o salário ou outro dinheiro a que se tem direito.
      example: Te pago assim que eu receber.
      synonyms: [embolsar, ganhar]
      antonyms: [pagar]
    acolher:
      class: v.t./i.
      text: Acolher quem chega à sua casa ou ao seu local de trabalho.
      example: Minha avó recebe todo mundo com café e bolo.
      synonyms: [acolher, recepcionar, hospedar, atender]
      antonyms: [expulsar]
  family: [recebimento, recibo, recepção, receptor, receptivo, recepcionista]
  associated: [entrega, carta, presente, destinatário, visita]
  expression: [receber de braços abertos, receber alta]
emprestar:
  senses:
    ceder:
      class: v.t.
      text: Deixar alguém usar algo seu por um tempo, com a condição de devolver.
      example: Me empresta a borracha?
      synonyms: [ceder]
    conferir:
      class: v.t.
      labels: [figurative]
      text: Dar a algo uma qualidade ou um talento seu.
      example: A atriz emprestou a voz à heroína do desenho.
      synonyms: [dar, conferir]
  family: [empréstimo, emprestado]
  associated: [devolver, dever, dívida, juro, banco, biblioteca, favor, credor]
  expression: [pedir emprestado, pegar emprestado]
cobrar:
  senses:
    preco:
      class: v.t./i.
      text: Pedir certo valor por algo ou pedir o pagamento de uma dívida.
      example: O pintor cobrou mil reais pelo serviço.
      antonyms: [pagar]
    exigir:
      class: v.t.
      text: Insistir para que alguém faça o que deve ou o que prometeu.
      example: Os moradores cobram da prefeitura o conserto da ponte.
      synonyms: [exigir, reivindicar, reclamar]
    falta:
      class: v.t.
      labels: [sport]
      text: Pôr a bola em jogo numa falta, num pênalti, num lateral ou num escanteio.
      example: A capitã cobrou o pênalti no canto.
      synonyms: [bater]
  family: [cobrança, cobrador, autocobrança]
  associated: [dívida, preço, conta, boleto, taxa, credor, prazo]
  expression: [ligar a cobrar, cobrar seu preço]
roubar:
  senses:
    furtar:
      class: v.t./i.
      text: Pegar para si o que é de outro, à força ou às escondidas.
      example: Roubaram minha bicicleta na porta do mercado.
      synonyms: [furtar, surrupiar, afanar, subtrair]
      antonyms: [devolver, restituir]
    trapacear:
      class: v.t./i.
      labels: [informal]
      text: Desrespeitar as regras de um jogo para levar vantagem ou favorecer alguém.
      example: Meu avô rouba no baralho e ainda dá risada.
      synonyms: [trapacear]
    tomar:
      class: v.t.
      labels: [figurative]
      text: Tomar de alguém o tempo, a atenção ou o sossego.
      example: Posso roubar cinco minutos do seu almoço?
      synonyms: [tomar, tirar]
  family: [roubo, roubalheira, roubada, antirroubo]
  narrower: [assaltar, saquear, pilhar]
  associated: [ladrão, crime, polícia]
  expression: [roubar a cena, roubar o coração, roubar a bola]
trocar:
  senses:
    permutar:
      class: v.t.
      text: Dar uma coisa e receber outra no lugar.
      example: Troco três figurinhas por essa brilhante.
      synonyms: [permutar, barganhar, intercambiar]
    substituir:
      class: v.t.
      text: Tirar algo e pôr outro em seu lugar.
      example: Você sabe trocar pneu?
      synonyms: [substituir, mudar]
      antonyms: [manter]
    confundir:
      class: v.t.
      text: Tomar uma coisa por outra, sem querer.
      example: Troquei o sal pelo açúcar e estraguei o café.
      synonyms: [confundir, inverter]
    roupa:
      class: v.pron.
      text: Tirar uma roupa e vestir outra.
      example: Vou me trocar e já desço.
    dinheiro:
      class: v.t.
      text: Dar uma nota e receber o mesmo valor em notas menores ou em outra moeda.
      example: O senhor troca uma nota de cem?
  family: [troca, troco, trocado, trocador, trocadilho]
  associated: [escambo, câmbio, substituto]
  expression: [trocar ideia, trocar as bolas, trocar seis por meia dúzia, trocar os pés pelas mãos, trocar em miúdos, trocar figurinhas]
valer:
  senses:
    preco:
      class: v.t.
      text: Ter certo preço ou certa importância.
      example: Essa moeda antiga vale uma fortuna.
      synonyms: [custar, equivaler]
    vigorar:
      class: v.i.
      text: Ser aceito pelas regras ou estar em vigor.
      example: O gol não valeu porque o atacante estava impedido.
      synonyms: [contar, vigorar]
    compensar:
      class: v.t.
      text: Ser bom o bastante para compensar um esforço.
      example: A vista lá de cima vale a subida.
      synonyms: [compensar, merecer, justificar]
    recorrer:
      class: v.pron.
      labels: [formal]
      text: Usar algo como meio para conseguir o que se quer.
      example: Ela se valeu da experiência para acalmar a equipe.
      synonyms: [usar, recorrer, utilizar]
  family: [valor, valioso, válido, validade, valia, vale, vale-tudo, valeu]
  associated: [preço, mérito]
  expression: [valer a pena, para valer, valer ouro, fazer valer]
oferecer:
  senses:
    propor:
      class: v.t.
      text: Pôr algo à disposição de alguém, que pode aceitar ou não.
      example: O rapaz ofereceu o lugar a uma senhora.
      synonyms: [ofertar, propor, ceder, dar]
      antonyms: [pedir, negar]
    proporcionar:
      class: v.t.
      text: Ter algo para dar a quem usa ou visita.
      example: O centro cultural oferece aulas gratuitas de teatro.
      synonyms: [proporcionar, fornecer, disponibilizar]
    voluntario:
      class: v.pron.
      text: Dizer que está disposto a fazer algo, sem que ninguém peça.
      example: Ele se ofereceu para lavar a louça.
      synonyms: [prontificar-se]
  family: [oferta, oferecimento, oferenda, oferecido]
  associated: [aceitar, recusar, presente, ajuda, gentileza, proposta]
  expression: [oferecer a outra face, oferecer resistência]
vencer:
  senses:
    ganhar:
      class: v.t./i.
      text: Terminar uma luta, um jogo ou uma eleição à frente do adversário.
      example: A novata venceu a corrida por um segundo.
      synonyms: [ganhar, derrotar, triunfar, bater]
      antonyms: [perder]
    superar:
      class: v.t.
      text: Conseguir passar por uma dificuldade.
      example: Ele venceu a timidez e subiu ao palco.
      synonyms: [superar, dominar, transpor]
      antonyms: [sucumbir]
    prazo:
      class: v.i.
      text: Chegar ao fim do prazo para ser pago, usado ou consumido.
      example: O boleto vence amanhã.
      synonyms: [expirar, caducar]
  family: [vencedor, vencido, invencível, vencimento]
  narrower: [golear, nocautear]
  associated: [vitória, campeão, troféu, pódio, adversário]
  expression: [vencer na vida, vencer pelo cansaço, dar-se por vencido]
economizar:
  senses:
    juntar:
      class: v.t./i.
      text: Gastar menos dinheiro para que sobre uma parte.
      example: Economizei o ano inteiro para essa viagem.
      synonyms: [poupar, guardar, juntar]
      antonyms: [gastar, esbanjar, torrar]
    moderar:
      class: v.t.
      text: Usar algo com cuidado, sem desperdício.
      example: Feche a torneira para economizar água.
      synonyms: [poupar, racionar]
      antonyms: [desperdiçar]
  family: [economia, econômico, economista]
  associated: [poupança, cofrinho, dinheiro, orçamento, desconto, pechinchar, reserva, apertar o cinto]
  expression: [economizar palavras]
alugar:
  senses:
    usar:
      class: v.t.
      text: Pagar para usar por um tempo algo que é de outra pessoa.
      example: Alugamos uma casa na praia para o feriado.
      synonyms: [arrendar, locar]
    ceder:
      class: v.t.
      text: Deixar alguém usar algo seu por um tempo, em troca de pagamento.
      example: Minha tia aluga quartos para estudantes.
      synonyms: [locar, arrendar]
    importunar:
      class: v.t.
      labels: [slang, brazil]
      text: Tomar o tempo de alguém com conversa longa ou pedidos.
      example: O vizinho me alugou por uma hora no portão.
      synonyms: [amolar, importunar]
  family: [aluguel, alugado]
  narrower: [fretar, sublocar]
  associated: [inquilino, proprietário, imobiliária, contrato, fiador, locadora, imóvel]
  expression: [alugar um triplex na cabeça]
começar:
  senses:
    iniciar:
      class: v.t.
      text: Fazer a primeira parte de algo.
      example: Comecei um curso de costura.
      synonyms: [iniciar, principiar, encetar]
      antonyms: [terminar, acabar, concluir, encerrar]
    ter-inicio:
      class: v.i.
      text: Passar a acontecer ou a existir a partir de certo momento ou ponto.
      example: O filme começa às oito.
      synonyms: [principiar, iniciar]
      antonyms: [terminar, acabar]
    auxiliar:
      class: v.aux.
      text: Seguido de “a”, indica o primeiro momento de uma ação.
      example: Foi só estender a roupa que começou a chover.
      synonyms: [passar, desatar]
      antonyms: [parar, deixar]
  family: [começo, recomeçar, recomeço]
  narrower: [estrear, inaugurar]
  associated: [início, largada, primeiro, iniciante]
  expression: [começar do zero, começar com o pé direito, para começar]
acabar:
  senses:
    terminar:
      class: v.t./i.
      text: Chegar ou levar ao fim.
      example: A festa só acabou de manhã.
      synonyms: [terminar, findar, encerrar, concluir, finalizar]
      antonyms: [começar, iniciar]
    esgotar:
      class: v.i.
      text: Ser usado até não sobrar nada.
      example: O gás acabou bem na hora do almoço.
      antonyms: [sobrar]
    recente:
      class: v.aux.
      text: Seguido de “de”, indica que algo aconteceu há pouquíssimo tempo.
      example: O pão acabou de sair do forno.
    resultado:
      class: v.aux.
      text: Junto de outro verbo, indica o que aconteceu no fim, muitas vezes sem ter sido planejado.
      example: Fui só olhar e acabei comprando.
      synonyms: [terminar]
    destruir:
      class: v.t.
      text: Seguido de “com”, destruir algo ou deixar alguém arrasado.
      example: As formigas acabaram com a minha horta.
      synonyms: [destruir, arruinar, arrasar]
  family: [acabado, acabamento, inacabado]
  associated: [fim, final, término, desfecho, último]
  expression: [acabar em pizza, acabou-se o que era doce, que não acaba mais]
terminar:
  senses:
    concluir:
      class: v.t.
      text: Fazer a última parte de algo, deixando-o completo.
      example: Terminei o quebra-cabeça de mil peças.
      synonyms: [concluir, acabar, finalizar, completar, encerrar]
      antonyms: [começar, iniciar]
    ter-fim:
      class: v.i.
      text: Ter o seu fim em certo momento ou lugar.
      example: A trilha termina numa cachoeira.
      synonyms: [acabar, findar]
      antonyms: [começar]
    romper:
      class: v.t./i.
      text: Pôr fim a um namoro.
      example: Eles terminaram, mas continuam amigos.
      synonyms: [romper, desmanchar]
      antonyms: [reatar, voltar]
  family: [término, terminal, terminação, interminável, termo]
  associated: [fim, final, conclusão, pronto, prazo, desfecho]
continuar:
  senses:
    prosseguir:
      class: v.t./i.
      text: Ir adiante com algo, sem parar ou depois de uma pausa.
      example: Amanhã a gente continua a história.
      synonyms: [prosseguir, seguir, retomar]
      antonyms: [parar, interromper, cessar]
    permanecer:
      class: v.lig.
      text: Estar ainda do mesmo jeito ou no mesmo lugar.
      example: Vinte anos depois, a pracinha continua igual.
      synonyms: [permanecer, seguir, ficar]
      antonyms: [mudar]
  family: [continuação, contínuo, continuidade, continuamente, descontinuar]
  associated: [persistir, insistir, durar, sequência, ainda, adiante]
mudar:
  senses:
    alterar:
      class: v.t./i.
      text: Ficar ou deixar diferente do que era.
      example: O bairro mudou muito desde que o metrô chegou.
      synonyms: [alterar, modificar, transformar, variar]
      antonyms: [manter, conservar, permanecer]
    trocar:
      class: v.t.
      text: Deixar uma coisa e passar para outra do mesmo tipo.
      example: Posso mudar de canal?
      synonyms: [trocar]
    casa:
      class: v.pron.
      text: Ir morar em outro lugar.
      example: A família se mudou para o interior.
  family: [mudança, mudado, mutável, imutável, mutação]
  narrower: [melhorar, piorar, adaptar, reformar]
  associated: [novidade, diferente]
  expression: [mudar de ideia, mudar de assunto, mudar da água para o vinho, mudar de ares]
acontecer:
  senses:
    ocorrer:
      class: v.t./i.
      text: Tornar-se fato em certo momento, por acaso ou como foi planejado.
      example: O que aconteceu com o seu braço?
      synonyms: [ocorrer, suceder, haver, rolar]
    sucesso:
      class: v.i.
      labels: [informal, brazil]
      text: Fazer sucesso ou ganhar fama.
      example: A banda era ótima, mas nunca aconteceu.
      synonyms: [estourar, emplacar, decolar]
  family: [acontecimento, acontecido]
  associated: [fato, evento, acaso, imprevisto, notícia, episódio, coincidência]
  expression: [aconteça o que acontecer, fazer e acontecer, acontece nas melhores famílias]
aparecer:
  senses:
    surgir:
      class: v.i.
      text: Passar a ser visto ou ser encontrado.
      example: Depois da chuva apareceu um arco-íris.
      synonyms: [surgir, despontar, emergir]
      antonyms: [desaparecer, sumir]
    comparecer:
      class: v.t./i.
      text: Ir a um lugar, muitas vezes sem hora marcada.
      example: Aparece lá em casa qualquer dia!
      synonyms: [comparecer, vir, pintar]
      antonyms: [faltar]
    exibir:
      class: v.i.
      labels: [informal]
      text: Fazer de tudo para chamar a atenção.
      example: Não liga, ele só quer aparecer.
  family: [aparecimento, aparição, aparência, aparente, aparecido, reaparecer]
  associated: [visível, presença, surpresa, dar as caras]
  expression: [quem é vivo sempre aparece, cresça e apareça]
sumir:
  senses:
    desaparecer:
      class: v.i.
      text: Deixar de ser visto ou de estar onde devia.
      example: Sempre some um pé de meia na máquina.
      synonyms: [desaparecer, evaporar, escafeder-se]
      antonyms: [aparecer, surgir, reaparecer]
    afastar:
      class: v.i.
      labels: [informal]
      text: Ficar muito tempo sem dar notícias.
      example: Você sumiu! Por onde andava?
      synonyms: [desaparecer]
    esconder:
      class: v.t.
      text: Seguido de “com”, fazer com que algo não seja mais achado.
      example: Quem sumiu com o controle remoto?
      synonyms: [esconder, extraviar]
  family: [sumiço, sumido, sumidouro]
  associated: [perder, procurar, mistério, mágica, paradeiro, chá de sumiço]
  expression: [sumir do mapa, sumir de vista]
criar:
  senses:
    inventar:
      class: v.t.
      text: Fazer existir algo novo.
      example: Os alunos criaram um jornal para a escola.
      synonyms: [inventar, conceber, produzir, fundar, gerar]
      antonyms: [destruir, extinguir]
    educar:
      class: v.t.
      text: Sustentar e educar uma criança até que fique adulta.
      example: Ela criou três filhos costurando para fora.
      synonyms: [educar, sustentar]
    animais:
      class: v.t.
      text: Manter animais e cuidar deles, por gosto ou como negócio.
      example: Meu vizinho cria galinhas no quintal.
    causar:
      class: v.t.
      text: Dar origem a uma situação ou passar a ter algo com o tempo.
      example: A mudança de horário criou a maior confusão.
      synonyms: [causar, provocar, gerar]
  family: [criação, criador, criatura, criativo, criatividade, cria, recriar]
  associated: [ideia, imaginação, arte]
  expression: [criar caso, criar coragem, criar juízo, criar raízes, criar asas]
manter:
  senses:
    conservar:
      class: v.t.
      text: Fazer algo continuar do jeito ou no lugar em que está.
      example: A garrafa térmica mantém o café quente.
      synonyms: [conservar, preservar]
      antonyms: [mudar, alterar]
    sustentar:
      class: v.t.
      text: Pagar o que é preciso para alguém viver ou para algo funcionar.
      example: São as doações que mantêm o abrigo.
      synonyms: [sustentar, custear, bancar, financiar]
    reafirmar:
      class: v.t.
      text: Não voltar atrás no que se disse ou decidiu.
      example: O juiz reviu o lance e manteve a decisão.
      synonyms: [confirmar, reafirmar, sustentar]
      antonyms: [revogar, anular]
  family: [manutenção, mantimento, mantenedor]
  associated: [continuar, permanecer, constância, estável]
  expression: [manter a calma, manter contato, manter a palavra, manter distância, manter as aparências, manter a forma]
aumentar:
  senses:
    ampliar:
      class: v.t./i.
      text: Tornar ou ficar maior em tamanho, quantidade ou força.
      example: Aumenta o som, que eu adoro essa música!
      synonyms: [ampliar, elevar, crescer, subir, expandir]
      antonyms: [diminuir, reduzir, abaixar]
    exagerar:
      class: v.t./i.
      text: Contar um fato fazendo-o parecer maior do que foi.
      example: Todo pescador aumenta um pouco as suas histórias.
      synonyms: [exagerar]
      antonyms: [minimizar]
  family: [aumento, aumentativo]
  narrower: [dobrar, triplicar, multiplicar, alargar, alongar]
  associated: [maior, mais, volume, inflação]
  expression: [quem conta um conto aumenta um ponto]
diminuir:
  senses:
    reduzir:
      class: v.t./i.
      text: Tornar ou ficar menor em tamanho, quantidade ou força.
      example: Diminua o fogo e tampe a panela.
      synonyms: [reduzir, baixar, abaixar, minguar, decrescer]
      antonyms: [aumentar, ampliar, crescer]
    rebaixar:
      class: v.t.
      labels: [figurative]
      text: Fazer alguém ou algo parecer ter menos valor.
      example: Ninguém precisa diminuir os outros para brilhar.
      synonyms: [rebaixar, menosprezar, depreciar, desmerecer]
      antonyms: [valorizar, enaltecer]
    subtrair:
      class: v.t./i.
      text: Tirar um número de outro.
      example: No primeiro ano a gente aprende a somar e a diminuir.
      synonyms: [subtrair]
      antonyms: [somar, adicionar]
  family: [diminuição, diminutivo, diminuto]
  narrower: [encurtar, encolher, estreitar, abreviar]
  associated: [menor, menos, desconto, queda]
  expression: [diminuir o ritmo]
faltar:
  senses:
    escassez:
      class: v.t./i.
      text: Não existir ou não haver na quantidade necessária.
      example: Faltou luz no bairro inteiro.
      synonyms: [escassear]
      antonyms: [sobrar, abundar]
    ausencia:
      class: v.t./i.
      text: Não ir a um lugar onde era esperado.
      example: Ela nunca faltou a um ensaio.
      synonyms: [ausentar-se]
      antonyms: [comparecer, ir]
    restar:
      class: v.t./i.
      text: Ser o que ainda resta para algo se completar ou acontecer.
      example: Faltam dez dias para as férias.
      synonyms: [restar]
  family: [falta, faltoso, faltante]
  associated: [ausência, escassez, carência, precisar, chamada]
  expression: [era só o que faltava, faltar com o respeito, faltar com a verdade, faltar um parafuso]
salvar:
  senses:
    perigo:
      class: v.t.
      text: Livrar alguém ou algo da morte ou de um grande perigo.
      example: Os bombeiros salvaram um cavalo da enchente.
      synonyms: [resgatar, socorrer, livrar]
    arquivo:
      class: v.t.
      labels: [technology]
      text: Guardar um arquivo ou uma informação num aparelho, para não perder.
      example: Salva o meu número aí.
      synonyms: [gravar, guardar, armazenar]
      antonyms: [apagar, excluir, deletar]
    compensar:
      class: v.t.
      labels: [figurative]
      text: Impedir que algo seja um fracasso completo.
      example: A sobremesa salvou o jantar.
      antonyms: [estragar, arruinar]
  family: [salvação, salvador, salvamento, salvo, salva-vidas]
  associated: [herói, bombeiro, resgate, socorro, perigo]
  expression: [salvar a pele, salvar a pátria, salvar o dia, salve-se quem puder, salvo pelo gongo]
