desculpar:
  senses:
    perdoar:
      class: v.t.
      text: Deixar de ficar aborrecido com alguém por um erro ou um incômodo.
      example: Desculpe o atraso, o ônibus quebrou.
      synonyms: [perdoar, relevar, escusar]
      antonyms: [culpar, condenar]
    pedir-perdao:
      class: v.pron.
      text: Dizer que sente muito pelo que fez.
      example: Ele se desculpou por ter gritado.
      synonyms: [escusar-se]
  family: [desculpa, culpa, desculpável, indesculpável]
  associated: [perdão, erro, arrependimento, ofensa, mágoa, fazer as pazes]
  expression: [desculpe qualquer coisa]
obrigar:
  senses:
    forcar:
      class: v.t.
      text: Fazer com que alguém faça algo, mesmo sem querer.
      example: A chuva nos obrigou a voltar mais cedo.
      synonyms: [forçar, coagir, compelir, constranger]
      antonyms: [dispensar, desobrigar]
    comprometer-se:
      class: v.pron.
      labels: [formal]
      text: Assumir o dever de fazer algo.
      example: O inquilino se obriga a devolver o imóvel pintado.
      synonyms: [comprometer-se]
  family: [obrigação, obrigatório, obrigado, obrigatoriedade]
  associated: [mandar, exigir, impor, dever, lei, ordem, pressão]
preferir:
  senses:
    gostar-mais:
      class: v.t.
      text: Gostar mais de uma coisa ou de uma pessoa que de outra.
      example: Prefiro praia a montanha.
    escolher:
      class: v.t.
      text: Decidir-se por uma das opções possíveis.
      example: Ela preferiu não comentar o assunto.
      synonyms: [escolher, optar]
      antonyms: [preterir, rejeitar]
  family: [preferência, preferido, preferível, preferencial]
  associated: [gostar, gosto, favorito, predileto, opção, comparar]
apostar:
  senses:
    jogar:
      class: v.t./i.
      text: Arriscar dinheiro ou outra coisa num palpite, combinando que quem acertar ganha.
      example: Apostei um sorvete que ia chover hoje.
      synonyms: [jogar, arriscar]
    ter-certeza:
      class: v.t.
      text: Afirmar algo com quase toda a certeza.
      example: Aposto que ele esqueceu de novo.
      synonyms: [garantir]
    confiar:
      class: v.t.
      text: Acreditar no sucesso de alguém ou de algo e investir nisso.
      example: O técnico apostou nos jogadores mais novos.
      synonyms: [confiar, acreditar, investir]
  family: [aposta, apostador]
  associated: [palpite, sorte, azar, loteria, bolão, prêmio, risco]
  expression: [apostar corrida, apostar todas as fichas, apostar alto]
merecer:
  senses:
    ser-digno:
      class: v.t.
      text: Ter feito o bastante para que seja justo receber algo, bom ou ruim.
      example: Depois dessa faxina, a gente merece uma pizza.
      synonyms: [fazer jus a, ser digno de]
    valer:
      class: v.t.
      text: Ter valor ou importância que justifica atenção.
      example: O centro histórico merece uma visita.
      synonyms: [valer, justificar]
  family: [merecimento, merecido, merecedor, mérito, desmerecer, imerecido]
  associated: [prêmio, recompensa, castigo, esforço, justo]
  expression: [fazer por merecer, ninguém merece]
assistir:
  senses:
    ver:
      class: v.t.
      text: Acompanhar com os olhos e os ouvidos um filme, um jogo, uma aula ou outro acontecimento.
      example: Assistimos ao jogo na casa do meu tio.
      synonyms: [ver, presenciar, acompanhar]
    ajudar:
      class: v.t.
      labels: [formal]
      text: Dar ajuda ou cuidados a quem precisa.
      example: Duas enfermeiras assistiam os feridos.
      synonyms: [ajudar, socorrer, auxiliar, amparar]
      antonyms: [desamparar]
  family: [assistência, assistente, assistencial, desassistido]
  associated: [televisão, filme, espetáculo, plateia, espectador, cinema]
  expression: [assistir de camarote]
respeitar:
  senses:
    considerar:
      class: v.t.
      text: Tratar alguém com consideração, reconhecendo seu valor e seus direitos.
      example: Não concordo com você, mas respeito sua opinião.
      synonyms: [considerar, prezar, honrar]
      antonyms: [desrespeitar, desprezar]
    cumprir:
      class: v.t.
      text: Agir de acordo com uma regra ou um limite.
      example: Aqui todo mundo respeita a faixa de pedestres.
      synonyms: [cumprir, obedecer, acatar, seguir]
      antonyms: [desrespeitar, infringir, violar]
  family: [respeito, respeitoso, respeitável, respeitado, desrespeito]
  associated: [educação, tolerância, admirar, lei, limite]
  expression: [fazer-se respeitar]
desistir:
  senses:
    abrir-mao:
      class: v.t./i.
      text: Parar de tentar ou deixar de querer o que se pretendia.
      example: A fila estava tão grande que desistimos do cinema.
      synonyms: [renunciar, abrir mão, abandonar, abdicar]
      antonyms: [insistir, persistir, perseverar, continuar]
  family: [desistência, desistente]
  associated: [desânimo, cansaço, fracasso, recuar, parar, tentar, jogar a toalha, entregar os pontos]
agir:
  senses:
    atuar:
      class: v.i.
      text: Fazer alguma coisa, em vez de só pensar ou esperar.
      example: Os bombeiros agiram rápido e ninguém se feriu.
      synonyms: [atuar, intervir]
      antonyms: [omitir-se]
    comportar-se:
      class: v.i.
      text: Ter certo comportamento.
      example: Você agiu bem em contar a verdade.
      synonyms: [proceder, comportar-se, portar-se]
    fazer-efeito:
      class: v.i.
      text: Produzir efeito.
      example: Deixe o produto agir por dez minutos.
      synonyms: [atuar]
  family: [ação, agente, ativo, reagir, interagir]
  associated: [atitude, iniciativa, conduta, decidir]
  expression: [agir por impulso, agir de boa-fé]
demorar:
  senses:
    tardar:
      class: v.i.
      text: Levar muito tempo, ou mais do que se esperava.
      example: Por que você demorou tanto?
      synonyms: [tardar, atrasar-se, custar]
      antonyms: [apressar-se]
    durar:
      class: v.t.
      text: Precisar de certo tempo para acontecer ou ficar pronto.
      example: O bolo demora quarenta minutos para assar.
      synonyms: [levar]
    permanecer:
      class: v.pron.
      text: Ficar bastante tempo num lugar ou numa atividade.
      example: Demorou-se na janela, olhando a rua.
      synonyms: [deter-se, permanecer]
  family: [demora, demorado, demoradamente]
  associated: [esperar, atraso, lento, fila, paciência, tempo]
  expression: [demorar uma eternidade]
atender:
  senses:
    responder:
      class: v.t./i.
      text: Responder a quem chama ao telefone ou à porta.
      example: Liguei três vezes e ninguém atendeu.
    servir:
      class: v.t./i.
      text: Receber um cliente ou um paciente e cuidar do que ele precisa.
      example: A dentista só atende à tarde.
      synonyms: [receber, servir]
    satisfazer:
      class: v.t.
      text: Fazer o que foi pedido ou estar de acordo com o que se exige.
      example: A prefeitura atendeu ao pedido dos moradores.
      synonyms: [satisfazer, acatar, acolher, cumprir]
      antonyms: [recusar, ignorar]
  family: [atendimento, atendente, atenção, autoatendimento]
  associated: [telefone, campainha, cliente, paciente, balcão, consulta]
  expression: [atender pelo nome de]
reconhecer:
  senses:
    identificar:
      class: v.t.
      text: Perceber quem é alguém ou o que é algo, por já ter visto ou ouvido antes.
      example: Quase não te reconheci de barba!
      synonyms: [identificar, distinguir]
    admitir:
      class: v.t.
      text: Aceitar que algo é verdade, mesmo a contragosto.
      example: Reconheço que exagerei na pimenta.
      synonyms: [admitir, confessar, assumir]
      antonyms: [negar]
    valorizar:
      class: v.t.
      text: Dar o devido valor ao que alguém fez.
      example: É bom quando reconhecem o nosso esforço.
      synonyms: [valorizar]
      antonyms: [menosprezar]
    validar:
      class: v.t.
      labels: [law]
      text: Declarar oficialmente que algo é legítimo.
      example: O governo reconheceu o território quilombola.
      synonyms: [legitimar, validar]
  family: [conhecer, reconhecimento, reconhecido, reconhecível, irreconhecível]
  associated: [lembrar, rosto, voz, memória, gratidão]
  expression: [reconhecer firma, reconhecer o terreno]
fingir:
  senses:
    simular:
      class: v.t./i.
      text: Agir de modo a fazer parecer verdade o que não é.
      example: Fingiu que estava dormindo para ser levado no colo.
      synonyms: [simular, aparentar, encenar]
    imaginar:
      class: v.t.
      text: Imaginar, por brincadeira, que algo é real.
      example: Vamos fingir que o sofá é um navio.
      synonyms: [fazer de conta, imaginar]
  family: [fingimento, fingido, fingidor]
  narrower: [blefar]
  associated: [mentir, enganar, disfarçar, ator, máscara, falso]
  expression: [fingir-se de morto]
garantir:
  senses:
    afirmar:
      class: v.t.
      text: Dizer com toda a certeza, dando a própria palavra.
      example: O vendedor garantiu que a melancia estava doce.
      synonyms: [assegurar, afiançar, jurar, asseverar]
    assegurar:
      class: v.t.
      text: Fazer com que algo fique certo e não possa falhar ou faltar.
      example: Chegue cedo para garantir um bom lugar.
      synonyms: [assegurar]
    dar-conta:
      class: v.pron.
      labels: [informal, brazil]
      text: Ser bom em algo e confiar na própria capacidade.
      example: Na cozinha eu me garanto.
  family: [garantia, garantido, garantidor]
  associated: [prometer, certeza, segurança, compromisso, palavra, fiador, direito]
evitar:
  senses:
    prevenir:
      class: v.t.
      text: Agir para que algo ruim não aconteça.
      example: O motorista freou a tempo e evitou a batida.
      synonyms: [impedir, prevenir]
      antonyms: [causar, provocar]
    fugir:
      class: v.t.
      text: Procurar ficar longe de uma pessoa, de um lugar ou de um hábito.
      example: Evito tomar café depois das seis.
      synonyms: [esquivar-se, fugir, abster-se]
      antonyms: [procurar, buscar, enfrentar]
  family: [evitável, inevitável, inevitavelmente]
  associated: [cuidado, precaução, prevenção, cautela, desviar, risco, contornar]
  expression: [evitar o pior]
sugerir:
  senses:
    propor:
      class: v.t.
      text: Apresentar uma ideia que o outro pode aceitar ou não.
      example: O garçom sugeriu o peixe do dia.
      synonyms: [propor, recomendar, aconselhar, indicar]
      antonyms: [impor]
    insinuar:
      class: v.t.
      text: Levar a pensar em algo, sem dizer ou mostrar claramente.
      example: As pegadas sugerem que uma onça passou por aqui.
      synonyms: [insinuar, indicar, dar a entender]
  family: [sugestão, sugestivo, sugestionar]
  broader: [dizer]
  associated: [ideia, dica, palpite, conselho, proposta, opinião]
impedir:
  senses:
    nao-deixar:
      class: v.t.
      text: Não deixar que algo aconteça ou que alguém faça alguma coisa.
      example: O barulho da obra me impediu de dormir.
      synonyms: [impossibilitar, evitar, barrar, inviabilizar]
      antonyms: [permitir, deixar, possibilitar]
    bloquear:
      class: v.t.
      text: Fechar um caminho ou uma passagem.
      example: Uma árvore caída impedia a entrada do sítio.
      synonyms: [bloquear, obstruir, interditar]
      antonyms: [liberar, desimpedir]
  family: [impedimento, impedido, impeditivo, desimpedido]
  narrower: [proibir, vetar]
  associated: [obstáculo, barreira, empecilho, atrapalhar, deter]
assumir:
  senses:
    responsabilizar-se:
      class: v.t./i.
      text: Tomar para si um cargo, uma tarefa ou um compromisso.
      example: A filha assumiu a padaria quando o pai se aposentou.
      synonyms: [encarregar-se]
      antonyms: [renunciar, largar]
    admitir:
      class: v.t.
      text: Declarar abertamente o que se fez, o que se sente ou o que se é.
      example: Ele assumiu que tinha quebrado o vaso.
      synonyms: [admitir, reconhecer, confessar]
      antonyms: [negar, esconder]
    adquirir:
      class: v.t.
      text: Passar a ter certa aparência ou certo tamanho.
      example: No fim da tarde, o céu assume um tom alaranjado.
      synonyms: [adquirir, tomar, ganhar]
  family: [assumido, assumidamente, reassumir]
  associated: [responsabilidade, cargo, posse, compromisso, erro]
  expression: [assumir a culpa, assumir o risco, assumir as rédeas]
abandonar:
  senses:
    desamparar:
      class: v.t.
      text: Deixar sem cuidado ou sem companhia quem ou o que precisava disso.
      example: Adotamos uma gata que alguém abandonou na praça.
      synonyms: [desamparar, largar]
      antonyms: [acolher, amparar]
    sair:
      class: v.t.
      text: Ir embora de um lugar, sem intenção de voltar.
      example: Os moradores abandonaram a vila depois da enchente.
      synonyms: [deixar, desocupar]
      antonyms: [permanecer]
    desistir:
      class: v.t.
      text: Parar de vez uma atividade, um plano ou um hábito.
      example: Abandonou a corrida com dor no joelho.
      synonyms: [desistir, largar, renunciar]
      antonyms: [continuar, retomar]
  family: [abandono, abandonado]
  narrower: [desertar]
  associated: [solidão, descaso, desamparo, partir, esquecer, ruína]
  expression: [abandonar o barco, abandonar à própria sorte]
aguentar:
  senses:
    suportar:
      class: v.t./i.
      text: Passar por algo difícil ou desagradável sem ceder.
      example: Não aguento mais esse calor.
      synonyms: [suportar, tolerar, aturar, resistir]
      antonyms: [ceder, sucumbir]
    sustentar:
      class: v.t.
      text: Segurar um peso sem cair nem quebrar.
      example: Será que essa rede aguenta nós dois?
      synonyms: [sustentar, suportar, segurar]
  associated: [paciência, resistência, força, fôlego, peso, limite, firme]
  expression: [aguentar firme, aguentar as pontas, aguentar o tranco]
aproveitar:
  senses:
    desfrutar:
      class: v.t./i.
      text: Tirar prazer de um momento ou de um lugar.
      example: Aproveite bem as férias!
      synonyms: [curtir, desfrutar, usufruir]
    usar:
      class: v.t.
      text: Fazer bom uso de uma ocasião ou de algo que poderia se perder.
      example: Aproveitei o arroz de ontem para fazer bolinhos.
      synonyms: [usar, utilizar, empregar]
      antonyms: [desperdiçar, perder]
    abusar:
      class: v.pron.
      text: Tirar vantagem da bondade ou da fraqueza de alguém.
      example: Ele se aproveita da boa vontade dos colegas.
      synonyms: [abusar, explorar]
  family: [proveito, proveitoso, aproveitamento, aproveitador, reaproveitar]
  associated: [oportunidade, chance, férias, vantagem]
  expression: [aproveitar a vida, aproveitar a deixa, aproveitar o embalo]
depender:
  senses:
    condicao:
      class: v.t./i.
      text: Só poder acontecer se outra coisa permitir ou se alguém assim decidir.
      example: O passeio de amanhã depende do tempo.
      antonyms: [independer]
    precisar:
      class: v.t.
      text: Precisar de alguém ou de algo para viver ou para funcionar.
      example: A vila inteira depende da pesca.
      synonyms: [precisar, necessitar]
      antonyms: [prescindir]
  family: [dependente, dependência, independente, independência]
  associated: [condição, necessidade, sustento, autonomia, talvez]
  expression: [se depender de mim]
enfrentar:
  senses:
    encarar:
      class: v.t.
      text: Lidar com um perigo ou uma dificuldade sem fugir.
      example: Ela enfrentou o medo e subiu ao palco.
      synonyms: [encarar, afrontar, peitar]
      antonyms: [evitar, fugir]
    competir:
      class: v.t.
      text: Jogar ou lutar contra um adversário.
      example: No domingo, enfrentamos o líder do campeonato.
      synonyms: [encarar, defrontar]
  family: [frente, enfrentamento]
  associated: [coragem, desafio, obstáculo, adversário, confronto, lutar, resistir, superar]
  expression: [enfrentar de peito aberto]
convencer:
  senses:
    persuadir:
      class: v.t.
      text: Levar alguém, com razões ou com jeito, a acreditar em algo ou a fazer alguma coisa.
      example: Convenci meu pai a adotar um cachorro.
      synonyms: [persuadir]
      antonyms: [dissuadir]
    agradar:
      class: v.i.
      text: Parecer verdadeiro ou bom o bastante.
      example: O time venceu, mas não convenceu.
    aceitar:
      class: v.pron.
      text: Passar a ter certeza de algo.
      example: Só se convenceu quando viu com os próprios olhos.
      synonyms: [persuadir-se]
  family: [convincente, convencido, convencimento, convicção, convicto]
  associated: [argumento, prova, lábia, insistir, influenciar, conversa]
compreender:
  senses:
    entender:
      class: v.t.
      text: Perceber com clareza o sentido ou a razão de algo.
      example: Li o poema três vezes até compreender o final.
      synonyms: [entender, captar, assimilar, apreender]
    aceitar:
      class: v.t.
      text: Pôr-se no lugar de alguém e aceitar seus sentimentos.
      example: Só a minha avó me compreende.
      synonyms: [entender]
    abranger:
      class: v.t.
      labels: [formal]
      text: Ter dentro de si, como parte.
      example: O parque compreende três ilhas e um manguezal.
      synonyms: [abranger, incluir, conter, englobar]
      antonyms: [excluir]
  family: [compreensão, compreensivo, compreensível, incompreensível, incompreendido]
  associated: [explicar, aprender, interpretar, sentido, raciocínio, empatia]
acompanhar:
  senses:
    ir-junto:
      class: v.t.
      text: Ir ou ficar junto com alguém.
      example: Vou acompanhar minha mãe ao médico.
    seguir:
      class: v.t.
      text: Seguir com atenção algo que vai acontecendo.
      example: Ele acompanha a novela desde o primeiro capítulo.
      synonyms: [seguir, observar]
    vir-junto:
      class: v.t.
      text: Ser servido ou vendido junto com outra coisa.
      example: Arroz e farofa acompanham o peixe.
    musica:
      class: v.t.
      labels: [music]
      text: Tocar um instrumento para apoiar quem canta ou faz o solo.
      example: Canta, que eu te acompanho no violão.
  family: [companhia, companheiro, acompanhante, acompanhamento, desacompanhado]
  narrower: [escoltar]
  associated: [junto, guia, comitiva]
  expression: [acompanhar de perto, acompanhar o ritmo]
