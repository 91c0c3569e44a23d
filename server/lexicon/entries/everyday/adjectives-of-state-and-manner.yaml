querido:
  senses:
    amado:
      class: adj.
      text: De quem se gosta muito.
      example: Ela é a professora mais querida da escola.
      synonyms: [amado, estimado, adorado, benquisto, prezado]
      antonyms: [odiado, detestado, malquisto]
    tratamento:
      class: s.m.
      labels: [affectionate]
      text: Forma carinhosa de chamar alguém.
      example: Querido, você viu meus óculos?
      synonyms: [amor, meu bem]
  family: [querer, bem-querer, benquerença]
  associated: [carinho, afeto, amigo, xodó, favorito, saudade]
  expression: [ente querido]
ocupado:
  senses:
    atarefado:
      class: adj.
      text: Que tem muito o que fazer ou está no meio de uma tarefa.
      example: Agora estou ocupada, posso te ligar depois?
      synonyms: [atarefado, assoberbado]
      antonyms: [livre, desocupado, ocioso]
    em-uso:
      class: adj.
      text: Que já está sendo usado por alguém.
      example: Com licença, esta cadeira está ocupada?
      antonyms: [vago, livre, disponível]
    dominado:
      class: adj.
      text: Que foi tomado por um exército ou por um grupo.
      example: A cidade ficou ocupada até o fim da guerra.
      synonyms: [tomado, dominado]
  family: [ocupar, ocupação, ocupante, desocupar]
  associated: [trabalho, agenda, compromisso, correria, tarefa, lotado]
  expression: [sinal de ocupado]
quieto:
  vowel: open
  senses:
    parado:
      class: adj.
      text: Que não se mexe ou se mexe pouco.
      example: Fica quieto, senão o corte sai torto.
      synonyms: [parado, imóvel]
      antonyms: [inquieto, agitado, irrequieto]
    calado:
      class: adj.
      text: Que fala pouco ou não faz barulho.
      example: Você está tão quieta hoje, aconteceu alguma coisa?
      synonyms: [calado, silencioso, reservado]
      antonyms: [falante, barulhento]
    tranquilo:
      class: adj.
      text: Em que há paz e pouco movimento.
      example: Procurei um canto quieto para ler.
      synonyms: [sossegado, tranquilo, calmo]
      antonyms: [movimentado]
  family: [quietude, aquietar, inquietar, inquietação]
  associated: [silêncio, sossego, repouso, tímido, comportado]
  expression: [deixar quieto, ficar quieto]
maluco:
  senses:
    sem-juizo:
      class: adj.
      labels: [informal]
      text: Que age sem juízo ou de um jeito muito fora do comum.
      example: Você está maluco de entrar no mar com esse frio?
      synonyms: [doido, louco, biruta, pirado]
      antonyms: [sensato, ajuizado]
    absurdo:
      class: adj.
      labels: [informal]
      text: Que não tem lógica ou foge a tudo o que se espera.
      example: Tive um sonho maluco esta noite.
      synonyms: [absurdo, disparatado, estapafúrdio]
    apaixonado:
      class: adj.
      labels: [informal]
      text: Que gosta demais de alguém ou de algo.
      example: Meu filho é maluco por dinossauros.
      synonyms: [louco, apaixonado, fanático, vidrado]
  family: [maluquice, maluqueira, amalucado, malucar]
  associated: [loucura, doideira, juízo, excêntrico, imprudente]
  expression: [coisa de maluco, deixar maluco]
favorito:
  senses:
    preferido:
      class: adj.
      text: De que se gosta mais do que de todos os outros.
      example: Lasanha é o meu prato favorito.
      synonyms: [preferido, predileto, dileto]
    competidor:
      class: s.m.
      text: Competidor que tem mais chances de vencer.
      example: O favorito caiu logo na primeira rodada.
      antonyms: [azarão]
  family: [favor, favorecer, favoritismo, favorável]
  associated: [preferir, preferência, gosto, escolha, xodó, querido]
  expression: [franco favorito]
orgulhoso:
  senses:
    satisfeito:
      class: adj.
      text: Muito contente com algo que fez ou com a conquista de alguém querido.
      example: Os pais, orgulhosos, filmaram a formatura inteira.
      synonyms: [satisfeito, envaidecido, ufano]
      antonyms: [envergonhado]
    soberbo:
      class: adj.
      text: Que se acha superior ou não aceita admitir erros nem pedir ajuda.
      example: Ele é orgulhoso demais para pedir desculpas.
      synonyms: [soberbo, altivo, arrogante, presunçoso]
      antonyms: [humilde, modesto]
  family: [orgulho, orgulhar, orgulhosamente]
  associated: [conquista, mérito, admiração, honra, vaidade, amor-próprio, teimoso]
atrasado:
  senses:
    fora-de-hora:
      class: adj.
      text: Que chega, acontece ou é pago depois da hora ou do dia marcado.
      example: Saí sem tomar café porque já estava atrasada.
      synonyms: [retardatário, tardio]
      antonyms: [adiantado, pontual]
    relogio:
      class: adj.
      text: Diz-se do relógio que marca uma hora anterior à certa.
      example: O relógio da cozinha está dez minutos atrasado.
      antonyms: [adiantado]
    ultrapassado:
      class: adj.
      text: Que não acompanhou o progresso ou as ideias do seu tempo.
      example: Que pensamento atrasado, futebol é para todo mundo!
      synonyms: [antiquado, ultrapassado, retrógrado]
      antonyms: [avançado, moderno]
  family: [atrasar, atraso, atrás]
  associated: [pressa, horário, relógio, trânsito, prazo, demora, esperar]
ridículo:
  senses:
    risivel:
      class: adj.
      text: Que provoca riso ou zombaria por ser esquisito, exagerado ou sem sentido.
      example: Eu me senti ridículo vestido de cenoura.
      synonyms: [risível, grotesco, patético, caricato]
    insignificante:
      class: adj.
      text: Tão pequeno que nem merece ser levado em conta.
      example: Ofereceram um desconto ridículo de dois reais.
      synonyms: [irrisório, insignificante, ínfimo]
      antonyms: [considerável]
    vexame:
      class: s.m.
      text: Situação de quem vira motivo de riso.
      example: Ela dança sem nenhum medo do ridículo.
      synonyms: [vexame]
  family: [ridicularizar, ridiculamente, ridicularia, rir]
  associated: [vergonha, zombaria, deboche, mico, absurdo]
  expression: [cair no ridículo, expor ao ridículo]
contrário:
  senses:
    oposto:
      class: adj.
      text: Que é totalmente diferente de outro ou vai na direção inversa.
      example: Peguei o ônibus no sentido contrário.
      synonyms: [oposto, inverso]
      antonyms: [igual, mesmo]
    desfavoravel:
      class: adj.
      text: Que não concorda com algo ou não o favorece.
      example: Os moradores são contrários à derrubada das árvores.
      synonyms: [desfavorável, avesso, adverso]
      antonyms: [favorável]
    inverso:
      class: s.m.
      text: Aquilo que é o exato oposto de outra coisa.
      example: Ele sempre faz o contrário do que eu peço.
      synonyms: [oposto, inverso]
  family: [contra, contrariar, contrariedade, contrariado]
  associated: [antônimo, oposição, contraste, discordar]
  expression: [ao contrário, pelo contrário, caso contrário, do contrário]
correto:
  vowel: open
  senses:
    sem-erro:
      class: adj.
      text: Que não tem erro e está de acordo com os fatos ou com as regras.
      example: Marque a alternativa correta.
      synonyms: [certo, exato, acertado]
      antonyms: [errado, incorreto]
    honesto:
      class: adj.
      text: Que age com honestidade e cumpre seus deveres.
      example: É um comerciante correto, nunca cobrou um centavo a mais.
      synonyms: [honesto, íntegro, direito, decente]
      antonyms: [desonesto]
  family: [corrigir, correção, corretamente, corretivo]
  associated: [resposta, gabarito, regra, verdade, adequado, ética]
  expression: [politicamente correto]
preciso:
  senses:
    necessario:
      class: adj.
      text: Que não pode faltar ou deixar de ser feito.
      example: É preciso ter paciência para fazer pão.
      synonyms: [necessário, indispensável]
      antonyms: [desnecessário, dispensável]
    exato:
      class: adj.
      text: Que acerta ou informa com exatidão, sem deixar margem a erro.
      example: O gol nasceu de um passe preciso.
      synonyms: [exato, certeiro, rigoroso]
      antonyms: [impreciso, vago, aproximado]
  family: [precisar, precisão, precisamente, imprecisão]
  associated: [necessidade, dever, exatidão, medida, pontaria]
  expression: [se for preciso]
direto:
  vowel: open
  senses:
    sem-desvio:
      class: adj.
      text: Que vai de um ponto a outro sem desvios, paradas ou intermediários.
      example: Consegui um voo direto para Recife.
      antonyms: [indireto]
    franco:
      class: adj.
      text: Que diz o que pensa com clareza, sem rodeios.
      example: Vou ser direta, não gostei da proposta.
      synonyms: [franco, objetivo, claro]
      antonyms: [evasivo]
    sem-parar:
      class: adv.
      text: Sem parar nem passar por outro lugar.
      example: Cheguei e fui direto para a cama.
      synonyms: [diretamente]
    sempre:
      class: adv.
      labels: [informal, brazil]
      text: Com muita frequência.
      example: Esse elevador quebra direto.
      synonyms: [sempre, toda hora]
  family: [direção, direcionar, indireta]
  associated: [reto, atalho, imediato, expresso, franqueza]
  expression: [ir direto ao ponto, passar direto, objeto direto, eleição direta]
apaixonado:
  senses:
    enamorado:
      class: adj.
      text: Que sente um amor muito forte por alguém e só pensa nessa pessoa.
      example: Depois de quarenta anos, os dois continuam apaixonados.
      synonyms: [enamorado, gamado, encantado]
    entusiasta:
      class: adj.
      text: Que tem enorme gosto por uma atividade ou por um assunto.
      example: Sou apaixonada por mapas antigos.
      synonyms: [fascinado, louco, fanático, aficionado]
      antonyms: [indiferente]
  family: [paixão, apaixonar, apaixonante, apaixonadamente, passional]
  associated: [amor, namoro, coração, romântico, suspiro]
  expression: [perdidamente apaixonado]
