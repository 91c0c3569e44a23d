família:
  senses:
    parentes:
      class: s.f.
      text: Grupo de pessoas unidas por nascimento, casamento, adoção ou por uma vida de afeto em comum.
      example: No domingo a família toda almoça junta.
      synonyms: [parentela, clã]
    grupo:
      class: s.f.
      text: Conjunto de seres ou de coisas que têm a mesma origem ou traços parecidos.
      example: A onça e o gato são da mesma família.
  family: [familiar, familiaridade, familiarizar]
  broader: [grupo]
  part: [mãe, pai, filho, irmão, avó, avô, tio, primo]
  associated: [parente, lar, sobrenome, casamento, geração, amor, árvore genealógica]
  expression: [ser da família, em família, chefe de família]
mãe:
  senses:
    mulher:
      class: s.f.
      text: Mulher que gerou, adotou ou cria um filho.
      example: Ligo para a minha mãe todo dia, nem que seja por dois minutos.
      synonyms: [mamãe, genitora, progenitora, mainha]
    origem:
      class: s.f.
      labels: [figurative]
      text: Aquilo de que outra coisa nasce.
      example: Dizem que a necessidade é a mãe da invenção.
      synonyms: [origem, fonte, causa]
    generoso:
      class: s.f.
      labels: [informal]
      text: Pessoa muito generosa, que facilita a vida dos outros.
      example: Esse professor é uma mãe, deixou a gente refazer a prova.
  family: [materno, maternal, maternidade]
  broader: [parente]
  whole: [família]
  associated: [pai, filho, filha, avó, amor, colo, gravidez, parto, amamentar, adoção, madrinha, madrasta]
  expression: [mãe coruja, mãe solo, coração de mãe, mãe de santo, mãe de primeira viagem]
pai:
  senses:
    homem:
      class: s.m.
      text: Homem que gerou, adotou ou cria um filho.
      example: Foi meu pai quem me ensinou a nadar.
      synonyms: [papai, genitor, progenitor, painho]
    responsaveis:
      class: s.m.pl.
      text: As pessoas de quem alguém é filho.
      example: Meus pais se conheceram num baile.
    criador:
      class: s.m.
      labels: [figurative]
      text: Aquele que inventou ou fundou algo.
      example: Agora que deu certo, todo mundo quer ser o pai da ideia.
      synonyms: [criador, autor, fundador, inventor]
  family: [paterno, paternal, paternidade]
  broader: [parente]
  whole: [família]
  associated: [mãe, filho, filha, avô, padrinho, padrasto, amor, criar, educar, adoção, colo]
  expression: [pai de família, pai coruja, tal pai tal filho, pai de santo, tirar o pai da forca]
filho:
  senses:
    descendente:
      class: s.m.
      text: Pessoa em relação a quem a gerou ou adotou.
      example: Eles têm três filhos, e o mais velho já está na faculdade.
      synonyms: [rebento, cria]
    natural:
      class: s.m.
      labels: [figurative]
      text: Pessoa em relação ao lugar ou ao meio em que nasceu.
      example: O poeta é o filho mais ilustre da cidade.
      synonyms: [natural, nativo]
  family: [filhote, filial, filiação, afilhado]
  broader: [descendente, parente]
  narrower: [primogênito, caçula]
  collective: [prole, filharada]
  associated: [filha, mãe, pai, irmão, neto, enteado, herdeiro]
  expression: [filho único, filho pródigo, filho de peixe peixinho é]
filha:
  senses:
    descendente:
      class: s.f.
      text: Menina ou mulher em relação a quem a gerou ou adotou.
      example: Minha filha puxou o sorriso do avô.
  family: [filial, filiação, afilhada]
  broader: [descendente, parente]
  narrower: [primogênita, caçula]
  whole: [família]
  associated: [filho, mãe, pai, irmã, neta, enteada, genro, herdeira]
  expression: [filha única, tal mãe tal filha]
irmão:
  senses:
    parente:
      class: s.m.
      text: Aquele que tem o mesmo pai ou a mesma mãe que outra pessoa.
      example: Eu e meu irmão brigávamos pelo banco da frente.
      synonyms: [mano]
    amigo:
      class: s.m.
      labels: [informal]
      text: Amigo muito querido, ou forma camarada de chamar alguém.
      example: Valeu pela força, irmão!
      synonyms: [mano, parceiro, camarada]
    religiao:
      class: s.m.
      labels: [religion]
      text: Membro da mesma igreja ou de uma ordem religiosa.
      example: O pastor pediu aos irmãos que ficassem de pé.
  family: [irmandade, irmanar, meio-irmão, fraterno]
  broader: [parente]
  narrower: [gêmeo]
  whole: [família]
  associated: [irmã, caçula, primogênito, primo, cunhado, sobrinho, mãe, pai]
  expression: [irmão de criação, irmão de leite, irmão de sangue]
irmã:
  senses:
    parente:
      class: s.f.
      text: Aquela que tem o mesmo pai ou a mesma mãe que outra pessoa.
      example: Minha irmã vive pegando minhas roupas emprestadas.
      synonyms: [mana]
    freira:
      class: s.f.
      labels: [religion]
      text: Mulher que fez votos e pertence a uma ordem religiosa.
      example: As irmãs do convento vendem licor e biscoitos.
      synonyms: [freira, religiosa]
  family: [irmandade, irmanar, meia-irmã]
  broader: [parente]
  narrower: [gêmea]
  whole: [família]
  associated: [irmão, caçula, prima, cunhada, sobrinha, mãe, pai, cumplicidade]
  expression: [irmã de criação, irmã de caridade]
avó:
  senses:
    parente:
      class: s.f.
      text: Mãe do pai ou da mãe de alguém.
      example: Minha avó tem oitenta anos e acabou de aprender a nadar.
      synonyms: [vovó, vó, voinha]
  family: [bisavó, trisavó, tataravó, tia-avó]
  broader: [parente, ascendente]
  whole: [família]
  associated: [avô, neto, neta, mãe, carinho, colo, geração, matriarca]
  expression: [avó materna, avó paterna, avó coruja]
avô:
  senses:
    parente:
      class: s.m.
      text: Pai da mãe ou do pai de alguém.
      example: Herdei do meu avô o nome e o gosto por pescaria.
      synonyms: [vovô, vô, voinho]
    precursor:
      class: s.m.
      labels: [figurative]
      text: Invenção antiga que abriu caminho para outra de hoje.
      example: O ábaco é o avô da calculadora.
      synonyms: [precursor, ancestral]
  family: [bisavô, trisavô, tataravô, tio-avô]
  broader: [parente, ascendente]
  whole: [família]
  associated: [avó, neto, neta, pai, carinho, antepassado, geração, patriarca]
  expression: [avô materno, avô paterno]
vovó:
  senses:
    avo:
      class: s.f.
      labels: [affectionate]
      text: Jeito carinhoso de chamar a mãe do pai ou da mãe.
      example: Vovó, posso dormir na sua casa hoje?
      synonyms: [avó, vó, voinha]
  family: [bisavó]
  broader: [parente]
  whole: [família]
  associated: [vovô, neto, neta, mamãe, papai, titia, colo, carinho, cafuné, mimar, bênção, infância]
  expression: [casa da vovó, receita da vovó]
vovô:
  senses:
    avo:
      class: s.m.
      labels: [affectionate]
      text: Jeito carinhoso de chamar o pai da mãe ou do pai.
      example: Hoje é o vovô que vai buscar você na escola.
      synonyms: [avô, vô, voinho]
  family: [bisavô]
  broader: [parente]
  whole: [família]
  associated: [vovó, neto, neta, papai, mamãe, titio, colo, carinho, história, conselho, mimar, bênção, infância]
neto:
  vowel: open
  senses:
    parente:
      class: s.m.
      text: Filho do filho ou da filha de alguém.
      example: Nas férias a casa se enche de netos.
    descendentes:
      class: s.m.pl.
      labels: [figurative]
      text: As gerações que ainda vão nascer.
      example: Que planeta vamos deixar para os nossos netos?
      synonyms: [posteridade]
  family: [bisneto, trineto, tataraneto, sobrinho-neto]
  broader: [descendente, parente]
  whole: [família]
  associated: [neta, avó, avô, filho, primo, sobrinho, herdeiro, geração, xodó]
tio:
  senses:
    parente:
      class: s.m.
      text: Irmão do pai ou da mãe de alguém, ou marido de uma irmã ou de um irmão deles.
      example: Meu tio conta a mesma piada em todo Natal.
      synonyms: [titio]
    adulto:
      class: s.m.
      labels: [informal, brazil]
      text: Modo como crianças e jovens chamam um homem adulto, mesmo sem ser parente.
      example: O tio da cantina guardou uma coxinha para mim.
      synonyms: [moço]
  family: [tio-avô, tiozão]
  broader: [parente]
  whole: [família]
  associated: [tia, sobrinho, sobrinha, primo, padrinho, irmão, cunhado, pai, mãe, avô, parentesco]
  expression: [tio do pavê]
tia:
  senses:
    parente:
      class: s.f.
      text: Irmã do pai ou da mãe de alguém, ou esposa de um irmão ou de uma irmã deles.
      example: Fui morar com uma tia na capital para estudar.
      synonyms: [titia]
    professora:
      class: s.f.
      labels: [childish, brazil]
      text: Modo como as crianças chamam a professora ou outra mulher adulta.
      example: Tia, posso ir beber água?
  family: [tia-avó]
  broader: [parente]
  whole: [família]
  associated: [tio, sobrinho, sobrinha, prima, primo, madrinha, irmã, cunhada, mãe, pai, avó, parentesco, professora]
primo:
  senses:
    parente:
      class: s.m.
      text: Filho do tio ou da tia de alguém.
      example: Eu passava as férias no sítio com os meus primos.
    numero:
      class: adj.
      labels: [mathematics]
      text: Diz-se do número maior que um que só tem divisão exata por um e por ele mesmo.
      example: O dois é o único número primo que é par.
  broader: [parente]
  whole: [família]
  associated: [prima, tio, tia, sobrinho, irmão, avó, avô, neto, parentesco, geração, infância]
  expression: [primo de segundo grau, primo pobre, número primo]
sobrinho:
  senses:
    parente:
      class: s.m.
      text: Filho do irmão ou da irmã de alguém, ou de um dos seus cunhados.
      example: Dei um tambor ao meu sobrinho e minha irmã ainda não me perdoou.
  family: [sobrinho-neto]
  broader: [parente]
  whole: [família]
  associated: [sobrinha, tio, tia, primo, afilhado, irmão, irmã, cunhado, neto, filho, padrinho, parentesco, geração]
sogra:
  vowel: open
  senses:
    parente:
      class: s.f.
      text: Mãe da pessoa com quem alguém é casado ou namora.
      example: Minha sogra me trata como se eu fosse filho dela.
  broader: [parente]
  whole: [família]
  associated: [sogro, genro, nora, cunhado, marido, esposa, casamento, mãe, avó, afinidade, namoro]
  expression: [casa da sogra, olho de sogra, língua de sogra]
marido:
  senses:
    conjuge:
      class: s.m.
      text: Homem em relação à pessoa com quem é casado.
      example: Conheci meu marido na fila do cinema.
      synonyms: [esposo, companheiro]
  family: [marital, ex-marido]
  broader: [cônjuge]
  whole: [casal, família]
  associated: [esposa, casamento, aliança, noivo, namorado, genro, sogra, viúvo, bodas, amor]
  expression: [marido e mulher, marido de aluguel]
esposa:
  vowel: closed
  senses:
    conjuge:
      class: s.f.
      text: Mulher em relação à pessoa com quem é casada.
      example: Eu e minha esposa abrimos uma livraria.
      synonyms: [mulher, companheira]
  family: [esposo, desposar, ex-esposa]
  broader: [cônjuge]
  whole: [casal, família]
  associated: [marido, casamento, aliança, noiva, namorada, nora, sogra, viúva, bodas, amor]
casamento:
  senses:
    uniao:
      class: s.m.
      text: União de duas pessoas que decidem viver juntas como família, reconhecida pela lei ou por uma religião.
      example: Em quarenta anos de casamento, nunca dormiram brigados.
      synonyms: [matrimônio, união]
      antonyms: [divórcio, separação]
    cerimonia:
      class: s.m.
      text: Cerimônia e festa em que os noivos dizem sim um ao outro.
      example: Eu sempre choro em casamento.
      synonyms: [núpcias, bodas, enlace, casório]
    combinacao:
      class: s.m.
      labels: [figurative]
      text: Combinação de duas coisas que ficam bem juntas.
      example: Queijo com goiabada é um casamento perfeito.
      synonyms: [combinação, união]
  family: [casar, casal, casado, casamenteiro]
  associated: [noivo, noiva, aliança, marido, esposa, lua de mel, padrinho, buquê, altar, cartório, noivado]
  expression: [pedir em casamento, casamento civil]
namorado:
  senses:
    par:
      class: s.m.
      text: Aquele com quem alguém tem uma relação de amor assumida, sem ser casado.
      example: Hoje vou apresentar meu namorado à família.
      synonyms: [parceiro, companheiro]
    peixe:
      class: s.m.
      text: Peixe de mar de corpo comprido e carne branca, comum no litoral do Sudeste brasileiro.
      example: Pedimos um filé de namorado com molho de camarão.
  family: [namorar, namoro, enamorado, namorador]
  whole: [casal]
  associated: [namorada, amor, beijo, paixão, noivo, marido, paquera, encontro, romance, ciúme]
  expression: [dia dos namorados]
amigo:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa de quem se gosta, em quem se confia e com quem se escolhe conviver.
      example: Foi na hora do aperto que eu descobri quem eram os meus amigos.
      synonyms: [companheiro, camarada, parceiro, chapa]
      antonyms: [inimigo, desafeto]
    acolhedor:
      class: adj.
      text: Que mostra carinho e vontade de ajudar.
      example: Às vezes uma palavra amiga muda o dia da gente.
      synonyms: [afetuoso, acolhedor, solidário]
      antonyms: [hostil]
  family: [amizade, amigável, amistoso]
  narrower: [confidente]
  collective: [turma, roda]
  associated: [amiga, colega, confiança, lealdade, abraço, conversa, companhia]
  expression: [amigo da onça, amigo do peito, amigo secreto, ombro amigo, melhor amigo, fogo amigo]
vizinho:
  senses:
    morador:
      class: s.m.
      text: Pessoa que mora ao lado ou perto de outra.
      example: O vizinho rega as minhas plantas quando eu viajo.
    proximo:
      class: adj.
      text: Que fica ao lado ou a pouca distância.
      example: Ela trabalha numa cidade vizinha.
      synonyms: [próximo, adjacente, contíguo, limítrofe]
      antonyms: [distante, afastado]
  family: [avizinhar, circunvizinho]
  broader: [morador]
  collective: [vizinhança]
  associated: [vizinha, bairro, rua, prédio, condomínio, muro, síndico, convivência, barulho, favor, comunidade]
  expression: [vizinho de porta, a grama do vizinho é sempre mais verde]
pessoa:
  vowel: closed
  senses:
    ser-humano:
      class: s.f.
      text: Qualquer ser humano, com seu jeito, sua história e seus direitos.
      example: Ela é a pessoa mais engraçada que eu conheço.
      synonyms: [indivíduo, ser humano, criatura, sujeito]
    gramatica:
      class: s.f.
      labels: [grammar]
      text: Forma do verbo ou do pronome que indica quem fala, com quem se fala ou de quem se fala.
      example: O livro é narrado em primeira pessoa.
  family: [pessoal, pessoalmente, impessoal, personalidade, personagem]
  narrower: [mulher, homem, criança, adolescente, adulto, idoso]
  collective: [gente, multidão, povo]
  whole: [sociedade, humanidade]
  associated: [alguém, nome, identidade]
  expression: [em pessoa, pessoa física, pessoa jurídica]
bebê:
  senses:
    crianca:
      class: s.2g.
      text: Criança nos primeiros meses de vida, até mais ou menos os dois anos.
      example: O bebê finalmente dormiu a noite toda.
      synonyms: [neném, nenê]
    tratamento:
      class: s.2g.
      labels: [informal, affectionate]
      text: Jeito carinhoso de chamar a pessoa amada.
      example: Bom dia, bebê, dormiu bem?
      synonyms: [amor, benzinho]
  broader: [criança]
  narrower: [recém-nascido, prematuro]
  associated: [fralda, berço, mamadeira, chupeta, colo, mamar, choro, engatinhar, ninar, gravidez, mãe, pai]
  expression: [chá de bebê, dormir como um bebê, carrinho de bebê]
criança:
  senses:
    infancia:
      class: s.f.
      text: Ser humano nos primeiros anos de vida, antes de chegar à adolescência.
      example: Quando eu era criança, queria ser astronauta.
      antonyms: [adulto]
    imaturo:
      class: s.f.
      labels: [figurative]
      text: Pessoa crescida que age de modo ingênuo ou imaturo.
      example: Deixa de ser criança e vai lá pedir desculpas.
  family: [criancice, criar]
  broader: [pessoa]
  narrower: [menino, menina, bebê]
  collective: [criançada]
  associated: [infância, infantil, brincar, brinquedo, escola, creche, pediatra, crescer, inocência]
  expression: [criança de colo, brincadeira de criança, a noite é uma criança]
menino:
  senses:
    crianca:
      class: s.m.
      text: Criança ou adolescente do sexo masculino.
      example: Um menino soltava pipa no fim da rua.
      synonyms: [garoto, guri, piá, moleque, miúdo, curumim]
    filho:
      class: s.m.
      labels: [informal, affectionate]
      text: Filho, mesmo quando já é adulto.
      example: Meu menino faz quarenta anos amanhã.
      synonyms: [filho]
  family: [meninice, meninote]
  broader: [criança, pessoa]
  collective: [meninada, garotada]
  associated: [menina, rapaz, homem, infância, brincar, escola, travessura, crescer]
  expression: [menino de ouro, menino de recados]
menina:
  senses:
    crianca:
      class: s.f.
      text: Criança ou adolescente do sexo feminino.
      example: A menina subiu na árvore mais rápido que todo mundo.
      synonyms: [garota, guria, miúda]
    tratamento:
      class: s.f.
      labels: [informal]
      text: Jeito íntimo de chamar uma amiga, de qualquer idade.
      example: Menina, você não sabe quem eu encontrei ontem!
      synonyms: [amiga, mulher]
  family: [meninice, meninota]
  broader: [criança, pessoa]
  collective: [meninada, garotada]
  associated: [menino, moça, filha, infância, brincar, escola, travessura, crescer]
  expression: [menina dos olhos, menina de ouro]
adolescente:
  senses:
    pessoa:
      class: s.2g.
      text: Pessoa que já deixou a infância e ainda não é adulta, mais ou menos dos doze aos dezoito anos.
      example: Com dois adolescentes em casa, a geladeira vive vazia.
      synonyms: [jovem]
    tipico:
      class: adj.
      text: Que é próprio da fase entre a infância e a vida adulta.
      example: O filme conta uma paixão adolescente.
      synonyms: [juvenil]
  family: [adolescência, pré-adolescente, adolescer]
  broader: [pessoa]
  associated: [juventude, puberdade, rapaz, moça, criança, adulto, ensino médio, turma, crescer, hormônio, descoberta, namoro]
cidadão:
  senses:
    direitos:
      class: s.m.
      text: Pessoa que pertence a um país e tem nele direitos e deveres, como votar e cumprir as leis.
      example: Todos os cidadãos têm direito à saúde e à educação.
    sujeito:
      class: s.m.
      labels: [informal]
      text: Homem qualquer, cujo nome não se sabe ou não se quer dizer.
      example: O cidadão estacionou bem na frente da minha garagem.
      synonyms: [sujeito, indivíduo, cara, fulano]
  family: [cidadania, cidade, concidadão, cívico]
  broader: [pessoa]
  collective: [povo]
  whole: [sociedade, nação]
  associated: [cidadã, direito, dever, voto, eleitor, contribuinte, democracia, nacionalidade]
  expression: [cidadão do mundo, cidadão honorário]
rei:
  senses:
    monarca:
      class: s.m.
      text: Homem que ocupa o trono de um país, em geral por herança e pela vida toda.
      example: O rei morreu sem deixar herdeiros.
      synonyms: [monarca, soberano]
    melhor:
      class: s.m.
      labels: [figurative]
      text: Aquele que supera todos os outros em alguma coisa.
      example: Meu cunhado se acha o rei do churrasco.
      synonyms: [mestre, ás, campeão]
    jogo:
      class: s.m.
      labels: [games]
      text: Peça mais importante do xadrez, ou carta do baralho com a figura de um homem coroado.
      example: Cuidado, o seu rei está em xeque.
  family: [reino, reinar, reinado, real, realeza, régio]
  broader: [governante, nobre]
  collective: [dinastia]
  associated: [rainha, coroa, trono, príncipe, castelo, monarquia, súdito, majestade, imperador]
  expression: [ter o rei na barriga, vida de rei, rei da selva]
rainha:
  senses:
    monarca:
      class: s.f.
      text: Mulher que ocupa o trono de um país ou que é casada com quem o ocupa.
      example: A rainha acenou para o povo da sacada do palácio.
      synonyms: [soberana, monarca]
    melhor:
      class: s.f.
      labels: [figurative]
      text: Aquela que mais se destaca em alguma coisa.
      example: Minha irmã é a rainha do improviso.
    xadrez:
      class: s.f.
      labels: [games]
      text: Peça mais poderosa do xadrez, que anda em linha reta em qualquer direção.
      example: Sacrificou a rainha e deu xeque-mate dois lances depois.
      synonyms: [dama]
    inseto:
      class: s.f.
      labels: [zoology]
      text: Fêmea que põe os ovos em uma colônia de abelhas, formigas ou cupins.
      example: Cada colmeia tem uma só rainha.
  family: [reino, reinar, reinado, realeza]
  broader: [governante, nobre]
  associated: [rei, princesa, coroa, trono, palácio, monarquia, majestade, imperatriz, corte]
  expression: [rainha de bateria, vida de rainha]
