grana:
  senses:
    dinheiro:
      class: s.f.
      labels: [slang, brazil]
      text: Dinheiro, em qualquer quantia.
      example: Estou juntando uma grana para trocar de moto.
      synonyms: [dinheiro, bufunfa, dindim, tutu, guito, kumbu]
  associated: [salário, trampo, merreca, liso]
  expression: [grana preta, grana curta]
bufunfa:
  senses:
    dinheiro:
      class: s.f.
      labels: [slang, humorous, brazil]
      text: Dinheiro, principalmente quando é bastante.
      example: Vendeu o sítio e embolsou a bufunfa.
      synonyms: [grana, dinheiro, dindim, tutu]
  associated: [bolada, fortuna, carteira, estribado]
merreca:
  vowel: open
  senses:
    ninharia:
      class: s.f.
      labels: [slang, brazil]
      text: Quantia tão pequena que quase não serve para nada.
      example: Trabalhei o sábado inteiro e ganhei uma merreca.
      synonyms: [mixaria, ninharia, miséria, bagatela]
      antonyms: [fortuna, bolada]
  associated: [grana, trocado, salário, a preço de banana]
liso:
  senses:
    superficie:
      class: adj.
      text: Que não tem rugas, saliências nem aspereza.
      example: As pedras do rio são lisas.
      synonyms: [polido, plano]
      antonyms: [áspero, rugoso]
    cabelo:
      class: adj.
      text: Diz-se do cabelo sem ondas nem cachos.
      example: Ela tem o cabelo liso como o do pai.
      antonyms: [crespo, cacheado]
    sem-estampa:
      class: adj.
      text: De uma cor só, sem estampa nem enfeite.
      example: Prefiro camiseta lisa, que combina com tudo.
      antonyms: [estampado]
    sem-dinheiro:
      class: adj.
      labels: [slang, brazil, portugal]
      text: Sem nenhum dinheiro no bolso.
      example: Ainda é dia dez e eu já estou liso.
      synonyms: [duro, quebrado, teso]
      antonyms: [estribado, endinheirado]
  family: [alisar, lisura]
  associated: [macio, escorregadio, pindaíba, grana]
pão-duro:
  senses:
    avarento:
      class: adj.
      labels: [informal, pejorative, brazil]
      text: Que tem dinheiro, mas faz de tudo para não gastar.
      example: Ele é tão pão-duro que usa o mesmo saquinho de chá três vezes.
      synonyms: [avarento, sovina, mão de vaca, muquirana, pirangueiro]
      antonyms: [generoso, mão-aberta, gastador]
  family: [pão-durismo]
  associated: [avareza, economizar, grana, pechincha]
mão de vaca:
  senses:
    avarento:
      class: loc.
      labels: [informal, pejorative, brazil]
      text: Pessoa que sofre para abrir a carteira e foge de qualquer despesa.
      example: Deixa de ser mão de vaca e paga um sorvete para o menino.
      synonyms: [pão-duro, sovina, muquirana, unha de fome]
      antonyms: [mão-aberta]
  associated: [avareza, grana, poupar, pirangueiro]
vaquinha:
  senses:
    coleta:
      class: s.f.
      labels: [informal, brazil, portugal]
      text: Coleta em que cada um dá um pouco de dinheiro para uma despesa comum ou para ajudar alguém.
      example: Fizemos uma vaquinha para o presente da professora.
      synonyms: [rateio, coleta]
  associated: [rachar, doação, grana, contribuir, xitique]
  expression: [fazer uma vaquinha]
trampo:
  senses:
    emprego:
      class: s.m.
      labels: [slang, brazil]
      text: Emprego ou serviço com que se ganha a vida.
      example: Saio do trampo às seis e te encontro.
      synonyms: [trabalho, emprego, serviço, batente]
    esforco:
      class: s.m.
      labels: [slang, brazil]
      text: Grande esforço que uma tarefa exige.
      example: Deu o maior trampo subir com o sofá.
      synonyms: [trabalheira]
  family: [trampar]
  associated: [bico, frila, grana, chefe, salo]
trampar:
  senses:
    trabalhar:
      class: v.i.
      labels: [slang, brazil]
      text: Ter um emprego ou fazer um serviço para ganhar dinheiro.
      example: Ela trampa de dia e estuda à noite.
      synonyms: [trabalhar, ralar, labutar, bumbar]
      antonyms: [vadiar, folgar]
  family: [trampo]
  associated: [bico, grana, expediente, segundou]
bico:
  senses:
    ave:
      class: s.m.
      text: Parte dura e pontuda que forma a boca das aves.
      example: O tucano pegou a fruta com o bico.
    ponta:
      class: s.m.
      text: Ponta fina de um objeto.
      example: O bico do bule está lascado.
      synonyms: [ponta]
    trabalho:
      class: s.m.
      labels: [slang, brazil]
      text: Serviço pequeno e passageiro, feito para ganhar um dinheiro a mais.
      example: Nos fins de semana ele faz bico de garçom.
      synonyms: [biscate, frila]
  family: [bicar, bicada, bicudo]
  whole: [ave]
  associated: [tucano, trampo]
  expression: [abrir o bico, bico calado, fazer bico]
frila:
  senses:
    trabalho:
      class: s.m.
      labels: [slang, brazil]
      text: Trabalho avulso, pago por tarefa e sem contrato de emprego.
      example: Peguei um frila de tradução para fechar o mês.
      synonyms: [bico]
  family: [frilar]
  associated: [autônomo, trampo, prazo, cliente]
mamata:
  senses:
    privilegio:
      class: s.f.
      labels: [slang, pejorative, brazil]
      text: Vantagem ou cargo que rende muito sem exigir esforço, em geral obtido por favor.
      example: Ganhar sem aparecer no serviço é uma mamata.
      synonyms: [boquinha, sinecura]
  family: [mamar]
  associated: [privilégio, maracutaia, nepotismo, moleza]
maracutaia:
  senses:
    fraude:
      class: s.f.
      labels: [slang, brazil]
      text: Negócio desonesto combinado às escondidas.
      example: Descobriram uma maracutaia na compra da merenda.
      synonyms: [falcatrua, tramoia, mutreta, negociata, fraude]
  associated: [corrupção, trambique, molhar a mão, acabar em pizza, testa de ferro]
trambique:
  senses:
    golpe:
      class: s.m.
      labels: [slang, brazil]
      text: Golpe em que se engana alguém para tirar dinheiro.
      example: Vivia de trambiques e vendeu o mesmo terreno três vezes.
      synonyms: [golpe, trapaça, vigarice, falcatrua]
  family: [trambiqueiro, trambicar]
  associated: [picareta, maracutaia, calote, aldrabar]
picareta:
  vowel: closed
  senses:
    ferramenta:
      class: s.f.
      text: Ferramenta de cabo longo e duas pontas de ferro, usada para cavar e quebrar pedra.
      example: Abriram a vala com pá e picareta.
    vigarista:
      class: s.2g.
      labels: [slang, pejorative, brazil]
      text: Pessoa que engana os outros para levar vantagem, fingindo ser séria ou competente.
      example: O picareta cobrou adiantado e nunca voltou.
      synonyms: [vigarista, trambiqueiro, charlatão, aldrabão]
  family: [picaretagem]
  broader: [ferramenta]
  associated: [pá, cavar, trambique, fajuto]
fajuto:
  senses:
    falso:
      class: adj.
      labels: [slang, pejorative, brazil]
      text: Falso ou tão malfeito que não merece confiança.
      example: O relógio fajuto parou no segundo dia.
      synonyms: [falsificado, fuleiro, fake, ordinário]
      antonyms: [legítimo, autêntico]
  associated: [imitação, pirata, picareta, muamba]
mixuruca:
  senses:
    fraco:
      class: adj.
      labels: [slang, pejorative, brazil]
      text: Pequeno, pobre ou sem graça, abaixo do que se esperava.
      example: Tanta propaganda para um brinde tão mixuruca.
      synonyms: [chinfrim, mixo, reles, insignificante]
      antonyms: [caprichado]
  family: [mixaria]
  associated: [merreca, de centavos, fajuto, decepção]
moleza:
  senses:
    preguica:
      class: s.f.
      text: Falta de força ou de ânimo no corpo.
      example: Depois da feijoada bate uma moleza.
      synonyms: [preguiça, lombeira, indolência]
      antonyms: [disposição]
    facilidade:
      class: s.f.
      labels: [slang, brazil]
      text: Tarefa muito fácil ou vida sem esforço.
      example: A prova de história foi moleza.
      synonyms: [mamão com açúcar, barbada, sopa]
      antonyms: [dureza, pedreira]
  family: [mole, amolecer, molenga]
  associated: [sono, tirar de letra, mamata]
furada:
  senses:
    mau-negocio:
      class: s.f.
      labels: [slang, brazil]
      text: Programa ou negócio que parecia bom e acaba em decepção.
      example: Comprar carro sem ver o motor é furada.
      synonyms: [roubada, cilada, fria]
  family: [furar, furo]
  associated: [perrengue, deu ruim, prejuízo]
roubada:
  senses:
    enrascada:
      class: s.f.
      labels: [slang, brazil]
      text: Situação ruim em que alguém entra sem saber o que o espera.
      example: Você me meteu numa roubada com essa trilha de oito horas.
      synonyms: [furada, cilada, enrascada, fria]
  associated: [perrengue, entrar pelo cano, sarilho, arrependimento]
migué:
  senses:
    desculpa:
      class: s.m.
      labels: [slang, brazil]
      text: Desculpa ou fingimento para escapar de uma obrigação.
      example: Deu um migué de dor de cabeça para não lavar a louça.
      synonyms: [enrolação, caô, pretexto]
  associated: [meter o louco, corpo mole, lorota, preguiça]
  expression: [dar migué]
lorota:
  vowel: open
  senses:
    mentira:
      class: s.f.
      labels: [informal, brazil]
      text: História inventada para enganar ou para contar vantagem.
      example: Lá vem o pescador com a lorota do peixe de cem quilos.
      synonyms: [mentira, balela, caô, potoca, peta]
  family: [loroteiro]
  associated: [fanfic, conversa para boi dormir, migué, exagero]
rango:
  senses:
    comida:
      class: s.m.
      labels: [slang, brazil]
      text: Comida pronta para matar a fome.
      example: Lava a mão, que o rango está na mesa.
      synonyms: [comida, boia, refeição, grude]
  family: [rangar]
  associated: [larica, marmita, almoço, pitéu]
rangar:
  senses:
    comer:
      class: v.t./i.
      labels: [slang, brazil]
      text: Fazer uma refeição ou um lanche.
      example: Vamos rangar antes de pegar a estrada.
      synonyms: [comer]
      antonyms: [jejuar]
  family: [rango]
  associated: [larica, fome, fazer uma boquinha, brocado]
larica:
  senses:
    fome:
      class: s.f.
      labels: [slang, brazil, portugal]
      text: Fome forte e repentina, que faz comer o que aparecer.
      example: Bateu uma larica de madrugada e comi pão com goiabada.
      synonyms: [fome, apetite]
  associated: [rango, geladeira, lanche, brocado, gula]
breja:
  vowel: closed
  senses:
    cerveja:
      class: s.f.
      labels: [slang, brazil]
      text: Cerveja, na conversa entre amigos.
      example: Põe a breja para gelar, que estamos chegando.
      synonyms: [cerveja, cerva, gelada]
  broader: [bebida]
  associated: [boteco, churrasco, saideira, sextou, imperial]
birita:
  senses:
    bebida:
      class: s.f.
      labels: [slang, brazil]
      text: Qualquer bebida alcoólica, em especial a cachaça.
      example: O médico mandou meu tio largar a birita.
      synonyms: [goró, mé, manguaça]
  family: [biriteiro]
  associated: [cachaça, boteco, porre, breja]
boteco:
  vowel: open
  senses:
    bar:
      class: s.m.
      labels: [informal, brazil]
      text: Bar simples, de bebida barata, petiscos e conversa sem pressa.
      example: O melhor torresmo da cidade é o do boteco da esquina.
      synonyms: [botequim, birosca, pé-sujo, tasca]
  broader: [bar]
  associated: [breja, petisco, saideira, balcão, sinuca]
saideira:
  senses:
    ultima-bebida:
      class: s.f.
      labels: [informal, brazil]
      text: Última bebida que se pede antes de ir embora, ao menos na intenção.
      example: Já é a quarta saideira e ninguém pediu a conta.
  family: [sair, saída]
  associated: [boteco, breja, garçom, rodada, after]
porre:
  vowel: open
  senses:
    bebedeira:
      class: s.m.
      labels: [slang, brazil]
      text: Estado de quem exagerou na bebida alcoólica.
      example: Tomou um porre e ligou para a ex cantando.
      synonyms: [bebedeira, pileque, embriaguez, piela]
    chatice:
      class: s.m.
      labels: [slang, pejorative, brazil]
      text: Pessoa ou coisa muito chata.
      example: A palestra foi um porre.
      synonyms: [chatice, saco, seca]
  associated: [ressaca, birita, encher a cara, dar pt]
  expression: [tomar um porre]
balada:
  senses:
    festa:
      class: s.f.
      labels: [slang, brazil]
      text: Festa ou casa noturna onde se dança até tarde.
      example: Voltamos da balada com o sol nascendo.
      synonyms: [noitada, boate, festa]
    cancao:
      class: s.f.
      text: Canção lenta e romântica.
      example: O disco termina com uma balada ao piano.
  family: [baladeiro]
  associated: [música, dançar, esquenta, after, rolê, sextou]
muvuca:
  senses:
    aglomeracao:
      class: s.f.
      labels: [slang, brazil]
      text: Monte de gente apertada e barulhenta no mesmo lugar.
      example: Perdi um chinelo na muvuca do bloco.
      synonyms: [aglomeração, tumulto, multidão]
  family: [muvucado]
  associated: [carnaval, empurra-empurra, auê, galera]
xavecar:
  senses:
    paquerar:
      class: v.t./i.
      labels: [slang, brazil]
      text: Tentar conquistar alguém com conversa e elogios.
      example: Passou a festa xavecando a prima do noivo.
      synonyms: [paquerar, cantar, flertar, dar em cima]
  family: [xaveco, xavequeiro]
  associated: [cantada, lábia, crush, engatar]
paquera:
  vowel: open
  senses:
    flerte:
      class: s.f.
      labels: [informal, brazil]
      text: Troca de olhares e de conversa entre pessoas que se atraem.
      example: A paquera começou na fila da padaria.
      synonyms: [flerte, azaração]
    pessoa:
      class: s.2g.
      labels: [informal, brazil]
      text: Pessoa que se está tentando conquistar.
      example: Ela vai ao cinema com um paquera novo.
      synonyms: [crush]
  family: [paquerar, paquerador]
  associated: [xavecar, cantada, namoro, date]
busão:
  senses:
    onibus:
      class: s.m.
      labels: [slang, brazil]
      text: Ônibus, sobretudo o que se pega todo dia na cidade.
      example: O busão passou lotado e nem parou.
      synonyms: [ônibus, coletivo, autocarro, machimbombo]
  associated: [catraca, ponto, cobrador, trampo, perrengue]
lata-velha:
  vowel: open
  senses:
    carro:
      class: s.f.
      labels: [slang, humorous, brazil]
      text: Carro antigo e em mau estado.
      example: Essa lata-velha só pega no tranco.
      synonyms: [calhambeque, carroça]
  broader: [carro]
  associated: [ferrugem, oficina, gambiarra, pifar]
magrela:
  vowel: open
  senses:
    magra:
      class: adj.
      labels: [informal, brazil]
      text: Que tem o corpo muito fino, com pouca carne.
      example: Eu era uma criança magrela e cheia de energia.
      synonyms: [magricela, franzino]
    bicicleta:
      class: s.f.
      labels: [slang, affectionate, brazil]
      text: Bicicleta, na fala de quem gosta de pedalar.
      example: Vou de magrela para o trabalho.
      synonyms: [bicicleta, bike, camelo]
  family: [magro, magreza]
  associated: [pedalar, ciclovia, rolê]
cafofo:
  vowel: closed
  senses:
    casa:
      class: s.m.
      labels: [slang, humorous, brazil]
      text: Casa ou quarto pequeno e simples onde alguém mora.
      example: Vem conhecer meu cafofo novo, só não repara na bagunça.
      synonyms: [canto, toca, cubico]
  broader: [moradia]
  associated: [quitinete, lar, aconchego, aluguel]
pelada:
  senses:
    futebol:
      class: s.f.
      labels: [informal, brazil]
      text: Jogo de futebol entre amigos, em campo improvisado e com poucas regras.
      example: A pelada de domingo acaba quando o dono da bola vai embora.
      synonyms: [racha, baba]
  family: [peladeiro]
  associated: [futebol, várzea, perna de pau, fominha, resenha]
lanterna:
  vowel: open
  senses:
    luz:
      class: s.f.
      text: Aparelho portátil que lança um facho de luz.
      example: Acabou a energia e ninguém achava a lanterna.
    ultimo:
      class: s.2g.
      labels: [slang, brazil, sport]
      text: Time ou competidor que está em último lugar.
      example: O líder conseguiu perder para o lanterna do campeonato.
      synonyms: [último]
      antonyms: [líder]
  part: [pilha, lâmpada]
  associated: [luz, escuro, acampamento, rebaixamento, zebra]
baita:
  senses:
    enorme:
      class: adj.
      labels: [slang, brazil]
      text: Muito grande ou muito bom, dito antes do nome da coisa.
      example: Levei um baita susto com a porta batendo.
      synonyms: [enorme, tremendo, imenso]
  associated: [tamanho, exagero, tri, mó, maceta]
piripaque:
  senses:
    mal-estar:
      class: s.m.
      labels: [slang, humorous, brazil]
      text: Mal-estar repentino numa pessoa, ou pane num aparelho.
      example: Minha tia teve um piripaque quando viu a tatuagem.
      synonyms: [treco, troço, faniquito]
  associated: [desmaio, susto, chilique, pifar]
urucubaca:
  senses:
    azar:
      class: s.f.
      labels: [informal, brazil]
      text: Má sorte que não passa, como se alguém tivesse rogado praga.
      example: Três pneus furados num mês só pode ser urucubaca.
      synonyms: [azar, zica, ziquizira, uruca]
      antonyms: [sorte]
  associated: [pé-frio, mau-olhado, arruda, sal grosso, panema]
