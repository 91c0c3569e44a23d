oxe:
  vowel: closed
  senses:
    estranheza:
      class: interj.
      labels: [slang, northeast]
      text: Mostra estranheza, surpresa ou impaciência diante do que se vê ou se ouve.
      example: Oxe, e tu não ia viajar hoje?
      synonyms: [ué, uai]
  family: [oxente]
  associated: [vixe, eita, espanto, visse]
oxente:
  senses:
    espanto:
      class: interj.
      labels: [slang, northeast]
      text: Mostra espanto diante de algo que parece absurdo ou inesperado.
      example: Oxente, menino, que roupa de frio é essa?
      synonyms: [ué, uai, ora essa]
  family: [oxe]
  associated: [vixe, arriégua, surpresa, eita]
vixe:
  senses:
    susto:
      class: interj.
      labels: [slang, northeast]
      text: Mostra susto ou preocupação ao perceber um problema.
      example: Vixe, esqueci o cuscuz no fogo!
      synonyms: [xi, eita, nossa]
  associated: [oxe, oxente, susto]
  expression: [vixe maria]
arretado:
  senses:
    otimo:
      class: adj.
      labels: [slang, northeast]
      text: Muito bom, bonito ou digno de admiração.
      example: Eita sanfoneiro arretado!
      synonyms: [porreta, massa, excelente]
      antonyms: [peba]
    irritado:
      class: adj.
      labels: [slang, northeast]
      text: Com muita raiva de alguém ou de algo.
      example: Mainha ficou arretada com a bagunça.
      synonyms: [irritado, zangado, retado]
  family: [arretar]
  associated: [cabra da peste, oxente, pai d'égua, tri]
aperreado:
  senses:
    aflito:
      class: adj.
      labels: [slang, northeast]
      text: Aflito por causa de um problema, da pressa ou da falta de dinheiro.
      example: Ando aperreado com tanta conta para pagar.
      synonyms: [aflito, agoniado, preocupado]
      antonyms: [sossegado]
  family: [aperrear, aperreio]
  associated: [avexado, perrengue, liso]
aperrear:
  senses:
    incomodar:
      class: v.t.
      labels: [slang, northeast]
      text: Tirar o sossego de alguém com pedidos, barulho ou preocupações.
      example: Não aperreie seu avô, que ele está cochilando.
      synonyms: [amolar, aborrecer, importunar, azucrinar]
  family: [aperreio, aperreado]
  associated: [encher o saco, arengar, paciência]
avexado:
  senses:
    apressado:
      class: adj.
      labels: [slang, northeast]
      text: Com muita pressa e sem paciência para esperar.
      example: Para onde tu vai tão avexado?
      synonyms: [apressado, afobado, impaciente]
      antonyms: [calmo]
  family: [avexar]
  associated: [pressa, aperreado, correria]
abestado:
  senses:
    bobo:
      class: adj.
      labels: [slang, pejorative, northeast]
      text: Que age feito bobo ou acredita em tudo.
      example: Deixa de ser abestado, que ninguém vende carro por esse preço.
      synonyms: [bobo, abestalhado, tolo, leso, tabacudo]
      antonyms: [esperto]
  family: [besta, besteira]
  associated: [mané, mangar]
mangar:
  senses:
    zombar:
      class: v.t.
      labels: [slang, northeast]
      text: Rir de alguém, fazendo pouco dele.
      example: Escorreguei na calçada e o povo ficou mangando de mim.
      synonyms: [zombar, caçoar, zoar, tirar sarro]
  family: [mangação]
  associated: [frescar, gaiato, deboche]
arengar:
  senses:
    brigar:
      class: v.i.
      labels: [slang, northeast]
      text: Brigar ou implicar com alguém por coisa pequena.
      example: Esses dois passam o dia arengando pelo controle da televisão.
      synonyms: [implicar, brigar, discutir]
    discursar:
      class: v.t./i.
      labels: [formal]
      text: Fazer um discurso longo ou inflamado para um grupo.
      example: O general arengou às tropas antes da batalha.
      synonyms: [discursar]
  family: [arenga, arengueiro]
  associated: [picuinha, aperrear, tretar]
cabra da peste:
  senses:
    valente:
      class: loc.
      labels: [slang, northeast]
      text: Homem valente, que enfrenta qualquer dificuldade.
      example: Meu avô era cabra da peste e criou dez filhos no sertão.
  associated: [cabra, coragem, valente, arretado, sertanejo]
mainha:
  senses:
    mae:
      class: s.f.
      labels: [informal, affectionate, northeast]
      text: Jeito carinhoso de chamar a própria mãe.
      example: Ninguém faz cuscuz como mainha.
      synonyms: [mamãe]
  family: [mãe]
  associated: [painho, voinha, dengo, bênção]
painho:
  senses:
    pai:
      class: s.m.
      labels: [informal, affectionate, northeast]
      text: Jeito carinhoso de chamar o próprio pai.
      example: Painho vem me buscar na rodoviária.
      synonyms: [papai]
  family: [pai]
  associated: [mainha, voinho, família, bênção]
visse:
  senses:
    reforco:
      class: interj.
      labels: [slang, northeast]
      text: Fecha a frase para reforçar um aviso ou um pedido, como quem pergunta “ouviu?”.
      example: Leva o guarda-chuva, visse?
      synonyms: [viu]
  associated: [oxe, tá ligado, aviso, sotaque]
pirangueiro:
  senses:
    avarento:
      class: adj.
      labels: [slang, pejorative, pernambuco]
      text: Que evita gastar dinheiro a todo custo.
      example: É tão pirangueiro que atravessa a cidade a pé para poupar a passagem.
      synonyms: [pão-duro, sovina, mão de vaca]
      antonyms: [mão-aberta]
  family: [pirangagem]
  associated: [avareza, grana, economizar]
tabacudo:
  senses:
    bobo:
      class: adj.
      labels: [slang, pejorative, pernambuco]
      text: Que vive dizendo ou fazendo bobagem.
      example: Deixa de ser tabacudo e desce desse muro.
      synonyms: [bobo, abestalhado, abestado]
  associated: [leseira, besteira, mané, mangar]
gaia:
  senses:
    traicao:
      class: s.f.
      labels: [slang, humorous, northeast]
      text: Traição no namoro ou no casamento.
      example: Levou gaia e foi chorar ouvindo brega.
      synonyms: [chifre, traição]
  associated: [pular a cerca, sofrência, ciúme, talarico]
  expression: [levar gaia]
buliçoso:
  senses:
    agitado:
      class: adj.
      text: Que se mexe muito e não para quieto.
      example: Um bando buliçoso de pardais pousou no quintal.
      synonyms: [irrequieto, agitado]
      antonyms: [quieto]
    mexedor:
      class: adj.
      labels: [informal, northeast]
      text: Que mexe em tudo, principalmente no que não é seu.
      example: Menino buliçoso, larga a minha bolsa!
  family: [bulir, bulício]
  associated: [traquina, curioso, enxerido]
muriçoca:
  vowel: open
  senses:
    mosquito:
      class: s.f.
      labels: [informal, northeast]
      text: Mosquito que zumbe no ouvido e pica, sobretudo à noite.
      example: As muriçocas não me deixaram dormir.
      synonyms: [pernilongo, carapanã, melga]
  broader: [mosquito, inseto]
  associated: [picada, mosquiteiro, repelente, coceira]
pantim:
  senses:
    manha:
      class: s.m.
      labels: [slang, northeast]
      text: Manha ou drama de quem cria dificuldade por pouca coisa.
      example: Deixa de pantim e toma logo esse remédio.
      synonyms: [frescura, manha, drama]
  associated: [piti, mimimi, chilique, botar boneco]
resenha:
  senses:
    critica:
      class: s.f.
      text: Texto que resume e avalia um livro, um filme ou outra obra.
      example: Li uma resenha tão boa que comprei o romance.
      synonyms: [crítica, recensão]
    conversa:
      class: s.f.
      labels: [slang, brazil]
      text: Conversa ou encontro animado entre amigos, cheio de casos e piadas.
      example: A resenha depois do futebol dura mais que o jogo.
      synonyms: [papo, bate-papo]
    graca:
      class: s.f.
      labels: [slang, northeast]
      text: Pessoa ou situação muito engraçada.
      example: Teu tio dançando é uma resenha.
  family: [resenhar, resenhista, resenheiro]
  associated: [livro, resumo, zoeira, galera]
rebolar no mato:
  senses:
    descartar:
      class: loc.
      labels: [slang, ceara]
      text: Jogar fora o que não serve mais, ainda que seja na lixeira.
      example: Esse leite azedou, pode rebolar no mato.
      synonyms: [jogar fora, descartar]
      antonyms: [guardar]
  associated: [lixo, lixeira, tralha, faxina]
arriégua:
  senses:
    espanto:
      class: interj.
      labels: [slang, ceara]
      text: Mostra espanto, admiração ou aborrecimento, conforme o tom.
      example: Arriégua, macho, que calor é esse?
      synonyms: [caramba, eita, oxente]
  associated: [égua, macho, vixe, espanto]
macho:
  senses:
    animal:
      class: s.m.
      text: Animal do sexo masculino.
      example: Entre os pavões, é o macho que tem a cauda colorida.
      antonyms: [fêmea]
    valente:
      class: adj.
      labels: [informal, brazil]
      text: Que mostra ou quer mostrar valentia.
      example: Ele era muito macho até a barata voar.
      synonyms: [valente, valentão]
    vocativo:
      class: s.m.
      labels: [slang, ceara]
      text: Jeito de chamar um amigo ou qualquer homem com quem se conversa.
      example: Macho, tu viu o jogo ontem?
      synonyms: [cara, mano]
  family: [machismo, machista, machão]
  associated: [masculino, casal]
leso:
  senses:
    bobo:
      class: adj.
      labels: [slang, pejorative, north, northeast]
      text: Que é distraído ou demora a entender as coisas.
      example: Tu é leso, é? Os óculos estão na tua testa!
      synonyms: [bobo, abestado, lerdo, avoado]
      antonyms: [esperto]
  vowel: open
  family: [leseira]
  associated: [moscar, no mundo da lua, tanso]
fuleiro:
  senses:
    ordinario:
      class: adj.
      labels: [slang, pejorative, brazil]
      text: De má qualidade e pouco valor.
      example: O guarda-chuva fuleiro virou no primeiro vento.
      synonyms: [ordinário, fajuto, peba, chinfrim]
    sem-palavra:
      class: adj.
      labels: [slang, northeast]
      text: Que não leva nada a sério ou não cumpre o que promete.
      example: Cabra fuleiro, disse que vinha e não veio.
  family: [fuleiragem]
  associated: [mixuruca, gaiato, vacilão]
frescar:
  senses:
    brincar:
      class: v.t./i.
      labels: [slang, ceara]
      text: Fazer graça com alguém, provocando de brincadeira.
      example: Se zangue não, eu estava só frescando.
      synonyms: [zoar, brincar, tirar sarro]
  associated: [mangar, gaiato, fuleiragem, zoeira]
gaiato:
  senses:
    brincalhao:
      class: adj.
      labels: [informal, brazil]
      text: Que faz graça de tudo e tem sempre uma piada pronta.
      example: Um passageiro gaiato pediu ao piloto para descer na próxima.
      synonyms: [brincalhão, engraçado, gozador]
      antonyms: [sério, sisudo]
  family: [gaiatice]
  associated: [frescar, mangar, piada]
  expression: [entrar de gaiato]
amostrado:
  senses:
    exibido:
      class: adj.
      labels: [slang, northeast]
      text: Que gosta de aparecer e de chamar a atenção.
      example: Esse menino fica todo amostrado quando chega visita.
      synonyms: [exibido, metido]
      antonyms: [discreto, acanhado]
  family: [amostrar, mostrar]
  associated: [tirar onda, pavulagem, biscoiteiro]
barril:
  senses:
    recipiente:
      class: s.m.
      text: Recipiente grande e bojudo, de madeira ou metal, para guardar líquidos.
      example: A cachaça envelhece em barris de carvalho.
      synonyms: [barrica, tonel]
    dificil:
      class: adj.
      labels: [slang, bahia]
      text: Muito difícil ou arriscado e, conforme o tom, impressionante.
      example: Subir essa ladeira ao meio-dia é barril.
  broader: [recipiente]
  associated: [vinho, chope, petróleo, perrengue]
  expression: [barril dobrado, barril de pólvora]
brocar:
  senses:
    furar:
      class: v.t.
      text: Abrir um furo com uma ferramenta que gira.
      example: O marceneiro brocou a tábua para passar o parafuso.
      synonyms: [furar, perfurar]
    arrasar:
      class: v.i.
      labels: [slang, bahia]
      text: Sair-se muito bem em alguma coisa.
      example: Minha filha brocou no vestibular.
      synonyms: [arrasar, mitar, arrebentar]
  family: [broca]
  associated: [furadeira, porreta, retado]
retado:
  senses:
    irritado:
      class: adj.
      labels: [slang, bahia]
      text: Muito zangado com alguém ou com alguma coisa.
      example: Fiquei retado quando o acarajé acabou na minha vez.
      synonyms: [irritado, arretado, pistola]
    excelente:
      class: adj.
      labels: [slang, bahia]
      text: Muito bom ou muito capaz no que faz.
      example: Ela é uma percussionista retada.
      synonyms: [porreta, brabo]
  family: [retar]
  associated: [brocar, barril, oxe]
comer água:
  senses:
    beber:
      class: loc.
      labels: [slang, humorous, bahia]
      text: Tomar bebida alcoólica em boa quantidade.
      example: Passaram o domingo comendo água na praia.
      synonyms: [encher a cara, tomar todas]
  broader: [beber]
  associated: [birita, breja, porre, boteco]
baba:
  senses:
    saliva:
      class: s.f.
      text: Saliva que escorre da boca, ou gosma parecida com ela.
      example: Acordei com o travesseiro molhado de baba.
      synonyms: [saliva]
    futebol:
      class: s.m.
      labels: [slang, bahia]
      text: Partida de futebol entre amigos.
      example: Sábado tem baba na praia, quando a maré baixar.
      synonyms: [pelada, racha]
  family: [babar, babador, babão]
  associated: [bebê, quiabo, futebol]
  expression: [bater um baba, baba de moça]
lá ele:
  senses:
    duplo-sentido:
      class: loc.
      labels: [slang, humorous, bahia]
      text: Resposta rápida para afastar de si uma frase de duplo sentido ou uma coisa ruim, como quem diz “outro, não eu”.
      example: Eu, ser demitido? Lá ele!
  associated: [duplo sentido, trocadilho, malícia, oxe, zoeira]
porreta:
  vowel: closed
  senses:
    otimo:
      class: adj.
      labels: [slang, northeast]
      text: Que é muito bom, competente ou agradável.
      example: Tive uma professora porreta, que me fez gostar de ler.
      synonyms: [arretado, retado, massa, excelente]
      antonyms: [peba]
  associated: [brocar, cabra da peste, elogio, pai d'égua]
gastura:
  senses:
    aflicao:
      class: s.f.
      labels: [informal, northeast, minas-gerais, espirito-santo]
      text: Aflição no corpo, como o arrepio causado por certos ruídos ou um enjoo no estômago.
      example: Garfo raspando no prato me dá uma gastura!
      synonyms: [aflição, agonia, mal-estar]
  associated: [arrepio, azia, nervoso, aperreado]
arrudiar:
  senses:
    contornar:
      class: v.t./i.
      labels: [slang, northeast]
      text: Dar a volta por fora de um lugar em vez de passar por dentro.
      example: Acabei de lavar a sala, vai ter que arrudiar pelo quintal.
      synonyms: [contornar, rodear, arrodear]
  associated: [volta, desvio, caminho, rodeio]
peba:
  vowel: open
  senses:
    tatu:
      class: s.m.
      labels: [northeast]
      text: Tatu de casco amarelado e pelos ralos, comum no sertão.
      example: O peba cavou um buraco no meio do roçado.
      synonyms: [tatupeba]
    ruim:
      class: adj.
      labels: [slang, pejorative, northeast]
      text: De qualidade muito baixa.
      example: Comprei um fone peba que só toca de um lado.
      synonyms: [fuleiro, ordinário, fajuto]
      antonyms: [arretado]
  broader: [tatu]
  associated: [sertão, toca, mixuruca]
estribado:
  senses:
    apoiado:
      class: adj.
      labels: [formal]
      text: Que se apoia em algo firme, como uma lei ou uma prova.
      example: O pedido está estribado em documentos.
      synonyms: [apoiado, fundamentado]
    rico:
      class: adj.
      labels: [slang, northeast]
      text: Que está com muito dinheiro.
      example: Recebeu o décimo terceiro e está estribado.
      synonyms: [endinheirado, rico]
      antonyms: [liso]
  family: [estribar, estribo]
  associated: [grana, bufunfa]
botar boneco:
  senses:
    criar-caso:
      class: loc.
      labels: [slang, ceara]
      text: Criar caso, fazer confusão ou dificultar as coisas.
      example: O menino botou boneco para não tomar banho.
      synonyms: [criar caso, encrencar]
  associated: [birra, pantim, arengar, barraco]
marmota:
  vowel: open
  senses:
    animal:
      class: s.f.
      text: Roedor gorducho de regiões frias, que passa o inverno dormindo na toca.
      example: A marmota só reaparece quando a neve derrete.
    esquisitice:
      class: s.f.
      labels: [slang, northeast]
      text: Coisa, roupa ou atitude esquisita, que causa riso ou desconfiança.
      example: Que marmota é essa de usar bota na praia?
      synonyms: [esquisitice, presepada]
  broader: [roedor]
  associated: [toca, hibernar, esquilo, mangar]
dindim:
  senses:
    dinheiro:
      class: s.m.
      labels: [slang, humorous, brazil]
      text: Dinheiro, dito em tom de brincadeira.
      example: Hoje cai o dindim na conta.
      synonyms: [grana, bufunfa, tutu]
    gelado:
      class: s.m.
      labels: [informal, northeast]
      text: Suco congelado num saquinho comprido, que se chupa por uma das pontas.
      example: A vizinha vende dindim de coco e de cajá.
      synonyms: [sacolé, geladinho, chupe-chupe]
  associated: [moeda, salário, picolé, calor]
égua:
  senses:
    animal:
      class: s.f.
      text: Fêmea adulta do cavalo.
      example: A égua pastava ao lado do potro.
    espanto:
      class: interj.
      labels: [slang, para]
      text: Mostra espanto, alegria, raiva ou quase qualquer emoção, conforme o tom.
      example: Égua, que açaí gostoso!
      synonyms: [caramba, nossa, eita]
  broader: [equino]
  associated: [cavalo, potro, relinchar, arriégua]
  expression: [pai d'égua, lavar a égua]
pai d'égua:
  senses:
    otimo:
      class: loc.
      labels: [slang, north, ceara]
      text: Diz-se do que é bom demais.
      example: O passeio de barco foi pai d'égua.
      synonyms: [excelente, arretado, massa, chibata]
  associated: [égua, elogio, porreta, tri]
maninho:
  senses:
    irmao:
      class: s.m.
      labels: [informal, affectionate]
      text: Jeito carinhoso de chamar um irmão, sobretudo o mais novo.
      example: Ela não larga o maninho desde que ele nasceu.
      synonyms: [irmãozinho]
    vocativo:
      class: s.m.
      labels: [slang, affectionate, north]
      text: Jeito amigável de chamar qualquer pessoa, conhecida ou não.
      example: Maninho, que horas sai o barco?
      synonyms: [amigo, parceiro]
    esteril:
      class: adj.
      labels: [literary]
      text: Diz-se do terreno que não é cultivado ou nada produz.
      example: Só crescia mato naquelas terras maninhas.
      synonyms: [estéril, inculto]
      antonyms: [fértil]
  family: [mano]
  associated: [irmão, égua, parça]
carapanã:
  senses:
    mosquito:
      class: s.m.
      labels: [informal, north]
      text: Mosquito de pernas compridas que suga sangue, comum perto de rios e igarapés.
      example: Fecha a janela, que é hora dos carapanãs.
      synonyms: [pernilongo, muriçoca]
  broader: [mosquito, inseto]
  associated: [mosquiteiro, picada, igarapé, repelente]
pavulagem:
  senses:
    exibicao:
      class: s.f.
      labels: [slang, north]
      text: Jeito convencido de quem gosta de se exibir e de contar vantagem.
      example: Comprou uma lancha e agora está cheio de pavulagem.
      synonyms: [gabolice, ostentação, fanfarronice]
      antonyms: [modéstia]
  associated: [amostrado, tirar onda, vaidade, banga]
pitiú:
  senses:
    cheiro:
      class: s.m.
      labels: [slang, north]
      text: Cheiro forte de peixe ou de ovo cru.
      example: Passa limão na mão para tirar o pitiú.
  broader: [cheiro]
  associated: [peixe, ovo, catinga, fedor, mercado]
brocado:
  senses:
    tecido:
      class: s.m.
      text: Tecido de seda com desenhos em relevo, muitas vezes em fios de ouro ou prata.
      example: As cortinas do teatro são de brocado.
    faminto:
      class: adj.
      labels: [slang, north]
      text: Com muita fome.
      example: Serve logo esse tambaqui, que eu estou brocado.
      synonyms: [faminto, esfomeado]
      antonyms: [satisfeito]
  broader: [tecido]
  associated: [seda, fome, larica, rango]
maceta:
  vowel: closed
  senses:
    ferramenta:
      class: s.f.
      text: Martelo curto e pesado com que pedreiros e escultores batem no cinzel.
      example: Abriu o rasgo na parede com maceta e talhadeira.
    enorme:
      class: adj.
      labels: [slang, amazonas]
      text: De tamanho muito maior que o normal.
      example: Pescaram um pirarucu maceta.
      synonyms: [enorme, gigante, imenso]
  broader: [martelo]
  associated: [marreta, cinzel, baita]
chibata:
  senses:
    vara:
      class: s.f.
      text: Vara fina ou chicote usado para bater ou para tocar animais.
      example: O bom cavaleiro não precisa de chibata.
      synonyms: [chicote, açoite]
    otimo:
      class: adj.
      labels: [slang, amazonas]
      text: Muito bom ou muito divertido.
      example: A festa do boi foi chibata!
      synonyms: [ótimo, pai d'égua, massa]
  family: [chibatada]
  associated: [vara, cavalo]
  expression: [chibata no balde]
de bubuia:
  senses:
    boiando:
      class: loc.
      labels: [slang, north]
      text: Boiando ao sabor da correnteza, ou descansando sem nenhuma preocupação.
      example: Passei o domingo de bubuia no igarapé.
      synonyms: [à deriva, de boa]
  associated: [boiar, rio, igarapé, descanso]
até o tucupi:
  senses:
    cheio:
      class: loc.
      labels: [slang, north]
      text: Até o limite, sem que caiba mais nada.
      example: Não posso sair, estou até o tucupi de trabalho.
      synonyms: [até o pescoço, até a tampa]
  associated: [tucupi, lotado, atarefado, de saco cheio]
mas quando:
  senses:
    negacao:
      class: loc.
      labels: [slang, para]
      text: Resposta que nega algo ou mostra que não se acredita naquilo.
      example: Ele, acordar cedo? Mas quando!
      synonyms: [que nada, até parece]
  associated: [égua, uma ova, dúvida, negação]
panema:
  senses:
    azarado:
      class: adj.
      labels: [informal, north]
      text: Que anda sem sorte, sobretudo na pesca ou na caça.
      example: Estou panema, faz três dias que não pego um peixe.
      synonyms: [azarado, pé-frio]
      antonyms: [sortudo]
  associated: [azar, pescador, urucubaca, ribeirinho]
éguas:
  senses:
    espanto:
      class: interj.
      labels: [slang, maranhao]
      text: Mostra surpresa ou admiração diante de algo fora do comum.
      example: Éguas, como a maré subiu depressa!
      synonyms: [caramba, nossa, eita]
  associated: [égua, arriégua, espanto, oxente]
macaxeira:
  senses:
    raiz:
      class: s.f.
      labels: [north, northeast]
      text: Raiz de casca marrom e polpa clara que se come cozida, frita ou em bolos.
      example: No jantar teve macaxeira com carne de sol.
      synonyms: [aipim, mandioca]
  broader: [raiz]
  associated: [jerimum, tapioca, escondidinho, carne de sol, roça]
jerimum:
  senses:
    abobora:
      class: s.m.
      labels: [north, northeast]
      text: Fruto grande, de casca dura e polpa alaranjada, que cresce numa planta rasteira.
      example: Mainha põe jerimum no feijão.
      synonyms: [abóbora]
  broader: [legume]
  associated: [macaxeira, purê, moranga, feira]
