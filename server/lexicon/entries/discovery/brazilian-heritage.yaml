pororoca:
  vowel: open
  senses:
    onda:
      class: s.f.
      text: Onda grande e barulhenta que sobe o rio quando a maré avança contra a correnteza.
      example: Muito antes de aparecer na curva do rio, a pororoca já se anuncia pelo ronco.
      synonyms: [macaréu]
  broader: [onda]
  associated: [maré, foz, estuário, correnteza, ribombar, igarapé, piracema, ribeirinho]
piracema:
  senses:
    subida:
      class: s.f.
      text: Viagem dos peixes rio acima, contra a correnteza, na época da desova.
      example: Na piracema, a cachoeira parece correr para cima, toda de prata.
  broader: [migração]
  associated: [cardume, desova, dourado, corredeira, defeso, cabeceira, pororoca]
igarapé:
  senses:
    riacho:
      class: s.m.
      text: Rio estreito que corre por dentro da floresta amazônica e serve de caminho para canoas.
      example: A rua dela é um igarapé, e o ônibus da escola tem remo.
  broader: [rio]
  associated: [canoa, igapó, ribeirinho, palafita, regato, meandro, buriti, curumim]
igapó:
  senses:
    mata:
      class: s.m.
      text: Trecho da floresta amazônica que passa boa parte do ano alagado.
      example: No igapó, os peixes nadam entre os galhos e comem fruta no pé.
  broader: [floresta]
  associated: [igarapé, várzea, cheia, vitória-régia, canoa, boto, tambaqui, sumaúma]
caatinga:
  senses:
    vegetacao:
      class: s.f.
      text: Vegetação do sertão, de cactos e arbustos que perdem as folhas na seca e verdejam com a chuva.
      example: Bastam três dias de chuva para a caatinga trocar o cinza pelo verde.
  family: [caatingueiro]
  broader: [vegetação, bioma]
  associated: [mandacaru, xiquexique, umbuzeiro, juazeiro, sertão, asa-branca, aboio, cacimba]
tapera:
  vowel: open
  senses:
    casa:
      class: s.f.
      labels: [brazil]
      text: Casa abandonada no campo, que o mato foi tomando.
      example: Ninguém mora na tapera, mas a roseira não foi avisada e floresce todo ano.
  broader: [ruína]
  associated: [casebre, choupana, rancho, taipa, ermo, cafundó, outrora, vestígio]
maloca:
  vowel: open
  senses:
    casa:
      class: s.f.
      text: Grande casa indígena coberta de palha, onde vivem ou se reúnem várias famílias.
      example: À noite, na maloca, os mais velhos contam como nasceram as estrelas.
  broader: [habitação]
  whole: [aldeia]
  associated: [oca, taba, palha, rede, esteio, pajé, beiju, curumim]
arapuca:
  senses:
    armadilha:
      class: s.f.
      text: Armadilha de gravetos empilhados em forma de pirâmide, feita para pegar passarinhos.
      example: O sabiá comeu o milho todo e ainda cantou em cima da arapuca.
    cilada:
      class: s.f.
      labels: [figurative]
      text: Situação armada para enganar alguém.
      example: O convite para a pizza era uma arapuca, pois havia um sofá para carregar.
      synonyms: [cilada, ardil, esparrela]
  broader: [armadilha]
  associated: [alçapão, graveto, isca, chamariz, engambelar, matreiro, escapulir]
peteca:
  vowel: open
  senses:
    brinquedo:
      class: s.f.
      text: Brinquedo de base macia e penas no alto, que se joga para o ar com a palma da mão.
      example: A peteca subiu tanto que um bem-te-vi veio tirar satisfação.
  broader: [brinquedo]
  part: [pena]
  associated: [pião, bilboquê, pipa, amarelinha, cata-vento, rebater]
  expression: [não deixar a peteca cair]
pindaíba:
  senses:
    sem-dinheiro:
      class: s.f.
      labels: [informal, brazil]
      text: Situação de quem está sem dinheiro nenhum.
      example: Na maior pindaíba, deu de presente à namorada um pôr do sol com pipoca.
      synonyms: [dureza, penúria, aperto, quebradeira]
      antonyms: [fartura, riqueza, abastança]
  associated: [perrengue, vintém, tostão, fiado, pechincha, algibeira, bonança]
  expression: [estar na pindaíba]
jururu:
  senses:
    triste:
      class: adj.
      labels: [informal, brazil]
      text: Que está tristinho e quieto no seu canto.
      example: O cachorro fica jururu assim que vê a mala em cima da cama.
      synonyms: [tristonho, cabisbaixo, borocoxô, macambúzio, abatido]
      antonyms: [animado, alegre, serelepe]
  associated: [sorumbático, muxoxo, amuado, suspiro, saudade, dengo, cafuné, alento]
nhe-nhe-nhem:
  syllables: nhe-nhe-NHEM
  senses:
    falatorio:
      class: s.m.
      labels: [informal, brazil]
      text: Conversa ou reclamação miúda, que se repete sem chegar a lugar nenhum.
      example: Depois de muito nhe-nhe-nhem, provou o jiló e pediu mais.
      synonyms: [lenga-lenga, ladainha, resmungo, blá-blá-blá, lero-lero]
  associated: [muxoxo, manha, queixume, rodeio, circunlóquio, tagarelar, ranzinza, onomatopeia]
xará:
  senses:
    homonimo:
      class: s.2g.
      labels: [brazil]
      text: Pessoa que tem o mesmo nome que outra.
      example: Chamaram “Maria” na sala de espera, e quatro xarás se levantaram.
      synonyms: [homônimo, tocaio]
    tratamento:
      class: s.2g.
      labels: [informal, brazil]
      text: Jeito amigável de chamar alguém, mesmo sem saber o seu nome.
      example: Ô, xará, sua mochila está aberta!
      synonyms: [amigo, camarada, parceiro]
  associated: [nome, prenome, apelido, alcunha, sósia, batismo, coincidência, quiproquó]
mutirão:
  senses:
    trabalho:
      class: s.m.
      text: Trabalho que muita gente faz junta, de graça, para ajudar alguém ou a comunidade.
      example: O mutirão levantou o telhado no sábado e derrubou a feijoada no domingo.
      synonyms: [puxirum, adjutório]
  associated: [cooperação, solidariedade, voluntário, vizinhança, empreitada, vaquinha, cumeeira, benquerença]
curumim:
  senses:
    menino:
      class: s.m.
      labels: [north]
      text: Menino pequeno, no falar da Amazônia e de muitas comunidades indígenas.
      example: O curumim aprendeu a remar antes de perder o primeiro dente.
      synonyms: [menino, garoto, guri, piá]
  broader: [criança]
  associated: [cunhantã, infância, caçula, igarapé, canoa, peteca, pimpolho]
cutucar:
  senses:
    tocar:
      class: v.t.
      text: Tocar com a ponta do dedo, o cotovelo ou uma vara, muitas vezes para chamar a atenção.
      example: Cutucou o desconhecido no ônibus só para mostrar o arco-íris.
      synonyms: [catucar, futucar]
    provocar:
      class: v.t.
      labels: [figurative]
      text: Provocar alguém de leve, para ver a reação.
      example: Adora cutucar o cunhado com o placar de domingo.
      synonyms: [provocar, alfinetar, espicaçar]
  family: [cutucão, cutucada]
  broader: [tocar]
  associated: [cotovelo, piparote, cócega, beliscar, escarafunchar]
  expression: [cutucar a onça com vara curta]
pipocar:
  senses:
    surgir:
      class: v.i.
      text: Aparecer de repente em vários lugares, um atrás do outro.
      example: Aos primeiros pingos, pipocaram vendedores de guarda-chuva em cada esquina.
      synonyms: [brotar, pulular, despontar]
    estourar:
      class: v.i.
      text: Dar vários estouros seguidos, como o milho na panela quente.
      example: Os foguetes pipocavam, avisando que a quadrilha ia começar.
      synonyms: [espocar, estourar, estalar]
  family: [pipoca, pipoco, pipoqueiro]
  associated: [crepitar, irromper, proliferar, estalo, supetão, ubíquo]
sapecar:
  senses:
    tostar:
      class: v.t.
      text: Queimar de leve, só por fora, passando pelo fogo.
      example: Sapecamos os pinhões na fogueira e comemos soprando os dedos.
      synonyms: [chamuscar, tostar, crestar]
    aplicar:
      class: v.t.
      labels: [informal, brazil]
      text: Dar ou soltar algo de repente e com vontade.
      example: A tia sapecou-lhe dois beijos de batom vermelho.
      synonyms: [tascar, lascar]
  family: [sapecada, sapecado]
  broader: [queimar]
  associated: [brasa, labareda, fogueira, pinhão, crepitar, moquém]
toró:
  senses:
    chuva:
      class: s.m.
      labels: [informal, brazil]
      text: Chuva grossa, que desaba de uma vez.
      example: Foi só lavar o carro para cair o maior toró do ano.
      synonyms: [aguaceiro, pé-d'água, chuvarada, temporal]
      antonyms: [garoa, chuvisco]
  broader: [chuva]
  associated: [enxurrada, trovoada, corisco, petricor, estiar, chapinhar, encharcar]
  expression: [toró de ideias]
samburá:
  senses:
    cesto:
      class: s.m.
      labels: [brazil]
      text: Cesto bojudo de boca estreita, trançado com cipó ou taquara, onde o pescador guarda o peixe.
      example: Voltou com o samburá vazio e a história de um peixe deste tamanho.
      synonyms: [cofo]
  broader: [cesto]
  associated: [balaio, jangada, cipó, taquara, tarrafa, puçá, cestaria, pescaria]
cuia:
  senses:
    vasilha:
      class: s.f.
      text: Vasilha feita da casca dura e seca de certos frutos, usada para beber ou servir.
      example: Do tacacá ao chimarrão, o Brasil inteiro cabe numa cuia.
  family: [cuieira]
  broader: [vasilha]
  associated: [cabaça, porongo, chimarrão, tacacá, cumbuca, moringa, gamela]
  expression: [de mala e cuia]
beiju:
  senses:
    comida:
      class: s.m.
      text: Disco fino de goma ou massa de mandioca, assado em chapa quente.
      example: O dia na casa de farinha começa com café coado e beiju quentinho.
      synonyms: [biju]
  associated: [tapioca, mandioca, polvilho, goma, tipiti, farinhada, coco, quitute, paçoca]
paçoca:
  vowel: open
  senses:
    doce:
      class: s.f.
      text: Doce de amendoim moído com açúcar, que se esfarela ao menor toque.
      example: Desafio qualquer um a assobiar com a boca cheia de paçoca.
    salgada:
      class: s.f.
      text: Prato de carne-seca socada no pilão com farinha de mandioca.
      example: Os tropeiros atravessavam a serra à base de paçoca e rapadura.
  broader: [doce]
  associated: [amendoim, pilão, pé de moleque, rapadura, cocada, quitute, festa junina, esfarelar]
curupira:
  senses:
    lenda:
      class: s.m.
      text: Guardião das matas no folclore brasileiro, de cabelo de fogo e pés virados para trás.
      example: Quem segue as pegadas do curupira chega ao lugar de onde ele saiu.
  whole: [folclore]
  associated: [caipora, saci, boitatá, iara, floresta, pegada, lenda, assobio]
boitatá:
  senses:
    lenda:
      class: s.m.
      text: Cobra de fogo do folclore brasileiro, que protege os campos de quem os incendeia.
      example: A professora disse que era gás do brejo, mas o avô jurava que era o boitatá.
  whole: [folclore]
  associated: [fogo-fátuo, curupira, saci, iara, serpente, lenda, causo, bruxulear]
muiraquitã:
  senses:
    amuleto:
      class: s.m.
      text: Amuleto amazônico de pedra verde, quase sempre talhado em forma de sapo.
      example: Foi estudar longe de Santarém com um muiraquitã no pescoço e farinha na mala.
  broader: [amuleto, talismã]
  associated: [jade, sapo, sorte, patuá, figa, lenda, balangandã]
uirapuru:
  senses:
    ave:
      class: s.m.
      text: Passarinho da Amazônia cujo canto, raro de ouvir, lembra uma flauta.
      example: Dizem que, quando o uirapuru canta, a floresta inteira se cala para escutar.
  broader: [pássaro]
  associated: [gorjeio, trinado, mavioso, canoro, lenda, floresta, sabiá, muiraquitã]
dengo:
  senses:
    manha:
      class: s.m.
      text: Jeito manhoso de quem quer ganhar carinho e atenção.
      example: A febre passou ontem; o que sobrou é puro dengo.
      synonyms: [manha, denguice]
    carinho:
      class: s.m.
      labels: [affectionate]
      text: Carinho demorado que se faz em alguém querido.
      example: Vem cá, que hoje você está precisando de um dengo.
      synonyms: [chamego, mimo, afago]
  family: [dengoso]
  associated: [cafuné, xodó, colo, beicinho, paparicar, aconchego, muxoxo, caçula]
xodó:
  senses:
    predileto:
      class: s.m.
      labels: [informal, brazil]
      text: Pessoa, bicho ou coisa por que se tem um carinho especial.
      example: Tem vinte vasos na varanda, mas o xodó é a avenca que quase não vingou.
      synonyms: [queridinho, predileto, menina dos olhos]
    afeto:
      class: s.m.
      labels: [informal, brazil]
      text: Apego amoroso e cheio de ternura.
      example: Aqueles dois estão de xodó desde o São João.
      synonyms: [chamego, namoro, apego]
  associated: [dengo, cafuné, benquerença, mimo, desvelo, idílio, caçula, paparicar]
caçula:
  senses:
    mais-novo:
      class: s.2g.
      text: O mais novo dos filhos ou dos irmãos.
      example: O caçula tem cinquenta anos e ainda ganha a raspa da panela.
      synonyms: [benjamim]
      antonyms: [primogênito]
  broader: [filho]
  associated: [irmão, temporão, xodó, dengo, prole, pimpolho, raspa do tacho]
muxoxo:
  vowel: closed
  senses:
    estalo:
      class: s.m.
      labels: [brazil]
      text: Estalinho feito com a língua e os lábios para mostrar pouco-caso ou contrariedade.
      example: Deu um muxoxo, disse que não queria bolo e aceitou duas fatias.
  family: [muxoxear]
  broader: [gesto]
  associated: [resmungo, beicinho, amuo, desdém, trejeito, soslaio, jururu]
cochilo:
  senses:
    sono:
      class: s.m.
      text: Sono leve e curto, tirado fora da hora de dormir.
      example: O cochilo de dez minutos terminou com a lua no céu.
      synonyms: [soneca, pestana, cochilada]
    descuido:
      class: s.m.
      labels: [figurative]
      text: Pequeno erro causado por um momento de distração.
      example: Por um cochilo do revisor, o cardápio oferecia pudim de lente.
      synonyms: [descuido, lapso, deslize]
  family: [cochilar]
  broader: [sono]
  associated: [sesta, rede, modorra, bocejo, cafuné, espreguiçar]
  expression: [tirar um cochilo]
quitute:
  senses:
    iguaria:
      class: s.m.
      text: Comida gostosa, feita com capricho.
      example: Cada vizinha trouxe um quitute, e a reunião esqueceu o assunto.
      synonyms: [iguaria, petisco, acepipe, pitéu, guloseima]
  family: [quituteiro]
  broader: [comida]
  associated: [tabuleiro, quitanda, cocada, beiju, paçoca, lambiscar, opíparo]
quitanda:
  senses:
    loja:
      class: s.f.
      text: Lojinha ou banca onde se vendem frutas, verduras e ovos.
      example: Na quitanda da esquina, o cheiro-verde e a conversa vão de brinde.
    quitutes:
      class: s.f.
      labels: [minas-gerais, goias]
      text: Bolos, broas e biscoitos caseiros que se servem com o café.
      example: Sábado é dia de acender o forno de barro e fazer quitanda para a semana.
  family: [quitandeiro]
  broader: [loja]
  associated: [feira, sacolão, mercearia, freguês, fiado, quitute, pregão]
miçanga:
  senses:
    conta:
      class: s.f.
      text: Continha colorida e furada, com que se fazem colares, pulseiras e bordados.
      example: O fio arrebentou, e choveu miçanga azul pela escada inteira.
  broader: [conta]
  whole: [colar, pulseira]
  associated: [vidrilho, lantejoula, bordado, artesanato, balangandã, badulaque]
balangandã:
  senses:
    enfeite:
      class: s.m.
      text: Enfeite ou amuleto de metal usado em penca, como no traje tradicional das baianas.
      example: Antes de vê-la, a gente ouvia os balangandãs subindo a ladeira.
      synonyms: [berloque, penduricalho]
  broader: [enfeite]
  collective: [penca]
  associated: [figa, amuleto, pingente, prata, tilintar, miçanga, ourives]
borogodó:
  senses:
    charme:
      class: s.m.
      labels: [informal, brazil]
      text: Encanto que uma pessoa tem e que ninguém sabe explicar direito.
      example: Não era o mais bonito do baile, mas tinha um borogodó que formava fila.
      synonyms: [charme, encanto, magnetismo]
  associated: [carisma, ziriguidum, ginga, faceiro, verve, fascínio, molejo, inefável]
ziriguidum:
  senses:
    balanco:
      class: s.m.
      labels: [informal, brazil]
      text: Balanço contagiante do samba, no som da batucada e no corpo de quem dança.
      example: Bastou uma caixa de fósforos para começar o ziriguidum.
      synonyms: [telecoteco, balanço, ginga, suingue]
  associated: [samba, batucada, pandeiro, cuíca, saracotear, cadência, borogodó, gafieira]
fuzuê:
  senses:
    agitacao:
      class: s.m.
      labels: [informal, brazil]
      text: Agitação barulhenta, seja de festa, seja de confusão.
      example: Entrou uma galinha no cartório, e foi aquele fuzuê.
      synonyms: [rebuliço, alvoroço, bafafá, auê, furdunço]
      antonyms: [sossego, calmaria]
  associated: [algazarra, balbúrdia, folia, muvuca, estardalhaço, quiproquó, esbaldar-se, forrobodó]
cafundó:
  senses:
    lugar:
      class: s.m.
      labels: [informal, brazil]
      text: Lugar muito afastado, aonde é difícil chegar.
      example: Mora num cafundó onde o celular não pega, mas a Via Láctea pega inteira.
      synonyms: [fim de mundo, confins, grotão]
  associated: [ermo, rincão, recôndito, longínquo, vereda, tapera, sertão]
  expression: [cafundó do judas]
cacimba:
  senses:
    poco:
      class: s.f.
      text: Poço cavado no chão ou no leito seco de um rio até a água brotar.
      example: Baixou o balde na cacimba e desmanchou a lua que dormia lá no fundo.
  family: [cacimbão]
  broader: [poço]
  associated: [cisterna, açude, olho-d'água, manancial, moringa, roldana, caatinga]
berimbau:
  senses:
    instrumento:
      class: s.m.
      text: Instrumento feito de um arco, um arame e uma cabaça, que comanda a roda de capoeira.
      example: Com uma corda só, o berimbau põe a roda inteira para gingar.
      synonyms: [urucungo]
  broader: [instrumento]
  part: [cabaça, arame, verga]
  associated: [capoeira, caxixi, atabaque, agogô, ginga, cadência]
axé:
  senses:
    forca:
      class: s.m.
      text: Força sagrada que dá vida a tudo, segundo o candomblé e a umbanda.
      example: A mãe de santo ensina que cada folha tem o seu axé.
    saudacao:
      class: interj.
      text: Saudação com que se desejam a alguém sorte e boas energias.
      example: Axé, minha filha, e que o caminho seja leve!
    musica:
      class: s.m.
      text: Música dançante nascida no carnaval da Bahia.
      example: Tocou um axé antigo, e todo mundo ainda sabia a coreografia.
  associated: [orixá, candomblé, umbanda, terreiro, bênção, atabaque, afoxé, saravá]
saci:
  senses:
    lenda:
      class: s.m.
      labels: [brazil]
      text: Menino encantado de uma perna só e gorro vermelho, que viaja em redemoinhos e adora travessuras.
      example: Se a crina do cavalo amanheceu trançada, foi obra do saci.
      synonyms: [saci-pererê]
  broader: [personagem]
  associated: [folclore, lenda, redemoinho, carapuça, cachimbo, travessura, curupira, boitatá, peneira]
forrobodó:
  senses:
    festa:
      class: s.m.
      labels: [informal, brazil]
      text: Baile popular bem animado, com música, dança e nenhuma cerimônia.
      example: O sanfoneiro chegou e o forrobodó foi até o sol raiar.
      synonyms: [arrasta-pé, forró, festança]
    confusao:
      class: s.m.
      labels: [informal, brazil]
      text: Confusão barulhenta, com muita gente envolvida.
      example: A galinha entrou na igreja e foi aquele forrobodó.
      synonyms: [fuzuê, rebuliço, balbúrdia]
  broader: [baile, festa]
  associated: [sanfona, zabumba, triângulo, xote, baião, terreiro, saracotear]
