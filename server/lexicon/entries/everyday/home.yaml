casa:
  senses:
    construcao:
      class: s.f.
      text: Construção com paredes e telhado, feita para as pessoas morarem.
      example: Eles alugaram uma casa amarela com mangueira no quintal.
      synonyms: [residência, moradia, habitação, morada]
    lar:
      class: s.f.
      text: Lugar onde alguém vive e para onde volta no fim do dia.
      example: Me avisa quando chegar em casa.
      synonyms: [lar, domicílio]
    estabelecimento:
      class: s.f.
      text: Estabelecimento que vende produtos, serve comida ou oferece diversão.
      example: A especialidade da casa é a moqueca.
      synonyms: [estabelecimento]
    tabuleiro:
      class: s.f.
      text: Cada um dos espaços em que se divide um tabuleiro de jogo.
      example: Tirei seis no dado, mas tive que voltar duas casas.
  family: [caseiro, casarão, casebre, casario, doméstico]
  broader: [imóvel, construção]
  narrower: [sobrado, mansão, chalé, cabana, bangalô]
  part: [quarto, sala, cozinha, banheiro, telhado, porta, janela, parede]
  associated: [morar, família, apartamento, aluguel, quintal]
  expression: [dona de casa, sentir-se em casa, ser de casa]
apartamento:
  senses:
    moradia:
      class: s.m.
      text: Cada uma das moradias independentes que existem dentro de um prédio.
      example: Nosso apartamento fica no oitavo andar e pega o sol da manhã.
      synonyms: [apê]
    hotel:
      class: s.m.
      text: Quarto de hotel ou de hospital com banheiro próprio.
      example: O hóspede do apartamento 12 pediu mais uma toalha.
  broader: [imóvel, moradia, residência]
  narrower: [quitinete, cobertura, dúplex, conjugado]
  part: [sala, quarto, cozinha, banheiro, sacada]
  whole: [prédio, edifício, condomínio]
  associated: [casa, andar, elevador, vizinho, síndico, aluguel, interfone]
prédio:
  senses:
    edificio:
      class: s.m.
      text: Construção grande, em geral de vários andares, onde as pessoas moram ou trabalham.
      example: Levantaram um prédio na frente e perdemos a vista do mar.
      synonyms: [edifício, edificação]
  family: [predial]
  broader: [construção, imóvel]
  narrower: [arranha-céu, espigão]
  part: [andar, apartamento, elevador, portaria, garagem, fachada, térreo, terraço]
  associated: [condomínio, síndico, porteiro, zelador, cidade, construtora, morador]
quarto:
  senses:
    comodo:
      class: s.m.
      text: Cômodo da casa onde se dorme.
      example: Dividi o quarto com meu irmão até os quinze anos.
      synonyms: [dormitório, aposento]
    ordinal:
      class: num.
      text: Que vem logo depois do terceiro em uma sequência.
      example: A nadadora chegou em quarto lugar e ficou sem medalha.
    fracao:
      class: num.
      text: Parte que corresponde à metade da metade de um todo.
      example: Um quarto do meu salário vai para o aluguel.
  broader: [cômodo]
  narrower: [suíte, alcova]
  whole: [casa, apartamento, hotel]
  associated: [cama, dormir, guarda-roupa, travesseiro, abajur, cômoda, escrivaninha, cortina, sala, privacidade]
  expression: [quarto de hóspedes, quarto e sala, quarto de despejo]
sala:
  senses:
    comodo:
      class: s.f.
      text: Cômodo da casa onde a família se reúne, vê televisão e recebe as visitas.
      example: Afastamos os móveis da sala para dançar.
    recinto:
      class: s.f.
      text: Espaço fechado de um prédio, reservado para aulas, reuniões ou outra atividade.
      example: A diretora está esperando você na sala dela.
      synonyms: [recinto]
    turma:
      class: s.f.
      text: Grupo de alunos que estudam juntos.
      example: A sala inteira caiu na gargalhada.
      synonyms: [turma, classe]
  family: [salão, antessala]
  broader: [cômodo]
  whole: [casa, apartamento]
  associated: [sofá, televisão, poltrona, estante, tapete, visita, lustre, cozinha, quarto]
  expression: [sala de estar, sala de jantar, sala de aula, sala de espera, fazer sala]
cozinha:
  senses:
    comodo:
      class: s.f.
      text: Parte da casa ou do restaurante onde se prepara a comida.
      example: Vinha da cozinha um cheiro bom de alho refogado.
    culinaria:
      class: s.f.
      text: Conjunto dos pratos e dos modos de preparo típicos de um povo ou de um lugar.
      example: O dendê é a alma da cozinha baiana.
      synonyms: [culinária, gastronomia]
  family: [cozinhar, cozinheiro, cozer]
  broader: [cômodo]
  whole: [casa, apartamento, restaurante]
  associated: [fogão, geladeira, pia, panela, comida, forno, louça, despensa, copa, receita, avental, tempero]
  expression: [chefe de cozinha, cozinha americana]
banheiro:
  senses:
    comodo:
      class: s.m.
      text: Cômodo com vaso sanitário, pia e muitas vezes chuveiro, usado para a higiene do corpo.
      example: Com licença, onde fica o banheiro?
      synonyms: [toalete, sanitário, casa de banho]
  family: [banho, banheira, banhar]
  broader: [cômodo]
  narrower: [lavabo]
  part: [chuveiro, vaso sanitário, pia, boxe, ralo]
  whole: [casa, suíte]
  associated: [toalha, sabonete, papel higiênico, descarga, espelho, azulejo, higiene]
  expression: [banheiro químico]
quintal:
  senses:
    terreno:
      class: s.m.
      text: Terreno ao ar livre que fica nos fundos ou em volta de uma casa.
      example: Passei a infância subindo na goiabeira do quintal.
      synonyms: [terreiro]
  broader: [terreno]
  whole: [casa]
  associated: [jardim, horta, varal, pomar, muro, cerca, árvore, cachorro, galinheiro, churrasqueira, grama, brincar, pátio]
  expression: [fundo de quintal]
varanda:
  senses:
    alpendre:
      class: s.f.
      text: Área aberta e geralmente coberta, ligada a uma casa ou a um apartamento, onde se toma ar.
      example: No fim da tarde a gente senta na varanda para ver o movimento.
      synonyms: [alpendre, sacada, balcão]
  family: [avarandado]
  part: [parapeito, grade]
  whole: [casa, apartamento]
  associated: [rede, vista, terraço, brisa, cadeira de balanço, planta, vaso, sombra, quintal, descansar, fachada]
porta:
  vowel: open
  senses:
    entrada:
      class: s.f.
      text: Peça que se abre e se fecha na entrada de uma casa, de um cômodo, de um carro ou de um móvel.
      example: O vento bateu a porta e eu fiquei do lado de fora.
    acesso:
      class: s.f.
      labels: [figurative]
      text: Meio de chegar a algo que se deseja.
      example: Falar outra língua abre muitas portas.
      synonyms: [caminho, acesso, oportunidade]
  family: [portão, porteiro, portaria, portal, porteira]
  narrower: [alçapão]
  part: [maçaneta, fechadura, dobradiça, trinco, batente, olho mágico]
  whole: [casa, carro, armário]
  associated: [abrir, fechar, chave, janela, entrada, saída, campainha, trancar]
  expression: [dar com a cara na porta, a portas fechadas, de porta em porta]
janela:
  vowel: open
  senses:
    abertura:
      class: s.f.
      text: Abertura na parede ou em um veículo, feita para deixar entrar luz e ar e para olhar para fora.
      example: Fecha a janela, que vem chuva!
    tela:
      class: s.f.
      labels: [technology]
      text: Área retangular da tela do computador em que aparece um programa.
      example: Fechei a janela do navegador sem querer.
    intervalo:
      class: s.f.
      labels: [figurative]
      text: Intervalo de tempo livre ou próprio para fazer algo.
      example: Tenho uma janela entre as duas reuniões.
      synonyms: [brecha, intervalo]
  broader: [abertura]
  narrower: [basculante, vitrô, claraboia]
  part: [vidraça, peitoril, veneziana, caixilho, trinco]
  whole: [casa, fachada]
  associated: [porta, vidro, cortina, persiana, vista, luz, vento, abrir, debruçar]
  expression: [jogar dinheiro pela janela, entrar pela janela]
parede:
  vowel: closed
  senses:
    divisoria:
      class: s.f.
      text: Construção vertical que fecha os lados de uma casa ou separa um cômodo do outro.
      example: A parede é tão fina que eu ouço o vizinho espirrar.
  family: [paredão, emparedar]
  narrower: [divisória, tabique]
  part: [tijolo, reboco, rodapé]
  whole: [casa, cômodo, prédio]
  associated: [muro, teto, chão, tinta, quadro, prego, cimento, azulejo, pedreiro]
  expression: [pôr contra a parede, subir pelas paredes, as paredes têm ouvidos, papel de parede]
teto:
  vowel: open
  senses:
    cobertura:
      class: s.m.
      text: Parte de cima de um cômodo ou de um veículo, que fica sobre a cabeça de quem está dentro.
      example: Sem sono, fiquei horas olhando para o teto.
      antonyms: [chão, piso]
    abrigo:
      class: s.m.
      labels: [figurative]
      text: Lugar para morar ou se abrigar.
      example: A enchente deixou cem famílias sem um teto.
      synonyms: [casa, moradia, abrigo, lar]
    limite:
      class: s.m.
      labels: [figurative]
      text: Valor mais alto que algo pode atingir.
      example: Combinamos um teto de cinquenta reais para o presente.
      synonyms: [limite, máximo]
      antonyms: [piso, mínimo]
  family: [sem-teto]
  narrower: [abóbada]
  part: [forro, viga]
  whole: [cômodo]
  associated: [telhado, laje, parede, lustre, lâmpada, ventilador, gesso, goteira, pé-direito]
  expression: [teto solar, teto de gastos, sob o mesmo teto]
telhado:
  senses:
    cobertura:
      class: s.m.
      text: Cobertura externa de uma casa, geralmente inclinada, que protege do sol e da chuva.
      example: A bola foi parar em cima do telhado da vizinha.
      synonyms: [cobertura]
  family: [destelhar, telheiro]
  part: [telha, calha, beiral, cumeeira, caibro, ripa]
  whole: [casa]
  associated: [teto, laje, goteira, chaminé, antena, sótão, chuva, gato]
  expression: [ter telhado de vidro, subir no telhado]
chão:
  senses:
    piso:
      class: s.m.
      text: Superfície em que se pisa, dentro ou fora de casa.
      example: Não tinha cadeira para todos e sentamos no chão.
      synonyms: [piso, solo, pavimento]
      antonyms: [teto]
    distancia:
      class: s.m.
      labels: [informal]
      text: Longo caminho que ainda falta percorrer.
      example: Pode dormir, que até Goiânia ainda tem muito chão.
      synonyms: [estrada, caminho]
  broader: [superfície]
  narrower: [assoalho]
  associated: [terra, pisar, cair, varrer, tapete, ladrilho, taco, cimento, poeira, rodo, pé, parede]
  expression: [ter os pés no chão, ficar sem chão, pano de chão, chão de fábrica]
escada:
  senses:
    degraus:
      class: s.f.
      text: Série de degraus, fixa ou portátil, que serve para subir e descer.
      example: Faltou luz e subi dez andares de escada.
    meio:
      class: s.f.
      labels: [figurative]
      text: Pessoa ou situação de que alguém se aproveita para subir na vida.
      example: Usou o sindicato como escada para entrar na política.
      synonyms: [trampolim]
  family: [escadaria]
  part: [degrau, corrimão, patamar, lance]
  whole: [prédio, sobrado]
  associated: [subir, descer, elevador, rampa, andar, altura, tombo]
  expression: [escada rolante, escada de incêndio, escada em caracol]
elevador:
  senses:
    cabine:
      class: s.m.
      text: Cabine que sobe e desce levando pessoas ou cargas de um andar a outro.
      example: Segura o elevador para mim, por favor!
      synonyms: [ascensor]
  family: [elevar, elevação]
  broader: [máquina]
  part: [cabine, botão, cabo, porta]
  whole: [prédio]
  associated: [subir, descer, andar, escada, ascensorista, térreo, poço]
  expression: [elevador de serviço, conversa de elevador]
muro:
  senses:
    cerca:
      class: s.m.
      text: Parede ao ar livre, de tijolo ou pedra, que cerca um terreno ou o separa de outro.
      example: O gato pulou o muro e sumiu.
    barreira:
      class: s.m.
      labels: [figurative]
      text: Aquilo que afasta as pessoas e impede que se entendam.
      example: Depois da briga, cresceu um muro de silêncio entre os dois.
      synonyms: [barreira]
  family: [muralha, mureta, mural, murar]
  broader: [construção]
  part: [tijolo, reboco]
  associated: [parede, cerca, portão, grade, quintal, divisa, vizinho, grafite, pular]
  expression: [em cima do muro, muro de arrimo]
mesa:
  vowel: closed
  senses:
    movel:
      class: s.f.
      text: Móvel de tampo plano apoiado em pés, usado para comer, escrever ou trabalhar.
      example: Venham, que o almoço já está na mesa.
    comissao:
      class: s.f.
      text: Grupo de pessoas que dirige uma assembleia, um debate ou uma votação.
      example: A mesa deu três minutos a cada orador.
    comida:
      class: s.f.
      labels: [figurative]
      text: Comida que se serve nas refeições.
      example: Na casa da minha avó a mesa sempre foi farta.
  family: [sobremesa, mesário, mesa-redonda]
  broader: [móvel]
  narrower: [escrivaninha, bancada, aparador]
  part: [tampo, pé]
  collective: [mobília]
  associated: [cadeira, toalha, prato, talher, jantar, almoço, refeição, madeira]
  expression: [pôr a mesa, virar a mesa, pôr as cartas na mesa, mesa de cabeceira]
cadeira:
  senses:
    assento:
      class: s.f.
      text: Móvel com encosto, em geral de quatro pernas, para uma pessoa se sentar.
      example: Puxa uma cadeira e toma um café com a gente.
    vaga:
      class: s.f.
      text: Lugar que alguém ocupa em um parlamento, um conselho ou uma academia.
      example: O partido ganhou cinco cadeiras na câmara.
      synonyms: [assento, vaga]
    disciplina:
      class: s.f.
      text: Matéria ensinada em um curso superior.
      example: Só me falta a cadeira de estatística para me formar.
      synonyms: [disciplina, matéria]
  family: [cadeirante, cadeirada]
  broader: [móvel]
  narrower: [poltrona, espreguiçadeira, trono]
  part: [encosto, perna, braço]
  collective: [mobília]
  associated: [sentar, mesa, banco, sofá, tamborete, almofada]
  expression: [cadeira de rodas, cadeira de balanço, chá de cadeira, dança das cadeiras, cadeira cativa]
sofá:
  senses:
    movel:
      class: s.m.
      text: Assento comprido e macio, com encosto e braços, em que cabem duas ou mais pessoas.
      example: Dormi no sofá antes da metade do filme.
  family: [sofá-cama]
  broader: [móvel, assento, estofado]
  narrower: [divã, canapé]
  part: [braço, encosto, almofada, espuma]
  associated: [sala, poltrona, televisão, sentar, cochilo, manta, conforto, visita]
cama:
  senses:
    movel:
      class: s.f.
      text: Móvel com colchão em que a pessoa se deita para dormir ou descansar.
      example: Com esse frio, quem é que quer sair da cama?
      synonyms: [leito]
  family: [acamado, sofá-cama]
  broader: [móvel]
  narrower: [beliche, berço, catre]
  part: [colchão, cabeceira, estrado]
  associated: [dormir, quarto, travesseiro, lençol, cobertor, sono, deitar, colcha, sonho]
  expression: [estar de cama, cair da cama, cama de casal, cama elástica, roupa de cama]
armário:
  senses:
    movel:
      class: s.m.
      text: Móvel com portas e prateleiras, usado para guardar roupas, louças ou mantimentos.
      example: O açúcar está no armário em cima da pia.
    grandalhao:
      class: s.m.
      labels: [informal]
      text: Homem muito alto, forte e de ombros largos.
      example: O segurança da festa era um armário.
      synonyms: [grandalhão]
  broader: [móvel]
  narrower: [guarda-roupa, guarda-louça, cristaleira, sapateira]
  part: [porta, prateleira, gaveta, puxador]
  associated: [guardar, cabide, roupa, louça, estante, cômoda, marceneiro]
  expression: [armário embutido, sair do armário, esqueleto no armário]
gaveta:
  vowel: closed
  senses:
    compartimento:
      class: s.f.
      text: Caixa sem tampa encaixada em um móvel, que se puxa para abrir e se empurra para fechar.
      example: Achei o passaporte no fundo da gaveta de meias.
  family: [gaveteiro, engavetar, engavetamento]
  broader: [compartimento]
  part: [puxador, fundo, corrediça]
  whole: [cômoda, armário, escrivaninha, guarda-roupa]
  associated: [guardar, puxar, talher, documento, bagunça]
  expression: [contrato de gaveta, tirar da gaveta]
espelho:
  vowel: closed
  senses:
    vidro:
      class: s.m.
      text: Superfície de vidro que reflete a imagem de quem ou do que está na sua frente.
      example: Deu uma última olhada no espelho e saiu.
    retrato:
      class: s.m.
      labels: [figurative]
      text: Aquilo que mostra com fidelidade como outra coisa é.
      example: A escola é um espelho da sociedade.
      synonyms: [reflexo, retrato]
    modelo:
      class: s.m.
      labels: [figurative]
      text: Pessoa que os outros admiram e procuram imitar.
      example: Minha irmã mais velha sempre foi meu espelho.
      synonyms: [exemplo, modelo, referência]
  family: [espelhar, espelhado, espelhamento]
  narrower: [retrovisor]
  part: [vidro, moldura]
  associated: [imagem, refletir, olhar, vaidade, rosto, maquiagem, penteadeira, banheiro, aparência, luz]
  expression: [espelho da alma]
tapete:
  vowel: closed
  senses:
    piso:
      class: s.m.
      text: Peça de tecido grosso que se estende no chão para enfeitar ou dar conforto.
      example: Derrubei suco de uva bem no tapete novo.
    camada:
      class: s.m.
      labels: [figurative]
      text: Camada de folhas, flores ou grama que cobre o solo por igual.
      example: O ipê deixou um tapete amarelo na calçada.
      synonyms: [manto]
  family: [tapeçaria, tapeceiro, atapetar, tapetão]
  narrower: [capacho, passadeira, carpete]
  part: [franja]
  associated: [chão, sala, aspirador, poeira, decoração, lã, pisar]
  expression: [puxar o tapete, varrer para debaixo do tapete, tapete vermelho, tapete voador]
cortina:
  senses:
    pano:
      class: s.f.
      text: Pano pendurado diante de uma janela ou de um palco para barrar a luz ou a vista.
      example: Abri a cortina e o sol invadiu o quarto.
    barreira:
      class: s.f.
      labels: [figurative]
      text: Camada densa que não deixa ver o que está atrás.
      example: Uma cortina de neblina escondia a serra.
      synonyms: [véu]
  family: [cortinado, descortinar]
  narrower: [persiana]
  part: [argola, barra, forro]
  associated: [janela, palco, teatro, tecido, trilho, varão, claridade, privacidade, decoração]
  expression: [cortina de fumaça]
travesseiro:
  senses:
    almofada:
      class: s.m.
      text: Almofada em que se apoia a cabeça para dormir.
      example: Foi só encostar a cabeça no travesseiro e apagar.
  broader: [almofada]
  part: [enchimento, espuma, pluma]
  associated: [fronha, cama, dormir, cabeça, sono, sonho, lençol, colchão, cobertor, macio, pescoço]
  expression: [consultar o travesseiro, guerra de travesseiros]
cobertor:
  senses:
    coberta:
      class: s.m.
      text: Peça grande de lã ou de outro tecido grosso, usada para se aquecer na cama.
      example: Esfriou de madrugada e fui buscar mais um cobertor.
      synonyms: [coberta, manta]
  family: [cobrir, coberto, cobertura]
  broader: [roupa de cama]
  associated: [frio, cama, inverno, lã, edredom, lençol, colcha, travesseiro, aquecer, dormir, aconchego]
  expression: [cobertor curto, cobertor de orelha]
lençol:
  vowel: open
  senses:
    cama:
      class: s.m.
      text: Pano grande e fino que forra o colchão ou cobre quem está deitado.
      example: Nada como deitar em lençóis recém-lavados.
    subsolo:
      class: s.m.
      labels: [geography]
      text: Grande depósito de água ou de petróleo espalhado debaixo da terra.
      example: Cavaram doze metros até chegar ao lençol de água.
  broader: [roupa de cama]
  whole: [enxoval, jogo de cama]
  associated: [cama, colchão, fronha, travesseiro, cobertor, colcha, algodão, linho, varal, dormir, forrar]
  expression: [em maus lençóis, lençol freático]
toalha:
  senses:
    banho:
      class: s.f.
      text: Pano felpudo que serve para enxugar o corpo, o rosto ou as mãos.
      example: Quem deixou a toalha molhada em cima da cama?
    mesa:
      class: s.f.
      text: Pano que se estende sobre a mesa na hora das refeições.
      example: A toalha de renda só sai da gaveta em dia de festa.
  family: [toalheiro, atoalhado, papel-toalha]
  broader: [pano]
  whole: [enxoval]
  associated: [banho, enxugar, secar, banheiro, rosto, praia, algodão, felpudo, roupão, varal, mesa]
  expression: [jogar a toalha]
chuveiro:
  senses:
    ducha:
      class: s.m.
      text: Aparelho cheio de furinhos, preso no alto, de onde cai a água do banho.
      example: Ele só tem coragem de cantar no chuveiro.
      synonyms: [ducha]
  family: [chuva, chuveirada, chover]
  broader: [aparelho]
  part: [resistência, cano]
  whole: [banheiro]
  associated: [banho, água, boxe, sabonete, xampu, toalha, registro, ralo, vapor, banheira]
  expression: [chuveiro elétrico]
torneira:
  senses:
    agua:
      class: s.f.
      text: Peça na ponta de um cano, que se abre ou se fecha para controlar a saída da água.
      example: Feche a torneira enquanto escova os dentes.
  broader: [válvula]
  whole: [pia, tanque, encanamento]
  associated: [água, cano, pingar, gota, vazamento, registro, encanador, mangueira, bica, ralo, lavar]
  expression: [fechar a torneira]
fogão:
  senses:
    aparelho:
      class: s.m.
      text: Aparelho a gás, elétrico ou a lenha sobre o qual se põem as panelas para cozinhar.
      example: Esqueci o leite no fogão e ele derramou todo.
  family: [fogo, fogareiro, fogueira]
  broader: [eletrodoméstico]
  part: [boca, forno, queimador, grelha]
  associated: [cozinha, panela, gás, cozinhar, chama, botijão, fósforo, geladeira, comida]
  expression: [fogão a lenha, pilotar o fogão, de forno e fogão]
forno:
  vowel: closed
  senses:
    assar:
      class: s.m.
      text: Compartimento fechado que se aquece muito para assar alimentos, queimar barro ou derreter metais.
      example: Não abra o forno agora, senão o bolo murcha.
    lugar-quente:
      class: s.m.
      labels: [figurative]
      text: Lugar muito quente e abafado.
      example: Sem ventilador, esta sala vira um forno.
      synonyms: [fornalha, sauna, estufa]
      antonyms: [geladeira]
  family: [fornada, forneiro, alto-forno]
  narrower: [micro-ondas]
  whole: [fogão]
  associated: [assar, bolo, pão, pizza, assadeira, calor, lenha, padaria, temperatura, gratinar]
  expression: [sair do forno, de forno e fogão]
geladeira:
  senses:
    aparelho:
      class: s.f.
      text: Aparelho em forma de armário que mantém frios os alimentos e as bebidas.
      example: Abri a geladeira e só tinha água e meio limão.
      synonyms: [refrigerador]
    afastamento:
      class: s.f.
      labels: [informal, figurative]
      text: Situação de quem é deixado de lado por um tempo, sem receber trabalho nem atenção.
      example: O apresentador passou um ano na geladeira da emissora.
      synonyms: [ostracismo]
  family: [gelo, gelar, gelado, congelar]
  broader: [eletrodoméstico]
  narrower: [frigobar]
  part: [congelador, prateleira, porta, motor]
  associated: [cozinha, frio, comida, conservar, fogão, ímã, bebida, descongelar]
  expression: [assaltar a geladeira]
panela:
  vowel: open
  senses:
    recipiente:
      class: s.f.
      text: Recipiente fundo de metal ou de barro, com cabo ou alças, que vai ao fogo para cozinhar.
      example: Quem vai raspar a panela de brigadeiro?
    grupo:
      class: s.f.
      labels: [informal]
      text: Grupo fechado de pessoas que só se ajudam entre si.
      example: Naquele time só joga quem é da panela do técnico.
      synonyms: [panelinha, patota]
  family: [panelada, panelaço, paneleira]
  broader: [utensílio, recipiente]
  narrower: [caçarola, caldeirão, frigideira, tacho]
  part: [tampa, cabo, alça]
  associated: [fogão, cozinhar, comida, feijão, ferver, colher de pau, alumínio]
  expression: [panela de pressão, chá de panela]
prato:
  senses:
    louca:
      class: s.m.
      text: Peça redonda e quase plana em que cada pessoa põe a sua comida.
      example: Põe mais um prato na mesa, que chegou visita.
    comida:
      class: s.m.
      text: Comida preparada segundo uma receita.
      example: Meu prato preferido é baião de dois.
      synonyms: [iguaria, comida]
    instrumento:
      class: s.m.
      labels: [music]
      text: Disco de metal que soa forte quando batido com uma baqueta ou contra outro igual.
      example: O baterista fechou a música com uma pancada nos pratos.
  family: [pratada, prateleira]
  broader: [louça, utensílio]
  narrower: [pires]
  collective: [baixela]
  associated: [garfo, faca, talher, mesa, copo, refeição, porcelana, tigela, travessa, cardápio]
  expression: [prato feito, prato cheio, pôr em pratos limpos, cuspir no prato em que comeu]
copo:
  vowel: open
  senses:
    recipiente:
      class: s.m.
      text: Recipiente sem asa, em geral de vidro ou de plástico, usado para beber.
      example: O copo escorregou da minha mão e se espatifou.
    medida:
      class: s.m.
      text: Quantidade de líquido que cabe em um recipiente comum de beber.
      example: A receita leva dois copos de leite.
  family: [porta-copos, copo-de-leite]
  broader: [recipiente, utensílio]
  narrower: [taça, cálice, tulipa]
  part: [borda, fundo]
  associated: [água, beber, vidro, suco, garrafa, jarra, xícara, gole, brinde, canudo]
  expression: [tempestade em copo d'água, copo americano, bom de copo]
xícara:
  senses:
    recipiente:
      class: s.f.
      text: Pequeno recipiente com asa, usado para tomar café, chá e outras bebidas quentes.
      example: Ela segurava a xícara com as duas mãos para se esquentar.
      synonyms: [chávena]
    medida:
      class: s.f.
      labels: [cooking]
      text: Medida caseira de ingredientes, de cerca de 240 mililitros.
      example: Junte três xícaras de farinha e misture bem.
  broader: [louça, recipiente]
  part: [asa, borda]
  associated: [café, chá, pires, bule, caneca, copo, porcelana, açucareiro, colher, café da manhã, gole, receita]
garrafa:
  senses:
    recipiente:
      class: s.f.
      text: Recipiente alto e de boca estreita, de vidro ou de plástico, usado para guardar líquidos.
      example: Bebeu a água e devolveu a garrafa vazia à geladeira.
  family: [garrafão, engarrafar, engarrafamento, garrafada, garrafal]
  broader: [recipiente, vasilhame, embalagem]
  part: [gargalo, tampa, rolha, rótulo]
  associated: [água, vinho, cerveja, refrigerante, vidro, copo, saca-rolhas, engradado]
  expression: [garrafa térmica]
colher:
  senses:
    talher:
      class: s.f.
      vowel: open
      text: Talher com uma concha rasa na ponta, usado para tomar sopa, mexer e servir alimentos.
      example: Comi o doce de leite de colher, direto do pote.
    apanhar:
      class: v.t.
      vowel: closed
      text: Tirar da planta os frutos, as flores ou as folhas.
      example: Acordamos cedo para colher o café maduro.
      synonyms: [apanhar, catar]
    coletar:
      class: v.t.
      vowel: closed
      text: Conseguir e reunir informações, amostras ou resultados.
      example: Os moradores colheram mil assinaturas em uma semana.
      synonyms: [coletar, recolher, obter, reunir]
  family: [colherada]
  broader: [talher, utensílio]
  narrower: [concha]
  part: [cabo]
  collective: [faqueiro]
  associated: [garfo, faca, sopa, prato, mexer, sobremesa, açúcar, xarope]
  expression: [colher de pau, colher de sopa, dar uma colher de chá, meter a colher, colher o que plantou]
garfo:
  senses:
    talher:
      class: s.m.
      text: Talher com três ou quatro dentes, usado para espetar a comida e levá-la à boca.
      example: Amasse a banana com um garfo e junte a aveia.
    bicicleta:
      class: s.m.
      text: Peça de duas hastes que segura a roda da frente da bicicleta ou da moto.
      example: Caí num buraco e entortei o garfo da bicicleta.
  family: [garfada, garfar]
  broader: [talher, utensílio]
  part: [dente, cabo]
  collective: [faqueiro]
  associated: [faca, colher, prato, espetar, comer, mesa, guardanapo, macarrão, tridente]
  expression: [ser um bom garfo]
faca:
  senses:
    lamina:
      class: s.f.
      text: Instrumento de cortar formado por uma lâmina afiada presa a um cabo.
      example: Esta faca está tão cega que não corta nem tomate.
  family: [facão, facada, esfaquear]
  broader: [talher, utensílio]
  narrower: [peixeira, canivete, cutelo]
  part: [lâmina, cabo, gume, ponta]
  collective: [faqueiro]
  associated: [cortar, garfo, colher, afiado, amolar, fatiar, tábua]
  expression: [faca de dois gumes, estar com a faca e o queijo na mão, dar murro em ponta de faca, entrar na faca]
vassoura:
  senses:
    varrer:
      class: s.f.
      text: Utensílio de cabo comprido com cerdas na ponta, usado para varrer o chão.
      example: Passa uma vassoura na sala antes de as visitas chegarem.
  family: [vassourada, vassoureiro]
  broader: [utensílio]
  part: [cabo, cerda]
  associated: [varrer, limpeza, rodo, pá, chão, poeira, faxina, piaçava, lixo, gari, bruxa, espanador]
balde:
  senses:
    recipiente:
      class: s.m.
      text: Recipiente fundo, de boca larga e com alça, usado para carregar água, areia ou outros materiais.
      example: Pusemos um balde embaixo da goteira.
  family: [baldear]
  broader: [recipiente, vasilha]
  part: [alça, fundo]
  associated: [água, bacia, rodo, pano de chão, faxina, poço, areia, gelo, encher]
  expression: [chutar o balde, balde de água fria]
sabão:
  senses:
    limpeza:
      class: s.m.
      text: Produto em barra, em pó ou líquido que faz espuma com a água e tira a sujeira.
      example: Essa mancha sai com água e sabão.
    bronca:
      class: s.m.
      labels: [informal]
      text: Repreensão dura que se dá em quem errou.
      example: Chegou tarde e levou um sabão do chefe.
      synonyms: [bronca, pito, sermão, repreensão]
  family: [sabonete, ensaboar, saboneteira, saponáceo]
  broader: [produto de limpeza]
  associated: [lavar, espuma, água, roupa, detergente, tanque, esponja, esfregar, enxaguar]
  expression: [bolha de sabão, sabão em pó, passar um sabão]
lixo:
  senses:
    residuo:
      class: s.m.
      text: Tudo o que se joga fora por não servir mais.
      example: O caminhão do lixo passa às terças e quintas.
      synonyms: [resíduo, detrito, refugo]
    lixeira:
      class: s.m.
      text: Lata ou cesto onde se põe o que vai ser jogado fora.
      example: Joga a casca no lixo da cozinha.
      synonyms: [lixeira]
    coisa-ruim:
      class: s.m.
      labels: [informal, pejorative]
      text: Coisa muito malfeita ou de péssima qualidade.
      example: O livro é ótimo, mas o filme ficou um lixo.
      synonyms: [porcaria, droga]
      antonyms: [maravilha]
  family: [lixeiro, lixão]
  narrower: [entulho, sucata]
  associated: [reciclagem, sujeira, gari, coleta, aterro, saco, descartar, resto, catador, poluição, chorume]
  expression: [lata de lixo, lixo orgânico, lixo eletrônico]
chave:
  senses:
    fechadura:
      class: s.f.
      text: Pequena peça de metal recortada que abre e tranca uma fechadura.
      example: Revirei a bolsa inteira e a chave estava no bolso.
    solucao:
      class: s.f.
      labels: [figurative]
      text: Aquilo que permite entender, resolver ou conseguir algo.
      example: A chave do mistério estava numa carta antiga.
      synonyms: [segredo, solução]
    ferramenta:
      class: s.f.
      text: Ferramenta que aperta e solta parafusos ou porcas.
      example: Preciso de uma chave maior para tirar esta roda.
    torneio:
      class: s.f.
      labels: [sport]
      text: Cada grupo de competidores que se enfrentam em uma fase de um torneio.
      example: Caímos na chave mais difícil do campeonato.
      synonyms: [grupo]
  family: [chaveiro, chavear, palavra-chave]
  collective: [molho]
  associated: [porta, fechadura, cadeado, abrir, trancar, cofre, carro, senha, cópia]
  expression: [a sete chaves, fechar com chave de ouro, chave de fenda, chave mestra, virar a chave]
relógio:
  senses:
    horas:
      class: s.m.
      text: Aparelho que marca as horas, os minutos e os segundos.
      example: Ele olhava o relógio a cada dois minutos.
    medidor:
      class: s.m.
      text: Aparelho que registra quanto uma casa gasta de água, luz ou gás.
      example: O rapaz veio fazer a leitura do relógio de luz.
      synonyms: [medidor, contador]
  family: [relojoeiro, relojoaria, bomba-relógio]
  broader: [aparelho, instrumento]
  narrower: [despertador, cronômetro, cuco, ampulheta]
  part: [ponteiro, mostrador, pulseira, pêndulo]
  associated: [hora, tempo, minuto, pulso, tique-taque, atraso, pontual]
  expression: [correr contra o relógio, relógio biológico, relógio de sol]
guarda-chuva:
  senses:
    protecao:
      class: s.m.
      text: Armação de varetas coberta de tecido, que se abre sobre a cabeça para a pessoa não se molhar.
      example: É só eu sair sem guarda-chuva que o tempo fecha.
      synonyms: [sombrinha, chapéu de chuva]
    abrangencia:
      class: s.m.
      labels: [figurative]
      text: Nome, ideia ou organização que reúne várias coisas diferentes.
      example: Os três projetos ficam sob o guarda-chuva da mesma secretaria.
  family: [chuva, guardar, guarda-sol]
  broader: [acessório]
  part: [cabo, vareta, ponteira]
  associated: [capa de chuva, galocha, temporal, garoa, vento, molhar, proteger, impermeável, abrir]
lâmpada:
  senses:
    luz:
      class: s.f.
      text: Objeto de vidro ou de plástico que dá luz quando recebe eletricidade.
      example: A lâmpada do corredor queimou de novo.
    lamparina:
      class: s.f.
      text: Antigo recipiente com óleo e pavio, usado para iluminar.
      example: O rapaz esfregou a lâmpada e o gênio apareceu.
      synonyms: [lamparina, candeia]
  family: [lampião, lampadário]
  part: [bulbo, filamento, rosca]
  whole: [luminária, abajur, lustre, lanterna]
  associated: [luz, acender, apagar, iluminar, interruptor, eletricidade, soquete, poste, ideia]
  expression: [lâmpada mágica, lâmpada fluorescente]
vela:
  vowel: open
  senses:
    cera:
      class: s.f.
      text: Bastão de cera com um pavio no meio, que se acende para iluminar.
      example: Faça um pedido antes de soprar as velas.
    barco:
      class: s.f.
      text: Pano preso ao mastro, que recebe o vento e faz o barco andar.
      example: De longe só se via a vela branca da jangada.
    esporte:
      class: s.f.
      labels: [sport]
      text: Esporte em que se disputam corridas de barcos movidos pelo vento.
      example: A dupla ganhou o ouro na vela.
      synonyms: [iatismo]
    motor:
      class: s.f.
      text: Peça do motor que solta a faísca para queimar o combustível.
      example: O carro parou de falhar depois que troquei as velas.
  family: [velar]
  narrower: [círio]
  part: [pavio, cera, parafina]
  associated: [chama, castiçal, acender, fósforo, luz, bolo, aniversário, apagão, altar, candelabro, soprar]
  expression: [segurar vela, à luz de velas, barco a vela]
caixa:
  senses:
    recipiente:
      class: s.f.
      text: Recipiente de papelão, madeira ou plástico, em geral com tampa, para guardar ou transportar coisas.
      example: Os livros da mudança encheram doze caixas.
    pagamento:
      class: s.m.
      text: Lugar de uma loja ou de um banco onde se paga e se recebe dinheiro.
      example: A fila do caixa chegava ao fundo do mercado.
    funcionario:
      class: s.2g.
      text: Pessoa que trabalha recebendo os pagamentos dos clientes.
      example: A caixa perguntou se eu tinha dinheiro trocado.
  family: [caixote, caixão, encaixotar, encaixar, caixa-d'água, caixa-preta]
  broader: [recipiente, embalagem]
  narrower: [baú, estojo, cofre, urna]
  part: [tampa, fundo]
  associated: [papelão, guardar, presente, mudança, pacote, encomenda]
  expression: [caixa eletrônico, caixa de som, caixa dois, pensar fora da caixa]
telefone:
  senses:
    aparelho:
      class: s.m.
      text: Aparelho que permite conversar com quem está longe.
      example: O telefone tocou bem na hora do jantar.
    numero:
      class: s.m.
      text: Número que se digita para ligar para alguém.
      example: Anota aí o meu telefone.
      synonyms: [número, contato]
  family: [telefonar, telefonema, telefonia, telefônico, telefonista]
  broader: [aparelho, meio de comunicação]
  narrower: [celular, orelhão]
  part: [fone, teclado, gancho]
  associated: [ligar, ligação, alô, chamada, atender, tocar, linha, trote]
  expression: [telefone sem fio, telefone fixo]
tesoura:
  senses:
    cortar:
      class: s.f.
      text: Instrumento de cortar feito de duas lâminas cruzadas, que se abrem e se fecham com os dedos.
      example: Pegou a tesoura e cortou a própria franja.
    golpe:
      class: s.f.
      labels: [sport]
      text: Golpe em que se prende o adversário entre as pernas para derrubá-lo.
      example: O zagueiro deu uma tesoura no atacante e foi expulso.
  family: [tesourada, tesourar]
  broader: [instrumento, ferramenta]
  part: [lâmina, ponta, cabo]
  associated: [cortar, recortar, papel, tecido, cabelo, costureira, cabeleireiro, cola, podar, afiado]
  expression: [tesoura de poda]
martelo:
  vowel: open
  senses:
    ferramenta:
      class: s.m.
      text: Ferramenta com uma cabeça pesada presa a um cabo, usada para bater pregos.
      example: Errei o prego e acertei o dedo com o martelo.
    ouvido:
      class: s.m.
      labels: [anatomy]
      text: Um dos três ossinhos do ouvido, o que fica preso ao tímpano.
      example: O som faz vibrar o martelo, a bigorna e o estribo.
  family: [martelar, martelada, tubarão-martelo]
  broader: [ferramenta]
  narrower: [marreta, malho]
  part: [cabo, cabeça]
  associated: [prego, bater, pregar, carpinteiro, alicate, serrote, bigorna, leilão, juiz]
  expression: [bater o martelo]
agulha:
  senses:
    costura:
      class: s.f.
      text: Haste fina e pontuda de aço, com um furo por onde passa a linha de costurar.
      example: Sem os óculos não consigo enfiar a linha na agulha.
    seringa:
      class: s.f.
      text: Tubo de metal muito fino que fica na ponta da seringa e fura a pele.
      example: Um homem desse tamanho com medo de agulha!
    ponteiro:
      class: s.f.
      text: Ponteiro de uma bússola ou de outro instrumento de medida.
      example: A agulha da bússola aponta para o norte.
      synonyms: [ponteiro]
  family: [agulhada, agulheiro]
  broader: [instrumento]
  part: [ponta, buraco]
  associated: [linha, costurar, alfinete, dedal, bordado, tricô, crochê, espetar, seringa, injeção, acupuntura]
  expression: [procurar agulha no palheiro, ter bala na agulha]
pente:
  senses:
    cabelo:
      class: s.m.
      text: Objeto achatado com uma fileira de dentes, usado para desembaraçar e arrumar o cabelo.
      example: Meu avô andava sempre com um pente no bolso da camisa.
    memoria:
      class: s.m.
      labels: [technology]
      text: Pequena placa de memória que se encaixa no computador.
      example: Com mais um pente de memória, a máquina parou de travar.
  family: [pentear, penteado, penteadeira, despentear, pente-fino]
  broader: [utensílio]
  part: [dente, cabo]
  associated: [cabelo, escova, espelho, desembaraçar, barbeiro, cabeleireiro, nó, topete]
  expression: [passar o pente-fino]
rede:
  vowel: closed
  senses:
    dormir:
      class: s.f.
      text: Pano resistente que se pendura pelas duas pontas, para a pessoa se deitar e se balançar.
      example: Depois do almoço, ninguém me tira da rede.
    malha:
      class: s.f.
      text: Trançado de fios com espaços entre eles, usado para pescar, proteger ou segurar a bola em um jogo.
      example: Os pescadores puxaram a rede cheia de tainhas.
      synonyms: [malha]
    internet:
      class: s.f.
      text: Sistema que liga computadores e celulares para que troquem informações.
      example: A rede caiu bem no meio da reunião.
    conjunto:
      class: s.f.
      text: Conjunto de lojas, serviços ou pessoas que funcionam ligados entre si.
      example: A lanchonete cresceu e virou uma rede com trinta lojas.
      synonyms: [cadeia]
  part: [punho]
  associated: [varanda, balançar, descanso, cochilo, gancho, algodão, preguiça, pescador, tarrafa, gol, vôlei, internet, conexão]
  expression: [rede social, rede de apoio, balançar a rede, caiu na rede é peixe]
