senhor:
  senses:
    tratamento:
      class: pron.
      text: Forma respeitosa de se dirigir a um homem, usada no lugar de “você” ou antes do nome.
      example: O senhor aceita um café?
    homem:
      class: s.m.
      text: Homem adulto, em geral de mais idade.
      example: Um senhor de chapéu me ensinou o caminho.
      synonyms: [homem, cavalheiro]
    dono:
      class: s.m.
      text: Aquele que tem a posse ou o domínio de algo.
      example: O conde era senhor de todas aquelas terras.
      synonyms: [dono, proprietário, amo]
    deus:
      class: s.m.
      labels: [religion]
      text: Com inicial maiúscula, nome dado a Deus e, entre os cristãos, também a Jesus.
      example: Que o Senhor abençoe esta casa.
  family: [senhora, senhorita, senhorio, senhoria, senhoril, assenhorear-se]
  associated: [você, seu, dona, doutor, respeito, idoso]
  expression: [senhor de si, senhor feudal, senhor de engenho]
cara:
  senses:
    rosto:
      class: s.f.
      text: Parte da frente da cabeça, onde ficam os olhos, o nariz e a boca.
      example: O menino ficou com a cara toda suja de chocolate.
      synonyms: [rosto, face]
    aparencia:
      class: s.f.
      text: Aquilo que uma pessoa ou uma coisa aparenta a quem olha.
      example: Essa torta está com uma cara ótima.
      synonyms: [aparência, aspecto, ar, jeito]
    sujeito:
      class: s.m.
      labels: [informal, brazil]
      text: Um homem qualquer; também serve para chamar a pessoa com quem se fala.
      example: Seu irmão é um cara muito engraçado.
      synonyms: [sujeito, indivíduo, camarada]
    moeda:
      class: s.f.
      text: Lado da moeda que traz a figura de um rosto.
      example: Se der cara, você lava a louça.
      antonyms: [coroa]
  family: [careta, encarar, cara-metade, descarado]
  part: [olho, nariz, boca, testa, bochecha, queixo]
  whole: [cabeça]
  associated: [fisionomia, expressão]
  expression: [cara de pau, cara a cara, dar de cara com, quebrar a cara, estar na cara]
gente:
  senses:
    pessoas:
      class: s.f.
      text: Pessoas em geral, em quantidade que não se conta.
      example: Tinha muita gente na fila do pastel.
      synonyms: [pessoas, povo, pessoal]
    nos:
      class: pron.
      labels: [informal]
      text: Depois de “a”, vale o mesmo que “nós”, com o verbo no singular.
      example: A gente se vê amanhã.
      synonyms: [nós]
    ser-humano:
      class: s.f.
      text: Ser humano, em oposição aos bichos e às coisas.
      example: Esse cachorro pensa que é gente.
      synonyms: [pessoa, ser humano]
    espanto:
      class: interj.
      labels: [informal, brazil]
      text: Mostra surpresa ou chama a atenção de quem está por perto.
      example: Gente, como você cresceu!
      synonyms: [nossa]
  family: [gentarada]
  narrower: [criança, adulto, homem, mulher]
  collective: [multidão]
  associated: [população, humanidade, público, turma, alguém]
  expression: [gente boa, gente fina, gente grande, gente como a gente]
garoto:
  vowel: closed
  senses:
    menino:
      class: s.m.
      text: Criança ou adolescente do sexo masculino.
      example: Os garotos da rua jogam bola até escurecer.
      synonyms: [menino, guri, moleque, piá, miúdo]
    cafe:
      class: s.m.
      labels: [portugal]
      text: Café com leite servido em xícara pequena.
      example: Pediu um garoto e um pastel de nata ao balcão.
  family: [garota, garotice, garotão, garoto-propaganda]
  broader: [pessoa, jovem]
  collective: [garotada]
  associated: [rapaz, criança, adolescente, infância, escola, brincar, travessura]
garota:
  vowel: closed
  senses:
    menina:
      class: s.f.
      text: Criança, adolescente ou jovem do sexo feminino.
      example: Uma garota de doze anos venceu o torneio de xadrez.
      synonyms: [menina, moça, guria, miúda]
    namorada:
      class: s.f.
      labels: [informal, brazil]
      text: Aquela com quem alguém namora.
      example: Ele vai trazer a garota dele para o almoço de domingo.
      synonyms: [namorada]
  family: [garoto, garotice, garota-propaganda]
  broader: [pessoa, jovem]
  collective: [garotada]
  associated: [mulher, criança, adolescente, infância, juventude, escola, filha, estudante]
rapaz:
  senses:
    jovem:
      class: s.m.
      text: Homem jovem, que já deixou de ser criança.
      example: Um rapaz me ajudou a subir com as compras.
      synonyms: [moço, jovem, garoto, mancebo]
    espanto:
      class: interj.
      labels: [informal, brazil]
      text: Mostra espanto ou dá força ao que se vai dizer.
      example: Rapaz, que calor é esse?
  family: [rapazola, rapagão]
  broader: [homem, pessoa]
  collective: [rapaziada, moçada]
  associated: [moça, menino, adolescente, juventude, mocidade, estudante]
  expression: [bom rapaz]
moça:
  vowel: closed
  senses:
    jovem:
      class: s.f.
      text: Mulher jovem, que já deixou de ser criança.
      example: Quando era moça, minha avó cantava no rádio.
      synonyms: [jovem, garota, senhorita]
    tratamento:
      class: s.f.
      labels: [informal, brazil]
      text: Forma de chamar ou mencionar uma mulher cujo nome não se sabe.
      example: Moça, você deixou cair a carteira!
  family: [moço, mocidade, remoçar]
  broader: [mulher, pessoa]
  collective: [moçada]
  associated: [rapaz, menina, senhora, adolescente, juventude, estudante, debutante]
mamãe:
  senses:
    mae:
      class: s.f.
      labels: [affectionate]
      text: Forma carinhosa com que os filhos chamam a mulher que os gerou ou criou.
      example: Mamãe, conta mais uma história?
      synonyms: [mãe, mainha, mamã]
  whole: [família]
  associated: [papai, vovó, titia, bebê, filho, filha, colo, carinho, ninar]
  expression: [mamãe de primeira viagem]
chefe:
  vowel: open
  senses:
    superior:
      class: s.2g.
      text: Pessoa que manda num grupo ou num local de trabalho e responde por ele.
      example: Minha chefe me deu folga na sexta.
      synonyms: [superior, líder, patrão, dirigente, comandante]
      antonyms: [subordinado, subalterno]
    cozinha:
      class: s.2g.
      labels: [cooking]
      text: Pessoa que cria os pratos e comanda a cozinha de um restaurante.
      example: A sugestão do chefe hoje é peixe com banana.
    tratamento:
      class: s.m.
      labels: [informal]
      text: Forma amigável de chamar um homem cujo nome não se sabe.
      example: Ô, chefe, traz a conta para a gente?
      synonyms: [amigo, camarada]
  family: [chefia, chefiar, chefão, subchefe]
  narrower: [gerente, diretor, supervisor, cacique, capataz]
  associated: [mandar, ordem, equipe, funcionário, empresa]
  expression: [chefe de família, chefe de Estado]
presidente:
  senses:
    pais:
      class: s.2g.
      text: Pessoa que ocupa o cargo mais alto de uma república.
      example: O Brasil elege um presidente a cada quatro anos.
      synonyms: [chefe de Estado]
    instituicao:
      class: s.2g.
      text: Pessoa que dirige uma empresa, um clube, um tribunal ou uma assembleia.
      example: A presidente da associação de moradores abriu a reunião.
      synonyms: [dirigente]
  family: [presidir, presidência, presidencial, presidenta, presidencialismo, vice-presidente]
  broader: [governante, autoridade]
  associated: [república, governo, eleição, mandato, posse, ministro, governador, palácio]
diretor:
  senses:
    instituicao:
      class: s.m.
      text: Pessoa que comanda uma escola, uma empresa ou um de seus setores.
      example: O diretor passou de sala em sala para dar o aviso.
      synonyms: [dirigente, gestor, administrador]
    espetaculo:
      class: s.m.
      text: Pessoa que orienta os atores e decide como será um filme, uma peça ou uma novela.
      example: O diretor mandou repetir a cena sete vezes.
      synonyms: [realizador, encenador]
  family: [dirigir, direção, diretoria, diretora, diretriz]
  broader: [chefe]
  associated: [escola, empresa, gerente, coordenador, reunião, cineasta, filme, ator]
  expression: [plano diretor]
líder:
  senses:
    guia:
      class: s.2g.
      text: Pessoa que guia um grupo e é ouvida e seguida por ele.
      example: A líder da comunidade conseguiu uma creche para o bairro.
      synonyms: [chefe, guia, dirigente, cabeça]
      antonyms: [seguidor, liderado]
    primeiro:
      class: s.2g.
      text: Quem está em primeiro lugar numa competição ou num ramo de atividade.
      example: O líder do campeonato ainda não perdeu em casa.
      synonyms: [primeiro colocado]
      antonyms: [lanterna]
  family: [liderar, liderança, vice-líder]
  narrower: [capitão, cacique, presidente, comandante]
  associated: [equipe, carisma, exemplo, inspirar, influência, porta-voz]
  expression: [líder de torcida, líder comunitário]
dono:
  senses:
    proprietario:
      class: s.m.
      text: Pessoa a quem uma coisa, um negócio ou um animal pertence.
      example: Quem é o dono deste guarda-chuva?
      synonyms: [proprietário, possuidor, detentor, titular]
    controle:
      class: s.m.
      labels: [figurative]
      text: Quem tem o controle de uma situação.
      example: No segundo tempo, nosso time foi o dono do jogo.
      synonyms: [senhor]
  family: [dona]
  narrower: [senhorio, fazendeiro, lojista]
  associated: [possuir, pertencer, posse, propriedade, patrão, herdeiro, escritura]
  expression: [dono da verdade, dono do próprio nariz, dono da bola, sem dono]
cliente:
  senses:
    comprador:
      class: s.2g.
      text: Pessoa que compra numa loja ou paga pelo serviço de uma empresa ou de um profissional.
      example: O barbeiro conhece todos os clientes pelo nome.
      synonyms: [freguês, comprador, consumidor]
  family: [clientelismo]
  narrower: [hóspede, passageiro, assinante, correntista]
  collective: [clientela, freguesia]
  associated: [loja, vendedor, atendimento, comprar, pedido, fornecedor]
  expression: [o cliente tem sempre razão]
colega:
  vowel: open
  senses:
    companheiro:
      class: s.2g.
      text: Pessoa que estuda ou trabalha no mesmo lugar que outra, ou que tem a mesma profissão.
      example: Uma colega me emprestou o caderno para eu copiar a matéria.
      synonyms: [companheiro, camarada, parceiro]
  family: [coleguismo]
  broader: [pessoa]
  whole: [turma, equipe, classe]
  associated: [amigo, conhecido, escola, trabalho, escritório, convivência]
  expression: [colega de classe, colega de trabalho, colega de quarto]
parceiro:
  senses:
    atividade:
      class: s.m.
      text: Quem se junta a outro para jogar, dançar, criar ou fazer negócios.
      example: Estou sem parceiro para o dominó de hoje.
      synonyms: [par, companheiro, sócio, aliado]
      antonyms: [adversário, rival]
    casal:
      class: s.m.
      text: Pessoa com quem se tem uma relação amorosa.
      example: Cada convidado pode levar seu parceiro.
      synonyms: [companheiro, par]
    amigo:
      class: s.m.
      labels: [informal]
      text: Amigo com quem sempre se pode contar.
      example: Valeu pela carona, parceiro!
      synonyms: [amigo, camarada, parça]
  family: [parceria, parceira]
  narrower: [coautor, cúmplice]
  whole: [dupla, casal, sociedade]
  associated: [colaborar, confiança, equipe, dança, jogo, negócio]
  expression: [parceiro comercial]
companheiro:
  senses:
    acompanhante:
      class: s.m.
      text: Quem está ao lado de alguém e divide com ele uma atividade ou uma fase da vida.
      example: Meu avô foi meu grande companheiro de pescaria.
      synonyms: [parceiro, camarada, colega, amigo]
    conjuge:
      class: s.m.
      text: Pessoa com quem se vive como casal, com ou sem casamento.
      example: Ela mora com o companheiro há quinze anos.
      synonyms: [parceiro]
    leal:
      class: adj.
      text: Que está sempre por perto e pronto para apoiar.
      example: Minha irmã é muito companheira.
      synonyms: [leal, solidário]
  family: [companhia, companheira, companheirismo, acompanhar, acompanhante]
  associated: [amizade, lealdade, convivência, junto, apoio, união estável]
  expression: [companheiro de viagem, companheiro de todas as horas, fiel companheiro]
doutor:
  senses:
    medico:
      class: s.m.
      text: Forma de chamar um médico e, por costume, também dentistas, advogados e delegados.
      example: Doutor, essa dor nas costas não passa.
    titulo:
      class: s.m.
      text: Pessoa que recebeu o grau mais alto da universidade, depois de defender uma tese.
      example: Ele é doutor em física e estuda os raios.
  family: [doutora, doutorado, doutorando, doutorar, doutoral, douto]
  broader: [título]
  associated: [médico, advogado, consultório, tese, universidade, mestre, pesquisador]
mestre:
  vowel: open
  senses:
    professor:
      class: s.m.
      text: Pessoa que ensina e serve de exemplo a quem aprende com ela.
      example: Devo o gosto pela leitura a um velho mestre.
      synonyms: [professor, mentor, educador]
      antonyms: [discípulo, aprendiz]
    perito:
      class: s.m.
      text: Pessoa que domina como poucos uma arte ou um ofício.
      example: Meu tio é um mestre em contar histórias.
      synonyms: [perito, especialista, craque, ás]
      antonyms: [principiante, novato]
    titulo:
      class: s.m.
      text: Pessoa que concluiu a pós-graduação que vem antes do doutorado.
      example: A vaga exige o título de mestre em educação.
    principal:
      class: adj.
      text: Que é o principal e sustenta ou comanda o resto.
      example: O cupim chegou à viga mestra do telhado.
      synonyms: [principal, fundamental]
  family: [mestra, mestrado, mestria, mestrando, mestre-sala, mestre-cuca, contramestre]
  associated: [ensinar, lição, sabedoria, ofício, capoeira]
  expression: [mestre de obras, mestre de cerimônias, golpe de mestre]
artista:
  senses:
    criador:
      class: s.2g.
      text: Pessoa que cria obras como pinturas e músicas, ou que se apresenta cantando, dançando ou atuando.
      example: Uma artista do bairro pintou o muro da escola.
    habilidoso:
      class: s.2g.
      labels: [figurative]
      text: Pessoa que faz seu trabalho com habilidade e capricho fora do comum.
      example: Esse confeiteiro é um artista.
      synonyms: [mestre, craque]
  family: [arte, artístico, artesão]
  narrower: [pintor, escultor, músico, cantor, ator, bailarino]
  collective: [elenco, trupe]
  associated: [talento, obra, palco, ateliê, inspiração]
  expression: [artista plástico, artista de rua]
capitão:
  senses:
    navio:
      class: s.m.
      text: Pessoa que comanda um navio.
      example: O capitão mandou levantar âncora ao amanhecer.
      synonyms: [comandante]
    time:
      class: s.m.
      labels: [sport]
      text: Jogador que lidera o time e fala em nome dele com o árbitro.
      example: Coube ao capitão erguer a taça.
    militar:
      class: s.m.
      labels: [military]
      text: Oficial que fica acima do tenente e abaixo do major.
      example: O capitão reuniu a tropa no pátio do quartel.
  family: [capitã, capitanear, capitania]
  broader: [líder, oficial]
  whole: [tripulação]
  associated: [navio, leme, marinheiro, pirata, braçadeira, exército, tenente, major, patente]
paciente:
  senses:
    doente:
      class: s.2g.
      text: Pessoa que recebe os cuidados de um médico ou de outro profissional de saúde.
      example: A paciente do quarto doze já pode ir para casa.
      synonyms: [doente, enfermo]
    calmo:
      class: adj.
      text: Que sabe esperar e suporta dificuldades sem se irritar.
      example: O instrutor foi muito paciente comigo na baliza.
      synonyms: [calmo, tolerante, sereno, compreensivo]
      antonyms: [impaciente, afobado]
  family: [paciência, pacientemente, impaciência]
  associated: [médico, enfermeiro, hospital, consulta, tratamento, exame, leito, prontuário, alta, acompanhante, sala de espera]
membro:
  senses:
    integrante:
      class: s.m.
      text: Pessoa, entidade ou país que faz parte de um grupo.
      example: Todos os membros da família vieram para a ceia.
      synonyms: [integrante, componente, participante, associado]
    corpo:
      class: s.m.
      labels: [anatomy]
      text: Cada uma das partes do corpo que saem do tronco e servem para andar ou pegar, como pernas e braços.
      example: Pedalar fortalece os membros inferiores.
  family: [desmembrar, desmembramento]
  narrower: [sócio, conselheiro, jurado]
  whole: [grupo, clube, equipe, associação, comissão]
  associated: [pertencer, braço, perna]
  expression: [membro superior, membro inferior, membro honorário]
equipe:
  senses:
    trabalho:
      class: s.f.
      text: Grupo de pessoas que trabalham juntas numa mesma tarefa.
      example: A equipe de resgate chegou em dez minutos.
      synonyms: [time, turma, equipa]
    esporte:
      class: s.f.
      labels: [sport]
      text: Conjunto de atletas que competem do mesmo lado.
      example: A equipe de ginástica voltou com três medalhas.
      synonyms: [time]
  broader: [grupo]
  narrower: [tripulação, seleção, força-tarefa, comissão]
  part: [membro, líder, integrante]
  associated: [colega, cooperação, união, entrosamento, técnico]
  expression: [trabalho em equipe, espírito de equipe]
time:
  senses:
    esporte:
      class: s.m.
      labels: [brazil]
      text: Grupo de jogadores que disputam uma partida do mesmo lado.
      example: Para que time você torce?
      synonyms: [equipe, equipa]
    grupo:
      class: s.m.
      labels: [informal, brazil]
      text: Conjunto de pessoas que trabalham juntas ou que têm o mesmo gosto.
      example: Sou do time que prefere o frio.
      synonyms: [turma, grupo]
  narrower: [seleção]
  part: [jogador, goleiro, capitão, titular, reserva]
  associated: [futebol, clube, técnico, torcida, camisa, campeonato, escalação]
  expression: [time do coração, tirar o time de campo, em time que está ganhando não se mexe]
companhia:
  senses:
    presenca:
      class: s.f.
      text: Presença de alguém ao lado de outra pessoa.
      example: Fica mais um pouco para me fazer companhia.
      antonyms: [solidão]
    pessoa:
      class: s.f.
      text: Pessoa ou animal com quem se está ou se costuma andar.
      example: Sua tia é uma ótima companhia de viagem.
      synonyms: [companheiro, acompanhante]
    empresa:
      class: s.f.
      text: Empresa, em geral grande, formada por vários sócios.
      example: A companhia aérea perdeu minha mala.
      synonyms: [empresa, firma, sociedade, corporação]
    artistas:
      class: s.f.
      labels: [arts]
      text: Grupo fixo de artistas de teatro, dança ou circo.
      example: A companhia de dança estreia no sábado.
      synonyms: [trupe, grupo]
  family: [acompanhar, acompanhamento, companheirismo, desacompanhado]
  associated: [amigo, junto, convívio, presença, conversa, visita]
  expression: [fazer companhia, em companhia de, má companhia, animal de companhia]
agente:
  senses:
    funcionario:
      class: s.2g.
      text: Pessoa que trabalha em nome do governo, da polícia ou de outra instituição.
      example: A agente de saúde passa aqui em casa todo mês.
    representante:
      class: s.2g.
      text: Pessoa que cuida dos negócios de outra e fecha contratos por ela.
      example: O agente da cantora já marcou a turnê.
      synonyms: [representante, empresário, intermediário]
    causa:
      class: s.m.
      text: Aquilo que provoca um efeito ou uma mudança.
      example: O agente da dengue é um vírus.
      synonyms: [causador, causa]
  family: [agir, agência, agenciar, ação]
  narrower: [policial, espião, fiscal, detetive]
  associated: [missão, distintivo, investigação]
  expression: [agente secreto, agente de trânsito, agente de viagens, agente da passiva]
visita:
  senses:
    ida:
      class: s.f.
      text: Ida a uma casa ou a outro lugar para ver alguém ou conhecer algo.
      example: A visita ao museu dura duas horas.
    pessoa:
      class: s.f.
      text: Pessoa que é recebida por algum tempo na casa de outra.
      example: Arruma essa sala, que vai chegar visita.
      synonyms: [visitante, convidado, hóspede]
  family: [visitar, visitação, revisitar]
  associated: [anfitrião, receber, convite, campainha, sala, café, hospitalidade, passeio]
  expression: [visita de médico, visita guiada, cartão de visita, horário de visita]
