andar:
  senses:
    caminhar:
      class: v.i.
      text: Ir de um lugar a outro dando passos.
      example: O bebê começou a andar com um ano.
      synonyms: [caminhar]
      antonyms: [parar]
    transporte:
      class: v.i.
      text: Deslocar-se usando um veículo ou montado num animal.
      example: Nunca andei de avião.
      synonyms: [viajar, circular]
    pavimento:
      class: s.m.
      text: Cada um dos níveis de um prédio, um acima do outro.
      example: O dentista atende no quinto andar.
      synonyms: [pavimento, piso]
    estado:
      class: v.lig.
      text: Estar de certo jeito nos últimos tempos.
      example: Você anda tão calado, aconteceu alguma coisa?
      synonyms: [estar, viver]
    avancar:
      class: v.i.
      text: Ir adiante, falando de uma fila, de um trabalho ou de um processo.
      example: Essa fila não anda!
      synonyms: [avançar, progredir]
      antonyms: [empacar, emperrar]
  family: [andança, andarilho, andamento, andador, andante]
  narrower: [marchar, perambular, mancar, cambalear]
  associated: [pé, passo, perna, pedestre, correr]
  expression: [andar na linha, andar nas nuvens, andar em círculos, pelo andar da carruagem]
correr:
  senses:
    pernas:
      class: v.t./i.
      text: Avançar com passadas tão rápidas que os dois pés chegam a sair do chão.
      example: Corri, mas o ônibus já tinha fechado a porta.
      synonyms: [disparar]
    pressa:
      class: v.i.
      text: Fazer algo com pressa ou ir em alta velocidade.
      example: Vamos ter que correr para entregar o trabalho hoje.
      synonyms: [acelerar, voar]
      antonyms: [demorar, enrolar]
    fluir:
      class: v.i.
      text: Seguir seu curso, como a água, o sangue ou o tempo.
      example: Um riacho corre no fundo do sítio.
      synonyms: [fluir, escorrer, passar]
    transcorrer:
      class: v.i.
      text: Acontecer de certo modo, do começo ao fim.
      example: Correu tudo bem na cirurgia.
      synonyms: [transcorrer, decorrer]
    espalhar:
      class: v.t./i.
      text: Passar de pessoa em pessoa, falando de uma notícia.
      example: O boato correu a cidade em uma tarde.
      synonyms: [circular]
  family: [corrida, corredor, correria, corrente, correnteza, corre-corre, percorrer]
  narrower: [trotar, galopar]
  associated: [velocidade, maratona, fôlego, atleta]
  expression: [correr atrás, correr risco, correr contra o tempo, correr solto, correr os olhos]
pular:
  senses:
    saltar:
      class: v.t./i.
      text: Tirar o corpo do chão com um impulso das pernas.
      example: O gato pulou o muro e sumiu.
      synonyms: [saltar]
    omitir:
      class: v.t.
      text: Passar adiante deixando uma parte de fora.
      example: Pulei a introdução e fui direto ao primeiro capítulo.
      synonyms: [saltar, omitir]
    carnaval:
      class: v.t./i.
      labels: [brazil]
      text: Dançar e divertir-se no carnaval.
      example: Este ano vamos pular carnaval em Olinda.
      synonyms: [brincar]
  family: [pulo, pula-pula]
  narrower: [saltitar, pinotear]
  associated: [salto, impulso, sapo, canguru, trampolim, amarelinha]
  expression: [pular corda, pular de alegria, pular fora, pular a cerca, pular de galho em galho]
nadar:
  senses:
    agua:
      class: v.t./i.
      text: Avançar dentro da água mexendo braços e pernas ou barbatanas.
      example: Nadamos até a pedra e voltamos.
    fartura:
      class: v.t.
      labels: [figurative]
      text: Ter algo de sobra ou estar mergulhado em muito líquido.
      example: O pastel veio nadando em óleo.
  family: [nado, nadador, natação, nadadeira]
  associated: [piscina, mar, peixe, mergulhar, boiar, braçada, maiô, sunga]
  expression: [nadar contra a corrente, nadar em dinheiro, nadar de braçada, nadar e morrer na praia]
voar:
  senses:
    ar:
      class: v.i.
      text: Mover-se pelo ar, com asas, com motor ou levado pelo vento.
      example: As araras voam sempre em dupla.
    aviao:
      class: v.t./i.
      text: Viajar de avião ou em outra aeronave.
      example: Meu avô tem medo de voar.
    depressa:
      class: v.i.
      labels: [figurative]
      text: Ir ou passar muito depressa.
      example: As férias voaram!
      synonyms: [correr, disparar]
  family: [voo, voador, sobrevoar, revoada]
  narrower: [planar, pairar, esvoaçar]
  associated: [asa, pássaro, avião, céu, decolar, pousar]
  expression: [voar alto, voar baixo, voar pelos ares, o tempo voa]
cair:
  senses:
    tombar:
      class: v.i.
      text: Ir para baixo ou para o chão, puxado pelo próprio peso.
      example: O celular caiu e a tela trincou.
      synonyms: [tombar, despencar, desabar]
      antonyms: [levantar, subir]
    diminuir:
      class: v.i.
      text: Ficar menor em valor, quantidade ou força.
      example: A temperatura cai bastante de madrugada.
      synonyms: [baixar, diminuir, descer]
      antonyms: [subir, aumentar]
    enganado:
      class: v.t./i.
      text: Deixar-se enganar.
      example: Quase caí no golpe do falso boleto.
    conexao:
      class: v.i.
      text: Parar de funcionar de repente, falando de uma ligação, de uma rede ou de um sistema.
      example: A internet caiu bem na hora da reunião.
    data:
      class: v.t.
      text: Acontecer em certo dia do calendário.
      example: Meu aniversário cai num sábado.
      synonyms: [calhar]
    prova:
      class: v.t./i.
      labels: [informal]
      text: Ser assunto de questão numa prova.
      example: Professora, isso vai cair na prova?
  family: [queda, caído, caimento, recair, decair, cadente]
  associated: [tombo, tropeçar, escorregar, chão, gravidade]
  expression: [cair a ficha, cair fora, cair bem, cair do cavalo, cair na real, cair no sono, cair como uma luva]
subir:
  senses:
    elevar:
      class: v.t./i.
      text: Ir de um lugar mais baixo para um mais alto.
      example: O elevador quebrou e subimos dez andares a pé.
      synonyms: [ascender, galgar]
      antonyms: [descer]
    aumentar:
      class: v.t./i.
      text: Passar a um valor ou a um nível maior.
      example: O preço do café subiu de novo.
      synonyms: [aumentar, crescer, elevar]
      antonyms: [baixar, cair, diminuir]
    embarcar:
      class: v.t.
      text: Entrar num veículo ou pôr-se em cima dele.
      example: Sobe na garupa, que eu te levo.
      synonyms: [montar, embarcar]
      antonyms: [descer, desembarcar]
    arquivo:
      class: v.t.
      labels: [informal, internet]
      text: Enviar um arquivo do próprio aparelho para a internet.
      example: Já subi o vídeo no canal.
      synonyms: [carregar, enviar]
      antonyms: [baixar]
  family: [subida]
  narrower: [escalar, decolar]
  associated: [escada, elevador, ladeira, montanha, topo, degrau]
  expression: [subir na vida, subir à cabeça, subir pelas paredes, subir no salto, subir no telhado]
descer:
  senses:
    baixar:
      class: v.t./i.
      text: Ir de um lugar mais alto para um mais baixo.
      example: As crianças desceram a ladeira de carrinho de rolimã.
      synonyms: [baixar]
      antonyms: [subir]
    desembarcar:
      class: v.t./i.
      text: Sair de um veículo ou de cima de um animal.
      example: Vou descer no próximo ponto.
      synonyms: [desembarcar, saltar, apear]
      antonyms: [embarcar, subir, montar]
    aceitar:
      class: v.t./i.
      labels: [informal]
      text: Ser fácil de engolir ou de aceitar.
      example: Aquela desculpa dele não me desceu.
  family: [descida]
  associated: [escada, ladeira, elevador, degrau, escorregador, cair, pousar, mergulhar]
  expression: [descer do salto, descer a lenha, descer redondo, descer do muro]
entrar:
  senses:
    dentro:
      class: v.t./i.
      text: Passar do lado de fora para o lado de dentro.
      example: Pode entrar, a porta está aberta.
      synonyms: [adentrar, penetrar, ingressar]
      antonyms: [sair]
    participar:
      class: v.t.
      text: Passar a fazer parte de um grupo, de um curso ou de uma atividade.
      example: Ela entrou na faculdade aos quarenta anos.
      synonyms: [ingressar, aderir]
      antonyms: [sair, deixar]
    comecar:
      class: v.t.
      text: Começar a estar em certa fase ou situação.
      example: Entro de férias na sexta.
    caber:
      class: v.t./i.
      text: Ter o tamanho certo para caber ou servir.
      example: Essa calça não entra mais em mim.
      synonyms: [caber, servir]
    acessar:
      class: v.t.
      text: Abrir uma página ou uma conta na internet.
      example: Não consigo entrar no aplicativo sem a senha.
      synonyms: [acessar]
      antonyms: [sair]
  family: [entrada, reentrar]
  narrower: [invadir, embarcar]
  associated: [porta, portão, ingresso, acesso, dentro]
  expression: [entrar pelo cano, entrar em contato, entrar numa fria, entrar na dança, entrar com o pé direito, entrar em cena]
sair:
  senses:
    fora:
      class: v.t./i.
      text: Passar de dentro para fora ou ir embora de um lugar.
      example: Saio de casa às seis e meia.
      synonyms: [partir, deixar, ir embora]
      antonyms: [entrar, chegar, ficar]
    divertir:
      class: v.t./i.
      text: Ir passear ou divertir-se, com amigos ou num encontro a dois.
      example: Vamos sair hoje à noite?
      synonyms: [passear]
    desligar:
      class: v.t.
      text: Deixar de fazer parte de um grupo, de um emprego ou de uma situação.
      example: Meu tio saiu do grupo da família outra vez.
      synonyms: [deixar, abandonar, largar]
      antonyms: [entrar, ingressar]
    publicar:
      class: v.i.
      text: Ficar pronto ou ser divulgado.
      example: O resultado do concurso sai amanhã.
    desempenho:
      class: v.pron.
      text: Ter bom ou mau resultado em algo.
      example: Ela se saiu muito bem na entrevista.
    sumir:
      class: v.i.
      text: Soltar-se ou desaparecer de uma superfície.
      example: Mancha de açaí não sai fácil.
      synonyms: [sumir, desaparecer]
    custar:
      class: v.t.
      text: Acabar tendo certo preço.
      example: O conserto saiu por duzentos reais.
      synonyms: [custar, ficar]
  family: [saída, saideira, sobressair]
  associated: [porta, rua, fora, despedida]
  expression: [sair de fininho, sair do sério, sair do papel, sair à francesa, sair da linha, sair pela culatra]
chegar:
  senses:
    destino:
      class: v.t./i.
      text: Alcançar o lugar para onde se estava indo.
      example: Chegamos à praia antes de o sol nascer.
      antonyms: [partir, sair]
    momento:
      class: v.i.
      text: Ter início, falando de um momento ou de uma época.
      example: Finalmente chegou o dia da formatura.
      synonyms: [vir, começar]
    atingir:
      class: v.t.
      text: Ir até certo ponto, valor ou resultado.
      example: A temperatura chegou a quarenta graus.
      synonyms: [atingir, alcançar]
    bastar:
      class: v.t./i.
      text: Ser o bastante.
      example: Chega de televisão por hoje!
      synonyms: [bastar]
      antonyms: [faltar]
    paquerar:
      class: v.t.
      labels: [slang, brazil]
      text: Puxar conversa com alguém para paquerar.
      example: Ele passou a festa criando coragem para chegar nela.
      synonyms: [abordar]
  family: [chegada, chegado, recém-chegado, achegar]
  associated: [destino, viagem, atraso, pontual, desembarcar]
  expression: [chegar lá, chegar junto, chegar ao fim, não chegar aos pés, chegar chegando]
voltar:
  senses:
    regressar:
      class: v.t./i.
      text: Ir ou vir de novo para o lugar onde se esteve antes.
      example: Esqueci a carteira e tive que voltar para casa.
      synonyms: [retornar, regressar]
      antonyms: [ir, partir]
    repetir:
      class: v.aux.
      text: Seguido de “a”, indica que algo acontece outra vez, depois de uma pausa.
      example: Aos cinquenta anos, ele voltou a estudar.
      synonyms: [tornar, recomeçar]
    virar:
      class: v.t.
      text: Virar algo em certa direção.
      example: Todos voltaram os olhos para o palco.
      synonyms: [virar, dirigir, direcionar]
  family: [volta, voltado, reviravolta, meia-volta]
  associated: [retorno, regresso, casa, saudade, reencontro]
  expression: [voltar atrás, voltar a si, voltar à estaca zero, voltar à vaca-fria]
partir:
  senses:
    ir-embora:
      class: v.t./i.
      text: Deixar um lugar para começar uma viagem ou ir embora.
      example: O barco parte ao amanhecer.
      synonyms: [sair, ir embora]
      antonyms: [chegar, ficar, voltar]
    dividir:
      class: v.t.
      text: Separar em pedaços, cortando ou quebrando.
      example: Quem vai partir o bolo?
      synonyms: [dividir, cortar, repartir, quebrar]
      antonyms: [juntar, unir]
    origem:
      class: v.t.
      text: Ter começo ou origem em alguém ou em algo.
      example: A ideia da horta partiu dos alunos.
      synonyms: [vir, provir, nascer]
    morrer:
      class: v.i.
      labels: [figurative]
      text: Morrer, dito de modo suave.
      example: Ela partiu aos noventa anos, cercada pelos netos.
      synonyms: [falecer, morrer]
  family: [partida, parte, partido, partilha]
  narrower: [zarpar, decolar, emigrar]
  associated: [despedida, adeus, viagem, mala]
  expression: [a partir de, partir o coração, partir para outra, partir para cima, partir desta para melhor]
parar:
  senses:
    deter:
      class: v.t./i.
      text: Deixar de se mover ou fazer com que algo não se mova mais.
      example: O carro parou antes da faixa.
      synonyms: [deter, estacar, imobilizar]
      antonyms: [andar, seguir, avançar]
    cessar:
      class: v.t./i.
      text: Não continuar o que vinha fazendo ou acontecendo.
      example: Assim que parar de chover, a gente sai.
      synonyms: [cessar, interromper, deixar]
      antonyms: [continuar, começar, prosseguir]
    acabar:
      class: v.i.
      text: Acabar num lugar ou numa situação que não se esperava.
      example: Como é que o meu chinelo foi parar no telhado?
      synonyms: [acabar]
  family: [parada, parado, paradeiro, paragem]
  narrower: [frear, estacionar, pausar, empacar]
  associated: [pausa, freio, semáforo, intervalo]
  expression: [sem parar, parar no tempo, de parar o trânsito]
seguir:
  senses:
    atras:
      class: v.t.
      text: Ir atrás de alguém ou de algo, pelo mesmo caminho.
      example: Um vira-lata me seguiu até em casa.
      synonyms: [acompanhar, perseguir]
      antonyms: [guiar, preceder]
    continuar:
      class: v.t./i.
      text: Ir adiante numa direção ou numa atividade.
      example: Siga reto e vire depois da igreja.
      synonyms: [continuar, prosseguir, avançar]
      antonyms: [parar, voltar]
    obedecer:
      class: v.t.
      text: Agir de acordo com uma regra, um conselho ou um modelo.
      example: Segui a receita e mesmo assim o bolo solou.
      synonyms: [obedecer, cumprir, acatar, respeitar]
      antonyms: [desobedecer, ignorar]
    rede-social:
      class: v.t.
      labels: [internet]
      text: Escolher receber o que alguém publica numa rede social.
      example: Só sigo perfis de culinária e de gatos.
      synonyms: [acompanhar]
  family: [seguidor, seguinte, seguido, seguimento, sequência]
  associated: [rastro, caminho, pegada, guia]
  expression: [seguir em frente, seguir à risca, a seguir, seguir os passos, segue o baile, vida que segue]
fugir:
  senses:
    escapar:
      class: v.t./i.
      text: Sair depressa ou às escondidas para se livrar de um perigo ou de uma prisão.
      example: O coelho fugiu por um buraco na cerca.
      synonyms: [escapar, escapulir, dar no pé]
      antonyms: [ficar]
    evitar:
      class: v.t.
      text: Fazer de tudo para não lidar com algo ou com alguém.
      example: Ele vive fugindo das responsabilidades.
      synonyms: [evitar, escapar]
      antonyms: [enfrentar, encarar]
    esquecer:
      class: v.t./i.
      text: Não vir à memória na hora em que se precisa.
      example: O nome dela me fugiu agora.
      synonyms: [escapar]
  family: [fuga, fugitivo, fujão, fugaz, afugentar, refúgio]
  narrower: [desertar, debandar]
  associated: [correr, medo, perseguir, esconderijo]
  expression: [fugir da raia, fugir do assunto, fugir como o diabo da cruz]
viajar:
  senses:
    deslocar:
      class: v.t./i.
      text: Ir para um lugar distante de onde se mora, a passeio ou a trabalho.
      example: Nas férias vamos viajar pelo litoral.
      synonyms: [excursionar]
    distrair:
      class: v.i.
      labels: [slang, brazil]
      text: Perder-se nos próprios pensamentos ou dizer coisas sem sentido.
      example: Você está viajando, eu nunca prometi isso.
      synonyms: [delirar, divagar, devanear]
  family: [viagem, viajante, viajado]
  narrower: [peregrinar, navegar]
  associated: [mala, passagem, férias, turista, avião, estrada, hotel, passaporte]
  expression: [viajar na maionese, viajar no tempo]
dirigir:
  senses:
    veiculo:
      class: v.t./i.
      text: Controlar um carro, um ônibus ou um caminhão em movimento.
      example: Não gosto de dirigir à noite.
      synonyms: [guiar, conduzir, pilotar]
    comandar:
      class: v.t.
      text: Estar à frente de uma empresa, de uma equipe, de um filme ou de uma peça.
      example: Ela dirige a escola há quinze anos.
      synonyms: [administrar, comandar, chefiar, gerir, liderar]
    encaminhar:
      class: v.pron.
      text: Ir até um lugar ou voltar-se para alguém para lhe falar.
      example: Senhores passageiros, dirijam-se ao portão oito.
      synonyms: [ir, rumar]
  family: [direção, diretor, dirigente, dirigível, diretoria]
  associated: [carro, motorista, volante, trânsito, habilitação, autoescola, estacionar, frear]
  expression: [dirigir a palavra]
sentar:
  senses:
    assento:
      class: v.t./i.
      text: Dobrar as pernas e apoiar as nádegas numa cadeira, num banco ou no chão.
      example: Senta aqui do meu lado.
      synonyms: [assentar]
      antonyms: [levantar]
    reunir:
      class: v.t./i.
      labels: [informal]
      text: Reunir-se com alguém para tratar de um assunto com calma.
      example: Precisamos sentar e rever essas contas.
  family: [sentado, assento]
  associated: [cadeira, banco, sofá, poltrona, colo, agachar, deitar]
  expression: [sentar à mesa, esperar sentado, sentar na janelinha]
levantar:
  senses:
    erguer:
      class: v.t.
      text: Mover algo para uma posição mais alta.
      example: Quem souber a resposta levanta a mão.
      synonyms: [erguer, elevar, suspender, alçar]
      antonyms: [abaixar, baixar]
    de-pe:
      class: v.i.
      text: Ficar de pé ou sair da cama.
      example: Acordei às sete, mas só levantei às oito.
      antonyms: [deitar, sentar]
    reunir:
      class: v.t.
      text: Juntar dinheiro ou informações para um fim.
      example: A rifa levantou cinco mil reais para a formatura.
      synonyms: [arrecadar, angariar, reunir, coletar]
    propor:
      class: v.t.
      text: Fazer surgir uma dúvida, uma suspeita ou um assunto.
      example: O silêncio das crianças levantou suspeitas.
      synonyms: [suscitar, provocar, despertar]
  family: [levantamento, levantador, levante]
  narrower: [içar, hastear, guinchar]
  associated: [peso, guindaste, acordar, força]
  expression: [levantar voo, levantar a voz, levantar o astral, levantar com o pé esquerdo, levantar acampamento]
deitar:
  senses:
    estender:
      class: v.t./i.
      text: Estender o corpo na horizontal, numa cama, numa rede ou no chão.
      example: Deitamos na grama para ver as estrelas.
      antonyms: [levantar]
    dormir:
      class: v.i.
      text: Ir para a cama na hora de dormir.
      example: Na roça todo mundo deita cedo.
      antonyms: [levantar]
    inclinar:
      class: v.t.
      text: Pôr na horizontal algo que estava em pé.
      example: Deite o banco se quiser cochilar.
      synonyms: [reclinar, inclinar, tombar]
      antonyms: [erguer]
    despejar:
      class: v.t.
      labels: [portugal]
      text: Despejar ou atirar algo em algum lugar.
      example: Deita um fio de azeite na sopa.
      synonyms: [pôr, despejar, verter]
  family: [deitado]
  associated: [cama, rede, colchão, travesseiro, dormir, descansar, sono]
  expression: [deitar e rolar, deitar fora, deitar o cabelo]
virar:
  senses:
    posicao:
      class: v.t./i.
      text: Mudar de lado ou de posição, deixando à mostra outra parte.
      example: Vire a panqueca quando a borda soltar.
      synonyms: [girar, inverter, voltar]
    direcao:
      class: v.t./i.
      text: Mudar de direção no caminho.
      example: Vire à esquerda depois do posto.
      synonyms: [dobrar]
    transformar:
      class: v.lig.
      text: Passar a ser outra coisa.
      example: A lagarta virou borboleta.
    improvisar:
      class: v.pron.
      labels: [informal, brazil]
      text: Resolver as próprias dificuldades com o que se tem.
      example: Não falo bem inglês, mas me viro.
      synonyms: [dar um jeito, improvisar]
    placar:
      class: v.t./i.
      labels: [sport]
      text: Passar a ganhar um jogo que se estava perdendo.
      example: Perdíamos de dois a zero e viramos no segundo tempo.
      synonyms: [reverter]
    tombar:
      class: v.t./i.
      text: Ficar ou pôr de lado ou de boca para baixo.
      example: A canoa virou no meio do rio.
      synonyms: [tombar, emborcar, capotar]
  family: [virada, revirar, desvirar, reviravolta, vira-lata, vira-casaca]
  associated: [curva, esquina, avesso]
  expression: [virar a página, virar a noite, virar o jogo, virar a casaca, virar a cara, vira e mexe, virar as costas]
caminhar:
  senses:
    andar:
      class: v.t./i.
      text: Ir a pé, passo a passo, para chegar a um lugar ou como exercício.
      example: Meus pais caminham na orla toda manhã.
      synonyms: [andar]
    progredir:
      class: v.t./i.
      labels: [figurative]
      text: Avançar aos poucos em direção a um resultado.
      example: O jogo caminhava para o empate.
      synonyms: [avançar, rumar, seguir, progredir]
      antonyms: [estagnar]
  family: [caminho, caminhada, caminhante, encaminhar]
  narrower: [marchar, peregrinar, perambular]
  associated: [passo, pé, trilha, calçada, exercício]
  expression: [caminhar com as próprias pernas, caminhar a passos largos]
passear:
  senses:
    lazer:
      class: v.i.
      text: Ir a algum lugar sem pressa, só para se distrair.
      example: Domingo é dia de passear no parque.
      synonyms: [dar uma volta, flanar, bater perna]
    vencer:
      class: v.i.
      labels: [informal, sport]
      text: Vencer com muita facilidade.
      example: A seleção passeou em quadra e fechou o jogo em uma hora.
  family: [passeio, passeata, passeador]
  associated: [parque, praça, lazer, domingo, caminhar, cachorro, turista, espairecer, rolê]
atravessar:
  senses:
    cruzar:
      class: v.t./i.
      text: Passar de um lado para o outro de uma rua, de um rio ou de uma região.
      example: Olhe para os dois lados antes de atravessar.
      synonyms: [cruzar, transpor, cortar]
    perfurar:
      class: v.t.
      text: Entrar por um lado de algo e sair pelo outro.
      example: O prego atravessou a sola do chinelo.
      synonyms: [varar, perfurar, transpassar]
    viver:
      class: v.t.
      labels: [figurative]
      text: Passar por certa fase da vida.
      example: A empresa atravessa um momento difícil.
      synonyms: [viver, enfrentar, passar]
  family: [travessia, travessa, através, atravessado, atravessador]
  associated: [rua, ponte, faixa, balsa, passarela, fronteira]
  expression: [atravessar o samba]
mexer:
  senses:
    mover:
      class: v.t./i.
      text: Pôr em movimento ou sair da posição em que estava.
      example: Meu primo consegue mexer as orelhas.
      synonyms: [mover, movimentar, agitar]
      antonyms: [imobilizar]
    misturar:
      class: v.t.
      text: Girar uma colher dentro de uma comida ou bebida para misturá-la.
      example: Mexa o brigadeiro até desgrudar da panela.
      synonyms: [misturar, revolver]
    tocar:
      class: v.t.
      text: Pôr as mãos em algo, para usar, mudar ou bisbilhotar.
      example: Quem mexeu na minha gaveta?
      synonyms: [tocar, fuçar, bulir, futucar]
    emocionar:
      class: v.t.
      labels: [figurative]
      text: Causar emoção forte em alguém.
      example: Aquela carta mexeu comigo.
      synonyms: [comover, abalar, tocar, emocionar]
    provocar:
      class: v.t.
      labels: [informal]
      text: Provocar ou incomodar alguém.
      example: Não mexe com o ganso, que ele corre atrás.
      synonyms: [provocar, importunar, implicar]
    trabalhar:
      class: v.t.
      labels: [informal, brazil]
      text: Ter certa atividade como trabalho.
      example: Meu sogro mexe com gado.
      synonyms: [trabalhar, lidar]
  family: [mexido, mexida, remexer, remelexo]
  narrower: [sacudir, balançar, rebolar]
  associated: [movimento, colher, panela]
  expression: [mexer os pauzinhos, vira e mexe, mexer em vespeiro, em time que está ganhando não se mexe]
buscar:
  senses:
    apanhar:
      class: v.t.
      text: Ir a um lugar para pegar algo ou alguém e trazer de volta.
      example: Quem vai buscar a vovó na rodoviária?
      synonyms: [pegar, apanhar]
      antonyms: [levar, deixar]
    procurar:
      class: v.t.
      text: Esforçar-se para achar ou alcançar algo.
      example: Os cientistas buscam uma cura para a doença.
      synonyms: [procurar, pesquisar, perseguir]
  family: [busca, buscador, busca-pé, rebuscar]
  associated: [trazer, carona, encontrar, achar, pesquisa, objetivo, encomenda]
escorregar:
  senses:
    deslizar:
      class: v.i.
      text: Deslizar numa superfície lisa ou molhada, muitas vezes perdendo o equilíbrio.
      example: Escorreguei no piso molhado e caí sentado.
      synonyms: [deslizar, derrapar, resvalar, patinar]
    escapar:
      class: v.t./i.
      text: Escapar da mão ou do lugar por ser muito liso.
      example: O copo ensaboado escorregou da minha mão.
      synonyms: [escapar, escapulir]
    errar:
      class: v.t./i.
      labels: [figurative]
      text: Cometer um pequeno erro por descuido.
      example: A redação estava ótima, mas ele escorregou na crase.
      synonyms: [errar, tropeçar, vacilar]
  family: [escorregão, escorregador, escorregadio, escorregadela]
  associated: [cair, tombo, liso, gelo, sabão, lama, limo, tobogã]
