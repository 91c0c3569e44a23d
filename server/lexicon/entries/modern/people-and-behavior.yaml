super:
  syllables: SU.per
  senses:
    muito:
      class: adv.
      labels: [informal]
      text: Em grau muito alto, ou com toda a convicção.
      example: Fiquei nessa pousada e super recomendo.
      synonyms: [muito, demais, extremamente]
  family: [superior, superlativo]
  associated: [mega, hiper, ultra, intensidade, exagero, ênfase]
impressionado:
  senses:
    admirado:
      class: adj.
      text: Cheio de admiração ou de espanto com algo fora do comum.
      example: Fiquei impressionado com a memória dessa menina.
      synonyms: [admirado, maravilhado, espantado]
      antonyms: [indiferente]
    abalado:
      class: adj.
      text: Perturbado por algo que viu ou ouviu e não consegue esquecer.
      example: O menino ficou impressionado com o filme e não quis dormir sozinho.
      synonyms: [abalado, perturbado]
  family: [impressão, impressionar, impressionante, impressionável]
  associated: [admiração, espanto, surpresa, boquiaberto]
durão:
  senses:
    firme:
      class: adj.
      labels: [informal]
      text: Que não cede com facilidade nem deixa ver medo ou emoção.
      example: Ele se faz de durão, mas chora em casamento.
      synonyms: [linha-dura, inflexível, severo]
      antonyms: [molenga, sensível]
  family: [duro, dureza]
  associated: [valentão, firmeza, coragem, frieza, carrancudo]
  expression: [bancar o durão]
insubstituível:
  senses:
    unico:
      class: adj.
      text: Tão especial ou necessário que nada nem ninguém pode ficar no seu lugar.
      example: O incêndio destruiu documentos insubstituíveis.
      synonyms: [único, imprescindível, indispensável]
      antonyms: [substituível, dispensável, descartável]
  family: [substituir, substituto, substituição]
  associated: [precioso, raro, essencial, falta, perda]
gracinha:
  senses:
    encanto:
      class: s.f.
      labels: [informal, affectionate]
      text: Pessoa, bicho ou coisa que encanta por ser bonita e delicada.
      example: A casa nova de vocês ficou uma gracinha.
      synonyms: [fofura, encanto, mimo]
    piada:
      class: s.f.
      labels: [informal]
      text: Brincadeira ou comentário feito para chamar a atenção, muitas vezes fora de hora.
      example: Mais uma gracinha e você sai da sala.
      synonyms: [gracejo, piadinha, palhaçada]
  family: [graça, gracioso, engraçadinho]
  associated: [bebê, fofo, meigo, charme]
  expression: [fazer gracinha]
desapontado:
  senses:
    frustrado:
      class: adj.
      text: Um pouco triste porque algo não saiu como esperava.
      example: As crianças ficaram desapontadas ao ver o parque fechado.
      synonyms: [decepcionado, frustrado, desiludido]
      antonyms: [satisfeito, contente]
  family: [desapontar, desapontamento]
  associated: [expectativa, tristeza, desânimo, chateado, cabisbaixo, suspiro]
decepcionado:
  senses:
    desiludido:
      class: adj.
      text: Magoado ao descobrir que alguém ou algo é pior do que imaginava.
      example: Não estou bravo, estou decepcionado com você.
      synonyms: [desapontado, desiludido, desencantado]
      antonyms: [satisfeito, orgulhoso]
  family: [decepção, decepcionar, decepcionante]
  associated: [mágoa, expectativa, confiança, desgosto, promessa]
chocado:
  senses:
    abalado:
      class: adj.
      text: Muito abalado ou surpreso com algo inesperado.
      example: O bairro inteiro ficou chocado com a notícia.
      synonyms: [estarrecido, perplexo, horrorizado, pasmo]
      antonyms: [indiferente]
  family: [choque, chocar, chocante]
  associated: [espanto, susto, escândalo, tragédia, boquiaberto]
idiotice:
  senses:
    tolice:
      class: s.f.
      text: Coisa dita ou feita sem nenhum bom senso.
      example: Foi idiotice minha sair sem casaco nesse frio.
      synonyms: [tolice, besteira, bobagem, estupidez, asneira]
      antonyms: [sensatez]
  family: [idiota, idiotizar]
  associated: [erro, absurdo, imprudência, mancada, vexame, arrependimento]
empolgado:
  senses:
    animado:
      class: adj.
      text: Cheio de animação e de vontade por causa de alguma coisa.
      example: Ela está tão empolgada com a viagem que já fez a mala.
      synonyms: [entusiasmado, animado, eufórico]
      antonyms: [desanimado, apático]
  family: [empolgar, empolgação, empolgante]
  associated: [expectativa, alegria, novidade, vibrar, energia]
encrencado:
  senses:
    em-apuros:
      class: adj.
      labels: [informal]
      text: Metido numa situação difícil, que pode acabar em castigo ou prejuízo.
      example: Se a mamãe vir esse vaso quebrado, estamos encrencados.
      synonyms: [enrascado, em apuros, frito]
  family: [encrenca, encrencar, encrenqueiro]
  associated: [problema, confusão, castigo, bronca, enrascada]
encrenqueiro:
  senses:
    brigao:
      class: s.m.
      labels: [informal]
      text: Quem vive arranjando briga ou confusão.
      example: O segurança pôs os dois encrenqueiros para fora.
      synonyms: [brigão, arruaceiro, barraqueiro, criador de caso]
  family: [encrenca, encrencar, encrencado]
  associated: [briga, confusão, provocar, bate-boca, implicante]
frustrante:
  senses:
    decepcionante:
      class: adj.
      text: Que desanima porque o resultado fica longe do esperado.
      example: É frustrante estudar tanto e não passar por um ponto.
      synonyms: [decepcionante, desanimador]
      antonyms: [gratificante, satisfatório]
  family: [frustrar, frustração, frustrado]
  associated: [expectativa, fracasso, derrota, tentativa, desânimo]
estressado:
  senses:
    tenso:
      class: adj.
      text: Nervoso e cansado por excesso de pressão ou de preocupações.
      example: Ele chega estressado depois de duas horas de trânsito.
      synonyms: [tenso, nervoso, irritado]
      antonyms: [relaxado, tranquilo, calmo]
  family: [estresse, estressar, estressante]
  associated: [pressão, cansaço, ansiedade, insônia, correria]
estressante:
  senses:
    tenso:
      class: adj.
      text: Que deixa a pessoa tensa e irritada.
      example: Mudar de casa é sempre estressante.
      synonyms: [desgastante, enervante]
      antonyms: [relaxante, tranquilo]
  family: [estresse, estressar, estressado]
  associated: [rotina, trânsito, prazo, cobrança, pressão]
impotente:
  senses:
    sem-poder:
      class: adj.
      text: Que não tem força ou meios para mudar uma situação.
      example: Os moradores assistiam, impotentes, ao avanço da água.
      synonyms: [incapaz, de mãos atadas]
      antonyms: [poderoso, capaz]
    erecao:
      class: adj.
      labels: [medicine]
      text: Diz-se do homem que não consegue ter ou manter uma ereção.
      example: Ele tinha medo de ficar impotente depois da cirurgia.
  family: [impotência, potente, potência]
  associated: [frustração, desamparo, fraqueza, indefeso, resignação]
focado:
  senses:
    concentrado:
      class: adj.
      text: Com toda a atenção voltada para um objetivo ou um assunto.
      example: Este ano estou focada no vestibular.
      synonyms: [concentrado, compenetrado, atento]
      antonyms: [disperso, distraído]
  family: [foco, focar, enfoque]
  associated: [meta, disciplina, atenção, determinação, produtividade]
familiarizado:
  senses:
    acostumado:
      class: adj.
      text: Que já conhece bem algo por ter lidado muito com aquilo.
      example: Ainda não estou familiarizado com o sistema novo.
      synonyms: [acostumado, habituado, ambientado]
  family: [familiarizar, familiar, familiaridade]
  associated: [prática, experiência, costume, adaptação, conhecer]
enrolado:
  senses:
    em-rolo:
      class: adj.
      text: Que dá voltas sobre si mesmo ou que está envolto em alguma coisa.
      example: Passou o domingo enrolado no cobertor.
      synonyms: [embrulhado, envolto]
      antonyms: [desenrolado, esticado]
    atrapalhado:
      class: adj.
      labels: [informal]
      text: Cheio de tarefas ou de problemas, ou que demora para resolver as coisas.
      example: Hoje estou meio enrolada, pode ser amanhã?
      synonyms: [atrapalhado, atarefado, complicado]
  family: [enrolar, rolo, enrolação]
  associated: [novelo, espiral, cacho, nó, confusão]
reconfortante:
  senses:
    consolador:
      class: adj.
      text: Que traz alívio e bem-estar a quem está triste, cansado ou com medo.
      example: Nada mais reconfortante que uma sopa em noite fria.
      synonyms: [consolador, tranquilizador, acolhedor]
      antonyms: [angustiante, inquietante]
  family: [reconfortar, conforto, confortar]
  associated: [abraço, alívio, aconchego, consolo, carinho]
grandalhão:
  senses:
    corpulento:
      class: s.m.
      labels: [informal]
      text: Pessoa muito alta e de corpo largo.
      example: Um grandalhão sentou bem na minha frente no cinema.
      synonyms: [gigante, homenzarrão]
      antonyms: [baixinho]
  family: [grande, grandão]
  associated: [alto, forte, corpulento, robusto, estatura, parrudo]
aterrorizante:
  senses:
    assustador:
      class: adj.
      text: Que causa um medo enorme.
      example: Um grito aterrorizante veio do porão.
      synonyms: [apavorante, aterrador, assustador, horripilante]
      antonyms: [tranquilizador]
  family: [terror, aterrorizar, aterrorizado]
  associated: [medo, pesadelo, monstro, grito, calafrio]
apavorante:
  senses:
    assustador:
      class: adj.
      text: Que assusta a ponto de deixar a pessoa em pânico.
      example: Para mim, falar em público é apavorante.
      synonyms: [aterrorizante, assustador, pavoroso, amedrontador]
      antonyms: [tranquilizador]
  family: [pavor, apavorar, apavorado]
  associated: [pânico, susto, fobia, perigo, tremer]
surreal:
  senses:
    absurdo:
      class: adj.
      text: Tão estranho ou exagerado que nem parece verdade.
      example: Foi surreal dar de cara com uma capivara no elevador.
      synonyms: [inacreditável, absurdo, bizarro, insólito]
      antonyms: [normal, banal]
  family: [surrealismo, surrealista, real]
  associated: [sonho, delírio, fantasia, espanto, onírico]
pretendente:
  senses:
    amor:
      class: s.2g.
      text: Quem deseja namorar ou se casar com certa pessoa.
      example: Minha avó recusou três pretendentes antes de conhecer meu avô.
    candidato:
      class: s.2g.
      text: Quem quer conseguir um cargo, uma vaga ou um bem.
      example: Já apareceram dois pretendentes ao apartamento.
      synonyms: [candidato, interessado, aspirante]
  family: [pretender, pretensão]
  associated: [namoro, admirador, cortejar, noivado, paquera, rival]
temperamental:
  senses:
    instavel:
      class: adj.
      text: Que muda de humor de repente e se irrita com facilidade.
      example: O cozinheiro é genial, mas muito temperamental.
      synonyms: [genioso, explosivo, instável]
      antonyms: [equilibrado, sereno]
  family: [temperamento]
  associated: [humor, gênio, impulsivo, imprevisível, pavio curto, chilique, irritação]
impiedoso:
  senses:
    cruel:
      class: adj.
      text: Que não tem pena de ninguém.
      example: A crítica foi impiedosa com o novo filme.
      synonyms: [implacável, cruel, desalmado, inclemente]
      antonyms: [piedoso, misericordioso, compassivo]
  family: [piedade, impiedade, impiedosamente]
  associated: [tirano, carrasco, frieza, vingança, castigo]
prestativo:
  senses:
    solicito:
      class: adj.
      text: Que está sempre disposto a ajudar.
      example: Um vizinho prestativo subiu com as minhas sacolas.
      synonyms: [solícito, atencioso, obsequioso, prestimoso]
  family: [prestar, préstimo]
  associated: [ajuda, favor, gentileza, boa vontade, generoso, colaborar]
apegado:
  senses:
    ligado:
      class: adj.
      text: Tão ligado a alguém ou a algo que sofre ao se separar.
      example: O caçula é muito apegado à avó.
      synonyms: [afeiçoado, agarrado, ligado]
      antonyms: [desapegado, desprendido]
  family: [apego, apegar-se, desapego]
  associated: [afeto, vínculo, carinho, saudade, ciúme]
encorajador:
  senses:
    animador:
      class: adj.
      text: Que dá ânimo e confiança para seguir em frente.
      example: Os primeiros resultados do tratamento são encorajadores.
      synonyms: [animador, estimulante, motivador]
      antonyms: [desanimador, desencorajador]
  family: [coragem, encorajar, encorajamento]
  associated: [incentivo, apoio, esperança, elogio, otimismo]
traumatizado:
  senses:
    abalado:
      class: adj.
      text: Marcado por uma experiência tão ruim que continua causando medo ou sofrimento.
      example: O cachorro ficou traumatizado com os fogos.
  family: [trauma, traumatizar, traumático]
  associated: [medo, acidente, pesadelo, terapia, superar]
enturmar:
  senses:
    integrar-se:
      class: v.pron.
      labels: [informal]
      text: Fazer amizades e passar a fazer parte de um grupo.
      example: A aluna nova se enturmou logo no primeiro recreio.
      synonyms: [entrosar-se, integrar-se, socializar]
      antonyms: [isolar-se]
  family: [turma, enturmado]
  associated: [amizade, novato, colega, timidez, sociável, convivência]
garotada:
  senses:
    criancas:
      class: s.f.
      labels: [informal]
      text: Grupo de crianças ou de adolescentes.
      example: A garotada passou a tarde soltando pipa.
      synonyms: [criançada, meninada, molecada, gurizada]
  family: [garotice]
  broader: [grupo]
  part: [garoto, garota]
  associated: [brincadeira, recreio, algazarra, férias]
rapaziada:
  senses:
    turma:
      class: s.f.
      labels: [informal]
      text: Grupo de moços ou turma de amigos.
      example: E aí, rapaziada, vai ter futebol no sábado?
      synonyms: [moçada, galera, turma, pessoal]
  broader: [grupo]
  part: [rapaz]
  associated: [amigo, juventude, camaradagem, pelada, churrasco, garotada]
intimidante:
  senses:
    ameacador:
      class: adj.
      text: Que faz os outros se sentirem pequenos, inseguros ou com medo.
      example: A diretora tinha um olhar intimidante.
      synonyms: [intimidador, ameaçador, amedrontador]
      antonyms: [acolhedor, convidativo]
  family: [intimidar, intimidação, tímido]
  associated: [imponente, autoridade, receio, ameaça, severo]
empenhado:
  senses:
    dedicado:
      class: adj.
      text: Que põe todo o seu esforço em conseguir algo.
      example: A turma está empenhada em juntar dinheiro para a formatura.
      synonyms: [dedicado, comprometido, esforçado, engajado]
      antonyms: [desinteressado, acomodado]
  family: [empenho, empenhar]
  associated: [esforço, dedicação, objetivo, persistência, garra, compromisso]
negatividade:
  senses:
    pessimismo:
      class: s.f.
      text: Tendência a ver e a espalhar só o lado ruim das coisas.
      example: Saí das redes sociais para fugir de tanta negatividade.
      synonyms: [pessimismo, negativismo, baixo-astral]
      antonyms: [positividade, otimismo]
  family: [negativo, negar]
  associated: [reclamação, desânimo, mau humor, crítica, amargura, derrotista]
predileto:
  vowel: open
  senses:
    preferido:
      class: adj.
      text: De que se gosta mais do que de todos os outros.
      example: Moqueca é o meu prato predileto.
      synonyms: [preferido, favorito, dileto]
  family: [predileção]
  associated: [preferência, gosto, xodó, querido, escolha, adorar, estimação]
estiloso:
  senses:
    elegante:
      class: adj.
      labels: [informal]
      text: Que chama a atenção pelo visual bonito e cheio de personalidade.
      example: Vovô ficou todo estiloso de chapéu e suspensório.
      synonyms: [elegante, charmoso, descolado, chique]
      antonyms: [cafona, brega]
  family: [estilo, estilista]
  associated: [moda, visual, roupa, acessório, bom gosto, penteado]
fofura:
  senses:
    encanto:
      class: s.f.
      labels: [informal, affectionate]
      text: Pessoa, bicho ou coisa tão meiga que dá vontade de apertar.
      example: Olha que fofura esse filhote dormindo!
      synonyms: [gracinha, encanto, lindeza]
    maciez:
      class: s.f.
      text: Qualidade do que é macio e afunda ao toque.
      example: A fofura do bolo vem das claras em neve.
      synonyms: [maciez]
      antonyms: [dureza]
  family: [fofo, afofar]
  associated: [bebê, filhote, ternura, pelúcia, bochecha, meigo]
perfeccionista:
  senses:
    exigente:
      class: adj.
      text: Que só fica satisfeito quando tudo sai sem nenhum defeito.
      example: Ela é tão perfeccionista que refez a barra três vezes.
      synonyms: [detalhista, meticuloso, exigente]
      antonyms: [desleixado, relaxado]
  family: [perfeição, perfeito, perfeccionismo]
  associated: [detalhe, capricho, cobrança, rigor, autocrítica]
nostálgico:
  senses:
    saudoso:
      class: adj.
      text: Que sente ou desperta saudade de um tempo que passou.
      example: Fico nostálgico quando ouço as músicas da adolescência.
      synonyms: [saudoso, saudosista]
  family: [nostalgia]
  associated: [saudade, lembrança, passado, infância, melancolia, retrô, recordar]
inquietante:
  senses:
    perturbador:
      class: adj.
      text: Que tira o sossego e dá a sensação de que algo não vai bem.
      example: Havia um silêncio inquietante no quarto das crianças.
      synonyms: [perturbador, preocupante, alarmante]
      antonyms: [tranquilizador, reconfortante]
  family: [inquietar, inquieto, inquietação]
  associated: [suspense, pressentimento, apreensão, mistério, tensão]
desgastante:
  senses:
    cansativo:
      class: adj.
      text: Que vai consumindo as forças e a paciência aos poucos.
      example: O divórcio foi longo e desgastante.
      synonyms: [cansativo, exaustivo, extenuante, estressante]
      antonyms: [revigorante, relaxante]
  family: [desgaste, desgastar, desgastado]
  associated: [cansaço, rotina, esgotamento, plantão, discussão]
cobiçado:
  senses:
    desejado:
      class: adj.
      text: Que muita gente quer ter ou conquistar.
      example: A mesa da janela é a mais cobiçada do restaurante.
      synonyms: [desejado, disputado, almejado, ambicionado]
      antonyms: [desprezado, rejeitado]
  family: [cobiça, cobiçar]
  associated: [prêmio, troféu, desejo, inveja, raro, valioso]
apresentável:
  senses:
    arrumado:
      class: adj.
      text: Arrumado o bastante para ser visto pelos outros.
      example: Me dê dez minutos para deixar a sala apresentável.
      synonyms: [decente, arrumado, ajeitado]
      antonyms: [desarrumado, desleixado]
  family: [apresentar, apresentação]
  associated: [aparência, asseio, roupa, visita, entrevista, pentear]
reencontrar:
  senses:
    rever:
      class: v.t.
      text: Ver ou achar de novo alguém ou algo depois de um tempo de separação.
      example: Reencontrei minha primeira professora na fila do mercado.
      synonyms: [rever]
  family: [encontrar, encontro, reencontro]
  associated: [saudade, abraço, reconhecer, amigo, volta]
