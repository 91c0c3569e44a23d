lusco-fusco:
  senses:
    meia-luz:
      class: s.m.
      text: Hora de luz incerta, em que já não é dia e ainda não é noite.
      example: No lusco-fusco, as crianças ainda jogavam, adivinhando a bola pelo barulho.
      synonyms: [crepúsculo, anoitecer, noitinha]
  associated: [penumbra, arrebol, ocaso, entardecer, vulto, silhueta, pirilampo, alvorada]
alvorada:
  senses:
    amanhecer:
      class: s.f.
      text: Primeira claridade da manhã, antes de o sol aparecer.
      example: A alvorada encontrou os pescadores já longe da praia.
      synonyms: [aurora, alvorecer, amanhecer, alva, dilúculo]
      antonyms: [anoitecer, ocaso]
    toque:
      class: s.f.
      text: Toque de corneta, música ou queima de fogos que acorda as pessoas ao nascer do dia.
      example: A festa da padroeira começa às cinco, com a alvorada da banda.
  family: [alvor]
  associated: [madrugada, arrebol, orvalho, galo, gorjeio, raiar, matutino]
arrebol:
  vowel: open
  senses:
    cor-ceu:
      class: s.m.
      text: Cor avermelhada que o céu e as nuvens ganham quando o sol nasce ou se põe.
      example: O arrebol pintou de cobre os telhados da vila.
  associated: [crepúsculo, ocaso, aurora, poente, horizonte, rubor, carmim, lusco-fusco]
crepúsculo:
  senses:
    claridade:
      class: s.m.
      text: Luz suave que fica no céu depois que o sol se põe ou pouco antes de ele nascer.
      example: As garças voltam ao mangue no crepúsculo, sempre em fila.
      synonyms: [lusco-fusco]
    declinio:
      class: s.m.
      labels: [figurative]
      text: Fase final de algo que vai perdendo a força aos poucos.
      example: Gravou seu melhor disco no crepúsculo da carreira.
      synonyms: [ocaso, declínio]
      antonyms: [auge, apogeu]
  family: [crepuscular]
  associated: [arrebol, entardecer, poente, penumbra, alvorada, vespertino, horizonte]
aurora:
  vowel: open
  senses:
    amanhecer:
      class: s.f.
      text: Claridade rosada que anuncia o nascer do sol.
      example: Conversamos na varanda até a aurora apagar a última estrela.
      synonyms: [alvorada, alvorecer, amanhecer, alva]
      antonyms: [ocaso, anoitecer]
    comeco:
      class: s.f.
      labels: [figurative]
      text: Os primeiros tempos de alguma coisa.
      example: Na aurora do cinema, um pianista acompanhava cada sessão.
      synonyms: [começo, princípio, primórdio]
  associated: [arrebol, madrugada, nascente, raiar, orvalho, rosicler, horizonte]
  expression: [aurora boreal, aurora austral]
ocaso:
  senses:
    poente:
      class: s.m.
      text: Momento em que o sol desaparece no horizonte.
      example: A cidade inteira sobe a duna para aplaudir o ocaso.
      synonyms: [pôr do sol, poente]
      antonyms: [aurora, alvorada]
    declinio:
      class: s.m.
      labels: [figurative]
      text: Período em que algo perde a importância e se aproxima do fim.
      example: O computador trouxe o ocaso da máquina de escrever.
      synonyms: [declínio, decadência, crepúsculo]
      antonyms: [apogeu, auge]
  associated: [arrebol, lusco-fusco, ocidente, horizonte, entardecer, zênite, vespertino, silhueta]
penumbra:
  senses:
    meia-luz:
      class: s.f.
      text: Sombra incompleta, com luz apenas suficiente para se ver o contorno das coisas.
      example: Na penumbra da sala, só brilhavam os olhos do gato.
      synonyms: [meia-luz]
      antonyms: [claridade]
  associated: [sombra, lusco-fusco, vulto, silhueta, abajur, réstia, eclipse, bruxulear]
réstia:
  senses:
    luz:
      class: s.f.
      text: Feixe de luz que passa por uma abertura estreita.
      example: A poeira dançava na réstia de sol que entrava pelo telhado.
      synonyms: [raio, feixe]
    tranca:
      class: s.f.
      text: Trança de alhos ou cebolas, feita com as próprias hastes secas.
      example: Havia sempre uma réstia de alho pendurada ao lado do fogão.
  associated: [fresta, nesga, frincha, claraboia, veneziana, penumbra, sol, luar]
lampejo:
  vowel: closed
  senses:
    brilho:
      class: s.m.
      text: Brilho repentino, que dura só um instante.
      example: Um lampejo prateado denunciou o peixe entre as pedras.
      synonyms: [clarão, cintilação, centelha]
    ideia:
      class: s.m.
      labels: [figurative]
      text: Aparição súbita e breve de uma ideia ou de um sentimento.
      example: Num lampejo de inspiração, escreveu o refrão no guardanapo.
      synonyms: [estalo, rasgo]
  family: [lampejar, lampejante]
  associated: [relâmpago, corisco, fulgor, vislumbre, átimo, epifania, faísca]
fulgor:
  senses:
    brilho:
      class: s.m.
      labels: [literary]
      text: Brilho muito vivo e intenso.
      example: Longe da cidade, as estrelas recuperam todo o seu fulgor.
      synonyms: [resplendor, esplendor, brilho, clarão]
      antonyms: [escuridão]
  family: [fulgir, fúlgido, refulgir, fulgurante]
  associated: [lampejo, cintilar, ofuscar, reluzir, incandescente]
cintilar:
  senses:
    brilhar:
      class: v.i.
      text: Brilhar com pequenos pontos de luz que parecem piscar.
      example: O mar cintilava como se alguém tivesse derramado lantejoulas.
      synonyms: [faiscar, tremeluzir, reluzir, rutilar, coruscar]
  family: [cintilante, cintilação]
  broader: [brilhar]
  associated: [estrela, centelha, lantejoula, purpurina, pirilampo, fulgor]
bruxulear:
  senses:
    oscilar:
      class: v.i.
      text: Dar uma luz fraca e trêmula, como a de uma vela quase no fim.
      example: A lamparina bruxuleava, e as sombras dançavam na parede.
      synonyms: [tremeluzir]
  family: [bruxuleante, bruxuleio]
  broader: [brilhar]
  associated: [chama, pavio, candeeiro, lamparina, penumbra, oscilar]
tremeluzir:
  senses:
    brilhar:
      class: v.i.
      text: Brilhar de modo instável, ora mais forte, ora mais fraco.
      example: Do alto da serra, víamos a cidadezinha tremeluzir no vale.
      synonyms: [cintilar, bruxulear, lucilar]
  family: [tremeluzente, luzir, tremer, luz]
  broader: [brilhar]
  associated: [estrela, pirilampo, reflexo, lampejo]
iridescente:
  senses:
    cores:
      class: adj.
      text: Que reflete as cores do arco-íris, como uma bolha de sabão.
      example: A libélula pousou no remo e descansou as asas iridescentes.
      synonyms: [irisado, furta-cor, nacarado]
  family: [iridescência]
  associated: [madrepérola, opala, prisma, pavão, colibri, caleidoscópio, matiz, arco-íris]
furta-cor:
  vowel: closed
  senses:
    cambiante:
      class: adj.
      text: Que muda de tom conforme a luz bate.
      example: O vestido furta-cor saiu de casa verde e chegou à festa lilás.
      synonyms: [cambiante, iridescente, irisado]
  family: [cor, furtar]
  associated: [madrepérola, matiz, nuance, tafetá, colibri, reflexo, camaleão]
diáfano:
  senses:
    translucido:
      class: adj.
      text: Tão fino ou delicado que deixa a luz passar.
      example: A manhã entrava sem pedir licença pelas cortinas diáfanas.
      synonyms: [translúcido, transparente, vaporoso]
      antonyms: [opaco, espesso]
  family: [diafaneidade]
  associated: [véu, tule, organza, etéreo, tênue, bruma, cristalino]
plenilúnio:
  senses:
    lua-cheia:
      class: s.m.
      labels: [literary]
      text: Fase em que a Lua aparece redonda e toda iluminada.
      example: Em noite de plenilúnio, ninguém na ilha precisa de lanterna.
      synonyms: [lua cheia]
      antonyms: [novilúnio]
  family: [lua, pleno]
  associated: [luar, enluarado, maré, halo, serenata, minguante, firmamento]
zênite:
  senses:
    ceu:
      class: s.m.
      labels: [astronomy]
      text: Ponto do céu que fica exatamente acima da cabeça de quem observa.
      example: Com o sol no zênite, a sombra se esconde debaixo dos pés.
      antonyms: [nadir]
    auge:
      class: s.m.
      labels: [figurative]
      text: O grau mais alto a que algo ou alguém chega.
      example: A bailarina deixou os palcos no zênite da fama.
      synonyms: [auge, apogeu, ápice, píncaro]
  family: [zenital]
  associated: [firmamento, horizonte, azimute, meridiano, meio-dia, astrolábio, ocaso]
solstício:
  senses:
    data:
      class: s.m.
      labels: [astronomy]
      text: Cada um dos dois momentos do ano que trazem o dia mais longo ou a noite mais longa.
      example: No solstício de verão, jantamos no quintal ainda com sol.
  family: [sol, solsticial]
  associated: [equinócio, estação, trópico, hemisfério, zênite, efeméride]
  expression: [solstício de verão, solstício de inverno]
equinócio:
  senses:
    data:
      class: s.m.
      labels: [astronomy]
      text: Cada um dos dois momentos do ano em que o dia e a noite têm a mesma duração.
      example: O ipê nem esperou o equinócio para anunciar a primavera.
  family: [equinocial]
  associated: [solstício, primavera, outono, equador, hemisfério, zênite, translação]
orvalho:
  senses:
    gotas:
      class: s.m.
      text: Gotinhas de água que se formam sobre as plantas quando o ar esfria durante a noite.
      example: O orvalho transformou a teia de aranha num colar.
      synonyms: [sereno, rocio]
  family: [orvalhar, orvalhado]
  associated: [relento, relva, madrugada, geada, alvorada, gota, bruma]
bruma:
  senses:
    nevoa:
      class: s.f.
      text: Névoa que apaga os contornos da paisagem, comum sobre o mar.
      example: O barco saiu da bruma devagar, primeiro o mastro, depois o resto.
      synonyms: [névoa, neblina, nevoeiro, cerração]
  family: [brumoso]
  associated: [maresia, orvalho, vulto, diáfano, etéreo, garoa, farol]
mormaço:
  senses:
    calor:
      class: s.m.
      text: Calor abafado e úmido de um dia em que o sol fica atrás das nuvens.
      example: No mormaço das duas da tarde, até o ventilador girava com preguiça.
      synonyms: [abafamento, bochorno]
      antonyms: [frescor]
  family: [mormacento]
  broader: [calor]
  associated: [modorra, canícula, nublado, sesta, umidade, aragem, veranico]
aragem:
  senses:
    vento:
      class: s.f.
      text: Vento leve e fresco, que mal balança as folhas.
      example: Uma aragem com cheiro de jasmim virou a página por mim.
      synonyms: [brisa, viração, zéfiro, bafejo]
      antonyms: [ventania, vendaval]
  family: [ar, arejar]
  broader: [vento]
  associated: [frescor, farfalhar, lufada, cata-vento, alpendre, sopro]
zéfiro:
  senses:
    vento:
      class: s.m.
      labels: [literary]
      text: Vento suave e agradável.
      example: Bastou um zéfiro para o dente-de-leão se espalhar pelo jardim.
      synonyms: [brisa, aragem, viração, favônio]
      antonyms: [vendaval]
  broader: [vento]
  associated: [sopro, lufada, minuano, ciciar, ameno, bucólico, primavera]
lufada:
  senses:
    vento:
      class: s.f.
      text: Sopro de vento forte, repentino e curto.
      example: Uma lufada levou o chapéu do noivo bem na hora da foto.
      synonyms: [rajada, pé de vento]
  broader: [vento]
  associated: [ventania, aragem, redemoinho, esvoaçar, enfunar, biruta, minuano]
  expression: [lufada de ar fresco]
minuano:
  senses:
    vento:
      class: s.m.
      labels: [rio-grande-do-sul]
      text: Vento frio e seco que varre os campos do Sul no inverno.
      example: Lá fora o minuano assobiava; aqui dentro, a cuia ia de mão em mão.
  broader: [vento]
  associated: [pampa, coxilha, geada, poncho, chimarrão, tiritar, pampeiro, lufada]
bonança:
  senses:
    mar-calmo:
      class: s.f.
      text: Tempo calmo no mar, bom para navegar.
      example: As jangadas aproveitaram a bonança e saíram todas juntas.
      synonyms: [calmaria]
      antonyms: [tempestade, tormenta, borrasca, procela]
    sossego:
      class: s.f.
      labels: [figurative]
      text: Fase da vida em que há paz e nada falta.
      example: Nos anos de bonança, a família plantou o pomar.
      synonyms: [tranquilidade, prosperidade, sossego]
      antonyms: [crise]
  family: [bonançoso, abonançar]
  associated: [amainar, estiar, remanso, quietude, aragem, desanuviar]
estiar:
  senses:
    parar-chuva:
      class: v.i.
      text: Parar de chover.
      example: Mal estiou, a rua se encheu de barquinhos de papel.
      antonyms: [chover]
  family: [estiagem, estio, estiada]
  associated: [amainar, desanuviar, bonança, aguaceiro, arco-íris, poça]
veranico:
  senses:
    calor:
      class: s.m.
      text: Sequência de dias quentes e secos no meio da estação fria ou chuvosa.
      example: O veranico de maio mandou os casacos de volta para o armário.
  family: [verão, veranear, veraneio]
  associated: [estiagem, mormaço, outono, estio, canícula]
aguaceiro:
  senses:
    chuva:
      class: s.m.
      text: Chuva forte que chega de repente e passa logo.
      example: Conheceram-se debaixo de uma marquise, esperando o aguaceiro passar.
      synonyms: [toró, pancada, pé-d'água, bátega, chuvarada]
  family: [água]
  broader: [chuva]
  associated: [enxurrada, estiar, petricor, chapinhar, galocha, trovoada, beiral]
corisco:
  senses:
    faisca:
      class: s.m.
      text: Faísca elétrica que risca o céu entre as nuvens.
      example: Um corisco acendeu o sertão, e todos correram para pôr os baldes no terreiro.
      synonyms: [raio, relâmpago]
  family: [coriscar]
  associated: [trovão, ribombar, lampejo, clarão, ziguezaguear, trovoada, centelha]
cerração:
  senses:
    nevoeiro:
      class: s.f.
      text: Nevoeiro tão espesso que mal deixa ver alguns passos à frente.
      example: Da igreja, a cerração só deixou de fora o som do sino.
      synonyms: [nevoeiro, neblina, bruma, névoa]
  family: [cerrar]
  associated: [serra, garoa, vulto, orvalho, visibilidade, dissipar, geada]
relento:
  senses:
    umidade:
      class: s.m.
      text: Ar úmido da noite, que se sente quando não há teto por cima.
      example: Dormimos ao relento, contando estrelas cadentes.
      synonyms: [sereno]
  associated: [orvalho, madrugada, luar, acampamento, intempérie, andarilho, firmamento]
  expression: [ao relento]
nesga:
  vowel: closed
  senses:
    faixa:
      class: s.f.
      text: Pedaço pequeno e estreito de céu, de terra ou de qualquer espaço.
      example: Da janela da cozinha, na ponta dos pés, dá para ver uma nesga de mar.
      synonyms: [faixa, tira]
    costura:
      class: s.f.
      text: Triângulo de pano costurado numa roupa para deixá-la mais larga.
      example: Com duas nesgas, a saia ficou boa de rodar.
  associated: [fresta, réstia, frincha, vislumbre, entrever, brecha, retalho, fiapo]
halo:
  senses:
    anel:
      class: s.m.
      text: Anel de luz que às vezes aparece em volta do Sol ou da Lua.
      example: O avô viu o halo da lua e mandou tirar a roupa do varal.
      synonyms: [auréola]
    aura:
      class: s.m.
      labels: [figurative]
      text: Ar especial que parece envolver uma pessoa ou um lugar.
      example: Um halo de mistério cercava o casarão da esquina.
      synonyms: [aura]
  associated: [plenilúnio, cirro, arco-íris, resplendor, refração, luar, fulgor, eclipse]
firmamento:
  senses:
    ceu:
      class: s.m.
      labels: [literary]
      text: O céu visto como uma imensa cúpula onde ficam os astros.
      example: Deitada na grama, ela dava nomes novos a metade do firmamento.
      synonyms: [céu, abóbada celeste]
  associated: [constelação, estrela, zênite, nebulosa, plenilúnio, sideral, cosmo, astrolábio]
cirro:
  senses:
    nuvem:
      class: s.m.
      text: Nuvem branca, fina e muito alta, feita de cristais de gelo, que lembra uma pluma.
      example: Dois ou três cirros riscavam o azul, como pinceladas distraídas.
  broader: [nuvem]
  associated: [cúmulo, estrato, nimbo, halo, atmosfera, meteorologia, diáfano, nefelibata]
petricor:
  senses:
    cheiro:
      class: s.m.
      text: Cheiro que sobe da terra seca quando começa a chover.
      example: Aos primeiros pingos, abriu a janela só para sentir o petricor.
  broader: [cheiro, aroma]
  associated: [chuva, terra, aguaceiro, estiagem, garoa, maresia, olfato]
intempérie:
  senses:
    mau-tempo:
      class: s.f.
      text: Qualquer condição dura do tempo, como chuva forte, ventania ou muito frio.
      example: A casa do joão-de-barro resistiu a todas as intempéries daquele inverno.
      synonyms: [mau tempo]
      antonyms: [bonança]
  narrower: [tempestade, vendaval, nevasca, borrasca]
  associated: [abrigo, relento, granizo, aguaceiro, inclemente]
miragem:
  senses:
    imagem:
      class: s.f.
      text: Efeito da luz no ar quente que faz ver, ao longe, uma água que não existe.
      example: A poça no asfalto era miragem e fugia conforme o carro avançava.
    ilusao:
      class: s.f.
      labels: [figurative]
      text: Algo muito desejado que parece estar perto, mas não se alcança.
      example: Em março, as férias ainda são uma miragem.
      synonyms: [ilusão, quimera, fantasia]
      antonyms: [realidade]
  family: [mirar]
  broader: [ilusão de óptica]
  associated: [deserto, oásis, duna, refração, horizonte, cáfila]
nebulosa:
  vowel: open
  senses:
    nuvem:
      class: s.f.
      labels: [astronomy]
      text: Nuvem gigante de gás e poeira no espaço, onde muitas vezes nascem estrelas.
      example: No telescópio da escola, a nebulosa parecia uma gota de leite no escuro.
  family: [nebuloso, nebulosidade]
  associated: [galáxia, constelação, supernova, telescópio, sideral, firmamento, cosmo]
redemoinho:
  syllables: re.de.mo.I.nho
  senses:
    giro:
      class: s.m.
      text: Vento ou água que gira depressa, em espiral.
      example: Um redemoinho atravessou o terreiro, tirando as folhas para dançar.
      synonyms: [remoinho, rodamoinho, torvelinho, turbilhão, vórtice]
    cabelo:
      class: s.m.
      text: Ponto da cabeça em que os fios de cabelo nascem em espiral.
      example: Não há pente que convença o redemoinho desse menino.
  associated: [espiral, rodopiar, saci, lufada, poeira, correnteza, tornado, cocuruto]
cerúleo:
  senses:
    azul:
      class: adj.
      labels: [literary]
      text: Que tem o azul do céu num dia sem nuvens.
      example: A jangada sumiu devagar na imensidão cerúlea.
      synonyms: [azul-celeste, cérulo]
  broader: [azul]
  associated: [céu, firmamento, mar, anil, turquesa, safira, diáfano, horizonte]
sideral:
  senses:
    astros:
      class: adj.
      text: Que pertence às estrelas e à imensidão onde elas brilham.
      example: Deitados na grama, ficamos imaginando o silêncio sideral.
      synonyms: [astral, estelar, celeste, cósmico]
  associated: [estrela, constelação, nebulosa, galáxia, firmamento, telescópio, ano-luz, universo]
  expression: [espaço sideral]
