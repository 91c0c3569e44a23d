tempo:
  senses:
    duracao:
      class: s.m.
      text: Aquilo que passa sem parar e que medimos em horas, dias e anos.
      example: Nas férias, o tempo passa depressa demais.
    clima:
      class: s.m.
      text: Estado do céu e do ar em certo lugar e dia, com sol ou chuva, frio ou calor.
      example: Se o tempo firmar, a gente vai à praia.
      synonyms: [clima]
    epoca:
      class: s.m.
      text: Período da história ou da vida de alguém.
      example: No tempo da minha avó, o leite chegava de carroça.
      synonyms: [época, período, era, fase]
    partida:
      class: s.m.
      labels: [sport]
      text: Cada uma das partes em que se divide uma partida.
      example: O gol só saiu no fim do segundo tempo.
      synonyms: [etapa]
  family: [temporal, temporário, temporada, contratempo, passatempo, contemporâneo]
  part: [passado, presente, futuro]
  associated: [relógio, hora, minuto, calendário, duração, pressa, espera, eternidade]
  expression: [dar um tempo, matar o tempo, dar tempo ao tempo, ao mesmo tempo]
dia:
  senses:
    periodo:
      class: s.m.
      text: Período de 24 horas, que a Terra leva para dar uma volta em torno de si mesma.
      example: Faltam três dias para o meu aniversário.
    claridade:
      class: s.m.
      text: Período de claridade entre o nascer e o pôr do sol.
      example: Prefiro pegar a estrada de dia.
      antonyms: [noite]
    data:
      class: s.m.
      text: Ponto do calendário em que algo acontece ou é comemorado.
      example: Vocês já escolheram o dia do casamento?
      synonyms: [data]
  family: [diário, diurno, diária, diarista, meio-dia]
  narrower: [feriado, véspera, aniversário]
  part: [manhã, tarde, madrugada, hora]
  whole: [semana, mês, ano]
  associated: [sol, hoje, amanhecer, calendário]
  expression: [dia a dia, hoje em dia, em dia, dia útil]
noite:
  senses:
    escuridao:
      class: s.f.
      text: Período de escuridão que vai do pôr do sol até o amanhecer.
      example: O cachorro do vizinho latiu a noite inteira.
      antonyms: [dia]
    diversao:
      class: s.f.
      text: Movimento de bares, festas e espetáculos depois que escurece.
      example: Ela começou a carreira cantando na noite paulistana.
      synonyms: [vida noturna, boemia]
  family: [noturno, anoitecer, noitada, meia-noite, pernoitar]
  part: [madrugada]
  associated: [lua, estrela, escuro, sono, dormir, sonho, luar, coruja, jantar, insônia]
  expression: [da noite para o dia, passar a noite em claro, na calada da noite, virar a noite]
manhã:
  senses:
    inicio-dia:
      class: s.f.
      text: Parte do dia que vai do nascer do sol ao meio-dia.
      example: Estudo de manhã e trabalho depois do almoço.
    madrugada:
      class: s.f.
      text: Ao dizer as horas, período entre a meia-noite e o meio-dia.
      example: O telefone tocou às três da manhã.
  family: [amanhecer, amanhã, matinal, matutino]
  whole: [dia]
  associated: [acordar, cedo, sol, café, aurora, alvorada, despertador, galo, orvalho, tarde]
  expression: [café da manhã, de manhã cedo]
tarde:
  senses:
    periodo:
      class: s.f.
      text: Parte do dia que vai do meio-dia ao anoitecer.
      example: Passamos a tarde jogando baralho na varanda.
    atrasado:
      class: adv.
      text: Depois da hora certa, combinada ou de costume.
      example: Cheguei tarde e o portão já estava fechado.
      synonyms: [tardiamente]
      antonyms: [cedo]
    hora-avancada:
      class: adv.
      text: Em hora avançada da noite.
      example: Vá dormir, menino, que já é tarde.
      antonyms: [cedo]
  family: [entardecer, tardar, tardio, vespertino]
  whole: [dia]
  associated: [pôr do sol, lanche, sesta, almoço, crepúsculo, matinê, manhã, noite]
  expression: [antes tarde do que nunca, mais cedo ou mais tarde, tarde da noite, fim de tarde]
madrugada:
  senses:
    periodo:
      class: s.f.
      text: Período entre a meia-noite e o nascer do sol.
      example: O padeiro começa a trabalhar de madrugada.
  family: [madrugar, madrugador]
  whole: [noite]
  associated: [insônia, silêncio, amanhecer, alvorada, aurora, galo, sereno, orvalho, plantão, meia-noite, sono]
  expression: [alta madrugada, varar a madrugada]
hora:
  vowel: open
  senses:
    unidade:
      class: s.f.
      text: Medida de tempo que equivale a sessenta minutos.
      example: São quatro horas de ônibus até o litoral.
    relogio:
      class: s.f.
      text: Ponto do dia que o relógio marca ou que foi combinado para algo.
      example: Você lembra a hora da consulta?
      synonyms: [horário]
    ocasiao:
      class: s.f.
      text: Momento em que algo acontece ou deve acontecer.
      example: Chegou a hora de contar a verdade.
      synonyms: [momento, ocasião, instante]
  family: [horista]
  part: [minuto, segundo]
  whole: [dia]
  associated: [relógio, tempo, ponteiro, atraso, pontual, agenda, despertador]
  expression: [em cima da hora, fazer hora, hora extra, na hora H, perder a hora, de última hora]
minuto:
  senses:
    unidade:
      class: s.m.
      text: Medida de tempo que equivale a sessenta segundos.
      example: Deixe o macarrão ferver por oito minutos.
    instante:
      class: s.m.
      text: Espaço de tempo muito curto.
      example: Essa criança não para quieta um minuto.
      synonyms: [instante, momento, segundo]
  family: [minutagem]
  whole: [hora]
  associated: [relógio, ponteiro, cronômetro, tempo, espera, atraso, pressa, intervalo, contagem]
  expression: [minuto de silêncio, no último minuto, contar os minutos]
semana:
  senses:
    sete-dias:
      class: s.f.
      text: Período de sete dias seguidos, em geral contado de domingo a sábado.
      example: A encomenda chega na semana que vem.
    dias-uteis:
      class: s.f.
      text: Os dias de trabalho ou de aula, de segunda a sexta.
      example: Durante a semana eu acordo às seis.
  family: [semanal, semanalmente, semanário]
  part: [dia, domingo, segunda-feira, terça-feira, quarta-feira, quinta-feira, sexta-feira, sábado]
  whole: [mês]
  associated: [calendário, agenda, quinzena, rotina, folga]
  expression: [fim de semana, dia de semana]
mês:
  senses:
    calendario:
      class: s.m.
      text: Cada uma das doze partes em que se divide o ano.
      example: Junho é o mês das quadrilhas e do milho cozido.
    trinta-dias:
      class: s.m.
      text: Período de cerca de trinta dias, contado a partir de qualquer data.
      example: O bebê faz dois meses amanhã.
  family: [mensal, mensalidade, mesada, mensalista]
  narrower: [janeiro, fevereiro, março, abril, maio, junho, julho, agosto, setembro, outubro, novembro, dezembro]
  part: [semana, dia, quinzena]
  whole: [ano, semestre, trimestre]
  associated: [calendário, salário]
ano:
  senses:
    periodo:
      class: s.m.
      text: Período de doze meses, que a Terra leva para dar uma volta em torno do Sol.
      example: No ano passado quase não choveu por aqui.
    idade:
      class: s.m.
      text: Unidade com que se conta a idade de alguém ou de algo.
      example: Minha bisavó fez noventa anos dançando forró.
      synonyms: [primavera]
    escola:
      class: s.m.
      text: Cada uma das etapas em que se divide o ensino na escola.
      example: O caçula passou para o sexto ano.
      synonyms: [série]
  family: [anual, anuário, anuidade, aniversário, ano-luz]
  part: [mês, semana, dia, semestre, estação]
  whole: [década, século, milênio]
  associated: [calendário, réveillon, idade]
  expression: [ano bissexto, ano letivo, fazer anos, virada do ano]
século:
  senses:
    cem-anos:
      class: s.m.
      text: Período de cem anos.
      example: A igreja da praça foi construída há mais de dois séculos.
      synonyms: [centúria]
    muito-tempo:
      class: s.m.
      labels: [informal, figurative]
      text: Tempo que parece longo demais.
      example: Faz um século que você não aparece lá em casa!
      synonyms: [eternidade, tempão]
  family: [secular]
  broader: [período]
  part: [década, ano]
  whole: [milênio]
  associated: [história, centenário, era, época, cem, geração, antigo, passado]
  expression: [virada do século, mal do século]
momento:
  senses:
    instante:
      class: s.m.
      text: Espaço de tempo muito breve.
      example: Aguarde um momento, por favor.
      synonyms: [instante, minuto, segundo, átimo]
      antonyms: [eternidade]
    ocasiao:
      class: s.m.
      text: Ponto do tempo em que algo acontece ou convém que aconteça.
      example: Ela esperou o momento certo para pedir aumento.
      synonyms: [ocasião, hora, oportunidade]
    fase:
      class: s.m.
      text: Situação pela qual alguém ou algo está passando.
      example: O time vive um ótimo momento.
      synonyms: [fase, período]
  family: [momentâneo, momentaneamente]
  whole: [tempo]
  associated: [agora, presente, breve, passageiro, lembrança, fotografia, pausa, inesquecível]
  expression: [a qualquer momento, no momento, de um momento para o outro, a todo momento]
época:
  senses:
    periodo:
      class: s.f.
      text: Período da história ou da vida marcado por certos fatos ou costumes.
      example: Naquela época ninguém tinha celular.
      synonyms: [tempo, período, era, fase]
    temporada:
      class: s.f.
      text: Parte do ano em que algo costuma acontecer.
      example: Dezembro é época de manga.
      synonyms: [temporada, estação, tempo]
  whole: [história]
  associated: [passado, século, década, geração, costume, moda, safra, antigamente, contemporâneo, nostalgia]
  expression: [marcar época, filme de época, fora de época]
passado:
  senses:
    tempo-anterior:
      class: s.m.
      text: O tempo que veio antes de agora e tudo o que aconteceu nele.
      example: Meu avô adora contar histórias do passado.
      antonyms: [futuro, presente]
    ultimo:
      class: adj.
      text: Que veio logo antes do atual.
      example: Cortei o cabelo na semana passada.
      synonyms: [anterior, último]
      antonyms: [próximo, seguinte]
    estragado:
      class: adj.
      text: Diz-se do alimento que amadureceu demais ou começou a estragar.
      example: Esse mamão já está meio passado.
      antonyms: [fresco]
    espantado:
      class: adj.
      labels: [informal]
      text: Sem reação, de tanto espanto.
      example: Fiquei passada quando soube da separação.
      synonyms: [chocado, pasmo, perplexo]
  family: [passar, antepassado, ultrapassado]
  whole: [tempo]
  associated: [memória, lembrança, história, ontem, saudade, nostalgia, antigamente, outrora, pretérito, museu]
  expression: [águas passadas, viver no passado]
futuro:
  senses:
    tempo-vindouro:
      class: s.m.
      text: O tempo que ainda vai chegar e tudo o que acontecerá nele.
      example: Ninguém sabe como serão as cidades no futuro.
      synonyms: [porvir, amanhã]
      antonyms: [passado]
    perspectiva:
      class: s.m.
      text: Possibilidade de dar certo ou de progredir.
      example: Essa menina tem futuro na natação.
      synonyms: [perspectiva, potencial]
    vindouro:
      class: adj.
      text: Que ainda vai ser ou acontecer.
      example: Hoje vou conhecer minha futura sogra.
      synonyms: [vindouro]
      antonyms: [antigo, passado]
  family: [futurista, futuramente, futurismo, futurologia]
  whole: [tempo]
  associated: [presente, destino, plano, previsão, esperança, sonho, profecia, vidente, posteridade]
  expression: [prever o futuro, num futuro próximo]
presente:
  senses:
    oferta:
      class: s.m.
      text: Aquilo que se dá a alguém para agradar ou para comemorar uma data.
      example: Ganhei uma bicicleta de presente.
      synonyms: [lembrança, mimo, agrado, dádiva]
    agora:
      class: s.m.
      text: O tempo em que estamos vivendo agora.
      example: Pare de remoer o que passou e viva o presente.
      synonyms: [atualidade, hoje, agora]
      antonyms: [passado, futuro]
    no-local:
      class: adj.
      text: Que está no lugar onde algo acontece.
      example: Todos os moradores presentes votaram a favor.
      antonyms: [ausente]
  family: [presentear, presença, presenciar, presencial]
  associated: [aniversário, embrulho, laço, surpresa, ganhar, dar, caixa, festa, brinde]
  expression: [presente de grego, papel de presente]
idade:
  senses:
    anos-vividos:
      class: s.f.
      text: Tempo que se passou desde que alguém nasceu ou que algo surgiu.
      example: Com que idade você aprendeu a ler?
    fase:
      class: s.f.
      text: Fase da vida própria para certa coisa.
      example: Ele já está na idade de arrumar a própria cama.
      synonyms: [fase, época]
    era:
      class: s.f.
      text: Cada um dos grandes períodos em que se divide a história.
      example: O castelo foi erguido na Idade Média.
      synonyms: [era, época, período]
  family: [idoso, etário, meia-idade]
  associated: [ano, aniversário, infância, adolescência, juventude, velhice, maioridade, envelhecer, nascimento]
  expression: [terceira idade, maior de idade, menor de idade, na flor da idade]
vez:
  senses:
    ocorrencia:
      class: s.f.
      text: Cada ocasião em que algo acontece ou se repete.
      example: Já vi esse filme três vezes.
      synonyms: [ocasião]
    turno:
      class: s.f.
      text: Momento que cabe a cada um numa fila, num jogo ou num revezamento.
      example: Hoje é a sua vez de lavar a louça.
      synonyms: [turno]
    chance:
      class: s.f.
      text: Possibilidade de participar ou de ser levado em conta.
      example: Nesse time, preguiçoso não tem vez.
      synonyms: [chance, oportunidade, espaço]
  family: [revezar, revezamento]
  associated: [frequência, repetição, fila, senha, rodízio, sempre, nunca]
  expression: [às vezes, de vez em quando, era uma vez, em vez de, de uma vez por todas, outra vez, de vez]
fim:
  senses:
    termino:
      class: s.m.
      text: Momento ou ponto em que algo acaba.
      example: Chorei no fim do livro.
      synonyms: [final, término, conclusão, desfecho, encerramento]
      antonyms: [começo, início, princípio]
    objetivo:
      class: s.m.
      text: Aquilo que se quer alcançar com uma ação.
      example: O terreno será usado para fins educativos.
      synonyms: [finalidade, objetivo, propósito, intuito]
  family: [finalizar, findar, finito, infinito, enfim, finalista]
  associated: [acabar, terminar, último, despedida, morte, epílogo, limite]
  expression: [a fim de, fim de semana, fim da picada, no fim das contas, sem fim]
começo:
  vowel: closed
  senses:
    inicio:
      class: s.m.
      text: Primeiro momento ou primeira parte de algo.
      example: No começo eu tinha medo de dirigir.
      synonyms: [início, princípio]
      antonyms: [fim, final, término]
    origem:
      class: s.m.
      text: Fato de onde nasce alguma coisa.
      example: Aquela carona foi o começo de uma longa amizade.
      synonyms: [origem, ponto de partida, semente]
  family: [começar, recomeço, recomeçar]
  associated: [estreia, largada, abertura, nascimento, inauguração, introdução, primeiro, iniciante, meio]
  expression: [do começo ao fim, para começo de conversa]
data:
  senses:
    calendario:
      class: s.f.
      text: Indicação do dia, do mês e do ano em que algo acontece.
      example: Escreva seu nome e a data no alto da folha.
      synonyms: [dia]
    comemoracao:
      class: s.f.
      text: Dia em que se lembra ou se festeja algo importante.
      example: A família se reúne todo ano para celebrar a data.
      synonyms: [efeméride]
  family: [datar, datado, pré-datado]
  part: [mês, ano]
  associated: [calendário, agenda, aniversário, prazo, vencimento, feriado, marcar, adiar]
  expression: [de longa data, data de nascimento, data de validade]
prazo:
  senses:
    tempo-limite:
      class: s.m.
      text: Tempo que se tem para fazer, pagar ou entregar alguma coisa.
      example: O prazo de inscrição termina na sexta.
  family: [aprazar]
  broader: [período]
  associated: [vencimento, entrega, data, atraso, prorrogar, cronograma, limite, urgência, cumprir, prestação]
  expression: [a prazo, a longo prazo, a curto prazo, prazo de validade]
vida:
  senses:
    existencia:
      class: s.f.
      text: Condição dos seres que nascem, crescem, se reproduzem e morrem.
      example: Será que existe vida em outros planetas?
      antonyms: [morte]
    duracao:
      class: s.f.
      text: Tempo que vai do nascimento até a morte, com tudo o que acontece nele.
      example: Ela morou a vida inteira na mesma rua.
      synonyms: [existência]
    cotidiano:
      class: s.f.
      text: Modo como alguém passa os seus dias.
      example: A vida no interior é mais sossegada.
      synonyms: [cotidiano, dia a dia, rotina]
    animacao:
      class: s.f.
      labels: [figurative]
      text: Energia e alegria que alguém ou algum lugar transmite.
      example: As crianças encheram a casa de vida.
      synonyms: [animação, vitalidade, energia, vigor]
  family: [viver, vivo, vital, vitalício, vivência, salva-vidas]
  part: [infância, juventude, velhice]
  associated: [nascimento, saúde, respirar, biologia, biografia, destino]
  expression: [ganhar a vida, feliz da vida, estar de bem com a vida, qualidade de vida]
morte:
  vowel: open
  senses:
    falecimento:
      class: s.f.
      text: Fim da vida de uma pessoa, de um animal ou de uma planta.
      example: Depois da morte do avô, a família vendeu o sítio.
      synonyms: [falecimento, óbito, passamento]
      antonyms: [vida, nascimento]
    extincao:
      class: s.f.
      labels: [figurative]
      text: Desaparecimento completo de alguma coisa.
      example: Diziam que a televisão seria a morte do rádio.
      synonyms: [fim, extinção, ruína]
  family: [morrer, morto, mortal, imortal, mortalidade, mortífero]
  associated: [luto, velório, enterro, cemitério, caixão, funeral, pêsames, saudade, herança]
  expression: [caso de vida ou morte, pensar na morte da bezerra, pela hora da morte]
infância:
  senses:
    fase:
      class: s.f.
      text: Primeira fase da vida, em que a pessoa ainda é criança.
      example: Passei a infância subindo em goiabeira.
      synonyms: [meninice]
      antonyms: [velhice]
    criancas:
      class: s.f.
      text: As crianças, vistas em conjunto.
      example: A nova lei amplia a proteção à infância.
  family: [infantil, infantilidade, infantojuvenil]
  broader: [fase]
  whole: [vida]
  associated: [criança, brincadeira, brinquedo, escola, inocência, travessura, crescer, adolescência, lembrança]
  expression: [amigo de infância, primeira infância]
juventude:
  senses:
    fase:
      class: s.f.
      text: Fase da vida entre a infância e a idade madura.
      example: Na juventude, meu pai tocava numa banda de garagem.
      synonyms: [mocidade]
      antonyms: [velhice]
    jovens:
      class: s.f.
      text: Os rapazes e as moças, vistos em conjunto.
      example: A juventude do bairro se encontra na praça.
      synonyms: [mocidade, moçada]
  family: [jovem, juvenil, rejuvenescer]
  broader: [fase]
  whole: [vida]
  associated: [adolescência, energia, rebeldia, namoro, faculdade, vigor, geração, rapaz, moça]
  expression: [fonte da juventude]
destino:
  senses:
    sina:
      class: s.m.
      text: Força que, para quem acredita, decide de antemão o que vai acontecer com cada um.
      example: Quis o destino que os dois pegassem o mesmo trem.
      synonyms: [sina, fado, sorte, fortuna]
    chegada:
      class: s.m.
      text: Lugar para onde alguém vai ou para onde algo é enviado.
      example: A mala chegou ao destino antes de mim.
      antonyms: [origem, procedência]
    uso:
      class: s.m.
      text: Uso ou fim que se dá a alguma coisa.
      example: Os moradores vão decidir o destino do dinheiro.
      synonyms: [destinação, finalidade, aplicação]
  family: [destinar, destinatário, predestinado]
  associated: [futuro, acaso, fatalidade, carma, profecia, horóscopo, livre-arbítrio, viagem, rumo, caminho]
  expression: [sem destino, ironia do destino]
sorte:
  vowel: open
  senses:
    acaso-feliz:
      class: s.f.
      text: Acaso que faz acontecer coisas boas a alguém.
      example: Que sorte achar vaga bem na porta!
      synonyms: [ventura, fortuna]
      antonyms: [azar, infortúnio]
    destino:
      class: s.f.
      text: Aquilo que a vida reserva a alguém, de bom ou de ruim.
      example: A sorte do réu está nas mãos dos jurados.
      synonyms: [destino, sina, fado]
    tipo:
      class: s.f.
      labels: [formal]
      text: Tipo ou variedade de coisas.
      example: Na feira se vende toda sorte de temperos.
      synonyms: [tipo, espécie, gênero]
  family: [sortudo, sorteio, sortear]
  associated: [acaso, loteria, amuleto, trevo, ferradura, figa, aposta, superstição, talismã]
  expression: [tirar a sorte grande, sorte de principiante, tentar a sorte, boa sorte]
mudança:
  senses:
    alteracao:
      class: s.f.
      text: Passagem de um estado ou de um jeito de ser para outro.
      example: Houve uma mudança no horário das aulas.
      synonyms: [alteração, transformação, modificação, troca]
      antonyms: [permanência, continuidade]
    de-casa:
      class: s.f.
      text: Ida para outra casa ou outra cidade, para morar lá.
      example: Estamos de mudança para Recife.
    moveis:
      class: s.f.
      text: Conjunto dos móveis e objetos levados para a casa nova.
      example: A mudança não coube no caminhão.
  family: [mudar, mutável, imutável, mutação]
  narrower: [reforma, reviravolta, metamorfose, revolução, guinada]
  associated: [novidade, adaptação, transição, recomeço, caminhão, caixa, frete]
  expression: [mudança climática, mudança de planos]
ação:
  senses:
    ato:
      class: s.f.
      text: Aquilo que alguém faz.
      example: Cada um responde pelas próprias ações.
      synonyms: [ato, atitude, feito, gesto]
      antonyms: [inação, omissão, inércia]
    efeito:
      class: s.f.
      text: Efeito que uma coisa produz sobre outra.
      example: O portão enferrujou pela ação da maresia.
      synonyms: [efeito, influência, atuação]
    bolsa:
      class: s.f.
      labels: [economics]
      text: Cada uma das pequenas partes de uma empresa que podem ser compradas e vendidas.
      example: As ações do banco subiram depois do anúncio.
      synonyms: [papel]
    processo:
      class: s.f.
      labels: [law]
      text: Pedido feito à Justiça para defender um direito.
      example: Os passageiros entraram com uma ação contra a companhia aérea.
      synonyms: [processo, causa, demanda]
  family: [agir, acionar, reação, acionista, interação, ativo]
  associated: [movimento, iniciativa, prática, consequência, conduta, verbo, aventura]
  expression: [entrar em ação, boa ação, filme de ação, ação de graças]
coisa:
  senses:
    objeto:
      class: s.f.
      text: Qualquer objeto, sobretudo quando não se sabe ou não se quer dizer o nome dele.
      example: Que coisa é essa em cima da geladeira?
      synonyms: [objeto, negócio, troço, treco, trem]
    fato:
      class: s.f.
      text: Aquilo que acontece, que se diz ou que se pensa.
      example: Preciso te contar uma coisa.
      synonyms: [fato, assunto, caso]
    situacao:
      class: s.f.
      labels: [informal]
      text: A situação de que se está falando.
      example: Quando faltou luz, a coisa ficou feia.
      synonyms: [situação]
  family: [coisar, coisificar, coisarada]
  associated: [algo, tudo, nada, item, pertences, tralha, bugiganga]
  expression: [não dizer coisa com coisa, coisa de outro mundo, coisa e tal, não ser grande coisa, coisa nenhuma]
forma:
  senses:
    formato:
      class: s.f.
      vowel: open
      text: Aparência que uma coisa tem por causa do seu contorno.
      example: Aquela nuvem tem forma de coelho.
      synonyms: [formato, feitio, configuração]
    maneira:
      class: s.f.
      vowel: open
      text: Jeito de fazer ou de dizer algo.
      example: Deve haver uma forma mais fácil de resolver isso.
      synonyms: [maneira, modo, jeito, meio]
    preparo:
      class: s.f.
      vowel: open
      text: Boa condição do corpo para fazer esforço.
      example: Voltei a nadar para recuperar a forma.
      synonyms: [condicionamento, preparo]
    molde:
      class: s.f.
      vowel: closed
      text: Recipiente em que se põe massa ou líquido para assar ou endurecer com certo feitio.
      example: Unte a forma antes de despejar a massa do bolo.
      synonyms: [molde, assadeira]
  family: [formar, formal, formatar, deformar, transformar, disforme]
  narrower: [círculo, quadrado, triângulo, esfera]
  associated: [contorno, silhueta, tamanho, geometria]
  expression: [em forma, de forma alguma, de qualquer forma, tomar forma]
parte:
  senses:
    porcao:
      class: s.f.
      text: Cada um dos pedaços em que um todo pode ser dividido.
      example: Guardo uma parte do salário todo mês.
      synonyms: [pedaço, porção, parcela, fração]
      antonyms: [todo, totalidade]
    lugar:
      class: s.f.
      text: Lugar ou região, sem dizer exatamente qual.
      example: Havia formigas por toda parte.
      synonyms: [lugar, lado, canto]
    tarefa:
      class: s.f.
      text: Aquilo que cabe a cada um fazer ou receber.
      example: Eu já fiz a minha parte, agora é com vocês.
      synonyms: [papel, cota, quinhão]
    litigante:
      class: s.f.
      labels: [law]
      text: Cada um dos lados de um contrato ou de um processo.
      example: As partes chegaram a um acordo.
  family: [partir, repartir, parcial, partícula, partilha]
  narrower: [metade, fatia, trecho, fragmento, capítulo]
  associated: [dividir, componente, conjunto]
  expression: [fazer parte, tomar parte, à parte, em parte, dar parte]
força:
  vowel: closed
  senses:
    fisica:
      class: s.f.
      text: Capacidade do corpo de levantar, empurrar, puxar ou aguentar peso.
      example: Não tenho força para abrir este pote.
      synonyms: [vigor, energia, robustez, potência]
      antonyms: [fraqueza, debilidade]
    animo:
      class: s.f.
      text: Firmeza para enfrentar dificuldades.
      example: Os amigos me deram força para recomeçar.
      synonyms: [coragem, ânimo, garra]
      antonyms: [desânimo]
    grandeza:
      class: s.f.
      labels: [physics]
      text: Aquilo que é capaz de mover, parar ou deformar um corpo.
      example: A força da gravidade puxa tudo para o chão.
    tropa:
      class: s.f.
      text: Conjunto organizado de soldados ou de policiais.
      example: Uma força de paz foi enviada à fronteira.
      synonyms: [tropa]
  family: [forte, forçar, esforço, reforço, fortalecer, fortaleza]
  associated: [músculo, peso, poder, resistência, empurrar, musculação]
  expression: [força de vontade, dar uma força, à força, força maior]
