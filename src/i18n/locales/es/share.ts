import type { Translations } from '../../messageTypes';

export const shareMessages: Translations['share'] = {
  title: 'Compartir',
  showAi: 'Mostrar sugerencias de IA a quienes votan',
  setup: {
    photosTitle: 'Fotos que compartir',
    scopes: {
      all: 'Todas las fotos',
      notSkipped: 'Todas menos las omitidas',
      kept: 'Solo las conservadas',
    },
    optionsTitle: 'Opciones',
    expiry: 'Se cierra en',
    previewSize: 'Vista previa',
    previewSizeValue: '%{size} px (lado largo)',
    submit: 'Crear enlace',
    submitting: 'Creando enlace…',
    offline: 'No tienes conexión. Conéctate a internet para crear un enlace.',
    replacesFeedback:
      'La revisión anterior ya no está disponible. Un enlace nuevo empieza de cero y reemplaza sus votos y notas en este teléfono.',
  },
  expiry: {
    title: 'Mantener abierta',
    decrease: 'Un día menos',
    increase: 'Un día más',
    until: 'Hasta el %{date}',
  },
  hints: {
    title: 'Pistas para quienes votan',
    editorTitle: 'Tu pista',
    none: 'Ninguna',
    instructions: 'Toca una foto para añadir una pregunta o algo de contexto. Se verá al votar.',
    addLabel: 'Añadir una pista a %{photo}',
    editLabel: 'Editar la pista de %{photo}: %{hint}',
    inputLabel: 'Pista',
    placeholder: '¿Esta para las tarjetas de agradecimiento?',
  },
  upload: {
    title: 'Subiendo vistas previas',
    message:
      'Mantén Shortroll abierto. Tu enlace aparecerá cuando lleguen todas las vistas previas.',
    progress: '%{uploadedCount} de %{totalCount}',
    interruptedTitle: 'Subida interrumpida',
    interruptedMessage:
      'No se ha perdido nada. Al reanudar solo se envían las vistas previas que faltan.',
    offline: 'No tienes conexión. La subida continuará al volver a conectarte.',
    signedOut: 'Tu sesión está cerrada. Reanuda para iniciar sesión y continuar.',
    nothingReadableTitle: 'No se pudieron leer estas fotos',
    nothingReadableMessage:
      'Puede que se hayan eliminado de tu fototeca o que Shortroll no tenga acceso a ellas.',
    startOver: 'Empezar de nuevo',
    resume: 'Reanudar subida',
    cancel: 'Cancelar subida',
    cancelTitle: '¿Cancelar esta subida?',
    cancelMessage: 'Las vistas previas ya subidas se eliminarán de la nube. Tu proyecto no cambia.',
    keepUpload: 'Mantener la subida',
  },
  unreadable: {
    title: {
      one: '%{count} foto no se pudo leer y quedó fuera',
      other: '%{count} fotos no se pudieron leer y quedaron fuera',
    },
  },
  active: {
    status: 'Abierta · cierra %{time}',
    codeLabel: 'Código de revisión',
    copyCode: 'Copiar el código de revisión %{code}',
    codeCopied: 'Código copiado',
    copyLink: 'Copiar enlace',
    linkCopied: 'Enlace copiado',
    showQr: 'Ver QR',
    qrTitle: 'Escanea para unirte',
    qrAlternative: 'O escribe este código en Shortroll',
    qrLabel: 'Código QR del enlace',
    invite: 'Invitar a personas',
    invitation:
      'Ayúdame a elegir las mejores fotos de «%{title}» en Shortroll:\n%{link}\n\nO únete con el código %{code}',
    offline: 'No tienes conexión. Los votos nuevos llegarán al volver a conectarte.',
    signedOut: 'Inicia sesión como %{email} para recibir votos y notas nuevos.',
  },
  reviewers: {
    title: 'Participantes',
    roundTitle: 'Participantes · ronda %{roundNumber}',
    emptyTitle: 'Aún no se ha unido nadie',
    emptyMessage: 'Envía el enlace o el código. No hace falta cuenta para votar.',
    progress: '%{voteCount} de %{photoCount} votadas',
    finished: 'Terminó · %{voteCount} de %{photoCount}',
    sheetTitle: 'Participante',
    showAll: 'Ver los %{reviewerCount}',
    remove: 'Quitar de la revisión',
    removeMessage:
      'Al quitar a alguien se eliminan sus votos y notas para siempre. Para que no vuelva, genera también un código y un enlace nuevos.',
    removed: 'Participante eliminado',
  },
  manage: {
    title: 'Gestionar',
    sharedCount: 'Compartidas: %{sharedCount}',
    closingDate: 'Fecha de cierre',
    extended: 'Fecha de cierre cambiada',
    rotate: 'Nuevo código y enlace',
    rotateTitle: '¿Reemplazar el código y el enlace?',
    rotateMessage:
      'Los anteriores dejarán de funcionar. Quienes ya se unieron conservan el acceso.',
    rotateConfirm: 'Reemplazar',
    rotated: 'Código y enlace reemplazados',
  },
  addPhotos: {
    title: 'Añadir fotos',
    instructions: 'Estas fotos están en tu proyecto, pero aún no en la revisión.',
    selectAll: 'Todas',
    selectNone: 'Ninguna',
    submit: { one: 'Compartir %{count} foto', other: 'Compartir %{count} fotos' },
    nothingSelected: 'Elige fotos para compartir',
    emptyTitle: 'Todas las fotos están compartidas',
    emptyMessage: 'Añade más fotos al proyecto y luego compártelas aquí.',
    openLibrary: 'Añadir desde la fototeca',
    uploading: 'Añadiendo fotos',
    stop: 'Dejar de añadir',
  },
  revoke: {
    label: 'Cerrar esta revisión',
    title: '¿Cerrar esta revisión?',
    message:
      'El enlace y el código dejarán de funcionar y se eliminarán las vistas previas. Conservas todos los votos y notas.',
    confirm: 'Cerrar revisión',
  },
  closed: {
    revoked: {
      status: 'Cerrada',
      title: 'Esta revisión está cerrada',
      message:
        'Las vistas previas se eliminaron y conservas todos los votos y notas. Vuelve a compartir para obtener otro código y enlace; quienes regresen conservan sus votos.',
      action: 'Volver a compartir',
    },
    expired: {
      status: 'Caducó el %{date}',
      title: 'Esta revisión ha caducado',
      message:
        'Ya nadie puede ver las fotos. Dale más tiempo y el mismo código y enlace volverán a funcionar.',
      action: 'Ampliar la revisión',
    },
    showResults: 'Ver resultados',
  },
  otherAccount: {
    title: 'Compartido desde otra cuenta',
    message:
      'Esta revisión pertenece a %{email}. Inicia sesión con ese correo para gestionarla y recibir votos nuevos.',
    switchAccount: 'Cambiar de cuenta',
    startOver: 'Empezar otra revisión',
    replacesShare:
      'Un enlace nuevo reemplaza los votos y notas de este teléfono. La revisión de %{email} seguirá abierta hasta que caduque.',
  },
};
