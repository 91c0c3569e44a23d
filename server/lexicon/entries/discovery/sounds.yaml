farfalhar:
  senses:
    ruido:
      class: v.i.
      text: Fazer o ruído leve de folhas, papéis ou tecidos que roçam uns nos outros.
      example: O bambuzal farfalhava como quem conta um segredo comprido.
      synonyms: [rumorejar, ciciar, ramalhar]
  family: [farfalhante, farfalho]
  associated: [folhagem, aragem, frondoso, seda, fru-fru, sussurro, onomatopeia]
burburinho:
  senses:
    vozes:
      class: s.m.
      text: Som confuso e contínuo de muita gente falando ao mesmo tempo.
      example: As luzes se apagaram, e o burburinho da plateia foi virando silêncio.
      synonyms: [zum-zum, rumor, murmurinho, vozerio, bulício]
      antonyms: [silêncio]
  family: [burburinhar]
  broader: [ruído]
  associated: [multidão, cochicho, feira, plateia, algazarra, murmúrio, tertúlia]
sussurro:
  senses:
    voz-baixa:
      class: s.m.
      text: Fala muito baixa, feita quase só de ar.
      example: Terminou a história num sussurro, porque a filha já dormia.
      synonyms: [cochicho, murmúrio, cicio]
      antonyms: [grito, berro, brado]
  family: [sussurrar, sussurrante]
  broader: [som]
  associated: [segredo, confidência, ouvido, ciciar, farfalhar, surdina]
murmúrio:
  senses:
    som-baixo:
      class: s.m.
      text: Som baixo e contínuo, como o da água que corre ou o de vozes distantes.
      example: Armamos a rede onde se ouvia melhor o murmúrio do riacho.
      synonyms: [sussurro, rumorejo, murmurinho, rumor]
      antonyms: [estrondo]
  family: [murmurar, murmurante, murmurejar]
  broader: [som]
  associated: [regato, marulho, burburinho, gorgolejar, quietude]
ciciar:
  senses:
    sussurrar:
      class: v.t./i.
      labels: [literary]
      text: Soar ou dizer bem baixinho, com um leve chiado.
      example: O vento ciciava no capim alto, e nada mais se mexia.
      synonyms: [sussurrar, murmurar, cochichar, rumorejar]
      antonyms: [gritar, bradar]
  family: [cicio, ciciante]
  associated: [zéfiro, aragem, farfalhar, sibilar, segredar, cigarra]
crepitar:
  senses:
    estalar:
      class: v.i.
      text: Dar pequenos estalos seguidos, como a lenha no fogo.
      example: Ninguém precisava falar enquanto a fogueira crepitava.
      synonyms: [estalar, estralar]
  family: [crepitante, crepitação]
  associated: [lareira, fagulha, labareda, brasa, graveto, pipocar, bruxulear]
tilintar:
  senses:
    soar:
      class: v.t./i.
      text: Produzir sons agudos e leves, como os de moedas, chaves ou taças que se tocam.
      example: O cachorro corre para a porta assim que ouve as chaves tilintarem.
      synonyms: [tinir, retinir]
  family: [tilintante]
  broader: [soar]
  associated: [guizo, sineta, brinde, cristal, balangandã, repicar, onomatopeia]
ribombar:
  senses:
    estrondar:
      class: v.i.
      text: Fazer um barulho forte e grave que se prolonga, como o do trovão.
      example: O trovão ribombou na serra e veio rolando até o vale.
      synonyms: [retumbar, estrondear, troar, reboar]
  family: [ribombo, ribombante]
  broader: [soar]
  associated: [trovão, corisco, estrondo, zabumba, eco, reverberar]
retumbante:
  senses:
    sonoro:
      class: adj.
      text: Que soa com muita força e faz eco.
      example: O espirro retumbante do avô espantou os pombos da praça.
      synonyms: [estrondoso, ressonante, ribombante, tonitruante]
      antonyms: [abafado]
    notavel:
      class: adj.
      labels: [figurative]
      text: Tão grande que todo mundo fica sabendo.
      example: O pudim foi um sucesso retumbante.
      synonyms: [estrondoso, espetacular]
      antonyms: [discreto]
  family: [retumbar, retumbância]
  associated: [brado, eco, ribombar, reverberar, estardalhaço, apoteose]
marulho:
  senses:
    ondas:
      class: s.m.
      text: Movimento contínuo das ondas do mar e o som que ele faz.
      example: Na primeira noite longe da praia, sentiu falta do marulho para dormir.
      synonyms: [marulhada]
  family: [mar, marulhar, marulhoso]
  associated: [maresia, marola, enseada, arrebentação, búzio, murmúrio]
gorjeio:
  senses:
    canto:
      class: s.m.
      text: Canto melodioso de passarinho, feito de notas rápidas.
      example: No sítio, o único despertador é o gorjeio do sabiá.
      synonyms: [trinado, chilreio, trilo]
  family: [gorjear]
  broader: [canto]
  associated: [sabiá, rouxinol, uirapuru, passarada, alvorada, mavioso, chilrear]
chilrear:
  senses:
    piar:
      class: v.i.
      text: Soltar pios curtos, agudos e repetidos, como fazem os pardais.
      example: Os pardais chilreavam no fio, pondo os assuntos em dia.
      synonyms: [chilrar, pipilar, gorjear, piar]
  family: [chilreio, chilreada]
  broader: [cantar]
  associated: [pardal, andorinha, passarada, revoada, trinado, arrulhar]
arrulhar:
  senses:
    pombo:
      class: v.i.
      text: Fazer o som grave e macio dos pombos e das rolinhas.
      example: Um casal de rolinhas arrulha no beiral desde cedo.
      synonyms: [turturinar]
    namorar:
      class: v.i.
      labels: [figurative]
      text: Trocar palavras doces em voz baixa.
      example: Cinquenta anos de casados, e ainda arrulham no banco da praça.
  family: [arrulho]
  associated: [pombo, rolinha, pombal, chilrear, ronronar, idílio, beiral]
coaxar:
  senses:
    sapo:
      class: v.i.
      text: Soltar a voz rouca e repetida dos sapos e das rãs.
      example: Depois da chuva, o brejo inteiro coaxava sem maestro.
  family: [coaxo]
  associated: [sapo, rã, cururu, brejo, charco, girino, onomatopeia, cricrilar]
ronronar:
  senses:
    gato:
      class: v.i.
      text: Fazer o ruído baixo e vibrante do gato quando está contente.
      example: A gata deitou em cima do jornal e ronronou sobre as notícias.
  family: [ronrom, ronronante]
  associated: [gato, bichano, miar, afago, aconchego, dengo, onomatopeia]
trinado:
  senses:
    som:
      class: s.m.
      text: Som agudo e tremido, feito de duas notas vizinhas que se alternam depressa.
      example: A flauta soltou um trinado, e o canário do vizinho respondeu.
      synonyms: [trilo, trino, gorjeio]
  family: [trinar]
  broader: [som]
  associated: [canário, curió, flauta, vibrato, chilrear, mavioso, dedilhar]
algazarra:
  senses:
    gritaria:
      class: s.f.
      text: Barulho animado de muitas vozes, gritos e risadas.
      example: Pela algazarra, o bairro inteiro sabe que começou o recreio.
      synonyms: [gritaria, vozerio, alarido, barulheira]
      antonyms: [silêncio, quietude]
  broader: [barulho]
  associated: [criançada, recreio, maritaca, fuzuê, balbúrdia, burburinho, folia, algaravia]
alarido:
  senses:
    gritaria:
      class: s.m.
      text: Som alto de muitos gritos ao mesmo tempo.
      example: As araras cruzaram o rio num alarido azul e amarelo.
      synonyms: [gritaria, algazarra, clamor, vozerio, berreiro]
      antonyms: [silêncio]
  broader: [barulho]
  associated: [brado, multidão, alvoroço, estardalhaço, revoada, estridente, celeuma]
estardalhaço:
  senses:
    barulho:
      class: s.m.
      text: Barulho grande e espalhado, que chama a atenção de todos.
      example: As panelas caíram com estardalhaço, e o gato fingiu que não era com ele.
      synonyms: [estrondo, estrépito, barulheira]
      antonyms: [silêncio]
    alarde:
      class: s.m.
      labels: [figurative]
      text: Exagero de quem anuncia ou faz algo para ser notado.
      example: Plantou mil árvores no bairro sem nenhum estardalhaço.
      synonyms: [alarde, espalhafato, ostentação]
      antonyms: [discrição]
  associated: [alvoroço, rebuliço, retumbante, fanfarra, estabanado, alarido, fuzuê, escarcéu]
balbúrdia:
  senses:
    desordem:
      class: s.f.
      text: Confusão barulhenta, em que ninguém se entende.
      example: O almoço de domingo é uma balbúrdia de que ninguém abre mão.
      synonyms: [barafunda, bagunça, tumulto, pandemônio, fuzuê]
      antonyms: [ordem, sossego]
  broader: [confusão]
  associated: [algazarra, algaravia, rebuliço, alvoroço, babel, quiproquó, azáfama]
fanfarra:
  senses:
    banda:
      class: s.f.
      text: Banda de cornetas e tambores que toca em desfiles e festas de rua.
      example: A fanfarra dobrou a esquina, e as janelas foram se abrindo uma a uma.
      synonyms: [charanga]
  broader: [banda]
  part: [corneta, bumbo, tarol, prato]
  associated: [desfile, coreto, dobrado, baliza, cadência]
tamborilar:
  senses:
    bater:
      class: v.t./i.
      text: Dar batidinhas leves e seguidas, como os dedos na mesa ou a chuva no telhado.
      example: A chuva tamborilou no zinco até a casa toda adormecer.
      synonyms: [batucar]
  family: [tambor, tamborim]
  broader: [bater]
  associated: [dedo, cadência, dedilhar, compasso, goteira, impaciência]
cantarolar:
  senses:
    cantar-baixo:
      class: v.t./i.
      text: Entoar uma música baixinho, para si mesmo, muitas vezes sem a letra.
      example: Sabemos que o bolo deu certo quando a avó começa a cantarolar.
      synonyms: [trautear]
  family: [canto, cantiga, cantoria]
  broader: [cantar]
  associated: [assobiar, solfejar, estribilho, melodia, acalanto]
acalanto:
  senses:
    cantiga:
      class: s.m.
      text: Cantiga suave para fazer uma criança dormir.
      example: Cantou para o filho o mesmo acalanto que ouvia no colo da mãe.
      synonyms: [canção de ninar, cantiga de ninar]
  family: [acalentar, acalento]
  broader: [cantiga]
  associated: [ninar, embalar, berço, colo, cafuné, cantarolar]
serenata:
  senses:
    musica:
      class: s.f.
      text: Música cantada ou tocada à noite, ao ar livre, debaixo da janela de alguém.
      example: Erraram a janela, mas a vizinha adorou a serenata.
      synonyms: [seresta]
  associated: [violão, luar, modinha, sacada, seresteiro, dedilhar, plenilúnio, galanteio]
melífluo:
  senses:
    suave:
      class: adj.
      labels: [literary]
      text: Que soa doce e suave, como se escorresse feito mel.
      example: Com aquela voz melíflua, até a previsão do tempo parecia poesia.
      synonyms: [mavioso, doce, harmonioso, suave]
      antonyms: [áspero, estridente]
    bajulador:
      class: adj.
      text: Que exagera na doçura para agradar ou convencer.
      example: Quando o neto vem todo melífluo, a avó já procura a carteira.
      synonyms: [meloso, açucarado]
      antonyms: [ríspido]
  family: [mel, fluir, melifluidade]
  associated: [timbre, aveludado, lábia, acalanto, eufonia]
mavioso:
  senses:
    suave:
      class: adj.
      labels: [literary]
      text: Que agrada e comove pela suavidade do som.
      example: De algum quintal vinha o som mavioso de um bandolim.
      synonyms: [melodioso, harmonioso, melífluo, terno]
      antonyms: [estridente, áspero]
  family: [maviosidade]
  associated: [gorjeio, uirapuru, serenata, acalanto, canoro, enlevo, timbre]
cadência:
  senses:
    ritmo:
      class: s.f.
      text: Ritmo regular e agradável com que sons ou movimentos se repetem.
      example: As lavadeiras batiam a roupa na cadência da cantiga.
      synonyms: [ritmo, compasso, andamento]
      antonyms: [descompasso]
  family: [cadenciar, cadenciado]
  associated: [samba, ginga, metrônomo, verso, tamborilar, ziriguidum, pêndulo]
timbre:
  senses:
    som:
      class: s.m.
      text: Qualidade que distingue uma voz ou um instrumento de outro, mesmo na mesma nota.
      example: Vinte anos depois, reconheceu o amigo pelo timbre da risada.
      synonyms: [sonoridade]
    marca:
      class: s.m.
      text: Marca impressa que identifica uma instituição nos seus papéis.
      example: Viu o timbre da universidade no envelope e prendeu a respiração.
      synonyms: [insígnia, selo, chancela]
  family: [timbrar, timbrado]
  associated: [voz, tom, aveludado, melífluo, diapasão, acústica]
uníssono:
  senses:
    som-conjunto:
      class: s.m.
      text: Som de várias vozes ou instrumentos na mesma nota, como se fossem um só.
      example: Perguntei quem queria sorvete, e o banco de trás respondeu em uníssono.
      antonyms: [dissonância]
    unanime:
      class: adj.
      labels: [figurative]
      text: Em que todos estão de acordo.
      example: A crítica foi uníssona nos elogios à estreante.
      synonyms: [unânime, concorde]
      antonyms: [discordante]
  family: [som, unissonância]
  associated: [coro, harmonia, diapasão, estribilho, sintonia, jogral]
  expression: [em uníssono]
reverberar:
  senses:
    refletir:
      class: v.i.
      text: Refletir-se nas superfícies e se espalhar, como o som numa gruta ou a luz na areia.
      example: O último acorde ficou reverberando na catedral vazia.
      synonyms: [ressoar, ecoar, repercutir, refletir]
    repercutir:
      class: v.i.
      labels: [figurative]
      text: Continuar a ter efeito muito depois de ter acontecido.
      example: O conselho da professora reverbera em mim até hoje.
      synonyms: [repercutir, ecoar]
  family: [reverberação, reverberante, revérbero]
  associated: [eco, acústica, abóbada, retumbante, ribombar]
repicar:
  senses:
    sino:
      class: v.t./i.
      text: Tocar com batidas rápidas e alegres, como os sinos em dia de festa.
      example: Os sinos repicaram, e as andorinhas saíram todas da torre.
      synonyms: [badalar, bimbalhar, tanger]
    cabelo:
      class: v.t.
      labels: [brazil]
      text: Cortar o cabelo em mechas de comprimentos diferentes.
      example: Pediu à cabeleireira que repicasse só as pontas.
  family: [repique]
  broader: [soar]
  associated: [sino, badalo, carrilhão, campanário, sineiro, quermesse, tilintar]
carrilhão:
  senses:
    sinos:
      class: s.m.
      text: Conjunto de sinos afinados em notas diferentes, com que se tocam melodias.
      example: Ao meio-dia, o carrilhão derrama uma valsa sobre a praça.
    relogio:
      class: s.m.
      text: Relógio que marca as horas tocando uma pequena música.
      example: O carrilhão da sala atrasa cinco minutos há três gerações.
  broader: [instrumento]
  part: [sino, badalo]
  associated: [campanário, repicar, badalada, catedral, pêndulo, realejo]
realejo:
  vowel: closed
  senses:
    orgao:
      class: s.m.
      text: Pequeno órgão portátil que toca sozinho quando se gira uma manivela.
      example: O periquito do realejo tirou um papelzinho que me prometia viagens.
    gaita:
      class: s.m.
      labels: [northeast]
      text: Pequeno instrumento de sopro que se toca deslizando-o pelos lábios.
      example: O vaqueiro tirou o realejo do bolso e puxou um xote.
      synonyms: [gaita, harmônica]
  broader: [instrumento]
  part: [manivela, fole]
  associated: [periquito, sorte, praça, coreto, saltimbanco, carrossel]
diapasão:
  senses:
    afinador:
      class: s.m.
      labels: [music]
      text: Garfo de metal de duas pontas que, ao vibrar, dá a nota certa para afinar instrumentos.
      example: A regente encostou o diapasão no ouvido e repartiu o lá com o coro.
    padrao:
      class: s.m.
      labels: [figurative]
      text: Tom ou padrão que uma conversa ou atitude segue.
      example: O jantar começou às gargalhadas e seguiu no mesmo diapasão.
      synonyms: [tom, toada]
  associated: [afinar, nota, vibração, timbre, uníssono, metrônomo, luthier, solfejar]
dedilhar:
  senses:
    tocar:
      class: v.t.
      text: Tocar as cordas de um instrumento uma a uma, com a ponta dos dedos.
      example: Ficou dedilhando o violão até a canção resolver aparecer.
      synonyms: [pontear, tanger]
  family: [dedo, dedilhado]
  broader: [tocar]
  associated: [violão, harpa, alaúde, arpejo, serenata, tamborilar]
solfejar:
  senses:
    cantar-notas:
      class: v.t./i.
      labels: [music]
      text: Cantar uma melodia dizendo o nome de cada nota.
      example: A menina subia a escada solfejando, uma nota por degrau.
  family: [solfejo, solfa]
  broader: [cantar]
  associated: [partitura, escala, clave, colcheia, diapasão, cantarolar]
borborigmo:
  senses:
    ronco:
      class: s.m.
      text: Ronco que a barriga faz quando ar e líquidos se mexem lá dentro.
      example: Um borborigmo no fundo da sala lembrou ao professor que já era meio-dia.
  broader: [ruído]
  associated: [barriga, fome, estômago, digestão, roncar, gorgolejar, soluço, apetite]
gorgolejar:
  senses:
    ruido:
      class: v.i.
      text: Fazer o barulho de um líquido que sai aos goles por uma abertura estreita.
      example: A água fresca gorgolejava na boca da moringa.
      synonyms: [gorgolar]
  family: [gorgolejo, gorgolejante]
  associated: [gargalo, moringa, borbulhar, gargarejar, regato, borborigmo, bica]
tropel:
  vowel: open
  senses:
    passos:
      class: s.m.
      text: Barulho de muitos pés ou patas correndo ao mesmo tempo.
      example: Bastou gritar “tem bolo!” para se ouvir um tropel na escada.
      synonyms: [tropeada, estrupido]
  family: [tropa]
  broader: [barulho]
  associated: [galope, cavalgada, casco, manada, debandada, algazarra]
  expression: [em tropel]
aboio:
  senses:
    canto:
      class: s.m.
      labels: [brazil]
      text: Canto lento e comprido com que o vaqueiro chama e guia o gado.
      example: O aboio atravessou a tarde, e a boiada tomou o rumo de casa.
  family: [aboiar, aboiador, boi, boiada]
  broader: [canto]
  associated: [vaqueiro, berrante, sertão, gibão, toada, caatinga]
sibilar:
  senses:
    assobiar:
      class: v.i.
      text: Produzir um som agudo e contínuo, parecido com um “s” prolongado.
      example: A chaleira sibilou bem na melhor parte da fofoca.
      synonyms: [silvar, assobiar, chiar, zunir]
  family: [sibilo, sibilante]
  broader: [soar]
  associated: [serpente, chaleira, minuano, ciciar, aliteração, fresta]
estribilho:
  senses:
    refrao:
      class: s.m.
      text: Verso ou trecho que se repete ao fim de cada parte de uma canção ou de um poema.
      example: Ninguém sabia a letra, mas no estribilho o ônibus inteiro cantava.
      synonyms: [refrão, ritornelo]
  whole: [canção, poema]
  associated: [estrofe, verso, coro, bordão, ciranda, uníssono, cantarolar]
tagarelar:
  senses:
    falar:
      class: v.i.
      text: Falar sem parar, pulando de um assunto a outro pelo puro gosto da conversa.
      example: As duas primas tagarelaram no escuro até o galo cantar.
      synonyms: [papear, matraquear, palrar, parolar]
      antonyms: [calar]
  family: [tagarela, tagarelice]
  broader: [falar]
  associated: [loquaz, prosa, papagaio, maritaca, burburinho, falar pelos cotovelos]
cricrilar:
  senses:
    grilo:
      class: v.i.
      text: Cantar como o grilo, com aquele som fino e repetido que enche as noites do campo.
      example: Bastou apagar o lampião para os grilos começarem a cricrilar.
      synonyms: [estridular]
  family: [cri-cri]
  broader: [cantar]
  associated: [grilo, noite, relva, coaxar, chilrear, pirilampo, onomatopeia]
