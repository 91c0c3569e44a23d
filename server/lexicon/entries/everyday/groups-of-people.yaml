mulher:
  vowel: open
  senses:
    pessoa:
      class: s.f.
      text: Pessoa adulta do sexo ou do gênero feminino.
      example: Ela foi a primeira mulher a comandar o hospital.
    esposa:
      class: s.f.
      text: Aquela com quem alguém é casado.
      example: Minha mulher chega de viagem amanhã.
      synonyms: [esposa, companheira]
  broader: [pessoa, ser humano, adulto]
  collective: [mulherada]
  associated: [homem, feminino, menina, moça, senhora, dama, mãe, filha, irmã, avó, gênero, feminismo, sororidade]
  expression: [mulher de negócios, mulher de fibra, direitos da mulher]
homem:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa adulta do sexo ou do gênero masculino.
      example: Um homem de chapéu perguntou por você.
      synonyms: [varão]
    humanidade:
      class: s.m.
      text: A espécie humana como um todo.
      example: O homem pisou na Lua em 1969.
      synonyms: [ser humano, humanidade]
  family: [homenzarrão, hombridade, super-homem]
  broader: [pessoa, adulto]
  associated: [mulher, masculino, menino, rapaz, senhor, cavalheiro, pai, filho, irmão, marido, gênero]
  expression: [homem de palavra, homem de negócios, homem feito, homem das cavernas]
negro:
  vowel: closed
  senses:
    pessoa:
      class: s.m.
      text: Pessoa de ascendência africana que, no Brasil, se declara preta ou parda.
      example: Os negros são mais da metade da população brasileira.
      synonyms: [afrodescendente]
    identidade:
      class: adj.
      text: Que tem ascendência africana ou diz respeito à história e à cultura de quem a tem.
      example: A mostra reúne obras de vinte artistas negras.
      synonyms: [afrodescendente, afro]
    cor:
      class: adj.
      text: Que tem a cor mais escura de todas, como o céu numa noite sem lua.
      example: Um cisne negro deslizava pelo lago.
      synonyms: [preto]
  family: [negritude]
  broader: [pessoa]
  associated: [negra, afro-brasileiro, pardo, ancestralidade, identidade, etnia, diáspora, quilombola, representatividade, igualdade racial]
  expression: [consciência negra, movimento negro, cultura negra, população negra]
indígena:
  senses:
    pessoa:
      class: s.2g.
      text: Pessoa de um dos povos que já viviam em uma terra antes da chegada dos colonizadores.
      example: Os indígenas do Brasil pertencem a centenas de povos diferentes.
      synonyms: [nativo, autóctone]
    relativo:
      class: adj.
      text: Que pertence aos povos originários de um lugar ou vem deles.
      example: A escola ensina em português e em duas línguas indígenas.
      synonyms: [originário, nativo, autóctone]
  family: [indigenista, indigenismo]
  broader: [pessoa]
  narrower: [guarani, ianomâmi, xavante, pataxó, caiapó]
  associated: [povos originários, etnia, aldeia, cacique, pajé, tupi, demarcação, ancestralidade]
  expression: [terra indígena, povos indígenas]
quilombola:
  vowel: open
  senses:
    pessoa:
      class: s.2g.
      text: Pessoa de uma comunidade formada por negros que resistiram à escravidão e por seus descendentes.
      example: Os quilombolas receberam o título da terra onde vivem há dois séculos.
    relativo:
      class: adj.
      text: Que pertence às comunidades negras nascidas da resistência à escravidão.
      example: Ela dá aula em uma escola quilombola no Maranhão.
  family: [quilombo, aquilombar]
  broader: [pessoa]
  associated: [resistência, liberdade, ancestralidade, território, afro-brasileiro, negro, tradição, memória, identidade, titulação, jongo]
  expression: [comunidade quilombola, território quilombola]
cigano:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa de um conjunto de povos com origem na Índia, que vivem em muitos países e mantêm línguas e tradições próprias.
      example: Os ciganos estão no Brasil desde o século dezesseis.
    relativo:
      class: adj.
      text: Que pertence aos povos rom, calon e sinti ou à cultura deles.
      example: O flamenco deve muito à música cigana.
      synonyms: [romani]
  broader: [pessoa]
  narrower: [rom, calon, sinti]
  associated: [cigana, etnia, comunidade, tradição, família, identidade, diáspora, flamenco, oralidade]
  expression: [povo cigano, cultura cigana, dança cigana]
judeu:
  vowel: closed
  senses:
    pessoa:
      class: s.m.
      text: Pessoa que pertence, por origem ou por religião, ao povo que descende dos antigos hebreus.
      example: Muitos judeus se reúnem em família na noite de sexta-feira.
      synonyms: [israelita]
    relativo:
      class: adj.
      text: Que faz parte do povo descendente dos hebreus ou segue a sua religião.
      example: Ela cresceu numa família judia do Recife.
      synonyms: [judaico, israelita]
  family: [judaísmo]
  broader: [pessoa]
  narrower: [sefardita, asquenaze]
  associated: [judia, hebreu, hebraico, sinagoga, rabino, torá, quipá, menorá, iídiche, diáspora, monoteísmo]
  expression: [povo judeu]
muçulmano:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa que segue o islã, religião que crê em um só Deus e tem Maomé como profeta.
      example: Durante o ramadã, os muçulmanos jejuam do amanhecer ao pôr do sol.
    relativo:
      class: adj.
      text: Que segue o islã ou tem a ver com essa religião.
      example: A comunidade muçulmana abriu a mesquita para visitas.
      synonyms: [islâmico]
  broader: [fiel, monoteísta]
  narrower: [sunita, xiita]
  associated: [muçulmana, islã, islamismo, mesquita, alcorão, ramadã, oração, jejum, peregrinação, minarete, fé, religião]
cristão:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa que crê em Jesus e segue os seus ensinamentos.
      example: A Páscoa é a festa mais importante para os cristãos.
    relativo:
      class: adj.
      text: Que tem a ver com a religião baseada na vida e nas palavras de Jesus.
      example: Ele teve uma educação cristã.
    alguem:
      class: s.m.
      labels: [informal]
      text: Qualquer pessoa, em frases de queixa ou de espanto.
      example: Não há cristão que aguente este calor.
      synonyms: [criatura, vivente]
  family: [cristianismo, cristandade, cristianizar]
  broader: [fiel, monoteísta]
  narrower: [católico, evangélico, protestante, ortodoxo]
  associated: [cristã, igreja, bíblia, evangelho, batismo, cruz, fé, oração]
evangélico:
  senses:
    pessoa:
      class: s.m.
      text: Cristão que pertence a uma igreja protestante, tradicional ou pentecostal.
      example: Católicos e evangélicos organizaram juntos a campanha do agasalho.
      synonyms: [protestante]
    relativo:
      class: adj.
      text: Que pertence às igrejas protestantes ou tem a ver com elas.
      example: Ela aprendeu a cantar no coral de uma igreja evangélica.
      synonyms: [protestante]
  family: [evangelho, evangelizar, evangelista]
  broader: [cristão]
  narrower: [pentecostal, batista, presbiteriano, metodista, luterano]
  associated: [evangélica, igreja, culto, pastor, bíblia, louvor, oração, fé]
árabe:
  senses:
    pessoa:
      class: s.2g.
      text: Pessoa de um povo do Oriente Médio e do norte da África, unido por uma língua e uma cultura em comum.
      example: Muitos árabes vieram da Síria e do Líbano para o Brasil.
    lingua:
      class: s.m.
      text: Língua falada em países como o Egito, o Líbano e o Marrocos, escrita da direita para a esquerda.
      example: Minha avó cantava para nós em árabe.
    relativo:
      class: adj.
      text: Que vem da cultura comum a países como a Síria, o Líbano e o Egito.
      example: Domingo é dia de comida árabe lá em casa.
  family: [arábico, arabesco, arabismo, arabista]
  broader: [pessoa]
  associated: [libanês, sírio, egípcio, palestino, marroquino, saudita, caligrafia, alaúde, quibe, esfirra]
  expression: [mundo árabe, pão árabe]
africano:
  senses:
    relativo:
      class: adj.
      text: Que é da África, o continente de países como Angola, Nigéria e Egito.
      example: O português é língua oficial em vários países africanos.
    pessoa:
      class: s.m.
      text: Pessoa que nasceu na África ou é cidadã de um dos seus países.
      example: Africanos de dez países estudam nesta universidade.
  family: [afro, africanidade, afrodescendente, afro-brasileiro, sul-africano]
  narrower: [angolano, moçambicano, cabo-verdiano, nigeriano, senegalês, queniano]
  associated: [africana, continente, iorubá, banto, suaíli]
  expression: [matriz africana, diáspora africana]
asiático:
  senses:
    relativo:
      class: adj.
      text: Que é da Ásia, o continente de países como China, Índia e Japão.
      example: O festival deste ano é dedicado ao cinema asiático.
    pessoa:
      class: s.m.
      text: Pessoa que nasceu na Ásia ou descende de um dos seus povos.
      example: Os asiáticos são mais da metade da população do mundo.
  family: [eurasiático]
  narrower: [chinês, japonês, indiano, coreano, vietnamita, tailandês, filipino, indonésio, paquistanês]
  associated: [asiática, continente, oriente, ascendência, imigração]
  expression: [sudeste asiático]
brasileiro:
  senses:
    relativo:
      class: adj.
      text: Que é do Brasil, o maior país da América do Sul.
      example: A música brasileira toca no mundo inteiro.
      synonyms: [brasílico]
    pessoa:
      class: s.m.
      text: Pessoa que nasceu no Brasil ou tem a nacionalidade desse país.
      example: Em qualquer canto do mundo a gente encontra um brasileiro.
  family: [brasilidade, brasileirismo, abrasileirar, afro-brasileiro]
  broader: [sul-americano, latino-americano]
  narrower: [nordestino, baiano, carioca, paulista, mineiro, gaúcho, paraense]
  associated: [brasileira, português, nacionalidade, verde-amarelo, lusófono]
baiano:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa que nasceu ou vive no estado da Bahia.
      example: Sou baiano de Ilhéus, mas moro em Salvador.
    relativo:
      class: adj.
      text: Que é da Bahia ou faz parte da sua cultura.
      example: O litoral baiano é o mais extenso do país.
  family: [baianidade]
  broader: [nordestino, brasileiro]
  narrower: [soteropolitano]
  associated: [baiana, acarajé, axé, capoeira, dendê, vatapá, berimbau, samba de roda, trio elétrico, afoxé]
  expression: [recôncavo baiano, culinária baiana]
nordestino:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa que nasceu ou vive na região do Brasil formada por nove estados, do Maranhão à Bahia.
      example: Como bom nordestino, ele espera o São João o ano inteiro.
    relativo:
      class: adj.
      text: Que é da região Nordeste do Brasil ou faz parte da sua cultura.
      example: O cordel é uma das riquezas da literatura nordestina.
  family: [nordeste]
  broader: [brasileiro]
  narrower: [baiano, pernambucano, cearense, paraibano, maranhense, potiguar, alagoano, sergipano, piauiense]
  associated: [nordestina, forró, cordel, frevo, baião, cuscuz, sertão, litoral]
carioca:
  vowel: open
  senses:
    pessoa:
      class: s.2g.
      text: Pessoa que nasceu ou vive na cidade do Rio de Janeiro.
      example: Ela é carioca, criada em Madureira.
    relativo:
      class: adj.
      text: Que é da cidade do Rio de Janeiro ou faz parte da sua cultura.
      example: Vinte anos fora e ele não perdeu o sotaque carioca.
    cafe:
      class: s.m.
      text: Café mais fraco, a que se junta um pouco de água quente.
      example: Um carioca e um pão na chapa, por favor.
  family: [carioquice]
  broader: [fluminense, brasileiro]
  associated: [samba, bossa nova, carnaval, choro, praia, calçadão, bondinho, sotaque, paulistano, sudeste]
  expression: [carioca da gema, funk carioca, feijão-carioca]
homossexual:
  senses:
    orientacao:
      class: adj.
      text: Que sente atração amorosa ou sexual por pessoas do mesmo gênero.
      example: Pessoas homossexuais podem se casar e adotar filhos no Brasil.
      synonyms: [gay]
    pessoa:
      class: s.2g.
      text: Pessoa que se apaixona e se sente atraída por outras do mesmo gênero.
      example: O livro conta a luta dos homossexuais por direitos iguais.
  family: [homossexualidade, homoafetivo, sexual]
  narrower: [lésbica]
  associated: [orientação sexual, bissexual, heterossexual, sexualidade, diversidade, amor, casal, orgulho, identidade, igualdade, respeito, arco-íris]
gay:
  syllables: none
  senses:
    pessoa:
      class: s.m.
      text: Homem que sente atração amorosa ou sexual por outros homens.
      example: O coral foi fundado por um grupo de gays e lésbicas.
      synonyms: [homossexual]
    orientacao:
      class: adj.
      text: Que sente atração por pessoas do mesmo gênero, ou que diz respeito a quem a sente.
      example: Quando contou que era gay, ganhou um abraço do pai.
      synonyms: [homossexual]
  broader: [pessoa]
  associated: [lésbica, bissexual, orientação sexual, homossexualidade, homoafetivo, diversidade, arco-íris, amor, identidade, igualdade, comunidade, respeito]
  expression: [orgulho gay, casal gay, parada gay]
lésbica:
  senses:
    pessoa:
      class: s.f.
      text: Mulher que sente atração amorosa ou sexual por outras mulheres.
      example: Minha tia é lésbica e está casada há vinte anos.
  family: [lésbico, lesbianidade]
  broader: [mulher, homossexual]
  associated: [gay, bissexual, sáfico, orientação sexual, homoafetivo, diversidade, orgulho, amor, casal, identidade, igualdade]
  expression: [visibilidade lésbica]
bissexual:
  senses:
    orientacao:
      class: adj.
      text: Que sente atração amorosa ou sexual por pessoas de mais de um gênero.
      example: Ela se descobriu bissexual depois dos trinta.
      synonyms: [bi]
    pessoa:
      class: s.2g.
      text: Pessoa que pode se apaixonar por gente de mais de um gênero.
      example: A pesquisa ouviu bissexuais de todo o país.
      synonyms: [bi]
  family: [bissexualidade, sexual]
  associated: [orientação sexual, pansexual, homossexual, heterossexual, gay, lésbica, sexualidade, diversidade, orgulho, amor, identidade, igualdade, respeito]
  expression: [visibilidade bissexual]
travesti:
  senses:
    pessoa:
      class: s.f.
      text: Pessoa registrada como do sexo masculino ao nascer, que vive uma identidade de gênero feminina e se reconhece por esse nome.
      example: Ela foi a primeira travesti a dar aula naquela universidade.
  family: [travestilidade]
  broader: [pessoa]
  associated: [identidade de gênero, trans, transgênero, transexual, feminino, nome social, transição, diversidade, visibilidade, orgulho, cidadania, dignidade, respeito, representatividade]
transexual:
  senses:
    identidade:
      class: adj.
      text: Que se identifica com um gênero diferente daquele que lhe foi atribuído ao nascer.
      example: Pessoas transexuais podem mudar o nome direto no cartório.
      synonyms: [trans, transgênero]
    pessoa:
      class: s.2g.
      text: Pessoa cujo gênero não é aquele com que foi registrada ao nascer.
      example: O ambulatório atende travestis e transexuais de todo o estado.
      synonyms: [pessoa trans]
  family: [transexualidade]
  associated: [identidade de gênero, mulher trans, homem trans, travesti, não binário, cisgênero, nome social, transição, gênero, diversidade, visibilidade, orgulho, cidadania, dignidade, respeito]
idoso:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa que já viveu muitos anos, sessenta ou mais segundo a lei brasileira.
      example: Os idosos do bairro montaram um grupo de caminhada.
      synonyms: [ancião]
      antonyms: [jovem]
    idade:
      class: adj.
      text: Que tem muitos anos de vida.
      example: Meus pais já são idosos, mas viajam mais do que eu.
      synonyms: [velho]
      antonyms: [jovem, novo, moço]
  family: [idade]
  broader: [pessoa, adulto]
  narrower: [sexagenário, octogenário, centenário]
  associated: [idosa, terceira idade, velhice, envelhecer, longevidade, aposentadoria, experiência, avô, avó, geriatra]
  expression: [pessoa idosa]
imigrante:
  senses:
    pessoa:
      class: s.2g.
      text: Pessoa que chega a um país diferente do seu para viver nele.
      example: O bairro foi fundado por imigrantes japoneses.
    relativo:
      class: adj.
      text: Que veio de outro país para ficar.
      example: A escola oferece aulas de português às famílias imigrantes.
  family: [imigrar, imigração, imigratório, migrar]
  broader: [migrante, pessoa]
  collective: [colônia]
  associated: [emigrante, estrangeiro, refugiado, visto, passaporte, naturalização, descendente, terra natal, acolhimento, recomeço]
refugiado:
  senses:
    pessoa:
      class: s.m.
      text: Pessoa que teve de deixar o seu país por causa de guerra ou perseguição e busca proteção em outro.
      example: A cidade acolheu duzentos refugiados no ano passado.
  family: [refúgio, refugiar]
  broader: [pessoa]
  associated: [refugiada, asilo, exilado, imigrante, acolhimento, abrigo, proteção, fronteira, guerra, direitos humanos, ajuda humanitária, recomeço]
  expression: [campo de refugiados, refugiado climático]
autista:
  senses:
    pessoa:
      class: s.2g.
      text: Pessoa com uma condição do desenvolvimento do cérebro que influi no modo de se comunicar, de conviver e de perceber sons, luzes e toques.
      example: O cinema faz sessões com som mais baixo, pensadas para autistas.
    relativo:
      class: adj.
      text: Que tem um modo próprio de se comunicar e de perceber o mundo, por uma condição do desenvolvimento presente desde a infância.
      example: Ela só descobriu que era autista depois de adulta.
  family: [autismo]
  broader: [pessoa, neurodivergente]
  associated: [neurodiversidade, inclusão, acessibilidade, hiperfoco, sensibilidade, comunicação, rotina, diagnóstico, apoio, autonomia, neurotípico, respeito]
  expression: [espectro autista]
