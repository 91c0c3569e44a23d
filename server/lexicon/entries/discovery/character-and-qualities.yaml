nefelibata:
  senses:
    sonhador:
      class: s.2g.
      text: Pessoa que vive nas nuvens, mais atenta aos sonhos do que à realidade.
      example: O nefelibata saiu para comprar pão e voltou com um poema.
      synonyms: [sonhador, devaneador, fantasista]
      antonyms: [realista, pragmático]
  family: [nefelibatismo, nefelibático]
  associated: [nuvem, devaneio, quimera, quixotesco, avoado, onírico, ensimesmado]
serelepe:
  vowel: open
  senses:
    vivo:
      class: adj.
      labels: [brazil]
      text: Que é esperto, alegre e não para quieto.
      example: Aos noventa anos, a bisavó chegou toda serelepe para a aula de dança.
      synonyms: [espevitado, irrequieto, lépido, sapeca, buliçoso]
      antonyms: [quieto, apático]
    esquilo:
      class: s.m.
      labels: [brazil]
      text: Pequeno esquilo de cauda peluda que vive nas matas brasileiras.
      example: Um serelepe desceu da araucária com um pinhão na boca.
      synonyms: [caxinguelê]
  associated: [traquinas, saltitante, faceiro, saracotear, vivacidade, pirueta, cambalhota, esquilo]
sagaz:
  senses:
    esperto:
      class: adj.
      text: Que entende tudo depressa e não se deixa enganar.
      example: Sagaz, a menina perguntou por que o Papai Noel usava os sapatos do tio.
      synonyms: [perspicaz, arguto, astuto, esperto, atilado]
      antonyms: [ingênuo, crédulo]
  family: [sagacidade, sagazmente]
  associated: [raposa, faro, tino, matreiro, argúcia, estratagema, verve]
perspicaz:
  senses:
    observador:
      class: adj.
      text: Que percebe com clareza o que escapa aos outros.
      example: Uma leitora perspicaz resolve o mistério já no segundo capítulo.
      synonyms: [sagaz, arguto, observador, penetrante, atilado]
      antonyms: [desatento, ingênuo]
  family: [perspicácia]
  associated: [entrelinha, detetive, intuição, discernimento, sutileza, esmiuçar, lince]
magnânimo:
  senses:
    generoso:
      class: adj.
      text: Que tem grandeza de alma para dar e perdoar sem cobrar nada.
      example: Num gesto magnânimo, cedeu ao irmão o último brigadeiro.
      synonyms: [generoso, nobre, benevolente, clemente]
      antonyms: [mesquinho, rancoroso]
  family: [magnanimidade, magno]
  associated: [perdão, altruísmo, grandeza, desprendimento, indulgência, benquerença, afável]
afável:
  senses:
    gentil:
      class: adj.
      text: Que trata todos com gentileza e deixa qualquer um à vontade.
      example: O porteiro era tão afável que os moradores deixavam o elevador ir embora.
      synonyms: [amável, cordial, cortês, gentil, lhano]
      antonyms: [ríspido, rude, carrancudo]
  family: [afabilidade, afavelmente]
  associated: [simpatia, bonomia, hospitaleiro, mesura, sorriso, magnânimo, benquerença]
loquaz:
  senses:
    falante:
      class: adj.
      text: Que fala muito e com facilidade.
      example: O taxista, loquaz, resumiu três casamentos em dez quarteirões.
      synonyms: [falante, tagarela, eloquente, verboso]
      antonyms: [calado, lacônico, taciturno]
  family: [loquacidade]
  associated: [verve, lábia, prolixo, tertúlia, circunlóquio, papagaio, prosear]
lacônico:
  senses:
    breve:
      class: adj.
      text: Que diz o que tem a dizer em pouquíssimas palavras.
      example: À carta de doze páginas, ela respondeu com um lacônico “venha”.
      synonyms: [conciso, sucinto, breve, monossilábico]
      antonyms: [prolixo, loquaz, verboso]
  family: [laconismo, laconicamente]
  associated: [telegrama, taciturno, haicai, aforismo, síntese, reticente]
taciturno:
  senses:
    calado:
      class: adj.
      text: Que fala pouco e tem um ar sério e fechado.
      example: O taciturno relojoeiro só sorria quando todos os cucos cantavam juntos.
      synonyms: [calado, reservado, sisudo, sorumbático, casmurro]
      antonyms: [loquaz, expansivo, comunicativo]
  family: [taciturnidade]
  associated: [silêncio, lacônico, ensimesmado, circunspecto, introspecção]
intrépido:
  senses:
    corajoso:
      class: adj.
      text: Que avança sem medo diante do perigo.
      example: De capa de toalha, a intrépida exploradora partiu rumo ao fundo do quintal.
      synonyms: [destemido, corajoso, audaz, impávido, arrojado, valente]
      antonyms: [medroso, temeroso]
  family: [intrepidez, intrepidamente]
  associated: [denodo, façanha, aventura, desbravar, peripécia, funâmbulo, brio]
faceiro:
  senses:
    vaidoso:
      class: adj.
      text: Que gosta de se enfeitar e de se mostrar com graça.
      example: Lá vai ela, toda faceira, estreando o chapéu na feira.
      synonyms: [garrido, vaidoso, coquete, catita]
      antonyms: [desleixado]
    contente:
      class: adj.
      labels: [south]
      text: Que está alegre e satisfeito da vida.
      example: O guri ficou faceiro com a bicicleta nova.
      synonyms: [contente, alegre, feliz]
      antonyms: [triste, jururu]
  family: [faceirice]
  associated: [emperiquitar, garboso, serelepe, borogodó, dengo, charme, brejeiro]
garboso:
  senses:
    elegante:
      class: adj.
      text: Que tem porte elegante e anda de cabeça erguida.
      example: O galo desfilava garboso, certo de que o sol nascera por sua causa.
      synonyms: [elegante, airoso, galhardo, donairoso, altivo]
      antonyms: [deselegante, desajeitado]
  family: [garbo, garbosamente]
  associated: [porte, aprumo, brio, faceiro, corcel, mesura, ufania]
lépido:
  senses:
    agil:
      class: adj.
      text: Que se move com rapidez, leveza e bom humor.
      example: Desceu a escada lépido, de dois em dois degraus, porque era sexta-feira.
      synonyms: [ligeiro, ágil, lesto, jovial, serelepe]
      antonyms: [lento, vagaroso, moroso]
  family: [lepidez]
  associated: [fagueiro, saltitar, lebre, desenvoltura, pirueta, leveza]
  expression: [lépido e fagueiro]
fagueiro:
  senses:
    agradavel:
      class: adj.
      labels: [literary]
      text: Que é suave e agradável como um carinho.
      example: Era uma tarde fagueira, dessas que pedem cadeira na calçada.
      synonyms: [ameno, aprazível, suave, meigo]
      antonyms: [desagradável]
    contente:
      class: adj.
      text: Que está alegre e sem preocupação nenhuma.
      example: Depois de três dias sumido, o gato voltou lépido e fagueiro.
      synonyms: [contente, satisfeito, prazenteiro]
  associated: [lépido, aragem, zéfiro, bucólico, faceiro, afago]
  expression: [lépido e fagueiro]
sorrateiro:
  senses:
    furtivo:
      class: adj.
      text: Que age de mansinho, para ninguém perceber.
      example: Uma mão sorrateira saiu de baixo da mesa e levou dois cajuzinhos.
      synonyms: [furtivo, sub-reptício, dissimulado]
      antonyms: [ostensivo, escancarado]
  family: [sorrateiramente]
  associated: [esgueirar-se, surdina, soslaio, escapulir, matreiro, espreitar, gato]
matreiro:
  senses:
    astuto:
      class: adj.
      text: Que tem a esperteza de quem já viu muita coisa e conhece todos os truques.
      example: Com um sorriso matreiro, o avô baixou a última peça do dominó.
      synonyms: [astuto, ladino, manhoso, finório, sabido]
      antonyms: [ingênuo, inocente]
  family: [matreirice]
  associated: [raposa, artimanha, sagaz, sorrateiro, engambelar, arapuca, traquejo]
pacato:
  senses:
    tranquilo:
      class: adj.
      text: Que vive em sossego, longe de briga e de agitação.
      example: A cidade é tão pacata que o cachorro dorme no meio da avenida.
      synonyms: [sossegado, tranquilo, pacífico, calmo, plácido]
      antonyms: [agitado, turbulento, briguento]
  family: [pacatez]
  associated: [quietude, bucólico, fleumático, vilarejo, bonachão, remanso, coreto, paz]
meticuloso:
  senses:
    minucioso:
      class: adj.
      text: Que cuida de cada pequeno detalhe com toda a atenção.
      example: Meticuloso, guardava os temperos em ordem alfabética, do açafrão ao zimbro.
      synonyms: [minucioso, detalhista, cuidadoso, metódico, escrupuloso]
      antonyms: [descuidado, desleixado, displicente]
  family: [meticulosidade, meticulosamente]
  associated: [esmero, minúcia, esmiuçar, burilar, ourives, filigrana, desvelo]
estabanado:
  senses:
    desajeitado:
      class: adj.
      text: Que faz tudo com pressa e sem jeito, esbarrando e derrubando coisas.
      example: O filhote estabanado tropeçou nas próprias orelhas.
      synonyms: [desastrado, estouvado, atabalhoado, atrapalhado, desajeitado]
      antonyms: [cuidadoso, jeitoso]
  associated: [tropeço, esbarrão, trapalhada, estardalhaço, afobado, trambolhão, gafe, avoado]
traquinas:
  senses:
    travesso:
      class: adj.
      text: Que vive aprontando travessuras.
      example: Um vento traquinas misturou as roupas de dois varais.
      synonyms: [travesso, levado, arteiro, peralta, sapeca]
      antonyms: [comportado, quieto]
  family: [traquinagem, traquinice, traquinar]
  associated: [estripulia, serelepe, saci, cambalhota, piparote, algazarra]
notívago:
  senses:
    noturno:
      class: adj.
      text: Que gosta de ficar acordado ou de passear durante a noite.
      example: O poeta notívago e o padeiro se cumprimentam todo dia às quatro.
      synonyms: [noctívago, noturno, noctâmbulo]
      antonyms: [madrugador, diurno]
  family: [noite, vagar]
  associated: [coruja, madrugada, boêmio, serão, serenata, plenilúnio, vigília]
andarilho:
  senses:
    caminhante:
      class: s.m.
      text: Pessoa que percorre longos caminhos a pé, sem parar muito em lugar nenhum.
      example: O andarilho pagava o almoço com histórias de outras estradas.
      synonyms: [caminhante, caminheiro, andejo, viandante]
  family: [andar, andança]
  associated: [peregrino, nômade, perambular, cajado, alforje, vereda, relento]
diletante:
  senses:
    amador:
      class: s.2g.
      text: Pessoa que se dedica a uma arte ou a um estudo por prazer, e não por profissão.
      example: Dentista durante a semana, é um feliz diletante do trombone aos sábados.
      synonyms: [amador]
      antonyms: [profissional]
  family: [diletantismo]
  associated: [passatempo, aficionado, autodidata, deleite, ócio, polímata, sarau]
polímata:
  senses:
    sabio:
      class: s.2g.
      text: Pessoa que conhece a fundo muitas ciências e artes diferentes.
      example: A tia era a polímata da família e ia da astronomia ao ponto de cruz.
      synonyms: [polímate]
  family: [polimatia]
  broader: [erudito, sábio]
  associated: [enciclopédia, versátil, eclético, autodidata, diletante, curiosidade]
quixotesco:
  vowel: closed
  senses:
    idealista:
      class: adj.
      text: Que luta por ideais generosos, mesmo quando parecem impossíveis.
      example: Tinha o plano quixotesco de levar um piano a cada escola do sertão.
      synonyms: [idealista, sonhador, utópico, romântico]
      antonyms: [pragmático, realista]
  family: [quixotismo, quixotada]
  associated: [quimera, utopia, nefelibata, moinho, cavaleiro, paladino, intrépido]
fleumático:
  senses:
    impassivel:
      class: adj.
      text: Que mantém a calma e não se altera, aconteça o que acontecer.
      example: Fleumático, abriu o guarda-chuva sob a goteira e continuou o chá.
      synonyms: [impassível, imperturbável, sereno, calmo]
      antonyms: [impulsivo, exaltado, colérico]
  family: [fleuma]
  associated: [sangue-frio, pachorra, ataraxia, estoico, pacato, temperamento, pestanejar]
ensimesmado:
  senses:
    absorto:
      class: adj.
      text: Que está recolhido nos próprios pensamentos, sem notar o que há em volta.
      example: A garça passou a manhã ensimesmada, numa perna só.
      synonyms: [absorto, introspectivo, pensativo, meditabundo, cismado]
      antonyms: [expansivo, extrovertido]
  family: [ensimesmar-se, ensimesmamento]
  associated: [matutar, devaneio, solilóquio, taciturno, recolhimento, caramujo]
sorumbático:
  senses:
    tristonho:
      class: adj.
      text: Que anda triste, calado e de cara fechada.
      example: O buldogue tem um ar sorumbático, mas por dentro está em festa.
      synonyms: [macambúzio, tristonho, soturno, taciturno, jururu, melancólico]
      antonyms: [alegre, jovial, radiante]
  associated: [melancolia, cabisbaixo, ensimesmado, carranca, muxoxo, amuado, suspiro, desanuviar]
supimpa:
  senses:
    excelente:
      class: adj.
      labels: [informal, dated, brazil]
      text: Que é bom demais, de dar gosto.
      example: O avô provou o sorvete de pistache e decretou que estava supimpa.
      synonyms: [excelente, ótimo, formidável, bacana, batuta]
      antonyms: [péssimo, ruim]
  associated: [elogio, primor, estupendo, opíparo, borogodó, quitute, capricho, esplêndido]
estapafúrdio:
  senses:
    absurdo:
      class: adj.
      text: Tão esquisito ou sem lógica que chega a ser engraçado.
      example: Deu a desculpa estapafúrdia de que um pavão bloqueava a garagem, e era verdade.
      synonyms: [absurdo, disparatado, esdrúxulo, estrambótico, descabido]
      antonyms: [sensato, razoável, plausível]
  associated: [disparate, despautério, mirabolante, rocambolesco, insólito, lorota, geringonça, excêntrico]
mirabolante:
  senses:
    fantasioso:
      class: adj.
      text: Tão grandioso e cheio de invenções que fica difícil de acreditar.
      example: Os primos traçaram um plano mirabolante para alcançar a lata de biscoitos.
      synonyms: [fantasioso, extravagante, espalhafatoso, delirante]
      antonyms: [simples, realista, singelo]
  associated: [engenhoca, estratagema, rocambolesco, estapafúrdio, quimera, imaginação, peripécia, hipérbole]
esdrúxulo:
  senses:
    esquisito:
      class: adj.
      text: Que causa estranheza por fugir muito do comum.
      example: Feijão com banana parece uma mistura esdrúxula até a primeira garfada.
      synonyms: [esquisito, extravagante, excêntrico, estapafúrdio, estrambótico]
      antonyms: [comum, normal, convencional]
    proparoxitono:
      class: adj.
      labels: [grammar]
      text: Diz-se da palavra cuja sílaba mais forte é a antepenúltima.
      example: O poeta só rimava palavras esdrúxulas, como “mágico” e “trágico”.
      synonyms: [proparoxítono]
  associated: [insólito, esquisitice, idiossincrasia, proparoxítona, exótico, ornitorrinco, mirabolante, disparate]
rocambolesco:
  vowel: closed
  senses:
    aventuroso:
      class: adj.
      text: Cheio de aventuras e reviravoltas difíceis de acreditar.
      example: A fuga rocambolesca do papagaio envolveu dois ônibus e um casamento.
      synonyms: [mirabolante, inverossímil, novelesco, aventuroso]
      antonyms: [banal, monótono]
  associated: [peripécia, reviravolta, folhetim, quiproquó, enredo, odisseia, estapafúrdio, quixotesco]
inefável:
  senses:
    indizivel:
      class: adj.
      text: Tão belo ou tão intenso que não cabe em palavras.
      example: Há uma alegria inefável em tirar os sapatos ao chegar em casa.
      synonyms: [indizível, indescritível, inexprimível, inenarrável]
      antonyms: [descritível]
  family: [inefabilidade]
  associated: [sublime, alumbramento, enlevo, etéreo, êxtase, plenitude, mistério]
insólito:
  senses:
    incomum:
      class: adj.
      text: Que surpreende porque quase nunca acontece.
      example: O jogo parou por um motivo insólito, um tamanduá na grande área.
      synonyms: [inusitado, incomum, extraordinário, raro, singular]
      antonyms: [habitual, corriqueiro, comum]
  family: [insolitamente]
  associated: [surpresa, esdrúxulo, estapafúrdio, inaudito, surreal, espanto, serendipidade]
pitoresco:
  vowel: closed
  senses:
    gracioso:
      class: adj.
      text: Que encanta por ter um jeito próprio, digno de um quadro.
      example: Erramos a estrada e fomos parar numa vila pitoresca, de portas coloridas.
      synonyms: [pinturesco, gracioso, original, peculiar]
      antonyms: [banal, insípido]
  associated: [paisagem, bucólico, aquarela, casario, vilarejo, mirante, cartão-postal, coreto]
bucólico:
  senses:
    campestre:
      class: adj.
      text: Que tem a paz e a simplicidade da vida no campo.
      example: Para a cena ficar mais bucólica, só faltava a vaca, que logo apareceu.
      synonyms: [campestre, pastoril, campesino, idílico]
      antonyms: [urbano, citadino]
  family: [bucolismo]
  associated: [idílio, regato, relva, prado, rebanho, pacato, pitoresco, arcadismo]
singelo:
  vowel: open
  senses:
    simples:
      class: adj.
      text: Que é simples e sem enfeites, e por isso mesmo agrada.
      example: O presente era singelo, três margaridas num copo de geleia.
      synonyms: [simples, despretensioso, modesto, despojado]
      antonyms: [pomposo, rebuscado, suntuoso]
  family: [singeleza, singelamente]
  associated: [delicadeza, candura, frugal, bucólico, ramalhete, haicai]
etéreo:
  senses:
    leve:
      class: adj.
      text: Tão leve e delicado que nem parece deste mundo.
      example: A bailarina cruzou o palco, etérea, como se o chão fosse opcional.
      synonyms: [vaporoso, diáfano, celestial, imaterial, sublime]
      antonyms: [terreno, material, pesado]
  family: [éter]
  associated: [bruma, leveza, onírico, inefável, esvoaçar, pluma, levitar]
onírico:
  senses:
    sonho:
      class: adj.
      text: Que pertence aos sonhos ou parece ter saído de um.
      example: A neblina deu um ar onírico até ao ponto de ônibus.
      synonyms: [surreal, fantástico, irreal]
      antonyms: [real, concreto]
  family: [onirismo]
  associated: [sonho, devaneio, surrealismo, etéreo, quimera, inconsciente, nefelibata]
indelével:
  senses:
    inapagavel:
      class: adj.
      text: Que nada consegue apagar, nem o tempo.
      example: Aquelas amoras deixaram marcas indeléveis na camisa e na memória.
      synonyms: [inapagável, permanente, indestrutível, inesquecível]
      antonyms: [delével, efêmero, passageiro]
  family: [indelevelmente]
  associated: [nanquim, tatuagem, perene, reminiscência, vestígio, memória, palimpsesto]
ubíquo:
  senses:
    onipresente:
      class: adj.
      labels: [formal]
      text: Que está, ou parece estar, em toda parte ao mesmo tempo.
      example: Em julho ainda achávamos pela casa a ubíqua purpurina do carnaval.
      synonyms: [onipresente]
  family: [ubiquidade]
  associated: [universal, difundido, onisciente, alhures, algures, nenhures, pulular]
opíparo:
  senses:
    farto:
      class: adj.
      labels: [formal]
      text: Farto e esplêndido, como um banquete.
      example: O que a avó chama de cafezinho é uma refeição opípara, com três bolos.
      synonyms: [lauto, farto, suntuoso, abundante, pantagruélico]
      antonyms: [frugal, parco, escasso]
  associated: [banquete, iguaria, quitute, festim, comensal, cornucópia, refestelar-se, acepipe]
mambembe:
  senses:
    itinerante:
      class: adj.
      labels: [brazil]
      text: Diz-se do teatro ou do circo que vai de cidade em cidade, com pouco dinheiro e muito improviso.
      example: A trupe mambembe fez da carroceria do caminhão o seu palco.
      synonyms: [itinerante, ambulante]
    precario:
      class: adj.
      labels: [informal, brazil]
      text: Feito de qualquer jeito, com poucos recursos.
      example: Atravessamos o riacho por uma ponte mambembe.
      synonyms: [precário, improvisado]
  family: [mambembar]
  associated: [trupe, saltimbanco, circo, teatro, lona, estrada, improviso, mamulengo]
bonomia:
  senses:
    bondade:
      class: s.f.
      text: Jeito de quem é bom, simples e tranquilo por natureza, sem ver maldade em ninguém.
      example: O velho livreiro ouvia até as reclamações com bonomia.
      synonyms: [bondade, afabilidade, benevolência]
      antonyms: [malícia, rispidez]
  family: [bom, bonachão]
  broader: [virtude]
  associated: [afável, pacato, singelo, paciência, sorriso, mansidão]
