lugar:
  senses:
    espaco:
      class: s.m.
      text: Parte do espaço onde alguém ou algo está, ou onde alguma coisa acontece.
      example: Conheço um lugar ótimo para ver o pôr do sol.
      synonyms: [local, ponto, sítio, canto]
    assento:
      class: s.m.
      text: Assento ou espaço que uma pessoa pode ocupar numa sala, numa mesa ou num veículo.
      example: Guarda um lugar para mim na primeira fila.
      synonyms: [assento, vaga]
    classificacao:
      class: s.m.
      text: Posição numa fila, numa lista ou numa competição.
      example: Nossa escola ficou em segundo lugar na gincana.
      synonyms: [posição, colocação]
    situacao:
      class: s.m.
      labels: [figurative]
      text: Situação em que uma pessoa se encontra ou papel que cabe a ela.
      example: No seu lugar, eu teria feito a mesma coisa.
  family: [lugarejo, lugar-comum]
  narrower: [cidade, bairro, região, recanto, esconderijo, paradeiro]
  associated: [onde, endereço, mapa, ambiente, ocupar]
  expression: [em primeiro lugar, lugar ao sol, dar lugar a]
lado:
  senses:
    lateral:
      class: s.m.
      text: Parte que fica à direita ou à esquerda de um corpo, de um objeto ou de um espaço.
      example: A farmácia fica do outro lado da rua.
      synonyms: [lateral, flanco, banda]
    face:
      class: s.m.
      text: Cada uma das superfícies de um objeto ou das linhas que fecham uma figura.
      example: Pode escrever dos dois lados da folha.
      synonyms: [face]
    aspecto:
      class: s.m.
      text: Cada uma das maneiras de ver uma pessoa ou uma situação.
      example: O lado bom de acordar cedo é pegar a praia vazia.
      synonyms: [aspecto, faceta, ângulo]
    partido:
      class: s.m.
      text: Cada um dos grupos que se opõem numa disputa.
      example: Afinal, de que lado você está?
      synonyms: [parte, partido]
  family: [ladear, bilateral, unilateral]
  narrower: [direita, esquerda, avesso, verso]
  associated: [frente, borda, margem, canto, vizinho]
  expression: [lado a lado, deixar de lado, por outro lado, ao lado de]
meio:
  senses:
    centro:
      class: s.m.
      text: Parte que fica à mesma distância das pontas, das bordas ou do começo e do fim.
      example: O cachorro deitou bem no meio da sala.
      synonyms: [centro]
      antonyms: [ponta, extremidade]
    metade:
      class: num.
      text: Que corresponde a uma das duas partes iguais de algo.
      example: Me vê meio quilo de queijo, por favor.
    um-pouco:
      class: adv.
      text: Um pouco, não por completo; nesse uso, não vai para o feminino.
      example: Ela anda meio cansada ultimamente.
      synonyms: [um pouco, um tanto]
    recurso:
      class: s.m.
      text: Aquilo que se usa para chegar a um resultado.
      example: O barco é o único meio de chegar à vila.
      synonyms: [modo, maneira, recurso, via]
    ambiente:
      class: s.m.
      text: Ambiente natural ou social em que um ser vive.
      example: Ele é bem conhecido no meio artístico.
      synonyms: [ambiente, círculo, esfera]
  family: [meio-dia, meia-noite, meio-termo, meio-fio, meado, médio]
  associated: [miolo, núcleo, entre, começo, fim, metade]
  expression: [meio ambiente, por meio de, meio a meio, meio de transporte]
frente:
  senses:
    dianteira:
      class: s.f.
      text: Lado principal de algo, que se vê primeiro ou que vai primeiro quando há movimento.
      example: Pintaram de azul a frente da casa.
      synonyms: [dianteira, fachada, face]
      antonyms: [traseira, fundos, verso]
    adiante:
      class: s.f.
      text: Espaço que fica diante de alguém, ou posição de quem está antes dos outros.
      example: Tinha umas vinte pessoas na minha frente.
      antonyms: [retaguarda]
    massa-de-ar:
      class: s.f.
      text: Faixa onde se encontram duas massas de ar, uma quente e outra fria, fazendo o tempo mudar.
      example: Uma frente fria chega ao litoral no sábado.
    alianca:
      class: s.f.
      labels: [politics]
      text: União de grupos ou partidos em torno de um mesmo objetivo.
      example: Os vereadores criaram uma frente em defesa dos rios.
      synonyms: [aliança, coalizão]
  family: [enfrentar, frontal, defronte, fronte]
  broader: [lado]
  associated: [diante, adiante, atrás, avançar, proa, vanguarda]
  expression: [frente a frente, seguir em frente, estar à frente de, linha de frente]
ponto:
  senses:
    sinal:
      class: s.m.
      text: Marca pequena e redonda, como a que se põe no fim de uma frase.
      example: Visto daqui, o navio é só um ponto no horizonte.
      synonyms: [pingo, pinta]
    lugar:
      class: s.m.
      text: Lugar determinado, como aquele em que ônibus e táxis pegam passageiros.
      example: Vou descer no próximo ponto.
      synonyms: [local, lugar, parada]
    contagem:
      class: s.m.
      text: Unidade com que se conta o resultado de um jogo ou a nota de uma prova.
      example: Perdemos o campeonato por um ponto.
    assunto:
      class: s.m.
      text: Cada parte de um assunto que se discute.
      example: Nesse ponto eu concordo com você.
      synonyms: [aspecto, item, tópico, questão]
    estagio:
      class: s.m.
      text: Grau ou estado a que algo chega enquanto vai mudando.
      example: Mexa o doce até chegar ao ponto de enrolar.
      synonyms: [estágio, grau]
    costura:
      class: s.m.
      text: Cada passada de linha que se dá com a agulha num tecido ou num ferimento.
      example: Caiu da bicicleta e levou três pontos no queixo.
  family: [pontuar, pontuação, pontual, pontilhado, pontilhar, dois-pontos]
  narrower: [ponto final, ponto de interrogação, ponto de exclamação]
  associated: [vírgula, reticências, linha, placar, ônibus]
  expression: [ponto de vista, ponto fraco, em ponto, bater ponto, dormir no ponto, entregar os pontos]
linha:
  senses:
    traco:
      class: s.f.
      text: Traço fino e contínuo, reto ou curvo.
      example: Ligue os dois pontos com uma linha.
      synonyms: [traço, risco, risca]
    fio:
      class: s.f.
      text: Fio usado para costurar, bordar, pescar ou empinar pipa.
      example: Você tem agulha e linha branca para eu pregar este botão?
      synonyms: [fio]
    texto:
      class: s.f.
      text: Cada fileira de palavras de um texto.
      example: A redação deve ter no máximo trinta linhas.
    transporte:
      class: s.f.
      text: Serviço de transporte que faz sempre o mesmo trajeto.
      example: Qual linha de ônibus passa na rodoviária?
      synonyms: [rota]
    telefone:
      class: s.f.
      text: Conexão que permite falar por telefone.
      example: Aguarde na linha, por favor.
  family: [alinhar, sublinhar, linear, entrelinha, alinhavar]
  narrower: [reta, curva, diagonal, contorno]
  associated: [régua, ponto, agulha, carretel, costura]
  expression: [andar na linha, perder a linha, linha de chegada, em linhas gerais]
fundo:
  senses:
    parte-baixa:
      class: s.m.
      text: Parte mais baixa de algo, ou a que fica mais longe da entrada.
      example: A chave estava no fundo da bolsa.
      antonyms: [superfície, tona]
    profundo:
      class: adj.
      text: Que vai muito para baixo ou para dentro.
      example: Cuidado, que o rio é fundo nesse trecho.
      synonyms: [profundo]
      antonyms: [raso]
    cenario:
      class: s.m.
      text: Aquilo que se vê ou se ouve por trás do que é principal.
      example: A foto do documento precisa ter fundo branco.
      synonyms: [segundo plano]
    dinheiro:
      class: s.m.
      labels: [economics]
      text: Dinheiro reunido e guardado para certo fim.
      example: O condomínio mantém um fundo para emergências.
      synonyms: [reserva, verba]
  family: [afundar, fundura, profundidade, aprofundar]
  associated: [poço, mar, abismo, leito, base, mergulhar, buraco]
  expression: [no fundo, a fundo, fundo do poço, pano de fundo, mundos e fundos]
área:
  senses:
    regiao:
      class: s.f.
      text: Parte de um terreno, de uma cidade ou de uma construção, com limites ou uso próprios.
      example: O prédio tem uma área só para as crianças brincarem.
      synonyms: [espaço, zona, região, setor]
    atividade:
      class: s.f.
      text: Ramo de estudo ou de trabalho.
      example: Ela sempre quis trabalhar na área da saúde.
      synonyms: [campo, ramo, domínio, esfera]
    medida:
      class: s.f.
      labels: [mathematics]
      text: Medida do tamanho de uma superfície.
      example: Para achar a área do retângulo, multiplique a base pela altura.
    futebol:
      class: s.f.
      labels: [football]
      text: Parte do campo marcada diante do gol, onde o goleiro pode usar as mãos.
      example: Falta dentro da área é pênalti.
  narrower: [terreno, lote, pátio, reserva, território]
  associated: [superfície, extensão, perímetro, hectare, metro quadrado, limite]
  expression: [área de serviço, área verde, área de lazer, grande área]
espaço:
  senses:
    lugar-livre:
      class: s.m.
      text: Extensão livre, que pode ser ocupada por pessoas ou coisas.
      example: Não tem mais espaço na mala nem para uma meia.
      synonyms: [lugar, área]
    universo:
      class: s.m.
      text: Imensidão que fica além do ar da Terra, onde estão os planetas e as estrelas.
      example: A astronauta passou seis meses no espaço.
      synonyms: [cosmo]
    intervalo:
      class: s.m.
      text: Distância entre duas coisas ou tempo entre dois momentos.
      example: Deixe um espaço de dois palmos entre as mudas.
      synonyms: [intervalo, vão, distância, lacuna]
  family: [espacial, espaçoso, espaçar, espaçamento, espaçonave]
  associated: [caber, ocupar, vazio, volume, tempo, astronauta, foguete, planeta]
  expression: [espaço sideral, espaço aéreo, abrir espaço]
centro:
  senses:
    meio:
      class: s.m.
      text: Ponto que fica à mesma distância de todas as bordas ou pontas.
      example: Ponha o vaso no centro da mesa.
      synonyms: [meio, núcleo, miolo]
      antonyms: [borda, extremidade]
    cidade:
      class: s.m.
      text: Parte mais movimentada de uma cidade, onde ficam o comércio e os serviços.
      example: Vou ao centro resolver umas coisas no cartório.
      antonyms: [periferia, subúrbio]
    instituicao:
      class: s.m.
      text: Lugar que reúne pessoas e recursos para certa atividade.
      example: A antiga fábrica virou um centro cultural.
      synonyms: [polo]
    politica:
      class: s.m.
      labels: [politics]
      text: Posição política que fica entre a esquerda e a direita.
      example: Os partidos de centro decidiram a votação.
  family: [central, centralizar, centrar, concentrar, epicentro, centroavante]
  whole: [círculo, esfera]
  associated: [eixo, raio, alvo, foco, comércio]
  expression: [centro das atenções, centro histórico, centro de gravidade]
base:
  senses:
    apoio:
      class: s.f.
      text: Parte de baixo, sobre a qual uma coisa se apoia.
      example: O abajur tem uma base pesada para não tombar.
      synonyms: [apoio, suporte, pé]
      antonyms: [topo]
    fundamento:
      class: s.f.
      text: Ideia, conhecimento ou ingrediente principal, de que todo o resto depende.
      example: A confiança é a base de qualquer amizade.
      synonyms: [fundamento, alicerce, pilar, essência]
    instalacao:
      class: s.f.
      text: Lugar onde militares ou pesquisadores se instalam e de onde partem para suas missões.
      example: Os cientistas passaram o inverno numa base cercada de gelo.
    maquiagem:
      class: s.f.
      text: Creme da cor da pele, passado no rosto antes do resto da maquiagem.
      example: Custei a achar uma base do meu tom.
  family: [básico, basear, embasar, embasamento, basilar]
  narrower: [pedestal, fundação, tripé]
  associated: [sustentar, estrutura, coluna, pirâmide, firme]
  expression: [com base em, à base de, tremer nas bases]
direção:
  senses:
    rumo:
      class: s.f.
      text: Lado para onde alguém ou algo vai, olha ou aponta.
      example: Em que direção fica a praia?
      synonyms: [rumo, sentido, orientação]
    comando:
      class: s.f.
      text: Comando de uma escola, de uma empresa ou de um espetáculo, ou as pessoas que o exercem.
      example: A direção da escola chamou os pais para uma conversa.
      synonyms: [diretoria, administração, chefia, gestão, comando]
    veiculo:
      class: s.f.
      text: Controle de um veículo, ou o mecanismo que faz suas rodas virarem.
      example: Quando você cansar, eu assumo a direção.
      synonyms: [volante, condução]
  family: [dirigir, direcionar, diretor, direto, diretriz]
  narrower: [norte, sul, leste, oeste]
  associated: [seta, bússola, rota, destino, contramão]
  expression: [em direção a, senso de direção]
posição:
  senses:
    lugar:
      class: s.f.
      text: Lugar em que algo ou alguém está em relação ao que há em volta.
      example: Dá para saber a hora pela posição do sol.
      synonyms: [localização, lugar]
    corpo:
      class: s.f.
      text: Jeito como o corpo ou um objeto está colocado.
      example: Não acho uma posição boa para dormir.
      synonyms: [postura, pose]
    classificacao:
      class: s.f.
      text: Lugar que se ocupa numa competição, numa equipe ou na sociedade.
      example: Com a vitória, o time subiu três posições.
      synonyms: [colocação, posto]
    opiniao:
      class: s.f.
      text: Opinião que alguém assume e defende sobre um assunto.
      example: Qual é a sua posição sobre o uso de celular na escola?
      synonyms: [opinião, posicionamento, ponto de vista]
  family: [posicionar, posicional, pôr, disposição]
  associated: [coordenada, mapa, direção, vertical, horizontal, deitado, sentado, ordem]
  expression: [tomar posição, marcar posição, posição de sentido]
caminho:
  senses:
    via:
      class: s.m.
      text: Faixa de terreno por onde se passa para ir de um lugar a outro.
      example: Um caminho de terra leva até a cachoeira.
      synonyms: [via, passagem, senda]
    trajeto:
      class: s.m.
      text: Percurso que se faz para chegar a um destino.
      example: Compro o pão no caminho de casa.
      synonyms: [trajeto, percurso, rota, itinerário]
    meio:
      class: s.m.
      labels: [figurative]
      text: Modo de agir que leva a um resultado.
      example: Conversar ainda é o melhor caminho.
      synonyms: [meio, saída, rumo]
  family: [caminhar, caminhada, caminhante, encaminhar]
  narrower: [trilha, atalho, vereda, picada, estrada]
  associated: [encruzilhada, desvio, destino, mapa, viagem]
  expression: [a caminho, abrir caminho, cortar caminho, meio caminho andado]
volta:
  vowel: open
  senses:
    retorno:
      class: s.f.
      text: Ida para o lugar de onde se saiu ou para a situação de antes.
      example: Na volta, a gente passa no mercado.
      synonyms: [retorno, regresso]
      antonyms: [ida, partida]
    giro:
      class: s.f.
      text: Movimento completo ao redor de algo ou de si mesmo.
      example: A Terra leva um ano para dar uma volta ao redor do Sol.
      synonyms: [giro]
    passeio:
      class: s.f.
      text: Passeio curto e sem compromisso.
      example: Vamos dar uma volta na praça depois do jantar?
      synonyms: [passeio, rolê]
  family: [voltar, voltear, reviravolta, meia-volta]
  associated: [chegada, viagem, reencontro, círculo, curva, rodar]
  expression: [ida e volta, em volta de, por volta de, volta e meia, dar a volta por cima]
cima:
  senses:
    alto:
      class: s.f.
      text: A parte mais alta de algo; aparece quase sempre depois de “em”, “de”, “para” ou “por”.
      example: O gato dormiu em cima da geladeira.
      synonyms: [alto, topo, cimo]
  family: [acima, encimar, cimeira]
  associated: [sobre, subir, superior, altura, cume, embaixo]
  expression: [em cima da hora, ainda por cima, dar em cima de, em cima do muro, de cima a baixo]
local:
  senses:
    lugar:
      class: s.m.
      text: Lugar determinado, onde algo fica ou acontece.
      example: Ainda falta escolher o local da festa.
      synonyms: [lugar, ponto, sítio]
    da-regiao:
      class: adj.
      text: Que é próprio da cidade ou da região de que se fala.
      example: O restaurante só compra de produtores locais.
      synonyms: [regional, nativo]
      antonyms: [global, estrangeiro]
    parte-do-corpo:
      class: adj.
      labels: [medicine]
      text: Que atinge só uma parte do corpo.
      example: O dente foi tirado com anestesia local.
      synonyms: [localizado]
      antonyms: [geral]
  family: [localizar, localização, localidade, localizador, localmente]
  narrower: [recinto, sede, cenário]
  associated: [endereço, mapa, data, evento, vizinhança]
  expression: [local de trabalho, hora local]
norte:
  vowel: open
  senses:
    ponto-cardeal:
      class: s.m.
      text: Direção para onde aponta a agulha da bússola, à esquerda de quem olha para o sol nascente.
      example: Na maioria dos mapas, o norte fica em cima.
      synonyms: [setentrião]
      antonyms: [sul]
    regiao:
      class: s.m.
      text: Parte de um país ou de uma região que costuma aparecer no alto do mapa.
      example: Meus avós vieram do norte de Minas.
      antonyms: [sul]
    orientacao:
      class: s.m.
      labels: [figurative]
      text: Aquilo que orienta as escolhas de alguém.
      example: A conversa com a professora me deu um norte.
      synonyms: [rumo, direção, orientação, guia]
  family: [nortear, desnortear, nortista, nortenho, nordeste, noroeste]
  broader: [ponto cardeal]
  associated: [leste, oeste, bússola, mapa, setentrional, boreal, ártico]
  expression: [perder o norte, de norte a sul]
sul:
  senses:
    ponto-cardeal:
      class: s.m.
      text: Direção que fica à direita de quem olha para o sol nascente.
      example: O vento virou e agora sopra do sul.
      antonyms: [norte]
    regiao:
      class: s.m.
      text: Parte de um país ou de uma região que costuma aparecer embaixo no mapa.
      example: Passamos as férias no sul da Bahia.
      antonyms: [norte]
  family: [sulista, sulino, sul-americano, sudeste, sudoeste]
  broader: [ponto cardeal, direção]
  associated: [leste, oeste, bússola, mapa, meridional, austral, antártico]
  expression: [de norte a sul]
esquerda:
  vowel: closed
  senses:
    lado:
      class: s.f.
      text: Lado do corpo em que se sente bater o coração, ou a direção desse lado.
      example: Vire à esquerda depois da padaria.
      antonyms: [direita]
    mao:
      class: s.f.
      text: A mão ou a perna que fica do lado do coração.
      example: Ele escreve com a direita, mas chuta com a esquerda.
      synonyms: [canhota]
      antonyms: [direita, destra]
    politica:
      class: s.f.
      labels: [politics]
      text: Conjunto de partidos e ideias que dão prioridade à igualdade social, em geral com maior ação do Estado.
      example: A esquerda e a direita se uniram para aprovar o projeto.
      antonyms: [direita]
  family: [esquerdo, esquerdista, centro-esquerda, ponta-esquerda]
  broader: [lado, direção]
  associated: [canhoto, mão, bombordo, virar, seta, ambidestro]
  expression: [à esquerda, zero à esquerda]
limite:
  senses:
    divisa:
      class: s.m.
      text: Linha que marca onde um terreno ou um território termina e outro começa.
      example: O riacho é o limite entre as duas fazendas.
      synonyms: [divisa, fronteira, raia]
    maximo:
      class: s.m.
      text: Ponto que não se pode ou não se deve ultrapassar.
      example: Minha paciência tem limite.
      synonyms: [teto, máximo, fim]
  family: [limitar, limitação, limitado, ilimitado, delimitar, limítrofe]
  associated: [borda, margem, cerca, marco, ultrapassar, regra, prazo]
  expression: [passar dos limites, limite de velocidade, o céu é o limite]
nível:
  senses:
    altura:
      class: s.m.
      text: Altura a que algo chega, em comparação com o chão ou com outra referência.
      example: O nível do rio subiu dois metros com a chuva.
      synonyms: [altura]
    grau:
      class: s.m.
      text: Posição numa escala de qualidade, de quantidade ou de dificuldade.
      example: Já estou no nível avançado do curso de espanhol.
      synonyms: [grau, patamar, estágio, categoria]
    ferramenta:
      class: s.m.
      text: Ferramenta com uma bolha de ar que mostra se uma superfície está bem na horizontal.
      example: Use o nível para a prateleira não ficar torta.
  family: [nivelar, nivelamento, desnível, desnivelado]
  associated: [altitude, escala, medida, plano, degrau, fase, prumo]
  expression: [nível do mar, nível de vida, de alto nível]
buraco:
  senses:
    abertura:
      class: s.m.
      text: Abertura ou parte vazia e funda numa superfície.
      example: O cachorro cavou um buraco para esconder o osso.
      synonyms: [furo, cavidade, orifício, abertura]
    falta:
      class: s.m.
      labels: [figurative]
      text: Vazio deixado por algo que falta.
      example: A reforma abriu um buraco nas nossas contas.
      synonyms: [rombo, lacuna, vazio]
    jogo:
      class: s.m.
      labels: [brazil, games]
      text: Jogo de cartas, com dois baralhos, em que se formam sequências do mesmo naipe.
      example: Minhas tias jogam buraco todo domingo.
  family: [esburacar, esburacado, buraqueira]
  narrower: [cova, toca, cratera, poço, vala]
  associated: [cavar, furar, tapar, fundo, pá, asfalto]
  expression: [buraco negro, tapar buraco, o buraco é mais embaixo]
pista:
  senses:
    via:
      class: s.f.
      text: Faixa preparada para carros, aviões ou atletas passarem em velocidade.
      example: O avião ficou meia hora parado na pista.
    indicio:
      class: s.f.
      text: Sinal ou informação que ajuda a descobrir algo.
      example: Não faço ideia de qual é o presente, me dá uma pista.
      synonyms: [dica, indício, vestígio, rastro, sinal]
    danca:
      class: s.f.
      text: Parte de um salão reservada para dançar.
      example: Bastou tocar um forró para a pista encher.
  family: [despistar, autopista]
  part: [faixa, curva, reta]
  whole: [rodovia, aeroporto, autódromo]
  associated: [asfalto, acostamento, corrida, decolar, detetive, pegada]
  expression: [pista de dança, pista de pouso, pista falsa]
passo:
  senses:
    andar:
      class: s.m.
      text: Movimento de levar um pé adiante do outro ao andar.
      example: O bebê deu os primeiros passos ontem.
      synonyms: [passada]
    etapa:
      class: s.m.
      text: Cada uma das ações que, em ordem, levam a um resultado.
      example: O próximo passo é bater as claras em neve.
      synonyms: [etapa, fase, estágio]
    danca:
      class: s.m.
      text: Cada movimento combinado dos pés e do corpo numa dança.
      example: Me ensina aquele passo de frevo?
  family: [passar, passear, passista, compasso]
  broader: [movimento]
  whole: [caminhada, marcha, coreografia]
  associated: [pé, andar, pegada, ritmo]
  expression: [passo a passo, apertar o passo, passo em falso, dar um passo maior que a perna]
monte:
  senses:
    elevacao:
      class: s.m.
      text: Grande elevação natural do terreno.
      example: A capela fica no alto de um monte.
      synonyms: [morro, montanha]
    quantidade:
      class: s.m.
      labels: [informal]
      text: Grande quantidade de coisas ou de pessoas.
      example: Tenho um monte de novidades para te contar.
      synonyms: [montão, porção]
    pilha:
      class: s.m.
      text: Conjunto de coisas postas umas sobre as outras.
      example: As crianças pularam no monte de folhas secas.
      synonyms: [pilha, amontoado]
  family: [amontoar, montanhoso, montículo, montês]
  broader: [elevação]
  part: [cume, encosta, sopé]
  whole: [serra, cordilheira]
  associated: [muito, colina, vale, escalar]
  expression: [aos montes]
cerca:
  vowel: closed
  senses:
    barreira:
      class: s.f.
      text: Barreira de madeira, arame ou plantas que fecha ou divide um terreno.
      example: O bezerro fugiu por um buraco na cerca.
      synonyms: [cercado, tapume]
    aproximadamente:
      class: adv.
      text: Seguido de “de”, indica que um número não é exato.
      example: A viagem dura cerca de três horas.
      synonyms: [aproximadamente, mais ou menos]
  family: [cercar, cerco, cercania]
  broader: [barreira]
  narrower: [alambrado, sebe, paliçada]
  part: [mourão, estaca, arame, porteira]
  associated: [muro, pasto, curral, divisa]
  expression: [cerca viva, cerca elétrica]
