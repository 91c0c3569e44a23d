trabalho:
  senses:
    ocupacao:
      class: s.m.
      text: Atividade que alguém exerce para ganhar a vida ou para produzir algo.
      example: Ela adora o trabalho de enfermeira.
      synonyms: [emprego, serviço, ocupação, ofício, labuta, trampo]
      antonyms: [ócio, descanso, lazer]
    local:
      class: s.m.
      text: Lugar onde a pessoa exerce a sua profissão.
      example: Vou para o trabalho de bicicleta.
      synonyms: [serviço]
    esforco:
      class: s.m.
      text: Esforço ou cuidado que alguma coisa exige.
      example: Filhote dá muito trabalho nos primeiros meses.
      synonyms: [esforço, canseira]
    obra:
      class: s.m.
      text: Aquilo que se produz com estudo ou habilidade, como uma tarefa escolar ou uma obra de arte.
      example: O trabalho de geografia é para segunda.
      synonyms: [tarefa, obra]
  family: [trabalhar, trabalhador, trabalhoso, trabalhista, trabalheira]
  narrower: [bico, estágio, plantão]
  associated: [salário, profissão, chefe, colega, escritório, expediente, férias, carreira]
  expression: [dar trabalho, mercado de trabalho, carteira de trabalho, trabalho de parto]
emprego:
  vowel: closed
  senses:
    cargo:
      class: s.m.
      text: Trabalho fixo que se faz para uma empresa ou para um patrão em troca de salário.
      example: Meu irmão arranjou emprego numa farmácia.
      synonyms: [trabalho, serviço, ocupação, colocação, posto]
      antonyms: [desemprego]
    uso:
      class: s.m.
      text: Uso que se faz de alguma coisa.
      example: A aula de hoje é sobre o emprego da vírgula.
      synonyms: [uso, utilização, aplicação]
  family: [empregar, empregado, empregador, desempregado, subemprego]
  associated: [salário, vaga, currículo, patrão, cargo, contratar, demissão, empresa]
  expression: [entrevista de emprego, cabide de emprego, primeiro emprego]
profissão:
  senses:
    oficio:
      class: s.f.
      text: Tipo de trabalho para o qual a pessoa se preparou e do qual tira o sustento.
      example: Aos dezessete anos é difícil escolher uma profissão.
      synonyms: [ofício, ocupação, carreira]
  family: [profissional, profissionalismo, profissionalizante]
  broader: [trabalho]
  narrower: [professor, médico, advogado, engenheiro, pedreiro, cozinheiro]
  associated: [vocação, diploma, faculdade, emprego, formação]
  expression: [profissão liberal, profissão de fé]
empresa:
  vowel: closed
  senses:
    firma:
      class: s.f.
      text: Organização que produz ou vende mercadorias ou serviços, em geral para ter lucro.
      example: As duas amigas abriram uma empresa de entregas.
      synonyms: [firma, companhia, negócio, corporação]
    empreitada:
      class: s.f.
      labels: [formal]
      text: Tarefa grande e difícil que alguém decide realizar.
      example: Cruzar o oceano a remo é uma empresa arriscada.
      synonyms: [empreitada, empreendimento]
  family: [empresário, empresarial, empresariado, microempresa]
  broader: [organização]
  narrower: [multinacional, estatal, construtora, transportadora]
  part: [sede, filial, departamento, diretoria]
  associated: [funcionário, sócio, cliente, lucro, escritório, marca]
  expression: [empresa de fachada]
negócio:
  senses:
    transacao:
      class: s.m.
      text: Acordo de compra, venda ou troca.
      example: Fiz um bom negócio trocando a moto pelo carro.
      synonyms: [transação, trato, acordo]
    empresa:
      class: s.m.
      text: Loja ou empresa de que alguém é dono.
      example: Ela largou o emprego para abrir o próprio negócio.
      synonyms: [empresa, empreendimento, firma]
    coisa:
      class: s.m.
      labels: [informal]
      text: Qualquer objeto ou assunto cujo nome não se lembra ou não importa.
      example: Me passa aquele negócio de espremer alho.
      synonyms: [coisa, troço, treco, trem]
  family: [negociar, negociação, negociante, negociata, agronegócio]
  associated: [lucro, sócio, cliente, contrato, venda, proposta, investimento]
  expression: [fechar negócio, negócio da China, homem de negócios]
dinheiro:
  senses:
    moeda:
      class: s.m.
      text: Aquilo que se usa para pagar as coisas, na forma de notas, moedas ou saldo no banco.
      example: Estou juntando dinheiro para viajar.
      synonyms: [grana, bufunfa, tutu, numerário]
    especie:
      class: s.m.
      text: Notas e moedas, em oposição a cartão ou transferência.
      example: Vai pagar em dinheiro ou no cartão?
      synonyms: [espécie]
    riqueza:
      class: s.m.
      text: Grande quantidade de bens.
      example: Ele vem de uma família de dinheiro.
      synonyms: [posses, riqueza, fortuna]
  family: [dinheirama, endinheirado]
  narrower: [troco, salário, mesada, gorjeta, verba]
  associated: [moeda, nota, banco, carteira, pagar, comprar, gastar, poupança, rico]
  expression: [dinheiro vivo, lavagem de dinheiro, nadar em dinheiro, tempo é dinheiro]
preço:
  vowel: closed
  senses:
    quantia:
      class: s.m.
      text: Quantia de dinheiro que se pede ou se paga por alguma coisa.
      example: O preço do tomate subiu de novo.
      synonyms: [valor, custo]
    sacrificio:
      class: s.m.
      labels: [figurative]
      text: Aquilo que se perde ou se sofre para conseguir algo.
      example: Não poder andar na rua em paz é o preço da fama.
      synonyms: [custo, ônus]
  family: [precioso, precificar, sobrepreço]
  narrower: [tarifa, frete, cotação]
  associated: [caro, barato, desconto, promoção, etiqueta, inflação, pechinchar, custar]
  expression: [a preço de banana, não ter preço, a qualquer preço, preço salgado]
valor:
  senses:
    quantia:
      class: s.m.
      text: Quantidade de dinheiro a que uma coisa corresponde.
      example: Qual é o valor do aluguel?
      synonyms: [preço, quantia, montante, custo]
    importancia:
      class: s.m.
      text: Importância que se reconhece em alguém ou em algo.
      example: Só dei valor à comida de casa quando fui morar longe.
      synonyms: [importância, mérito, apreço]
      antonyms: [insignificância]
    principio:
      class: s.m.
      text: Cada uma das ideias sobre o certo e o errado que guiam uma pessoa ou um grupo.
      example: A honestidade é um valor que aprendi com meus pais.
      synonyms: [princípio]
  family: [valer, valioso, valorizar, desvalorizar, valoroso, avaliar]
  associated: [dinheiro, cotação, qualidade, raridade, ética, caráter]
  expression: [dar valor, valor sentimental, bolsa de valores, juízo de valor]
salário:
  senses:
    pagamento:
      class: s.m.
      text: Dinheiro que o empregado recebe pelo seu trabalho, em geral todo mês.
      example: O salário cai na conta no quinto dia útil.
      synonyms: [ordenado, remuneração, vencimento, pagamento]
  family: [salarial, assalariado]
  broader: [renda]
  associated: [emprego, aumento, contracheque, holerite, patrão, reajuste, adiantamento, dinheiro, sindicato]
  expression: [salário mínimo, décimo terceiro salário, salário líquido, salário de fome]
conta:
  senses:
    cobranca:
      class: s.f.
      text: Papel ou aviso que mostra quanto se deve pagar pelo que foi consumido.
      example: A conta de luz veio alta este mês.
      synonyms: [fatura, cobrança]
    calculo:
      class: s.f.
      text: Operação feita com números, como somar ou dividir.
      example: O feirante faz todas as contas de cabeça.
      synonyms: [cálculo, operação]
    banco:
      class: s.f.
      text: Registro no banco em que fica o dinheiro de um cliente.
      example: Abri uma conta para receber o salário.
    cadastro:
      class: s.f.
      text: Cadastro com nome e senha que dá acesso a um serviço na internet.
      example: Esqueci a senha e não consigo entrar na minha conta.
      synonyms: [perfil, cadastro]
  family: [contar, contador, contabilidade, contagem, desconto]
  associated: [pagar, boleto, vencimento, despesa, garçom, banco, saldo, calculadora]
  expression: [dar conta, tomar conta, fazer de conta, levar em conta, por conta própria, afinal de contas]
dívida:
  senses:
    dinheiro:
      class: s.f.
      text: Dinheiro que alguém ainda tem de pagar a outra pessoa, a uma loja ou a um banco.
      example: Usei o décimo terceiro para quitar as dívidas.
      synonyms: [débito]
      antonyms: [crédito]
    gratidao:
      class: s.f.
      labels: [figurative]
      text: Obrigação que se sente de retribuir um favor ou de reparar um mal.
      example: Tenho uma dívida enorme com a professora que me ensinou a ler.
      synonyms: [obrigação]
  family: [dever, devedor, endividar, endividado, endividamento]
  associated: [juro, empréstimo, credor, calote, cobrança, quitar, prestação, inadimplência]
  expression: [dívida externa, dívida de gratidão, estar em dívida]
imposto:
  vowel: closed
  senses:
    tributo:
      class: s.m.
      text: Dinheiro que pessoas e empresas são obrigadas a pagar ao governo para manter os serviços públicos.
      example: Boa parte do preço da gasolina é imposto.
      synonyms: [tributo]
    forcado:
      class: adj.
      text: Que alguém foi obrigado a aceitar.
      example: Os alunos reclamaram das regras impostas pela direção.
      synonyms: [forçado, ditado]
  family: [impor, imposição]
  associated: [taxa, contribuinte, governo, arrecadação, fisco, alíquota, sonegação, isenção, declaração, restituição, nota fiscal]
  expression: [imposto de renda, imposto predial]
lucro:
  senses:
    ganho:
      class: s.m.
      text: Dinheiro que sobra de uma venda ou de um negócio depois de pagas as despesas.
      example: A lanchonete só começou a dar lucro no segundo ano.
      synonyms: [ganho, rendimento, retorno]
      antonyms: [prejuízo, perda]
    vantagem:
      class: s.m.
      labels: [figurative]
      text: Qualquer vantagem que se tira de uma situação.
      example: Já chegamos à final, o que vier agora é lucro.
      synonyms: [vantagem, proveito, benefício]
  family: [lucrar, lucrativo, lucratividade]
  associated: [empresa, venda, receita, custo, investimento, dividendo, faturamento, negócio]
  expression: [margem de lucro, sair no lucro, lucro líquido, participação nos lucros]
moeda:
  vowel: open
  senses:
    metal:
      class: s.f.
      text: Pequena peça de metal, quase sempre redonda, que vale como dinheiro.
      example: Achei três moedas no vão do sofá.
      synonyms: [níquel]
    nacional:
      class: s.f.
      text: Dinheiro oficial de um país.
      example: A moeda do Japão é o iene.
  family: [moedeiro, monetário, criptomoeda, papel-moeda]
  broader: [dinheiro]
  narrower: [real, dólar, euro]
  part: [cara, coroa]
  associated: [troco, centavo, cofrinho, cédula, câmbio, numismática]
  expression: [pagar na mesma moeda, o outro lado da moeda, moeda de troca]
economia:
  senses:
    sistema:
      class: s.f.
      text: Conjunto de tudo o que se produz, se vende e se consome num lugar.
      example: A economia da cidade depende do turismo.
    poupanca:
      class: s.f.
      text: Cuidado de gastar menos dinheiro, tempo ou material.
      example: Banho curto é economia de água e de luz.
      synonyms: [poupança, contenção]
      antonyms: [desperdício, esbanjamento]
    ciencia:
      class: s.f.
      text: Ciência que estuda como a riqueza é produzida e repartida.
      example: Ela se formou em economia.
    reservas:
      class: s.f.pl.
      text: Dinheiro que alguém foi guardando aos poucos.
      example: Gastou todas as economias na reforma.
      synonyms: [pé-de-meia, poupança, reservas]
  family: [econômico, economizar, economista, macroeconomia]
  part: [indústria, comércio, agricultura]
  associated: [dinheiro, mercado, inflação, juro, emprego, crise, consumo]
  expression: [fazer economia, economia de mercado]
riqueza:
  senses:
    fortuna:
      class: s.f.
      text: Grande quantidade de dinheiro e de bens.
      example: A riqueza da família veio do café.
      synonyms: [fortuna, opulência, prosperidade]
      antonyms: [pobreza, miséria]
    variedade:
      class: s.f.
      text: Grande quantidade ou variedade de algo bom.
      example: Ela contou a viagem com riqueza de detalhes.
      synonyms: [abundância, fartura, profusão]
      antonyms: [escassez, pobreza]
    recurso:
      class: s.f.
      text: Aquilo que um lugar tem de valioso.
      example: A água é a maior riqueza da região.
      synonyms: [tesouro, patrimônio, bem]
  family: [rico, enriquecer, enriquecimento, ricaço]
  associated: [dinheiro, ouro, luxo, milionário, herança, mansão, ganância, desigualdade]
  expression: [riquezas naturais, riqueza de detalhes]
pobreza:
  senses:
    carencia:
      class: s.f.
      text: Situação de quem não tem dinheiro suficiente para as necessidades da vida.
      example: A cooperativa tirou dezenas de famílias da pobreza.
      synonyms: [penúria, miséria, carência, privação]
      antonyms: [riqueza, fartura]
    escassez:
      class: s.f.
      labels: [figurative]
      text: Falta de variedade ou de qualidade.
      example: Os críticos apontaram a pobreza dos diálogos.
      synonyms: [insuficiência, escassez]
      antonyms: [riqueza]
  family: [pobre, empobrecer, empobrecimento]
  associated: [fome, desigualdade, desemprego, renda, necessidade, exclusão, solidariedade, assistência]
  expression: [linha de pobreza, extrema pobreza, voto de pobreza, pobreza de espírito]
serviço:
  senses:
    tarefa:
      class: s.m.
      text: Trabalho que se faz para alguém, em geral em troca de pagamento.
      example: O encanador cobrou pouco pelo serviço.
      synonyms: [trabalho, tarefa]
    emprego:
      class: s.m.
      labels: [informal]
      text: Emprego de alguém, ou o lugar onde essa pessoa trabalha.
      example: Saio do serviço às seis.
      synonyms: [trabalho, emprego, batente]
    publico:
      class: s.m.
      text: Atividade organizada para atender a uma necessidade das pessoas, como transporte ou saúde.
      example: O serviço de coleta de lixo não funciona aos domingos.
    atendimento:
      class: s.m.
      text: Modo como os clientes são atendidos num restaurante ou num hotel.
      example: A comida é ótima, mas o serviço é lento.
      synonyms: [atendimento]
  family: [servir, servidor, servente, serviçal, desserviço]
  narrower: [conserto, faxina, entrega, manutenção]
  associated: [cliente, orçamento, prestador, mão de obra]
  expression: [mostrar serviço, não brincar em serviço, serviço público, área de serviço]
projeto:
  vowel: open
  senses:
    plano:
      class: s.m.
      text: Aquilo que alguém pretende realizar no futuro.
      example: Meu projeto para este ano é aprender a nadar.
      synonyms: [plano, intenção, propósito]
    trabalho:
      class: s.m.
      text: Trabalho organizado em etapas para alcançar um resultado.
      example: A escola criou um projeto de horta comunitária.
      synonyms: [iniciativa, programa, empreendimento]
    desenho:
      class: s.m.
      text: Conjunto de desenhos e cálculos que mostra como algo será construído.
      example: A arquiteta entregou o projeto da cozinha.
      synonyms: [planta]
  family: [projetar, projetista, anteprojeto]
  part: [etapa, cronograma, orçamento]
  associated: [ideia, meta, equipe, prazo, esboço, maquete, arquiteto]
  expression: [projeto de lei, projeto de vida]
reunião:
  senses:
    trabalho:
      class: s.f.
      text: Encontro de pessoas para discutir ou decidir algum assunto.
      example: A reunião de condomínio durou três horas.
      synonyms: [encontro, sessão]
    festa:
      class: s.f.
      text: Encontro de amigos ou parentes para conversar e se divertir.
      example: Não vai ser festa, só uma reunião de família.
      synonyms: [confraternização, encontro]
    conjunto:
      class: s.f.
      text: Conjunto formado por coisas que estavam separadas.
      example: O livro é uma reunião de crônicas antigas.
      synonyms: [coletânea, junção, agrupamento]
  family: [reunir, reunido, união]
  narrower: [assembleia, conferência, congresso, videoconferência]
  associated: [pauta, ata, agenda, equipe, debate, decisão, convocar]
  expression: [reunião de pais, sala de reunião, reunião de cúpula]
sucesso:
  vowel: open
  senses:
    exito:
      class: s.m.
      text: Bom resultado naquilo que se tentou fazer.
      example: A cirurgia foi um sucesso.
      synonyms: [êxito, triunfo, vitória]
      antonyms: [fracasso, insucesso, fiasco]
    fama:
      class: s.m.
      text: Situação de quem é conhecido e admirado por muita gente.
      example: O sucesso chegou quando ela já tinha cinquenta anos.
      synonyms: [fama, popularidade, prestígio]
      antonyms: [anonimato]
    obra:
      class: s.m.
      text: Música, filme ou livro que agrada a um grande público.
      example: A banda tocou todos os seus sucessos.
      synonyms: [hit, estouro]
  family: [bem-sucedido, malsucedido]
  associated: [conquista, esforço, talento, carreira, prêmio, reconhecimento, aplauso, vencer, meta]
  expression: [fazer sucesso, sucesso de bilheteria, parada de sucessos]
sede:
  senses:
    beber:
      class: s.f.
      vowel: closed
      text: Vontade ou necessidade de beber água.
      example: Essa feijoada me deu uma sede danada.
    matriz:
      class: s.f.
      vowel: open
      text: Lugar principal onde funciona uma empresa, um clube ou um governo.
      example: A sede do banco fica em Brasília.
      synonyms: [matriz]
      antonyms: [filial, sucursal]
    evento:
      class: s.f.
      vowel: open
      text: Cidade ou país que recebe um grande evento.
      example: Ainda não escolheram a sede do próximo campeonato.
    desejo:
      class: s.f.
      vowel: closed
      labels: [figurative]
      text: Desejo muito forte de alguma coisa.
      example: O time entrou em campo com sede de vitória.
      synonyms: [ânsia, fome, avidez, gana]
  family: [sedento, sediar]
  broader: [sensação, necessidade]
  associated: [água, beber, calor, copo, garganta, deserto, desidratação, bebedouro]
  expression: [matar a sede, morrer de sede, ir com muita sede ao pote]
comércio:
  senses:
    atividade:
      class: s.m.
      text: Atividade de comprar e vender mercadorias.
      example: O comércio entre os dois países cresceu muito.
    lojas:
      class: s.m.
      text: Conjunto das lojas de um lugar.
      example: No feriado o comércio fecha mais cedo.
    loja:
      class: s.m.
      text: Estabelecimento onde se vende alguma coisa.
      example: Meu tio tem um pequeno comércio na esquina.
      synonyms: [loja, negócio, venda]
  family: [comercial, comerciante, comercializar, comerciário]
  narrower: [varejo, atacado, exportação, importação]
  whole: [economia]
  associated: [mercadoria, cliente, vendedor, mercado, feira, lucro]
  expression: [comércio exterior, comércio eletrônico]
contrato:
  senses:
    acordo:
      class: s.m.
      text: Acordo com valor legal em que cada lado assume direitos e obrigações.
      example: O goleiro renovou o contrato por mais dois anos.
      synonyms: [acordo, pacto, trato]
    documento:
      class: s.m.
      text: Documento assinado que registra o que foi combinado entre duas ou mais partes.
      example: Guarde uma cópia do contrato de aluguel.
  family: [contratar, contratação, contratual, contratante, contratado]
  part: [cláusula]
  associated: [assinatura, advogado, cartório, multa, rescisão, prazo, aluguel, testemunha]
  expression: [quebra de contrato, contrato de trabalho, contrato de gaveta]
governo:
  vowel: closed
  senses:
    autoridades:
      class: s.m.
      text: Conjunto das pessoas e dos órgãos que dirigem um país, um estado ou uma cidade.
      example: O governo anunciou a construção de novas escolas.
      synonyms: [administração, poder público, executivo]
    mandato:
      class: s.m.
      text: Período em que alguém fica no comando de um país ou de um estado.
      example: A ponte foi iniciada no governo anterior.
      synonyms: [gestão, mandato, administração]
    controle:
      class: s.m.
      text: Controle sobre o rumo de alguma coisa.
      example: O barco ficou sem governo no meio da tempestade.
      synonyms: [controle, direção, comando]
      antonyms: [desgoverno]
  family: [governar, governador, governante, governamental, governista]
  narrower: [democracia, monarquia, república, ditadura]
  part: [ministério, secretaria]
  associated: [presidente, ministro, política, eleição, imposto, oposição]
  expression: [governo federal, para seu governo]
guerra:
  vowel: open
  senses:
    armada:
      class: s.f.
      text: Luta armada e prolongada entre países ou entre grupos de um mesmo país.
      example: Milhares de famílias fugiram da guerra.
      synonyms: [conflito, conflagração]
      antonyms: [paz]
    disputa:
      class: s.f.
      labels: [figurative]
      text: Disputa intensa entre rivais, ou grande esforço para acabar com um mal.
      example: A cidade declarou guerra ao mosquito da dengue.
      synonyms: [luta, combate, disputa]
  family: [guerreiro, guerrear, guerrilha, pós-guerra, bélico]
  part: [batalha]
  associated: [soldado, exército, arma, bomba, inimigo, invasão, trincheira, trégua, refugiado]
  expression: [guerra civil, guerra fria, em pé de guerra, cabo de guerra, grito de guerra]
paz:
  senses:
    sem-guerra:
      class: s.f.
      text: Situação em que não há guerra nem briga entre países ou pessoas.
      example: Os dois países assinaram um acordo de paz.
      synonyms: [concórdia, harmonia]
      antonyms: [guerra, conflito, discórdia]
    sossego:
      class: s.f.
      text: Estado de quem está livre de barulho, de incômodo ou de preocupação.
      example: Só quero tomar meu café em paz.
      synonyms: [sossego, tranquilidade, calma, serenidade]
      antonyms: [agitação, tormento]
  family: [pacífico, pacificar, pacifista, apaziguar]
  associated: [trégua, pomba, acordo, diplomacia, reconciliação, cessar-fogo, bandeira branca, silêncio]
  expression: [fazer as pazes, deixar em paz, paz de espírito, paz e amor]
jogo:
  vowel: closed
  senses:
    diversao:
      class: s.m.
      text: Atividade com regras, feita por diversão, em que se pode ganhar ou perder.
      example: Dominó é o jogo preferido do meu avô.
      synonyms: [brincadeira, passatempo]
    partida:
      class: s.m.
      text: Cada disputa entre dois times ou adversários.
      example: O jogo terminou empatado.
      synonyms: [partida, confronto, disputa]
    aposta:
      class: s.m.
      text: Prática de apostar dinheiro contando com a sorte.
      example: Ele perdeu a fazenda no jogo.
      synonyms: [jogatina]
    conjunto:
      class: s.m.
      text: Conjunto de peças que combinam e se usam juntas.
      example: Os noivos ganharam um jogo de panelas.
      synonyms: [conjunto, kit]
  family: [jogar, jogador, jogada, lúdico]
  narrower: [xadrez, dominó, damas, bingo, videogame]
  associated: [regra, tabuleiro, baralho, dado, placar, time, vitória]
  expression: [abrir o jogo, jogo de cintura, estar em jogo, virar o jogo, jogo de azar]
lei:
  senses:
    norma:
      class: s.f.
      text: Regra criada pelo poder público e que todos são obrigados a cumprir.
      example: A lei proíbe fumar em lugares fechados.
      synonyms: [norma, regra]
    natureza:
      class: s.f.
      text: Princípio que descreve algo que acontece sempre do mesmo modo na natureza.
      example: Ninguém escapa da lei da gravidade.
      synonyms: [princípio]
  family: [legal, ilegal, legislar, legislativo, legalizar]
  part: [artigo, parágrafo, inciso]
  collective: [legislação, código]
  associated: [justiça, direito, constituição, juiz, advogado, deputado, crime, decreto]
  expression: [fora da lei, lei seca, projeto de lei, lei do menor esforço]
justiça:
  senses:
    equidade:
      class: s.f.
      text: Princípio de dar a cada um o que merece e de respeitar os direitos de todos.
      example: A mãe dividiu as tarefas com justiça.
      synonyms: [equidade, imparcialidade, retidão]
      antonyms: [injustiça, iniquidade]
    tribunais:
      class: s.f.
      text: Conjunto dos juízes e tribunais que aplicam as leis.
      example: A briga dos vizinhos foi parar na Justiça.
      synonyms: [judiciário]
  family: [justo, injusto, justiceiro, injustiçado]
  broader: [virtude]
  associated: [lei, direito, juiz, tribunal, julgamento, sentença, balança, igualdade]
  expression: [fazer justiça, justiça social, entrar na justiça, fazer justiça com as próprias mãos]
direito:
  senses:
    garantia:
      class: s.m.
      text: Aquilo que a lei ou o costume permite a alguém ter, fazer ou exigir.
      example: Toda criança tem direito à escola.
      synonyms: [prerrogativa, garantia]
      antonyms: [dever, obrigação]
    lado:
      class: adj.
      text: Que fica do lado do corpo oposto ao do coração.
      example: Torci o pé direito na escada.
      antonyms: [esquerdo]
    corretamente:
      class: adv.
      text: Do jeito certo, como deve ser.
      example: Fale mais alto, não ouvi direito.
      synonyms: [bem, corretamente]
      antonyms: [mal, errado]
    leis:
      class: s.m.
      text: Conjunto das leis de uma sociedade e a ciência que as estuda.
      example: Ela faz faculdade de direito e quer ser juíza.
  family: [direita, endireitar, jurídico]
  associated: [lei, justiça, cidadania, constituição, liberdade, igualdade, advogado, reivindicar]
  expression: [direitos humanos, direitos autorais, braço direito, a torto e a direito, começar com o pé direito]
liberdade:
  senses:
    autonomia:
      class: s.f.
      text: Possibilidade de agir, pensar e escolher pela própria vontade.
      example: Morando sozinha, tenho liberdade para fazer meus horários.
      synonyms: [autonomia, independência]
      antonyms: [opressão, submissão]
    soltura:
      class: s.f.
      text: Situação de quem não está preso nem pertence a ninguém.
      example: Depois de tratada, a arara foi posta em liberdade.
      antonyms: [prisão, cativeiro, escravidão]
    intimidade:
      class: s.f.
      text: Confiança para tratar alguém sem cerimônia.
      example: Não tenho liberdade com ele para pedir um favor desses.
      synonyms: [intimidade, familiaridade]
  family: [livre, libertar, libertação, liberar, liberal, libertador]
  broader: [direito]
  associated: [democracia, escolha, livre-arbítrio, abolição, alforria, voar]
  expression: [liberdade de expressão, liberdade de imprensa, liberdade condicional, tomar a liberdade]
política:
  senses:
    poder:
      class: s.f.
      text: Atividade de disputar o poder e de decidir os rumos de uma cidade, de um estado ou de um país.
      example: Ela entrou na política como vereadora.
    diretriz:
      class: s.f.
      text: Conjunto de regras e medidas que um governo ou uma empresa adota sobre um assunto.
      example: Qual é a política de trocas da loja?
      synonyms: [diretriz, orientação, norma]
  family: [político, politizar, politicagem, apolítico, geopolítica]
  associated: [governo, eleição, partido, poder, voto, democracia, candidato, congresso, ideologia]
  expression: [política pública, política externa, política da boa vizinhança]
sociedade:
  senses:
    coletividade:
      class: s.f.
      text: Conjunto de pessoas que vivem juntas sob as mesmas leis e costumes.
      example: A internet mudou a sociedade em poucos anos.
      synonyms: [coletividade, comunidade]
    negocio:
      class: s.f.
      text: União de pessoas que dividem os gastos e os lucros de um negócio.
      example: Os primos abriram uma oficina em sociedade.
      synonyms: [parceria]
    associacao:
      class: s.f.
      text: Grupo organizado em torno de um interesse comum.
      example: Ele preside a sociedade protetora dos animais da cidade.
      synonyms: [associação, agremiação, entidade]
  family: [social, sócio, sociologia, sociável, socializar]
  part: [indivíduo, família, cidadão]
  associated: [povo, cultura, convivência, lei, civilização, costume]
  expression: [sociedade civil, alta sociedade, sociedade anônima, sociedade de consumo]
povo:
  vowel: closed
  senses:
    nacao:
      class: s.m.
      text: Conjunto de pessoas que têm em comum um país, uma língua ou uma história.
      example: Cada povo tem seu jeito de festejar a colheita.
      synonyms: [nação, gente]
    populacao:
      class: s.m.
      text: As pessoas comuns, que formam a maior parte dos habitantes de um lugar.
      example: O povo foi às ruas contra o aumento da passagem.
      synonyms: [população, massa]
      antonyms: [elite]
    turma:
      class: s.m.
      labels: [informal]
      text: Grupo de parentes, amigos ou colegas.
      example: O povo lá de casa adora pamonha.
      synonyms: [pessoal, turma, galera]
  family: [popular, povoado, povoar, povaréu, despovoado]
  part: [cidadão]
  associated: [país, cultura, língua, tradição, etnia, multidão, democracia, folclore]
  expression: [cair na boca do povo, povos originários, a voz do povo é a voz de Deus]
país:
  senses:
    territorio:
      class: s.m.
      text: Território com fronteiras, povo e governo próprios.
      example: O Brasil faz fronteira com dez países.
      synonyms: [nação, estado]
    habitantes:
      class: s.m.
      text: Todos os habitantes de uma nação.
      example: O país parou para ver a final.
      synonyms: [povo, população, nação]
  part: [região, província, cidade, capital]
  whole: [continente, mundo]
  associated: [pátria, fronteira, bandeira, hino, governo, território, idioma, passaporte, estrangeiro]
  expression: [país em desenvolvimento, país natal]
estado:
  senses:
    condicao:
      class: s.m.
      text: Modo como alguém ou algo se encontra em certo momento.
      example: O carro é antigo, mas está em ótimo estado.
      synonyms: [condição, situação]
    divisao:
      class: s.m.
      text: Cada uma das grandes partes, com governo próprio, em que se dividem países como o Brasil.
      example: O Amazonas é o maior estado brasileiro.
      synonyms: [unidade federativa]
    poder-publico:
      class: s.m.
      text: Conjunto das instituições que governam e administram um país.
      example: Garantir a saúde de todos é dever do Estado.
      synonyms: [poder público]
    materia:
      class: s.m.
      labels: [physics]
      text: Forma em que a matéria se apresenta, como sólida, líquida ou gasosa.
      example: O gelo é água em estado sólido.
  family: [estar, estadual, estatal, estadista, interestadual]
  associated: [conservação, saúde, governador, capital, município, país, federação]
  expression: [estado civil, estado de espírito, golpe de Estado, estado de choque]
mundo:
  senses:
    terra:
      class: s.m.
      text: O planeta em que vivemos, com todos os seus lugares e habitantes.
      example: O sonho dele é dar a volta ao mundo de veleiro.
      synonyms: [terra, planeta, globo]
    humanidade:
      class: s.m.
      text: As pessoas em geral e o modo como vivem.
      example: O mundo mudou muito desde que eu era criança.
      synonyms: [humanidade, sociedade]
    meio:
      class: s.m.
      text: Conjunto das pessoas e das coisas ligadas a uma atividade.
      example: Ela é muito respeitada no mundo da moda.
      synonyms: [universo, meio, ambiente, esfera]
  family: [mundial, mundano, submundo, mundaréu, mapa-múndi]
  part: [continente, oceano, país]
  associated: [natureza, viagem, geografia, globalização]
  expression: [todo mundo, fim do mundo, no mundo da lua, vir ao mundo, prometer mundos e fundos]
cultura:
  senses:
    costumes:
      class: s.f.
      text: Conjunto dos costumes, das crenças e das artes de um povo ou de um grupo.
      example: O frevo faz parte da cultura pernambucana.
    saber:
      class: s.f.
      text: Conhecimento que a pessoa acumula lendo, estudando e vivendo.
      example: Era um homem simples, mas de muita cultura.
      synonyms: [erudição, instrução, saber, conhecimento]
      antonyms: [ignorância]
    cultivo:
      class: s.f.
      text: Plantio de um vegetal ou criação de certos seres vivos.
      example: A cultura do café enriqueceu a região.
      synonyms: [cultivo, lavoura, plantio]
  family: [cultural, culto, cultivar, multicultural, contracultura]
  part: [arte, língua, folclore, culinária, tradição]
  associated: [povo, identidade, música, literatura, museu, teatro]
  expression: [cultura popular, cultura geral, cultura de massa]
educação:
  senses:
    ensino:
      class: s.f.
      text: Processo de ensinar e formar uma pessoa, em casa e na escola.
      example: A cidade investiu em educação e hoje toda criança sabe ler.
      synonyms: [ensino, instrução, formação]
    boas-maneiras:
      class: s.f.
      text: Jeito gentil e respeitoso de tratar os outros.
      example: Peça com educação que eu empresto.
      synonyms: [cortesia, polidez, gentileza, civilidade]
      antonyms: [grosseria, descortesia]
  family: [educar, educado, educador, educativo, educacional, mal-educado]
  associated: [escola, professor, aluno, aprender, pedagogia, alfabetização, respeito]
  expression: [educação física, educação infantil, falta de educação, educação a distância]
religião:
  senses:
    crenca:
      class: s.f.
      text: Conjunto de crenças e de ritos com que um grupo se liga a Deus, a deuses ou ao sagrado.
      example: Na minha rua convivem famílias de várias religiões.
      synonyms: [crença, fé, credo]
    devocao:
      class: s.f.
      labels: [figurative]
      text: Aquilo a que alguém se dedica como se fosse sagrado.
      example: Lá em casa, o futebol de domingo é religião.
  family: [religioso, religiosidade, religiosamente]
  narrower: [cristianismo, catolicismo, protestantismo, islamismo, judaísmo, budismo, hinduísmo, candomblé, umbanda, espiritismo]
  associated: [deus, oração, templo, igreja, ritual, sagrado, fiel]
crime:
  senses:
    delito:
      class: s.m.
      text: Ato grave que a lei proíbe e pune, como roubar ou matar.
      example: Maltratar animais é crime.
      synonyms: [delito]
    absurdo:
      class: s.m.
      labels: [figurative]
      text: Atitude que parece muito errada ou lamentável.
      example: É um crime ficar em casa com um sol desses.
      synonyms: [pecado, absurdo]
  family: [criminoso, criminal, criminalidade, incriminar, criminalizar]
  broader: [infração]
  narrower: [roubo, furto, homicídio, sequestro, estelionato, corrupção]
  associated: [polícia, vítima, pena, prisão, suspeito, investigação]
  expression: [crime organizado, cena do crime, o crime não compensa]
ordem:
  vowel: open
  senses:
    comando:
      class: s.f.
      text: Aquilo que alguém com autoridade manda fazer.
      example: O capitão deu ordem para levantar âncora.
      synonyms: [comando, determinação, instrução]
    sequencia:
      class: s.f.
      text: Modo como as coisas vêm umas depois das outras.
      example: O atendimento é por ordem de chegada.
      synonyms: [sequência, disposição]
    arrumacao:
      class: s.f.
      text: Estado em que cada coisa está no seu lugar.
      example: Tirei o sábado para pôr a casa em ordem.
      synonyms: [organização, arrumação]
      antonyms: [desordem, bagunça, caos]
    disciplina:
      class: s.f.
      text: Situação de calma em que as regras são respeitadas.
      example: Os seguranças tentavam manter a ordem na fila.
      synonyms: [disciplina]
      antonyms: [tumulto, baderna, desordem]
  family: [ordenar, ordeiro, ordinal, desordenado, contraordem]
  narrower: [mandado, intimação]
  associated: [mandar, obedecer, chefe, autoridade, regra]
  expression: [ordem alfabética, às ordens, palavra de ordem, ordem do dia]
regra:
  vowel: open
  senses:
    norma:
      class: s.f.
      text: Indicação do que se pode ou se deve fazer num jogo, num lugar ou numa atividade.
      example: Antes de começar, deixa eu explicar as regras.
      synonyms: [norma, preceito, lei, diretriz]
    habitual:
      class: s.f.
      text: Aquilo que acontece na maioria das vezes.
      example: Nessa linha de ônibus, o atraso virou regra.
      synonyms: [padrão, praxe, costume]
      antonyms: [exceção]
  family: [regrar, regrado, desregrado, regular]
  collective: [regulamento, código, estatuto]
  associated: [obedecer, disciplina, proibição, infração, jogo, gramática]
  expression: [via de regra, regra de três, fugir à regra, regra de ouro]
grupo:
  senses:
    conjunto:
      class: s.m.
      text: Certo número de pessoas ou de coisas que estão juntas ou têm algo em comum.
      example: Um grupo de turistas esperava na porta do museu.
      synonyms: [conjunto, agrupamento, turma, bando]
    artistas:
      class: s.m.
      text: Conjunto de artistas que se apresentam juntos.
      example: Meu primo toca pandeiro num grupo de pagode.
      synonyms: [conjunto, banda]
    mensagens:
      class: s.m.
      text: Conversa de aplicativo em que várias pessoas trocam mensagens.
      example: Mandei as fotos no grupo da família.
  family: [agrupar, grupal, subgrupo, reagrupar]
  narrower: [equipe, time, trio, comissão, clube]
  part: [membro, integrante]
  associated: [líder, reunião, união, coletivo]
  expression: [trabalho em grupo, grupo sanguíneo, grupo de risco]
democracia:
  senses:
    regime:
      class: s.f.
      text: Forma de governo em que o povo escolhe os governantes pelo voto e pode criticá-los livremente.
      example: Na democracia, quem perde a eleição aceita o resultado.
      antonyms: [ditadura, tirania, autocracia, autoritarismo]
    pais:
      class: s.f.
      text: País governado por representantes escolhidos em eleições livres.
      example: O encontro reuniu as maiores democracias do mundo.
  family: [democrático, democrata, democratizar, redemocratização, antidemocrático]
  broader: [regime, governo]
  associated: [voto, eleição, povo, liberdade, cidadania, constituição, república, igualdade]
  expression: [democracia direta, democracia representativa]
eleição:
  senses:
    votacao:
      class: s.f.
      text: Escolha, por meio de votos, de quem vai ocupar um cargo ou receber um título.
      example: A eleição para prefeito foi decidida por duzentos votos.
      synonyms: [votação, pleito, sufrágio]
  family: [eleger, eleitor, eleitoral, eleito, eleitorado, reeleição]
  broader: [escolha]
  part: [turno, apuração]
  associated: [voto, urna, candidato, campanha, partido, mesário, democracia]
  expression: [eleição direta, eleição indireta]
vitória:
  senses:
    disputa:
      class: s.f.
      text: Resultado de quem ganha um jogo, uma disputa ou uma guerra.
      example: A torcida comemorou a vitória até de madrugada.
      synonyms: [triunfo]
      antonyms: [derrota, revés]
    conquista:
      class: s.f.
      text: Coisa boa que se consegue depois de muito esforço.
      example: Voltar a andar foi a maior vitória da vida dela.
      synonyms: [conquista, êxito, sucesso]
      antonyms: [fracasso]
  family: [vitorioso, vencer, vencedor]
  narrower: [goleada]
  associated: [campeão, troféu, medalha, pódio, ganhar, comemoração, empate, glória]
  expression: [cantar vitória, vitória de Pirro, vitória de virada]
luta:
  senses:
    combate:
      class: s.f.
      text: Confronto em que cada lado usa a força para vencer o outro.
      example: O filme termina com uma luta de espadas.
      synonyms: [combate, briga, peleja, embate]
    esforco:
      class: s.f.
      text: Esforço longo para conseguir algo ou para vencer uma dificuldade.
      example: A creche é fruto de anos de luta das mães do bairro.
      synonyms: [batalha, esforço, empenho]
    esporte:
      class: s.f.
      labels: [sport]
      text: Esporte em que dois adversários se enfrentam corpo a corpo, seguindo regras.
      example: O judô foi a primeira luta que pratiquei.
  family: [lutar, lutador]
  narrower: [duelo, boxe, judô, caratê, jiu-jítsu, capoeira]
  associated: [golpe, adversário, ringue, tatame, nocaute, resistência]
  expression: [ir à luta, luta de classes, luta armada]
acordo:
  vowel: closed
  senses:
    trato:
      class: s.m.
      text: Decisão que duas ou mais partes aceitam depois de conversar.
      example: Patrões e empregados fecharam um acordo e a greve acabou.
      synonyms: [trato, pacto, acerto, combinado, ajuste]
    concordancia:
      class: s.m.
      text: Situação em que as pessoas têm a mesma opinião.
      example: Todos estão de acordo com a data da viagem?
      synonyms: [concordância, consenso, entendimento]
      antonyms: [desacordo, divergência, discordância]
  family: [acordar, concordar]
  narrower: [contrato, tratado, convênio, aliança, trégua]
  associated: [negociação, proposta, diálogo, assinatura, aperto de mão]
  expression: [de acordo com, de comum acordo, chegar a um acordo, acordo de cavalheiros]
