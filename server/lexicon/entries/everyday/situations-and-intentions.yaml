favor:
  senses:
    gentileza:
      class: s.m.
      text: Algo que se faz para ajudar alguém, sem obrigação e sem cobrar.
      example: Você me faz o favor de regar as plantas no sábado?
      synonyms: [gentileza, obséquio, cortesia, fineza]
    beneficio:
      class: s.m.
      text: Apoio ou vantagem que fica do lado de alguém ou de uma ideia.
      example: O juiz decidiu em favor dos moradores.
      synonyms: [benefício, proveito, prol]
      antonyms: [prejuízo, desfavor]
  family: [favorecer, favorável, favorito, favoritismo, desfavorável]
  broader: [ajuda]
  associated: [pedir, agradecer, retribuir, obrigado, gratidão]
  expression: [por favor, a favor de, morar de favor, troca de favores]
caso:
  senses:
    situacao:
      class: s.m.
      text: Fato ou situação particular de que se está falando.
      example: No seu caso, o melhor é esperar mais uns dias.
      synonyms: [situação, circunstância, ocorrência, episódio]
    condicao:
      class: conj.
      text: Apresenta algo que pode acontecer e de que outra coisa depende.
      example: Caso chova, a festa será no salão.
      synonyms: [se]
    investigacao:
      class: s.m.
      text: Problema entregue à polícia, à justiça ou a um médico para ser resolvido.
      example: A detetive solucionou o caso em dois dias.
    romance:
      class: s.m.
      labels: [informal]
      text: Relação amorosa passageira ou escondida.
      example: Dizem que os dois tiveram um caso na juventude.
      synonyms: [romance, aventura]
  family: [casual, acaso, casualidade, causo]
  associated: [fato, exemplo, hipótese, exceção, história]
  expression: [em todo caso, em caso de, vir ao caso, criar caso, fazer pouco caso, caso contrário, caso perdido]
jeito:
  senses:
    maneira:
      class: s.m.
      text: Forma como algo é feito ou pode ser resolvido.
      example: Cada família tem seu jeito de fazer feijão.
      synonyms: [maneira, modo, forma]
    aparencia:
      class: s.m.
      text: Modo de ser ou de parecer de uma pessoa ou de uma coisa.
      example: Gosto do seu jeito tranquilo.
      synonyms: [ar, estilo, temperamento]
    habilidade:
      class: s.m.
      text: Facilidade natural para fazer alguma coisa.
      example: Ele tem muito jeito com crianças.
      synonyms: [habilidade, talento, aptidão, dom]
    torcao:
      class: s.m.
      labels: [informal]
      text: Dor causada por um movimento errado do corpo.
      example: Dei um jeito nas costas carregando o sofá.
      synonyms: [torção]
  family: [ajeitar, jeitoso, desajeitado, jeitão, trejeito]
  associated: [método, truque, macete, solução, costume]
  expression: [dar um jeito, levar jeito, sem jeito, de jeito nenhum, pelo jeito, tomar jeito]
chance:
  senses:
    oportunidade:
      class: s.f.
      text: Momento favorável para fazer ou conseguir algo.
      example: Me dá mais uma chance, que agora eu acerto.
      synonyms: [oportunidade, ocasião, ensejo]
    probabilidade:
      class: s.f.
      text: Possibilidade, maior ou menor, de que algo aconteça.
      example: A chance de chover amanhã é pequena.
      synonyms: [probabilidade, possibilidade]
  associated: [sorte, acaso, tentativa, risco, aposta, sorteio, esperança, aproveitar, desperdiçar, provável]
  expression: [sem chance, segunda chance, dar uma chance, última chance]
licença:
  senses:
    permissao:
      class: s.f.
      text: Permissão que se pede ou se dá para fazer algo.
      example: Pediu licença e saiu da mesa.
      synonyms: [permissão, autorização, consentimento]
      antonyms: [proibição]
    afastamento:
      class: s.f.
      text: Período em que alguém tem o direito de ficar longe do trabalho.
      example: A professora está de licença até março.
      synonyms: [afastamento, dispensa]
    documento:
      class: s.f.
      text: Documento oficial que autoriza uma atividade ou o uso de algo.
      example: A obra parou por falta de licença da prefeitura.
      synonyms: [alvará, autorização]
  family: [licenciar, licenciado, licenciamento, licença-maternidade, licença-paternidade]
  associated: [pedir, permitir, conceder, educação, atestado]
  expression: [com licença, dar licença, licença médica, licença poética]
maneira:
  senses:
    modo:
      class: s.f.
      text: Forma particular de fazer, de dizer ou de ser.
      example: Deve haver uma maneira mais fácil de abrir este pote.
      synonyms: [modo, jeito, forma, meio]
    educacao:
      class: s.f.
      text: No plural, o comportamento de alguém diante dos outros.
      example: Aprendeu boas maneiras com a avó.
      synonyms: [modos, educação]
  family: [maneirismo, amaneirado]
  associated: [como, assim, método, estilo, técnica, costume, procedimento, etiqueta]
  expression: [de maneira alguma, de qualquer maneira, de maneira que, boas maneiras, à maneira de]
modo:
  vowel: open
  senses:
    maneira:
      class: s.m.
      text: Forma como algo é feito ou como alguém age e pensa.
      example: Leia o modo de preparo antes de ligar o forno.
      synonyms: [maneira, jeito, forma, método]
    educacao:
      class: s.m.
      text: No plural, o comportamento educado que se espera de alguém.
      example: Tenha modos à mesa, menino!
      synonyms: [maneiras, educação, compostura]
    aparelho:
      class: s.m.
      text: Cada uma das formas em que um aparelho pode funcionar.
      example: Deixei o celular no modo silencioso.
    verbo:
      class: s.m.
      labels: [grammar]
      text: Forma do verbo que mostra se algo é dito como certeza, como hipótese ou como ordem.
      example: As receitas costumam usar o modo imperativo.
  family: [modal, modalidade]
  associated: [como, assim, estilo, procedimento, costume, indicativo, subjuntivo, imperativo]
  expression: [de modo geral, de modo algum, de certo modo, modo de vida, modo de dizer]
ajuda:
  senses:
    auxilio:
      class: s.f.
      text: Aquilo que se faz ou se dá para tornar mais fácil a tarefa ou a vida de alguém.
      example: Quer ajuda para carregar as sacolas?
      synonyms: [auxílio, apoio, assistência, amparo, colaboração, força]
      antonyms: [estorvo]
  family: [ajudar, ajudante, autoajuda]
  narrower: [socorro, favor, doação, mutirão]
  associated: [solidariedade, voluntário, prestativo, pedir, agradecer]
  expression: [ajuda de custo, ajuda humanitária, dar uma ajuda]
controle:
  vowel: closed
  senses:
    dominio:
      class: s.m.
      text: Poder de fazer algo ou alguém, inclusive a si mesmo, agir como se quer.
      example: O motorista perdeu o controle do carro na curva.
      synonyms: [domínio, comando]
      antonyms: [descontrole]
    fiscalizacao:
      class: s.m.
      text: Acompanhamento atento para ver se tudo corre como deve.
      example: Faço o controle dos gastos num caderno.
      synonyms: [fiscalização, supervisão, monitoramento, verificação]
    aparelho:
      class: s.m.
      text: Aparelho com botões que comanda uma televisão, um portão ou um jogo.
      example: O controle caiu atrás do sofá de novo.
      synonyms: [comando]
  family: [controlar, controlador, controlado, incontrolável, autocontrole]
  associated: [poder, ordem, limite, disciplina, vigiar, rédea]
  expression: [controle remoto, sob controle, fora de controle, controle de qualidade]
motivo:
  senses:
    razao:
      class: s.m.
      text: Aquilo que leva alguém a agir ou que explica por que algo aconteceu.
      example: Qual é o motivo de tanta alegria?
      synonyms: [razão, causa, porquê]
    desenho:
      class: s.m.
      labels: [arts]
      text: Desenho ou trecho de melodia que se repete numa obra ou num enfeite.
      example: Comprei uma toalha com motivos florais.
      synonyms: [tema, padrão]
  family: [motivar, motivação, motivado, motivador, desmotivar]
  associated: [explicação, justificativa, pretexto, intenção, consequência, porque]
  expression: [sem motivo, dar motivo, por motivo de, motivo de força maior]
sistema:
  senses:
    conjunto:
      class: s.m.
      text: Conjunto de partes ligadas entre si, que funcionam como um todo.
      example: A cidade precisa de um sistema de transporte melhor.
      synonyms: [estrutura, rede]
    computador:
      class: s.m.
      labels: [technology]
      text: Conjunto de programas que faz funcionar um computador ou um serviço.
      example: Não deu para pagar a conta porque o sistema caiu.
    metodo:
      class: s.m.
      text: Modo organizado de fazer alguma coisa.
      example: Inventei um sistema para nunca mais perder as meias.
      synonyms: [método, esquema, técnica]
    sociedade:
      class: s.m.
      text: Forma como o poder e a economia de uma sociedade estão organizados.
      example: No sistema parlamentarista, quem governa é o primeiro-ministro.
      synonyms: [regime]
  family: [sistemático, sistematizar, sistêmico, ecossistema]
  broader: [conjunto]
  part: [elemento, componente]
  associated: [organização, mecanismo, engrenagem, funcionar]
  expression: [sistema solar, sistema nervoso, sistema operacional, sistema métrico]
questão:
  senses:
    pergunta:
      class: s.f.
      text: Pergunta feita para testar o que alguém sabe.
      example: Deixei a última questão da prova em branco.
      synonyms: [pergunta, item, quesito]
    assunto:
      class: s.f.
      text: Assunto que precisa ser discutido ou resolvido.
      example: A questão é saber quem vai pagar o conserto.
      synonyms: [problema, assunto, tema, ponto]
    disputa:
      class: s.f.
      text: Desacordo entre pessoas, muitas vezes levado à justiça.
      example: Os vizinhos têm uma velha questão de terras.
      synonyms: [disputa, litígio, pendência]
  family: [questionar, questionário, questionamento, questionável]
  part: [enunciado, alternativa]
  whole: [prova]
  associated: [resposta, dúvida, gabarito, debate]
  expression: [fazer questão, questão de tempo, em questão, fora de questão, o xis da questão]
situação:
  senses:
    circunstancia:
      class: s.f.
      text: Modo como as coisas estão para alguém em certo momento.
      example: A situação melhorou depois que ela arrumou emprego.
      synonyms: [condição, estado, circunstância, quadro, conjuntura]
    acontecimento:
      class: s.f.
      text: Acontecimento pelo qual alguém passa.
      example: Vivi uma situação engraçada no elevador.
      synonyms: [episódio, caso, ocasião]
    governo:
      class: s.f.
      labels: [politics]
      text: Grupo político que está no poder ou que o apoia.
      example: O candidato da situação perdeu no segundo turno.
      antonyms: [oposição]
  family: [situar, situado, situacional, situacionista]
  narrower: [crise, emergência, impasse, apuro, dilema]
  associated: [contexto, cenário, momento, realidade]
  expression: [salvar a situação, dono da situação]
graça:
  senses:
    humor:
      class: s.f.
      text: Qualidade do que faz rir, diverte ou desperta interesse.
      example: Piada explicada perde a graça.
      synonyms: [humor, comicidade]
    encanto:
      class: s.f.
      text: Beleza leve e natural no jeito de ser ou de se mover.
      example: A bailarina atravessou o palco com muita graça.
      synonyms: [encanto, elegância, leveza, charme, graciosidade]
    bencao:
      class: s.f.
      labels: [religion]
      text: Ajuda ou bem que se acredita ter recebido de Deus ou de um santo.
      example: Acendeu uma vela pela graça alcançada.
      synonyms: [bênção, dádiva, mercê]
  family: [engraçado, gracioso, gracejo, gracejar, agraciar, desgraça]
  associated: [riso, piada, brincadeira, palhaço]
  expression: [de graça, sem graça, achar graça, fazer graça, graças a, cair nas graças de]
decisão:
  senses:
    escolha:
      class: s.f.
      text: Escolha que se faz depois de pensar e que põe fim a uma dúvida.
      example: Mudar de cidade foi a melhor decisão que já tomei.
      synonyms: [escolha, resolução, deliberação]
    firmeza:
      class: s.f.
      text: Firmeza de quem sabe o que quer e age sem hesitar.
      example: Entrou na sala com decisão e pediu a palavra.
      synonyms: [determinação, firmeza]
      antonyms: [indecisão, hesitação]
    jogo:
      class: s.f.
      labels: [sport]
      text: Partida que define quem é o campeão.
      example: Os ingressos para a decisão acabaram em uma hora.
      synonyms: [final]
  family: [decidir, decidido, decisivo, indeciso, decisório]
  narrower: [sentença, veredicto, decreto]
  associated: [dúvida, dilema, opção, refletir, consequência]
  expression: [tomar uma decisão, decisão judicial]
vontade:
  senses:
    desejo:
      class: s.f.
      text: Aquilo que se sente quando se quer ter ou fazer alguma coisa.
      example: Me deu uma vontade de comer pamonha!
      synonyms: [desejo, gana, anseio, ânsia]
    determinacao:
      class: s.f.
      text: Capacidade de escolher o que fazer e de se manter firme nisso.
      example: Com vontade e treino, ela chegou à seleção.
      synonyms: [determinação, empenho, garra, disposição]
      antonyms: [desânimo, apatia]
  family: [voluntário, voluntarioso, involuntário]
  narrower: [apetite, capricho, ambição]
  associated: [querer, impulso, intenção, tentação]
  expression: [à vontade, boa vontade, má vontade, força de vontade, morrer de vontade]
desculpa:
  senses:
    perdao:
      class: s.f.
      text: Perdão que se pede por um erro ou por um incômodo.
      example: Pisei no pé dela e pedi desculpa.
      synonyms: [perdão, escusa]
    pretexto:
      class: s.f.
      text: Razão, muitas vezes inventada, que se dá para explicar uma falha ou fugir de algo.
      example: Ele sempre arruma uma desculpa para não lavar a louça.
      synonyms: [pretexto, justificativa, evasiva, subterfúgio]
  family: [desculpar, culpa, desculpável, indesculpável]
  associated: [erro, arrependimento, perdoar, ofensa, reconciliação, atraso, álibi]
  expression: [pedir desculpas, desculpa esfarrapada, mil desculpas]
relação:
  senses:
    ligacao:
      class: s.f.
      text: Aquilo que liga uma coisa ou um fato a outro.
      example: Existe relação entre dormir mal e viver irritado.
      synonyms: [ligação, conexão, vínculo, nexo, associação]
    convivio:
      class: s.f.
      text: Modo como pessoas, grupos ou países convivem e se tratam.
      example: Tenho uma ótima relação com a minha sogra.
      synonyms: [relacionamento, convivência, convívio]
    lista:
      class: s.f.
      text: Série de nomes ou de itens escritos um após o outro.
      example: Saiu a relação dos aprovados.
      synonyms: [lista, listagem, rol]
  family: [relacionar, relacionado, relativo, correlação]
  narrower: [amizade, namoro, parentesco, semelhança, dependência]
  associated: [laço, contato, comparação]
  expression: [em relação a, cortar relações, relações públicas, discutir a relação]
encontro:
  senses:
    reuniao:
      class: s.m.
      text: Ocasião em que pessoas se veem no mesmo lugar, por acaso ou porque combinaram.
      example: Marcamos um encontro na porta do cinema.
      antonyms: [desencontro]
    evento:
      class: s.m.
      text: Evento que reúne gente com o mesmo interesse.
      example: A cidade recebe um encontro de sanfoneiros em junho.
      synonyms: [reunião, congresso, convenção]
    juncao:
      class: s.m.
      text: Ponto ou momento em que duas coisas se tocam ou se juntam.
      example: O barco leva os turistas até o encontro dos dois rios.
      synonyms: [junção, confluência, união]
      antonyms: [separação]
  family: [encontrar, reencontro, reencontrar, encontrão]
  associated: [marcar, compromisso, convite, conversa, abraço, namoro]
  expression: [ponto de encontro, ao encontro de, de encontro a, encontro às cegas]
oportunidade:
  senses:
    chance:
      class: s.f.
      text: Situação favorável, que permite fazer ou conseguir algo.
      example: A bolsa de estudos foi a oportunidade da vida dela.
      synonyms: [chance, ocasião, ensejo, brecha]
    momento:
      class: s.f.
      labels: [formal]
      text: Momento em que algo acontece ou aconteceu.
      example: Já estivemos juntos em outras oportunidades.
      synonyms: [ocasião, momento, vez]
  family: [oportuno, oportunista, oportunismo, inoportuno, oportunamente]
  associated: [aproveitar, agarrar, perder, sorte, vaga, convite]
  expression: [oportunidade de ouro, na primeira oportunidade, igualdade de oportunidades]
porquê:
  senses:
    motivo:
      class: s.m.
      text: Razão que explica um fato ou uma atitude.
      example: Ninguém entendeu o porquê de tanta pressa.
      synonyms: [motivo, razão, causa, explicação]
  family: [porque, por que, quê]
  associated: [pergunta, resposta, dúvida, curiosidade, origem, justificativa, sentido, entender, explicar, indagar]
  expression: [fase dos porquês]
propósito:
  senses:
    objetivo:
      class: s.m.
      text: Aquilo que se pretende alcançar com uma ação.
      example: O propósito da campanha é arrecadar agasalhos.
      synonyms: [objetivo, finalidade, intenção, intuito, fim, meta]
    sentido:
      class: s.m.
      text: Razão maior que dá sentido à vida ou ao trabalho de alguém.
      example: Depois de aposentado, achou um novo propósito ensinando xadrez.
      synonyms: [missão, sentido, razão de ser]
  family: [propor, proposital, propositalmente, despropósito, despropositado]
  associated: [plano, projeto, vontade, ideal, determinação]
  expression: [de propósito, a propósito, fora de propósito, com o propósito de]
condição:
  senses:
    exigencia:
      class: s.f.
      text: Aquilo que precisa acontecer ou ser aceito para que outra coisa aconteça.
      example: Empresto o carro com a condição de você encher o tanque.
      synonyms: [exigência, requisito, pré-requisito]
    estado:
      class: s.f.
      text: Estado em que uma pessoa ou uma coisa se encontra.
      example: A estrada está em péssimas condições.
      synonyms: [estado, situação]
    meios:
      class: s.f.
      text: Dinheiro, saúde ou preparo necessário para fazer algo.
      example: Ainda não temos condição de comprar uma casa.
      synonyms: [possibilidade, capacidade, meios]
  family: [condicional, condicionar, incondicional, condicionamento]
  narrower: [cláusula]
  associated: [se, caso, acordo, contrato, depender, impor]
  expression: [com a condição de, sem condições, condição física, condições de vida]
desafio:
  senses:
    dificuldade:
      class: s.m.
      text: Tarefa difícil, que põe à prova a capacidade de alguém.
      example: Criar trigêmeos é um desafio diário.
      synonyms: [prova]
    provocacao:
      class: s.m.
      text: Convite para competir ou para mostrar que se é capaz de algo.
      example: Aceitei o desafio de passar um mês sem açúcar.
      synonyms: [provocação, repto]
    cantoria:
      class: s.m.
      labels: [music]
      text: Disputa em que dois cantadores respondem um ao outro com versos improvisados.
      example: O desafio dos violeiros varou a noite.
      synonyms: [peleja, repente]
  family: [desafiar, desafiador, desafiante]
  associated: [obstáculo, superar, enfrentar, coragem, esforço, meta, conquista, aposta, duelo]
  expression: [lançar um desafio, topar o desafio]
espécie:
  senses:
    tipo:
      class: s.f.
      text: Tipo a que uma coisa pertence ou com que ela se parece.
      example: O beiju é uma espécie de panqueca de mandioca.
      synonyms: [tipo, gênero, categoria, variedade]
    seres-vivos:
      class: s.f.
      labels: [biology]
      text: Grupo de seres vivos semelhantes, que podem cruzar entre si e ter filhotes férteis.
      example: Descobriram uma nova espécie de sapo na serra.
    dinheiro:
      class: s.f.
      text: Depois de “em”, dinheiro na forma de notas e moedas.
      example: A barraca só aceita pagamento em espécie.
      synonyms: [dinheiro vivo]
  family: [específico, especificar, espécime, subespécie]
  broader: [grupo]
  associated: [classificação, raça, animal, planta, evolução, extinção, biodiversidade]
  expression: [espécie humana, espécie ameaçada, causar espécie]
estilo:
  senses:
    jeito:
      class: s.m.
      text: Jeito próprio de se vestir, de escrever, de jogar ou de viver.
      example: Essa camisa florida não faz o meu estilo.
      synonyms: [jeito, maneira, modo, feitio]
    arte:
      class: s.m.
      text: Conjunto de traços que marcam as obras de uma época, de um lugar ou de um artista.
      example: A igreja foi construída em estilo barroco.
      synonyms: [gênero, linha, escola]
    elegancia:
      class: s.m.
      text: Bom gosto que chama a atenção.
      example: Minha avó tem estilo até para ir à feira.
      synonyms: [elegância, classe, charme]
  family: [estiloso, estilista, estilizar, estilístico]
  associated: [moda, visual, gosto, tendência, personalidade, roupa, decoração]
  expression: [estilo de vida, em grande estilo, figura de estilo]
classe:
  senses:
    turma:
      class: s.f.
      text: Grupo de alunos que assistem juntos às mesmas aulas.
      example: A classe inteira foi ao planetário.
      synonyms: [turma, sala]
    sociedade:
      class: s.f.
      text: Parte da sociedade formada por pessoas de renda parecida ou da mesma profissão.
      example: Eles moram num bairro de classe média.
      synonyms: [camada, estrato, categoria]
    categoria:
      class: s.f.
      text: Cada um dos grupos em que se dividem coisas ou seres, pelo tipo ou pela qualidade.
      example: A que classe de palavras pertence “ontem”?
      synonyms: [categoria, tipo, espécie]
    elegancia:
      class: s.f.
      text: Elegância e boa educação no modo de agir.
      example: Ela respondeu à provocação com muita classe.
      synonyms: [elegância, distinção, requinte]
  family: [classificar, classificação, classista, extraclasse]
  broader: [grupo]
  whole: [escola]
  associated: [aluno, professor, colega, aula, renda]
  expression: [classe social, classe média, primeira classe, classe gramatical]
pressão:
  senses:
    forca:
      class: s.f.
      text: Força que algo faz ao apertar ou empurrar uma superfície.
      example: A água do chuveiro está sem pressão.
    cobranca:
      class: s.f.
      labels: [figurative]
      text: Insistência ou cobrança para que alguém faça alguma coisa.
      example: Escolheu o curso por pressão da família.
      synonyms: [cobrança, insistência, coação]
    sangue:
      class: s.f.
      text: Força com que o sangue empurra as paredes das artérias.
      example: A enfermeira mediu minha pressão e disse que está ótima.
      synonyms: [tensão arterial]
  family: [pressionar, pressurizar, compressão]
  broader: [grandeza]
  associated: [apertar, comprimir, peso, vapor, válvula, barômetro, estresse, hipertensão]
  expression: [panela de pressão, pressão alta, pressão atmosférica, sob pressão]
