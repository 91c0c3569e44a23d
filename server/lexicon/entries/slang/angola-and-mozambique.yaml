kota:
  vowel: open
  syllables: KO.ta
  senses:
    mais-velho:
      class: s.2g.
      labels: [informal, angola]
      text: Pessoa mais velha, tratada com respeito pela idade e pela experiência.
      example: Quando o kota fala, os mais novos escutam.
      synonyms: [mais-velho, cota]
      antonyms: [kandengue]
  associated: [respeito, sabedoria, ancião, madala]
kamba:
  syllables: KAM.ba
  senses:
    amigo:
      class: s.2g.
      labels: [slang, angola]
      text: Amigo chegado, companheiro de todas as horas.
      example: Ele é meu kamba desde os tempos da escola.
      synonyms: [amigo, camarada, parça]
      antonyms: [inimigo]
  associated: [amizade, estamos juntos, mano, malta]
mambo:
  senses:
    danca:
      class: s.m.
      text: Música e dança cubana de ritmo rápido, com muitos sopros e tambores.
      example: A orquestra tocou um mambo e a pista encheu.
    coisa:
      class: s.m.
      labels: [slang, angola]
      text: Qualquer objeto, assunto ou problema.
      example: Tenho uns mambos para resolver na cidade.
      synonyms: [coisa, assunto, cena, parada]
  broader: [dança]
  associated: [salsa, rumba, maka]
bumbar:
  senses:
    trabalhar:
      class: v.i.
      labels: [slang, angola]
      text: Trabalhar para ganhar a vida.
      example: Acordo às cinco para ir bumbar.
      synonyms: [trabalhar, trampar, labutar]
  associated: [salo, kumbu, emprego, dar o litro]
kumbu:
  syllables: kum.BU
  senses:
    dinheiro:
      class: s.m.
      labels: [slang, angola]
      text: Dinheiro, na fala do dia a dia.
      example: Sem kumbu não há festa.
      synonyms: [dinheiro, grana, guito]
  associated: [kwanza, salo, kilapi, bumbar]
candongueiro:
  senses:
    transporte:
      class: s.m.
      labels: [informal, angola]
      text: Van, em geral azul e branca, que serve de táxi coletivo nas cidades.
      example: Apanho dois candongueiros para chegar ao serviço.
      synonyms: [lotação, chapa]
  family: [candonga]
  broader: [transporte]
  associated: [táxi, cobrador, paragem, machimbombo]
zungueira:
  senses:
    vendedora:
      class: s.f.
      labels: [informal, angola]
      text: Mulher que anda pelas ruas vendendo produtos, muitas vezes numa bacia levada à cabeça.
      example: A zungueira passa cedo a apregoar o peixe.
      synonyms: [ambulante]
  family: [zungar, zunga]
  associated: [quitandeira, pregão, bacia, mercado]
zungar:
  senses:
    vender:
      class: v.t./i.
      labels: [informal, angola]
      text: Andar de rua em rua, principalmente para vender mercadorias.
      example: Ela zunga o dia inteiro para pagar a escola dos filhos.
  family: [zungueira, zunga]
  associated: [vender, perambular, bumbar, ambulante]
mujimbo:
  senses:
    boato:
      class: s.m.
      labels: [informal, angola]
      text: Notícia que corre de boca em boca sem confirmação.
      example: Corre o mujimbo de que o diretor vai sair.
      synonyms: [boato, rumor, zum-zum]
  associated: [fofoca, notícia, maka, bula-bula]
maka:
  syllables: MA.ka
  senses:
    problema:
      class: s.f.
      labels: [slang, angola]
      text: Problema ou discussão entre pessoas.
      example: Podes pagar amanhã, não há maka.
      synonyms: [problema, confusão, treta, sarilho]
  associated: [mambo, briga, mujimbo, conflito]
cubico:
  senses:
    casa:
      class: s.m.
      labels: [slang, angola]
      text: Casa ou quarto onde alguém mora.
      example: Passa logo no meu cubico para vermos o jogo.
      synonyms: [casa, cafofo]
  broader: [moradia]
  associated: [bairro, quintal, musseque]
banga:
  senses:
    estilo:
      class: s.f.
      labels: [slang, angola]
      text: Elegância vaidosa de quem se veste bem e gosta de ser notado.
      example: Chegou ao casamento cheio de banga, de fato branco.
      synonyms: [estilo, vaidade, pose]
  associated: [tirar onda, drip, pavulagem, elegância]
kandengue:
  syllables: kan.DEN.gue
  senses:
    crianca:
      class: s.2g.
      labels: [informal, angola]
      text: Criança, ou a pessoa mais nova de um grupo.
      example: Os kandengues jogam à bola até o sol se pôr.
      synonyms: [criança, miúdo, ndengue]
      antonyms: [kota]
  associated: [infância, caçula, brincar, guri]
gasosa:
  vowel: open
  senses:
    refrigerante:
      class: s.f.
      text: Bebida doce, sem álcool e cheia de bolhas.
      example: Pedimos uma gasosa de limão bem gelada.
      synonyms: [refrigerante]
    suborno:
      class: s.f.
      labels: [slang, angola]
      text: Dinheiro dado por fora para conseguir um favor ou escapar de uma multa.
      example: O funcionário pediu gasosa para despachar o documento.
      synonyms: [suborno, propina]
  family: [gás, gasoso]
  broader: [bebida]
  associated: [molhar a mão, kumbu]
salo:
  senses:
    trabalho:
      class: s.m.
      labels: [slang, angola]
      text: Emprego, ou o lugar onde se trabalha.
      example: Arranjei um salo numa oficina.
      synonyms: [trabalho, emprego, trampo]
  associated: [bumbar, kumbu, patrão, salário]
matabichar:
  senses:
    desjejum:
      class: v.t./i.
      labels: [informal, angola, mozambique]
      text: Tomar a primeira refeição do dia.
      example: Saí de casa sem matabichar.
      synonyms: [desjejuar]
  family: [mata-bicho]
  broader: [comer]
  associated: [café da manhã, pequeno-almoço, pão, chá]
mwangolé:
  syllables: none
  senses:
    angolano:
      class: s.2g.
      labels: [slang, affectionate, angola]
      text: Pessoa de Angola, como os próprios angolanos dizem com orgulho.
      example: Mwangolé que se preza não dispensa o funje de sábado.
      synonyms: [angolano]
  associated: [kamba, semba, kuduro]
estamos juntos:
  senses:
    despedida:
      class: loc.
      labels: [informal, angola, mozambique]
      text: Despedida que também serve para agradecer e garantir apoio.
      example: Obrigado pela visita, meu irmão, estamos juntos.
  associated: [tmj, kamba, despedida, solidariedade, kanimambo]
kilapi:
  syllables: ki.LA.pi
  senses:
    fiado:
      class: s.m.
      labels: [slang, angola]
      text: Compra ou empréstimo que fica para pagar depois.
      example: Fiz kilapi na cantina e pago no fim do mês.
      synonyms: [fiado, dívida, crédito]
  associated: [kumbu, dever, calote, empréstimo]
pitar:
  senses:
    fumar:
      class: v.t./i.
      labels: [informal, brazil]
      text: Fumar, sobretudo cachimbo ou cigarro de palha.
      example: O velho pitava sossegado na varanda.
      synonyms: [fumar, cachimbar]
    comer:
      class: v.t./i.
      labels: [slang, angola]
      text: Fazer uma refeição.
      example: Vem pitar, que o funje já está pronto.
      synonyms: [comer, rangar]
  family: [pito]
  associated: [cachimbo, fumo, pitéu]
machimbombo:
  senses:
    onibus:
      class: s.m.
      labels: [informal, mozambique, angola]
      text: Veículo grande que leva passageiros na cidade ou entre províncias.
      example: O machimbombo para o norte parte de madrugada.
      synonyms: [ônibus, autocarro, busão]
  broader: [transporte]
  associated: [chapa, candongueiro, paragem, viagem]
chapa:
  senses:
    placa:
      class: s.f.
      text: Peça plana e fina de metal ou de outro material duro, como a que se aquece para grelhar.
      example: Pedi um pão na chapa e um café.
      synonyms: [placa, lâmina]
    candidatos:
      class: s.f.
      labels: [politics, brazil]
      text: Grupo de candidatos que concorrem juntos numa eleição.
      example: Duas chapas disputam o grêmio da escola.
    amigo:
      class: s.2g.
      labels: [slang, brazil]
      text: Amigo com quem se tem intimidade.
      example: Deixa comigo, meu chapa.
      synonyms: [camarada, parça]
    transporte:
      class: s.m.
      labels: [informal, mozambique]
      text: Van particular que leva passageiros por um trajeto fixo.
      example: O chapa só arranca quando estiver cheio.
      synonyms: [lotação, candongueiro]
  family: [chapeiro, chapear]
  associated: [metal, grelhar, eleição, machimbombo, txopela]
maningue:
  senses:
    muito:
      class: adv.
      labels: [slang, mozambique]
      text: Em grande quantidade ou em alto grau.
      example: Este caril de amendoim está maningue bom.
      synonyms: [muito, bué, bastante]
      antonyms: [pouco]
  associated: [txilar, tri, mó]
  expression: [maningue nice]
txopela:
  syllables: none
  senses:
    triciclo:
      class: s.m.
      labels: [informal, mozambique]
      text: Pequeno táxi de três rodas, com motor de moto e capota.
      example: Apanhamos um txopela para fugir ao trânsito.
      synonyms: [tuque-tuque]
  broader: [táxi]
  associated: [chapa, triciclo, mototáxi, boleia]
txilar:
  syllables: none
  senses:
    divertir:
      class: v.i.
      labels: [slang, mozambique, angola]
      text: Divertir-se ou relaxar na companhia dos amigos.
      example: No sábado vamos txilar na praia.
      synonyms: [curtir, divertir-se, farrear]
  associated: [festa, maningue, rolê, sextou]
machamba:
  senses:
    roca:
      class: s.f.
      labels: [mozambique]
      text: Terreno onde uma família cultiva os seus alimentos.
      example: A avó sai cedo para a machamba, de enxada ao ombro.
      synonyms: [roça, lavra, horta]
  family: [machambeiro]
  associated: [enxada, milho, mandioca, colheita]
xitique:
  senses:
    poupanca:
      class: s.m.
      labels: [informal, mozambique]
      text: Poupança entre amigos ou parentes em que todos contribuem e, a cada vez, um deles leva o total.
      example: Comprei a geleira com o dinheiro do xitique.
  broader: [poupança]
  associated: [vaquinha, consórcio, confiança, mola]
mola:
  vowel: open
  senses:
    peca:
      class: s.f.
      text: Peça de metal, em geral em espiral, que volta à forma depois de apertada ou esticada.
      example: Uma mola do colchão está espetando as minhas costas.
    dinheiro:
      class: s.f.
      labels: [slang, mozambique]
      text: Dinheiro, na conversa entre amigos.
      example: Hoje não saio, estou sem mola.
      synonyms: [dinheiro, grana, kumbu]
  family: [molejo]
  associated: [colchão, amortecedor, espiral, elástico, xitique]
kanimambo:
  syllables: ka.ni.MAM.bo
  senses:
    obrigado:
      class: interj.
      labels: [informal, mozambique]
      text: Palavra calorosa de agradecimento, ouvida sobretudo no sul de Moçambique.
      example: Kanimambo por nos receberem tão bem!
      synonyms: [obrigado, valeu]
  associated: [gratidão, agradecer, estamos juntos, maningue]
madala:
  senses:
    anciao:
      class: s.m.
      labels: [informal, mozambique]
      text: Homem de idade, a quem se deve respeito.
      example: O madala contava histórias à sombra do cajueiro.
      synonyms: [ancião, idoso, kota]
  associated: [respeito, sabedoria, avô, conselho]
