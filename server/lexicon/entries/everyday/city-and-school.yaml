cidade:
  senses:
    lugar:
      class: s.f.
      text: Lugar onde vive muita gente, com ruas, casas, comércio e serviços.
      example: Nasci numa cidade tão pequena que só tinha um semáforo.
      synonyms: [urbe, município]
      antonyms: [campo, roça]
    habitantes:
      class: s.f.
      text: Conjunto dos moradores de um município.
      example: No dia seguinte a cidade inteira já sabia do noivado.
      synonyms: [população]
  family: [cidadão, cidadania, citadino, urbano]
  broader: [povoação, localidade]
  narrower: [capital, metrópole]
  part: [bairro, rua, avenida, praça, centro, periferia]
  whole: [estado, país]
  associated: [prefeito, prefeitura, habitante, prédio, trânsito, vila]
  expression: [cidade natal, cidade grande, cidade universitária]
bairro:
  senses:
    regiao:
      class: s.m.
      text: Cada uma das partes, com nome próprio, em que se divide uma cidade.
      example: No meu bairro dá para fazer tudo a pé.
  family: [bairrista, bairrismo]
  broader: [região]
  part: [rua, quarteirão, praça]
  whole: [cidade, município]
  associated: [vizinhança, morador, vizinho, comunidade, subúrbio, periferia, centro, endereço, padaria]
  expression: [bairro nobre, associação de bairro]
rua:
  senses:
    via:
      class: s.f.
      text: Caminho público de uma cidade, entre casas e prédios, por onde passam pessoas e veículos.
      example: Olhe para os dois lados antes de atravessar a rua.
    fora:
      class: s.f.
      text: Qualquer lugar fora de casa.
      example: Passei o dia na rua resolvendo coisas.
      antonyms: [casa]
  family: [ruela, arruamento, rueiro]
  broader: [via, logradouro]
  narrower: [avenida, travessa, beco, viela, alameda, ladeira]
  part: [calçada, esquina, meio-fio, sarjeta]
  whole: [bairro, cidade]
  associated: [asfalto, pedestre, trânsito, endereço, poste, semáforo]
  expression: [olho da rua, rua sem saída, rua da amargura]
calçada:
  senses:
    passeio:
      class: s.f.
      text: Faixa mais alta na beira da rua, reservada para quem anda a pé.
      example: À noite os vizinhos põem as cadeiras na calçada para conversar.
      synonyms: [passeio]
  family: [calçadão, calçamento, calçar]
  part: [meio-fio]
  whole: [rua, avenida]
  associated: [pedestre, caminhar, esquina, sarjeta, poste, cimento, rampa, buraco, amarelinha]
  expression: [calçada da fama, calçada portuguesa]
esquina:
  senses:
    canto:
      class: s.f.
      text: Canto formado pelo encontro de duas ruas.
      example: Te espero na esquina, em frente à farmácia.
  whole: [rua, quarteirão]
  associated: [cruzamento, calçada, semáforo, quina, encruzilhada, avenida, virar, placa, padaria, boteco, encontro, faixa de pedestres]
  expression: [dobrar a esquina, em cada esquina]
praça:
  senses:
    largo:
      class: s.f.
      text: Espaço público aberto entre as ruas, geralmente com bancos e árvores, onde as pessoas passeiam e se encontram.
      example: Os aposentados jogam dominó na praça toda tarde.
      synonyms: [largo]
    comercio:
      class: s.f.
      text: Conjunto do comércio e dos bancos de uma cidade.
      example: Ele paga tudo em dia e tem crédito na praça.
      synonyms: [mercado]
    militar:
      class: s.2g.
      labels: [military]
      text: Militar que está abaixo dos oficiais, como o soldado, o cabo e o sargento.
      example: Oficiais e praças desfilaram juntos.
  broader: [logradouro]
  part: [banco, coreto, chafariz, canteiro]
  whole: [cidade, bairro]
  associated: [parque, jardim, estátua, pombo, igreja, passeio, pipoqueiro]
  expression: [praça de alimentação, em praça pública, praça de pedágio]
ponte:
  senses:
    construcao:
      class: s.f.
      text: Construção que passa por cima de um rio ou de um vale e liga um lado ao outro.
      example: Antes da ponte, a travessia era feita de balsa.
    ligacao:
      class: s.f.
      labels: [figurative]
      text: Pessoa ou coisa que põe outras em contato.
      example: A coordenadora faz a ponte entre os pais e a escola.
      synonyms: [ligação, elo, conexão]
  family: [pontilhão]
  broader: [construção]
  narrower: [pinguela, viaduto, passarela]
  part: [pilar, vão, arco]
  associated: [rio, atravessar, margem, travessia, estrada, túnel, engenheiro]
  expression: [ponte aérea, ponte levadiça, ponte de safena]
parque:
  senses:
    area-verde:
      class: s.m.
      text: Grande área com árvores e gramados, aberta para passeio ou protegida para conservar a natureza.
      example: Domingo vamos fazer um piquenique no parque.
    diversao:
      class: s.m.
      text: Lugar com brinquedos grandes, como carrossel e montanha-russa, aonde se vai para se divertir.
      example: Armaram um parque na cidade, com roda-gigante e tudo.
  family: [guarda-parque]
  broader: [área verde]
  part: [gramado, lago, trilha]
  associated: [árvore, praça, jardim, bosque, piquenique, caminhada, lazer, balanço, escorregador]
  expression: [parque de diversões, parque nacional, parque aquático, parque industrial]
loja:
  vowel: open
  senses:
    comercio:
      class: s.f.
      text: Lugar onde os produtos ficam expostos para o público escolher e comprar.
      example: Entrei na loja só para olhar e saí com três sacolas.
  family: [lojista, sobreloja]
  broader: [estabelecimento, comércio]
  narrower: [livraria, papelaria, butique, sapataria, bazar]
  part: [vitrine, balcão, provador, caixa]
  associated: [comprar, vender, vendedor, cliente, preço, liquidação, shopping]
  expression: [banho de loja, loja de conveniência, loja virtual]
mercado:
  senses:
    loja:
      class: s.m.
      text: Lugar onde se compram alimentos e outros produtos do dia a dia.
      example: Vou ao mercado, quer que eu traga alguma coisa?
      synonyms: [supermercado, mercearia, armazém]
    economia:
      class: s.m.
      labels: [economics]
      text: Conjunto das compras e vendas de um tipo de produto ou serviço, e de quem participa delas.
      example: O mercado de carros usados cresceu este ano.
      synonyms: [comércio]
  family: [mercadoria, mercador, mercantil, hipermercado]
  broader: [estabelecimento]
  part: [prateleira, caixa, corredor]
  associated: [compra, carrinho, feira, sacola, preço, oferta, consumidor, concorrência]
  expression: [mercado de trabalho, mercado financeiro, mercado de pulgas]
feira:
  senses:
    rua:
      class: s.f.
      text: Conjunto de barracas montadas ao ar livre, em dias certos, para vender frutas, verduras e outros produtos.
      example: No fim da feira o tomate sai pela metade do preço.
    exposicao:
      class: s.f.
      text: Evento em que se mostram produtos, trabalhos ou novidades de uma área.
      example: Conheci a autora na feira do livro.
      synonyms: [exposição, mostra, salão]
  family: [feirante, feirão]
  broader: [comércio]
  part: [barraca, banca]
  associated: [fruta, verdura, pastel, caldo de cana, freguês, pechinchar, xepa, sacola, mercado, artesanato]
  expression: [feira livre, fazer a feira, feira de ciências]
padaria:
  senses:
    loja:
      class: s.f.
      text: Lugar onde se fazem e se vendem pães, bolos e salgados.
      example: Corre na padaria, que acabou de sair pão quente.
      synonyms: [panificadora, padoca]
  family: [padeiro, pão]
  broader: [estabelecimento, comércio]
  part: [balcão, forno]
  associated: [café da manhã, fornada, bolo, sonho, rosca, pingado, manteiga, leite, confeitaria, lanchonete]
restaurante:
  senses:
    refeicoes:
      class: s.m.
      text: Lugar que prepara refeições e as serve a quem paga para comer ali.
      example: Reservei uma mesa para dois naquele restaurante japonês.
  broader: [estabelecimento]
  narrower: [churrascaria, pizzaria, cantina, bistrô]
  part: [cozinha, salão]
  associated: [garçom, cardápio, comida, cozinheiro, almoço, jantar, conta, gorjeta, reserva, rodízio, lanchonete]
  expression: [restaurante por quilo]
bar:
  senses:
    bebidas:
      class: s.m.
      text: Lugar com balcão e mesas onde as pessoas se encontram para beber, petiscar e conversar.
      example: Depois do expediente a turma vai para o bar da esquina.
      synonyms: [boteco, botequim, birosca, taberna]
  broader: [estabelecimento]
  narrower: [choperia]
  part: [balcão]
  associated: [cerveja, chope, petisco, garçom, bebida, caipirinha, sinuca, saideira, conta, boemia, amigo, restaurante]
  expression: [conversa de bar, mesa de bar]
hotel:
  vowel: open
  senses:
    hospedagem:
      class: s.m.
      text: Estabelecimento que aluga quartos por dia a quem está viajando.
      example: O melhor do hotel era o café da manhã.
  family: [hoteleiro, hotelaria, hotel-fazenda]
  broader: [estabelecimento, hospedagem]
  part: [quarto, suíte, recepção, saguão]
  associated: [hóspede, diária, reserva, viagem, turista, pousada, albergue, camareira, férias]
  expression: [hotel cinco estrelas]
hospital:
  senses:
    saude:
      class: s.m.
      text: Lugar onde doentes e feridos são examinados, operados e internados para tratamento.
      example: Meu pai teve alta e sai do hospital amanhã.
      synonyms: [casa de saúde]
  family: [hospitalar, hospitalizar, hospitalização]
  broader: [estabelecimento]
  narrower: [maternidade]
  part: [enfermaria, pronto-socorro, ambulatório, centro cirúrgico]
  associated: [médico, enfermeiro, paciente, cirurgia, ambulância, leito, internação, plantão, clínica, saúde]
  expression: [hospital de campanha]
farmácia:
  senses:
    loja:
      class: s.f.
      text: Loja que vende remédios e produtos de higiene.
      example: Será que tem alguma farmácia aberta a esta hora?
      synonyms: [drogaria, botica]
    ciencia:
      class: s.f.
      text: Ciência que estuda como se preparam os medicamentos e como eles agem.
      example: Ela se formou em farmácia e trabalha num laboratório.
  family: [farmacêutico, fármaco, farmacologia]
  broader: [loja, estabelecimento]
  associated: [remédio, receita, comprimido, xarope, pomada, bula, curativo, genérico, injeção, saúde]
  expression: [farmácia de manipulação, farmácia de plantão]
igreja:
  vowel: closed
  senses:
    templo:
      class: s.f.
      text: Prédio onde os cristãos se reúnem para rezar e celebrar missas ou cultos.
      example: O sino da igreja toca todo dia às seis.
    comunidade:
      class: s.f.
      text: Comunidade organizada de cristãos que seguem a mesma doutrina.
      example: A nossa igreja arrecadou agasalhos para os desabrigados.
      synonyms: [congregação]
  family: [eclesiástico]
  broader: [templo]
  narrower: [catedral, capela, basílica, matriz]
  part: [altar, torre, nave, sacristia, púlpito]
  associated: [missa, culto, padre, pastor, fé, oração, sino, cruz, batismo, religião]
  expression: [casar na igreja]
banco:
  senses:
    dinheiro:
      class: s.m.
      text: Empresa que guarda o dinheiro dos clientes, faz pagamentos e concede empréstimos.
      example: O banco aprovou o financiamento da nossa casa.
    assento:
      class: s.m.
      text: Assento, com ou sem encosto, como os das praças, das cozinhas e dos veículos.
      example: Sentamos num banco à sombra para tomar sorvete.
      synonyms: [assento]
    deposito:
      class: s.m.
      text: Lugar onde algo fica guardado e organizado para ser usado quando preciso.
      example: O banco de leite da maternidade precisa de doadoras.
  family: [bancário, banqueiro, bancar]
  broader: [instituição financeira]
  part: [agência, cofre, caixa]
  associated: [dinheiro, conta, empréstimo, juro, poupança, cartão, saque, depósito, gerente]
  expression: [banco de dados, banco de reservas, banco de sangue, banco de areia, banco dos réus]
escritório:
  senses:
    trabalho:
      class: s.m.
      text: Lugar com mesas e computadores onde se cuida dos negócios de uma empresa ou se atendem clientes.
      example: Agora só vou ao escritório duas vezes por semana.
    comodo:
      class: s.m.
      text: Cômodo da casa reservado para ler, estudar ou trabalhar.
      example: Transformamos o quarto dos fundos em escritório.
      synonyms: [gabinete]
  family: [escriturário, escrever, escrivaninha]
  associated: [trabalho, empresa, computador, reunião, chefe, colega, secretário, expediente, arquivo, impressora, crachá]
  expression: [escritório de advocacia, material de escritório]
fazenda:
  senses:
    propriedade:
      class: s.f.
      text: Grande propriedade no campo, onde se planta ou se criam animais.
      example: Na fazenda o dia começa antes de o sol nascer.
      synonyms: [estância, herdade]
    financas:
      class: s.f.
      text: Setor do governo que cuida dos impostos e do dinheiro público.
      example: A Secretaria da Fazenda prorrogou o prazo do imposto.
      synonyms: [fisco]
    tecido:
      class: s.f.
      labels: [dated]
      text: Pano vendido a metro para fazer roupas.
      example: Comprou três metros de fazenda e levou à costureira.
      synonyms: [tecido, pano]
  family: [fazendeiro, hotel-fazenda]
  broader: [propriedade]
  part: [curral, pasto, celeiro, sede, porteira]
  associated: [gado, lavoura, campo, sítio, chácara, roça, trator, peão, cavalo, colheita, latifúndio]
castelo:
  vowel: open
  senses:
    fortaleza:
      class: s.m.
      text: Grande construção de pedra, com torres e muralhas, onde reis e nobres moravam protegidos de ataques.
      example: Do alto do castelo dava para ver o vale inteiro.
  family: [castelão, encastelar]
  broader: [fortaleza, construção]
  part: [torre, muralha, fosso, ponte levadiça, masmorra]
  associated: [rei, rainha, princesa, cavaleiro, palácio, medieval, conto de fadas]
  expression: [castelo de areia, castelo de cartas, fazer castelos no ar]
prisão:
  senses:
    lugar:
      class: s.f.
      text: Lugar fechado e vigiado onde ficam as pessoas que cumprem pena ou esperam julgamento.
      example: Ele terminou os estudos enquanto estava na prisão.
      synonyms: [cadeia, presídio, penitenciária, cárcere, xadrez, xilindró]
    captura:
      class: s.f.
      text: Medida da polícia ou da Justiça que tira a liberdade de alguém.
      example: A juíza decretou a prisão dos dois suspeitos.
      synonyms: [detenção, captura, encarceramento]
      antonyms: [soltura, libertação]
  family: [preso, prisioneiro, prender, aprisionar, prisional]
  narrower: [masmorra, calabouço]
  part: [cela, grade]
  associated: [pena, crime, carcereiro, algema, polícia, fiança]
  expression: [prisão domiciliar, prisão perpétua, prisão de ventre]
cemitério:
  senses:
    mortos:
      class: s.m.
      text: Terreno onde se enterram os mortos.
      example: Todo ano ela leva flores ao cemitério no aniversário do pai.
      synonyms: [campo-santo, necrópole]
    deposito:
      class: s.m.
      labels: [figurative]
      text: Lugar onde se amontoam coisas velhas e abandonadas.
      example: O pátio virou um cemitério de ônibus enferrujados.
  part: [túmulo, sepultura, cova, jazigo, lápide, mausoléu]
  associated: [enterro, morte, coveiro, caixão, velório, luto, epitáfio, cruz, saudade, cipreste]
escola:
  vowel: open
  senses:
    ensino:
      class: s.f.
      text: Lugar aonde se vai para aprender com professores, principalmente na infância e na adolescência.
      example: A gente se conhece desde os tempos de escola.
      synonyms: [colégio, educandário, liceu]
    corrente:
      class: s.f.
      text: Grupo de artistas ou pensadores que seguem o mesmo estilo ou as mesmas ideias.
      example: Os poetas da escola romântica adoravam falar da saudade.
      synonyms: [corrente, movimento]
    experiencia:
      class: s.f.
      labels: [figurative]
      text: Experiência que ensina muito.
      example: Trabalhar no balcão da padaria foi uma escola para mim.
      synonyms: [aprendizado]
  family: [escolar, escolaridade, autoescola, pré-escola]
  broader: [instituição]
  part: [sala de aula, pátio, cantina, biblioteca]
  associated: [professor, aluno, aula, estudar, educação, recreio, prova, uniforme, merenda, diretor]
  expression: [escola de samba, fazer escola, escola da vida]
universidade:
  senses:
    ensino:
      class: s.f.
      text: Instituição de ensino superior que forma profissionais de muitas áreas e faz pesquisa.
      example: Ela foi a primeira da família a entrar na universidade.
  family: [universitário]
  broader: [instituição]
  part: [faculdade, reitoria, departamento, laboratório, biblioteca]
  associated: [vestibular, graduação, diploma, calouro, reitor, pesquisa, mestrado, doutorado, formatura, acadêmico, escola]
aula:
  senses:
    licao:
      class: s.f.
      text: Período em que um professor ensina um assunto a um ou mais alunos.
      example: Hoje a primeira aula é de geografia.
      synonyms: [lição]
    demonstracao:
      class: s.f.
      labels: [figurative]
      text: Demonstração tão boa de como se faz algo que serve de exemplo.
      example: O time deu uma aula de futebol no segundo tempo.
      synonyms: [show, espetáculo]
  family: [videoaula]
  whole: [curso]
  associated: [professor, aluno, escola, matéria, lousa, turma, ensinar, aprender, chamada, exercício, recreio]
  expression: [sala de aula, matar aula, aula particular, volta às aulas]
aluno:
  senses:
    estudante:
      class: s.m.
      text: Pessoa que aprende com um professor ou frequenta uma escola ou um curso.
      example: Um aluno levantou a mão e fez a pergunta que todos queriam fazer.
      synonyms: [estudante, discípulo, educando, discente, pupilo]
  family: [ex-aluno, alunado]
  narrower: [calouro, veterano, universitário, bolsista]
  collective: [turma, classe]
  associated: [aluna, professor, escola, aula, estudar, prova, nota, matrícula, colega, caderno]
prova:
  vowel: open
  senses:
    exame:
      class: s.f.
      text: Conjunto de perguntas ou tarefas que mede quanto alguém aprendeu.
      example: Caiu na prova justo o capítulo que eu pulei.
      synonyms: [exame, teste, avaliação]
    evidencia:
      class: s.f.
      text: Fato, objeto ou gesto que mostra que algo é verdade.
      example: O réu foi absolvido por falta de provas.
      synonyms: [evidência, comprovação, demonstração]
    competicao:
      class: s.f.
      text: Cada disputa de uma competição esportiva.
      example: Ela venceu a prova dos cem metros com folga.
      synonyms: [competição, disputa]
  family: [provar, comprovar, aprovar, reprovar]
  narrower: [vestibular, simulado]
  part: [questão, enunciado]
  associated: [nota, estudar, gabarito, cola, aluno, professor, concurso]
  expression: [prova de fogo, pôr à prova, à prova de, prova dos nove]
caderno:
  vowel: open
  senses:
    folhas:
      class: s.m.
      text: Conjunto de folhas presas dentro de uma capa, usado para escrever ou desenhar.
      example: Me empresta o caderno para eu copiar a matéria?
    jornal:
      class: s.m.
      text: Cada parte separada de um jornal, dedicada a um assunto.
      example: Meu pai vai direto ao caderno de esportes.
      synonyms: [suplemento, seção]
  family: [caderneta, encadernar, encadernação]
  broader: [material escolar]
  part: [folha, capa, espiral, pauta, margem]
  associated: [lápis, caneta, escrever, anotação, lição, escola, mochila, agenda, livro]
lápis:
  senses:
    escrever:
      class: s.m.
      text: Bastão fino de madeira com grafite dentro, cujo traço pode ser apagado com borracha.
      example: Faça a conta a lápis, porque assim dá para apagar.
    maquiagem:
      class: s.m.
      text: Bastão de maquiagem usado para contornar os olhos ou os lábios.
      example: Passou só um lápis no olho e um batom.
  family: [lapiseira, porta-lápis]
  broader: [material escolar]
  part: [grafite, ponta]
  associated: [borracha, apontador, caneta, papel, escrever, desenhar, estojo, caderno, rascunho]
  expression: [lápis de cor, na ponta do lápis]
caneta:
  vowel: closed
  senses:
    escrever:
      class: s.f.
      text: Objeto em forma de tubo, com tinta dentro, usado para escrever.
      example: Alguém tem uma caneta azul para eu assinar aqui?
    drible:
      class: s.f.
      labels: [football, informal]
      text: Drible em que se passa a bola por entre as pernas do adversário.
      example: O lateral levou uma caneta e ficou procurando a bola.
      synonyms: [rolinho, janelinha]
  family: [canetada]
  broader: [material escolar]
  narrower: [esferográfica, caneta-tinteiro, hidrocor, marca-texto]
  part: [tampa, carga, ponta]
  associated: [tinta, escrever, assinar, papel, lápis, caderno, estojo, autógrafo]
papel:
  vowel: open
  senses:
    material:
      class: s.m.
      text: Material em folhas finas, feito de fibras de plantas, usado para escrever, imprimir e embrulhar.
      example: Anotei o endereço num pedaço de papel.
    funcao:
      class: s.m.
      text: Aquilo que cabe a uma pessoa ou a uma coisa fazer em certa situação.
      example: O papel do irmão mais velho é dar o exemplo.
      synonyms: [função, atribuição, dever, missão]
    personagem:
      class: s.m.
      text: Personagem que um ator representa em uma peça, um filme ou uma novela.
      example: Ela conseguiu o papel da vilã.
      synonyms: [personagem]
    documento:
      class: s.m.
      text: Documento que prova ou registra algo.
      example: Só falta assinar os papéis da venda.
      synonyms: [documento]
  family: [papelaria, papelão, papelada]
  broader: [material]
  narrower: [cartolina, sulfite, celofane]
  collective: [resma, bloco]
  associated: [folha, celulose, caneta, escrever, impressora, envelope, dobradura, rasgar]
  expression: [papel higiênico, sair do papel, de papel passado, fazer papel de bobo]
livro:
  senses:
    objeto:
      class: s.m.
      text: Obra escrita para ser lida, com muitas páginas reunidas dentro de uma capa ou em formato digital.
      example: O livro era tão bom que passei do meu ponto de ônibus.
      synonyms: [obra, volume]
    registro:
      class: s.m.
      text: Caderno grande em que se registram nomes, contas ou acontecimentos.
      example: Deixe sua assinatura no livro de visitas.
  family: [livraria, livreiro, livreto, audiolivro]
  broader: [publicação]
  narrower: [romance, dicionário, enciclopédia, atlas, manual]
  part: [página, capa, capítulo, lombada, prefácio]
  collective: [biblioteca]
  associated: [ler, leitor, escritor, literatura, história, editora, estante]
  expression: [livro de cabeceira, ser um livro aberto, livro de bolso]
biblioteca:
  vowel: open
  senses:
    lugar:
      class: s.f.
      text: Lugar onde muitos livros ficam organizados para o público ler ou levar emprestados.
      example: Tenho que devolver dois livros à biblioteca até sexta.
    colecao:
      class: s.f.
      text: Coleção de livros que pertence a alguém.
      example: O professor deixou sua biblioteca de herança para a escola.
  family: [bibliotecário, biblioteconomia, bibliografia]
  part: [acervo, estante, sala de leitura]
  associated: [livro, leitura, silêncio, empréstimo, estudar, pesquisa, catálogo, leitor, livraria, sebo, escola]
dicionário:
  senses:
    obra:
      class: s.m.
      text: Livro ou aplicativo que reúne as palavras de uma língua e explica ou traduz o que cada uma quer dizer.
      example: Fui procurar uma palavra no dicionário e acabei descobrindo outras cinco.
      synonyms: [léxico]
  family: [dicionarista, dicionarizar]
  broader: [livro, obra de referência]
  part: [verbete, definição, acepção]
  associated: [palavra, significado, sinônimo, vocabulário, glossário, enciclopédia, língua, ortografia, ordem alfabética, consultar, lexicógrafo]
mapa:
  senses:
    desenho:
      class: s.m.
      text: Desenho que mostra uma região vista de cima, em tamanho reduzido, com seus caminhos, rios e limites.
      example: Pelo mapa, a cachoeira fica a dois quilômetros daqui.
      synonyms: [carta]
    panorama:
      class: s.m.
      text: Quadro que mostra como algo se distribui ou se organiza.
      example: A pesquisa traçou um mapa do desemprego entre os jovens.
      synonyms: [panorama, quadro]
  family: [mapear, mapeamento, mapa-múndi]
  narrower: [planisfério]
  part: [legenda, escala, rosa dos ventos]
  collective: [atlas]
  associated: [geografia, cartografia, bússola, rota, fronteira, localização, viagem]
  expression: [sumir do mapa, mapa da mina, mapa do tesouro, mapa astral]
carta:
  senses:
    mensagem:
      class: s.f.
      text: Mensagem escrita que se manda a alguém, geralmente dentro de um envelope.
      example: Meus avós namoraram dois anos só por carta.
      synonyms: [missiva, epístola]
    baralho:
      class: s.f.
      text: Cada um dos retângulos de papel duro, com números ou figuras, que formam um baralho.
      example: Embaralhe bem e dê sete cartas para cada um.
    habilitacao:
      class: s.f.
      labels: [sao-paulo, portugal]
      text: Documento que autoriza uma pessoa a dirigir.
      example: Tirei a carta assim que fiz dezoito anos.
      synonyms: [habilitação, carteira de motorista]
  family: [carteiro, cartão]
  broader: [mensagem, texto]
  collective: [correspondência]
  associated: [envelope, selo, correio, remetente, destinatário, escrever, bilhete, endereço, assinatura]
  expression: [carta branca, carta na manga, dar as cartas, carta fora do baralho, carta aberta]
jornal:
  senses:
    publicacao:
      class: s.m.
      text: Publicação, geralmente diária, que traz notícias, reportagens e opiniões.
      example: A foto dela saiu na primeira página do jornal.
      synonyms: [diário, gazeta, periódico]
    programa:
      class: s.m.
      text: Programa de notícias da televisão ou do rádio.
      example: Deu no jornal que amanhã vai gear.
      synonyms: [noticiário, telejornal]
  family: [jornalista, jornalismo, jornaleiro, jornalístico]
  broader: [publicação, meio de comunicação]
  narrower: [tabloide]
  part: [manchete, editorial, coluna, caderno]
  whole: [imprensa]
  associated: [notícia, reportagem, banca, revista, redação, leitor]
