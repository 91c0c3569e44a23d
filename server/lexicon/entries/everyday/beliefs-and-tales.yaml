deus:
  vowel: closed
  senses:
    criador:
      class: s.m.
      text: Com inicial maiúscula, o ser supremo que criou tudo, segundo religiões como a cristã, a judaica e a islâmica.
      example: Toda noite ela agradece a Deus pelo dia.
      synonyms: [criador, senhor, todo-poderoso, altíssimo]
    divindade:
      class: s.m.
      text: Cada um dos seres superiores que, em muitas religiões e mitos, governam a natureza e a vida.
      example: Os gregos antigos tinham um deus para o mar e outro para a guerra.
      synonyms: [divindade, deidade]
    idolo:
      class: s.m.
      labels: [figurative]
      text: Pessoa admirada acima de todas as outras naquilo que faz.
      example: Para os fãs, ele é o deus da guitarra.
      synonyms: [ídolo]
  family: [deusa, divino, endeusar, semideus]
  collective: [panteão]
  associated: [fé, religião, oração, céu, templo, milagre, sagrado]
  expression: [graças a Deus, se Deus quiser, pelo amor de Deus, Deus me livre]
alma:
  senses:
    espirito:
      class: s.f.
      text: Parte invisível de uma pessoa, que sente e pensa e que, para muitas religiões, continua viva após a morte.
      example: Rezaram pela alma do avô.
      synonyms: [espírito]
      antonyms: [corpo, matéria]
    sentimento:
      class: s.f.
      text: Emoção verdadeira que se põe no que se faz.
      example: Ela canta com alma.
      synonyms: [sentimento, paixão, coração]
    essencia:
      class: s.f.
      labels: [figurative]
      text: Pessoa ou coisa que dá vida e sentido a algo.
      example: A bateria é a alma da escola de samba.
      synonyms: [essência, coração, âmago]
    pessoa:
      class: s.f.
      text: Uma pessoa qualquer.
      example: Não havia uma alma na rua àquela hora.
      synonyms: [pessoa, criatura, vivalma]
  family: [desalmado, anímico]
  associated: [consciência, mente, fé, céu, eternidade, imortal, reencarnação, fantasma]
  expression: [alma gêmea, alma penada, de corpo e alma, lavar a alma, vender a alma, alma do negócio]
espírito:
  senses:
    alma:
      class: s.m.
      text: Parte de uma pessoa que não é o corpo, onde estariam os pensamentos e os sentimentos.
      example: Caminhar na praia faz bem ao corpo e ao espírito.
      synonyms: [alma, mente]
      antonyms: [corpo, matéria]
    entidade:
      class: s.m.
      text: Ser sem corpo, como a alma de quem morreu, segundo muitas crenças.
      example: Contam que um espírito protege aquela mata.
      synonyms: [entidade, fantasma]
    disposicao:
      class: s.m.
      text: Modo de pensar e de sentir que marca uma pessoa, um grupo ou uma época.
      example: Minha tia tem espírito aventureiro.
      synonyms: [índole, temperamento, ânimo]
  family: [espiritual, espiritualidade, espírita, espiritismo, espirituoso]
  associated: [fé, religião, além, médium, sobrenatural]
  expression: [estado de espírito, paz de espírito, presença de espírito, espírito esportivo, espírito de porco]
inferno:
  vowel: open
  senses:
    castigo:
      class: s.m.
      text: Lugar onde, segundo várias religiões, as almas dos maus sofrem depois da morte.
      example: O quadro mostra o céu de um lado e o inferno do outro.
      antonyms: [céu, paraíso]
    tormento:
      class: s.m.
      labels: [figurative]
      text: Situação ou lugar muito difícil de aguentar.
      example: O trânsito vira um inferno quando chove.
      synonyms: [tormento, martírio, suplício, pesadelo, caos]
      antonyms: [paraíso]
  family: [infernal, infernizar]
  associated: [diabo, demônio, fogo, enxofre, pecado, castigo, purgatório, alma, treva]
  expression: [inferno astral, quinto dos infernos, de boas intenções o inferno está cheio]
anjo:
  senses:
    mensageiro:
      class: s.m.
      text: Ser do céu que, em várias religiões, leva as mensagens de Deus e costuma ser representado com asas.
      example: O teto da capela é cheio de anjos pintados.
    bondoso:
      class: s.m.
      labels: [figurative]
      text: Pessoa muito boa, ou criança muito comportada.
      example: A vizinha foi um anjo e ficou com as crianças.
      synonyms: [santo, amor]
      antonyms: [peste]
  family: [angelical, angélico]
  broader: [espírito]
  narrower: [arcanjo, querubim, serafim]
  part: [asa, auréola]
  collective: [legião, coro]
  associated: [céu, deus, proteção, harpa]
  expression: [anjo da guarda, dormir com os anjos]
fantasma:
  senses:
    assombracao:
      class: s.m.
      text: Figura de uma pessoa morta que, nas histórias e nas crenças, aparece aos vivos.
      example: Dizem que um fantasma arrasta correntes no casarão.
      synonyms: [assombração, aparição, espectro, alma penada, visagem]
    ameaca:
      class: s.m.
      labels: [figurative]
      text: Lembrança ou ameaça que não para de causar medo.
      example: O fantasma do rebaixamento voltou a rondar o time.
      synonyms: [sombra, espectro]
    falso:
      class: adj.
      text: Que existe só no papel, para enganar.
      example: O dinheiro ia para uma empresa fantasma.
      synonyms: [fictício, de fachada]
  family: [fantasmagórico, fantasmagoria, fantasmal]
  broader: [espírito]
  associated: [assombrar, medo, susto, arrepio, lençol, cemitério, mal-assombrado, além, terror]
  expression: [cidade fantasma]
monstro:
  senses:
    criatura:
      class: s.m.
      text: Ser imaginário de aparência assustadora, em geral enorme e feroz.
      example: Ele jura que tem um monstro embaixo da cama.
      synonyms: [monstrengo]
    cruel:
      class: s.m.
      labels: [figurative, pejorative]
      text: Pessoa capaz de grandes crueldades.
      example: Só um monstro abandonaria um filhote na estrada.
      synonyms: [desalmado]
    talento:
      class: s.m.
      labels: [informal]
      text: Pessoa extraordinária naquilo que faz.
      example: O goleiro foi um monstro e pegou dois pênaltis.
      synonyms: [fera, craque, gênio]
  family: [monstruoso, monstruosidade]
  broader: [criatura]
  narrower: [dragão, ogro, lobisomem, vampiro, bicho-papão, ciclope]
  associated: [medo, pesadelo, terror, garra, lenda]
  expression: [monstro sagrado]
bruxa:
  senses:
    feiticeira:
      class: s.f.
      text: Mulher que, nos contos e nas lendas, faz feitiços, prepara poções e voa numa vassoura.
      example: A bruxa transformou o príncipe em sapo.
      synonyms: [feiticeira, maga]
    mariposa:
      class: s.f.
      labels: [brazil]
      text: Mariposa grande e escura, que costuma entrar nas casas à noite.
      example: Tem uma bruxa enorme pousada na parede da varanda.
  family: [bruxo, bruxaria, bruxedo]
  broader: [personagem]
  associated: [feitiço, poção, caldeirão, vassoura, magia, fada, cuca, maldição]
  expression: [dia das bruxas, caça às bruxas, a bruxa está solta]
fada:
  senses:
    ser-magico:
      class: s.f.
      text: Ser dos contos infantis, com forma de mulher e poderes mágicos, que muitas vezes tem asas e varinha.
      example: Com um toque, a fada fez da abóbora uma carruagem.
  family: [feérico]
  broader: [personagem]
  associated: [varinha, magia, encanto, desejo, asa, duende, bruxa, princesa]
  expression: [conto de fadas, fada madrinha, fada do dente, mãos de fada]
dragão:
  senses:
    criatura:
      class: s.m.
      text: Animal das lendas, parecido com um lagarto gigante, que costuma ter asas e cuspir fogo.
      example: O dragão dormia sobre uma montanha de moedas de ouro.
  broader: [monstro, criatura]
  part: [asa, escama, garra, cauda]
  associated: [fogo, cavaleiro, castelo, caverna, tesouro, lenda, mitologia, serpente, dinossauro]
herói:
  senses:
    corajoso:
      class: s.m.
      text: Pessoa admirada por ter feito algo de grande coragem, em geral pelos outros.
      example: O pescador que salvou as crianças virou herói na vila.
      antonyms: [covarde]
    personagem:
      class: s.m.
      text: Personagem principal de uma história, por quem o público torce.
      example: No último capítulo, o herói volta para casa.
      synonyms: [protagonista, mocinho]
      antonyms: [vilão]
    idolo:
      class: s.m.
      text: Pessoa que alguém admira muito e toma como exemplo.
      example: Meu pai sempre foi o meu herói.
      synonyms: [ídolo, modelo]
  family: [heroína, heroico, heroísmo, super-herói, anti-herói]
  associated: [coragem, bravura, façanha, salvar, aventura, medalha, epopeia, capa]
  expression: [herói nacional, bancar o herói]
príncipe:
  senses:
    filho-do-rei:
      class: s.m.
      text: Filho de um rei ou de uma rainha, ou outro homem da família real.
      example: O príncipe subiu ao trono aos dezoito anos.
    soberano:
      class: s.m.
      text: Título de quem reina em certos países pequenos.
      example: Mônaco é governado por um príncipe.
    gentil:
      class: s.m.
      labels: [figurative]
      text: Homem muito gentil ou elegante.
      example: Você ficou um príncipe com esse terno.
      synonyms: [cavalheiro, lorde]
  family: [princesa, principado, principesco]
  broader: [nobre]
  whole: [realeza, corte]
  associated: [rei, rainha, castelo, trono, coroa, alteza, monarquia]
  expression: [príncipe encantado, príncipe herdeiro]
princesa:
  vowel: closed
  senses:
    filha-do-rei:
      class: s.f.
      text: Filha de um rei ou de uma rainha, ou esposa do filho de um rei.
      example: Nessa história, é a princesa que enfrenta o dragão.
    carinho:
      class: s.f.
      labels: [affectionate]
      text: Forma carinhosa de chamar uma menina ou uma mulher querida.
      example: Dormiu bem, minha princesa?
  family: [príncipe, principado, principesco]
  broader: [nobre]
  whole: [realeza, corte]
  associated: [rainha, rei, castelo, coroa, tiara, baile, alteza, conto de fadas]
  expression: [vida de princesa]
pirata:
  senses:
    ladrao-do-mar:
      class: s.2g.
      text: Pessoa que cruza os mares atacando navios para roubar o que eles levam.
      example: Os piratas enterraram o tesouro numa ilha deserta.
      synonyms: [corsário, bucaneiro, flibusteiro]
    copia:
      class: adj.
      text: Que é copiado, vendido ou transmitido sem autorização.
      example: A camisa pirata desbotou na primeira lavagem.
      synonyms: [falsificado, clandestino]
      antonyms: [original, legítimo, oficial]
  family: [pirataria, piratear]
  broader: [ladrão]
  associated: [navio, tesouro, mapa, baú, tapa-olho, gancho, papagaio, caveira, ilha, capitão, saquear]
  expression: [rádio pirata]
