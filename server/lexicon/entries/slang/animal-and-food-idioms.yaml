pagar mico:
  senses:
    vexame:
      class: loc.
      labels: [slang, brazil]
      text: Passar vergonha na frente dos outros.
      example: Paguei mico acenando para um desconhecido.
      synonyms: [dar vexame, passar vergonha]
  associated: [mico, gafe, vergonha alheia, cringe, cara de tacho]
tirar o cavalinho da chuva:
  senses:
    desistir:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Perder a esperança de conseguir algo, porque não vai acontecer.
      example: Se acha que vou emprestar o carro, pode tirar o cavalinho da chuva.
      synonyms: [desistir, desiludir-se]
      antonyms: [insistir]
  associated: [nem que a vaca tussa, uma ova, recusa, ilusão]
enfiar o pé na jaca:
  senses:
    exagerar:
      class: loc.
      labels: [informal, humorous, brazil]
      text: Passar da conta, principalmente na comida ou na bebida.
      example: Fiz dieta a semana toda e enfiei o pé na jaca no sábado.
      synonyms: [exagerar, exceder-se]
      antonyms: [maneirar]
  associated: [encher a cara, chutar o balde, ressaca, comilança]
encher linguiça:
  senses:
    enrolar:
      class: loc.
      labels: [informal, brazil]
      text: Falar ou escrever coisas inúteis só para ocupar tempo ou espaço.
      example: Faltavam dez linhas na redação e eu enchi linguiça.
      synonyms: [enrolar, embromar]
      antonyms: [resumir]
  associated: [enrolação, prolixo, textão, conversa para boi dormir]
engolir sapo:
  senses:
    aguentar:
      class: loc.
      labels: [informal, brazil]
      text: Aguentar calado uma ofensa ou uma injustiça.
      example: Engoliu muito sapo para não perder o emprego.
      synonyms: [aturar, suportar]
      antonyms: [revidar]
  associated: [desaforo, paciência, humilhação, chutar o balde]
viajar na maionese:
  senses:
    delirar:
      class: loc.
      labels: [slang, humorous, brazil]
      text: Dizer ou imaginar coisas absurdas, sem ligação com a realidade.
      example: Você viajou na maionese se achou que cabiam dez no carro.
      synonyms: [delirar, brisar]
  associated: [sem pé nem cabeça, no mundo da lua, absurdo, delulu]
pagar o pato:
  senses:
    culpa:
      class: loc.
      labels: [informal, brazil]
      text: Sofrer o castigo ou o prejuízo pelo que outra pessoa fez.
      example: Meu irmão quebrou o vaso e eu paguei o pato.
      synonyms: [levar a culpa]
  associated: [bode expiatório, injustiça, castigo, prejuízo]
descascar o abacaxi:
  senses:
    resolver:
      class: loc.
      labels: [informal, brazil]
      text: Resolver um problema difícil que ninguém quer enfrentar.
      example: O gerente saiu de férias e sobrou para mim descascar o abacaxi.
  broader: [resolver]
  associated: [abacaxi, pepino, problema, perrengue, segurar as pontas]
chorar as pitangas:
  senses:
    lamentar:
      class: loc.
      labels: [informal, brazil]
      text: Ficar se queixando da vida para alguém.
      example: Ligou à meia-noite para chorar as pitangas.
      synonyms: [lamentar-se, lamuriar-se, queixar-se]
  associated: [desabafo, sofrência, mimimi, ombro amigo]
soltar a franga:
  senses:
    desinibir:
      class: loc.
      labels: [slang, humorous, brazil]
      text: Perder a timidez e se divertir sem ligar para o que vão pensar.
      example: Bastou tocar axé para a contadora soltar a franga.
      synonyms: [desinibir-se, soltar-se]
      antonyms: [conter-se]
  associated: [dançar, festa, balada, divar]
acabar em pizza:
  syllables: none
  senses:
    impunidade:
      class: loc.
      labels: [informal, brazil]
      text: Terminar sem que nenhum culpado seja punido.
      example: Depois de meses de investigação, tudo acabou em pizza.
  associated: [impunidade, maracutaia, corrupção, passar pano, ficar em águas de bacalhau]
com a pulga atrás da orelha:
  senses:
    desconfiado:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Com a suspeita de que há algo errado ou mal contado.
      example: Tanta gentileza me deixou com a pulga atrás da orelha.
      synonyms: [desconfiado, cismado, grilado]
  associated: [suspeita, dúvida, intuição, bolado]
dar com os burros n'água:
  senses:
    fracassar:
      class: loc.
      labels: [informal, brazil]
      text: Ver fracassar um plano em que se tinha apostado.
      example: Abriu uma sorveteria no inverno e deu com os burros n'água.
      synonyms: [fracassar, quebrar a cara, entrar pelo cano]
  associated: [prejuízo, deu ruim, flopar, decepção]
lavar a égua:
  senses:
    fartar-se:
      class: loc.
      labels: [informal, brazil]
      text: Ganhar muito ou aproveitar ao máximo uma boa ocasião.
      example: Com o temporal, o vendedor de guarda-chuvas lavou a égua.
      synonyms: [fazer a festa, deitar e rolar]
  associated: [lucro, fartura, sorte, deu bom]
nem que a vaca tussa:
  senses:
    nunca:
      class: loc.
      labels: [informal, humorous, brazil, portugal]
      text: De jeito nenhum, aconteça o que acontecer.
      example: Não entro nessa montanha-russa nem que a vaca tussa.
      synonyms: [jamais, nem a pau, nem pensar]
  associated: [recusa, teimosia, uma ova, tirar o cavalinho da chuva]
pisar em ovos:
  senses:
    cautela:
      class: loc.
      labels: [informal, brazil]
      text: Agir com extremo cuidado para não magoar nem irritar alguém.
      example: Quando a chefe chega de mau humor, todo mundo pisa em ovos.
      synonyms: [medir as palavras]
  associated: [cautela, tato, climão, saia justa]
procurar pelo em ovo:
  senses:
    implicar:
      class: loc.
      labels: [informal, brazil]
      text: Buscar defeito ou problema onde não existe nenhum.
      example: O contrato está certinho, pare de procurar pelo em ovo.
      synonyms: [procurar chifre em cabeça de cavalo]
  associated: [implicância, cisma, picuinha, fazer tempestade em copo d'água]
a preço de banana:
  senses:
    barato:
      class: loc.
      labels: [informal, brazil]
      text: Por muito pouco dinheiro.
      example: Com pressa de se mudar, vendeu os móveis a preço de banana.
      synonyms: [barato]
      antonyms: [a peso de ouro]
  associated: [pechincha, merreca, liquidação, custar os olhos da cara]
amigo da onça:
  senses:
    falso:
      class: loc.
      labels: [informal, pejorative, brazil, portugal]
      text: Pessoa que parece companheira, mas põe a outra em apuros.
      example: O amigo da onça lembrou à professora que eu não tinha apresentado.
      synonyms: [traíra]
  associated: [falsidade, traição, fura-olho, puxar o tapete]
arroz de festa:
  senses:
    assiduo:
      class: loc.
      labels: [informal, humorous, brazil]
      text: Pessoa que aparece em todos os eventos e comemorações.
      example: Meu tio é arroz de festa, não perde nem batizado de boneca.
  associated: [festeiro, penetra, convite, rolê, balada]
bicho de sete cabeças:
  senses:
    complicacao:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Coisa que parece muito mais difícil ou assustadora do que é.
      example: Fazer pão em casa não é nenhum bicho de sete cabeças.
      antonyms: [mamão com açúcar, moleza]
  associated: [dificuldade, complicação, medo, fazer tempestade em copo d'água]
boca de siri:
  senses:
    segredo:
      class: loc.
      labels: [informal, brazil]
      text: Pedido ou promessa de não contar nada a ninguém.
      example: A festa é surpresa, então boca de siri.
      synonyms: [bico calado]
  associated: [segredo, silêncio, sigilo, dar com a língua nos dentes]
conversa para boi dormir:
  senses:
    enrolacao:
      class: loc.
      labels: [informal, brazil]
      text: Desculpa ou promessa que não convence ninguém.
      example: Essa história de pneu furado é conversa para boi dormir.
      synonyms: [papo furado, conversa fiada, lorota, balela]
  associated: [migué, mentira, caô, encher linguiça]
mamão com açúcar:
  senses:
    facil:
      class: loc.
      labels: [informal, brazil]
      text: Diz-se do que se faz sem nenhuma dificuldade.
      example: Para quem dirige caminhão, essa baliza é mamão com açúcar.
      synonyms: [moleza, barbada, fácil]
      antonyms: [bicho de sete cabeças]
  associated: [tirar de letra, facilidade, sussa, simples]
uma ova:
  senses:
    negacao:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Rejeita com irritação o que alguém acabou de dizer.
      example: Sem querer uma ova, você me empurrou!
      synonyms: [coisa nenhuma, de jeito nenhum]
  associated: [negação, indignação, nem que a vaca tussa, só que não]
a vaca foi pro brejo:
  senses:
    perdido:
      class: loc.
      labels: [informal, brazil]
      text: Diz-se quando a situação piorou tanto que já não tem conserto.
      example: Depois do terceiro gol, a vaca foi pro brejo.
      synonyms: [já era, deu ruim]
  associated: [fracasso, derrota, ir de arrasta, dar com os burros n'água]
cair do cavalo:
  senses:
    decepcao:
      class: loc.
      labels: [informal, brazil]
      text: Ter uma surpresa ruim quando se estava certo do resultado.
      example: Quem apostou no favorito caiu do cavalo.
      synonyms: [quebrar a cara, decepcionar-se]
  associated: [zebra, engano, ilusão, cara de tacho]
cutucar a onça com vara curta:
  senses:
    provocar:
      class: loc.
      labels: [informal, brazil]
      text: Provocar alguém forte ou bravo, correndo o risco de se dar mal.
      example: Zoar o chefe no dia em que o time dele perde é cutucar a onça com vara curta.
      synonyms: [brincar com fogo]
  broader: [provocar]
  associated: [perigo, imprudência, treta]
fazer uma boquinha:
  senses:
    lanchar:
      class: loc.
      labels: [informal, brazil]
      text: Comer alguma coisa leve fora da hora das refeições.
      example: Vou fazer uma boquinha enquanto o jantar não sai.
      synonyms: [lanchar, beliscar, petiscar]
  broader: [comer]
  associated: [larica, lanche, rangar]
jogar verde:
  senses:
    sondar:
      class: loc.
      labels: [informal, brazil]
      text: Fingir que já sabe de algo para levar o outro a contar a verdade.
      example: Minha mãe jogou verde e eu confessei tudo.
      synonyms: [sondar]
  associated: [blefe, indireta, segredo]
  expression: [jogar verde para colher maduro]
tomar chá de cadeira:
  senses:
    esperar:
      class: loc.
      labels: [informal, brazil]
      text: Esperar muito tempo até ser atendido.
      example: Tomei chá de cadeira no consultório a tarde inteira.
      synonyms: [mofar]
  broader: [esperar]
  associated: [demora, fila, burocracia, paciência]
chá de sumiço:
  senses:
    desaparecimento:
      class: loc.
      labels: [informal, humorous, brazil]
      text: Ausência de quem passa muito tempo sem aparecer nem dar notícia.
      example: Pegou o dinheiro emprestado e tomou chá de sumiço.
  associated: [sumir, desaparecer, ghosting, dar no pé, ausência]
  expression: [tomar chá de sumiço]
torta de climão:
  senses:
    constrangimento:
      class: loc.
      labels: [slang, humorous, brazil]
      text: Momento de constrangimento geral, tratado como se fosse um prato servido a todos.
      example: A tia perguntou do divórcio e a sobremesa foi torta de climão.
      synonyms: [climão, saia justa]
  associated: [gafe, silêncio, vergonha alheia, shade]
cara de tacho:
  senses:
    desapontado:
      class: loc.
      labels: [informal, brazil]
      text: Expressão de quem ficou sem graça ou desapontado e não sabe o que dizer.
      example: Ninguém riu da piada e eu fiquei com cara de tacho.
  associated: [sem graça, vergonha, pagar mico, decepção]
quebrar o galho:
  senses:
    ajudar:
      class: loc.
      labels: [informal, brazil]
      text: Ajudar alguém num aperto, ou servir de solução enquanto não há outra melhor.
      example: Não tenho rolo de massa, mas a garrafa quebra o galho.
      synonyms: [remediar, desenrascar]
  family: [quebra-galho]
  associated: [gambiarra, improviso, favor, dar uma mão]
tapar o sol com a peneira:
  senses:
    disfarcar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Tentar esconder um problema que todo mundo vê, em vez de resolvê-lo.
      example: Pintar por cima da infiltração é tapar o sol com a peneira.
  broader: [disfarçar]
  associated: [fazer vista grossa, passar pano, paliativo, ilusão]
fazer tempestade em copo d'água:
  senses:
    exagerar:
      class: loc.
      labels: [informal, brazil]
      text: Reagir a um problema pequeno como se fosse uma tragédia.
      example: Foram só cinco minutos de atraso, não faça tempestade em copo d'água.
      synonyms: [dramatizar, exagerar]
  associated: [drama, chilique, auê, bicho de sete cabeças]
no mundo da lua:
  senses:
    distraido:
      class: loc.
      labels: [informal, brazil]
      text: Com o pensamento longe, sem notar o que acontece em volta.
      example: Esse menino vive no mundo da lua e guardou o caderno na geladeira.
      synonyms: [distraído, avoado, aéreo]
      antonyms: [atento, ligado]
  associated: [brisar, devaneio, moscar, viajar na maionese]
ficar de molho:
  senses:
    imerso:
      class: loc.
      text: Permanecer algum tempo mergulhado em água ou em outro líquido.
      example: O feijão ficou de molho a noite toda.
    repousar:
      class: loc.
      labels: [informal, brazil, portugal]
      text: Passar uns dias em repouso, por doença ou machucado.
      example: Torci o tornozelo e vou ficar de molho uma semana.
      synonyms: [repousar, convalescer]
  associated: [bacia, gripe, cama, atestado]
