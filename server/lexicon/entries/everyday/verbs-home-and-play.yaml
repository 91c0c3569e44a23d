abrir:
  senses:
    passagem:
      class: v.t./i.
      text: Mover ou tirar o que tapa algo, deixando passar ou ver o que há dentro.
      example: Abre a janela para entrar um ar.
      synonyms: [destampar, descerrar, destapar]
      antonyms: [fechar, tampar, cerrar]
    estender:
      class: v.t.
      text: Afastar ou esticar as partes de algo que estava junto ou dobrado.
      example: O pavão abriu a cauda bem na nossa frente.
      synonyms: [estender, desdobrar]
      antonyms: [fechar, dobrar]
    funcionar:
      class: v.i.
      text: Começar a atender o público.
      example: A padaria abre às seis.
      antonyms: [fechar]
    iniciar:
      class: v.t.
      text: Dar começo a um negócio, a uma conta ou a um evento.
      example: As irmãs abriram um salão no bairro.
      synonyms: [inaugurar, fundar, montar, iniciar]
      antonyms: [encerrar, fechar]
    desabafar:
      class: v.pron.
      text: Contar a alguém o que se sente de verdade.
      example: Ele só se abre com a irmã.
      synonyms: [desabafar]
    tempo:
      class: v.i.
      text: Ficar sem nuvens, falando do céu ou do tempo.
      example: Se o tempo abrir, vamos à praia.
      synonyms: [clarear, limpar]
      antonyms: [fechar, nublar]
  family: [aberto, abertura, abridor, reabrir]
  narrower: [escancarar, entreabrir, destrancar, arrombar, desembrulhar]
  associated: [porta, chave, janela]
  expression: [abrir mão, abrir o jogo, abrir o olho, abrir o coração, abrir o apetite, abrir o bico]
fechar:
  senses:
    tapar:
      class: v.t./i.
      text: Pôr no lugar a porta, a tampa ou o que impede a passagem ou a visão.
      example: Fecha o portão, senão o cachorro foge.
      synonyms: [cerrar, tampar, tapar]
      antonyms: [abrir]
    encerrar:
      class: v.t./i.
      text: Parar de funcionar, no fim do dia ou para sempre.
      example: O último cinema de rua da cidade fechou.
      synonyms: [encerrar]
      antonyms: [abrir, inaugurar]
    acordo:
      class: v.t./i.
      text: Concluir um negócio ou deixar algo combinado.
      example: Fechamos o contrato ontem à tarde.
      synonyms: [firmar, selar, acertar, concluir]
    tempo:
      class: v.i.
      text: Ficar escuro e cheio de nuvens, falando do tempo.
      example: O tempo fechou de repente e corri para tirar a roupa do varal.
      synonyms: [nublar, escurecer]
      antonyms: [abrir, clarear]
    transito:
      class: v.t.
      labels: [informal, brazil]
      text: Entrar de repente na frente de outro veículo.
      example: Um caminhão me fechou na avenida.
      synonyms: [cortar]
  family: [fechado, fechadura, fecho, fechamento, fechada]
  narrower: [trancar, lacrar, vedar, abotoar]
  associated: [porta, cadeado, tampa]
  expression: [fechar a cara, fechar os olhos, fechar com chave de ouro, fechar o bico, fechar a conta]
colocar:
  senses:
    por:
      class: v.t.
      text: Fazer algo ou alguém ficar em certo lugar ou situação.
      example: Coloque os pratos na prateleira de cima.
      synonyms: [pôr, botar, posicionar, depositar]
      antonyms: [tirar, retirar, remover]
    vestir:
      class: v.t.
      text: Ajeitar no corpo uma roupa ou um acessório.
      example: Coloca um boné, que o sol está forte.
      synonyms: [pôr, vestir, botar]
      antonyms: [tirar]
    expor:
      class: v.t.
      text: Apresentar uma ideia ou uma questão numa conversa.
      example: Ela colocou o problema com muita clareza.
      synonyms: [expor, apresentar, propor]
  family: [colocação, colocado, recolocar]
  narrower: [encaixar, pendurar, instalar, inserir, empilhar]
  associated: [lugar, posição]
  expression: [colocar em prática, colocar em dia, colocar-se no lugar do outro]
segurar:
  senses:
    agarrar:
      class: v.t.
      text: Manter algo firme nas mãos para que não caia nem escape.
      example: Segura a escada enquanto eu troco a lâmpada.
      synonyms: [agarrar, sustentar, firmar, prender]
      antonyms: [soltar, largar]
    conter:
      class: v.t.
      text: Impedir que algo avance, saia ou apareça.
      example: Não consegui segurar o riso.
      synonyms: [conter, reprimir, controlar, deter]
      antonyms: [soltar, liberar]
    aguentar:
      class: v.t.
      labels: [informal]
      text: Dar conta de uma situação difícil.
      example: Ela segurou sozinha as despesas da casa.
      synonyms: [aguentar, suportar, bancar]
  family: [seguro, segurança, assegurar]
  narrower: [empunhar]
  associated: [mão, alça, corrimão, firme]
  expression: [segurar vela, segurar as pontas, segurar a barra, segurar a onda, segurar a língua]
puxar:
  senses:
    trazer:
      class: v.t.
      text: Fazer força para trazer algo em sua direção ou arrastá-lo atrás de si.
      example: Os pescadores puxaram a rede até a areia.
      synonyms: [arrastar, tracionar]
      antonyms: [empurrar]
    parecer:
      class: v.t.
      text: Herdar a aparência ou o jeito de um parente.
      example: Na teimosia, ela puxou ao pai.
    iniciar:
      class: v.t.
      text: Começar uma conversa, um canto ou um gesto que outros acompanham.
      example: Foi o meu tio que puxou a salva de palmas.
      synonyms: [iniciar, começar]
    consumir:
      class: v.t.
      labels: [informal]
      text: Gastar ou exigir muito.
      example: Essa geladeira velha puxa muita energia.
      synonyms: [consumir, gastar, exigir]
  family: [puxão, puxador, puxado, puxada, repuxar]
  narrower: [rebocar, guinchar]
  associated: [corda, gaveta, força]
  expression: [puxar assunto, puxar o saco, puxar o tapete, puxar a orelha, puxar ferro, puxar a brasa para a sua sardinha]
empurrar:
  senses:
    afastar:
      class: v.t.
      text: Fazer força contra algo ou alguém para movê-lo para a frente ou para longe.
      example: A bateria arriou e tivemos que empurrar o carro.
      synonyms: [impelir, impulsionar]
      antonyms: [puxar]
    impor:
      class: v.t.
      labels: [informal]
      text: Fazer alguém aceitar ou comprar o que não queria.
      example: O vendedor tentou me empurrar um seguro.
      synonyms: [impingir, impor]
    adiar:
      class: v.t.
      labels: [informal]
      text: Deixar algo para mais tarde.
      example: Empurraram a reunião para depois do feriado.
      synonyms: [adiar, protelar, postergar]
      antonyms: [antecipar]
  family: [empurrão, empurra-empurra, empurrãozinho]
  broader: [mover]
  associated: [força, carrinho, balanço, tranco, impulso]
  expression: [empurrar com a barriga, empurrar goela abaixo, jogo de empurra]
bater:
  senses:
    golpear:
      class: v.t./i.
      text: Dar pancadas em algo ou em alguém.
      example: Bata na porta antes de entrar.
      synonyms: [golpear]
    colidir:
      class: v.t./i.
      text: Ir com força contra um obstáculo.
      example: Bati o dedinho na quina da cama.
      synonyms: [colidir, chocar, trombar, esbarrar]
    misturar:
      class: v.t.
      text: Mexer ingredientes com força e rapidez, à mão ou com um aparelho.
      example: Bata as claras até ficarem firmes.
      synonyms: [misturar, agitar]
    pulsar:
      class: v.t./i.
      text: Mover-se num ritmo repetido, como o coração ou as asas.
      example: Meu coração bateu mais forte quando ela chegou.
      synonyms: [pulsar, palpitar]
    superar:
      class: v.t.
      text: Vencer um adversário ou passar de uma marca.
      example: A nadadora bateu o próprio recorde.
      synonyms: [superar, vencer, derrotar, quebrar]
    coincidir:
      class: v.t./i.
      labels: [informal]
      text: Estar de acordo com outra informação.
      example: A sua versão não bate com a dele.
      synonyms: [coincidir, conferir, corresponder]
      antonyms: [divergir]
    sensacao:
      class: v.i.
      labels: [informal]
      text: Chegar de repente, falando de um sentimento ou de uma vontade.
      example: Depois do almoço bateu um sono danado.
      synonyms: [dar, vir]
  family: [batida, batedeira, batimento, batedor, rebater, bate-papo]
  narrower: [socar, martelar, esmurrar]
  associated: [pancada]
  expression: [bater papo, bater palmas, bater perna, bater o pé, bater as botas, bater o martelo, bater boca, bater na mesma tecla]
quebrar:
  senses:
    partir:
      class: v.t./i.
      text: Fazer ou ficar em pedaços por causa de uma pancada, de uma queda ou de muita força.
      example: O vaso caiu da mesa e quebrou.
      synonyms: [partir, despedaçar, romper, espatifar]
      antonyms: [consertar, colar]
    enguicar:
      class: v.t./i.
      text: Parar ou fazer parar de funcionar.
      example: A máquina de lavar quebrou cheia de roupa.
      synonyms: [estragar, enguiçar, pifar, avariar]
      antonyms: [consertar, funcionar]
    descumprir:
      class: v.t.
      text: Deixar de cumprir uma regra ou uma promessa.
      example: Você quebrou o nosso trato.
      synonyms: [descumprir, violar, infringir]
      antonyms: [cumprir, respeitar]
    interromper:
      class: v.t.
      text: Pôr fim a algo que vinha durando.
      example: Uma gargalhada quebrou o silêncio da biblioteca.
      synonyms: [romper, interromper]
      antonyms: [manter]
    falir:
      class: v.i.
      labels: [informal]
      text: Ficar sem dinheiro para pagar as dívidas.
      example: A loja quebrou em menos de um ano.
      synonyms: [falir]
      antonyms: [prosperar]
  family: [quebra, quebrado, quebradiço, inquebrável, quebra-cabeça, quebra-molas]
  narrower: [estilhaçar, fraturar, lascar]
  associated: [caco, vidro, frágil]
  expression: [quebrar a cabeça, quebrar o galho, quebrar o gelo, quebrar a cara, quebrar o pau]
lavar:
  senses:
    agua:
      class: v.t.
      text: Tirar a sujeira de algo usando água e, em geral, sabão.
      example: Eu cozinho e você lava a louça.
      antonyms: [sujar]
    dinheiro:
      class: v.t.
      labels: [figurative]
      text: Fazer o dinheiro de um crime parecer ganho de forma honesta.
      example: A quadrilha usava um posto para lavar dinheiro.
      synonyms: [branquear]
  family: [lavagem, lavanderia, lavadeira, lavadora, lavatório, lavável]
  broader: [limpar]
  associated: [água, sabão, enxaguar, ensaboar, esfregar, tanque, pia]
  expression: [lavar as mãos, lavar a alma, lavar roupa suja, uma mão lava a outra]
limpar:
  senses:
    sujeira:
      class: v.t.
      text: Tirar a sujeira, o pó ou as manchas de algo.
      example: Limpe os pés no tapete antes de entrar.
      synonyms: [higienizar, assear]
      antonyms: [sujar, manchar, emporcalhar]
    alimento:
      class: v.t.
      text: Tirar as partes que não servem de um alimento ou de um terreno.
      example: Pedi ao peixeiro que limpasse as sardinhas.
    esvaziar:
      class: v.t.
      labels: [informal]
      text: Levar ou consumir tudo, sem deixar nada.
      example: Os meninos chegaram do treino e limparam a geladeira.
      synonyms: [esvaziar, rapar]
  family: [limpo, limpeza, limpador, límpido]
  narrower: [lavar, varrer, espanar, desinfetar, faxinar]
  associated: [faxina, pano, vassoura, sujeira]
  expression: [limpar o nome, limpar a barra, limpar o prato]
varrer:
  senses:
    vassoura:
      class: v.t./i.
      text: Juntar e tirar a sujeira do chão com uma vassoura.
      example: Toda manhã ela varre as folhas da calçada.
    arrastar:
      class: v.t.
      labels: [figurative]
      text: Passar com força por um lugar, levando tudo pela frente.
      example: Um vendaval varreu o litoral de madrugada.
      synonyms: [arrasar, devastar, assolar]
  family: [varredor, varredura, varrida, varrição]
  broader: [limpar]
  associated: [vassoura, pá, chão, poeira, gari, faxina]
  expression: [varrer para debaixo do tapete, varrer do mapa]
vestir:
  senses:
    roupa:
      class: v.t.
      text: Cobrir com roupa o próprio corpo ou o de outra pessoa.
      example: Vesti o pijama às sete da noite.
      synonyms: [pôr, colocar, trajar]
      antonyms: [despir, tirar]
    tamanho:
      class: v.t.
      text: Usar roupas de certo tamanho.
      example: Ele veste quarenta e dois.
      synonyms: [usar]
    fantasiar:
      class: v.pron.
      text: Arrumar-se com certo estilo ou com uma fantasia.
      example: No carnaval ela se vestiu de pirata.
  family: [vestido, vestuário, vestiário, vestimenta, veste, revestir]
  narrower: [agasalhar, fardar]
  associated: [roupa, moda, calçar, guarda-roupa]
  expression: [vestir a camisa, vestir a carapuça]
guardar:
  senses:
    lugar:
      class: v.t.
      text: Pôr algo no lugar certo ou num lugar seguro.
      example: Guarde os brinquedos antes de dormir.
      synonyms: [armazenar, recolher, acondicionar]
    reservar:
      class: v.t.
      text: Deixar algo separado para depois ou para alguém.
      example: Guardei um pedaço de bolo para você.
      synonyms: [reservar, separar, poupar]
      antonyms: [gastar, desperdiçar]
    memoria:
      class: v.t.
      text: Manter dentro de si uma lembrança, um sentimento ou uma informação.
      example: Sou péssimo para guardar nomes.
      synonyms: [memorizar, reter, gravar, conservar]
      antonyms: [esquecer]
    vigiar:
      class: v.t.
      text: Vigiar algo para protegê-lo.
      example: Dois cães guardam a entrada da chácara.
      synonyms: [vigiar, proteger, defender]
  family: [guarda, guardião, guarda-roupa, guarda-chuva, resguardar]
  narrower: [arquivar, estocar, engavetar]
  associated: [gaveta, armário, cofre, baú]
  expression: [guardar segredo, guardar a sete chaves, guardar rancor]
esconder:
  senses:
    ocultar:
      class: v.t.
      text: Pôr algo ou alguém onde não possa ser visto nem achado.
      example: Escondi o chocolate atrás dos potes de feijão.
      synonyms: [ocultar, encobrir]
      antonyms: [mostrar, exibir, expor]
    segredo:
      class: v.t.
      text: Não deixar que saibam de um fato ou de um sentimento.
      example: Ela não conseguiu esconder a decepção.
      synonyms: [disfarçar, dissimular, omitir, ocultar]
      antonyms: [revelar, confessar, demonstrar]
  family: [esconderijo, escondido, esconde-esconde, escondidinho, pique-esconde]
  narrower: [camuflar, mascarar]
  associated: [segredo, procurar, tesouro, disfarce]
  expression: [esconder o jogo, esconder o leite]
carregar:
  senses:
    transportar:
      class: v.t.
      text: Levar algo de um lugar para outro, aguentando o seu peso.
      example: A formiga carrega folhas maiores do que ela.
      synonyms: [levar, transportar, conduzir]
    bateria:
      class: v.t./i.
      text: Encher de energia a bateria de um aparelho.
      example: Onde posso carregar o celular?
      synonyms: [recarregar]
      antonyms: [descarregar]
    encher:
      class: v.t.
      text: Pôr num veículo aquilo que ele vai transportar.
      example: Carregaram o caminhão de melancias.
      synonyms: [encher, lotar]
      antonyms: [descarregar, esvaziar]
    dados:
      class: v.t./i.
      labels: [technology]
      text: Receber os dados de uma página, de um vídeo ou de um jogo até poder mostrá-los.
      example: Com esse sinal fraco, o mapa não carrega.
      synonyms: [abrir]
    exagerar:
      class: v.t.
      text: Pôr algo em quantidade maior do que devia.
      example: O cozinheiro carregou na pimenta.
      synonyms: [exagerar, abusar]
  family: [carga, carregador, carregamento, carregado, sobrecarregar, cargueiro]
  associated: [peso, mochila, mala, colo]
  expression: [carregar nas costas, carregar o piano, carregar nas tintas]
apagar:
  senses:
    fogo-luz:
      class: v.t./i.
      text: Fazer parar o fogo ou a luz.
      example: Faça um pedido e apague as velinhas.
      synonyms: [extinguir, desligar]
      antonyms: [acender, ligar]
    remover:
      class: v.t.
      text: Fazer sumir o que estava escrito, desenhado ou gravado.
      example: Apaguei sem querer as fotos da viagem.
      synonyms: [excluir, deletar, eliminar, remover]
      antonyms: [gravar, salvar]
    dormir:
      class: v.i.
      labels: [informal]
      text: Cair em sono profundo ou perder os sentidos.
      example: Deitei no sofá e apaguei.
      synonyms: [capotar, adormecer, desmaiar]
      antonyms: [acordar]
  family: [apagão, apagador, apagado, apagamento]
  associated: [borracha, extintor, bombeiro, vela, soprar, escuro]
  expression: [apagar incêndio, apagar da memória, no apagar das luzes]
acender:
  senses:
    fogo:
      class: v.t./i.
      text: Fazer algo começar a pegar fogo.
      example: Quem sabe acender a churrasqueira?
      synonyms: [inflamar, atear]
      antonyms: [apagar, extinguir]
    luz:
      class: v.t./i.
      text: Fazer uma lâmpada ou uma tela começar a brilhar.
      example: Acende a luz, que eu não enxergo nada.
      synonyms: [ligar]
      antonyms: [apagar, desligar]
    despertar:
      class: v.t.
      labels: [figurative]
      text: Fazer surgir um sentimento ou uma discussão.
      example: O gol acendeu a esperança da torcida.
      synonyms: [despertar, avivar, atiçar]
  family: [aceso, acendedor, acendimento, reacender]
  associated: [fósforo, isqueiro, vela, fogueira, lâmpada, interruptor, faísca]
  expression: [acender o sinal de alerta]
arrumar:
  senses:
    organizar:
      class: v.t.
      text: Pôr as coisas em ordem, cada uma no seu lugar.
      example: Arrume a cama antes de sair.
      synonyms: [organizar, ajeitar, ordenar]
      antonyms: [bagunçar, desarrumar, desorganizar]
    conseguir:
      class: v.t.
      labels: [informal]
      text: Conseguir algo de que se precisa ou acabar ficando com algo.
      example: Meu primo arrumou emprego numa gráfica.
      synonyms: [arranjar, conseguir, obter, descolar]
    consertar:
      class: v.t.
      labels: [brazil]
      text: Fazer voltar a funcionar o que estava com defeito.
      example: Chamei um técnico para arrumar a geladeira.
      synonyms: [consertar, reparar]
      antonyms: [estragar, quebrar]
    aprontar:
      class: v.pron.
      text: Vestir-se e pentear-se para ficar com boa aparência.
      example: Ele leva uma hora para se arrumar.
  family: [arrumação, arrumado, arrumadeira, desarrumado]
  associated: [ordem, bagunça, faxina, guardar, dobrar]
  expression: [arrumar as malas, arrumar confusão, arrumar a casa]
construir:
  senses:
    edificar:
      class: v.t./i.
      text: Fazer uma casa, uma ponte ou uma máquina juntando materiais e peças.
      example: O joão-de-barro construiu o ninho em cima do poste.
      synonyms: [edificar, erguer, levantar, montar]
      antonyms: [destruir, demolir, derrubar]
    formar:
      class: v.t.
      labels: [figurative]
      text: Formar algo aos poucos, com tempo e dedicação.
      example: Ela construiu uma bela carreira no teatro.
      synonyms: [formar, criar, desenvolver]
      antonyms: [destruir, arruinar]
  family: [construção, construtor, construtora, construtivo, reconstruir, desconstruir]
  associated: [obra, tijolo, cimento, pedreiro, engenheiro, alicerce]
  expression: [construir castelos no ar, construir pontes]
plantar:
  senses:
    terra:
      class: v.t./i.
      text: Pôr uma semente ou uma muda na terra para que cresça.
      example: Plantamos um ipê na frente de casa.
      synonyms: [semear, cultivar]
      antonyms: [arrancar]
    ideia:
      class: v.t.
      labels: [figurative]
      text: Fazer surgir de propósito uma ideia, uma notícia ou uma prova falsa.
      example: O comentário plantou uma dúvida na minha cabeça.
      synonyms: [semear, incutir]
    parar:
      class: v.pron.
      labels: [informal]
      text: Ficar parado num lugar por muito tempo.
      example: O cachorro se plantou ao lado da churrasqueira.
  family: [planta, plantação, plantio, replantar, transplantar]
  associated: [semente, muda, terra, horta, regar, colher, agricultor]
  expression: [plantar bananeira, colher o que plantou, vai plantar batata]
morar:
  senses:
    residir:
      class: v.t./i.
      text: Ter a sua casa em certo lugar.
      example: Moro a duas quadras da escola.
      synonyms: [residir, viver, habitar]
    estar:
      class: v.t.
      labels: [figurative]
      text: Estar sempre presente em algo.
      example: A graça dessa história mora nos detalhes.
      synonyms: [residir, estar]
  family: [morador, moradia, morada]
  associated: [casa, apartamento, endereço, bairro, vizinho, aluguel, lar]
  expression: [morar junto, morar de favor, morar no coração, é aí que mora o perigo]
prender:
  senses:
    fixar:
      class: v.t.
      text: Deixar algo firme num lugar, de modo que não se solte.
      example: Ela prendeu o cabelo com um lápis.
      synonyms: [fixar, atar, segurar]
      antonyms: [soltar, desprender]
    deter:
      class: v.t.
      text: Tirar a liberdade de uma pessoa ou de um animal, pondo-o em lugar fechado.
      example: A polícia prendeu o suspeito no aeroporto.
      synonyms: [deter, capturar, aprisionar, encarcerar]
      antonyms: [soltar, libertar]
    atencao:
      class: v.t./i.
      labels: [figurative]
      text: Manter alguém muito interessado.
      example: O livro me prendeu da primeira à última página.
      synonyms: [cativar, envolver, absorver]
      antonyms: [entediar]
  family: [preso, prisão, prendedor, presilha, prisioneiro]
  narrower: [amarrar, algemar, acorrentar, grampear, pregar]
  associated: [cadeia, polícia, corda]
  expression: [prender a respiração, prender a atenção]
soltar:
  senses:
    largar:
      class: v.t.
      text: Deixar de segurar ou deixar livre o que estava preso.
      example: Os biólogos soltaram as tartaruguinhas na praia.
      synonyms: [largar, libertar, liberar]
      antonyms: [prender, segurar, agarrar]
    desprender:
      class: v.t./i.
      text: Sair ou tirar do lugar onde estava grudado ou apertado.
      example: A sola do tênis soltou no meio do jogo.
      synonyms: [desprender, descolar, desgrudar]
      antonyms: [grudar, fixar]
    emitir:
      class: v.t.
      text: Deixar sair de si um som, um cheiro ou uma substância.
      example: Ele soltou uma gargalhada no meio da missa.
      synonyms: [emitir, lançar, liberar]
      antonyms: [conter]
    desinibir:
      class: v.pron.
      text: Perder a timidez.
      example: Ela chegou calada, mas logo se soltou.
      synonyms: [relaxar]
  family: [solto, soltura]
  narrower: [desamarrar, desatar, desacorrentar]
  associated: [liberdade, livre, gaiola]
  expression: [soltar pipa, soltar a voz, soltar o verbo, soltar os cachorros, soltar fogos]
matar:
  senses:
    vida:
      class: v.t./i.
      text: Tirar a vida de uma pessoa, de um animal ou de uma planta.
      example: A geada matou metade do cafezal.
      antonyms: [ressuscitar]
    saciar:
      class: v.t.
      text: Fazer passar uma necessidade ou uma vontade.
      example: Nada como água de coco para matar a sede.
      synonyms: [saciar, satisfazer, aplacar]
    incomodar:
      class: v.t.
      labels: [figurative, informal]
      text: Causar muito cansaço, incômodo ou emoção.
      example: Esse sapato novo está me matando.
      synonyms: [torturar, atormentar]
    faltar:
      class: v.t.
      labels: [informal, brazil]
      text: Faltar de propósito à aula ou ao trabalho.
      example: Os dois mataram aula para ir ao cinema.
      synonyms: [cabular, gazetear]
    decifrar:
      class: v.t.
      labels: [informal]
      text: Achar a resposta de um enigma.
      example: Minha avó mata qualquer charada.
      synonyms: [decifrar, resolver, adivinhar]
    bola:
      class: v.t.
      labels: [football]
      text: Amortecer a bola com o corpo para dominá-la.
      example: Ele matou a bola no peito e chutou no ângulo.
      synonyms: [dominar, amortecer]
  family: [matança, matador, matadouro, mata-mata]
  narrower: [assassinar, abater, exterminar]
  associated: [morte, morrer, crime]
  expression: [matar a saudade, matar o tempo, matar dois coelhos com uma cajadada só, matar um leão por dia, matar a cobra e mostrar o pau]
cantar:
  senses:
    voz:
      class: v.t./i.
      text: Fazer música com a voz, seguindo uma melodia.
      example: Ele só tem coragem de cantar no chuveiro.
      synonyms: [entoar]
    animal:
      class: v.i.
      text: Soltar o seu som próprio, falando de aves, grilos e cigarras.
      example: O sabiá começa a cantar antes de clarear.
      synonyms: [gorjear, trinar, chilrear]
    paquerar:
      class: v.t.
      labels: [informal, brazil]
      text: Tentar conquistar alguém com elogios e conversa.
      example: Ele tentou cantar a moça com uma frase de para-choque.
      synonyms: [paquerar, cortejar, xavecar]
  family: [canto, cantor, canção, cantiga, cantoria, cantada]
  narrower: [cantarolar, solfejar]
  associated: [música, voz, coral, microfone, melodia, desafinar]
  expression: [cantar de galo, cantar vitória, cantar pneu, quem canta seus males espanta]
dançar:
  senses:
    ritmo:
      class: v.t./i.
      text: Mover o corpo no ritmo de uma música.
      example: Dançamos forró até o sanfoneiro cansar.
      synonyms: [bailar]
    fracassar:
      class: v.i.
      labels: [slang, brazil]
      text: Sair-se mal ou perder uma oportunidade.
      example: Quem deixou para comprar o ingresso hoje dançou.
      synonyms: [rodar]
    folga:
      class: v.i.
      labels: [figurative]
      text: Ficar solto, mexendo de um lado para o outro.
      example: O anel é tão largo que dança no meu dedo.
      synonyms: [sambar, balançar]
  family: [dança, dançarino, dançante, danceteria]
  narrower: [valsar, sapatear, requebrar]
  associated: [música, ritmo, baile, passo, coreografia, par, balé]
  expression: [dançar conforme a música, tirar para dançar]
tocar:
  senses:
    encostar:
      class: v.t.
      text: Pôr a mão ou outra parte do corpo em algo ou em alguém.
      example: Por favor, não toque nos quadros.
      synonyms: [encostar, relar, mexer]
    musica:
      class: v.t./i.
      text: Fazer música com um instrumento ou pôr uma gravação para ser ouvida.
      example: Minha tia toca cavaquinho numa roda de choro.
      synonyms: [executar, interpretar]
    soar:
      class: v.t./i.
      text: Produzir um som de aviso, como o do telefone, do sino ou da campainha.
      example: O despertador tocou e eu nem ouvi.
      synonyms: [soar]
    comover:
      class: v.t.
      labels: [figurative]
      text: Despertar emoção em alguém.
      example: O discurso da formanda tocou a plateia.
      synonyms: [comover, emocionar, sensibilizar]
    mencionar:
      class: v.t.
      text: Falar de um assunto, mesmo que de passagem.
      example: Ninguém tocou no nome dele durante o jantar.
      synonyms: [mencionar, abordar, citar]
    conduzir:
      class: v.t.
      labels: [informal]
      text: Levar adiante um trabalho ou um negócio.
      example: Hoje são os filhos que tocam a padaria.
      synonyms: [conduzir, administrar, gerir]
  family: [toque, tocante, tocador, intocável, retocar]
  narrower: [apalpar, acariciar, cutucar, dedilhar]
  associated: [mão, tato, instrumento, violão]
  expression: [tocar o barco, tocar na ferida, tocar de ouvido, tocar o terror, no que toca a]
jogar:
  senses:
    partida:
      class: v.t./i.
      text: Participar de um esporte ou de uma diversão com regras, em que se ganha ou se perde.
      example: Os aposentados jogam dominó na praça.
      synonyms: [disputar]
    atirar:
      class: v.t.
      text: Lançar algo pelo ar com um impulso.
      example: Joga a chave pela janela!
      synonyms: [atirar, lançar, arremessar, tacar]
    apostar:
      class: v.t./i.
      text: Arriscar dinheiro contando com a sorte.
      example: Meu tio joga na loteria sempre com os mesmos números.
      synonyms: [apostar]
  family: [jogo, jogador, jogada, jogatina]
  associated: [bola, time, partida, baralho, ganhar, brincar]
  expression: [jogar fora, jogar na cara, jogar conversa fora, jogar a toalha, jogar limpo, jogar verde]
brincar:
  senses:
    divertir:
      class: v.t./i.
      text: Divertir-se como fazem as crianças, com jogos, objetos ou faz de conta.
      example: A criançada brincou de pique até escurecer.
    gracejar:
      class: v.t./i.
      text: Dizer ou fazer algo só por graça, sem falar sério.
      example: Calma, eu estava brincando!
      synonyms: [gracejar, zoar, caçoar]
    descuidar:
      class: v.t.
      text: Tratar sem cuidado algo que é sério.
      example: Com saúde não se brinca.
      synonyms: [facilitar, bobear]
  family: [brincadeira, brinquedo, brincalhão, brincante, brinquedoteca]
  associated: [criança, infância, recreio, boneca, esconde-esconde, diversão, lúdico]
  expression: [brincar com fogo, não brincar em serviço, brincar com a sorte]
pintar:
  senses:
    tinta:
      class: v.t.
      text: Cobrir algo com tinta ou dar-lhe uma cor.
      example: Pintamos a sala de amarelo.
      synonyms: [colorir, tingir]
    arte:
      class: v.t./i.
      text: Criar imagens com tintas e pincéis.
      example: Depois de aposentada, ela passou a pintar paisagens.
      synonyms: [retratar]
    surgir:
      class: v.i.
      labels: [slang, brazil]
      text: Aparecer ou acontecer sem ter sido planejado.
      example: Se pintar alguma vaga, eu te aviso.
      synonyms: [aparecer, surgir, rolar]
  family: [pintura, pintor, pintado, pinta, repintar]
  narrower: [caiar, grafitar, esmaltar]
  associated: [tinta, pincel, tela, quadro, cor, desenhar]
  expression: [pintar o sete, pintar e bordar, pintar um clima]
desenhar:
  senses:
    tracar:
      class: v.t./i.
      text: Fazer figuras com linhas e traços, usando lápis, caneta ou giz.
      example: A menina desenhou a família inteira, até o peixinho.
      synonyms: [traçar, delinear]
    projetar:
      class: v.t.
      text: Criar a forma ou o plano de algo que ainda vai ser feito.
      example: Ela mesma desenhou o vestido de noiva.
      synonyms: [projetar, conceber, planejar]
    explicar:
      class: v.t./i.
      labels: [informal, ironic]
      text: Explicar do jeito mais simples algo que já devia estar claro.
      example: Entendeu ou quer que eu desenhe?
  family: [desenho, desenhista, redesenhar]
  narrower: [esboçar, rabiscar, ilustrar, caricaturar]
  associated: [lápis, papel, traço, pintar, borracha, giz]
chutar:
  senses:
    pe:
      class: v.t./i.
      text: Bater com o pé numa bola ou em outra coisa.
      example: Ela chutou de fora da área e fez um golaço.
      synonyms: [pontapear]
    palpite:
      class: v.t./i.
      labels: [informal, brazil]
      text: Dar uma resposta sem saber, tentando acertar por sorte.
      example: Chutei as cinco últimas questões.
      synonyms: [arriscar, palpitar]
    dispensar:
      class: v.t.
      labels: [informal, brazil]
      text: Livrar-se de alguém sem nenhuma consideração.
      example: Depois de dez anos de casa, a empresa o chutou por mensagem.
      synonyms: [dispensar, descartar, largar]
  family: [chute, chuteira, chutão, chutador]
  associated: [bola, pé, gol, futebol, pênalti, pontapé]
  expression: [chutar o balde, chutar o pau da barraca, chutar para escanteio, chutar cachorro morto]
