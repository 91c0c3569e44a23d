foto:
  vowel: open
  senses:
    imagem:
      class: s.f.
      text: Imagem de um instante, registrada por uma câmera ou por um celular.
      example: Junta todo mundo aí para eu tirar uma foto.
      synonyms: [fotografia, retrato]
  family: [fotografar, fotógrafo, fotográfico, fotogênico]
  broader: [imagem]
  collective: [álbum]
  associated: [câmera, celular, pose, sorriso, porta-retratos, lembrança, filtro]
  expression: [tirar foto, foto de perfil, sair bem na foto]
jantar:
  senses:
    refeicao:
      class: s.m.
      text: Refeição principal da noite.
      example: Hoje o jantar é sopa de legumes.
      synonyms: [janta]
    comer:
      class: v.t./i.
      text: Fazer a refeição da noite.
      example: Lá em casa a gente janta às sete.
      synonyms: [cear]
  broader: [refeição]
  part: [entrada, prato principal, sobremesa]
  associated: [almoço, ceia, noite, mesa, sopa, restaurante, cozinhar, convidado]
  expression: [sala de jantar, jantar fora, jantar à luz de velas]
viagem:
  senses:
    deslocamento:
      class: s.f.
      text: Ida a um lugar distante, com o tempo que se passa no caminho e por lá.
      example: A viagem de barco até Manaus leva cinco dias.
      synonyms: [jornada]
    carga:
      class: s.f.
      text: Cada ida de um ponto a outro para levar alguma coisa.
      example: Subi com todas as compras numa viagem só.
    absurdo:
      class: s.f.
      labels: [slang, brazil]
      text: Ideia sem pé na realidade.
      example: Achar que o gato entende inglês é muita viagem.
      synonyms: [delírio, fantasia, maluquice]
  family: [viajar, viajante, viajado]
  narrower: [excursão, cruzeiro, expedição, turnê, romaria]
  part: [ida, volta, escala]
  associated: [mala, passagem, férias, destino, roteiro]
  expression: [boa viagem, para viagem, perder a viagem, marinheiro de primeira viagem]
programa:
  senses:
    atracao:
      class: s.m.
      text: Cada uma das atrações transmitidas pela televisão ou pelo rádio.
      example: Meu pai não perde aquele programa de culinária.
      synonyms: [atração]
    lazer:
      class: s.m.
      text: Aquilo que se combina fazer para se divertir.
      example: Praia de manhã e cinema à noite é o programa perfeito.
      synonyms: [passeio, rolê]
    plano:
      class: s.m.
      text: Conjunto organizado de ações ou de assuntos previstos por um governo, um curso ou um evento.
      example: A prefeitura lançou um programa de hortas nas escolas.
      synonyms: [plano, projeto]
    computador:
      class: s.m.
      labels: [technology]
      text: Conjunto de instruções que faz um computador realizar uma tarefa.
      example: Instalei um programa para editar vídeos.
      synonyms: [aplicativo, software]
  family: [programar, programação, programador, reprogramar]
  narrower: [telejornal, novela, seriado]
  part: [quadro, bloco]
  associated: [televisão, rádio, apresentador, audiência, canal]
  expression: [programa de auditório, programa de governo]
lista:
  senses:
    relacao:
      class: s.f.
      text: Série de nomes ou de coisas escritos um depois do outro.
      example: Fui ao mercado e esqueci a lista em casa.
      synonyms: [relação, listagem, rol]
  family: [listar, alistar]
  narrower: [catálogo, índice, cardápio, inventário]
  part: [item, tópico]
  associated: [anotar, riscar, conferir, ordem]
  expression: [lista de compras, lista de espera, lista de chamada]
celular:
  senses:
    telefone:
      class: s.m.
      labels: [brazil]
      text: Telefone sem fio que se leva no bolso e serve também para tirar fotos e usar a internet.
      example: Meu celular ficou sem bateria no meio da conversa.
      synonyms: [telemóvel]
    biologia:
      class: adj.
      labels: [biology]
      text: Que diz respeito às unidades minúsculas de que são feitos os seres vivos.
      example: A aula de hoje é sobre divisão celular.
  family: [célula]
  broader: [telefone, aparelho]
  part: [tela, bateria, câmera, chip]
  associated: [aplicativo, mensagem, ligação, carregador, internet, sinal, operadora, notificação]
máquina:
  senses:
    aparelho:
      class: s.f.
      text: Conjunto de peças que usa energia para fazer um trabalho no lugar das pessoas ou para ajudá-las.
      example: A fábrica comprou uma máquina que embala mil biscoitos por minuto.
      synonyms: [aparelho, equipamento, engenho]
    organizacao:
      class: s.f.
      labels: [figurative]
      text: Conjunto de órgãos e de pessoas que fazem funcionar um governo ou uma grande organização.
      example: O candidato prometeu modernizar a máquina pública.
      synonyms: [estrutura, aparato]
    pessoa:
      class: s.f.
      labels: [informal]
      text: Pessoa que produz muito e parece nunca se cansar.
      example: Essa atacante é uma máquina de fazer gols.
  family: [maquinista, maquinal, maquinismo]
  narrower: [robô, computador, trator, guindaste, tear]
  part: [motor, engrenagem, alavanca, peça]
  collective: [maquinário]
  associated: [fábrica, automático]
  expression: [máquina de lavar, máquina de costura, máquina do tempo]
cartão:
  senses:
    pagamento:
      class: s.m.
      text: Pequeno retângulo de plástico usado para pagar, sacar dinheiro ou se identificar.
      example: Vai pagar em dinheiro ou no cartão?
    mensagem:
      class: s.m.
      text: Pedaço de papel grosso em que se escreve uma mensagem ou se imprime um contato.
      example: As flores vieram com um cartão sem assinatura.
    punicao:
      class: s.m.
      labels: [sport]
      text: Retângulo amarelo ou vermelho que o árbitro mostra para advertir ou expulsar um jogador.
      example: Levou cartão por reclamar demais.
  family: [carta, cartolina, cartela, cartão-postal]
  narrower: [cartão de crédito, cartão de débito]
  part: [chip, tarja]
  associated: [banco, senha, fatura, limite, carteira, parcelar]
  expression: [cartão de visita, cartão vermelho, bater cartão]
computador:
  senses:
    maquina:
      class: s.m.
      text: Máquina eletrônica que guarda informações e roda programas, usada para trabalhar, estudar e jogar.
      example: O computador travou antes de eu salvar o trabalho.
      synonyms: [micro]
  family: [computar, computação, computacional, computadorizado]
  broader: [máquina, aparelho]
  narrower: [notebook, servidor]
  part: [teclado, monitor, mouse, processador, memória]
  associated: [internet, programa, arquivo, informática, digitar]
  expression: [computador de bordo]
faculdade:
  senses:
    escola:
      class: s.f.
      text: Escola de nível superior, ou o curso que se faz nela para ter uma profissão.
      example: Ela entrou na faculdade de veterinária aos quarenta anos.
      synonyms: [curso superior, graduação]
    capacidade:
      class: s.f.
      labels: [formal]
      text: Capacidade natural de fazer alguma coisa, como pensar ou falar.
      example: Aos cem anos, conserva todas as faculdades mentais.
      synonyms: [capacidade, aptidão, dom]
  family: [facultar, facultativo]
  broader: [escola, instituição]
  whole: [universidade]
  associated: [vestibular, calouro, universitário, diploma, formatura, semestre, estágio, professor]
  expression: [fazer faculdade, trancar a faculdade]
banho:
  senses:
    higiene:
      class: s.m.
      text: Lavagem do corpo inteiro com água, em geral com sabonete.
      example: Nada como um banho quente depois de um dia puxado.
    lazer:
      class: s.m.
      text: Tempo que se passa dentro da água ou ao sol, por prazer ou por saúde.
      example: Terminamos a trilha com um banho de cachoeira.
    camada:
      class: s.m.
      text: Camada fina de metal com que se cobre um objeto.
      example: O anel é de prata com banho de ouro.
    vitoria:
      class: s.m.
      labels: [informal]
      text: Vitória fácil, com grande vantagem.
      example: As meninas deram um banho no time visitante.
      synonyms: [lavada, baile]
  family: [banhar, banheiro, banheira, banhista]
  narrower: [ducha, chuveirada]
  associated: [chuveiro, sabonete, xampu, toalha, espuma, higiene]
  expression: [tomar banho, banho de gato, banho de água fria, banho de loja]
peça:
  vowel: open
  senses:
    componente:
      class: s.f.
      text: Cada uma das partes que se juntam para formar uma máquina ou um conjunto.
      example: O mecânico disse que a peça só chega na segunda.
      synonyms: [componente, parte, elemento]
    unidade:
      class: s.f.
      text: Cada objeto de uma coleção, de um jogo ou de um guarda-roupa.
      example: Pode levar até cinco peças para o provador.
      synonyms: [item, artigo, unidade]
    teatro:
      class: s.f.
      text: História escrita para ser representada por atores num palco.
      example: A turma ensaiou a peça durante dois meses.
      synonyms: [espetáculo]
    brincadeira:
      class: s.f.
      text: Truque feito para enganar alguém por diversão.
      example: Os netos pregaram uma peça no avô.
      synonyms: [pegadinha, trote, brincadeira]
  family: [autopeça]
  narrower: [parafuso, engrenagem, mola]
  whole: [máquina, motor, quebra-cabeça]
  associated: [encaixar, montar, oficina, tabuleiro, teatro]
  expression: [pregar uma peça, peça rara, peça de museu, peça de reposição]
marca:
  senses:
    sinal:
      class: s.f.
      text: Sinal que fica ou que se faz numa superfície.
      example: O copo deixou uma marca na mesa.
      synonyms: [sinal, vestígio, traço]
    produto:
      class: s.f.
      text: Nome ou símbolo que identifica os produtos de uma empresa.
      example: Qual marca de café você costuma comprar?
    caracteristica:
      class: s.f.
      labels: [figurative]
      text: Traço pelo qual alguém ou algo é logo reconhecido.
      example: O bom humor é a marca daquela família.
      synonyms: [característica, traço]
    resultado:
      class: s.f.
      text: Número ou resultado que se alcança, principalmente no esporte.
      example: A nadadora fez a melhor marca do ano.
      synonyms: [resultado, índice]
  family: [marcar, marcante, marcador, marcação, marco, logomarca]
  narrower: [pegada, cicatriz, mancha, arranhão, carimbo]
  associated: [rótulo, etiqueta, grife]
  expression: [marca registrada, marca de nascença, de marca maior]
estação:
  senses:
    parada:
      class: s.f.
      text: Lugar onde trens, metrôs ou ônibus param para os passageiros entrarem e saírem.
      example: Desça na próxima estação e pegue a saída da esquerda.
      synonyms: [terminal, gare]
    ano:
      class: s.f.
      text: Cada uma das quatro partes do ano, com seu clima próprio.
      example: O outono é a minha estação preferida.
    temporada:
      class: s.f.
      text: Época em que algo costuma acontecer ou ser colhido.
      example: As frutas da estação são mais baratas.
      synonyms: [época, temporada, safra]
    emissora:
      class: s.f.
      text: Canal que transmite programas de rádio.
      example: Muda de estação, que essa só tem propaganda.
      synonyms: [emissora]
  family: [estacionar, meia-estação]
  narrower: [rodoviária]
  part: [plataforma, bilheteria, catraca]
  associated: [trem, metrô, passageiro, primavera, verão, outono, inverno]
  expression: [estação espacial, estação de tratamento]
rádio:
  senses:
    aparelho:
      class: s.m.
      text: Aparelho que capta músicas e notícias transmitidas por ondas invisíveis.
      example: O porteiro ouve o jogo num rádio de pilha.
    emissora:
      class: s.f.
      text: Empresa ou canal que transmite programas só de som.
      example: Liguei para a rádio e pedi a nossa música.
      synonyms: [emissora, estação]
    osso:
      class: s.m.
      labels: [anatomy]
      text: Osso do antebraço que fica do lado do polegar.
      example: Caiu de patins e fraturou o rádio.
    elemento:
      class: s.m.
      labels: [chemistry]
      text: Metal raro, de símbolo Ra, que emite raios perigosos para a saúde.
      example: O rádio já foi usado em ponteiros que brilhavam no escuro.
  family: [radialista, radiofônico, radioamador, radionovela, radiodifusão]
  broader: [aparelho, meio de comunicação]
  part: [antena, alto-falante]
  associated: [locutor, ouvinte, sintonizar, música, notícia, frequência]
  expression: [rádio de pilha, rádio comunitária]
corte:
  senses:
    talho:
      class: s.m.
      vowel: open
      text: Abertura ou ferida feita por algo afiado.
      example: Fiz um corte no dedo picando cebola.
      synonyms: [talho, incisão]
    feitio:
      class: s.m.
      vowel: open
      text: Forma que se dá com a tesoura ou a faca ao cabelo, a uma roupa ou a uma carne.
      example: Esse corte curto ficou ótimo em você.
    reducao:
      class: s.m.
      vowel: open
      text: Diminuição ou interrupção de alguma coisa.
      example: A empresa anunciou um corte de gastos.
      synonyms: [redução, suspensão]
      antonyms: [aumento]
    realeza:
      class: s.f.
      vowel: closed
      text: Conjunto dos nobres e servidores que vivem em volta de um rei.
      example: Toda a corte compareceu ao baile.
      synonyms: [séquito]
    tribunal:
      class: s.f.
      vowel: closed
      labels: [law]
      text: Tribunal, principalmente o de grau mais alto.
      example: O caso chegou à mais alta corte do país.
      synonyms: [tribunal]
  family: [cortar, cortante, cortador, recorte, cortesão, cortejar]
  broader: [ferimento]
  associated: [faca, tesoura, lâmina, curativo, cicatriz]
  expression: [corte e costura, gado de corte, bobo da corte, fazer a corte]
saco:
  senses:
    recipiente:
      class: s.m.
      text: Recipiente mole de pano, papel ou plástico, aberto só em cima.
      example: Comprei um saco de pipoca na entrada do circo.
    chatice:
      class: s.m.
      labels: [informal, brazil]
      text: Coisa ou pessoa muito chata.
      example: Esperar em fila de banco é um saco.
      synonyms: [chatice, amolação, porre]
    paciencia:
      class: s.m.
      labels: [informal, brazil]
      text: Paciência ou disposição para aguentar algo.
      example: Hoje estou sem saco para discutir.
      synonyms: [paciência, disposição]
  family: [sacola, saca, sacaria, ensacar, sacolé]
  broader: [embalagem, recipiente]
  associated: [plástico, estopa, lixo, pacote, carregar]
  expression: [saco de dormir, saco sem fundo, encher o saco, farinha do mesmo saco]
piada:
  senses:
    anedota:
      class: s.f.
      text: História curta ou comentário que se diz para fazer rir.
      example: Meu tio conta a mesma piada todo Natal.
      synonyms: [anedota, gracejo, pilhéria, chiste]
    absurdo:
      class: s.f.
      labels: [informal]
      text: Coisa tão ruim ou absurda que não dá para levar a sério.
      example: O preço desse estacionamento é uma piada.
      synonyms: [absurdo, palhaçada]
  family: [piadista]
  narrower: [trocadilho]
  associated: [rir, graça, humor, gargalhada, comediante, contar, engraçado, brincadeira]
  expression: [piada interna, piada pronta, piada de mau gosto, fazer piada]
brincadeira:
  senses:
    diversao:
      class: s.f.
      text: Atividade que se faz só para se divertir, principalmente na infância.
      example: A brincadeira na rua só acabava quando a mãe chamava.
      synonyms: [jogo, diversão, folguedo]
    gracejo:
      class: s.f.
      text: Coisa dita ou feita para provocar riso, sem ser a sério.
      example: Não fica bravo, foi só uma brincadeira.
      synonyms: [piada, gracejo, gozação, zoeira]
    facilidade:
      class: s.f.
      labels: [informal]
      text: Coisa fácil ou de pouca importância.
      example: Subir vinte andares de escada não é brincadeira.
      synonyms: [moleza]
  family: [brincar, brinquedo, brincalhão, brincante]
  narrower: [pega-pega, esconde-esconde, amarelinha, ciranda, cabra-cega]
  associated: [criança, infância, recreio, lúdico]
  expression: [de brincadeira, levar na brincadeira, brincadeira de mau gosto]
voo:
  vowel: closed
  senses:
    deslocamento:
      class: s.m.
      text: Movimento pelo ar, sem tocar o chão, como o das aves e o dos insetos.
      example: Ficamos olhando o voo das gaivotas.
    viagem:
      class: s.m.
      text: Viagem feita de avião.
      example: Nosso voo sai às seis da manhã.
  family: [voar, voador, sobrevoo, revoada]
  broader: [movimento]
  part: [decolagem, pouso]
  associated: [asa, pássaro, avião, aeroporto, piloto, planar, turbulência]
  expression: [levantar voo, voo livre, voo rasante]
banda:
  senses:
    musicos:
      class: s.f.
      text: Grupo de músicos que tocam juntos.
      example: Eles montaram uma banda e ensaiam na garagem.
      synonyms: [conjunto, grupo]
    lado:
      class: s.f.
      text: Cada um dos lados ou das metades de algo.
      example: Espremeu uma banda de limão no peixe.
      synonyms: [lado, metade]
    regiao:
      class: s.f.
      labels: [informal]
      text: No plural, certa região ou seus arredores.
      example: O que você anda fazendo por estas bandas?
      synonyms: [lados, redondezas, paragens]
  narrower: [fanfarra, charanga]
  part: [vocalista, guitarrista, baixista, baterista]
  associated: [música, ensaio, palco, turnê, coreto, orquestra]
  expression: [banda larga, banda marcial, sair de banda]
