liminar:
  senses:
    decisao:
      class: s.f.
      labels: [law]
      text: Ordem provisória que um juiz dá em caso urgente, antes de julgar o processo até o fim.
      example: Uma liminar suspendeu o aumento da passagem.
  family: [liminarmente]
  broader: [decisão]
  associated: [juiz, urgência, recurso, mandado, cautelar, conceder, suspender, mérito]
sabatina:
  senses:
    perguntas:
      class: s.f.
      text: Sessão pública de perguntas a um candidato ou a alguém indicado para um cargo importante.
      example: A sabatina da nova ministra no Senado durou dez horas.
      synonyms: [arguição]
  family: [sabatinar]
  associated: [senado, candidato, indicação, pergunta, entrevista, comissão, debate, aprovação, votação]
exonerar:
  senses:
    cargo:
      class: v.t.
      text: Tirar alguém de um cargo público, a pedido da pessoa ou por decisão de quem a nomeou.
      example: O prefeito exonerou dois secretários.
      synonyms: [dispensar, destituir]
      antonyms: [nomear]
    obrigacao:
      class: v.t.
      text: Livrar de um dever ou de uma responsabilidade.
      example: A juíza exonerou o fiador da dívida.
      synonyms: [desobrigar, eximir]
  family: [exoneração]
  associated: [cargo, ministro, secretário, servidor, portaria, decreto, demitir, afastar, governo]
deflagrar:
  senses:
    iniciar:
      class: v.t.
      text: Dar início a algo de grande impacto, como uma operação policial, uma greve ou uma crise.
      example: A polícia deflagrou uma operação contra fraudes.
      synonyms: [desencadear, iniciar, provocar]
    disparar:
      class: v.t.
      text: Fazer queimar ou estourar uma carga de pólvora.
      example: O perito deflagrou dois cartuchos no teste.
  family: [deflagração]
  associated: [operação, greve, crise, guerra, conflito, estopim, polícia, revolta, eclodir]
indiciar:
  senses:
    apontar:
      class: v.t.
      text: Apontar oficialmente alguém, numa investigação, como provável autor de um crime.
      example: A delegada indiciou o empresário por fraude.
  family: [indício, indiciamento, indiciado]
  associated: [inquérito, delegado, suspeito, crime, prova, denúncia, polícia]
inquérito:
  senses:
    investigacao:
      class: s.m.
      text: Investigação oficial que reúne provas para saber se houve crime ou falta e quem foi o autor.
      example: Foi aberto um inquérito sobre o incêndio.
      synonyms: [investigação, apuração]
  family: [inquirir]
  associated: [delegado, depoimento, perícia, prova, suspeito, indiciar, arquivar, instaurar, sindicância]
delação:
  senses:
    denuncia:
      class: s.f.
      text: Relato em que alguém revela crimes de outros, muitas vezes em troca de uma pena menor.
      example: Na delação, o doleiro citou três deputados.
      synonyms: [denúncia]
  family: [delatar, delator]
  associated: [acordo, cúmplice, depoimento, pena, confissão, prova, homologar]
  expression: [delação premiada]
peculato:
  senses:
    desvio:
      class: s.m.
      text: Crime do funcionário público que toma para si ou desvia dinheiro ou bens a que tem acesso pelo cargo.
      example: O tesoureiro da prefeitura responde por peculato.
  broader: [crime]
  associated: [desvio, servidor, verba, erário, corrupção, desfalque, improbidade, apropriação, cargo]
prevaricação:
  senses:
    crime:
      class: s.f.
      text: Crime do funcionário público que atrasa ou descumpre seu dever por interesse ou sentimento pessoal.
      example: O delegado que engavetou o caso do amigo foi acusado de prevaricação.
  family: [prevaricar, prevaricador]
  broader: [crime]
  associated: [omissão, servidor, dever, favorecimento, engavetar, peculato, corrupção]
improbidade:
  senses:
    desonestidade:
      class: s.f.
      text: Conduta desonesta, sobretudo de quem usa um cargo público para tirar vantagem ou lesar o Estado.
      example: O prefeito foi condenado por improbidade.
      synonyms: [desonestidade]
      antonyms: [probidade, honestidade]
  family: [ímprobo]
  associated: [corrupção, erário, fraude, enriquecimento, ressarcimento, inelegível, gestor, nepotismo]
  expression: [improbidade administrativa]
acórdão:
  senses:
    decisao:
      class: s.m.
      labels: [law]
      text: Decisão tomada em conjunto por um grupo de juízes de um tribunal.
      example: A defesa espera a publicação do acórdão para recorrer.
  broader: [decisão]
  part: [ementa, voto, relatório]
  associated: [tribunal, relator, desembargador, colegiado, sentença, recurso]
jurisprudência:
  senses:
    decisoes:
      class: s.f.
      text: Conjunto de decisões dos tribunais sobre um tema, que orienta o julgamento de casos parecidos.
      example: A jurisprudência favorece o consumidor nesses casos.
  family: [jurisprudencial, jurista]
  associated: [precedente, súmula, tribunal, acórdão, entendimento, lei, doutrina, julgamento]
monocrático:
  senses:
    individual:
      class: adj.
      text: Decidido por um único juiz, sem o voto dos colegas de tribunal.
      example: A lei foi suspensa por decisão monocrática.
      synonyms: [individual]
      antonyms: [colegiado]
  family: [monocracia]
  associated: [decisão, ministro, relator, liminar, plenário, tribunal, juiz, recurso, despacho]
relator:
  senses:
    parecer:
      class: s.m.
      text: Parlamentar ou juiz encarregado de estudar um projeto ou processo e propor uma decisão aos colegas.
      example: O relator mudou o texto na véspera da votação.
  family: [relatar, relatório, relatoria]
  associated: [parecer, voto, comissão, projeto, processo, emenda, tribunal]
quórum:
  senses:
    minimo:
      class: s.m.
      text: Número mínimo de presentes ou de votos para que uma reunião ou decisão tenha validade.
      example: A sessão caiu por falta de quórum.
  associated: [votação, sessão, maioria, presença, assembleia, plenário, obstrução, deputado, regimento, deliberar]
plenário:
  senses:
    membros:
      class: s.m.
      text: Conjunto de todos os membros de um tribunal ou parlamento, reunidos para decidir.
      example: O plenário aprovou a reforma.
    sala:
      class: s.m.
      text: Salão onde parlamentares ou juízes debatem e votam.
      example: Os professores lotaram o plenário.
  family: [pleno, plenária]
  associated: [sessão, votação, tribuna, câmara, senado, quórum, pauta, comissão]
sancionar:
  senses:
    aprovar:
      class: v.t.
      text: Aprovar, como chefe de governo, um projeto de lei já votado pelos parlamentares.
      example: A governadora sancionou a lei sem vetos.
      antonyms: [vetar]
    punir:
      class: v.t.
      text: Impor uma punição oficial a um país, uma empresa ou uma pessoa.
      example: O bloco sancionou bancos que financiavam a guerra.
      synonyms: [punir]
  family: [sanção]
  associated: [lei, projeto, presidente, assinar, promulgar, congresso, vigorar, publicar, governador]
sanção:
  senses:
    punicao:
      class: s.f.
      text: Punição imposta a um país, uma empresa ou uma pessoa que descumpre uma regra.
      example: As sanções derrubaram as exportações do país.
      synonyms: [punição, penalidade]
    aprovacao:
      class: s.f.
      text: Aprovação que o chefe do governo dá a um projeto de lei já votado.
      example: O texto segue para sanção presidencial.
      antonyms: [veto]
  family: [sancionar]
  associated: [embargo, multa, bloqueio, boicote, retaliação, infração, diplomacia, lei, restrição]
promulgar:
  senses:
    lei:
      class: v.t.
      text: Declarar oficialmente que uma nova lei existe e deve ser cumprida.
      example: O Congresso promulgou a emenda nesta terça.
  family: [promulgação]
  associated: [lei, emenda, constituição, congresso, sancionar, publicar, vigorar, decretar, veto]
revogar:
  senses:
    cancelar:
      class: v.t.
      text: Fazer com que uma lei, ordem ou decisão deixe de valer.
      example: O governo revogou o decreto após os protestos.
      synonyms: [cancelar, abolir]
  family: [revogação, revogável, irrevogável]
  associated: [lei, decreto, portaria, prisão, licença, vigente, anular]
cassar:
  senses:
    retirar:
      class: v.t.
      text: Tirar, por decisão oficial, a validade de um mandato, uma licença ou um direito.
      example: A Câmara cassou o mandato do vereador.
      synonyms: [anular, invalidar]
  family: [cassação]
  associated: [mandato, decoro, registro, licença, alvará, inelegível, chapa, deputado, punição]
inelegível:
  senses:
    impedido:
      class: adj.
      text: Impedido por lei ou pela Justiça de se candidatar a um cargo político.
      example: Condenado, o senador ficará inelegível por oito anos.
      antonyms: [elegível]
  family: [inelegibilidade, eleger, eleição]
  associated: [candidatura, condenação, cassar, impugnar, mandato, urna, improbidade]
impugnar:
  senses:
    contestar:
      class: v.t.
      text: Contestar formalmente a validade de algo, pedindo que seja rejeitado.
      example: O partido vai impugnar a candidatura do rival.
      synonyms: [contestar, questionar]
  family: [impugnação, impugnável]
  associated: [candidatura, edital, resultado, registro, recurso, prazo, anular, irregularidade]
homologar:
  senses:
    validar:
      class: v.t.
      text: Confirmar oficialmente um acordo ou resultado para que passe a valer.
      example: A juíza homologou o acordo com as vítimas.
      synonyms: [validar, ratificar, aprovar]
  family: [homologação]
  associated: [acordo, juiz, concurso, resultado, delação, sentença, licitação, rescisão, recorde]
indeferir:
  senses:
    negar:
      class: v.t.
      text: Negar oficialmente um pedido.
      example: O juiz indeferiu o pedido de soltura.
      synonyms: [negar, rejeitar, recusar]
      antonyms: [deferir, conceder]
  family: [indeferimento]
  associated: [pedido, requerimento, petição, juiz, recurso, despacho, benefício, liminar, inscrição]
deferir:
  senses:
    conceder:
      class: v.t.
      text: Aceitar oficialmente um pedido.
      example: O tribunal deferiu o registro da candidata.
      synonyms: [conceder, acolher, aprovar]
      antonyms: [indeferir, negar]
  family: [deferimento]
  associated: [pedido, requerimento, petição, juiz, despacho, liminar, registro, inscrição, autorização]
tramitar:
  senses:
    andar:
      class: v.i.
      text: Passar pelas etapas oficiais de análise até chegar a uma decisão.
      example: O projeto tramita no Senado há três anos.
      synonyms: [correr]
  family: [trâmite, tramitação]
  associated: [projeto, processo, comissão, relator, protocolo, andamento, prazo, burocracia]
embargo:
  senses:
    comercio:
      class: s.m.
      text: Proibição de negociar com um país ou de comprar certo produto dele.
      example: O embargo à carne durou três meses.
      synonyms: [bloqueio]
    obra:
      class: s.m.
      text: Ordem oficial que paralisa uma obra ou atividade.
      example: A fazenda está sob embargo ambiental.
    recurso:
      class: s.m.
      labels: [law]
      text: Recurso, em geral dito no plural, para contestar ou esclarecer uma decisão judicial.
      example: O tribunal rejeitou os embargos da defesa.
  family: [embargar]
  associated: [sanção, boicote, exportação, importação, comércio, restrição, retaliação, diplomacia]
  expression: [embargos de declaração]
extradição:
  senses:
    entrega:
      class: s.f.
      text: Entrega de uma pessoa a outro país, que a procura para julgá-la ou fazê-la cumprir pena.
      example: O Brasil pediu a extradição do traficante.
  family: [extraditar]
  associated: [foragido, tratado, asilo, deportação, prisão, estrangeiro, fronteira, diplomacia, condenado]
anistia:
  senses:
    perdao:
      class: s.f.
      text: Perdão dado por lei a quem cometeu certos crimes ou infrações, que deixam de ser punidos.
      example: A anistia permitiu a volta dos exilados.
  family: [anistiar, anistiado]
  broader: [perdão]
  associated: [indulto, pena, exílio, congresso, multa, condenado, impunidade]
indulto:
  senses:
    perdao:
      class: s.m.
      text: Perdão da pena que o presidente concede a condenados que cumprem certas condições.
      example: O indulto beneficiou presos idosos e doentes.
  family: [indultar]
  broader: [perdão]
  associated: [pena, preso, decreto, presidente, anistia, liberdade, clemência]
  expression: [indulto natalino]
oitiva:
  senses:
    depoimento:
      class: s.f.
      text: Sessão em que uma autoridade ouve uma testemunha, uma vítima ou um investigado.
      example: A oitiva das testemunhas começa amanhã.
      synonyms: [inquirição]
  associated: [ouvir, depoimento, testemunha, audiência, inquérito, delegado, juiz, intimação, interrogatório, acareação]
acareação:
  senses:
    confronto:
      class: s.f.
      text: Encontro em que pessoas que deram versões diferentes de um fato são interrogadas frente a frente.
      example: Na acareação, um dos sócios admitiu ter mentido.
  family: [acarear]
  associated: [depoimento, testemunha, contradição, versão, confronto, inquérito, suspeito, oitiva, interrogatório]
dolo:
  vowel: open
  senses:
    intencao:
      class: s.m.
      labels: [law]
      text: Intenção de cometer um ato ilegal, ou aceitação consciente do risco de causar o dano.
      example: A defesa diz que houve erro, mas não dolo.
  family: [doloso]
  associated: [intenção, culpa, crime, má-fé, fraude, premeditação, réu, pena]
  expression: [dolo eventual]
culposo:
  senses:
    sem-intencao:
      class: adj.
      labels: [law]
      text: Cometido sem intenção, por descuido, imprudência ou falta de preparo.
      example: O motorista vai responder por homicídio culposo.
      antonyms: [doloso]
  family: [culpa, culpado, culpar]
  associated: [negligência, imprudência, imperícia, acidente, homicídio, lesão, pena]
estelionato:
  senses:
    golpe:
      class: s.m.
      text: Crime de enganar alguém para ficar com seu dinheiro ou obter outra vantagem.
      example: O falso corretor foi preso por estelionato.
      synonyms: [golpe, fraude]
  family: [estelionatário]
  broader: [crime]
  associated: [golpista, vítima, enganar, prejuízo, falsificação, lábia, ardil]
  expression: [estelionato eleitoral]
latrocínio:
  senses:
    roubo:
      class: s.m.
      text: Roubo em que a violência usada causa a morte de alguém.
      example: A morte do taxista é investigada como latrocínio.
  broader: [crime, roubo]
  associated: [assalto, morte, homicídio, vítima, violência, arma, hediondo, ladrão]
receptação:
  senses:
    crime:
      class: s.f.
      text: Crime de comprar, receber ou esconder algo que foi roubado ou obtido em outro delito.
      example: O dono da loja foi preso por receptação de celulares.
  family: [receptar, receptador]
  broader: [crime]
  associated: [roubo, furto, mercadoria, desmanche, carga, revenda, procedência]
prescrição:
  senses:
    prazo:
      class: s.f.
      labels: [law]
      text: Perda da possibilidade de punir um crime ou cobrar um direito porque o prazo da lei acabou.
      example: A demora do julgamento levou à prescrição do crime.
    receita:
      class: s.f.
      text: Indicação de remédio ou tratamento feita por um profissional de saúde.
      example: Antibiótico só se vende com prescrição.
      synonyms: [receita]
  family: [prescrever, prescrito, imprescritível]
  associated: [prazo, processo, pena, impunidade, arquivamento, dívida, morosidade]
pleito:
  senses:
    eleicao:
      class: s.m.
      text: Disputa em que se escolhe alguém pelo voto.
      example: Sete candidatos concorrem no pleito de outubro.
      synonyms: [eleição, votação]
    pedido:
      class: s.m.
      text: Pedido que se defende diante de uma autoridade.
      example: A ponte é um pleito antigo dos moradores.
      synonyms: [reivindicação, demanda]
  family: [pleitear]
  associated: [urna, voto, candidato, eleitor, campanha, turno, apuração, partido, mandato]
correligionário:
  senses:
    partido:
      class: s.m.
      text: Pessoa que é do mesmo partido ou segue as mesmas ideias que outra.
      example: O senador foi criticado até por correligionários.
      antonyms: [adversário, opositor]
  associated: [partido, aliado, militante, bancada, legenda, filiado, convenção, palanque, campanha, apoiador]
coalizão:
  senses:
    alianca:
      class: s.f.
      text: União de partidos, países ou grupos para governar ou alcançar um objetivo comum.
      example: Cinco partidos formam a coalizão do governo.
      synonyms: [aliança, coligação]
  associated: [partido, governo, maioria, aliado, acordo, bloco, parlamento, governabilidade, oposição, ministério]
fisiologismo:
  senses:
    troca:
      class: s.m.
      labels: [politics, pejorative]
      text: Prática de trocar apoio político por cargos, verbas e favores, sem compromisso com ideias.
      example: A partilha dos ministérios foi vista como puro fisiologismo.
  family: [fisiológico]
  associated: [clientelismo, barganha, cargo, verba, emenda, favor, partido, oportunismo, nepotismo]
nepotismo:
  senses:
    parentes:
      class: s.m.
      text: Uso do poder para dar cargos ou vantagens aos próprios parentes.
      example: A nomeação do sobrinho foi anulada por nepotismo.
  broader: [favorecimento]
  associated: [parente, cargo, nomeação, apadrinhamento, privilégio, gabinete, improbidade, assessor, clientelismo]
erário:
  senses:
    cofres:
      class: s.m.
      text: Conjunto do dinheiro e dos bens que pertencem ao poder público.
      example: A fraude causou prejuízo de milhões ao erário.
      synonyms: [tesouro]
  associated: [imposto, verba, orçamento, fisco, patrimônio, desvio, ressarcimento, peculato, arrecadação, contribuinte]
licitação:
  senses:
    disputa:
      class: s.f.
      text: Disputa aberta pelo poder público para escolher a melhor proposta para uma obra, compra ou serviço.
      example: Três empresas entraram na licitação da merenda.
  family: [licitar, licitante, licitatório]
  narrower: [pregão, concorrência, leilão]
  associated: [edital, proposta, contrato, fornecedor]
autarquia:
  senses:
    entidade:
      class: s.f.
      text: Entidade pública criada por lei para cuidar de um serviço, com administração e patrimônio próprios.
      example: A autarquia fiscaliza os planos de saúde.
  family: [autárquico]
  broader: [entidade]
  associated: [autonomia, agência, instituto, estatal, fundação, servidor, ministério, regulação]
dosimetria:
  senses:
    pena:
      class: s.f.
      labels: [law]
      text: Cálculo que o juiz faz para definir o tamanho da pena de um condenado.
      example: Os ministros divergiram na dosimetria.
    radiacao:
      class: s.f.
      labels: [physics]
      text: Medição da quantidade de radiação que um corpo recebe.
      example: O hospital faz a dosimetria mensal dos técnicos.
  family: [dose, dosar]
  associated: [pena, sentença, agravante, atenuante, condenação, réu, juiz, reincidência]
suspeição:
  senses:
    parcialidade:
      class: s.f.
      labels: [law]
      text: Situação do juiz que não deve julgar um caso por ter amizade, inimizade ou interesse ligado a ele.
      example: A defesa alegou a suspeição do magistrado.
    desconfianca:
      class: s.f.
      text: Dúvida sobre a honestidade de algo ou alguém.
      example: O vazamento pôs o concurso sob suspeição.
  family: [suspeito, suspeitar, suspeita]
  associated: [parcialidade, impedimento, juiz, afastamento, nulidade, processo, isenção]
leniência:
  senses:
    acordo:
      class: s.f.
      labels: [law]
      text: Punição mais leve oferecida à empresa que confessa um ato ilegal e ajuda na investigação.
      example: A construtora fechou um acordo de leniência.
    tolerancia:
      class: s.f.
      text: Falta de rigor diante de erros ou abusos.
      example: Houve leniência com o garimpo ilegal.
      synonyms: [tolerância, complacência, brandura]
  family: [leniente]
  associated: [delação, multa, empresa, cartel, corrupção, confissão, colaboração, ressarcimento]
  expression: [acordo de leniência]
conluio:
  senses:
    trama:
      class: s.m.
      text: Acordo secreto para enganar ou prejudicar alguém.
      example: Fiscais agiam em conluio com os madeireiros.
      synonyms: [complô, conchavo, trama]
  family: [conluiar]
  associated: [cúmplice, fraude, cartel, esquema, segredo, propina, quadrilha, conivência, tramar]
decoro:
  vowel: closed
  senses:
    conduta:
      class: s.m.
      text: Comportamento digno e respeitoso que se espera de alguém num cargo ou numa situação.
      example: O deputado responde por quebra de decoro.
      synonyms: [compostura, decência, dignidade]
  family: [decoroso, indecoroso]
  associated: [ética, conduta, respeito, mandato, cassar, regimento]
  expression: [decoro parlamentar, quebra de decoro]
