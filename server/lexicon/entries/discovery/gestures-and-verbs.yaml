cafuné:
  senses:
    carinho:
      class: s.m.
      text: Carinho feito com a ponta dos dedos, devagar, entre os cabelos de alguém.
      example: Deitou no colo da avó para ganhar cafuné e acordou no dia seguinte.
  broader: [carinho, afago, carícia]
  associated: [dengo, xodó, chamego, colo, aconchego, cochilo, cocuruto]
  expression: [fazer cafuné]
afago:
  senses:
    caricia:
      class: s.m.
      text: Toque leve e carinhoso feito com a mão.
      example: O cavalo baixou a cabeça, pedindo mais um afago.
      synonyms: [carícia, carinho, festa]
    agrado:
      class: s.m.
      labels: [figurative]
      text: Palavra ou gesto que faz alguém se sentir querido.
      example: Sua mensagem foi um afago no meio de um dia difícil.
      synonyms: [agrado, mimo]
  family: [afagar]
  narrower: [cafuné]
  associated: [ternura, chamego, dengo, ronronar, desvelo, acalentar]
piparote:
  vowel: open
  senses:
    peteleco:
      class: s.m.
      text: Batidinha dada com um dedo que se prende no polegar e se solta de repente.
      example: Com um piparote, mandou a bolinha de papel direto para o gol.
      synonyms: [peteleco]
  broader: [gesto]
  associated: [dedo, polegar, estalo, cutucar, tamborilar, bola de gude, traquinas]
soslaio:
  senses:
    lado:
      class: s.m.
      text: Direção inclinada, como a de quem olha pelo canto do olho.
      example: Os dois se olharam de soslaio a festa inteira, e só eles achavam que ninguém via.
      synonyms: [esguelha, viés, través]
  associated: [relance, espiar, oblíquo, sorrateiro, vislumbre, bisbilhotar, piscadela]
  expression: [de soslaio]
mesura:
  senses:
    reverencia:
      class: s.f.
      text: Cumprimento respeitoso em que se inclina a cabeça ou o corpo.
      example: O mágico fez uma mesura, e o coelho aproveitou para sair da cartola.
      synonyms: [reverência, vênia, cortesia]
  family: [mesureiro]
  broader: [cumprimento, gesto]
  associated: [salamaleque, rapapé, etiqueta, fidalgo, minueto, garboso]
salamaleque:
  vowel: open
  senses:
    cumprimento:
      class: s.m.
      labels: [informal]
      text: Cumprimento exagerado, cheio de cerimônia.
      example: Deixe de salamaleques e entre logo, que o pão de queijo está esfriando.
      synonyms: [rapapé, mesura, zumbaia]
  broader: [cumprimento]
  associated: [cerimônia, etiqueta, pompa, protocolo, lisonja, circunlóquio, melífluo]
rapapé:
  senses:
    bajulacao:
      class: s.m.
      labels: [informal]
      text: Gentileza ou elogio exagerado, feito para agradar alguém.
      example: O gato só vem com rapapés quando o pote está vazio.
      synonyms: [bajulação, adulação, lisonja, salamaleque]
    cumprimento:
      class: s.m.
      text: Cumprimento antigo em que a pessoa se curva arrastando um pé para trás.
      example: O cavalheiro tirou o chapéu, fez um rapapé e pediu a próxima valsa.
      synonyms: [mesura, reverência]
  family: [rapar, pé]
  associated: [paparicar, cerimônia, galanteio, cortesão, melífluo, engambelar]
trejeito:
  senses:
    gesto:
      class: s.m.
      text: Movimento do rosto ou do corpo que chama a atenção por ser engraçado ou muito próprio.
      example: O bebê mal anda e já tem todos os trejeitos do avô.
      synonyms: [careta, momice, esgar]
  family: [jeito, trejeitar]
  broader: [gesto]
  associated: [mímica, muxoxo, piscadela, imitação, idiossincrasia, caricatura, cacoete]
pirueta:
  vowel: closed
  senses:
    giro:
      class: s.f.
      text: Volta completa que o corpo dá sobre um pé só.
      example: Leu o resultado da prova e fez uma pirueta no meio da calçada.
      synonyms: [rodopio, giro]
    salto:
      class: s.f.
      text: Salto em que o corpo gira no ar.
      example: Os golfinhos seguiam o barco dando piruetas.
      synonyms: [cabriola]
  family: [piruetar]
  associated: [balé, bailarina, acrobacia, cambalhota, rodopiar, sapatilha, saltimbanco]
cambalhota:
  vowel: open
  senses:
    volta:
      class: s.f.
      text: Volta que se dá com o corpo, passando os pés por cima da cabeça.
      example: Desceram o gramado às cambalhotas e chegaram verdes lá embaixo.
      synonyms: [cambota, cabriola]
  broader: [acrobacia]
  associated: [pirueta, ginástica, circo, estripulia, saltimbanco, traquinas, serelepe]
espreguiçar:
  senses:
    esticar:
      class: v.pron.
      text: Esticar devagar os braços e as pernas para espantar o sono ou a moleza.
      example: O gato se espreguiçou até ficar com o dobro do tamanho.
      synonyms: [esticar-se, estirar-se, alongar-se]
      antonyms: [encolher-se]
  family: [preguiça, espreguiçadeira, preguiçoso]
  associated: [bocejo, despertar, modorra, cochilo, lagartear, refestelar-se]
perambular:
  senses:
    vagar:
      class: v.i.
      text: Andar de um lugar para outro sem destino certo.
      example: O melhor da viagem foi perambular pelas ruas que não estavam no guia.
      synonyms: [vagar, vaguear, zanzar, deambular, flanar]
  family: [perambulação]
  broader: [andar]
  associated: [andarilho, errante, léu, andança, viela, notívago]
flanar:
  senses:
    passear:
      class: v.i.
      text: Passear sem pressa e sem rumo, só pelo prazer de observar.
      example: Tirou a tarde para flanar pelo centro, colecionando fachadas.
      synonyms: [perambular, vaguear, deambular]
  family: [flanador]
  broader: [passear]
  associated: [ócio, bulevar, vitrine, cronista, espairecer, devaneio, serendipidade]
zanzar:
  senses:
    vagar:
      class: v.i.
      labels: [informal]
      text: Andar à toa, para lá e para cá.
      example: Quando tem bolo no forno, a família inteira fica zanzando pela cozinha.
      synonyms: [perambular, vagar, vaguear]
  broader: [andar]
  associated: [vaivém, léu, flanar, ziguezaguear, saracotear, irrequieto, bater perna]
saracotear:
  senses:
    requebrar:
      class: v.t./i.
      text: Mexer o corpo com graça e animação, como quem dança.
      example: Ao primeiro gemido da sanfona, a tia já saracoteava pelo salão.
      synonyms: [requebrar, gingar, bambolear, menear]
    circular:
      class: v.i.
      text: Ir de um lugar a outro sem parar quieto.
      example: Passou as férias saracoteando pela casa dos primos.
      synonyms: [zanzar, saçaricar]
  family: [saracoteio]
  associated: [molejo, ginga, remelexo, ziriguidum, serelepe, rodopiar, esbaldar-se]
rodopiar:
  senses:
    girar:
      class: v.i.
      text: Dar muitas voltas rápidas em torno de si mesmo.
      example: A menina rodopiava só para ver a saia virar flor.
      synonyms: [girar, rodar, voltear, redemoinhar]
  family: [rodopio, rodopiante, roda]
  associated: [pião, valsa, pirueta, redemoinho, cata-vento, carrossel]
esvoaçar:
  senses:
    flutuar:
      class: v.i.
      text: Agitar-se de leve no ar, ao sabor do vento.
      example: Os lençóis esvoaçavam no varal como velas de um navio parado.
      synonyms: [tremular, ondular, flutuar, drapejar]
    voar:
      class: v.i.
      text: Bater as asas em voos curtos, de um lado para outro.
      example: Borboletas amarelas esvoaçam na beira do rio.
      synonyms: [adejar, voejar, volitar]
  family: [esvoaçante, voar, voo]
  associated: [lufada, aragem, echarpe, diáfano, etéreo, panapaná]
adejar:
  senses:
    bater-asas:
      class: v.i.
      labels: [literary]
      text: Bater as asas de leve e depressa para se manter no ar.
      example: Uma borboleta adejou sobre o livro, como se procurasse a página.
      synonyms: [esvoaçar, voejar, volitar]
  family: [adejo]
  broader: [voar]
  associated: [asa, pairar, colibri, libélula, mariposa, panapaná, revoada]
serpentear:
  senses:
    curvas:
      class: v.i.
      text: Avançar fazendo curvas para um lado e para o outro, como uma cobra.
      example: O rio serpenteia pelo vale, sem nenhuma pressa de chegar ao mar.
      synonyms: [serpear, colear, ondular, ziguezaguear]
  family: [serpente, serpentina, serpenteante]
  associated: [meandro, sinuoso, regato, vereda, tortuoso]
ziguezaguear:
  senses:
    mudar-direcao:
      class: v.i.
      text: Seguir em linha quebrada, virando ora para a direita, ora para a esquerda.
      example: O garçom ziguezagueava entre as mesas com nove copos e nenhum medo.
      synonyms: [serpentear, colear]
  family: [zigue-zague, ziguezagueante]
  associated: [driblar, guinada, corisco, libélula, sinuoso, zanzar]
chapinhar:
  senses:
    agua:
      class: v.i.
      text: Bater na água ou na lama com os pés ou as mãos, espalhando respingos.
      example: De galochas novas, fez questão de chapinhar em cada poça do caminho.
      synonyms: [patinhar]
  associated: [poça, respingo, galocha, lama, aguaceiro, salpicar, regato, traquinas]
lagartear:
  senses:
    tomar-sol:
      class: v.i.
      labels: [informal, brazil]
      text: Ficar parado ao sol, com preguiça, só para se aquecer.
      example: O plano para o domingo de inverno é lagartear no pátio comendo bergamota.
  family: [lagarto]
  associated: [sol, ócio, modorra, espreguiçar, veranico, sesta, refestelar-se]
matutar:
  senses:
    pensar:
      class: v.t./i.
      labels: [informal]
      text: Pensar demoradamente num assunto, virando-o de todos os lados.
      example: Ficou matutando na varanda até a resposta chegar, junto com os vaga-lumes.
      synonyms: [cismar, ruminar, refletir, meditar, parafusar]
  family: [matutação]
  broader: [pensar]
  associated: [ensimesmado, caraminhola, cachola, solilóquio, elucubração, dilema, esmiuçar]
esmiuçar:
  senses:
    examinar:
      class: v.t.
      text: Examinar ou explicar algo nos menores detalhes.
      example: As amigas esmiuçaram por duas horas uma mensagem de três palavras.
      synonyms: [detalhar, destrinchar, esquadrinhar, pormenorizar, dissecar]
      antonyms: [resumir]
  family: [miúdo, miudeza]
  broader: [analisar]
  associated: [minúcia, pormenor, lupa, meticuloso, escarafunchar, entrelinha]
escarafunchar:
  senses:
    remexer:
      class: v.t.
      labels: [informal]
      text: Remexer com paciência e curiosidade, à procura de alguma coisa.
      example: Escarafunchando a gaveta, achou três chaves, um pião e uma carta de amor.
      synonyms: [vasculhar, remexer, fuçar, esgaravatar, esquadrinhar]
  broader: [procurar]
  associated: [baú, sótão, cacareco, garimpar, bisbilhotar, esmiuçar, cutucar]
garimpar:
  senses:
    minerar:
      class: v.t./i.
      text: Buscar ouro ou pedras preciosas na terra ou no cascalho dos rios.
      example: O bisavô garimpou a vida inteira e dizia que o tesouro era o rio.
      synonyms: [faiscar, minerar]
    procurar:
      class: v.t.
      labels: [figurative]
      text: Procurar com paciência coisas raras no meio de muitas sem valor.
      example: Passa os sábados garimpando discos na feira da praça.
      synonyms: [catar, caçar]
  family: [garimpo, garimpeiro, garimpagem]
  associated: [bateia, pepita, brechó, alfarrabista, escarafunchar, serendipidade]
bisbilhotar:
  senses:
    espiar:
      class: v.t./i.
      text: Espiar ou remexer, por curiosidade, o que não é da própria conta.
      example: Toda manhã um sagui vem bisbilhotar o nosso café pela janela.
      synonyms: [xeretar, fuçar, espiar, espreitar]
  family: [bisbilhoteiro, bisbilhotice]
  associated: [curiosidade, fresta, soslaio, gelosia, mexerico, escarafunchar, sorrateiro]
bebericar:
  senses:
    goles:
      class: v.t./i.
      text: Tomar um líquido aos golinhos, sem pressa.
      example: Bebericava o chá devagar, para a conversa durar mais.
      synonyms: [beberricar]
  family: [bebida]
  broader: [beber]
  associated: [gole, sorver, degustar, lambiscar, xícara, tertúlia, deleite]
lambiscar:
  senses:
    petiscar:
      class: v.t./i.
      labels: [informal]
      text: Comer um pouquinho aqui, outro ali, sem fazer uma refeição.
      example: De tanto lambiscar nas panelas, o cozinheiro chegou à mesa sem fome.
      synonyms: [beliscar, petiscar, debicar]
      antonyms: [devorar]
  family: [lamber, lambisco]
  broader: [comer]
  associated: [quitute, guloseima, petisco, bebericar, bocado, acepipe]
refestelar-se:
  senses:
    acomodar:
      class: v.pron.
      text: Sentar-se ou deitar-se bem à vontade, com todo o conforto.
      example: O cachorro refestelou-se no sofá e deixou para nós o tapete.
      synonyms: [esparramar-se, repimpar-se, recostar-se, aboletar-se]
  family: [refestelado]
  associated: [poltrona, rede, ócio, lagartear, espreguiçar, aconchego, deleite]
esbaldar-se:
  senses:
    divertir:
      class: v.pron.
      labels: [informal, brazil]
      text: Divertir-se ou aproveitar algo até não poder mais.
      example: As crianças se esbaldaram no banho de mangueira.
      synonyms: [regalar-se, fartar-se, deleitar-se]
      antonyms: [entediar-se]
  associated: [folia, farra, pândega, saracotear, fuzuê, algazarra, regozijo, opíparo]
embevecer:
  senses:
    encantar:
      class: v.t.
      text: Encantar alguém a ponto de prender toda a sua atenção.
      example: O violinista do metrô embeveceu até quem estava atrasado.
      synonyms: [extasiar, enlevar, fascinar, arrebatar, maravilhar]
      antonyms: [entediar, desencantar]
  family: [embevecido, embevecimento]
  associated: [enlevo, alumbramento, contemplar, boquiaberto, mavioso, inefável]
desabrochar:
  senses:
    flor:
      class: v.i.
      text: Abrir as pétalas, passando de botão a flor.
      example: A orquídea esperou todo mundo desistir dela para desabrochar.
      synonyms: [florescer, florir, abrir]
      antonyms: [murchar, fenecer]
    desenvolver:
      class: v.i.
      labels: [figurative]
      text: Começar a mostrar tudo o que pode ser.
      example: O menino tímido desabrochou nas aulas de teatro.
      synonyms: [despontar, florescer, revelar-se]
  family: [desabrochamento]
  associated: [botão, pétala, corola, primavera, viço, crisálida, brotar]
desanuviar:
  senses:
    aliviar:
      class: v.t./i.
      labels: [figurative]
      text: Livrar a cabeça ou o ambiente de preocupação e de tristeza.
      example: Foi ver o mar para desanuviar as ideias.
      synonyms: [espairecer, serenar, aliviar, arejar]
      antonyms: [preocupar, anuviar]
    ceu:
      class: v.pron.
      text: Ficar limpo e claro, depois de ter estado encoberto.
      example: O céu se desanuviou bem a tempo do eclipse.
      synonyms: [abrir, clarear]
      antonyms: [nublar]
  family: [nuvem, desanuviado]
  associated: [estiar, bonança, alívio, flanar, bálsamo, catarse]
titubear:
  senses:
    hesitar:
      class: v.i.
      text: Mostrar dúvida na hora de falar ou de agir.
      example: Entre o pudim e a musse, titubeou um segundo e pediu os dois.
      synonyms: [hesitar, vacilar, oscilar]
      antonyms: [decidir]
  family: [titubeante, titubeio]
  associated: [indecisão, dilema, gaguejar, balbuciar, pestanejar, quiçá]
  expression: [sem titubear]
pestanejar:
  senses:
    piscar:
      class: v.i.
      text: Abrir e fechar os olhos rapidamente.
      example: A coruja nos encarou sem pestanejar, como quem cobra uma explicação.
      synonyms: [piscar]
  family: [pestana, pestanejo]
  associated: [pálpebra, cílio, piscadela, átimo, titubear, cochilo]
  expression: [sem pestanejar]
tiritar:
  senses:
    tremer:
      class: v.i.
      text: Tremer de frio, às vezes batendo os dentes.
      example: Saiu da cachoeira tiritando e jurando que a água estava ótima.
      synonyms: [tremelicar, bater o queixo]
  family: [tiritante]
  broader: [tremer]
  associated: [frio, calafrio, arrepio, friagem, minuano, geada, relento]
engambelar:
  senses:
    enganar:
      class: v.t.
      labels: [informal, brazil]
      text: Enganar ou distrair alguém com agrados e boa conversa.
      example: Tentou engambelar o bebê com um aviãozinho de brócolis.
      synonyms: [engabelar, tapear, enrolar, ludibriar, engodar]
  family: [engambelação]
  broader: [enganar]
  associated: [lábia, lorota, artimanha, matreiro, melífluo, rapapé, arapuca]
emperiquitar:
  senses:
    enfeitar:
      class: v.pron.
      labels: [informal, brazil]
      text: Arrumar-se com muitos enfeites, às vezes além da conta.
      example: A tia se emperiquita toda até para atender o telefone.
      synonyms: [empetecar-se, embonecar-se, enfeitar-se, ataviar-se]
  family: [emperiquitado, periquito]
  associated: [balangandã, badulaque, miçanga, faceiro, penduricalho, vaidade, laçarote]
escapulir:
  senses:
    fugir:
      class: v.i.
      text: Sair ou soltar-se de fininho, sem que ninguém consiga segurar.
      example: Os noivos escapuliram da festa para comer um cachorro-quente.
      synonyms: [escapar, fugir, esgueirar-se, safar-se, escafeder-se]
      antonyms: [ficar, permanecer]
  family: [escapulida]
  associated: [sorrateiro, surdina, brecha, fugaz, escorregadio, sair à francesa]
burilar:
  senses:
    aperfeicoar:
      class: v.t.
      labels: [figurative]
      text: Melhorar um trabalho aos poucos, retocando cada detalhe.
      example: Burilou o bilhete a noite toda para que parecesse escrito às pressas.
      synonyms: [aprimorar, lapidar, apurar, polir, aperfeiçoar]
    gravar:
      class: v.t.
      labels: [arts]
      text: Gravar metal ou madeira com uma ferramenta de ponta de aço.
      example: O ourives burilou duas iniciais por dentro da aliança.
      synonyms: [gravar, cinzelar]
  family: [buril, burilado]
  associated: [esmero, ourives, filigrana, meticuloso, xilogravura, retoque, afinco]
alinhavar:
  senses:
    costurar:
      class: v.t.
      text: Costurar com pontos largos e provisórios, que servem de guia para a costura final.
      example: A costureira alinhavou a barra com a boca cheia de alfinetes e de novidades.
    esbocar:
      class: v.t.
      labels: [figurative]
      text: Preparar a primeira forma de um texto, de um plano ou de um acordo.
      example: Alinhavamos a viagem num guardanapo de padaria.
      synonyms: [esboçar, delinear, rascunhar]
  family: [alinhavo, linha]
  broader: [costurar]
  associated: [agulha, dedal, retrós, bainha, chulear, cerzir, urdidura]
acalentar:
  senses:
    ninar:
      class: v.t.
      text: Acalmar ou fazer dormir no colo, embalando e cantando baixinho.
      example: O pai acalentou o bebê com o hino do time, em versão lenta.
      synonyms: [ninar, embalar, aconchegar]
    nutrir:
      class: v.t.
      labels: [figurative]
      text: Manter vivo, com carinho, um sonho ou uma esperança.
      example: Há anos acalenta a ideia de abrir uma livraria à beira-mar.
      synonyms: [nutrir, alimentar, cultivar]
  family: [acalanto, acalento, acalentador]
  associated: [colo, berço, cafuné, desvelo, cantarolar, afago]
encafifar:
  senses:
    intrigar:
      class: v.t./i.
      labels: [informal, brazil]
      text: Deixar ou ficar com uma dúvida rodando na cabeça, sem conseguir pensar em outra coisa.
      example: O menino encafifou com a ideia de que peixe também sente sede.
      synonyms: [intrigar, cismar, encucar, encasquetar]
  family: [encafifado]
  associated: [matutar, dúvida, cisma, enigma, curiosidade, ensimesmado, escarafunchar, pulga atrás da orelha]
aninhar:
  senses:
    aconchegar-se:
      class: v.pron.
      text: Encolher-se num lugar quente e macio, como um passarinho junto da mãe.
      example: A gata se aninhou no cesto de roupa recém-passada.
      synonyms: [aconchegar-se, acomodar-se, enroscar-se]
    acolher:
      class: v.t.
      text: Acolher com carinho, dando abrigo e calor.
      example: O avô aninhou o bebê nos braços.
      synonyms: [aconchegar, abrigar, agasalhar]
  family: [ninho, ninhada]
  associated: [colo, aconchego, cafuné, acalentar, cobertor, ronronar, abraço]
