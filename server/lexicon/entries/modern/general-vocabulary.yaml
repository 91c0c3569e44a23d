experimento:
  senses:
    teste:
      class: s.m.
      text: Teste feito com cuidado para descobrir algo ou ver se uma ideia está certa.
      example: No experimento, um feijão ficou no sol e o outro, no escuro.
      synonyms: [experiência, teste, ensaio]
  family: [experimentar, experimental, experimentação]
  whole: [pesquisa]
  associated: [laboratório, cientista, hipótese, resultado, cobaia, ciência]
deprimente:
  senses:
    triste:
      class: adj.
      text: Que deixa a pessoa triste e sem ânimo.
      example: Acho deprimente passar o dia numa sala sem janela.
      synonyms: [desanimador, desolador, triste, entristecedor]
      antonyms: [animador, alegre, estimulante]
    lamentavel:
      class: adj.
      text: Tão ruim que causa vergonha ou pena.
      example: A briga das torcidas foi um espetáculo deprimente.
      synonyms: [lamentável, deplorável, vergonhoso]
  family: [deprimir, deprimido, depressão, depressivo]
  associated: [tristeza, desânimo, melancolia, sombrio]
túnica:
  senses:
    veste:
      class: s.f.
      text: Roupa comprida e solta, de corte simples, que desce dos ombros até os joelhos ou os pés.
      example: Na peça, os romanos usavam túnica branca e sandálias.
    blusa:
      class: s.f.
      text: Blusa larga e longa, que cobre os quadris.
      example: Ela foi ao almoço com uma túnica de linho sobre a calça.
      synonyms: [bata]
  broader: [roupa, veste]
  associated: [manto, toga, batina, linho, sandália, monge]
desabafo:
  senses:
    confissao:
      class: s.m.
      text: Aquilo que alguém diz ou escreve para se aliviar de um sentimento que estava guardado.
      example: Desculpa o desabafo, mas eu precisava falar com alguém.
      synonyms: [desafogo]
  family: [desabafar, abafar]
  associated: [confidência, alívio, mágoa, queixa, choro, escutar, ombro amigo]
puxado:
  senses:
    cansativo:
      class: adj.
      labels: [informal]
      text: Que exige muito esforço.
      example: A semana foi puxada, com prova todo dia.
      synonyms: [cansativo, pesado, árduo, exaustivo]
      antonyms: [leve, tranquilo]
    caro:
      class: adj.
      labels: [informal]
      text: Que custa mais do que é fácil pagar.
      example: Gostei do apartamento, mas o aluguel é puxado.
      synonyms: [caro, salgado]
      antonyms: [barato, em conta]
    construcao:
      class: s.m.
      labels: [brazil]
      text: Cômodo simples construído depois, encostado numa casa.
      example: Fizeram um puxado nos fundos para pôr o tanque.
      synonyms: [puxadinho, anexo]
  family: [puxar, puxão, puxada]
  associated: [esforço, cansaço, rotina, treino, correria]
ribeirinho:
  senses:
    morador:
      class: s.m.
      text: Pessoa que mora à beira de um rio e tem nele seu caminho e seu sustento.
      example: Os ribeirinhos levam os filhos à escola de canoa.
    margem:
      class: adj.
      text: Que fica ou vive nas margens de um rio.
      example: A cheia atingiu várias comunidades ribeirinhas.
  family: [ribeira, ribeiro, ribeirão]
  associated: [rio, margem, canoa, palafita, pesca, igarapé, várzea]
deslize:
  senses:
    erro:
      class: s.m.
      text: Pequeno erro cometido por descuido.
      example: Tirando um deslize na última nota, a apresentação foi perfeita.
      synonyms: [lapso, escorregão, descuido, falha, tropeço]
      antonyms: [acerto]
  family: [deslizar, deslizamento]
  broader: [erro]
  associated: [gafe, distração, engano, desculpa]
  expression: [cometer um deslize]
rebuliço:
  senses:
    agitacao:
      class: s.m.
      text: Agitação barulhenta de muita gente se mexendo e falando ao mesmo tempo.
      example: A chegada do circo causou um rebuliço na cidade.
      synonyms: [alvoroço, agitação, tumulto, bulício, fuzuê]
      antonyms: [sossego, calmaria]
  associated: [barulho, correria, multidão, novidade, algazarra, confusão]
expansivo:
  senses:
    comunicativo:
      class: adj.
      text: Que mostra o que sente e puxa conversa com facilidade.
      example: Expansiva, ela fez amizade com o ônibus inteiro.
      synonyms: [extrovertido, comunicativo, efusivo, sociável]
      antonyms: [tímido, reservado, retraído, introvertido]
  family: [expandir, expansão, expansividade]
  associated: [falante, simpático, espontâneo, gargalhada, abraço]
passarada:
  senses:
    bando:
      class: s.f.
      text: Grande quantidade de aves pequenas, voando ou cantando juntas.
      example: No sítio, a gente acorda com a passarada.
      synonyms: [passaredo]
  family: [pássaro, passarinho]
  broader: [bando]
  associated: [revoada, gorjeio, chilrear, ninho, amanhecer, pomar]
aveludado:
  senses:
    toque:
      class: adj.
      text: Macio ao toque, como um tecido de pelos bem curtos.
      example: O pêssego tem a casca aveludada.
      synonyms: [macio, veludoso]
      antonyms: [áspero]
    suave:
      class: adj.
      labels: [figurative]
      text: Suave e agradável ao ouvido ou ao paladar.
      example: O locutor da madrugada tem uma voz aveludada.
      synonyms: [suave, macio]
      antonyms: [áspero, estridente]
  family: [veludo, aveludar]
  associated: [pêssego, pétala, camurça, textura, sedoso, voz]
mão-aberta:
  vowel: open
  senses:
    generoso:
      class: s.2g.
      labels: [informal]
      text: Pessoa que gasta ou dá dinheiro com facilidade.
      example: Meu padrinho é um mão-aberta e sempre paga a conta de todos.
      synonyms: [gastador, pródigo, esbanjador]
      antonyms: [pão-duro, sovina, avarento, mão de vaca]
  family: [mão]
  associated: [dinheiro, gastar, presente, gorjeta, generosidade]
pimpolho:
  vowel: closed
  senses:
    crianca:
      class: s.m.
      labels: [informal, affectionate]
      text: Criança pequena, principalmente quando se fala do filho de alguém.
      example: Deixaram os pimpolhos com a avó e foram ao cinema.
      synonyms: [criança, pequeno, rebento, petiz]
    broto:
      class: s.m.
      labels: [botany]
      text: Ramo novo que nasce da videira ou de outra planta.
      example: Na primavera, a parreira se enche de pimpolhos.
      synonyms: [broto, rebento]
  associated: [filho, bebê, caçula, colo, infância, creche]
chuvarada:
  senses:
    temporal:
      class: s.f.
      text: Grande quantidade de água que cai do céu com força.
      example: A chuvarada de ontem alagou o campinho.
      synonyms: [aguaceiro, toró, pé-d'água, temporal, chuvada]
      antonyms: [estiagem]
  family: [chover, chuvoso]
  broader: [chuva]
  associated: [enxurrada, enchente, trovão, poça, goteira]
andança:
  senses:
    viagem:
      class: s.f.
      text: Viagem ou caminhada por muitos lugares; usa-se mais no plural.
      example: Nas suas andanças pelo sertão, ela recolheu dezenas de cantigas.
      synonyms: [peregrinação, viagem, jornada, perambulação]
  family: [andar, andarilho, andante]
  associated: [estrada, mochila, aventura, viajante, perambular]
casario:
  senses:
    conjunto:
      class: s.m.
      text: Conjunto de moradias construídas lado a lado, visto como um todo.
      example: Do mirante se avista o casario colorido descendo a ladeira.
  family: [casarão, casebre]
  part: [casa, sobrado]
  associated: [telhado, fachada, ladeira, vila, colonial]
miudeza:
  senses:
    objeto:
      class: s.f.
      text: Objeto pequeno e de pouco valor; usa-se mais no plural.
      example: A lojinha vende botões, fitas e outras miudezas.
      synonyms: [bugiganga, quinquilharia, badulaque]
    detalhe:
      class: s.f.
      text: Detalhe pequeno ou de pouca importância.
      example: Não vamos brigar por causa de miudezas.
      synonyms: [minúcia, pormenor, ninharia, detalhe]
  family: [miúdo, esmiuçar]
  associated: [armarinho, bazar, gaveta, botão, alfinete]
bisbilhoteiro:
  senses:
    curioso:
      class: adj.
      text: Que vive tentando saber da vida dos outros ou mexendo no que não é seu.
      example: Meu irmão bisbilhoteiro vive lendo as minhas mensagens.
      synonyms: [xereta, enxerido, intrometido, abelhudo, curioso]
      antonyms: [discreto]
  family: [bisbilhotar, bisbilhotice]
  associated: [espiar, fofoca, segredo, fechadura, curiosidade]
mal-entendido:
  senses:
    equivoco:
      class: s.m.
      text: Confusão que surge quando alguém interpreta de um jeito o que o outro quis dizer de outro.
      example: Foi um mal-entendido, eu falei terça e ele ouviu sexta.
      synonyms: [equívoco, engano, confusão, quiproquó]
  family: [entender, desentendimento]
  associated: [esclarecer, explicação, conversa, desculpa, ambiguidade]
  expression: [desfazer um mal-entendido]
veneziana:
  senses:
    janela:
      class: s.f.
      text: Folha de janela ou de porta feita de ripas inclinadas, que deixam o ar passar e barram o sol.
      example: Fechou a veneziana e o quarto ficou listrado de luz.
  part: [ripa, dobradiça]
  whole: [janela, porta]
  associated: [persiana, gelosia, cortina, vidraça, fresta, penumbra]
arrebentação:
  senses:
    ondas:
      class: s.f.
      text: Faixa do mar em que as ondas se quebram, ou o choque delas contra a praia e as pedras.
      example: O surfista remou até passar a arrebentação.
      synonyms: [rebentação]
  family: [arrebentar, rebentar]
  associated: [onda, espuma, mar, praia, ressaca, recife, surfe]
antipático:
  senses:
    desagradavel:
      class: adj.
      text: Que causa má impressão por tratar os outros com frieza ou má vontade.
      example: Achei o vizinho antipático, mas ele era só tímido.
      synonyms: [desagradável, seco, intragável]
      antonyms: [simpático, amável, afável, cordial]
  family: [antipatia, antipatizar]
  associated: [carrancudo, ríspido, arrogante, mau humor, frieza]
descomplicado:
  senses:
    simples:
      class: adj.
      text: Fácil de entender, de fazer ou de usar.
      example: O livro explica economia de um jeito descomplicado.
      synonyms: [simples, fácil, prático, acessível]
      antonyms: [complicado, complexo, difícil]
    pessoa:
      class: adj.
      text: Que não cria problemas e se adapta com facilidade.
      example: É um hóspede descomplicado, dorme até na rede.
      synonyms: [tranquilo, desencanado]
      antonyms: [complicado, exigente]
  family: [descomplicar, complicar, complicação]
  associated: [simplicidade, clareza, praticidade]
esbravejar:
  senses:
    gritar:
      class: v.t./i.
      text: Falar ou reclamar aos gritos, com muita raiva.
      example: O técnico esbravejava contra o juiz na beira do campo.
      synonyms: [vociferar, berrar, bradar]
  family: [bravo, braveza]
  broader: [gritar, reclamar]
  associated: [raiva, fúria, bronca, gesticular]
compassivo:
  senses:
    piedoso:
      class: adj.
      text: Que se comove com o sofrimento dos outros e quer aliviá-lo.
      example: A enfermeira ouviu tudo com um olhar compassivo.
      synonyms: [piedoso, misericordioso, clemente, humano]
      antonyms: [cruel, impiedoso, insensível]
  family: [compaixão, compadecer]
  associated: [empatia, bondade, pena, consolar, solidário]
pêsames:
  senses:
    condolencias:
      class: s.m.pl.
      text: Palavras com que se mostra tristeza e apoio a quem perdeu uma pessoa querida.
      example: Meus pêsames, seu avô era muito querido por todos nós.
      synonyms: [condolências, sentimentos]
      antonyms: [parabéns, felicitações]
  family: [pesar, pesaroso]
  associated: [luto, velório, morte, consolo, abraço]
  expression: [dar os pêsames, meus pêsames]
mosquiteiro:
  senses:
    tela:
      class: s.m.
      text: Véu ou tela de furos miúdos que se põe sobre a cama ou na janela para barrar os insetos.
      example: O bebê dormia tranquilo debaixo do mosquiteiro.
      synonyms: [cortinado]
  family: [mosquito, mosca]
  associated: [pernilongo, berço, cama, rede, tule, repelente]
pigarro:
  senses:
    garganta:
      class: s.m.
      text: Incômodo na garganta, ou o ruído rouco que se faz para se livrar dele.
      example: Soltou um pigarro antes de começar o discurso.
  family: [pigarrear, pigarrento]
  associated: [garganta, tosse, rouquidão, catarro, voz, pastilha]
borracheiro:
  senses:
    profissional:
      class: s.m.
      labels: [brazil]
      text: Pessoa que trabalha consertando e trocando pneus.
      example: O borracheiro achou um prego enorme no pneu de trás.
  family: [borracha, borracharia]
  broader: [profissional]
  associated: [pneu, estepe, remendo, macaco, calibrar, mecânico]
meninice:
  senses:
    infancia:
      class: s.f.
      text: Tempo da vida em que se é criança.
      example: Passou a meninice subindo em pé de goiaba.
      synonyms: [infância]
      antonyms: [velhice]
    criancice:
      class: s.f.
      text: Atitude própria de criança.
      example: Emburrar por causa de um jogo é meninice.
      synonyms: [criancice, infantilidade]
  family: [menino, menina, meninada]
  associated: [brincadeira, travessura, inocência, lembrança]
amedrontador:
  senses:
    assustador:
      class: adj.
      text: Que assusta e dá vontade de recuar ou de fugir.
      example: Do fundo da caverna vinha um ronco amedrontador.
      synonyms: [assustador, apavorante, aterrorizante, intimidante, medonho]
      antonyms: [tranquilizador, reconfortante]
  family: [medo, amedrontar, amedrontado, medroso]
  associated: [susto, ameaça, arrepio, escuridão]
sufoco:
  vowel: closed
  senses:
    aperto:
      class: s.m.
      labels: [informal]
      text: Situação difícil, de muita aflição, pressa ou falta de dinheiro.
      example: Foi um sufoco chegar ao aeroporto a tempo.
      synonyms: [aperto, apuro, perrengue, aflição]
      antonyms: [alívio, sossego, moleza]
  family: [sufocar, sufocante, sufocado]
  associated: [correria, dificuldade, dívida]
  expression: [passar sufoco, sair do sufoco, no sufoco]
carne-seca:
  vowel: closed
  senses:
    alimento:
      class: s.f.
      labels: [brazil]
      text: Carne de boi bem salgada e desidratada, que dura muito tempo fora da geladeira.
      example: Deixe a carne-seca de molho de um dia para o outro.
      synonyms: [charque, jabá]
  broader: [carne]
  associated: [carne de sol, feijoada, escondidinho, abóbora, farofa, dessalgar, desfiar]
ancestralidade:
  senses:
    heranca:
      class: s.f.
      text: Ligação de uma pessoa ou de um povo com seus antepassados e com o que herdou deles.
      example: Na roda de jongo, ela se reencontrou com sua ancestralidade.
      synonyms: [ascendência, origem, raízes]
  family: [ancestral]
  associated: [antepassado, herança, tradição, memória, linhagem, identidade]
assadeira:
  senses:
    forma:
      class: s.f.
      text: Recipiente largo e de bordas baixas, de metal ou de vidro, em que a comida vai ao forno.
      example: Unte a assadeira antes de espalhar os pães de queijo.
      synonyms: [tabuleiro]
  family: [assar, assado]
  broader: [utensílio]
  associated: [forno, untar, bolo, travessa, papel-manteiga]
faqueiro:
  senses:
    talheres:
      class: s.m.
      text: Jogo completo de talheres do mesmo modelo, ou o estojo em que ficam guardados.
      example: O faqueiro do casamento só sai da caixa no Natal.
  family: [faca]
  part: [talher, garfo, colher]
  associated: [mesa, prata, baixela, estojo, enxoval]
baixo-astral:
  senses:
    desanimo:
      class: s.m.
      labels: [informal, brazil]
      text: Estado ou clima de tristeza e desânimo.
      example: Pôs um samba para espantar o baixo-astral.
      synonyms: [desânimo, tristeza, abatimento, fossa]
      antonyms: [alto-astral, animação, alegria]
    desanimador:
      class: adj.
      labels: [informal, brazil]
      text: Que vive desanimado ou que tira o ânimo dos outros.
      example: Que filme mais baixo-astral para um sábado!
      synonyms: [deprimente, triste]
      antonyms: [alto-astral, animado]
  family: [astral]
  associated: [mau humor, pessimismo, melancolia, borocoxô, jururu]
moçada:
  senses:
    jovens:
      class: s.f.
      labels: [informal, brazil]
      text: Grupo de jovens ou de amigos.
      example: A moçada se reúne na praça depois da aula.
      synonyms: [galera, rapaziada, turma, pessoal]
  family: [moço, moça, mocidade]
  broader: [grupo]
  associated: [jovem, juventude, garotada, festa]
religar:
  senses:
    reativar:
      class: v.t.
      text: Fazer funcionar de novo um aparelho ou um serviço que tinha sido interrompido.
      example: Paguei a conta e vieram religar a luz no mesmo dia.
      synonyms: [reativar, restabelecer]
      antonyms: [desligar, cortar]
    unir:
      class: v.t.
      text: Unir outra vez o que estava separado.
      example: A ponte nova religou as duas metades da cidade.
      synonyms: [reconectar]
  family: [ligar, ligação, religação]
  associated: [energia, disjuntor, reiniciar, apagão]
gurizada:
  senses:
    criancas:
      class: s.f.
      labels: [informal, south]
      text: Grupo de crianças ou de jovens.
      example: A gurizada passou a tarde jogando bola no campinho.
      synonyms: [criançada, garotada, meninada, molecada]
  family: [guri, guria]
  broader: [grupo]
  associated: [piá, brincadeira, recreio, algazarra]
envio:
  senses:
    remessa:
      class: s.m.
      text: Ação de fazer uma mensagem ou uma encomenda seguir para o seu destino.
      example: A loja não cobra nada pelo envio dos livros.
      synonyms: [remessa, expedição, despacho]
      antonyms: [recebimento]
  family: [enviar, enviado, reenviar]
  associated: [correio, encomenda, frete, remetente, destinatário]
implante:
  senses:
    peca:
      class: s.m.
      labels: [medicine]
      text: Peça ou tecido que se coloca no corpo, por cirurgia, para substituir ou ajudar uma parte dele.
      example: No lugar do dente que caiu, a dentista pôs um implante.
  family: [implantar, implantação]
  associated: [prótese, enxerto, cirurgia, dente, transplante]
refinaria:
  senses:
    fabrica:
      class: s.f.
      text: Fábrica onde se purifica um produto bruto, como o petróleo ou o açúcar.
      example: A gasolina sai da refinaria em caminhões.
  family: [refinar, refino, refinado]
  broader: [fábrica]
  associated: [petróleo, gasolina, combustível, açúcar, usina]
retiro:
  senses:
    recolhimento:
      class: s.m.
      text: Período que alguém passa longe da rotina, para rezar, pensar ou descansar.
      example: Em vez de pular o carnaval, ela foi fazer um retiro.
      synonyms: [recolhimento]
    lugar:
      class: s.m.
      text: Lugar afastado e sossegado.
      example: O sítio virou o retiro da família nos fins de semana.
      synonyms: [refúgio, recanto]
  family: [retirar, retirado]
  associated: [silêncio, meditação, oração, mosteiro, sossego]
