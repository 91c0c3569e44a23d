rastreador:
  senses:
    aparelho:
      class: s.m.
      text: Aparelho ou programa que mostra, a distância, por onde anda um veículo, um objeto ou alguém.
      example: A polícia achou o caminhão graças ao rastreador.
      synonyms: [localizador]
  family: [rastrear, rastro, rastreamento]
  broader: [dispositivo]
  associated: [satélite, localização, sinal, mapa, seguro]
rastreável:
  senses:
    localizavel:
      class: adj.
      text: Cujo caminho ou origem pode ser acompanhado ou descoberto.
      example: Toda transferência bancária é rastreável.
  family: [rastrear, rastro, rastreador, rastreabilidade]
  associated: [origem, encomenda, código, registro]
bloqueado:
  senses:
    sem-acesso:
      class: adj.
      text: Que foi impedido de funcionar, de ser usado ou de entrar em contato.
      example: Errei a senha três vezes e o cartão ficou bloqueado.
      synonyms: [travado, suspenso]
      antonyms: [desbloqueado, liberado]
    sem-passagem:
      class: adj.
      text: Com a passagem fechada por algum obstáculo.
      example: A estrada continua bloqueada por causa do deslizamento.
      synonyms: [interditado, obstruído]
      antonyms: [livre, desimpedido]
  family: [bloquear, bloqueio, bloqueador]
  associated: [senha, acesso, cartão, conta, barreira]
cookie:
  syllables: none
  senses:
    biscoito:
      class: s.m.
      text: Biscoito doce, redondo e achatado, em geral com gotas de chocolate.
      example: Os cookies saíram do forno ainda macios no meio.
    arquivo:
      class: s.m.
      labels: [technology]
      text: Pequeno arquivo que um site guarda no aparelho do visitante para reconhecê-lo depois.
      example: Limpe os cookies do navegador e tente de novo.
  broader: [biscoito]
  associated: [chocolate, forno, manteiga, lanche, navegador, site, privacidade]
varredura:
  senses:
    busca:
      class: s.f.
      text: Busca cuidadosa que percorre um lugar ou um sistema inteiro, sem pular nenhuma parte.
      example: O antivírus fez uma varredura e não achou nada.
      synonyms: [pente-fino, busca, inspeção]
  family: [varrer]
  associated: [vasculhar, radar, antivírus, vistoria, detector, polícia, segurança]
recarregar:
  senses:
    repor:
      class: v.t.
      text: Pôr de novo energia, crédito ou munição naquilo que se esgotou.
      example: Preciso de uma tomada para recarregar o celular.
      antonyms: [descarregar]
    pagina:
      class: v.t.
      labels: [technology]
      text: Fazer uma página da internet abrir outra vez.
      example: Se o vídeo travar, recarregue a página.
      synonyms: [atualizar]
  family: [carregar, recarga, recarregável, carregador]
  associated: [bateria, pilha, tomada, crédito]
  expression: [recarregar as energias]
holograma:
  senses:
    imagem:
      class: s.m.
      text: Imagem feita com luz que parece ter volume, como se o objeto estivesse ali.
      example: O cantor apareceu no palco em forma de holograma.
  family: [holografia, holográfico]
  broader: [imagem]
  associated: [laser, projeção, tridimensional, luz, ilusão]
operadora:
  vowel: closed
  senses:
    empresa:
      class: s.f.
      text: Empresa que fornece um serviço como telefone, plano de saúde, cartão ou viagens.
      example: Troquei de operadora e mantive o mesmo número.
    profissional:
      class: s.f.
      text: Mulher que trabalha controlando uma máquina ou um sistema.
      example: A operadora do caixa conferiu o troco duas vezes.
  family: [operar, operador, operação]
  broader: [empresa]
  associated: [telefonia, plano, chip, sinal, fatura, portabilidade]
localizador:
  senses:
    aparelho:
      class: s.m.
      text: Aparelho ou recurso que indica onde algo ou alguém está.
      example: Pus um localizador na coleira do gato.
      synonyms: [rastreador]
    reserva:
      class: s.m.
      text: Código de letras e números que identifica uma reserva de viagem.
      example: Digite o sobrenome e o localizador para ver o seu voo.
  family: [localizar, localização, local]
  broader: [dispositivo]
  associated: [mapa, satélite, sinal, reserva]
compartilhado:
  senses:
    comum:
      class: adj.
      text: Que é usado por várias pessoas ou fica ao alcance de todas elas.
      example: As fotos da viagem estão numa pasta compartilhada.
      synonyms: [partilhado, comum, coletivo]
      antonyms: [individual, exclusivo, privativo]
  family: [compartilhar, compartilhamento, partilha]
  associated: [dividir, acesso, arquivo, colaboração]
  expression: [guarda compartilhada]
firewall:
  syllables: none
  senses:
    protecao:
      class: s.m.
      labels: [technology]
      text: Programa ou aparelho que barra acessos não autorizados a um computador ou a uma rede.
      example: O firewall da empresa não deixa abrir esse site.
  associated: [rede, segurança, antivírus, hacker, bloqueio, servidor, invasão, roteador]
hardware:
  syllables: none
  senses:
    pecas:
      class: s.m.
      labels: [technology]
      text: Conjunto das peças físicas de um computador ou de outro aparelho eletrônico.
      example: O defeito é de hardware, vai ter de trocar a placa.
  narrower: [processador, placa-mãe, teclado, monitor]
  whole: [computador]
  associated: [software, informática, circuito, chip]
cibernético:
  senses:
    digital:
      class: adj.
      text: Que acontece nas redes de computadores ou tem a ver com elas.
      example: Um ataque cibernético tirou o site do ar.
      synonyms: [digital, virtual]
  family: [cibernética, ciberespaço]
  associated: [internet, hacker, computador, robô, ciborgue]
  expression: [crime cibernético, ataque cibernético]
mapear:
  senses:
    levantar:
      class: v.t.
      text: Descobrir e registrar onde estão e como são os elementos de um conjunto.
      example: A prefeitura vai mapear as árvores com risco de queda.
      synonyms: [levantar, inventariar]
    desenhar:
      class: v.t.
      text: Representar um território num desenho, com seus caminhos, rios e relevo.
      example: Os exploradores levaram meses para mapear a caverna.
      synonyms: [cartografar]
  family: [mapa, mapeamento]
  associated: [identificar, localizar, território, satélite, pesquisa, cartografia]
mapeamento:
  senses:
    levantamento:
      class: s.m.
      text: Levantamento que mostra onde estão e como se distribuem certas coisas.
      example: O mapeamento das áreas de risco foi feito com drones.
      synonyms: [levantamento]
  family: [mapa, mapear]
  associated: [cartografia, satélite, território, censo, diagnóstico]
  expression: [mapeamento genético]
reconectar:
  senses:
    religar:
      class: v.t.
      text: Ligar de novo a uma rede ou a um aparelho.
      example: Tire o cabo, espere dez segundos e reconecte o roteador.
      synonyms: [religar]
      antonyms: [desconectar]
    reaproximar:
      class: v.pron.
      labels: [figurative]
      text: Voltar a se sentir próximo de alguém ou de algo.
      example: Fui para o sítio me reconectar com a natureza.
      synonyms: [reaproximar-se]
  family: [conectar, conexão, reconexão]
  associated: [internet, cabo, sinal, rede, reiniciar]
webcam:
  syllables: none
  senses:
    camera:
      class: s.f.
      text: Pequena câmera de computador, usada para transmitir imagem pela internet.
      example: O professor pediu que todos ligassem a webcam.
  broader: [câmera, periférico]
  associated: [videochamada, computador, microfone, transmissão, reunião, vídeo]
personalizado:
  senses:
    sob-medida:
      class: adj.
      text: Feito ou ajustado ao gosto e às necessidades de cada um.
      example: Ganhei uma caneca personalizada com a foto do meu cachorro.
      synonyms: [customizado, sob medida, individualizado]
      antonyms: [padronizado, genérico]
  family: [personalizar, personalização, pessoal]
  associated: [exclusivo, encomenda, brinde, preferência]
  expression: [atendimento personalizado]
bloqueador:
  senses:
    barreira:
      class: s.m.
      text: Aparelho, programa ou substância que impede algo de passar ou de funcionar.
      example: Instalei um bloqueador de anúncios no navegador.
    volei:
      class: s.m.
      labels: [sport]
      text: No vôlei, quem salta junto à rede para barrar o ataque adversário.
      example: A bola desviou na mão do bloqueador e saiu.
  family: [bloquear, bloqueio, bloqueado]
  associated: [filtro, barreira, proteção, sinal]
  expression: [bloqueador solar]
reprogramar:
  senses:
    maquina:
      class: v.t.
      text: Mudar as instruções que uma máquina ou um sistema segue.
      example: Os técnicos reprogramaram os semáforos da avenida.
      synonyms: [reconfigurar]
    agenda:
      class: v.t.
      text: Planejar de novo, com outras datas ou horários.
      example: Com a greve, tivemos de reprogramar as férias.
      synonyms: [remarcar, reagendar]
  family: [programar, programa, reprogramação]
  broader: [alterar]
  associated: [código, sistema, robô, ajuste]
criptografado:
  senses:
    cifrado:
      class: adj.
      labels: [technology]
      text: Embaralhado por um código, de modo que só quem tem a chave consiga ler.
      example: Sem a senha, ninguém abre um arquivo criptografado.
      synonyms: [cifrado, codificado, encriptado]
  family: [criptografia, criptografar]
  associated: [senha, chave, código, sigilo, privacidade, decifrar]
reativar:
  senses:
    religar:
      class: v.t.
      text: Pôr de novo em funcionamento o que estava parado ou suspenso.
      example: A cidade quer reativar a antiga linha de trem.
      synonyms: [restabelecer, religar, retomar]
      antonyms: [desativar]
  family: [ativar, ativo, reativação]
  associated: [conta, assinatura, cadastro, reabrir, inativo]
malware:
  syllables: none
  senses:
    programa:
      class: s.m.
      labels: [technology]
      text: Programa feito para invadir um aparelho, causar danos ou roubar dados.
      example: O anexo parecia um boleto, mas era um malware.
  broader: [programa, software]
  narrower: [vírus, cavalo de Troia]
  associated: [antivírus, hacker, golpe, infectar, firewall]
pausar:
  senses:
    interromper:
      class: v.t.
      text: Parar algo por um tempo, para continuar depois do mesmo ponto.
      example: Pausa o filme que eu vou fazer pipoca.
      synonyms: [interromper, suspender]
      antonyms: [retomar, continuar]
  family: [pausa, pausado]
  broader: [parar]
  associated: [vídeo, música, botão, intervalo, controle remoto]
destravar:
  senses:
    soltar:
      class: v.t.
      text: Soltar o que estava preso ou trancado, para que volte a abrir ou a funcionar.
      example: Ela destrava o celular com a digital.
      synonyms: [desbloquear, destrancar]
      antonyms: [travar, bloquear]
    fazer-andar:
      class: v.t.
      labels: [figurative]
      text: Tirar os obstáculos que impediam algo de avançar.
      example: O acordo destravou as obras do metrô.
      synonyms: [desemperrar, liberar]
      antonyms: [emperrar]
  family: [trava, travado, destravamento]
  associated: [chave, senha, porta, cadeado, impasse]
redefinir:
  senses:
    mudar:
      class: v.t.
      text: Estabelecer de novo, e de outro modo, como algo deve ser.
      example: Clique no link para redefinir a sua senha.
      synonyms: [reformular, reconfigurar]
  family: [definir, definição, redefinição]
  broader: [alterar]
  associated: [senha, configuração, meta, prioridade]
feed:
  syllables: none
  senses:
    publicacoes:
      class: s.m.
      labels: [internet]
      text: Sequência de publicações que aparece ao rolar a tela de uma rede social.
      example: Meu feed só tem receita e vídeo de gato.
      synonyms: [linha do tempo]
  part: [postagem]
  whole: [rede social]
  associated: [algoritmo, curtida, seguidor, perfil, rolar, anúncio]
playlist:
  syllables: none
  senses:
    lista:
      class: s.f.
      text: Seleção de músicas ou vídeos reunidos para tocar um depois do outro.
      example: Montei uma playlist de forró para a viagem.
      synonyms: [lista de reprodução]
  broader: [lista]
  part: [música, faixa]
  associated: [streaming, álbum, fone, repertório, coletânea]
wi-fi:
  syllables: none
  senses:
    rede:
      class: s.m.
      text: Tecnologia que liga aparelhos à internet por ondas de rádio, sem usar fios.
      example: Moça, qual é a senha do wi-fi?
      synonyms: [rede sem fio]
  broader: [conexão]
  associated: [internet, roteador, senha, sinal, modem, celular, banda larga]
biométrico:
  senses:
    identificacao:
      class: adj.
      text: Que identifica a pessoa por traços do corpo, como a digital ou o rosto.
      example: A portaria do prédio agora tem leitor biométrico.
  family: [biometria]
  associated: [impressão digital, reconhecimento facial, íris, identidade, sensor, catraca]
  expression: [leitor biométrico]
curtida:
  senses:
    aprovacao:
      class: s.f.
      labels: [internet]
      text: Sinal que se deixa numa publicação de rede social para mostrar que se gostou dela.
      example: A foto do bolo teve mais de mil curtidas.
      synonyms: [like]
  family: [curtir]
  broader: [reação]
  associated: [postagem, comentário, seguidor, engajamento, rede social, feed]
print:
  syllables: none
  senses:
    captura:
      class: s.m.
      labels: [informal]
      text: Imagem que registra o que está aparecendo na tela do celular ou do computador.
      example: Tirei um print da conversa antes que ele apagasse.
      synonyms: [captura de tela]
  family: [printar]
  broader: [imagem]
  associated: [tela, celular, conversa, prova, comprovante]
  expression: [tirar print]
escaneamento:
  senses:
    leitura:
      class: s.m.
      text: Leitura de um papel, de um código ou de um corpo por um aparelho que os transforma em dados digitais.
      example: O escaneamento dos documentos antigos levou um ano.
      synonyms: [digitalização]
  family: [escanear, scanner]
  associated: [documento, imagem, arquivo, código de barras, cópia, sensor]
design:
  syllables: none
  senses:
    aparencia:
      class: s.m.
      text: Forma e aparência dadas a um produto para que seja bonito e fácil de usar.
      example: A cadeira tem um design simples e elegante.
      synonyms: [desenho, estilo]
    profissao:
      class: s.m.
      text: Atividade de quem projeta objetos, marcas, telas ou ambientes.
      example: Ela estuda design e quer criar móveis.
  family: [designer]
  associated: [projeto, estética, ergonomia, logotipo, criatividade]
  expression: [design gráfico, design de interiores]
legendado:
  senses:
    com-texto:
      class: adj.
      text: Diz-se do filme ou vídeo que mostra as falas por escrito na tela.
      example: Você prefere a sessão dublada ou a legendada?
  family: [legenda, legendar, legendagem]
  associated: [dublado, filme, tradução, cinema, idioma]
legendagem:
  senses:
    trabalho:
      class: s.f.
      text: Trabalho de escrever as falas de um vídeo e fazê-las aparecer na tela na hora certa.
      example: A legendagem perdeu metade das piadas da série.
  family: [legenda, legendar, legendado]
  associated: [tradução, dublagem, tradutor, acessibilidade, sincronia]
reality:
  syllables: none
  senses:
    programa:
      class: s.m.
      text: Programa de televisão que acompanha pessoas de verdade convivendo ou competindo.
      example: Ela ficou famosa depois de vencer um reality de culinária.
  broader: [programa]
  associated: [participante, eliminação, confinamento, prêmio, audiência, televisão]
  expression: [reality show]
produtora:
  vowel: closed
  senses:
    empresa:
      class: s.f.
      text: Empresa que realiza filmes, programas, comerciais ou espetáculos.
      example: Uma produtora de Recife comprou os direitos do livro.
    profissional:
      class: s.f.
      text: Mulher que cultiva ou fabrica algo, ou que organiza a realização de uma obra ou de um evento.
      example: Compro o queijo direto de uma produtora da serra.
  family: [produzir, produção, produtor]
  broader: [empresa]
  associated: [estúdio, filme, roteiro, elenco, audiovisual]
single:
  syllables: none
  senses:
    musica:
      class: s.m.
      labels: [music]
      text: Canção lançada sozinha, muitas vezes para anunciar um álbum.
      example: A banda solta o novo single na sexta.
  broader: [lançamento]
  associated: [álbum, faixa, canção, videoclipe, gravadora, compacto, sucesso]
jingle:
  syllables: none
  senses:
    propaganda:
      class: s.m.
      text: Música curta e fácil de decorar, feita para uma propaganda.
      example: O jingle do candidato não sai da minha cabeça.
  broader: [música]
  associated: [propaganda, comercial, slogan, refrão, campanha, rádio, vinheta]
spoiler:
  syllables: none
  senses:
    revelacao:
      class: s.m.
      text: Informação que revela parte de uma história e estraga a surpresa de quem ainda não a conhece.
      example: Sem spoiler, por favor, ainda estou no segundo episódio!
  broader: [revelação]
  associated: [série, filme, enredo, desfecho, surpresa, reviravolta]
  expression: [dar spoiler]
estrelato:
  senses:
    fama:
      class: s.m.
      text: Condição do artista ou do atleta que ficou muito famoso.
      example: Um papel de vilã a levou ao estrelato.
      synonyms: [fama, celebridade]
      antonyms: [anonimato]
  family: [estrela, estrelar]
  associated: [sucesso, astro, holofote, fã, carreira, ídolo]
superpoder:
  vowel: closed
  senses:
    habilidade:
      class: s.m.
      text: Capacidade fantástica que heróis e vilões de ficção têm, como voar ou ficar invisível.
      example: Se você pudesse escolher um superpoder, qual seria?
  family: [poder, superpoderoso]
  narrower: [invisibilidade, telepatia, teletransporte]
  associated: [super-herói, vilão, quadrinhos, mutante]
remake:
  syllables: none
  senses:
    nova-versao:
      class: s.m.
      text: Nova versão de um filme, de uma novela ou de um jogo antigo.
      example: Minha mãe achou o remake pior que a novela original.
      synonyms: [refilmagem, regravação]
  broader: [versão]
  associated: [original, clássico, adaptação, filme, novela, elenco, nostalgia]
autoajuda:
  senses:
    genero:
      class: s.f.
      text: Tipo de livro ou palestra com conselhos para a pessoa melhorar a própria vida.
      example: A livraria do aeroporto é cheia de livros de autoajuda.
  family: [ajuda]
  associated: [motivação, autoestima, conselho, superação, autoconhecimento, coach, palestra]
viciante:
  senses:
    irresistivel:
      class: adj.
      text: Tão gostoso ou envolvente que é difícil parar.
      example: Esse joguinho é viciante, perdi a tarde nele.
      synonyms: [irresistível, envolvente]
      antonyms: [enjoativo]
    dependencia:
      class: adj.
      text: Que causa dependência no corpo ou na mente.
      example: A nicotina é uma substância muito viciante.
  family: [vício, viciar, viciado]
  associated: [hábito, compulsão, dependência, tentação, maratonar]
videoaula:
  senses:
    licao:
      class: s.f.
      text: Lição gravada por um professor para ser vista pela internet ou pela televisão.
      example: Aprendi os primeiros acordes com videoaulas.
  family: [vídeo]
  broader: [aula]
  whole: [curso]
  associated: [professor, tutorial, estudar, apostila, ensino a distância]
aguardado:
  senses:
    esperado:
      class: adj.
      text: Que muita gente espera com interesse ou ansiedade.
      example: Estreia hoje o filme mais aguardado do ano.
      synonyms: [esperado, ansiado]
      antonyms: [inesperado]
  family: [aguardar, aguardo]
  associated: [expectativa, estreia, lançamento, ansiedade, espera, contagem regressiva]
