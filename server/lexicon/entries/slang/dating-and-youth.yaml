crush:
  syllables: none
  senses:
    pessoa:
      class: s.2g.
      labels: [slang, internet, brazil, portugal]
      text: Pessoa por quem se sente atração, muitas vezes sem que ela saiba.
      example: Meu crush sentou do meu lado e eu esqueci como se fala.
      synonyms: [paquera]
    atracao:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Interesse amoroso leve ou passageiro por alguém.
      example: Sempre tive um crush na moça da livraria.
      synonyms: [queda, paixonite, atração]
  associated: [shippar, contatinho, ficante, date, flertar, paixão, friendzone, stalkear]
shippar:
  syllables: none
  senses:
    torcer:
      class: v.t.
      labels: [slang, internet, brazil]
      text: Torcer para que duas pessoas, reais ou de ficção, formem um casal.
      example: A turma inteira shippa vocês dois.
  family: [ship]
  broader: [torcer]
  associated: [casal, crush, romance, fandom, fanfic, namoro]
contatinho:
  senses:
    paquera:
      class: s.m.
      labels: [slang, brazil]
      text: Pessoa com quem se trocam mensagens de paquera e se sai de vez em quando, sem compromisso.
      example: Começou a namorar e apagou todos os contatinhos.
      synonyms: [paquera, rolo]
  family: [contato]
  associated: [ficante, conversante, crush, date, solteiro]
ficante:
  senses:
    parceiro:
      class: s.2g.
      labels: [slang, brazil]
      text: Pessoa com quem se sai e se trocam beijos sem que haja namoro.
      example: Ele é só meu ficante, mas já conhece a família toda.
      synonyms: [peguete, rolo]
  family: [ficar, ficada]
  associated: [contatinho, conversante, namorado, beijo, crush]
conversante:
  senses:
    paquera:
      class: s.2g.
      labels: [slang, internet, humorous, brazil]
      text: Pessoa com quem se troca mensagem todo dia em clima de paquera, sem que nada tenha acontecido ainda.
      example: Tenho um conversante há três meses e a gente nunca se viu.
  family: [conversar, conversa]
  associated: [ficante, contatinho, webnamoro, flertar]
ghosting:
  syllables: none
  senses:
    sumico:
      class: s.m.
      labels: [slang, internet, brazil, portugal]
      text: Sumiço de quem encerra uma relação parando de responder, sem dar explicação.
      example: Depois de três encontros ótimos, levei um ghosting.
  broader: [sumiço]
  associated: [dar vácuo, chá de sumiço, ignorar, término, date]
friendzone:
  syllables: none
  senses:
    amizade:
      class: s.f.
      labels: [slang, internet, humorous, brazil, portugal]
      text: Situação de quem está apaixonado por alguém que só quer amizade.
      example: Quando ela disse que eu era como um irmão, vi que estava na friendzone.
  associated: [crush, amizade, levar um fora, platônico, dor de cotovelo]
date:
  syllables: none
  senses:
    encontro:
      class: s.m.
      labels: [slang, brazil, portugal]
      text: Saída combinada entre duas pessoas que têm interesse amoroso uma na outra.
      example: Nosso primeiro date foi numa barraca de pastel.
      synonyms: [encontro]
  associated: [crush, match, paquera, jantar, ficante]
match:
  syllables: none
  senses:
    interesse:
      class: s.m.
      labels: [slang, internet, brazil, portugal]
      text: Aviso de que duas pessoas gostaram uma da outra num aplicativo de namoro.
      example: Demos match na segunda e saímos na sexta.
    combinacao:
      class: s.m.
      labels: [slang, brazil]
      text: Encaixe perfeito entre duas pessoas ou coisas.
      example: Queijo com goiabada é o match perfeito.
      synonyms: [combinação, par]
  associated: [date, crush, aplicativo, afinidade, perfil]
  expression: [dar match]
red flag:
  syllables: none
  senses:
    alerta:
      class: loc.
      labels: [slang, internet, brazil, portugal]
      text: Atitude que serve de aviso de que uma pessoa ou uma relação vai trazer problemas.
      example: Tratar mal o garçom é uma red flag enorme.
      synonyms: [sinal de alerta, mau sinal]
  associated: [tóxico, boy lixo, cilada, ciúme, date]
boy lixo:
  syllables: none
  senses:
    cafajeste:
      class: loc.
      labels: [slang, internet, pejorative, brazil]
      text: Homem que mente, engana ou trata mal a pessoa com quem se relaciona.
      example: Ela largou o boy lixo e nunca esteve tão feliz.
      synonyms: [cafajeste, embuste, traste]
  associated: [red flag, tóxico, ranço, ghosting, pé na bunda]
emocionado:
  senses:
    comovido:
      class: adj.
      text: Tomado por um sentimento forte, muitas vezes a ponto de chorar.
      example: O pai ficou emocionado na formatura.
      synonyms: [comovido, tocado]
      antonyms: [indiferente]
    apressado:
      class: adj.
      labels: [slang, humorous, brazil]
      text: Que se apaixona ou se empolga depressa demais.
      example: Ele é tão emocionado que levou aliança no segundo encontro.
  family: [emoção, emocionar, emocionante]
  associated: [lágrima, apaixonado, fanfiqueiro, crush]
webnamoro:
  syllables: none
  senses:
    virtual:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Relação amorosa vivida só pela internet, com mensagens e chamadas de vídeo.
      example: Depois de um ano de webnamoro, os dois se abraçaram na rodoviária.
  family: [webnamorado]
  broader: [namoro]
  associated: [conversante, distância, videochamada, saudade]
talarico:
  senses:
    traidor:
      class: s.m.
      labels: [slang, pejorative, brazil]
      text: Pessoa que tenta conquistar o par amoroso de outra, sobretudo o de um amigo.
      example: O talarico mandou flores para a namorada do próprio primo.
      synonyms: [fura-olho]
  family: [talaricar, talaricagem]
  associated: [traição, dar em cima, amigo da onça, ciúme]
ranço:
  senses:
    gordura:
      class: s.m.
      text: Cheiro e gosto ruins que a gordura ganha quando fica velha.
      example: A manteiga ficou fora da geladeira e pegou ranço.
    antipatia:
      class: s.m.
      labels: [slang, brazil]
      text: Antipatia tão forte que tudo o que a pessoa faz passa a irritar.
      example: Peguei ranço dele e não aguento nem ouvir a risada.
      synonyms: [aversão, birra, implicância, antipatia]
      antonyms: [simpatia]
  family: [rançoso]
  associated: [manteiga, gordura, nojo, hater]
  expression: [pegar ranço]
tóxico:
  senses:
    venenoso:
      class: adj.
      text: Que faz mal ao corpo quando é engolido, respirado ou tocado.
      example: Essa planta é tóxica para os gatos.
      synonyms: [venenoso, nocivo]
      antonyms: [atóxico, inofensivo]
    abusivo:
      class: adj.
      labels: [informal, pejorative, brazil, portugal]
      text: Diz-se de pessoa, relação ou ambiente que desgasta e faz sofrer quem está por perto.
      example: Pediu demissão para se livrar de um chefe tóxico.
      synonyms: [abusivo]
      antonyms: [saudável]
  family: [toxina, intoxicar, toxicidade]
  associated: [veneno, antídoto, red flag]
vibe:
  syllables: none
  senses:
    clima:
      class: s.f.
      labels: [slang, brazil, portugal]
      text: Sensação que um lugar, uma pessoa ou um momento transmite.
      example: Esse café tem uma vibe de casa de avó.
      synonyms: [clima, astral, energia, atmosfera]
  associated: [mood, aesthetic, sintonia, de boa, bad]
bad:
  syllables: none
  senses:
    tristeza:
      class: s.f.
      labels: [slang, brazil]
      text: Tristeza ou desânimo que chega de repente.
      example: Domingo à noite sempre bate uma bad.
      synonyms: [fossa, deprê, baixo-astral, tristeza]
      antonyms: [alegria]
  associated: [sofrência, gatilho, vibe, chorar]
  expression: [bater a bad]
mood:
  syllables: none
  senses:
    humor:
      class: s.m.
      labels: [slang, internet, brazil, portugal]
      text: Estado de espírito de alguém num certo momento.
      example: O mood de hoje é cobertor e brigadeiro.
      synonyms: [humor, ânimo, astral]
  associated: [vibe, bad, meme, é sobre isso]
delulu:
  syllables: none
  senses:
    iludido:
      class: adj.
      labels: [slang, internet, humorous, brazil]
      text: Que acredita nas próprias fantasias, sobretudo nas amorosas.
      example: Sou delulu e tenho certeza de que o cantor olhou para mim.
      synonyms: [iludido, sonhador]
      antonyms: [realista]
  associated: [fanfiqueiro, emocionado, crush, ilusão]
divar:
  senses:
    brilhar:
      class: v.i.
      labels: [slang, internet, brazil]
      text: Chamar a atenção pela beleza e pela confiança, como uma grande estrela.
      example: Aos oitenta anos, ela divou de vestido dourado.
      synonyms: [arrasar, brilhar, lacrar]
  family: [diva]
  associated: [close, glamour, glow up, elegância]
shade:
  syllables: none
  senses:
    indireta:
      class: s.m.
      labels: [slang, internet, brazil]
      text: Crítica disfarçada, dita com elegância e um pouco de veneno.
      example: Dizer que desta vez eu cantei afinado foi elogio ou shade?
      synonyms: [indireta, alfinetada, farpa]
  associated: [deboche, ironia, treta, climão]
  expression: [jogar shade]
close:
  syllables: none
  senses:
    imagem:
      class: s.m.
      text: Foto ou cena feita bem de perto, que mostra só o rosto ou um detalhe.
      example: O filme termina com um close nos olhos da menina.
      synonyms: [primeiro plano]
    pose:
      class: s.m.
      labels: [slang, brazil]
      text: Pose ou atitude de quem quer ser visto e admirado.
      example: Foi à festa só para dar close com a roupa nova.
  associated: [câmera, enquadramento, divar, lacrar]
  expression: [dar close, close errado]
babado:
  senses:
    enfeite:
      class: s.m.
      text: Tira de tecido franzida que enfeita roupas, toalhas e cortinas.
      example: O vestido da quadrilha tinha três camadas de babados.
      synonyms: [folho]
    fofoca:
      class: s.m.
      labels: [slang, brazil]
      text: Novidade quente sobre a vida de alguém.
      example: Senta aí, que eu tenho um babado para contar.
      synonyms: [fofoca, bafão, mexerico]
  associated: [vestido, renda, costura, segredo, miga]
  expression: [babado forte]
bafão:
  senses:
    escandalo:
      class: s.m.
      labels: [slang, brazil]
      text: Escândalo ou notícia picante que todo mundo comenta.
      example: O noivo não apareceu, e foi o maior bafão.
      synonyms: [babado, escândalo, bafafá]
  associated: [fofoca, barraco, exposed, treta]
uó:
  senses:
    pessimo:
      class: adj.
      labels: [slang, pejorative, brazil]
      text: Muito ruim, chato ou de mau gosto.
      example: O atendimento daquela loja é uó.
      synonyms: [péssimo, horrível, desagradável]
      antonyms: [ótimo, top]
  associated: [ranço, cafona, cringe, de centavos]
arrasar:
  senses:
    destruir:
      class: v.t.
      text: Destruir por completo, sem deixar nada de pé.
      example: O granizo arrasou a plantação.
      synonyms: [devastar, destruir, assolar]
    abater:
      class: v.t.
      text: Deixar alguém muito triste e sem forças.
      example: A notícia arrasou a família.
      synonyms: [abater, desolar]
    brilhar:
      class: v.i.
      labels: [slang, brazil, portugal]
      text: Sair-se muito bem e causar admiração.
      example: Você arrasou na apresentação!
      synonyms: [brilhar, lacrar, mitar, arrebentar]
  family: [arraso, arrasado, arrasador]
  associated: [ruína, destruição, divar, sucesso]
miga:
  senses:
    amiga:
      class: s.f.
      labels: [slang, internet, affectionate, brazil]
      text: Jeito carinhoso de chamar uma pessoa íntima, muitas vezes antes de um conselho ou de uma fofoca.
      example: Miga, não responde essa mensagem agora.
      synonyms: [amiga, mana]
  associated: [amizade, babado, parça, confidente]
glow up:
  syllables: none
  senses:
    transformacao:
      class: loc.
      labels: [slang, internet, brazil, portugal]
      text: Grande mudança para melhor na aparência ou na confiança de alguém.
      example: Ele teve um glow up tão grande que ninguém da escola o reconheceu.
      synonyms: [repaginada]
  broader: [transformação]
  associated: [autoestima, visual, divar, meter o shape]
padrãozinho:
  senses:
    beleza-comum:
      class: s.m.
      labels: [slang, internet, ironic, brazil]
      text: Pessoa que tem exatamente o tipo de beleza que a moda e a publicidade valorizam.
      example: No elenco dessa série só tem padrãozinho.
  family: [padrão]
  associated: [beleza, aparência, shape, mauricinho, estereótipo]
sofrência:
  senses:
    dor-amor:
      class: s.f.
      labels: [slang, humorous, brazil]
      text: Tristeza de quem perdeu um amor ou não é correspondido.
      example: Faz um mês que ele está nessa sofrência pela ex.
      synonyms: [dor de cotovelo, fossa]
    musica:
      class: s.f.
      labels: [slang, brazil]
      text: Música popular que fala de traição, abandono e saudade.
      example: O vizinho ouve sofrência desde as sete da manhã.
  family: [sofrer, sofrimento]
  associated: [sertanejo, arrocha, carência, bad, pé na bunda]
cria:
  senses:
    filhote:
      class: s.f.
      text: Animal recém-nascido, que ainda depende da mãe.
      example: A vaca não sai de perto da cria.
      synonyms: [filhote]
    morador:
      class: s.2g.
      labels: [slang, rio-de-janeiro]
      text: Pessoa que nasceu e cresceu num bairro ou numa comunidade e tem orgulho disso.
      example: Ele é cria do morro e conhece cada beco.
  family: [criar, criação]
  collective: [ninhada]
  associated: [quebrada, bonde, comunidade]
  expression: [dar cria]
chavoso:
  senses:
    estiloso:
      class: adj.
      labels: [slang, sao-paulo]
      text: Que anda no estilo do funk da periferia, com corte de cabelo caprichado, boné e corrente.
      example: Saiu do barbeiro todo chavoso para o baile.
      synonyms: [estiloso]
  associated: [drip, quebrada, funk, boné, mano]
drip:
  syllables: none
  senses:
    estilo:
      class: s.m.
      labels: [slang, internet, brazil, portugal]
      text: Jeito marcante de se vestir, com roupas, tênis e acessórios da moda de rua.
      example: Olha o drip do moleque com essa jaqueta!
      synonyms: [estilo, visual]
  associated: [chavoso, tênis, moda, trap, hype]
brabo:
  senses:
    zangado:
      class: adj.
      labels: [informal, brazil]
      text: Que está com raiva ou ataca com facilidade.
      example: Meu avô fica brabo quando mexem no rádio dele.
      synonyms: [bravo, zangado, furioso]
      antonyms: [manso, calmo]
    intenso:
      class: adj.
      labels: [informal, brazil]
      text: Muito forte e difícil de aguentar.
      example: Peguei uma gripe braba.
    excelente:
      class: adj.
      labels: [slang, brazil]
      text: Que é muito bom no que faz ou impressiona pela qualidade.
      example: Essa menina é braba na bateria.
      synonyms: [fera, craque, sinistro]
  family: [brabeza]
  associated: [raiva, pistola, mitar, amassar]
after:
  syllables: none
  senses:
    festa:
      class: s.m.
      labels: [slang, brazil, portugal]
      text: Festa que continua em outro lugar depois que a principal acaba.
      example: O casamento terminou às três e o after foi na casa do padrinho.
      antonyms: [esquenta]
  broader: [festa]
  associated: [balada, madrugada, saideira, rolê]
esquenta:
  senses:
    encontro:
      class: s.m.
      labels: [slang, brazil]
      text: Encontro de amigos para beber e entrar no clima antes de uma festa.
      example: O esquenta estava tão bom que ninguém foi à balada.
      synonyms: [aquecimento]
      antonyms: [after]
  family: [esquentar]
  associated: [balada, breja, rolê, sextou]
dar pt:
  syllables: none
  senses:
    veiculo:
      class: loc.
      labels: [informal, brazil]
      text: Ter perda total, ficando tão destruído que o conserto não compensa.
      example: Ninguém se machucou, mas o carro deu pt.
    bebida:
      class: loc.
      labels: [slang, humorous, brazil]
      text: Beber tanto que se acaba vomitando ou desmaiando.
      example: Ele deu pt na formatura e não se lembra de nada.
  associated: [porre, ressaca, encher a cara, batida, deu ruim]
top:
  syllables: none
  senses:
    roupa:
      class: s.m.
      text: Blusa curta e justa, que cobre só o peito.
      example: Ela corre de top e bermuda.
    excelente:
      class: adj.
      labels: [slang, brazil, portugal]
      text: Muito bom, dos melhores que há.
      example: A pousada é simples, mas o café da manhã é top.
      synonyms: [ótimo, excelente, show, da hora]
      antonyms: [péssimo, uó]
  family: [topzera]
  associated: [blusa, academia, de milhões, zero defeitos]
sussa:
  senses:
    tranquilo:
      class: adj.
      labels: [slang, sao-paulo]
      text: Sem preocupação, sem agito ou sem dificuldade.
      example: Fica sussa, que eu resolvo isso amanhã.
      synonyms: [sossegado, tranquilo, suave, de boa]
      antonyms: [tenso, pilhado]
  family: [sossego]
  associated: [relaxar, calma, moleza]
suave:
  senses:
    delicado:
      class: adj.
      text: Que chega aos sentidos de modo leve e agradável, sem força nem aspereza.
      example: Uma brisa suave entrava pela janela.
      synonyms: [leve, delicado, brando, ameno]
      antonyms: [forte, áspero, brusco]
    tranquilo:
      class: adj.
      labels: [slang, brazil]
      text: Livre de problemas e de preocupações.
      example: Pode devolver o livro mês que vem, tá suave.
      synonyms: [tranquilo, sussa, de boa]
  family: [suavidade, suavizar]
  associated: [brisa, macio, firmeza]
  expression: [suave na nave]
zoeira:
  senses:
    barulho:
      class: s.f.
      text: Barulho confuso e contínuo.
      example: Não consigo estudar com essa zoeira na rua.
      synonyms: [barulheira, zoada, algazarra]
      antonyms: [silêncio]
    brincadeira:
      class: s.f.
      labels: [slang, brazil]
      text: Brincadeira de quem faz piada com tudo e com todos.
      example: Não leva a sério, foi só zoeira.
      synonyms: [gozação, brincadeira, zoação]
  family: [zoar, zoeiro]
  associated: [meme, trollar, tirar sarro, piada]
zoar:
  senses:
    cacoar:
      class: v.t./i.
      labels: [slang, brazil]
      text: Fazer piada com alguém ou falar só de brincadeira.
      example: Os amigos zoaram o bigode dele a semana inteira.
      synonyms: [caçoar, tirar sarro, debochar, sacanear]
    estragar:
      class: v.t.
      labels: [slang, brazil]
      text: Deixar estragado, machucado ou fora de ordem.
      example: Zoei o joelho jogando bola.
      synonyms: [estragar, detonar]
  family: [zoeira, zoação, zoado]
  associated: [trollar, piada, apelido, mangar]
tretar:
  senses:
    brigar:
      class: v.t./i.
      labels: [slang, brazil]
      text: Entrar em briga ou discussão com alguém.
      example: Ela tretou com o síndico por causa da vaga.
      synonyms: [brigar, discutir, bater boca]
      antonyms: [fazer as pazes]
  family: [treta, treteiro]
  associated: [barraco, climão, pistolar]
pistola:
  vowel: open
  senses:
    arma:
      class: s.f.
      text: Arma de fogo pequena, que se dispara com uma só mão.
      example: O policial guardou a pistola no coldre.
    ferramenta:
      class: s.f.
      text: Ferramenta com gatilho que solta tinta, cola ou água.
      example: Montei a maquete com uma pistola de cola quente.
    irritado:
      class: adj.
      labels: [slang, humorous, brazil]
      text: Com muita raiva de alguém ou de alguma coisa.
      example: Fiquei pistola quando vi que comeram meu pudim.
      synonyms: [furioso, irritado, brabo]
      antonyms: [calmo, de boa]
  family: [pistoleiro, pistolar]
  broader: [arma]
  part: [gatilho, cano]
  associated: [revólver, tiro, tiltar]
dar vácuo:
  senses:
    ignorar:
      class: loc.
      labels: [slang, internet, brazil]
      text: Deixar alguém sem resposta, numa mensagem ou num cumprimento.
      example: Chamei para o cinema e ela me deu vácuo.
      synonyms: [ignorar, deixar no vácuo]
      antonyms: [responder]
  associated: [ghosting, visualizar, zap, silêncio]
partiu:
  senses:
    convite:
      class: interj.
      labels: [slang, brazil]
      text: Serve para chamar alguém para um programa ou anunciar que se está indo agora.
      example: O sol abriu, partiu praia!
      synonyms: [bora, vamos]
  family: [partir]
  associated: [rolê, sextou, já é, convite]
deu ruim:
  senses:
    falhou:
      class: loc.
      labels: [slang, brazil]
      text: Diz-se quando algo sai errado ou termina em problema.
      example: Tentei cortar a franja sozinha e deu ruim.
      synonyms: [deu errado]
      antonyms: [deu bom]
  associated: [perrengue, furada, flopar, a vaca foi pro brejo]
deu bom:
  senses:
    funcionou:
      class: loc.
      labels: [slang, brazil]
      text: Diz-se quando algo sai como se queria, ou até melhor.
      example: Fiz o bolo sem receita e deu bom.
      synonyms: [deu certo]
      antonyms: [deu ruim]
  associated: [sucesso, sorte, mitar, tirar de letra]
brisar:
  senses:
    divagar:
      class: v.i.
      labels: [slang, brazil]
      text: Perder-se em pensamentos ou dizer coisas sem muito sentido.
      example: Fiquei brisando na janela do ônibus e passei do ponto.
      synonyms: [viajar, divagar, devanear]
      antonyms: [concentrar-se]
  family: [brisa, brisado]
  associated: [viajar na maionese, no mundo da lua, distração, moscar]
