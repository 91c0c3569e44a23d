dois:
  senses:
    quantidade:
      class: num.
      text: Um mais um; a quantidade que forma um par.
      example: Pedi dois pastéis e um caldo de cana.
    algarismo:
      class: s.m.
      text: O algarismo 2, ou a carta ou a nota que tem esse valor.
      example: Só me faltava um dois de copas para bater.
  family: [duplo, dobro, dupla, dueto, doze, duzentos]
  broader: [número]
  associated: [segundo, par, casal, ambos, metade]
  expression: [a dois, matar dois coelhos com uma cajadada só]
três:
  senses:
    quantidade:
      class: num.
      text: Dois mais um; a quantidade de lados de um triângulo.
      example: A receita leva três ovos.
    algarismo:
      class: s.m.
      text: O algarismo 3, ou a carta ou a nota que tem esse valor.
      example: Esse seu três está parecendo um oito.
  family: [terceiro, triplo, trio, terço, treze, trinta, trezentos]
  broader: [número]
  associated: [triângulo, trimestre, tripé, trilogia, ímpar]
  expression: [a três por dois]
quatro:
  senses:
    quantidade:
      class: num.
      text: Três mais um; a quantidade de estações do ano.
      example: Reservei uma mesa para quatro pessoas.
    algarismo:
      class: s.m.
      text: O algarismo 4, ou a carta ou a nota que tem esse valor.
      example: Tirou um quatro em química e ficou de recuperação.
  family: [quarto, quádruplo, quarteto, quatorze, quarenta, quatrocentos]
  broader: [número]
  associated: [quadrado, quadrúpede, quadra, par]
  expression: [aos quatro ventos, entre quatro paredes, a quatro mãos]
cinco:
  senses:
    quantidade:
      class: num.
      text: Quatro mais um; a quantidade de dedos de uma mão.
      example: Me espera, que eu desço em cinco minutos.
    algarismo:
      class: s.m.
      text: O algarismo 5, ou a carta ou a nota que tem esse valor.
      example: Preciso de um cinco no dado para ganhar.
  family: [quinto, quíntuplo, quinteto, quinze, cinquenta, quinhentos]
  broader: [número]
  associated: [pentágono, quina, quinquênio, pentacampeão, dedo, ímpar]
  expression: [cinco estrelas]
seis:
  senses:
    quantidade:
      class: num.
      text: Cinco mais um; a quantidade de faces de um dado.
      example: A padaria abre às seis da manhã.
      synonyms: [meia dúzia]
    algarismo:
      class: s.m.
      text: O algarismo 6, ou a carta ou a nota que tem esse valor.
      example: De cabeça para baixo, o seis vira nove.
  family: [sexto, sêxtuplo, sexteto, dezesseis, sessenta, seiscentos]
  broader: [número]
  associated: [meia, hexágono, semestre, sena, dado, par]
  expression: [trocar seis por meia dúzia]
sete:
  vowel: open
  senses:
    quantidade:
      class: num.
      text: Seis mais um; a quantidade de dias de uma semana.
      example: Dizem que gato tem sete vidas.
    algarismo:
      class: s.m.
      text: O algarismo 7, ou a carta ou a nota que tem esse valor.
      example: Com um sete na última prova, eu passo de ano.
  family: [sétimo, sétuplo, septeto, dezessete, setenta, setecentos]
  broader: [número]
  associated: [semana, heptágono, arco-íris, ímpar]
  expression: [pintar o sete, a sete chaves, bicho de sete cabeças]
oito:
  senses:
    quantidade:
      class: num.
      text: Sete mais um; a quantidade de patas de uma aranha.
      example: A pizza grande vem com oito pedaços.
    algarismo:
      class: s.m.
      text: O algarismo 8, ou aquilo que tem sua forma ou seu valor.
      example: A patinadora desenhou um oito no gelo.
  family: [oitavo, oitava, octeto, dezoito, oitenta, oitocentos]
  broader: [número]
  associated: [octógono, polvo, aranha, par, sete, nove]
  expression: [oito ou oitenta]
nove:
  vowel: open
  senses:
    quantidade:
      class: num.
      text: Oito mais um; a quantidade de meses que dura uma gravidez.
      example: Minha sobrinha faz nove anos amanhã.
    algarismo:
      class: s.m.
      text: O algarismo 9, ou a carta ou a nota que tem esse valor.
      example: Faltou um nove no começo do telefone.
  family: [nono, dezenove, noventa, novecentos, novena]
  broader: [número]
  associated: [eneágono, ímpar, oito, dez, gestação]
  expression: [prova dos nove, noves fora, camisa nove]
dez:
  vowel: open
  senses:
    quantidade:
      class: num.
      text: Nove mais um; a quantidade de dedos das duas mãos.
      example: A escola fica a dez minutos daqui.
    nota:
      class: s.m.
      text: A nota mais alta que se costuma dar numa prova.
      example: Ela tirou um dez em história.
    excelente:
      class: adj.
      labels: [informal, brazil]
      text: Que é muito bom ou muito agradável.
      example: Sua avó é dez, adorei conversar com ela.
      synonyms: [ótimo, excelente]
  family: [décimo, dezena, década, decimal, dezesseis, dezoito]
  broader: [número]
  associated: [decágono, dedo, cem, par]
  expression: [nota dez, camisa dez, contar até dez]
mil:
  senses:
    quantidade:
      class: num.
      text: Dez vezes cem; a quantidade de metros de um quilômetro.
      example: O conserto do carro ficou em mil reais.
    muitos:
      class: num.
      labels: [figurative]
      text: Em quantidade muito grande, que nem se conta.
      example: Já te pedi mil vezes para fechar esse portão.
      synonyms: [inúmeros, incontáveis]
  family: [milhar, milésimo, milênio, milenar, milheiro, milhão]
  broader: [número]
  associated: [cem, quilo, quilômetro, tonelada]
  expression: [a mil, a mil por hora, às mil maravilhas]
milhão:
  senses:
    quantidade:
      class: num.
      text: Mil vezes mil; escreve-se com o algarismo 1 seguido de seis zeros.
      example: A cidade já passou de um milhão de habitantes.
    muitos:
      class: s.m.
      labels: [figurative]
      text: Quantidade enorme, dita com exagero.
      example: Tenho um milhão de coisas para fazer hoje.
      synonyms: [infinidade, monte]
  family: [mil, milionário, milionésimo, multimilionário, milhar]
  broader: [número]
  associated: [bilhão, trilhão, fortuna, loteria, prêmio, cifra, zero]
  expression: [um em um milhão]
primeiro:
  senses:
    ordem:
      class: num.
      text: Que vem antes de todos os outros no tempo, no espaço ou numa lista.
      example: Ainda me lembro do meu primeiro dia de aula.
      synonyms: [inicial]
      antonyms: [último, derradeiro]
    antes:
      class: adv.
      text: Antes de qualquer outra coisa ou pessoa.
      example: Primeiro lave as mãos, depois venha comer.
      synonyms: [antes, primeiramente]
      antonyms: [depois]
    principal:
      class: adj.
      text: Que é o melhor ou o mais importante de um grupo.
      example: Ela sempre foi a primeira aluna da turma.
      synonyms: [melhor, principal]
  family: [primário, primazia, primogênito, primeiro-ministro, primeira-dama]
  associated: [um, segundo, começo, estreia, pioneiro, campeão]
  expression: [de primeira, à primeira vista, em primeira mão, primeiros socorros]
segundo:
  senses:
    ordem:
      class: num.
      text: Que vem logo depois do primeiro.
      example: Moro no segundo andar.
    tempo:
      class: s.m.
      text: Cada uma das sessenta partes iguais em que se divide um minuto.
      example: Esquente o leite por trinta segundos.
    instante:
      class: s.m.
      text: Tempo muito curto.
      example: Espera um segundo, que eu já abro.
      synonyms: [instante, momento, átimo]
    conforme:
      class: prep.
      text: Indica de quem ou de onde vem uma informação.
      example: Segundo a previsão, vai chover à tarde.
      synonyms: [conforme, de acordo com, consoante]
  family: [secundário, segunda-feira, milissegundo]
  associated: [dois, primeiro, terceiro, vice, minuto, relógio, cronômetro]
  expression: [de segunda mão, segundas intenções, em segundo plano, fração de segundo]
terceiro:
  senses:
    ordem:
      class: num.
      text: Que vem logo depois do segundo.
      example: É a terceira vez que o telefone toca.
    outra-pessoa:
      class: s.m.
      text: Pessoa de fora, que não faz parte de uma conversa, de um acordo ou de uma disputa.
      example: Não gostei de saber da novidade por terceiros.
  family: [três, terço, terça-feira, terciário, terceirizar, terceirizado]
  associated: [primeiro, segundo, quarto, bronze, pódio]
  expression: [terceira idade, terceira pessoa, terceiro setor]
metade:
  senses:
    parte:
      class: s.f.
      text: Cada uma das duas partes iguais em que algo se divide.
      example: Quer metade do meu sanduíche?
      antonyms: [dobro]
    meio:
      class: s.f.
      text: Ponto que fica à mesma distância do começo e do fim.
      example: Dormi na metade do filme.
      synonyms: [meio]
  family: [cara-metade]
  broader: [fração, parte]
  narrower: [hemisfério, semicírculo]
  whole: [todo]
  associated: [dividir, repartir, dois, terço, inteiro]
  expression: [pela metade, metade da laranja]
resto:
  vowel: open
  senses:
    restante:
      class: s.m.
      text: Aquilo que fica depois que uma parte foi tirada, usada ou mencionada.
      example: Leve estas caixas, que eu cuido do resto.
      synonyms: [restante, sobra, remanescente]
    sobras:
      class: s.m.
      text: Aquilo que sobra de uma comida ou de algo que foi destruído.
      example: Os restos do almoço viraram uma bela sopa.
      synonyms: [sobra, resíduo, sobejo]
    divisao:
      class: s.m.
      labels: [mathematics]
      text: Número que sobra numa divisão que não é exata.
      example: Sete dividido por dois dá três, com resto um.
  family: [restar]
  broader: [parte]
  narrower: [migalha, retalho, troco, entulho, borra]
  associated: [sobrar, lixo, vestígio, reaproveitar, divisão]
  expression: [de resto, restos mortais]
pedaço:
  senses:
    parte:
      class: s.m.
      text: Parte cortada, quebrada ou separada de alguma coisa.
      example: O primeiro pedaço do bolo vai para a vovó.
      synonyms: [parte, porção, fragmento, naco, bocado]
    trecho:
      class: s.m.
      text: Parte de um caminho, de uma história ou de um período.
      example: Só ouvi um pedaço da conversa.
      synonyms: [trecho]
    vizinhanca:
      class: s.m.
      labels: [informal, brazil]
      text: Lugar onde alguém mora ou que costuma frequentar.
      example: Tem gente nova no pedaço.
      synonyms: [área, vizinhança]
  family: [despedaçar, despedaçado, espedaçar]
  narrower: [fatia, caco, lasca, retalho, migalha, posta]
  whole: [todo]
  associated: [cortar, quebrar, repartir]
  expression: [caindo aos pedaços, passar um mau pedaço]
maioria:
  senses:
    maior-parte:
      class: s.f.
      text: A parte mais numerosa de um grupo.
      example: A maioria dos alunos vem a pé para a escola.
      synonyms: [maior parte, grosso]
      antonyms: [minoria]
    votos:
      class: s.f.
      labels: [politics]
      text: Quantidade de votos suficiente para vencer, ou o grupo que tem esses votos.
      example: O prefeito não tem maioria na câmara.
      antonyms: [minoria]
  family: [maior, majoritário, majoritariamente]
  broader: [parte]
  associated: [metade, votação, eleição, democracia, consenso, unanimidade, predominar]
  expression: [maioria absoluta, maioria simples, na maioria das vezes]
tamanho:
  senses:
    dimensao:
      class: s.m.
      text: O quanto uma coisa é grande ou pequena.
      example: Olha o tamanho dessa melancia!
      synonyms: [dimensão, porte, grandeza, extensão]
    roupa:
      class: s.m.
      text: Cada uma das medidas em que se vendem roupas e calçados.
      example: Tem essa camisa num tamanho maior?
      synonyms: [número, manequim]
    tao-grande:
      class: adj.
      text: Tão grande ou tão intenso.
      example: Nunca vi tamanha confusão por causa de um bolo.
      synonyms: [tanto]
  narrower: [altura, largura, comprimento, volume, estatura]
  associated: [medir, grande, pequeno, médio, crescer, caber, régua]
  expression: [tamanho família, tamanho natural, sem tamanho]
metro:
  vowel: open
  senses:
    unidade:
      class: s.m.
      text: Unidade usada para medir comprimentos, mais ou menos do tamanho de um passo bem largo de adulto.
      example: A piscina tem vinte e cinco metros.
    instrumento:
      class: s.m.
      text: Régua ou fita de cem centímetros, usada para tirar medidas.
      example: O marceneiro tirou o metro do bolso e mediu o vão.
    verso:
      class: s.m.
      labels: [arts]
      text: Medida de um verso, dada pelo número de sílabas.
      example: O cordel costuma usar o metro de sete sílabas.
      synonyms: [métrica]
  family: [métrico, metragem, quilômetro]
  broader: [unidade, medida]
  part: [centímetro, milímetro, decímetro]
  associated: [medir, comprimento, altura, distância, trena]
  expression: [metro quadrado, metro cúbico]
unidade:
  senses:
    item:
      class: s.f.
      text: Cada objeto de um conjunto, contado sozinho.
      example: A caixa de bombons vem com doze unidades.
      synonyms: [peça, item, exemplar]
    medida:
      class: s.f.
      text: Quantidade fixa que serve de padrão para medir outras.
      example: O litro é uma unidade de volume.
    estabelecimento:
      class: s.f.
      text: Cada parte de uma organização que funciona em lugar próprio.
      example: A escola abriu uma unidade no nosso bairro.
      synonyms: [filial, posto]
    uniao:
      class: s.f.
      text: Qualidade do que forma um todo, sem divisões.
      example: A treinadora fez de tudo para manter a unidade do grupo.
      synonyms: [união, coesão]
      antonyms: [divisão, desunião]
  family: [um, único, unitário, unir, unificar]
  whole: [conjunto, dezena, dúzia, centena]
  associated: [contar, metro, litro, grama]
  expression: [unidade de medida, unidade de terapia intensiva]
série:
  senses:
    sequencia:
      class: s.f.
      text: Conjunto de coisas do mesmo tipo que vêm uma depois da outra.
      example: O médico pediu uma série de exames.
      synonyms: [sequência, sucessão, cadeia]
    programa:
      class: s.f.
      text: História filmada e contada em vários episódios, com os mesmos personagens.
      example: Vimos a série inteira num fim de semana.
      synonyms: [seriado]
    escola:
      class: s.f.
      labels: [brazil]
      text: Cada um dos anos em que se divide o ensino na escola.
      example: Somos amigas desde a quinta série.
      synonyms: [ano]
    divisao:
      class: s.f.
      labels: [sport]
      text: Cada um dos níveis em que se agrupam os times de um campeonato.
      example: O time da cidade subiu para a série B.
      synonyms: [divisão]
  family: [serial, seriar, minissérie]
  broader: [conjunto]
  associated: [ordem, lista, coleção, episódio, temporada, elenco, novela]
  expression: [fora de série, em série, número de série]
máximo:
  senses:
    maior:
      class: adj.
      text: Que é o maior de todos ou o maior possível.
      example: A velocidade máxima nesta rua é de quarenta por hora.
      synonyms: [supremo, extremo, sumo]
      antonyms: [mínimo]
    limite:
      class: s.m.
      text: O ponto mais alto a que algo pode chegar.
      example: Ligou o ventilador no máximo e foi dormir.
      synonyms: [limite, teto, auge]
      antonyms: [mínimo]
    excelente:
      class: s.m.
      labels: [informal]
      text: Pessoa ou coisa que se acha boa demais.
      example: As crianças acharam o passeio o máximo.
  family: [maximizar, maximização, máxima]
  associated: [maior, recorde, pico, topo, lotação, capacidade, superlativo]
  expression: [no máximo, ao máximo, dar o máximo, achar-se o máximo]
final:
  senses:
    fim:
      class: s.m.
      text: A última parte de algo, aquela em que tudo termina.
      example: Não me conta o final do livro!
      synonyms: [fim, desfecho, término, conclusão, encerramento]
      antonyms: [começo, início, princípio]
    ultimo:
      class: adj.
      text: Que vem por último e encerra o assunto.
      example: A palavra final é sempre da minha mãe.
      synonyms: [último, derradeiro, definitivo]
      antonyms: [inicial, primeiro]
    decisao:
      class: s.f.
      labels: [sport]
      text: Última disputa de um campeonato, que decide quem é o campeão.
      example: A final foi decidida nos pênaltis.
      synonyms: [decisão]
  family: [finalizar, finalmente, finalista, semifinal, afinal]
  narrower: [epílogo]
  associated: [acabar, terminar, despedida, resultado, campeão]
  expression: [final feliz, final de semana, reta final, ponto final, no final das contas]
falta:
  senses:
    carencia:
      class: s.f.
      text: Situação em que não se tem algo necessário, ou não se tem o bastante.
      example: A horta secou por falta de chuva.
      synonyms: [carência, escassez, ausência, insuficiência]
      antonyms: [excesso, sobra, abundância, fartura]
    ausencia:
      class: s.f.
      text: O fato de alguém não estar onde era esperado.
      example: Chegou depois da chamada e levou falta.
      synonyms: [ausência]
      antonyms: [presença]
    esporte:
      class: s.f.
      labels: [sport]
      text: Jogada contra as regras, punida pelo árbitro.
      example: O zagueiro fez falta na entrada da área.
      synonyms: [infração]
    erro:
      class: s.f.
      text: Ação que vai contra um dever ou uma norma.
      example: Dormir no plantão é uma falta grave.
      synonyms: [erro, falha, deslize]
  family: [faltar, faltoso, faltante]
  narrower: [seca, apagão, desabastecimento]
  associated: [necessidade, precisar, saudade, lacuna, pênalti]
  expression: [sentir falta, fazer falta, sem falta, falta de ar, na falta de]
