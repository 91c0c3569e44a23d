ideia:
  vowel: open
  senses:
    plano:
      class: s.f.
      text: Pensamento que surge na cabeça como plano, invenção ou saída para um problema.
      example: De quem foi a ideia de acampar com esse frio?
      synonyms: [sacada, sugestão, plano]
    nocao:
      class: s.f.
      text: Imagem ou conhecimento aproximado que se tem de algo.
      example: Você tem ideia de quanto custa um piano?
      synonyms: [noção]
    opiniao:
      class: s.f.
      text: Modo de pensar sobre um assunto.
      example: Os dois irmãos têm ideias opostas sobre política.
      synonyms: [opinião, ponto de vista, concepção, visão]
  family: [ideal, idealizar, ideologia, ideário]
  broader: [pensamento]
  associated: [criatividade, inspiração, imaginação, mente, invenção, conceito, estalo, lâmpada]
  expression: [trocar ideia, mudar de ideia, ideia fixa, não fazer ideia]
pensamento:
  senses:
    atividade:
      class: s.m.
      text: Atividade da mente que forma ideias e liga umas às outras.
      example: O xadrez exercita o pensamento.
      synonyms: [raciocínio, reflexão]
    ideia:
      class: s.m.
      text: Aquilo que passa pela cabeça de alguém.
      example: Um pensamento estranho me tirou o sono.
      synonyms: [ideia]
    frase:
      class: s.m.
      text: Frase curta que traz um ensinamento.
      example: A agenda traz um pensamento no pé de cada página.
      synonyms: [máxima, aforismo]
  family: [pensar, pensador, pensativo, repensar, impensável]
  associated: [mente, cérebro, cabeça, filosofia, lógica, imaginação, consciência, meditação, devaneio]
  expression: [pensamento positivo, ler pensamentos, pensamento crítico]
mente:
  senses:
    intelecto:
      class: s.f.
      text: Parte da pessoa que pensa, sente, lembra e imagina.
      example: Caminhar me ajuda a descansar a mente.
      synonyms: [cabeça, intelecto, espírito, psique]
    pessoa:
      class: s.f.
      labels: [figurative]
      text: Pessoa vista pela sua inteligência ou pelos planos que cria.
      example: Ela é a mente por trás do projeto.
      synonyms: [cérebro, cabeça]
  family: [mental, mentalidade, mentalizar, mentalmente]
  part: [consciência, inconsciente, memória]
  associated: [pensamento, ideia, inteligência, imaginação, psicologia, corpo, alma]
  expression: [ter em mente, mente aberta, vir à mente]
memória:
  senses:
    capacidade:
      class: s.f.
      text: Capacidade de guardar e de lembrar o que se viveu ou aprendeu.
      example: Tenho péssima memória para nomes.
      antonyms: [esquecimento]
    lembranca:
      class: s.f.
      text: Cena ou fato do passado que ficou guardado na cabeça.
      example: O cheiro de bolo me traz memórias da casa da vovó.
      synonyms: [lembrança, recordação, reminiscência]
    computador:
      class: s.f.
      labels: [technology]
      text: Parte do computador ou do celular onde os dados ficam guardados.
      example: Apaguei uns vídeos porque a memória estava cheia.
      synonyms: [armazenamento]
  family: [memorizar, memorável, memorial, rememorar, desmemoriado]
  whole: [mente]
  associated: [lembrar, esquecer, decorar, passado, cérebro, amnésia, saudade]
  expression: [memória de elefante, refrescar a memória, puxar pela memória, em memória de]
razão:
  senses:
    motivo:
      class: s.f.
      text: Aquilo que explica ou justifica um fato ou uma atitude.
      example: Ninguém entendeu a razão de tanta pressa.
      synonyms: [motivo, causa, porquê, justificativa]
    acerto:
      class: s.f.
      text: Condição de quem está certo no que diz ou faz.
      example: Você tinha razão, o atalho era pior.
    raciocinio:
      class: s.f.
      text: Capacidade de pensar com lógica e de julgar as coisas.
      example: Na hora de decidir, ouça mais a razão do que o coração.
      synonyms: [raciocínio, juízo, racionalidade, bom senso]
      antonyms: [emoção, loucura]
    quociente:
      class: s.f.
      labels: [mathematics]
      text: Comparação entre dois números feita dividindo um pelo outro.
      example: A razão entre dez e cinco é dois.
      synonyms: [quociente]
  family: [racional, razoável, raciocinar, irracional]
  associated: [lógica, argumento, explicação, pretexto, verdade, filosofia, proporção]
  expression: [ter razão, dar razão, perder a razão, em razão de, razão de ser]
verdade:
  senses:
    real:
      class: s.f.
      text: Aquilo que está de acordo com o que realmente é ou aconteceu.
      example: É verdade que você vai morar fora?
      synonyms: [fato, realidade]
      antonyms: [mentira, falsidade, inverdade]
    sinceridade:
      class: s.f.
      text: Qualidade do que é dito ou feito sem fingimento.
      example: Senti verdade no pedido de desculpas dele.
      synonyms: [sinceridade, franqueza, autenticidade]
      antonyms: [fingimento]
  family: [verdadeiro, verídico, veracidade, verdadeiramente]
  associated: [prova, honestidade, certeza, confissão, revelar, testemunha, confiança]
  expression: [na verdade, de verdade, verdade nua e crua, dono da verdade, dizer umas verdades]
mentira:
  senses:
    falsidade:
      class: s.f.
      text: Coisa falsa que alguém diz de propósito para enganar.
      example: Inventou uma mentira para faltar à aula.
      synonyms: [lorota, inverdade, balela, falsidade, invenção, patranha]
      antonyms: [verdade]
    espanto:
      class: interj.
      labels: [informal]
      text: Exprime espanto diante de uma notícia difícil de acreditar.
      example: Mentira! Você passou em primeiro lugar?
      synonyms: [jura, sério]
  family: [mentir, mentiroso, desmentir, desmentido]
  narrower: [calúnia, blefe, perjúrio]
  associated: [enganar, fingir, boato, farsa, desculpa, desmascarar]
  expression: [mentira tem perna curta, de mentira, mentira deslavada, pegar na mentira]
dúvida:
  senses:
    incerteza:
      class: s.f.
      text: Estado de quem não sabe em que acreditar ou o que escolher.
      example: Estou em dúvida entre o azul e o verde.
      synonyms: [incerteza, indecisão, hesitação]
      antonyms: [certeza, convicção]
    pergunta:
      class: s.f.
      text: Ponto que alguém não entendeu e quer ver explicado.
      example: Quem tiver alguma dúvida levante a mão.
      synonyms: [pergunta, questão]
    suspeita:
      class: s.f.
      text: Falta de confiança em alguém ou em algo.
      example: Tenho minhas dúvidas sobre essa promoção.
      synonyms: [suspeita, desconfiança]
      antonyms: [confiança]
  family: [duvidar, duvidoso, indubitável]
  associated: [dilema, talvez, indeciso, hesitar, esclarecer, interrogação, resposta, cético]
  expression: [sem dúvida, por via das dúvidas, tirar uma dúvida, sem sombra de dúvida]
certeza:
  senses:
    conviccao:
      class: s.f.
      text: Estado de quem sabe ou acredita em algo sem nenhuma dúvida.
      example: Tem certeza de que trancou a porta?
      synonyms: [convicção, segurança]
      antonyms: [dúvida, incerteza]
    fato-garantido:
      class: s.f.
      text: Coisa que não pode deixar de ser ou de acontecer.
      example: Em Belém, a chuva da tarde é quase uma certeza.
      synonyms: [garantia]
  family: [certo, certamente, certeiro, certificar, incerto]
  associated: [verdade, prova, confiança, evidência, convicto, confirmar, fé]
  expression: [com certeza, ter certeza, certeza absoluta]
opinião:
  senses:
    ponto-vista:
      class: s.f.
      text: Aquilo que alguém acha de um assunto, de uma coisa ou de uma pessoa.
      example: Na minha opinião, o livro é melhor que o filme.
      synonyms: [ponto de vista, parecer, juízo, visão, posição]
  family: [opinar, opinativo]
  narrower: [palpite, pitaco, crítica]
  associated: [achar, debate, argumento, concordar, discordar, comentário, enquete, consenso]
  expression: [opinião pública, mudar de opinião, formador de opinião, segunda opinião]
problema:
  senses:
    dificuldade:
      class: s.m.
      text: Situação difícil que atrapalha e precisa ser resolvida.
      example: A falta de ônibus é o maior problema do bairro.
      synonyms: [dificuldade, transtorno, complicação, contratempo, pepino]
      antonyms: [solução]
    defeito:
      class: s.m.
      text: Mau funcionamento de uma máquina ou de uma parte do corpo.
      example: O carro está com um problema no freio.
      synonyms: [defeito, falha]
    exercicio:
      class: s.m.
      text: Questão que se resolve com cálculo ou raciocínio.
      example: A professora passou cinco problemas de fração.
      synonyms: [questão, exercício]
  family: [problemático, problemática, problematizar]
  narrower: [crise, dilema, impasse]
  associated: [resolver, obstáculo, preocupação, desafio, enfrentar, ajuda, matemática]
  expression: [sem problema, o xis do problema, criar problema]
solução:
  senses:
    saida:
      class: s.f.
      text: Meio de acabar com um problema ou com uma dificuldade.
      example: A solução foi chamar um chaveiro.
      synonyms: [saída, remédio, jeito]
      antonyms: [problema]
    resposta:
      class: s.f.
      text: Resposta certa de um exercício, de um enigma ou de um mistério.
      example: A solução das palavras cruzadas está na última página.
      synonyms: [resposta, resolução, resultado]
    mistura:
      class: s.f.
      labels: [chemistry]
      text: Mistura uniforme em que uma substância se desfaz em outra, como o sal na água.
      example: Faça gargarejo com uma solução de água morna e sal.
  family: [solucionar, solúvel, insolúvel, solvente]
  narrower: [gambiarra, paliativo]
  associated: [resolver, ideia, alternativa, conserto, enigma, chave, acordo, equação]
  expression: [sem solução]
causa:
  senses:
    origem:
      class: s.f.
      text: Aquilo que faz uma coisa acontecer.
      example: Os bombeiros ainda investigam a causa do incêndio.
      synonyms: [motivo, razão, origem, porquê]
      antonyms: [efeito, consequência]
    ideal:
      class: s.f.
      text: Ideia ou interesse pelo qual as pessoas lutam.
      example: Ela dedica os sábados à causa dos animais abandonados.
      synonyms: [bandeira, ideal, luta]
    processo:
      class: s.f.
      labels: [law]
      text: Disputa levada a um juiz.
      example: O advogado nunca tinha perdido uma causa.
      synonyms: [ação, processo, demanda]
  family: [causar, causador, causal, causalidade]
  associated: [fator, explicação, culpa, raiz, estopim, provocar, investigar]
  expression: [por causa de, justa causa, causa perdida, conhecimento de causa]
efeito:
  senses:
    resultado:
      class: s.m.
      text: Aquilo que acontece por causa de outra coisa.
      example: Os efeitos da seca já aparecem no preço do feijão.
      synonyms: [consequência, resultado, reflexo, impacto]
      antonyms: [causa]
    truque:
      class: s.m.
      text: Recurso de imagem, luz ou som criado para impressionar o público.
      example: O filme tem efeitos incríveis, mas a história é fraca.
    bola:
      class: s.m.
      labels: [sport]
      text: Giro dado à bola para que ela faça uma curva.
      example: Chutou com efeito e enganou o goleiro.
  family: [efetivo, efetuar, efetivar]
  narrower: [sequela]
  associated: [reação, influência, repercussão, eficaz, provocar, remédio]
  expression: [efeito colateral, efeito estufa, fazer efeito, efeito dominó, efeitos especiais, frase de efeito]
erro:
  vowel: closed
  senses:
    engano:
      class: s.m.
      text: Aquilo que se faz, se diz ou se calcula de modo diferente do certo.
      example: Achei um erro na conta do restaurante.
      synonyms: [engano, equívoco, falha, incorreção, lapso]
      antonyms: [acerto]
    ma-decisao:
      class: s.m.
      text: Atitude ou decisão que traz mau resultado ou arrependimento.
      example: Vender a casa foi o maior erro da vida dele.
      synonyms: [besteira, bobagem, desacerto, mancada]
      antonyms: [acerto]
  family: [errar, errado, errôneo, errata]
  narrower: [gafe, deslize]
  associated: [corrigir, correção, desculpa, culpa, distração, borracha, aprender, cometer]
  expression: [erro crasso, margem de erro, tentativa e erro, não ter erro]
sonho:
  senses:
    dormindo:
      class: s.m.
      text: Sequência de imagens e histórias que a mente cria enquanto dormimos.
      example: Tive um sonho em que eu voava sobre a cidade.
    desejo:
      class: s.m.
      text: Aquilo que alguém deseja muito alcançar.
      example: O sonho dela é ser veterinária.
      synonyms: [desejo, aspiração, anseio, ambição, ideal]
    doce:
      class: s.m.
      text: Bolinho fofo e frito, coberto de açúcar e recheado de creme ou goiabada.
      example: Passei na padaria e trouxe dois sonhos.
  family: [sonhar, sonhador, onírico]
  narrower: [pesadelo]
  associated: [sono, dormir, noite, acordar, travesseiro, imaginação, fantasia, devaneio, inconsciente, esperança]
  expression: [sonho de consumo, nem em sonho, realizar um sonho]
plano:
  senses:
    intencao:
      class: s.m.
      text: Conjunto de passos pensados com antecedência para alcançar um objetivo.
      example: O plano é sair cedo e almoçar na estrada.
      synonyms: [projeto, estratégia, esquema, intenção]
    servico:
      class: s.m.
      text: Pacote de serviços pelo qual se paga regularmente.
      example: Meu plano de saúde não cobre esse exame.
    liso:
      class: adj.
      text: Que não tem subidas, descidas nem ondulações.
      example: A cidade é plana, ótima para pedalar.
      synonyms: [nivelado, liso, chato]
      antonyms: [acidentado, íngreme, inclinado]
    imagem:
      class: s.m.
      text: Cada uma das faixas de distância em que as coisas aparecem numa imagem.
      example: Na foto, os noivos estão em primeiro plano.
  family: [planejar, planejamento, planície, aplanar]
  associated: [objetivo, meta, futuro, ideia, etapa, roteiro, cronograma, improviso]
  expression: [plano B, plano de saúde, em segundo plano, fazer planos]
conhecimento:
  senses:
    saber:
      class: s.m.
      text: Aquilo que se sabe por ter estudado, observado ou vivido.
      example: O pescador tem um conhecimento enorme das marés.
      synonyms: [saber, sabedoria, domínio, instrução]
      antonyms: [ignorância, desconhecimento]
    ciencia:
      class: s.m.
      text: Condição de quem está informado de um fato.
      example: A festa foi marcada sem o conhecimento dos pais.
      synonyms: [ciência]
  family: [conhecer, conhecedor, conhecido, autoconhecimento, reconhecer]
  associated: [estudo, aprender, livro, escola, informação, experiência, cultura, curiosidade]
  expression: [tomar conhecimento, conhecimento de causa, conhecimentos gerais]
ciência:
  senses:
    metodo:
      class: s.f.
      text: Estudo que busca explicar o mundo por meio de observação, testes e provas.
      example: A ciência ainda não sabe ao certo por que sonhamos.
    ramo:
      class: s.f.
      text: Cada área de estudo com assunto e métodos próprios.
      example: A botânica é a ciência das plantas.
      synonyms: [disciplina]
    conhecimento:
      class: s.f.
      labels: [formal]
      text: Condição de quem foi informado de algo.
      example: O diretor tinha ciência dos riscos.
      synonyms: [conhecimento, consciência, noção]
      antonyms: [desconhecimento]
  family: [cientista, científico, ciente, neurociência]
  narrower: [física, química, biologia, astronomia, geologia, sociologia]
  associated: [pesquisa, laboratório, experimento, teoria, hipótese, descoberta, tecnologia]
  expression: [ciências humanas, ciências exatas]
experiência:
  senses:
    pratica:
      class: s.f.
      text: Saber que se ganha com a prática e com o passar dos anos.
      example: A vaga pede dois anos de experiência em cozinha.
      synonyms: [prática, vivência, traquejo, tarimba, bagagem]
      antonyms: [inexperiência]
    vivencia:
      class: s.f.
      text: Situação pela qual alguém passa e que lhe deixa alguma marca.
      example: Morar sozinho foi uma experiência e tanto.
      synonyms: [vivência]
    teste:
      class: s.f.
      text: Teste feito para descobrir ou comprovar alguma coisa.
      example: Fizemos uma experiência com vinagre e bicarbonato.
      synonyms: [experimento, teste, ensaio]
  family: [experiente, experimentar, experimental, inexperiente]
  associated: [sabedoria, maturidade, veterano, currículo, estágio, aprendizado, laboratório, cobaia]
  expression: [por experiência própria, período de experiência, a voz da experiência]
sentido:
  senses:
    significado:
      class: s.m.
      text: Aquilo que uma palavra, uma frase ou um gesto quer dizer.
      example: A palavra “manga” tem mais de um sentido.
      synonyms: [significado, acepção, significação]
    logica:
      class: s.m.
      text: Lógica ou razão de ser de alguma coisa.
      example: Não faz sentido pagar tão caro por um guarda-chuva.
      synonyms: [lógica, nexo, cabimento, propósito]
    percepcao:
      class: s.m.
      text: Cada uma das capacidades com que o corpo percebe o mundo, como a visão e o tato.
      example: O olfato é o sentido mais apurado dos cães.
    direcao:
      class: s.m.
      text: Lado para o qual algo se move.
      example: O trânsito está parado no sentido do centro.
      synonyms: [direção, rumo]
  family: [sentir, sensação, sensorial, sensível]
  associated: [palavra, definição, contexto, interpretação, visão, audição, olfato, paladar, tato]
  expression: [fazer sentido, duplo sentido, sexto sentido, sentido figurado, perder os sentidos]
atenção:
  senses:
    concentracao:
      class: s.f.
      text: Esforço de manter a mente voltada para uma coisa só.
      example: Leia o contrato com atenção antes de assinar.
      synonyms: [concentração, foco, cuidado]
      antonyms: [distração, desatenção]
    cuidado:
      class: s.f.
      text: Interesse e gentileza com que se trata alguém.
      example: O gato mia quando quer atenção.
      synonyms: [carinho, consideração, cuidado]
      antonyms: [descaso, indiferença]
    alerta:
      class: interj.
      text: Usa-se para pedir que todos escutem ou tomem cuidado.
      example: Atenção! O piso está molhado.
      synonyms: [cuidado]
  family: [atento, atencioso, atentar, desatento, atenciosamente]
  associated: [observar, escutar, reparar, detalhe, alerta, aviso, aula]
  expression: [prestar atenção, chamar a atenção, centro das atenções]
fato:
  senses:
    acontecimento:
      class: s.m.
      text: Coisa que aconteceu.
      example: A testemunha contou os fatos na ordem em que ocorreram.
      synonyms: [acontecimento, ocorrência, episódio, evento, caso]
    verdade:
      class: s.m.
      text: Aquilo que é real e pode ser comprovado.
      example: Que o cigarro faz mal é um fato.
      synonyms: [verdade, realidade]
      antonyms: [boato, ficção, suposição]
    terno:
      class: s.m.
      labels: [portugal]
      text: Conjunto de paletó e calça do mesmo tecido.
      example: Foi ao casamento de fato e gravata.
      synonyms: [terno]
  family: [factual, factoide]
  associated: [prova, notícia, evidência, testemunha, relato, versão, opinião, história, dado]
  expression: [de fato, fato consumado, chegar às vias de fato, contra fatos não há argumentos]
realidade:
  senses:
    existente:
      class: s.f.
      text: Aquilo que existe de verdade, e não só na imaginação.
      example: O sonho da casa própria virou realidade.
      synonyms: [verdade, fato]
      antonyms: [fantasia, ilusão, ficção, sonho]
    condicoes:
      class: s.f.
      text: Conjunto das condições em que uma pessoa ou um grupo vive.
      example: O documentário mostra a realidade das famílias ribeirinhas.
      synonyms: [situação, cotidiano, contexto]
  family: [real, realista, realismo, realizar, irreal, surreal]
  associated: [mundo, vida, existência, concreto, percepção]
  expression: [na realidade, realidade virtual, choque de realidade, fugir da realidade]
exemplo:
  senses:
    ilustracao:
      class: s.m.
      text: Caso que se cita para ajudar a entender uma ideia ou uma regra.
      example: Não entendi, você pode dar um exemplo?
      synonyms: [ilustração, amostra, caso]
    modelo:
      class: s.m.
      text: Pessoa ou atitude que merece ser imitada.
      example: Minha mãe é um exemplo de coragem.
      synonyms: [modelo, referência, espelho]
  family: [exemplar, exemplificar, exemplificação, contraexemplo]
  associated: [explicação, comparação, demonstração, lição, citar, imitar, inspiração]
  expression: [por exemplo, dar o exemplo, a exemplo de, servir de exemplo]
escolha:
  vowel: closed
  senses:
    decisao:
      class: s.f.
      text: Decisão de ficar com uma entre várias possibilidades.
      example: A escolha do nome do bebê levou meses.
      synonyms: [opção, seleção, decisão, eleição]
    alternativa:
      class: s.f.
      text: Possibilidade de agir de outro modo.
      example: Sem ônibus, não tive escolha e fui a pé.
      synonyms: [alternativa, opção, saída]
  family: [escolher, escolhido]
  associated: [preferência, dúvida, dilema, critério, liberdade, voto, livre-arbítrio, renúncia, consequência, indeciso]
  expression: [múltipla escolha, à escolha, não ter escolha]
consciência:
  senses:
    moral:
      class: s.f.
      text: Voz interior que diz a cada um se o que fez é certo ou errado.
      example: Devolvi o troco a mais e dormi com a consciência tranquila.
    nocao:
      class: s.f.
      text: Compreensão clara de um fato ou de uma situação.
      example: Ele não tem consciência do perigo que correu.
      synonyms: [noção, percepção, ciência, conhecimento]
      antonyms: [ignorância]
    vigilia:
      class: s.f.
      text: Estado de quem está acordado e percebe o que se passa em volta.
      example: O ciclista bateu a cabeça, mas não perdeu a consciência.
      synonyms: [sentidos, lucidez]
      antonyms: [inconsciência]
  family: [consciente, inconsciente, conscientizar, consciencioso, subconsciente]
  whole: [mente]
  associated: [culpa, remorso, ética, moral, escrúpulo, responsabilidade]
  expression: [consciência pesada, consciência limpa, pôr a mão na consciência, por desencargo de consciência]
inteligência:
  senses:
    capacidade:
      class: s.f.
      text: Capacidade de aprender, de entender e de resolver problemas.
      example: A inteligência dos polvos surpreende os cientistas.
      synonyms: [intelecto, perspicácia, sagacidade, esperteza]
      antonyms: [estupidez]
    espionagem:
      class: s.f.
      text: Serviço que reúne e analisa informações secretas para um governo ou para a polícia.
      example: O setor de inteligência descobriu o esconderijo da quadrilha.
  family: [inteligente, inteligível, intelectual]
  broader: [capacidade]
  associated: [raciocínio, cérebro, mente, gênio, lógica, sabedoria, talento, criatividade, aprender]
  expression: [inteligência artificial, inteligência emocional]
imaginação:
  senses:
    capacidade:
      class: s.f.
      text: Capacidade de criar na mente coisas que não existem ou que não estão ali.
      example: Com um pouco de imaginação, a caixa vira um foguete.
      synonyms: [criatividade, fantasia, inventividade]
    ilusao:
      class: s.f.
      text: Coisa que alguém pensa ter visto ou ouvido, mas que não é real.
      example: Não tem ninguém no quintal, é imaginação sua.
      synonyms: [ilusão, impressão, cisma]
      antonyms: [realidade]
  family: [imaginar, imaginário, imaginativo, imagem, inimaginável]
  associated: [sonho, ideia, mente, ficção, devaneio, inspiração, faz de conta, inventar]
  expression: [dar asas à imaginação, imaginação fértil, fruto da imaginação]
