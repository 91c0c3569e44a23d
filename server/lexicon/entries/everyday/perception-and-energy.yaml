luz:
  senses:
    claridade:
      class: s.f.
      text: Aquilo que vem do sol, do fogo ou de uma lâmpada e nos permite ver as coisas.
      example: A luz da manhã entrava pelas frestas da janela.
      synonyms: [claridade, luminosidade, iluminação, lume]
      antonyms: [escuridão, escuro, treva]
    lampada:
      class: s.f.
      text: Lâmpada ou outro aparelho que clareia um lugar.
      example: O último a sair apaga a luz.
      synonyms: [lâmpada]
    eletricidade:
      class: s.f.
      text: Energia elétrica que chega às casas.
      example: Faltou luz no bairro inteiro depois do temporal.
      synonyms: [energia, eletricidade, força]
    ideia:
      class: s.f.
      labels: [figurative]
      text: Ideia ou explicação que ajuda a entender ou a resolver algo.
      example: Não sei por onde começar, me dá uma luz.
      synonyms: [orientação, esclarecimento, inspiração]
  family: [luzir, reluzir, luzeiro, luminoso, iluminar, contraluz]
  narrower: [luar, clarão, lampejo, réstia]
  associated: [sol, brilho, raio, sombra, vela, acender, apagar]
  expression: [dar à luz, luz no fim do túnel, à luz de, vir à luz]
voz:
  vowel: open
  senses:
    som:
      class: s.f.
      text: Som que sai da garganta quando uma pessoa fala, canta ou grita.
      example: Reconheci sua voz logo no alô.
    opiniao:
      class: s.f.
      labels: [figurative]
      text: Direito de dar opinião e de ser ouvido.
      example: No conselho da escola, os alunos também têm voz.
    verbo:
      class: s.f.
      labels: [grammar]
      text: Forma do verbo que mostra se o sujeito pratica ou recebe a ação.
      example: A frase “o bolo foi comido” está na voz passiva.
  family: [vocal, vozeirão, vozerio, porta-voz, vocalista]
  broader: [som]
  narrower: [soprano, contralto, tenor, barítono]
  associated: [falar, cantar, garganta, timbre, rouco, sussurro]
  expression: [em voz alta, levantar a voz, dar voz a, voz de prisão]
som:
  senses:
    ruido:
      class: s.m.
      text: Tudo o que se percebe pelos ouvidos, produzido por algo que vibra.
      example: Adoro dormir com o som da chuva no telhado.
      synonyms: [ruído, barulho]
      antonyms: [silêncio]
    aparelho:
      class: s.m.
      text: Aparelho que toca música.
      example: Liga o som, que a festa vai começar.
    musica:
      class: s.m.
      labels: [informal]
      text: Música, ou o estilo de um músico ou de uma banda.
      example: Você precisa conhecer o som dessa banda.
      synonyms: [música]
  family: [soar, sonoro, sonoridade, ressoar, ultrassom, supersônico]
  narrower: [voz, eco, estrondo, zumbido, assobio]
  associated: [ouvir, ouvido, volume, grave, agudo, acústica]
  expression: [em alto e bom som, caixa de som, ao som de]
cor:
  senses:
    tonalidade:
      class: s.f.
      vowel: closed
      text: Aspecto que a luz dá às coisas e que nos faz ver umas azuis, outras verdes ou vermelhas.
      example: De que cor você vai pintar o quarto?
      synonyms: [coloração, tom, tonalidade, matiz]
    vivacidade:
      class: s.f.
      vowel: closed
      labels: [figurative]
      text: Vida e animação que algo tem ou transmite.
      example: A chegada dos netos deu outra cor aos domingos.
      synonyms: [colorido, brilho, vivacidade]
    memoria:
      class: s.m.
      vowel: open
      text: Depois de “de”, indica que se sabe algo de memória, sem precisar ler.
      example: Ela sabe de cor todas as letras do disco.
  family: [colorir, corar, corante, incolor, tricolor, cromático]
  narrower: [azul, vermelho, amarelo, verde, roxo, laranja]
  associated: [tinta, arco-íris, pintar, paleta, desbotar]
  expression: [lápis de cor, cor primária, de cor e salteado]
cheiro:
  senses:
    odor:
      class: s.m.
      text: Aquilo que as coisas soltam no ar e que se percebe pelo nariz.
      example: Acordei com o cheiro de café fresco.
      synonyms: [odor, aroma]
    indicio:
      class: s.m.
      labels: [figurative]
      text: Sinal leve que faz desconfiar de alguma coisa.
      example: Essa promoção tem cheiro de golpe.
      synonyms: [indício, jeito, cara]
    carinho:
      class: s.m.
      labels: [affectionate, northeast]
      text: Carinho que se faz encostando o nariz no rosto ou no pescoço de alguém.
      example: Vem cá dar um cheiro na sua avó.
  family: [cheirar, cheiroso, malcheiroso, cheiro-verde]
  broader: [sensação]
  narrower: [perfume, fragrância, fedor, chulé, maresia]
  associated: [nariz, olfato, faro, exalar]
  expression: [mau cheiro, água de cheiro]
imagem:
  senses:
    figura:
      class: s.f.
      text: Figura de alguém ou de algo que aparece num desenho, numa foto, numa tela ou num espelho.
      example: O som está bom, mas a imagem travou.
      synonyms: [figura, representação]
    reputacao:
      class: s.f.
      text: Ideia que os outros fazem de uma pessoa ou de uma instituição.
      example: O escândalo manchou a imagem do clube.
      synonyms: [reputação, fama, conceito]
    santo:
      class: s.f.
      labels: [religion]
      text: Estátua ou pintura de um santo ou de uma divindade.
      example: Os fiéis levaram a imagem da padroeira até o rio.
    metafora:
      class: s.f.
      text: Comparação que faz ver uma ideia como se fosse uma cena.
      example: O poeta usa a imagem do rio para falar do tempo.
      synonyms: [metáfora, símbolo]
  family: [imaginar, imaginação, imaginário, imagético, autoimagem]
  narrower: [foto, desenho, retrato, ilustração, reflexo]
  associated: [tela, câmera, espelho, visão, nitidez]
  expression: [à imagem e semelhança, uma imagem vale mais que mil palavras]
visão:
  senses:
    sentido:
      class: s.f.
      text: Sentido que permite perceber, pelos olhos, a luz, as cores e as formas.
      example: A coruja tem ótima visão à noite.
      synonyms: [vista]
      antonyms: [cegueira]
    opiniao:
      class: s.f.
      text: Modo de entender um assunto.
      example: A viagem mudou minha visão sobre o país.
      synonyms: [ponto de vista, perspectiva, concepção, opinião]
    aparicao:
      class: s.f.
      text: Imagem que alguém acredita enxergar, mas que os outros não enxergam.
      example: A febre era tão alta que ele começou a ter visões.
      synonyms: [aparição, alucinação]
  family: [ver, visual, visível, visor, visionário]
  broader: [sentido]
  associated: [olho, enxergar, óculos, miopia, retina, oftalmologista, audição]
  expression: [visão de mundo, campo de visão, visão noturna]
fome:
  senses:
    apetite:
      class: s.f.
      text: Sensação de estômago vazio, que avisa que é hora de comer.
      example: Nadar me dá uma fome enorme.
      synonyms: [apetite]
      antonyms: [saciedade, fastio]
    miseria:
      class: s.f.
      text: Falta de comida que atinge muitas pessoas por muito tempo.
      example: A seca espalhou a fome pela região.
      antonyms: [fartura]
    desejo:
      class: s.f.
      labels: [figurative]
      text: Desejo muito forte de alguma coisa.
      example: O time entrou em campo com fome de gol.
      synonyms: [sede, ânsia, avidez]
  family: [faminto, esfomeado, fominha, famélico]
  broader: [sensação, necessidade]
  associated: [comer, comida, estômago, jejum, desnutrição]
  expression: [matar a fome, morrer de fome, greve de fome, juntar a fome com a vontade de comer]
energia:
  senses:
    eletricidade:
      class: s.f.
      text: Aquilo que faz as coisas se moverem, esquentarem ou acenderem, como a eletricidade.
      example: As placas no telhado produzem energia para a casa toda.
    disposicao:
      class: s.f.
      text: Força e ânimo para agir.
      example: De onde essas crianças tiram tanta energia?
      synonyms: [disposição, vigor, ânimo, pique, vitalidade]
      antonyms: [cansaço, desânimo, moleza]
    astral:
      class: s.f.
      labels: [informal]
      text: Impressão boa ou ruim que uma pessoa ou um lugar transmite.
      example: Essa casa tem uma energia ótima.
      synonyms: [astral, clima, vibração]
  family: [enérgico, energético, energizar]
  narrower: [eletricidade, calor, energia solar, energia eólica, energia nuclear]
  associated: [usina, bateria, pilha, tomada, combustível, força, caloria, apagão]
  expression: [recarregar as energias]
movimento:
  senses:
    deslocamento:
      class: s.m.
      text: Mudança de lugar ou de posição de um corpo ou de parte dele.
      example: O gato acompanhava cada movimento do passarinho.
      synonyms: [deslocamento]
      antonyms: [repouso, imobilidade]
    agitacao:
      class: s.m.
      text: Vaivém de pessoas ou de veículos num lugar.
      example: O movimento da loja dobra em dezembro.
      synonyms: [agitação, fluxo, circulação, movimentação]
      antonyms: [calmaria, marasmo]
    causa:
      class: s.m.
      text: União de pessoas em torno de uma causa ou de um novo jeito de fazer arte.
      example: Os moradores criaram um movimento para salvar a praça.
      synonyms: [mobilização, campanha, corrente]
  family: [mover, movimentar, movimentado, móvel]
  narrower: [gesto, passo, salto, giro, balanço, rotação]
  associated: [velocidade, impulso, ritmo, dança]
  expression: [em movimento, movimento social]
