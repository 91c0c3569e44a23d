falar:
  senses:
    dizer:
      class: v.t./i.
      text: Usar a voz para formar palavras e comunicar algo.
      example: Fala mais alto, que eu não estou ouvindo.
      synonyms: [dizer, pronunciar, expressar]
      antonyms: [calar, silenciar]
    conversar:
      class: v.t.
      text: Trocar ideias com alguém ou tratar de um assunto.
      example: Preciso falar com você sobre a viagem.
      synonyms: [conversar, dialogar, tratar]
    idioma:
      class: v.t.
      text: Saber se comunicar numa língua.
      example: Minha vizinha fala japonês e espanhol.
      synonyms: [dominar]
  family: [fala, falante, falador, falatório, alto-falante]
  broader: [comunicar]
  narrower: [sussurrar, cochichar, gritar, murmurar, tagarelar, gaguejar]
  associated: [voz, palavra, boca]
  expression: [falar pelos cotovelos, falar grego, fala sério]
contar:
  senses:
    narrar:
      class: v.t.
      text: Dizer a alguém uma história, um segredo ou algo que aconteceu.
      example: Conta logo como foi a entrevista!
      synonyms: [narrar, relatar, dizer, revelar]
      antonyms: [esconder, omitir]
    numerar:
      class: v.t./i.
      text: Dizer os números em ordem ou ver quantas coisas há num grupo.
      example: Feche os olhos e conte até vinte.
      synonyms: [enumerar, calcular, computar]
    confiar:
      class: v.t.
      text: Ter como certa a ajuda de alguém ou ter algo à disposição.
      example: Pode contar comigo para a mudança.
      synonyms: [confiar, dispor]
    importar:
      class: v.i.
      text: Ter peso ou importância.
      example: O que conta é a intenção.
      synonyms: [importar, valer, pesar]
  family: [conto, conta, contagem, contador, recontar, incontável]
  associated: [história, piada, segredo, número, narrador]
  expression: [contar vantagem, contar nos dedos, contar carneirinhos, estar com os dias contados]
chamar:
  senses:
    atrair:
      class: v.t.
      text: Dizer o nome de alguém ou fazer um sinal para que venha ou preste atenção.
      example: Chama o seu irmão, que o almoço está pronto.
      synonyms: [convocar]
      antonyms: [dispensar]
    nome:
      class: v.pron.
      text: Ter certo nome.
      example: Como se chama aquela fruta roxinha?
    nomear:
      class: v.t.
      text: Dar um nome ou um apelido a alguém ou a algo.
      example: No Sul, chamam a tangerina de bergamota.
      synonyms: [denominar, apelidar, nomear, batizar]
    convidar:
      class: v.t.
      text: Pedir a alguém que participe de algo.
      example: Chamei a turma toda para o churrasco.
      synonyms: [convidar]
  family: [chamada, chamado, chamamento, chamariz, chamativo]
  associated: [nome, gritar, acenar, assobiar, atender, campainha]
  expression: [chamar a atenção, chamar na chincha, mandar chamar]
perguntar:
  senses:
    indagar:
      class: v.t./i.
      text: Dirigir-se a alguém para obter uma informação ou tirar uma dúvida.
      example: Perguntei ao motorista onde ficava o museu.
      synonyms: [indagar, questionar, interrogar, inquirir]
      antonyms: [responder]
    refletir:
      class: v.pron.
      text: Ficar pensando numa dúvida, consigo mesmo.
      example: Às vezes me pergunto se fiz a escolha certa.
  family: [pergunta, perguntador]
  associated: [dúvida, resposta, curiosidade, questão, interrogação, entrevista, questionário, curioso]
  expression: [perguntar não ofende, que mal lhe pergunte]
responder:
  senses:
    replicar:
      class: v.t./i.
      text: Dizer ou escrever algo de volta a quem perguntou, chamou ou mandou mensagem.
      example: Ela leu a mensagem e só respondeu no dia seguinte.
      synonyms: [replicar, retrucar, retorquir]
      antonyms: [perguntar, ignorar]
    reagir:
      class: v.t./i.
      text: Mostrar efeito diante de um estímulo, de um comando ou de um tratamento.
      example: O paciente respondeu bem ao remédio.
      synonyms: [reagir, corresponder]
    responsabilidade:
      class: v.t.
      text: Ter de prestar contas por algo ou por alguém.
      example: O dono responde pelos estragos que o cão fizer.
      synonyms: [arcar]
  family: [resposta, respondão, responsável]
  associated: [pergunta, mensagem, questão, prova, carta, gabarito, atender]
  expression: [responder à altura, responder na lata]
pedir:
  senses:
    solicitar:
      class: v.t.
      text: Dizer a alguém o que se quer que ele dê ou faça.
      example: Pedi ajuda ao vizinho para subir o sofá.
      synonyms: [solicitar, rogar, requerer, requisitar]
      antonyms: [oferecer]
    encomendar:
      class: v.t.
      text: Escolher o que se quer receber de um restaurante ou de uma loja.
      example: Vamos pedir uma pizza?
      synonyms: [encomendar]
    exigir:
      class: v.t.
      labels: [figurative]
      text: Tornar algo necessário ou muito bem-vindo.
      example: Esse friozinho pede uma sopa.
      synonyms: [exigir, requerer, demandar]
  family: [pedido, pedinte, pidão, pedida, petição]
  narrower: [implorar, suplicar, mendigar, reivindicar]
  associated: [favor, agradecer, atender]
  expression: [pedir desculpas, pedir licença, pedir a mão, pedir as contas, pedir arrego]
conversar:
  senses:
    dialogar:
      class: v.t./i.
      text: Trocar palavras e ideias com alguém, ora falando, ora ouvindo.
      example: Ficamos conversando na varanda até de madrugada.
      synonyms: [dialogar, papear, prosear, falar, bater papo]
    negociar:
      class: v.t./i.
      text: Tratar de um assunto com alguém em busca de acordo.
      example: O preço é esse, mas à vista a gente pode conversar.
      synonyms: [negociar]
  family: [conversa, conversação, conversador, desconversar]
  broader: [comunicar]
  narrower: [fofocar, cochichar, debater]
  associated: [papo, assunto, diálogo, amigo, ouvir]
  expression: [conversar fiado, conversar com seus botões]
explicar:
  senses:
    esclarecer:
      class: v.t.
      text: Falar de algo com clareza para que outra pessoa entenda.
      example: A professora explicou as frações cortando uma pizza.
      synonyms: [esclarecer, elucidar, explanar, expor]
      antonyms: [confundir, complicar]
    justificar:
      class: v.t.
      text: Dar ou ser o motivo de alguma coisa.
      example: Como você explica esse atraso?
      synonyms: [justificar]
  family: [explicação, explicativo, explicável, inexplicável]
  narrower: [definir, exemplificar, detalhar, demonstrar]
  associated: [ensinar, entender, professor, dúvida, exemplo, aula]
gritar:
  senses:
    berrar:
      class: v.t./i.
      text: Soltar a voz com muita força, por dor, susto, alegria ou para ser ouvido de longe.
      example: A torcida gritou gol antes de a bola entrar.
      synonyms: [berrar, bradar, clamar, urrar]
      antonyms: [sussurrar, cochichar, murmurar]
    ralhar:
      class: v.t.
      text: Falar com alguém em voz alta e com raiva.
      example: Não precisa gritar comigo, eu já entendi.
      synonyms: [esbravejar, vociferar, ralhar]
  family: [grito, gritaria, gritante]
  associated: [voz, garganta, susto, raiva, socorro, barulho, rouco, eco]
  expression: [gritar aos quatro ventos, gritar a plenos pulmões]
mentir:
  senses:
    enganar:
      class: v.t./i.
      text: Dizer como verdade algo que se sabe que é falso.
      example: Ele mentiu a idade para entrar no cinema.
      synonyms: [inventar, faltar com a verdade]
    iludir:
      class: v.i.
      labels: [figurative]
      text: Dar uma ideia errada da realidade.
      example: Os números não mentem, as vendas caíram.
      synonyms: [enganar, iludir]
  family: [mentira, mentiroso, desmentir, desmentido]
  narrower: [blefar, caluniar]
  associated: [verdade, lorota, fingir, falso, desculpa, boato]
  expression: [mentir na cara dura, mentir que nem sente]
prometer:
  senses:
    garantir:
      class: v.t.
      text: Dar a palavra de que vai fazer ou dar alguma coisa.
      example: Prometo que devolvo o livro na segunda.
      synonyms: [jurar, garantir, assegurar]
    esperanca:
      class: v.i.
      text: Dar sinais de que vai ser bom ou movimentado.
      example: Com esses dois times, a final promete.
  family: [promessa, prometido, promissor, comprometer, compromisso]
  associated: [cumprir, palavra, juramento, voto, confiança]
  expression: [prometer mundos e fundos, o prometido é devido]
agradecer:
  senses:
    gratidao:
      class: v.t./i.
      text: Mostrar a alguém que se reconhece o bem, o favor ou o presente recebido.
      example: Liguei para agradecer as flores.
      synonyms: [reconhecer, dar graças]
    beneficio:
      class: v.i.
      labels: [figurative]
      text: Sair ganhando com um cuidado ou uma boa atitude.
      example: Vá de escada, que o coração agradece.
  family: [agradecimento, agradecido, mal-agradecido]
  associated: [obrigado, gratidão, grato, favor, gentileza, retribuir, presente, educação]
avisar:
  senses:
    informar:
      class: v.t.
      text: Fazer alguém ficar sabendo de algo que lhe interessa.
      example: Me avisa quando chegar em casa.
      synonyms: [informar, comunicar, notificar]
    alertar:
      class: v.t./i.
      text: Chamar a atenção de alguém para um perigo antes que ele aconteça.
      example: Eu avisei que o chão estava molhado.
      synonyms: [alertar, advertir, prevenir]
  family: [aviso, avisado, desavisado, sobreaviso]
  associated: [recado, mensagem, alarme, placa, bilhete, lembrete, perigo]
  expression: [quem avisa amigo é]
convidar:
  senses:
    chamar:
      class: v.t.
      text: Pedir a alguém que venha a uma festa, a um passeio ou a outra atividade.
      example: Ela convidou a rua inteira para o aniversário.
      synonyms: [chamar]
      antonyms: [desconvidar]
    atrair:
      class: v.t.
      labels: [figurative]
      text: Despertar a vontade de fazer algo.
      example: A rede na varanda convida a um cochilo.
      synonyms: [atrair, estimular, incitar]
  family: [convite, convidado, convidativo]
  associated: [festa, anfitrião, casamento, aniversário, jantar, aceitar, recusar, receber]
reclamar:
  senses:
    queixar:
      class: v.t./i.
      text: Dizer que não está satisfeito com algo ou com alguém.
      example: Os vizinhos reclamaram do barulho.
      synonyms: [queixar-se, protestar, chiar]
      antonyms: [elogiar]
    reivindicar:
      class: v.t.
      labels: [formal]
      text: Exigir aquilo a que se tem direito.
      example: Ninguém apareceu para reclamar o prêmio.
      synonyms: [reivindicar, exigir, requerer]
  family: [reclamação, reclamão, reclamante]
  narrower: [resmungar, choramingar]
  associated: [queixa, insatisfação, ranzinza, ouvidoria, defeito, criticar]
  expression: [reclamar de barriga cheia]
mandar:
  senses:
    ordenar:
      class: v.t./i.
      text: Dar ordens ou ser quem decide o que os outros fazem.
      example: Minha mãe mandou arrumar o quarto.
      synonyms: [ordenar, determinar, comandar, chefiar]
      antonyms: [obedecer]
    enviar:
      class: v.t.
      text: Fazer algo ou alguém ir até uma pessoa ou um lugar.
      example: Manda as fotos no grupo da família.
      synonyms: [enviar, remeter, despachar]
      antonyms: [receber]
    desempenho:
      class: v.i.
      labels: [slang, brazil]
      text: Sair-se bem ou mal em alguma coisa.
      example: Você mandou muito bem na apresentação!
  family: [mando, mandão, mandado, mandato, mandamento, mandante, mandachuva]
  associated: [ordem, chefe, autoridade]
  expression: [mandar embora, mandar ver, mandar brasa, mandar e desmandar, mandar a real]
mostrar:
  senses:
    exibir:
      class: v.t.
      text: Pôr algo diante de alguém para que seja visto.
      example: Vem cá, quero te mostrar meu desenho.
      synonyms: [exibir, apresentar, expor]
      antonyms: [esconder, ocultar]
    demonstrar:
      class: v.t.
      text: Deixar claro um fato, um sentimento ou o modo de fazer algo.
      example: A pesquisa mostra que os jovens dormem pouco.
      synonyms: [demonstrar, revelar, indicar, evidenciar]
    exibir-se:
      class: v.pron.
      text: Tentar chamar a atenção para ser admirado.
      example: Ele só empinou a bicicleta para se mostrar.
      synonyms: [aparecer]
  family: [mostra, amostra, mostrador, mostruário]
  narrower: [apontar, ostentar]
  associated: [ver, vitrine, exposição]
  expression: [mostrar serviço, mostrar as garras, mostrar a que veio, mostrar com quantos paus se faz uma canoa]
negar:
  senses:
    desmentir:
      class: v.t.
      text: Dizer que algo não é verdade.
      example: Com a boca suja de chocolate, ele negou tudo.
      synonyms: [desmentir, contestar, refutar]
      antonyms: [afirmar, confirmar, admitir, confessar]
    recusar:
      class: v.t.
      text: Não dar aquilo que foi pedido.
      example: O banco negou o empréstimo.
      synonyms: [recusar, rejeitar, indeferir]
      antonyms: [conceder, dar]
    resistir:
      class: v.pron.
      text: Não aceitar fazer alguma coisa.
      example: O burro se negou a atravessar a ponte.
  family: [negação, negativo, negativa, inegável, renegar, negacionismo]
  associated: [não, recusa, acusação, discordar]
  expression: [negar fogo, negar de pés juntos]
discutir:
  senses:
    debater:
      class: v.t.
      text: Examinar um assunto com outras pessoas, comparando opiniões.
      example: Os moradores discutiram a reforma do prédio.
      synonyms: [debater, analisar, examinar]
    brigar:
      class: v.t./i.
      text: Brigar com palavras, em geral levantando a voz.
      example: Os dois discutiram por causa da louça suja.
      synonyms: [bater boca, brigar, altercar]
  family: [discussão, discutível, indiscutível, rediscutir]
  associated: [argumento, opinião, discordar, debate, bate-boca, polêmica]
  expression: [gosto não se discute, discutir a relação, discutir o sexo dos anjos]
combinar:
  senses:
    acertar:
      class: v.t.
      text: Decidir junto com alguém o que, quando ou como fazer.
      example: Combinamos de nos encontrar na porta do cinema.
      synonyms: [acertar, marcar, ajustar, acordar]
      antonyms: [desmarcar]
    harmonizar:
      class: v.t./i.
      text: Ficar bem ao lado de outra coisa ou pessoa.
      example: Goiabada combina com queijo.
      synonyms: [harmonizar, casar, condizer]
      antonyms: [destoar]
    juntar:
      class: v.t.
      text: Reunir coisas diferentes num só conjunto.
      example: A capoeira combina luta, dança e música.
      synonyms: [juntar, unir, misturar, aliar]
      antonyms: [separar]
  family: [combinação, combinado, combinatório, descombinar, recombinar]
  associated: [acordo, trato, encontro, horário, plano, compromisso]
afirmar:
  senses:
    declarar:
      class: v.t.
      text: Dizer com segurança que algo é verdade.
      example: A diretora afirmou que as aulas voltam em março.
      synonyms: [declarar, assegurar, garantir, sustentar, asseverar]
      antonyms: [negar, desmentir]
    consolidar:
      class: v.pron.
      text: Conquistar respeito e lugar seguro numa atividade ou num grupo.
      example: Ela se afirmou como a melhor goleira do país.
  family: [afirmação, afirmativo, afirmativa, reafirmar, autoafirmação]
  broader: [dizer]
  associated: [certeza, declaração, verdade, confirmar, convicção, sim]
calar:
  senses:
    silenciar:
      class: v.pron.
      text: Parar de falar ou ficar sem dizer nada.
      example: Todos se calaram quando a noiva entrou.
      synonyms: [emudecer, silenciar]
      antonyms: [falar]
    impedir:
      class: v.t.
      text: Fazer alguém ficar em silêncio ou impedir que se manifeste.
      example: O gol no último minuto calou o estádio.
      synonyms: [silenciar, emudecer]
  family: [calado, calada, caladão]
  associated: [silêncio, quieto, segredo, mordaça, censura, psiu]
  expression: [calar a boca, quem cala consente, calar o bico, calar fundo]
ligar:
  senses:
    telefonar:
      class: v.t./i.
      text: Chamar alguém pelo telefone.
      example: Liga para a sua avó, hoje é aniversário dela.
      synonyms: [telefonar]
    acionar:
      class: v.t.
      text: Pôr um aparelho ou um motor para funcionar.
      example: Posso ligar o ventilador?
      synonyms: [acionar, ativar, acender]
      antonyms: [desligar, apagar]
    unir:
      class: v.t.
      text: Pôr duas coisas em contato ou criar relação entre elas.
      example: A ponte liga a ilha ao continente.
      synonyms: [unir, conectar, juntar, associar, vincular]
      antonyms: [separar]
    importar:
      class: v.t./i.
      labels: [informal]
      text: Dar importância a algo ou a alguém.
      example: Ela não liga para o que os outros pensam.
      synonyms: [dar bola]
      antonyms: [ignorar]
  family: [ligação, ligado, liga, ligamento, religar, interligar]
  associated: [telefone, celular, botão, tomada, interruptor]
  expression: [ligar os pontos, se liga, ligar a cobrar, não ligar a mínima]
apresentar:
  senses:
    pessoa:
      class: v.t.
      text: Fazer uma pessoa conhecer outra, dizendo quem ela é.
      example: Hoje vou apresentar meu namorado à família.
    mostrar:
      class: v.t.
      text: Mostrar algo para que seja visto, conferido ou julgado.
      example: Apresente um documento com foto na entrada.
      synonyms: [mostrar, exibir, expor]
      antonyms: [esconder]
    palco:
      class: v.pron.
      text: Cantar, dançar ou atuar diante de um público.
      example: O coral se apresenta domingo na praça.
      synonyms: [atuar]
    programa:
      class: v.t.
      text: Conduzir um programa ou um evento, falando ao público.
      example: Ela apresenta o jornal da manhã.
      synonyms: [conduzir, comandar]
  family: [apresentação, apresentador, apresentável, reapresentar]
  associated: [conhecer, cumprimentar, nome, palco, público, plateia, seminário]
permitir:
  senses:
    autorizar:
      class: v.t.
      text: Dar licença para que algo seja feito.
      example: O prédio permite animais de estimação.
      synonyms: [autorizar, deixar, consentir, admitir, liberar]
      antonyms: [proibir, vetar]
    possibilitar:
      class: v.t.
      text: Tornar algo possível.
      example: O telescópio permite ver as crateras da Lua.
      synonyms: [possibilitar, viabilizar, propiciar]
      antonyms: [impedir, impossibilitar]
  family: [permissão, permitido, permissivo, permissível]
  associated: [licença, autorização, regra, consentimento, alvará, tolerar, liberdade]
proibir:
  senses:
    vetar:
      class: v.t.
      text: Dar ordem ou criar regra para que algo não seja feito.
      example: A escola proibiu o celular na sala de aula.
      synonyms: [vetar, vedar, impedir, interditar, banir]
      antonyms: [permitir, autorizar, liberar, deixar]
  family: [proibição, proibido, proibitivo]
  narrower: [censurar, embargar]
  associated: [lei, regra, multa, placa, castigo, ilegal, tabu]
  expression: [fruto proibido]
enviar:
  senses:
    remeter:
      class: v.t.
      text: Fazer uma mensagem ou um objeto chegar a quem está em outro lugar.
      example: Enviei o currículo para cinco empresas.
      synonyms: [mandar, remeter, despachar, expedir, encaminhar]
      antonyms: [receber]
    missao:
      class: v.t.
      text: Fazer alguém ir a um lugar para cumprir uma tarefa.
      example: O governo enviou médicos à região alagada.
      synonyms: [mandar, destacar]
  family: [envio, enviado, reenviar]
  narrower: [postar, exportar]
  associated: [carta, mensagem, correio, encomenda, remetente, destinatário, endereço, anexo]
concordar:
  senses:
    opiniao:
      class: v.t./i.
      text: Ter a mesma opinião que outra pessoa.
      example: Concordo com você, o livro é melhor que o filme.
      synonyms: [assentir, convir]
      antonyms: [discordar, divergir]
    aceitar:
      class: v.t.
      text: Dizer sim a um pedido ou a uma proposta.
      example: O dono concordou em baixar o aluguel.
      synonyms: [aceitar, consentir, topar, anuir]
      antonyms: [recusar]
    gramatica:
      class: v.t./i.
      labels: [grammar]
      text: Acompanhar outra palavra da frase em gênero, número ou pessoa.
      example: O verbo concorda com o sujeito.
  family: [concordância, concordante, concórdia]
  associated: [acordo, consenso, opinião, sim, apoiar, aprovar, unânime]
  expression: [concordar em discordar]
pensar:
  senses:
    raciocinar:
      class: v.t./i.
      text: Usar a mente para formar ideias, entender algo ou chegar a uma decisão.
      example: Pense bem antes de responder.
      synonyms: [refletir, raciocinar, ponderar, meditar, matutar]
    achar:
      class: v.t.
      text: Ter certa opinião ou suposição.
      example: Pensei que você não vinha mais.
      synonyms: [achar, julgar, supor, crer, imaginar]
    lembrar:
      class: v.t.
      text: Estar com alguém ou algo na cabeça.
      example: Pensei em você o dia inteiro.
      synonyms: [lembrar]
    pretender:
      class: v.t.
      text: Ter a intenção de fazer algo.
      example: Estamos pensando em adotar um gato.
      synonyms: [pretender, planejar, cogitar]
  family: [pensamento, pensador, pensativo, pensante, repensar, impensável]
  associated: [ideia, mente, cérebro, razão, filosofia]
  expression: [pensar alto, pensar duas vezes, nem pensar, pensar na morte da bezerra, pensar fora da caixa]
achar:
  senses:
    opinar:
      class: v.t.
      text: Ter uma opinião ou uma impressão, nem sempre com certeza.
      example: Acho que essa camisa fica melhor em você.
      synonyms: [pensar, crer, julgar, considerar, supor]
    encontrar:
      class: v.t.
      text: Dar com algo, depois de procurar ou por acaso.
      example: Achei dez reais no bolso da calça.
      synonyms: [encontrar, localizar, descobrir]
      antonyms: [perder]
    convencido:
      class: v.pron.
      labels: [informal, brazil]
      text: Julgar-se melhor ou mais importante que os outros.
      example: Depois que fez o gol, ele está se achando.
  family: [achado, achismo, achador]
  associated: [procurar, opinião, palpite, impressão, tesouro]
  expression: [achar graça, achar ruim, achados e perdidos, quem procura acha]
conhecer:
  senses:
    pessoa:
      class: v.t.
      text: Saber quem alguém é ou encontrá-lo pela primeira vez.
      example: Conheci minha melhor amiga na fila da cantina.
      antonyms: [desconhecer]
    saber:
      class: v.t.
      text: Ter informação ou experiência sobre um assunto.
      example: Meu avô conhece todas as plantas do cerrado.
      synonyms: [saber, dominar, entender]
      antonyms: [ignorar, desconhecer]
    lugar:
      class: v.t.
      text: Ir a um lugar pela primeira vez ou já ter estado nele.
      example: Meu sonho é conhecer a Amazônia.
      synonyms: [visitar]
  family: [conhecimento, conhecido, conhecedor, desconhecido, reconhecer]
  associated: [apresentar, aprender, experiência, familiar]
  expression: [conhecer de vista, conhecer como a palma da mão, dar a conhecer]
entender:
  senses:
    compreender:
      class: v.t./i.
      text: Perceber o sentido ou o motivo de algo.
      example: Só fui entender a piada no dia seguinte.
      synonyms: [compreender, captar, assimilar, sacar, perceber]
    dominar:
      class: v.t.
      text: Saber muito sobre um assunto.
      example: Minha irmã entende de motor como ninguém.
      synonyms: [conhecer, saber, manjar]
    acordo:
      class: v.pron.
      text: Ter boa relação ou chegar a um acordo com alguém.
      example: Depois de muita conversa, os sócios se entenderam.
      antonyms: [desentender-se, brigar]
  family: [entendimento, entendido, entendedor, mal-entendido, subentender]
  associated: [explicar, aprender, sentido, clareza, dúvida]
  expression: [dar a entender, entender do riscado, não entender patavina, no meu entender]
lembrar:
  senses:
    recordar:
      class: v.t.
      text: Ter ou trazer de volta à mente algo que se viveu ou se aprendeu.
      example: Você lembra o nome daquela praia?
      synonyms: [recordar, rememorar, evocar]
      antonyms: [esquecer]
    avisar:
      class: v.t.
      text: Avisar alguém para que não se esqueça de algo.
      example: Me lembra de comprar ovos na volta.
      synonyms: [avisar, alertar]
    parecer:
      class: v.t.
      text: Fazer pensar em outra coisa ou pessoa, por ser parecido com ela.
      example: Seu sorriso lembra o da sua mãe.
      synonyms: [parecer, evocar, sugerir]
  family: [lembrança, lembrete, relembrar, lembrancinha]
  associated: [memória, recordação, saudade, passado, fotografia, infância, decorar, agenda]
esquecer:
  senses:
    memoria:
      class: v.t.
      text: Deixar escapar da memória algo que se sabia ou que se devia fazer.
      example: Esqueci a senha de novo.
      synonyms: [olvidar]
      antonyms: [lembrar, recordar, memorizar]
    deixar:
      class: v.t.
      text: Largar algo num lugar por distração.
      example: Alguém esqueceu um guarda-chuva no ônibus.
      synonyms: [deixar]
    superar:
      class: v.t.
      text: Parar de pensar em algo ou em alguém.
      example: Esquece essa briga e vem jantar.
      synonyms: [superar, relevar, ignorar]
      antonyms: [remoer]
  family: [esquecimento, esquecido, inesquecível, esquecível]
  associated: [memória, distração, amnésia, lapso, lembrete, distraído, dar branco]
  expression: [esquecer da vida]
acreditar:
  senses:
    crer:
      class: v.t./i.
      text: Aceitar algo como verdadeiro ou real.
      example: Você acredita em fantasmas?
      synonyms: [crer]
      antonyms: [duvidar, descrer]
    confiar:
      class: v.t.
      text: Ter fé na capacidade ou no valor de alguém.
      example: A treinadora sempre acreditou em mim.
      synonyms: [confiar, apostar, botar fé]
      antonyms: [desconfiar]
    supor:
      class: v.t.
      text: Achar que algo é provável.
      example: Acredito que a encomenda chegue amanhã.
      synonyms: [achar, supor, imaginar, presumir]
  family: [inacreditável, acreditável, desacreditar, crédito]
  associated: [fé, crença, verdade, confiança, crédulo, convicção, religião]
  expression: [acredite se quiser, acreditar piamente]
imaginar:
  senses:
    fantasiar:
      class: v.t.
      text: Ver na mente algo que não está presente ou que não existe.
      example: Imagine uma cidade sem carros.
      synonyms: [fantasiar, visualizar, idealizar, conceber]
    supor:
      class: v.t.
      text: Fazer ideia de algo sem ter certeza.
      example: Imagino que vocês estejam com fome.
      synonyms: [supor, presumir, achar, calcular]
  family: [imaginação, imaginário, imaginativo, imagem, inimaginável]
  broader: [pensar]
  associated: [sonhar, inventar, fantasia, criatividade, ficção, devaneio]
aprender:
  senses:
    conhecimento:
      class: v.t./i.
      text: Passar a saber algo por meio do estudo, da prática ou da observação.
      example: Aprendi a cozinhar olhando a minha avó.
      synonyms: [assimilar, absorver]
      antonyms: [desaprender, esquecer]
    licao:
      class: v.t./i.
      text: Mudar de atitude por causa de um erro ou de uma experiência.
      example: Perdeu o voo de novo? Você não aprende!
  family: [aprendiz, aprendizado, aprendizagem, reaprender]
  narrower: [decorar, memorizar]
  associated: [ensinar, estudar, escola, aluno, conhecimento, praticar]
  expression: [vivendo e aprendendo, aprender a lição, aprender na marra, é errando que se aprende]
ensinar:
  senses:
    instruir:
      class: v.t./i.
      text: Passar a alguém um conhecimento ou mostrar como se faz algo.
      example: Foi meu tio que me ensinou a andar de bicicleta.
      synonyms: [instruir, lecionar, educar, treinar]
    indicar:
      class: v.t.
      text: Mostrar a alguém como chegar a um lugar.
      example: Um pescador nos ensinou o caminho da cachoeira.
      synonyms: [indicar, mostrar, apontar]
  family: [ensino, ensinamento]
  narrower: [alfabetizar, adestrar, catequizar]
  associated: [aprender, professor, aula, escola, explicar, lição, didática]
  expression: [ensinar o padre a rezar missa, ensinar o caminho das pedras]
estudar:
  senses:
    aprender:
      class: v.t./i.
      text: Dedicar tempo e atenção a uma matéria para aprendê-la.
      example: Passei o domingo estudando para a prova de química.
    frequentar:
      class: v.t./i.
      text: Ser aluno de uma escola ou de um curso.
      example: Ela trabalha de dia e estuda enfermagem à noite.
      synonyms: [cursar]
    analisar:
      class: v.t.
      text: Examinar algo com cuidado para entender ou decidir.
      example: A prefeitura estuda fechar a avenida aos domingos.
      synonyms: [analisar, examinar, avaliar, investigar]
  family: [estudo, estudante, estudioso, estudantil]
  narrower: [revisar, decorar, pesquisar]
  associated: [aprender, escola, livro, prova, caderno, faculdade, biblioteca, ler]
ler:
  senses:
    texto:
      class: v.t./i.
      text: Percorrer palavras escritas entendendo o que dizem, em silêncio ou em voz alta.
      example: Li o livro inteiro numa tarde de chuva.
    interpretar:
      class: v.t.
      labels: [figurative]
      text: Descobrir algo por meio de sinais, gestos ou expressões.
      example: Parece que você leu meu pensamento.
      synonyms: [decifrar, interpretar, adivinhar]
    dados:
      class: v.t.
      labels: [technology]
      text: Reconhecer os dados guardados num código, num cartão ou num arquivo.
      example: A maquininha não leu o meu cartão.
      synonyms: [reconhecer]
  family: [leitura, leitor, legível, ilegível, reler]
  associated: [livro, escrever, jornal, biblioteca, letra, página, folhear, soletrar]
  expression: [ler nas entrelinhas, ler a mão, ler por alto]
escrever:
  senses:
    grafar:
      class: v.t./i.
      text: Representar palavras por meio de letras, no papel ou numa tela.
      example: Escreva seu nome no alto da folha.
      synonyms: [grafar, registrar]
    compor:
      class: v.t./i.
      text: Criar um texto, como um livro, uma notícia ou um poema.
      example: Ela escreveu o primeiro romance aos sessenta anos.
      synonyms: [redigir, compor]
    corresponder:
      class: v.t./i.
      text: Mandar carta ou mensagem a alguém.
      example: Promete que me escreve quando chegar lá?
  family: [escrita, escritor, escrito, escritório, escrivaninha, reescrever]
  narrower: [anotar, digitar, rabiscar, assinar, rascunhar]
  associated: [ler, caneta, lápis, papel, caligrafia]
  expression: [escrever à mão, escrever por extenso]
decidir:
  senses:
    escolher:
      class: v.t./i.
      text: Escolher o que fazer depois de pensar nas possibilidades.
      example: Decidimos passar o feriado em casa.
      synonyms: [resolver, optar, deliberar, determinar]
      antonyms: [hesitar, vacilar]
    definir:
      class: v.t.
      text: Ser aquilo que define o resultado de algo.
      example: Um pênalti decidiu o campeonato.
      synonyms: [definir, determinar, selar]
  family: [decisão, decidido, decisivo, indeciso, indecisão]
  associated: [escolha, dúvida, dilema, opção, votar, juiz, bater o martelo]
escolher:
  senses:
    optar:
      class: v.t./i.
      text: Ficar com aquilo que se prefere entre duas ou mais possibilidades.
      example: Demorei dez minutos para escolher o sabor do sorvete.
      synonyms: [optar, selecionar, eleger, preferir]
      antonyms: [rejeitar, descartar]
    catar:
      class: v.t.
      text: Separar os grãos bons dos ruins antes de cozinhar.
      example: Minha avó escolhia o feijão na mesa da cozinha.
      synonyms: [catar]
  family: [escolha, escolhido]
  narrower: [votar, escalar, nomear]
  associated: [opção, alternativa, decidir, preferência, dúvida, cardápio]
  expression: [escolher a dedo]
descobrir:
  senses:
    saber:
      class: v.t.
      text: Ficar sabendo de algo que estava em segredo ou que se ignorava.
      example: Descobri quem anda comendo meu iogurte.
      synonyms: [desvendar, perceber, constatar]
    encontrar:
      class: v.t.
      text: Ser o primeiro a encontrar algo que já existia, mas ninguém conhecia.
      example: Cientistas descobriram uma nova espécie de sapo.
      synonyms: [encontrar, achar, identificar]
    destapar:
      class: v.t.
      text: Tirar o pano ou a tampa que estava por cima de algo.
      example: Descubra a massa só quando ela dobrar de tamanho.
      synonyms: [destapar, destampar]
      antonyms: [cobrir, tapar]
  family: [descoberta, descobrimento, descobridor, descoberto, redescobrir]
  associated: [segredo, mistério, investigar, explorar, cientista, curiosidade, pista]
  expression: [descobrir a pólvora]
resolver:
  senses:
    solucionar:
      class: v.t.
      text: Achar a saída para um problema ou a resposta de uma questão.
      example: O encanador resolveu o vazamento em dez minutos.
      synonyms: [solucionar, sanar, decifrar]
      antonyms: [complicar]
    decidir:
      class: v.t.
      text: Tomar a decisão de fazer algo.
      example: De repente, ela resolveu cortar o cabelo.
      synonyms: [decidir, deliberar]
      antonyms: [hesitar]
    adiantar:
      class: v.i.
      text: Ter efeito ou servir de alguma coisa.
      example: Ficar nervoso não resolve.
      synonyms: [adiantar, ajudar, funcionar]
  family: [resolução, resolvido, resoluto, resolúvel]
  associated: [problema, solução, questão, enigma, equação, pendência, consertar, dar um jeito]
errar:
  senses:
    enganar:
      class: v.t./i.
      text: Fazer ou dizer algo de modo diferente do que seria o certo.
      example: Errei só duas questões da prova.
      synonyms: [falhar, equivocar-se, vacilar]
      antonyms: [acertar]
    alvo:
      class: v.t./i.
      text: Não atingir aquilo em que se mirou.
      example: O atacante errou o gol por um palmo.
      antonyms: [acertar, atingir]
    vagar:
      class: v.i.
      labels: [literary]
      text: Andar sem destino.
      example: O viajante errou pelo sertão durante meses.
      synonyms: [vagar, perambular, vaguear]
  family: [erro, errado, errôneo, errata, errante]
  associated: [engano, falha, corrigir, borracha, gafe, desculpa]
  expression: [errar é humano, errar a mão, errar feio]
acertar:
  senses:
    correto:
      class: v.t./i.
      text: Dar a resposta correta ou fazer a melhor escolha.
      example: Você acertou no presente, eu adorei!
      synonyms: [adivinhar, atinar]
      antonyms: [errar, falhar]
    atingir:
      class: v.t.
      text: Atingir um alvo ou alguém com um golpe ou um lançamento.
      example: A bola acertou a janela do vizinho.
      synonyms: [atingir, alcançar]
      antonyms: [errar]
    ajustar:
      class: v.t.
      text: Deixar em ordem ou combinado, como um relógio, uma dívida ou um plano.
      example: Falta acertar os detalhes da viagem.
      synonyms: [ajustar, combinar, regular]
  family: [acerto, certo, certeiro, acertado, acertador]
  associated: [alvo, pontaria, resposta, gabaritar]
  expression: [acertar na mosca, acertar em cheio, acertar as contas, acertar os ponteiros]
sonhar:
  senses:
    dormindo:
      class: v.t./i.
      text: Ver cenas e viver histórias na mente enquanto se dorme.
      example: Sonhei que voava por cima da escola.
    desejar:
      class: v.t.
      text: Desejar muito alguma coisa e ficar pensando nela.
      example: Ele sonha em ter a própria oficina.
      synonyms: [almejar, desejar, aspirar, ansiar, fantasiar]
  family: [sonho, sonhador, onírico]
  associated: [dormir, pesadelo, sono, noite, imaginar, travesseiro, esperança]
  expression: [sonhar acordado, sonhar alto, sonhar com os anjos, sonhar não custa nada]
perceber:
  senses:
    notar:
      class: v.t.
      text: Dar-se conta de algo pelos sentidos ou pela atenção.
      example: Nem percebi que já tinha anoitecido.
      synonyms: [notar, reparar, observar, sentir, constatar]
    entender:
      class: v.t./i.
      labels: [portugal]
      text: Entender o que é dito ou saber de um assunto.
      example: Desculpe, não percebi a pergunta.
      synonyms: [entender, compreender]
  family: [percepção, perceptível, imperceptível, perceptivo, despercebido]
  associated: [atenção, sentido, detalhe, intuição, sinal, cair a ficha]
procurar:
  senses:
    buscar:
      class: v.t.
      text: Tentar achar algo ou alguém.
      example: Procurei os óculos pela casa toda e eles estavam na minha cabeça.
      synonyms: [buscar, caçar, catar]
    recorrer:
      class: v.t.
      text: Ir até alguém para falar ou pedir ajuda.
      example: Se a febre não baixar, procure um médico.
      synonyms: [consultar, recorrer, contatar]
    tentar:
      class: v.t.
      text: Fazer esforço para agir de certo modo.
      example: Procuro dormir cedo durante a semana.
      synonyms: [tentar, buscar]
  family: [procura, procurado]
  narrower: [vasculhar, pesquisar, rastrear, garimpar, fuçar]
  associated: [achar, encontrar, perder, pista]
  expression: [procurar agulha no palheiro, procurar sarna para se coçar, procurar pelo em ovo, quem procura acha]
encontrar:
  senses:
    achar:
      class: v.t.
      text: Chegar àquilo que se procurava ou dar com algo por acaso.
      example: Encontraram o gato dormindo dentro do armário.
      synonyms: [achar, localizar, descobrir]
      antonyms: [perder]
    reunir:
      class: v.t.
      text: Ficar frente a frente com alguém, com hora marcada ou sem querer.
      example: Encontrei sua mãe na feira.
      synonyms: [ver, topar, cruzar, esbarrar]
      antonyms: [desencontrar]
    estar:
      class: v.pron.
      labels: [formal]
      text: Estar em certo lugar ou situação.
      example: A gerente não se encontra no momento.
      synonyms: [estar]
  family: [encontro, reencontrar, reencontro, desencontro, encontrão]
  associated: [procurar, busca, acaso, coincidência, paradeiro, tesouro]
significar:
  senses:
    sentido:
      class: v.t.
      text: Querer dizer ou ser sinal de alguma coisa.
      example: O que significa essa placa amarela?
      synonyms: [querer dizer, indicar, denotar, exprimir, simbolizar]
    importancia:
      class: v.t.
      text: Ter certo valor ou importância para alguém.
      example: Sua visita significou muito para mim.
      synonyms: [representar, valer, importar]
  family: [significado, significação, significativo, insignificante, ressignificar, signo]
  associated: [sentido, palavra, dicionário, definição, símbolo, tradução]
considerar:
  senses:
    julgar:
      class: v.t.
      text: Ter certa opinião sobre alguém ou algo.
      example: Muita gente considera essa a praia mais bonita do estado.
      synonyms: [julgar, achar, reputar]
    ponderar:
      class: v.t.
      text: Levar algo em conta antes de decidir.
      example: Considere o frete antes de fechar a compra.
      synonyms: [ponderar, avaliar, pesar, examinar]
      antonyms: [desconsiderar, ignorar]
    estimar:
      class: v.t.
      text: Ter respeito e carinho por alguém.
      example: Você sabe que eu te considero demais.
      synonyms: [estimar, respeitar, prezar]
      antonyms: [desprezar]
  family: [consideração, considerável, considerado, consideravelmente, desconsideração]
  broader: [pensar]
  associated: [opinião, hipótese, critério, análise, ponto de vista]
inventar:
  senses:
    criar:
      class: v.t.
      text: Ter a ideia de algo que ainda não existia e torná-lo real.
      example: Quem inventou a rede merecia um prêmio.
      synonyms: [criar, conceber, idealizar, bolar]
      antonyms: [copiar, imitar]
    mentir:
      class: v.t.
      text: Contar como verdade algo tirado da própria cabeça.
      example: Ele inventou uma dor de barriga para faltar à aula.
      synonyms: [forjar, fabricar, fantasiar]
    cismar:
      class: v.t.
      labels: [informal]
      text: Resolver de repente fazer algo fora de hora ou trabalhoso.
      example: Meu pai inventou de pintar a casa na véspera da festa.
      synonyms: [cismar]
  family: [invenção, invento, inventor, inventivo, reinventar, invencionice]
  associated: [ideia, criatividade, patente, engenhoca, imaginar]
  expression: [inventar moda, inventar a roda]
copiar:
  senses:
    reproduzir:
      class: v.t.
      text: Fazer outro igual a um texto, a um desenho ou a um arquivo.
      example: Copiem no caderno o que está no quadro.
      synonyms: [reproduzir, transcrever, duplicar, replicar]
    imitar:
      class: v.t.
      text: Fazer do mesmo jeito que outra pessoa faz.
      example: A caçula copia tudo o que a irmã veste.
      synonyms: [imitar, arremedar]
      antonyms: [criar, inventar]
  family: [cópia, copiadora, copista, fotocópia]
  narrower: [plagiar, xerocar, decalcar, clonar, piratear]
  associated: [original, modelo, réplica]
  expression: [copiar e colar]
colar:
  senses:
    grudar:
      class: v.t.
      text: Prender uma coisa a outra com uma substância que gruda.
      example: Colei a última figurinha no álbum.
      synonyms: [grudar, fixar, pregar, aderir]
      antonyms: [descolar, desgrudar]
    joia:
      class: s.m.
      text: Enfeite que se usa em volta do pescoço, feito de contas, pedras ou metal.
      example: Ela herdou da avó um colar de pérolas.
      synonyms: [cordão, corrente]
    prova:
      class: v.t./i.
      labels: [informal, brazil]
      text: Copiar respostas às escondidas durante uma prova.
      example: Quem colar vai ficar com zero.
    inserir:
      class: v.t.
      labels: [technology]
      text: Inserir num ponto da tela o texto ou a imagem que se copiou de outro.
      example: Copie o código e cole no aplicativo do banco.
    convencer:
      class: v.i.
      labels: [informal]
      text: Ser aceito como verdade, falando de uma desculpa ou mentira.
      example: Essa história de pneu furado não cola mais.
      synonyms: [convencer, pegar]
    comparecer:
      class: v.i.
      labels: [slang, brazil]
      text: Aparecer num lugar para se juntar aos outros.
      example: Cola lá em casa mais tarde.
      synonyms: [aparecer, chegar, brotar]
  family: [cola, colagem, colante, colado, autocolante]
  broader: [unir]
  associated: [adesivo, figurinha, papel, recortar, fita, selo]
  expression: [copiar e colar, se colar colou]
somar:
  senses:
    adicionar:
      class: v.t./i.
      text: Juntar números ou quantidades para saber o total.
      example: Somei as despesas do mês e levei um susto.
      synonyms: [adicionar, juntar, acrescentar]
      antonyms: [subtrair, diminuir]
    totalizar:
      class: v.t.
      text: Chegar a certo total.
      example: As doações já somam dez mil reais.
      synonyms: [totalizar, perfazer]
    contribuir:
      class: v.i.
      labels: [figurative]
      text: Trazer algo de bom para um grupo ou um projeto.
      example: O novo zagueiro disse que chegou para somar.
      synonyms: [contribuir, agregar, colaborar]
  family: [soma, somatório, somatória]
  broader: [calcular]
  associated: [adição, mais, total, parcela, conta, calculadora, multiplicar]
  expression: [somar forças, somar dois e dois]
dividir:
  senses:
    partir:
      class: v.t.
      text: Separar um todo em partes.
      example: Divida a massa em oito bolinhas.
      synonyms: [partir, repartir, fracionar, separar]
      antonyms: [juntar, unir]
    compartilhar:
      class: v.t.
      text: Usar, ter ou pagar algo junto com outras pessoas.
      example: Divido o apartamento com duas amigas.
      synonyms: [compartilhar, partilhar, rachar]
    conta:
      class: v.t./i.
      labels: [mathematics]
      text: Calcular quantas vezes um número cabe em outro.
      example: Se dividir doze por quatro, dá três.
      antonyms: [multiplicar]
    discordia:
      class: v.t.
      text: Fazer as pessoas ficarem de lados opostos.
      example: O final da novela dividiu o público.
      synonyms: [desunir, polarizar]
      antonyms: [unir]
  family: [divisão, divisor, dividendo, divisória, divisível, subdividir]
  narrower: [fatiar, parcelar]
  associated: [metade, parte, fração, quociente, resto]
  expression: [dividir opiniões, dividir para conquistar]
