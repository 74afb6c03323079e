import type { Translations } from '../../messageTypes';

export const notesMessages: Translations['notes'] = {
  title: 'Notas',
  noteCount: { one: '%{count} nota', other: '%{count} notas' },
  you: 'Tú',
  reply: 'Responder',
  photoNumber: 'Foto %{number}',
  inputLabel: 'Añade una nota',
  send: 'Enviar nota',
  delivery: { unsent: 'Pendiente de envío', rejected: 'No se envió. Solo tú puedes verla.' },
  deletion: {
    label: 'Eliminar nota de %{name}',
    title: '¿Eliminar esta nota?',
    message: 'Desaparecerá para todos en la revisión.',
  },
  discard: {
    title: '¿Descartar tu nota?',
    message: 'Aún no la has enviado.',
    confirm: 'Descartar',
    cancel: 'Seguir escribiendo',
  },
  empty: {
    title: 'Aún no hay notas',
    message: 'Cuando alguien escriba sobre una foto, su nota aparecerá aquí en segundos.',
    action: 'Gestionar la revisión',
    photoMessage: 'Esta foto aún no tiene notas.',
  },
  notShared: {
    title: 'Aún sin compartir',
    message:
      'Comparte este proyecto y las personas que invites podrán votar y dejar notas en cada foto.',
    action: 'Compartir este proyecto',
    photoMessage: 'Puedes escribir notas mientras esta foto esté en una revisión abierta.',
  },
  offline: 'No tienes conexión. Las notas se sincronizarán al volver a conectarte.',
};
