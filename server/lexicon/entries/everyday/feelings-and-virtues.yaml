amor:
  senses:
    afeto:
      class: s.m.
      text: Sentimento forte de querer bem a alguém, de cuidar dessa pessoa e de desejar tê-la por perto.
      example: Criou os três netos com muito amor.
      synonyms: [afeto, afeição, apego, bem-querer, estima]
      antonyms: [ódio, desamor, aversão, indiferença]
    romantico:
      class: s.m.
      text: Atração e ligação profunda que unem um casal.
      example: O amor dos dois começou numa fila de padaria.
      synonyms: [paixão]
    pessoa-amada:
      class: s.m.
      labels: [affectionate]
      text: A pessoa por quem se está apaixonado, ou um jeito carinhoso de chamá-la.
      example: Amor, você viu meus óculos?
      synonyms: [amado, querido, bem]
    dedicacao:
      class: s.m.
      text: Gosto e dedicação muito grandes por uma atividade, um lugar ou uma causa.
      example: Herdei da minha mãe o amor pelos livros.
      synonyms: [paixão, devoção, gosto]
      antonyms: [aversão, desinteresse]
    pessoa-gentil:
      class: s.m.
      labels: [informal]
      text: Pessoa muito gentil e agradável.
      example: A nova vizinha é um amor.
      synonyms: [doce, encanto]
  family: [amar, amoroso, amante, amável, namorar, enamorado, amor-próprio]
  broader: [sentimento]
  associated: [carinho, coração, beijo, ternura, romance, casal, casamento, abraço, saudade, ciúme, amizade, cupido]
  expression: [amor à primeira vista, amor platônico, morrer de amores, por amor à arte]
saudade:
  senses:
    falta:
      class: s.f.
      text: Sentimento, ao mesmo tempo triste e doce, da falta de alguém, de um lugar ou de um tempo de que se gosta.
      example: O cheiro de bolo me deu saudade da casa da minha avó.
      synonyms: [nostalgia, falta]
    lembrancas:
      class: s.f.pl.
      text: Cumprimento carinhoso que se manda a quem está longe.
      example: A tia escreveu e mandou saudades para todos.
      synonyms: [lembranças]
  family: [saudoso, saudosismo, saudosista]
  broader: [sentimento]
  associated: [ausência, distância, recordação, memória, despedida, reencontro, amor, tristeza, melancolia, passado, infância, solidão, adeus, lembrar, fotografia, fado]
  expression: [matar a saudade, morrer de saudade, deixar saudade]
medo:
  vowel: closed
  senses:
    perigo:
      class: s.m.
      text: Emoção que se sente diante de um perigo, real ou imaginado, e que dá vontade de fugir ou de se esconder.
      example: Nosso cachorro tem medo de trovão.
      synonyms: [temor, receio, pavor]
      antonyms: [coragem, destemor, valentia]
    preocupacao:
      class: s.m.
      text: Preocupação de que algo desagradável aconteça.
      example: Saí cedo, com medo de perder o voo.
      synonyms: [receio, apreensão]
      antonyms: [confiança, tranquilidade]
  family: [medroso, amedrontar, medonho, amedrontador]
  broader: [emoção, sentimento]
  narrower: [fobia, pânico, terror, claustrofobia]
  associated: [susto, perigo, escuro, tremer, arrepio, grito, pesadelo, fantasma, fugir, ameaça, ansiedade, covardia]
  expression: [morrer de medo, meter medo, sem medo de ser feliz]
alegria:
  senses:
    contentamento:
      class: s.f.
      text: Emoção boa de quem está contente, que dá vontade de sorrir e de comemorar.
      example: Ela pulou de alegria ao ver o nome na lista de aprovados.
      synonyms: [contentamento, felicidade, júbilo, satisfação, regozijo]
      antonyms: [tristeza, desgosto, melancolia, pesar]
    motivo:
      class: s.f.
      text: Pessoa ou acontecimento que deixa alguém contente.
      example: Essa menina é a alegria da casa.
      antonyms: [desgosto]
  family: [alegre, alegrar, alegremente]
  broader: [emoção, sentimento]
  narrower: [euforia]
  associated: [sorriso, riso, festa, gargalhada, entusiasmo, animação, diversão, comemorar, prazer, carnaval, brincadeira, bom humor]
  expression: [pular de alegria, chorar de alegria, alegria de viver]
amizade:
  senses:
    afeto:
      class: s.f.
      text: Ligação de carinho e confiança entre pessoas que gostam de estar juntas e se ajudam.
      example: Nossa amizade vem dos tempos de escola.
      synonyms: [companheirismo, camaradagem, afeição, estima]
      antonyms: [inimizade, hostilidade]
    pessoa:
      class: s.f.
      text: Pessoa com quem se convive por gosto e em quem se confia.
      example: Ele convidou só as amizades mais antigas.
      synonyms: [amigo, companheiro]
      antonyms: [inimigo, desafeto]
  family: [amigável, amistoso, amigavelmente]
  broader: [relacionamento, sentimento]
  associated: [confiança, lealdade, cumplicidade, carinho, parceria, companhia, turma, colega, abraço, apoio, convivência, confidente, afinidade]
  expression: [fazer amizade, amizade colorida, laços de amizade]
felicidade:
  senses:
    bem-estar:
      class: s.f.
      text: Estado de quem se sente muito bem e satisfeito com a vida que tem.
      example: Para ele, felicidade é rede na varanda e família por perto.
      synonyms: [alegria, contentamento, satisfação, ventura, bem-aventurança]
      antonyms: [infelicidade, tristeza, desventura]
    sorte:
      class: s.f.
      text: Acaso bom que favorece alguém.
      example: Tive a felicidade de encontrar ótimos professores.
      synonyms: [sorte, ventura, fortuna]
      antonyms: [azar, infelicidade, infortúnio]
    votos:
      class: s.f.pl.
      text: Votos de que tudo corra bem na vida de alguém.
      example: Muitas felicidades aos noivos!
  family: [feliz, felizmente, felizardo, felicitar, infeliz]
  broader: [sentimento]
  associated: [bem-estar, amor, paz, sorriso, realização, plenitude, prazer, harmonia, sonho, gratidão, saúde, família]
  expression: [dinheiro não traz felicidade]
tristeza:
  senses:
    sentimento:
      class: s.f.
      text: Sentimento de dor e desânimo que vem de uma perda ou de algo ruim e dá vontade de chorar.
      example: Bateu uma tristeza quando o ônibus dela partiu.
      synonyms: [pesar, melancolia, desgosto, abatimento, infelicidade, desconsolo]
      antonyms: [alegria, felicidade, contentamento, júbilo]
    lastima:
      class: s.f.
      text: Fato ou situação que dá pena.
      example: É uma tristeza ver o rio tão poluído.
      synonyms: [lástima, pena]
  family: [triste, entristecer, tristonho, tristemente]
  broader: [sentimento, emoção]
  associated: [choro, lágrima, dor, luto, saudade, solidão, mágoa, sofrimento, perda, desânimo, depressão, consolo, angústia]
raiva:
  senses:
    ira:
      class: s.f.
      text: Irritação muito forte de quem se sente ofendido ou contrariado, que dá vontade de gritar ou brigar.
      example: Fiquei com tanta raiva que rasguei a carta.
      synonyms: [ira, fúria, cólera, irritação, zanga, furor]
      antonyms: [calma, serenidade, mansidão]
    doenca:
      class: s.f.
      labels: [medicine]
      text: Doença mortal causada por um vírus que ataca o cérebro e passa pela mordida de cães, morcegos e outros mamíferos.
      example: Sábado tem vacinação contra a raiva na praça.
      synonyms: [hidrofobia]
  family: [raivoso, enraivecer, enraivecido]
  broader: [emoção, sentimento]
  associated: [ódio, rancor, indignação, revolta, briga, grito, bravo, furioso, explodir, vingança, frustração]
  expression: [passar raiva, morrer de raiva, espumar de raiva, acesso de raiva]
ódio:
  senses:
    rancor:
      class: s.m.
      text: Sentimento forte e duradouro contra alguém, que leva a desejar o seu mal.
      example: O ódio entre as duas famílias atravessou gerações.
      synonyms: [rancor, aversão, animosidade, hostilidade]
      antonyms: [amor, afeto, afeição]
    irritacao:
      class: s.m.
      labels: [informal]
      text: Irritação grande e passageira com algo que deu errado.
      example: Que ódio, esqueci a senha de novo!
      synonyms: [raiva]
  family: [odiar, odioso, odiento, odiado]
  broader: [sentimento]
  associated: [ira, vingança, inimigo, desprezo, ressentimento, detestar, intolerância, violência, guerra, inveja, fúria]
  expression: [discurso de ódio, ódio mortal, na força do ódio]
paixão:
  senses:
    atracao:
      class: s.f.
      text: Atração tão forte por alguém que toma conta do pensamento.
      example: Viveram uma paixão que durou um verão.
      synonyms: [amor, arrebatamento, fascínio, ardor]
      antonyms: [indiferença, frieza]
    entusiasmo:
      class: s.f.
      text: Gosto enorme por algo, ou aquilo que desperta esse gosto.
      example: A grande paixão do meu tio é a pescaria.
      synonyms: [adoração, entusiasmo, fascinação]
      antonyms: [desinteresse, aversão]
    martirio:
      class: s.f.
      labels: [religion]
      text: Para os cristãos, o sofrimento de Jesus nas horas que terminaram com sua morte na cruz.
      example: Todo ano os moradores encenam a Paixão na Semana Santa.
  family: [apaixonar, apaixonado, apaixonante, passional, paixonite]
  broader: [sentimento, emoção]
  associated: [desejo, atração, coração, romance, beijo, ciúme, namoro, fogo, suspiro, sedução, obsessão]
  expression: [paixão nacional, paixão avassaladora]
ciúme:
  senses:
    pessoa:
      class: s.m.
      text: Medo de perder para outro o amor ou a atenção de alguém de quem se gosta.
      example: O mais velho ficou com ciúme do bebê.
    objeto:
      class: s.m.
      text: Apego de quem não gosta que mexam no que é seu.
      example: Ela tem ciúme dos livros e não empresta nenhum.
      synonyms: [zelo, apego]
      antonyms: [desapego]
  family: [ciumento, enciumado, ciumeira, enciumar]
  broader: [sentimento]
  associated: [desconfiança, insegurança, possessivo, inveja, amor, traição, rival, suspeita, namoro, briga, paixão]
  expression: [morrer de ciúme, cena de ciúme, fazer ciúme]
inveja:
  vowel: open
  senses:
    desgosto:
      class: s.f.
      text: Incômodo de ver outra pessoa ter ou conseguir aquilo que se queria para si.
      example: Ele critica o primo por pura inveja.
      synonyms: [cobiça, despeito, olho gordo, olho grande]
    admiracao:
      class: s.f.
      labels: [informal]
      text: Vontade, sem maldade, de estar no lugar de alguém.
      example: Um mês na praia? Que inveja!
  family: [invejar, invejoso, invejável]
  broader: [sentimento, pecado capital]
  associated: [ciúme, mau-olhado, rivalidade, ressentimento, comparação, recalque, ganância, rancor, ambição, arruda]
  expression: [morrer de inveja, de dar inveja, fazer inveja, inveja boa]
vergonha:
  senses:
    constrangimento:
      class: s.f.
      text: Mal-estar de quem errou ou se sentiu ridículo diante dos outros e tem vontade de sumir.
      example: Chamei a professora de mãe e quase morri de vergonha.
      synonyms: [constrangimento, embaraço, vexame]
      antonyms: [orgulho]
    timidez:
      class: s.f.
      text: Receio de se mostrar ou de chamar a atenção.
      example: Ele canta bem, mas tem vergonha de subir no palco.
      synonyms: [timidez, acanhamento, inibição, pudor]
      antonyms: [desinibição, desembaraço]
    escandalo:
      class: s.f.
      text: Fato tão errado ou malfeito que causa revolta.
      example: O estado desta estrada é uma vergonha.
      synonyms: [escândalo, absurdo, indecência]
  family: [envergonhar, envergonhado, vergonhoso, vergonhosamente]
  broader: [sentimento, emoção]
  associated: [corar, rubor, gafe, mico, humilhação, culpa, tímido, ridículo, encabulado, esconder]
  expression: [vergonha alheia, passar vergonha, ter vergonha na cara, morrer de vergonha]
culpa:
  senses:
    responsabilidade:
      class: s.f.
      text: Responsabilidade por um erro ou por algo ruim que aconteceu.
      example: Quebrou o vaso e pôs a culpa no gato.
      synonyms: [responsabilidade]
      antonyms: [inocência]
    remorso:
      class: s.f.
      text: Peso na consciência de quem acha que agiu mal.
      example: Senti culpa por não ter ido visitá-la.
      synonyms: [remorso, arrependimento]
  family: [culpado, culpar, desculpa, desculpar, culposo, culpabilidade]
  associated: [erro, consciência, perdão, pecado, castigo, crime, acusar, confessar, réu, vergonha]
  expression: [ter culpa no cartório, levar a culpa, sentimento de culpa]
orgulho:
  senses:
    satisfacao:
      class: s.m.
      text: Satisfação grande com o que se é, com o que se fez ou com a conquista de alguém querido.
      example: O pai chorou de orgulho na formatura.
      synonyms: [satisfação, brio, ufania]
      antonyms: [vergonha]
    soberba:
      class: s.m.
      text: Atitude de quem se acha melhor que os outros e não admite errar nem pedir ajuda.
      example: Por orgulho, passou dez anos sem falar com a irmã.
      synonyms: [soberba, arrogância, altivez, presunção]
      antonyms: [humildade, modéstia]
  family: [orgulhoso, orgulhar, orgulhosamente]
  broader: [sentimento]
  associated: [conquista, honra, autoestima, amor-próprio, dignidade, vaidade, admiração, vitória, mérito, ego, teimosia]
  expression: [engolir o orgulho, orgulho ferido, encher de orgulho]
esperança:
  senses:
    confianca:
      class: s.f.
      text: Sentimento de quem acredita que aquilo que deseja ainda pode acontecer.
      example: Ainda tenho esperança de achar meu cachorro.
      synonyms: [fé, expectativa, confiança]
      antonyms: [desesperança, desespero, desalento, descrença]
    recurso:
      class: s.f.
      text: Pessoa ou coisa com que se conta para que algo dê certo.
      example: O novo remédio é a esperança de milhares de pacientes.
    inseto:
      class: s.f.
      text: Inseto verde de antenas longas, parecido com uma folha, que dizem trazer sorte.
      example: Uma esperança pousou na cortina da sala.
  family: [esperar, esperançoso, esperançar, espera]
  broader: [sentimento, virtude]
  associated: [otimismo, sonho, futuro, desejo, acreditar, promessa, recomeço, ânimo, verde, milagre]
  expression: [a esperança é a última que morre, fio de esperança, perder a esperança]
ansiedade:
  senses:
    aflicao:
      class: s.f.
      text: Agitação e aperto no peito de quem se preocupa com o que ainda vai acontecer.
      example: A ansiedade não me deixou dormir na véspera da prova.
      synonyms: [aflição, apreensão, inquietação, nervosismo, angústia]
      antonyms: [calma, tranquilidade, serenidade]
    expectativa:
      class: s.f.
      text: Vontade impaciente de que algo bom chegue logo.
      example: As crianças esperam as férias com ansiedade.
      synonyms: [impaciência, expectativa, ânsia]
    transtorno:
      class: s.f.
      labels: [psychology]
      text: Transtorno em que o medo e a preocupação são tão fortes e constantes que atrapalham a vida.
      example: Ele faz terapia para tratar a ansiedade.
  family: [ansioso, ansiar, anseio, ansiolítico, ansiosamente]
  broader: [emoção, sentimento]
  associated: [preocupação, estresse, medo, insônia, pânico, tensão, espera, palpitação, terapia, respiração]
  expression: [crise de ansiedade]
angústia:
  senses:
    aflicao:
      class: s.f.
      text: Sofrimento que aperta o peito, misto de medo e tristeza, às vezes sem motivo claro.
      example: Foram horas de angústia até chegar a primeira notícia.
      synonyms: [aflição, agonia, ansiedade, tormento, desassossego]
      antonyms: [alívio, tranquilidade, serenidade, paz]
  family: [angustiar, angustiado, angustiante, angustioso]
  broader: [sentimento, sofrimento]
  associated: [desespero, medo, tristeza, incerteza, aperto, sufoco, vazio, preocupação, insônia, dor, nó na garganta]
  expression: [angústia existencial]
solidão:
  senses:
    sentimento:
      class: s.f.
      text: Tristeza de quem sente falta de companhia ou de alguém que o entenda.
      example: Nos primeiros meses na capital, a solidão apertava aos domingos.
      synonyms: [desamparo, abandono]
    isolamento:
      class: s.f.
      text: Situação de quem está longe de todos, por escolha ou não.
      example: A escritora buscou a solidão da serra para terminar o livro.
      synonyms: [isolamento, recolhimento, retiro]
      antonyms: [companhia, convívio]
  family: [só, sozinho, solitário, solitariamente]
  broader: [sentimento]
  associated: [tristeza, vazio, silêncio, saudade, ausência, carência, melancolia, distância, eremita, deserto, ilha, exílio, náufrago]
carinho:
  senses:
    afeto:
      class: s.m.
      text: Sentimento doce de quem gosta de alguém e o trata bem.
      example: Tenho muito carinho pela minha primeira professora.
      synonyms: [afeto, ternura, afeição, estima]
      antonyms: [frieza, indiferença, desprezo]
    caricia:
      class: s.m.
      text: Toque leve com a mão para mostrar afeto.
      example: O gato deitou de barriga para cima pedindo carinho.
      synonyms: [carícia, afago]
    cuidado:
      class: s.m.
      text: Cuidado e atenção que se põem no que se faz.
      example: Pense com carinho na minha proposta.
      synonyms: [cuidado, atenção, zelo, capricho]
      antonyms: [descaso, desleixo]
  family: [carinhoso, acarinhar, carinhosamente]
  broader: [sentimento]
  associated: [abraço, beijo, cafuné, colo, amor, dengo, chamego, mimo, aconchego, amizade, mãe, acariciar]
  expression: [fazer carinho, com carinho]
ternura:
  senses:
    afeto:
      class: s.f.
      text: Afeto suave que amolece o coração e dá vontade de cuidar e proteger.
      example: O avô olhava o recém-nascido com ternura.
      synonyms: [carinho, meiguice, doçura, afeto, brandura]
      antonyms: [dureza, frieza, aspereza, rispidez]
  family: [terno, enternecer, enternecedor, ternamente]
  broader: [sentimento]
  associated: [amor, delicadeza, abraço, colo, afago, bebê, cuidado, aconchego, meigo, olhar, acalanto, cafuné, comover]
desejo:
  vowel: closed
  senses:
    vontade:
      class: s.m.
      text: Vontade forte de ter, de fazer ou de ver acontecer alguma coisa.
      example: O maior desejo dela é conhecer o mar.
      synonyms: [vontade, anseio, aspiração, sonho, querer]
      antonyms: [aversão, desinteresse]
    atracao:
      class: s.m.
      text: Atração física por alguém.
      example: Depois de tantos anos, ainda se olhavam com desejo.
      synonyms: [atração, libido]
      antonyms: [repulsa]
    gravidez:
      class: s.m.
      labels: [informal]
      text: Vontade repentina de comer certa coisa, comum na gravidez.
      example: Grávida, ela teve desejo de jaca às três da manhã.
  family: [desejar, desejável, desejoso, indesejado]
  broader: [sentimento]
  narrower: [ambição, cobiça, capricho]
  associated: [pedido, paixão, tentação, impulso, esperança, prazer, realizar, apetite, estrela cadente]
  expression: [objeto de desejo, último desejo, poço dos desejos]
prazer:
  vowel: closed
  senses:
    satisfacao:
      class: s.m.
      text: Sensação boa que vem de algo que agrada ao corpo ou à mente.
      example: Cozinho por prazer, não por obrigação.
      synonyms: [satisfação, deleite, gosto, agrado, contentamento]
      antonyms: [desprazer, dor, desgosto, sofrimento]
    cumprimento:
      class: interj.
      text: Cumprimento de quem acaba de ser apresentado a alguém.
      example: Prazer, sou a nova professora de música.
  family: [prazeroso, aprazível, aprazer, prazenteiro]
  broader: [sensação]
  associated: [alegria, delícia, diversão, desejo, bem-estar, lazer, desfrutar, saborear, gostoso, hedonismo]
  expression: [muito prazer, com todo o prazer, o prazer é meu]
surpresa:
  vowel: closed
  senses:
    espanto:
      class: s.f.
      text: O que se sente quando acontece algo que não se esperava.
      example: Para surpresa de todos, o lanterna venceu o líder.
      synonyms: [espanto, assombro, admiração, pasmo]
    presente:
      class: s.f.
      text: Presente ou festa que se prepara em segredo para agradar a alguém.
      example: Feche os olhos, que eu tenho uma surpresa.
    imprevisto:
      class: s.f.
      text: Fato que chega sem aviso.
      example: Revise o carro para não ter surpresas na estrada.
      synonyms: [imprevisto]
  family: [surpreender, surpreso, surpreendente, surpreendentemente]
  broader: [emoção, reação]
  associated: [susto, inesperado, novidade, presente, segredo, boquiaberto, choque, revelação, de repente]
  expression: [pegar de surpresa, festa surpresa, caixinha de surpresas]
nojo:
  vowel: closed
  senses:
    repulsa:
      class: s.m.
      text: Sensação ruim, que embrulha o estômago, diante de algo sujo, podre ou gosmento.
      example: Tenho nojo de tirar cabelo do ralo.
      synonyms: [asco, repugnância, repulsa, aversão]
      antonyms: [atração, gosto]
    indignacao:
      class: s.m.
      labels: [figurative]
      text: Desprezo e revolta diante de uma atitude muito errada.
      example: Tanta mentira dá nojo.
      synonyms: [repulsa, desprezo, repúdio]
      antonyms: [admiração]
  family: [nojento, nojeira, enojar, enojado]
  broader: [emoção, sensação]
  associated: [náusea, enjoo, sujeira, fedor, podre, barata, vômito, careta, eca, gosma, asqueroso]
  expression: [dar nojo, cara de nojo]
tédio:
  senses:
    enfado:
      class: s.m.
      text: Sensação de que o tempo não passa, por falta de algo interessante para fazer.
      example: Sem luz e sem bateria, a tarde foi um tédio.
      synonyms: [enfado, aborrecimento, fastio, chatice, marasmo]
      antonyms: [diversão, entusiasmo, animação, interesse]
  family: [entediar, entediado, entediante, tedioso]
  broader: [sentimento]
  associated: [monotonia, rotina, mesmice, bocejo, preguiça, ócio, apatia, espera, sono, chato, passatempo]
  expression: [morrer de tédio, matar o tédio]
mágoa:
  senses:
    ressentimento:
      class: s.f.
      text: Tristeza que fica guardada depois de uma ofensa ou injustiça, sobretudo vinda de alguém querido.
      example: Conversamos muito e não ficou mágoa nenhuma.
      synonyms: [ressentimento, desgosto, amargura, pesar, dissabor]
      antonyms: [contentamento]
  family: [magoar, magoado]
  broader: [sentimento]
  associated: [rancor, tristeza, ofensa, decepção, perdão, dor, ferida, ingratidão, traição, lágrima, desabafo, remoer]
  expression: [guardar mágoa, afogar as mágoas, chorar as mágoas]
alívio:
  senses:
    sossego:
      class: s.m.
      text: Sensação boa de quando um medo, uma preocupação ou um aperto acaba.
      example: Que alívio achar a carteira no bolso do casaco!
      synonyms: [desafogo, sossego, tranquilidade]
      antonyms: [aflição, angústia, tensão]
    diminuicao:
      class: s.m.
      text: Diminuição de uma dor, de um peso ou de uma dificuldade.
      example: A compressa fria trouxe alívio imediato.
      synonyms: [melhora, abrandamento, atenuação]
      antonyms: [piora, agravamento]
  family: [aliviar, aliviado]
  broader: [sensação, sentimento]
  associated: [ufa, suspiro, consolo, conforto, descanso, calma, leveza, remédio, dor, trégua, desabafo, relaxar]
  expression: [suspiro de alívio, alívio cômico]
entusiasmo:
  senses:
    animacao:
      class: s.m.
      text: Alegria cheia de energia de quem está muito interessado em algo.
      example: Ela fala de astronomia com um entusiasmo que contagia.
      synonyms: [empolgação, animação, ânimo, fervor, ardor, vibração]
      antonyms: [desânimo, apatia, indiferença, desinteresse]
  family: [entusiasmar, entusiasmado, entusiasta, entusiástico]
  broader: [sentimento, emoção]
  associated: [alegria, euforia, energia, paixão, motivação, disposição, otimismo, inspiração, aplauso, torcida, vibrar, contagiante]
emoção:
  senses:
    reacao:
      class: s.f.
      text: Reação rápida do corpo e da mente ao que acontece, como o medo, a raiva ou a alegria.
      example: As crianças vão aprendendo a dar nome às próprias emoções.
      synonyms: [sentimento]
      antonyms: [razão]
    comocao:
      class: s.f.
      text: Estado de quem fica tocado por algo a ponto de quase chorar.
      example: A noiva mal conseguiu falar, de tanta emoção.
      synonyms: [comoção, enternecimento]
      antonyms: [frieza, indiferença]
    aventura:
      class: s.f.
      text: Agitação gostosa causada pelo risco ou pelo suspense.
      example: O jogo teve emoção até o último minuto.
      synonyms: [adrenalina, excitação]
      antonyms: [tédio, monotonia]
  family: [emocionar, emocionante, emocional, emocionado, emotivo]
  broader: [reação]
  narrower: [alegria, medo, raiva, tristeza, surpresa, nojo]
  associated: [coração, lágrima, arrepio, sentir, sensibilidade, comover]
  expression: [fortes emoções, emoção à flor da pele]
sentimento:
  senses:
    afeto:
      class: s.m.
      text: Aquilo que se vive por dentro em relação a alguém ou a algo, como o amor, a saudade ou a inveja.
      example: Ele tem dificuldade de falar dos próprios sentimentos.
      synonyms: [emoção, afeto]
    sensibilidade:
      class: s.m.
      text: Capacidade de se comover e de pôr a alma no que se faz.
      example: A sanfoneira toca com muito sentimento.
      synonyms: [sensibilidade, emoção, alma]
      antonyms: [frieza, insensibilidade]
    pesames:
      class: s.m.pl.
      text: Palavras de apoio ditas a quem perdeu uma pessoa querida.
      example: Meus sentimentos pela morte do seu avô.
      synonyms: [pêsames, condolências]
  family: [sentir, sentimental, sentimentalismo, ressentimento, pressentimento]
  narrower: [amor, saudade, alegria, tristeza, ódio, ciúme, inveja, gratidão, culpa, orgulho]
  associated: [coração, sensação, razão, desabafo]
decepção:
  senses:
    desilusao:
      class: s.f.
      text: Tristeza de descobrir que algo ou alguém não é tão bom quanto se esperava.
      example: O menino não escondeu a decepção ao ganhar meias.
      synonyms: [desilusão, desapontamento, frustração, desencanto, desengano]
      antonyms: [satisfação, contentamento]
    fiasco:
      class: s.f.
      text: Pessoa ou coisa que fica muito abaixo do esperado.
      example: O final da série foi uma decepção.
      synonyms: [fiasco, fracasso]
      antonyms: [sucesso]
  family: [decepcionar, decepcionado, decepcionante]
  broader: [sentimento]
  associated: [expectativa, tristeza, mágoa, ilusão, desgosto, traição, derrota, mentira, promessa, desânimo, amargura, balde de água fria]
  expression: [decepção amorosa, sofrer uma decepção]
admiração:
  senses:
    apreco:
      class: s.f.
      text: Sentimento de respeito e encanto diante de quem ou do que se acha muito bom ou muito bonito.
      example: Tenho enorme admiração por quem recomeça do zero.
      synonyms: [apreço, estima, fascínio, encantamento, veneração]
      antonyms: [desprezo, desdém, menosprezo]
    espanto:
      class: s.f.
      text: Espanto diante de algo inesperado.
      example: Para admiração da família, ele acordou cedo no domingo.
      synonyms: [espanto, surpresa, assombro, pasmo]
      antonyms: [indiferença]
  family: [admirar, admirador, admirável, admirado]
  broader: [sentimento]
  associated: [respeito, ídolo, fã, elogio, aplauso, exemplo, herói, talento, beleza, homenagem, inspiração, orgulho, contemplar]
nostalgia:
  senses:
    passado:
      class: s.f.
      text: Saudade de um tempo que passou, lembrado com carinho e um pouco de tristeza.
      example: Rever os desenhos da infância me encheu de nostalgia.
      synonyms: [saudade, saudosismo]
    terra:
      class: s.f.
      text: Tristeza de quem vive longe da própria terra.
      example: As canções dos imigrantes falam da nostalgia da aldeia natal.
      synonyms: [saudade]
  family: [nostálgico, nostalgicamente]
  broader: [sentimento]
  associated: [passado, lembrança, memória, infância, melancolia, recordação, juventude, antigamente, retrô, álbum, fotografia, exílio, reviver, suspiro, reminiscência]
arrependimento:
  senses:
    remorso:
      class: s.m.
      text: Tristeza de quem gostaria de voltar atrás no que fez ou deixou de fazer.
      example: Meu único arrependimento é não ter viajado mais.
      synonyms: [remorso, pesar, contrição, compunção]
      antonyms: [impenitência]
    desistencia:
      class: s.m.
      text: Mudança de ideia sobre uma compra ou um acordo já feito.
      example: Em caso de arrependimento, a loja devolve o dinheiro.
      synonyms: [desistência]
  family: [arrepender-se, arrependido]
  broader: [sentimento]
  associated: [culpa, erro, perdão, desculpa, consciência, lamentar, confissão, penitência, pecado, vergonha, escolha, lição, voltar atrás]
  expression: [se arrependimento matasse, direito de arrependimento]
coragem:
  senses:
    bravura:
      class: s.f.
      text: Força para enfrentar o perigo ou a dificuldade, mesmo sentindo medo.
      example: Foi preciso coragem para largar tudo e recomeçar.
      synonyms: [bravura, valentia, ousadia, destemor, audácia, intrepidez]
      antonyms: [covardia, medo, temor]
    disposicao:
      class: s.f.
      labels: [informal]
      text: Ânimo para fazer algo que dá preguiça.
      example: Cadê a coragem de sair da cama neste frio?
      synonyms: [ânimo, disposição]
      antonyms: [preguiça, desânimo]
    descaramento:
      class: s.f.
      text: Falta de vergonha de quem faz algo absurdo.
      example: Chegou atrasado e ainda teve a coragem de reclamar.
      synonyms: [atrevimento, descaramento, desplante, cara de pau]
  family: [corajoso, encorajar, desencorajar, encorajamento]
  broader: [virtude, qualidade]
  associated: [herói, heroísmo, perigo, risco, enfrentar, força, determinação, guerreiro, leão, desafio]
  expression: [criar coragem, com a cara e a coragem]
paciência:
  senses:
    calma:
      class: s.f.
      text: Capacidade de esperar ou de aguentar algo chato sem se irritar.
      example: Ela explica dez vezes, com a maior paciência.
      synonyms: [calma, tolerância, serenidade, pachorra]
      antonyms: [impaciência, irritação, afobação]
    resignacao:
      class: interj.
      text: Mostra que se aceita algo ruim que não tem mais jeito.
      example: Os ingressos acabaram? Paciência, fica para a próxima.
    jogo:
      class: s.f.
      text: Jogo para uma pessoa só, em que se tenta pôr as cartas do baralho em ordem.
      example: Meu avô passa as tardes jogando paciência.
  family: [paciente, impaciente, pacientemente, impacientar]
  broader: [virtude, qualidade]
  associated: [espera, tempo, perseverança, resignação, compreensão, autocontrole, aguentar, fila, pescaria]
  expression: [perder a paciência, paciência de Jó, haja paciência, santa paciência]
bondade:
  senses:
    virtude:
      class: s.f.
      text: Qualidade de quem quer o bem dos outros e os ajuda sem esperar nada em troca.
      example: Nunca esqueci a bondade da família que nos acolheu.
      synonyms: [benevolência, generosidade, benignidade, humanidade]
      antonyms: [maldade, crueldade, ruindade, perversidade]
    favor:
      class: s.f.
      labels: [formal]
      text: Gentileza que se pede ou se agradece com educação.
      example: Tenha a bondade de aguardar na sala ao lado.
      synonyms: [gentileza, favor, fineza, obséquio]
  family: [bom, bondoso, bondosamente]
  broader: [virtude, qualidade]
  associated: [caridade, compaixão, altruísmo, amor, solidariedade, ternura, misericórdia, coração, ajudar, bem, anjo, doçura]
  expression: [ter a bondade de, bondade sua]
generosidade:
  senses:
    virtude:
      class: s.f.
      text: Qualidade de quem gosta de dar e de dividir o que tem, seja dinheiro, tempo ou atenção.
      example: A creche foi reconstruída graças à generosidade dos vizinhos.
      synonyms: [desprendimento, altruísmo, liberalidade, magnanimidade, bondade]
      antonyms: [egoísmo, avareza, mesquinhez, sovinice]
    fartura:
      class: s.f.
      labels: [figurative]
      text: Fartura com que algo é dado ou servido.
      example: O restaurante é famoso pela generosidade das porções.
      synonyms: [fartura, abundância, largueza]
      antonyms: [parcimônia]
  family: [generoso, generosamente]
  broader: [virtude, qualidade]
  associated: [doação, caridade, solidariedade, partilha, presente, ajuda, filantropia, gratidão, hospitalidade, voluntário, doar, dividir, gentileza, mão-aberta]
gratidão:
  senses:
    reconhecimento:
      class: s.f.
      text: Sentimento de quem reconhece o bem que recebeu e dá valor a ele.
      example: Tenho imensa gratidão pela equipe que cuidou do meu pai.
      synonyms: [reconhecimento, agradecimento]
      antonyms: [ingratidão]
    obrigado:
      class: interj.
      labels: [informal, brazil]
      text: Jeito afetuoso de dizer obrigado.
      example: Gratidão por todas as mensagens de aniversário!
      synonyms: [obrigado, valeu]
  family: [grato, ingrato, agradecer, agradecido, gratificar]
  broader: [sentimento, virtude]
  associated: [favor, ajuda, retribuir, homenagem, generosidade, bênção, humildade, carinho, apreço]
  expression: [dívida de gratidão, eterna gratidão]
humildade:
  senses:
    modestia:
      class: s.f.
      text: Qualidade de quem conhece os próprios limites e não se acha melhor que ninguém.
      example: O técnico teve a humildade de admitir que errou.
      synonyms: [modéstia, simplicidade, despretensão]
      antonyms: [arrogância, soberba, orgulho, prepotência, vaidade]
    pobreza:
      class: s.f.
      text: Condição do que é simples e tem poucos recursos.
      example: Ela nunca escondeu a humildade de suas origens.
      synonyms: [pobreza, simplicidade]
      antonyms: [riqueza, luxo]
  family: [humilde, humildemente, humilhar]
  broader: [virtude, qualidade]
  associated: [respeito, sabedoria, gratidão, discrição, bondade, aprender, reconhecer, ouvir, desculpa, desapego, singeleza]
  expression: [na humildade, lição de humildade]
honestidade:
  senses:
    integridade:
      class: s.f.
      text: Qualidade de quem não rouba, não trapaceia e não engana ninguém.
      example: O taxista deu uma prova de honestidade ao devolver a mala.
      synonyms: [integridade, honradez, probidade, retidão, decência, lisura]
      antonyms: [desonestidade, corrupção, improbidade]
    franqueza:
      class: s.f.
      text: Disposição para dizer a verdade, mesmo quando ela incomoda.
      example: Responda com honestidade se gostou do jantar.
      synonyms: [sinceridade, franqueza]
      antonyms: [falsidade, hipocrisia]
  family: [honesto, desonesto, honestamente]
  broader: [virtude, qualidade, valor]
  associated: [verdade, caráter, ética, confiança, justiça, transparência, honra, moral, lealdade, consciência, princípio]
  expression: [honestidade intelectual]
lealdade:
  senses:
    fidelidade:
      class: s.f.
      text: Qualidade de quem não trai nem abandona as pessoas e os compromissos, mesmo nas horas difíceis.
      example: Na crise, ela pôde contar com a lealdade dos amigos.
      synonyms: [fidelidade, dedicação, constância]
      antonyms: [deslealdade, traição, infidelidade, perfídia]
  family: [leal, desleal, lealmente]
  broader: [virtude, qualidade, valor]
  associated: [confiança, amizade, compromisso, honra, fiel, companheirismo, cão, juramento, aliado, caráter, sinceridade]
  expression: [jurar lealdade]
respeito:
  senses:
    consideracao:
      class: s.m.
      text: Atitude de quem reconhece o valor e os direitos dos outros e os trata bem.
      example: Dá para discordar sem faltar com o respeito.
      synonyms: [consideração, apreço, deferência, estima, reverência]
      antonyms: [desrespeito, desprezo, desconsideração]
    obediencia:
      class: s.m.
      text: Cumprimento de uma regra, de uma lei ou de um acordo.
      example: O respeito à faixa de pedestres salva vidas.
      synonyms: [obediência, observância, acatamento]
      antonyms: [desrespeito, desobediência, violação]
  family: [respeitar, respeitoso, respeitável, respeitado, desrespeitar]
  broader: [valor, sentimento]
  associated: [educação, admiração, dignidade, tolerância, cortesia, honra, convivência, limite, autoridade]
  expression: [a respeito de, dizer respeito a, falta de respeito, impor respeito, com todo o respeito]
confiança:
  senses:
    credito:
      class: s.f.
      text: Certeza de que alguém é sincero ou de que algo não vai falhar.
      example: Deixei a chave com uma vizinha de confiança.
      synonyms: [fé, crédito]
      antonyms: [desconfiança, suspeita, descrença]
    seguranca:
      class: s.f.
      text: Segurança de quem acredita na própria capacidade.
      example: Depois do primeiro gol, o time ganhou confiança.
      synonyms: [segurança, autoconfiança, firmeza]
      antonyms: [insegurança, hesitação]
    intimidade:
      class: s.f.
      labels: [informal]
      text: Atenção ou liberdade que se dá a alguém no trato.
      example: Ele puxou conversa, mas ela não deu confiança.
      synonyms: [intimidade, liberdade, trela]
  family: [confiar, confiante, confiável, desconfiar, confidente, confidência]
  broader: [sentimento]
  associated: [lealdade, amizade, honestidade, sinceridade, credibilidade, segredo, fidelidade, traição]
  expression: [voto de confiança, de confiança, cargo de confiança, abuso de confiança]
fé:
  senses:
    religiosa:
      class: s.f.
      text: Crença em Deus ou nos ensinamentos de uma religião, sem precisar de provas.
      example: A fé leva milhares de romeiros à cidade todo ano.
      synonyms: [crença, devoção, religiosidade, credo]
      antonyms: [descrença, incredulidade, ceticismo]
    confianca:
      class: s.f.
      text: Confiança firme em alguém ou em que algo vai dar certo.
      example: Tenho fé que este ano vai ser melhor.
      synonyms: [confiança, esperança, convicção]
      antonyms: [dúvida, desconfiança]
  family: [fiel, fidelidade, boa-fé, má-fé]
  broader: [virtude]
  associated: [religião, deus, oração, acreditar, milagre, igreja, rezar, espiritualidade, promessa, romaria]
  expression: [botar fé, a fé move montanhas, fé cega, dar fé]
calma:
  senses:
    tranquilidade:
      class: s.f.
      text: Estado de quem não está nervoso, agitado nem com pressa.
      example: Leia o contrato com calma antes de assinar.
      synonyms: [tranquilidade, serenidade, paciência, placidez]
      antonyms: [nervosismo, afobação, pressa, ansiedade]
    sossego:
      class: s.f.
      text: Falta de barulho e de movimento num lugar.
      example: Troquei a capital pela calma do interior.
      synonyms: [sossego, paz, quietude]
      antonyms: [agitação, tumulto]
    pedido:
      class: interj.
      text: Serve para pedir a alguém que espere ou que não se exalte.
      example: Calma, tem bolo para todo mundo!
  family: [calmo, acalmar, calmante, calmaria, calmamente]
  associated: [silêncio, equilíbrio, autocontrole, respirar, relaxar, meditação, descanso, sangue-frio, camomila, devagar]
  expression: [manter a calma, perder a calma, muita calma nessa hora]
empatia:
  senses:
    compreensao:
      class: s.f.
      text: Capacidade de se colocar no lugar de outra pessoa e entender o que ela sente.
      example: A médica ouviu a família com muita empatia.
      synonyms: [compreensão, sensibilidade]
      antonyms: [indiferença, insensibilidade, frieza]
    sintonia:
      class: s.f.
      text: Ligação que nasce quando alguém se reconhece em outra pessoa.
      example: A empatia entre a cantora e o público foi imediata.
      synonyms: [identificação, sintonia, afinidade]
  family: [empático]
  broader: [capacidade, virtude]
  associated: [compaixão, solidariedade, simpatia, respeito, escuta, acolhimento, altruísmo, gentileza, tolerância, humanidade, cuidado, apoio, sentimento, diálogo, alteridade]
compaixão:
  senses:
    piedade:
      class: s.f.
      text: Tristeza pelo sofrimento de outro, junto com a vontade de ajudar.
      example: Teve compaixão do filhote na chuva e o levou para casa.
      synonyms: [piedade, misericórdia, dó, pena, comiseração, clemência]
      antonyms: [crueldade, indiferença, impiedade, insensibilidade]
  family: [compassivo, compadecer]
  broader: [sentimento, virtude]
  associated: [empatia, bondade, solidariedade, caridade, sofrimento, ternura, perdão, consolo, amparo, humanidade, altruísmo, acolher, ajudar, comover]
solidariedade:
  senses:
    ajuda:
      class: s.f.
      text: Disposição de se unir a quem passa por dificuldade e ajudar como for possível.
      example: A enchente despertou uma onda de solidariedade no país.
      synonyms: [fraternidade, cooperação, companheirismo, altruísmo]
      antonyms: [egoísmo, individualismo, indiferença]
    apoio:
      class: s.f.
      text: Apoio que se declara a quem sofreu uma perda ou uma injustiça.
      example: Os colegas pararam em solidariedade ao motorista demitido.
      synonyms: [apoio]
  family: [solidário, solidarizar-se, solidariamente]
  broader: [virtude, valor]
  associated: [ajuda, doação, união, empatia, generosidade, compaixão, caridade, voluntário, mutirão, vaquinha, comunidade]
  expression: [prestar solidariedade, corrente de solidariedade]
gentileza:
  senses:
    qualidade:
      class: s.f.
      text: Jeito educado e atencioso de tratar as pessoas.
      example: O porteiro recebe todo mundo com a mesma gentileza.
      synonyms: [amabilidade, cortesia, delicadeza, cordialidade, polidez]
      antonyms: [grosseria, rispidez, indelicadeza, rudeza]
    favor:
      class: s.f.
      text: Pequeno favor feito de boa vontade.
      example: Você me faria a gentileza de segurar a porta?
      synonyms: [favor, obséquio, fineza]
  family: [gentil, gentilmente]
  broader: [virtude, qualidade]
  associated: [educação, bondade, simpatia, respeito, atenção, sorriso, carinho, empatia, cavalheirismo, elogio, agradecer, boas maneiras]
  expression: [por gentileza, gentileza gera gentileza, troca de gentilezas]
sabedoria:
  senses:
    sensatez:
      class: s.f.
      text: Capacidade de entender a vida e de fazer boas escolhas, que costuma vir com a experiência.
      example: Minha avó resolvia as brigas da família com sabedoria.
      synonyms: [sensatez, discernimento, juízo, prudência, bom senso]
      antonyms: [insensatez, tolice, imprudência]
    conhecimento:
      class: s.f.
      text: Grande conjunto de conhecimentos de uma pessoa ou de um povo.
      example: O uso dessas ervas vem da sabedoria indígena.
      synonyms: [saber, conhecimento, sapiência, erudição]
      antonyms: [ignorância]
  family: [sábio, sabiamente, sabido, sabedor]
  broader: [virtude]
  associated: [experiência, inteligência, conselho, maturidade, filosofia, mestre, ancião, provérbio, coruja, reflexão, humildade]
  expression: [sabedoria popular, poço de sabedoria]
perdão:
  senses:
    desculpa:
      class: s.m.
      text: Decisão de deixar para trás a mágoa e não castigar quem fez algo errado.
      example: Depois de anos, ele criou coragem e pediu perdão ao irmão.
      synonyms: [desculpa, absolvição, remissão, indulgência]
      antonyms: [castigo, vingança, condenação]
    pedido:
      class: interj.
      text: Serve para se desculpar ou para pedir que repitam o que foi dito.
      example: Perdão, não vi que a senhora estava na fila.
      synonyms: [desculpe, foi mal]
    divida:
      class: s.m.
      text: Dispensa de pagar uma dívida ou de cumprir uma pena.
      example: Os agricultores conseguiram o perdão de parte da dívida.
      synonyms: [anistia, remissão, indulto]
  family: [perdoar, perdoável, imperdoável]
  associated: [arrependimento, reconciliação, culpa, erro, mágoa, pecado, misericórdia, compaixão, clemência, ofensa, confissão, fazer as pazes]
  expression: [pedir perdão, com o perdão da palavra, mil perdões]
sinceridade:
  senses:
    franqueza:
      class: s.f.
      text: Qualidade de quem diz o que pensa e mostra o que sente, sem fingir.
      example: Diga com sinceridade se este corte de cabelo ficou bom.
      synonyms: [franqueza, honestidade, autenticidade, transparência]
      antonyms: [falsidade, hipocrisia, fingimento, dissimulação]
  family: [sincero, sinceramente, insincero]
  broader: [virtude, qualidade]
  associated: [verdade, confiança, lealdade, espontaneidade, caráter, opinião, desabafo, confissão, amizade, franco, mentira, papo reto]
  expression: [com toda a sinceridade]
perseverança:
  senses:
    persistencia:
      class: s.f.
      text: Qualidade de quem continua tentando e não desiste, apesar das dificuldades.
      example: Com perseverança, passou no concurso na quinta tentativa.
      synonyms: [persistência, tenacidade, constância, determinação, obstinação, afinco]
      antonyms: [desistência, inconstância, desânimo]
  family: [perseverar, perseverante]
  broader: [virtude, qualidade]
  associated: [esforço, paciência, disciplina, dedicação, resiliência, garra, superação, força de vontade, objetivo, obstáculo, insistir, conquista, foco, coragem]
prudência:
  senses:
    cautela:
      class: s.f.
      text: Cuidado de quem pensa antes de agir para evitar perigos e erros.
      example: Dirija com prudência, que a pista está molhada.
      synonyms: [cautela, precaução, cuidado, sensatez, ponderação, juízo]
      antonyms: [imprudência, precipitação, temeridade, descuido]
  family: [prudente, imprudente, prudentemente]
  broader: [virtude, qualidade]
  associated: [sabedoria, bom senso, moderação, prevenção, atenção, segurança, risco, responsabilidade, paciência, discrição, temperança, reflexão]
  expression: [manda a prudência]
tolerância:
  senses:
    aceitacao:
      class: s.f.
      text: Disposição para conviver em paz com ideias, crenças e costumes diferentes dos seus.
      example: A escola ensina a tolerância entre as religiões.
      synonyms: [aceitação, compreensão, transigência]
      antonyms: [intolerância, intransigência, fanatismo]
    margem:
      class: s.f.
      text: Pequena margem de atraso ou de erro que é permitida.
      example: O estacionamento dá quinze minutos de tolerância.
      synonyms: [margem, folga]
    resistencia:
      class: s.f.
      text: Capacidade que o corpo tem de aguentar algo, como a dor ou um remédio.
      example: Tenho pouca tolerância ao frio.
      synonyms: [resistência]
      antonyms: [intolerância, sensibilidade]
  family: [tolerar, tolerante, tolerável, intolerante, intolerável]
  broader: [virtude, valor]
  associated: [respeito, paciência, diversidade, convivência, diálogo, empatia, paz, diferença, liberdade]
  expression: [tolerância zero, tolerância religiosa]
dignidade:
  senses:
    valor:
      class: s.f.
      text: Valor que toda pessoa tem e que lhe dá o direito de ser tratada com respeito.
      example: Todo trabalhador merece viver com dignidade.
      synonyms: [decência]
      antonyms: [degradação, humilhação]
    brio:
      class: s.f.
      text: Modo de agir de quem respeita a si mesmo e não se rebaixa.
      example: Perdeu a eleição com dignidade e cumprimentou a adversária.
      synonyms: [honra, brio, nobreza, altivez, compostura]
      antonyms: [indignidade, baixeza]
  family: [digno, indigno, dignificar, dignamente, dignitário]
  broader: [valor]
  associated: [respeito, direito, justiça, igualdade, cidadania, liberdade, amor-próprio, caráter, integridade, trabalho, orgulho]
  expression: [dignidade humana]
honra:
  senses:
    reputacao:
      class: s.f.
      text: Bom nome e respeito por si mesmo que alguém tem por agir corretamente.
      example: Foi à Justiça defender sua honra contra as calúnias.
      synonyms: [dignidade, reputação, brio, honradez]
      antonyms: [desonra, infâmia, vergonha]
    privilegio:
      class: s.f.
      text: Satisfação de receber uma atenção ou uma oportunidade especial.
      example: É uma honra ser madrinha da sua filha.
      synonyms: [privilégio, distinção, orgulho]
    homenagem:
      class: s.f.
      text: Demonstração pública de respeito a alguém.
      example: A vila faz uma festa em honra da padroeira.
      synonyms: [homenagem, louvor, tributo]
  family: [honrar, honrado, honroso, honraria, honorário, desonrar]
  broader: [valor, virtude]
  associated: [respeito, caráter, honestidade, lealdade, glória, mérito, juramento, duelo]
  expression: [palavra de honra, questão de honra, fazer as honras da casa, dama de honra, gol de honra]
virtude:
  senses:
    moral:
      class: s.f.
      text: Qualidade do caráter que leva uma pessoa a fazer o bem e a agir corretamente.
      example: A paciência nunca foi minha maior virtude.
      synonyms: [qualidade, predicado]
      antonyms: [vício, defeito]
    vantagem:
      class: s.f.
      text: Ponto forte de alguma coisa.
      example: O livro tem a virtude de explicar física sem fórmulas.
      synonyms: [mérito, vantagem, qualidade]
      antonyms: [defeito, falha]
  family: [virtuoso, desvirtuar, virtuosismo]
  narrower: [coragem, bondade, honestidade, paciência, humildade, generosidade, prudência, justiça, lealdade, temperança]
  associated: [caráter, moral, ética, valor, bem, pecado]
  expression: [em virtude de]
