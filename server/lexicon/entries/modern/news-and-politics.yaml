paradeiro:
  senses:
    lugar:
      class: s.m.
      text: Lugar onde se encontra alguém ou algo que está sendo procurado.
      example: Ninguém sabe o paradeiro do quadro roubado.
      synonyms: [localização]
  family: [parar]
  associated: [desaparecido, foragido, busca, pista, esconderijo, sumiço]
  expression: [paradeiro desconhecido]
sangrento:
  senses:
    violento:
      class: adj.
      text: Em que há muita violência, com mortos ou feridos.
      example: Foi a batalha mais sangrenta da guerra.
      synonyms: [cruento, sanguinolento]
      antonyms: [incruento, pacífico]
  family: [sangue, sangrar, ensanguentado]
  associated: [batalha, massacre, guerra, violência, confronto]
hostilidade:
  senses:
    agressividade:
      class: s.f.
      text: Atitude de quem trata o outro como inimigo.
      example: O time visitante foi recebido com hostilidade.
      synonyms: [agressividade, animosidade, inimizade]
      antonyms: [cordialidade, simpatia]
  family: [hostil, hostilizar]
  associated: [conflito, ameaça, provocação, rivalidade, vaia, tensão]
impune:
  senses:
    sem-castigo:
      class: adj.
      text: Que não recebeu o castigo que merecia.
      example: A família luta para que o crime não fique impune.
      antonyms: [punido, castigado]
  family: [impunidade, impunemente, punir]
  associated: [crime, justiça, culpado, pena]
  expression: [sair impune]
invasor:
  senses:
    intruso:
      class: s.m.
      text: Quem entra à força ou sem permissão num lugar ou num sistema.
      example: O alarme tocou e o invasor fugiu pelo muro.
      synonyms: [intruso]
    especie:
      class: adj.
      labels: [biology]
      text: Diz-se do animal ou da planta de fora que se espalha e prejudica as espécies do lugar.
      example: O javali é uma espécie invasora no Brasil.
  family: [invadir, invasão, invasivo]
  associated: [território, fronteira, ocupação, alarme, expulsar]
recompor:
  senses:
    restaurar:
      class: v.t.
      text: Fazer voltar ao que era aquilo que se desfez ou diminuiu.
      example: Os produtores plantaram mudas para recompor a mata.
      synonyms: [restaurar, reconstituir, refazer]
    acalmar-se:
      class: v.pron.
      text: Recuperar a calma depois de um susto ou de uma emoção forte.
      example: Ela respirou fundo, se recompôs e terminou o discurso.
      synonyms: [acalmar-se, refazer-se]
      antonyms: [descontrolar-se]
  family: [compor, recomposição, compostura]
  associated: [repor, perda, estoque, equilíbrio, recuperação]
prévia:
  senses:
    amostra:
      class: s.f.
      text: Amostra ou resultado parcial apresentado antes da versão definitiva.
      example: A cantora mostrou uma prévia do disco novo.
      synonyms: [amostra, aperitivo]
    votacao:
      class: s.f.
      labels: [politics]
      text: Votação interna em que um partido escolhe o seu candidato.
      example: Três governadores vão disputar as prévias.
      synonyms: [primária]
  family: [prévio, previamente]
  associated: [lançamento, trailer, estimativa, antecipar, partido, candidato]
esfaquear:
  senses:
    ferir:
      class: v.t.
      text: Ferir alguém com golpes de faca.
      example: O homem foi preso por tentar esfaquear um segurança.
  family: [faca, facada, esfaqueamento]
  broader: [ferir, agredir]
  associated: [lâmina, arma branca, ferimento, crime, apunhalar]
revoltante:
  senses:
    indignante:
      class: adj.
      text: Tão injusto ou cruel que causa raiva.
      example: É revoltante ver tanta comida indo para o lixo.
      synonyms: [ultrajante, escandaloso]
  family: [revolta, revoltar, revoltado]
  associated: [injustiça, indignação, descaso, abuso, protesto]
lixão:
  senses:
    deposito:
      class: s.m.
      text: Terreno onde os resíduos de uma cidade são jogados a céu aberto, sem tratamento.
      example: O antigo lixão foi fechado e vai virar parque.
      synonyms: [vazadouro]
  family: [lixo, lixeira]
  associated: [aterro sanitário, chorume, poluição, reciclagem, urubu, entulho]
questionável:
  senses:
    duvidoso:
      class: adj.
      text: Que dá motivo para duvidar de que seja certo, bom ou honesto.
      example: Ele enriqueceu por meios bastante questionáveis.
      synonyms: [duvidoso, discutível, contestável]
      antonyms: [inquestionável, incontestável]
  family: [questionar, questão, questionamento]
  associated: [dúvida, suspeita, ética, crítica, conduta]
discutível:
  senses:
    controverso:
      class: adj.
      text: Com que nem todos concordam, por haver bons argumentos contra.
      example: O juiz marcou um pênalti discutível.
      synonyms: [controverso, questionável, duvidoso, polêmico]
      antonyms: [indiscutível, inegável]
  family: [discutir, discussão]
  associated: [debate, opinião, argumento, dúvida, divergência]
  expression: [gosto discutível]
interceptação:
  senses:
    escuta:
      class: s.f.
      text: Captação de conversas ou mensagens sem que as pessoas envolvidas saibam.
      example: A juíza autorizou a interceptação dos telefones da quadrilha.
      synonyms: [grampo, escuta]
    bloqueio:
      class: s.f.
      text: Manobra que detém uma bola, um veículo ou um míssil no meio do caminho.
      example: O contra-ataque nasceu de uma interceptação do volante.
  family: [interceptar, interceptador]
  associated: [investigação, sigilo, espionagem, gravação, mandado]
  expression: [interceptação telefônica]
natalidade:
  senses:
    nascimentos:
      class: s.f.
      text: Quantidade de bebês que nascem numa população em certo período.
      example: Com a queda da natalidade, sobram vagas nas escolas.
      antonyms: [mortalidade]
  family: [natal]
  associated: [nascimento, população, fecundidade, demografia, censo]
  expression: [taxa de natalidade, controle de natalidade]
racionamento:
  senses:
    limite:
      class: s.m.
      text: Limite imposto ao consumo de algo que está em falta, para que dê para todos.
      example: Com o racionamento, só temos água dia sim, dia não.
  family: [racionar, ração]
  broader: [restrição]
  associated: [escassez, seca, apagão, rodízio, reservatório, economizar]
visitação:
  senses:
    publico:
      class: s.f.
      text: Entrada do público num lugar para conhecê-lo, como um museu ou um parque.
      example: O farol fica aberto à visitação aos domingos.
      synonyms: [visita]
  family: [visitar, visitante]
  associated: [museu, parque, exposição, ingresso, turista, guia]
descontaminação:
  senses:
    limpeza:
      class: s.f.
      text: Limpeza que retira venenos, micróbios ou radiação de um lugar, de um objeto ou de alguém.
      example: A descontaminação do solo da antiga fábrica vai levar anos.
      synonyms: [despoluição, purificação]
      antonyms: [contaminação]
  family: [descontaminar, contaminar]
  broader: [limpeza]
  associated: [radiação, vazamento, quarentena, desinfecção, tóxico]
passeata:
  senses:
    marcha:
      class: s.f.
      text: Caminhada de muita gente pelas ruas para protestar ou defender uma causa.
      example: Os professores saíram em passeata até a prefeitura.
      synonyms: [marcha]
  family: [passear]
  broader: [manifestação]
  associated: [protesto, cartaz, faixa, manifestante, greve, carreata]
reerguer:
  senses:
    reconstruir:
      class: v.t.
      text: Pôr de pé outra vez o que caiu ou foi destruído.
      example: Os vizinhos fizeram um mutirão para reerguer a capela.
      synonyms: [reconstruir, reedificar]
      antonyms: [derrubar]
    recuperar-se:
      class: v.pron.
      text: Voltar a ficar bem depois de uma grande perda ou derrota.
      example: Ele faliu duas vezes e nas duas se reergueu.
      synonyms: [recuperar-se, dar a volta por cima]
  family: [erguer, reerguimento]
  associated: [recomeço, superação, ruína, queda, mutirão, resiliência]
juizado:
  senses:
    orgao:
      class: s.m.
      labels: [law]
      text: Órgão da Justiça que cuida de certo tipo de caso, como as causas de pequeno valor.
      example: Como a loja não devolveu o dinheiro, procurei o juizado.
  family: [juiz, juízo]
  whole: [judiciário]
  associated: [audiência, conciliação, processo, fórum, vara]
  expression: [juizado especial, juizado de pequenas causas]
derretimento:
  senses:
    fusao:
      class: s.m.
      text: Passagem de algo sólido para líquido por causa do calor.
      example: O derretimento das geleiras faz o nível do mar subir.
      synonyms: [fusão, degelo]
      antonyms: [congelamento, solidificação]
    queda:
      class: s.m.
      labels: [figurative]
      text: Perda rápida de valor ou de apoio.
      example: As pesquisas mostram o derretimento do candidato.
      synonyms: [derrocada, colapso]
  family: [derreter, derretido]
  associated: [gelo, geleira, calor, neve, aquecimento global, temperatura]
baque:
  senses:
    abalo:
      class: s.m.
      text: Abalo forte causado por uma perda ou por uma má notícia.
      example: O fechamento da fábrica foi um baque para a cidade.
      synonyms: [golpe, choque, abalo, revés]
    ruido:
      class: s.m.
      text: Barulho abafado de algo pesado que cai ou bate.
      example: Ouvimos o baque da jaca no telhado.
  family: [baquear, baqueado]
  associated: [perda, susto, queda, impacto, tombo]
  expression: [sentir o baque]
reconstituição:
  senses:
    encenacao:
      class: s.f.
      text: Encenação ou montagem que mostra como algo aconteceu ou como era no passado.
      example: A rua foi fechada para a reconstituição do crime.
      synonyms: [recriação, simulação]
  family: [reconstituir, constituir]
  associated: [perícia, investigação, testemunha, cena, versão]
  expression: [reconstituição de época]
desmoronamento:
  senses:
    queda:
      class: s.m.
      text: Queda de uma construção ou de um barranco, que se desfaz em pedaços.
      example: A chuva provocou o desmoronamento de um muro.
      synonyms: [desabamento, derrocada]
  family: [desmoronar]
  broader: [desastre]
  associated: [deslizamento, escombros, encosta, soterrar, rachadura, resgate]
conclusivo:
  senses:
    definitivo:
      class: adj.
      text: Que resolve a questão e não deixa dúvida.
      example: O primeiro exame não foi conclusivo.
      synonyms: [definitivo, decisivo, categórico]
      antonyms: [inconclusivo]
  family: [concluir, conclusão]
  associated: [prova, laudo, resultado, perícia, evidência, parecer]
impopular:
  senses:
    malvisto:
      class: adj.
      text: Que desagrada à maioria das pessoas.
      example: Aumentar a passagem é sempre uma medida impopular.
      synonyms: [malvisto, malquisto]
      antonyms: [popular, benquisto]
  family: [impopularidade, popularidade, povo]
  associated: [rejeição, vaia, governo, opinião pública, desgaste]
temática:
  senses:
    assuntos:
      class: s.f.
      text: Conjunto dos assuntos de que trata uma obra, um evento ou um debate.
      example: A mostra reúne filmes de temática ambiental.
      synonyms: [tema, assunto]
  family: [temático, tematizar]
  associated: [conteúdo, abordagem, enredo, obra, pauta, enfoque]
desmantelar:
  senses:
    desfazer:
      class: v.t.
      text: Desfazer por completo uma organização ou uma estrutura.
      example: A operação desmantelou uma rede de golpistas.
      synonyms: [desarticular, desbaratar, desmontar]
      antonyms: [montar, organizar]
  family: [desmantelamento, desmantelo]
  broader: [destruir]
  associated: [quadrilha, esquema, operação, polícia, desmonte]
barbárie:
  senses:
    crueldade:
      class: s.f.
      text: Violência extrema, que ignora as leis e qualquer respeito pela vida.
      example: O museu existe para que a barbárie da guerra não seja esquecida.
      synonyms: [selvageria, brutalidade, atrocidade, barbaridade]
      antonyms: [civilização, civilidade]
  family: [bárbaro, barbarizar]
  broader: [violência]
  associated: [massacre, crueldade, tortura, guerra, horror]
impactante:
  senses:
    marcante:
      class: adj.
      text: Que causa uma impressão muito forte.
      example: As imagens da enchente são impactantes.
      synonyms: [marcante, impressionante, chocante]
      antonyms: [inexpressivo, banal]
  family: [impacto, impactar]
  associated: [emoção, cena, depoimento, repercussão, comover, surpresa]
governista:
  senses:
    aliado:
      class: adj.
      labels: [politics]
      text: Que apoia quem está no poder.
      example: Os deputados governistas conseguiram adiar a votação.
      synonyms: [situacionista]
      antonyms: [oposicionista]
  family: [governo, governismo]
  associated: [aliado, bancada, coalizão, situação, partido]
  expression: [base governista]
empoderamento:
  senses:
    autonomia:
      class: s.m.
      text: Processo pelo qual uma pessoa ou um grupo ganha confiança e meios para decidir a própria vida.
      example: A cooperativa contribuiu para o empoderamento das artesãs.
      synonyms: [emancipação, fortalecimento]
  family: [empoderar, empoderado, poder]
  associated: [autonomia, autoestima, igualdade, protagonismo, representatividade]
  expression: [empoderamento feminino]
flexibilização:
  senses:
    abrandamento:
      class: s.f.
      text: Mudança que torna uma regra menos rígida.
      example: Os funcionários pediram a flexibilização do horário de entrada.
      synonyms: [afrouxamento, abrandamento, relaxamento]
      antonyms: [endurecimento]
  family: [flexível, flexibilizar, flexibilidade]
  associated: [regra, lei, jornada, restrição, reforma]
cessar-fogo:
  vowel: closed
  senses:
    tregua:
      class: s.m.
      text: Acordo entre inimigos para parar os ataques numa guerra.
      example: O cessar-fogo permitiu a entrada de remédios e comida.
      synonyms: [trégua, armistício]
  family: [cessar, fogo]
  broader: [acordo]
  associated: [guerra, paz, negociação, diplomacia, mediador]
engavetar:
  senses:
    arquivar:
      class: v.t.
      text: Deixar um projeto ou um processo parado de propósito, sem decisão.
      example: A câmara engavetou a proposta da ciclovia.
      synonyms: [arquivar]
      antonyms: [desengavetar]
    bater:
      class: v.i.
      text: Bater um atrás do outro, falando de veículos em fila.
      example: Seis carros engavetaram por causa da neblina.
  family: [gaveta, engavetamento]
  associated: [projeto, denúncia, adiar, burocracia, processo, protelar]
revelador:
  senses:
    esclarecedor:
      class: adj.
      text: Que deixa ver algo que estava escondido ou que não se sabia.
      example: O silêncio dele foi mais revelador que qualquer resposta.
      synonyms: [esclarecedor, elucidativo, significativo]
  family: [revelar, revelação]
  associated: [segredo, indício, depoimento, descoberta, detalhe, verdade]
reagrupar:
  senses:
    reunir:
      class: v.t.
      text: Juntar de novo, ou de outro modo, o que estava espalhado.
      example: O guia apitou para reagrupar os turistas.
      synonyms: [reunir, reorganizar]
      antonyms: [dispersar]
  family: [grupo, agrupar, reagrupamento]
  broader: [juntar]
  associated: [tropa, equipe, formação, ponto de encontro]
invisibilidade:
  senses:
    nao-visto:
      class: s.f.
      text: Condição daquilo que os olhos não conseguem enxergar.
      example: O herói escapa usando uma capa de invisibilidade.
      antonyms: [visibilidade]
    social:
      class: s.f.
      labels: [figurative]
      text: Situação de quem é ignorado pela sociedade, como se não existisse.
      example: O livro denuncia a invisibilidade de quem mora na rua.
      synonyms: [apagamento]
      antonyms: [visibilidade, reconhecimento]
  family: [invisível, visível]
  associated: [superpoder, camuflagem, transparência, desaparecer, exclusão]
  expression: [invisibilidade social]
autodestruição:
  senses:
    pessoa:
      class: s.f.
      text: Comportamento de quem causa a própria ruína.
      example: Os amigos o tiraram de um caminho de autodestruição.
      antonyms: [autopreservação]
    mecanismo:
      class: s.f.
      text: Recurso que faz uma máquina explodir ou uma mensagem se apagar sozinha.
      example: O foguete saiu da rota e acionou a autodestruição.
  family: [destruição, destruir, autodestrutivo]
  associated: [ruína, vício, sabotagem, explosão, contagem regressiva]
pensador:
  senses:
    intelectual:
      class: s.m.
      text: Pessoa conhecida por suas ideias profundas sobre a vida e a sociedade.
      example: O curso apresenta os grandes pensadores da educação.
      synonyms: [filósofo, intelectual]
  family: [pensar, pensamento, livre-pensador]
  associated: [filosofia, ideia, teoria, reflexão, sábio]
subestimar:
  senses:
    menosprezar:
      class: v.t.
      text: Achar que alguém ou algo é menor, mais fraco ou menos importante do que é.
      example: Subestimamos o adversário e levamos três gols.
      synonyms: [menosprezar, minimizar, subavaliar]
      antonyms: [superestimar, supervalorizar]
  family: [estimar, estimativa, subestimado]
  associated: [arrogância, risco, adversário, capacidade, engano]
afirmativa:
  senses:
    declaracao:
      class: s.f.
      text: Frase que apresenta algo como verdadeiro.
      example: Leia as afirmativas e marque a correta.
      synonyms: [afirmação, asserção, assertiva, declaração]
      antonyms: [negativa]
  family: [afirmar, afirmativo]
  broader: [frase]
  associated: [questão, prova, alternativa, verdadeiro, falso]
inexplorado:
  senses:
    desconhecido:
      class: adj.
      text: Que ninguém percorreu, estudou ou aproveitou ainda.
      example: A maior parte do fundo do mar continua inexplorada.
      synonyms: [desconhecido, intocado, virgem]
      antonyms: [explorado, conhecido]
  family: [explorar, exploração, explorador]
  associated: [território, expedição, descoberta, desbravar, potencial]
fadado:
  senses:
    destinado:
      class: adj.
      text: Que parece não ter como escapar de certo destino.
      example: Sem dinheiro nem equipe, o plano estava fadado ao fracasso.
      synonyms: [destinado, predestinado, condenado]
  family: [fado, fadar]
  associated: [destino, sina, inevitável, fatalidade, profecia]
  expression: [fadado ao fracasso]
ciclofaixa:
  senses:
    pista:
      class: s.f.
      text: Parte da rua reservada às bicicletas, separada dos carros só por pintura e sinalização.
      example: Tomou multa por estacionar na ciclofaixa.
  family: [ciclista, ciclovia]
  broader: [faixa]
  whole: [rua, avenida]
  associated: [bicicleta, pedalar, trânsito, mobilidade]
