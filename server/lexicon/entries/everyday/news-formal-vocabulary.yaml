arrefecer:
  senses:
    enfraquecer:
      class: v.t./i.
      text: Perder ou fazer perder a força, o ritmo ou o entusiasmo.
      example: A inflação arrefeceu no segundo semestre.
      synonyms: [abrandar, diminuir, amainar]
      antonyms: [recrudescer, intensificar]
    esfriar:
      class: v.t./i.
      text: Ficar ou deixar mais frio.
      example: Espere o motor arrefecer.
      synonyms: [esfriar]
  family: [arrefecimento]
  associated: [ânimo, tensão, crise, inflação, entusiasmo, ímpeto, trégua, desacelerar, calma]
imbróglio:
  senses:
    confusao:
      class: s.m.
      text: Situação confusa e difícil de resolver, em geral com vários lados em disputa.
      example: Um imbróglio jurídico trava a obra há anos.
      synonyms: [confusão, embrulhada, enrosco]
  associated: [impasse, disputa, litígio, polêmica, crise, celeuma, conflito, desfecho, burocracia, mal-entendido]
acirrar:
  senses:
    intensificar:
      class: v.t.
      text: Tornar mais forte ou mais tensa uma disputa.
      example: O debate acirrou os ânimos.
      synonyms: [atiçar, intensificar, inflamar]
      antonyms: [apaziguar, arrefecer]
  family: [acirrado, acirramento]
  associated: [disputa, tensão, rivalidade, concorrência, conflito, polarização, provocação]
  expression: [acirrar os ânimos]
rechaçar:
  senses:
    rejeitar:
      class: v.t.
      text: Rejeitar com firmeza uma ideia, proposta ou acusação.
      example: A ministra rechaçou a hipótese de renúncia.
      synonyms: [rejeitar, repelir]
    repelir:
      class: v.t.
      text: Forçar quem ataca a recuar.
      example: As tropas rechaçaram os invasores.
  family: [rechaço]
  associated: [acusação, proposta, hipótese, crítica, ataque, recusa, negar, oposição, veemente]
corroborar:
  senses:
    confirmar:
      class: v.t.
      text: Dar mais força a uma afirmação com novas provas ou argumentos.
      example: As imagens corroboram a versão da vítima.
      synonyms: [confirmar, reforçar, comprovar]
      antonyms: [desmentir, refutar]
  family: [corroboração]
  associated: [prova, tese, versão, depoimento, evidência, hipótese, laudo, testemunha, indício]
ratificar:
  senses:
    confirmar:
      class: v.t.
      text: Confirmar o que já foi dito, decidido ou assinado.
      example: Trinta países já ratificaram o tratado.
      synonyms: [confirmar, validar, reafirmar]
  family: [ratificação]
  associated: [tratado, acordo, decisão, assinatura, compromisso, convenção, parlamento, homologar, signatário]
retificar:
  senses:
    corrigir:
      class: v.t.
      text: Corrigir uma informação ou um documento que saiu com erro.
      example: Ainda dá tempo de retificar a declaração.
      synonyms: [corrigir, emendar]
  family: [retificação, retificador, reto]
  associated: [erro, errata, declaração, edital, engano, revisão, documento]
reiterar:
  senses:
    repetir:
      class: v.t.
      text: Dizer ou pedir de novo, para não deixar dúvida.
      example: A empresa reiterou que não haverá demissões.
      synonyms: [repetir, reafirmar]
  family: [reiteração, reiterado, reiteradamente]
  associated: [insistir, frisar, pedido, compromisso, apoio, declaração, ênfase]
mitigar:
  senses:
    atenuar:
      class: v.t.
      text: Tornar menos grave um dano, um risco ou um sofrimento.
      example: As obras devem mitigar os efeitos da seca.
      synonyms: [atenuar, amenizar, aliviar]
      antonyms: [agravar]
  family: [mitigação, mitigador]
  associated: [risco, dano, impacto, efeito, dor, prevenção, paliativo, prejuízo]
coibir:
  senses:
    reprimir:
      class: v.t.
      text: Agir para impedir que uma prática errada aconteça ou continue.
      example: Os radares ajudam a coibir o excesso de velocidade.
      synonyms: [reprimir, conter, inibir]
      antonyms: [incentivar]
  family: [coibição]
  associated: [abuso, fraude, fiscalização, multa, crime, lei, punição, policiamento, proibir]
dirimir:
  senses:
    resolver:
      class: v.t.
      text: Resolver de vez uma dúvida ou um conflito.
      example: A reunião serviu para dirimir as dúvidas dos pais.
      synonyms: [resolver, sanar, solucionar]
  associated: [dúvida, conflito, controvérsia, divergência, litígio, mediação, árbitro, impasse, esclarecimento, foro]
ensejar:
  senses:
    motivar:
      class: v.t.
      text: Dar motivo ou ocasião para que algo aconteça.
      example: O atraso do voo pode ensejar indenização.
      synonyms: [motivar, ocasionar, propiciar]
  family: [ensejo]
  associated: [motivo, ocasião, oportunidade, causa, consequência, pretexto, brecha, efeito, circunstância]
endossar:
  senses:
    apoiar:
      class: v.t.
      text: Declarar apoio a uma ideia, decisão ou candidatura.
      example: Os governadores endossaram a proposta.
      synonyms: [apoiar, respaldar]
    cheque:
      class: v.t.
      text: Assinar no verso de um cheque ou título para passá-lo a outra pessoa.
      example: Ela endossou o cheque ao fornecedor.
  family: [endosso, endossante]
  associated: [aval, apoio, candidatura, proposta, opinião, assinatura, manifesto, concordar]
refutar:
  senses:
    rebater:
      class: v.t.
      text: Negar uma afirmação, mostrando com argumentos ou provas que ela está errada.
      example: O estudo refuta a tese da defesa.
      synonyms: [rebater, desmentir, contestar]
      antonyms: [corroborar]
  family: [refutação, refutável, irrefutável]
  associated: [argumento, prova, tese, acusação, debate, réplica, boato]
repudiar:
  senses:
    condenar:
      class: v.t.
      text: Declarar que não aceita algo, por achá-lo errado ou revoltante.
      example: O clube repudiou as ofensas ao goleiro.
      synonyms: [condenar, rejeitar, reprovar]
      antonyms: [apoiar]
  family: [repúdio]
  associated: [nota, protesto, indignação, violência, ofensa, agressão, manifesto, crítica, solidariedade]
retaliação:
  senses:
    revide:
      class: s.f.
      text: Resposta a um ataque ou prejuízo com outro do mesmo tipo.
      example: Em retaliação, o país vizinho subiu suas tarifas.
      synonyms: [represália, revide, vingança]
  family: [retaliar]
  associated: [ataque, sanção, ameaça, boicote, reciprocidade, conflito, escalada, embargo, punição]
recrudescer:
  senses:
    piorar:
      class: v.i.
      text: Voltar com mais força ou ficar mais grave.
      example: Os combates recrudesceram após a trégua.
      synonyms: [piorar, aumentar]
      antonyms: [arrefecer, abrandar]
  family: [recrudescimento, recrudescência]
  associated: [violência, epidemia, conflito, crise, escalada, surto, repressão, recaída]
fomentar:
  senses:
    estimular:
      class: v.t.
      text: Criar condições para que algo cresça ou se espalhe.
      example: O festival fomenta o turismo na serra.
      synonyms: [estimular, incentivar, promover]
  family: [fomento, fomentador]
  associated: [desenvolvimento, pesquisa, cultura, crédito, investimento, inovação, subsídio, emprego]
pautar:
  senses:
    agenda:
      class: v.t.
      text: Pôr um assunto na lista do que será votado, julgado ou discutido.
      example: O presidente da Câmara prometeu pautar o projeto.
    orientar:
      class: v.t.
      text: Guiar uma conduta por certos princípios.
      example: Ela pautou a carreira pela ética.
      synonyms: [nortear, orientar]
  family: [pauta]
  associated: [votação, projeto, agenda, sessão, plenário, debate, julgamento, prioridade, engavetar]
preterir:
  senses:
    deixar:
      class: v.t.
      text: Deixar alguém ou algo de lado, escolhendo outro em seu lugar.
      example: O partido preteriu a senadora e lançou um novato.
      antonyms: [preferir, priorizar]
  family: [preterição, preterido]
  associated: [escolha, promoção, vaga, indicação, favorito, injustiça, excluir, desprezar]
postergar:
  senses:
    adiar:
      class: v.t.
      text: Deixar para uma data mais distante.
      example: A prefeitura postergou o início das aulas.
      synonyms: [adiar, protelar]
      antonyms: [antecipar]
  family: [postergação]
  associated: [prazo, data, atraso, decisão, cronograma, prorrogar, demora, vencimento, remarcar]
suscitar:
  senses:
    provocar:
      class: v.t.
      text: Fazer surgir uma dúvida, um sentimento ou uma reação.
      example: A mudança suscitou críticas dos médicos.
      synonyms: [provocar, despertar, gerar]
  associated: [dúvida, debate, polêmica, interesse, reação, suspeita, crítica, questão, curiosidade, temor]
celeuma:
  senses:
    polemica:
      class: s.f.
      text: Discussão acalorada e barulhenta em torno de um assunto.
      example: A troca do nome da praça causou celeuma.
      synonyms: [polêmica, alvoroço, controvérsia]
  associated: [debate, repercussão, protesto, escândalo, bate-boca, crítica, divergência, imbróglio, opinião, indignação]
impasse:
  senses:
    bloqueio:
      class: s.m.
      text: Situação que não avança porque ninguém cede ou não se acha uma saída.
      example: O impasse sobre o reajuste prolonga a greve.
  associated: [negociação, acordo, divergência, mediação, dilema, entrave, ceder, consenso, imbróglio, paralisia]
ingerência:
  senses:
    intromissao:
      class: s.f.
      text: Intromissão em assuntos que cabe a outro decidir.
      example: Os diretores reclamam de ingerência política na estatal.
      synonyms: [interferência, intromissão, intervenção]
  associated: [soberania, autonomia, pressão, influência, governo, estatal, diplomacia, independência, controle, poder]
escrutínio:
  senses:
    exame:
      class: s.m.
      text: Exame atento e rigoroso de algo ou alguém.
      example: Os gastos do gabinete estão sob escrutínio.
      synonyms: [exame, crivo]
    votacao:
      class: s.m.
      text: Votação em urna ou contagem dos votos.
      example: O papa foi eleito no quarto escrutínio.
  family: [escrutinar, escrutinador]
  associated: [fiscalização, transparência, auditoria, imprensa, investigação, urna, voto]
  expression: [escrutínio público]
respaldo:
  senses:
    apoio:
      class: s.m.
      text: Apoio ou base que dá força a uma pessoa, ideia ou decisão.
      example: O tratamento não tem respaldo científico.
      synonyms: [apoio, amparo, sustentação]
  family: [respaldar]
  associated: [aval, lei, prova, confiança, aliado, legitimidade, garantia, credibilidade]
  expression: [respaldo legal]
aval:
  senses:
    aprovacao:
      class: s.m.
      text: Aprovação de quem tem poder para deixar algo seguir adiante.
      example: A venda depende do aval do conselho.
      synonyms: [aprovação, autorização, anuência]
    garantia:
      class: s.m.
      text: Compromisso assinado de pagar a dívida de outro, se ele não pagar.
      example: O banco exigiu o aval do sócio.
  family: [avalista, avalizar]
  associated: [assinatura, respaldo, endosso, decisão, parecer, fiança, empréstimo]
  expression: [dar aval]
estopim:
  senses:
    causa:
      class: s.m.
      labels: [figurative]
      text: Fato que faz estourar uma crise ou um conflito que já vinha se formando.
      example: O aumento da tarifa foi o estopim dos protestos.
      synonyms: [gatilho]
    fio:
      class: s.m.
      text: Fio que se acende para levar o fogo a um explosivo.
      example: O mineiro acendeu o estopim e correu.
      synonyms: [pavio]
  associated: [crise, revolta, protesto, guerra, deflagrar, faísca, explosão, causa, tensão, pólvora]
iminente:
  senses:
    proximo:
      class: adj.
      text: Que está prestes a acontecer.
      example: Há risco iminente de desabamento.
      antonyms: [remoto, distante]
  family: [iminência]
  associated: [risco, perigo, ameaça, alerta, urgência, colapso, prestes, imediato, inevitável]
incipiente:
  senses:
    inicial:
      class: adj.
      text: Que está no começo e ainda pouco desenvolvido.
      example: A reciclagem ainda é incipiente na região.
      synonyms: [inicial, embrionário, nascente]
      antonyms: [consolidado]
  associated: [começo, início, fase, estágio, broto, esboço, novidade, tímido, engatinhar, amadurecer]
inócuo:
  senses:
    ineficaz:
      class: adj.
      text: Que não produz o efeito esperado.
      example: Sem fiscalização, a lei será inócua.
      synonyms: [ineficaz, inútil]
    inofensivo:
      class: adj.
      text: Que não faz mal.
      example: O produto é inócuo para as abelhas.
      synonyms: [inofensivo]
      antonyms: [nocivo]
  family: [inocuidade]
  associated: [efeito, medida, resultado, placebo, paliativo, irrelevante, neutro, simbólico, tentativa]
contundente:
  senses:
    incisivo:
      class: adj.
      text: Tão forte e direto que deixa pouco espaço para dúvida ou resposta.
      example: A promotora apresentou provas contundentes.
      synonyms: [incisivo, categórico]
    pancada:
      class: adj.
      text: Que machuca pela pancada, sem cortar.
      example: O ferimento foi feito por objeto contundente.
  family: [contundência, contundir, contusão]
  associated: [prova, crítica, discurso, resposta, argumento, vitória, firmeza]
veemente:
  senses:
    energico:
      class: adj.
      text: Dito ou feito com muita força e convicção.
      example: O advogado fez um protesto veemente.
      synonyms: [enérgico, enfático, fervoroso]
  family: [veemência, veementemente]
  associated: [protesto, apelo, defesa, repúdio, convicção, discurso, ardor, negativa]
exacerbar:
  senses:
    agravar:
      class: v.t.
      text: Tornar ainda mais intenso, em geral além da medida.
      example: A crise exacerbou as desigualdades.
      synonyms: [agravar, intensificar, acirrar]
      antonyms: [atenuar]
  family: [exacerbação, exacerbado]
  associated: [tensão, excesso, conflito, sintoma, ânimo, exagero, crise, radicalismo]
ilibado:
  senses:
    integro:
      class: adj.
      text: Livre de qualquer mancha ou suspeita de desonestidade.
      example: O cargo exige reputação ilibada.
      synonyms: [íntegro, irrepreensível, imaculado]
  family: [ilibar]
  associated: [reputação, conduta, honra, ética, caráter, probidade, idôneo, sabatina]
  expression: [reputação ilibada]
idôneo:
  senses:
    confiavel:
      class: adj.
      text: Que merece confiança por ser honesto e capaz de cumprir o que assume.
      example: Confira se a empresa é idônea antes de pagar.
      synonyms: [confiável, honesto, apto]
      antonyms: [inidôneo]
  family: [idoneidade]
  associated: [reputação, credibilidade, conduta, certidão, fiador, fornecedor, licitação, ilibado, referência]
lisura:
  senses:
    honestidade:
      class: s.f.
      text: Honestidade e respeito às regras no modo de agir.
      example: Os observadores atestaram a lisura da eleição.
      synonyms: [honestidade, integridade, correção]
  family: [liso]
  associated: [transparência, eleição, concurso, auditoria, ética, confiança, fiscalização, legalidade, boa-fé]
aventar:
  senses:
    sugerir:
      class: v.t.
      text: Apresentar uma ideia como possibilidade.
      example: O ministro aventou a volta do horário de verão.
      synonyms: [sugerir, levantar, cogitar]
  associated: [hipótese, possibilidade, ideia, proposta, suposição, especular, alternativa, palpite, cenário, descartar]
angariar:
  senses:
    obter:
      class: v.t.
      text: Conseguir dinheiro, apoio ou simpatia de muitas pessoas.
      example: O bazar angariou fundos para o hospital.
      synonyms: [arrecadar, obter, conquistar]
  family: [angariação, angariador]
  associated: [apoio, voto, doação, campanha, simpatia, recurso, patrocínio, vaquinha]
auferir:
  senses:
    ganhar:
      class: v.t.
      text: Receber como ganho, lucro ou vantagem.
      example: O grupo auferiu lucros milionários com o contrato.
      synonyms: [obter, ganhar, receber]
  associated: [lucro, renda, vantagem, rendimento, receita, benefício, salário, ganho, dividendo, proveito]
aferir:
  senses:
    medir:
      class: v.t.
      text: Medir ou conferir algo, comparando com um padrão.
      example: A prova afere o nível de leitura dos alunos.
      synonyms: [medir, avaliar, verificar]
  family: [aferição, aferidor]
  associated: [padrão, balança, pressão, desempenho, teste, indicador, precisão, calibrar]
cercear:
  senses:
    limitar:
      class: v.t.
      text: Pôr limites a um direito ou a uma liberdade.
      example: O decreto cerceia o trabalho da imprensa.
      synonyms: [restringir, limitar, tolher]
  family: [cerceamento]
  associated: [liberdade, direito, defesa, censura, imprensa, mordaça, autoritarismo, proibição, repressão]
perpetrar:
  senses:
    cometer:
      class: v.t.
      text: Praticar um crime ou outro ato condenável.
      example: O grupo perpetrou dois atentados na capital.
      synonyms: [cometer, praticar]
  family: [perpetração, perpetrador]
  associated: [crime, atentado, fraude, massacre, golpe, autor, vítima, delito]
pífio:
  senses:
    fraco:
      class: adj.
      text: Muito fraco, bem abaixo do que se esperava.
      example: A economia teve um crescimento pífio.
      synonyms: [medíocre, insignificante, irrisório]
      antonyms: [expressivo]
  associated: [resultado, desempenho, crescimento, atuação, fracasso, fiasco, decepção, vexame, campanha, rendimento]
revés:
  senses:
    derrota:
      class: s.m.
      text: Derrota ou acontecimento ruim que atrapalha os planos de alguém.
      example: O governo sofreu um revés no Senado.
      synonyms: [derrota, contratempo, insucesso]
      antonyms: [vitória, êxito]
  associated: [sofrer, perda, obstáculo, frustração, superar, reviravolta, azar, crise, amargar, prejuízo]
salvaguarda:
  senses:
    protecao:
      class: s.f.
      text: Medida ou regra criada para proteger algo contra um risco.
      example: O acordo prevê salvaguardas para os agricultores.
      synonyms: [proteção, garantia]
  family: [salvaguardar, salvar, guardar]
  associated: [direito, cláusula, acordo, risco, patrimônio, precaução, ressalva]
sucatear:
  senses:
    abandonar:
      class: v.t.
      text: Deixar um serviço ou equipamento se estragar por falta de dinheiro e de cuidado.
      example: Anos de cortes sucatearam os hospitais.
      antonyms: [modernizar]
  family: [sucata, sucateamento]
  associated: [abandono, descaso, corte, verba, manutenção, desmonte, precário, frota]
tratativa:
  senses:
    negociacao:
      class: s.f.
      text: Conversa feita para tentar chegar a um acordo.
      example: As tratativas entre os clubes avançaram.
      synonyms: [negociação, conversação]
  family: [tratar, trato, tratado]
  associated: [acordo, proposta, reunião, contrato, diplomacia, impasse, mediador]
interino:
  senses:
    provisorio:
      class: adj.
      text: Que ocupa um cargo só até o titular voltar ou outro ser escolhido.
      example: O técnico interino comanda o time no domingo.
      synonyms: [provisório, temporário]
      antonyms: [efetivo, titular]
  family: [interinidade, interinamente, ínterim]
  associated: [cargo, substituto, vice, suplente, transição, licença, vacância]
ilação:
  senses:
    suposicao:
      class: s.f.
      text: Conclusão tirada de indícios, muitas vezes sem prova que a sustente.
      example: Para a defesa, a denúncia não passa de ilação.
      synonyms: [inferência, dedução, suposição]
  associated: [indício, prova, acusação, hipótese, insinuação, raciocínio, premissa, suspeita, boato, especulação]
