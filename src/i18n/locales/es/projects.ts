import type { Translations } from '../../messageTypes';

export const projectsMessages: Translations['projects'] = {
  joinReview: 'Unirse',
  offlineRefresh: 'No tienes conexión. Las revisiones se actualizarán cuando vuelva.',
  empty: {
    title: 'Aún no hay proyectos',
    message: 'Escoge las fotos de un evento, deslízalas y elige las mejores en compañía.',
  },
  status: {
    local: 'Solo en este teléfono',
    uploading: 'Subiendo',
    interrupted: 'Subida interrumpida',
    shared: 'Revisión abierta',
    reviewing: { one: '%{count} revisando', other: '%{count} revisando' },
    joined: 'Te uniste',
    closed: 'Revisión cerrada',
  },
  counts: {
    kept: { one: '%{count} conservada', other: '%{count} conservadas' },
    skipped: { one: '%{count} omitida', other: '%{count} omitidas' },
    undecided: { one: '%{count} sin decidir', other: '%{count} sin decidir' },
    progress: '%{percent} decidido',
  },
  menu: {
    open: 'Opciones de %{title}',
    rename: 'Cambiar nombre',
    delete: 'Eliminar proyecto',
    remove: 'Quitar de este teléfono',
  },
  titleField: { label: 'Título', placeholder: 'Boda, cumpleaños, viaje…' },
  renameTitle: 'Cambiar el nombre',
  deletion: {
    title: '¿Eliminar «%{title}»?',
    localMessage: 'Se perderán tus decisiones en este proyecto. Tus fotos siguen en tu fototeca.',
    sharedMessage:
      'Tus decisiones, el enlace y todas las vistas previas, votos y notas se eliminarán para todos. Tus fotos siguen en tu fototeca.',
    done: 'Proyecto eliminado',
    pendingTitle: {
      one: 'Eliminación pendiente en la nube',
      other: '%{count} eliminaciones pendientes en la nube',
    },
    pendingMessage:
      'Las vistas previas seguirán visibles hasta que este teléfono conecte con Shortroll. Seguiremos intentándolo.',
    signInMessage:
      'Las vistas previas seguirán visibles hasta que inicies sesión con la cuenta que las compartió.',
    signIn: 'Iniciar sesión',
  },
  removal: {
    title: '¿Quitar «%{title}»?',
    message:
      'Solo se quita de este teléfono. El anfitrión conserva los votos y las notas que enviaste.',
    unsentWarning: {
      one: 'Se perderá %{count} voto o nota sin enviar.',
      other: 'Se perderán %{count} votos y notas sin enviar.',
    },
    confirm: 'Quitar',
    done: 'Revisión quitada',
  },
  unsent: {
    title: { one: '%{count} voto o nota sin enviar', other: '%{count} votos y notas sin enviar' },
    message: 'Todo está guardado en este teléfono y se enviará cuando vuelva la conexión.',
  },
  create: {
    prompt: 'Elige fotos para empezar',
    confirm: { one: 'Empezar con %{count} foto', other: 'Empezar con %{count} fotos' },
  },
  addPhotos: {
    title: 'Añadir fotos',
    prompt: 'Elige fotos para añadir',
    confirm: { one: 'Añadir %{count} foto', other: 'Añadir %{count} fotos' },
    done: { one: '%{count} foto añadida', other: '%{count} fotos añadidas' },
    fullTitle: 'Este proyecto está lleno',
    fullMessage: 'Un proyecto admite hasta %{limit} fotos. Crea otro proyecto para el resto.',
  },
};
