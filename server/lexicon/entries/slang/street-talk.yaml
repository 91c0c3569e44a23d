perrengue:
  senses:
    aperto:
      class: s.m.
      labels: [slang, brazil]
      text: Situação difícil ou desconfortável, da qual se sai com esforço e improviso.
      example: Passamos o maior perrengue quando a barraca alagou de madrugada.
      synonyms: [sufoco, aperto, apuro, dificuldade]
      antonyms: [moleza]
  associated: [roubada, furada, gambiarra, imprevisto, pindaíba, deu ruim]
  expression: [passar perrengue, perrengue chique]
treta:
  vowel: closed
  senses:
    briga:
      class: s.f.
      labels: [slang, brazil]
      text: Briga ou desentendimento, ao vivo ou nas redes.
      example: Deu treta no grupo da família por causa da ceia.
      synonyms: [briga, confusão, bate-boca, encrenca, rolo]
    mentira:
      class: s.f.
      labels: [slang, portugal]
      text: Conversa falsa ou coisa sem valor nenhum.
      example: Deixa-te de tretas e diz-me a verdade.
      synonyms: [peta, tanga, lorota]
  family: [tretar, treteiro]
  associated: [barraco, climão, polêmica, exposed, bafafá]
  expression: [conversa da treta]
mano:
  senses:
    irmao:
      class: s.m.
      labels: [informal, affectionate, brazil, portugal]
      text: Filho do mesmo pai ou da mesma mãe, no trato carinhoso da família.
      example: Meu mano mais velho me ensinou a andar de bicicleta.
      synonyms: [irmão]
    amigo:
      class: s.m.
      labels: [slang, brazil]
      text: Jeito de chamar um amigo ou qualquer pessoa com quem se fala de igual para igual.
      example: E aí, mano, vai colar no jogo hoje?
      synonyms: [cara, parça, véi, mermão, amigo]
    espanto:
      class: interj.
      labels: [slang, brazil]
      text: Abre a frase para mostrar espanto ou indignação.
      example: Mano, olha o preço desse tomate!
  associated: [mina, quebrada, firmeza, truta, galera, amizade]
  expression: [mano do céu]
rolê:
  senses:
    passeio:
      class: s.m.
      labels: [slang, brazil]
      text: Saída para passear ou se divertir, quase sempre com amigos.
      example: Bora dar um rolê no centro depois da aula?
      synonyms: [passeio, volta, programa, rolé]
    trabalheira:
      class: s.m.
      labels: [slang, brazil]
      text: Tarefa ou história comprida e complicada.
      example: Tirar a segunda via do documento foi o maior rolê.
      synonyms: [trabalheira, novela]
  associated: [balada, galera, esquenta, partiu, sextou]
  expression: [dar um rolê, rolê aleatório]
gambiarra:
  senses:
    improviso:
      class: s.f.
      labels: [slang, brazil]
      text: Conserto ou solução improvisada com o que se tem à mão.
      example: Fiz uma gambiarra com um prego e o chinelo durou mais um ano.
      synonyms: [improviso, quebra-galho, remendo]
    lampadas:
      class: s.f.
      text: Fio elétrico comprido com uma ou várias lâmpadas, usado para levar luz aonde ela falta.
      example: Penduraram uma gambiarra no quintal para iluminar a festa.
  associated: [jeitinho, arame, fita isolante, engenhoca, quebrar o galho, desenrascanço, perrengue]
bagulho:
  senses:
    coisa:
      class: s.m.
      labels: [slang, brazil]
      text: Qualquer objeto, assunto ou situação que não se quer ou não se sabe nomear.
      example: Como é que liga esse bagulho?
      synonyms: [troço, treco, parada, negócio]
    tralha:
      class: s.m.
      labels: [informal, brazil]
      text: Objeto velho ou sem valor.
      example: A garagem está cheia de bagulho.
      synonyms: [tralha, cacareco]
  family: [bagulhada]
  associated: [bugiganga, trem, mambo, cena]
parada:
  senses:
    pausa:
      class: s.f.
      text: Interrupção de um movimento ou de uma atividade.
      example: Fizemos uma parada para almoçar na estrada.
      synonyms: [pausa, interrupção]
    ponto:
      class: s.f.
      text: Lugar onde o ônibus pega e deixa passageiros.
      example: Desço na próxima parada.
      synonyms: [ponto, paragem]
    desfile:
      class: s.f.
      text: Desfile pelas ruas em dia de festa ou de manifestação.
      example: A banda da escola abriu a parada de Sete de Setembro.
      synonyms: [desfile]
    coisa:
      class: s.f.
      labels: [slang, brazil]
      text: Qualquer objeto, assunto ou problema de que se está falando.
      example: Preciso te contar uma parada.
      synonyms: [lance, negócio, bagulho]
  family: [parar, parado, paradeiro]
  associated: [ônibus, descanso, treco]
  expression: [parada dura, topar a parada]
treco:
  vowel: open
  senses:
    objeto:
      class: s.m.
      labels: [slang, brazil]
      text: Objeto cujo nome não se sabe ou não vem à cabeça.
      example: Cadê aquele treco de espremer alho?
      synonyms: [troço, negócio, bagulho, trem]
    mal-estar:
      class: s.m.
      labels: [slang, brazil]
      text: Mal-estar que chega de repente.
      example: Quase tive um treco ao ver a conta de luz.
      synonyms: [piripaque, troço]
  associated: [bugiganga, tralha, geringonça, susto]
  expression: [ter um treco]
galera:
  vowel: open
  senses:
    turma:
      class: s.f.
      labels: [slang, brazil]
      text: Grupo de amigos ou conjunto das pessoas que estão num lugar.
      example: Chama a galera, que a carne já está na brasa.
      synonyms: [turma, pessoal, moçada, malta]
    navio:
      class: s.f.
      labels: [nautical]
      text: Antigo navio comprido, movido a remos e a vela.
      example: A galera cruzou o mar com cem remadores.
      synonyms: [galé]
  broader: [grupo]
  associated: [amigo, parça, bonde, rolê, torcida]
parça:
  senses:
    amigo:
      class: s.2g.
      labels: [slang, brazil]
      text: Amigo próximo, que acompanha a pessoa em tudo.
      example: Vou viajar com os parças no feriado.
      synonyms: [parceiro, camarada, truta, chapa, mano]
  family: [parceria]
  associated: [amizade, galera, tmj, kamba]
véi:
  senses:
    vocativo:
      class: interj.
      labels: [slang, brazil]
      text: Serve para chamar alguém de qualquer idade ou para mostrar espanto no meio da conversa.
      example: Véi, você não vai acreditar em quem eu encontrei.
      synonyms: [cara, mano, bicho]
  family: [velho]
  associated: [parça, mermão, caraca, espanto]
mina:
  senses:
    jazida:
      class: s.f.
      text: Lugar escavado de onde se tiram ouro, carvão e outros minerais.
      example: Visitamos uma antiga mina de ouro.
      synonyms: [jazida]
    explosivo:
      class: s.f.
      text: Bomba escondida no chão ou na água, que explode ao ser tocada.
      example: Ainda há minas enterradas desde a guerra.
    garota:
      class: s.f.
      labels: [slang, brazil]
      text: Mulher jovem, ou a namorada de alguém.
      example: Aquela mina toca guitarra demais.
      synonyms: [garota, moça, guria]
  family: [mineiro, minério, mineração, minar]
  associated: [garimpo, ouro, mano]
  expression: [mina de ouro]
papo:
  senses:
    conversa:
      class: s.m.
      labels: [informal, brazil]
      text: Conversa solta, sem cerimônia.
      example: O papo estava tão bom que perdi a hora.
      synonyms: [conversa, prosa, bate-papo]
    ave:
      class: s.m.
      text: Bolsa na garganta das aves, onde a comida fica antes de ser digerida.
      example: A galinha encheu o papo de milho.
  family: [papear, papudo, papada]
  associated: [resenha]
  expression: [bater papo, papo furado, papo reto, estar no papo]
papo reto:
  senses:
    franqueza:
      class: loc.
      labels: [slang, brazil]
      text: Conversa franca, que vai direto ao assunto.
      example: Vou mandar o papo reto, você vacilou com ela.
      antonyms: [papo furado, enrolação, caô]
  associated: [pprt, sinceridade, franqueza, abrir o jogo]
bacana:
  senses:
    bom:
      class: adj.
      labels: [slang, brazil]
      text: Que agrada por ser bom, bonito ou simpático.
      example: Os vizinhos novos são muito bacanas.
      synonyms: [legal, maneiro, massa, fixe]
      antonyms: [chato]
    rico:
      class: s.2g.
      labels: [slang, brazil]
      text: Pessoa rica, que vive com luxo.
      example: Nesse condomínio só mora bacana.
      synonyms: [ricaço, grã-fino]
  associated: [simpático, agradável, joia, da hora, bacano]
maneiro:
  senses:
    bom:
      class: adj.
      labels: [slang, brazil]
      text: Que é interessante, divertido ou bonito de ver.
      example: Achei muito maneiro esse seu tênis.
      synonyms: [legal, bacana, irado, da hora, massa]
      antonyms: [chato, sem graça]
  associated: [sinistro, show, caraca, elogio]
irado:
  senses:
    furioso:
      class: adj.
      text: Tomado por uma raiva muito forte.
      example: O cliente saiu irado da loja.
      synonyms: [furioso, enfurecido, colérico]
      antonyms: [calmo]
    incrivel:
      class: adj.
      labels: [slang, brazil]
      text: Tão bom que empolga.
      example: Pegamos umas ondas iradas hoje cedo.
      synonyms: [incrível, maneiro, sinistro, da hora]
  family: [ira, irar]
  associated: [raiva, pistola, radical, show]
da hora:
  senses:
    bom:
      class: loc.
      labels: [slang, sao-paulo]
      text: Diz-se do que é muito bom, bonito ou divertido.
      example: Ficou da hora esse grafite no muro.
      synonyms: [legal, maneiro, bacana, massa, top]
      antonyms: [zoado]
  associated: [mó, mano, firmeza, elogio]
show:
  syllables: none
  senses:
    espetaculo:
      class: s.m.
      text: Apresentação de música, dança ou humor diante de um público.
      example: O show começou com uma hora de atraso.
      synonyms: [espetáculo, apresentação, concerto]
    otimo:
      class: adj.
      labels: [slang, brazil]
      text: Muito bom, do jeito que se queria.
      example: A pintura da sala ficou show.
      synonyms: [ótimo, top, joia]
  associated: [palco, banda, plateia, ingresso, irado]
  expression: [show de bola, dar um show]
joia:
  vowel: open
  senses:
    adorno:
      class: s.f.
      text: Enfeite valioso para o corpo, feito de ouro, prata ou pedras preciosas.
      example: Ela guarda as joias da avó num cofre.
    otimo:
      class: adj.
      labels: [slang, brazil]
      text: Muito bom ou em perfeita ordem.
      example: Oi, tudo joia por aí?
      synonyms: [ótimo, legal, beleza]
  family: [joalheria, joalheiro]
  narrower: [anel, colar, brinco, pulseira]
  associated: [ouro, bijuteria, bacana]
beleza:
  senses:
    qualidade:
      class: s.f.
      text: Qualidade do que dá prazer de ver ou de ouvir.
      example: A beleza da serra compensa a subida.
      synonyms: [formosura, encanto, lindeza]
      antonyms: [feiura]
    acordo:
      class: interj.
      labels: [slang, brazil]
      text: Serve para concordar ou para perguntar se está tudo bem.
      example: Beleza, a gente se vê às sete.
      synonyms: [combinado, falou, firmeza, joia]
  family: [belo, embelezar, beldade]
  associated: [bonito, charme, elegância, blz]
  expression: [salão de beleza]
valeu:
  vowel: closed
  senses:
    agradecimento:
      class: interj.
      labels: [slang, brazil]
      text: Serve para agradecer ou se despedir sem cerimônia.
      example: Valeu pela carona!
      synonyms: [obrigado]
  family: [valer]
  associated: [vlw, falou, tmj, agradecer, kanimambo]
falou:
  senses:
    despedida:
      class: interj.
      labels: [slang, brazil]
      text: Serve para fechar um acordo ou para se despedir de alguém.
      example: Estou indo nessa, falou!
      synonyms: [tchau, combinado, beleza]
  family: [falar]
  associated: [valeu, despedida, vazar, já é]
bora:
  vowel: open
  senses:
    convite:
      class: interj.
      labels: [slang, brazil]
      text: Chama alguém para sair ou para começar logo alguma coisa.
      example: Bora almoçar, que eu estou morrendo de fome.
      synonyms: [vamos, partiu, simbora]
  family: [embora]
  associated: [convite, rolê, pressa, já é]
eita:
  senses:
    espanto:
      class: interj.
      labels: [informal, brazil]
      text: Mostra susto, surpresa ou admiração diante de algo inesperado.
      example: Eita, que trovão foi esse?
      synonyms: [nossa, caramba, vixe, opa]
  associated: [susto, surpresa, oxe, mds]
caramba:
  senses:
    espanto:
      class: interj.
      labels: [informal, brazil, portugal]
      text: Mostra espanto, admiração ou impaciência.
      example: Caramba, como você cresceu!
      synonyms: [nossa, puxa, caraca, eita]
  associated: [espanto, surpresa, putz]
  expression: [pra caramba]
putz:
  syllables: none
  senses:
    lamento:
      class: interj.
      labels: [slang, brazil]
      text: Mostra chateação ou susto quando se percebe que algo deu errado.
      example: Putz, deixei a chave dentro do carro.
      synonyms: [droga, poxa, xi]
  associated: [vacilo, deu ruim, caramba, decepção]
caraca:
  senses:
    espanto:
      class: interj.
      labels: [slang, brazil]
      text: Mostra grande surpresa, seja ela boa ou ruim.
      example: Caraca, olha o tamanho daquela onda!
      synonyms: [caramba, nossa, eita]
  associated: [espanto, mermão, sinistro, slk]
tipo:
  senses:
    especie:
      class: s.m.
      text: Grupo de coisas ou de seres que têm as mesmas características.
      example: Que tipo de música você ouve?
      synonyms: [espécie, gênero, categoria, classe]
    sujeito:
      class: s.m.
      labels: [informal, brazil, portugal]
      text: Homem de quem não se sabe ou não se diz o nome.
      example: Apareceu aqui um tipo de chapéu à sua procura.
      synonyms: [sujeito, cara, gajo]
    muleta:
      class: adv.
      labels: [slang, brazil, portugal]
      text: Introduz um exemplo ou um valor aproximado, ou só preenche uma pausa na fala.
      example: Esperei, tipo, umas duas horas.
  family: [típico, tipologia, tipificar]
  associated: [modelo, variedade, tá ligado]
  expression: [tipo assim, fazer tipo]
de boa:
  senses:
    tranquilo:
      class: loc.
      labels: [slang, brazil]
      text: Em paz, sem preocupação nem mágoa.
      example: Hoje vou ficar de boa em casa.
      synonyms: [tranquilo, sossegado, suave, sussa]
      antonyms: [bolado, pilhado]
    recusa:
      class: loc.
      labels: [slang, brazil]
      text: Sem vontade ou necessidade daquilo que é oferecido.
      example: Mais arroz? Estou de boa, obrigado.
      synonyms: [satisfeito]
  associated: [relaxar, calma, vibe, tá-se bem]
sacar:
  senses:
    dinheiro:
      class: v.t.
      text: Tirar dinheiro de uma conta no banco.
      example: Saquei cem reais para a feira.
      synonyms: [retirar]
      antonyms: [depositar]
    puxar:
      class: v.t.
      text: Puxar algo depressa do bolso, da bolsa ou da cintura.
      example: Sacou o celular e começou a filmar.
    bola:
      class: v.i.
      labels: [sport]
      text: Pôr a bola em jogo, no vôlei ou no tênis.
      example: Ela saca tão forte que ninguém defende.
    entender:
      class: v.t./i.
      labels: [slang, brazil]
      text: Entender ou perceber algo, muitas vezes sem que ninguém explique.
      example: Saquei na hora que era festa surpresa.
      synonyms: [entender, perceber, captar]
  family: [saque, sacada]
  associated: [banco, dinheiro, manjar, cair a ficha]
manjar:
  senses:
    doce:
      class: s.m.
      text: Doce branco e firme, feito com leite de coco.
      example: No Natal sempre tem manjar com calda de ameixa.
    iguaria:
      class: s.m.
      text: Comida muito fina e saborosa.
      example: Depois da trilha, até pão com ovo parecia um manjar.
      synonyms: [iguaria, pitéu]
    saber:
      class: v.t.
      labels: [slang, brazil]
      text: Conhecer bem um assunto.
      example: Pergunta para a minha irmã, que ela manja de computador.
      synonyms: [entender, saber, dominar]
  family: [manjado]
  associated: [sobremesa, pudim, sacar, nerd]
  expression: [manjar dos deuses]
rolar:
  senses:
    girar:
      class: v.t./i.
      text: Mover ou mover-se dando voltas sobre si mesmo.
      example: A laranja caiu da sacola e rolou ladeira abaixo.
      synonyms: [girar, rodar]
    tela:
      class: v.t.
      text: Fazer o conteúdo de uma tela subir ou descer.
      example: Role a página até o fim.
    acontecer:
      class: v.i.
      labels: [slang, brazil]
      text: Acontecer ou ser possível.
      example: Vai rolar um samba lá em casa no sábado.
      synonyms: [acontecer, ocorrer]
  family: [rolo, rolamento, rolagem, enrolar]
  associated: [bola, ladeira, rolê]
  expression: [deitar e rolar, deixar rolar]
vazar:
  senses:
    escapar:
      class: v.i.
      text: Sair por um furo ou por uma fresta, falando de líquido ou de gás.
      example: O xampu vazou dentro da mala.
      synonyms: [escapar, escorrer]
    divulgar:
      class: v.t./i.
      labels: [figurative]
      text: Tornar ou tornar-se público o que devia ficar em segredo.
      example: O final da novela vazou na internet.
    sair:
      class: v.i.
      labels: [slang, brazil]
      text: Ir embora depressa.
      example: A festa estava chata e a gente vazou.
      synonyms: [meter o pé, dar no pé, cair fora, bazar]
  family: [vazamento, vazão, vazante]
  associated: [cano, goteira, sair de fininho]
bombar:
  senses:
    sucesso:
      class: v.i.
      labels: [slang, brazil, portugal]
      text: Fazer muito sucesso ou ficar cheio de gente animada.
      example: A barraca de tapioca bombou na feira.
      synonyms: [hitar, estourar, ferver]
      antonyms: [flopar, miar]
    reprovar:
      class: v.t./i.
      labels: [slang, brazil]
      text: Ser reprovado numa prova ou no ano escolar.
      example: Bombei em química e perdi as férias.
      synonyms: [levar bomba, chumbar]
      antonyms: [passar]
  family: [bomba, bombado]
  associated: [sucesso, viralizar, hype, lotado]
miar:
  senses:
    gato:
      class: v.i.
      text: Soltar a voz, falando do gato.
      example: A gata mia na porta quando quer entrar.
    fracassar:
      class: v.i.
      labels: [slang, brazil]
      text: Perder a animação ou deixar de acontecer, falando de festa ou de plano.
      example: Começou a chover e o churrasco miou.
      synonyms: [gorar, melar, flopar]
      antonyms: [bombar]
  family: [miado, miau]
  associated: [gato, ronronar, latir, deu ruim]
furar:
  senses:
    perfurar:
      class: v.t./i.
      text: Abrir um buraco em algo, ou ficar com um buraco.
      example: O pneu furou no meio da estrada.
      synonyms: [perfurar, esburacar]
      antonyms: [tapar]
    desrespeitar:
      class: v.t.
      labels: [informal, brazil, portugal]
      text: Passar por cima de uma ordem que os outros respeitam, como uma fila ou uma greve.
      example: Tentou furar a fila e levou uma vaia.
    faltar:
      class: v.t./i.
      labels: [slang, brazil]
      text: Faltar a um compromisso já combinado.
      example: Ele jurou que vinha e furou de novo.
      synonyms: [dar bolo, dar o cano]
  family: [furo, furadeira, furada, furão, fura-olho]
  associated: [buraco, prego, agulha]
vacilar:
  senses:
    hesitar:
      class: v.i.
      text: Ficar em dúvida ou perder a firmeza na hora de agir.
      example: Respondeu a todas as perguntas sem vacilar.
      synonyms: [hesitar, titubear]
    errar:
      class: v.i.
      labels: [slang, brazil]
      text: Errar por descuido ou agir mal com quem não merecia.
      example: Vacilei com você, desculpa.
      synonyms: [pisar na bola, bobear, dar mole]
  family: [vacilo, vacilão, vacilante]
  associated: [dúvida, mancada, moscar]
vacilo:
  senses:
    erro:
      class: s.m.
      labels: [slang, brazil]
      text: Erro cometido por distração ou por falta de consideração.
      example: Foi vacilo meu não te chamar para a festa.
      synonyms: [mancada, bobeira, deslize, descuido]
  family: [vacilar, vacilão]
  broader: [erro]
  associated: [pisar na bola, desculpa, putz]
mancada:
  senses:
    falha:
      class: s.f.
      labels: [slang, brazil]
      text: Atitude infeliz que magoa alguém ou causa constrangimento.
      example: Que mancada esquecer o aniversário da própria mãe!
      synonyms: [vacilo, gafe, fora, deslize]
  family: [mancar]
  associated: [pisar na bola, climão, desculpa]
  expression: [dar mancada]
bolado:
  senses:
    chateado:
      class: adj.
      labels: [slang, brazil]
      text: Chateado, preocupado ou espantado com algo que não sai da cabeça.
      example: Fiquei bolado com o que você disse ontem.
      synonyms: [grilado, encucado, cismado, chateado]
      antonyms: [de boa, tranquilo]
    planejado:
      class: adj.
      labels: [informal, brazil]
      text: Imaginado ou planejado de certo modo.
      example: Foi um plano muito bem bolado.
      synonyms: [planejado, pensado]
  associated: [preocupação, pistola, bad, com a pulga atrás da orelha]
grilado:
  senses:
    desconfiado:
      class: adj.
      labels: [slang, brazil]
      text: Incomodado por uma dúvida ou por uma suspeita.
      example: Ando grilado com esse barulho no motor.
      synonyms: [cismado, encucado, preocupado, bolado]
      antonyms: [despreocupado]
  family: [grilo, grilar]
  associated: [suspeita, com a pulga atrás da orelha]
pilhado:
  senses:
    agitado:
      class: adj.
      labels: [slang, brazil]
      text: Cheio de energia ou de nervosismo, sem conseguir sossegar.
      example: Tomei três cafés e fiquei pilhado até de madrugada.
      synonyms: [agitado, elétrico, acelerado]
      antonyms: [calmo, sussa]
  family: [pilha, pilhar]
  associated: [ansiedade, com a corda toda, adrenalina]
ligado:
  senses:
    funcionando:
      class: adj.
      text: Que está recebendo energia e funcionando.
      example: Você deixou o ferro ligado.
      synonyms: [aceso]
      antonyms: [desligado]
    unido:
      class: adj.
      text: Unido a algo ou a alguém, por contato ou por afeto.
      example: Ela é muito ligada ao avô.
      synonyms: [apegado, unido, vinculado]
    atento:
      class: adj.
      labels: [slang, brazil]
      text: Atento ao que acontece ou por dentro de um assunto.
      example: Fica ligado, que o ônibus passa rápido.
      synonyms: [atento, esperto, antenado]
      antonyms: [distraído, brisado]
  family: [ligar, ligação]
  associated: [tomada, interruptor, sacar]
  expression: [tá ligado]
quebrada:
  senses:
    bairro:
      class: s.f.
      labels: [slang, brazil]
      text: Bairro da periferia, sobretudo aquele onde a pessoa mora ou cresceu.
      example: Ela abriu uma biblioteca na quebrada onde nasceu.
      synonyms: [periferia, comunidade, área]
  broader: [bairro]
  associated: [mano, cria, rap, viela, firmeza]
foda:
  vowel: open
  senses:
    excelente:
      class: adj.
      labels: [slang, vulgar, brazil]
      text: Que é extraordinário e causa muita admiração.
      example: Ela é uma médica foda.
      synonyms: [incrível, brabo, sensacional]
    dificil:
      class: adj.
      labels: [slang, vulgar, brazil]
      text: Muito difícil de fazer ou de aguentar.
      example: É foda trabalhar o mês inteiro e não sobrar nada.
      synonyms: [osso, complicado]
    sexo:
      class: s.f.
      labels: [slang, vulgar, brazil, portugal]
      text: Relação sexual, em linguagem grosseira.
      example: Disse que tinha sido só uma foda, nada sério.
  family: [foder, fodido, fodão]
  associated: [palavrão, perrengue]
puto:
  senses:
    furioso:
      class: adj.
      labels: [slang, vulgar, brazil]
      text: Com muita raiva de alguém ou de uma situação.
      example: Fiquei puto quando riscaram meu carro.
      synonyms: [furioso, pistola, irado]
    menino:
      class: s.m.
      labels: [slang, portugal]
      text: Menino ou rapaz novo, sem nenhuma intenção de ofender.
      example: Os putos estão a jogar à bola no pátio.
    dinheiro:
      class: s.m.
      labels: [slang, vulgar, brazil]
      text: A menor quantia de dinheiro, em frases negativas.
      example: Estou sem um puto no bolso.
      synonyms: [tostão, centavo]
  associated: [raiva, pistolar, de saco cheio]
  expression: [puto da vida]
