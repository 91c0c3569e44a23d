ressarcimento:
  senses:
    devolucao:
      class: s.m.
      text: Pagamento que devolve a alguém o que perdeu, gastou ou pagou sem dever.
      example: Os aposentados terão ressarcimento dos descontos indevidos.
      synonyms: [reembolso, indenização, restituição]
  family: [ressarcir]
  associated: [prejuízo, dano, estorno, cobrança, consumidor, seguro, despesa, erário, comprovante]
ressarcir:
  senses:
    devolver:
      class: v.t.
      text: Pagar a alguém o valor de um prejuízo ou de um gasto que teve.
      example: O banco terá de ressarcir as vítimas do golpe.
      synonyms: [reembolsar, indenizar, compensar]
  family: [ressarcimento]
  broader: [pagar]
  associated: [prejuízo, dano, estornar, vítima, cliente, seguradora, despesa, devolução]
superávit:
  senses:
    sobra:
      class: s.m.
      text: Valor que sobra quando entra mais dinheiro do que sai.
      example: As contas do estado fecharam o ano com superávit.
      antonyms: [déficit]
  family: [superavitário]
  broader: [saldo]
  associated: [receita, despesa, orçamento, exportação, arrecadação, lucro]
  expression: [superávit primário, superávit comercial]
déficit:
  senses:
    saldo:
      class: s.m.
      text: Valor que falta quando sai mais dinheiro do que entra.
      example: O déficit da previdência voltou a crescer.
      synonyms: [rombo]
      antonyms: [superávit]
    falta:
      class: s.m.
      text: Quantidade que falta para chegar ao necessário.
      example: A cidade tem déficit de vagas em creches.
      synonyms: [carência]
  family: [deficitário]
  broader: [saldo]
  associated: [dívida, despesa, receita, orçamento, prejuízo, gasto]
  expression: [déficit primário, déficit habitacional]
inadimplência:
  senses:
    atraso:
      class: s.f.
      text: Falta de pagamento de uma conta ou dívida no prazo combinado.
      example: Com os juros altos, a inadimplência bateu recorde.
      antonyms: [adimplência]
  family: [inadimplente]
  associated: [dívida, atraso, calote, juro, cobrança, credor, boleto, endividamento, renegociação]
inadimplente:
  senses:
    devedor:
      class: adj.
      text: Que não pagou uma dívida ou não cumpriu um contrato no prazo.
      example: Clientes inadimplentes poderão parcelar as contas.
      antonyms: [adimplente]
  family: [inadimplência]
  associated: [devedor, dívida, atraso, cobrança, credor, parcela, vencimento, quitar, endividado]
arcabouço:
  senses:
    regras:
      class: s.m.
      text: Conjunto de regras ou ideias que serve de base a algo, como o controle dos gastos do governo.
      example: O arcabouço fiscal limita o crescimento das despesas.
      synonyms: [estrutura]
    armacao:
      class: s.m.
      text: Armação que sustenta uma construção ou um corpo.
      example: Do barco só restou o arcabouço.
      synonyms: [esqueleto]
  associated: [regra, meta, orçamento, gasto, limite, legislação, base, dívida]
  expression: [arcabouço fiscal, arcabouço jurídico]
precatório:
  senses:
    divida:
      class: s.m.
      text: Ordem para que o governo pague uma dívida depois de perder de vez um processo na Justiça.
      example: A professora esperou doze anos para receber o precatório.
  associated: [dívida, credor, sentença, governo, orçamento, fila, indenização, pagamento, tribunal, deságio]
desoneração:
  senses:
    impostos:
      class: s.f.
      text: Redução ou retirada de impostos cobrados de um setor ou produto.
      example: A desoneração da cesta básica deve baratear o arroz.
      antonyms: [oneração]
  family: [desonerar, onerar, ônus]
  associated: [imposto, isenção, alíquota, incentivo, arrecadação, subsídio]
  expression: [desoneração da folha]
alíquota:
  senses:
    percentual:
      class: s.f.
      text: Porcentagem aplicada sobre um valor para calcular quanto se paga de imposto.
      example: Quem ganha mais paga uma alíquota maior.
  broader: [percentual]
  associated: [imposto, tributo, renda, faixa, tabela, isenção, contribuinte, tarifa, cálculo]
contingenciamento:
  senses:
    bloqueio:
      class: s.m.
      text: Suspensão temporária de parte dos gastos previstos pelo governo, quando entra menos dinheiro que o esperado.
      example: O contingenciamento atingiu as universidades.
      synonyms: [congelamento]
  family: [contingenciar, contingência]
  associated: [orçamento, verba, corte, bloqueio, meta, despesa, arrecadação, austeridade]
deflação:
  senses:
    queda:
      class: s.f.
      text: Queda geral dos preços durante um período.
      example: Com a luz mais barata, agosto teve deflação.
      antonyms: [inflação]
  family: [deflacionário, deflacionar]
  associated: [preço, índice, queda, consumo, demanda, juro, recessão, moeda]
recessão:
  senses:
    crise:
      class: s.f.
      text: Período em que a economia encolhe, com queda da produção, das vendas e do emprego.
      example: Após dois trimestres de queda, o país entrou em recessão.
      antonyms: [expansão, crescimento]
  family: [recessivo]
  associated: [crise, desemprego, falência, estagnação, depressão, consumo, produção, retração]
  expression: [recessão técnica]
volatilidade:
  senses:
    oscilacao:
      class: s.f.
      text: Tendência de um preço ou de uma situação a mudar muito e depressa.
      example: A eleição aumentou a volatilidade do dólar.
      synonyms: [instabilidade, oscilação]
      antonyms: [estabilidade]
    evaporacao:
      class: s.f.
      text: Facilidade com que uma substância vira vapor.
      example: O álcool seca logo por causa da volatilidade.
  family: [volátil]
  associated: [bolsa, câmbio, risco, incerteza, cotação, mercado, ação, especulação, investidor]
liquidez:
  senses:
    resgate:
      class: s.f.
      text: Facilidade de transformar um bem ou investimento em dinheiro sem perder valor.
      example: Imóvel é um investimento de baixa liquidez.
    caixa:
      class: s.f.
      text: Dinheiro disponível para pagar as contas de imediato.
      example: O banco enfrenta uma crise de liquidez.
  family: [líquido, liquidar]
  associated: [resgate, investimento, caixa, saque, ativo, poupança, rentabilidade]
  expression: [liquidez diária]
debênture:
  senses:
    titulo:
      class: s.f.
      text: Título que uma empresa vende para tomar dinheiro emprestado de investidores, a quem paga juros.
      example: A companhia emitiu debêntures para ampliar a ferrovia.
  broader: [título, investimento]
  associated: [dívida, juro, emissão, empresa, investidor, vencimento, captação, credor]
dividendo:
  senses:
    lucro:
      class: s.m.
      text: Parte do lucro de uma empresa que é paga a quem tem ações dela.
      example: A mineradora vai distribuir dividendos em março.
    divisao:
      class: s.m.
      labels: [mathematics]
      text: Número que, numa conta, é repartido em partes iguais.
      example: Em dez dividido por dois, o dividendo é dez.
  family: [dividir, divisão]
  associated: [lucro, ação, acionista, bolsa, rendimento, balanço, empresa, investidor]
amortizar:
  senses:
    abater:
      class: v.t.
      text: Diminuir uma dívida pagando parte dela.
      example: Usei o décimo terceiro para amortizar o financiamento.
      synonyms: [abater]
  family: [amortização, amortizável]
  broader: [pagar]
  associated: [dívida, parcela, financiamento, juro, saldo, quitar, empréstimo]
aporte:
  vowel: open
  senses:
    dinheiro:
      class: s.m.
      text: Dinheiro colocado numa empresa, num fundo ou num projeto.
      example: A fábrica recebeu um aporte de dez milhões.
      synonyms: [investimento, contribuição]
  family: [aportar]
  associated: [capital, sócio, fundo, investidor, recurso, verba, captação, financiamento, repasse]
subsídio:
  senses:
    ajuda:
      class: s.m.
      text: Ajuda em dinheiro que o governo dá para baratear um produto ou manter uma atividade.
      example: Sem subsídio, a passagem custaria o dobro.
      synonyms: [subvenção]
    salario:
      class: s.m.
      text: Salário de parlamentares, juízes e outras autoridades.
      example: Os vereadores aumentaram o próprio subsídio.
    informacao:
      class: s.m.
      text: Informação que serve de base a um estudo ou decisão.
      example: O censo dá subsídios para planejar escolas.
  family: [subsidiar]
  associated: [governo, incentivo, tarifa, verba, isenção, agricultura, crédito, desoneração, protecionismo]
sonegação:
  senses:
    impostos:
      class: s.f.
      text: Crime de esconder ganhos ou dar informações falsas para pagar menos imposto.
      example: A rede vendia sem nota e foi autuada por sonegação.
  family: [sonegar, sonegador]
  broader: [crime, fraude]
  associated: [imposto, fisco, evasão, multa, declaração]
  expression: [sonegação fiscal]
insolvência:
  senses:
    dividas:
      class: s.f.
      text: Situação de quem deve mais do que consegue pagar.
      example: A companhia aérea está à beira da insolvência.
      antonyms: [solvência]
  family: [insolvente]
  associated: [falência, dívida, credor, devedor, passivo, patrimônio, calote, bancarrota, liquidação]
oneroso:
  senses:
    caro:
      class: adj.
      text: Que traz muitos gastos ou obrigações pesadas.
      example: O contrato ficou oneroso demais para o município.
      synonyms: [caro, dispendioso, custoso]
      antonyms: [barato]
  family: [ônus, onerar, desonerar]
  associated: [custo, despesa, encargo, contrato, imposto, fardo, orçamento]
onerar:
  senses:
    encarecer:
      class: v.t.
      text: Fazer pesar mais gastos ou impostos sobre algo ou alguém.
      example: A nova taxa vai onerar os pequenos produtores.
      antonyms: [desonerar, aliviar]
  family: [ônus, oneroso, oneração]
  associated: [imposto, encargo, custo, tributar, encarecer, contribuinte, sobrecarregar]
tributário:
  senses:
    impostos:
      class: adj.
      text: Que diz respeito a impostos, taxas e contribuições cobrados pelo governo.
      example: O sistema tributário pesa mais sobre os pobres.
      synonyms: [fiscal]
  family: [tributo, tributar, tributação]
  associated: [imposto, alíquota, contribuinte, fisco, arrecadação]
  expression: [reforma tributária, carga tributária]
cambial:
  senses:
    moeda:
      class: adj.
      text: Que diz respeito à troca da moeda de um país pela de outro e ao preço dessa troca.
      example: A variação cambial encareceu o trigo.
  family: [câmbio, cambiar]
  associated: [dólar, moeda, cotação, desvalorização, exportação, importação, reserva]
  expression: [política cambial]
indexação:
  senses:
    reajuste:
      class: s.f.
      text: Reajuste automático de preços, salários ou contratos conforme a inflação ou outra referência.
      example: A indexação dos aluguéis prolonga a alta dos preços.
    catalogo:
      class: s.f.
      text: Registro organizado de textos ou páginas para que sejam achados numa busca.
      example: A biblioteca concluiu a indexação dos jornais.
  family: [indexar, indexador, índice]
  associated: [inflação, reajuste, correção, salário, aluguel, contrato, preço]
arrecadação:
  senses:
    impostos:
      class: s.f.
      text: Total de dinheiro que o governo recebe em impostos e taxas.
      example: A arrecadação federal cresceu em maio.
      synonyms: [receita]
    coleta:
      class: s.f.
      text: Coleta de dinheiro ou de doações para uma causa.
      example: A escola organizou uma arrecadação de agasalhos.
  family: [arrecadar, arrecadador]
  associated: [imposto, tributo, fisco, contribuinte, orçamento, erário, sonegação, alíquota]
isenção:
  senses:
    dispensa:
      class: s.f.
      text: Dispensa de pagar um imposto ou de cumprir uma obrigação.
      example: Quem ganha pouco tem isenção do imposto de renda.
    imparcialidade:
      class: s.f.
      text: Qualidade de quem julga sem favorecer nenhum lado.
      example: O caso foi apurado com isenção.
      synonyms: [imparcialidade, neutralidade]
  family: [isento, isentar]
  associated: [imposto, taxa, benefício, desoneração, imunidade, renda, gratuidade]
  expression: [isenção fiscal]
rombo:
  senses:
    prejuizo:
      class: s.m.
      text: Grande falta de dinheiro nas contas, por excesso de gastos ou por fraude.
      example: A auditoria achou um rombo bilionário.
      synonyms: [déficit, desfalque]
    buraco:
      class: s.m.
      text: Buraco grande, aberto com violência.
      example: A pedra abriu um rombo no casco.
  associated: [dívida, fraude, balanço, auditoria, caixa, orçamento, desvio, prejuízo, falência, contabilidade]
moratória:
  senses:
    divida:
      class: s.f.
      text: Suspensão ou adiamento do pagamento de uma dívida.
      example: Sem reservas, o país declarou moratória.
    pausa:
      class: s.f.
      text: Interrupção combinada de uma atividade por certo tempo.
      example: A moratória da pesca ajudou a salvar a espécie.
  family: [mora]
  associated: [dívida, credor, calote, prazo, renegociação, crise, juro, devedor, insolvência]
cartel:
  vowel: open
  senses:
    empresas:
      class: s.m.
      text: Acordo ilegal entre empresas concorrentes para combinar preços ou dividir clientes.
      example: Os postos foram multados por formação de cartel.
    trafico:
      class: s.m.
      text: Grande organização criminosa de tráfico de drogas.
      example: O cartel controlava a rota da fronteira.
  family: [cartelização]
  associated: [preço, concorrência, conluio, monopólio, oligopólio, licitação, mercado, truste, leniência]
oligopólio:
  senses:
    mercado:
      class: s.m.
      text: Situação em que poucas empresas dominam a venda de um produto ou serviço.
      example: O oligopólio na aviação mantém as passagens caras.
  associated: [monopólio, cartel, concorrência, concentração, mercado, preço, fusão, empresa, consumidor, regulação]
privatização:
  senses:
    venda:
      class: s.f.
      text: Venda de uma empresa do governo, ou do controle dela, a donos particulares.
      example: A privatização da companhia de água divide opiniões.
      synonyms: [desestatização]
      antonyms: [estatização]
  family: [privatizar, privado]
  associated: [estatal, leilão, concessão, venda, acionista, governo, investidor, liberalismo]
concessão:
  senses:
    servico:
      class: s.f.
      text: Direito que o governo dá a uma empresa de explorar um serviço ou bem público por certo tempo.
      example: A concessão da rodovia vale por trinta anos.
    recuo:
      class: s.f.
      text: Aquilo de que se abre mão para chegar a um acordo.
      example: Os dois lados fizeram concessões.
  family: [conceder, concessionária]
  associated: [leilão, contrato, pedágio, rodovia, licitação, outorga, tarifa, privatização]
superfaturamento:
  senses:
    cobranca:
      class: s.m.
      text: Cobrança de valor acima do real numa obra ou compra, em geral para desviar a diferença.
      example: Houve superfaturamento na compra das ambulâncias.
  family: [superfaturar, faturamento, fatura]
  associated: [fraude, licitação, propina, desvio, obra, auditoria, erário]
dissídio:
  senses:
    disputa:
      class: s.m.
      text: Disputa entre patrões e empregados levada à Justiça do Trabalho.
      example: Sem acordo, a greve foi a dissídio.
    reajuste:
      class: s.m.
      labels: [informal]
      text: Reajuste anual do salário de uma categoria.
      example: O dissídio deste ano foi de cinco por cento.
  associated: [sindicato, salário, greve, categoria, negociação, convenção, patrão, empregado, piso]
  expression: [dissídio coletivo]
defasagem:
  senses:
    atraso:
      class: s.f.
      text: Diferença que surge quando um valor ou nível fica para trás em relação ao que deveria acompanhar.
      example: Os servidores reclamam da defasagem dos salários.
      synonyms: [descompasso, atraso]
  family: [defasar, defasado, fase]
  associated: [reajuste, inflação, salário, preço, tabela, correção, perda]
retração:
  senses:
    queda:
      class: s.f.
      text: Diminuição do tamanho de algo ou do ritmo de uma atividade.
      example: A indústria teve retração no trimestre.
      synonyms: [recuo, contração, encolhimento]
      antonyms: [expansão]
  family: [retrair, retraído]
  associated: [recessão, consumo, produção, venda, crise, desaceleração, indústria, demanda]
rentabilidade:
  senses:
    ganho:
      class: s.f.
      text: Ganho que um investimento ou negócio dá em relação ao dinheiro aplicado.
      example: A rentabilidade do fundo superou a inflação.
      synonyms: [rendimento, retorno]
  family: [rentável, renda, render]
  associated: [lucro, juro, investimento, risco, poupança, liquidez, aplicação]
lastro:
  senses:
    garantia:
      class: s.m.
      text: Bem ou reserva que garante o valor de uma moeda, de um título ou de uma dívida.
      example: O banco vendia títulos sem lastro.
      synonyms: [garantia, respaldo]
    peso:
      class: s.m.
      text: Peso posto no fundo de um navio para lhe dar equilíbrio.
      example: O cargueiro usa água como lastro.
  family: [lastrear]
  associated: [ouro, reserva, moeda, título, ativo, emissão, crédito, patrimônio, solidez]
alavancar:
  senses:
    impulsionar:
      class: v.t.
      text: Dar impulso para que algo cresça ou avance.
      example: O calor alavancou as vendas de sorvete.
      synonyms: [impulsionar, estimular]
      antonyms: [frear]
  family: [alavanca, alavancagem]
  associated: [crescimento, venda, investimento, crédito, negócio, carreira, lucro, impulso]
austeridade:
  senses:
    gastos:
      class: s.f.
      text: Controle duro dos gastos, sobretudo os do governo, para equilibrar as contas.
      example: O pacote de austeridade congelou salários.
    rigor:
      class: s.f.
      text: Modo de ser sério, rígido e sem luxo.
      example: Os monges vivem com austeridade.
      synonyms: [sobriedade, severidade]
  family: [austero]
  associated: [corte, ajuste, orçamento, déficit, dívida, arrocho, contenção, contingenciamento]
  expression: [austeridade fiscal]
protecionismo:
  senses:
    barreiras:
      class: s.m.
      text: Política de dificultar a entrada de produtos estrangeiros para favorecer os do próprio país.
      example: O protecionismo europeu preocupa os pecuaristas.
  family: [protecionista, proteção, proteger]
  associated: [tarifa, importação, barreira, cota, sobretaxa, subsídio, alfândega]
sobretaxa:
  senses:
    adicional:
      class: s.f.
      text: Cobrança extra somada a um imposto ou a uma tarifa que já existe.
      example: O aço importado pagará sobretaxa.
      synonyms: [adicional]
  family: [sobretaxar, taxa, taxar]
  associated: [tarifa, imposto, importação, protecionismo, alíquota, retaliação, alfândega]
insumo:
  senses:
    producao:
      class: s.m.
      text: Cada material ou recurso usado para produzir uma mercadoria ou prestar um serviço.
      example: A falta de insumos atrasou a produção de vacinas.
  narrower: [matéria-prima, fertilizante, semente]
  associated: [produção, indústria, custo, fornecedor, energia, estoque, lavoura]
passivo:
  senses:
    dividas:
      class: s.m.
      labels: [economics]
      text: Total das dívidas e obrigações de uma empresa, pessoa ou governo.
      example: O clube acumula um passivo de um bilhão.
      antonyms: [ativo]
    inerte:
      class: adj.
      text: Que aceita o que acontece sem agir nem reagir.
      example: O time assistiu passivo à virada.
      synonyms: [inerte, apático]
  family: [passividade]
  associated: [dívida, balanço, credor, patrimônio, contabilidade, obrigação, insolvência]
  expression: [passivo trabalhista, passivo ambiental]
rotativo:
  senses:
    credito:
      class: s.m.
      text: Crédito de juros altos em que entra quem paga só uma parte da fatura do cartão.
      example: Pagou o mínimo e caiu no rotativo.
    revezamento:
      class: adj.
      text: Que gira ou que passa de um para outro, em revezamento.
      example: O país assumiu a presidência rotativa do bloco.
  family: [rotação, rotatividade]
  associated: [cartão, fatura, juro, dívida, parcelamento, inadimplência, banco]
  expression: [crédito rotativo]
abono:
  senses:
    extra:
      class: s.m.
      text: Quantia paga ao trabalhador além do salário normal.
      example: Os professores receberão um abono em dezembro.
      synonyms: [gratificação, bônus]
    falta:
      class: s.m.
      text: Perdão de uma falta ao trabalho ou à aula.
      example: O atestado garante o abono da falta.
  family: [abonar]
  associated: [salário, benefício, trabalhador, pagamento, saque, férias, remuneração, servidor]
  expression: [abono salarial]
estagflação:
  senses:
    crise:
      class: s.f.
      text: Situação em que os preços sobem muito enquanto a economia fica parada.
      example: A alta do petróleo reacendeu o medo de estagflação.
  family: [estagnação, inflação]
  associated: [desemprego, recessão, preço, juro, crise, carestia, produção, consumo]
calote:
  vowel: open
  senses:
    divida:
      class: s.m.
      text: Falta de pagamento de uma dívida, muitas vezes de propósito.
      example: Os investidores temem um calote da construtora.
  family: [caloteiro, calotear]
  associated: [dívida, credor, devedor, inadimplência, moratória, prejuízo]
  expression: [dar calote, levar calote]
