arte:
  senses:
    criacao:
      class: s.f.
      text: Criação de obras que exprimem ideias e emoções por meio de imagens, sons, palavras ou movimentos.
      example: Os muros do bairro viraram uma galeria de arte a céu aberto.
    habilidade:
      class: s.f.
      text: Habilidade de fazer muito bem algo que exige jeito e prática.
      example: Meu tio domina a arte de contar histórias.
      synonyms: [técnica, habilidade, perícia, dom]
    travessura:
      class: s.f.
      labels: [informal, brazil]
      text: Coisa que uma criança apronta quando ninguém está olhando.
      example: Esse silêncio é sinal de que os meninos estão fazendo arte.
      synonyms: [travessura, traquinagem, peraltice]
  family: [artista, artístico, artesão, artesanato, belas-artes]
  narrower: [pintura, música, escultura, literatura, dança, teatro, cinema]
  whole: [cultura]
  associated: [beleza, criatividade, museu, galeria, inspiração, talento]
  expression: [obra de arte, sétima arte, arte marcial, por amor à arte]
música:
  senses:
    arte:
      class: s.f.
      text: Arte de combinar sons de vozes e de instrumentos com ritmo e melodia.
      example: Ela estuda música desde os seis anos.
    cancao:
      class: s.f.
      text: Obra feita para ser cantada ou tocada.
      example: Essa música não sai da minha cabeça.
      synonyms: [canção, composição, cantiga]
  family: [músico, musical, musicalidade, musicar]
  broader: [arte]
  narrower: [samba, forró, rock, choro, sertanejo, bossa nova]
  part: [melodia, ritmo, harmonia, letra, refrão]
  collective: [repertório]
  associated: [som, cantar, instrumento, banda, cantor, dança, ouvir]
  expression: [dançar conforme a música, ser música para os ouvidos]
dança:
  senses:
    movimento:
      class: s.f.
      text: Sequência de passos e movimentos do corpo, geralmente no ritmo de uma música.
      example: A primeira dança da noite foi dos noivos.
      synonyms: [bailado]
  family: [dançar, dançarino, dançante, danceteria]
  broader: [arte]
  narrower: [balé, samba, forró, valsa, frevo, tango, quadrilha]
  part: [passo]
  associated: [música, ritmo, coreografia, baile, bailarino, par]
  expression: [dança de salão, entrar na dança, dança das cadeiras, pista de dança]
samba:
  senses:
    genero:
      class: s.m.
      text: Música e dança brasileira de raiz africana, com ritmo marcado por pandeiro, surdo e outros tambores.
      example: Bastou tocar um samba para todo mundo levantar da cadeira.
    festa:
      class: s.m.
      text: Reunião animada em que se batuca, se canta e se dança.
      example: Sábado tem samba com feijoada no quintal da tia.
      synonyms: [pagode, batucada]
  family: [sambar, sambista, sambódromo]
  broader: [música, dança, ritmo]
  narrower: [samba-enredo, samba-canção, partido-alto]
  associated: [carnaval, pandeiro, cavaquinho, cuíca, tamborim, passista, gafieira]
  expression: [escola de samba, roda de samba, ter samba no pé, dar samba]
violão:
  senses:
    instrumento:
      class: s.m.
      text: Instrumento de madeira com corpo oco em forma de oito e, em geral, seis cordas tocadas com os dedos.
      example: Alguém puxou um violão e a cantoria foi até de madrugada.
  family: [viola, violonista]
  broader: [instrumento musical]
  part: [corda, braço, traste, tarraxa, cavalete]
  associated: [tocar, dedilhar, acorde, cifra, afinar, guitarra, cavaquinho, serenata, bossa nova]
  expression: [voz e violão]
piano:
  senses:
    instrumento:
      class: s.m.
      text: Instrumento musical grande, com teclas brancas e pretas que fazem pequenos martelos bater em cordas.
      example: A vizinha estuda a mesma valsa no piano há um mês.
  family: [pianista, pianola]
  broader: [instrumento musical]
  part: [tecla, teclado, pedal, corda, martelo]
  associated: [tocar, partitura, concerto, recital, sonata, órgão, cravo]
  expression: [piano de cauda, carregar o piano]
poesia:
  senses:
    arte:
      class: s.f.
      text: Arte de emocionar com o som, o ritmo e as imagens das palavras, geralmente em versos.
      example: Descobri a poesia nos folhetos de cordel do meu avô.
      antonyms: [prosa]
    poema:
      class: s.f.
      text: Texto escrito em versos.
      example: Cada aluno decorou uma poesia para recitar.
      synonyms: [poema]
    encanto:
      class: s.f.
      labels: [figurative]
      text: Beleza delicada que comove quem a percebe.
      example: Ela vê poesia até em roupa secando no varal.
      synonyms: [encanto, lirismo, beleza]
  family: [poeta, poetisa, poético]
  broader: [literatura, arte]
  narrower: [soneto, haicai, cordel, trova, ode]
  part: [verso, estrofe]
  associated: [rima, métrica, declamar, sarau, metáfora, inspiração, musa]
cinema:
  senses:
    sala:
      class: s.m.
      text: Sala escura com uma tela grande, onde o público assiste a filmes.
      example: Nosso primeiro encontro foi no cinema.
      synonyms: [cine]
    arte:
      class: s.m.
      text: Arte e indústria de fazer filmes.
      example: O cinema brasileiro ganhou vários prêmios este ano.
      synonyms: [sétima arte, cinematografia]
  family: [cineasta, cinéfilo, cinematográfico, cinemateca]
  part: [tela, bilheteria, poltrona, projetor]
  associated: [filme, pipoca, ingresso, sessão, ator, diretor, estreia, cartaz, teatro]
  expression: [cinema mudo, coisa de cinema, estrela de cinema]
filme:
  senses:
    obra:
      class: s.m.
      text: História contada com imagens em movimento, para ser vista no cinema ou em outra tela.
      example: Não me conta o final do filme!
      synonyms: [fita, película]
    rolo:
      class: s.m.
      text: Fita sensível à luz em que as câmeras não digitais registram as imagens.
      example: Mandei revelar o filme e metade das fotos saiu tremida.
      synonyms: [película]
  family: [filmar, filmagem, filmadora, filmografia]
  narrower: [documentário, longa-metragem, curta-metragem, comédia, faroeste, animação]
  part: [cena, trilha sonora]
  associated: [cinema, ator, diretor, roteiro, elenco, legenda, série]
  expression: [queimar o filme, já vi esse filme]
teatro:
  senses:
    arte:
      class: s.m.
      text: Arte de representar histórias ao vivo, com atores diante de um público.
      example: Comecei a fazer teatro para perder a timidez.
      synonyms: [arte dramática]
    predio:
      class: s.m.
      text: Prédio com palco e plateia, onde se apresentam peças e outros espetáculos.
      example: O teatro lotou na noite de estreia.
    fingimento:
      class: s.m.
      labels: [figurative]
      text: Comportamento fingido ou exagerado, feito para impressionar os outros.
      example: Aquele choro todo era puro teatro.
      synonyms: [fingimento, encenação, cena, drama]
  family: [teatral, teatrólogo, anfiteatro]
  broader: [arte]
  narrower: [comédia, tragédia, musical]
  associated: [peça, palco, ator, atriz, plateia, ensaio, cenário, camarim, figurino, aplauso, dramaturgo]
  expression: [teatro de bonecos, teatro de rua]
televisão:
  senses:
    aparelho:
      class: s.f.
      text: Aparelho com tela que recebe e mostra programas com imagem e som.
      example: Abaixa a televisão, que o bebê dormiu.
      synonyms: [televisor, tevê]
    meio:
      class: s.f.
      text: Meio de comunicação formado pelas emissoras que transmitem novelas, notícias e outros programas.
      example: O sonho dele era trabalhar na televisão.
      synonyms: [tevê, telinha]
  family: [televisivo, televisionar, telespectador, telejornal]
  broader: [aparelho, meio de comunicação]
  part: [tela]
  associated: [canal, programa, novela, controle remoto, antena, emissora, apresentador, comercial, assistir, rádio]
novela:
  vowel: open
  senses:
    televisao:
      class: s.f.
      text: História de televisão contada em capítulos quase diários, ao longo de meses.
      example: O país parou para ver o último capítulo da novela.
      synonyms: [telenovela, folhetim]
    complicacao:
      class: s.f.
      labels: [informal, figurative]
      text: Situação enrolada, que demora muito para se resolver.
      example: Cancelar a assinatura foi uma novela.
      synonyms: [saga, odisseia]
    literatura:
      class: s.f.
      text: Narrativa escrita mais longa que um conto e mais curta que um romance.
      example: O autor estreou com uma novela de oitenta páginas.
  family: [noveleiro, novelista, novelesco, radionovela]
  broader: [programa, ficção]
  part: [capítulo, cena]
  associated: [televisão, ator, atriz, galã, vilão, mocinha, trama, elenco, série]
  expression: [novela mexicana]
quadro:
  senses:
    pintura:
      class: s.m.
      text: Pintura ou desenho, geralmente com moldura, que se pendura na parede.
      example: Aquele quadro em cima do sofá está torto.
      synonyms: [tela, pintura]
    lousa:
      class: s.m.
      text: Superfície na parede da sala de aula em que o professor escreve.
      example: Copiem logo, que eu vou apagar o quadro.
      synonyms: [lousa, quadro-negro]
    situacao:
      class: s.m.
      text: Estado geral em que algo ou alguém se encontra em certo momento.
      example: O quadro do paciente é estável.
      synonyms: [situação, estado, panorama, cenário]
    equipe:
      class: s.m.
      text: Conjunto das pessoas que trabalham em uma empresa ou instituição.
      example: A fábrica vai dobrar o quadro de funcionários.
      synonyms: [equipe, pessoal]
  family: [enquadrar, quadrado, quadrinhos]
  broader: [obra de arte]
  narrower: [retrato, natureza-morta, paisagem]
  part: [moldura]
  collective: [pinacoteca]
  associated: [pintor, museu, galeria, parede, tinta, pincel, cavalete, exposição]
desenho:
  senses:
    figura:
      class: s.m.
      text: Figura feita com traços de lápis, caneta ou outro material sobre uma superfície.
      example: A porta da geladeira está coberta de desenhos da minha filha.
      synonyms: [ilustração, figura]
    animacao:
      class: s.m.
      text: Filme ou programa feito com figuras que parecem se mexer.
      example: Sábado de manhã era dia de ver desenho.
      synonyms: [animação]
  family: [desenhar, desenhista, redesenhar]
  broader: [imagem, arte]
  narrower: [esboço, caricatura, charge, croqui]
  part: [traço, contorno]
  associated: [lápis, papel, colorir, borracha, pintura, rabisco]
  expression: [desenho animado]
fotografia:
  senses:
    imagem:
      class: s.f.
      text: Imagem de uma pessoa, de um lugar ou de um momento, registrada por uma câmera.
      example: Achei uma fotografia da minha mãe com a idade que eu tenho hoje.
      synonyms: [foto, retrato]
    arte:
      class: s.f.
      text: Arte e técnica de registrar imagens por meio da luz.
      example: Largou o emprego no banco para viver de fotografia.
  family: [fotógrafo, fotografar, fotográfico, fotogênico]
  broader: [imagem]
  narrower: [selfie, instantâneo]
  collective: [álbum]
  associated: [câmera, lente, pose, foco, porta-retratos, revelar, negativo, lembrança]
museu:
  vowel: closed
  senses:
    instituicao:
      class: s.m.
      text: Lugar que guarda e mostra ao público obras de arte e objetos importantes para a história ou a ciência.
      example: As crianças viram um esqueleto de dinossauro no museu.
  family: [museólogo, museologia]
  broader: [instituição]
  narrower: [pinacoteca]
  part: [acervo, galeria]
  associated: [exposição, arte, história, quadro, escultura, fóssil, curador, visitante, patrimônio, cultura]
  expression: [peça de museu, museu de cera]
circo:
  senses:
    espetaculo:
      class: s.m.
      text: Grupo de palhaços, acrobatas e mágicos que viaja e se apresenta debaixo de uma grande lona.
      example: O circo chegou à cidade e fica até o fim do mês.
    confusao:
      class: s.m.
      labels: [informal, figurative]
      text: Situação de muita confusão, em que ninguém se comporta com seriedade.
      example: A reunião de condomínio virou um circo.
      synonyms: [bagunça, palhaçada]
  family: [circense]
  part: [picadeiro, lona, arquibancada]
  associated: [palhaço, trapezista, malabarista, mágico, acrobata, equilibrista, espetáculo, trupe, pipoca]
  expression: [ver o circo pegar fogo, pão e circo, armar um circo]
esporte:
  vowel: open
  senses:
    atividade:
      class: s.m.
      text: Atividade física com regras, praticada por prazer, por saúde ou para competir.
      example: Tentei vários esportes até me apaixonar pela natação.
      synonyms: [desporto]
  family: [esportivo, esportista, poliesportivo]
  broader: [atividade física]
  narrower: [futebol, vôlei, basquete, natação, atletismo, tênis, judô, surfe]
  associated: [atleta, treino, competição, campeonato, time, medalha, olimpíada]
  expression: [por esporte, esporte radical, esporte fino]
futebol:
  vowel: open
  senses:
    esporte:
      class: s.m.
      text: Esporte em que dois times de onze jogadores tentam fazer gols levando a bola com os pés.
      example: Quarta à noite é dia de futebol com os amigos.
    habilidade:
      class: s.m.
      text: Qualidade do jogo que um atleta ou um time mostra em campo.
      example: Essa menina tem futebol para chegar à seleção.
  family: [futebolista, futebolístico, futsal, futevôlei]
  broader: [esporte, jogo]
  narrower: [pelada]
  associated: [bola, gol, time, jogador, goleiro, campo, estádio, torcida, drible, pênalti, chuteira, juiz, campeonato]
  expression: [futebol de botão, futebol de várzea, futebol americano]
bola:
  vowel: open
  senses:
    brinquedo:
      class: s.f.
      text: Objeto redondo que se chuta, se lança ou se rebate em jogos e brincadeiras.
      example: A bola bateu na trave e entrou.
      synonyms: [pelota, redonda]
    esfera:
      class: s.f.
      text: Qualquer coisa de forma redonda por todos os lados.
      example: Quero duas bolas de sorvete de coco.
      synonyms: [esfera, globo]
    atencao:
      class: s.f.
      labels: [informal, brazil]
      text: Atenção ou sinal de interesse que se dá a alguém.
      example: Reclamei três vezes e ninguém me deu bola.
      synonyms: [atenção, trela, importância]
  family: [bolada, boleiro, bate-bola]
  broader: [brinquedo]
  associated: [futebol, chutar, gol, vôlei, basquete, quicar, rolar, rede, jogo]
  expression: [pisar na bola, bola pra frente, bola de neve, bola da vez, estar com a bola toda, bola de gude, bola de cristal, baixar a bola]
brinquedo:
  vowel: closed
  senses:
    objeto:
      class: s.m.
      text: Objeto feito para a criança se divertir.
      example: O menino gostou mais da caixa do que do brinquedo.
    parque:
      class: s.m.
      text: Cada aparelho de um parque em que se sobe ou se entra por diversão.
      example: O ingresso dá direito a todos os brinquedos.
      synonyms: [atração]
  family: [brincar, brincadeira, brincalhão, brinquedoteca]
  narrower: [boneca, bola, carrinho, pião, pipa, peteca, ioiô, quebra-cabeça]
  associated: [criança, infância, presente, diversão, jogo, pelúcia]
  expression: [não ser brinquedo]
boneca:
  vowel: open
  senses:
    brinquedo:
      class: s.f.
      text: Brinquedo com forma de menina, de mulher ou de bebê.
      example: Minha avó costurava as roupas das minhas bonecas.
    milho:
      class: s.f.
      labels: [brazil]
      text: Espiga de milho ainda nova, com os grãos em formação.
      example: Com essa chuva o milharal já está soltando boneca.
  family: [boneco, bonequeiro, embonecar]
  broader: [brinquedo]
  associated: [brincar, criança, infância, casinha, porcelana, vestido, fantoche, marionete, faz de conta]
  expression: [boneca de pano, casa de bonecas, boneca russa]
festa:
  vowel: open
  senses:
    comemoracao:
      class: s.f.
      text: Reunião de pessoas para comemorar algo ou se divertir, em geral com música, comida e bebida.
      example: A festa estava tão boa que ninguém queria ir embora.
      synonyms: [comemoração, celebração, festejo, festividade]
    carinho:
      class: s.f.
      text: Demonstração de alegria e de carinho ao encontrar alguém.
      example: O cachorro faz a maior festa quando eu chego.
      synonyms: [agrado]
  family: [festejar, festivo, festeiro, festival, festança]
  broader: [evento]
  narrower: [baile, balada, carnaval, quermesse, arraial]
  associated: [aniversário, convidado, música, dança, bolo, convite, alegria]
  expression: [festa junina, fazer a festa, arroz de festa, boas festas]
carnaval:
  senses:
    festa:
      class: s.m.
      text: Festa popular de fevereiro ou março, com vários dias de fantasias, desfiles, música e dança nas ruas.
      example: Até hoje encontro purpurina do carnaval passado.
      synonyms: [folia]
    alvoroco:
      class: s.m.
      labels: [informal, figurative]
      text: Grande agitação ou barulho que se faz em torno de algo.
      example: Fizeram um carnaval por causa de um arranhão no carro.
      synonyms: [alvoroço, estardalhaço, escarcéu]
  family: [carnavalesco, carnavalizar]
  broader: [festa]
  associated: [samba, bloco, fantasia, desfile, folião, escola de samba, trio elétrico, frevo, marchinha, confete, serpentina, máscara, fevereiro, quaresma]
  expression: [pular carnaval, conhecer de outros carnavais, amor de carnaval]
aniversário:
  senses:
    nascimento:
      class: s.m.
      text: Dia em que uma pessoa completa mais um ano de vida.
      example: Meu aniversário cai num sábado este ano.
      synonyms: [natalício, níver]
    data:
      class: s.m.
      text: Dia em que se completa mais um ano desde um acontecimento.
      example: Amanhã é feriado por causa do aniversário da cidade.
  family: [aniversariante, aniversariar, ano]
  broader: [data]
  associated: [parabéns, bolo, festa, presente, vela, idade, brigadeiro, balão, convite, nascimento, comemorar]
  expression: [feliz aniversário, fazer aniversário, aniversário de casamento]
