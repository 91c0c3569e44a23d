bom:
  senses:
    qualidade:
      class: adj.
      text: Que agrada, faz bem ou é do jeito que deve ser.
      example: Você conhece um restaurante bom aqui perto?
      synonyms: [agradável, satisfatório, benéfico, legal, bacana]
      antonyms: [ruim, mau]
    bondoso:
      class: adj.
      text: Que quer o bem dos outros e age de forma correta.
      example: Era uma mulher boa, que não negava um prato a ninguém.
      synonyms: [bondoso, generoso, caridoso, benevolente]
      antonyms: [mau, malvado, cruel]
    habil:
      class: adj.
      text: Que faz alguma coisa com habilidade.
      example: Nunca fui bom em matemática.
      synonyms: [competente, hábil, craque]
      antonyms: [ruim, fraco]
    curado:
      class: adj.
      text: Que recuperou a saúde.
      example: Tome o xarope direitinho para ficar bom logo.
      synonyms: [curado, são, recuperado]
      antonyms: [doente]
  family: [bondade, bonachão]
  associated: [bem, melhor, ótimo, qualidade, virtude, elogio]
  expression: [do bom e do melhor, bom de bola, bom senso, tudo de bom]
mau:
  senses:
    malvado:
      class: adj.
      text: Que gosta de prejudicar os outros ou de vê-los sofrer.
      example: No fim da história, a rainha má perde o trono.
      synonyms: [malvado, cruel, perverso, maldoso, ruim]
      antonyms: [bom, bondoso]
    ruim:
      class: adj.
      text: Que desagrada, prejudica ou não é como deveria ser.
      example: O voo atrasou por causa do mau tempo.
      synonyms: [ruim, desfavorável, desagradável]
      antonyms: [bom, favorável]
    incompetente:
      class: adj.
      text: Que não cumpre bem o seu papel.
      example: Ele é ótimo cozinheiro, mas um mau motorista.
      synonyms: [incompetente, fraco]
      antonyms: [bom, competente]
  family: [maldade, mau-caráter, mau-olhado, maus-tratos]
  associated: [mal, pior, péssimo, vilão, crueldade]
  expression: [mau humor, lobo mau, em maus lençóis, de mau gosto]
ruim:
  syllables: ru.IM
  senses:
    qualidade:
      class: adj.
      text: Que não agrada, não presta ou causa prejuízo.
      example: O filme era tão ruim que saímos na metade.
      synonyms: [mau, desagradável, fraco, insatisfatório, prejudicial]
      antonyms: [bom, agradável]
    malvado:
      class: adj.
      text: Que age com maldade.
      example: Só gente ruim abandona um bicho na estrada.
      synonyms: [mau, malvado, cruel, perverso]
      antonyms: [bom, bondoso]
    doente:
      class: adj.
      labels: [informal]
      text: Que está passando mal ou com algum problema de saúde.
      example: Acordei ruim da garganta.
      synonyms: [doente, indisposto]
      antonyms: [bom]
  family: [ruindade]
  associated: [pior, péssimo, mal, defeito, problema, estragado, azar]
  expression: [achar ruim, dar ruim, vaso ruim não quebra]
melhor:
  vowel: open
  senses:
    superior:
      class: adj.
      text: Que tem mais qualidade que outro, ou que todos os outros.
      example: Este é o melhor pastel da feira.
      synonyms: [superior, preferível]
      antonyms: [pior, inferior]
    modo:
      class: adv.
      text: De um jeito mais satisfatório que antes ou que outro.
      example: Durmo melhor com a janela aberta.
      antonyms: [pior]
    maximo:
      class: s.m.
      text: Aquilo que há de mais valioso em algo, ou o máximo de que alguém é capaz.
      example: Não ganhei, mas dei o meu melhor.
      antonyms: [pior]
  family: [melhorar, melhora, melhoria, melhoramento]
  associated: [bom, ótimo, campeão, favorito, ideal, comparação]
  expression: [levar a melhor, do bom e do melhor, ou melhor, na melhor das hipóteses]
pior:
  vowel: open
  senses:
    inferior:
      class: adj.
      text: Que tem menos qualidade ou causa mais dano que outro, ou que todos os outros.
      example: Foi a pior seca dos últimos trinta anos.
      synonyms: [inferior]
      antonyms: [melhor, superior]
    modo:
      class: adv.
      text: De um jeito menos satisfatório que antes ou que outro.
      example: O time jogou pior no segundo tempo.
      antonyms: [melhor]
    mais-grave:
      class: s.m.
      text: A parte mais grave ou mais difícil de uma situação.
      example: Fique tranquila, o pior já passou.
      antonyms: [melhor]
  family: [piorar, piora]
  associated: [ruim, mau, péssimo, agravar, comparação]
  expression: [de mal a pior, levar a pior, estar na pior, na pior das hipóteses]
ótimo:
  senses:
    qualidade:
      class: adj.
      text: Muito bom, que agrada por completo.
      example: Tive uma ótima ideia para o feriado.
      synonyms: [excelente, maravilhoso, esplêndido, formidável, magnífico]
      antonyms: [péssimo, horrível]
    aprovacao:
      class: interj.
      text: Mostra que se gostou de uma notícia ou de uma proposta.
      example: Já terminou? Ótimo, então vamos almoçar.
      synonyms: [perfeito, maravilha, beleza]
  family: [otimizar, otimização, otimismo, otimamente]
  associated: [bom, melhor, ideal, elogio, qualidade, nota dez]
péssimo:
  senses:
    qualidade:
      class: adj.
      text: Muito ruim, sem nada que se aproveite.
      example: A comida é boa, mas o atendimento é péssimo.
      synonyms: [horrível, terrível, horroroso, lastimável, deplorável]
      antonyms: [ótimo, excelente, maravilhoso]
    abatido:
      class: adj.
      text: Muito mal de saúde ou de ânimo.
      example: Fiquei péssima por ter esquecido seu aniversário.
      synonyms: [arrasado, abatido]
      antonyms: [ótimo]
  family: [pessimamente, pessimismo, pessimista]
  associated: [ruim, pior, mau, desastre, fracasso, reclamação]
  expression: [de péssimo gosto]
excelente:
  senses:
    qualidade:
      class: adj.
      text: Tão bom que se destaca entre os outros do mesmo tipo.
      example: A safra de café deste ano foi excelente.
      synonyms: [ótimo, excepcional, magnífico, esplêndido, primoroso, exímio]
      antonyms: [péssimo, horrível, medíocre]
  family: [excelência, excelentemente]
  associated: [bom, melhor, qualidade, perfeito, elogio, destaque, prêmio, mérito]
perfeito:
  senses:
    sem-defeito:
      class: adj.
      text: Que não tem nenhum erro nem defeito.
      example: A ginasta fez um salto perfeito.
      synonyms: [impecável, irretocável, irrepreensível, primoroso]
      antonyms: [imperfeito, defeituoso, falho]
    ideal:
      class: adj.
      text: Que serve exatamente para o que se quer.
      example: Está um dia perfeito para ir à praia.
      synonyms: [ideal, ótimo]
      antonyms: [inadequado, péssimo]
    completo:
      class: adj.
      text: Que tem todas as características de certo tipo de pessoa ou de coisa.
      example: Ele se comportou como um perfeito cavalheiro.
      synonyms: [completo, verdadeiro, rematado]
  family: [perfeição, aperfeiçoar, perfeccionista, perfeitamente, imperfeição]
  associated: [exato, harmonia, modelo, excelência]
  expression: [ninguém é perfeito, crime perfeito, pretérito perfeito]
maravilhoso:
  senses:
    encantador:
      class: adj.
      text: Tão bom ou tão bonito que encanta.
      example: Lá de cima a vista é maravilhosa.
      synonyms: [magnífico, esplêndido, deslumbrante, fantástico, espetacular, encantador]
      antonyms: [horrível, péssimo, horroroso]
    magico:
      class: adj.
      labels: [literary]
      text: Que envolve magia e não se explica pelas leis da natureza.
      example: O rapaz esfregou a lâmpada maravilhosa e um gênio apareceu.
      synonyms: [mágico, encantado, prodigioso]
  family: [maravilha, maravilhar, maravilhado, maravilhosamente]
  associated: [lindo, encanto, sonho, paraíso, admiração, beleza]
incrível:
  senses:
    otimo:
      class: adj.
      text: Tão bom que impressiona.
      example: Conheci pessoas incríveis nessa viagem.
      synonyms: [extraordinário, fantástico, sensacional, espetacular, impressionante]
      antonyms: [comum, banal, medíocre]
    inacreditavel:
      class: adj.
      text: Tão fora do comum que parece mentira.
      example: É incrível que ninguém tenha se machucado.
      synonyms: [inacreditável, espantoso, surpreendente, inverossímil]
      antonyms: [crível, plausível, verossímil]
  family: [crer, incrivelmente, incrédulo]
  associated: [surpresa, espanto, milagre, façanha, admiração, boquiaberto]
  expression: [por incrível que pareça]
horrível:
  senses:
    pessimo:
      class: adj.
      text: Muito ruim, muito feio ou muito desagradável.
      example: Esse xarope tem um gosto horrível.
      synonyms: [péssimo, horroroso, detestável, medonho]
      antonyms: [ótimo, maravilhoso, lindo]
    assustador:
      class: adj.
      text: Que choca e enche de medo.
      example: Acordei suando de um pesadelo horrível.
      synonyms: [pavoroso, horrendo, terrível, aterrorizante]
      antonyms: [encantador]
  family: [horror, horrorizar, horripilante, horrivelmente]
  associated: [feio, ruim, medo, nojo, monstro, pesadelo, tragédia]
terrível:
  senses:
    assustador:
      class: adj.
      text: Que causa muito medo ou muito sofrimento.
      example: Uma tempestade terrível destelhou metade da vila.
      synonyms: [pavoroso, assustador, horrível, medonho, atroz]
      antonyms: [maravilhoso]
    intenso:
      class: adj.
      text: Tão forte ou tão ruim que mal dá para aguentar.
      example: Estou com uma dor de dente terrível.
      synonyms: [insuportável, tremendo, infernal]
      antonyms: [leve, suportável]
    travesso:
      class: adj.
      labels: [informal]
      text: Que vive aprontando travessuras.
      example: Os gêmeos eram terríveis na escola.
      synonyms: [levado, travesso, arteiro, endiabrado]
      antonyms: [comportado]
  family: [terror, aterrorizar, terrivelmente]
  associated: [medo, tragédia, catástrofe, desastre, pesadelo, ameaça]
bonito:
  senses:
    aparencia:
      class: adj.
      text: Que dá gosto de ver ou de ouvir.
      example: Que letra bonita você tem!
      synonyms: [belo, lindo, formoso, atraente, gracioso, vistoso]
      antonyms: [feio, horroroso]
    nobre:
      class: adj.
      text: Diz-se da atitude correta e generosa, que merece elogio.
      example: Foi bonito da sua parte dividir o prêmio.
      synonyms: [nobre, louvável, admirável]
      antonyms: [feio, vergonhoso]
    reprovacao:
      class: interj.
      labels: [ironic]
      text: Serve para repreender quem foi pego fazendo algo errado.
      example: Bonito, hein? Comendo o bolo antes da festa!
  family: [boniteza, bonitão]
  associated: [beleza, charme, elegante, aparência, enfeitar, elogio, espelho, paisagem]
  expression: [fazer bonito, falar bonito]
lindo:
  senses:
    aparencia:
      class: adj.
      text: Tão bonito que chama a atenção e encanta.
      example: O ipê da praça está lindo este ano.
      synonyms: [belo, deslumbrante, encantador, formoso, maravilhoso]
      antonyms: [feio, horrível, horroroso]
    comovente:
      class: adj.
      text: Que emociona pela bondade ou pela delicadeza.
      example: Os alunos fizeram uma homenagem linda à merendeira.
      synonyms: [comovente, tocante, emocionante]
  family: [lindeza, lindamente]
  associated: [bonito, beleza, encanto, elogio, admirar, flor, pôr do sol]
  expression: [lindo de morrer]
belo:
  vowel: open
  senses:
    aparencia:
      class: adj.
      text: Que causa admiração pela harmonia das formas, das cores ou dos sons.
      example: A ilha tem algumas das mais belas praias do país.
      synonyms: [bonito, lindo, formoso, harmonioso]
      antonyms: [feio, horrendo]
    notavel:
      class: adj.
      text: Que impressiona por ser muito bom ou bem grande.
      example: Vocês fizeram um belo trabalho.
      synonyms: [ótimo, excelente, notável]
      antonyms: [péssimo, medíocre]
  family: [beleza, embelezar, beldade, belas-artes]
  associated: [arte, estética, harmonia, sublime, encanto, poesia]
  expression: [um belo dia]
feio:
  senses:
    aparencia:
      class: adj.
      text: Que tem aparência desagradável.
      example: O bolo ficou feio, mas está uma delícia.
      synonyms: [horroroso, disforme, desgracioso, feioso]
      antonyms: [bonito, belo, lindo, formoso]
    vergonhoso:
      class: adj.
      text: Que vai contra a boa educação ou a honestidade.
      example: É feio ouvir conversa atrás da porta.
      synonyms: [vergonhoso, reprovável, indecoroso]
      antonyms: [bonito, louvável]
    grave:
      class: adj.
      labels: [informal]
      text: Que assusta ou preocupa por ser sério.
      example: Ele levou um tombo feio de bicicleta.
      synonyms: [grave, sério]
      antonyms: [leve]
  family: [feiura, enfear, fealdade]
  associated: [aparência, careta, monstro, grotesco]
  expression: [fazer feio, cara feia, patinho feio, a coisa está feia]
legal:
  senses:
    bom:
      class: adj.
      labels: [informal, brazil]
      text: Que agrada por ser bom, divertido ou simpático.
      example: Sua irmã é muito legal, devia vir mais vezes.
      synonyms: [bacana, maneiro, massa, da hora, agradável]
      antonyms: [chato, ruim]
    lei:
      class: adj.
      text: Que está de acordo com a lei ou tem a ver com ela.
      example: O juiz entendeu que a cobrança era legal.
      synonyms: [lícito, legítimo, jurídico]
      antonyms: [ilegal, ilícito]
    aprovacao:
      class: interj.
      labels: [informal, brazil]
      text: Mostra que se gostou do que foi dito ou que se está de acordo.
      example: Legal, então a gente se vê amanhã.
      synonyms: [beleza, ótimo, joia]
  family: [legalizar, legalidade, legalmente, legalização]
  associated: [divertido, simpático, interessante, curtir, gente boa, lei]
gostoso:
  senses:
    sabor:
      class: adj.
      text: Que tem sabor bom e dá vontade de comer ou beber mais.
      example: Feijão de um dia para o outro fica ainda mais gostoso.
      synonyms: [saboroso, delicioso, apetitoso]
      antonyms: [ruim, insosso, intragável]
    agradavel:
      class: adj.
      text: Que dá uma sensação de prazer e bem-estar.
      example: É tão gostoso dormir com barulho de chuva.
      synonyms: [agradável, prazeroso, delicioso]
      antonyms: [desagradável, incômodo]
    atraente:
      class: adj.
      labels: [slang, brazil]
      text: Diz-se, com intimidade ou atrevimento, do adulto de corpo muito atraente.
      example: Entrou na academia há um mês e já se acha gostoso.
      synonyms: [atraente, sensual]
  family: [gosto, gostar, gostosura]
  associated: [sabor, comida, delícia, paladar, tempero, sobremesa, água na boca]
agradável:
  senses:
    prazeroso:
      class: adj.
      text: Que dá um prazer tranquilo e faz a gente se sentir bem.
      example: Passamos uma tarde agradável no jardim.
      synonyms: [prazeroso, aprazível, gostoso, ameno]
      antonyms: [desagradável, incômodo, penoso]
    simpatico:
      class: adj.
      text: Diz-se da pessoa com quem é bom conviver.
      example: O guia era um senhor agradável e cheio de histórias.
      synonyms: [simpático, amável, afável, cordial]
      antonyms: [antipático, desagradável, chato]
  family: [agradar, agrado, desagradar, agradavelmente]
  associated: [prazer, conforto, bem-estar, aconchegante, brisa]
  expression: [unir o útil ao agradável]
interessante:
  senses:
    atencao:
      class: adj.
      text: Que prende a atenção e dá vontade de saber mais.
      example: Li uma reportagem interessante sobre as abelhas.
      synonyms: [curioso, instigante, cativante, envolvente, fascinante]
      antonyms: [desinteressante, chato, monótono, enfadonho]
    vantajoso:
      class: adj.
      text: Que vale a pena porque traz alguma vantagem.
      example: Com esse desconto, fica mais interessante pagar à vista.
      synonyms: [vantajoso, conveniente, proveitoso]
      antonyms: [desvantajoso]
  family: [interesse, interessar, interessado, desinteresse]
  associated: [curiosidade, atenção, novidade, descoberta, assunto, original]
importante:
  senses:
    relevante:
      class: adj.
      text: Que faz muita diferença e por isso merece atenção.
      example: Guarde os documentos importantes nesta pasta.
      synonyms: [relevante, significativo, essencial, fundamental, crucial, valioso]
      antonyms: [irrelevante, insignificante, secundário, desimportante]
    influente:
      class: adj.
      text: Que tem poder, fama ou prestígio.
      example: Havia muita gente importante na inauguração.
      synonyms: [influente, ilustre, poderoso, eminente]
      antonyms: [desconhecido, insignificante]
  family: [importância, importar]
  associated: [prioridade, valor, destaque, principal, urgente, necessário, sério, atenção]
necessário:
  senses:
    preciso:
      class: adj.
      text: Que é preciso ter ou fazer para conseguir alguma coisa.
      example: Trouxe todos os documentos necessários para a matrícula?
      synonyms: [preciso, indispensável, essencial, imprescindível, obrigatório]
      antonyms: [desnecessário, dispensável, supérfluo]
    basico:
      class: s.m.
      text: Aquilo que não pode faltar.
      example: Na mochila, leve só o necessário.
      synonyms: [essencial, básico, indispensável]
      antonyms: [supérfluo]
  family: [necessidade, necessitar, necessariamente, necessitado]
  associated: [precisar, requisito, exigência, condição, importante, urgente]
  expression: [mal necessário]
essencial:
  senses:
    indispensavel:
      class: adj.
      text: Tão importante que não pode faltar de jeito nenhum.
      example: Dormir bem é essencial para aprender.
      synonyms: [indispensável, fundamental, imprescindível, vital, primordial, necessário]
      antonyms: [dispensável, supérfluo, secundário, acessório]
    principal:
      class: s.m.
      text: A parte que mais importa em alguma coisa.
      example: Perdi alguns detalhes, mas entendi o essencial.
      synonyms: [principal, cerne, âmago]
      antonyms: [detalhe]
  family: [essência, essencialmente, quintessência]
  associated: [base, prioridade, necessidade, núcleo, sobrevivência]
  expression: [óleo essencial, serviço essencial]
fundamental:
  senses:
    indispensavel:
      class: adj.
      text: De tanta importância que o resultado depende disso.
      example: O apoio da torcida foi fundamental para a virada.
      synonyms: [essencial, indispensável, crucial, decisivo, imprescindível]
      antonyms: [secundário, dispensável, irrelevante]
    basico:
      class: adj.
      text: Que serve de base para todo o resto.
      example: O curso começa pelos conceitos fundamentais da química.
      synonyms: [básico, elementar, basilar]
      antonyms: [acessório, complementar]
  family: [fundamento, fundamentar, fundamentalmente, fundar]
  associated: [base, alicerce, pilar, princípio, raiz]
  expression: [ensino fundamental, pedra fundamental, direitos fundamentais]
suficiente:
  senses:
    bastante:
      class: adj.
      text: Que existe na quantidade de que se precisa, sem faltar.
      example: Será que temos cadeiras suficientes para todos?
      synonyms: [bastante, satisfatório]
      antonyms: [insuficiente, escasso]
    quantidade:
      class: s.m.
      text: A quantidade que basta.
      example: Ela ganha o suficiente para viver sem aperto.
      synonyms: [bastante, necessário]
  family: [suficiência, suficientemente, autossuficiente, insuficiência]
  associated: [bastar, quantidade, medida, mínimo, sobrar, faltar]
adequado:
  senses:
    apropriado:
      class: adj.
      text: Que serve bem para certa pessoa, situação ou finalidade.
      example: Use um calçado adequado para a trilha.
      synonyms: [apropriado, conveniente, indicado, próprio, oportuno, condizente]
      antonyms: [inadequado, impróprio, inapropriado, inconveniente]
  family: [adequar, adequação, adequadamente, inadequação]
  associated: [certo, ideal, compatível, combinar, ajustar, sob medida]
útil:
  senses:
    proveitoso:
      class: adj.
      text: Que serve para alguma coisa ou ajuda alguém.
      example: Suas dicas foram muito úteis na viagem.
      synonyms: [proveitoso, prático, benéfico, valioso, vantajoso]
      antonyms: [inútil, imprestável, supérfluo]
    dia:
      class: adj.
      text: Diz-se do dia normal de trabalho, fora dos feriados e do descanso semanal.
      example: A encomenda chega em cinco dias úteis.
  family: [utilidade, utilizar, utilitário, inutilizar]
  associated: [servir, ajuda, ferramenta, serventia, função, proveito]
  expression: [dia útil, vida útil, unir o útil ao agradável]
eficiente:
  senses:
    produtivo:
      class: adj.
      text: Que dá bom resultado sem desperdiçar tempo, dinheiro ou energia.
      example: A geladeira nova é mais eficiente e baixou a conta de luz.
      synonyms: [eficaz, produtivo, funcional]
      antonyms: [ineficiente, ineficaz, improdutivo]
    competente:
      class: adj.
      text: Diz-se de quem faz o seu trabalho bem e sem demora.
      example: Uma atendente eficiente resolveu tudo em cinco minutos.
      synonyms: [competente, capaz, diligente]
      antonyms: [incompetente, ineficiente]
  family: [eficiência, eficientemente, ineficiência]
  associated: [resultado, desempenho, rendimento, economia, organização, rápido, prático]
fácil:
  senses:
    simples:
      class: adj.
      text: Que se faz ou se entende sem esforço.
      example: Essa receita é tão fácil que até eu acerto.
      synonyms: [simples, descomplicado, elementar, acessível]
      antonyms: [difícil, complicado, árduo, trabalhoso]
    docil:
      class: adj.
      text: Diz-se da pessoa com quem se convive sem problemas.
      example: Foi um bebê fácil, que dormia a noite toda.
      synonyms: [dócil, tranquilo]
      antonyms: [difícil, genioso]
    modo:
      class: adv.
      labels: [informal]
      text: Sem esforço ou com folga.
      example: Nessa sala cabem fácil cinquenta pessoas.
      synonyms: [facilmente, tranquilamente]
  family: [facilidade, facilitar, facilitador]
  associated: [moleza, prático, óbvio, atalho, mamão com açúcar]
  expression: [falar é fácil, dinheiro fácil, presa fácil]
difícil:
  senses:
    trabalhoso:
      class: adj.
      text: Que exige muito esforço para ser feito, entendido ou suportado.
      example: Deixei a questão mais difícil para o final.
      synonyms: [complicado, árduo, trabalhoso, complexo, custoso, penoso]
      antonyms: [fácil, simples]
    improvavel:
      class: adj.
      text: Que tem pouca chance de acontecer.
      example: Com esse sol, acho difícil chover hoje.
      synonyms: [improvável]
      antonyms: [provável]
    genioso:
      class: adj.
      text: Diz-se da pessoa com quem dá trabalho conviver.
      example: O maestro é genial, mas é um homem difícil.
      synonyms: [genioso, intratável, complicado]
      antonyms: [fácil, dócil, afável]
  family: [dificuldade, dificultar, dificilmente, dificultoso]
  associated: [desafio, obstáculo, problema, esforço, enigma, bicho de sete cabeças]
  expression: [fazer-se de difícil, falar difícil]
simples:
  senses:
    facil:
      class: adj.
      text: Que tem poucas partes ou etapas e se entende logo.
      example: A regra é simples, quem perder lava a louça.
      synonyms: [fácil, descomplicado, elementar, básico]
      antonyms: [complicado, complexo, difícil]
    modesto:
      class: adj.
      text: Sem luxo, sem enfeite e sem vaidade.
      example: Casaram-se numa cerimônia simples, no quintal.
      synonyms: [modesto, singelo, humilde, despojado]
      antonyms: [luxuoso, sofisticado, pomposo]
    mero:
      class: adj.
      text: Que é apenas aquilo, e nada mais.
      example: Um simples telefonema teria evitado a confusão.
      synonyms: [mero]
  family: [simplicidade, simplificar, simplesmente, simplório, simplista]
  associated: [claro, prático, direto, natural, minimalista]
  expression: [simples assim, puro e simples]
complexo:
  vowel: open
  senses:
    complicado:
      class: adj.
      text: Feito de muitas partes ligadas entre si e, por isso, difícil de entender.
      example: O cérebro é o órgão mais complexo do corpo.
      synonyms: [complicado, intrincado, elaborado, difícil]
      antonyms: [simples, elementar, descomplicado]
    conjunto:
      class: s.m.
      text: Conjunto de prédios ou instalações que servem a uma mesma finalidade.
      example: O complexo esportivo tem duas piscinas e um ginásio.
      synonyms: [conjunto]
    inseguranca:
      class: s.m.
      text: Vergonha ou insegurança constante por causa de alguma característica própria.
      example: Na adolescência, eu tinha complexo por ser tão alta.
  family: [complexidade, complexado]
  associated: [sistema, labirinto, rede, quebra-cabeça, emaranhado, detalhe, problema]
  expression: [complexo de inferioridade, complexo de vira-lata]
evidente:
  senses:
    obvio:
      class: adj.
      text: Que qualquer um percebe logo, sem precisar de prova nem de explicação.
      example: O cansaço dos jogadores era evidente no fim da partida.
      synonyms: [óbvio, claro, nítido, visível, patente, inegável]
      antonyms: [duvidoso, obscuro, incerto, oculto]
  family: [evidência, evidenciar, evidentemente]
  associated: [certeza, prova, fato, clareza, perceber, saltar aos olhos, estar na cara]
certo:
  vowel: open
  senses:
    correto:
      class: adj.
      text: Que não tem erro ou que é como deve ser.
      example: Marque a resposta certa com um xis.
      synonyms: [correto, exato, acertado, adequado]
      antonyms: [errado, incorreto, equivocado]
    garantido:
      class: adj.
      text: Que não deixa ou não tem nenhuma dúvida.
      example: A vitória parecia certa até os acréscimos.
      synonyms: [garantido, seguro, indubitável]
      antonyms: [incerto, duvidoso]
    algum:
      class: pron.
      text: Antes do nome, indica alguém ou algo que não se quer ou não se sabe dizer qual é.
      example: Certas pessoas nunca devolvem o que pegam emprestado.
      synonyms: [algum, determinado]
    concordancia:
      class: interj.
      text: Mostra que se entendeu ou que se está de acordo.
      example: Certo, passo aí às nove.
      synonyms: [combinado, entendido]
  family: [certeza, acertar, acerto, certamente, certeiro, certificar]
  associated: [verdade, razão, resposta, gabarito]
  expression: [dar certo, ao certo, na certa, trocar o certo pelo duvidoso]
errado:
  senses:
    incorreto:
      class: adj.
      text: Que não corresponde à verdade ou não é o que deveria ser.
      example: Peguei o ônibus errado e fui parar em outro bairro.
      synonyms: [incorreto, equivocado, errôneo, inexato, trocado]
      antonyms: [certo, correto, exato]
    condenavel:
      class: adj.
      text: Que vai contra o que é justo e honesto.
      example: Você sabe que é errado furar a fila.
      synonyms: [condenável, reprovável, indevido]
      antonyms: [certo, correto, justo]
  family: [erro, errar, errata, erradamente]
  associated: [engano, falha, equívoco, defeito, corrigir]
  expression: [dar errado, bater na porta errada]
verdadeiro:
  senses:
    veridico:
      class: adj.
      text: Que está de acordo com os fatos e não foi inventado.
      example: Parece conversa de pescador, mas a história é verdadeira.
      synonyms: [verídico, real, certo]
      antonyms: [falso, mentiroso, fictício, inventado]
    autentico:
      class: adj.
      text: Que é mesmo o que parece ser, sem imitação nem fingimento.
      example: É na dificuldade que se conhecem os amigos verdadeiros.
      synonyms: [autêntico, genuíno, legítimo, sincero]
      antonyms: [falso, fingido, falsificado]
  family: [verdade, verdadeiramente, inverdade, veracidade]
  associated: [fato, prova, realidade, certeza, original, confiança]
  expression: [verdadeiro ou falso, amor verdadeiro]
falso:
  senses:
    mentiroso:
      class: adj.
      text: Que não corresponde aos fatos.
      example: A notícia era falsa, mas já tinha se espalhado.
      synonyms: [mentiroso, inverídico, inventado, enganoso]
      antonyms: [verdadeiro, verídico, real]
    imitacao:
      class: adj.
      text: Feito para parecer o original, geralmente para enganar.
      example: O caixa percebeu que a nota era falsa.
      synonyms: [falsificado, forjado, fajuto, pirata]
      antonyms: [autêntico, legítimo, original, genuíno]
    fingido:
      class: adj.
      text: Que finge ser amigo ou sentir o que não sente.
      example: Que sujeito falso, elogia na frente e critica pelas costas.
      synonyms: [fingido, hipócrita, dissimulado, traiçoeiro]
      antonyms: [sincero, leal, franco]
  family: [falsidade, falsificar, falsário, falsificação, falsear]
  associated: [mentira, fraude, golpe, boato, imitação, disfarce]
  expression: [alarme falso, pisar em falso, fundo falso]
real:
  senses:
    existente:
      class: adj.
      text: Que existe ou aconteceu de verdade, fora da imaginação.
      example: O sonho parecia tão real que acordei procurando a mala.
      synonyms: [verdadeiro, concreto, verídico, efetivo]
      antonyms: [irreal, imaginário, fictício, ilusório]
    moeda:
      class: s.m.
      text: A moeda do Brasil, dividida em cem centavos.
      example: O quilo do tomate está nove reais.
    rei:
      class: adj.
      text: Que pertence ao rei ou à rainha.
      example: A família real acenou da sacada do palácio.
      synonyms: [régio]
      antonyms: [plebeu]
  family: [realidade, realmente, realista, realismo, realizar, surreal]
  associated: [fato, verdade, existência, palpável, virtual]
  expression: [cair na real, em tempo real, na real, vida real]
possível:
  senses:
    viavel:
      class: adj.
      text: Que pode ser feito.
      example: É possível chegar à cachoeira a pé.
      synonyms: [viável, realizável, praticável, factível, exequível]
      antonyms: [impossível, inviável, impraticável]
    eventual:
      class: adj.
      text: Que talvez aconteça ou talvez seja verdade.
      example: Os bombeiros investigam as possíveis causas do incêndio.
      synonyms: [eventual, plausível, potencial]
      antonyms: [impossível]
  family: [possibilidade, possibilitar, possivelmente]
  associated: [poder, talvez, chance, hipótese, provável, alternativa]
  expression: [fazer o possível, na medida do possível, o mais rápido possível]
impossível:
  senses:
    inviavel:
      class: adj.
      text: Que não pode acontecer nem ser feito de jeito nenhum.
      example: É impossível estar em dois lugares ao mesmo tempo.
      synonyms: [inviável, impraticável, irrealizável, inexequível]
      antonyms: [possível, viável, realizável]
    insuportavel:
      class: adj.
      labels: [informal]
      text: Muito difícil de aguentar ou de controlar.
      example: Sem a soneca da tarde, esse menino fica impossível.
      synonyms: [insuportável, terrível, incontrolável]
      antonyms: [comportado]
  family: [impossibilidade, impossibilitar]
  associated: [utopia, milagre, absurdo, improvável, inatingível, limite]
  expression: [missão impossível, amor impossível, fazer o impossível]
caro:
  senses:
    preco:
      class: adj.
      text: Que custa muito dinheiro.
      example: O aluguel perto do metrô é caro demais.
      synonyms: [dispendioso, custoso, oneroso, salgado]
      antonyms: [barato, econômico, acessível]
    querido:
      class: adj.
      labels: [formal]
      text: Por quem ou pelo que se tem muita estima.
      example: Caros colegas, agradeço a presença de todos.
      synonyms: [querido, prezado, estimado]
    modo:
      class: adv.
      text: Por um preço alto, em dinheiro ou em sofrimento.
      example: O goleiro pagou caro pela distração.
      antonyms: [barato]
  family: [encarecer, carestia, careiro]
  associated: [preço, dinheiro, luxo, inflação, valioso, gastar, custar os olhos da cara]
  expression: [pagar caro, o barato sai caro, meu caro]
barato:
  senses:
    preco:
      class: adj.
      text: Que custa pouco dinheiro.
      example: Fruta da estação é sempre mais barata.
      synonyms: [econômico, acessível, em conta, módico]
      antonyms: [caro, dispendioso, salgado]
    ordinario:
      class: adj.
      labels: [pejorative]
      text: Sem qualidade nem originalidade.
      example: A novela apela para um sentimentalismo barato.
      synonyms: [ordinário, banal, reles]
      antonyms: [refinado]
    diversao:
      class: s.m.
      labels: [slang, brazil]
      text: Pessoa ou coisa muito divertida.
      example: Sua avó é um barato, eu ri a tarde toda com ela.
  family: [baratear, barateiro, barateamento]
  associated: [preço, desconto, promoção, pechincha, liquidação, economizar, a preço de banana]
  expression: [o barato sai caro, cortar o barato, não deixar barato]
perigoso:
  senses:
    arriscado:
      class: adj.
      text: Que pode causar acidente, dano ou morte.
      example: É perigoso nadar perto das pedras.
      synonyms: [arriscado, inseguro, temerário, traiçoeiro]
      antonyms: [seguro]
    ameacador:
      class: adj.
      text: Diz-se da pessoa ou do animal capaz de atacar e fazer mal.
      example: Essa aranha assusta, mas não é perigosa.
      synonyms: [ameaçador, nocivo]
      antonyms: [inofensivo, manso]
  family: [perigo, perigar, perigosamente, periculosidade]
  associated: [risco, ameaça, cuidado, alerta, acidente, veneno, medo, precipício]
  expression: [jogo perigoso, curva perigosa]
seguro:
  senses:
    protegido:
      class: adj.
      text: Que está livre de perigo ou não oferece risco.
      example: Guarde o passaporte num lugar seguro.
      synonyms: [protegido, resguardado, confiável]
      antonyms: [perigoso, arriscado, inseguro]
    confiante:
      class: adj.
      text: Que não tem dúvida e confia em si mesmo.
      example: A candidata pareceu muito segura na entrevista.
      synonyms: [confiante, firme, convicto, decidido]
      antonyms: [inseguro, hesitante, indeciso]
    contrato:
      class: s.m.
      text: Contrato em que se paga a uma empresa para que ela cubra o prejuízo em caso de acidente, roubo ou morte.
      example: Ainda bem que o carro tinha seguro.
  family: [segurança, segurar, assegurar, seguradora, insegurança]
  associated: [proteção, abrigo, garantia, cofre, cuidado]
  expression: [porto seguro, o seguro morreu de velho, seguro de vida]
grave:
  senses:
    serio:
      class: adj.
      text: Que pode ter consequências muito ruins.
      example: O médico garantiu que não é nada grave.
      synonyms: [sério, preocupante, crítico, severo, perigoso]
      antonyms: [leve, banal, insignificante]
    som:
      class: adj.
      text: Diz-se do som grosso, como o do trovão ou o do contrabaixo.
      example: O locutor tem uma voz grave e pausada.
      synonyms: [grosso, baixo]
      antonyms: [agudo, fino]
    solene:
      class: adj.
      labels: [formal]
      text: Que mostra seriedade e impõe respeito.
      example: Com ar grave, a juíza começou a ler a sentença.
      synonyms: [solene, sisudo, circunspecto]
      antonyms: [descontraído]
  family: [gravidade, agravar, agravante, gravemente]
  associated: [doença, acidente, urgência, risco, crise, emergência]
  expression: [estado grave, falta grave, acento grave]
