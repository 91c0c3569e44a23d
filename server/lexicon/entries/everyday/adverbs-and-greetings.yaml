não:
  senses:
    negacao:
      class: adv.
      text: Serve para negar, recusar ou proibir alguma coisa.
      example: Hoje eu não vou sair de casa.
      antonyms: [sim]
    confirmacao:
      class: adv.
      text: No fim de uma pergunta, pede que o outro confirme o que foi dito.
      example: Você é o irmão da professora, não?
      synonyms: [né]
    recusa:
      class: s.m.
      text: Resposta de quem recusa um pedido.
      example: Ela ouviu um não de cinco editoras antes de publicar o livro.
      synonyms: [recusa, negativa]
      antonyms: [sim]
  associated: [nunca, nem, nada, negar]
  expression: [pois não, não há de quê, a não ser que]
sim:
  senses:
    afirmacao:
      class: adv.
      text: Serve para afirmar, concordar ou dar permissão.
      example: Sim, ainda temos ingressos para hoje.
      synonyms: [claro, certamente]
      antonyms: [não]
    enfase:
      class: adv.
      text: Dá força ao que se diz, em contraste com outra coisa.
      example: Isso sim é um café bem passado!
    consentimento:
      class: s.m.
      text: Resposta de quem aceita um pedido.
      example: Só falta o sim da diretora para a excursão sair.
      synonyms: [consentimento, aprovação, aval]
      antonyms: [não, recusa]
  associated: [concordar, aceitar, afirmar, talvez]
  expression: [dizer o sim, agora sim]
muito:
  senses:
    intensidade:
      class: adv.
      text: Em alto grau ou com grande intensidade.
      example: Gostei muito de conhecer sua família.
      synonyms: [bastante, demais, extremamente, bem, à beça]
      antonyms: [pouco]
    quantidade:
      class: pron.
      text: Indica grande quantidade ou grande número.
      example: Tinha muita gente na fila do pão.
      synonyms: [bastante]
      antonyms: [pouco]
  associated: [mais, tanto, excesso, fartura]
  expression: [muito obrigado, quando muito, há muito tempo]
pouco:
  senses:
    intensidade:
      class: adv.
      text: Em grau baixo, ou menos do que seria preciso.
      example: Dormi pouco esta noite.
      antonyms: [muito, bastante, demais]
    quantidade:
      class: pron.
      text: Indica quantidade ou número pequeno.
      example: Restam poucas vagas para o curso.
      antonyms: [muito, bastante]
    porcao:
      class: s.m.
      text: Pequena porção de alguma coisa ou de tempo.
      example: Quer um pouco do meu suco?
      synonyms: [bocado, tiquinho, pingo]
      antonyms: [monte]
  associated: [menos, escassez, mínimo]
  expression: [aos poucos, pouco a pouco, por pouco, daqui a pouco, fazer pouco de]
mais:
  senses:
    comparacao:
      class: adv.
      text: Em grau ou intensidade maior.
      example: Minha irmã é mais alta que eu.
      antonyms: [menos]
    quantidade:
      class: pron.
      text: Indica uma quantidade maior, ou que se junta à que já havia.
      example: Aceita mais café?
      antonyms: [menos]
    cessacao:
      class: adv.
      text: Em frases negativas, indica que algo deixou de acontecer.
      example: Eles não moram mais aqui.
    soma:
      class: conj.
      text: Liga os números de uma soma.
      example: Sete mais cinco são doze.
      antonyms: [menos]
  associated: [muito, maior, soma, aumentar]
  expression: [mais ou menos, sem mais nem menos, por mais que, de mais a mais]
menos:
  senses:
    comparacao:
      class: adv.
      text: Em grau ou intensidade mais baixa.
      example: Hoje está menos frio que ontem.
      antonyms: [mais]
    quantidade:
      class: pron.
      text: Indica uma quantidade mais reduzida, e nunca vai para o feminino.
      example: Vieram menos pessoas do que esperávamos.
      antonyms: [mais]
    excecao:
      class: prep.
      text: Deixa alguém ou algo de fora do que se disse.
      example: A padaria abre todos os dias, menos segunda.
      synonyms: [exceto, salvo, fora, tirando]
      antonyms: [inclusive]
    subtracao:
      class: conj.
      text: Liga os números de uma subtração.
      example: Dez menos quatro são seis.
      antonyms: [mais]
  associated: [pouco, menor, subtração, diminuir]
  expression: [pelo menos, a menos que, mais ou menos, menos mal]
bem:
  senses:
    modo:
      class: adv.
      text: De modo correto, agradável ou saudável.
      example: Dormiu bem esta noite?
      synonyms: [direito, satisfatoriamente, corretamente]
      antonyms: [mal]
    intensidade:
      class: adv.
      text: Reforça uma qualidade ou a exatidão de um lugar ou momento.
      example: Quero uma água de coco bem gelada.
      synonyms: [muito, bastante]
      antonyms: [pouco]
    virtude:
      class: s.m.
      text: Aquilo que é certo, ou que ajuda e favorece alguém.
      example: Estou falando isso para o seu bem.
      synonyms: [benefício, proveito]
      antonyms: [mal]
    propriedade:
      class: s.m.
      text: Coisa de valor que pertence a alguém.
      example: O sítio era o único bem da família.
      synonyms: [propriedade, posse, patrimônio]
  family: [bem-estar, bem-vindo, bem-querer]
  associated: [bom, melhor]
  expression: [tudo bem, ainda bem, meu bem, se bem que, por bem ou por mal]
mal:
  senses:
    modo:
      class: adv.
      text: De modo errado, ruim ou sem saúde.
      example: O time jogou mal e mereceu perder.
      antonyms: [bem]
    quase-nao:
      class: adv.
      text: Quase não, ou só com muita dificuldade.
      example: Com tanto barulho, mal consigo ouvir você.
    dano:
      class: s.m.
      text: Aquilo que prejudica, faz sofrer ou é contrário ao que é certo.
      example: Nunca desejei o mal de ninguém.
      synonyms: [dano, prejuízo, desgraça]
      antonyms: [bem]
    tempo:
      class: conj.
      text: Indica que uma coisa aconteceu logo depois de outra.
      example: Mal saí de casa, começou a chover.
      synonyms: [assim que, logo que]
  family: [maldade, mal-estar, mal-entendido]
  associated: [mau, pior]
  expression: [passar mal, levar a mal, foi mal, de mal a pior, cortar o mal pela raiz]
já:
  senses:
    anterioridade:
      class: adv.
      text: Indica que algo aconteceu antes deste momento, ou mais cedo do que se esperava.
      example: Você já almoçou?
    imediatamente:
      class: adv.
      text: Neste instante ou daqui a muito pouco.
      example: Desça já dessa árvore!
      synonyms: [agora, imediatamente, logo]
      antonyms: [depois]
    contraste:
      class: conj.
      text: Apresenta um caso diferente do que acabou de ser dito.
      example: Eu adoro praia; já meu marido prefere a serra.
      synonyms: [por outro lado]
  associated: [ainda]
  expression: [já que, desde já, já era, até já]
ainda:
  senses:
    continuidade:
      class: adv.
      text: Indica que uma situação continua até o momento de que se fala.
      example: São dez horas e ele ainda está dormindo.
      synonyms: [até agora]
    futuro:
      class: adv.
      text: Em algum dia que está por vir.
      example: A gente ainda vai rir de tudo isso.
      synonyms: [um dia]
    acrescimo:
      class: adv.
      text: Junta mais um fato ao que já foi dito.
      example: Ela trabalha, estuda e ainda cuida da horta.
      synonyms: [também, além disso]
  associated: [já]
  expression: [ainda bem, ainda assim, ainda que, ainda por cima]
sempre:
  senses:
    continuidade:
      class: adv.
      text: Em todos os momentos, sem nunca deixar de ser assim.
      example: Sempre morei nesta rua.
      synonyms: [eternamente, permanentemente, continuamente]
      antonyms: [nunca, jamais]
    habito:
      class: adv.
      text: Todas as vezes ou com muita frequência.
      example: Ele sempre esquece onde estacionou.
      synonyms: [invariavelmente, constantemente, toda vez]
      antonyms: [nunca, raramente]
  associated: [eterno, rotina]
  expression: [para sempre, sempre que, como sempre, o de sempre]
nunca:
  senses:
    tempo:
      class: adv.
      text: Em nenhum momento, nem uma vez sequer.
      example: Minha avó nunca andou de avião.
      synonyms: [jamais]
      antonyms: [sempre]
  associated: [não, nada, ninguém]
  expression: [nunca mais, mais do que nunca, antes tarde do que nunca, agora ou nunca]
agora:
  vowel: open
  senses:
    momento:
      class: adv.
      text: Neste exato momento.
      example: Não posso atender agora, estou dirigindo.
      synonyms: [já, neste instante]
      antonyms: [depois, antes]
    atualmente:
      class: adv.
      text: Na época em que estamos, ao contrário de antes.
      example: Agora todo mundo paga pelo celular.
      synonyms: [atualmente, hoje, hoje em dia]
      antonyms: [antigamente, outrora]
    contraste:
      class: conj.
      labels: [informal]
      text: Introduz uma ressalva ao que acabou de ser dito.
      example: Atrasar eu entendo; agora, nem avisar já é demais.
      synonyms: [mas, porém]
  expression: [agora mesmo, agora há pouco, de agora em diante]
hoje:
  vowel: closed
  senses:
    dia:
      class: adv.
      text: No dia em que estamos.
      example: Hoje tem feira na minha rua.
    epoca:
      class: adv.
      text: Na época em que vivemos.
      example: O antigo cinema hoje é uma livraria.
      synonyms: [atualmente, agora]
      antonyms: [antigamente, outrora]
  associated: [ontem, amanhã, presente, dia]
  expression: [hoje em dia, de hoje em diante, por hoje é só, não é de hoje]
ontem:
  senses:
    dia:
      class: adv.
      text: No dia que veio logo antes de hoje.
      example: Ontem faltou luz no bairro inteiro.
      antonyms: [amanhã]
    passado:
      class: adv.
      labels: [figurative]
      text: Num passado que parece muito próximo.
      example: Ainda ontem era um bebê, e já vai para a faculdade.
  family: [anteontem]
  associated: [hoje, véspera, passado]
  expression: [para ontem, não ter nascido ontem, parece que foi ontem]
amanhã:
  senses:
    dia:
      class: adv.
      text: No dia que vem logo depois de hoje.
      example: Amanhã eu acordo cedo, prometo.
      antonyms: [ontem]
    futuro:
      class: s.m.
      text: O tempo que ainda está por vir.
      example: Ele gasta tudo sem pensar no amanhã.
      synonyms: [futuro, porvir]
      antonyms: [passado]
  family: [manhã, amanhecer]
  associated: [hoje, adiar]
  expression: [depois de amanhã, até amanhã, como se não houvesse amanhã]
antes:
  senses:
    tempo:
      class: adv.
      text: Mais cedo que certo momento, ou num tempo que já passou.
      example: Por que você não me contou isso antes?
      synonyms: [anteriormente, previamente, primeiro]
      antonyms: [depois, posteriormente]
    lugar:
      class: adv.
      text: Num ponto do caminho a que se chega primeiro.
      example: A farmácia fica um pouco antes da ponte.
      synonyms: [aquém]
      antonyms: [depois, além]
    preferencia:
      class: adv.
      text: Indica qual de duas coisas se prefere.
      example: Antes pouco e bem-feito do que muito e pela metade.
      synonyms: [de preferência]
  family: [anterior]
  expression: [antes de mais nada, o quanto antes, antes tarde do que nunca]
depois:
  senses:
    tempo:
      class: adv.
      text: Mais tarde, num momento que vem em seguida.
      example: Termine a lição e depois vá brincar.
      synonyms: [em seguida, posteriormente, mais tarde]
      antonyms: [antes, anteriormente]
    lugar:
      class: adv.
      text: Mais adiante no caminho ou na ordem.
      example: Vire à direita logo depois do posto.
      synonyms: [adiante, além]
      antonyms: [antes]
  associated: [após, seguinte, adiar]
  expression: [depois de amanhã, deixar para depois]
cedo:
  vowel: closed
  senses:
    manha:
      class: adv.
      text: Nas primeiras horas do dia.
      example: Padeiro acorda muito cedo.
      antonyms: [tarde]
    adiantado:
      class: adv.
      text: Antes da hora marcada ou do tempo de costume.
      example: Cheguei cedo e a sala ainda estava trancada.
      synonyms: [antecipadamente, precocemente]
      antonyms: [tarde]
  associated: [madrugar, manhã, amanhecer, despertador]
  expression: [mais cedo ou mais tarde, desde cedo, logo cedo]
aqui:
  senses:
    lugar:
      class: adv.
      text: No lugar onde está quem fala.
      example: Senta aqui do meu lado.
      synonyms: [cá]
      antonyms: [lá, ali, acolá]
    momento:
      class: adv.
      text: Neste ponto de uma conversa, de uma história ou de um trabalho.
      example: Alguma dúvida até aqui?
      synonyms: [agora]
  family: [daqui]
  expression: [aqui e ali, aqui entre nós, estar por aqui]
lá:
  senses:
    lugar:
      class: adv.
      text: Num lugar distante de quem fala e de quem ouve.
      example: Nasci no interior e volto lá todo ano.
      synonyms: [ali, acolá]
      antonyms: [aqui, cá]
    aproximacao:
      class: adv.
      labels: [informal]
      text: Indica uma hora ou uma época sem muita exatidão.
      example: Devo chegar lá pelas oito.
    nota:
      class: s.m.
      labels: [music]
      text: A sexta nota da escala de dó, entre o sol e o si.
      example: O oboé deu o lá para a orquestra afinar.
  expression: [sei lá, para lá de, chegar lá, até lá]
perto:
  vowel: open
  senses:
    espaco:
      class: adv.
      text: A pouca distância.
      example: Moro tão perto que vou a pé para o trabalho.
      synonyms: [próximo, junto]
      antonyms: [longe]
    tempo:
      class: adv.
      text: Quase chegando a certo momento, número ou resultado.
      example: Já era perto de meia-noite quando o ônibus saiu.
      synonyms: [próximo]
      antonyms: [longe]
  associated: [vizinho, proximidade, arredores]
  expression: [de perto, por perto, nem de perto]
longe:
  senses:
    espaco:
      class: adv.
      text: A uma grande distância.
      example: A escola fica longe, são dois ônibus até lá.
      synonyms: [distante]
      antonyms: [perto, próximo]
    tempo:
      class: adv.
      text: Com muito ainda por acontecer até certo momento ou resultado.
      example: A reforma está longe de terminar.
      antonyms: [perto]
  family: [longínquo, lonjura]
  associated: [distância, horizonte, saudade]
  expression: [de longe, ir longe, longe disso, ir longe demais]
talvez:
  senses:
    duvida:
      class: adv.
      text: Indica que algo pode ser ou acontecer, mas sem certeza.
      example: Talvez eu viaje no feriado.
      synonyms: [possivelmente, quem sabe, quiçá, porventura]
      antonyms: [certamente, com certeza]
  associated: [dúvida, hipótese, sim, não]
também:
  senses:
    inclusao:
      class: adv.
      text: Indica que o que foi dito vale para mais alguém ou mais alguma coisa.
      example: Se você for, eu também vou.
      synonyms: [igualmente, inclusive, ainda]
    justificativa:
      class: interj.
      labels: [informal]
      text: Apresenta o motivo pelo qual algo não é surpresa nenhuma.
      example: Está com dor de barriga? Também, comeu meio bolo!
      synonyms: [pudera]
  expression: [mas também, também pudera]
só:
  senses:
    apenas:
      class: adv.
      text: Indica que é aquilo e nada mais.
      example: Só tenho dez reais na carteira.
      synonyms: [apenas, somente, unicamente, exclusivamente]
    sozinho:
      class: adj.
      text: Sem a companhia de ninguém.
      example: Ele se sente muito só desde que se mudou.
      synonyms: [sozinho, solitário, desacompanhado]
      antonyms: [acompanhado]
  family: [solidão]
  expression: [a sós, só que, por si só, olha só, antes só do que mal acompanhado]
assim:
  senses:
    modo:
      class: adv.
      text: Do jeito que se está mostrando ou de que se falou.
      example: Segure o pincel assim, bem de leve.
      synonyms: [deste modo, desse jeito]
    conclusao:
      class: conj.
      text: Apresenta o resultado do que acabou de ser dito.
      example: Vamos sair cedo, assim não pegamos trânsito.
      synonyms: [desse modo, portanto, por conseguinte]
  expression: [assim que, mesmo assim, assim como, e assim por diante, assim ou assado]
então:
  senses:
    conclusao:
      class: conj.
      text: Apresenta a consequência ou a conclusão do que foi dito.
      example: Estava chovendo, então ficamos em casa.
      synonyms: [portanto, por isso, logo, assim]
    momento:
      class: adv.
      text: Naquele momento ou naquela época.
      example: Foi então que percebi o engano.
      synonyms: [aí, nessa hora]
    conversa:
      class: interj.
      labels: [informal]
      text: Serve para começar ou retomar um assunto.
      example: Então, como foi a entrevista?
  expression: [até então, desde então, pois então]
quase:
  senses:
    aproximacao:
      class: adv.
      text: Indica que falta pouco para chegar a certo ponto ou quantidade.
      example: O arroz está quase pronto.
      synonyms: [praticamente, perto de]
    por-pouco:
      class: adv.
      text: Indica que algo esteve a ponto de acontecer, mas não aconteceu.
      example: Tropecei no tapete e quase caí.
  expression: [quase nunca, quase sempre, quase lá]
onde:
  senses:
    pergunta:
      class: adv.
      text: Serve para perguntar em que lugar está ou acontece algo.
      example: Onde você guardou a tesoura?
    relativo:
      class: pron.
      text: Retoma um lugar já citado para dizer algo sobre ele.
      example: Esta é a casa onde eu nasci.
      synonyms: [em que, no qual]
  family: [aonde, donde]
  associated: [cadê, lugar]
  expression: [onde quer que, fazer por onde, onde já se viu]
olá:
  senses:
    saudacao:
      class: interj.
      text: Cumprimento que se diz ao encontrar alguém ou ao começar uma mensagem, a qualquer hora do dia.
      example: Olá, em que posso ajudar?
      synonyms: [oi, salve]
      antonyms: [tchau, adeus]
  broader: [saudação, cumprimento]
  associated: [alô, bom dia, aceno]
oi:
  senses:
    saudacao:
      class: interj.
      labels: [informal]
      text: Cumprimento simples do dia a dia, dito ao encontrar alguém.
      example: Oi, tudo bem com você?
      synonyms: [olá, e aí, opa]
      antonyms: [tchau]
    repeticao:
      class: interj.
      labels: [informal, brazil]
      text: Em tom de pergunta, mostra que não se ouviu bem ou que não se acredita no que foi dito.
      example: Oi? Trinta reais por um suco?
      synonyms: [hein, como]
  broader: [saudação, cumprimento]
  expression: [dar um oi]
tchau:
  senses:
    despedida:
      class: interj.
      labels: [informal]
      text: O que se diz no dia a dia ao ir embora ou ao encerrar uma conversa.
      example: Tchau, mãe, volto para o jantar!
      synonyms: [até logo, até mais, adeus, falou]
      antonyms: [oi, olá]
    aceno:
      class: s.m.
      labels: [informal]
      text: Gesto de balançar a mão para se despedir.
      example: O bebê já aprendeu a dar tchau.
      synonyms: [aceno, adeus]
  broader: [despedida]
  expression: [dar tchau, tchau e bênção]
adeus:
  vowel: closed
  senses:
    despedida:
      class: interj.
      text: O que se diz ao partir, sobretudo por muito tempo ou para sempre.
      example: Adeus, minha terra, não sei se volto.
      synonyms: [tchau]
      antonyms: [olá]
    separacao:
      class: s.m.
      text: Momento ou gesto com que alguém se despede.
      example: O jogo de domingo marca o adeus da capitã às quadras.
      synonyms: [despedida]
  associated: [partida, saudade, aceno, separação]
  expression: [dar adeus, último adeus]
obrigado:
  senses:
    agradecimento:
      class: interj.
      text: O que se diz para agradecer um favor, um presente ou uma gentileza; costuma ir para o feminino quando quem fala é mulher.
      example: Obrigado pela carona!
      synonyms: [grato, agradecido, valeu]
    forcado:
      class: adj.
      text: Que tem de fazer algo, mesmo sem querer.
      example: Com a neblina, o piloto se viu obrigado a voltar.
      synonyms: [forçado, compelido, coagido]
      antonyms: [desobrigado, dispensado]
  family: [obrigar, obrigação]
  associated: [agradecer, gratidão, de nada, por favor]
  expression: [muito obrigado]
parabéns:
  senses:
    cumprimento:
      class: interj.
      text: O que se diz a quem faz aniversário ou conseguiu algo bom.
      example: Parabéns pelo emprego novo!
      synonyms: [felicitações, congratulações]
      antonyms: [pêsames]
    cancao:
      class: s.m.pl.
      text: Canção que se canta batendo palmas, em volta do bolo, para quem faz aniversário.
      example: Apaguem a luz, que vamos cantar os parabéns.
  family: [parabenizar]
  associated: [aniversário, bolo, vela, festa, conquista, palmas]
  expression: [estar de parabéns, dar os parabéns]
