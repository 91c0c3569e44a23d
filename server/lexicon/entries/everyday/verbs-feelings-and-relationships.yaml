amar:
  senses:
    afeto:
      class: v.t./i.
      text: Sentir por alguém um afeto profundo, que faz querer o seu bem e a sua companhia.
      example: Os dois se amam desde os tempos de escola.
      synonyms: [adorar, querer bem, estimar]
      antonyms: [odiar, detestar]
    gostar:
      class: v.t.
      text: Gostar muitíssimo de uma coisa ou de uma atividade.
      example: Amo cheiro de terra molhada.
      synonyms: [adorar, curtir, apreciar]
      antonyms: [odiar, detestar]
  family: [amor, amado, amante, amoroso, amável, desamor]
  associated: [coração, paixão, carinho, namorar, beijar, saudade, cuidar]
  expression: [amar de paixão, amar ao próximo, quem ama o feio bonito lhe parece]
gostar:
  senses:
    apreciar:
      class: v.t.
      text: Achar algo bom, bonito ou agradável.
      example: Gosto de acordar com barulho de chuva.
      synonyms: [apreciar, curtir, adorar]
      antonyms: [detestar, odiar, desgostar]
    afeto:
      class: v.t.
      text: Sentir carinho, simpatia ou atração por alguém.
      example: Todo mundo já percebeu que ele gosta de você.
      synonyms: [estimar, simpatizar, querer bem, prezar]
      antonyms: [antipatizar, detestar]
  family: [gosto, gostoso, gostosura, desgosto]
  associated: [amar, preferir, agradar, prazer, favorito, simpatia, afinidade, fã]
odiar:
  senses:
    rancor:
      class: v.t.
      text: Sentir raiva profunda e duradoura de alguém.
      example: Na novela, as duas famílias se odeiam há gerações.
      synonyms: [detestar, abominar, execrar]
      antonyms: [amar, adorar]
    desagrado:
      class: v.t.
      text: Achar algo muito desagradável.
      example: Odeio pisar de meia no chão molhado.
      synonyms: [detestar, abominar]
      antonyms: [adorar, gostar, curtir]
  family: [ódio, odioso, odiado, odiento]
  associated: [raiva, rancor, inimigo, aversão, desprezar, vingança, antipatia, ranço]
adorar:
  senses:
    gostar:
      class: v.t.
      text: Gostar demais de alguém ou de alguma coisa.
      example: As crianças adoram banho de mangueira.
      synonyms: [amar, curtir, apreciar]
      antonyms: [detestar, odiar, abominar]
    cultuar:
      class: v.t.
      labels: [religion]
      text: Prestar culto a um deus ou a algo tido como sagrado.
      example: Muitos povos antigos adoravam o Sol.
      synonyms: [venerar, cultuar, reverenciar, idolatrar]
  family: [adoração, adorável, adorado, adorador]
  broader: [gostar]
  associated: [fã, ídolo, paixão, devoção, admirar, favorito]
sentir:
  senses:
    corpo:
      class: v.t.
      text: Perceber algo por meio do corpo, como um cheiro, um toque ou uma dor.
      example: Você está sentindo cheiro de queimado?
      synonyms: [perceber, notar]
    emocao:
      class: v.t.
      text: Ter dentro de si uma emoção.
      example: Sinto saudade da comida da minha mãe.
      synonyms: [ter, experimentar, nutrir]
    estado:
      class: v.pron.
      text: Notar em si mesmo certo estado de saúde ou de ânimo.
      example: Depois do banho me senti outra pessoa.
    lamentar:
      class: v.t./i.
      text: Ficar triste com algo que aconteceu.
      example: Sinto muito pela sua perda.
      synonyms: [lamentar, lastimar]
    pressentir:
      class: v.t.
      text: Ter a impressão de algo, sem saber explicar por quê.
      example: Sinto que hoje vai ser um dia bom.
      synonyms: [pressentir, intuir]
  family: [sentimento, sentido, sensação, sensível, sentimental, sensibilidade, ressentir]
  associated: [emoção, coração, pele, tato]
  expression: [sentir falta, sentir na pele, sinto muito, sentir-se em casa]
esperar:
  senses:
    aguardar:
      class: v.t./i.
      text: Deixar o tempo passar até que alguém chegue ou algo aconteça.
      example: Esperei o ônibus por quarenta minutos.
      synonyms: [aguardar]
    desejar:
      class: v.t.
      text: Desejar que algo aconteça, acreditando que é possível.
      example: Espero que você melhore logo.
      synonyms: [desejar, torcer]
    prever:
      class: v.t.
      text: Achar que algo vai acontecer ou que alguém vai agir de certo modo.
      example: Ninguém esperava tanta gente na festa.
      synonyms: [prever, imaginar, supor]
    gravidez:
      class: v.t.
      text: Estar grávida.
      example: Minha cunhada está esperando gêmeos.
  family: [espera, esperança, esperado, inesperado, esperançoso]
  associated: [paciência, fila, demora, atraso, expectativa, ansiedade]
  expression: [esperar sentado, quem espera sempre alcança, não perder por esperar, esperar a poeira baixar]
sofrer:
  senses:
    padecer:
      class: v.i.
      text: Sentir dor forte no corpo ou grande tristeza.
      example: Ele sofreu muito com o fim do namoro.
      synonyms: [padecer, penar]
    atingido:
      class: v.t.
      text: Ser atingido por um acidente, uma perda ou uma mudança.
      example: O time sofreu dois gols em cinco minutos.
      synonyms: [levar, tomar, receber]
    doenca:
      class: v.t.
      text: Ter uma doença ou um incômodo que sempre volta.
      example: Minha mãe sofre de enxaqueca.
      synonyms: [padecer]
  family: [sofrimento, sofrido, sofredor, sofrência]
  associated: [dor, tristeza, chorar, angústia, mágoa, aguentar]
  expression: [sofrer calado, sofrer por antecipação]
preocupar:
  senses:
    inquietar:
      class: v.t.
      text: Tirar o sossego de alguém com a ideia de que algo ruim pode acontecer.
      example: A falta de chuva preocupa os agricultores.
      synonyms: [inquietar, afligir, angustiar, alarmar]
      antonyms: [tranquilizar, acalmar, sossegar]
    zelar:
      class: v.pron.
      text: Pensar em algo ou em alguém com receio ou com cuidado.
      example: Não se preocupe, eu aviso quando chegar.
      antonyms: [relaxar]
  family: [preocupação, preocupado, preocupante, despreocupado]
  associated: [ansiedade, medo, problema, insônia, cuidado, receio, esquentar a cabeça]
confiar:
  senses:
    acreditar:
      class: v.t./i.
      text: Ter certeza de que alguém é honesto ou de que algo não vai falhar.
      example: Pode confiar em mim, não conto a ninguém.
      synonyms: [acreditar, crer, botar fé]
      antonyms: [desconfiar, duvidar, suspeitar]
    entregar:
      class: v.t.
      text: Entregar algo de valor aos cuidados de alguém.
      example: Confiei a chave de casa à vizinha.
      synonyms: [entregar, delegar]
  family: [confiança, confiável, confiante, confidente, autoconfiança, desconfiado]
  associated: [lealdade, segredo, amizade, honestidade, trair]
  expression: [confiar de olhos fechados, confiar no próprio taco]
perdoar:
  senses:
    desculpar:
      class: v.t./i.
      text: Deixar de guardar raiva de quem fez algo errado ou desistir de castigá-lo.
      example: Levou anos, mas ela perdoou o irmão.
      synonyms: [desculpar, relevar, absolver]
      antonyms: [condenar, castigar, punir]
    divida:
      class: v.t.
      text: Livrar alguém de pagar o que deve.
      example: A biblioteca perdoou as multas de quem devolveu os livros.
      synonyms: [anistiar, dispensar]
      antonyms: [cobrar]
  family: [perdão, perdoável, imperdoável]
  associated: [desculpa, arrependimento, culpa, mágoa, erro, reconciliação, misericórdia, fazer as pazes]
ajudar:
  senses:
    auxiliar:
      class: v.t./i.
      text: Fazer algo por alguém para tornar mais fácil uma tarefa ou uma dificuldade.
      example: Você me ajuda a carregar as compras?
      synonyms: [auxiliar, socorrer, amparar, apoiar, acudir]
      antonyms: [atrapalhar, prejudicar]
    contribuir:
      class: v.t./i.
      text: Ser útil para que algo aconteça ou melhore.
      example: Um banho morno ajuda a relaxar.
      synonyms: [contribuir, favorecer, facilitar, colaborar]
      antonyms: [dificultar, atrapalhar]
  family: [ajuda, ajudante, autoajuda]
  associated: [favor, solidariedade, voluntário, mutirão, socorro, apoio, dar uma mão]
  expression: [muito ajuda quem não atrapalha]
cuidar:
  senses:
    zelar:
      class: v.t.
      text: Dar a alguém ou a algo a atenção de que precisa para ficar bem.
      example: Quem vai cuidar das plantas enquanto a gente viaja?
      synonyms: [zelar, tratar, olhar, tomar conta]
      antonyms: [descuidar, negligenciar, abandonar, maltratar]
    encarregar:
      class: v.t.
      text: Ficar responsável por uma tarefa.
      example: Você faz o arroz e eu cuido da salada.
      synonyms: [tratar, providenciar]
    precaver:
      class: v.pron.
      text: Dar atenção à própria saúde, aparência ou segurança.
      example: Boa viagem, e vê se se cuida!
  family: [cuidado, cuidadoso, cuidador, descuido, autocuidado]
  associated: [proteger, carinho, atenção, babá, enfermeiro, zelo]
  expression: [cuidar da própria vida, quem ama cuida]
casar:
  senses:
    matrimonio:
      class: v.t./i.
      text: Unir-se a outra pessoa diante da lei ou de uma religião para viverem como família.
      example: Eles vão casar em maio, na praia.
      synonyms: [desposar]
      antonyms: [divorciar, separar]
    combinar:
      class: v.t./i.
      labels: [figurative]
      text: Ficar bem junto de outra coisa ou estar de acordo com ela.
      example: A letra casou direitinho com a melodia.
      synonyms: [combinar, harmonizar, encaixar]
      antonyms: [destoar]
  family: [casamento, casado, casal, casamenteiro, casório, recém-casado]
  associated: [noivo, aliança, altar, cartório, marido, esposa, lua de mel]
  expression: [casar de papel passado, quem casa quer casa]
namorar:
  senses:
    relacao:
      class: v.t./i.
      text: Ter com alguém uma relação de amor assumida, sem ser casado com essa pessoa.
      example: Eles namoraram seis anos antes de morar juntos.
    carinho:
      class: v.i.
      text: Passar um tempo a dois, trocando beijos e carinhos.
      example: Meus avós ainda namoram no banco da praça.
    cobicar:
      class: v.t.
      labels: [figurative, informal]
      text: Olhar muitas vezes para algo, com vontade de tê-lo.
      example: Faz um mês que namoro aquele tênis na vitrine.
      synonyms: [cobiçar, desejar, paquerar]
  family: [namoro, namorado, namorador, namoradeira, namorico, enamorado]
  associated: [amor, beijar, casal, paixão, noivar, ficar, ciúme]
  expression: [namorar firme]
beijar:
  senses:
    labios:
      class: v.t./i.
      text: Tocar alguém ou algo com os lábios, em sinal de amor, carinho ou respeito.
      example: Ela beijou a testa do filho e apagou a luz.
      synonyms: [oscular, beijocar]
    rocar:
      class: v.t.
      labels: [figurative, literary]
      text: Tocar algo bem de leve.
      example: As ondas vinham beijar a areia.
      synonyms: [roçar, acariciar]
  family: [beijo, beijoca, beijoqueiro, beija-flor]
  associated: [boca, lábio, abraçar, carinho, namorar, selinho, bochecha]
  expression: [beijar a lona]
abraçar:
  senses:
    envolver:
      class: v.t.
      text: Envolver alguém com os braços e trazê-lo para junto do peito.
      example: Ele largou a mala e correu para abraçar a mãe.
      synonyms: [enlaçar, estreitar, cingir]
    adotar:
      class: v.t.
      labels: [figurative]
      text: Aceitar com entusiasmo uma ideia, uma causa ou uma profissão.
      example: O bairro inteiro abraçou a campanha do agasalho.
      synonyms: [adotar, apoiar, aderir, acolher]
      antonyms: [rejeitar]
  family: [abraço, braço, abraçado, abraçadeira]
  associated: [carinho, beijar, apertar, aconchego, consolar, reencontro, despedida]
  expression: [abraçar o mundo com as pernas, abraçar a causa]
brigar:
  senses:
    desentender:
      class: v.t./i.
      text: Entrar em conflito com alguém, com palavras duras ou com golpes.
      example: Os irmãos brigam até pelo controle remoto.
      synonyms: [discutir, desentender-se, lutar]
      antonyms: [fazer as pazes]
    repreender:
      class: v.t.
      labels: [brazil]
      text: Dar bronca em alguém.
      example: Minha mãe vai brigar comigo se eu chegar tarde.
      synonyms: [ralhar, repreender]
    disputar:
      class: v.t.
      text: Esforçar-se muito para conquistar algo que outros também querem.
      example: Quatro times ainda brigam pelo título.
      synonyms: [lutar, disputar, competir, batalhar]
  family: [briga, briguento, brigão, brigado]
  associated: [raiva, confusão, bate-boca, treta, rival, apartar]
  expression: [brigar como cão e gato, quando um não quer dois não brigam]
lutar:
  senses:
    combater:
      class: v.t./i.
      text: Enfrentar um adversário com o corpo ou com armas, numa disputa ou por esporte.
      example: Ela luta judô desde os seis anos.
      synonyms: [combater, brigar, guerrear, pelejar]
    esforcar:
      class: v.t./i.
      text: Fazer grande esforço para alcançar algo ou vencer uma dificuldade.
      example: Os moradores lutaram anos por um posto de saúde.
      synonyms: [batalhar, pelejar, brigar]
      antonyms: [desistir]
  family: [luta, lutador]
  narrower: [duelar, boxear, esgrimir]
  associated: [adversário, golpe, ringue, tatame, vencer, resistir, coragem]
  expression: [lutar com unhas e dentes, lutar contra o tempo, lutar contra moinhos de vento]
proteger:
  senses:
    defender:
      class: v.t.
      text: Manter alguém ou algo a salvo de um perigo ou de um dano.
      example: O capacete protege a cabeça em caso de queda.
      synonyms: [defender, resguardar, preservar, abrigar, guardar]
      antonyms: [expor, atacar, desproteger]
    favorecer:
      class: v.t.
      text: Tratar alguém melhor do que os outros, dando-lhe vantagens.
      example: Todo mundo sabe que a vovó protege o neto mais novo.
      synonyms: [favorecer, privilegiar, apadrinhar]
      antonyms: [perseguir]
  family: [proteção, protetor, protegido, desprotegido, superproteger]
  narrower: [blindar, escoltar, imunizar]
  associated: [escudo, abrigo, segurança, cuidar, perigo]
aceitar:
  senses:
    receber:
      class: v.t./i.
      text: Dizer sim ao que é oferecido ou proposto.
      example: Aceita um cafezinho?
      synonyms: [topar, receber, concordar]
      antonyms: [recusar, rejeitar]
    conformar:
      class: v.t.
      text: Reconhecer um fato difícil e parar de lutar contra ele.
      example: Ele custou a aceitar a derrota.
      synonyms: [admitir, reconhecer, engolir]
      antonyms: [negar, contestar]
    acolher:
      class: v.t.
      text: Receber alguém num grupo ou respeitá-lo do jeito que é.
      example: A gata logo aceitou o filhote novo.
      synonyms: [acolher, admitir]
      antonyms: [rejeitar, excluir]
  family: [aceitação, aceitável, inaceitável, aceito, aceite]
  associated: [convite, proposta, oferta, sim, acordo, tolerar]
enganar:
  senses:
    iludir:
      class: v.t./i.
      text: Fazer alguém acreditar no que não é verdade.
      example: O golpista enganou várias pessoas pelo telefone.
      synonyms: [iludir, ludibriar, tapear, enrolar, lograr]
    errar:
      class: v.pron.
      text: Cometer um erro por tomar uma coisa por outra.
      example: Desculpe, me enganei de porta.
      synonyms: [equivocar-se, errar]
      antonyms: [acertar]
    aliviar:
      class: v.t.
      labels: [figurative]
      text: Aliviar por um tempo uma sensação incômoda.
      example: Comi uma banana para enganar a fome.
      synonyms: [disfarçar, tapear, driblar]
  family: [engano, enganoso, enganação, enganador, desengano]
  associated: [mentir, golpe, trapaça, truque, fingir, passar a perna]
  expression: [as aparências enganam, enganar o estômago, me engana que eu gosto, se não me engano]
assustar:
  senses:
    sobressaltar:
      class: v.t./i.
      text: Causar medo de repente em alguém.
      example: O trovão assustou o cachorro.
      synonyms: [espantar, sobressaltar, amedrontar, apavorar]
      antonyms: [acalmar, tranquilizar]
    espantar-se:
      class: v.pron.
      text: Sentir medo ou grande surpresa diante de algo inesperado.
      example: Me assustei com o valor da conta de luz.
  family: [susto, assustador, assustado, assustadiço]
  associated: [medo, grito, fantasma, monstro, arrepio, surpresa, terror]
visitar:
  senses:
    pessoa:
      class: v.t.
      text: Ir ver alguém onde essa pessoa mora ou está e passar um tempo com ela.
      example: Todo domingo visitamos a minha bisavó.
      synonyms: [ver]
    lugar:
      class: v.t.
      text: Ir a um lugar para conhecê-lo ou examiná-lo.
      example: A turma visitou o planetário.
      synonyms: [conhecer, percorrer]
  family: [visita, visitante, visitação, revisitar]
  associated: [hóspede, anfitrião, parente, turista, museu, receber, passear]
tratar:
  senses:
    agir:
      class: v.t.
      text: Agir de certo modo com alguém.
      example: Naquela pousada tratam a gente como família.
    curar:
      class: v.t.
      text: Dar os cuidados necessários para curar um doente ou uma doença.
      example: É melhor tratar essa cárie logo.
      synonyms: [cuidar, medicar]
    assunto:
      class: v.t.
      text: Ter algo como assunto ou ocupar-se dele.
      example: O livro trata da vida dos ribeirinhos.
      synonyms: [abordar, falar, versar, discorrer]
    purificar:
      class: v.t.
      text: Fazer um material passar por um processo que o limpa ou conserva.
      example: A estação trata a água antes que ela chegue às torneiras.
  family: [tratamento, trato, tratado, tratador, tratável, maltratar, destratar]
  associated: [respeito, educação, médico, remédio]
  expression: [tratar a pão de ló, tratar de igual para igual]
importar:
  senses:
    valer:
      class: v.t./i.
      text: Ter valor ou fazer diferença para alguém.
      example: O que importa é que ninguém se machucou.
      synonyms: [interessar, contar, valer]
    incomodar:
      class: v.pron.
      text: Dar atenção a algo ou ficar incomodado com isso.
      example: Você se importa se eu abrir a janela?
      synonyms: [ligar]
    comprar:
      class: v.t./i.
      text: Comprar e trazer produtos de outro país.
      example: O Brasil importa boa parte do trigo que consome.
      antonyms: [exportar]
  family: [importante, importância, importação, importado, importador]
  associated: [valor, prioridade, interesse, relevante, alfândega]
  expression: [pouco importa, não importa]
desejar:
  senses:
    querer:
      class: v.t.
      text: Ter muita vontade de possuir algo ou de que algo aconteça.
      example: Tudo o que eu desejo agora é um banho quente.
      synonyms: [querer, almejar, ansiar, cobiçar, ambicionar]
    votos:
      class: v.t.
      text: Dizer a alguém o que se espera que lhe aconteça.
      example: Desejo a vocês uma ótima viagem.
      synonyms: [estimar, augurar]
    atracao:
      class: v.t.
      text: Sentir forte atração física por alguém.
      example: No romance, os dois se desejam em silêncio por anos.
  family: [desejo, desejável, desejoso, desejado, indesejado]
  associated: [vontade, sonho, pedido, ambição, estrela cadente]
  expression: [deixar a desejar]
