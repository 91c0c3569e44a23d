noob:
  syllables: none
  senses:
    novato:
      class: s.2g.
      labels: [slang, internet, pejorative, brazil, portugal, games]
      text: Jogador iniciante, ou que comete erros de quem acabou de começar.
      example: Só um noob cai no buraco logo no tutorial.
      synonyms: [novato, iniciante, principiante]
      antonyms: [veterano, craque]
  associated: [videogame, perna de pau, upar, nabo]
nerfar:
  senses:
    enfraquecer:
      class: v.t.
      labels: [slang, internet, brazil, games]
      text: Tirar força de um personagem ou de uma arma para equilibrar o jogo.
      example: Nerfaram meu mago na última atualização.
      synonyms: [enfraquecer]
      antonyms: [buffar]
  associated: [apelão, atualização, personagem, equilíbrio]
buffar:
  syllables: none
  senses:
    fortalecer:
      class: v.t.
      labels: [slang, internet, brazil, games]
      text: Deixar mais forte um personagem, uma arma ou um poder.
      example: Essa poção buffa o time inteiro por um minuto.
      synonyms: [fortalecer, turbinar]
      antonyms: [nerfar]
  associated: [upar, bônus, poder, personagem]
upar:
  senses:
    evoluir:
      class: v.t./i.
      labels: [slang, internet, brazil, games]
      text: Subir de nível num jogo, ganhando força e novas habilidades.
      example: Passei o feriado upando minha arqueira.
      synonyms: [evoluir]
    enviar:
      class: v.t.
      labels: [slang, internet, brazil]
      text: Enviar um arquivo do aparelho para a internet.
      example: Já upei as fotos na pasta da turma.
      synonyms: [subir, carregar]
      antonyms: [baixar]
  associated: [nível, farmar, experiência, buffar, upload]
farmar:
  senses:
    acumular:
      class: v.t./i.
      labels: [slang, internet, brazil, games]
      text: Repetir tarefas num jogo para juntar moedas, itens ou pontos.
      example: Farmei ouro a noite toda para comprar a espada.
  broader: [acumular]
  associated: [upar, moeda, item, missão]
  expression: [farmar aura]
rushar:
  syllables: none
  senses:
    atacar:
      class: v.t./i.
      labels: [slang, internet, brazil, games]
      text: Partir depressa para cima do adversário, antes que ele se prepare.
      example: Vamos rushar a base deles logo no começo.
      antonyms: [camperar]
    apressar:
      class: v.t.
      labels: [slang, internet, brazil]
      text: Fazer algo correndo, só para chegar logo ao fim.
      example: Rushei a campanha em dois dias e nem entendi a história.
  associated: [atacar, pressa, partida, zerar]
tiltar:
  senses:
    descontrolar:
      class: v.i.
      labels: [slang, internet, brazil, games]
      text: Ficar tão irritado que se perde o controle e se começa a jogar pior.
      example: Depois da terceira derrota, ele tiltou e saiu da partida.
      synonyms: [pistolar, descontrolar-se]
  family: [tilt, tiltado]
  associated: [raiva, derrota, coringar, frustração]
camperar:
  senses:
    emboscar:
      class: v.i.
      labels: [slang, internet, brazil, games]
      text: Ficar escondido num canto do mapa, esperando o adversário passar para atacá-lo.
      example: Ele só ganha porque fica camperando atrás da porta.
      antonyms: [rushar]
  associated: [tocaia, emboscada, esconderijo, apelão]
lagar:
  senses:
    tanque:
      class: s.m.
      text: Tanque ou oficina onde se espremem uvas ou azeitonas para fazer vinho ou azeite.
      example: Na vindima, a família inteira pisa as uvas no lagar.
    travar:
      class: v.i.
      labels: [slang, internet, brazil, games]
      text: Responder com atraso ou aos trancos, em geral por causa da conexão ruim.
      example: O jogo lagou bem na hora do pênalti.
      synonyms: [travar, engasgar]
  associated: [uva, azeite, vindima, conexão, lentidão, bugar]
bugar:
  senses:
    falhar:
      class: v.i.
      labels: [slang, internet, brazil]
      text: Passar a funcionar de um jeito errado ou estranho, falando de jogo, programa ou aparelho.
      example: O aplicativo bugou e pediu a mesma pizza três vezes.
      synonyms: [falhar, dar pau]
    confundir:
      class: v.t./i.
      labels: [slang, humorous, brazil]
      text: Ficar ou deixar tão confuso que o raciocínio para.
      example: A professora fez a pergunta em inglês e eu buguei.
  family: [bug, bugado]
  associated: [travar, erro, pifar, dar branco]
bugado:
  senses:
    defeituoso:
      class: adj.
      labels: [slang, internet, brazil]
      text: Diz-se de jogo, programa ou aparelho cheio de falhas.
      example: O jogo saiu tão bugado que os cavalos voam.
      synonyms: [defeituoso]
    confuso:
      class: adj.
      labels: [slang, humorous, brazil]
      text: Sem conseguir entender o que acabou de ver ou ouvir.
      example: Saí bugado do cinema com aquele final.
      synonyms: [confuso, atordoado]
  family: [bug, bugar]
  associated: [erro, travar, atualização]
apelão:
  senses:
    forte-demais:
      class: adj.
      labels: [slang, brazil, games]
      text: Tão forte, ou tão dado a golpes baixos, que torna a disputa injusta.
      example: Não vale escolher esse lutador, ele é muito apelão.
      synonyms: [roubado]
  family: [apelar, apelação]
  associated: [nerfar, vantagem, golpe, fliperama]
gg:
  syllables: none
  senses:
    bom-jogo:
      class: interj.
      labels: [slang, internet, brazil, portugal, games]
      text: Cumprimento de fim de partida que quer dizer “bom jogo”, usado também quando algo já está decidido.
      example: Derrubamos a última torre, gg, pessoal!
  associated: [partida, vitória, derrota, cumprimento, deu bom]
npc:
  syllables: none
  senses:
    personagem:
      class: s.m.
      labels: [games]
      text: Personagem de um jogo que não é controlado por nenhum jogador.
      example: Fale com o npc da taverna para receber a missão.
    figurante:
      class: s.2g.
      labels: [slang, internet, pejorative, brazil, portugal]
      text: Pessoa que parece viver no automático, sem opinião nem reação própria.
      example: Antes do café eu sou um npc, só repito bom-dia.
  broader: [personagem]
  associated: [figurante, robô, videogame, maria vai com as outras]
intankável:
  syllables: none
  senses:
    insuportavel:
      class: adj.
      labels: [slang, internet, humorous, brazil]
      text: Impossível de aguentar, de tão ruim, absurdo ou engraçado.
      example: Esse calor de quarenta graus está intankável.
      synonyms: [insuportável, intolerável]
      antonyms: [suportável]
  associated: [aguentar, tiltar, coringar, de saco cheio]
farmar aura:
  senses:
    impressionar:
      class: loc.
      labels: [slang, internet, humorous, brazil]
      text: Fazer algo com estilo e ar de quem nem se esforça, para ganhar a admiração dos outros.
      example: Acertou a cesta de costas e saiu andando, só para farmar aura.
      antonyms: [pagar mico]
  associated: [farmar, carisma, tirar onda, mitar, pose]
ir de base:
  senses:
    morrer:
      class: loc.
      labels: [slang, internet, humorous, brazil]
      text: Morrer, no jogo ou fora dele, ou parar de funcionar de vez.
      example: Meu celular caiu na piscina e foi de base.
      synonyms: [ir de arrasta, bater as botas, morrer, pifar]
  associated: [deu ruim, gg, derrota, videogame]
ir de arrasta:
  senses:
    acabar:
      class: loc.
      labels: [slang, internet, humorous, brazil]
      text: Morrer ou chegar ao fim sem chance de volta.
      example: Esqueci de regar e a samambaia foi de arrasta.
      synonyms: [ir de base, bater as botas, morrer, acabar]
  associated: [deu ruim, fim, meme]
  expression: [ir de arrasta pra cima]
meter o louco:
  senses:
    fingir:
      class: loc.
      labels: [slang, brazil]
      text: Fingir que não entendeu ou inventar uma desculpa para escapar de uma obrigação.
      example: Na hora de dividir a conta, ele meteu o louco e foi ao banheiro.
      synonyms: [dar migué, fazer-se de desentendido]
    ousar:
      class: loc.
      labels: [slang, brazil]
      text: Agir por impulso, sem pensar nas consequências.
      example: Meti o louco e comprei a passagem para amanhã.
  associated: [migué, cara de pau, chutar o balde, caô]
meter o shape:
  syllables: none
  senses:
    malhar:
      class: loc.
      labels: [slang, internet, brazil]
      text: Treinar com dedicação até ficar com o corpo forte e definido.
      example: Todo janeiro eu prometo que vou meter o shape.
      synonyms: [entrar em forma]
  associated: [shape, malhar, academia, marombeiro, tá pago, glow up]
shape:
  syllables: none
  senses:
    corpo:
      class: s.m.
      labels: [slang, brazil]
      text: Forma do corpo, sobretudo quando trabalhado na academia.
      example: Com seis meses de treino, o shape começou a aparecer.
      synonyms: [físico, forma]
    prancha:
      class: s.m.
      labels: [sport]
      text: Tábua do skate, sobre a qual se apoiam os pés.
      example: Errou a manobra e partiu o shape ao meio.
  associated: [músculo, academia, sarado, marombeiro, skate]
  expression: [meter o shape]
marombeiro:
  senses:
    musculacao:
      class: s.m.
      labels: [slang, brazil]
      text: Pessoa que vive na academia levantando peso para ganhar músculos.
      example: Meu primo marombeiro levou frango com batata-doce para o casamento.
      synonyms: [maromba, rato de academia]
  associated: [musculação, shape, malhar, haltere, tá pago]
tá pago:
  senses:
    treino-feito:
      class: loc.
      labels: [slang, internet, brazil]
      text: Frase com que se anuncia que o exercício do dia foi cumprido.
      example: Cinco quilômetros debaixo de chuva, o de hoje tá pago.
  associated: [treino, academia, selfie, marombeiro, meter o shape]
brisado:
  senses:
    aereo:
      class: adj.
      labels: [slang, brazil]
      text: Com a cabeça longe, por distração, sono ou efeito de alguma substância.
      example: Saí do dentista meio brisado por causa do sedativo.
      synonyms: [aéreo, avoado, grogue]
      antonyms: [ligado, atento]
  family: [brisa, brisar]
  associated: [no mundo da lua, moscar, distração]
coringar:
  senses:
    surtar:
      class: v.i.
      labels: [slang, internet, humorous, brazil]
      text: Perder o juízo depois de acumular muita raiva ou frustração.
      example: Se a impressora travar mais uma vez, eu vou coringar.
      synonyms: [surtar, pirar, enlouquecer]
  family: [coringa]
  associated: [tiltar, pistolar, estresse, intankável]
amassar:
  senses:
    deformar:
      class: v.t.
      text: Tirar a forma de algo com aperto ou pancada, deixando dobras ou marcas.
      example: Amassou a carta e jogou no lixo.
      synonyms: [amarrotar, amolgar]
      antonyms: [desamassar, alisar]
    esmagar:
      class: v.t.
      text: Apertar um alimento até virar pasta.
      example: Amasse as bananas com um garfo.
      synonyms: [esmagar]
    vencer:
      class: v.t./i.
      labels: [slang, brazil]
      text: Vencer com muita folga ou ter um desempenho excelente.
      example: Nosso time amassou no segundo tempo.
      synonyms: [atropelar, arrasar, dominar]
    comer:
      class: v.t.
      labels: [slang, brazil]
      text: Comer tudo, com muita vontade.
      example: Cheguei do treino e amassei um prato de macarrão.
      synonyms: [devorar, traçar]
  family: [massa, amassado, amasso]
  associated: [papel, purê, sovar, mitar, rangar]
perrengue chique:
  senses:
    contratempo:
      class: loc.
      labels: [slang, internet, humorous, brazil]
      text: Contratempo que só acontece a quem está numa situação de luxo ou privilégio.
      example: Reclamar que o champanhe esquentou no barco é perrengue chique.
  broader: [perrengue]
  associated: [luxo, viagem, privilégio, patricinha]
rolê aleatório:
  senses:
    improvavel:
      class: loc.
      labels: [slang, internet, humorous, brazil]
      text: Situação que junta pessoas, lugares e fatos que não têm nada a ver uns com os outros.
      example: Saí para comprar pão e virei jurado de concurso de forró, que rolê aleatório.
  broader: [rolê]
  associated: [acaso, do nada, plot twist, inusitado]
zero defeitos:
  senses:
    perfeito:
      class: loc.
      labels: [slang, internet, brazil]
      text: Elogio a alguém ou a algo em que não se acha nada para criticar.
      example: Rede, sombra e água de coco, um sábado zero defeitos.
      synonyms: [perfeito, impecável]
  associated: [de milhões, top, elogio, arrasar]
quem nunca:
  senses:
    cumplicidade:
      class: loc.
      labels: [slang, internet, humorous, brazil]
      text: Pergunta que desculpa um pequeno erro, lembrando que todo mundo já fez igual.
      example: Procurei o celular com a lanterna do próprio celular, quem nunca?
  associated: [pagar mico, vacilo, gafe, é sobre isso]
de centavos:
  senses:
    fraco:
      class: loc.
      labels: [slang, internet, humorous, brazil]
      text: Diz-se da versão fraca ou decepcionante de alguma coisa.
      example: Prometeram um banquete e serviram um lanche de centavos.
      synonyms: [mixuruca, chinfrim, fuleiro]
      antonyms: [de milhões]
  associated: [decepção, flopar, uó, merreca]
topzera:
  syllables: none
  senses:
    excelente:
      class: adj.
      labels: [slang, humorous, brazil]
      text: Bom demais, dito com empolgação ou para imitar quem fala assim.
      example: O churrasco na cobertura foi topzera.
      synonyms: [ótimo, show, irado]
  family: [top]
  associated: [de milhões, faria limer, balada, empolgação]
pistolar:
  senses:
    irritar-se:
      class: v.i.
      labels: [slang, internet, humorous, brazil]
      text: Perder a paciência e sair reclamando com raiva.
      example: O técnico pistolou na entrevista depois do jogo.
      synonyms: [esbravejar, enfurecer-se, rodar a baiana]
  family: [pistola]
  associated: [raiva, textão, tretar, tiltar]
marmita:
  senses:
    recipiente:
      class: s.f.
      text: Pote com tampa em que se leva a refeição, e também a comida que vai nele.
      example: Levo marmita para o trabalho e economizo no almoço.
      synonyms: [quentinha]
    caso:
      class: s.f.
      labels: [slang, pejorative, brazil]
      text: Pessoa procurada só para encontros casuais, sem chance de namoro.
      example: Cansou de ser marmita e foi atrás de um amor de verdade.
  family: [marmiteiro, marmitaria]
  broader: [recipiente]
  associated: [almoço, rango, trampo, micro-ondas]
berro:
  vowel: open
  senses:
    grito:
      class: s.m.
      text: Grito muito alto de gente, ou a voz de animais como o bode e o bezerro.
      example: Deu um berro quando viu a barata.
      synonyms: [grito, brado, urro]
      antonyms: [sussurro]
    risada:
      class: interj.
      labels: [slang, internet, humorous, brazil]
      text: Reação escrita a algo tão engraçado ou chocante que dá vontade de gritar.
      example: Berro! Você mandou a figurinha para o chefe?
  family: [berrar, berreiro, berrante]
  associated: [susto, kkk, mds]
  expression: [aos berros]
aesthetic:
  syllables: none
  senses:
    harmonioso:
      class: adj.
      labels: [slang, internet, brazil, portugal]
      text: Que tem cores e detalhes combinando, como se fosse feito para sair bem na foto.
      example: Comprei potes de vidro para deixar a cozinha mais aesthetic.
      synonyms: [instagramável]
  associated: [estética, vibe, decoração, filtro, blogueirinha]
faria limer:
  syllables: none
  senses:
    financista:
      class: loc.
      labels: [slang, humorous, sao-paulo]
      text: Profissional do mercado financeiro paulistano, retratado de colete e com a fala cheia de termos em inglês.
      example: O faria limer chegou de patinete, falando de investimentos.
  associated: [investidor, colete, mauricinho, bolsa de valores, topzera]
blz:
  syllables: none
  senses:
    acordo:
      class: interj.
      labels: [slang, internet, brazil]
      text: Abreviação de “beleza”, escrita para concordar ou perguntar se está tudo bem.
      example: Passo aí às oito, blz?
      synonyms: [beleza, combinado, ok]
  associated: [vlw, tmj, firmeza, mensagem]
tlgd:
  syllables: none
  senses:
    entendeu:
      class: interj.
      labels: [slang, internet, brazil]
      text: Abreviação de “tá ligado”, escrita para conferir se o outro entendeu.
      example: É aquela padaria do lado da escola, tlgd?
      synonyms: [tá ligado]
  associated: [pprt, slk, sacar, entender]
