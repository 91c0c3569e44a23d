sextou:
  senses:
    sexta-feira:
      class: interj.
      labels: [slang, internet, brazil]
      text: Grito de alegria pela chegada da sexta-feira, quando o trabalho acaba e o fim de semana começa.
      example: Desliga esse computador, que sextou!
  family: [sexta, sexta-feira]
  associated: [fim de semana, rolê, breja, balada, partiu, segundou]
segundou:
  senses:
    segunda-feira:
      class: interj.
      labels: [slang, internet, humorous, brazil]
      text: Anuncia, com ânimo ou com ironia, que o fim de semana acabou e a rotina recomeçou.
      example: Segundou, e o despertador não teve pena de mim.
  family: [segunda, segunda-feira]
  associated: [sextou, trampo, rotina, preguiça]
flopar:
  senses:
    fracassar:
      class: v.i.
      labels: [slang, internet, brazil]
      text: Não fazer o sucesso esperado, ficando sem público, sem curtidas ou sem vendas.
      example: Passei três horas editando o vídeo e ele flopou.
      synonyms: [fracassar, micar]
      antonyms: [hitar, bombar, viralizar]
  family: [flop, flopado]
  associated: [fiasco, curtida, engajamento, audiência]
hitar:
  syllables: none
  senses:
    fazer-sucesso:
      class: v.i.
      labels: [slang, internet, brazil]
      text: Fazer muito sucesso nas redes ou nas paradas de música.
      example: A foto do meu cachorro de óculos hitou.
      synonyms: [bombar, viralizar, estourar]
      antonyms: [flopar]
  family: [hit]
  associated: [sucesso, meme, curtida, hype]
lacrar:
  senses:
    fechar:
      class: v.t.
      text: Fechar de um modo que ninguém consiga abrir sem deixar sinal.
      example: Os fiscais lacraram as urnas no fim da votação.
      synonyms: [selar, vedar]
      antonyms: [deslacrar, abrir]
    arrasar:
      class: v.i.
      labels: [slang, internet, brazil]
      text: Sair-se tão bem, no visual ou numa resposta, que ninguém tem o que acrescentar.
      example: Ela lacrou no debate e saiu aplaudida.
      synonyms: [arrasar, mitar, brilhar]
  family: [lacre, lacração, lacrador]
  associated: [envelope, embalagem, divar, close]
lacração:
  senses:
    discurso:
      class: s.f.
      labels: [slang, internet, pejorative, brazil]
      text: Defesa de causas sociais vista, por quem a critica, como exibição para ganhar aplausos.
      example: Uns acharam o comercial corajoso, outros disseram que era pura lacração.
    arraso:
      class: s.f.
      labels: [slang, internet, brazil]
      text: Desempenho ou visual que deixa todo mundo impressionado.
      example: O desfile foi lacração do começo ao fim.
      synonyms: [arraso, lacre]
  family: [lacrar, lacrador]
  associated: [textão, militar, polêmica, close]
mitar:
  senses:
    brilhar:
      class: v.i.
      labels: [slang, internet, brazil]
      text: Fazer ou dizer algo tão bom que vira motivo de admiração geral.
      example: O goleiro mitou e pegou três pênaltis.
      synonyms: [arrasar, brilhar, lacrar]
  family: [mito, mitada]
  associated: [brabo, lenda, façanha, amassar]
trollar:
  syllables: none
  senses:
    pregar-peca:
      class: v.t.
      labels: [slang, internet, brazil]
      text: Enganar ou provocar alguém só para rir da reação.
      example: Trollei meu irmão trocando o açúcar por sal.
      synonyms: [zoar, sacanear]
  family: [troll, trollagem]
  associated: [pegadinha, zoeira, trote, bait]
stalkear:
  syllables: none
  senses:
    vasculhar:
      class: v.t.
      labels: [slang, internet, brazil]
      text: Vasculhar às escondidas as redes sociais de alguém para saber da sua vida.
      example: Fui stalkear o ex e curti sem querer uma foto de oito anos atrás.
      synonyms: [fuçar, bisbilhotar, xeretar, espiar]
  family: [stalker]
  associated: [perfil, crush, curiosidade, rede social]
hater:
  syllables: none
  senses:
    detrator:
      class: s.2g.
      labels: [slang, internet, brazil, portugal]
      text: Pessoa que vive atacando alguém nas redes com comentários maldosos.
      example: A cantora parou de ler os comentários por causa dos haters.
      synonyms: [detrator]
      antonyms: [fã, admirador]
  associated: [ódio, troll, comentário, bloquear, ranço, cancelado]
hype:
  syllables: none
  senses:
    expectativa:
      class: s.m.
      labels: [slang, internet, brazil, portugal]
      text: Onda de empolgação em torno de uma novidade de que todo mundo fala.
      example: O filme é bom, mas não justifica tanto hype.
      synonyms: [badalação, burburinho, febre]
  family: [hypado, hypar]
  associated: [lançamento, expectativa, moda, hitar, flopar]
hypado:
  syllables: none
  senses:
    badalado:
      class: adj.
      labels: [slang, internet, brazil]
      text: Que está na moda e desperta muita expectativa ou comentário.
      example: Pegamos duas horas de fila no restaurante mais hypado do bairro.
      synonyms: [badalado, concorrido]
      antonyms: [flopado]
  family: [hype, hypar]
  associated: [moda, tendência, bombar, novidade]
exposed:
  syllables: none
  senses:
    denuncia:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Publicação que revela a todos o mau comportamento de alguém, em geral com imagens de conversas.
      example: A cliente fez um exposed da loja que sumiu com o dinheiro dela.
  broader: [denúncia]
  associated: [printar, cancelado, treta, escândalo, desmascarar]
textão:
  senses:
    mensagem-longa:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Mensagem ou publicação muito longa, quase sempre de desabafo, crítica ou homenagem.
      example: Mandei um textão e ele respondeu só com um joinha.
  family: [texto]
  broader: [mensagem]
  associated: [desabafo, sermão, postar, militar, treta]
fanfic:
  syllables: none
  senses:
    historia-fa:
      class: s.f.
      labels: [slang, internet, brazil, portugal]
      text: História escrita por fãs com personagens de livros e séries ou com gente famosa.
      example: Ela começou a escrever aos doze anos, publicando fanfics de vampiro.
    mentira:
      class: s.f.
      labels: [slang, internet, humorous, brazil]
      text: Caso inventado ou muito enfeitado que alguém conta como se fosse verdade.
      example: E aí o ônibus inteiro aplaudiu? Que fanfic!
      synonyms: [lorota, caô, invenção]
  family: [fanfiqueiro, fanficar]
  broader: [ficção]
  associated: [fandom, shippar, personagem, fã]
fanfiqueiro:
  senses:
    inventor:
      class: s.m.
      labels: [slang, internet, humorous, brazil]
      text: Pessoa que inventa casos ou imagina romances inteiros a partir de quase nada.
      example: Essa fanfiqueira recebe um bom-dia e já planeja o casamento.
  family: [fanfic, fanficar]
  associated: [delulu, emocionado, imaginação, lorota]
biscoiteiro:
  senses:
    fabricante:
      class: s.m.
      text: Pessoa que faz ou vende bolachas, rosquinhas e sequilhos.
      example: O biscoiteiro passa na praia todas as manhãs.
    exibido:
      class: s.m.
      labels: [slang, internet, humorous, brazil]
      text: Pessoa que publica fotos ou frases só para receber elogios.
      example: O biscoiteiro postou foto sem camisa dizendo que acordou feio.
      synonyms: [exibido]
  family: [biscoito, biscoitagem]
  associated: [elogio, curtida, selfie, vaidade, blogueirinha]
blogueirinha:
  senses:
    influenciadora:
      class: s.f.
      labels: [slang, internet, humorous, brazil]
      text: Pessoa que posa e mostra a rotina nas redes como se fosse uma influenciadora famosa.
      example: Minha avó virou blogueirinha e fotografa até o café.
  family: [blog, blogueiro]
  associated: [influenciador, selfie, seguidor, biscoiteiro, postar]
cringe:
  syllables: none
  senses:
    constrangedor:
      class: adj.
      labels: [slang, internet, brazil, portugal]
      text: Que dá vergonha em quem vê, por ser forçado ou fora de moda.
      example: Minha filha disse que é cringe dançar no supermercado.
      synonyms: [constrangedor, vergonhoso, cafona]
      antonyms: [descolado]
  associated: [vergonha alheia, pagar mico, tiozão, boomer, geração]
flodar:
  senses:
    inundar:
      class: v.t./i.
      labels: [slang, internet, brazil]
      text: Encher um grupo ou uma rede social de mensagens ou publicações seguidas.
      example: Voltei de viagem e vou flodar o grupo com fotos.
      synonyms: [inundar, entupir]
  associated: [spam, notificação, mensagem, silenciar, zap]
printar:
  senses:
    capturar-tela:
      class: v.t.
      labels: [slang, internet, brazil]
      text: Guardar como imagem o que aparece na tela do celular ou do computador.
      example: Ele apagou a mensagem, mas eu já tinha printado.
      synonyms: [capturar]
  family: [print]
  associated: [tela, conversa, prova, exposed, celular]
zap:
  syllables: none
  senses:
    mensagem:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Apelido do aplicativo de conversas mais usado no país, e também da mensagem enviada por ele.
      example: Me manda um zap quando chegar em casa.
  associated: [mensagem, áudio, grupo, figurinha, celular, dar vácuo]
mimimi:
  senses:
    reclamacao:
      class: s.m.
      labels: [slang, internet, pejorative, brazil]
      text: Reclamação que quem ouve considera exagerada ou sem motivo.
      example: Perdeu a partida e agora está de mimimi com o juiz.
      synonyms: [choradeira, chororô, lamúria]
  broader: [reclamação]
  associated: [frescura, drama, manha, textão]
isentão:
  senses:
    neutro:
      class: s.m.
      labels: [slang, internet, pejorative, brazil]
      text: Pessoa criticada por não tomar partido numa discussão, sobretudo de política.
      example: Criticou os dois candidatos e foi chamado de isentão.
  family: [isento, isenção]
  associated: [neutro, em cima do muro, polarização, lavar as mãos]
tiozão:
  senses:
    meia-idade:
      class: s.m.
      labels: [slang, humorous, brazil]
      text: Homem de meia-idade, sobretudo o que conta piadas batidas ou tenta parecer jovem.
      example: Virei o tiozão que pergunta se é pavê ou pra comer.
      synonyms: [coroa]
  family: [tio]
  associated: [boomer, cringe, trocadilho, churrasco]
boomer:
  syllables: none
  senses:
    antiquado:
      class: s.2g.
      labels: [slang, internet, pejorative, brazil, portugal]
      text: Pessoa mais velha, ou de ideias antigas, vista pelos jovens como alguém que não entende o mundo de hoje.
      example: Imprimi a passagem e meu sobrinho me chamou de boomer.
  associated: [tiozão, careta, cringe, geração, antiquado]
tmj:
  syllables: none
  senses:
    apoio:
      class: interj.
      labels: [slang, internet, brazil]
      text: Abreviação de “tamo junto”, escrita para mostrar apoio ou responder a um agradecimento.
      example: Se precisar de ajuda na mudança, avisa. Tmj!
  associated: [valeu, parça, apoio, amizade, estamos juntos]
sqn:
  syllables: none
  senses:
    ironia:
      class: interj.
      labels: [slang, internet, ironic, brazil]
      text: Abreviação de “só que não”, posta no fim da frase para avisar que ela quer dizer o contrário.
      example: Adoro acordar às cinco da manhã, sqn.
      synonyms: [só que não]
  associated: [ironia, sarcasmo, deboche, zoeira]
kkk:
  syllables: none
  senses:
    risada:
      class: interj.
      labels: [slang, internet, brazil]
      text: Risada por escrito, que fica mais forte quanto mais letras tiver.
      example: Saí de casa com um chinelo de cada cor kkk.
      synonyms: [haha, rsrs]
  associated: [risada, gargalhada, meme, piada, berro]
pprt:
  syllables: none
  senses:
    sinceridade:
      class: interj.
      labels: [slang, internet, brazil]
      text: Abreviação de “papo reto”, escrita para garantir que se fala sério ou para concordar.
      example: Foi o melhor lanche que já comi, pprt.
      synonyms: [papo reto]
  associated: [verdade, sinceridade, slk, tlgd]
slk:
  syllables: none
  senses:
    espanto:
      class: interj.
      labels: [slang, internet, brazil]
      text: Abreviação de “cê é louco”, escrita para mostrar espanto ou admiração.
      example: Slk, que golaço foi esse?
      synonyms: [caraca, nossa]
  associated: [espanto, mds, pprt, brabo, mano]
sdds:
  syllables: none
  senses:
    saudades:
      class: s.f.pl.
      labels: [slang, internet, brazil]
      text: Abreviação de “saudades”, escrita para dizer que alguém ou algo faz falta.
      example: Sdds das férias na casa da vó.
  associated: [saudade, falta, lembrança, nostalgia, miga]
mds:
  syllables: none
  senses:
    espanto:
      class: interj.
      labels: [slang, internet, brazil]
      text: Abreviação de “meu Deus”, escrita para mostrar susto, encanto ou impaciência.
      example: Mds, a prova é amanhã!
      synonyms: [nossa, caramba]
  associated: [susto, surpresa, slk, berro]
vlw:
  syllables: none
  senses:
    agradecimento:
      class: interj.
      labels: [slang, internet, brazil]
      text: Abreviação de “valeu”, escrita para agradecer ou encerrar a conversa.
      example: Recebi o arquivo, vlw!
      synonyms: [valeu, obrigado]
  associated: [agradecer, tmj, blz, falou]
plot twist:
  syllables: none
  senses:
    reviravolta:
      class: loc.
      labels: [slang, internet, brazil, portugal]
      text: Virada que ninguém esperava, numa história ou na vida real.
      example: O plot twist foi descobrir que o vizinho barulhento era meu novo chefe.
      synonyms: [reviravolta, guinada]
  associated: [enredo, surpresa, spoiler, desfecho, babado]
cancelado:
  senses:
    desmarcado:
      class: adj.
      text: Que deixou de valer ou não vai mais acontecer.
      example: O painel mostrava seis voos cancelados por causa da neblina.
      synonyms: [anulado, desmarcado]
      antonyms: [confirmado]
    rejeitado:
      class: adj.
      labels: [slang, internet, brazil, portugal]
      text: Rejeitado por muita gente nas redes depois de dizer ou fazer algo tido como inaceitável.
      example: O humorista está cancelado por causa de uma piada antiga.
      synonyms: [boicotado]
  family: [cancelar, cancelamento]
  associated: [exposed, hater, polêmica, passar pano]
fandom:
  syllables: none
  senses:
    fas:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Comunidade dos admiradores de um artista, de uma série ou de um livro.
      example: O fandom virou a noite votando para a banda ganhar o prêmio.
      synonyms: [fã-clube]
  broader: [comunidade]
  part: [fã]
  associated: [ídolo, fanfic, shippar, panfletar]
panfletar:
  senses:
    distribuir:
      class: v.t./i.
      text: Distribuir folhetos de propaganda na rua.
      example: Os candidatos panfletaram na saída do metrô.
    recomendar:
      class: v.t.
      labels: [slang, internet, brazil]
      text: Recomendar a todo mundo, com insistência, algo de que se é fã.
      example: Vou panfletar esse livro até vocês lerem.
      synonyms: [divulgar, promover]
  family: [panfleto, panfletagem]
  associated: [propaganda, campanha, fandom, hype]
militar:
  senses:
    forcas-armadas:
      class: adj.
      text: Que tem a ver com as forças armadas ou com a guerra.
      example: Meu primo fez o serviço militar aos dezoito anos.
      antonyms: [civil]
    soldado:
      class: s.2g.
      text: Pessoa que serve nas forças armadas.
      example: Os militares ajudaram no resgate depois da enchente.
      antonyms: [civil]
    lutar:
      class: v.i.
      text: Trabalhar ativamente por uma causa ou por um partido.
      example: Ela milita no movimento estudantil desde o colégio.
    dar-licao:
      class: v.i.
      labels: [slang, internet, ironic, brazil]
      text: Dar lição de moral sobre temas sociais, muitas vezes fora de hora.
      example: Era só uma receita de bolo, e já vieram militar nos comentários.
      synonyms: [problematizar]
  family: [militante, militância, militarismo]
  associated: [exército, soldado, quartel, farda, textão, lacração]
pov:
  syllables: none
  senses:
    ponto-vista:
      class: s.m.
      labels: [slang, internet, brazil, portugal]
      text: Vídeo ou legenda que convida quem assiste a se imaginar dentro de uma situação.
      example: Ela gravou um pov de quem chega atrasado à própria festa.
  associated: [ponto de vista, vídeo, legenda, meme, encenação]
bait:
  syllables: none
  senses:
    isca:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Publicação falsa ou provocadora, feita de propósito para atrair cliques e respostas irritadas.
      example: Ele disse que feijão vai por baixo do arroz e todo mundo caiu no bait.
      synonyms: [isca, provocação]
  associated: [trollar, engajamento, fake, pegadinha, treta]
fake:
  syllables: none
  senses:
    falso:
      class: adj.
      labels: [slang, internet, brazil, portugal]
      text: Que foi feito para parecer verdadeiro, mas não é.
      example: Essa foto do tubarão na avenida é fake.
      synonyms: [falso, forjado, fajuto]
      antonyms: [verdadeiro, autêntico]
    perfil:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Perfil de rede social que esconde quem é o seu verdadeiro dono.
      example: Criou um fake só para ver as fotos da ex.
  associated: [boato, montagem, mentira, stalkear, bait]
  expression: [fake news]
passar pano:
  senses:
    limpar:
      class: loc.
      text: Limpar o chão ou um móvel com um tecido úmido.
      example: Não entra agora, que acabei de passar pano na cozinha.
    acobertar:
      class: loc.
      labels: [slang, internet, brazil]
      text: Arranjar desculpas para o erro de alguém de quem se gosta.
      example: O cantor foi grosseiro, mas os fãs correram para passar pano.
      synonyms: [acobertar, relevar]
      antonyms: [condenar]
  associated: [faxina, fazer vista grossa, desculpa, cancelado, fandom]
só que não:
  senses:
    ironia:
      class: loc.
      labels: [slang, internet, ironic, brazil]
      text: Fecho que desmente a frase anterior e mostra que ela era ironia.
      example: O trânsito hoje estava uma delícia, só que não.
      synonyms: [sqn]
  associated: [ironia, sarcasmo, deboche, uma ova]
é sobre isso:
  senses:
    concordancia:
      class: loc.
      labels: [slang, internet, brazil]
      text: Frase usada para aprovar o que foi dito ou para aceitar uma situação, às vezes com ironia.
      example: Passei o domingo de pijama, e é sobre isso.
  associated: [concordar, aceitação, mood, quem nunca, bordão]
de milhões:
  senses:
    excelente:
      class: loc.
      labels: [slang, internet, brazil]
      text: Diz-se do que é tão bom que parece valer uma fortuna.
      example: Minha mãe fez um almoço de milhões.
      synonyms: [excelente, sensacional, top]
      antonyms: [de centavos]
  associated: [zero defeitos, arrasar, elogio, luxo]
surto coletivo:
  senses:
    moda-absurda:
      class: loc.
      labels: [slang, internet, humorous, brazil]
      text: Moda ou acontecimento tão absurdo que, tempos depois, custa acreditar que todo mundo aderiu.
      example: Usar vestido por cima da calça foi um surto coletivo.
  associated: [febre, moda, mania, cringe, hype]
vergonha alheia:
  senses:
    constrangimento:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Mal-estar que se sente ao ver outra pessoa fazer papel ridículo.
      example: Mudei de canal de tanta vergonha alheia.
  broader: [constrangimento]
  associated: [cringe, pagar mico, vexame, sem noção, climão]
gatilho:
  senses:
    arma:
      class: s.m.
      text: Peça que se puxa com o dedo para disparar uma arma.
      example: O atleta respirou fundo antes de apertar o gatilho.
    estimulo:
      class: s.m.
      labels: [figurative]
      text: Aquilo que desencadeia uma reação, uma crise ou uma lembrança dolorosa.
      example: Dormir mal é um gatilho para a minha enxaqueca.
      synonyms: [estopim]
    saudade:
      class: s.m.
      labels: [slang, internet, humorous, brazil]
      text: Qualquer coisa que desperte de repente saudade, inveja ou vontade.
      example: Foto de praia em plena terça me dá gatilho.
  family: [engatilhar]
  whole: [arma]
  associated: [disparo, trauma, ansiedade, bad]
dorameiro:
  senses:
    fa:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Pessoa apaixonada por séries asiáticas, como as coreanas e as japonesas.
      example: Minha tia virou dorameira e já sabe agradecer em coreano.
  family: [dorama]
  broader: [fã]
  associated: [maratonar, série, fandom, otaku, shippar]
otaku:
  syllables: none
  senses:
    fa:
      class: s.2g.
      labels: [slang, brazil, portugal]
      text: Pessoa apaixonada por desenhos animados e quadrinhos japoneses.
      example: Os otakus chegaram ao evento vestidos como seus personagens favoritos.
  broader: [fã]
  associated: [anime, mangá, cosplay, nerd, fandom]
