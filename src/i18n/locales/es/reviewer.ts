import type { Translations } from '../../messageTypes';

export const reviewerMessages: Translations['reviewer'] = {
  join: {
    title: 'Únete a una revisión',
    invitedTitle: 'Tienes una invitación',
    message: 'Escribe el código o pega el enlace que te envió el anfitrión. No necesitas cuenta.',
    invitedMessage:
      'Escribe tu nombre y desliza para ayudar a elegir las mejores fotos. Sin cuenta.',
    invitationLabel: 'Código o enlace',
    invitationPlaceholder: '6 caracteres',
    invalidInvitation: 'Escribe el código de 6 caracteres o pega el enlace completo.',
    paste: 'Pegar',
    nothingToPaste: 'No hay código ni enlace que pegar. Copia primero la invitación.',
    linkAdded: 'Enlace de invitación añadido',
    removeLink: 'Quitar enlace',
    nameLabel: 'Tu nombre',
    namePlaceholder: 'Como te conoce el anfitrión',
    nameRequired: 'Escribe tu nombre para que el anfitrión sepa quién vota.',
    privacy: 'Solo el anfitrión ve tus votos. Todos ven tus notas, con tu nombre.',
    submit: 'Unirme a la revisión',
    failure: {
      closed: { title: 'Esta revisión está cerrada', message: 'Pide al anfitrión que la reabra.' },
      review_full: {
        title: 'Esta revisión está llena',
        message: 'Pide al anfitrión que te haga sitio.',
      },
      join_rate_limited: {
        title: 'Demasiados códigos incorrectos',
        message: 'Usa el enlace de invitación o prueba el código más tarde.',
      },
      network_error: {
        title: 'Sin conexión',
        message: 'Necesitas conexión para unirte. Después podrás votar sin ella.',
      },
    },
  },
  status: {
    finished: 'Terminada',
    roundWaiting: 'Nueva ronda',
    shortlistPublished: 'Selección lista',
  },
  progress: '%{votedCount} de %{photoCount} votadas',
  roundLabel: 'Ronda %{roundNumber}',
  closesAt: 'Cierra %{time}',
  hostHint: 'Del anfitrión',
  hostName: 'Anfitrión',
  noNotes: 'Aún no hay notas. El anfitrión y los demás pueden leer lo que escribas.',
  photoRemoved: 'Ya no se comparte',
  earlierVote: { keep: 'Antes votaste Conservar', skip: 'Antes votaste Omitir' },
  sync: {
    offline: 'Sin conexión',
    savedLocally: 'votos guardados',
    votes: { one: '%{count} voto por enviar', other: '%{count} votos por enviar' },
    notes: { one: '%{count} nota por enviar', other: '%{count} notas por enviar' },
    changes: { one: '%{count} cambio por enviar', other: '%{count} cambios por enviar' },
  },
  image: {
    lowResolution: 'Baja resolución por ahora',
    failed: 'Esta foto no se cargó',
    offlineTitle: 'Aún sin descargar',
    offlineMessage: 'Aparecerá cuando vuelvas a tener conexión.',
  },
  download: {
    title: 'Usar sin conexión',
    message:
      'Guarda todas las vistas previas para seguir votando sin conexión. Se borran de este teléfono cuando se cierra la revisión.',
    progress: '%{storedCount} de %{photoCount} guardadas',
    start: { one: 'Descargar %{count} foto', other: 'Descargar %{count} fotos' },
    complete: 'Disponible sin conexión',
    failedTitle: 'Aún faltan algunas fotos',
  },
  actions: {
    finish: 'Terminar',
    finishAndTell: 'Terminar y avisar',
    voteOnRemaining: { one: 'Votar %{count} foto más', other: 'Votar %{count} fotos más' },
    startRound: 'Empezar la ronda %{roundNumber}',
    showAllPhotos: 'Ver todas las fotos',
    showShortlist: 'Ver la selección',
    enterCode: 'Escribir un código nuevo',
  },
  summary: { completeTitle: 'Las has votado todas' },
  finishDialog: {
    title: '¿Terminar ahora?',
    message: {
      one: 'Queda %{count} foto sin tu voto. No pasa nada: el anfitrión verá que terminaste y puedes volver hasta que se cierre la revisión.',
      other:
        'Quedan %{count} fotos sin tu voto. No pasa nada: el anfitrión verá que terminaste y puedes volver hasta que se cierre la revisión.',
    },
    cancel: 'Seguir votando',
  },
  finished: {
    title: '¡Gracias, %{name}!',
    message: 'El anfitrión ya tiene tus votos. Puedes cambiarlos hasta que se cierre la revisión.',
    unsentMessage:
      'Tus votos están guardados en este teléfono. Llegarán al anfitrión cuando vuelva la conexión.',
  },
  round: {
    title: 'Te espera la ronda %{roundNumber}',
    message: {
      one: 'El anfitrión pide otro vistazo a %{count} foto. Tu voto anterior cuenta hasta que lo cambies.',
      other:
        'El anfitrión pide otro vistazo a %{count} fotos. Tus votos anteriores cuentan hasta que los cambies.',
    },
    firstVoteMessage: {
      one: 'El anfitrión necesita tu voto en %{count} foto para decidir.',
      other: 'El anfitrión necesita tu voto en %{count} fotos para decidir.',
    },
  },
  shortlist: {
    title: 'La selección',
    readyTitle: 'La selección está lista',
    readyMessage: {
      one: 'El anfitrión eligió %{count} foto con tu ayuda.',
      other: 'El anfitrión eligió %{count} fotos con tu ayuda.',
    },
    keptCount: { one: 'votaste por %{count}', other: 'votaste por %{count}' },
    keptPhotoLabel: 'Foto %{number}, votaste por ella',
    emptyTitle: 'Aún no hay selección',
    emptyMessage: 'Aparecerá aquí cuando el anfitrión la publique.',
  },
  closed: {
    title: 'Esta revisión está cerrada',
    message:
      'La votación terminó y las vistas previas se borraron de este teléfono. Si se vuelve a compartir, usa el nuevo código o enlace.',
    missedVotes: {
      one: '%{count} voto no llegó antes del cierre',
      other: '%{count} votos no llegaron antes del cierre',
    },
    missedNotes: {
      one: '%{count} nota no llegó antes del cierre',
      other: '%{count} notas no llegaron antes del cierre',
    },
    missedMessage: 'Lo que hiciste está guardado y se enviará si la revisión se reabre.',
  },
  empty: { title: 'Aún no hay fotos', message: 'Aparecerán aquí en cuanto el anfitrión las suba.' },
  notFound: {
    title: 'No te has unido a esta revisión',
    message: 'No está en este teléfono. Puedes unirte con el código o el enlace del anfitrión.',
  },
};
