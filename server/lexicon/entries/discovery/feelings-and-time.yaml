efêmero:
  senses:
    passageiro:
      class: adj.
      text: Que dura muito pouco tempo.
      example: A florada do ipê é efêmera, e por isso ninguém passa sem olhar.
      synonyms: [passageiro, fugaz, transitório, breve, momentâneo]
      antonyms: [duradouro, perene, eterno, permanente]
  family: [efemeridade]
  associated: [instante, átimo, lampejo, orvalho, bolha, esvair, volátil, efeméride]
serendipidade:
  senses:
    acaso-feliz:
      class: s.f.
      text: Sorte de encontrar por acaso algo bom que não se estava procurando.
      example: Por pura serendipidade, entrou no sebo para fugir da chuva e achou o livro da sua vida.
      synonyms: [serendipismo]
  broader: [acaso]
  associated: [descoberta, achado, sorte, coincidência, fortuito, epifania, garimpar, ensejo]
epifania:
  senses:
    revelacao:
      class: s.f.
      text: Momento em que, de repente, se entende algo importante com toda a clareza.
      example: Teve uma epifania lavando a louça e decidiu estudar música.
      synonyms: [revelação, iluminação, estalo]
    festa:
      class: s.f.
      labels: [religion]
      text: Festa cristã que lembra a visita dos Reis Magos ao menino Jesus.
      example: Lá em casa, o presépio fica montado até a Epifania.
  family: [epifânico]
  associated: [lampejo, alumbramento, heureca, intuição, vislumbre, serendipidade, catarse]
devaneio:
  senses:
    sonho:
      class: s.m.
      text: Passeio do pensamento de quem sonha acordado.
      example: Perdido em devaneios, passou três pontos além do seu.
      synonyms: [divagação, fantasia, sonho, quimera]
  family: [devanear, devaneador]
  associated: [nefelibata, onírico, absorto, ensimesmado, imaginação, ócio, cismar]
enlevo:
  vowel: closed
  senses:
    encanto:
      class: s.m.
      labels: [literary]
      text: Encanto tão grande que faz esquecer tudo em volta.
      example: O avô olhava a neta dormir com tal enlevo que o café esfriou.
      synonyms: [encantamento, êxtase, arrebatamento, embevecimento, deleite]
      antonyms: [tédio, desencanto]
  family: [enlevar, enlevado]
  broader: [sentimento]
  associated: [embevecer, alumbramento, contemplação, idílio, suspiro, mavioso]
júbilo:
  senses:
    alegria:
      class: s.m.
      text: Alegria enorme, que não dá para guardar só por dentro.
      example: A primeira chuva do ano foi recebida com gritos de júbilo.
      synonyms: [regozijo, exultação, euforia, gáudio]
      antonyms: [tristeza, pesar]
  family: [jubiloso, rejubilar]
  broader: [alegria]
  associated: [exultar, celebração, triunfo, repicar, radiante, apoteose]
regozijo:
  senses:
    alegria:
      class: s.m.
      text: Grande satisfação que se sente com algo bom que aconteceu.
      example: Para regozijo da turma, a aula foi debaixo da mangueira.
      synonyms: [júbilo, contentamento, satisfação, gáudio]
      antonyms: [desgosto, pesar]
  family: [regozijar]
  broader: [alegria]
  associated: [deleite, festejo, exultar, brinde, esbaldar-se, ufania]
deleite:
  senses:
    prazer:
      class: s.m.
      text: Prazer suave e demorado, que se saboreia sem pressa.
      example: Chupar manga no pé é um deleite que escorre até o cotovelo.
      synonyms: [delícia, prazer, regalo, satisfação]
      antonyms: [desprazer, desgosto]
  family: [deleitar, deleitoso, deleitável]
  associated: [saborear, fruir, enlevo, quitute, refestelar-se, ócio]
desvelo:
  vowel: closed
  senses:
    cuidado:
      class: s.m.
      text: Cuidado cheio de carinho e atenção.
      example: Tratou a muda com tanto desvelo que hoje almoça à sombra dela.
      synonyms: [zelo, dedicação, solicitude, cuidado]
      antonyms: [descaso, desleixo, negligência]
  family: [desvelar, desvelado]
  associated: [ternura, esmero, afago, acalentar, benquerença, afinco, meticuloso]
aconchego:
  vowel: closed
  senses:
    conforto:
      class: s.m.
      text: Sensação boa de estar abrigado, aquecido e perto de quem se gosta.
      example: Sopa no fogo, meia de lã e chuva lá fora são a receita do aconchego.
      synonyms: [conforto, acolhimento, conchego, amparo]
      antonyms: [desconforto, desamparo]
  family: [aconchegar, aconchegante]
  associated: [colo, ninho, lar, cafuné, lareira, acalanto, ronronar]
alento:
  senses:
    animo:
      class: s.m.
      text: Força que dá coragem para continuar.
      example: O bilhete na marmita lhe deu alento para o resto do dia.
      synonyms: [ânimo, estímulo, coragem, incentivo]
      antonyms: [desalento, desânimo]
    folego:
      class: s.m.
      labels: [literary]
      text: O ar que se puxa e se solta ao respirar.
      example: Parou no meio da ladeira para tomar alento e ver o mar.
      synonyms: [fôlego, respiração]
  family: [alentar, alentador, desalentar]
  associated: [esperança, consolo, bálsamo, amparo, revigorar, afinco]
alumbramento:
  senses:
    deslumbre:
      class: s.m.
      labels: [literary]
      text: Espanto maravilhado de quem vê algo tão belo que parece uma revelação.
      example: Ver o mar aos sessenta anos foi o seu maior alumbramento.
      synonyms: [deslumbramento, maravilhamento, encantamento, iluminação]
  family: [alumbrar, alumbrado]
  associated: [epifania, enlevo, embevecer, inefável, assombro, fulgor, inspiração]
arroubo:
  senses:
    impeto:
      class: s.m.
      text: Onda repentina de entusiasmo ou de emoção que toma conta da pessoa.
      example: Num arroubo de alegria, tirou o carteiro para dançar.
      synonyms: [arrebatamento, ímpeto, rompante, êxtase]
      antonyms: [apatia]
  family: [arroubar]
  associated: [veneta, frenesi, paixão, impulso, efusivo, enlevo, quixotesco]
ufania:
  senses:
    orgulho:
      class: s.f.
      labels: [literary]
      text: Orgulho grande e contente, que a pessoa faz questão de mostrar.
      example: Exibia com ufania o primeiro tomate da sua horta.
      synonyms: [orgulho, vaidade, vanglória]
      antonyms: [modéstia, humildade]
  family: [ufano, ufanar, ufanismo, ufanista]
  associated: [brio, garboso, regozijo, façanha, pavonear]
quimera:
  vowel: open
  senses:
    sonho:
      class: s.f.
      text: Sonho bonito que dificilmente pode virar realidade.
      example: Voar foi uma quimera até alguém teimar o bastante.
      synonyms: [ilusão, fantasia, utopia, devaneio, miragem]
      antonyms: [realidade]
    criatura:
      class: s.f.
      text: Criatura da mitologia grega que mistura partes de leão, de cabra e de serpente.
      example: Uma quimera de bronze guarda a entrada do museu.
  family: [quimérico]
  associated: [quixotesco, nefelibata, onírico, inatingível, mirabolante, esfinge, grifo]
utopia:
  senses:
    sociedade-ideal:
      class: s.f.
      text: Lugar ou sociedade imaginária onde tudo é justo e todos vivem bem.
      example: Na minha utopia, toda rua tem uma biblioteca e um pé de amora.
      antonyms: [distopia]
    sonho:
      class: s.f.
      text: Plano tão bom que parece impossível de realizar.
      example: Diziam que limpar o rio era utopia, e hoje se nada nele.
      synonyms: [quimera, sonho, fantasia]
      antonyms: [realidade]
  family: [utópico, utopista]
  associated: [ideal, eldorado, paraíso, porvir, quixotesco, visionário, esperança]
ataraxia:
  senses:
    serenidade:
      class: s.f.
      labels: [philosophy]
      text: Calma completa da mente, que nenhum medo ou desejo consegue perturbar.
      example: Os filósofos buscaram a ataraxia por séculos; a capivara já nasce com ela.
      synonyms: [serenidade, imperturbabilidade, tranquilidade]
      antonyms: [inquietação, ansiedade]
  associated: [quietude, estoicismo, epicurismo, fleumático, nirvana, plenitude, equanimidade, remanso]
quietude:
  senses:
    sossego:
      class: s.f.
      text: Paz de um lugar ou de um momento em que nada se agita nem faz barulho.
      example: Acorda antes de todos só para tomar café na quietude da casa.
      synonyms: [sossego, calma, tranquilidade, placidez, serenidade]
      antonyms: [agitação, inquietude, alvoroço]
  family: [quieto, aquietar, inquieto]
  associated: [silêncio, remanso, ataraxia, bonança, pacato, recolhimento]
plenitude:
  senses:
    completude:
      class: s.f.
      text: Estado do que está completo, ou de quem sente que nada lhe falta.
      example: Boiando de olhos fechados, conheceu cinco minutos de plenitude.
      synonyms: [completude, inteireza, totalidade]
      antonyms: [vazio, carência, incompletude]
  family: [pleno, plenamente]
  associated: [felicidade, realização, ataraxia, apogeu, beatitude, quietude, deleite]
benquerença:
  senses:
    afeto:
      class: s.f.
      text: Sentimento de quem gosta de alguém e só lhe deseja coisas boas.
      example: A benquerença entre as vizinhas passava por cima do muro em forma de bolo.
      synonyms: [afeição, estima, afeto, bem-querer, apreço]
      antonyms: [malquerença, aversão]
  family: [benquisto, querer, bem]
  broader: [sentimento]
  associated: [xodó, ternura, desvelo, amizade, afável]
afinco:
  senses:
    empenho:
      class: s.m.
      text: Esforço firme e constante de quem não larga o que começou.
      example: A formiga carregava a pétala com o afinco de quem muda um piano.
      synonyms: [empenho, perseverança, tenacidade, persistência, dedicação]
      antonyms: [desleixo, displicência]
  family: [afincar, fincar]
  associated: [esmero, labuta, brio, denodo, obstinado, burilar]
  expression: [com afinco]
brio:
  senses:
    amor-proprio:
      class: s.m.
      text: Respeito por si mesmo que leva a pessoa a dar o seu melhor.
      example: Perdendo de três, o time se encheu de brio e virou o jogo.
      synonyms: [amor-próprio, dignidade, pundonor, honra]
  family: [brioso]
  associated: [altivez, denodo, garra, afinco, garboso, fibra, ufania]
  expression: [mexer com os brios]
denodo:
  vowel: closed
  senses:
    coragem:
      class: s.m.
      labels: [formal]
      text: Coragem de quem enfrenta o perigo ou a dificuldade sem hesitar.
      example: O cachorrinho defende a casa do aspirador com admirável denodo.
      synonyms: [bravura, valentia, intrepidez, destemor, ousadia]
      antonyms: [covardia, medo]
  family: [denodado]
  broader: [virtude]
  associated: [intrépido, brio, afinco, façanha, proeza, galhardia]
idílio:
  senses:
    amor:
      class: s.m.
      text: Amor terno e tranquilo, vivido como num sonho.
      example: O idílio começou num baile de interior e já dura quarenta carnavais.
      synonyms: [romance, namoro]
    poema:
      class: s.m.
      text: Poema curto sobre a vida simples e os amores do campo.
      example: Escrevia idílios cheios de pastores sem nunca ter visto uma ovelha.
      synonyms: [écloga]
  family: [idílico]
  associated: [bucólico, enlevo, arrulhar, serenata, xodó, enamorado, devaneio]
veneta:
  vowel: closed
  senses:
    impulso:
      class: s.f.
      labels: [informal]
      text: Vontade que aparece de repente, sem motivo nem aviso.
      example: Deu-lhe na veneta pintar a porta de amarelo, e a rua inteira melhorou.
      synonyms: [capricho, impulso, repente, telha]
  associated: [arroubo, rompante, mania, imprevisível, extravagância, idiossincrasia]
  expression: [dar na veneta, de veneta]
frenesi:
  senses:
    agitacao:
      class: s.m.
      text: Agitação intensa de quem está tomado pelo entusiasmo ou pela pressa.
      example: A palavra “passear” põe o cachorro num frenesi.
      synonyms: [exaltação, euforia, alvoroço, delírio]
      antonyms: [calma, quietude, apatia]
  family: [frenético, freneticamente]
  associated: [arroubo, azáfama, efervescência, turbilhão, fuzuê, êxtase]
catarse:
  senses:
    alivio:
      class: s.f.
      text: Alívio profundo que vem de pôr para fora emoções guardadas.
      example: Cantar aos berros no chuveiro é a sua catarse de toda sexta-feira.
      synonyms: [purgação, libertação, desafogo]
  family: [catártico]
  associated: [desabafo, extravasar, teatro, emoção, epifania, desanuviar, bálsamo]
sobressalto:
  senses:
    susto:
      class: s.m.
      text: Pulo que o corpo ou o coração dá diante de algo inesperado.
      example: Acordou num sobressalto, lembrou que era domingo e sorriu.
      synonyms: [susto, estremecimento]
      antonyms: [sossego]
  family: [sobressaltar, sobressaltado, salto]
  associated: [supetão, surpresa, palpitação, arrepio, átimo]
  expression: [de sobressalto]
vislumbre:
  senses:
    visao-breve:
      class: s.m.
      text: Visão rápida ou incompleta, que só deixa adivinhar o que é.
      example: Entre duas curvas da serra, tivemos o primeiro vislumbre do mar.
      synonyms: [relance]
    indicio:
      class: s.m.
      labels: [figurative]
      text: Pequeno sinal de que algo existe ou está para acontecer.
      example: Havia um vislumbre de sorriso debaixo daquele bigode.
      synonyms: [indício, vestígio, laivo, sombra]
  family: [vislumbrar]
  associated: [entrever, lampejo, nesga, soslaio, vulto, réstia, pressentimento]
reminiscência:
  senses:
    lembranca:
      class: s.f.
      text: Lembrança vaga e distante, que volta aos pedaços.
      example: O cheiro de goiabada lhe trouxe reminiscências de uma cozinha azul.
      synonyms: [recordação, lembrança, memória]
      antonyms: [esquecimento]
  family: [reminiscente]
  associated: [saudade, nostalgia, evocar, outrora, infância, indelével, resquício]
bálsamo:
  senses:
    alivio:
      class: s.m.
      labels: [figurative]
      text: Aquilo que alivia uma dor ou consola o coração.
      example: Depois de uma semana de buzinas, o silêncio do sítio era um bálsamo.
      synonyms: [alívio, consolo, lenitivo, refrigério, conforto]
      antonyms: [tormento]
    resina:
      class: s.m.
      text: Resina perfumada que escorre de certas plantas, usada em remédios e perfumes.
      example: A farmácia antiga cheirava a bálsamo e a madeira encerada.
  family: [balsâmico]
  associated: [alento, unguento, elixir, panaceia, mirra, alfazema, acalentar]
modorra:
  vowel: closed
  senses:
    sonolencia:
      class: s.f.
      text: Moleza com vontade de dormir, como a que vem depois do almoço.
      example: Na modorra da tarde, até o relógio da praça parecia cochilar.
      synonyms: [sonolência, torpor, lombeira, letargia, leseira]
      antonyms: [disposição, vivacidade]
  family: [modorrento, modorrar]
  associated: [sesta, cochilo, mormaço, bocejo, rede, lagartear, ócio]
ócio:
  senses:
    folga:
      class: s.m.
      text: Tempo livre, em que não se tem obrigação de fazer nada.
      example: Suas melhores ideias nasceram do ócio e de uma rede bem armada.
      synonyms: [folga, lazer, descanso, repouso, ociosidade]
      antonyms: [trabalho, ocupação, labuta]
  family: [ocioso]
  associated: [flanar, lagartear, devaneio, modorra, diletante, sesta, refestelar-se]
  expression: [ócio criativo]
perene:
  senses:
    duradouro:
      class: adj.
      text: Que dura muitíssimo tempo, sem se interromper nem se acabar.
      example: De uma briga por figurinhas nasceu uma amizade perene.
      synonyms: [duradouro, permanente, perpétuo, eterno, imorredouro]
      antonyms: [efêmero, passageiro, fugaz]
    rio:
      class: adj.
      labels: [geography]
      text: Diz-se do rio ou da fonte que tem água o ano inteiro.
      example: O povoado cresceu à beira do único rio perene da região.
      antonyms: [intermitente, temporário]
  family: [perenidade, perenizar, perenemente]
  associated: [indelével, sempre-viva, manancial, constância, longevo]
fugaz:
  senses:
    passageiro:
      class: adj.
      text: Que passa tão depressa que mal dá tempo de perceber.
      example: A estrela cadente foi tão fugaz que só coube meio pedido.
      synonyms: [efêmero, fugidio, passageiro, breve, momentâneo]
      antonyms: [duradouro, perene, permanente]
  family: [fugacidade, fugir, fuga]
  associated: [átimo, lampejo, vislumbre, relance, escapulir]
átimo:
  senses:
    instante:
      class: s.m.
      text: Espaço de tempo curtíssimo, como o de um piscar de olhos.
      example: Num átimo, o beija-flor veio, provou a flor e já era lembrança.
      synonyms: [instante, momento, segundo]
      antonyms: [eternidade]
  associated: [fugaz, lampejo, triz, relance, pestanejar, supetão, efêmero]
  expression: [num átimo]
outrora:
  vowel: open
  senses:
    antigamente:
      class: adv.
      labels: [literary]
      text: Num tempo que já passou há muito.
      example: Onde outrora apitava o trem, hoje florescem girassóis.
      synonyms: [antigamente, antanho, dantes]
      antonyms: [hoje, atualmente, agora]
  associated: [passado, reminiscência, nostalgia, remoto, vetusto, alfarrábio, porvir, doravante]
porvir:
  senses:
    futuro:
      class: s.m.
      labels: [literary]
      text: O tempo que ainda não chegou.
      example: Quem planta um jequitibá manda um presente ao porvir.
      synonyms: [futuro, amanhã]
      antonyms: [passado]
  family: [vir, vindouro]
  associated: [posteridade, doravante, esperança, presságio, utopia, outrora, destino]
doravante:
  senses:
    futuro:
      class: adv.
      labels: [formal]
      text: A partir deste momento.
      example: Fica decidido que, doravante, toda segunda-feira terá sobremesa.
      synonyms: [de agora em diante, daqui em diante]
  family: [avante]
  associated: [porvir, futuro, outrora, vindouro, resolução, recomeço, decreto]
quiçá:
  senses:
    talvez:
      class: adv.
      labels: [literary]
      text: Indica que algo é possível, mas não é certo.
      example: É o melhor pastel do bairro, quiçá do hemisfério.
      synonyms: [talvez, porventura, possivelmente, quem sabe]
      antonyms: [certamente, decerto]
  associated: [dúvida, hipótese, oxalá, acaso, conjectura, palpite, titubear, possibilidade]
oxalá:
  senses:
    tomara:
      class: interj.
      text: Exprime o forte desejo de que algo aconteça.
      example: Oxalá chova na roça e faça sol no casamento.
      synonyms: [tomara, queira Deus]
  associated: [desejo, esperança, quiçá, anseio, almejar, auspicioso, porvir, prece]
amiúde:
  senses:
    frequentemente:
      class: adv.
      labels: [literary]
      text: Muitas vezes, com pequenos intervalos.
      example: Desde que conheceu a livreira, passou a precisar de livros amiúde.
      synonyms: [frequentemente, repetidamente, seguidamente]
      antonyms: [raramente]
  family: [amiudar, amiudado]
  associated: [frequência, assíduo, hábito, corriqueiro, recorrente, costumeiro]
ensejo:
  vowel: closed
  senses:
    ocasiao:
      class: s.m.
      labels: [formal]
      text: Ocasião boa para fazer ou dizer alguma coisa.
      example: Veio devolver a xícara e aproveitou o ensejo para ficar para o jantar.
      synonyms: [oportunidade, ocasião, chance, azo]
  family: [ensejar]
  associated: [oportuno, propício, pretexto, deixa, serendipidade]
  expression: [aproveitar o ensejo, dar ensejo a]
alvíssaras:
  senses:
    boa-noticia:
      class: interj.
      text: Grito de alegria de quem chega trazendo uma boa notícia.
      example: Alvíssaras, a chuva chegou ao sertão!
      synonyms: [viva, aleluia]
    recompensa:
      class: s.f.pl.
      text: Prêmio dado a quem traz boas novas ou devolve algo perdido.
      example: O cartaz prometia alvíssaras a quem achasse o papagaio.
      synonyms: [recompensa, gratificação]
  family: [alvissareiro, alvissarar]
  associated: [notícia, boa-nova, mensageiro, júbilo, regozijo, anunciar, oxalá]
sesta:
  vowel: open
  senses:
    sono:
      class: s.f.
      text: Sono curto que se tira depois do almoço, na hora mais quente e preguiçosa do dia.
      example: Na hora da sesta, só se ouve o rangido das redes.
  broader: [cochilo, soneca, descanso]
  associated: [rede, almoço, modorra, mormaço, varanda, espreguiçar]
  expression: [fazer a sesta]
apogeu:
  vowel: closed
  senses:
    auge:
      class: s.m.
      text: O momento mais alto e brilhante de uma vida, de uma arte ou de uma época.
      example: O teatro foi erguido no apogeu do ciclo da borracha.
      synonyms: [auge, ápice, zênite, píncaro]
      antonyms: [declínio, decadência, ocaso]
    orbita:
      class: s.m.
      labels: [astronomy]
      text: Ponto em que a Lua ou um satélite fica mais longe da Terra.
      example: No apogeu, a lua cheia parece um pouco menor.
      antonyms: [perigeu]
  associated: [glória, esplendor, plenitude, triunfo, ascensão, órbita, lua, satélite]
