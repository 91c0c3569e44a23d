pasta:
  senses:
    documentos:
      class: s.f.
      text: Capa ou bolsa achatada em que se guardam e se levam papéis.
      example: Esqueci a pasta com os contratos no táxi.
    massa:
      class: s.f.
      text: Mistura mole e espessa, fácil de espalhar.
      example: Passei pasta de amendoim na torrada.
      synonyms: [creme, massa]
    computador:
      class: s.f.
      labels: [technology]
      text: Divisão do computador ou do celular em que se agrupam arquivos.
      example: Criei uma pasta só para as fotos da formatura.
      synonyms: [diretório]
    ministerio:
      class: s.f.
      labels: [politics]
      text: Área do governo comandada por um ministro ou por um secretário.
      example: Uma médica vai assumir a pasta da Saúde.
      synonyms: [ministério, secretaria]
  family: [pastoso, empastar]
  associated: [documento, papel, arquivo, fichário, maleta, escritório]
  expression: [pasta de dente]
galpão:
  senses:
    construcao:
      class: s.m.
      text: Construção grande, coberta e quase sem divisões, usada para guardar mercadorias ou máquinas.
      example: A fábrica alugou um galpão na beira da rodovia.
      synonyms: [barracão, armazém, depósito]
  broader: [construção]
  associated: [estoque, empilhadeira, fábrica, carga, celeiro, hangar, fazenda]
prosperidade:
  senses:
    fartura:
      class: s.f.
      text: Situação de quem vai bem na vida ou nos negócios e tem cada vez mais recursos.
      example: A ferrovia trouxe anos de prosperidade à região.
      synonyms: [fartura, riqueza, progresso, bonança]
      antonyms: [decadência, miséria, penúria]
  family: [prosperar, próspero]
  associated: [sucesso, crescimento, dinheiro, abundância, bem-estar, desenvolvimento]
executiva:
  senses:
    dirigente:
      class: s.f.
      text: Mulher que ocupa um alto cargo de direção numa empresa.
      example: A executiva comanda uma equipe de duas mil pessoas.
      synonyms: [dirigente, gestora]
    comissao:
      class: s.f.
      labels: [politics]
      text: Grupo que dirige um partido ou um sindicato.
      example: A executiva nacional decide hoje quem será o candidato.
      synonyms: [direção, cúpula]
  family: [executivo, executar]
  associated: [empresa, diretoria, liderança, reunião, carreira, partido]
bilionário:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa riquíssima, com fortuna de um bilhão ou mais.
      example: Um bilionário comprou a ilha inteira.
    valor:
      class: adj.
      text: Que envolve uma quantia de um bilhão ou mais.
      example: A mineradora recebeu uma multa bilionária.
  family: [bilhão]
  broader: [rico]
  associated: [milionário, magnata, fortuna, patrimônio, empresário, luxo]
coach:
  syllables: none
  senses:
    orientador:
      class: s.2g.
      text: Profissional pago para orientar e motivar alguém a alcançar metas na carreira ou na vida.
      example: Ela procurou uma coach antes de mudar de profissão.
  family: [coaching]
  associated: [mentor, meta, motivação, carreira, palestra, autoajuda, treinador]
imobiliária:
  senses:
    empresa:
      class: s.f.
      text: Empresa que cuida da venda e do aluguel de casas, apartamentos e terrenos.
      example: Peguei a chave na imobiliária para ver o apartamento.
  family: [imóvel, imobiliário]
  broader: [empresa]
  associated: [corretor, aluguel, inquilino, proprietário, fiador, vistoria]
remarcar:
  senses:
    data:
      class: v.t.
      text: Passar um compromisso para outro dia ou horário.
      example: O dentista ligou para remarcar a consulta.
      synonyms: [reagendar, transferir]
    preco:
      class: v.t.
      text: Pôr novo preço numa mercadoria.
      example: No tempo da inflação alta, o mercado remarcava tudo de um dia para o outro.
      synonyms: [reajustar]
  family: [marcar, desmarcar, remarcação]
  associated: [adiar, agenda, consulta, voo, imprevisto]
reagendar:
  senses:
    data:
      class: v.t.
      text: Escolher uma nova data para algo que já estava combinado.
      example: Não havia ninguém em casa e a loja reagendou a entrega.
      synonyms: [remarcar, reprogramar]
  family: [agenda, agendar, reagendamento]
  associated: [adiar, antecipar, horário, compromisso, cancelar]
farmacêutica:
  senses:
    empresa:
      class: s.f.
      text: Empresa que pesquisa e fabrica remédios e vacinas.
      example: A farmacêutica pediu o registro de um novo antibiótico.
      synonyms: [laboratório]
    profissional:
      class: s.f.
      text: Mulher formada para preparar remédios e orientar sobre o uso deles.
      example: A farmacêutica explicou como tomar o xarope.
  family: [farmácia, fármaco, farmacêutico]
  broader: [empresa]
  associated: [remédio, vacina, patente, genérico, bula]
cupom:
  senses:
    desconto:
      class: s.m.
      text: Papel ou código que dá direito a um desconto, a um brinde ou a entrar num sorteio.
      example: Usei um cupom e o frete saiu de graça.
      synonyms: [vale, voucher]
  associated: [promoção, brinde, sorteio, compra, código, oferta]
  expression: [cupom de desconto, cupom fiscal]
corretora:
  vowel: closed
  senses:
    empresa:
      class: s.f.
      text: Empresa que negocia investimentos, seguros ou moedas em nome dos clientes.
      example: Abri conta numa corretora para comprar ações.
    profissional:
      class: s.f.
      text: Mulher que aproxima quem vende de quem compra, em troca de comissão.
      example: A corretora nos mostrou cinco apartamentos numa tarde.
  family: [corretor, corretagem]
  broader: [empresa]
  associated: [investimento, bolsa, ação, seguro, câmbio, comissão]
corretagem:
  senses:
    comissao:
      class: s.f.
      text: Serviço de intermediar uma compra ou venda, e a quantia cobrada por ele.
      example: Quem paga a corretagem é o dono do imóvel.
      synonyms: [comissão, intermediação]
  family: [corretor, corretora]
  associated: [imóvel, venda, porcentagem, bolsa, imobiliária]
  expression: [taxa de corretagem]
importado:
  senses:
    estrangeiro:
      class: adj.
      text: Que foi trazido de outro país para ser vendido ou usado.
      example: Com o dólar alto, o azeite importado ficou caríssimo.
      synonyms: [estrangeiro]
      antonyms: [nacional]
  family: [importar, importação, importador]
  associated: [alfândega, dólar, imposto, mercadoria, exportação]
cervejaria:
  senses:
    fabrica:
      class: s.f.
      text: Fábrica que produz cerveja e chope.
      example: Visitamos uma cervejaria artesanal na serra.
    bar:
      class: s.f.
      text: Bar ou restaurante especializado em chopes e cervejas.
      example: A despedida dele vai ser na cervejaria da esquina.
      synonyms: [choperia]
  family: [cerveja, cervejeiro]
  broader: [fábrica]
  associated: [malte, lúpulo, cevada, chope, barril, fermentação]
desacelerar:
  senses:
    velocidade:
      class: v.t./i.
      text: Diminuir a velocidade ou o ritmo de crescimento.
      example: As vendas desaceleraram depois do Natal.
      synonyms: [frear, abrandar]
      antonyms: [acelerar]
    descansar:
      class: v.i.
      labels: [figurative]
      text: Passar a levar a vida com mais calma.
      example: O médico disse que eu preciso desacelerar.
      synonyms: [sossegar, relaxar]
  family: [desaceleração, aceleração, acelerador]
  associated: [ritmo, velocidade, freio, devagar, economia]
desaceleração:
  senses:
    perda-ritmo:
      class: s.f.
      text: Perda de velocidade ou de ritmo, num veículo, na economia ou em outro processo.
      example: A desaceleração da indústria preocupa os sindicatos.
      synonyms: [arrefecimento, desaquecimento]
      antonyms: [aceleração]
  family: [desacelerar, acelerar]
  associated: [economia, recessão, crescimento, inflação, freio, estagnação]
construtora:
  vowel: closed
  senses:
    empresa:
      class: s.f.
      text: Empresa que ergue prédios, casas, pontes e outras obras.
      example: A construtora atrasou a entrega das chaves.
      synonyms: [empreiteira]
  family: [construir, construção, construtor]
  broader: [empresa]
  associated: [obra, engenheiro, prédio, canteiro, imobiliária]
negociável:
  senses:
    ajustavel:
      class: adj.
      text: Que pode ser mudado se as partes conversarem e entrarem em acordo.
      example: O valor do aluguel é negociável.
      synonyms: [flexível, ajustável]
      antonyms: [inegociável, fixo]
  family: [negociar, negociação, negócio]
  associated: [preço, proposta, desconto, pechinchar, acordo]
acumulado:
  senses:
    juntado:
      class: adj.
      text: Que foi se juntando com o passar do tempo.
      example: Voltei das férias e achei um monte de trabalho acumulado.
      synonyms: [amontoado, somado]
    total:
      class: s.m.
      text: Soma de tudo o que foi medido num período.
      example: No acumulado do ano, os preços subiram quatro por cento.
      synonyms: [total, soma]
  family: [acumular, acúmulo, acumulador]
  associated: [pilha, atraso, estoque, loteria]
  expression: [prêmio acumulado]
transportadora:
  vowel: closed
  senses:
    empresa:
      class: s.f.
      text: Empresa que leva cargas e encomendas de um lugar para outro.
      example: Seu pedido já foi entregue à transportadora.
  family: [transportar, transporte]
  broader: [empresa]
  associated: [frete, caminhão, carga, entrega, logística, frota]
holding:
  syllables: none
  senses:
    empresa:
      class: s.f.
      labels: [economics]
      text: Empresa criada para ser dona de outras empresas e controlá-las.
      example: A holding da família reúne um banco e duas redes de lojas.
      synonyms: [controladora]
  broader: [empresa]
  associated: [subsidiária, acionista, conglomerado, ação, patrimônio, fusão, grupo]
priorizar:
  senses:
    preferir:
      class: v.t.
      text: Tratar algo como mais importante e cuidar dele antes do resto.
      example: Este ano resolvi priorizar a saúde.
      synonyms: [privilegiar]
      antonyms: [preterir, relegar]
  family: [prioridade, prioritário, priorização]
  associated: [urgência, foco, escolha, meta, planejamento]
vinícola:
  senses:
    empresa:
      class: s.f.
      text: Propriedade ou empresa que transforma uvas em vinho.
      example: O passeio inclui almoço numa vinícola da Serra Gaúcha.
  family: [vinho, vinicultura, vinhedo]
  associated: [uva, adega, barril, safra, enólogo, degustação]
renegociar:
  senses:
    rever:
      class: v.t.
      text: Combinar novas condições para uma dívida ou um contrato.
      example: Fui ao banco renegociar a dívida do cartão.
      synonyms: [repactuar]
  family: [negociar, renegociação]
  associated: [dívida, juro, prazo, parcela, credor, acordo]
endividado:
  senses:
    devedor:
      class: adj.
      text: Que tem muitas contas ou empréstimos por pagar.
      example: O clube está endividado e vai ter de vender jogadores.
      synonyms: [encalacrado]
  family: [dívida, endividar, endividamento]
  associated: [inadimplente, empréstimo, juro, credor, falência]
telemarketing:
  syllables: none
  senses:
    vendas:
      class: s.m.
      text: Venda de produtos ou atendimento a clientes por telefone.
      example: Não atendo número desconhecido, é sempre telemarketing.
  family: [marketing]
  associated: [ligação, atendente, telefone, oferta, cobrança, cliente]
  expression: [operador de telemarketing]
mineradora:
  vowel: closed
  senses:
    empresa:
      class: s.f.
      text: Empresa que tira do solo ferro, ouro e outros materiais de valor.
      example: Metade da cidade trabalha para a mineradora.
  family: [mina, minério, mineração, minerar]
  broader: [empresa]
  associated: [jazida, barragem, rejeito, extração]
petrolífera:
  senses:
    empresa:
      class: s.f.
      text: Empresa que procura, extrai e vende petróleo e gás.
      example: A petrolífera anunciou a descoberta de um campo em alto-mar.
      synonyms: [petroleira]
  family: [petróleo, petrolífero]
  broader: [empresa]
  associated: [plataforma, refinaria, poço, barril, combustível]
subsidiária:
  senses:
    empresa:
      class: s.f.
      labels: [economics]
      text: Empresa que pertence a outra maior e é controlada por ela.
      example: A montadora abriu uma subsidiária na Argentina.
      synonyms: [controlada]
      antonyms: [controladora]
  family: [subsidiário]
  broader: [empresa]
  whole: [conglomerado]
  associated: [holding, filial, matriz, multinacional, acionista]
administradora:
  vowel: closed
  senses:
    empresa:
      class: s.f.
      text: Empresa contratada para cuidar das contas e da rotina de condomínios, cartões ou consórcios.
      example: A administradora mandou o boleto do condomínio com erro.
      synonyms: [gestora]
    profissional:
      class: s.f.
      text: Mulher que dirige um negócio ou cuida dos bens de alguém.
      example: A nova administradora pôs as contas do hospital em dia.
      synonyms: [gestora, gerente]
  family: [administrar, administração, administrador]
  broader: [empresa]
  associated: [condomínio, síndico, consórcio, taxa]
capacitado:
  senses:
    preparado:
      class: adj.
      text: Que tem o estudo ou o treino necessário para uma tarefa.
      example: Só um eletricista capacitado deve mexer nesse quadro.
      synonyms: [qualificado, habilitado, apto, preparado]
      antonyms: [despreparado, inapto]
  family: [capaz, capacitar, capacitação, capacidade]
  associated: [profissional, treinamento, curso, experiência]
repasse:
  senses:
    verba:
      class: s.m.
      text: Entrega de dinheiro de um órgão ou empresa a outro que vai usá-lo.
      example: Sem o repasse do estado, o hospital pode fechar.
      synonyms: [transferência]
    custo:
      class: s.m.
      labels: [economics]
      text: Inclusão de um aumento de custo no preço cobrado do cliente.
      example: O repasse da alta do trigo já chegou ao pãozinho.
  family: [repassar, passar]
  associated: [verba, orçamento, convênio, município, recurso, fundo]
bolsista:
  senses:
    estudante:
      class: s.2g.
      text: Quem recebe ajuda em dinheiro ou desconto para estudar ou pesquisar.
      example: Ela foi bolsista durante toda a faculdade.
      synonyms: [bolseiro]
  family: [bolsa]
  associated: [estudante, pesquisador, universidade, mestrado, mensalidade, intercâmbio, edital]
microempresa:
  vowel: closed
  senses:
    negocio:
      class: s.f.
      text: Negócio bem pequeno, que fatura pouco por ano e pode pagar impostos de forma simplificada.
      example: A doceira registrou uma microempresa e contratou duas ajudantes.
  family: [microempresário]
  broader: [empresa]
  associated: [empreendedor, faturamento, imposto, contador, nota fiscal, alvará]
terceirizado:
  senses:
    externo:
      class: adj.
      text: Diz-se do serviço ou do trabalhador fornecido por outra empresa, contratada para isso.
      example: A limpeza do prédio é feita por uma equipe terceirizada.
      synonyms: [subcontratado]
  family: [terceirizar, terceirização, terceiro]
  associated: [contrato, prestador, mão de obra, fornecedor, vínculo]
mentoria:
  senses:
    orientacao:
      class: s.f.
      text: Acompanhamento em que alguém experiente orienta quem está começando numa área.
      example: O programa oferece mentoria a jovens cientistas.
      synonyms: [orientação, tutoria]
  family: [mentor]
  associated: [carreira, conselho, experiência, aprendiz, coach, consultoria, treinamento]
seguro-desemprego:
  vowel: closed
  senses:
    beneficio:
      class: s.m.
      labels: [brazil]
      text: Dinheiro que o governo paga por alguns meses a quem foi demitido sem justa causa.
      example: Ainda tenho duas parcelas do seguro-desemprego para receber.
  family: [seguro, desemprego]
  broader: [benefício]
  associated: [demissão, parcela, rescisão, trabalhador, carteira de trabalho]
vale-alimentação:
  senses:
    beneficio:
      class: s.m.
      labels: [brazil]
      text: Crédito mensal que a empresa dá ao empregado para comprar comida no mercado.
      example: O vale-alimentação acabou antes do dia vinte.
  family: [vale, alimentação]
  broader: [benefício]
  associated: [vale-refeição, vale-transporte, supermercado, cartão, cesta básica]
informalidade:
  senses:
    trabalho:
      class: s.f.
      labels: [economics]
      text: Situação de quem trabalha ou tem negócio sem registro oficial.
      example: Depois de anos na informalidade, ele conseguiu carteira assinada.
      antonyms: [formalidade]
    descontracao:
      class: s.f.
      text: Jeito descontraído de agir, sem cerimônia.
      example: A informalidade da nova chefe deixou todos à vontade.
      synonyms: [descontração]
      antonyms: [formalidade, cerimônia]
  family: [informal, formalizar]
  associated: [bico, camelô, ambulante, autônomo, subemprego, desemprego]
parcelamento:
  senses:
    pagamento:
      class: s.m.
      text: Divisão de um pagamento em várias partes, quitadas aos poucos.
      example: A loja oferece parcelamento em dez vezes sem juros.
  family: [parcela, parcelar, parcelado]
  associated: [prestação, juro, cartão de crédito, crediário, carnê, entrada]
atacadista:
  senses:
    comerciante:
      class: s.2g.
      text: Comerciante ou empresa que vende em grandes quantidades, em geral para quem vai revender.
      example: O dono do bar compra as bebidas direto do atacadista.
      synonyms: [grossista]
      antonyms: [varejista]
  family: [atacado]
  broader: [comerciante]
  associated: [distribuidor, fornecedor, estoque, revenda, fardo, varejo]
reabrir:
  senses:
    funcionar:
      class: v.t./i.
      text: Voltar a funcionar ou a dar passagem depois de um tempo fechado, ou fazer com que isso aconteça.
      example: O museu reabre no sábado, depois de dois anos de obras.
      synonyms: [reinaugurar]
      antonyms: [fechar]
    retomar:
      class: v.t.
      text: Retomar um caso ou um assunto dado por encerrado.
      example: A polícia reabriu a investigação.
      synonyms: [retomar, desarquivar]
      antonyms: [arquivar, encerrar]
  family: [abrir, reabertura, reaberto]
  associated: [reforma, loja, fronteira, inquérito]
  expression: [reabrir feridas]
reformular:
  senses:
    refazer:
      class: v.t.
      text: Refazer algo de outro jeito, para que fique melhor ou mais claro.
      example: Acho que você não entendeu, vou reformular a pergunta.
      synonyms: [refazer, remodelar, reestruturar]
  family: [formular, fórmula, reformulação]
  broader: [mudar]
  associated: [plano, proposta, revisão, reescrever]
reavaliar:
  senses:
    rever:
      class: v.t.
      text: Examinar de novo para ver se a opinião ou a decisão de antes continua valendo.
      example: O médico vai reavaliar o joelho daqui a quinze dias.
      synonyms: [reexaminar, rever, reconsiderar, repensar]
  family: [avaliar, avaliação, reavaliação]
  associated: [decisão, análise, critério, revisão, balanço]
realocar:
  senses:
    transferir:
      class: v.t.
      text: Passar pessoas ou recursos para outro lugar ou outra função.
      example: A empresa fechou a filial e realocou os funcionários.
      synonyms: [remanejar, transferir, redistribuir]
  family: [alocar, alocação, realocação]
  associated: [verba, equipe, setor, mudança, orçamento]
anuário:
  senses:
    publicacao:
      class: s.m.
      text: Publicação que sai a cada doze meses com os dados, os fatos ou as fotos do período.
      example: O anuário mostra que os acidentes de trânsito diminuíram.
  family: [ano, anual]
  broader: [publicação]
  associated: [estatística, relatório, almanaque, retrospectiva, formatura]
prancheta:
  vowel: closed
  senses:
    apoio:
      class: s.f.
      text: Placa dura com um prendedor, que serve de apoio para escrever em pé.
      example: A fiscal anotava tudo numa prancheta.
    mesa:
      class: s.f.
      text: Mesa de tampo inclinado em que se fazem desenhos e projetos.
      example: O arquiteto virou a noite debruçado na prancheta.
  family: [prancha]
  associated: [papel, caneta, formulário, anotação, técnico, desenho]
  expression: [sair da prancheta]
recall:
  syllables: none
  senses:
    convocacao:
      class: s.m.
      text: Chamado de um fabricante para consertar ou trocar de graça um produto vendido com defeito perigoso.
      example: A montadora anunciou um recall por falha nos freios.
  broader: [convocação]
  associated: [defeito, fabricante, montadora, consumidor, lote, conserto, concessionária]
pré-requisito:
  senses:
    condicao:
      class: s.m.
      text: Condição que é preciso cumprir antes de poder fazer ou conseguir algo.
      example: Saber nadar é pré-requisito para o curso de mergulho.
      synonyms: [exigência, condição, precondição]
  family: [requisito]
  associated: [vaga, matrícula, inscrição, edital, diploma, critério, disciplina]
cashback:
  syllables: none
  senses:
    devolucao:
      class: s.m.
      text: Parte do valor de uma compra que volta para o cliente como recompensa.
      example: Comprei a geladeira e recebi cem reais de cashback.
  broader: [recompensa]
  associated: [desconto, cupom, cartão de crédito, compra, saldo, promoção, reembolso]
consignado:
  senses:
    emprestimo:
      class: s.m.
      labels: [economics]
      text: Empréstimo cujas prestações são descontadas direto do salário ou da aposentadoria.
      example: Meu avô fez um consignado para trocar o telhado.
    mercadoria:
      class: adj.
      text: Diz-se do produto deixado com um vendedor, que só paga ao dono se conseguir vendê-lo.
      example: O brechó trabalha com roupas consignadas.
  family: [consignar, consignação]
  broader: [empréstimo]
  associated: [aposentado, juro, parcela, contracheque]
  expression: [crédito consignado]
commodity:
  syllables: none
  senses:
    mercadoria:
      class: s.f.
      labels: [economics]
      text: Produto básico, vendido em grande quantidade, cujo preço é definido no mercado mundial.
      example: Como o café é uma commodity, o preço sobe junto com o dólar.
  broader: [mercadoria]
  narrower: [soja, petróleo, minério, trigo]
  associated: [matéria-prima, exportação, cotação, agronegócio]
autoatendimento:
  senses:
    servico:
      class: s.m.
      text: Sistema em que o próprio cliente faz o que precisa numa máquina, sem ajuda de funcionário.
      example: A fila do autoatendimento anda mais rápido.
      synonyms: [autosserviço]
  family: [atendimento, atender]
  associated: [caixa eletrônico, totem, terminal, cliente, banco, fila]
pré-venda:
  senses:
    antecipada:
      class: s.f.
      text: Oferta de um produto ou de ingressos antes do lançamento para todo o público.
      example: Os ingressos acabaram ainda na pré-venda.
  broader: [venda]
  associated: [lançamento, ingresso, reserva, lote, encomenda, esgotado, estreia]
recém-formado:
  senses:
    diplomado:
      class: adj.
      text: Que terminou há pouco a faculdade ou outro curso profissional.
      example: O posto contratou duas médicas recém-formadas.
      synonyms: [recém-graduado]
  family: [formado, formatura, formando]
  associated: [diploma, faculdade, currículo, iniciante, primeiro emprego]
aprimoramento:
  senses:
    melhoria:
      class: s.m.
      text: Trabalho de tornar ainda melhor aquilo que já existe ou que já se sabe fazer.
      example: As críticas ajudaram no aprimoramento do serviço.
      synonyms: [aperfeiçoamento, melhoria, refinamento]
      antonyms: [piora]
  family: [aprimorar, primor]
  associated: [qualidade, treino, curso, evolução, prática, excelência]
credenciamento:
  senses:
    autorizacao:
      class: s.m.
      text: Registro que autoriza alguém a entrar num evento ou a prestar um serviço.
      example: O credenciamento dos jornalistas começa às oito.
      synonyms: [habilitação]
      antonyms: [descredenciamento]
  family: [credenciar, credencial, credenciado]
  associated: [crachá, inscrição, cadastro, congresso, imprensa]
logomarca:
  senses:
    simbolo:
      class: s.f.
      text: Desenho, com ou sem letras, que identifica uma empresa ou um produto.
      example: A logomarca do patrocinador vai na manga da camisa.
      synonyms: [logotipo, logo]
  family: [marca]
  broader: [símbolo]
  whole: [identidade visual]
  associated: [design, slogan, emblema, publicidade, embalagem]
diferenciado:
  senses:
    especial:
      class: adj.
      text: Que se destaca dos outros por ser melhor ou fora do comum.
      example: Desde pequeno ele já era um jogador diferenciado.
      synonyms: [especial, excepcional, singular]
      antonyms: [comum, mediano]
    distinto:
      class: adj.
      text: Que não segue a regra usada para os demais casos.
      example: No feriado, o metrô funciona em horário diferenciado.
      synonyms: [especial, distinto]
      antonyms: [normal]
  family: [diferenciar, diferença, diferencial, diferente]
  associated: [destaque, talento, qualidade, exclusivo]
