feliz:
  senses:
    contente:
      class: adj.
      text: Que se sente muito bem com a vida ou com algo que aconteceu.
      example: Fiquei tão feliz com a sua visita!
      synonyms: [contente, alegre, satisfeito, radiante, realizado]
      antonyms: [infeliz, triste, descontente]
    acertado:
      class: adj.
      text: Que deu certo ou veio em boa hora.
      example: A escolha do título foi muito feliz.
      synonyms: [acertado, oportuno, bem-sucedido, afortunado]
      antonyms: [infeliz, desastrado, inoportuno]
  family: [felicidade, felizmente, felizardo, felicitar]
  associated: [alegria, sorriso, amor, paz, bem-estar, comemorar]
  expression: [final feliz, feliz da vida, feliz aniversário, felizes para sempre]
triste:
  senses:
    abatido:
      class: adj.
      text: Que está sem alegria e sem ânimo, com vontade de chorar.
      example: O cachorro fica triste quando a gente viaja.
      synonyms: [abatido, infeliz, melancólico, desolado, cabisbaixo, jururu]
      antonyms: [alegre, feliz, contente, animado]
    doloroso:
      class: adj.
      text: Que dá pena ou faz sofrer.
      example: Não gosto de filme com final triste.
      synonyms: [doloroso, lamentável, desolador, deprimente]
      antonyms: [feliz, alegre]
    dificil:
      class: adj.
      labels: [informal, brazil]
      text: Difícil de aguentar ou de lidar.
      example: Esse menino é triste para acordar cedo.
      synonyms: [terrível, difícil]
  family: [tristeza, entristecer, tristonho, tristemente]
  associated: [chorar, lágrima, saudade, luto, solidão, mágoa, consolar, despedida]
alegre:
  vowel: open
  senses:
    contente:
      class: adj.
      text: Que está de bom humor e mostra isso sorrindo e brincando.
      example: Ela é alegre até na segunda de manhã.
      synonyms: [contente, feliz, animado, risonho, jovial, bem-humorado]
      antonyms: [triste, abatido, melancólico, carrancudo]
    vivo:
      class: adj.
      text: Que anima quem vê ou ouve.
      example: Vamos pintar a cozinha de uma cor mais alegre.
      synonyms: [vivo, vibrante, festivo]
      antonyms: [triste, sombrio, apagado]
    embriagado:
      class: adj.
      labels: [informal]
      text: Levemente bêbado.
      example: Depois do terceiro brinde, o tio já estava alegre.
      synonyms: [alto, tocado]
  family: [alegria, alegrar, alegremente]
  associated: [sorriso, riso, festa, cantar, dançar, divertido, bom humor]
calmo:
  senses:
    pessoa:
      class: adj.
      text: Que não está nervoso ou não se irrita com facilidade.
      example: A piloto continuou calma durante toda a turbulência.
      synonyms: [tranquilo, sereno, sossegado, paciente, plácido]
      antonyms: [nervoso, agitado, ansioso, irritado]
    ambiente:
      class: adj.
      text: Com pouco movimento e pouco barulho.
      example: O mar amanheceu calmo, parecia uma piscina.
      synonyms: [tranquilo, manso, quieto, pacato]
      antonyms: [agitado, revolto, movimentado]
  family: [calma, acalmar, calmaria, calmante, calmamente]
  associated: [paz, silêncio, paciência, sossego, relaxar, meditação]
tranquilo:
  senses:
    sereno:
      class: adj.
      text: Que está em paz, sem agitação nem preocupação.
      example: Pode viajar tranquila, que eu cuido das plantas.
      synonyms: [calmo, sossegado, sereno, despreocupado, pacato]
      antonyms: [agitado, preocupado, inquieto, intranquilo]
    facil:
      class: adj.
      labels: [informal]
      text: Que não apresenta dificuldade.
      example: A trilha é tranquila, dá para ir com criança.
      synonyms: [fácil, simples, suave]
      antonyms: [difícil, puxado]
    concordancia:
      class: interj.
      labels: [informal]
      text: Serve para dizer que não há problema nenhum.
      example: Vai atrasar dez minutos? Tranquilo!
      synonyms: [beleza, de boa, sem problema]
  family: [tranquilidade, tranquilizar, tranquilizante, tranquilamente]
  associated: [paz, sossego, silêncio, descanso, calma, rede]
  expression: [consciência tranquila]
nervoso:
  senses:
    ansioso:
      class: adj.
      text: Tenso e inquieto, por medo ou por expectativa.
      example: Fico nervosa quando tenho de falar em público.
      synonyms: [ansioso, tenso, apreensivo, aflito, inquieto]
      antonyms: [calmo, tranquilo, sereno]
    irritado:
      class: adj.
      text: Que perdeu a paciência ou se irrita à toa.
      example: Um cliente nervoso começou a gritar no balcão.
      synonyms: [irritado, exaltado, bravo, esquentado]
      antonyms: [calmo, paciente]
    anatomia:
      class: adj.
      labels: [anatomy]
      text: Que faz parte da rede que leva sinais entre o cérebro e o resto do corpo.
      example: A ponta dos dedos é cheia de terminações nervosas.
      synonyms: [neural]
  family: [nervo, nervosismo, enervar, nervosamente]
  associated: [ansiedade, estresse, tremer, suor, frio na barriga]
  expression: [sistema nervoso, riso nervoso, tique nervoso]
bravo:
  senses:
    zangado:
      class: adj.
      text: Que está com raiva ou se zanga com facilidade.
      example: Minha mãe vai ficar brava se eu chegar tarde.
      synonyms: [zangado, irritado, furioso, enfezado, brabo]
      antonyms: [calmo, tranquilo]
    feroz:
      class: adj.
      text: Diz-se do animal que ataca ou do mar muito agitado.
      example: Pode entrar, o cachorro não é bravo.
      synonyms: [feroz, bravio]
      antonyms: [manso, dócil]
    valente:
      class: adj.
      text: Que enfrenta o perigo sem recuar.
      example: A cidade homenageou seus bravos bombeiros.
      synonyms: [valente, corajoso, destemido]
      antonyms: [covarde, medroso]
    aplauso:
      class: interj.
      text: Grito com que a plateia mostra que adorou uma apresentação.
      example: “Bravo!”, gritava o público, de pé.
  family: [braveza, bravura, esbravejar, bravata, desbravar]
  associated: [raiva, bronca, grito, briga, rosnar, cara feia]
cansado:
  senses:
    exausto:
      class: adj.
      text: Sem energia depois de um esforço, precisando parar ou dormir.
      example: Cheguei tão cansada que dormi de sapato.
      synonyms: [exausto, fatigado, esgotado, extenuado, moído]
      antonyms: [descansado, disposto, revigorado]
    farto:
      class: adj.
      text: Sem paciência para algo que se repete demais.
      example: Os moradores estão cansados de esperar pelo asfalto.
      synonyms: [farto, cheio, saturado, enjoado]
  family: [cansar, cansaço, cansativo, canseira, descansar, incansável]
  associated: [sono, fadiga, bocejo, olheira, esforço, cama]
  expression: [vista cansada, estar cansado de saber]
preocupado:
  senses:
    apreensivo:
      class: adj.
      text: Que não para de pensar num problema ou em algo ruim que pode acontecer.
      example: Avise quando chegar, senão eu fico preocupado.
      synonyms: [apreensivo, aflito, inquieto, receoso, grilado]
      antonyms: [despreocupado, tranquilo, sossegado, aliviado]
    atento:
      class: adj.
      text: Que dá muita importância a algo e cuida disso.
      example: É uma geração mais preocupada com o meio ambiente.
      synonyms: [atento, interessado, cuidadoso]
      antonyms: [indiferente]
  family: [preocupar, preocupação, preocupante]
  associated: [ansiedade, problema, medo, insônia, estresse, dúvida, esquentar a cabeça]
doente:
  senses:
    enfermo:
      class: adj.
      text: Que está com algum problema de saúde.
      example: Faltei à aula porque estava doente.
      synonyms: [enfermo, adoentado, indisposto]
      antonyms: [saudável, sadio, são]
    paciente:
      class: s.2g.
      text: Pessoa que está mal de saúde e precisa de cuidados.
      example: A enfermeira passou a noite cuidando dos doentes.
      synonyms: [enfermo, paciente]
    fanatico:
      class: adj.
      labels: [informal]
      text: Que gosta de algo de forma exagerada.
      example: Ela é doente por futebol.
      synonyms: [fanático, louco, apaixonado]
  family: [doença, adoecer, doentio]
  associated: [febre, dor, remédio, médico, hospital, gripe, repouso, cura, saúde]
  expression: [cair doente]
vivo:
  senses:
    com-vida:
      class: adj.
      text: Que nasceu e ainda não morreu.
      example: Minha bisavó está viva e tem cento e um anos.
      synonyms: [vivente]
      antonyms: [morto, falecido, inanimado]
    intenso:
      class: adj.
      text: Que tem força e brilho, e não se apagou com o tempo.
      example: Guardo uma lembrança muito viva daquele dia.
      synonyms: [intenso, vívido, forte, nítido, vibrante]
      antonyms: [apagado, desbotado, vago]
    esperto:
      class: adj.
      labels: [informal]
      text: Que percebe tudo depressa e sabe tirar proveito.
      example: O vendedor, muito vivo, subiu o preço quando viu os turistas.
      synonyms: [esperto, astuto, ladino]
      antonyms: [bobo, ingênuo]
  family: [vida, viver, vivacidade, avivar, vivaz, sobreviver]
  associated: [respirar, nascer, pulsar, energia]
  expression: [ao vivo, ser vivo, dinheiro vivo, em carne viva]
morto:
  vowel: closed
  senses:
    sem-vida:
      class: adj.
      text: Que deixou de viver.
      example: A prefeitura retirou a árvore morta da calçada.
      synonyms: [falecido, finado, sem vida]
      antonyms: [vivo]
    pessoa:
      class: s.m.
      text: Pessoa que perdeu a vida.
      example: O desabamento não deixou mortos nem feridos.
      synonyms: [defunto, falecido, finado]
      antonyms: [vivo, sobrevivente]
    exausto:
      class: adj.
      labels: [informal]
      text: Cansado ao extremo.
      example: Depois da mudança, eu estava morta.
      synonyms: [exausto, esgotado, acabado]
      antonyms: [descansado]
    parado:
      class: adj.
      labels: [figurative]
      text: Sem movimento nem animação.
      example: Aos domingos o centro fica morto.
      synonyms: [parado, deserto]
      antonyms: [movimentado, animado]
  family: [morte, morrer, mortal, mortalha, mortuário]
  associated: [luto, enterro, velório, cemitério, túmulo]
  expression: [morto de fome, ponto morto, língua morta, não ter onde cair morto]
louco:
  senses:
    insensato:
      class: adj.
      text: Que perdeu o juízo ou foge totalmente ao bom senso.
      example: Você está louco de entrar no mar com essa ressaca?
      synonyms: [doido, maluco, insano, insensato, desvairado]
      antonyms: [sensato, ajuizado, lúcido]
    apaixonado:
      class: adj.
      labels: [informal]
      text: Que gosta demais de algo ou está com muita vontade.
      example: Sou louca por pamonha.
      synonyms: [doido, apaixonado, fanático, vidrado]
      antonyms: [indiferente]
    impressionante:
      class: adj.
      labels: [slang, brazil]
      text: Que impressiona por ser muito bom ou muito diferente.
      example: Ficou muito louco esse grafite!
      synonyms: [incrível, irado, da hora]
  family: [loucura, enlouquecer, loucamente, tresloucado]
  associated: [juízo, razão, delírio, absurdo, desatino]
  expression: [louco de pedra, louco da vida, dar a louca]
sozinho:
  senses:
    sem-companhia:
      class: adj.
      text: Sem ninguém por perto ou sem companhia.
      example: Moro sozinha desde os vinte anos.
      synonyms: [só, desacompanhado, solitário, isolado]
      antonyms: [acompanhado]
    sem-ajuda:
      class: adj.
      text: Sem a ajuda nem a ação de ninguém.
      example: Ele aprendeu a tocar violão sozinho.
      synonyms: [por conta própria, por si só]
  family: [solidão]
  associated: [silêncio, isolamento, independência, solteiro, companhia, eremita, autodidata]
  expression: [falar sozinho, deixar falando sozinho]
livre:
  senses:
    liberdade:
      class: adj.
      text: Que pode ir aonde quer e decidir por si, sem estar preso nem dominado.
      example: Tratada a asa, a arara voltou a viver livre na mata.
      synonyms: [solto, liberto, independente, autônomo]
      antonyms: [preso, cativo, oprimido]
    desocupado:
      class: adj.
      text: Que não está ocupado nem reservado.
      example: Você tem algum horário livre na quinta?
      synonyms: [disponível, vago, desocupado, desimpedido]
      antonyms: [ocupado]
    isento:
      class: adj.
      text: Que não tem ou deixou de ter algo ruim.
      example: Finalmente estou livre das dívidas.
      synonyms: [isento, desembaraçado]
    permitido:
      class: adj.
      text: Permitido a todos, sem restrição.
      example: O acesso ao mirante é livre.
      synonyms: [liberado, aberto, franco]
      antonyms: [restrito, proibido]
  family: [liberdade, livrar, livremente, libertar, livre-arbítrio]
  associated: [voar, escolha, independência, direito, pássaro]
  expression: [ao ar livre, de livre e espontânea vontade, queda livre, tempo livre]
forte:
  vowel: open
  senses:
    vigoroso:
      class: adj.
      text: Que tem músculos ou estrutura para levantar peso e aguentar esforço.
      example: Preciso de alguém forte para empurrar o carro.
      synonyms: [robusto, vigoroso, musculoso, resistente, parrudo]
      antonyms: [fraco, frágil, franzino, débil]
    intenso:
      class: adj.
      text: Que se faz sentir com muita intensidade.
      example: Gosto de café forte e sem açúcar.
      synonyms: [intenso, potente, acentuado]
      antonyms: [fraco, leve, suave]
    firme:
      class: adj.
      text: Que enfrenta o sofrimento sem se deixar abater.
      example: Ela foi muito forte durante o tratamento.
      synonyms: [firme, corajoso, valente]
      antonyms: [fraco, frágil]
    especialidade:
      class: s.m.
      text: Aquilo que alguém faz melhor.
      example: Pontualidade não é o meu forte.
      synonyms: [especialidade]
    fortaleza:
      class: s.m.
      text: Construção de muros grossos feita para defender um lugar de ataques.
      example: Os canhões do forte ainda apontam para a baía.
      synonyms: [fortaleza, fortificação]
  family: [força, fortalecer, fortificar, fortemente, reforçar]
  associated: [músculo, poder, energia, touro, atleta, aço]
  expression: [ponto forte, firme e forte, forte como um touro]
fraco:
  senses:
    debil:
      class: adj.
      text: Que tem pouca força ou pouca resistência.
      example: A gripe me deixou fraco por uma semana.
      synonyms: [débil, frágil, debilitado, franzino]
      antonyms: [forte, robusto, vigoroso, resistente]
    pouco-intenso:
      class: adj.
      text: De pouca intensidade, que mal se percebe.
      example: O sinal do celular é fraco aqui no sítio.
      synonyms: [leve, tênue, brando]
      antonyms: [forte, intenso, potente]
    ruim:
      class: adj.
      text: De qualidade abaixo do esperado.
      example: Achei a segunda temporada bem fraca.
      synonyms: [medíocre, ruim, sofrível]
      antonyms: [bom, ótimo]
    queda:
      class: s.m.
      labels: [informal]
      text: Gosto a que não se consegue resistir.
      example: Tenho um fraco por doce de leite.
      synonyms: [queda, predileção]
  family: [fraqueza, enfraquecer, fraquejar, fracamente]
  associated: [cansaço, anemia, desmaio, vulnerável, doente]
  expression: [ponto fraco, a carne é fraca, elo mais fraco]
rico:
  senses:
    dinheiro:
      class: adj.
      text: Que tem muito dinheiro ou muitos bens.
      example: Ela ficou rica vendendo pão de queijo congelado.
      synonyms: [abastado, endinheirado, abonado, próspero, milionário]
      antonyms: [pobre, necessitado, miserável]
    abundante:
      class: adj.
      text: Que tem algo bom em grande quantidade ou variedade.
      example: A acerola é rica em vitamina C.
      synonyms: [abundante, farto, repleto, fértil]
      antonyms: [pobre, carente, escasso]
  family: [riqueza, enriquecer, ricaço, enriquecimento, novo-rico]
  associated: [dinheiro, fortuna, luxo, mansão, herança, ouro]
  expression: [podre de rico]
pobre:
  vowel: open
  senses:
    dinheiro:
      class: adj.
      text: Que tem pouco dinheiro, às vezes menos do que precisa para viver.
      example: Nasceu numa família pobre e foi a primeira a se formar.
      synonyms: [necessitado, carente, humilde, desfavorecido]
      antonyms: [rico, abastado, endinheirado]
    escasso:
      class: adj.
      text: Que tem pouca quantidade ou pouca variedade de algo.
      example: Quase nada cresce neste solo pobre em nutrientes.
      synonyms: [carente, deficiente, escasso]
      antonyms: [rico, farto, abundante]
    coitado:
      class: adj.
      text: Antes do nome, indica alguém que dá pena.
      example: O pobre cachorro passou a noite na chuva.
      synonyms: [coitado, infeliz]
      antonyms: [sortudo]
  family: [pobreza, empobrecer, empobrecimento]
  associated: [desigualdade, necessidade, renda, escassez, dinheiro, dificuldade]
  expression: [pobre de espírito, pobre de mim, rima pobre]
jovem:
  vowel: open
  senses:
    pouca-idade:
      class: adj.
      text: Que tem pouca idade ou ainda está longe da velhice.
      example: Ela é a mais jovem prefeita do estado.
      synonyms: [novo, moço]
      antonyms: [velho, idoso]
    pessoa:
      class: s.2g.
      text: Pessoa que já saiu da infância e está no começo da vida adulta ou perto dele.
      example: O programa ajuda jovens a conseguir o primeiro emprego.
      synonyms: [moço]
      antonyms: [idoso]
  family: [juventude, juvenil, rejuvenescer]
  associated: [adolescente, rapaz, moça, mocidade, estudante, idade, geração]
  expression: [jovem aprendiz, espírito jovem]
inteligente:
  senses:
    pessoa:
      class: adj.
      text: Que aprende, entende e resolve problemas com facilidade.
      example: O polvo é tão inteligente que aprende a abrir potes.
      synonyms: [esperto, perspicaz, sagaz, brilhante, arguto]
      antonyms: [tolo, obtuso]
    sensato:
      class: adj.
      text: Que foi bem pensado.
      example: Guardar a água da chuva é uma solução inteligente.
      synonyms: [engenhoso, sensato, sábio]
      antonyms: [insensato, tolo]
    aparelho:
      class: adj.
      labels: [technology]
      text: Diz-se do aparelho que usa sensores ou a internet para fazer tarefas por conta própria.
      example: Meu relógio inteligente avisa quando durmo pouco.
  family: [inteligência, inteligentemente, inteligível]
  associated: [cérebro, raciocínio, gênio, mente, intelecto, aprender, pensar, criativo]
esperto:
  vowel: open
  senses:
    vivo:
      class: adj.
      text: Que percebe as coisas depressa e não se deixa enganar.
      example: A menina é esperta e logo achou o esconderijo dos doces.
      synonyms: [sagaz, vivo, astuto, inteligente, perspicaz, sabido]
      antonyms: [bobo, ingênuo, tolo]
    malandro:
      class: adj.
      labels: [pejorative]
      text: Que tenta levar vantagem passando os outros para trás.
      example: Sempre tem um motorista esperto que corta pelo acostamento.
      synonyms: [malandro, espertalhão, ladino]
      antonyms: [honesto]
    atento:
      class: adj.
      labels: [informal]
      text: De olhos bem abertos para o que acontece em volta.
      example: Fica esperto, que o próximo ponto é o nosso.
      synonyms: [atento, ligado, alerta]
      antonyms: [distraído, desligado]
  family: [esperteza, espertamente]
  associated: [raposa, astúcia, malícia, truque, jeitinho]
  expression: [ficar esperto, dar uma de esperto, bancar o esperto]
bobo:
  vowel: closed
  senses:
    ingenuo:
      class: adj.
      text: Que acredita em tudo ou diz e faz coisas sem sentido.
      example: Deixa de ser bobo, é claro que ela estava brincando.
      synonyms: [tolo, ingênuo, tonto, pateta]
      antonyms: [esperto, astuto, sagaz]
    insignificante:
      class: adj.
      text: Que não tem importância nenhuma.
      example: Os dois brigaram por um motivo bobo.
      synonyms: [banal, insignificante, fútil]
      antonyms: [sério, importante, grave]
    admirado:
      class: adj.
      labels: [informal]
      text: Muito surpreso ou encantado.
      example: Fiquei boba de ver como ele cresceu.
      synonyms: [pasmo, admirado, boquiaberto]
  family: [bobagem, bobeira, bobear, bobice, abobado]
  associated: [ingenuidade, tolice, palhaçada, pegadinha]
  expression: [bobo da corte, fazer de bobo, fazer papel de bobo]
engraçado:
  senses:
    comico:
      class: adj.
      text: Que dá vontade de rir.
      example: Meu tio conta as histórias de um jeito muito engraçado.
      synonyms: [divertido, cômico, hilário, espirituoso, hilariante]
      antonyms: [sem graça, sério]
    curioso:
      class: adj.
      labels: [informal]
      text: Que causa estranheza e faz pensar.
      example: Que engraçado, eu jurava que tinha trancado a porta.
      synonyms: [curioso, estranho, esquisito]
      antonyms: [normal]
  family: [graça, gracejo, gracejar]
  associated: [rir, piada, humor, comédia, palhaço, gargalhada, trocadilho]
divertido:
  senses:
    atividade:
      class: adj.
      text: Que faz o tempo passar de um jeito alegre.
      example: A gincana foi a parte mais divertida do acampamento.
      synonyms: [animado, prazeroso, recreativo]
      antonyms: [chato, entediante, monótono, maçante]
    pessoa:
      class: adj.
      text: Diz-se de quem tem bom humor e faz os outros rirem.
      example: Com um professor divertido, até gramática fica leve.
      synonyms: [engraçado, brincalhão, bem-humorado, espirituoso]
      antonyms: [sério, sisudo, chato]
  family: [divertir, diversão, divertimento]
  associated: [brincadeira, jogo, festa, riso, lazer, parque, alegria]
chato:
  senses:
    entediante:
      class: adj.
      labels: [informal]
      text: Que cansa ou irrita, por ser sem graça ou por insistir demais.
      example: A palestra estava tão chata que cochilei.
      synonyms: [maçante, entediante, enfadonho, irritante, aborrecido, cansativo]
      antonyms: [legal, divertido, interessante, agradável]
    constrangedor:
      class: adj.
      labels: [informal]
      text: Que causa embaraço ou deixa uma impressão ruim.
      example: Fica chato ir embora sem se despedir.
      synonyms: [constrangedor, desagradável, embaraçoso]
    plano:
      class: adj.
      text: Que tem a superfície reta, sem curva nem relevo.
      example: Nos rios rasos só passam barcos de fundo chato.
      synonyms: [plano, achatado]
      antonyms: [curvo, abaulado]
  family: [chatice, chatear, chateação, chateado, achatar]
  associated: [tédio, bocejo, monotonia, amolar]
  expression: [chato de galocha, pé chato]
sério:
  senses:
    sisudo:
      class: adj.
      text: Que não ri nem está para brincadeiras.
      example: Por que você saiu tão séria na foto?
      synonyms: [sisudo, circunspecto, compenetrado]
      antonyms: [risonho, brincalhão, descontraído]
    grave:
      class: adj.
      text: Que preocupa e exige atenção.
      example: A falta de água virou um problema sério no bairro.
      synonyms: [grave, preocupante, importante]
      antonyms: [leve, banal, bobo]
    honesto:
      class: adj.
      text: Que cumpre o que promete e merece confiança.
      example: Procure uma oficina séria para fazer a revisão.
      synonyms: [honesto, confiável, responsável, idôneo]
      antonyms: [desonesto, leviano]
    espanto:
      class: interj.
      labels: [informal]
      text: Mostra espanto ou pergunta se algo é mesmo verdade.
      example: Sério? Você nunca comeu tapioca?
      synonyms: [jura]
  family: [seriedade, seriamente]
  associated: [responsabilidade, compromisso, respeito, formal, solene]
  expression: [levar a sério, falar sério, tirar do sério, fala sério]
gentil:
  senses:
    amavel:
      class: adj.
      text: Que trata os outros com educação, atenção e boa vontade.
      example: Um rapaz gentil me ajudou a subir com as sacolas.
      synonyms: [amável, atencioso, cortês, educado, delicado, cordial]
      antonyms: [grosseiro, rude, ríspido, indelicado]
  family: [gentileza, gentilmente]
  associated: [simpático, prestativo, bondade, educação, favor, sorriso, cavalheiro, respeito]
simpático:
  senses:
    pessoa:
      class: adj.
      text: De quem é fácil gostar, pelo jeito aberto e amigável.
      example: A dona da pousada é muito simpática e adora conversar.
      synonyms: [amável, afável, agradável, amigável, cativante]
      antonyms: [antipático, desagradável, carrancudo]
    lugar:
      class: adj.
      text: Que agrada por ser simples e acolhedor.
      example: Almoçamos num restaurante simpático à beira do rio.
      synonyms: [agradável, charmoso, acolhedor]
    favoravel:
      class: adj.
      text: Que vê com bons olhos uma ideia ou uma causa.
      example: A diretora se mostrou simpática à proposta dos alunos.
      synonyms: [favorável, receptivo]
      antonyms: [contrário, hostil]
  family: [simpatia, simpatizar, simpatizante]
  associated: [sorriso, carisma, gentil, sociável, amizade, bom humor]
tímido:
  senses:
    acanhado:
      class: adj.
      text: Que fica sem jeito diante dos outros, sobretudo de quem não conhece.
      example: Era tão tímido que ensaiava até para pedir pizza.
      synonyms: [acanhado, envergonhado, retraído, inibido, encabulado]
      antonyms: [desinibido, extrovertido, atrevido, expansivo]
    fraco:
      class: adj.
      labels: [figurative]
      text: Que aparece com pouca força.
      example: Um sol tímido surgiu no fim da manhã.
      synonyms: [fraco, discreto, modesto]
      antonyms: [forte, intenso]
  family: [timidez, timidamente, intimidar]
  associated: [vergonha, corar, calado, quieto, introvertido, insegurança, reservado]
curioso:
  senses:
    interessado:
      class: adj.
      text: Que tem muita vontade de saber, ver ou aprender.
      example: Conta logo, que agora fiquei curiosa!
      synonyms: [interessado, intrigado]
      antonyms: [indiferente, desinteressado]
    intrigante:
      class: adj.
      text: Que chama a atenção por ser fora do comum.
      example: O tatu-bola tem um jeito curioso de se defender.
      synonyms: [interessante, intrigante, singular, inusitado]
      antonyms: [comum, banal]
    espectador:
      class: s.m.
      text: Pessoa que para só para olhar o que não lhe diz respeito.
      example: A gravação da novela juntou dezenas de curiosos.
      synonyms: [xereta, bisbilhoteiro, abelhudo]
  family: [curiosidade, curiosamente]
  associated: [pergunta, descobrir, investigar, espiar, segredo, mistério, criança, cientista]
honesto:
  vowel: open
  senses:
    integro:
      class: adj.
      text: Que não rouba, não mente e não engana.
      example: O mecânico foi honesto e disse que a peça ainda estava boa.
      synonyms: [íntegro, honrado, correto, decente, probo, sincero]
      antonyms: [desonesto, corrupto, trapaceiro, mentiroso]
    satisfatorio:
      class: adj.
      labels: [informal]
      text: Que não tem luxo, mas é bom e vale o que custa.
      example: O bar da esquina serve um almoço honesto.
      synonyms: [decente, razoável, satisfatório]
  family: [honestidade, honestamente, desonestidade]
  associated: [verdade, caráter, confiança, ética, justo, honra, transparência]
sincero:
  vowel: open
  senses:
    franco:
      class: adj.
      text: Que diz o que realmente pensa, sem fingir.
      example: Seja sincera, a sopa ficou sem sal?
      synonyms: [franco, honesto, direto, transparente]
      antonyms: [falso, fingido, hipócrita, dissimulado]
    verdadeiro:
      class: adj.
      text: Diz-se do sentimento ou do gesto que vem mesmo do coração.
      example: Aceite minhas sinceras desculpas.
      synonyms: [verdadeiro, genuíno, autêntico]
      antonyms: [falso, forçado, fingido]
  family: [sinceridade, sinceramente, insinceridade]
  associated: [verdade, franqueza, confiança, opinião, leal, espontâneo]
  expression: [para ser sincero]
justo:
  senses:
    correto:
      class: adj.
      text: Que dá a cada um o que merece, sem favorecer ninguém.
      example: Não é justo eu lavar a louça todo dia.
      synonyms: [correto, imparcial, equitativo, legítimo, merecido]
      antonyms: [injusto, parcial, arbitrário]
    apertado:
      class: adj.
      text: Diz-se da roupa que fica colada ao corpo.
      example: A camisa ficou um pouco justa nos ombros.
      synonyms: [apertado, colado]
      antonyms: [largo, folgado]
    exatamente:
      class: adv.
      text: Destaca uma coincidência, muitas vezes inconveniente.
      example: Tinha que chover justo no dia do churrasco?
      synonyms: [justamente, logo, exatamente]
  family: [justiça, injustiça, justiceiro, ajustar, justificar]
  associated: [igualdade, direito, juiz, lei, balança, honesto]
  expression: [justa causa, saia justa, nada mais justo]
fiel:
  vowel: open
  senses:
    leal:
      class: adj.
      text: Que não trai nem abandona uma pessoa, uma ideia ou um compromisso.
      example: O cão fiel esperava o dono no portão toda tarde.
      synonyms: [leal, dedicado, devotado, constante]
      antonyms: [infiel, desleal, traidor]
    exato:
      class: adj.
      text: Que reproduz o original sem mudar nada.
      example: O filme é bem fiel ao livro.
      synonyms: [exato, fidedigno, preciso]
      antonyms: [infiel, inexato]
    devoto:
      class: s.2g.
      text: Pessoa que segue uma religião.
      example: Milhares de fiéis acompanharam a procissão.
      synonyms: [devoto, crente]
  family: [fidelidade, fielmente, infidelidade, fidelizar, fé]
  associated: [confiança, lealdade, compromisso, amigo, casamento, cão]
  expression: [fiel escudeiro, fiel da balança]
corajoso:
  senses:
    valente:
      class: adj.
      text: Que enfrenta o perigo ou a dor apesar do medo.
      example: Você foi muito corajosa e nem chorou na vacina.
      synonyms: [valente, destemido, bravo, intrépido, audaz]
      antonyms: [medroso, covarde, temeroso]
    ousado:
      class: adj.
      text: Diz-se da atitude de quem aceita correr riscos pelo que acha certo.
      example: Denunciar o próprio chefe foi uma decisão corajosa.
      synonyms: [ousado, arrojado, audacioso]
      antonyms: [covarde, tímido]
  family: [coragem, encorajar, corajosamente]
  associated: [herói, bravura, perigo, enfrentar, guerreiro, bombeiro, aventura, leão]
capaz:
  senses:
    apto:
      class: adj.
      text: Que tem o que é preciso para conseguir fazer algo.
      example: O beija-flor é capaz de voar para trás.
      synonyms: [apto, habilitado]
      antonyms: [incapaz, inapto]
    competente:
      class: adj.
      text: Que faz muito bem o seu trabalho.
      example: A obra está nas mãos de uma engenheira muito capaz.
      synonyms: [competente, hábil, qualificado, eficiente]
      antonyms: [incompetente, incapaz]
    provavel:
      class: adj.
      labels: [informal]
      text: Que tem boa chance de acontecer.
      example: É capaz de chover mais tarde.
      synonyms: [provável, possível]
      antonyms: [improvável]
    negacao:
      class: interj.
      labels: [informal, south]
      text: Serve para negar com ênfase, mostrar espanto ou dispensar um agradecimento.
      example: Incômodo nenhum, capaz! Fica para o jantar.
      synonyms: [imagina]
  family: [capacidade, capacitar, capacitação, incapacidade]
  associated: [conseguir, poder, talento, habilidade, competência]
  expression: [ser capaz de tudo, bem capaz]
responsável:
  senses:
    ajuizado:
      class: adj.
      text: Que cumpre seus deveres e pensa nas consequências do que faz.
      example: Ela só tem doze anos, mas é muito responsável.
      synonyms: [ajuizado, consciente, sensato, sério, confiável]
      antonyms: [irresponsável, inconsequente, negligente]
    causador:
      class: adj.
      text: Que é a causa de algo ou tem a culpa por isso.
      example: A geada foi responsável pela alta do café.
      synonyms: [causador, culpado]
    encarregado:
      class: s.2g.
      text: Pessoa que tem o dever de cuidar de alguém ou de alguma coisa.
      example: O boletim deve voltar assinado pelo responsável.
      synonyms: [encarregado, tutor]
  family: [responsabilidade, responsabilizar, irresponsabilidade, responder]
  associated: [dever, obrigação, compromisso, maturidade, juízo, cuidado, pontual]
famoso:
  senses:
    conhecido:
      class: adj.
      text: Que muita gente conhece e comenta.
      example: A cidade é famosa pelos doces de fruta.
      synonyms: [célebre, conhecido, renomado, ilustre, afamado, notório]
      antonyms: [desconhecido, anônimo, obscuro]
    celebridade:
      class: s.m.
      text: Pessoa conhecida do grande público, como um artista ou um atleta.
      example: O camarote estava cheio de famosos.
      synonyms: [celebridade, estrela, astro]
      antonyms: [anônimo]
  family: [fama, famigerado, difamar]
  associated: [sucesso, fã, ídolo, autógrafo, artista, holofote, popular]
inocente:
  senses:
    sem-culpa:
      class: adj.
      text: Que não cometeu o crime ou o erro de que é acusado.
      example: As imagens provaram que o rapaz era inocente.
      antonyms: [culpado]
    ingenuo:
      class: adj.
      text: Que não tem malícia e não enxerga a maldade dos outros.
      example: Fui inocente de acreditar naquela promoção.
      synonyms: [ingênuo, puro, cândido, crédulo]
      antonyms: [malicioso, esperto]
    inofensivo:
      class: adj.
      text: Feito sem intenção de prejudicar ou de ofender.
      example: Era só uma brincadeira inocente.
      synonyms: [inofensivo, inócuo]
      antonyms: [maldoso, mal-intencionado]
  family: [inocência, inocentar, inocentemente]
  associated: [absolver, julgamento, réu, álibi, defesa, pureza, criança]
  expression: [fazer-se de inocente, inocente útil]
