uai:
  senses:
    espanto:
      class: interj.
      labels: [slang, minas-gerais, goias]
      text: Mostra surpresa ou dúvida, ou reforça o que parece óbvio a quem fala.
      example: Uai, você já vai embora sem tomar café?
      synonyms: [ué, oxe, ora]
  associated: [sô, trem, nó, mineiro, bão]
sô:
  senses:
    vocativo:
      class: interj.
      labels: [slang, minas-gerais]
      text: Fecha a frase para chamar a atenção de quem ouve ou dar ênfase ao que se disse.
      example: Come mais um pão de queijo, sô!
  associated: [uai, trem, senhor, tchê, mineiro]
nó:
  senses:
    laco:
      class: s.m.
      text: Laço apertado que se faz cruzando as pontas de um fio ou de uma corda.
      example: Não consigo desfazer o nó do cadarço.
    dificuldade:
      class: s.m.
      labels: [figurative]
      text: Ponto mais difícil de um problema.
      example: O nó da questão é quem vai pagar a obra.
    velocidade:
      class: s.m.
      labels: [nautical]
      text: Medida da velocidade dos barcos, igual a uma milha marítima por hora.
      example: O veleiro seguia a oito nós.
    espanto:
      class: interj.
      labels: [slang, minas-gerais]
      text: Mostra espanto ou admiração, como um “nossa” encurtado.
      example: Nó, que doce de leite bom!
      synonyms: [nossa]
  associated: [corda, laço, amarrar, desatar, uai]
  expression: [nó na garganta, nó cego]
arredar:
  senses:
    afastar:
      class: v.t./i.
      labels: [informal, minas-gerais, south]
      text: Empurrar algo um pouco para o lado, ou chegar para lá a fim de abrir espaço.
      example: Arreda um pouquinho para eu sentar.
      synonyms: [afastar, deslocar]
      antonyms: [aproximar]
  associated: [empurrar, espaço, sô]
  expression: [não arredar pé]
bão:
  senses:
    bom:
      class: adj.
      labels: [slang, minas-gerais, goias]
      text: Que agrada ou vai bem, usado também sozinho como cumprimento.
      example: Ô cafezinho bão, sô!
      synonyms: [bom, joia]
      antonyms: [ruim]
  associated: [uai, sô, caipira]
  expression: [trem bão, bão demais da conta]
trem bão:
  senses:
    coisa-boa:
      class: loc.
      labels: [slang, minas-gerais, goias]
      text: Qualquer coisa que dá muito gosto, de uma comida a uma notícia.
      example: Trem bão é dormir com barulho de chuva.
      synonyms: [delícia, maravilha]
  associated: [trem, bão, uai, sô]
custoso:
  senses:
    dificil:
      class: adj.
      text: Que exige muito dinheiro, tempo ou esforço.
      example: A reforma foi longa e custosa.
      synonyms: [trabalhoso, dispendioso, árduo]
      antonyms: [fácil, barato]
    levado:
      class: adj.
      labels: [slang, goias, minas-gerais]
      text: Que dá trabalho por ser levado ou teimoso.
      example: Ô menino custoso, já subiu no telhado de novo!
      synonyms: [levado, arteiro, travesso]
      antonyms: [comportado]
  family: [custo, custar]
  associated: [esforço, pelejar, buliçoso]
garrado:
  senses:
    ocupado:
      class: adj.
      labels: [slang, minas-gerais]
      text: Preso no trabalho ou no trânsito, sem conseguir sair.
      example: Vou atrasar, estou garrado aqui no serviço.
      synonyms: [preso, atarefado, enrolado]
      antonyms: [livre]
  family: [agarrar]
  associated: [engarrafamento, trampo, atraso]
pelejar:
  senses:
    lutar:
      class: v.i.
      text: Lutar numa batalha ou por uma causa.
      example: Os dois exércitos pelejaram até o anoitecer.
      synonyms: [combater, batalhar]
    insistir:
      class: v.t./i.
      labels: [informal, minas-gerais, goias, northeast]
      text: Tentar muitas vezes e com esforço fazer algo difícil.
      example: Pelejei para abrir esse pote e não dei conta.
      synonyms: [insistir, penar, esforçar-se]
  family: [peleja]
  associated: [luta, custoso, labuta]
tem base:
  senses:
    incredulidade:
      class: loc.
      labels: [slang, goias, minas-gerais]
      text: Pergunta de quem acha algo tão absurdo que custa a acreditar.
      example: Trinta reais numa pamonha, tem base?
      synonyms: [onde já se viu]
  associated: [uai, absurdo, espanto, rensga]
pit dog:
  syllables: none
  senses:
    lanchonete:
      class: loc.
      labels: [informal, goias]
      text: Quiosque de rua ou de praça que vende sanduíches grandes até de madrugada.
      example: Depois da festa, todo mundo foi parar no pit dog.
  broader: [lanchonete]
  associated: [sanduíche, praça, maionese, larica]
rensga:
  senses:
    espanto:
      class: interj.
      labels: [slang, goias]
      text: Mostra espanto ou admiração por algo exagerado.
      example: Rensga, que tanto de pequi!
      synonyms: [nossa, caramba, eita]
  associated: [uai, tem base, espanto, goiano]
dar rata:
  senses:
    gafe:
      class: loc.
      labels: [slang, goias]
      text: Dizer ou fazer sem querer algo que causa vergonha.
      example: Dei rata e comentei da festa com quem não foi convidado.
      synonyms: [dar um fora, dar mancada]
  associated: [gafe, pagar mico, vacilo, climão]
tereré:
  senses:
    bebida:
      class: s.m.
      labels: [central-west]
      text: Bebida de erva-mate com água bem gelada, tomada com bomba numa roda de amigos.
      example: No fim da tarde a gente senta na calçada para tomar tereré.
  broader: [bebida]
  associated: [erva-mate, guampa, chimarrão, calor, pantanal]
tchá por deus:
  senses:
    espanto:
      class: loc.
      labels: [slang, central-west]
      text: Exclamação cuiabana de espanto, admiração ou reprovação.
      example: Tchá por Deus, quarenta e dois graus na sombra!
      synonyms: [meu deus, nossa]
  associated: [vôte, digoreste, espanto, cuiabano]
vôte:
  senses:
    repulsa:
      class: interj.
      labels: [slang, central-west, northeast]
      text: Mostra espanto misturado com medo ou repulsa.
      example: Vôte, que bicho feio é esse na parede?
      synonyms: [credo, cruzes]
  associated: [vixe, tchá por deus, susto, nojo]
digoreste:
  vowel: open
  senses:
    otimo:
      class: adj.
      labels: [slang, central-west]
      text: Muito bom ou muito habilidoso, no falar cuiabano.
      example: Esse pacu assado ficou digoreste.
      synonyms: [ótimo, excelente, bacana]
  associated: [tchá por deus, cuiabano, elogio, arretado]
baú:
  senses:
    caixa:
      class: s.m.
      text: Caixa grande com tampa, usada para guardar roupas e objetos.
      example: Achei as cartas da bisavó no fundo do baú.
      synonyms: [arca]
    onibus:
      class: s.m.
      labels: [slang, central-west]
      text: Ônibus urbano, na fala de Brasília.
      example: Perdi o baú e cheguei atrasado à aula.
      synonyms: [ônibus, busão]
  broader: [caixa]
  part: [tampa, fechadura]
  associated: [tesouro, pirata, sótão]
  expression: [golpe do baú, do fundo do baú]
pocar:
  senses:
    estourar:
      class: v.t./i.
      labels: [slang, espirito-santo, bahia]
      text: Arrebentar de repente, fazendo barulho.
      example: As crianças pocaram todas as bolas da festa.
      synonyms: [estourar, arrebentar, espocar]
    arrasar:
      class: v.i.
      labels: [slang, espirito-santo, bahia]
      text: Fazer muito sucesso ou sair-se muito bem.
      example: A banda pocou ontem na praia.
      synonyms: [arrasar, bombar]
  associated: [estouro, balão, pipoca, capixaba]
taruíra:
  senses:
    lagartixa:
      class: s.f.
      labels: [informal, espirito-santo]
      text: Pequeno réptil que anda pelas paredes das casas caçando insetos.
      example: Tem uma taruíra morando atrás do quadro.
      synonyms: [lagartixa, osga]
  broader: [réptil]
  associated: [parede, mosquito, capixaba]
pão de sal:
  senses:
    pao:
      class: loc.
      labels: [informal, minas-gerais, espirito-santo, bahia]
      text: O pãozinho de todo dia das padarias, de casca crocante e miolo branco.
      example: Traz seis pães de sal e um litro de leite.
      synonyms: [pão francês, cacetinho]
  broader: [pão]
  associated: [padaria, manteiga, café]
mermão:
  senses:
    vocativo:
      class: s.m.
      labels: [slang, rio-de-janeiro]
      text: Jeito de chamar alguém, em tom de amizade ou de desafio.
      example: Mermão, a praia hoje estava lotada.
      synonyms: [cara, mano, véi]
  family: [irmão]
  associated: [coé, caraca, carioca]
coé:
  senses:
    saudacao:
      class: interj.
      labels: [slang, rio-de-janeiro]
      text: Serve para cumprimentar um amigo ou, em outro tom, para reclamar de uma atitude.
      example: Coé, rapaziada, tudo tranquilo?
      synonyms: [e aí, salve]
  associated: [mermão, já é, cumprimento, cria]
caô:
  senses:
    mentira:
      class: s.m.
      labels: [slang, rio-de-janeiro]
      text: Mentira contada para enrolar ou impressionar alguém.
      example: Mandou um caô de que o celular tinha descarregado.
      synonyms: [mentira, lorota, papo furado, migué]
      antonyms: [papo reto]
  family: [caozeiro]
  associated: [enrolar, fanfic]
  expression: [sem caô]
sinistro:
  senses:
    assustador:
      class: adj.
      text: Que dá medo e parece anunciar uma desgraça.
      example: Um rangido sinistro vinha do porão.
      synonyms: [assustador, macabro, tenebroso]
    acidente:
      class: s.m.
      labels: [formal]
      text: Acidente ou dano que obriga o seguro a pagar uma indenização.
      example: Comunique o sinistro à seguradora o quanto antes.
    incrivel:
      class: adj.
      labels: [slang, rio-de-janeiro]
      text: Que impressiona por ser muito bom ou muito difícil.
      example: Essa garota é sinistra no futevôlei.
      synonyms: [brabo, irado, cabuloso]
  associated: [medo, sombrio, seguro, maneiro]
cabuloso:
  senses:
    impressionante:
      class: adj.
      labels: [slang, minas-gerais, central-west]
      text: Que impressiona ou assusta por ser fora do comum.
      example: Caiu uma chuva cabulosa ontem à noite.
      synonyms: [sinistro, impressionante, brabo]
  associated: [nó, véi, espanto, baita]
sangue bom:
  senses:
    confiavel:
      class: loc.
      labels: [slang, southeast]
      text: Pessoa simpática e leal, com quem se pode contar.
      example: O porteiro é sangue bom e guardou minha encomenda.
      synonyms: [gente boa, gente fina]
      antonyms: [vacilão]
  associated: [parça, firmeza, lealdade, bacano]
já é:
  senses:
    combinado:
      class: loc.
      labels: [slang, rio-de-janeiro]
      text: Resposta de quem aceita na hora um convite ou uma proposta.
      example: Praia amanhã cedo? Já é!
      synonyms: [combinado, fechado, demorou, beleza]
  associated: [partiu, bora, coé, topar]
meter o pé:
  senses:
    sair:
      class: loc.
      labels: [slang, rio-de-janeiro]
      text: Ir embora de um lugar sem demora.
      example: Vou meter o pé antes que o metrô feche.
      synonyms: [vazar, dar no pé, cair fora, bazar]
      antonyms: [ficar]
  associated: [falou, pressa, despedida, sair de fininho]
bonde:
  senses:
    veiculo:
      class: s.m.
      labels: [brazil]
      text: Veículo elétrico de passageiros que anda sobre trilhos pelas ruas.
      example: O bonde sobe a ladeira bem devagar.
      synonyms: [elétrico]
    turma:
      class: s.m.
      labels: [slang, rio-de-janeiro]
      text: Grupo de amigos que andam sempre juntos.
      example: Chegou ao baile com o bonde todo.
      synonyms: [turma, galera, tropa]
  broader: [veículo]
  associated: [trilho, motorneiro, funk, cria]
  expression: [pegar o bonde andando, perder o bonde]
sacolé:
  senses:
    gelado:
      class: s.m.
      labels: [informal, rio-de-janeiro]
      text: Picolé sem palito, congelado dentro de um saquinho de plástico.
      example: Comprei um sacolé de manga na saída da escola.
      synonyms: [geladinho, dindim, chupe-chupe]
  associated: [picolé, verão, suco, praia]
pela-saco:
  senses:
    chato:
      class: s.2g.
      labels: [slang, pejorative, rio-de-janeiro]
      text: Pessoa chata, que bajula ou vive atrás dos outros para ser aceita.
      example: Lá vem aquele pela-saco se meter na conversa.
      synonyms: [mala, puxa-saco, chato]
  associated: [mané, vacilão, encher o saco, bajular]
truta:
  senses:
    peixe:
      class: s.f.
      text: Peixe de rios frios e limpos, parente do salmão.
      example: Na serra comemos truta com amêndoas.
    amigo:
      class: s.2g.
      labels: [slang, sao-paulo]
      text: Amigo de toda a confiança.
      example: Esse aí é meu truta desde a escola.
      synonyms: [parça, mano, camarada]
  broader: [peixe]
  associated: [salmão, rio, quebrada, firmeza]
mó:
  senses:
    pedra:
      class: s.f.
      text: Pedra redonda e pesada que gira para triturar os grãos no moinho.
      example: A água do riacho fazia girar a mó.
    muito:
      class: adv.
      labels: [slang, southeast]
      text: Forma encurtada de “maior”, usada para dar força ao que se diz.
      example: O filme é mó legal, você tem que ver.
      synonyms: [muito, super, tri, bué]
  family: [moer]
  whole: [moinho]
  associated: [farinha, baita, da hora]
firmeza:
  senses:
    seguranca:
      class: s.f.
      text: Qualidade do que não treme, não cede nem hesita.
      example: Segure o volante com firmeza.
      synonyms: [segurança, solidez, determinação]
      antonyms: [hesitação, fraqueza]
    saudacao:
      class: interj.
      labels: [slang, sao-paulo]
      text: Serve para perguntar se está tudo bem ou para dizer que está combinado.
      example: E aí, mano, firmeza?
      synonyms: [beleza, suave, joia]
  family: [firme, firmar]
  associated: [convicção, truta, sangue bom]
tá ligado:
  senses:
    entendeu:
      class: loc.
      labels: [slang, brazil]
      text: Pergunta feita no meio da conversa para conferir se o outro está entendendo.
      example: Eu só queria um pouco de sossego, tá ligado?
      synonyms: [entendeu, sacou, sabe]
  associated: [tlgd, mano, tipo, visse]
bolacha:
  senses:
    biscoito:
      class: s.f.
      text: Massa achatada e crocante, doce ou salgada, assada no forno.
      example: Molhou a bolacha no café com leite.
      synonyms: [biscoito]
    tapa:
      class: s.f.
      labels: [slang, brazil]
      text: Tapa dado no rosto com a mão aberta.
      example: Na cena final, a mocinha dá uma bolacha no vilão.
      synonyms: [bofetada, tabefe, tapa]
  family: [bolachada]
  associated: [recheio, pacote, lanche, farelo]
  expression: [última bolacha do pacote]
farol:
  vowel: open
  senses:
    torre:
      class: s.m.
      text: Torre à beira-mar com uma luz forte que orienta os navios.
      example: O farol da ilha pisca a noite inteira.
    carro:
      class: s.m.
      text: Cada uma das luzes da frente de um veículo.
      example: Acenda os faróis antes de entrar no túnel.
    semaforo:
      class: s.m.
      labels: [informal, sao-paulo]
      text: Aparelho de luzes vermelha, amarela e verde que controla o trânsito.
      example: Vire à direita no segundo farol.
      synonyms: [semáforo, sinal, sinaleira]
  family: [faroleiro, farolete]
  associated: [luz, navio, costa, carro, cruzamento]
holerite:
  senses:
    contracheque:
      class: s.m.
      labels: [sao-paulo]
      text: Documento que mostra o salário do mês e tudo o que foi descontado dele.
      example: A imobiliária pediu os três últimos holerites.
      synonyms: [contracheque]
  broader: [comprovante]
  associated: [salário, desconto, trampo, pagamento]
guia:
  senses:
    pessoa:
      class: s.2g.
      text: Pessoa que mostra o caminho e explica os lugares aos visitantes.
      example: A guia nos levou até a cachoeira.
      synonyms: [cicerone]
    manual:
      class: s.m.
      text: Livro ou página com instruções e informações práticas.
      example: Comprei um guia das aves do cerrado.
      synonyms: [manual, roteiro]
    documento:
      class: s.f.
      text: Formulário usado para pagar uma taxa ou autorizar um serviço.
      example: Leve a guia do exame ao laboratório.
    meio-fio:
      class: s.f.
      labels: [informal, sao-paulo]
      text: Borda de pedra ou de concreto que separa a calçada da rua.
      example: Raspei a roda na guia ao estacionar.
      synonyms: [meio-fio]
  family: [guiar, cão-guia]
  associated: [turista, excursão, mapa, calçada]
moscar:
  senses:
    distrair:
      class: v.i.
      labels: [slang, sao-paulo]
      text: Ficar distraído quando era preciso prestar atenção.
      example: Mosquei e desci na estação errada.
      synonyms: [bobear, dar mole, dormir no ponto, comer mosca]
  family: [mosca]
  associated: [vacilo, brisar, distração]
pebolim:
  senses:
    jogo:
      class: s.m.
      labels: [sao-paulo, parana]
      text: Futebol de mesa jogado com bonecos presos a barras que giram.
      example: No pebolim não vale ficar rodando os bonecos.
      synonyms: [totó, fla-flu, matraquilhos]
  broader: [jogo]
  associated: [futebol, sinuca, boteco, recreio]
bexiga:
  senses:
    orgao:
      class: s.f.
      text: Órgão em forma de bolsa onde a urina fica guardada até sair do corpo.
      example: O exame é feito com a bexiga cheia.
    balao:
      class: s.f.
      labels: [informal, sao-paulo]
      text: Bola de borracha fina que se enche de ar para enfeitar festas.
      example: Enchi cem bexigas para o aniversário e fiquei tonto.
      synonyms: [balão]
  broader: [órgão]
  associated: [urina, rim, uretra, aniversário]
