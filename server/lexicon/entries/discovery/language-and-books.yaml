otorrinolaringologista:
  senses:
    medico:
      class: s.2g.
      text: Médico que cuida dos ouvidos, do nariz e da garganta.
      example: Quando conseguiu dizer “otorrinolaringologista”, a garganta já tinha sarado.
      synonyms: [otorrino]
  family: [otorrinolaringologia, laringe]
  broader: [médico]
  associated: [ouvido, nariz, garganta, úvula, tímpano, rouquidão, trava-língua]
paralelepípedo:
  senses:
    pedra:
      class: s.m.
      text: Bloco de pedra em forma de tijolo, usado para calçar ruas.
      example: Depois da chuva, cada paralelepípedo da ladeira guardava um pedaço de lua.
    solido:
      class: s.m.
      labels: [mathematics]
      text: Sólido de seis faces em que as opostas são iguais e paralelas, como uma caixa.
      example: A professora explicou o volume do paralelepípedo com uma barra de goiabada.
  family: [paralelo]
  broader: [pedra]
  whole: [calçamento]
  associated: [calceteiro, ladeira, granito, viela, casario, solavanco]
inconstitucionalissimamente:
  senses:
    contra-constituicao:
      class: adv.
      labels: [humorous]
      text: De um modo totalmente contrário à lei maior de um país.
      example: O caçula alegou que fora mandado para a cama inconstitucionalissimamente.
      synonyms: [anticonstitucionalissimamente]
  family: [inconstitucional, constituição, constitucional, inconstitucionalidade]
  associated: [superlativo, advérbio, polissílabo, trava-língua, otorrinolaringologista]
palíndromo:
  senses:
    palavra:
      class: s.m.
      text: Palavra ou frase que fica igual quando lida de trás para a frente.
      example: Ana comprou uma arara de pano só para ter outro palíndromo em casa.
  family: [palindrômico]
  broader: [jogo de palavras]
  associated: [anagrama, capicua, simetria, espelho, acróstico, trocadilho, charada]
anagrama:
  senses:
    palavra:
      class: s.m.
      text: Palavra ou frase feita com as mesmas letras de outra, em ordem diferente.
      example: Descobriu que “amora” é anagrama de “aroma” e achou muito justo.
  family: [anagramático]
  broader: [jogo de palavras]
  associated: [palíndromo, acróstico, letra, embaralhar, pseudônimo, enigma, permutação]
onomatopeia:
  vowel: open
  senses:
    palavra:
      class: s.f.
      text: Palavra que imita um som, como “tique-taque” ou “atchim”.
      example: O menino contou o mergulho inteiro com uma única onomatopeia, tchibum.
  family: [onomatopaico]
  broader: [figura de linguagem]
  associated: [tique-taque, ronronar, tilintar, coaxar, aliteração, interjeição, gibi]
oximoro:
  vowel: open
  senses:
    figura:
      class: s.m.
      text: União de duas palavras de sentidos opostos, como em “silêncio ensurdecedor”.
      example: Lá no escritório, “reunião rápida” é considerado um oximoro.
      synonyms: [paradoxismo]
  broader: [figura de linguagem]
  associated: [paradoxo, antítese, contradição, ironia, agridoce, pleonasmo, sinestesia, retórica]
sinestesia:
  senses:
    figura:
      class: s.f.
      text: Mistura de sensações de sentidos diferentes numa expressão, como em “voz doce”.
      example: Ao elogiar o cheiro verde da horta, a criança fez sua primeira sinestesia.
    percepcao:
      class: s.f.
      labels: [psychology]
      text: Modo de perceber em que um sentido desperta outro, como ver cores ao ouvir sons.
      example: A pianista tem sinestesia e garante que o ré maior é amarelo.
  family: [sinestésico, sinesteta]
  broader: [figura de linguagem]
  associated: [metáfora, sensação, percepção, simbolismo, oximoro, melífluo]
eufemismo:
  senses:
    figura:
      class: s.m.
      text: Jeito suave de dizer algo que soaria duro ou desagradável.
      example: Chamar aquela torrada de “bem douradinha” foi um eufemismo de quem ama.
      antonyms: [disfemismo]
  family: [eufemístico]
  broader: [figura de linguagem]
  associated: [circunlóquio, atenuar, tato, diplomacia, hipérbole, entrelinha, dourar a pílula]
hipérbole:
  senses:
    figura:
      class: s.f.
      text: Exagero feito de propósito para dar mais força ao que se diz.
      example: Já expliquei um milhão de vezes que não uso hipérboles.
      synonyms: [exagero]
    curva:
      class: s.f.
      labels: [mathematics]
      text: Curva de dois ramos separados, que se abrem em direções opostas.
      example: A luz do abajur desenhava uma hipérbole na parede.
  family: [hiperbólico]
  broader: [figura de linguagem]
  associated: [ênfase, superlativo, eufemismo, metáfora, retórica, grandiloquente, mirabolante]
pleonasmo:
  senses:
    figura:
      class: s.m.
      text: Repetição de uma ideia que já estava dita, como em “subir para cima”.
      example: Vi com meus próprios olhos, e o pleonasmo é para você acreditar.
      synonyms: [redundância, tautologia]
  family: [pleonástico]
  broader: [figura de linguagem]
  associated: [ênfase, repetição, oximoro, hipérbole, prolixo, elipse]
  expression: [pleonasmo vicioso]
catacrese:
  vowel: open
  senses:
    figura:
      class: s.f.
      text: Uso de uma palavra emprestada para algo que não tem nome próprio, como em “pé da mesa”.
      example: Com a asa da xícara, o dente de alho e a boca do fogão, a cozinha vive de catacreses.
  broader: [figura de linguagem]
  associated: [metáfora, metonímia, analogia, polissemia, sinestesia, prosopopeia, etimologia]
aliteração:
  senses:
    figura:
      class: s.f.
      text: Repetição do mesmo som de consoante em palavras próximas.
      example: Na aliteração de “o vento varre a velha vila”, quase se sente o sopro.
  family: [aliterar]
  broader: [figura de linguagem]
  associated: [assonância, trava-língua, consoante, rima, onomatopeia, cadência, sibilar]
neologismo:
  senses:
    palavra:
      class: s.m.
      text: Palavra recém-inventada, ou palavra antiga que ganhou um sentido novo.
      example: Aos três anos, lançou seu primeiro neologismo e pediu para “desdormir” o pai.
      antonyms: [arcaísmo]
  family: [neologia, neológico]
  broader: [palavra]
  associated: [gíria, estrangeirismo, léxico, cunhar, etimologia, idioleto]
etimologia:
  senses:
    estudo:
      class: s.f.
      text: Estudo da origem das palavras e do caminho que fizeram até hoje.
      example: Quem gosta de etimologia abre uma palavra como quem abre um baú.
  family: [etimológico, etimologista, étimo]
  whole: [linguística]
  associated: [raiz, filologia, latim, cognato, neologismo, arcaísmo]
idioleto:
  vowel: open
  senses:
    fala:
      class: s.m.
      text: O jeito único de cada pessoa usar a língua, com suas palavras e manias.
      example: No idioleto da minha mãe, “o coisinho” pode ser o controle remoto ou o meu primo.
  family: [idioletal]
  associated: [dialeto, sotaque, bordão, vocabulário, idiossincrasia, jargão, linguística, neologismo]
mesóclise:
  senses:
    pronome:
      class: s.f.
      labels: [grammar]
      text: Colocação do pronome no meio do verbo, como em “dar-te-ei”.
      example: Ele escreveu “amar-te-ei”, e ela, que nunca ganhara uma mesóclise, disse sim.
      synonyms: [tmese]
  family: [mesoclítico]
  broader: [colocação pronominal]
  associated: [próclise, ênclise, pronome, verbo, hífen, gramática, rebuscado]
proparoxítona:
  senses:
    palavra:
      class: s.f.
      labels: [grammar]
      text: Palavra cuja sílaba mais forte é a antepenúltima, como “lâmpada”.
      example: Colecionava proparoxítonas, e as prediletas eram libélula, pétala e relâmpago.
      synonyms: [esdrúxula]
  family: [paroxítona, oxítona]
  broader: [palavra]
  associated: [acento, sílaba, tônica, prosódia, cadência, antepenúltimo]
cedilha:
  senses:
    sinal:
      class: s.f.
      text: Ganchinho que se põe debaixo do “c” para que soe como “s” antes de “a”, “o” e “u”.
      example: Sem a cedilha, o bilhete dizia “faca o jantar” e parecia uma charada.
  family: [cedilhar, cê-cedilha]
  broader: [diacrítico]
  associated: [til, trema, circunflexo, apóstrofo, ortografia, caligrafia]
acróstico:
  senses:
    poema:
      class: s.m.
      text: Poema em que as primeiras letras dos versos, lidas de cima para baixo, formam uma palavra.
      example: Só anos depois ela notou que o poema era um acróstico com o seu nome.
  broader: [poema]
  part: [verso]
  associated: [inicial, anagrama, palíndromo, acrônimo, dedicatória, entrelinha, charada]
haicai:
  senses:
    poema:
      class: s.m.
      text: Poema de três versos curtos, de tradição japonesa, que capta um instante.
      example: Uma rã, uma poça e um pouco de silêncio já dão um haicai.
      synonyms: [haiku]
  family: [haicaísta]
  broader: [poema]
  part: [verso]
  associated: [terceto, concisão, lacônico, efêmero, singelo, contemplação]
parlenda:
  senses:
    versos:
      class: s.f.
      text: Versinhos ritmados que as crianças recitam nas brincadeiras.
      example: Aprendeu a contar com a parlenda “um, dois, feijão com arroz”.
  whole: [folclore]
  associated: [trava-língua, ciranda, adivinha, cantiga, rima, quadrinha, lenga-lenga, acalanto]
trava-língua:
  senses:
    frase:
      class: s.m.
      text: Frase cheia de sons parecidos, difícil de dizer depressa sem errar.
      example: No terceiro tigre triste, o trava-língua já tinha derrubado a família toda.
  family: [travar, língua]
  broader: [brincadeira]
  associated: [parlenda, aliteração, dicção, pronúncia, folclore, paralelepípedo]
trocadilho:
  senses:
    jogo:
      class: s.m.
      text: Brincadeira com palavras que têm som parecido e sentidos diferentes.
      example: O padeiro diz que vive de sonhos e ri do próprio trocadilho há trinta anos.
      synonyms: [calembur]
  family: [trocar, trocadilhista]
  broader: [jogo de palavras]
  associated: [piada, chiste, ambiguidade, paronomásia, verve, anagrama]
aforismo:
  senses:
    frase:
      class: s.m.
      text: Frase curta que resume um pensamento sobre a vida.
      example: Atravessou o país anotando aforismos de para-choque de caminhão.
      synonyms: [máxima, sentença, apotegma]
  family: [aforístico, aforista]
  associated: [provérbio, adágio, epígrafe, sabedoria, lacônico, lema, epigrama]
epígrafe:
  senses:
    citacao:
      class: s.f.
      text: Citação curta posta no começo de um livro ou de um capítulo, para dar o tom.
      example: Como epígrafe da tese de física, escolheu uma frase da avó.
  family: [epigrafar]
  broader: [citação]
  associated: [dedicatória, prefácio, prólogo, mote, aforismo, colofão, frontispício]
colofão:
  senses:
    nota:
      class: s.m.
      text: Nota no fim de um livro que conta onde, quando e como ele foi impresso.
      example: O colofão avisava que o livro fora impresso no outono, em papel cor de creme.
      synonyms: [cólofon]
  whole: [livro]
  associated: [tipografia, epígrafe, lombada, tiragem, frontispício, posfácio, prelo, bibliófilo]
alfarrábio:
  senses:
    livro:
      class: s.m.
      text: Livro antigo ou muito usado, quase sempre grande e amarelado.
      example: De dentro do alfarrábio caiu uma violeta de cem anos.
      synonyms: [cartapácio]
  family: [alfarrabista]
  broader: [livro]
  associated: [sebo, calhamaço, traça, bibliófilo, lombada, pergaminho, outrora]
calhamaço:
  senses:
    livro:
      class: s.m.
      labels: [informal]
      text: Livro ou maço de papéis muito grosso.
      example: Terminou o calhamaço de mil páginas e reclamou que acabava de repente.
      synonyms: [cartapácio, catatau, tijolo]
      antonyms: [livreto, opúsculo]
  broader: [livro]
  associated: [alfarrábio, tomo, volume, lombada, enciclopédia, resma, prolixo]
palimpsesto:
  vowel: open
  senses:
    pergaminho:
      class: s.m.
      text: Pergaminho raspado para receber um texto novo, mas que guarda traços do antigo.
      example: Sob as orações do palimpsesto, dormia um tratado de geometria.
    camadas:
      class: s.m.
      labels: [figurative]
      text: Aquilo que deixa ver, em camadas, as marcas de várias épocas.
      example: O muro era um palimpsesto de cartazes de circo.
  broader: [manuscrito, pergaminho]
  associated: [copista, códice, papiro, vestígio, iluminura, alfarrábio, indelével]
garatuja:
  senses:
    rabisco:
      class: s.f.
      text: Desenho ou letra feitos de riscos tortos, como os de uma criança pequena.
      example: A garatuja na geladeira, segundo a autora, é um cavalo fazendo aniversário.
      synonyms: [rabisco, garrancho, gatafunho, garabulha]
  family: [garatujar]
  associated: [esboço, caligrafia, rascunho, borrão, giz de cera, hieróglifo, arabesco]
entrelinha:
  senses:
    espaco:
      class: s.f.
      text: Espaço em branco que separa duas linhas de um texto.
      example: O caderno de receitas tem três gerações de palpites nas entrelinhas.
    subentendido:
      class: s.f.pl.
      labels: [figurative]
      text: Aquilo que um texto ou uma fala dá a entender sem dizer.
      example: O bilhete dizia “leve um casaco”, mas nas entrelinhas era “eu te amo”.
      synonyms: [subentendido, subtexto]
  family: [linha, entrelinhar]
  associated: [margem, pauta, insinuação, implícito, perspicaz, eufemismo]
  expression: [ler nas entrelinhas]
heterônimo:
  senses:
    autor:
      class: s.m.
      text: Autor inventado por um escritor, com nome, história de vida e estilo próprios.
      example: O poeta era tímido, mas tinha um heterônimo que dava a volta ao mundo.
      antonyms: [ortônimo]
  family: [heteronímia]
  associated: [pseudônimo, alter ego, personagem, autoria, máscara, poeta, homônimo, anagrama]
lenga-lenga:
  senses:
    conversa:
      class: s.f.
      labels: [informal]
      text: Conversa comprida e repetitiva, que não sai do lugar.
      example: Chega de lenga-lenga e conta logo se ela aceitou.
      synonyms: [ladainha, cantilena, lero-lero, blá-blá-blá, nhe-nhe-nhem]
  associated: [circunlóquio, rodeio, prolixo, monotonia, parlenda, delonga, loquaz, bocejo]
algaravia:
  senses:
    fala-confusa:
      class: s.f.
      text: Fala embolada ou mistura de vozes em que não se entende nada.
      example: Na algaravia do porto, doze línguas discutiam o preço do mesmo peixe.
      synonyms: [babel, vozerio]
  family: [algaraviar, algaraviada]
  associated: [burburinho, balbúrdia, jargão, ininteligível, poliglota, tagarelice, quiproquó, algazarra]
quiproquó:
  senses:
    engano:
      class: s.m.
      text: Confusão que nasce quando se toma uma coisa ou uma pessoa por outra.
      example: O quiproquó começou com duas malas iguais e terminou em casamento.
      synonyms: [mal-entendido, equívoco, engano]
  broader: [confusão]
  associated: [imbróglio, comédia, trapalhada, sósia, xará, rocambolesco, peripécia, gafe]
circunlóquio:
  senses:
    rodeio:
      class: s.m.
      labels: [formal]
      text: Volta de muitas palavras para dizer o que caberia em poucas.
      example: Após um longo circunlóquio sobre a amizade entre as espécies, pediu um cachorro.
      synonyms: [rodeio, perífrase, circunlocução]
      antonyms: [concisão]
  associated: [eufemismo, prolixo, preâmbulo, digressão, lenga-lenga, tergiversar, loquaz, lacônico]
solilóquio:
  senses:
    fala:
      class: s.m.
      text: Conversa que alguém tem consigo mesmo, em voz alta.
      example: A procura pelos óculos rende ao meu pai um solilóquio digno de teatro.
      synonyms: [monólogo]
      antonyms: [diálogo]
  associated: [teatro, aparte, colóquio, ensimesmado, matutar, introspecção, devaneio, personagem]
tertúlia:
  senses:
    reuniao:
      class: s.f.
      text: Reunião de amigos para conversar, sobretudo sobre livros, música e ideias.
      example: A tertúlia das quintas começa em poesia e acaba sempre em receita de bolo.
      synonyms: [sarau]
  broader: [reunião]
  associated: [serão, colóquio, prosa, confraria, declamar, verve, bebericar, diletante]
verve:
  vowel: open
  senses:
    vivacidade:
      class: s.f.
      text: Graça e imaginação viva de quem fala, escreve ou cria.
      example: Com a verve daquele feirante, até chuchu vira novidade.
      synonyms: [vivacidade, espírito, inspiração, estro]
  associated: [eloquência, lábia, improviso, repentista, loquaz, trocadilho, espirituoso, borogodó]
idiossincrasia:
  senses:
    peculiaridade:
      class: s.f.
      text: Jeito de ser ou mania que é muito particular de uma pessoa ou de um grupo.
      example: Entre as suas idiossincrasias está a de dar bom-dia a cada samambaia.
      synonyms: [peculiaridade, particularidade, singularidade, mania]
  family: [idiossincrático]
  associated: [temperamento, trejeito, cacoete, idioleto, excentricidade, veneta, personalidade]
efeméride:
  senses:
    data:
      class: s.f.
      text: Acontecimento importante que é lembrado na data em que ocorreu.
      example: A chegada do vira-lata é a principal efeméride do calendário da família.
    tabela:
      class: s.f.pl.
      labels: [astronomy]
      text: Tabelas que dão a posição dos astros em cada dia do ano.
      example: Consultou as efemérides para marcar o acampamento numa noite sem lua.
  associated: [aniversário, centenário, jubileu, calendário, almanaque, comemoração, solstício, efêmero]
peripécia:
  senses:
    aventura:
      class: s.f.
      text: Acontecimento inesperado que muda o rumo de uma história ou de uma viagem.
      example: Depois de mil peripécias, o bolo chegou à festa quase inteiro.
      synonyms: [aventura, reviravolta, incidente, imprevisto]
  associated: [enredo, rocambolesco, odisseia, façanha, quiproquó, percalço, desenlace, intrépido]
pangrama:
  senses:
    frase:
      class: s.m.
      text: Frase que usa todas as letras do alfabeto, cada uma pelo menos uma vez.
      example: Passou o recreio tentando encaixar o xis e o zê no seu pangrama.
  broader: [frase, jogo de palavras]
  associated: [alfabeto, letra, anagrama, palíndromo, acróstico, tipografia, caligrafia]
cordel:
  vowel: open
  senses:
    poesia:
      class: s.m.
      text: História popular contada em versos rimados e impressa em folhetos, típica das feiras do Nordeste.
      example: Comprei um cordel sobre o dia em que o bode virou prefeito.
    barbante:
      class: s.m.
      text: Fio torcido e fino, usado para amarrar ou pendurar.
      example: O embrulho veio atado com um cordel vermelho.
      synonyms: [barbante, cordão]
  family: [cordelista, corda]
  broader: [poesia, literatura]
  associated: [folheto, xilogravura, sextilha, rima, repentista, feira]
  expression: [literatura de cordel]
