eu:
  vowel: closed
  senses:
    falante:
      class: pron.
      text: Palavra com que a pessoa que fala ou escreve se refere a si mesma.
      example: Pode deixar que eu lavo a louça.
    identidade:
      class: s.m.
      text: Aquilo que uma pessoa é por dentro e que a distingue das outras.
      example: No palco, ela mostra seu verdadeiro eu.
      synonyms: [ego, personalidade, identidade]
  associated: [me, mim, comigo, meu]
  expression: [eu lírico]
tu:
  senses:
    interlocutor:
      class: pron.
      text: Indica a pessoa com quem se fala com intimidade; é comum em Portugal e em várias regiões do Brasil.
      example: Tu vens jantar conosco hoje?
      synonyms: [você]
  associated: [te, ti, contigo, teu]
  expression: [tratar por tu]
você:
  senses:
    interlocutor:
      class: pron.
      text: Indica a pessoa com quem se fala; é o tratamento mais comum no Brasil e leva o verbo à terceira pessoa.
      example: Você quer ir ao cinema comigo?
      synonyms: [tu]
    indeterminado:
      class: pron.
      labels: [informal]
      text: Indica qualquer pessoa, quando se fala do que acontece com todo mundo.
      example: Nessa cidade, você anda duas quadras e acha uma padaria.
  associated: [senhor, senhora, seu]
ele:
  vowel: closed
  senses:
    terceira-pessoa:
      class: pron.
      text: Indica o homem, o animal ou a coisa de nome masculino de que se fala.
      example: Liguei para o meu pai, mas ele não atendeu.
  family: [dele, nele]
  associated: [ela, lhe]
ela:
  vowel: open
  senses:
    terceira-pessoa:
      class: pron.
      text: Indica a mulher, o animal ou a coisa de nome feminino de que se fala.
      example: Pergunte à vizinha, ela conhece todo mundo.
  family: [dela, nela]
  associated: [ele, lhe]
  expression: [elas por elas, aí é que são elas]
nós:
  senses:
    grupo:
      class: pron.
      text: Indica quem fala junto com outra ou outras pessoas.
      example: Nós crescemos na mesma rua.
      synonyms: [a gente]
  associated: [nosso, conosco, eu]
  expression: [cá entre nós]
meu:
  vowel: closed
  senses:
    posse:
      class: pron.
      text: Indica o que pertence ou está ligado à pessoa que fala.
      example: Alguém viu meu guarda-chuva?
    vocativo:
      class: interj.
      labels: [slang, sao-paulo]
      text: Serve para chamar a pessoa com quem se fala ou para dar ênfase ao que se diz.
      example: Meu, que trânsito é esse?
      synonyms: [cara, mano]
  associated: [eu, teu, seu, nosso]
  expression: [meu bem, ficar na minha]
seu:
  vowel: closed
  senses:
    posse:
      class: pron.
      text: Indica o que pertence à pessoa com quem se fala ou àquela de quem se fala.
      example: Você esqueceu seu casaco lá em casa.
      synonyms: [teu, dele]
    senhor:
      class: s.m.
      labels: [informal, brazil]
      text: Tratamento de respeito que se põe antes do nome ou da profissão de um homem.
      example: Bom dia, seu guarda, posso estacionar aqui?
      synonyms: [senhor]
    enfase:
      class: pron.
      labels: [informal]
      text: Reforça uma bronca ou uma provocação carinhosa dirigida a alguém.
      example: Levanta dessa cama, seu preguiçoso!
  associated: [você, meu, nosso]
isso:
  senses:
    demonstrativo:
      class: pron.
      text: Indica a coisa que está perto de quem ouve ou aquilo que acabou de ser dito.
      example: O que é isso na sua mão?
    aprovacao:
      class: interj.
      text: Confirma que alguém acertou ou está indo bem.
      example: Isso! Continue pedalando!
      synonyms: [exato, exatamente]
  family: [disso, nisso]
  associated: [isto, aquilo, esse]
  expression: [por isso, isso mesmo, é isso aí, além disso]
quem:
  senses:
    pergunta:
      class: pron.
      text: Serve para perguntar de que pessoa se trata.
      example: Quem deixou a luz acesa?
    relativo:
      class: pron.
      text: Indica uma pessoa já citada, ou qualquer pessoa que esteja em certa situação.
      example: Essa é a amiga de quem eu tanto falo.
  associated: [alguém, ninguém, qual]
  expression: [quem sabe, quem dera, quem diria, quem quer que seja]
tudo:
  senses:
    totalidade:
      class: pron.
      text: O conjunto inteiro das coisas, sem ficar nenhuma de fora.
      example: Já pus tudo na mala.
      antonyms: [nada]
    essencial:
      class: pron.
      text: Aquilo que mais importa para alguém.
      example: Os netos são tudo para ela.
    maravilhoso:
      class: adj.
      labels: [slang, brazil]
      text: Bom ou bonito demais.
      example: Amiga, esse vestido ficou tudo!
      synonyms: [maravilhoso, incrível]
  family: [todo]
  expression: [tudo bem, acima de tudo, ir com tudo, tudo ou nada]
nada:
  senses:
    coisa-nenhuma:
      class: pron.
      text: Coisa nenhuma, nem a menor que seja.
      example: Não comi nada desde cedo.
      synonyms: [coisa nenhuma, patavina, bulhufas]
      antonyms: [tudo]
    negacao:
      class: adv.
      text: De jeito nenhum, nem um pouco.
      example: A prova não foi nada fácil.
    vazio:
      class: s.m.
      text: A ausência completa de qualquer coisa.
      example: O carro quebrou no meio do nada.
      synonyms: [vazio, vácuo]
  associated: [zero, ninguém, nenhum]
  expression: [de nada, do nada, nada a ver, que nada, nada feito]
todo:
  vowel: closed
  senses:
    inteiro:
      class: adj.
      text: Sem faltar nenhuma parte.
      example: O bebê dormiu a noite toda.
      synonyms: [inteiro, completo]
    cada:
      class: pron.
      text: Indica cada um dos que formam um conjunto, sem exceção.
      example: Toda criança tem direito à escola.
      synonyms: [cada, qualquer]
      antonyms: [nenhum]
    completamente:
      class: adv.
      text: Por inteiro, de cima a baixo.
      example: Cheguei em casa todo molhado.
      synonyms: [completamente, inteiramente]
    conjunto:
      class: s.m.
      text: O conjunto formado pela união das partes.
      example: Olhe para o todo antes de criticar os detalhes.
      synonyms: [conjunto, totalidade]
      antonyms: [parte]
  family: [tudo, total]
  expression: [todo mundo, ao todo, a toda hora]
outro:
  senses:
    diferente:
      class: pron.
      text: Indica alguém ou algo diferente daquele de que se falou.
      example: Tem essa blusa em outra cor?
      synonyms: [diferente, diverso]
      antonyms: [mesmo]
    mais-um:
      class: pron.
      text: Indica mais um do mesmo tipo.
      example: O pastel estava tão bom que pedi outro.
  family: [outrem, outrora]
  expression: [outro dia, um ao outro, por outro lado, de uma hora para outra]
mesmo:
  vowel: closed
  senses:
    identico:
      class: pron.
      text: Indica que não se trata de outro, ou que não há diferença.
      example: Estudamos na mesma escola.
      synonyms: [igual, idêntico]
      antonyms: [outro, diferente]
    realmente:
      class: adv.
      text: Reforça que algo é verdade ou é exatamente como se diz.
      example: Você vai mesmo pintar o cabelo de azul?
      synonyms: [realmente, de fato]
    proprio:
      class: pron.
      text: Destaca que foi aquela pessoa, e ninguém por ela.
      example: Eu mesma troquei o pneu.
      synonyms: [próprio]
    concessao:
      class: conj.
      text: Apresenta um obstáculo que não impede o que acontece.
      example: Mesmo gripado, ele foi ao ensaio.
      synonyms: [embora, ainda que]
  family: [mesmice]
  expression: [mesmo assim, dar no mesmo, ao mesmo tempo, ficar na mesma]
que:
  senses:
    relativo:
      class: pron.
      text: Retoma uma pessoa ou coisa já citada para dizer algo mais sobre ela.
      example: Adorei o livro que você me emprestou.
      synonyms: [o qual]
    integrante:
      class: conj.
      text: Liga verbos como dizer, achar e querer à ideia dita, pensada ou desejada.
      example: Acho que vai chover.
    pergunta:
      class: pron.
      text: Abre uma pergunta sobre alguma coisa ou uma exclamação.
      example: Que horas são?
    comparacao:
      class: conj.
      text: Apresenta o segundo termo de uma comparação.
      example: O caçula já está mais alto que o pai.
  expression: [que nem, que tal, que nada]
se:
  senses:
    condicao:
      class: conj.
      text: Apresenta a condição para que algo aconteça.
      example: Se fizer sol, vamos à praia.
      synonyms: [caso, desde que, contanto que]
    reflexivo:
      class: pron.
      text: Indica que a ação volta para quem a pratica, ou que é feita de um para o outro.
      example: Os dois se abraçaram na rodoviária.
    duvida:
      class: conj.
      text: Introduz uma dúvida ou uma pergunta indireta.
      example: Não sei se tranquei a porta.
    indeterminado:
      class: pron.
      text: Permite falar de uma ação sem dizer quem a pratica.
      example: Come-se muito bem nesta cidade.
  expression: [se bem que, como se]
o:
  senses:
    artigo:
      class: art.
      text: Vem antes de um nome masculino para indicar que se fala de alguém ou de algo já conhecido.
      example: O carteiro já passou hoje?
    objeto:
      class: pron.
      text: Substitui um nome masculino como complemento do verbo, no lugar de “ele”.
      example: Procurei meu relógio, mas não o encontrei.
    demonstrativo:
      class: pron.
      text: Antes de “que”, tem sentido de “aquilo” ou “aquele”.
      example: Faça o que achar melhor.
      synonyms: [aquilo, aquele]
a:
  senses:
    artigo:
      class: art.
      text: Vem antes de um nome feminino para indicar que se fala de alguém ou de algo já conhecido.
      example: A chave está debaixo do vaso.
    preposicao:
      class: prep.
      text: Indica destino, distância, hora, modo ou quem recebe alguma coisa.
      example: Fomos a pé entregar o convite a um amigo.
    objeto:
      class: pron.
      text: Substitui um nome feminino como complemento do verbo, no lugar de “ela”.
      example: Minha prima mudou tanto que quase não a reconheci.
um:
  senses:
    artigo:
      class: art.
      text: Vem antes do nome para apresentar alguém ou algo ainda não conhecido, sem dizer qual é.
      example: Tem um gato no telhado.
      synonyms: [algum, certo]
    numero:
      class: num.
      text: O número que vem depois do zero e antes do dois.
      example: A receita leva só um ovo.
  family: [único, unidade, unir]
  associated: [primeiro]
  expression: [um por um, cada um, um ou outro]
de:
  senses:
    posse:
      class: prep.
      text: Liga uma coisa ao seu dono, ao seu autor ou àquilo a que ela pertence.
      example: De quem é esta mochila?
    origem:
      class: prep.
      text: Indica o ponto em que algo começa ou a origem que alguém tem.
      example: Saí de casa às sete.
    tipo:
      class: prep.
      text: Indica o material, o conteúdo ou o tipo que uma coisa tem.
      example: Mexa o doce com uma colher de pau.
    causa-meio:
      class: prep.
      text: Indica a causa, o meio ou o modo como algo acontece.
      example: Viemos de ônibus, tremendo de frio.
  expression: [de repente, de novo, de vez em quando]
em:
  senses:
    lugar:
      class: prep.
      text: Indica o lugar onde algo está ou acontece.
      example: Hoje vou almoçar em casa.
    tempo:
      class: prep.
      text: Indica quando algo acontece ou quanto tempo leva.
      example: As aulas começam em fevereiro.
    modo:
      class: prep.
      text: Indica o estado, a forma ou o modo de alguma coisa.
      example: Todos ouviram em silêncio.
  expression: [em vez de, em cima, em vão]
para:
  senses:
    destino:
      class: prep.
      text: Indica o lugar aonde se vai ou a pessoa a quem algo se destina.
      example: Trouxe estas flores para você.
      synonyms: [a, pra]
    finalidade:
      class: prep.
      text: Indica o objetivo de uma ação ou a utilidade de uma coisa.
      example: Estou juntando dinheiro para viajar.
      synonyms: [a fim de]
    opiniao:
      class: prep.
      text: Indica de quem é o ponto de vista.
      example: Para mim, o livro é melhor que o filme.
  expression: [para sempre, para já, para lá e para cá]
por:
  senses:
    causa:
      class: prep.
      text: Indica o motivo de alguma coisa.
      example: O jogo foi adiado por falta de luz.
      synonyms: [devido a]
    caminho:
      class: prep.
      text: Indica o lugar onde se passa ou o meio que se usa.
      example: O gato entrou por uma fresta da janela.
      synonyms: [através de, via]
    agente:
      class: prep.
      text: Indica quem fez a ação.
      example: O mural foi pintado por alunos da escola.
    medida:
      class: prep.
      text: Indica duração, preço ou troca.
      example: Alugamos a casa por uma semana.
  expression: [por favor, por enquanto, por acaso, por isso]
com:
  senses:
    companhia:
      class: prep.
      text: Indica quem ou o que está junto.
      example: Fui ao mercado com meu avô.
      antonyms: [sem]
    instrumento:
      class: prep.
      text: Indica o instrumento usado ou o modo de fazer algo.
      example: Corte o papel com a tesoura.
      antonyms: [sem]
    estado:
      class: prep.
      text: Indica o que alguém tem ou sente em certo momento.
      example: As crianças estão com sono.
      antonyms: [sem]
  family: [comigo, contigo, conosco]
  expression: [com certeza, com licença]
sem:
  senses:
    falta:
      class: prep.
      text: Indica a falta ou a ausência de alguém ou de algo.
      example: Um suco sem açúcar, por favor.
      antonyms: [com]
    negacao:
      class: prep.
      text: Antes de um verbo, indica que aquela ação não aconteceu.
      example: Ele saiu sem dizer uma palavra.
  expression: [sem querer, sem dúvida, sem graça, sem mais nem menos]
até:
  senses:
    limite:
      class: prep.
      text: Indica o ponto em que termina um caminho, um prazo ou uma quantidade.
      example: A loja fica aberta até as dez.
      antonyms: [desde]
    inclusao:
      class: adv.
      text: Inclui alguém ou algo que não se esperava.
      example: Até o vovô entrou na dança.
      synonyms: [inclusive, mesmo, também]
  expression: [até logo, até que enfim, até agora]
sobre:
  vowel: closed
  senses:
    assunto:
      class: prep.
      text: Indica o assunto de que se trata.
      example: Vimos um documentário sobre baleias.
      synonyms: [a respeito de, acerca de]
    posicao:
      class: prep.
      text: Indica que algo está em cima ou acima de outra coisa.
      example: Deixei o bilhete sobre a mesa.
      synonyms: [em cima de, acima de]
      antonyms: [sob, debaixo de]
e:
  senses:
    adicao:
      class: conj.
      text: Liga palavras ou frases, somando uma à outra.
      example: Comprei pão e queijo.
      synonyms: [mais, bem como]
    contraste:
      class: conj.
      text: Liga dois fatos quando o segundo contraria o que se esperava.
      example: Prometeu ligar e não ligou.
      synonyms: [mas]
  expression: [e aí, e daí, e olhe lá]
ou:
  senses:
    alternativa:
      class: conj.
      text: Liga possibilidades entre as quais se escolhe.
      example: Você prefere chá ou café?
    consequencia:
      class: conj.
      text: Apresenta o que vai acontecer se algo não for feito.
      example: Ande logo, ou vamos perder o ônibus.
      synonyms: [senão, do contrário]
  expression: [ou seja, ou melhor, ou vai ou racha]
mas:
  senses:
    oposicao:
      class: conj.
      text: Apresenta uma ideia que contraria ou limita a anterior.
      example: A casa é pequena, mas tem um quintal enorme.
      synonyms: [porém, contudo, todavia, entretanto, no entanto, só que]
    enfase:
      class: conj.
      text: No começo da frase, reforça o espanto ou a irritação de quem fala.
      example: Mas que bagunça é essa?
  expression: [mas também, nem mas nem meio mas]
porque:
  senses:
    causa:
      class: conj.
      text: Apresenta o motivo ou a explicação do que foi dito.
      example: Cheguei tarde porque o pneu furou.
      synonyms: [pois, já que, visto que, uma vez que, porquanto]
  family: [porquê]
  associated: [causa, motivo, razão]
  expression: [porque sim]
como:
  senses:
    modo:
      class: adv.
      text: Serve para perguntar ou dizer de que jeito algo é ou se faz.
      example: Como se abre esta lata?
    comparacao:
      class: conj.
      text: Liga duas coisas que se comparam ou apresenta um exemplo.
      example: Ela nada como um peixe.
      synonyms: [feito, que nem, tal qual]
    causa:
      class: conj.
      text: No começo da frase, apresenta o motivo do que vem depois.
      example: Como ninguém atendeu, deixei um recado.
      synonyms: [já que, visto que]
    intensidade:
      class: adv.
      text: Em exclamações, indica grande intensidade.
      example: Como você cresceu!
      synonyms: [quanto]
  expression: [como assim, como se, seja como for]
quando:
  senses:
    tempo:
      class: conj.
      text: Indica o momento em que algo acontece.
      example: Me avise quando chegar.
      synonyms: [assim que, logo que, sempre que]
    pergunta:
      class: adv.
      text: Serve para perguntar em que dia, hora ou época algo acontece.
      example: Quando começam as suas férias?
  expression: [de vez em quando, desde quando, quando muito]
