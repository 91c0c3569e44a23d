novo:
  vowel: closed
  senses:
    recente:
      class: adj.
      text: Que foi feito, comprado ou conhecido há pouco tempo.
      example: O sapato novo ainda aperta um pouco.
      synonyms: [recente, inédito, moderno]
      antonyms: [velho, antigo, usado]
    jovem:
      class: adj.
      text: Que tem pouca idade.
      example: Sou a mais nova de quatro irmãs.
      synonyms: [jovem, moço]
      antonyms: [velho, idoso]
    outro:
      class: adj.
      text: Que vem depois de outro do mesmo tipo ou fica no lugar dele.
      example: Amanhã faremos uma nova tentativa.
      synonyms: [outro]
      antonyms: [anterior, antigo]
  family: [novidade, renovar, inovar, novato, novamente, inovação]
  associated: [lançamento, estreia, começo, mudança, original]
  expression: [de novo, novo em folha, ano novo]
velho:
  vowel: open
  senses:
    idade:
      class: adj.
      text: Que já viveu muitos anos.
      example: Nosso cachorro está velho e quase não late mais.
      synonyms: [idoso, ancião]
      antonyms: [jovem, novo, moço]
    antigo:
      class: adj.
      text: Que existe há muito tempo ou está gasto pelo uso.
      example: Vista uma camiseta velha para pintar a parede.
      synonyms: [antigo, usado, gasto, surrado]
      antonyms: [novo, recente, moderno]
    pai:
      class: s.m.
      labels: [informal, affectionate]
      text: O pai de alguém.
      example: Aprendi a pescar com o meu velho.
      synonyms: [pai, coroa]
    vocativo:
      class: interj.
      labels: [slang, brazil]
      text: Jeito de chamar um amigo de qualquer idade ou de mostrar espanto.
      example: Velho, você não vai acreditar no que aconteceu!
      synonyms: [cara, mano]
  family: [velhice, envelhecer, envelhecimento, velharia]
  associated: [idade, tempo, experiência, passado, avô, memória]
  expression: [velha guarda, macaco velho, velhos tempos]
antigo:
  senses:
    velho:
      class: adj.
      text: Que existe há muito tempo ou é de uma época que já passou.
      example: Meu avô coleciona moedas antigas.
      synonyms: [velho, arcaico, remoto, ancestral, vetusto]
      antonyms: [novo, moderno, recente]
    anterior:
      class: adj.
      text: Que veio antes do que existe agora.
      example: Ainda chegam cartas para o antigo morador.
      synonyms: [anterior, precedente]
      antonyms: [atual, novo]
  family: [antigamente, antiguidade, antiquado, antiquário]
  associated: [passado, história, museu, ruína, relíquia, tradição, arqueologia]
  expression: [à moda antiga, das antigas]
moderno:
  vowel: open
  senses:
    atual:
      class: adj.
      text: Que é dos tempos de hoje ou usa as técnicas mais recentes.
      example: O hospital ganhou equipamentos modernos.
      synonyms: [atual, contemporâneo, avançado, novo, inovador]
      antonyms: [antigo, antiquado, ultrapassado, obsoleto]
    liberal:
      class: adj.
      text: Que aceita e adota ideias e costumes novos.
      example: Minha avó é toda moderna e tem até tatuagem.
      synonyms: [liberal, avançado, descolado]
      antonyms: [conservador, antiquado, careta]
  family: [modernidade, modernizar, modernismo, modernização, pós-moderno]
  associated: [tecnologia, inovação, progresso, novidade, moda, futuro]
  expression: [arte moderna, tempos modernos]
atual:
  senses:
    presente:
      class: adj.
      text: Que existe, acontece ou vale neste momento.
      example: Informe seu endereço atual no cadastro.
      synonyms: [presente, corrente, vigente, contemporâneo]
      antonyms: [antigo, anterior, passado]
    pertinente:
      class: adj.
      text: Que continua a fazer sentido nos dias de hoje.
      example: O romance tem cem anos e segue muito atual.
      synonyms: [moderno]
      antonyms: [ultrapassado, datado, obsoleto]
  family: [atualmente, atualidade, atualizar, atualização, desatualizado]
  associated: [hoje, agora, momento, recente, notícia, hoje em dia]
breve:
  vowel: open
  senses:
    duracao:
      class: adj.
      text: Que dura pouco tempo.
      example: Faremos uma breve pausa para o café.
      synonyms: [curto, rápido, passageiro, ligeiro, efêmero, fugaz]
      antonyms: [longo, demorado, prolongado, duradouro]
    conciso:
      class: adj.
      text: Que diz o que precisa em poucas palavras.
      example: Sei que estão com fome, então vou ser breve.
      synonyms: [conciso, sucinto, resumido]
      antonyms: [prolixo, extenso]
  family: [brevidade, abreviar, abreviatura, brevemente]
  associated: [instante, momento, resumo, pausa, tempo]
  expression: [em breve, até breve]
eterno:
  vowel: open
  senses:
    sem-fim:
      class: adj.
      text: Que dura para sempre e nunca acaba.
      example: Os dois juraram amor eterno.
      synonyms: [perpétuo, imortal, infinito, perene, imperecível]
      antonyms: [passageiro, efêmero, temporário, finito]
    constante:
      class: adj.
      labels: [figurative]
      text: Que se repete ou demora tanto que parece não ter fim.
      example: Lá vem a eterna discussão sobre biscoito ou bolacha.
      synonyms: [interminável, incessante, constante]
      antonyms: [breve]
  family: [eternidade, eternizar, eternamente]
  associated: [sempre, tempo, alma, imortalidade, deus, inesquecível]
  expression: [vida eterna, descanso eterno, sono eterno]
último:
  senses:
    final:
      class: adj.
      text: Que vem depois de todos os outros.
      example: Quem comeu o último pedaço de pudim?
      synonyms: [derradeiro, final]
      antonyms: [primeiro, inicial]
    recente:
      class: adj.
      text: Que é o mais recente de todos.
      example: Choveu muito na última semana.
      synonyms: [passado]
      antonyms: [próximo]
  family: [ultimamente, penúltimo, antepenúltimo, ultimato]
  associated: [fim, fila, ordem, despedida, lanterna]
  expression: [por último, de última hora, em último caso, dar a última palavra, estar nas últimas]
próximo:
  senses:
    seguinte:
      class: adj.
      text: Que vem logo depois deste.
      example: Vou descer na próxima estação.
      synonyms: [seguinte, subsequente]
      antonyms: [anterior, passado]
    perto:
      class: adj.
      text: Que está a pouca distância, no espaço ou no tempo.
      example: O posto mais próximo fica a dez quilômetros.
      synonyms: [vizinho, adjacente, contíguo]
      antonyms: [distante, afastado, longínquo, remoto]
    intimo:
      class: adj.
      text: Muito ligado a alguém por amizade ou parentesco.
      example: Sempre fui muito próxima da minha tia.
      synonyms: [íntimo, chegado]
      antonyms: [distante]
    semelhante:
      class: s.m.
      text: Qualquer outra pessoa, vista como alguém que merece cuidado.
      example: Dedicou a vida a ajudar o próximo.
      synonyms: [semelhante]
  family: [proximidade, aproximar, aproximação, aproximadamente]
  associated: [perto, depois, sequência, fila, vez, vizinhança]
  expression: [até a próxima, amor ao próximo, ficar para a próxima]
anterior:
  senses:
    tempo:
      class: adj.
      text: Que vem ou aconteceu antes.
      example: A resposta está na página anterior.
      synonyms: [precedente, antecedente, prévio, passado]
      antonyms: [posterior, seguinte, próximo, subsequente]
    frente:
      class: adj.
      text: Que fica na parte da frente.
      example: A atleta sentiu dor na parte anterior da coxa.
      synonyms: [dianteiro, frontal]
      antonyms: [posterior, traseiro]
  family: [anteriormente, anterioridade, antes]
  associated: [véspera, ontem, antecessor, antigo, ordem, sequência]
pronto:
  senses:
    terminado:
      class: adj.
      text: Que já foi terminado e pode ser usado.
      example: Venham, o almoço está pronto!
      synonyms: [feito, concluído, terminado, acabado]
      antonyms: [inacabado, incompleto]
    preparado:
      class: adj.
      text: Que já tem tudo de que precisa para começar algo.
      example: Em cinco minutos estou pronta para sair.
      synonyms: [preparado, disposto, apto]
      antonyms: [despreparado]
    conclusao:
      class: interj.
      text: Anuncia que algo acabou ou que o assunto está encerrado.
      example: Pronto, já tirei a farpa do seu dedo.
    imediato:
      class: adj.
      labels: [formal]
      text: Que acontece sem demora.
      example: Agradecemos a pronta resposta.
      synonyms: [imediato, rápido]
      antonyms: [demorado, tardio]
  family: [aprontar, prontidão, prontamente, prontificar-se, pronto-socorro]
  associated: [preparar, terminar, conclusão]
  expression: [de pronto, pronto para outra, pronta entrega]
completo:
  vowel: open
  senses:
    inteiro:
      class: adj.
      text: Que tem todas as partes, sem faltar nada.
      example: Escreva seu nome completo na primeira linha.
      synonyms: [inteiro, integral, acabado]
      antonyms: [incompleto, parcial, inacabado]
    total:
      class: adj.
      text: Que chega ao grau máximo.
      example: A plateia ouviu em completo silêncio.
      synonyms: [total, absoluto, pleno, perfeito]
      antonyms: [parcial, relativo]
  family: [completar, completamente, complemento, completude]
  associated: [tudo, todo, cheio, conjunto, coleção]
  expression: [por completo, serviço completo]
igual:
  senses:
    identico:
      class: adj.
      text: Que não tem diferença nenhuma em relação a outro.
      example: Corte o bolo em oito pedaços iguais.
      synonyms: [idêntico, equivalente]
      antonyms: [diferente, desigual, distinto, diverso]
    inalterado:
      class: adj.
      text: Que não mudou com o tempo.
      example: Voltei vinte anos depois e a praça continuava igual.
      synonyms: [inalterado]
      antonyms: [mudado, diferente]
    comparacao:
      class: conj.
      labels: [informal, brazil]
      text: Liga dois termos de uma comparação, com o sentido de “do mesmo jeito que”.
      example: Chorei igual criança no fim do filme.
      synonyms: [como, feito, que nem]
  family: [igualdade, igualar, igualmente, igualitário, desigualdade, inigualável]
  associated: [mesmo, parecido, semelhante, cópia, gêmeo, empate]
  expression: [de igual para igual, sem igual, por igual]
diferente:
  senses:
    distinto:
      class: adj.
      text: Que não é igual a outro nem ao que era antes.
      example: Saí de casa com duas meias diferentes.
      synonyms: [distinto, diverso, desigual, díspar]
      antonyms: [igual, idêntico, semelhante, parecido]
    incomum:
      class: adj.
      text: Que foge do que se vê todo dia.
      example: Vamos fazer um programa diferente neste sábado?
      synonyms: [incomum, original, inusitado, exótico]
      antonyms: [comum, normal, habitual]
  family: [diferença, diferenciar, diferir, diferencial, diferentemente]
  associated: [outro, contraste, variedade, diversidade, mudança, oposto]
comum:
  senses:
    frequente:
      class: adj.
      text: Que acontece muito ou se encontra por toda parte.
      example: Temporais são comuns nesta época do ano.
      synonyms: [frequente, habitual, usual, corriqueiro, normal]
      antonyms: [raro, incomum, inusitado]
    simples:
      class: adj.
      text: Que não tem nada de especial.
      example: Parecia uma terça-feira comum, até o telefone tocar.
      synonyms: [normal, banal, trivial, ordinário]
      antonyms: [especial, extraordinário, excepcional]
    compartilhado:
      class: adj.
      text: Que pertence a duas ou mais pessoas ao mesmo tempo.
      example: É proibido fumar nas áreas comuns do prédio.
      synonyms: [coletivo, compartilhado]
      antonyms: [particular, privativo, individual]
  family: [comumente, comunidade, comunitário, lugar-comum]
  associated: [rotina, cotidiano, costume, maioria, popular]
  expression: [em comum, fora do comum, senso comum, de comum acordo, bem comum]
normal:
  senses:
    habitual:
      class: adj.
      text: Que é como costuma ser e não causa estranheza nem preocupação.
      example: É normal sentir um frio na barriga no primeiro dia.
      synonyms: [comum, natural, habitual, usual, regular]
      antonyms: [anormal, estranho, incomum, atípico]
    rotina:
      class: s.m.
      text: O estado de sempre das coisas.
      example: Depois do feriado, o trânsito voltou ao normal.
      synonyms: [normalidade]
  family: [norma, normalmente, normalizar, anormalidade, paranormal]
  associated: [padrão, regra, rotina, média, costume]
  expression: [fora do normal, voltar ao normal]
raro:
  senses:
    escasso:
      class: adj.
      text: Difícil de encontrar, porque existem poucos.
      example: A biblioteca guarda os livros raros numa sala trancada.
      synonyms: [incomum, escasso, singular, invulgar]
      antonyms: [comum, abundante, banal]
    infrequente:
      class: adj.
      text: Que quase nunca acontece.
      example: É raro ele chegar na hora.
      synonyms: [infrequente, incomum, esporádico, excepcional]
      antonyms: [frequente, habitual, corriqueiro]
  family: [raridade, raramente, rarear, rarefeito]
  associated: [precioso, único, valioso, relíquia, exceção, colecionador]
  expression: [joia rara, peça rara, não raro]
estranho:
  senses:
    esquisito:
      class: adj.
      text: Que foge do normal e causa surpresa ou desconfiança.
      example: O carro está fazendo um barulho estranho.
      synonyms: [esquisito, incomum, bizarro, anormal, insólito]
      antonyms: [normal, comum, habitual]
    desconhecido:
      class: adj.
      text: Que nunca se viu nem se ouviu antes.
      example: Esse nome não me é estranho.
      synonyms: [desconhecido]
      antonyms: [familiar, conhecido]
    pessoa:
      class: s.m.
      text: Pessoa que não se conhece.
      example: Não abra a porta para estranhos.
      synonyms: [desconhecido]
      antonyms: [conhecido]
  family: [estranhar, estranheza, estranhamento, estranhamente]
  associated: [mistério, suspeito, diferente, curioso, desconfiança]
  expression: [estranho no ninho, corpo estranho]
especial:
  senses:
    excepcional:
      class: adj.
      text: Que se destaca dos outros por ser melhor, mais importante ou mais querido.
      example: Guardei este vinho para uma ocasião especial.
      synonyms: [excepcional, único, extraordinário, singular]
      antonyms: [comum, banal, corriqueiro]
    especifico:
      class: adj.
      text: Feito para um uso ou um caso determinado.
      example: Azulejo só se pinta com uma tinta especial.
      synonyms: [específico, próprio, exclusivo]
      antonyms: [comum, geral, genérico]
    programa:
      class: s.m.
      text: Programa de televisão ou de rádio feito para uma data ou um tema, fora da grade de sempre.
      example: A família se reuniu para ver o especial de fim de ano.
  family: [especialmente, especialidade, especialista, especializar]
  associated: [raro, querido, inesquecível, destaque, favorito]
  expression: [em especial, efeitos especiais, cheque especial]
único:
  senses:
    um-so:
      class: adj.
      text: Que é um só, sem nenhum outro do mesmo tipo.
      example: A balsa é o único jeito de chegar à ilha.
      synonyms: [só, exclusivo]
      antonyms: [múltiplo]
    incomparavel:
      class: adj.
      text: Tão especial que nada se compara.
      example: Ver as baleias de perto foi uma experiência única.
      synonyms: [incomparável, singular, ímpar, inigualável, excepcional]
      antonyms: [comum, banal]
  family: [um, unicamente, unicidade, unidade]
  associated: [raro, especial, original, insubstituível, individual]
  expression: [filho único, mão única, tamanho único]
próprio:
  senses:
    posse:
      class: adj.
      text: Que pertence à pessoa de quem se fala, e não a outra.
      example: Ela sonha em abrir o próprio negócio.
      synonyms: [particular, pessoal]
      antonyms: [alheio]
    enfase:
      class: pron.
      text: Reforça que se trata exatamente daquela pessoa ou coisa.
      example: O próprio autor veio autografar os livros.
      synonyms: [mesmo]
    adequado:
      class: adj.
      text: Que serve para certo uso.
      example: Esta água não é própria para beber.
      synonyms: [adequado, apropriado, indicado]
      antonyms: [impróprio, inadequado]
    tipico:
      class: adj.
      text: Que é uma marca de alguém ou de algo.
      example: Essa teimosia é própria da idade.
      synonyms: [típico, característico, peculiar, inerente]
  family: [propriedade, proprietário, apropriar, propriamente, amor-próprio]
  associated: [dono, posse, pertencer]
  expression: [por conta própria, casa própria, nome próprio, com os próprios olhos]
principal:
  senses:
    mais-importante:
      class: adj.
      text: Que é o mais importante entre todos.
      example: O turismo é a principal fonte de renda da cidade.
      synonyms: [central, primordial, fundamental, essencial, capital]
      antonyms: [secundário, acessório, coadjuvante]
    essencial:
      class: s.m.
      text: Aquilo que mais importa numa situação.
      example: O carro amassou, mas o principal é que todos estão bem.
      synonyms: [essencial]
      antonyms: [detalhe]
  family: [principalmente]
  associated: [primeiro, protagonista, prioridade, destaque, centro, líder, foco]
  expression: [prato principal, papel principal, oração principal]
geral:
  senses:
    total:
      class: adj.
      text: Que vale para todos ou atinge o conjunto inteiro.
      example: Sábado é dia de faxina geral.
      synonyms: [total, global, generalizado, universal, coletivo]
      antonyms: [parcial, individual, particular]
    generico:
      class: adj.
      text: Que mostra o todo sem entrar em detalhes.
      example: O primeiro capítulo dá uma ideia geral do assunto.
      synonyms: [genérico, amplo, abrangente, panorâmico]
      antonyms: [específico, detalhado]
    arrumacao:
      class: s.f.
      labels: [informal, brazil]
      text: Limpeza, arrumação ou revisão completa.
      example: Preciso dar uma geral no quarto antes da visita.
      synonyms: [faxina, revisão]
    todos:
      class: pron.
      labels: [slang, brazil]
      text: Todas as pessoas de um grupo ou de um lugar.
      example: Geral já confirmou que vai ao churrasco.
      synonyms: [todo mundo, todos]
  family: [geralmente, generalizar, generalidade, generalização]
  associated: [todo, conjunto, maioria, comum]
  expression: [em geral, de modo geral, em linhas gerais, clínico geral]
público:
  senses:
    coletivo:
      class: adj.
      text: Que pertence a todos ou é mantido pelo governo para o uso de todos.
      example: Estudei a vida inteira em escola pública.
      synonyms: [estatal, coletivo, comum]
      antonyms: [privado, particular]
    plateia:
      class: s.m.
      text: Conjunto das pessoas que assistem a algo ou a quem algo se destina.
      example: O público cantou junto do começo ao fim.
      synonyms: [plateia, audiência, assistência, auditório]
    conhecido:
      class: adj.
      text: Que todos sabem ou podem saber.
      example: O namoro só se tornou público meses depois.
      synonyms: [notório, conhecido, manifesto]
      antonyms: [secreto, sigiloso, confidencial]
  family: [publicar, publicidade, publicamente, público-alvo]
  associated: [povo, governo, cidadão, sociedade, praça]
  expression: [em público, opinião pública, vir a público, serviço público]
social:
  senses:
    sociedade:
      class: adj.
      text: Que tem a ver com a vida das pessoas em comunidade e com os grupos que elas formam.
      example: A falta de moradia é um grave problema social.
      synonyms: [coletivo, comunitário]
      antonyms: [individual]
    roupa:
      class: adj.
      labels: [brazil]
      text: Diz-se da roupa mais formal, usada no escritório e em cerimônias.
      example: Comprei uma camisa social para a entrevista.
      synonyms: [formal]
      antonyms: [esportivo, casual]
    festa:
      class: s.f.
      labels: [slang, brazil]
      text: Festa pequena entre amigos, geralmente na casa de alguém.
      example: Vai ter uma social lá em casa na sexta.
      synonyms: [reunião, resenha]
  family: [sociedade, socializar, sociável, antissocial, sociologia, socialismo]
  associated: [comunidade, convivência, cidadania, desigualdade]
  expression: [rede social, classe social, vida social, fazer uma social]
nacional:
  senses:
    pais-inteiro:
      class: adj.
      text: Que pertence a um país ou vale para todo ele.
      example: Amanhã é feriado nacional e os bancos não abrem.
      synonyms: [pátrio]
      antonyms: [internacional, regional, local]
    origem:
      class: adj.
      text: Feito no próprio país, e não trazido de fora.
      example: O azeite nacional tem ganhado muitos prêmios.
      antonyms: [importado, estrangeiro]
  family: [nação, nacionalidade, nacionalismo, nacionalizar, multinacional]
  associated: [país, pátria, bandeira, povo, território, federal]
  expression: [hino nacional, parque nacional, em rede nacional]
natural:
  senses:
    natureza:
      class: adj.
      text: Que existe por si, sem ter sido fabricado nem modificado pelas pessoas.
      example: Na maré baixa formam-se piscinas naturais entre os recifes.
      antonyms: [artificial, sintético, industrializado]
    esperado:
      class: adj.
      text: Que é de se esperar e não causa surpresa.
      example: É natural sentir saudade nos primeiros dias.
      synonyms: [normal, compreensível, lógico, previsível]
      antonyms: [estranho, anormal]
    espontaneo:
      class: adj.
      text: Que sai sem esforço nem fingimento.
      example: Nessa foto seu sorriso está mais natural.
      synonyms: [espontâneo, autêntico]
      antonyms: [forçado, artificial, afetado]
    nascido:
      class: adj.
      text: Que nasceu em certo lugar.
      example: A escritora é natural de uma cidadezinha do sertão.
      synonyms: [originário, nativo, oriundo]
  family: [natureza, naturalmente, naturalidade, naturalizar, sobrenatural, naturalista]
  associated: [orgânico, puro, silvestre, meio ambiente]
  expression: [ao natural, recursos naturais, seleção natural]
humano:
  senses:
    especie:
      class: adj.
      text: Que é próprio das pessoas, e não dos outros animais nem das máquinas.
      example: O corpo humano tem mais de duzentos ossos.
    bondoso:
      class: adj.
      text: Que se importa com o sofrimento dos outros e os trata com bondade.
      example: Tivemos a sorte de encontrar uma médica muito humana.
      synonyms: [bondoso, compassivo, sensível, compreensivo]
      antonyms: [desumano, cruel, insensível]
    pessoa:
      class: s.m.
      text: Qualquer indivíduo da nossa espécie.
      example: Os cães ouvem sons que os humanos não percebem.
      synonyms: [pessoa, ser humano]
  family: [humanidade, humanizar, humanitário, humanismo, sobre-humano]
  associated: [gente, homem, mulher, sociedade, razão]
  expression: [direitos humanos, errar é humano, calor humano, recursos humanos]
pessoal:
  senses:
    individual:
      class: adj.
      text: Que é de cada um ou faz parte da sua vida particular.
      example: Posso fazer uma pergunta pessoal?
      synonyms: [particular, individual, íntimo, privado]
      antonyms: [impessoal, coletivo, público]
    turma:
      class: s.m.
      labels: [informal]
      text: Grupo de amigos, colegas ou parentes, ou a gente que está num lugar.
      example: O pessoal da faculdade vem jantar aqui.
      synonyms: [turma, galera, gente, povo]
    funcionarios:
      class: s.m.
      text: Conjunto dos que trabalham numa empresa ou num serviço.
      example: O posto fechou mais cedo por falta de pessoal.
      synonyms: [equipe, quadro, efetivo]
  family: [pessoa, pessoalmente, personalidade, personalizar, interpessoal]
  associated: [intimidade, privacidade, indivíduo]
  expression: [levar para o lado pessoal, dados pessoais, pronome pessoal]
popular:
  senses:
    querido:
      class: adj.
      text: Que muita gente conhece e de que muita gente gosta.
      example: O futebol é o esporte mais popular do país.
      synonyms: [querido, conhecido, famoso, benquisto]
      antonyms: [impopular, desconhecido]
    tradicional:
      class: adj.
      text: Que nasce da gente comum ou é feito por ela.
      example: O cordel é uma joia da cultura popular.
      antonyms: [erudito]
    barato:
      class: adj.
      text: Feito para caber no bolso de quem ganha pouco.
      example: Às quartas o teatro tem ingressos a preços populares.
      synonyms: [acessível, barato, econômico]
      antonyms: [caro, luxuoso]
  family: [povo, popularidade, popularizar, população, populismo]
  associated: [fama, sucesso, multidão, folclore]
  expression: [dito popular, sabedoria popular, música popular, júri popular]
