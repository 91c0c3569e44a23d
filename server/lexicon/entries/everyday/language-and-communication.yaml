palavra:
  senses:
    vocabulo:
      class: s.f.
      text: Som ou grupo de letras que tem um significado e com que se formam as frases.
      example: A primeira palavra do bebê foi “água”.
      synonyms: [vocábulo, termo]
    promessa:
      class: s.f.
      text: Compromisso que alguém assume só de boca, pela própria honra.
      example: Dou minha palavra de que devolvo amanhã.
      synonyms: [promessa, compromisso, garantia]
    fala:
      class: s.f.
      text: Direito ou vez de falar numa reunião.
      example: A vereadora pediu a palavra.
  family: [palavrão, palavreado, palavrório, apalavrar, palavra-chave]
  narrower: [substantivo, verbo, adjetivo, advérbio]
  part: [sílaba, letra]
  whole: [frase, texto]
  collective: [vocabulário, léxico]
  associated: [dicionário, significado, língua, falar]
  expression: [palavras cruzadas, medir as palavras, palavra de honra, ter a última palavra]
nome:
  senses:
    designacao:
      class: s.m.
      text: Palavra com que se chama uma pessoa, um animal, um lugar ou uma coisa.
      example: Qual é o nome daquela fruta roxinha?
      synonyms: [denominação, designação]
    reputacao:
      class: s.m.
      text: Ideia boa ou má que os outros têm de alguém.
      example: O escândalo manchou o nome da empresa.
      synonyms: [reputação, fama, imagem]
    personalidade:
      class: s.m.
      text: Pessoa que se destaca numa área.
      example: O festival reúne grandes nomes do samba.
      synonyms: [personalidade, figura, expoente]
  family: [nomear, sobrenome, nominal, renome, codinome, prenome]
  narrower: [apelido, pseudônimo]
  associated: [chamar, batizar, assinatura, identidade, xará, anônimo]
  expression: [dar nome aos bois, em nome de, nome sujo, nome próprio]
frase:
  senses:
    enunciado:
      class: s.f.
      text: Palavra ou conjunto de palavras que transmite uma ideia completa.
      example: Ele nem me deixou terminar a frase.
      synonyms: [sentença, enunciado]
    musical:
      class: s.f.
      labels: [music]
      text: Trecho de melodia que soa como uma unidade, com começo e fim.
      example: A flauta repete a frase que o violão acabou de tocar.
  family: [fraseado, frasal, paráfrase, parafrasear]
  narrower: [pergunta, exclamação, provérbio, lema]
  part: [palavra, sujeito, predicado]
  whole: [parágrafo, texto]
  associated: [oração, pontuação, gramática, citação]
  expression: [frase feita, frase de efeito]
letra:
  vowel: closed
  senses:
    sinal:
      class: s.f.
      text: Cada um dos sinais do alfabeto, com que se escrevem as palavras.
      example: Diga um animal que comece com a letra J.
      synonyms: [caractere]
    caligrafia:
      class: s.f.
      text: Jeito de escrever à mão próprio de cada pessoa.
      example: Não consigo entender a letra do médico.
      synonyms: [caligrafia, escrita]
    cancao:
      class: s.f.
      text: As palavras de uma canção.
      example: Sei a melodia, mas esqueci a letra.
  family: [letreiro, letrado, letrista, soletrar, letramento]
  narrower: [vogal, consoante, maiúscula, minúscula, inicial]
  whole: [palavra, sílaba]
  collective: [alfabeto, abecedário]
  associated: [escrever, ler, acento]
  expression: [ao pé da letra, tirar de letra, com todas as letras, letra de forma]
texto:
  vowel: closed
  senses:
    escrito:
      class: s.m.
      text: Conjunto de frases escritas que formam um todo com sentido.
      example: Leia o texto e responda às perguntas.
      synonyms: [escrito]
    falas:
      class: s.m.
      text: As falas que um ator ou um apresentador precisa dizer.
      example: A atriz esqueceu o texto e improvisou.
      synonyms: [fala]
  family: [textual, contexto, hipertexto]
  narrower: [redação, artigo, carta, poema, conto, crônica]
  part: [parágrafo, frase, palavra, título]
  associated: [autor, ler, escrever, rascunho, revisão]
  expression: [interpretação de texto, mensagem de texto]
pergunta:
  senses:
    indagacao:
      class: s.f.
      text: Frase que se diz ou se escreve para saber alguma coisa de alguém.
      example: Posso fazer uma pergunta indiscreta?
      synonyms: [indagação, questão, interrogação, questionamento]
      antonyms: [resposta]
    prova:
      class: s.f.
      text: Cada item a que se deve responder numa prova ou num formulário.
      example: Deixei a última pergunta em branco.
      synonyms: [questão, quesito]
  family: [perguntar, perguntador]
  broader: [frase]
  whole: [entrevista, prova, interrogatório]
  collective: [questionário]
  associated: [dúvida, curiosidade, responder, enquete, charada, ponto de interrogação]
  expression: [pergunta retórica, pergunta capciosa, a pergunta que não quer calar]
resposta:
  vowel: open
  senses:
    retorno:
      class: s.f.
      text: Aquilo que se diz ou se escreve a quem perguntou ou pediu algo.
      example: Mandei o convite ontem e ainda não tive resposta.
      synonyms: [retorno, réplica]
      antonyms: [pergunta]
    solucao:
      class: s.f.
      text: Resultado a que se chega num exercício ou num enigma.
      example: As respostas estão no fim do livro.
      synonyms: [solução, resultado]
    reacao:
      class: s.f.
      text: Modo como alguém ou algo reage ao que lhe acontece.
      example: A resposta do paciente ao tratamento foi ótima.
      synonyms: [reação]
  family: [responder, respondão]
  associated: [sim, não, gabarito, explicação, dúvida, questão, mensagem, retrucar]
  expression: [direito de resposta, resposta na ponta da língua, resposta à altura, em resposta a]
conversa:
  vowel: open
  senses:
    dialogo:
      class: s.f.
      text: Troca de palavras entre duas ou mais pessoas.
      example: A conversa estava tão boa que perdi o ônibus.
      synonyms: [papo, diálogo, bate-papo, prosa, conversação]
    lorota:
      class: s.f.
      labels: [informal]
      text: Coisa que se diz só para enganar ou enrolar.
      example: Esse negócio de que o pneu furou é conversa dele.
      synonyms: [lorota, mentira, papo-furado, balela]
  family: [conversar, conversador, desconversar]
  narrower: [entrevista, telefonema]
  associated: [assunto, falar, ouvir, amigo, fofoca, desabafo, discussão]
  expression: [jogar conversa fora, conversa fiada, puxar conversa, conversa para boi dormir, passar a conversa]
história:
  senses:
    narrativa:
      class: s.f.
      text: Sequência de acontecimentos, reais ou inventados, que alguém conta.
      example: Minha filha só dorme depois de ouvir uma história.
      synonyms: [narrativa, relato, narração, caso]
    passado:
      class: s.f.
      text: Tudo o que já aconteceu com um povo, um lugar, uma pessoa ou a humanidade.
      example: Foi a maior enchente da história da cidade.
      synonyms: [passado, trajetória]
    disciplina:
      class: s.f.
      text: Ciência e matéria escolar que estuda o passado dos seres humanos.
      example: Amanhã tem prova de história.
    desculpa:
      class: s.f.
      labels: [informal]
      text: Coisa inventada para enganar ou para escapar de algo.
      example: Deixe de história e vá tomar banho.
      synonyms: [conversa, lorota, desculpa]
  family: [histórico, historiador, pré-história, historieta]
  narrower: [conto, fábula, lenda, anedota, biografia]
  part: [enredo, personagem, desfecho]
  associated: [contar, livro, narrador, museu]
  expression: [história em quadrinhos, história de pescador, entrar para a história, história da carochinha]
notícia:
  senses:
    jornal:
      class: s.f.
      text: Relato de um fato recente, divulgado por jornal, rádio, televisão ou internet.
      example: A notícia do apagão saiu em todos os jornais.
      synonyms: [matéria, informe, nota]
    novidade:
      class: s.f.
      text: Informação nova sobre alguém ou alguma coisa.
      example: Mande notícias quando chegar.
      synonyms: [novidade, nova, informação]
  family: [noticiar, noticiário, noticioso]
  narrower: [furo]
  part: [manchete]
  whole: [jornal, telejornal]
  associated: [jornalista, repórter, imprensa, reportagem, fonte, fato, boato]
  expression: [notícia falsa, virar notícia, dar notícias]
segredo:
  vowel: closed
  senses:
    oculto:
      class: s.m.
      text: Aquilo que poucos sabem e que não deve ser contado a mais ninguém.
      example: Vou te contar um segredo, mas fica entre nós.
      synonyms: [confidência]
    truque:
      class: s.m.
      text: Jeito pouco conhecido de fazer algo dar certo.
      example: O segredo do pudim é assar em fogo baixo.
      synonyms: [truque, macete, chave, pulo do gato]
    cofre:
      class: s.m.
      text: Combinação que abre um cofre ou uma fechadura.
      example: Só a gerente sabe o segredo do cofre.
      synonyms: [combinação, código, senha]
  family: [secreto, segredar, secretamente]
  associated: [sigilo, mistério, confidente, cochichar, esconder, revelar, confiança, fofoca, diário]
  expression: [guardar segredo, em segredo, segredo de Estado, segredo de justiça]
silêncio:
  senses:
    sem-som:
      class: s.m.
      text: Ausência de qualquer som ou barulho.
      example: No silêncio da roça, dá para dormir até tarde.
      synonyms: [quietude, sossego]
      antonyms: [barulho, ruído, algazarra]
    sem-fala:
      class: s.m.
      text: Atitude de quem não fala ou não responde.
      example: O acusado ficou em silêncio durante todo o depoimento.
      synonyms: [mudez, mutismo]
    ordem:
      class: interj.
      text: Usa-se para mandar que parem de falar ou de fazer barulho.
      example: Silêncio! O filme vai começar.
      synonyms: [psiu]
  family: [silencioso, silenciar, silenciador, silenciosamente]
  associated: [calar, calado, quieto, paz, calma, biblioteca, madrugada, pausa, meditação]
  expression: [quebrar o silêncio, minuto de silêncio, lei do silêncio, silêncio sepulcral]
mensagem:
  senses:
    recado:
      class: s.f.
      text: Aquilo que se escreve ou se grava para mandar a alguém.
      example: Me manda uma mensagem quando sair do trabalho.
      synonyms: [recado, comunicado, aviso]
    ensinamento:
      class: s.f.
      text: Ideia principal que uma obra ou uma pessoa quer transmitir.
      example: A mensagem do filme é que ninguém vence sozinho.
      synonyms: [lição, moral, ensinamento]
  family: [mensageiro]
  narrower: [bilhete, carta, e-mail, telegrama, torpedo]
  associated: [celular, enviar, responder, remetente, destinatário, notificação, áudio, comunicação]
  expression: [mensagem de voz, mensagem de texto, mensagem subliminar]
assunto:
  senses:
    tema:
      class: s.m.
      text: Aquilo de que se fala ou sobre o que se escreve.
      example: O casamento foi o assunto do almoço.
      synonyms: [tema, tópico, matéria, pauta]
    questao:
      class: s.m.
      text: Coisa que alguém precisa tratar ou resolver.
      example: Saiu mais cedo para cuidar de um assunto pessoal.
      synonyms: [questão, caso, negócio]
  family: [assuntar]
  associated: [conversa, debate, texto, reunião, título, conteúdo, notícia, abordar, tratar]
  expression: [mudar de assunto, puxar assunto, tocar no assunto, ir direto ao assunto, assunto encerrado]
promessa:
  vowel: open
  senses:
    compromisso:
      class: s.f.
      text: Declaração de que se vai mesmo fazer ou dar alguma coisa.
      example: Ele cumpriu a promessa e parou de fumar.
      synonyms: [compromisso, palavra, juramento, jura]
    religiosa:
      class: s.f.
      labels: [religion]
      text: Sacrifício que se oferece a Deus ou a um santo em troca de uma graça.
      example: Subiu a escadaria de joelhos para pagar uma promessa.
      synonyms: [voto]
    talento:
      class: s.f.
      labels: [figurative]
      text: Pessoa iniciante de quem se espera muito sucesso.
      example: Aos quinze anos, ela é a grande promessa da ginástica.
      synonyms: [aposta, esperança]
  family: [prometer, prometido, promissor, promissória]
  associated: [cumprir, jurar, confiança, garantia, pacto, expectativa, romaria]
  expression: [promessa é dívida, pagar promessa, quebrar uma promessa, promessa de campanha]
conselho:
  vowel: closed
  senses:
    recomendacao:
      class: s.m.
      text: Opinião que se dá a alguém sobre o que é melhor fazer.
      example: Segui o conselho da minha avó e levei um casaco.
      synonyms: [recomendação, sugestão, orientação, dica]
    colegiado:
      class: s.m.
      text: Grupo de pessoas que se reúne para orientar, fiscalizar ou decidir.
      example: O conselho do clube aprovou a reforma do estádio.
      synonyms: [colegiado, comissão, junta]
  family: [aconselhar, conselheiro, aconselhável, desaconselhar, aconselhamento]
  associated: [sabedoria, experiência, amigo, mentor, aviso, palpite, ouvir]
  expression: [conselho de classe, conselho tutelar, conselho de amigo]
linguagem:
  senses:
    comunicacao:
      class: s.f.
      text: Uso de palavras, gestos ou outros sinais para comunicar ideias e sentimentos.
      example: A linguagem se desenvolve muito nos primeiros anos de vida.
    estilo:
      class: s.f.
      text: Jeito de falar ou de escrever próprio de uma pessoa, de um grupo ou de uma situação.
      example: O livro explica economia em linguagem simples.
      synonyms: [linguajar, estilo, vocabulário]
    programacao:
      class: s.f.
      labels: [technology]
      text: Conjunto de símbolos e regras com que se escrevem programas de computador.
      example: Em que linguagem esse aplicativo foi feito?
  family: [língua, linguística, linguista, metalinguagem]
  narrower: [fala, escrita, mímica, gíria, jargão]
  associated: [comunicação, palavra, idioma, gesto, gramática]
  expression: [linguagem corporal, figura de linguagem, linguagem de programação]
informação:
  senses:
    dado:
      class: s.f.
      text: Aquilo que se fica sabendo, ou que se comunica, sobre alguém ou alguma coisa.
      example: O rótulo traz informações sobre os ingredientes.
      synonyms: [dado, informe, notícia]
    orientacao:
      class: s.f.
      text: Explicação dada a quem precisa se orientar.
      example: Paramos no posto para pedir informação.
      synonyms: [orientação, indicação, esclarecimento]
  family: [informar, informativo, informante, informática, desinformação]
  associated: [conhecimento, fonte, jornal, internet, pesquisa, comunicação, divulgar]
  expression: [tecnologia da informação, informação privilegiada, balcão de informações]
número:
  senses:
    contagem:
      class: s.m.
      text: Palavra ou símbolo usado para contar, medir ou pôr em ordem.
      example: Pense em um número de um a dez.
      synonyms: [numeral]
    quantidade:
      class: s.m.
      text: Total de pessoas ou de coisas.
      example: O número de turistas dobrou neste verão.
      synonyms: [quantidade, total]
    identificacao:
      class: s.m.
      text: Sequência de algarismos que identifica um telefone, uma casa ou um documento.
      example: Anota aí o meu número novo.
    espetaculo:
      class: s.m.
      text: Cada uma das apresentações de um espetáculo.
      example: O número dos trapezistas fechou a noite.
      synonyms: [atração, quadro]
  family: [numerar, numérico, numeroso, numeração, inúmero, enumerar]
  part: [algarismo, dígito]
  associated: [matemática, contar, conta, cálculo, par, ímpar, zero, fração]
  expression: [número primo, número um, fazer número]
sinal:
  senses:
    indicio:
      class: s.m.
      text: Aquilo que mostra que algo existe, aconteceu ou vai acontecer.
      example: Nuvem escura assim é sinal de temporal.
      synonyms: [indício, indicação, prenúncio, vestígio, sintoma]
    aviso:
      class: s.m.
      text: Gesto, som ou símbolo combinado para avisar ou indicar algo.
      example: Fiz sinal, mas o ônibus passou direto.
      synonyms: [aceno, gesto, aviso]
    semaforo:
      class: s.m.
      text: Aparelho de luzes coloridas que controla o trânsito.
      example: Espere o sinal fechar para atravessar.
      synonyms: [semáforo, farol, sinaleira]
    conexao:
      class: s.m.
      text: Onda que leva som, imagem ou dados até um aparelho.
      example: No sítio o celular fica sem sinal.
  family: [sinalizar, sinalização, assinalar, sinalizador]
  associated: [pista, marca, símbolo, alerta, código, placa, antena]
  expression: [dar sinal de vida, avançar o sinal, por sinal, sinal verde, língua de sinais]
