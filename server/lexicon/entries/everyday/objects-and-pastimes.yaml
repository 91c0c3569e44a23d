pia:
  senses:
    bacia:
      class: s.f.
      text: Bacia fixa, com torneira e ralo, onde se lavam a louça, as mãos ou o rosto.
      example: Quem deixou a pia cheia de pratos?
      synonyms: [lavatório]
  part: [torneira, ralo, cuba, sifão]
  whole: [cozinha, banheiro]
  associated: [louça, lavar, esponja, detergente, escorredor, bancada, tanque, entupir]
  expression: [pia batismal]
escova:
  vowel: closed
  senses:
    utensilio:
      class: s.f.
      text: Objeto com muitos pelos ou fios firmes presos a uma base, usado para limpar ou pentear.
      example: Esqueci a escova de dentes no hotel.
    penteado:
      class: s.f.
      labels: [brazil]
      text: Penteado em que o cabelo é esticado e modelado com o ar quente do secador.
      example: Fiz escova e começou a chover.
  family: [escovar, escovação, escovão, escovada]
  broader: [utensílio]
  part: [cerda, cabo]
  associated: [dente, cabelo, pente, pasta de dente, esfregar, secador]
  expression: [escova de dentes, escova progressiva, juntar as escovas de dentes]
sabonete:
  vowel: closed
  senses:
    higiene:
      class: s.m.
      text: Produto perfumado, em barra ou líquido, que faz espuma com a água e serve para lavar o corpo.
      example: O sabonete escorregou da minha mão três vezes.
  family: [saboneteira, ensaboar, saboaria]
  broader: [sabão]
  associated: [banho, espuma, perfume, lavar, chuveiro, xampu, toalha, bucha, higiene, glicerina]
  expression: [sabonete líquido]
colchão:
  senses:
    cama:
      class: s.m.
      text: Peça grande e macia, de espuma ou de molas, sobre a qual a pessoa se deita para dormir.
      example: Os primos dormiram num colchão no chão da sala.
  family: [colchonete, colcha, acolchoado, colchoaria]
  part: [espuma, mola, forro]
  whole: [cama, berço, beliche]
  associated: [dormir, lençol, travesseiro, estrado, macio]
  expression: [colchão de ar]
carteira:
  senses:
    dinheiro:
      class: s.f.
      text: Pequeno estojo dobrável em que se levam dinheiro, cartões e documentos.
      example: Só no caixa percebi que estava sem a carteira.
    documento:
      class: s.f.
      text: Documento oficial que identifica uma pessoa ou prova um direito dela.
      example: Tirei a carteira de motorista na segunda tentativa.
    escola:
      class: s.f.
      text: Mesa pequena em que o aluno estuda na sala de aula.
      example: A professora pôs as carteiras em círculo.
  broader: [acessório]
  associated: [dinheiro, nota, moeda, cartão, documento, bolso, bolsa, couro, sala de aula]
  expression: [carteira de identidade, carteira de motorista, carteira assinada, bater carteira]
fio:
  senses:
    fibra:
      class: s.m.
      text: Coisa comprida, muito fina e flexível, como as que formam um tecido ou o cabelo.
      example: Puxei um fio solto e desmanchei meia manga.
      synonyms: [linha, filamento, fibra]
    eletrico:
      class: s.m.
      text: Cordão de metal, em geral encapado, por onde passa a eletricidade.
      example: O coelho roeu o fio do carregador.
      synonyms: [cabo]
    liquido:
      class: s.m.
      text: Pequena quantidade de líquido que escorre sem parar.
      example: Regue a salada com um fio de azeite.
      synonyms: [filete]
    gume:
      class: s.m.
      text: Lado de uma lâmina que corta.
      example: Esta faca perdeu o fio.
      synonyms: [gume, corte]
  family: [fiar, fiapo, fiação, desfiar, afiar, enfiar]
  narrower: [barbante, arame]
  whole: [tecido, novelo, meada]
  associated: [agulha, nó, tomada]
  expression: [por um fio, fio dental, sem fio, horas a fio, perder o fio da meada]
corda:
  vowel: open
  senses:
    amarra:
      class: s.f.
      text: Conjunto comprido e resistente de fios torcidos, usado para amarrar, puxar ou pendurar.
      example: Amarraram o barco no cais com uma corda grossa.
      synonyms: [cabo, amarra]
    instrumento:
      class: s.f.
      labels: [music]
      text: Fio esticado que produz som ao vibrar em instrumentos como o violão.
      example: Uma corda do cavaquinho arrebentou no meio do samba.
    mecanismo:
      class: s.f.
      text: Mola que se aperta girando uma chave e que faz andar um relógio ou um brinquedo.
      example: Vovô dava corda no relógio toda manhã.
  family: [cordão, cordel, cordame, encordoar]
  associated: [nó, laço, amarrar, puxar, sisal, varal, violão]
  expression: [pular corda, corda bamba, cordas vocais, com a corda toda, com a corda no pescoço]
tinta:
  senses:
    pintura:
      class: s.f.
      text: Líquido ou pasta com cor, que se usa para pintar, escrever ou imprimir.
      example: Não encosta no portão, que a tinta está fresca.
    animal:
      class: s.f.
      text: Líquido escuro que o polvo e a lula soltam para fugir de um perigo.
      example: O polvo sumiu atrás de uma nuvem de tinta.
  family: [tingir, tinteiro, tintura, tinto, tinturaria]
  narrower: [guache, aquarela, nanquim, esmalte]
  part: [pigmento]
  associated: [pincel, rolo, pintar, cor, parede, caneta]
  expression: [tinta fresca, carregar nas tintas]
tijolo:
  vowel: closed
  senses:
    bloco:
      class: s.m.
      text: Bloco de barro cozido usado para levantar paredes e muros.
      example: O pedreiro assentou os tijolos um por um.
    livro:
      class: s.m.
      labels: [informal]
      text: Livro muito grosso, ou aparelho grande e pesado demais.
      example: Levei para a praia um tijolo de novecentas páginas.
  family: [tijolada, tijoleiro]
  broader: [material de construção]
  narrower: [adobe]
  whole: [parede, muro]
  associated: [barro, argila, cimento, argamassa, pedreiro, olaria, obra, alvenaria, telha]
bandeira:
  senses:
    simbolo:
      class: s.f.
      text: Pano com cores e desenhos que representa um país, um clube ou um grupo, ou que serve de sinal.
      example: A torcida abriu uma bandeira enorme na arquibancada.
      synonyms: [pavilhão, estandarte, pendão]
    causa:
      class: s.f.
      labels: [figurative]
      text: Ideia que uma pessoa ou um grupo defende em público.
      example: A principal bandeira da vereadora é a educação.
      synonyms: [causa, ideal]
    expedicao:
      class: s.f.
      labels: [brazil]
      text: Expedição que, no Brasil colonial, entrava pelo sertão para buscar ouro e escravizar indígenas.
      example: Muitas bandeiras partiram da vila de São Paulo.
  family: [bandeirola, bandeirinha, bandeirada, bandeirante, embandeirar]
  broader: [símbolo]
  associated: [mastro, hastear, tremular, hino, pátria, brasão]
  expression: [bandeira branca, dar bandeira, levantar a bandeira de]
espada:
  senses:
    arma:
      class: s.f.
      text: Arma de lâmina comprida e pontuda, com um cabo curto para segurar.
      example: O cavaleiro puxou a espada e avançou.
      synonyms: [gládio]
    naipe:
      class: s.f.
      labels: [games]
      text: No plural, naipe preto do baralho cujo desenho lembra uma ponta de lança.
      example: Ganhei a rodada com o ás de espadas.
  family: [espadachim, espadim, peixe-espada]
  broader: [arma]
  narrower: [sabre, florete, cimitarra]
  part: [lâmina, punho, gume]
  associated: [bainha, escudo, cavaleiro, duelo, esgrima]
  expression: [entre a cruz e a espada, capa e espada]
sino:
  senses:
    instrumento:
      class: s.m.
      text: Peça oca de metal, em forma de copo virado, que soa quando recebe uma batida.
      example: O sino da igreja toca ao meio-dia.
  family: [sineta, sineiro]
  broader: [instrumento]
  part: [badalo]
  collective: [carrilhão]
  associated: [igreja, torre, campanário, badalar, badalada, repicar, bronze, missa, campainha]
  expression: [boca de sino]
tambor:
  senses:
    instrumento:
      class: s.m.
      text: Instrumento oco, coberto por uma pele esticada, em que se bate com as mãos ou com baquetas.
      example: De longe já se ouviam os tambores do maracatu.
    recipiente:
      class: s.m.
      text: Recipiente grande ou peça de máquina em forma de cilindro.
      example: Guardamos a água da chuva num tambor de duzentos litros.
  family: [tamborim, tamborilar]
  broader: [instrumento de percussão]
  narrower: [atabaque, surdo, zabumba, bumbo, tarol]
  part: [pele, aro]
  associated: [baqueta, batucar, batuque, rufar, ritmo, bateria]
  expression: [tambor de crioula]
balão:
  senses:
    festa:
      class: s.m.
      text: Saquinho de borracha colorida que se enche de ar ou de gás para enfeitar e brincar.
      example: Enchemos cem balões para o aniversário.
      synonyms: [bexiga]
    veiculo:
      class: s.m.
      text: Grande bolsa de pano ou de papel que sobe ao céu cheia de ar quente e pode levar pessoas num cesto.
      example: O passeio de balão começa ao nascer do sol.
      synonyms: [aeróstato]
    quadrinhos:
      class: s.m.
      text: Contorno em que se escreve a fala ou o pensamento de um personagem de quadrinhos.
      example: Desenhe a tirinha e depois preencha os balões.
  family: [balonismo, balonista]
  broader: [enfeite]
  associated: [festa, aniversário, encher, soprar, estourar, murchar, flutuar, hélio, dirigível]
  expression: [balão de ensaio, balão de oxigênio]
pipa:
  senses:
    brinquedo:
      class: s.f.
      labels: [brazil]
      text: Brinquedo de papel fino e varetas que sobe com o vento, preso por uma linha.
      example: Nas férias, o céu do bairro fica cheio de pipas.
      synonyms: [papagaio, pandorga, arraia, quadrado]
    barril:
      class: s.f.
      text: Grande recipiente de madeira, bojudo, para guardar vinho e outras bebidas.
      example: O vinho descansa em pipas de carvalho.
      synonyms: [tonel, barril]
  family: [caminhão-pipa, carro-pipa]
  broader: [brinquedo]
  part: [rabiola, vareta, linha]
  associated: [vento, céu, carretel, papel de seda, voar, infância]
  expression: [soltar pipa, empinar pipa]
piscina:
  senses:
    tanque:
      class: s.f.
      text: Tanque grande, cheio de água, feito para nadar ou se refrescar.
      example: As crianças só saíram da piscina com os dedos enrugados.
  broader: [tanque]
  part: [borda, raia, fundo]
  associated: [nadar, natação, mergulho, trampolim, boia, cloro, maiô, clube, verão]
  expression: [piscina olímpica, piscina natural, piscina de bolinhas]
gol:
  vowel: closed
  senses:
    ponto:
      class: s.m.
      text: Ponto que se marca no futebol e em outros jogos quando a bola entra entre as traves.
      example: Ela fez o gol da vitória no último minuto.
      synonyms: [tento, golo]
    traves:
      class: s.m.
      text: Armação de traves com rede, onde a bola deve entrar.
      example: Quem chegar por último fica no gol.
      synonyms: [meta, baliza, arco]
  family: [goleiro, golaço, goleada, golear, goleador]
  broader: [ponto]
  associated: [futebol, bola, rede, trave, chute, artilheiro, placar]
  expression: [gol contra, gol de placa, gol olímpico]
foguete:
  vowel: closed
  senses:
    veiculo:
      class: s.m.
      text: Veículo que sobe ao espaço empurrado por um jato de gases muito quentes.
      example: O foguete levou um satélite para a órbita da Terra.
    fogo-de-artificio:
      class: s.m.
      text: Tubo com pólvora que sobe e estoura no ar, usado em festas.
      example: Soltaram foguetes quando a procissão chegou à praça.
      synonyms: [rojão]
  family: [fogo, foguetório, fogueteiro]
  broader: [veículo]
  part: [propulsor, cápsula, estágio]
  associated: [espaço, astronauta, lançamento, satélite, órbita, nave, contagem regressiva]
  expression: [rabo de foguete, soltar foguetes]
robô:
  senses:
    maquina:
      class: s.m.
      text: Máquina programada para se mover e fazer tarefas sozinha, às vezes com forma de gente.
      example: Os alunos montaram um robô que separa o lixo.
      synonyms: [autômato]
    programa:
      class: s.m.
      labels: [technology]
      text: Programa que responde a mensagens ou age na internet como se fosse uma pessoa.
      example: Passei dez minutos falando com um robô até chegar a um atendente.
  family: [robótica, robótico, robotizar, robotização]
  broader: [máquina]
  narrower: [androide]
  part: [sensor, motor, circuito]
  associated: [inteligência artificial, automação, programar, fábrica, ficção científica]
  expression: [robô aspirador]
dinossauro:
  senses:
    animal:
      class: s.m.
      text: Réptil, muitas vezes gigante, que viveu há milhões de anos e que conhecemos pelos fósseis.
      example: O museu tem o esqueleto de um dinossauro de doze metros.
    ultrapassado:
      class: s.m.
      labels: [figurative, humorous]
      text: Pessoa ou coisa muito antiga ou ultrapassada.
      example: Meu computador é um dinossauro, mas ainda funciona.
  broader: [réptil, animal]
  narrower: [tiranossauro, brontossauro, estegossauro]
  associated: [fóssil, esqueleto, pegada, paleontologia, extinção, asteroide, jurássico, pré-histórico, museu]
