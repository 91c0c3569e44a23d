azul:
  senses:
    cor:
      class: adj.
      text: Que tem a cor do céu num dia sem nuvens.
      example: A casa dela é aquela de janelas azuis.
    nome-cor:
      class: s.m.
      text: A cor do céu limpo e do mar aberto.
      example: O azul da piscina dava vontade de mergulhar.
    saldo:
      class: s.m.
      labels: [figurative]
      text: Situação de quem ganha mais do que gasta e fica com saldo positivo.
      example: Pela primeira vez a loja fechou o ano no azul.
      antonyms: [vermelho]
  family: [azulado, azular, azulão]
  broader: [cor]
  narrower: [azul-marinho, azul-celeste, anil, turquesa]
  associated: [céu, mar, safira, verde, arco-íris]
  expression: [sangue azul, tudo azul]
vermelho:
  vowel: closed
  senses:
    cor:
      class: adj.
      text: Que tem a cor do sangue ou do morango maduro.
      example: Escolha os tomates mais vermelhos para o molho.
      synonyms: [rubro, encarnado, escarlate]
    nome-cor:
      class: s.m.
      text: A cor do sangue e do tomate maduro.
      example: O vermelho do batom combinava com o vestido.
    corado:
      class: adj.
      text: Com o rosto corado de vergonha, de raiva ou de calor.
      example: Ele fica vermelho com qualquer elogio.
      synonyms: [corado, ruborizado, afogueado]
      antonyms: [pálido]
    divida:
      class: s.m.
      labels: [figurative]
      text: Situação de quem gastou mais do que tinha e ficou com saldo negativo.
      example: Depois das férias, minha conta entrou no vermelho.
      antonyms: [azul]
  family: [avermelhado, vermelhidão, avermelhar]
  broader: [cor]
  narrower: [carmim, bordô, grená]
  associated: [sangue, morango, tomate, rubi, fogo, paixão, batom]
  expression: [cartão vermelho, tapete vermelho]
verde:
  vowel: closed
  senses:
    cor:
      class: adj.
      text: Que tem a cor da grama e da maioria das folhas.
      example: Bastou chover para o pasto ficar verde de novo.
    nome-cor:
      class: s.m.
      text: A cor da grama, que se obtém misturando azul com amarelo.
      example: Da janela só se via o verde da mata.
    imaturo:
      class: adj.
      text: Diz-se da fruta que ainda não amadureceu.
      example: Banana verde amarra a boca.
      antonyms: [maduro]
    ecologico:
      class: adj.
      text: Que protege a natureza ou causa pouco dano a ela.
      example: O estado quer atrair empresas de energia verde.
      synonyms: [ecológico, sustentável]
      antonyms: [poluente]
    inexperiente:
      class: adj.
      labels: [figurative]
      text: Que ainda tem pouca experiência.
      example: O goleiro tem talento, mas está verde para uma final.
      synonyms: [inexperiente, imaturo, cru]
      antonyms: [experiente, tarimbado]
  family: [esverdeado, verdura, verdejante, verdor]
  broader: [cor]
  narrower: [verde-oliva, verde-musgo, verde-água]
  associated: [folha, grama, floresta, esmeralda, esperança, limão]
  expression: [sinal verde, jogar verde para colher maduro]
amarelo:
  vowel: open
  senses:
    cor:
      class: adj.
      text: Que tem a cor da gema do ovo ou da casca da banana madura.
      example: A calçada amanheceu coberta de flores amarelas.
    nome-cor:
      class: s.m.
      text: A cor da gema do ovo e das pétalas do girassol.
      example: O amarelo dos ipês alegra a avenida.
    palido:
      class: adj.
      text: Sem cor no rosto, por doença ou por susto.
      example: Desceu do barco amarelo de enjoo.
      synonyms: [pálido, descorado]
      antonyms: [corado]
    forcado:
      class: adj.
      labels: [figurative]
      text: Diz-se do sorriso sem graça de quem tenta disfarçar o embaraço.
      example: Pego na mentira, só conseguiu dar um sorriso amarelo.
      synonyms: [forçado, constrangido]
  family: [amarelado, amarelar, amarelão]
  broader: [cor]
  associated: [sol, ouro, gema, girassol, banana, milho, ipê, canário]
  expression: [cartão amarelo, febre amarela, sorriso amarelo]
branco:
  senses:
    cor:
      class: adj.
      text: Que tem a cor do leite ou da neve.
      example: Derrubei café justo na camisa branca.
      synonyms: [alvo, cândido, níveo]
      antonyms: [preto, negro]
    nome-cor:
      class: s.m.
      text: A cor do leite e da neve, a mais clara de todas.
      example: O branco das paredes faz a sala parecer maior.
    pessoa:
      class: adj.
      text: Diz-se da pessoa de pele clara, em geral de ascendência europeia.
      example: No censo, ela se declarou branca.
    esquecimento:
      class: s.m.
      labels: [informal]
      text: Falha repentina e passageira da memória.
      example: Eu sabia a matéria toda, mas na hora me deu um branco.
      synonyms: [lapso, esquecimento]
  family: [brancura, branquear, esbranquiçado, embranquecer]
  broader: [cor]
  associated: [neve, leite, algodão, nuvem, paz, giz]
  expression: [carta branca, bandeira branca, passar em branco, elefante branco]
preto:
  vowel: closed
  senses:
    cor:
      class: adj.
      text: Que tem a cor do carvão, a mais escura de todas.
      example: Adotamos uma gata preta de olhos verdes.
      synonyms: [negro]
      antonyms: [branco, alvo]
    nome-cor:
      class: s.m.
      text: A cor do carvão e do céu numa noite sem lua.
      example: O preto combina com quase tudo.
    pessoa:
      class: adj.
      text: Diz-se da pessoa de pele escura e ascendência africana.
      example: Ela foi a primeira mulher preta a dirigir a faculdade.
      synonyms: [negro]
  family: [pretume, pretejar, empretecer]
  broader: [cor]
  associated: [carvão, noite, escuro, luto, piche, ébano, nanquim]
  expression: [preto no branco, preto e branco]
roxo:
  vowel: closed
  senses:
    cor:
      class: adj.
      text: Que tem a cor da berinjela, mistura de azul com vermelho.
      example: O açaí deixou minha língua roxa.
      synonyms: [violeta, violáceo]
    nome-cor:
      class: s.m.
      text: A cor da berinjela e do açaí.
      example: O roxo é a cor preferida da minha filha.
    hematoma:
      class: s.m.
      labels: [informal]
      text: Mancha escura que aparece na pele depois de uma pancada.
      example: Bati na quina da mesa e fiquei com um roxo na coxa.
      synonyms: [hematoma, equimose]
    fanatico:
      class: adj.
      labels: [informal, brazil]
      text: Muito apaixonado por um time ou por uma causa.
      example: Meu avô é torcedor roxo e não perde um jogo.
      synonyms: [fanático, fervoroso, doente]
  family: [arroxeado, arroxear]
  broader: [cor]
  associated: [lilás, púrpura, uva, berinjela, açaí, ametista, lavanda]
  expression: [olho roxo, roxo de raiva]
marrom:
  senses:
    cor:
      class: adj.
      text: Que tem a cor do chocolate ou da casca da castanha.
      example: Depois do temporal, a água do rio ficou marrom.
      synonyms: [castanho]
    nome-cor:
      class: s.m.
      text: A cor da terra molhada e do tronco das árvores.
      example: O marrom do sofá combina com o tapete.
  family: [amarronzado]
  broader: [cor]
  associated: [chocolate, terra, café, madeira, barro, couro, bege, caramelo]
  expression: [imprensa marrom]
cinza:
  senses:
    cor:
      class: adj.
      text: Que tem a cor do cimento, entre o branco e o preto.
      example: O céu está cinza, é melhor levar o guarda-chuva.
      synonyms: [cinzento, gris]
    residuo:
      class: s.f.
      text: Pó que sobra de algo que queimou até o fim.
      example: De manhã só restavam as cinzas da fogueira.
  family: [acinzentado, cinzeiro]
  broader: [cor]
  associated: [chumbo, grafite, cimento, fumaça, nublado, grisalho, brasa, fogueira]
  expression: [renascer das cinzas, quarta-feira de cinzas]
dourado:
  senses:
    cor:
      class: adj.
      text: Que tem a cor amarela e brilhante do ouro.
      example: Frite a cebola até ela ficar dourada.
      synonyms: [áureo]
    feliz:
      class: adj.
      labels: [figurative]
      text: Diz-se de uma época de muita felicidade ou de muito sucesso.
      example: Minha avó cantou nos anos dourados do rádio.
      synonyms: [áureo, glorioso]
    peixe:
      class: s.m.
      text: Peixe grande de rio, de escamas amarelas, famoso por saltar quando é fisgado.
      example: O pescador lutou meia hora com um dourado de dez quilos.
  family: [ouro, dourar, douração]
  broader: [cor]
  associated: [prateado, amarelo, brilho, sol, joia, medalha, trigo, mel]
  expression: [anos dourados, sonho dourado]
colorido:
  senses:
    cores:
      class: adj.
      text: Que tem muitas cores, ou outras além do preto e do branco.
      example: A rua estava enfeitada com bandeirinhas coloridas.
      synonyms: [multicolorido, multicor, policromático]
      antonyms: [incolor, monocromático, descolorido]
    vivacidade:
      class: s.m.
      labels: [figurative]
      text: Graça e vida que tornam algo mais interessante.
      example: O sotaque do narrador dá um colorido especial à história.
      synonyms: [vivacidade, brilho, graça]
  family: [cor, colorir, coloração, descolorir]
  associated: [arco-íris, estampado, aquarela, confete, carnaval, arara, tinta, vibrante]
  expression: [amizade colorida]
claro:
  senses:
    iluminado:
      class: adj.
      text: Que tem ou recebe muita luz.
      example: No verão, às sete da noite ainda está claro.
      synonyms: [iluminado, luminoso]
      antonyms: [escuro, sombrio]
    compreensivel:
      class: adj.
      text: Fácil de entender, que não deixa dúvida.
      example: As regras do jogo são bem claras.
      synonyms: [compreensível, evidente, nítido, explícito, inteligível]
      antonyms: [confuso, obscuro, ambíguo, vago]
    concordancia:
      class: interj.
      text: Serve para concordar ou dizer que sim sem nenhuma hesitação.
      example: Claro, pode usar meu carregador!
      synonyms: [lógico, com certeza, sem dúvida]
    tom:
      class: adj.
      text: De cor suave, mais próxima do branco que do preto.
      example: Roupa clara esquenta menos no sol.
      antonyms: [escuro]
  family: [claridade, clareza, clarear, clarão, esclarecer, claramente, clareira]
  associated: [luz, dia, sol, branco, transparente]
  expression: [passar a noite em claro, deixar claro, às claras]
escuro:
  senses:
    sem-luz:
      class: adj.
      text: Que tem pouca ou nenhuma luz.
      example: Evito passar por aquela rua escura.
      synonyms: [sombrio, obscuro, tenebroso]
      antonyms: [claro, iluminado, luminoso]
    tom:
      class: adj.
      text: De cor carregada, mais próxima do preto que do branco.
      example: Ele foi ao casamento de terno escuro.
      antonyms: [claro]
    escuridao:
      class: s.m.
      text: Falta de luz, ou lugar onde não se enxerga nada.
      example: Meu caçula ainda tem medo do escuro.
      synonyms: [escuridão, breu, trevas]
      antonyms: [claridade, luz]
  family: [escurecer, escurecimento, obscuridade]
  associated: [noite, sombra, penumbra, preto, caverna, apagão, lanterna]
  expression: [tiro no escuro, às escuras, óculos escuros]
brilhante:
  senses:
    luz:
      class: adj.
      text: Que solta ou reflete muita luz.
      example: Aquele ponto brilhante perto da lua é um planeta.
      synonyms: [reluzente, cintilante, luminoso, resplandecente, lustroso]
      antonyms: [fosco, opaco, apagado, baço]
    talentoso:
      class: adj.
      labels: [figurative]
      text: Que se destaca pela inteligência ou pelo talento.
      example: A advogada fez uma defesa brilhante.
      synonyms: [genial, notável, magistral, excepcional]
      antonyms: [medíocre]
    diamante:
      class: s.m.
      text: Diamante lapidado com muitas faces, usado em joias.
      example: Herdou da madrinha um anel de brilhantes.
  family: [brilho, brilhar, brilhantismo, abrilhantar, brilhantina]
  associated: [estrela, luz, diamante, ouro, purpurina, verniz, ofuscar]
grande:
  senses:
    tamanho:
      class: adj.
      text: De tamanho, quantidade ou intensidade acima do comum.
      example: Precisamos de uma mesa grande para caber a família toda.
      synonyms: [amplo, vasto, extenso, volumoso, graúdo, enorme]
      antonyms: [pequeno, miúdo, minúsculo, diminuto]
    notavel:
      class: adj.
      text: Que se destaca pelo valor, pelo talento ou pela importância.
      example: Ela foi uma grande professora.
      synonyms: [notável, ilustre, eminente, excelente]
      antonyms: [medíocre, insignificante]
    crescido:
      class: adj.
      text: Que já cresceu ou já chegou à idade adulta.
      example: Quando eu for grande, quero ser bombeira.
      synonyms: [crescido, adulto]
      antonyms: [pequeno]
  family: [grandeza, grandioso, engrandecer, grandalhão, grandiosidade]
  associated: [tamanho, maior, gigante, alto, largo, crescer, elefante]
  expression: [gente grande, olho grande, sorte grande]
pequeno:
  senses:
    tamanho:
      class: adj.
      text: De tamanho ou quantidade abaixo do comum.
      example: Moro num apartamento pequeno, mas bem arejado.
      synonyms: [miúdo, diminuto, reduzido, minúsculo]
      antonyms: [grande, enorme, imenso, amplo]
    crianca:
      class: adj.
      text: Que ainda é criança.
      example: Quando eu era pequena, passava as férias no sítio.
      synonyms: [novo]
      antonyms: [grande, crescido, adulto]
    sem-importancia:
      class: adj.
      text: Que tem pouca importância ou pouca gravidade.
      example: Houve um pequeno engano na conta.
      synonyms: [ligeiro, leve, insignificante]
      antonyms: [grave, sério]
  family: [pequenez, apequenar, pequenada]
  associated: [tamanho, menor, mínimo, miniatura, baixo, curto, formiga, grão, encolher]
  expression: [pequena área, pensar pequeno]
maior:
  vowel: open
  senses:
    tamanho:
      class: adj.
      text: Que passa outro em tamanho, número, intensidade ou importância.
      example: Você tem esse tênis num número maior?
      synonyms: [superior]
      antonyms: [menor, inferior]
    adulto:
      class: s.2g.
      text: Pessoa que já passou de certa idade, em especial a de responder pelos próprios atos.
      example: A entrada só é permitida para maiores de dezoito anos.
      antonyms: [menor]
    enfase:
      class: adj.
      labels: [informal, brazil]
      text: Reforça o que se diz de alguém ou de algo, com o sentido de “muito grande”.
      example: Leva um casaco, que está o maior frio lá fora.
      synonyms: [baita, tremendo]
  family: [maioria, maioridade, maioral, majoritário, majorar]
  associated: [grande, máximo, tamanho, aumentar, comparação, recorde]
  expression: [maior de idade, força maior]
menor:
  vowel: open
  senses:
    tamanho:
      class: adj.
      text: Que fica abaixo de outro em tamanho, número, intensidade ou importância.
      example: Vamos para a outra fila, que está menor.
      synonyms: [inferior]
      antonyms: [maior, superior]
    minimo:
      class: adj.
      text: Em frases negativas, indica que não há nem um pouco de algo.
      example: Não faço a menor ideia de onde deixei a chave.
      synonyms: [mínimo]
    idade:
      class: s.2g.
      text: Pessoa que ainda não fez dezoito anos.
      example: Menores só entram acompanhados dos pais.
      antonyms: [maior, adulto]
  family: [minoria, menoridade, minoritário, minorar, pormenor]
  associated: [pequeno, menos, tamanho, diminuir, caçula, comparação]
  expression: [menor de idade, trajes menores]
enorme:
  vowel: open
  senses:
    tamanho:
      class: adj.
      text: Muito grande, bem além do tamanho que se espera.
      example: Tem um buraco enorme no meio da rua.
      synonyms: [imenso, gigantesco, gigante, colossal, descomunal, monumental]
      antonyms: [minúsculo, pequeno, diminuto]
    intensidade:
      class: adj.
      text: Muito forte ou de muita importância.
      example: Senti um alívio enorme quando ela ligou.
      synonyms: [imenso, tremendo, profundo]
      antonyms: [mínimo, ínfimo, insignificante]
  family: [enormidade, enormemente]
  associated: [grande, tamanho, baleia, montanha, oceano, vastidão, exagero]
alto:
  senses:
    altura:
      class: adj.
      text: Que mede muito da base ao topo, ou que fica longe do chão.
      example: Você, que é alto, pega aquela lata para mim?
      synonyms: [elevado]
      antonyms: [baixo]
    som:
      class: adj.
      text: Diz-se do som forte, que se ouve de longe.
      example: A música alta do vizinho não me deixou dormir.
      synonyms: [forte, ruidoso, estrondoso]
      antonyms: [baixo, fraco]
    valor:
      class: adj.
      text: De valor, grau ou intensidade acima do normal.
      example: O menino passou a noite com febre alta.
      synonyms: [elevado, intenso]
      antonyms: [baixo, reduzido]
    topo:
      class: s.m.
      text: A parte que fica mais em cima.
      example: Do alto do morro dá para ver a cidade inteira.
      synonyms: [topo, cume, cimo]
      antonyms: [base, sopé]
    embriagado:
      class: adj.
      labels: [informal]
      text: Um pouco bêbado.
      example: Com duas taças de vinho ela já fica meio alta.
      synonyms: [alegre, tocado]
  family: [altura, altitude, alteza, altivo, planalto, alto-falante]
  associated: [estatura, torre, montanha, girafa, prédio, subir]
  expression: [altos e baixos, por alto, em alto e bom som]
baixo:
  senses:
    altura:
      class: adj.
      text: Que tem pouca altura ou fica perto do chão.
      example: O muro é tão baixo que o cachorro pula.
      antonyms: [alto, elevado]
    valor:
      class: adj.
      text: De valor, grau ou intensidade menor que o normal.
      example: No fim da feira os preços ficam mais baixos.
      synonyms: [reduzido, pequeno, módico]
      antonyms: [alto, elevado]
    som:
      class: adv.
      text: Com pouco volume de voz ou de som.
      example: Fale baixo, que o bebê acabou de dormir.
      antonyms: [alto]
    desprezivel:
      class: adj.
      labels: [figurative]
      text: Que mostra falta de caráter e merece desprezo.
      example: Espalhar o segredo dela foi uma atitude muito baixa.
      synonyms: [vil, desprezível, indigno, mesquinho]
      antonyms: [nobre, digno]
    instrumento:
      class: s.m.
      labels: [music]
      text: Instrumento de cordas grossas que faz as notas graves de uma banda.
      example: Minha irmã toca baixo num grupo de forró.
      synonyms: [contrabaixo]
  family: [baixar, abaixar, abaixo, embaixo, rebaixar, baixada, baixaria, baixeza]
  associated: [altura, estatura, chão, rasteiro, descer]
  expression: [golpe baixo, estar por baixo, altos e baixos]
longo:
  senses:
    duracao:
      class: adj.
      text: Que dura muito tempo.
      example: Foi um dia longo, só quero um banho e cama.
      synonyms: [demorado, prolongado, duradouro]
      antonyms: [curto, breve, rápido]
    comprimento:
      class: adj.
      text: Que mede muito de uma ponta à outra.
      example: A garça tem pernas longas e finas.
      synonyms: [comprido, extenso, alongado]
      antonyms: [curto]
  family: [alongar, prolongar, alongamento, delonga, longevidade, longa-metragem]
  associated: [comprimento, duração, distância, estrada, espera, interminável]
  expression: [ao longo de, a longo prazo, de longa data]
curto:
  senses:
    comprimento:
      class: adj.
      text: Que mede pouco de uma ponta à outra.
      example: O menino cresceu e as calças ficaram curtas.
      antonyms: [comprido, longo, extenso]
    duracao:
      class: adj.
      text: Que dura pouco tempo.
      example: As férias sempre parecem curtas demais.
      synonyms: [breve, rápido, passageiro]
      antonyms: [longo, demorado, prolongado]
    escasso:
      class: adj.
      labels: [informal]
      text: Que mal dá para o que é preciso.
      example: Este mês o dinheiro está curto.
      synonyms: [escasso, apertado, contado]
      antonyms: [farto, abundante]
    circuito:
      class: s.m.
      labels: [informal]
      text: Falha elétrica causada pelo contato entre fios que deviam estar separados.
      example: O chuveiro deu um curto e a casa ficou sem luz.
      synonyms: [curto-circuito]
  family: [encurtar, encurtamento, curta-metragem]
  associated: [comprimento, pequeno, atalho, resumo, cortar, conciso]
  expression: [curto e grosso, pavio curto, a curto prazo, memória curta]
largo:
  senses:
    amplo:
      class: adj.
      text: Que mede muito de um lado ao outro.
      example: Ali o rio é tão largo que não se vê a outra margem.
      synonyms: [amplo, espaçoso, vasto]
      antonyms: [estreito]
    folgado:
      class: adj.
      text: Diz-se da roupa ou do calçado que sobra no corpo.
      example: Gosto de dormir de camiseta larga.
      synonyms: [folgado, frouxo, solto]
      antonyms: [apertado, justo]
    praca:
      class: s.m.
      text: Espaço aberto na cidade, parecido com uma praça, onde ruas se encontram.
      example: A quermesse vai ser no largo da igreja.
      synonyms: [praça]
  family: [largura, alargar, alargamento, largueza]
  associated: [avenida, espaço, medida, comprido, grande, ombro]
  expression: [a passos largos, em larga escala, passar ao largo, ter as costas largas]
estreito:
  senses:
    apertado:
      class: adj.
      text: Que mede pouco de um lado ao outro.
      example: O sofá não passou pelo corredor estreito.
      synonyms: [apertado, fino]
      antonyms: [largo, amplo, espaçoso]
    intimo:
      class: adj.
      labels: [figurative]
      text: Diz-se de uma ligação muito próxima e forte.
      example: Existe uma relação estreita entre sono e memória.
      synonyms: [íntimo, próximo]
      antonyms: [distante]
    canal:
      class: s.m.
      labels: [geography]
      text: Faixa apertada de água, entre duas terras, que liga dois mares.
      example: O navio cruzou o estreito ao amanhecer.
  family: [estreitar, estreiteza, estreitamento]
  associated: [largura, beco, viela, corredor, fresta, funil, gargalo, passagem]
grosso:
  vowel: closed
  senses:
    espesso:
      class: adj.
      text: Que tem muita espessura ou mede muito ao redor.
      example: Pegue o cobertor mais grosso, que vai esfriar.
      synonyms: [espesso, volumoso]
      antonyms: [fino, delgado]
    rude:
      class: adj.
      labels: [informal]
      text: Que trata os outros sem educação.
      example: Desculpa, fui grosso com você ontem.
      synonyms: [grosseiro, rude, mal-educado, ríspido, estúpido]
      antonyms: [educado, gentil, delicado]
    denso:
      class: adj.
      text: Diz-se do líquido encorpado, que escorre devagar.
      example: Deixe o feijão ferver até o caldo ficar grosso.
      synonyms: [denso, encorpado, consistente]
      antonyms: [ralo, aguado]
    voz:
      class: adj.
      text: Diz-se da voz de som grave.
      example: Aos quinze anos ele já tinha a voz grossa do pai.
      synonyms: [grave]
      antonyms: [fino, agudo]
  family: [grossura, engrossar, grosseria]
  associated: [espessura, tronco, corda, casca, largo]
  expression: [fazer vista grossa, curto e grosso, sal grosso, chumbo grosso, falar grosso]
fino:
  senses:
    delgado:
      class: adj.
      text: Que tem pouca espessura ou pouca largura.
      example: Corte a couve em tiras bem finas.
      synonyms: [delgado, estreito]
      antonyms: [grosso, espesso]
    elegante:
      class: adj.
      text: Que mostra bom gosto, boa educação ou alta qualidade.
      example: Ele nos levou a um restaurante muito fino.
      synonyms: [elegante, refinado, requintado, chique, sofisticado]
      antonyms: [grosseiro, vulgar, cafona]
    agudo:
      class: adj.
      text: Diz-se da voz ou do som agudo.
      example: Ela faz uma voz fina para falar com o gato.
      synonyms: [agudo]
      antonyms: [grosso, grave]
    cerveja:
      class: s.m.
      labels: [informal, portugal]
      text: Cerveja de pressão servida em copo alto e estreito.
      example: Pedimos dois finos e um prato de tremoços.
      synonyms: [chope, imperial]
  family: [afinar, finura, fineza, refinar, grã-fino]
  associated: [espessura, fio, agulha, papel, fatia, delicado]
  expression: [gente fina, malha fina, fina flor]
gordo:
  vowel: closed
  senses:
    corpo:
      class: adj.
      text: Que tem o corpo volumoso, com bastante peso para a sua altura.
      example: Um gato gordo dormia em cima do balcão.
      synonyms: [corpulento, obeso, rechonchudo]
      antonyms: [magro, esguio]
    alimento:
      class: adj.
      text: Diz-se do alimento que tem muito óleo, banha ou nata.
      example: O cupim é uma carne gorda e macia.
      synonyms: [gorduroso]
      antonyms: [magro]
    quantia:
      class: adj.
      labels: [figurative]
      text: Diz-se de uma quantia alta de dinheiro.
      example: O turista deixou uma gorjeta gorda.
      synonyms: [polpudo, generoso, vultoso]
      antonyms: [magro, minguado]
  family: [gordura, engordar, engorda, engordurar]
  associated: [peso, corpo, balança, obesidade, caloria]
  expression: [olho gordo, vacas gordas, terça-feira gorda]
magro:
  senses:
    corpo:
      class: adj.
      text: Que tem o corpo fino, com pouca gordura.
      example: O cachorro chegou magro ao abrigo, mas já se recuperou.
      synonyms: [esguio, delgado, franzino, esbelto]
      antonyms: [gordo, obeso, corpulento]
    alimento:
      class: adj.
      text: Diz-se do alimento que tem pouca ou nenhuma gordura.
      example: A nutricionista recomendou carnes magras.
      antonyms: [gordo, gorduroso]
    escasso:
      class: adj.
      labels: [figurative]
      text: Que fica abaixo do que se queria em quantidade ou valor.
      example: O time se classificou com uma vitória magra, por um a zero.
      synonyms: [minguado, escasso, parco, modesto]
      antonyms: [farto, gordo]
  family: [magreza, emagrecer, emagrecimento]
  associated: [peso, corpo, dieta, balança, fino, leve]
  expression: [vacas magras]
pesado:
  senses:
    peso:
      class: adj.
      text: Que tem muitos quilos e é difícil de levantar ou carregar.
      example: Me ajuda aqui, que a mala está pesada.
      antonyms: [leve]
    cansativo:
      class: adj.
      text: Que exige muito esforço.
      example: O treino de hoje foi pesado.
      synonyms: [árduo, puxado, cansativo, exaustivo]
      antonyms: [leve, suave, fácil]
    tenso:
      class: adj.
      labels: [figurative]
      text: Que causa mal-estar por ser tenso, triste ou chocante.
      example: Depois da discussão, o clima ficou pesado.
      synonyms: [tenso, carregado, opressivo]
      antonyms: [leve, descontraído]
    indigesto:
      class: adj.
      text: Diz-se da comida difícil de digerir.
      example: Feijoada é muito pesada para o jantar.
      synonyms: [indigesto]
      antonyms: [leve]
  family: [peso, pesar, pesagem, peso-pesado]
  associated: [chumbo, carga, fardo, tonelada, balança, carregar]
  expression: [pegar pesado, sono pesado, consciência pesada, da pesada]
leve:
  vowel: open
  senses:
    peso:
      class: adj.
      text: Que pesa pouco e é fácil de carregar.
      example: A bicicleta é tão leve que subo a escada com ela no ombro.
      antonyms: [pesado]
    fraco:
      class: adj.
      text: De pouca força ou pouca gravidade.
      example: O motorista sofreu apenas ferimentos leves.
      synonyms: [ligeiro, brando, suave, superficial]
      antonyms: [grave, forte, intenso]
    despreocupado:
      class: adj.
      labels: [figurative]
      text: Livre de tensão e de preocupações.
      example: Saí da conversa me sentindo mais leve.
      synonyms: [aliviado, despreocupado, descontraído]
      antonyms: [tenso, pesado]
    comida:
      class: adj.
      text: Diz-se da comida fácil de digerir.
      example: À noite prefiro uma sopa leve.
      antonyms: [pesado, indigesto]
  family: [leveza, levemente]
  associated: [pena, pluma, algodão, ar, brisa, balão, flutuar, peso]
  expression: [pegar leve, de leve, sono leve]
profundo:
  senses:
    fundo:
      class: adj.
      text: Que desce ou entra muito além da superfície.
      example: Esse peixe só vive em águas profundas.
      synonyms: [fundo]
      antonyms: [raso, superficial]
    intenso:
      class: adj.
      text: Muito forte e difícil de abalar.
      example: Tenho um respeito profundo por quem ensina.
      synonyms: [intenso, imenso, entranhado]
      antonyms: [leve, ligeiro]
    reflexivo:
      class: adj.
      labels: [figurative]
      text: Que vai além das aparências e faz pensar.
      example: Criança às vezes faz perguntas muito profundas.
      synonyms: [denso, penetrante]
      antonyms: [superficial, raso, banal]
  family: [profundidade, profundeza, aprofundar, profundamente]
  associated: [abismo, poço, oceano, buraco, mergulho, raiz, abissal]
  expression: [sono profundo]
redondo:
  senses:
    forma:
      class: adj.
      text: Que tem forma de círculo ou de bola.
      example: A lua nasceu redonda e alaranjada.
      synonyms: [circular, esférico]
    numero:
      class: adj.
      text: Diz-se do número ou valor sem frações, em geral terminado em zero.
      example: Faço por cem reais, para a conta ficar redonda.
      antonyms: [quebrado]
    bem-feito:
      class: adj.
      labels: [informal]
      text: Bem resolvido, sem nada para ajustar.
      example: Depois da terceira revisão, o roteiro ficou redondo.
      synonyms: [perfeito, impecável]
  family: [arredondar, arredondado, redondeza, redondamente]
  associated: [círculo, bola, esfera, roda, oval, quadrado, curva, forma]
  expression: [número redondo]
cheio:
  senses:
    lotado:
      class: adj.
      text: Que contém tudo o que cabe, sem espaço para mais.
      example: O ônibus passou tão cheio que nem parou.
      synonyms: [lotado, repleto, abarrotado, apinhado, completo]
      antonyms: [vazio]
    abundante:
      class: adj.
      text: Que tem algo em grande quantidade.
      example: Ela voltou da viagem cheia de ideias.
      synonyms: [repleto, carregado, pleno]
      antonyms: [desprovido, carente]
    farto:
      class: adj.
      labels: [informal]
      text: Que perdeu a paciência e não aguenta mais.
      example: Já estou cheio das suas desculpas.
      synonyms: [farto, cansado, saturado]
    saciado:
      class: adj.
      labels: [informal]
      text: Que comeu até não querer mais.
      example: Não quero sobremesa, estou cheia.
      synonyms: [satisfeito, saciado, empanturrado]
      antonyms: [faminto]
  family: [encher, enchente, preencher, recheio]
  associated: [transbordar, lotação, capacidade, multidão, copo]
  expression: [em cheio, lua cheia, de mão cheia, prato cheio]
vazio:
  senses:
    sem-conteudo:
      class: adj.
      text: Que não tem nada ou ninguém dentro.
      example: Quem guardou a garrafa vazia na geladeira?
      synonyms: [desocupado, vago, oco, deserto]
      antonyms: [cheio, lotado, repleto, ocupado]
    sem-valor:
      class: adj.
      labels: [figurative]
      text: Que não tem sentido nem valor de verdade.
      example: O bairro está cansado de promessas vazias.
      synonyms: [vão, oco, fútil]
    falta:
      class: s.m.
      labels: [figurative]
      text: Sensação de que falta algo ou alguém importante.
      example: Quando os filhos saíram de casa, ficou um vazio enorme.
      synonyms: [vácuo, lacuna, buraco]
  family: [esvaziar, esvaziamento]
  associated: [nada, ausência, espaço, eco, silêncio, solidão, zero]
  expression: [de mãos vazias, ninho vazio, de barriga vazia]
quente:
  senses:
    temperatura:
      class: adj.
      text: Que tem temperatura alta.
      example: Cuidado, a panela ainda está quente.
      synonyms: [aquecido, cálido, escaldante, ardente]
      antonyms: [frio, gelado, gélido]
    agasalho:
      class: adj.
      text: Que guarda o calor do corpo e protege do frio.
      example: Leve uma blusa bem quente para a serra.
      antonyms: [fresco]
    confiavel:
      class: adj.
      labels: [informal]
      text: Diz-se da informação recente e de fonte segura.
      example: A repórter recebeu uma dica quente sobre o caso.
      synonyms: [confiável, seguro]
      antonyms: [furado, falso]
  family: [esquentar, quentura, requentar, quentão, quentinha]
  associated: [calor, fogo, sol, verão, forno, morno, ferver, temperatura]
  expression: [de cabeça quente, pôr panos quentes, batata quente]
fresco:
  vowel: closed
  senses:
    temperatura:
      class: adj.
      text: Um pouco frio, de um jeito agradável.
      example: No fim da tarde sopra um vento fresco do mar.
      synonyms: [ameno, refrescante]
      antonyms: [quente, abafado]
    recente:
      class: adj.
      text: Que foi feito, colhido ou pescado há pouco tempo.
      example: Às seis horas sai pão fresco na padaria.
      synonyms: [novo, recente]
      antonyms: [velho, passado, amanhecido]
    exigente:
      class: adj.
      labels: [informal, brazil]
      text: Cheio de manias, que reclama de qualquer coisinha.
      example: Meu gato é fresco e só bebe água da torneira.
      synonyms: [enjoado, exigente, melindroso]
  family: [frescor, refrescar, refresco, frescura]
  associated: [brisa, sombra, orvalho, hortelã, arejado, frio]
  expression: [sombra e água fresca, de cabeça fresca, tinta fresca]
seco:
  vowel: closed
  senses:
    sem-agua:
      class: adj.
      text: Que não tem água nem umidade.
      example: Pode recolher a roupa, que já está seca.
      synonyms: [enxuto, ressecado, árido, desidratado]
      antonyms: [molhado, úmido, encharcado]
    rispido:
      class: adj.
      labels: [figurative]
      text: De poucas palavras e nenhum carinho.
      example: Ele respondeu com um “não” seco e desligou.
      synonyms: [frio, ríspido, lacônico]
      antonyms: [caloroso, afetuoso, carinhoso]
    vinho:
      class: adj.
      text: Diz-se do vinho que quase não tem açúcar.
      example: O risoto leva meia xícara de vinho branco seco.
      antonyms: [suave, doce]
    desejoso:
      class: adj.
      labels: [informal, brazil]
      text: Com muita vontade de algo.
      example: Estou seco por um banho de mar.
      synonyms: [louco, doido, ávido]
  family: [secar, seca, secura, secador, ressecar, sequeiro]
  associated: [deserto, sertão, estiagem, sede, toalha, poeira]
  expression: [engolir em seco, lavar a seco, lei seca]
molhado:
  senses:
    agua:
      class: adj.
      text: Coberto ou embebido de água ou de outro líquido.
      example: Não deixe a toalha molhada em cima da cama.
      synonyms: [úmido, encharcado, ensopado]
      antonyms: [seco, enxuto]
  family: [molhar, molho, molhadela]
  associated: [água, chuva, banho, suor, poça, toalha, pingar, escorregadio]
  expression: [chover no molhado, secos e molhados]
duro:
  senses:
    rigido:
      class: adj.
      text: Que não cede quando é apertado e é difícil de amassar, cortar ou furar.
      example: O pão de anteontem está duro como pedra.
      synonyms: [rígido, rijo, firme, sólido]
      antonyms: [mole, macio, tenro, fofo]
    dificil:
      class: adj.
      text: Que custa muito esforço ou sofrimento.
      example: É duro acordar às cinco todo dia.
      synonyms: [difícil, árduo, penoso]
      antonyms: [fácil, mole]
    severo:
      class: adj.
      text: Que trata os outros com rigor e sem pena.
      example: Acho que você foi dura demais com ele.
      synonyms: [severo, rigoroso, implacável]
      antonyms: [brando, tolerante]
    sem-dinheiro:
      class: adj.
      labels: [informal, brazil]
      text: Que está sem dinheiro nenhum.
      example: Não vou ao cinema porque estou duro até o dia cinco.
      synonyms: [liso, quebrado]
      antonyms: [endinheirado, abonado]
  family: [dureza, endurecer, durão, duramente, pão-duro, dedo-duro]
  associated: [pedra, ferro, aço, diamante, osso, resistente]
  expression: [dar duro, osso duro de roer, duro na queda, a duras penas]
mole:
  vowel: open
  senses:
    macio:
      class: adj.
      text: Que cede ou perde a forma quando é apertado.
      example: A manteiga ficou mole fora da geladeira.
      synonyms: [macio, tenro, flácido, maleável]
      antonyms: [duro, rígido, firme]
    sem-energia:
      class: adj.
      text: Sem força nem disposição.
      example: Esse calor deixa a gente mole.
      synonyms: [fraco, lânguido, indolente, prostrado]
      antonyms: [disposto, ativo, enérgico]
    facil:
      class: adj.
      labels: [informal, brazil]
      text: Que não dá trabalho nenhum.
      example: Criar três filhos não é mole.
      synonyms: [fácil, simples]
      antonyms: [difícil, duro]
  family: [moleza, amolecer, molenga, moleira]
  associated: [gelatina, pudim, mingau, massa, lama, derreter]
  expression: [dar mole, fazer corpo mole, conversa mole, coração mole]
macio:
  senses:
    toque:
      class: adj.
      text: Agradável de tocar, por ser fofo ou não ter aspereza.
      example: O pelo do coelho é muito macio.
      synonyms: [fofo, suave, sedoso, aveludado]
      antonyms: [áspero, duro]
    tenro:
      class: adj.
      text: Fácil de cortar e de mastigar.
      example: Cozinhe a mandioca até ficar macia.
      synonyms: [tenro, mole]
      antonyms: [duro, rijo]
  family: [maciez, amaciar, amaciante]
  associated: [algodão, veludo, seda, travesseiro, pelúcia, pele, tato, textura]
  expression: [fala macia]
limpo:
  senses:
    asseado:
      class: adj.
      text: Sem sujeira, pó ou manchas.
      example: Nada como dormir em lençóis limpos.
      synonyms: [asseado, lavado, higienizado, imaculado]
      antonyms: [sujo, imundo, encardido]
    honesto:
      class: adj.
      labels: [figurative]
      text: Sem trapaça, culpa ou dívida.
      example: Foi uma disputa limpa do começo ao fim.
      synonyms: [honesto, correto, leal]
      antonyms: [sujo, desonesto, fraudulento]
    ceu:
      class: adj.
      text: Diz-se do céu sem nuvens.
      example: Com o céu limpo, dá para ver milhares de estrelas.
      synonyms: [claro, aberto, desanuviado]
      antonyms: [nublado, encoberto]
  family: [limpar, limpeza, limpador, límpido]
  associated: [higiene, banho, sabão, faxina, lavar, cheiroso]
  expression: [passar a limpo, tirar a limpo, jogo limpo, pôr em pratos limpos]
sujo:
  senses:
    imundo:
      class: adj.
      text: Coberto de pó, lama, gordura ou manchas.
      example: A pia está cheia de louça suja.
      synonyms: [imundo, encardido, emporcalhado, manchado]
      antonyms: [limpo, asseado]
    desonesto:
      class: adj.
      labels: [figurative]
      text: Que envolve trapaça ou crime.
      example: A mansão foi comprada com dinheiro sujo.
      synonyms: [desonesto, ilícito, sórdido]
      antonyms: [limpo, honesto, lícito]
    malvisto:
      class: adj.
      labels: [informal, brazil]
      text: Que perdeu o crédito ou a confiança de alguém.
      example: Faltei ao almoço e fiquei sujo com a minha sogra.
      synonyms: [queimado, malvisto, desacreditado]
  family: [sujar, sujeira, sujidade]
  associated: [lama, poeira, lixo, mancha, graxa, poluição, lavar]
  expression: [nome sujo, jogo sujo, lavar roupa suja]
amargo:
  senses:
    sabor:
      class: adj.
      text: Que tem o gosto forte do jiló ou do café sem açúcar.
      example: O chá de boldo é amargo, mas minha avó adora.
      synonyms: [amargoso]
      antonyms: [doce]
    doloroso:
      class: adj.
      labels: [figurative]
      text: Que causa tristeza e custa a ser esquecido.
      example: Foi uma derrota amarga, no último minuto.
      synonyms: [doloroso, penoso, sofrido]
      antonyms: [doce, agradável]
    ressentido:
      class: adj.
      labels: [figurative]
      text: Que guarda mágoas e perdeu a alegria de viver.
      example: Tantas decepções fizeram dele um homem amargo.
      synonyms: [amargurado, ressentido]
  family: [amargor, amargura, amargar, amargurar]
  broader: [sabor]
  associated: [jiló, café, boldo, fel, chimarrão, remédio, azedo, paladar]
  expression: [chocolate amargo]
azedo:
  vowel: closed
  senses:
    sabor:
      class: adj.
      text: Que tem o gosto ácido do limão ou do vinagre.
      example: A laranja estava tão azeda que fiz careta.
      synonyms: [ácido, acre]
      antonyms: [doce]
    estragado:
      class: adj.
      text: Diz-se da comida que fermentou e se estragou.
      example: O feijão passou a noite no fogão e amanheceu azedo.
      synonyms: [estragado, passado]
      antonyms: [fresco]
    mal-humorado:
      class: adj.
      labels: [informal]
      text: Que está de mau humor e responde mal a todos.
      example: Nem puxe assunto, que hoje o chefe está azedo.
      synonyms: [mal-humorado, rabugento, ranzinza]
      antonyms: [bem-humorado, afável]
  family: [azedar, azedume]
  broader: [sabor]
  associated: [limão, vinagre, tamarindo, maracujá, acidez, careta, amargo, agridoce]
  expression: [polvilho azedo]
salgado:
  senses:
    sabor:
      class: adj.
      text: Que tem gosto de sal, como a água do mar, ou que levou sal demais.
      example: Errei a mão e o arroz ficou salgado.
      antonyms: [insosso, doce]
    petisco:
      class: s.m.
      text: Lanche de massa frita ou assada, como a coxinha, o pastel e a empada.
      example: Almocei um salgado e um suco na rodoviária.
      synonyms: [salgadinho]
    caro:
      class: adj.
      labels: [informal]
      text: Diz-se do preço alto demais.
      example: A pousada é linda, mas a diária é salgada.
      synonyms: [caro, alto, exorbitante]
      antonyms: [barato, camarada]
  family: [sal, salgar, salgadeira, dessalgar, salino]
  broader: [sabor]
  associated: [mar, bacalhau, charque, lágrima, tempero, sede, salmoura]
  expression: [água salgada]
intenso:
  senses:
    forte:
      class: adj.
      text: Que se mostra ou se faz sentir com muita força.
      example: A previsão é de calor intenso até domingo.
      synonyms: [forte, vigoroso, acentuado, agudo, violento]
      antonyms: [fraco, leve, suave, brando]
    movimentado:
      class: adj.
      text: Cheio de atividade ou de movimento.
      example: Tivemos uma semana intensa de ensaios.
      synonyms: [agitado, movimentado, puxado]
      antonyms: [calmo, tranquilo, parado]
    passional:
      class: adj.
      text: Diz-se de quem vive cada emoção ao máximo.
      example: Ela é intensa, ou ama ou odeia.
      synonyms: [passional, arrebatado]
      antonyms: [contido, apático]
  family: [intensidade, intensificar, intensivo, intensamente]
  associated: [força, energia, paixão, dor, calor, extremo, profundo]
puro:
  senses:
    sem-mistura:
      class: adj.
      text: Que não está misturado com nada, nem sujo nem poluído.
      example: Subimos a serra para respirar ar puro.
      synonyms: [limpo, límpido, genuíno]
      antonyms: [impuro, misturado, contaminado, adulterado]
    inocente:
      class: adj.
      text: Que não tem maldade nem malícia.
      example: Esse menino tem um coração puro.
      synonyms: [inocente, cândido, imaculado]
      antonyms: [malicioso, maldoso, impuro]
    mero:
      class: adj.
      text: Que é só aquilo e nada mais.
      example: Acertei a resposta por pura sorte.
      synonyms: [mero, simples]
  family: [pureza, purificar, impureza, depurar, purista, puro-sangue]
  associated: [água, ar, ouro, cristalino, filtro, natural]
  expression: [puro e simples, a pura verdade]
aberto:
  vowel: open
  senses:
    passagem:
      class: adj.
      text: Que deixa entrar, sair ou ver, sem nada que tampe ou tranque.
      example: Dormi com a janela aberta.
      synonyms: [escancarado, destampado, destrancado]
      antonyms: [fechado, trancado, cerrado]
    funcionando:
      class: adj.
      text: Que está funcionando ou recebendo o público.
      example: Tem alguma farmácia aberta a esta hora?
      antonyms: [fechado, encerrado]
    receptivo:
      class: adj.
      labels: [figurative]
      text: Que fala com franqueza e aceita ouvir ideias novas.
      example: Estamos abertos a sugestões.
      synonyms: [receptivo, acessível, franco]
      antonyms: [fechado, intransigente]
  family: [abrir, abertura, abertamente, entreaberto, boquiaberto]
  associated: [porta, janela, entrada, chave, livre]
  expression: [de braços abertos, em aberto, a céu aberto, livro aberto, mente aberta]
fechado:
  senses:
    passagem:
      class: adj.
      text: Com a porta, a tampa ou a passagem posta de modo que nada entre nem saia.
      example: Guarde os biscoitos num pote bem fechado.
      synonyms: [cerrado, trancado, tampado, vedado, lacrado]
      antonyms: [aberto, escancarado]
    reservado:
      class: adj.
      labels: [figurative]
      text: Que fala pouco de si e não mostra o que sente.
      example: Meu pai sempre foi um homem fechado.
      synonyms: [reservado, retraído, introvertido, calado]
      antonyms: [aberto, expansivo, comunicativo]
    nublado:
      class: adj.
      text: Diz-se do tempo com o céu coberto de nuvens escuras.
      example: Com o tempo fechado, o passeio de barco foi adiado.
      synonyms: [nublado, encoberto, carregado]
      antonyms: [aberto, ensolarado]
    combinado:
      class: interj.
      labels: [informal, brazil]
      text: Serve para confirmar que um trato está feito.
      example: Sábado às oito? Fechado!
      synonyms: [combinado, feito, fechou]
  family: [fechar, fechadura, fechamento, fecho]
  associated: [porta, cadeado, chave, tampa, tranca, abafado]
  expression: [de olhos fechados, a portas fechadas, cara fechada, corpo fechado]
inteiro:
  senses:
    todo:
      class: adj.
      text: Com todas as suas partes, do começo ao fim.
      example: Choveu o dia inteiro.
      synonyms: [todo, completo, integral]
      antonyms: [parcial, incompleto]
    intacto:
      class: adj.
      text: Que não se quebrou nem sofreu dano.
      example: O copo caiu da mesa e continuou inteiro.
      synonyms: [intacto, ileso, incólume]
      antonyms: [quebrado, partido, danificado]
    numero:
      class: adj.
      labels: [mathematics]
      text: Diz-se do número que não tem parte fracionária, seja positivo, negativo ou zero.
      example: Arredonde o resultado para o número inteiro mais próximo.
      antonyms: [fracionário]
  family: [inteiramente, inteirar, inteireza, inteiriço]
  associated: [totalidade, metade, pedaço, parte, fração, unidade]
  expression: [por inteiro, de corpo inteiro]
rápido:
  senses:
    veloz:
      class: adj.
      text: Que se move ou age com muita velocidade.
      example: O metrô é o jeito mais rápido de chegar ao centro.
      synonyms: [veloz, ligeiro, ágil, célere, acelerado]
      antonyms: [lento, vagaroso, lerdo]
    breve:
      class: adj.
      text: Que leva pouco tempo.
      example: Vou tomar um banho rápido e já desço.
      synonyms: [breve, curto, ligeiro]
      antonyms: [demorado, longo]
    depressa:
      class: adv.
      text: Em pouco tempo ou com muita velocidade.
      example: Como essas crianças crescem rápido!
      synonyms: [depressa, rapidamente, ligeiro]
      antonyms: [devagar, lentamente]
  family: [rapidez, ultrarrápido]
  associated: [velocidade, pressa, correr, raio, foguete, flecha, guepardo, instantâneo]
  expression: [rápido e rasteiro]
lento:
  senses:
    vagaroso:
      class: adj.
      text: Que se move ou acontece devagar, levando muito tempo.
      example: O trânsito está lento na saída para o litoral.
      synonyms: [vagaroso, demorado, moroso, arrastado, lerdo]
      antonyms: [rápido, veloz, ligeiro, acelerado]
    raciocinio:
      class: adj.
      text: Que demora a entender ou a reagir.
      example: Antes do café eu sou meio lenta.
      synonyms: [lerdo]
      antonyms: [ágil, esperto]
  family: [lentidão, lentamente]
  associated: [devagar, tartaruga, lesma, caracol, demora, velocidade, gradual, paciência]
  expression: [câmera lenta, marcha lenta, a passos lentos]
