tão:
  senses:
    intensidade:
      class: adv.
      text: Em grau muito alto, a ponto de causar espanto ou de ter uma consequência.
      example: Eu estava tão cansado que dormi de sapato.
    comparacao:
      class: adv.
      text: No mesmo grau que outra pessoa ou coisa, numa comparação.
      example: Ela já está tão alta quanto a mãe.
  family: [tanto, tampouco]
  associated: [quanto, quão, muito, demais]
  expression: [tão logo, tão somente]
apenas:
  senses:
    somente:
      class: adv.
      text: Indica que é aquilo e nada mais.
      example: Sobraram apenas duas fatias de bolo.
      synonyms: [só, somente, unicamente, exclusivamente]
    assim-que:
      class: conj.
      labels: [literary]
      text: Indica que um fato acontece logo depois de outro.
      example: Apenas clareou o dia, os pescadores saíram ao mar.
      synonyms: [mal, assim que, logo que]
  associated: [único, mero, pouco, simplesmente]
nem:
  senses:
    adicao:
      class: conj.
      text: Junta uma negação a outra, com o valor de “e não”.
      example: Ele não ligou nem mandou mensagem.
      synonyms: [tampouco]
    enfase:
      class: adv.
      text: Nega com força, mostrando que até o mínimo deixou de acontecer.
      example: Saiu com tanta pressa que nem se despediu.
      synonyms: [nem sequer, nem mesmo]
  associated: [não, nenhum, nunca]
  expression: [que nem, nem pensar, nem sempre, sem mais nem menos, sem pé nem cabeça]
aí:
  senses:
    lugar:
      class: adv.
      text: No lugar onde está a pessoa com quem se fala.
      example: Fica aí, que eu vou te buscar.
    entao:
      class: adv.
      labels: [informal]
      text: Nesse momento ou em seguida; liga os fatos de uma história.
      example: A luz acabou, e aí todo mundo foi para a calçada.
      synonyms: [então, daí, depois]
    ponto:
      class: adv.
      text: Nesse ponto do assunto.
      example: É aí que você se engana.
      synonyms: [nisso]
  associated: [aqui, ali, lá, cá, esse]
  expression: [e aí, por aí, não estar nem aí, espera aí]
fora:
  vowel: open
  senses:
    exterior:
      class: adv.
      text: No lado externo de um lugar, ou longe de casa ou do país.
      example: As crianças estão brincando lá fora.
      antonyms: [dentro]
    exceto:
      class: prep.
      text: Indica o que não entra na conta.
      example: Fora o calor, a viagem foi ótima.
      synonyms: [exceto, salvo, menos, afora, tirando]
    rejeicao:
      class: s.m.
      labels: [informal, brazil]
      text: Recusa seca, principalmente a quem tenta namorar.
      example: Chamou a colega para dançar e levou um fora.
      synonyms: [toco]
    gafe:
      class: s.m.
      labels: [informal, brazil]
      text: Coisa dita ou feita sem pensar, que causa vergonha.
      example: Dei o maior fora ao errar o nome da noiva.
      synonyms: [gafe, mancada]
  family: [forasteiro]
  associated: [exterior, externo, sair, rua]
  expression: [jogar fora, dar o fora, estar por fora, fora de si, ficar de fora]
realmente:
  senses:
    de-fato:
      class: adv.
      text: De verdade, e não só na aparência ou na imaginação.
      example: Ninguém sabe o que realmente aconteceu naquela noite.
      synonyms: [de fato, verdadeiramente, efetivamente]
      antonyms: [aparentemente, supostamente]
    enfase:
      class: adv.
      text: Serve para reforçar o que se diz ou para concordar com alguém.
      example: Você tinha razão, esse pudim é realmente bom.
      synonyms: [mesmo, deveras]
  family: [real, realidade, realista]
  associated: [verdade, certeza, sinceramente]
tanto:
  senses:
    quantidade:
      class: pron.
      text: Indica uma quantidade muito grande, que chama a atenção.
      example: Nunca vi tanta gente nesta praia.
    intensidade:
      class: adv.
      text: Com muita força, muitas vezes ou por muito tempo.
      example: Ri tanto que minha barriga doeu.
    porcao:
      class: s.m.
      text: Quantidade que não se diz com exatidão.
      example: Todo mês ela guarda um tanto do salário.
      synonyms: [porção, bocado, parte]
  family: [tão]
  associated: [quanto, muito, demais, bastante]
  expression: [tanto faz, um tanto, tanto quanto, e tanto, lá pelas tantas]
embora:
  vowel: open
  senses:
    partida:
      class: adv.
      text: Para longe do lugar onde se está; acompanha verbos como “ir”, “levar” e “mandar”.
      example: Não vá embora antes de cortarmos o bolo!
    concessao:
      class: conj.
      text: Apresenta um fato que poderia impedir outro, mas não impede.
      example: Embora estivesse chovendo, fomos à feira.
      synonyms: [ainda que, se bem que, apesar de que, conquanto]
  associated: [partir, sair, despedida, mas, porém]
  expression: [ir embora, mandar embora, muito embora]
atrás:
  senses:
    lugar:
      class: adv.
      text: Do lado das costas, ou do lado oposto ao da frente.
      example: A vassoura está atrás da porta.
      synonyms: [detrás]
      antonyms: [diante, adiante, na frente]
    tempo:
      class: adv.
      text: Num tempo que já passou, contado a partir de agora.
      example: Dez anos atrás, isto aqui era tudo mato.
    busca:
      class: adv.
      text: À procura de algo ou no rastro de alguém.
      example: Rodei a cidade atrás de uma farmácia aberta.
      synonyms: [em busca, no encalço]
  family: [trás, traseiro, atrasar, atraso]
  associated: [costas, fundos, retaguarda]
  expression: [voltar atrás, correr atrás, com o pé atrás, não ficar atrás]
junto:
  senses:
    em-companhia:
      class: adj.
      text: Que está na companhia de outro ou encostado nele.
      example: Elas vão juntas para a escola desde pequenas.
      synonyms: [unido, reunido]
      antonyms: [separado, afastado]
    ao-mesmo-tempo:
      class: adv.
      text: Com outra pessoa ou coisa, de uma só vez.
      example: O carregador vem junto com o aparelho.
      synonyms: [juntamente]
      antonyms: [separadamente, à parte]
    perto:
      class: adv.
      text: Bem ao lado, a pouquíssima distância.
      example: Pôs a poltrona junto da janela.
      synonyms: [perto, ao lado, rente]
      antonyms: [longe]
  family: [juntar, junção, conjunto, ajuntamento]
  associated: [companhia, união, par, grupo, inseparável]
  expression: [chegar junto, jurar de pés juntos]
dentro:
  senses:
    interior:
      class: adv.
      text: Na parte interna de um lugar ou de um objeto.
      example: O que é que tem dentro dessa caixa?
      synonyms: [no interior]
      antonyms: [fora]
    prazo:
      class: adv.
      text: Seguido de “de”, indica um prazo ou um limite que não se ultrapassa.
      example: A encomenda chega dentro de cinco dias.
  family: [adentro, adentrar]
  associated: [interior, interno, entrar, conter, conteúdo]
  expression: [estar por dentro, dentro em breve, não dar uma dentro]
logo:
  vowel: open
  senses:
    em-breve:
      class: adv.
      text: Sem demora, ou daqui a pouco tempo.
      example: Vem logo, que o filme vai começar!
      synonyms: [já, depressa, imediatamente, em breve]
    justamente:
      class: adv.
      text: Destaca, com surpresa ou desagrado, quem ou o que menos se esperava.
      example: Tinha que chover logo hoje?
      synonyms: [justo, justamente]
    conclusao:
      class: conj.
      text: Apresenta a conclusão do que acabou de ser dito.
      example: A luz está acesa, logo tem alguém em casa.
      synonyms: [portanto, então, por isso, por conseguinte]
    logotipo:
      class: s.m.
      text: Desenho ou letreiro que identifica uma marca.
      example: O uniforme tem o logo da escola no peito.
      synonyms: [logotipo, logomarca]
  associated: [agora, cedo, pressa]
  expression: [até logo, logo mais, logo que, logo de cara]
demais:
  senses:
    excesso:
      class: adv.
      text: Além da medida certa.
      example: Comi demais e agora não consigo levantar.
      synonyms: [excessivamente, demasiado, em excesso]
      antonyms: [de menos, pouco]
    muito:
      class: adv.
      labels: [informal]
      text: Com muita intensidade.
      example: Esse pão de queijo está bom demais!
      synonyms: [muito, extremamente, à beça]
    outros:
      class: pron.
      text: Indica as pessoas ou coisas que restam de um grupo.
      example: Dois alunos ficam comigo, e os demais podem sair.
      synonyms: [outros, restantes]
  family: [mais, demasia, ademais]
  associated: [excesso, exagero, bastante, tanto]
  expression: [tarde demais, demais da conta]
ali:
  senses:
    lugar:
      class: adv.
      text: Num lugar que se pode apontar, um pouco afastado de quem fala e de quem ouve.
      example: O ponto de ônibus é ali, depois da banca.
      synonyms: [lá, acolá]
      antonyms: [aqui, cá]
    momento:
      class: adv.
      text: Naquele momento de que se está falando.
      example: Foi ali que eu percebi que queria ser professora.
  family: [dali]
  associated: [aí, aquele, perto, apontar]
  expression: [logo ali, aqui e ali]
além:
  senses:
    adiante:
      class: adv.
      text: Mais para lá, depois de certo ponto ou limite.
      example: O sítio fica além daquela ponte.
      synonyms: [adiante, depois]
      antonyms: [aquém]
    acrescimo:
      class: adv.
      text: Seguido de “de”, indica que uma coisa se soma a outra.
      example: Além de cantar, ela toca sanfona.
    outro-mundo:
      class: s.m.
      text: Lugar para onde, segundo muitas crenças, vão os que morrem.
      example: No filme, o menino ouve vozes do além.
      synonyms: [outro mundo, além-túmulo]
  family: [além-mar]
  associated: [longe, horizonte, limite, ultrapassar, também]
  expression: [além disso, além do mais, além da conta, ir além]
bastante:
  senses:
    muito:
      class: adv.
      text: Em grau alto ou com muita frequência.
      example: Choveu bastante durante a noite.
      synonyms: [muito, bem, consideravelmente]
      antonyms: [pouco]
    quantidade:
      class: pron.
      text: Indica uma boa quantidade de algo.
      example: Beba bastante água nesse calor.
      synonyms: [muito]
      antonyms: [pouco]
    suficiente:
      class: adj.
      text: Que chega para o que é preciso.
      example: Não havia provas bastantes para a condenação.
      synonyms: [suficiente]
      antonyms: [insuficiente]
  family: [bastar, basta]
  associated: [demais, tanto, fartura, quantidade]
  expression: [o bastante]
cá:
  senses:
    lugar:
      class: adv.
      text: No lugar onde está quem fala, ou em direção a ele.
      example: Vem cá, deixa eu arrumar sua gola.
      synonyms: [aqui]
      antonyms: [lá]
    tempo:
      class: adv.
      text: Depois de “para”, indica o tempo que chega até o presente.
      example: De uns meses para cá, ele só fala em viajar.
  associated: [aí, ali, acolá, perto, vir]
  expression: [cá entre nós, para lá e para cá, toma lá dá cá]
aonde:
  senses:
    destino:
      class: adv.
      text: A que lugar; usa-se com verbos de movimento, como “ir” e “chegar”.
      example: Aonde você vai com tanta pressa?
      synonyms: [para onde]
  family: [onde, donde]
  associated: [ir, chegar, destino, rumo, lugar]
  expression: [aonde quer que]
através:
  senses:
    de-lado-a-lado:
      class: adv.
      text: Seguido de “de”, indica que algo passa por dentro de uma coisa, de um lado ao outro.
      example: O sol entrava através da cortina.
      synonyms: [por entre]
    por-meio:
      class: adv.
      text: Seguido de “de”, indica o meio ou a pessoa que torna algo possível.
      example: Soube da vaga através de uma amiga.
      synonyms: [por meio de, por intermédio de]
    ao-longo:
      class: adv.
      text: Seguido de “de”, indica o tempo durante o qual algo continua.
      example: A receita foi mudando através dos séculos.
      synonyms: [ao longo de, no decorrer de]
  family: [atravessar, travessia, través]
  associated: [cruzar, passar, transparente, mediante]
embaixo:
  senses:
    lugar:
      class: adv.
      text: Num lugar menos alto, ou com alguma coisa por cima.
      example: O chinelo foi parar embaixo da cama.
      synonyms: [debaixo, abaixo, por baixo]
      antonyms: [em cima, acima]
  family: [baixo, baixar, abaixar]
  associated: [sob, inferior, chão, fundo, descer]
  expression: [assinar embaixo, lá embaixo]
acima:
  senses:
    lugar:
      class: adv.
      text: Num lugar mais alto, ou em direção a ele.
      example: O avião já voava acima das nuvens.
      synonyms: [em cima, por cima]
      antonyms: [abaixo, embaixo]
    grau:
      class: adv.
      text: Em quantidade, valor ou importância maior.
      example: Crianças acima de seis anos pagam ingresso.
      antonyms: [abaixo]
    texto:
      class: adv.
      text: Em parte anterior do mesmo texto.
      example: Envie os documentos para o endereço citado acima.
      antonyms: [abaixo]
  family: [cima, cimo]
  associated: [sobre, alto, superior, subir]
  expression: [acima de tudo, acima da média, rio acima]
depressa:
  vowel: open
  senses:
    rapidamente:
      class: adv.
      text: Com muita velocidade ou em pouco tempo.
      example: As férias passaram depressa demais.
      synonyms: [rápido, rapidamente, ligeiro, velozmente]
      antonyms: [devagar, lentamente]
  family: [pressa, apressar, apressado]
  associated: [correr, velocidade, urgência, logo]
  expression: [mais que depressa]
devagar:
  senses:
    lentamente:
      class: adv.
      text: Com pouca velocidade, sem pressa.
      example: Fale mais devagar, que eu estou anotando.
      synonyms: [lentamente, vagarosamente, pausadamente]
      antonyms: [depressa, rápido, rapidamente]
  family: [vagar, vagaroso]
  associated: [lento, calma, paciência, tartaruga]
  expression: [devagar e sempre, devagar se vai ao longe, devagar com o andor]
jamais:
  senses:
    nunca:
      class: adv.
      text: Em tempo nenhum; é um modo forte de negar.
      example: Jamais vou esquecer o que você fez por mim.
      synonyms: [nunca, em tempo algum]
      antonyms: [sempre]
    alguma-vez:
      class: adv.
      labels: [formal]
      text: Em qualquer momento até hoje, quando se compara algo com tudo o que veio antes.
      example: Foi a maior festa que a cidade jamais viu.
      synonyms: [já, alguma vez]
  associated: [não, nada, nem, impossível]
sequer:
  vowel: open
  senses:
    ao-menos:
      class: adv.
      text: Em frases negativas, reforça que nem o mínimo aconteceu.
      example: Passou por mim e nem sequer disse bom dia.
      synonyms: [ao menos, pelo menos]
  associated: [nem, nenhum, tampouco, mínimo]
  expression: [nem sequer]
ora:
  vowel: open
  senses:
    impaciencia:
      class: interj.
      text: Mostra impaciência, surpresa ou pouco caso.
      example: Ora, não precisava trazer presente!
    alternancia:
      class: conj.
      text: Repetida, indica coisas que se revezam, uma de cada vez.
      example: Ora chove, ora faz sol.
    argumento:
      class: conj.
      text: Introduz um novo passo de um raciocínio.
      example: Ele diz que viu tudo; ora, quem estava dormindo não pode ter visto nada.
    agora:
      class: adv.
      labels: [formal]
      text: Neste momento.
      example: O projeto que ora apresentamos levou dois anos para ficar pronto.
      synonyms: [agora]
  expression: [por ora, ora bolas, ora essa, ora veja]
finalmente:
  senses:
    apos-espera:
      class: adv.
      text: Depois de muita espera ou de muito esforço.
      example: Finalmente consertaram o elevador!
      synonyms: [enfim, até que enfim, afinal]
    por-ultimo:
      class: adv.
      text: Em último lugar, para encerrar uma sequência.
      example: Junte os ovos, a farinha e, finalmente, o fermento.
      synonyms: [por fim, por último]
      antonyms: [primeiramente, inicialmente]
  family: [final, fim, finalizar]
  associated: [espera, demora, alívio, conclusão]
