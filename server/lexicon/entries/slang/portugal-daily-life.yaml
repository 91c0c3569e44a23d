bazar:
  senses:
    loja:
      class: s.m.
      text: Loja ou feira de objetos variados, muitas vezes usados ou vendidos para ajudar uma causa.
      example: Doei os casacos para o bazar da escola.
    sair:
      class: v.i.
      labels: [slang, portugal, angola, mozambique]
      text: Ir embora de um lugar, em geral com pressa.
      example: Já é tarde, malta, vou bazar.
      synonyms: [vazar, pirar-se, dar de frosques]
  broader: [loja]
  associated: [brechó, pechincha, bugiganga, meter o pé]
bica:
  senses:
    agua:
      class: s.f.
      text: Cano ou calha por onde a água de uma fonte corre e cai.
      example: Enchemos as garrafas na bica da estrada.
    cafe:
      class: s.f.
      labels: [informal, portugal]
      text: Café curto e forte, tirado na máquina, como se pede em Lisboa.
      example: Uma bica e um pastel de nata, se faz favor.
      synonyms: [expresso, cimbalino, cafezinho]
  associated: [fonte, água, café, pastelaria]
  expression: [suar em bicas]
imperial:
  senses:
    imperio:
      class: adj.
      text: Que pertence a um soberano de muitas terras, ao seu governo ou à sua época.
      example: O antigo palácio imperial hoje é um museu.
    cerveja:
      class: s.f.
      labels: [informal, portugal]
      text: Copo de cerveja tirada do barril, como se pede em Lisboa e no sul.
      example: Traga duas imperiais e um pires de tremoços.
      synonyms: [fino, chope]
  family: [império, imperador, imperialismo]
  associated: [coroa, cerveja, tasca]
guito:
  senses:
    dinheiro:
      class: s.m.
      labels: [slang, portugal]
      text: Dinheiro, na fala dos jovens.
      example: Queria ir ao festival, mas não tenho guito.
      synonyms: [dinheiro, massa, pilim, carcanhol, grana]
  associated: [teso, ordenado, carteira, à borla]
pilim:
  senses:
    dinheiro:
      class: s.m.
      labels: [slang, humorous, portugal]
      text: Dinheiro que se tem para gastar.
      example: Acabou-se o pilim a meio das férias.
      synonyms: [dinheiro, guito, carcanhol, dindim]
  associated: [moeda, trocos, mealheiro, liso]
tasca:
  senses:
    taberna:
      class: s.f.
      labels: [informal, portugal]
      text: Restaurante pequeno e simples, de comida caseira e vinho barato.
      example: Almoçamos sardinhas numa tasca ao pé do rio.
      synonyms: [taberna, tasco, boteco]
  broader: [restaurante]
  associated: [petisco, imperial, vinho, pitéu]
baldar-se:
  senses:
    faltar:
      class: v.pron.
      labels: [slang, portugal]
      text: Faltar de propósito a uma aula ou fugir de uma obrigação.
      example: Baldou-se à reunião e foi para a praia.
      synonyms: [faltar, esquivar-se]
      antonyms: [comparecer]
  family: [balda]
  associated: [matar aula, cábula, chumbar, migué]
chumbar:
  senses:
    fixar:
      class: v.t.
      text: Prender uma peça na parede ou no chão com cimento ou metal derretido.
      example: O pedreiro chumbou a grade na janela.
      synonyms: [fixar]
    reprovar:
      class: v.t./i.
      labels: [informal, portugal]
      text: Reprovar ou ser reprovado num exame ou numa votação.
      example: Chumbei duas vezes no exame de condução.
      synonyms: [reprovar, bombar]
      antonyms: [passar, aprovar]
  family: [chumbo, chumbado]
  associated: [cimento, exame, cábula]
cábula:
  senses:
    cola:
      class: s.f.
      labels: [slang, portugal]
      text: Anotação escondida que o aluno consulta durante uma prova.
      example: Levava as cábulas dentro da manga.
      synonyms: [cola]
    preguicoso:
      class: s.2g.
      labels: [slang, pejorative, portugal]
      text: Aluno que estuda pouco e foge das aulas.
      example: Era o maior cábula da turma e hoje é professor.
      antonyms: [marrão]
  family: [cabular]
  associated: [exame, copiar, chumbar, baldar-se]
seca:
  senses:
    estiagem:
      class: s.f.
      vowel: closed
      text: Longo período sem chuva, em que a água falta.
      example: A seca baixou o rio e queimou o pasto.
      synonyms: [estiagem]
      antonyms: [cheia, enchente]
    tedio:
      class: s.f.
      vowel: open
      labels: [slang, portugal]
      text: Coisa muito aborrecida, ou espera que nunca mais acaba.
      example: O filme foi uma seca, adormeci a meio.
      synonyms: [chatice, tédio, maçada]
  family: [seco, secar, secura]
  associated: [sertão, açude, sede, chuva]
  expression: [apanhar uma seca]
chatice:
  senses:
    tedio:
      class: s.f.
      labels: [informal, brazil, portugal]
      text: Coisa que cansa ou aborrece por não ter graça nenhuma.
      example: Preencher formulário é uma chatice.
      synonyms: [tédio, seca, maçada, porre]
      antonyms: [diversão]
    problema:
      class: s.f.
      labels: [informal, portugal]
      text: Problema ou desentendimento que traz preocupação.
      example: Paga a multa, que eu não quero chatices.
      synonyms: [aborrecimento, sarilho, contratempo]
  family: [chato, chatear, chateação]
  associated: [burocracia, de saco cheio]
sarilho:
  senses:
    cilindro:
      class: s.m.
      text: Cilindro com manivela em que se enrola uma corda para levantar pesos.
      example: Girou o sarilho até o balde sair do poço.
    encrenca:
      class: s.m.
      labels: [informal, portugal]
      text: Situação complicada, da qual é difícil sair.
      example: Se a mãe descobre, estamos metidos num sarilho.
      synonyms: [encrenca, alhada, enrascada, trapalhada]
  associated: [poço, manivela, à rasca, chatice, perrengue]
desenrascar:
  senses:
    resolver:
      class: v.t.
      labels: [informal, portugal]
      text: Arranjar uma solução de última hora ou tirar alguém de um aperto.
      example: Desenrasquei um jantar com dois ovos e uma lata de atum.
      synonyms: [improvisar, quebrar o galho]
    virar-se:
      class: v.pron.
      labels: [informal, portugal]
      text: Sair de uma dificuldade pelos próprios meios.
      example: Não falo alemão, mas cá me desenrasco.
      synonyms: [virar-se, safar-se]
  family: [desenrascanço, desenrascado, enrascada]
  associated: [à rasca, gambiarra]
desenrascanço:
  senses:
    improviso:
      class: s.m.
      labels: [informal, portugal]
      text: Talento para resolver problemas em cima da hora, sem plano e sem os meios certos.
      example: Sem peças nem manual, valeu-nos o desenrascanço do mecânico.
      synonyms: [improviso, jeitinho]
  family: [desenrascar, desenrascado]
  associated: [gambiarra, jogo de cintura, criatividade, à rasca]
gamar:
  senses:
    apaixonar:
      class: v.t./i.
      labels: [slang, brazil]
      text: Ficar encantado ou apaixonado de uma hora para a outra.
      example: Ouviu a moça cantar e gamou.
      synonyms: [apaixonar-se, vidrar, encantar-se]
    furtar:
      class: v.t.
      labels: [slang, portugal]
      text: Levar às escondidas o que é de outra pessoa.
      example: Gamaram-me a carteira no elétrico.
      synonyms: [furtar, roubar, fanar, surrupiar]
  family: [gamado, gamanço]
  associated: [paixão, crush, carteirista]
pifar:
  senses:
    avariar:
      class: v.i.
      labels: [informal, brazil, portugal]
      text: Parar de funcionar de repente.
      example: A máquina de lavar pifou com a roupa lá dentro.
      synonyms: [avariar, enguiçar, quebrar]
      antonyms: [funcionar]
  associated: [pane, conserto, bugar, ir de base]
aldrabar:
  senses:
    enganar:
      class: v.t.
      labels: [informal, portugal]
      text: Enganar alguém com mentiras ou com um serviço malfeito.
      example: Aldrabaram-me no troco e só dei por isso em casa.
      synonyms: [enganar, burlar, trapacear, intrujar]
  family: [aldrabão, aldrabice]
  associated: [peta, trambique, chico-esperto]
cuscar:
  senses:
    bisbilhotar:
      class: v.t./i.
      labels: [slang, portugal]
      text: Espreitar ou comentar a vida dos outros por curiosidade.
      example: A vizinha passa a tarde à janela a cuscar.
      synonyms: [bisbilhotar, coscuvilhar, xeretar]
  family: [cusco, cusquice]
  associated: [fofoca, stalkear, curiosidade]
engatar:
  senses:
    prender:
      class: v.t.
      text: Prender uma coisa a outra com um gancho ou um encaixe.
      example: Engataram o reboque no carro.
      synonyms: [atrelar, acoplar]
      antonyms: [desengatar]
    marcha:
      class: v.t.
      text: Pôr uma marcha do veículo.
      example: Engatou a primeira e saiu devagar.
      synonyms: [engrenar]
    seduzir:
      class: v.t.
      labels: [slang, portugal]
      text: Conquistar alguém para um namoro ou uma aventura.
      example: Passou a noite a tentar engatar a amiga da irmã.
      synonyms: [seduzir, conquistar]
  family: [engate, engatatão]
  associated: [reboque, marcha, xavecar]
piela:
  vowel: open
  senses:
    bebedeira:
      class: s.f.
      labels: [slang, portugal]
      text: Estado de quem bebeu álcool a mais.
      example: Apanhou uma piela nas festas da aldeia.
      synonyms: [bebedeira, bezana, carraspana, porre]
  associated: [ressaca, tasca, imperial, encher a cara]
briol:
  vowel: open
  senses:
    frio:
      class: s.m.
      labels: [slang, portugal]
      text: Frio forte, de fazer bater o queixo.
      example: Veste o casaco, que está um briol lá fora!
      synonyms: [frio, griso, friagem]
      antonyms: [calor]
  associated: [inverno, geada, tiritar, cachecol]
lata:
  senses:
    recipiente:
      class: s.f.
      text: Recipiente de metal fino, usado para guardar alimentos, bebidas ou tinta.
      example: Abri uma lata de sardinha para o jantar.
    metal:
      class: s.f.
      text: Chapa fina de ferro coberta de estanho.
      example: Meu avô brincava com carrinhos de lata.
      synonyms: [folha de flandres]
    descaramento:
      class: s.f.
      labels: [slang, portugal]
      text: Falta de vergonha para dizer ou fazer o que não se devia.
      example: Que lata, chega atrasado e ainda reclama!
      synonyms: [descaramento, atrevimento, cara de pau]
  family: [enlatado, lataria, lata-velha, vira-lata]
  broader: [recipiente]
  associated: [abridor, conserva]
  expression: [na lata, ter lata]
tanga:
  senses:
    roupa:
      class: s.f.
      text: Peça de roupa bem pequena, presa aos quadris, que cobre só as partes íntimas.
      example: Comprou uma tanga nova para ir à praia.
    mentira:
      class: s.f.
      labels: [slang, portugal]
      text: História falsa, contada para enganar ou para gozar com alguém.
      example: Isso de ele ser piloto é tudo tanga.
      synonyms: [peta, treta, mentira, caô]
  associated: [biquíni, sunga, praia]
  expression: [dar tanga, estar de tanga]
peta:
  vowel: closed
  senses:
    mentira:
      class: s.f.
      labels: [informal, portugal]
      text: Mentira pequena, quase sempre sem grande maldade.
      example: O miúdo pregou uma peta para não ir à escola.
      synonyms: [mentira, patranha, tanga, lorota]
      antonyms: [verdade]
  associated: [aldrabão, aldrabar, desculpa, primeiro de abril]
estar-se nas tintas:
  senses:
    indiferenca:
      class: loc.
      labels: [informal, portugal]
      text: Não dar a menor importância a algo ou a alguém.
      example: Estou-me nas tintas para o que os vizinhos pensam.
      synonyms: [não estar nem aí]
      antonyms: [importar-se]
  associated: [indiferença, desprezo, ignorar, dar de ombros]
dar graxa:
  senses:
    bajular:
      class: loc.
      labels: [informal, portugal]
      text: Elogiar alguém por interesse, à espera de um favor.
      example: Escusas de dar graxa, que não te empresto o carro.
      synonyms: [bajular, adular, puxar o saco]
  associated: [graxista, puxa-saco, elogio, interesse]
meter água:
  senses:
    errar:
      class: loc.
      labels: [informal, portugal]
      text: Cometer um erro ou dizer o que não devia.
      example: O árbitro meteu água do princípio ao fim.
      synonyms: [errar, pisar na bola, fazer asneira]
      antonyms: [acertar]
  associated: [gafe, dar barraca, nabo, mancada]
ir aos arames:
  senses:
    enfurecer:
      class: loc.
      labels: [informal, portugal]
      text: Ficar furioso de um momento para o outro.
      example: O meu pai vai aos arames quando deixo as luzes acesas.
      synonyms: [passar-se, enfurecer-se, perder as estribeiras]
      antonyms: [acalmar-se]
  associated: [raiva, pistolar, estar com os azeites, rodar a baiana]
estar com os azeites:
  senses:
    mau-humor:
      class: loc.
      labels: [informal, portugal]
      text: Andar de mau humor, irritando-se com tudo.
      example: Não fales com a chefe agora, que ela está com os azeites.
      synonyms: [estar de ovo virado]
  associated: [mau humor, rabugento, ir aos arames, irritação]
à grande e à francesa:
  senses:
    luxo:
      class: loc.
      labels: [informal, portugal]
      text: Com muito luxo e fartura, sem olhar a despesas.
      example: Recebeu a herança e viveu um ano à grande e à francesa.
      synonyms: [luxuosamente, à larga]
      antonyms: [modestamente]
  associated: [luxo, ostentação, banquete, esbanjar]
à borla:
  senses:
    gratis:
      class: loc.
      labels: [informal, portugal]
      text: Sem ter de pagar nada.
      example: Hoje entra-se no museu à borla.
      synonyms: [de graça, grátis, de borla]
  associated: [à pala, oferta, guito, pechincha]
à pala:
  senses:
    a-custa:
      class: loc.
      labels: [slang, portugal]
      text: À custa de outra pessoa ou graças a alguma coisa.
      example: Tem quarenta anos e ainda vive à pala dos pais.
      synonyms: [à custa, à conta]
  associated: [à borla, pendura, mamata, folgado]
à rasca:
  senses:
    aflito:
      class: loc.
      labels: [slang, portugal]
      text: Em aflição, por falta de dinheiro, de tempo ou de saída.
      example: Chego sempre à rasca ao fim do mês.
      synonyms: [aflito, em apuros, enrascado]
      antonyms: [à vontade]
  associated: [desenrascar, sarilho, perrengue, aperreado]
dar o litro:
  senses:
    esforcar:
      class: loc.
      labels: [informal, portugal]
      text: Esforçar-se até o limite das forças.
      example: A equipa deu o litro e mereceu ganhar.
      synonyms: [dar o sangue, suar a camisa, esforçar-se]
  associated: [esforço, empenho, suor, pelejar]
passar-se:
  senses:
    acontecer:
      class: v.pron.
      text: Acontecer em certo lugar ou em certo tempo.
      example: A história passa-se numa aldeia de pescadores.
      synonyms: [acontecer, ocorrer, decorrer]
    descontrolar:
      class: v.pron.
      labels: [slang, portugal]
      text: Perder a calma ou o juízo.
      example: Quando vi o risco no carro, passei-me.
      synonyms: [surtar, ir aos arames, pirar]
  family: [passar, passado]
  associated: [raiva, tiltar]
  expression: [passar-se dos carretos]
ter lata:
  senses:
    descaramento:
      class: loc.
      labels: [slang, portugal]
      text: Ser atrevido a ponto de não sentir vergonha do que faz ou pede.
      example: É preciso ter lata para pedir aumento no primeiro dia.
      synonyms: [ter cara de pau]
  associated: [lata, descaramento, chico-esperto, atrevido]
pôr-se a pau:
  senses:
    acautelar:
      class: loc.
      labels: [informal, portugal]
      text: Ficar atento para não ser apanhado de surpresa.
      example: Põe-te a pau, que nesta estrada há radares.
      synonyms: [acautelar-se, ficar esperto, abrir o olho]
      antonyms: [dar mole]
  associated: [cuidado, aviso, perigo, ligado]
ficar em águas de bacalhau:
  senses:
    gorar:
      class: loc.
      labels: [informal, portugal]
      text: Não dar em nada, falando de um plano ou de um processo.
      example: A ponte prometida ficou em águas de bacalhau.
      synonyms: [gorar, dar em nada]
      antonyms: [concretizar-se]
  associated: [acabar em pizza, promessa, engavetar]
muitos anos a virar frangos:
  senses:
    experiencia:
      class: loc.
      labels: [informal, humorous, portugal]
      text: Frase com que alguém explica que faz algo bem por ter longa prática.
      example: Estacionei à primeira, são muitos anos a virar frangos.
  associated: [experiência, prática, veterano, tarimba, tirar de letra]
dar de frosques:
  senses:
    fugir:
      class: loc.
      labels: [slang, humorous, portugal]
      text: Fugir depressa, antes que haja problemas.
      example: Partiram o vidro com a bola e deram de frosques.
      synonyms: [fugir, bazar, dar no pé, pirar-se]
  associated: [fuga, sarilho, correr, sair de fininho]
pitéu:
  senses:
    iguaria:
      class: s.m.
      labels: [informal, brazil, portugal, angola]
      text: Comida muito saborosa.
      example: Este arroz de polvo está um pitéu.
      synonyms: [iguaria, petisco, manjar, quitute]
  broader: [comida]
  associated: [tasca, rango, pitar]
dar barraca:
  senses:
    vexame:
      class: loc.
      labels: [slang, portugal]
      text: Correr mal à vista de todos, causando vergonha ou escândalo.
      example: O microfone falhou e a cerimônia deu barraca.
      synonyms: [dar vexame]
  associated: [meter água, pagar mico, fiasco, deu ruim]
boleia:
  vowel: open
  senses:
    cabine:
      class: s.f.
      labels: [brazil]
      text: Cabine do caminhão, onde viaja o motorista.
      example: O caminhoneiro dorme na boleia.
      synonyms: [cabine]
    carona:
      class: s.f.
      labels: [portugal, angola, mozambique]
      text: Viagem de graça no veículo de outra pessoa.
      example: Dás-me boleia até à estação?
      synonyms: [carona]
  whole: [caminhão]
  associated: [estrada, pendura, à borla]
  expression: [andar à boleia]
